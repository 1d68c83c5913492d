import { describe, expect, test } from 'vitest';

import { addMember, createGroup, fetchRecords } from '../../../test/factories.ts';
import {
  buildShift,
  createRescue,
  createShift,
  createSignup,
  createSignupScenario,
} from '../../../test/shiftFactories.ts';
import { setNow } from '../../../test/testServer.ts';

describe('POST /shifts', () => {
  test("a coordinator's shift reaches a volunteer", async () => {
    const group = await createRescue();
    const coordinator = await addMember(group, 'coordinator');
    const { groupId, ...shift } = buildShift(group, { notes: 'Side door' });
    await coordinator.client
      .post('/shifts')
      .send({ ...shift, groupId })
      .expect(201);
    const records = await fetchRecords(group, await addMember(group, 'volunteer'));
    expect(records.shifts.get(shift.id)).toEqual({ ...shift, cancelledAt: null });
  });

  test('weekly repeats keep their local time across a daylight saving change', async () => {
    const group = await createRescue();
    await group.owner.client.patch('/me').send({ timezone: 'Europe/Berlin' }).expect(200);
    await createShift(group, { start: '2027-03-22T07:00:00Z', end: '2027-03-22T09:00:00Z', weekCount: 3 });
    const { shifts } = await fetchRecords(group);
    expect([...shifts.values()].map(({ start }) => start).sort()).toEqual([
      '2027-03-22T07:00:00.000Z',
      '2027-03-29T06:00:00.000Z',
      '2027-04-05T06:00:00.000Z',
    ]);
  });

  test('a retried request creates no second series', async () => {
    const group = await createRescue();
    const shift = await createShift(group, { weekCount: 12 });
    await group.owner.client.post('/shifts').send(shift).expect(409);
    expect((await fetchRecords(group)).shifts.size).toBe(12);
  });

  test.each([
    ['slotsNeeded', 0],
    ['slotsNeeded', 51],
    ['slotsNeeded', 1.5],
    ['weekCount', 13],
    ['start', '2027-02-30T09:00:00Z'],
    ['end', '2027-01-15T09:00:00Z'],
    ['end', '2027-01-15T10:00:00+02:00'],
    ['title', 'Care\0'],
    ['checklist', Array(51).fill('Feed')],
  ])('refuses an invalid %s, naming the field', async (field, value) => {
    const group = await createRescue();
    const { body } = await group.owner.client
      .post('/shifts')
      .send(buildShift(group, { [field]: value }))
      .expect(422);
    expect(body.errors[0].field).toBe(field);
  });

  test('refuses a group that is not a rescue', async () => {
    const group = await createGroup();
    const { body } = await group.owner.client.post('/shifts').send(buildShift(group)).expect(422);
    expect(body.code).toBe('not_a_rescue');
  });
});

describe('PATCH /shifts/:id', () => {
  test('changes only the given fields', async () => {
    const group = await createRescue();
    const { id, start, checklist } = await createShift(group);
    await group.owner.client.patch(`/shifts/${id}`).send({ slotsNeeded: 50 }).expect(200);
    expect((await fetchRecords(group)).shifts.get(id)).toMatchObject({ slotsNeeded: 50, start, checklist });
  });

  test('refuses a start after the stored end', async () => {
    const group = await createRescue();
    const shift = await createShift(group);
    await group.owner.client.patch(`/shifts/${shift.id}`).send({ start: '2027-01-15T12:00:00Z' }).expect(422);
  });

  test('refuses fewer slots than are filled', async () => {
    const { group, shift } = await createSignupScenario();
    await createSignup(group.owner, shift);
    const { body } = await group.owner.client
      .patch(`/shifts/${shift.id}`)
      .send({ slotsNeeded: 1 })
      .expect(422);
    expect(body.code).toBe('slots_below_filled');
  });

  test('refuses to move a shift with attendance to the future', async () => {
    const { group, shift, signupId } = await createSignupScenario();
    const { client } = group.owner;
    setNow(shift.end);
    await client
      .put(`/shifts/${shift.id}/attendance`)
      .send({ signupIds: [signupId], attendance: 'attended' })
      .expect(200);
    const { body } = await client
      .patch(`/shifts/${shift.id}`)
      .send({ end: '2027-01-16T11:00:00Z' })
      .expect(409);
    expect(body.code).toBe('shift_already_worked');
  });

  test('refuses a cancelled shift', async () => {
    const group = await createRescue();
    const shift = await createShift(group);
    await group.owner.client.post(`/shifts/${shift.id}/cancel`).expect(200);
    await group.owner.client.patch(`/shifts/${shift.id}`).send({ slotsNeeded: 3 }).expect(409);
  });
});

test.each(['editor', 'viewer', 'volunteer'])('role %s cannot manage shifts', async (role) => {
  const { group, shift, signupId } = await createSignupScenario();
  const { client } = await addMember(group, role);
  setNow(shift.end);
  await client.post('/shifts').send(buildShift(group)).expect(403);
  await client.patch(`/shifts/${shift.id}`).send({ slotsNeeded: 3 }).expect(403);
  await client.post(`/shifts/${shift.id}/cancel`).expect(403);
  await client
    .put(`/shifts/${shift.id}/attendance`)
    .send({ signupIds: [signupId], attendance: 'noShow' })
    .expect(403);
  await client.post(`/signups/${signupId}/cancel`).expect(403);
});
