import { z } from 'zod';

import { hasPermission } from '../../domain/permissions.ts';
import type { ArchivePeriod } from '../../domain/records/index.ts';
import { ARCHIVE_REASONS } from '../../domain/records/index.ts';
import { dateSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { ArchivePeriodModel } from './model.ts';

export const archivePeriodSource: RecordSource<ArchivePeriod> = {
  model: ArchivePeriodModel,
  schema: z
    .object({
      id: idSchema,
      animalId: idSchema,
      startDate: dateSchema,
      endDate: dateSchema.nullable(),
      reason: z.enum(ARCHIVE_REASONS).nullable(),
      note: z.string(),
      createdAt: timestampSchema,
      archivedBy: idSchema.nullable(),
      unarchivedBy: idSchema.nullable(),
    })
    .meta({ id: 'ArchivePeriod' }),
  redact: (period, { role }) =>
    hasPermission(role, 'readAdopterDetails') ? period : { ...period, note: '' },
};
