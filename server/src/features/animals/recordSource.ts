import { z } from 'zod';

import type { Animal } from '../../domain/records/index.ts';
import { SEXES } from '../../domain/records/index.ts';
import { dateSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { AnimalModel } from './model.ts';

export const animalSource: RecordSource<Animal> = {
  model: AnimalModel,
  schema: z
    .object({
      id: idSchema,
      name: z.string(),
      species: z.string(),
      breed: z.string().nullable(),
      sex: z.enum(SEXES),
      birthDate: dateSchema.nullable(),
      tagId: z.string().nullable(),
      location: z.string().nullable(),
      photoIds: z.array(idSchema),
      notes: z.string(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      updatedBy: idSchema.nullable(),
    })
    .meta({ id: 'Animal' }),
};
