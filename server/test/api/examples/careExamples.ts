import { randomUUID } from 'node:crypto';

import { buildRoutine, createRoutine } from '../../factories.ts';
import { dependencies, TODAY } from '../../testServer.ts';
import {
  buildCompletions,
  createCompletionIds,
  insertAnimal,
  insertAnimals,
  insertVaccine,
  listIds,
} from './targets.ts';

const VACCINE = { type: 'vaccine', date: TODAY, title: 'Rabies' };

const buildEntryParams = async (group) => ({
  id: (await insertVaccine(group, await insertAnimal(group))).id,
});
const buildCompletionParams = async (group) => ({ id: (await createCompletionIds(group, 1))[0] });

export const CARE_EXAMPLES = {
  createHealthEntry: async ({ group }) => ({
    body: { ...VACCINE, id: randomUUID(), animalId: (await insertAnimal(group)).id },
  }),
  async createHealthEntries({ group, groupId, itemCount }) {
    const animals = await insertAnimals(group, itemCount);
    const entries = animals.map((animal) => ({ id: randomUUID(), animalId: animal.id }));
    return { body: { ...VACCINE, groupId, entries } };
  },
  updateHealthEntry: async ({ group }) => ({ params: await buildEntryParams(group), body: { dose: '1 ml' } }),
  deleteHealthEntry: async ({ group }) => ({ params: await buildEntryParams(group) }),
  async deleteHealthEntries({ group, groupId, itemCount }) {
    const ids = [];
    for (const animal of await insertAnimals(group, itemCount))
      ids.push((await insertVaccine(group, animal)).id);
    return { body: { groupId, ids } };
  },

  createRoutine: async ({ group, itemCount }) => ({
    body: buildRoutine(group, await insertAnimals(group, itemCount)),
  }),
  async updateRoutine({ group, itemCount }) {
    const animals = await insertAnimals(group, 2 * itemCount);
    const { id, animalIds } = await createRoutine(group, animals.slice(0, itemCount));
    const addAnimalIds = listIds(animals.slice(itemCount));
    return { params: { id }, body: { revisionId: randomUUID(), addAnimalIds, removeAnimalIds: animalIds } };
  },
  deleteRoutine: async ({ group }) => ({
    params: { id: (await createRoutine(group, [await insertAnimal(group)])).id },
  }),

  /** Checks off a health item; `createCompletions` checks off routine items. */
  async createCompletion({ group }) {
    const { id: healthEntryId, animalId } = await insertVaccine(group, await insertAnimal(group));
    const completedAt = dependencies.getNow().toISOString();
    const newHealthEntry = { ...VACCINE, id: randomUUID() };
    return {
      body: { id: randomUUID(), animalId, healthEntryId, dueDate: TODAY, completedAt, newHealthEntry },
    };
  },
  createCompletions: async ({ group, groupId, itemCount }) => ({
    body: { groupId, completions: await buildCompletions(group, itemCount) },
  }),
  deleteCompletions: async ({ group, groupId, itemCount }) => ({
    body: { groupId, ids: await createCompletionIds(group, itemCount) },
  }),
  updateCompletion: async ({ group }) => ({
    params: await buildCompletionParams(group),
    body: { status: 'skipped' },
  }),
  deleteCompletion: async ({ group }) => ({ params: await buildCompletionParams(group) }),
};
