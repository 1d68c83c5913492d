// Sets up test data through the real API.
import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

export const getServerUrl = () => `http://127.0.0.1:${process.env.E2E_PORT}`;
export const createEmail = (name = 'user') =>
  `${name.toLowerCase()}+${randomUUID().slice(0, 8)}@tendfold.test`;

/** A calendar date relative to today in the browser's time zone. */
export const getDate = (dayOffset = 0) => dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');

export function sendRequest(user, method, path, body?) {
  return fetch(getServerUrl() + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${user?.token}` },
    body: body && JSON.stringify(body),
  });
}

/** Returns the parsed body, and throws on a failed status. */
export async function callApi(user, method, path, body?) {
  const response = await sendRequest(user, method, path, body);
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

export function listMail(email) {
  return callApi(null, 'GET', `/dev/mail?email=${encodeURIComponent(email)}`);
}

async function createSession(email) {
  return { email, ...(await callApi(null, 'POST', '/dev/sessions', { email })) };
}

export async function createUser(displayName) {
  const user = await createSession(createEmail(displayName));
  await callApi(user, 'PATCH', '/me', { displayName, timezone: process.env.E2E_TIMEZONE });
  return user;
}

/** A person from the demo data, with one of their groups. Tests that share them must not change that data. */
export async function getDemoMember(name, groupName) {
  const user = await createSession(`${name.toLowerCase()}@tendfold.test`);
  const { memberships } = await callApi(user, 'GET', '/me');
  return { ...user, groupId: memberships.find((membership) => membership.groupName === groupName)?.groupId };
}

/** Members have a `groupId`, which `openPhone` selects. */
export async function createGroup(fields = {}) {
  const owner = await createUser('Alex');
  const id = randomUUID();
  const membership = await callApi(owner, 'POST', '/groups', {
    id,
    name: 'Home',
    type: 'household',
    ...fields,
  });
  return { id, owner: { ...owner, groupId: id, membershipId: membership.id } };
}

export async function addMember(group, role, displayName = 'Sam') {
  const user = await createUser(displayName);
  const { code } = await callApi(group.owner, 'POST', `/groups/${group.id}/invites`, { role });
  const membership = await callApi(user, 'POST', '/invites/redeem', { code });
  return { ...user, groupId: group.id, membershipId: membership.id };
}

export async function createAnimal(group, fields = {}) {
  const animal = { id: randomUUID(), groupId: group.id, name: 'Pip', species: 'Rabbit', ...fields };
  await callApi(group.owner, 'POST', '/animals', animal);
  return animal;
}

export async function createRoutine(group, animals, fields = {}) {
  const routine = {
    id: randomUUID(),
    groupId: group.id,
    title: 'Feed',
    recurrence: 'daily',
    timeSlots: [{ id: randomUUID(), timeOfDay: '08:00' }],
    startDate: getDate(),
    animalIds: animals.map(({ id }) => id),
    ...fields,
  };
  await callApi(group.owner, 'POST', '/routines', routine);
  return routine;
}

export function createCompletion(user, routine, animal, fields = {}) {
  const item = {
    routineId: routine.id,
    timeSlotId: routine.timeSlots[0].id,
    animalId: animal.id,
    dueDate: getDate(),
  };
  return callApi(user, 'POST', '/completions', {
    id: randomUUID(),
    ...item,
    completedAt: new Date().toISOString(),
    ...fields,
  });
}

/** The group's records of one type, as the server holds them. */
export async function listRecords(group, type) {
  return (await callApi(group.owner, 'GET', `/groups/${group.id}/sync`)).records[type] ?? [];
}
