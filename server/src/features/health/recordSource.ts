import { z } from 'zod';

import type { HealthEntry } from '../../domain/records/index.ts';
import { HEALTH_ENTRY_TYPES } from '../../domain/records/index.ts';
import { dateSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { HealthEntryModel } from './model.ts';

export const healthEntrySource: RecordSource<HealthEntry> = {
  model: HealthEntryModel,
  schema: z
    .object({
      id: idSchema,
      animalId: idSchema,
      type: z.enum(HEALTH_ENTRY_TYPES),
      date: dateSchema,
      title: z.string(),
      dose: z.string().nullable(),
      weightKg: z.number().nullable(),
      nextDueDate: dateSchema.nullable(),
      vetName: z.string().nullable(),
      notes: z.string(),
      createdAt: timestampSchema,
      createdBy: idSchema.nullable(),
    })
    .meta({ id: 'HealthEntry' }),
};
