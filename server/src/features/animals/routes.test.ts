import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  addMember,
  createAnimal,
  createGroup,
  fetchRecords,
  writeDirectly,
} from '../../../test/factories.ts';
import { AnimalModel } from './model.ts';

const buildAnimal = (group, fields = {}) => ({
  id: randomUUID(),
  groupId: group.id,
  name: 'Pip',
  species: 'Rabbit',
  ...fields,
});

describe('POST /animals', () => {
  test('stores text exactly as typed', async () => {
    const group = await createGroup();
    const fields = { name: "Zoë'); DROP TABLE animals; -- $1 🐐", notes: 'First line\n$groupId \\ :name ?' };
    const animal = await createAnimal(group, fields);
    expect((await fetchRecords(group)).animals.get(animal.id)).toMatchObject(fields);
  });

  test.each([
    ['name', '  '],
    ['name', 'x'.repeat(61)],
    ['name', 'Pi\0p'],
    ['birthDate', '2027-01-14'],
    ['birthDate', '2026-02-30'],
    ['sex', 'other'],
  ])('refuses %s = %j, naming the field', async (field, value) => {
    const group = await createGroup();
    const { body } = await group.owner.client
      .post('/animals')
      .send(buildAnimal(group, { [field]: value }))
      .expect(422);
    expect(body.errors[0].field).toBe(field);
    expect((await fetchRecords(group)).animals.size).toBe(0);
  });

  test('refuses a viewer', async () => {
    const group = await createGroup();
    const viewer = await addMember(group, 'viewer');
    expect((await viewer.client.post('/animals').send(buildAnimal(group))).status).toBe(403);
  });

  test("does not overwrite another group's animal with the same id", async () => {
    const [group, otherGroup] = [await createGroup(), await createGroup()];
    const animal = await createAnimal(group);
    await otherGroup.owner.client
      .post('/animals')
      .send(buildAnimal(otherGroup, { id: animal.id, name: 'Rex' }))
      .expect(409);
    expect((await fetchRecords(group)).animals.get(animal.id).name).toBe('Pip');
  });
});

describe('PATCH /animals/:id', () => {
  test('edits of different fields both survive', async () => {
    const group = await createGroup();
    const editor = await addMember(group, 'editor');
    const animal = await createAnimal(group, { sex: 'male' });
    await group.owner.client.patch(`/animals/${animal.id}`).send({ name: 'Pippin' }).expect(200);
    await editor.client.patch(`/animals/${animal.id}`).send({ breed: 'Lop' }).expect(200);
    expect((await fetchRecords(group)).animals.get(animal.id)).toMatchObject({
      name: 'Pippin',
      breed: 'Lop',
      sex: 'male',
      updatedBy: editor.id,
    });
  });

  test("refuses another group's owner", async () => {
    const animal = await createAnimal(await createGroup());
    const { owner } = await createGroup();
    expect((await owner.client.patch(`/animals/${animal.id}`).send({ name: 'Rex' })).status).toBe(403);
  });
});

test("PostgreSQL rejects a write in a viewer's transaction", async () => {
  const group = await createGroup();
  const viewer = await addMember(group, 'viewer');
  const write = writeDirectly(group, () => AnimalModel.create(buildAnimal(group)), viewer);
  await expect(write).rejects.toMatchObject({ original: { code: '42501' } });
});
