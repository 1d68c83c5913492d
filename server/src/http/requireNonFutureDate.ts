import type { DateString } from '../domain/dates.ts';
import { createFieldError } from './HttpError.ts';

/** Throws 422 when `date` is given and is after `today`. */
export function requireNonFutureDate(
  field: string,
  date: DateString | null | undefined,
  today: DateString,
): void {
  if (date && date > today) {
    throw createFieldError(field, `must not be after ${today}, received ${date}`, 'date_in_future');
  }
}
