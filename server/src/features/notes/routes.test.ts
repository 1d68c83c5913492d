import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { archiveAnimals, createNote } from '../../../test/archiveRequests.ts';
import { addMember, createAnimal, createGroup, fetchRecords } from '../../../test/factories.ts';
import { TODAY } from '../../../test/testServer.ts';

async function createScenario() {
  const group = await createGroup();
  const animal = await createAnimal(group);
  return { group, animal, note: await createNote(group, animal, { date: '2027-01-10' }) };
}

test("an editor's correction keeps the date and the author", async () => {
  const { group, note } = await createScenario();
  const editor = await addMember(group, 'editor');
  await editor.client.patch(`/animal-notes/${note.id}`).send({ text: 'Eating less' }).expect(200);
  expect((await fetchRecords(group)).animalNotes.get(note.id)).toMatchObject({
    text: 'Eating less',
    date: '2027-01-10',
    createdBy: group.owner.id,
  });
});

test('an archived animal accepts notes', async () => {
  const { group, animal } = await createScenario();
  await archiveAnimals(group, [animal]);
  await createNote(group, animal);
  expect((await fetchRecords(group)).animalNotes.size).toBe(2);
});

test('deleting a note twice succeeds', async () => {
  const { group, note } = await createScenario();
  await group.owner.client.delete(`/animal-notes/${note.id}`).expect(200);
  await group.owner.client.delete(`/animal-notes/${note.id}`).expect(200);
  expect((await fetchRecords(group)).animalNotes.size).toBe(0);
});

test.each([
  ['text', ' '],
  ['text', 'a\0b'],
  ['date', '2027-01-14'],
])('refuses %s = %j, naming the field', async (field, value) => {
  const { group, note } = await createScenario();
  const { client } = group.owner;
  const responses = [
    await client
      .post('/animal-notes')
      .send({ ...note, id: randomUUID(), [field]: value })
      .expect(422),
    await client
      .patch(`/animal-notes/${note.id}`)
      .send({ [field]: value })
      .expect(422),
  ];
  expect(responses.map(({ body }) => body.errors[0].field)).toEqual([field, field]);
});

test('a viewer is refused on every route', async () => {
  const { group, note } = await createScenario();
  const { client } = await addMember(group, 'viewer');
  const responses = await Promise.all([
    client.post('/animal-notes').send({ ...note, id: randomUUID() }),
    client.patch(`/animal-notes/${note.id}`).send({ date: TODAY }),
    client.delete(`/animal-notes/${note.id}`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});
