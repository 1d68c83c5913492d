import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import { HEALTH_ENTRY_TYPES } from '../../domain/records/index.ts';
import { createTextSchema, dateSchema, idSchema, noteSchema, titleSchema } from '../../http/schemas.ts';

const optionalTitleSchema = createTextSchema(LIMITS.titleLength).nullable().optional();

/** The entry that a health completion logs for the completion's animal. */
export const followUpEntrySchema = z.strictObject({
  id: idSchema,
  type: z.enum(HEALTH_ENTRY_TYPES).exclude(['weight']),
  date: dateSchema,
  title: titleSchema,
  dose: optionalTitleSchema,
  nextDueDate: dateSchema.nullable().optional(),
  vetName: optionalTitleSchema,
  notes: noteSchema.optional(),
});
