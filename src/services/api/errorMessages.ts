import { LIMITS } from '@domain/limits';
import { formatCount } from '@domain/text';

import { ApiError, NetworkError } from './errors';

/** Text by problem code. The key `offline` covers an unreachable server. */
export type ErrorMessages = Partial<Record<string, string>>;

const DEFAULT_MESSAGES: ErrorMessages = {
  offline: 'This needs a connection. Try again when you have signal.',
  forbidden: "Your role in this group doesn't allow this.",
  not_a_member: "You're no longer a member of this group.",
  not_found: 'Someone has deleted the record that this belongs to.',
  record_deleted: 'Someone has deleted this record.',
  validation_failed: "Some of the details weren't accepted. Check them and try again.",
  date_in_future: "The date is in the future. Check this phone's date and time.",
  not_scheduled: "The routine changed, and this isn't due on that day any more.",
  start_date_locked: "The start date can't change once the routine has been checked off.",
  animal_limit_reached: `A group can hold up to ${LIMITS.animalsPerGroup.toLocaleString('en')} animals.`,
  routine_limit_reached: `A group can hold up to ${LIMITS.routinesPerGroup.toLocaleString('en')} routines.`,
};
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

export function describeErrorCode(code: string, messages: ErrorMessages = {}): string {
  return messages[code] ?? DEFAULT_MESSAGES[code] ?? FALLBACK_MESSAGE;
}

/** Returns the sentence to show for a failed request. `messages` adds or replaces text by code. */
export function describeError(error: unknown, messages: ErrorMessages = {}): string {
  if (error instanceof NetworkError) return describeErrorCode('offline', messages);
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  if (error.code === 'rate_limited' && !messages.rate_limited) {
    const minuteCount = Math.ceil((error.problem.retryAfterSeconds ?? 60) / 60);
    return `Too many tries. Please wait ${formatCount(minuteCount, 'minute')}.`;
  }
  return describeErrorCode(error.code, messages);
}
