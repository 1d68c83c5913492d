import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import { SEXES } from '../../domain/records/index.ts';
import { createTextSchema, dateSchema, idSchema, nameSchema, noteSchema } from '../../http/schemas.ts';

const optionalNameSchema = createTextSchema(LIMITS.nameLength).nullable().optional();

const animalFieldsSchema = z.strictObject({
  name: nameSchema,
  species: nameSchema,
  breed: optionalNameSchema,
  sex: z.enum(SEXES).optional(),
  birthDate: dateSchema.nullable().optional(),
  tagId: optionalNameSchema,
  location: optionalNameSchema,
  notes: noteSchema.optional(),
});

export const animalCreationSchema = animalFieldsSchema
  .extend({ id: idSchema, groupId: idSchema })
  .meta({ id: 'AnimalCreation' });
export const animalUpdateSchema = animalFieldsSchema.partial().meta({ id: 'AnimalUpdate' });

export type AnimalCreation = z.infer<typeof animalCreationSchema>;
export type AnimalUpdate = z.infer<typeof animalUpdateSchema>;
