import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { addMember, createUser, fetchRecords } from '../../../test/factories.ts';
import { createRescue, createShift } from '../../../test/shiftFactories.ts';
import { smtpSink } from '../../../test/testServer.ts';

const requestDecision = (user, applicant, decision) =>
  user.client.post(`/memberships/${applicant.membershipId}/${decision}`);
const fetchOwnStatus = async (user) => (await user.client.get('/me')).body.memberships[0].status;

async function createNoteScenario() {
  const group = await createRescue();
  const volunteer = await addMember(group, 'volunteer');
  const note = { id: randomUUID(), groupId: group.id, volunteerId: volunteer.id, text: 'Often late' };
  await group.owner.client.post('/volunteer-notes').send(note).expect(201);
  return { group, volunteer, note };
}

describe('applications', () => {
  test('approval lets a pending volunteer sign up', async () => {
    const group = await createRescue();
    const shift = await createShift(group);
    const applicant = await addMember(group, 'volunteer', { status: 'pending' });
    await applicant.client.post(`/shifts/${shift.id}/signups`).expect(403);
    await requestDecision(await addMember(group, 'coordinator'), applicant, 'approve').expect(200);
    await applicant.client.post(`/shifts/${shift.id}/signups`).expect(201);
  });

  test.each([
    ['approve', 'Welcome to Harbour Rescue'],
    ['reject', 'Your application to Harbour Rescue'],
  ])('%s e-mails the applicant', async (decision, subject) => {
    const group = await createRescue();
    const applicant = await addMember(group, 'volunteer', { status: 'pending' });
    await requestDecision(group.owner, applicant, decision).expect(200);
    await expect
      .poll(() => smtpSink.listMessages(applicant.email), { timeout: 10_000 })
      .toMatchObject([{ subject }]);
  });

  test.each([
    ['reject', 'pending', 200, 'rejected'],
    ['approve', 'rejected', 200, 'active'],
    ['approve', 'active', 200, 'active'],
    ['reject', 'active', 409, 'active'],
  ])(
    '%s of a volunteer with status %s returns %i',
    async (decision, status, expectedHttpStatus, expectedStatus) => {
      const group = await createRescue();
      const applicant = await addMember(group, 'volunteer', { status });
      await requestDecision(group.owner, applicant, decision).expect(expectedHttpStatus);
      expect(await fetchOwnStatus(applicant)).toBe(expectedStatus);
    },
  );

  test('approval does not restore a removed member', async () => {
    const group = await createRescue();
    await requestDecision(
      group.owner,
      await addMember(group, 'editor', { status: 'removed' }),
      'approve',
    ).expect(409);
  });

  test.each(['editor', 'viewer', 'volunteer'])('role %s cannot approve', async (role) => {
    const group = await createRescue();
    const applicant = await addMember(group, 'volunteer', { status: 'pending' });
    await requestDecision(await addMember(group, role), applicant, 'approve').expect(403);
  });

  test('an applicant cannot approve their own application', async () => {
    const applicant = await addMember(await createRescue(), 'volunteer', { status: 'pending' });
    await requestDecision(applicant, applicant, 'approve').expect(403);
  });
});

describe('volunteer notes', () => {
  test('another coordinator receives an edited note', async () => {
    const { group, note } = await createNoteScenario();
    await group.owner.client.patch(`/volunteer-notes/${note.id}`).send({ text: 'Punctual now' }).expect(200);
    const records = await fetchRecords(group, await addMember(group, 'coordinator'));
    expect(records.volunteerNotes.get(note.id)).toMatchObject({
      text: 'Punctual now',
      authorId: group.owner.id,
    });
  });

  test('a deleted note is gone', async () => {
    const { group, note } = await createNoteScenario();
    await group.owner.client.delete(`/volunteer-notes/${note.id}`).expect(200);
    expect((await fetchRecords(group)).volunteerNotes.size).toBe(0);
  });

  test('the volunteer does not receive a note about them', async () => {
    const { group, volunteer } = await createNoteScenario();
    expect((await fetchRecords(group, volunteer)).volunteerNotes.size).toBe(0);
  });

  test.each(['editor', 'viewer', 'volunteer'])('role %s can neither read nor write notes', async (role) => {
    const { group, note } = await createNoteScenario();
    const { client } = await addMember(group, role);
    await client
      .post('/volunteer-notes')
      .send({ ...note, id: randomUUID() })
      .expect(403);
    await client.patch(`/volunteer-notes/${note.id}`).send({ text: 'Edited' }).expect(403);
    await client.delete(`/volunteer-notes/${note.id}`).expect(403);
    expect((await client.get(`/groups/${group.id}/sync`).expect(200)).text).not.toContain(note.text);
  });

  test('refuses a note about someone outside the group', async () => {
    const { group, note } = await createNoteScenario();
    const volunteerId = (await createUser()).id;
    await group.owner.client
      .post('/volunteer-notes')
      .send({ ...note, id: randomUUID(), volunteerId })
      .expect(404);
  });
});
