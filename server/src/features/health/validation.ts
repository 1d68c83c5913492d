import type { DateString } from '../../domain/dates.ts';
import { addDays } from '../../domain/dates.ts';
import type { FieldError } from '../../http/HttpError.ts';
import type { EntryFields } from './schemas.ts';

type EntryProblem = FieldError & { code: string };

function createProblem(field: keyof EntryFields, message: string, code = 'validation_failed'): EntryProblem {
  return { code, field, message };
}

/** Checks the rules that span several fields. For an update, pass the entry with the changes applied. */
export function findEntryProblem(
  { type, date, title, weightKg, nextDueDate }: EntryFields,
  today: DateString,
): EntryProblem | undefined {
  // One day of tolerance covers a phone whose time zone is ahead of the stored one.
  const latestDate = addDays(today, 1);
  if (date > latestDate)
    return createProblem('date', `must not be after ${latestDate}, received ${date}`, 'date_in_future');
  if (type === 'weight') {
    if (!weightKg) return createProblem('weightKg', 'is required for type weight');
    return nextDueDate ? createProblem('nextDueDate', 'must be null for type weight') : undefined;
  }
  if (!title) return createProblem('title', `is required for type ${type}`);
  if (weightKg) return createProblem('weightKg', `must be null for type ${type}`);
  return nextDueDate && nextDueDate < date
    ? createProblem('nextDueDate', `must not be before ${date}, received ${nextDueDate}`, 'due_before_date')
    : undefined;
}
