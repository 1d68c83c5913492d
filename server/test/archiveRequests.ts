import { randomUUID } from 'node:crypto';

import { TODAY } from './testServer.ts';

export function buildArchiveRequest(group, animals, fields = {}) {
  const periods = animals.map(({ id }) => ({ id: randomUUID(), animalId: id }));
  return { groupId: group.id, periods, date: TODAY, ...fields };
}

/** Returns the IDs of the requested periods. */
export async function archiveAnimals(group, animals, fields = {}) {
  const request = buildArchiveRequest(group, animals, fields);
  await group.owner.client.post('/animals/archive').send(request).expect(200);
  return request.periods.map(({ id }) => id);
}

/** Returns the result per period. */
export async function unarchiveAnimals(group, periodIds, fields = {}) {
  const request = { groupId: group.id, periodIds, date: TODAY, ...fields };
  return (await group.owner.client.post('/animals/unarchive').send(request).expect(200)).body.results;
}

export async function createNote(group, animal, fields = {}) {
  const note = { id: randomUUID(), animalId: animal.id, date: TODAY, text: 'Eating well', ...fields };
  await group.owner.client.post('/animal-notes').send(note).expect(201);
  return note;
}
