import { describe, expect, test } from 'vitest';

import { addMember, fetchRecords } from '../../../test/factories.ts';
import {
  createRescue,
  createShift,
  createSignup,
  createSignupScenario,
  fetchSignup,
} from '../../../test/shiftFactories.ts';
import { setNow } from '../../../test/testServer.ts';
import { getSignupStatus } from '../../domain/shifts.ts';

const SUBMISSION = { checklistDone: [true, false], note: 'Out of litter' };

const requestSignup = (user, shift) => user.client.post(`/shifts/${shift.id}/signups`);
const requestCancellation = (user, signupId) => user.client.post(`/signups/${signupId}/cancel`);
const submitChecklist = (user, signupId, body = SUBMISSION) =>
  user.client.put(`/signups/${signupId}/checklist`).send(body);
const markAttendance = (group, shift, signupIds, attendance) =>
  group.owner.client.put(`/shifts/${shift.id}/attendance`).send({ signupIds, attendance });

describe('POST /shifts/:id/signups', () => {
  test('40 concurrent sign-ups for one slot leave exactly one', async () => {
    const group = await createRescue();
    const shift = await createShift(group, { slotsNeeded: 1 });
    const volunteers = await Promise.all(Array.from({ length: 40 }, () => addMember(group, 'volunteer')));
    const responses = await Promise.all(volunteers.map((volunteer) => requestSignup(volunteer, shift)));
    expect(responses.filter(({ body }) => body.code === 'shift_full')).toHaveLength(39);
    expect((await fetchRecords(group)).shiftSignups.size).toBe(1);
  });

  test('a repeated sign-up returns the existing signup', async () => {
    const { shift, volunteer, signupId } = await createSignupScenario({ slotsNeeded: 1 });
    expect(await createSignup(volunteer, shift)).toBe(signupId);
  });

  test('a volunteer can sign up again after cancelling', async () => {
    const { group, shift, volunteer, signupId } = await createSignupScenario();
    await requestCancellation(volunteer, signupId).expect(200);
    await createSignup(volunteer, shift);
    expect(getSignupStatus(await fetchSignup(group, signupId))).toBe('signedUp');
  });

  test.each([
    ['volunteer', 'pending'],
    ['volunteer', 'rejected'],
    ['volunteer', 'removed'],
    ['viewer', 'active'],
  ])('refuses a %s with status %s', async (role, status) => {
    const group = await createRescue();
    await requestSignup(await addMember(group, role, { status }), await createShift(group)).expect(403);
  });

  test.each([
    ['2027-01-15T10:59:59.999Z', 201],
    ['2027-01-15T11:00:00.000Z', 409],
  ])('at %s, for a shift that ends at 11:00, returns %i', async (now, expectedStatus) => {
    const group = await createRescue();
    const shift = await createShift(group);
    setNow(now);
    await requestSignup(group.owner, shift).expect(expectedStatus);
  });

  test('refuses a cancelled shift', async () => {
    const group = await createRescue();
    const shift = await createShift(group);
    await group.owner.client.post(`/shifts/${shift.id}/cancel`).expect(200);
    expect((await requestSignup(group.owner, shift).expect(409)).body.code).toBe('shift_cancelled');
  });
});

describe('POST /signups/:id/cancel', () => {
  test.each([
    ['2027-01-15T07:00:00.000Z', 200, 'cancelled'],
    ['2027-01-15T07:00:00.001Z', 409, 'signedUp'],
  ])(
    'at %s, for a shift that starts at 09:00, returns %i',
    async (now, expectedStatus, expectedSignupStatus) => {
      const { group, volunteer, signupId } = await createSignupScenario();
      setNow(now);
      await requestCancellation(volunteer, signupId).expect(expectedStatus);
      expect(getSignupStatus(await fetchSignup(group, signupId))).toBe(expectedSignupStatus);
    },
  );

  test('frees the slot for another volunteer', async () => {
    const { group, shift, volunteer, signupId } = await createSignupScenario({ slotsNeeded: 1 });
    await requestCancellation(volunteer, signupId).expect(200);
    await requestSignup(await addMember(group, 'volunteer'), shift).expect(201);
  });

  test('a coordinator removes a signup after the cut-off', async () => {
    const { group, shift, signupId } = await createSignupScenario();
    setNow(shift.start);
    await requestCancellation(await addMember(group, 'coordinator'), signupId).expect(200);
    expect(getSignupStatus(await fetchSignup(group, signupId))).toBe('cancelled');
  });
});

describe('PUT /signups/:id/checklist', () => {
  test('completes the signup', async () => {
    const { group, shift, volunteer, signupId } = await createSignupScenario();
    setNow(shift.start);
    await submitChecklist(volunteer, signupId).expect(200);
    expect(getSignupStatus(await fetchSignup(group, signupId))).toBe('completed');
  });

  test('keeps the steps that the phone showed when the shift has been edited since', async () => {
    const { group, shift, volunteer, signupId } = await createSignupScenario();
    await group.owner.client
      .patch(`/shifts/${shift.id}`)
      .send({ checklist: ['Lock up'] })
      .expect(200);
    setNow('2027-01-20T09:00:00Z');
    await submitChecklist(volunteer, signupId, { ...SUBMISSION, checklist: shift.checklist }).expect(200);
    expect(await fetchSignup(group, signupId)).toMatchObject({
      ...SUBMISSION,
      submittedChecklist: shift.checklist,
    });
  });

  test('refuses a submission before the cut-off', async () => {
    const { volunteer, signupId } = await createSignupScenario();
    expect((await submitChecklist(volunteer, signupId).expect(409)).body.code).toBe('checklist_not_open');
  });

  test('refuses ticks that do not match the steps', async () => {
    const { shift, volunteer, signupId } = await createSignupScenario();
    setNow(shift.start);
    await submitChecklist(volunteer, signupId, { ...SUBMISSION, checklistDone: [true] }).expect(422);
  });

  test("refuses another user's signup", async () => {
    const { group, shift, signupId } = await createSignupScenario();
    setNow(shift.start);
    await submitChecklist(group.owner, signupId).expect(403);
  });

  test('refuses a removed signup', async () => {
    const { group, shift, volunteer, signupId } = await createSignupScenario();
    setNow(shift.start);
    await requestCancellation(group.owner, signupId).expect(200);
    expect((await submitChecklist(volunteer, signupId).expect(409)).body.code).toBe('signup_cancelled');
  });
});

describe('PUT /shifts/:id/attendance', () => {
  test.each([
    ['2027-01-16T05:59:59.999Z', 409, null],
    ['2027-01-16T06:00:00.000Z', 200, 'attended'],
  ])(
    'at %s, for a night shift that ends at 06:00, returns %i',
    async (now, expectedStatus, expectedAttendance) => {
      const { group, shift, signupId } = await createSignupScenario({
        start: '2027-01-15T22:00:00Z',
        end: '2027-01-16T06:00:00Z',
      });
      setNow(now);
      await markAttendance(group, shift, [signupId], 'attended').expect(expectedStatus);
      expect((await fetchSignup(group, signupId)).attendance).toBe(expectedAttendance);
    },
  );

  test.each(['attended', 'noShow', null])(
    'attendance %s leaves a submitted checklist intact',
    async (attendance) => {
      const { group, shift, volunteer, signupId } = await createSignupScenario();
      setNow(shift.end);
      await submitChecklist(volunteer, signupId).expect(200);
      await markAttendance(group, shift, [signupId], attendance).expect(200);
      expect(await fetchSignup(group, signupId)).toMatchObject({
        ...SUBMISSION,
        attendance,
        submittedAt: shift.end,
      });
    },
  );

  test('marks nobody when a signup belongs to another shift', async () => {
    const { group, shift, signupId } = await createSignupScenario();
    const otherScenario = await createSignupScenario();
    setNow(shift.end);
    await markAttendance(group, shift, [signupId, otherScenario.signupId], 'noShow').expect(404);
    expect((await fetchSignup(group, signupId)).attendance).toBeNull();
  });
});

describe('signups in sync', () => {
  test.each(['volunteer', 'editor', 'viewer'])(
    'another %s sees who signed up and nothing else',
    async (role) => {
      const { group, shift, volunteer, signupId } = await createSignupScenario();
      setNow(shift.end);
      await submitChecklist(volunteer, signupId).expect(200);
      await markAttendance(group, shift, [signupId], 'noShow').expect(200);
      expect(await fetchSignup(group, signupId, await addMember(group, role))).toEqual({
        id: signupId,
        shiftId: shift.id,
        userId: volunteer.id,
        cancelledAt: null,
        attendance: null,
        submittedAt: null,
        submittedChecklist: [],
        checklistDone: [],
        note: '',
      });
    },
  );

  test('a volunteer sees their own submission', async () => {
    const { group, shift, volunteer, signupId } = await createSignupScenario();
    setNow(shift.end);
    await submitChecklist(volunteer, signupId).expect(200);
    expect(await fetchSignup(group, signupId, volunteer)).toMatchObject(SUBMISSION);
  });

  test('another volunteer does not see a cancelled signup', async () => {
    const { group, volunteer, signupId } = await createSignupScenario();
    await requestCancellation(volunteer, signupId).expect(200);
    expect(await fetchSignup(group, signupId, await addMember(group, 'volunteer'))).toBeUndefined();
  });
});
