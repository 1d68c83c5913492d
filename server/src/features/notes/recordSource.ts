import { z } from 'zod';

import type { AnimalNote } from '../../domain/records/index.ts';
import { dateSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { AnimalNoteModel } from './model.ts';

export const animalNoteSource: RecordSource<AnimalNote> = {
  model: AnimalNoteModel,
  schema: z
    .object({
      id: idSchema,
      animalId: idSchema,
      date: dateSchema,
      text: z.string(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      createdBy: idSchema.nullable(),
    })
    .meta({ id: 'AnimalNote' }),
};
