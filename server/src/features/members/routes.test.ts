import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { addMember, createGroup, fetchRecords, writeDirectly } from '../../../test/factories.ts';
import { createSignup } from '../../../test/populatedGroup.ts';
import { getMemberName } from '../../domain/groupRecords.ts';
import { MembershipModel } from '../groups/model.ts';

const createRescue = () => createGroup({ type: 'rescue' });
const loadMembership = (member) => MembershipModel.findByPk(member.membershipId);
const updateMembership = (group, member, fields) =>
  writeDirectly(group, () => MembershipModel.update(fields, { where: { id: member.membershipId } }));

const changeRole = (actor, member, role) =>
  actor.client.patch(`/memberships/${member.membershipId}`).send({ role });
const removeMember = (actor, member) => actor.client.delete(`/memberships/${member.membershipId}`);
const transferOwnership = (actor, member) =>
  actor.client.post(`/memberships/${member.membershipId}/transfer-ownership`);
const leaveGroup = (group, member) => member.client.delete(`/groups/${group.id}/membership`);

describe('PATCH /memberships/:id', () => {
  test.each([
    ['viewer', 0],
    ['editor', 1],
  ])('a volunteer who becomes a(n) %s keeps %i future signups', async (role, expectedCount) => {
    const group = await createRescue();
    const volunteer = await addMember(group, 'volunteer');
    await createSignup(group, volunteer, '2027-01-20');
    await changeRole(group.owner, volunteer, role).expect(200);
    const { memberships, shiftSignups } = await fetchRecords(group);
    expect([memberships.get(volunteer.membershipId).role, shiftSignups.size]).toEqual([role, expectedCount]);
  });

  test.each(['owner', 'coordinator', 'volunteer'])('refuses role %s in a household', async (role) => {
    const group = await createGroup();
    expect((await changeRole(group.owner, await addMember(group, 'editor'), role)).status).toBe(422);
  });

  test('refuses an applicant', async () => {
    const group = await createRescue();
    const applicant = await addMember(group, 'volunteer', { status: 'pending' });
    expect((await changeRole(group.owner, applicant, 'editor')).body.code).toBe('member_inactive');
  });
});

describe.each([
  ['removal', (group, member) => removeMember(group.owner, member).expect(200)],
  ['leaving', (group, member) => leaveGroup(group, member).expect(204)],
])('%s', (_name, endMembership) => {
  test("ends the member's access", async () => {
    const group = await createGroup();
    const editor = await addMember(group, 'editor');
    await endMembership(group, editor);
    expect((await editor.client.get(`/groups/${group.id}/sync`)).status).toBe(403);
  });

  test("keeps the name on the group's history", async () => {
    const group = await createGroup();
    const editor = await addMember(group, 'editor');
    await endMembership(group, editor);
    expect(getMemberName(await fetchRecords(group), editor.id)).toBe('Sam');
  });

  test('clears the calendar token', async () => {
    const group = await createGroup();
    const viewer = await addMember(group, 'viewer');
    await updateMembership(group, viewer, { calendarToken: randomUUID() });
    await endMembership(group, viewer);
    expect((await loadMembership(viewer)).calendarToken).toBeNull();
  });

  test('cancels future signups and keeps past ones', async () => {
    const group = await createRescue();
    const volunteer = await addMember(group, 'volunteer');
    const pastSignup = await createSignup(group, volunteer, '2027-01-06');
    await createSignup(group, volunteer, '2027-01-20');
    await endMembership(group, volunteer);
    expect([...(await fetchRecords(group)).shiftSignups.keys()]).toEqual([pastSignup.id]);
  });
});

describe('DELETE /memberships/:id', () => {
  test.each([
    ['volunteer', 200],
    ['editor', 403],
    ['coordinator', 403],
  ])('a coordinator removing role %s gets %i', async (role, expectedStatus) => {
    const group = await createRescue();
    const [coordinator, member] = [await addMember(group, 'coordinator'), await addMember(group, role)];
    expect((await removeMember(coordinator, member)).status).toBe(expectedStatus);
  });

  test('revokes the invites that the member created', async () => {
    const group = await createRescue();
    const coordinator = await addMember(group, 'coordinator');
    await coordinator.client.post(`/groups/${group.id}/invites`).send({ role: 'volunteer' }).expect(201);
    await removeMember(group.owner, coordinator).expect(200);
    expect((await group.owner.client.get(`/groups/${group.id}/invites`)).body.invites).toEqual([]);
  });
});

describe('DELETE /groups/:groupId/membership', () => {
  test.each(['pending', 'rejected'])('deletes a %s application', async (status) => {
    const group = await createRescue();
    const applicant = await addMember(group, 'volunteer', { status });
    await leaveGroup(group, applicant).expect(204);
    expect(await loadMembership(applicant)).toBeNull();
  });

  test('a former member who applies and withdraws keeps their name on the history', async () => {
    const group = await createRescue();
    const editor = await addMember(group, 'editor');
    await leaveGroup(group, editor).expect(204);
    const invite = await group.owner.client.post(`/groups/${group.id}/invites`).send({ role: 'volunteer' });
    await editor.client.post('/invites/redeem').send({ code: invite.body.code }).expect(201);
    await leaveGroup(group, editor).expect(204);
    expect(getMemberName(await fetchRecords(group), editor.id)).toBe('Sam');
  });
});

describe('ownership', () => {
  test.each([
    ['household', 'editor'],
    ['rescue', 'coordinator'],
  ])('after a transfer in a %s, the previous owner has role %s', async (type, expectedRole) => {
    const group = await createGroup({ type });
    const viewer = await addMember(group, 'viewer');
    await transferOwnership(group.owner, viewer).expect(200);
    const roles = [(await loadMembership(viewer)).role, (await loadMembership(group.owner)).role];
    expect(roles).toEqual(['owner', expectedRole]);
  });

  test.each(['pending', 'removed'])('cannot be transferred to a %s member', async (status) => {
    const group = await createRescue();
    const member = await addMember(group, 'volunteer', { status });
    expect((await transferOwnership(group.owner, member)).body.code).toBe('member_inactive');
  });

  test.each([
    ['leave', (group) => leaveGroup(group, group.owner)],
    ['be removed', ({ owner }) => removeMember(owner, owner)],
    ['be demoted', ({ owner }) => changeRole(owner, owner, 'editor')],
  ])('the owner cannot %s', async (_name, sendRequest) => {
    expect((await sendRequest(await createGroup())).body.code).toBe('owner_required');
  });

  test('PostgreSQL rejects a second owner', async () => {
    const group = await createGroup();
    const update = updateMembership(group, await addMember(group, 'editor'), { role: 'owner' });
    await expect(update).rejects.toMatchObject({ original: { code: '23505' } });
  });

  test('PostgreSQL rejects a group without an owner', async () => {
    const group = await createGroup();
    const update = updateMembership(group, group.owner, { role: 'editor' });
    await expect(update).rejects.toMatchObject({ original: { code: '23503' } });
  });
});

test.each([
  ['coordinator', ['volunteer']],
  ['editor', []],
])('role %s receives the e-mail addresses of roles %j', async (role, expectedRoles) => {
  const group = await createRescue();
  await addMember(group, 'volunteer');
  const { memberships } = await fetchRecords(group, await addMember(group, role));
  const membershipsWithEmail = [...memberships.values()].filter(({ email }) => email);
  expect(membershipsWithEmail.map((membership) => membership.role)).toEqual(expectedRoles);
});
