import { z } from 'zod';

import type { DateString } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { ArchivePeriod } from '@domain/records';
import { ARCHIVE_REASONS } from '@domain/records';
import { formatFullDate } from '@/utils/dateFormat';
import { createTextSchema } from '@/utils/formSchemas';

export type ArchiveFormValues = Pick<ArchivePeriod, 'reason' | 'startDate' | 'note'>;
export type DateBounds = { minimumDate?: DateString; maximumDate: DateString };

export function createArchiveFormSchema({
  minimumDate = LIMITS.earliestDate,
  maximumDate,
}: DateBounds): z.ZodType<ArchiveFormValues, ArchiveFormValues> {
  return z.object({
    reason: z.enum(ARCHIVE_REASONS).nullable(),
    startDate: z
      .string()
      .refine((date) => date >= minimumDate, `Choose ${formatFullDate(minimumDate)} or later.`)
      .refine((date) => date <= maximumDate, `Choose ${formatFullDate(maximumDate)} or earlier.`),
    note: createTextSchema(LIMITS.noteLength),
  });
}
