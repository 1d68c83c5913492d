import { Op } from 'sequelize';
import { z } from 'zod';

import { addDays } from '../../domain/dates.ts';
import { COMPLETION_CACHE_DAYS } from '../../domain/limits.ts';
import type { Completion } from '../../domain/records/index.ts';
import { COMPLETION_STATUSES } from '../../domain/records/index.ts';
import { dateSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { CompletionModel } from './model.ts';

export const completionSource: RecordSource<Completion> = {
  model: CompletionModel,
  schema: z
    .object({
      id: idSchema,
      animalId: idSchema,
      routineId: idSchema.nullable(),
      revisionId: idSchema.nullable(),
      timeSlotId: idSchema.nullable(),
      healthEntryId: idSchema.nullable(),
      dueDate: dateSchema,
      status: z.enum(COMPLETION_STATUSES),
      note: z.string(),
      checklistDone: z.array(z.boolean()),
      completedAt: timestampSchema,
      completedBy: idSchema.nullable(),
    })
    .meta({ id: 'Completion' }),
  // Health completions are kept at any age, or a finished vaccine would fall due again.
  getSyncFilter: ({ today }) => ({
    [Op.or]: [{ routineId: null }, { dueDate: { [Op.gte]: addDays(today, -COMPLETION_CACHE_DAYS) } }],
  }),
};
