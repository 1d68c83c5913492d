import type { ReactNode } from 'react';
import { useState } from 'react';

import { CUTOFF_HOURS, getShiftTitle, isPastCutoff } from '@domain/shifts';
import { Button } from '@/components/common/Button';
import { useToast } from '@/components/common/ToastContext';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

import { useShiftContext } from '../hooks/useShiftContext';
import type { Roster } from '../services/rosters';
import { listRosters } from '../services/rosters';
import { SHIFT_ERROR_MESSAGES } from '../services/shiftErrors';
import { formatDayAndTimes } from '../services/shiftLabels';
import { findOverlappingRoster } from '../services/shiftState';

/** Signs up in one tap, and asks first when the signup clashes with another or could not be cancelled. */
export function SignUpButton({ roster, size }: { roster: Roster; size: 'large' | 'pill' }): ReactNode {
  const { shift } = roster;
  const title = getShiftTitle(shift);
  const records = useGroupRecords();
  const context = useShiftContext();
  const localDay = useLocalDay();
  const showToast = useToast();
  const [warning, setWarning] = useState<string | null>(null);
  const { send, isBusy } = useOnlineWrite({
    callApi: (api) => api.POST('/shifts/{id}/signups', { params: { path: { id: shift.id } } }),
    successMessage: `You're signed up for ${title}`,
    errorMessages: { ...SHIFT_ERROR_MESSAGES, offline: 'Connect to sign up for a shift.' },
    // A toast outlives this button, which a filled shift unmounts.
    onError: (message) => showToast({ message }),
  });

  function sendSignup(): void {
    setWarning(null);
    send();
  }

  function checkAndSendSignup(): void {
    const overlappingShift = findOverlappingRoster(listRosters(records), roster, context)?.shift;
    const warnings = [
      overlappingShift &&
        `It overlaps with your shift ${getShiftTitle(overlappingShift)} (${formatDayAndTimes(overlappingShift, localDay)}).`,
      isPastCutoff(shift, context.now) &&
        !context.canCoordinate &&
        `Cancelling closes ${CUTOFF_HOURS} hours before the start, so you won't be able to cancel.`,
    ].filter(Boolean);
    if (warnings.length > 0) setWarning(warnings.join(' '));
    else sendSignup();
  }

  return (
    <>
      <Button
        label="Sign up"
        accessibilityLabel={`Sign up for ${title}`}
        size={size}
        isBusy={isBusy}
        onPress={checkAndSendSignup}
      />
      {warning && (
        <ConfirmSheet
          title={`Sign up for ${title}?`}
          message={warning}
          confirmLabel="Sign up anyway"
          cancelLabel="Not now"
          onConfirm={sendSignup}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
