import { CUTOFF_HOURS } from '@domain/shifts';

export const CANCELLATION_CLOSED_MESSAGE = `Cancelling closed ${CUTOFF_HOURS} hours before the start. If you can't make it, tell a coordinator.`;

export const SHIFT_ERROR_MESSAGES = {
  already_exists: 'This shift is already saved. Go back to see it.',
  cancellation_closed: CANCELLATION_CLOSED_MESSAGE,
  shift_already_worked:
    "This shift has attendance or a checklist recorded, so it can't move to the future. Duplicate it instead.",
  shift_cancelled: 'This shift has been cancelled.',
  shift_ended: 'This shift has already ended.',
  shift_full: 'Someone has just taken the last place on this shift.',
  slots_below_filled: 'More people than that have signed up. Take someone off the shift first.',
};
