import { z } from 'zod';

import type { DateString } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { AnimalNote } from '@domain/records';
import { createTextSchema } from '@/utils/formSchemas';

export type NoteFormValues = Pick<AnimalNote, 'date' | 'text'>;

export function createNoteFormSchema(latestDate: DateString): z.ZodType<NoteFormValues, NoteFormValues> {
  return z.object({
    text: createTextSchema(LIMITS.noteLength, 'Write a note first.'),
    date: z.string().refine((date) => date <= latestDate, "The date can't be in the future."),
  });
}
