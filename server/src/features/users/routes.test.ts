import { describe, expect, test } from 'vitest';

import {
  addMember,
  createGroup,
  createUser,
  fetchRecords,
  listCompletions,
  syncGroup,
} from '../../../test/factories.ts';
import { createPopulatedGroup, listTablesContaining } from '../../../test/populatedGroup.ts';
import { createClient, dependencies } from '../../../test/testServer.ts';
import { getMemberName } from '../../domain/groupRecords.ts';
import { hashSecret } from '../auth/hashSecret.ts';
import { createSession } from '../auth/sessions.ts';
import { MembershipModel } from '../groups/model.ts';

describe('PATCH /me', () => {
  test('changes only the given settings', async () => {
    const { client } = await createUser({ reminderTime: '06:30' });
    const { body } = await client.patch('/me').send({ weightUnit: 'lb' }).expect(200);
    expect(body.user).toMatchObject({ weightUnit: 'lb', reminderTime: '06:30', displayName: 'Alex' });
  });

  test('a new name reaches a phone that has already synced', async () => {
    const group = await createGroup();
    const editor = await addMember(group, 'editor');
    const previousSync = await syncGroup(group);
    await editor.client.patch('/me').send({ displayName: 'Samira' }).expect(200);
    const { records } = await syncGroup(group, group.owner, previousSync);
    expect(getMemberName(records, editor.id)).toBe('Samira');
  });

  test.each([
    ['displayName', ' '],
    ['timezone', 'Mars/Olympus'],
    ['reminderTime', '24:00'],
    ['weightUnit', 'stone'],
  ])('refuses %s = %j', async (field, value) => {
    const { client } = await createUser();
    const { body } = await client.patch('/me').send({ [field]: value });
    expect(body.errors[0].field).toBe(field);
  });
});

describe('DELETE /me', () => {
  test("no table holds the user's ID, e-mail address or name", async () => {
    const { author } = await createPopulatedGroup();
    await createClient().post('/auth/code').send({ email: author.email }).expect(204);
    const identifiers = [author.id, author.email, author.displayName, hashSecret(author.email)];
    for (const identifier of identifiers) expect(await listTablesContaining(identifier)).not.toEqual([]);

    await author.client.delete('/me').expect(204);
    for (const identifier of identifiers) expect(await listTablesContaining(identifier)).toEqual([]);
  });

  test('a phone that has already synced shows their completion as by "Former member"', async () => {
    const { group, author } = await createPopulatedGroup();
    const previousSync = await syncGroup(group);
    await author.client.delete('/me').expect(204);
    const { records } = await syncGroup(group, group.owner, previousSync);
    const names = listCompletions(records).map(({ completedBy }) => getMemberName(records, completedBy));
    expect(names).toEqual(['Former member']);
  });

  test('their records stay with the group', async () => {
    const { group, author } = await createPopulatedGroup();
    await author.client.delete('/me').expect(204);
    const { animalNotes, healthEntries, documents, archivePeriods } = await fetchRecords(group);
    expect([animalNotes, healthEntries, documents, archivePeriods].map(({ size }) => size)).toEqual([
      1, 1, 1, 1,
    ]);
  });

  test('frees their future shifts and keeps past ones', async () => {
    const { group, author, pastSignup } = await createPopulatedGroup();
    const previousSync = await syncGroup(group);
    await author.client.delete('/me').expect(204);
    const { records } = await syncGroup(group, group.owner, previousSync);
    expect([...records.shiftSignups.keys()]).toEqual([pastSignup.id]);
  });

  test('signs out every session', async () => {
    const user = await createUser();
    const secondClient = createClient(await createSession(user.id, dependencies.getNow()));
    await user.client.delete('/me').expect(204);
    expect((await secondClient.get('/me')).status).toBe(401);
  });

  test('refuses an owner', async () => {
    const { owner } = await createGroup();
    expect((await owner.client.delete('/me').expect(409)).body.code).toBe('owns_groups');
  });

  test('when ownership is transferred to the user concurrently, one request fails and one owner remains', async () => {
    for (let round = 0; round < 10; round++) {
      const group = await createGroup();
      const recipient = await addMember(group, 'editor');
      const [transfer, deletion] = await Promise.all([
        group.owner.client.post(`/memberships/${recipient.membershipId}/transfer-ownership`),
        recipient.client.delete('/me'),
      ]);
      const owners = await MembershipModel.findAll({ where: { groupId: group.id, role: 'owner' } });
      expect([
        [200, 409, [recipient.id]],
        [404, 204, [group.owner.id]],
      ]).toContainEqual([transfer.status, deletion.status, owners.map(({ userId }) => userId)]);
    }
  });
});
