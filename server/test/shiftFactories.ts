import { randomUUID } from 'node:crypto';

import { addMember, createGroup, fetchRecords } from './factories.ts';

/** Friday, 09:00 to 11:00 UTC: two days after the test clock's default. */
export function buildShift(group, fields = {}) {
  return {
    id: randomUUID(),
    groupId: group.id,
    title: 'Morning care',
    start: '2027-01-15T09:00:00.000Z',
    end: '2027-01-15T11:00:00.000Z',
    slotsNeeded: 2,
    checklist: ['Feed', 'Clean trays'],
    ...fields,
  };
}

export function createRescue() {
  return createGroup({ name: 'Harbour Rescue', type: 'rescue' });
}

export async function createShift(group, fields = {}) {
  const shift = buildShift(group, fields);
  await group.owner.client.post('/shifts').send(shift).expect(201);
  return shift;
}

/** Returns the signup's ID. */
export async function createSignup(user, shift) {
  return (await user.client.post(`/shifts/${shift.id}/signups`).expect(201)).body.id;
}

/** A rescue with one shift and one volunteer who is signed up for it. */
export async function createSignupScenario(shiftFields = {}, volunteerFields = {}) {
  const group = await createRescue();
  const shift = await createShift(group, shiftFields);
  const volunteer = await addMember(group, 'volunteer', volunteerFields);
  return { group, shift, volunteer, signupId: await createSignup(volunteer, shift) };
}

export async function fetchSignup(group, signupId, user = group.owner) {
  return (await fetchRecords(group, user)).shiftSignups.get(signupId);
}
