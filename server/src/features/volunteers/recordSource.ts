import { z } from 'zod';

import type { VolunteerNote } from '../../domain/records/index.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { VolunteerNoteModel } from './model.ts';

export const volunteerNoteSource: RecordSource<VolunteerNote> = {
  model: VolunteerNoteModel,
  schema: z
    .object({
      id: idSchema,
      volunteerId: idSchema,
      authorId: idSchema.nullable(),
      text: z.string(),
      createdAt: timestampSchema,
    })
    .meta({ id: 'VolunteerNote' }),
  permission: 'coordinateVolunteers',
};
