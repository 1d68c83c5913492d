import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import { HEALTH_ENTRY_TYPES } from '../../domain/records/index.ts';
import { WEIGHT_LIMITS_KG } from '../../domain/weights.ts';
import {
  createTextSchema,
  dateSchema,
  idListSchema,
  idSchema,
  noteSchema,
  titleSchema,
} from '../../http/schemas.ts';

const shortTextSchema = createTextSchema(LIMITS.titleLength);

const entryFieldsSchema = z.strictObject({
  type: z.enum(HEALTH_ENTRY_TYPES),
  date: dateSchema,
  title: shortTextSchema.optional().describe('Required for every type but weight'),
  dose: shortTextSchema.nullable().optional(),
  weightKg: z
    .number()
    .min(WEIGHT_LIMITS_KG.minimum)
    .max(WEIGHT_LIMITS_KG.maximum)
    .nullable()
    .optional()
    .describe('Required for a weight, and refused for other types'),
  nextDueDate: dateSchema.nullable().optional().describe('Refused for a weight'),
  vetName: shortTextSchema.nullable().optional(),
  notes: noteSchema.optional(),
});

const entryTargetSchema = z.strictObject({ id: idSchema, animalId: idSchema });

export const entryCreationSchema = entryFieldsSchema
  .extend(entryTargetSchema.shape)
  .meta({ id: 'HealthEntryCreation' });

export const entryBatchSchema = entryFieldsSchema
  .extend({ groupId: idSchema, entries: z.array(entryTargetSchema).min(1).max(LIMITS.batchSize) })
  .meta({ id: 'HealthEntryBatch' });

export const entryDeletionSchema = z.strictObject({
  groupId: idSchema,
  ids: idListSchema.min(1),
});

export const entryUpdateSchema = entryFieldsSchema.partial().meta({ id: 'HealthEntryUpdate' });

/** The entry that a health completion logs for the completion's animal. */
export const followUpEntrySchema = entryFieldsSchema
  .omit({ weightKg: true })
  .extend({ id: idSchema, type: z.enum(HEALTH_ENTRY_TYPES).exclude(['weight']), title: titleSchema });

export type EntryFields = z.infer<typeof entryFieldsSchema>;
export type EntryTarget = z.infer<typeof entryTargetSchema>;
