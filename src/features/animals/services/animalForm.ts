import { z } from 'zod';

import type { DateString } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { Animal } from '@domain/records';
import { SEXES } from '@domain/records';
import { findKnownSpecies } from '@domain/species';
import type { LocalFile } from '@/services/device/fileTransfer';
import { createTextSchema } from '@/utils/formSchemas';

const optionalNameSchema = createTextSchema(LIMITS.nameLength).transform((text) => text || null);

const animalFormSchema = z.object({
  name: createTextSchema(LIMITS.nameLength, 'Enter a name.'),
  species: createTextSchema(LIMITS.nameLength, 'Choose a species.').overwrite(
    (species) => findKnownSpecies(species) ?? species,
  ),
  breed: optionalNameSchema,
  sex: z.enum(SEXES),
  birthDate: z.string().nullable(),
  tagId: optionalNameSchema,
  location: optionalNameSchema,
  notes: createTextSchema(LIMITS.noteLength),
  routineIds: z.array(z.string()),
  newPhotos: z.array(z.custom<LocalFile>()),
});

export type AnimalFormValues = z.input<typeof animalFormSchema>;
export type AnimalFormOutput = z.output<typeof animalFormSchema>;

export function createAnimalFormSchema(today: DateString): typeof animalFormSchema {
  return animalFormSchema.extend({
    birthDate: animalFormSchema.shape.birthDate.refine(
      (date) => !date || date <= today,
      "A birth date can't be in the future.",
    ),
  });
}

export function toAnimalFormValues(animal: Partial<Animal>, routineIds: string[]): AnimalFormValues {
  return {
    name: animal.name ?? '',
    species: animal.species ?? '',
    breed: animal.breed ?? '',
    sex: animal.sex ?? 'unknown',
    birthDate: animal.birthDate ?? null,
    tagId: animal.tagId ?? '',
    location: animal.location ?? '',
    notes: animal.notes ?? '',
    routineIds,
    newPhotos: [],
  };
}
