import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  addMember,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  fetchRecords,
  listCompletions,
  syncGroup,
  writeDirectly,
} from '../../../test/factories.ts';
import { AnimalModel } from '../animals/model.ts';
import { MembershipModel } from '../groups/model.ts';

const requestPage = (group, user, query) => user.client.get(`/groups/${group.id}/sync`).query(query);

describe('GET /groups/:groupId/sync', () => {
  test('a cursor gives only the later changes', async () => {
    const group = await createGroup();
    await createAnimal(group);
    const { cursor } = await syncGroup(group);
    const animal = await createAnimal(group);
    const { body } = await requestPage(group, group.owner, { cursor });
    expect(body.records).toEqual({ animals: [expect.objectContaining({ id: animal.id })] });
  });

  test('a waiting request returns when a record changes', async () => {
    const group = await createGroup();
    const { cursor } = await syncGroup(group);
    const [response] = await Promise.all([
      requestPage(group, group.owner, { cursor, timeoutSeconds: 25 }),
      createAnimal(group),
    ]);
    expect(response.body.records.animals).toHaveLength(1);
  });

  test('a waiting request returns the same cursor on timeout', async () => {
    const group = await createGroup();
    const { cursor } = await syncGroup(group);
    expect((await requestPage(group, group.owner, { cursor, timeoutSeconds: 1 })).body).toMatchObject({
      records: {},
      cursor,
    });
  });

  test('rows that share one version arrive whole across pages', async () => {
    const group = await createGroup();
    const animals = Array.from({ length: 5_100 }, () => ({
      groupId: group.id,
      name: 'Hen',
      species: 'Chicken',
    }));
    await writeDirectly(group, () => AnimalModel.bulkCreate(animals));
    expect((await fetchRecords(group)).animals.size).toBe(5_100);
  });

  test('a reader misses no row during concurrent writes', async () => {
    const group = await createGroup();
    let phone = await syncGroup(group);
    let isWriting = true;
    const writes = Promise.all(Array.from({ length: 60 }, () => createAnimal(group))).finally(
      () => (isWriting = false),
    );
    while (isWriting) phone = await syncGroup(group, group.owner, phone);
    await writes;
    expect((await syncGroup(group, group.owner, phone)).records.animals.size).toBe(60);
  });

  test('routine completions older than 31 days are left out', async () => {
    const group = await createGroup();
    const animal = await createAnimal(group);
    const routine = await createRoutine(group, [animal], { startDate: '2026-12-01' });
    for (const dueDate of ['2026-12-12', '2026-12-13'])
      await createCompletion(group.owner, routine, animal, { dueDate });
    expect(listCompletions(await fetchRecords(group))).toMatchObject([{ dueDate: '2026-12-13' }]);
  });

  test('a role change forces a full sync', async () => {
    const group = await createGroup();
    const member = await addMember(group, 'editor');
    const { cursor } = await syncGroup(group, member);
    await writeDirectly(group, () =>
      MembershipModel.update({ role: 'viewer' }, { where: { id: member.membershipId } }),
    );
    expect((await requestPage(group, member, { cursor })).body.isReset).toBe(true);
  });

  test("a member's new name reaches other phones", async () => {
    const group = await createGroup();
    const member = await addMember(group, 'editor');
    const phone = await syncGroup(group);
    await member.client.patch('/me').send({ displayName: 'Samira' }).expect(200);
    const { records } = await syncGroup(group, group.owner, phone);
    expect(records.memberships.get(member.membershipId).displayName).toBe('Samira');
  });

  test('an editor receives no e-mail addresses', async () => {
    const group = await createGroup();
    const records = await fetchRecords(group, await addMember(group, 'editor'));
    expect([...records.memberships.values()].map(({ email }) => email)).toEqual([null, null]);
  });

  test('a malformed cursor gets 422', async () => {
    const group = await createGroup();
    expect((await requestPage(group, group.owner, { cursor: 'abc' })).body.code).toBe('invalid_cursor');
  });
});

describe('Idempotency-Key', () => {
  const renameAnimal = (group, animal, name, key = randomUUID()) =>
    group.owner.client.patch(`/animals/${animal.id}`).set('Idempotency-Key', key).send({ name });

  test('a replay does not undo a later change', async () => {
    const group = await createGroup();
    const animal = await createAnimal(group);
    const key = randomUUID();
    await renameAnimal(group, animal, 'First', key).expect(200);
    await renameAnimal(group, animal, 'Second').expect(200);
    await renameAnimal(group, animal, 'First', key).expect(200);
    expect((await fetchRecords(group)).animals.get(animal.id).name).toBe('Second');
  });

  test('a replay returns the first result after the record was deleted', async () => {
    const group = await createGroup();
    const animal = await createAnimal(group);
    const key = randomUUID();
    const { body: expectedBody } = await renameAnimal(group, animal, 'First', key);
    await writeDirectly(group, () => AnimalModel.destroy({ where: { id: animal.id } }));
    expect((await renameAnimal(group, animal, 'First', key)).body).toEqual(expectedBody);
  });

  test('a key reused for another request is refused', async () => {
    const group = await createGroup();
    const animal = await createAnimal(group);
    const key = randomUUID();
    await renameAnimal(group, animal, 'First', key);
    expect((await renameAnimal(group, animal, 'Second', key)).body.code).toBe('idempotency_key_reused');
  });
});
