import { describe, expect, test } from 'vitest';

import { addMember, createGroup, createUser } from '../../../test/factories.ts';
import { setNow } from '../../../test/testServer.ts';

const sendInvite = (group, role, user = group.owner) =>
  user.client.post(`/groups/${group.id}/invites`).send({ role });
const createInvite = async (group, role) => (await sendInvite(group, role).expect(201)).body;
const listInvites = async (group, user = group.owner) =>
  (await user.client.get(`/groups/${group.id}/invites`).expect(200)).body.invites;
const redeemCode = (user, code) => user.client.post('/invites/redeem').send({ code });
const redeemAsNewUser = async (code) => redeemCode(await createUser(), code);

describe('POST /groups/:groupId/invites', () => {
  test('gives 8 unambiguous characters, valid for 7 days', async () => {
    expect(await createInvite(await createGroup(), 'editor')).toMatchObject({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      expiresAt: '2027-01-20T12:00:00.000Z',
    });
  });

  test.each(['owner', 'coordinator', 'volunteer'])('refuses role %s in a household', async (role) => {
    expect((await sendInvite(await createGroup(), role)).status).toBe(422);
  });

  test.each([
    ['coordinator', 'volunteer', 201],
    ['coordinator', 'editor', 403],
    ['editor', 'viewer', 403],
  ])('role %s inviting role %s gets %i', async (actorRole, role, expectedStatus) => {
    const group = await createGroup({ type: 'rescue' });
    expect((await sendInvite(group, role, await addMember(group, actorRole))).status).toBe(expectedStatus);
  });
});

describe('POST /invites/redeem', () => {
  test.each(['-', ' ', ' \u2013 '])('accepts lower case with the separator %j', async (separator) => {
    const { code } = await createInvite(await createGroup(), 'viewer');
    const { body } = await redeemAsNewUser(`${code.slice(0, 4)}${separator}${code.slice(4)}`.toLowerCase());
    expect(body).toMatchObject({ role: 'viewer', status: 'active', groupName: 'Home' });
  });

  test('reports an unknown code', async () => {
    expect((await redeemAsNewUser('0000-0000')).body.code).toBe('invite_not_found');
  });

  test('reports a code that is 7 days old as expired', async () => {
    const { code } = await createInvite(await createGroup(), 'editor');
    setNow('2027-01-20T12:00:00Z');
    expect((await redeemAsNewUser(code)).body.code).toBe('invite_expired');
  });

  test('one of two concurrent users joins, and the other is told that the code is used', async () => {
    const { code } = await createInvite(await createGroup(), 'editor');
    const responses = await Promise.all([redeemAsNewUser(code), redeemAsNewUser(code)]);
    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual(['active', 'invite_used']);
  });

  test('a volunteer code is reusable and creates pending memberships', async () => {
    const { code } = await createInvite(await createGroup({ type: 'rescue' }), 'volunteer');
    const responses = [await redeemAsNewUser(code), await redeemAsNewUser(code)];
    expect(responses.map(({ body }) => body.status)).toEqual(['pending', 'pending']);
  });

  test("an active member's attempt changes neither their role nor the invite", async () => {
    const group = await createGroup();
    const invite = await createInvite(group, 'viewer');
    expect((await redeemCode(group.owner, invite.code)).body.role).toBe('owner');
    expect(await listInvites(group)).toEqual([invite]);
  });

  test('a removed member cannot rejoin with the code that they used', async () => {
    const [group, user] = [await createGroup(), await createUser()];
    const { code } = await createInvite(group, 'editor');
    const { body: membership } = await redeemCode(user, code);
    await group.owner.client.delete(`/memberships/${membership.id}`).expect(200);
    expect((await redeemCode(user, code)).body.code).toBe('invite_used');
  });

  test('the eleventh attempt is rate-limited', async () => {
    const user = await createUser();
    for (let attempt = 0; attempt < 10; attempt++) await redeemCode(user, '00000000').expect(404);
    expect((await redeemCode(user, '00000000')).status).toBe(429);
  });
});

describe('GET /groups/:groupId/invites', () => {
  test('omits used and expired invites', async () => {
    const group = await createGroup();
    await createInvite(group, 'viewer');
    setNow('2027-01-21T12:00:00Z');
    await redeemAsNewUser((await createInvite(group, 'editor')).code);
    const openInvite = await createInvite(group, 'editor');
    expect(await listInvites(group)).toEqual([openInvite]);
  });

  test('a coordinator sees volunteer invites only', async () => {
    const group = await createGroup({ type: 'rescue' });
    await createInvite(group, 'editor');
    const volunteerInvite = await createInvite(group, 'volunteer');
    expect(await listInvites(group, await addMember(group, 'coordinator'))).toEqual([volunteerInvite]);
  });
});

describe('DELETE /invites/:id', () => {
  test('the code stops working', async () => {
    const group = await createGroup();
    const { id, code } = await createInvite(group, 'editor');
    await group.owner.client.delete(`/invites/${id}`).expect(204);
    expect((await redeemAsNewUser(code)).body.code).toBe('invite_not_found');
  });

  test('reports an invite that has been used', async () => {
    const group = await createGroup();
    const { id, code } = await createInvite(group, 'editor');
    await redeemAsNewUser(code);
    expect((await group.owner.client.delete(`/invites/${id}`)).body.code).toBe('invite_used');
  });

  test("a coordinator cannot revoke an editor's invite", async () => {
    const group = await createGroup({ type: 'rescue' });
    const invite = await createInvite(group, 'editor');
    await (await addMember(group, 'coordinator')).client.delete(`/invites/${invite.id}`).expect(403);
    expect(await listInvites(group)).toEqual([invite]);
  });
});
