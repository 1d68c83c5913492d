import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { describe, expect, test } from 'vitest';

import { addMember, createGroup, createUser, fetchRecords, syncGroup } from '../../../test/factories.ts';
import { createPopulatedGroup, listTablesContaining } from '../../../test/populatedGroup.ts';
import { dependencies, filesDirectory } from '../../../test/testServer.ts';

const fetchMemberships = async (user) => (await user.client.get('/me').expect(200)).body.memberships;

describe('POST /groups', () => {
  test('a repeated request creates one group, owned by the user', async () => {
    const user = await createUser();
    const creation = { id: randomUUID(), name: 'Hill Farm', type: 'farm' };
    await user.client.post('/groups').send(creation).expect(201);
    await user.client.post('/groups').send(creation).expect(201);
    expect(await fetchMemberships(user)).toMatchObject([{ groupName: 'Hill Farm', role: 'owner' }]);
  });

  test("refuses the id of another user's group", async () => {
    const [group, user] = [await createGroup(), await createUser()];
    await user.client.post('/groups').send({ id: group.id, name: 'Mine', type: 'farm' }).expect(409);
    expect(await fetchMemberships(user)).toEqual([]);
  });
});

describe('PATCH /groups/:groupId', () => {
  test('members see the new name', async () => {
    const group = await createGroup();
    const viewer = await addMember(group, 'viewer');
    await group.owner.client.patch(`/groups/${group.id}`).send({ name: ' Barn ' }).expect(200);
    expect(await fetchMemberships(viewer)).toMatchObject([{ groupName: 'Barn' }]);
  });

  test('syncs a membership, which makes phones read their account', async () => {
    const group = await createGroup();
    const { cursor } = await syncGroup(group);
    await group.owner.client.patch(`/groups/${group.id}`).send({ name: 'Barn' }).expect(200);
    const { body } = await group.owner.client.get(`/groups/${group.id}/sync`).query({ cursor });
    expect(body.records.memberships).toHaveLength(1);
  });

  test.each(['  ', 'x'.repeat(61), 'Ba\0rn'])('refuses the name %j', async (name) => {
    const group = await createGroup();
    const { body } = await group.owner.client.patch(`/groups/${group.id}`).send({ name }).expect(422);
    expect(body.errors[0].field).toBe('name');
  });
});

describe('DELETE /groups/:groupId', () => {
  test('leaves no row of the group in any table', async () => {
    const { group } = await createPopulatedGroup();
    expect(await listTablesContaining(group.id)).toEqual(
      expect.arrayContaining(['completions', 'documents', 'invites', 'push_messages', 'tombstones']),
    );
    await group.owner.client.delete(`/groups/${group.id}`).expect(204);
    expect(await listTablesContaining(group.id)).toEqual([]);
  });

  test("deletes the group's files and no others", async () => {
    const [group, otherGroup] = [await createGroup(), await createGroup()];
    for (const { id: groupId } of [group, otherGroup]) {
      const key = { groupId, animalId: randomUUID(), fileName: randomUUID() };
      await dependencies.fileStore.saveFile(key, Buffer.from('content'));
    }
    await group.owner.client.delete(`/groups/${group.id}`).expect(204);
    expect(await readdir(filesDirectory)).toEqual([otherGroup.id]);
  });

  test('refuses a coordinator', async () => {
    const { group, author } = await createPopulatedGroup();
    await author.client.delete(`/groups/${group.id}`).expect(403);
    expect((await fetchRecords(group)).animals.size).toBe(1);
  });
});
