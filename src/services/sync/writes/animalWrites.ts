import { joinDetails } from '@domain/text';
import type { ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';

import type { WriteDefinitions } from './writeDefinition';
import { getAnimalName } from './writeDefinition';

export type AnimalPayloads = {
  createAnimal: Omit<ApiSchemas['AnimalCreation'], 'groupId'>;
  updateAnimal: { id: string; changes: ApiSchemas['AnimalUpdate'] };
};

function listTypedText({
  name,
  species,
  breed,
  birthDate,
  tagId,
  location,
  notes,
}: ApiSchemas['AnimalUpdate']): string {
  return joinDetails([name, species, breed, birthDate, tagId, location, notes]);
}

export const animalWrites: WriteDefinitions<AnimalPayloads> = {
  createAnimal: {
    send: (api, animal, { groupId, headers }) =>
      readData(api.POST('/animals', { body: { ...animal, groupId }, headers })),
    predict(records, animal, { userId, createdAt }) {
      if (records.animals.has(animal.id)) return {};
      const defaults = {
        breed: null,
        sex: 'unknown' as const,
        birthDate: null,
        tagId: null,
        location: null,
        photoIds: [],
        notes: '',
      };
      return {
        records: {
          animals: [{ ...defaults, ...animal, createdAt, updatedAt: createdAt, updatedBy: userId }],
        },
      };
    },
    summarize: (_records, animal) => ({ title: `Add ${animal.name}`, text: listTypedText(animal) }),
  },

  updateAnimal: {
    send: (api, { id, changes }, { headers }) =>
      readData(api.PATCH('/animals/{id}', { params: { path: { id } }, body: changes, headers })),
    predict(records, { id, changes }, { userId, createdAt }) {
      const animal = records.animals.get(id);
      return animal
        ? { records: { animals: [{ ...animal, ...changes, updatedAt: createdAt, updatedBy: userId }] } }
        : {};
    },
    summarize: (records, { id, changes }) => ({
      title: `Edit ${getAnimalName(records, id)}`,
      text: listTypedText(changes),
    }),
  },
};
