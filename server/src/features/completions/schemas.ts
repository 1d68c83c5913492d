import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import { COMPLETION_STATUSES } from '../../domain/records/index.ts';
import {
  checklistDoneSchema,
  dateSchema,
  hasNoDuplicates,
  idSchema,
  noteSchema,
  timestampSchema,
  writeResultSchema,
} from '../../http/schemas.ts';
import { followUpEntrySchema } from '../health/schemas.ts';

const detailsSchema = z.strictObject({
  completedAt: timestampSchema,
  status: z.enum(COMPLETION_STATUSES).optional(),
  note: noteSchema.optional(),
  checklistDone: checklistDoneSchema.optional(),
});

export const completionCreationSchema = detailsSchema
  .extend({
    id: idSchema,
    animalId: idSchema,
    dueDate: dateSchema,
    routineId: idSchema.optional(),
    timeSlotId: idSchema.optional(),
    revisionId: idSchema.optional().describe('Defaults to the revision in effect on dueDate'),
    healthEntryId: idSchema.optional(),
    newHealthEntry: followUpEntrySchema.optional(),
  })
  .refine(
    (completion) =>
      completion.healthEntryId
        ? !completion.routineId && !completion.timeSlotId && !completion.revisionId
        : completion.routineId && completion.timeSlotId && !completion.newHealthEntry,
    { path: ['routineId'], error: 'give either routineId and timeSlotId, or healthEntryId' },
  )
  .meta({ id: 'CompletionCreation' });

export const completionBatchSchema = z.strictObject({
  groupId: idSchema,
  completions: z
    .array(completionCreationSchema)
    .min(1)
    .max(LIMITS.batchSize)
    .refine((completions) => hasNoDuplicates(completions.map(({ id }) => id)), 'must have distinct ids'),
});

export const completionUpdateSchema = detailsSchema.partial().meta({ id: 'CompletionUpdate' });

const completionResultSchema = z
  .discriminatedUnion('outcome', [
    z.object({ id: idSchema, outcome: z.literal('created') }),
    z.object({
      id: idSchema,
      outcome: z.literal('duplicate'),
      completedByName: z.string(),
      completedAt: timestampSchema,
      status: z.enum(COMPLETION_STATUSES),
    }),
    z.object({
      id: idSchema,
      outcome: z.literal('rejected'),
      code: z.string(),
      field: z.string(),
      message: z.string(),
    }),
  ])
  .meta({ id: 'CompletionResult' });

export const completionBatchResultSchema = writeResultSchema.extend({
  results: z.array(completionResultSchema),
});

export type CompletionCreation = z.infer<typeof completionCreationSchema>;
export type CompletionResult = z.infer<typeof completionResultSchema>;
