// Creates the records that the example requests act on.
import { randomUUID } from 'node:crypto';

import { AnimalModel } from '../../../src/features/animals/model.ts';
import { HealthEntryModel } from '../../../src/features/health/model.ts';
import { archiveAnimals } from '../../archiveRequests.ts';
import { buildCompletion, createRoutine, writeDirectly } from '../../factories.ts';
import { createImage, PDF } from '../../fileFixtures.ts';
import { TODAY } from '../../testServer.ts';

export const SMALL_JPEG = await createImage(8, 8).jpeg().toBuffer();

export const listIds = (records) => records.map(({ id }) => id);

export function createMany(count, createItem) {
  return Promise.all(Array.from({ length: count }, () => createItem()));
}

export function insertAnimals(group, count) {
  const rows = Array.from({ length: count }, () => ({ groupId: group.id, name: 'Pip', species: 'Rabbit' }));
  return writeDirectly(group, () => AnimalModel.bulkCreate(rows));
}

export async function insertAnimal(group) {
  return (await insertAnimals(group, 1))[0];
}

export async function insertVaccine(group, animal) {
  const fields = { type: 'vaccine', title: 'Rabies', date: '2026-01-13', nextDueDate: TODAY };
  return writeDirectly(group, () =>
    HealthEntryModel.create({ ...fields, groupId: group.id, animalId: animal.id }),
  );
}

export async function createArchivePeriodIds(group, count) {
  return archiveAnimals(group, await insertAnimals(group, count), { date: '2027-01-10' });
}

/** Returns the request bodies that check off one routine for `count` animals. */
export async function buildCompletions(group, count) {
  const animals = await insertAnimals(group, count);
  const routine = await createRoutine(group, animals);
  return animals.map((animal) => buildCompletion(routine, animal));
}

export async function createCompletionIds(group, count) {
  const completions = await buildCompletions(group, count);
  await group.owner.client.post('/completions/batch').send({ groupId: group.id, completions }).expect(200);
  return listIds(completions);
}

/** Returns the ID of an animal with `count` routines, completions and vaccines. */
export async function createAnimalWithHistory(group, count) {
  const animal = await insertAnimal(group);
  const routines = await createMany(count, () => createRoutine(group, [animal]));
  const completions = routines.map((routine) => buildCompletion(routine, animal));
  await group.owner.client.post('/completions/batch').send({ groupId: group.id, completions }).expect(200);
  await createMany(count, () => insertVaccine(group, animal));
  return animal.id;
}

/** Returns the path parameters of a new photo. */
export async function uploadPhoto(group) {
  const { id } = await insertAnimal(group);
  const upload = group.owner.client.post(`/animals/${id}/photos`).attach('file', SMALL_JPEG, 'pip.jpg');
  return { id, photoId: (await upload.expect(201)).body.id };
}

/** Returns the path parameters of a new document. */
export async function uploadDocument(group) {
  const id = randomUUID();
  await group.owner.client
    .post(`/animals/${(await insertAnimal(group)).id}/documents`)
    .field({ id, fileName: 'Blood test.pdf', kind: 'vet' })
    .attach('file', PDF, 'test.pdf')
    .expect(201);
  return { id };
}
