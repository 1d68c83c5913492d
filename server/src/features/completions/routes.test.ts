import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  addMember,
  buildCompletion,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  fetchRecords,
  listCompletions,
  syncGroup,
} from '../../../test/factories.ts';

async function createScenario(routineFields = {}) {
  const group = await createGroup();
  const editor = await addMember(group, 'editor');
  const animal = await createAnimal(group);
  return { group, editor, animal, routine: await createRoutine(group, [animal], routineFields) };
}

describe('POST /completions', () => {
  test('a second completion gets 409 with the name of the first member', async () => {
    const { group, editor, animal, routine } = await createScenario();
    await createCompletion(editor, routine, animal);
    const { body } = await group.owner.client
      .post('/completions')
      .send(buildCompletion(routine, animal))
      .expect(409);
    expect(body.completedByName).toBe('Sam');
  });

  test('stores a completedAt whose UTC offset is 16 hours', async () => {
    const { group, editor, animal, routine } = await createScenario();
    await createCompletion(editor, routine, animal, { completedAt: '2027-01-13T20:00:00+16:00' });
    expect(listCompletions(await fetchRecords(group))).toMatchObject([
      { completedAt: '2027-01-13T04:00:00.000Z' },
    ]);
  });

  test('100 concurrent check-offs of one item leave exactly one completion', async () => {
    const { group, editor, animal, routine } = await createScenario();
    const responses = await Promise.all(
      Array.from({ length: 100 }, () =>
        editor.client.post('/completions').send(buildCompletion(routine, animal)),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(99).fill(409)]);
    expect(listCompletions(await fetchRecords(group))).toHaveLength(1);
  });

  test('each time slot of a day has its own completion', async () => {
    const timeSlots = ['07:00', '19:00'].map((timeOfDay) => ({ id: randomUUID(), timeOfDay }));
    const { group, editor, animal, routine } = await createScenario({ timeSlots });
    for (const { id } of timeSlots) await createCompletion(editor, routine, animal, { timeSlotId: id });
    expect(listCompletions(await fetchRecords(group))).toHaveLength(2);
  });

  test('stores the status, note and ticked steps', async () => {
    const { group, editor, animal, routine } = await createScenario({ checklist: ['Hay', 'Water'] });
    const details = { status: 'skipped', note: 'At the vet, "$1"', checklistDone: [true, false] };
    await createCompletion(editor, routine, animal, details);
    expect(listCompletions(await fetchRecords(group))).toMatchObject([
      { ...details, revisionId: routine.id, completedBy: editor.id },
    ]);
  });

  test.each([
    ['dueDate', '2027-01-15', 422],
    ['dueDate', '2027-01-12', 422],
    ['timeSlotId', randomUUID(), 422],
    ['revisionId', randomUUID(), 404],
  ])('refuses %s = %s, naming the field', async (field, value, expectedStatus) => {
    const { editor, animal, routine } = await createScenario();
    const { body } = await editor.client
      .post('/completions')
      .send(buildCompletion(routine, animal, { [field]: value }))
      .expect(expectedStatus);
    expect(body.errors[0].field).toBe(field);
  });

  test("refuses another group's routine", async () => {
    const { routine } = await createScenario();
    const { editor, animal } = await createScenario();
    expect((await editor.client.post('/completions').send(buildCompletion(routine, animal))).status).toBe(
      404,
    );
  });

  test('accepts a completion that names the revision from before a pause', async () => {
    const { group, editor, animal, routine } = await createScenario();
    await group.owner.client
      .patch(`/routines/${routine.id}`)
      .send({ revisionId: randomUUID(), active: false })
      .expect(200);
    const response = await editor.client
      .post('/completions')
      .send(buildCompletion(routine, animal, { revisionId: routine.id }));
    expect(response.status).toBe(201);
  });
});

test('POST /completions/batch gives a result per item', async () => {
  const { group, editor, animal, routine } = await createScenario({ startDate: '2027-01-12' });
  await createCompletion(editor, routine, animal);
  const completions = ['2027-01-12', '2027-01-13', '2027-01-20'].map((dueDate) =>
    buildCompletion(routine, animal, { dueDate }),
  );
  const { body } = await group.owner.client
    .post('/completions/batch')
    .send({ groupId: group.id, completions })
    .expect(200);
  expect(body.results).toMatchObject([
    { outcome: 'created' },
    { outcome: 'duplicate', completedByName: 'Sam' },
    { outcome: 'rejected', field: 'dueDate' },
  ]);
});

test('PATCH /completions/:id corrects the time it was done', async () => {
  const { group, editor, animal, routine } = await createScenario();
  const completion = await createCompletion(editor, routine, animal);
  await editor.client
    .patch(`/completions/${completion.id}`)
    .send({ completedAt: '2027-01-13T09:05:00+01:00' })
    .expect(200);
  expect(listCompletions(await fetchRecords(group))[0].completedAt).toBe('2027-01-13T08:05:00.000Z');
});

describe('unchecking', () => {
  test('removes the completion from a phone that had synced it', async () => {
    const { group, editor, animal, routine } = await createScenario();
    const completion = await createCompletion(editor, routine, animal);
    const phone = await syncGroup(group);
    await editor.client.delete(`/completions/${completion.id}`).expect(200);
    expect(listCompletions((await syncGroup(group, group.owner, phone)).records)).toEqual([]);
  });

  test('lets another editor check the item', async () => {
    const { group, editor, animal, routine } = await createScenario();
    const completion = await createCompletion(editor, routine, animal);
    await editor.client
      .post('/completions/batch-delete')
      .send({ groupId: group.id, ids: [completion.id] })
      .expect(200);
    expect(
      (await group.owner.client.post('/completions').send(buildCompletion(routine, animal))).status,
    ).toBe(201);
  });

  test("ignores another group's completion ids", async () => {
    const { group, editor, animal, routine } = await createScenario();
    const completion = await createCompletion(editor, routine, animal);
    const otherGroup = await createGroup();
    await otherGroup.owner.client
      .post('/completions/batch-delete')
      .send({ groupId: otherGroup.id, ids: [completion.id] });
    expect(listCompletions(await fetchRecords(group))).toHaveLength(1);
  });
});
