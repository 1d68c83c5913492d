import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { archiveAnimals, createNote } from '../../../test/archiveRequests.ts';
import {
  addMember,
  buildCompletion,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  fetchRecords,
  listCompletions,
  syncGroup,
  writeDirectly,
} from '../../../test/factories.ts';
import { dependencies, TODAY } from '../../../test/testServer.ts';
import { DocumentModel } from '../documents/model.ts';
import { HealthEntryModel } from '../health/model.ts';

async function createScenario() {
  const group = await createGroup();
  return { group, client: group.owner.client, animal: await createAnimal(group) };
}

test('removes every record of the animal from a synced phone', async () => {
  const { group, client, animal } = await createScenario();
  await createCompletion(group.owner, await createRoutine(group, [animal]), animal);
  await createNote(group, animal);
  await archiveAnimals(group, [animal]);
  await writeDirectly(group, async () => {
    const common = { groupId: group.id, animalId: animal.id };
    await HealthEntryModel.create({ ...common, type: 'vaccine', title: 'Rabies', date: TODAY });
    const file = { fileId: randomUUID(), fileName: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1 };
    await DocumentModel.create({ ...common, ...file, kind: 'vet' });
  });
  const previousSync = await syncGroup(group);

  await client.delete(`/animals/${animal.id}`).expect(200);

  const { records } = await syncGroup(group, group.owner, previousSync);
  const remainingTypes = Object.keys(records).filter((type) => records[type].size > 0);
  expect(remainingTypes).toEqual(['memberships', 'routineCompletionsByDate']);
  expect(listCompletions(records)).toEqual([]);
});

test("keeps a shared routine and the other animal's history", async () => {
  const { group, client, animal } = await createScenario();
  const otherAnimal = await createAnimal(group);
  const routine = await createRoutine(group, [animal, otherAnimal]);
  const completion = await createCompletion(group.owner, routine, otherAnimal);
  await client.delete(`/animals/${animal.id}`).expect(200);
  const records = await fetchRecords(group);
  expect([...records.routineAssignments.values()]).toMatchObject([
    { routineId: routine.id, animalId: otherAnimal.id },
  ]);
  expect(listCompletions(records)).toMatchObject([{ id: completion.id }]);
});

test("deletes the animal's files and no others", async () => {
  const { group, client, animal } = await createScenario();
  const { fileStore } = dependencies;
  const fileKey = { groupId: group.id, animalId: animal.id, fileName: randomUUID() };
  const otherFileKey = { ...fileKey, animalId: (await createAnimal(group)).id };
  await Promise.all([fileKey, otherFileKey].map((key) => fileStore.saveFile(key, Buffer.from('content'))));
  await client.delete(`/animals/${animal.id}`).expect(200);
  await expect(fileStore.openFile(fileKey)).rejects.toMatchObject({ code: 'ENOENT' });
  expect((await (await fileStore.openFile(otherFileKey)).toArray()).join()).toBe('content');
});

test('no queued write brings the animal back', async () => {
  const { group, client, animal } = await createScenario();
  const routine = await createRoutine(group, [animal, await createAnimal(group)]);
  await client.delete(`/animals/${animal.id}`).expect(200);
  const expectedRecords = await fetchRecords(group);

  await client.post('/animals').send(animal).expect(410);
  await client.patch(`/animals/${animal.id}`).send({ name: 'Pippin' }).expect(404);
  await client
    .post('/animal-notes')
    .send({ id: randomUUID(), animalId: animal.id, date: TODAY, text: 'Hi' })
    .expect(404);
  await client.post('/completions').send(buildCompletion(routine, animal)).expect(404);
  await archiveAnimals(group, [animal]);

  expect(await fetchRecords(group)).toEqual(expectedRecords);
});

test.each(['editor', 'coordinator', 'viewer'])('refuses the role %s', async (role) => {
  const group = await createGroup({ type: 'rescue' });
  const animal = await createAnimal(group);
  await (await addMember(group, role)).client.delete(`/animals/${animal.id}`).expect(403);
  expect((await fetchRecords(group)).animals.size).toBe(1);
});
