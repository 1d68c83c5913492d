import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  buildRoutine,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  fetchRecords,
  listCompletions,
  writeDirectly,
} from '../../../test/factories.ts';
import { setNow, TODAY } from '../../../test/testServer.ts';
import { listRoutineTasks } from '../../domain/dueItems.ts';
import { buildRoutineCreation } from '../../domain/routineChanges.ts';
import { getRoutinesById } from '../../domain/schedule.ts';
import { AnimalModel } from '../animals/model.ts';

async function createScenario(routineFields = {}) {
  const group = await createGroup();
  const animal = await createAnimal(group);
  const routine = await createRoutine(group, [animal], routineFields);
  const updateRoutine = (changes) =>
    group.owner.client.patch(`/routines/${routine.id}`).send({ revisionId: randomUUID(), ...changes });
  const fetchDetails = async () => getRoutinesById(await fetchRecords(group)).get(routine.id);
  return { group, animal, routine, updateRoutine, fetchDetails };
}

const buildTimeSlots = (times) => times.map((timeOfDay) => ({ id: randomUUID(), timeOfDay }));

describe('POST /routines', () => {
  test('stores the records that the phone predicted', async () => {
    const {
      routine: { groupId, ...creation },
      fetchDetails,
    } = await createScenario({ checklist: ['Hay, "fresh"', '{Water}'] });
    const { routineRevisions, routineAssignments } = buildRoutineCreation(creation, TODAY);
    expect(await fetchDetails()).toMatchObject({
      revisions: routineRevisions,
      assignments: routineAssignments,
    });
  });

  test.each([
    ['weekdays', { recurrence: 'weekly' }],
    ['intervalDays', { recurrence: 'everyNDays' }],
    ['intervalDays', { recurrence: 'everyNDays', intervalDays: 366 }],
    ['endDate', { endDate: '2027-01-12' }],
    ['timeSlots', { timeSlots: buildTimeSlots(['08:00', '08:00']) }],
    [
      'timeSlots',
      { timeSlots: buildTimeSlots(['01:00', '02:00', '03:00', '04:00', '05:00', '06:00', '07:00']) },
    ],
    ['timeSlots.0.timeOfDay', { timeSlots: buildTimeSlots(['24:00']) }],
    ['animalIds', { animalIds: [] }],
  ])('names %s when it is invalid, and stores nothing', async (field, fields) => {
    const group = await createGroup();
    const { body } = await group.owner.client
      .post('/routines')
      .send(buildRoutine(group, [await createAnimal(group)], fields))
      .expect(422);
    expect(body.errors[0].field).toBe(field);
    expect((await fetchRecords(group)).routines.size).toBe(0);
  });

  test("refuses another group's animal", async () => {
    const group = await createGroup();
    const otherAnimal = await createAnimal(await createGroup());
    expect((await group.owner.client.post('/routines').send(buildRoutine(group, [otherAnimal]))).status).toBe(
      404,
    );
  });

  test('leaves out an animal that was deleted while the write was queued', async () => {
    const group = await createGroup();
    const animals = [await createAnimal(group), await createAnimal(group)];
    await writeDirectly(group, () => AnimalModel.destroy({ where: { id: animals[0].id } }));
    await createRoutine(group, animals);
    expect([...(await fetchRecords(group)).routineAssignments.values()]).toMatchObject([
      { animalId: animals[1].id },
    ]);
  });
});

describe('PATCH /routines/:id', () => {
  test('edits of different fields both survive', async () => {
    const { updateRoutine, fetchDetails } = await createScenario();
    await updateRoutine({ title: 'Breakfast' }).expect(200);
    await updateRoutine({ instructions: '1 scoop' }).expect(200);
    expect((await fetchDetails()).latestRevision).toMatchObject({
      title: 'Breakfast',
      instructions: '1 scoop',
    });
  });

  test("an edit applies from the day it arrives in the user's time zone", async () => {
    const { group, updateRoutine, fetchDetails } = await createScenario();
    await group.owner.client.patch('/me').send({ timezone: 'Europe/Rome' }).expect(200);
    setNow('2027-01-15T23:30:00Z');
    await updateRoutine({ title: 'Breakfast', effectiveDate: TODAY }).expect(200);
    expect((await fetchDetails()).latestRevision.effectiveDate).toBe('2027-01-16');
  });

  test('an animal added by two phones has one assignment', async () => {
    const { group, updateRoutine, fetchDetails } = await createScenario();
    const addAnimalIds = [(await createAnimal(group)).id];
    await Promise.all([
      updateRoutine({ addAnimalIds }).expect(200),
      updateRoutine({ addAnimalIds }).expect(200),
    ]);
    expect((await fetchDetails()).assignments).toHaveLength(2);
  });

  test("removing an animal keeps yesterday's item", async () => {
    const { group, animal, updateRoutine } = await createScenario({ startDate: '2027-01-12' });
    await updateRoutine({ removeAnimalIds: [animal.id] }).expect(200);
    const records = await fetchRecords(group);
    expect(['2027-01-12', TODAY].map((date) => listRoutineTasks(records, date).length)).toEqual([1, 0]);
  });

  test('the start date can be corrected before the first completion', async () => {
    const { updateRoutine, fetchDetails } = await createScenario();
    await updateRoutine({ startDate: '2027-01-10' }).expect(200);
    expect((await fetchDetails()).routine.startDate).toBe('2027-01-10');
  });

  test('the start date is locked after the first completion', async () => {
    const { group, animal, routine, updateRoutine } = await createScenario();
    await createCompletion(group.owner, routine, animal);
    expect((await updateRoutine({ startDate: '2027-01-10' })).body.code).toBe('start_date_locked');
  });
});

test('DELETE /routines/:id removes the open items and keeps the completions', async () => {
  const { group, animal, routine } = await createScenario({ startDate: '2027-01-12' });
  await createCompletion(group.owner, routine, animal);
  await group.owner.client.delete(`/routines/${routine.id}`).expect(200);
  const records = await fetchRecords(group);
  expect(listRoutineTasks(records, '2027-01-12')).toEqual([]);
  expect(listCompletions(records)).toHaveLength(1);
});
