import '../assistantSetup.ts';

import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { addMember } from '../factories.ts';
import { createSignup, populateGroup } from '../populatedGroup.ts';
import { createRescue, createShift, createSignup as signUp } from '../shiftFactories.ts';
import { dependencies } from '../testServer.ts';
import { buildExample } from './examples/index.ts';
import { OPERATIONS, sendRequest } from './operations.ts';

/** The group has `itemCount` times the rows in every table, and its owner as many groups and signups. */
async function createScenario(itemCount) {
  const group = await createRescue();
  for (let index = 0; index < itemCount; index += 1) {
    await populateGroup(group);
    await createSignup(group, group.owner, '2027-01-20');
    await group.owner.client
      .post('/groups')
      .send({ id: randomUUID(), name: 'Barn', type: 'farm' })
      .expect(201);
  }
  return { group, itemCount };
}

const smallScenario = await createScenario(1);
const largeScenario = await createScenario(8);

async function countQueries(operationId, group, request) {
  const querySpy = vi.spyOn(dependencies.sequelize, 'query');
  const response = await sendRequest(group.owner, operationId, request);
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  expect(response).toEqual({ status: OPERATIONS[operationId].successStatus });
  return queryCount;
}

async function countQueriesInBothScenarios(operationId, buildRequest) {
  return [
    await countQueries(operationId, smallScenario.group, await buildRequest(smallScenario)),
    await countQueries(operationId, largeScenario.group, await buildRequest(largeScenario)),
  ];
}

test.each([
  'getAccount',
  'syncGroup',
  'listInvites',
  'getAnimalHistory',
  'getAnimalCareTotals',
  'getAnimalRecord',
  'getCalendarFeed',
  'getAssistantConversation',
  'askAssistant',
  'exportGroup',
  'previewImport',
  'importAnimals',
  'archiveAnimals',
  'unarchiveAnimals',
  'reopenArchivePeriods',
  'deleteArchivePeriods',
  'createHealthEntries',
  'createRoutine',
  'updateRoutine',
  'createCompletions',
  'deleteCompletions',
  'createShift',
  'markAttendance',
])('%s makes as many queries for eight times the rows', async (operationId) => {
  const [smallCount, largeCount] = await countQueriesInBothScenarios(operationId, ({ group, itemCount }) =>
    buildExample(operationId, group, { itemCount }),
  );

  expect(largeCount).toBe(smallCount);
});

test.each([
  ['updateShift', { start: '2027-01-16T14:00:00Z', end: '2027-01-16T16:00:00Z' }],
  ['cancelShift', undefined],
])('%s makes as many queries for eight times the signups', async (operationId, body) => {
  const [smallCount, largeCount] = await countQueriesInBothScenarios(
    operationId,
    async ({ group, itemCount }) => {
      const shift = await createShift(group, { slotsNeeded: itemCount });
      for (let index = 0; index < itemCount; index += 1)
        await signUp(await addMember(group, 'volunteer'), shift);
      return { params: { id: shift.id }, body };
    },
  );

  expect(largeCount).toBe(smallCount);
});

test('removeMember makes as many queries for eight times the signups', async () => {
  const [smallCount, largeCount] = await countQueriesInBothScenarios(
    'removeMember',
    async ({ group, itemCount }) => {
      const volunteer = await addMember(group, 'volunteer');
      for (let index = 0; index < itemCount; index += 1) await createSignup(group, volunteer, '2027-01-20');
      return { params: { id: volunteer.membershipId } };
    },
  );

  expect(largeCount).toBe(smallCount);
});
