import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { addMember, callApi, createGroup } from './server';

export const createRescue = () => createGroup({ name: 'Harbour Rescue', type: 'rescue' });

export async function addVolunteer(group, displayName = 'Tom') {
  const volunteer = await addMember(group, 'volunteer', displayName);
  await callApi(group.owner, 'POST', `/memberships/${volunteer.membershipId}/approve`);
  return volunteer;
}

/** A two-hour shift that starts `hourOffset` hours after the current full hour: by default, later today. */
export async function createShift(group, { hourOffset = 5, ...fields } = {}) {
  const start = dayjs().startOf('hour').add(hourOffset, 'hour');
  const shift = {
    id: randomUUID(),
    groupId: group.id,
    title: 'Kitten room',
    start: start.toISOString(),
    end: start.add(2, 'hour').toISOString(),
    slotsNeeded: 2,
    checklist: ['Wash hands', 'Weigh each kitten'],
    ...fields,
  };
  await callApi(group.owner, 'POST', '/shifts', shift);
  return shift;
}

/** Returns the signup's ID. */
export async function createSignup(user, shift) {
  return (await callApi(user, 'POST', `/shifts/${shift.id}/signups`)).id;
}

/** Moves the shift to earlier today, because an ended shift accepts no signups. */
export function endShift(group, shift) {
  const end = dayjs().startOf('hour').subtract(1, 'hour');
  const period = { start: end.subtract(2, 'hour').toISOString(), end: end.toISOString() };
  return callApi(group.owner, 'PATCH', `/shifts/${shift.id}`, period);
}
