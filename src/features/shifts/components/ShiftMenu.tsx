import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { getShiftTitle } from '@domain/shifts';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

import type { Roster } from '../services/rosters';
import { SHIFT_ERROR_MESSAGES } from '../services/shiftErrors';
import { describeChangeNotice, formatDayAndTimes } from '../services/shiftLabels';
import { isUpcoming } from '../services/shiftState';

type ShiftMenuProps = { roster: Roster; now: Date };

function CancelShiftSheet({ roster, now, onClose }: ShiftMenuProps & { onClose: () => void }): ReactNode {
  const { shift, signups } = roster;
  const { send, isBusy, errorMessage } = useOnlineWrite({
    callApi: (api) => api.POST('/shifts/{id}/cancel', { params: { path: { id: shift.id } } }),
    successMessage: 'Shift cancelled',
    errorMessages: { ...SHIFT_ERROR_MESSAGES, offline: 'Connect to cancel a shift.' },
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={`Cancel ${getShiftTitle(shift)}?`}
      message={`${formatDayAndTimes(shift, useLocalDay())}\nThis can't be undone.`}
      confirmLabel="Cancel shift"
      cancelLabel="Keep shift"
      isDestructive
      isBusy={isBusy}
      errorMessage={errorMessage}
      onConfirm={() => send()}
      onClose={onClose}
    >
      {signups.length > 0 && isUpcoming(roster, now) && (
        <Notice icon="mail-outline" message={describeChangeNotice(signups.length)} />
      )}
    </ConfirmSheet>
  );
}

export function ShiftMenu({ roster, now }: ShiftMenuProps): ReactNode {
  const navigation = useNavigation();
  const { shift } = roster;
  const localDay = useLocalDay();
  const [openSheet, setOpenSheet] = useState<'menu' | 'cancellation' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Shift options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={getShiftTitle(shift)}
          subtitle={formatDayAndTimes(shift, localDay)}
          onClose={closeSheet}
          items={[
            !shift.cancelledAt && {
              label: 'Edit shift',
              icon: 'create-outline',
              onPress: () => navigation.navigate('ShiftEdit', { shiftId: shift.id }),
            },
            {
              label: 'Duplicate',
              description: 'Copy it to another day',
              icon: 'copy-outline',
              onPress: () => navigation.navigate('ShiftEdit', { copiedShiftId: shift.id }),
            },
            {
              label: 'Repeat weekly',
              description: 'Copy it to the coming weeks',
              icon: 'repeat',
              onPress: () => navigation.navigate('ShiftEdit', { copiedShiftId: shift.id, isRepeated: true }),
            },
            !shift.cancelledAt && {
              label: 'Cancel shift',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('cancellation'),
            },
          ]}
        />
      )}
      {openSheet === 'cancellation' && <CancelShiftSheet roster={roster} now={now} onClose={closeSheet} />}
    </>
  );
}
