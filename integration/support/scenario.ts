import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { createApiClient, readData } from '@/services/api/client';
import { applySyncPages, fetchSyncPages } from '@/services/sync/syncPages';

import { AnimalModel } from '../../server/src/features/animals/model';
import { addEditor, createUser, writeDirectly } from './database';

const WAIT_TIMEOUT_MS = 20_000;

export const TODAY = new Date().toISOString().slice(0, 10);

export const createApi = (server, { token }) => createApiClient({ baseUrl: server.url, token });

/** A farm with its owner Alex, the editors Sam and Jo, and a daily routine for all of its animals. */
export async function createFarm(server, { animalCount = 1, startDate = TODAY } = {}) {
  const id = randomUUID();
  const owner = { ...(await createUser('Alex')), groupId: id };
  const api = createApi(server, owner);
  await readData(api.POST('/groups', { body: { id, name: 'Hill Farm', type: 'farm' } }));
  const group = { id, owner };

  const animals = Array.from({ length: animalCount }, (_, index) => ({
    id: randomUUID(),
    groupId: id,
    name: `Hen ${index}`,
    species: 'Chicken',
  }));
  await writeDirectly(group, () => AnimalModel.bulkCreate(animals));
  const animalIds = animals.map((animal) => animal.id);
  const routine = {
    id: randomUUID(),
    groupId: id,
    title: 'Feed',
    recurrence: 'daily',
    timeSlots: [{ id: randomUUID(), timeOfDay: '08:00' }],
    startDate,
    animalIds,
  };
  await readData(api.POST('/routines', { body: routine }));
  return {
    ...group,
    animalIds,
    routine,
    sam: await addEditor(group, 'Sam'),
    jo: await addEditor(group, 'Jo'),
  };
}

export function buildCompletion({ routine }, animalId, dueDate = TODAY) {
  return {
    id: randomUUID(),
    routineId: routine.id,
    revisionId: routine.id,
    timeSlotId: routine.timeSlots[0].id,
    animalId,
    dueDate,
    completedAt: new Date().toISOString(),
  };
}

export const buildCheckOff = (...completions) => ({ kind: 'createCompletions', payload: { completions } });
export const buildUncheck = (id) => ({ kind: 'deleteCompletions', payload: { ids: [id] } });
export const buildAnimalUpdate = (id, changes) => ({ kind: 'updateAnimal', payload: { id, changes } });
export const buildNote = (animalId, text) => ({
  kind: 'createNote',
  payload: { id: randomUUID(), animalId, date: TODAY, text },
});
export const buildAnimalCreation = (name) => ({
  kind: 'createAnimal',
  payload: { id: randomUUID(), name, species: 'Goat' },
});

/** The group's records as a first sync delivers them to `member`. */
export async function fetchRecords(server, member) {
  return applySyncPages(null, await fetchSyncPages(createApi(server, member), member.groupId, undefined));
}

export function listCompletions(records) {
  return [...records.routineCompletionsByDate.values()].flatMap((completions) => [...completions.values()]);
}

/** The default timeout is shorter than a long poll, so only a notification can deliver a change in time. */
export async function waitUntil(isSatisfied, timeoutMs = WAIT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (!isSatisfied()) {
    if (Date.now() > deadline) throw new Error(`Not satisfied within ${timeoutMs} ms: ${isSatisfied}`);
    await delay(2);
  }
}
