import { randomUUID } from 'node:crypto';

import { describe, expect, test, vi } from 'vitest';

import { archiveAnimals, buildArchiveRequest, unarchiveAnimals } from '../../../test/archiveRequests.ts';
import {
  addMember,
  createAnimal,
  createGroup,
  createRoutine,
  fetchRecords,
  writeDirectly,
} from '../../../test/factories.ts';
import { dependencies, TODAY } from '../../../test/testServer.ts';
import { AnimalModel } from '../animals/model.ts';
import { ArchivePeriodModel } from './model.ts';

async function createScenario(groupFields = {}) {
  const group = await createGroup(groupFields);
  return { group, client: group.owner.client, animal: await createAnimal(group) };
}

const fetchPeriods = async (group, user?) => [...(await fetchRecords(group, user)).archivePeriods.values()];
const fetchAssignments = async (group) => [...(await fetchRecords(group)).routineAssignments.values()];

describe('POST /animals/archive', () => {
  test('stores the date, reason, note and author', async () => {
    const { group, animal } = await createScenario();
    await archiveAnimals(group, [animal], { date: '2027-01-10', reason: 'adopted', note: 'To the Okafors' });
    expect(await fetchPeriods(group)).toMatchObject([
      {
        startDate: '2027-01-10',
        endDate: null,
        reason: 'adopted',
        note: 'To the Okafors',
        archivedBy: group.owner.id,
      },
    ]);
  });

  test('reports an outcome per animal', async () => {
    const { group, client, animal } = await createScenario();
    const [archivedAnimal, deletedAnimal] = [await createAnimal(group), await createAnimal(group)];
    await archiveAnimals(group, [archivedAnimal]);
    await client.delete(`/animals/${deletedAnimal.id}`).expect(200);
    const request = buildArchiveRequest(group, [animal, archivedAnimal, deletedAnimal]);
    const { body } = await client.post('/animals/archive').send(request).expect(200);
    expect(body.results.map(({ outcome }) => outcome)).toEqual(['applied', 'unchanged', 'missing']);
  });

  test('concurrent requests open one period', async () => {
    const { group, animal } = await createScenario();
    await Promise.all(Array.from({ length: 5 }, () => archiveAnimals(group, [animal])));
    expect(await fetchPeriods(group)).toHaveLength(1);
  });

  test('raises a date before the last return to that return', async () => {
    const { group, animal } = await createScenario();
    await unarchiveAnimals(group, await archiveAnimals(group, [animal], { date: '2027-01-01' }), {
      date: '2027-01-08',
    });
    const [periodId] = await archiveAnimals(group, [animal], { date: '2027-01-05' });
    expect((await fetchRecords(group)).archivePeriods.get(periodId).startDate).toBe('2027-01-08');
  });

  test("writes nothing when the batch names another group's animal", async () => {
    const { group, client, animal } = await createScenario();
    const otherAnimal = await createAnimal(await createGroup());
    await client
      .post('/animals/archive')
      .send(buildArchiveRequest(group, [animal, otherAnimal]))
      .expect(404);
    expect(await fetchPeriods(group)).toEqual([]);
  });

  test.each([
    ['date', '2027-01-14'],
    ['date', '2026-02-30'],
    ['reason', 'eaten'],
    ['note', 'a\0b'],
    ['periods', []],
  ])('refuses %s = %j, naming the field', async (field, value) => {
    const { group, client, animal } = await createScenario();
    const request = buildArchiveRequest(group, [animal], { [field]: value });
    const { body } = await client.post('/animals/archive').send(request).expect(422);
    expect(body.errors[0].field).toBe(field);
  });

  test('refuses the same animal twice', async () => {
    const { group, client, animal } = await createScenario();
    const response = await client.post('/animals/archive').send(buildArchiveRequest(group, [animal, animal]));
    expect(response.status).toBe(422);
  });

  test('a volunteer receives the period without its note', async () => {
    const { group, animal } = await createScenario({ type: 'rescue' });
    await archiveAnimals(group, [animal], { reason: 'adopted', note: '12 Mill Lane' });
    expect(await fetchPeriods(group, await addMember(group, 'volunteer'))).toMatchObject([
      { reason: 'adopted', note: '' },
    ]);
  });
});

describe('POST /animals/unarchive', () => {
  test('never ends a period before its start', async () => {
    const { group, animal } = await createScenario();
    await unarchiveAnimals(group, await archiveAnimals(group, [animal]), { date: '2027-01-11' });
    expect(await fetchPeriods(group)).toMatchObject([{ startDate: TODAY, endDate: TODAY }]);
  });

  test("ends only the unarchived animal's assignments", async () => {
    const { group, animal } = await createScenario();
    await createRoutine(group, [animal, await createAnimal(group)]);
    const endAssignmentIds = (await fetchAssignments(group)).map(({ id }) => id);
    await unarchiveAnimals(group, await archiveAnimals(group, [animal]), { endAssignmentIds });
    const endedAssignments = (await fetchAssignments(group)).filter(({ endDate }) => endDate !== null);
    expect(endedAssignments).toMatchObject([{ animalId: animal.id, endDate: TODAY }]);
  });

  test("leaves another group's period open", async () => {
    const { group, animal } = await createScenario();
    const periodIds = await archiveAnimals(group, [animal]);
    expect(await unarchiveAnimals(await createGroup(), periodIds)).toMatchObject([{ outcome: 'missing' }]);
    expect(await fetchPeriods(group)).toMatchObject([{ endDate: null }]);
  });

  test('refuses a repeated assignment id', async () => {
    const { group, client } = await createScenario();
    const id = randomUUID();
    const request = { groupId: group.id, periodIds: [randomUUID()], date: TODAY, endAssignmentIds: [id, id] };
    expect((await client.post('/animals/unarchive').send(request)).status).toBe(422);
  });
});

describe('POST /archive-periods/reopen', () => {
  const reopenPeriods = (group, user, periodIds, fields = {}) =>
    user.client
      .post('/archive-periods/reopen')
      .send({ groupId: group.id, periodIds, ...fields })
      .expect(200);

  test('restores the period and the assignments that unarchiving ended', async () => {
    const { group, animal } = await createScenario();
    await createRoutine(group, [animal]);
    const periodIds = await archiveAnimals(group, [animal], { date: '2027-01-05', reason: 'sold' });
    const expectedRecords = await fetchRecords(group);
    const assignmentIds = [...expectedRecords.routineAssignments.keys()];
    await unarchiveAnimals(group, periodIds, { endAssignmentIds: assignmentIds });
    await reopenPeriods(group, group.owner, periodIds, { assignmentIds });
    expect(await fetchRecords(group)).toEqual(expectedRecords);
  });

  test("does not undo another member's unarchiving", async () => {
    const { group, animal } = await createScenario();
    const periodIds = await archiveAnimals(group, [animal]);
    await unarchiveAnimals(group, periodIds);
    await reopenPeriods(group, await addMember(group, 'editor'), periodIds);
    expect(await fetchPeriods(group)).toMatchObject([{ endDate: TODAY }]);
  });

  test('leaves a period closed when a later one follows it', async () => {
    const { group, animal } = await createScenario();
    const periodIds = await archiveAnimals(group, [animal]);
    await unarchiveAnimals(group, periodIds);
    await archiveAnimals(group, [animal]);
    expect((await reopenPeriods(group, group.owner, periodIds)).body.results).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  });
});

describe('PATCH /archive-periods/:id', () => {
  async function createTwoPeriods() {
    const { group, client, animal } = await createScenario();
    const [closedId] = await archiveAnimals(group, [animal], { date: '2027-01-01' });
    await unarchiveAnimals(group, [closedId], { date: '2027-01-05' });
    const [openId] = await archiveAnimals(group, [animal], {
      date: '2027-01-10',
      reason: 'sold',
      note: 'Market',
    });
    return { group, client, periodIds: { closed: closedId, open: openId } };
  }

  test('changes only the given fields', async () => {
    const { group, client, periodIds } = await createTwoPeriods();
    await client
      .patch(`/archive-periods/${periodIds.open}`)
      .send({ startDate: '2027-01-05', reason: null })
      .expect(200);
    expect((await fetchRecords(group)).archivePeriods.get(periodIds.open)).toMatchObject({
      startDate: '2027-01-05',
      reason: null,
      note: 'Market',
    });
  });

  test.each([
    ['open', '2027-01-04', 'period_out_of_range'],
    ['open', '2027-01-14', 'date_in_future'],
    ['closed', '2027-01-06', 'period_out_of_range'],
  ])('refuses to start the %s period on %s', async (periodName, startDate, expectedCode) => {
    const { client, periodIds } = await createTwoPeriods();
    const { body } = await client
      .patch(`/archive-periods/${periodIds[periodName]}`)
      .send({ startDate })
      .expect(422);
    expect(body.code).toBe(expectedCode);
  });
});

test('a viewer is refused on every route', async () => {
  const { group, animal } = await createScenario();
  const periodIds = await archiveAnimals(group, [animal]);
  const { client } = await addMember(group, 'viewer');
  const groupId = group.id;
  const responses = await Promise.all([
    client.post('/animals/archive').send(buildArchiveRequest(group, [animal])),
    client.post('/animals/unarchive').send({ groupId, periodIds, date: TODAY }),
    client.post('/archive-periods/reopen').send({ groupId, periodIds }),
    client.post('/archive-periods/batch-delete').send({ groupId, ids: periodIds }),
    client.patch(`/archive-periods/${periodIds[0]}`).send({ note: 'Changed' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
});

test('PostgreSQL rejects overlapping periods', async () => {
  const { group, animal } = await createScenario();
  await archiveAnimals(group, [animal], { date: '2027-01-05' });
  const period = { groupId: group.id, animalId: animal.id, startDate: '2027-01-01', endDate: '2027-01-06' };
  await expect(writeDirectly(group, () => ArchivePeriodModel.create(period))).rejects.toMatchObject({
    original: { code: '23P01' },
  });
});

test('archiving and unarchiving 50 animals takes as many queries as one', async () => {
  async function countQueries(animalCount) {
    const group = await createGroup();
    const rows = Array.from({ length: animalCount }, () => ({
      groupId: group.id,
      name: 'Hen',
      species: 'Chicken',
    }));
    const animals = await writeDirectly(group, () => AnimalModel.bulkCreate(rows));
    const querySpy = vi.spyOn(dependencies.sequelize, 'query');
    const results = await unarchiveAnimals(group, await archiveAnimals(group, animals));
    const queryCount = querySpy.mock.calls.length;
    querySpy.mockRestore();
    expect(results.filter(({ outcome }) => outcome === 'applied')).toHaveLength(animalCount);
    return queryCount;
  }
  expect(await countQueries(50)).toBe(await countQueries(1));
});
