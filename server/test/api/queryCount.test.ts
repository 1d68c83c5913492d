import '../assistantSetup.ts';

import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { createSignup, populateGroup } from '../populatedGroup.ts';
import { createRescue } from '../shiftFactories.ts';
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

async function countQueries(operationId, { group, itemCount }) {
  const request = await buildExample(operationId, group, { itemCount });
  const querySpy = vi.spyOn(dependencies.sequelize, 'query');
  const response = await sendRequest(group.owner, operationId, request);
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  expect(response).toEqual({ status: OPERATIONS[operationId].successStatus });
  return queryCount;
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
  const expectedCount = await countQueries(operationId, smallScenario);

  expect(await countQueries(operationId, largeScenario)).toBe(expectedCount);
});
