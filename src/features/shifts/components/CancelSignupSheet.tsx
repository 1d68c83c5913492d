import type { ReactNode } from 'react';

import { getMemberName } from '@domain/groupRecords';
import type { Shift, ShiftSignup } from '@domain/records';
import { getShiftTitle, hasShiftEnded } from '@domain/shifts';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

import { useShiftContext } from '../hooks/useShiftContext';
import { SHIFT_ERROR_MESSAGES } from '../services/shiftErrors';
import { formatDayAndTimes } from '../services/shiftLabels';

type CancelSignupSheetProps = { shift: Shift; signup: ShiftSignup; onClose: () => void };

/** Cancels the user's own signup, or another member's for a coordinator. */
export function CancelSignupSheet({ shift, signup, onClose }: CancelSignupSheetProps): ReactNode {
  const { userId, now } = useShiftContext();
  const name = getMemberName(useGroupRecords(), signup.userId);
  const isOwnSignup = signup.userId === userId;
  const shiftSummary = `${getShiftTitle(shift)} · ${formatDayAndTimes(shift, useLocalDay())}`;
  const { send, isBusy, errorMessage } = useOnlineWrite({
    callApi: (api) => api.POST('/signups/{id}/cancel', { params: { path: { id: signup.id } } }),
    successMessage: isOwnSignup ? 'Your sign-up is cancelled' : `${name} is off the shift`,
    errorMessages: { ...SHIFT_ERROR_MESSAGES, offline: 'Connect to cancel a sign-up.' },
    onSuccess: onClose,
  });
  const upcomingEffect = isOwnSignup
    ? 'Your place opens up for someone else.'
    : "Their place opens up, and they'll be sent a notification and an e-mail.";
  const effect = hasShiftEnded(shift, now)
    ? 'The attendance and checklist will no longer be shown.'
    : upcomingEffect;

  return (
    <ConfirmSheet
      title={isOwnSignup ? 'Cancel your sign-up?' : `Take ${name} off this shift?`}
      message={`${shiftSummary}\n${effect}`}
      confirmLabel={isOwnSignup ? 'Cancel sign-up' : 'Take off shift'}
      cancelLabel={isOwnSignup ? 'Keep my place' : 'Keep on shift'}
      isDestructive
      isBusy={isBusy}
      errorMessage={errorMessage}
      onConfirm={() => send()}
      onClose={onClose}
    />
  );
}
