import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import { ARCHIVE_REASONS } from '../../domain/records/index.ts';
import {
  dateSchema,
  hasNoDuplicates,
  idListSchema,
  idSchema,
  noteSchema,
  writeResultSchema,
} from '../../http/schemas.ts';

const distinctIdsSchema = idListSchema.refine(hasNoDuplicates, 'must not repeat an id');
const periodIdsSchema = distinctIdsSchema.min(1);
const detailFields = { reason: z.enum(ARCHIVE_REASONS).nullable().optional(), note: noteSchema.optional() };

export const archiveRequestSchema = z
  .strictObject({
    groupId: idSchema,
    periods: z
      .array(z.strictObject({ id: idSchema, animalId: idSchema }))
      .min(1)
      .max(LIMITS.batchSize)
      .refine((periods) => hasNoDuplicates(periods.map(({ id }) => id)), 'must not repeat an id')
      .refine(
        (periods) => hasNoDuplicates(periods.map(({ animalId }) => animalId)),
        'must not repeat an animalId',
      ),
    date: dateSchema,
    ...detailFields,
  })
  .meta({ id: 'ArchiveRequest' });

export const unarchiveRequestSchema = z
  .strictObject({
    groupId: idSchema,
    periodIds: periodIdsSchema,
    date: dateSchema,
    endAssignmentIds: distinctIdsSchema.optional(),
  })
  .meta({ id: 'UnarchiveRequest' });

export const reopenRequestSchema = z
  .strictObject({
    groupId: idSchema,
    periodIds: periodIdsSchema,
    assignmentIds: distinctIdsSchema.optional(),
  })
  .meta({ id: 'ReopenRequest' });

export const periodDeletionSchema = z.strictObject({ groupId: idSchema, ids: periodIdsSchema });

export const periodUpdateSchema = z
  .strictObject({ startDate: dateSchema.optional(), ...detailFields })
  .meta({ id: 'ArchivePeriodUpdate' });

/** `id` is the period's. `missing` means that the animal or the period does not exist any more. */
const periodResultSchema = z.object({ id: idSchema, outcome: z.enum(['applied', 'unchanged', 'missing']) });

export const periodBatchResultSchema = writeResultSchema
  .extend({ results: z.array(periodResultSchema) })
  .meta({ id: 'ArchiveBatchResult' });

export type PeriodUpdate = z.infer<typeof periodUpdateSchema>;
export type PeriodResult = z.infer<typeof periodResultSchema>;
