import { randomUUID } from 'node:crypto';

import { applyRecordChanges, createGroupRecords } from '../src/domain/groupRecords.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { MembershipModel } from '../src/features/groups/model.ts';
import { advanceGroupVersion } from '../src/features/sync/groupVersion.ts';
import { UserModel } from '../src/features/users/model.ts';
import { createClient, dependencies, TODAY } from './testServer.ts';

// Sessions outlast any date that a test moves the clock to.
const SESSION_START = new Date('2100-01-01');

export async function createUser(fields = {}) {
  const user = await UserModel.create({
    email: `${randomUUID()}@tendfold.test`,
    displayName: 'Alex',
    ...fields,
  });
  const token = await createSession(user.id, SESSION_START);
  return { id: user.id, email: user.email, token, client: createClient(token) };
}

export async function createGroup(fields = {}) {
  const owner = await createUser();
  const id = randomUUID();
  const { body } = await owner.client
    .post('/groups')
    .send({ id, name: 'Home', type: 'household', ...fields })
    .expect(201);
  return { id, owner: { ...owner, membershipId: body.id } };
}

/** Runs model calls as one synced write by `user`, bypassing the routes. */
export function writeDirectly(group, write, user = group.owner) {
  return dependencies.sequelize.transaction(async () => {
    await advanceGroupVersion(dependencies.sequelize, group.id, user.id);
    return write();
  });
}

export async function addMember(group, role, { status = 'active', ...userFields } = {}) {
  const user = await createUser({ displayName: 'Sam', ...userFields });
  const membership = await writeDirectly(group, () =>
    MembershipModel.create({ groupId: group.id, userId: user.id, role, status }),
  );
  return { ...user, membershipId: membership.id };
}

export async function createAnimal(group, fields = {}) {
  const animal = { id: randomUUID(), groupId: group.id, name: 'Pip', species: 'Rabbit', ...fields };
  await group.owner.client.post('/animals').send(animal).expect(201);
  return animal;
}

export function buildRoutine(group, animals, fields = {}) {
  return {
    id: randomUUID(),
    groupId: group.id,
    title: 'Feed',
    recurrence: 'daily',
    timeSlots: [{ id: randomUUID(), timeOfDay: '08:00' }],
    startDate: TODAY,
    animalIds: animals.map(({ id }) => id),
    ...fields,
  };
}

export async function createRoutine(group, animals, fields = {}) {
  const routine = buildRoutine(group, animals, fields);
  await group.owner.client.post('/routines').send(routine).expect(201);
  return routine;
}

export function buildCompletion(routine, animal, fields = {}) {
  return {
    id: randomUUID(),
    routineId: routine.id,
    timeSlotId: routine.timeSlots[0].id,
    animalId: animal.id,
    dueDate: TODAY,
    completedAt: dependencies.getNow().toISOString(),
    ...fields,
  };
}

export async function createCompletion(user, routine, animal, fields = {}) {
  const completion = buildCompletion(routine, animal, fields);
  await user.client.post('/completions').send(completion).expect(201);
  return completion;
}

/** Syncs as a phone would, continuing from `previous` if given. */
export async function syncGroup(group, user = group.owner, previous?) {
  let { records, cursor } = previous ?? { records: createGroupRecords() };
  for (let hasMore = true; hasMore;) {
    const { body: page } = await user.client.get(`/groups/${group.id}/sync`).query({ cursor }).expect(200);
    records = applyRecordChanges(page.isReset ? null : records, page);
    ({ cursor, hasMore } = page);
  }
  return { records, cursor };
}

/** Returns the `GroupRecords` that the user's phone would hold. */
export async function fetchRecords(group, user = group.owner) {
  return (await syncGroup(group, user)).records;
}

export function listCompletions(records) {
  return [records.healthCompletions, ...records.routineCompletionsByDate.values()].flatMap((completions) => [
    ...completions.values(),
  ]);
}
