// The limits on files are tested with their features: documents, photos and imports.
import '../assistantSetup.ts';

import { beforeAll, describe, expect, test } from 'vitest';

import { writeDirectly } from '../factories.ts';
import { createRescue } from '../shiftFactories.ts';
import { dependencies } from '../testServer.ts';
import { buildExample } from './examples/index.ts';
import { encodeRequest, OPERATIONS, sendEncodedRequest, sendRequest } from './operations.ts';
import { takeSnapshot } from './snapshot.ts';

const sharedGroup = await createRescue();

/** Returns the response to `request`, after asserting that it changed nothing. */
async function sendRefusedRequest(group, operationId, request) {
  const snapshot = await takeSnapshot([group]);
  const response = await sendRequest(group.owner, operationId, request);
  expect(await takeSnapshot([group])).toEqual(snapshot);
  return response;
}

async function buildExampleWithField(operationId, field, value) {
  const example = await buildExample(operationId, sharedGroup);
  return { ...example, body: { ...example.body, [field]: value } };
}

async function expectFieldRefusal(operationId, request, field, limit) {
  const { status, problem } = await sendRefusedRequest(sharedGroup, operationId, request);
  expect(status).toBe(422);
  expect(problem.errors).toContainEqual({ field, message: expect.stringMatching(`\\b${limit}\\b`) });
}

function insertRows(group, sql) {
  return writeDirectly(group, () => dependencies.sequelize.query(sql, { bind: { groupId: group.id } }));
}

describe('a group with 19,999 animals', () => {
  let group;

  beforeAll(async () => {
    group = await createRescue();
    await insertRows(
      group,
      `INSERT INTO animals (id, group_id, name, species)
       SELECT gen_random_uuid(), $groupId, 'Hen', 'Chicken' FROM generate_series(1, 19999)`,
    );
  });

  const expectedRefusal = {
    status: 422,
    problem: { code: 'animal_limit_reached', detail: expect.stringContaining('20000 animals') },
  };

  test('refuses an import of two animals', async () => {
    const request = await buildExample('importAnimals', group, { itemCount: 2 });

    expect(await sendRefusedRequest(group, 'importAnimals', request)).toMatchObject(expectedRefusal);
  });

  test('accepts one more animal and refuses the next', async () => {
    const buildRequest = () => buildExample('createAnimal', group);

    expect(await sendRequest(group.owner, 'createAnimal', await buildRequest())).toEqual({ status: 201 });
    expect(await sendRefusedRequest(group, 'createAnimal', await buildRequest())).toMatchObject(
      expectedRefusal,
    );
  });
});

test('a group with 1,999 routines accepts one more and refuses the next', async () => {
  const group = await createRescue();
  await insertRows(
    group,
    `INSERT INTO routines (id, group_id, start_date)
     SELECT gen_random_uuid(), $groupId, '2027-01-01' FROM generate_series(1, 1999)`,
  );
  const buildRequest = () => buildExample('createRoutine', group);

  expect(await sendRequest(group.owner, 'createRoutine', await buildRequest())).toEqual({ status: 201 });
  expect(await sendRefusedRequest(group, 'createRoutine', await buildRequest())).toMatchObject({
    status: 422,
    problem: { code: 'routine_limit_reached', detail: expect.stringContaining('2000 routines') },
  });
});

describe('batch size', () => {
  test.each([
    ['archiveAnimals', 'periods'],
    ['unarchiveAnimals', 'periodIds'],
    ['reopenArchivePeriods', 'periodIds'],
    ['deleteArchivePeriods', 'ids'],
    ['createHealthEntries', 'entries'],
    ['createRoutine', 'animalIds'],
    ['updateRoutine', 'addAnimalIds'],
    ['updateRoutine', 'removeAnimalIds'],
    ['createCompletions', 'completions'],
    ['deleteCompletions', 'ids'],
    ['markAttendance', 'signupIds'],
  ])('%s refuses 1,001 %s', async (operationId, field) => {
    const request = await buildExample(operationId, sharedGroup);
    request.body[field] = Array(1_001).fill(request.body[field][0]);

    await expectFieldRefusal(operationId, request, field, 1_000);
  });

  test('createCompletions accepts 1,000 completions', async () => {
    const group = await createRescue();
    const request = await buildExample('createCompletions', group, { itemCount: 1_000 });

    expect(await sendRequest(group.owner, 'createCompletions', request)).toEqual({ status: 200 });
  });
});

describe('JSON body size', () => {
  const MEGABYTE = 1024 * 1024;

  async function sendPaddedBody(byteCount) {
    const request = await encodeRequest('createAnimal', await buildExample('createAnimal', sharedGroup));
    return sendEncodedRequest(sharedGroup.owner, {
      ...request,
      body: String(request.body).padEnd(byteCount),
    });
  }

  test('accepts 1 MB', async () => {
    expect(await sendPaddedBody(MEGABYTE)).toEqual({ status: 201 });
  });

  test('refuses one byte more', async () => {
    const snapshot = await takeSnapshot([sharedGroup]);

    expect(await sendPaddedBody(MEGABYTE + 1)).toMatchObject({
      status: 413,
      problem: { code: 'body_too_large', detail: expect.stringContaining('1 MB') },
    });
    expect(await takeSnapshot([sharedGroup])).toEqual(snapshot);
  });
});

describe.each([
  ['createAnimal', 'notes', 10_000],
  ['updateAnimal', 'notes', 10_000],
  ['createHealthEntry', 'notes', 10_000],
  ['createHealthEntries', 'notes', 10_000],
  ['updateHealthEntry', 'notes', 10_000],
  ['createShift', 'notes', 10_000],
  ['updateShift', 'notes', 10_000],
  ['archiveAnimals', 'note', 10_000],
  ['updateArchivePeriod', 'note', 10_000],
  ['createCompletion', 'note', 10_000],
  ['updateCompletion', 'note', 10_000],
  ['submitChecklist', 'note', 10_000],
  ['createAnimalNote', 'text', 10_000],
  ['updateAnimalNote', 'text', 10_000],
  ['createVolunteerNote', 'text', 10_000],
  ['updateVolunteerNote', 'text', 10_000],
  ['createRoutine', 'instructions', 10_000],
  ['updateRoutine', 'instructions', 10_000],
  ['createRoutine', 'title', 120],
  ['updateRoutine', 'title', 120],
  ['createHealthEntry', 'title', 120],
  ['createHealthEntries', 'title', 120],
  ['updateHealthEntry', 'title', 120],
  ['createShift', 'title', 120],
  ['updateShift', 'title', 120],
  ['askAssistant', 'question', 1_000],
])('the text length of %s %s', (operationId, field, limit) => {
  test(`can be ${limit}`, async () => {
    const request = await buildExampleWithField(operationId, field, 'x'.repeat(limit));

    expect(await sendRequest(sharedGroup.owner, operationId, request)).toEqual({
      status: OPERATIONS[operationId].successStatus,
    });
  });

  test(`cannot be ${limit + 1}`, async () => {
    const request = await buildExampleWithField(operationId, field, 'x'.repeat(limit + 1));

    await expectFieldRefusal(operationId, request, field, limit);
  });
});

describe('checklist length', () => {
  test.each([
    ['createRoutine', 'checklist', 'Feed'],
    ['updateRoutine', 'checklist', 'Feed'],
    ['createShift', 'checklist', 'Feed'],
    ['updateShift', 'checklist', 'Feed'],
    ['submitChecklist', 'checklist', 'Feed'],
    ['createCompletion', 'checklistDone', true],
    ['updateCompletion', 'checklistDone', true],
  ])('%s refuses 51 steps in %s', async (operationId, field, step) => {
    const request = await buildExampleWithField(operationId, field, Array(51).fill(step));

    await expectFieldRefusal(operationId, request, field, 50);
  });

  test.each(['createRoutine', 'createShift'])('%s accepts 50 steps', async (operationId) => {
    const request = await buildExampleWithField(operationId, 'checklist', Array(50).fill('Feed'));

    expect(await sendRequest(sharedGroup.owner, operationId, request)).toEqual({ status: 201 });
  });
});
