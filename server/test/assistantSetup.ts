// Importing this module points the test server's assistant at a loopback model endpoint.
import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, vi } from 'vitest';

import { sendMatchedAnswer, startFakeModelEndpoint } from '../dev/fakeModelEndpoint.ts';
import { HealthEntryModel } from '../src/features/health/model.ts';
import { createGroup, writeDirectly } from './factories.ts';
import { dependencies, TODAY } from './testServer.ts';

/** Handles each request to the endpoint. It is reset to the keyword matcher before each test. */
export const handleCompletion = vi.fn(sendMatchedAnswer);

const endpoint = await startFakeModelEndpoint(handleCompletion);
const defaultConfiguration = {
  ...dependencies.configuration,
  ASSISTANT_BASE_URL: endpoint.url,
  ASSISTANT_MODEL: 'test-model',
};

export function configureAssistant(settings) {
  Object.assign(dependencies.configuration, defaultConfiguration, { ASSISTANT_API_KEY: undefined }, settings);
}

export async function createConsentingGroup(fields = {}) {
  const group = await createGroup(fields);
  await group.owner.client.patch('/me').send({ hasAssistantConsent: true }).expect(200);
  return group;
}

export function insertHealthEntry(group, animal, fields) {
  const entry = { id: randomUUID(), groupId: group.id, animalId: animal.id, type: 'medication', date: TODAY };
  return writeDirectly(group, () => HealthEntryModel.create({ ...entry, title: '', notes: '', ...fields }));
}

export function askQuestion(group, question, user = group.owner) {
  return user.client.post('/assistant').send({ groupId: group.id, question });
}

export function getLastModelRequest() {
  return handleCompletion.mock.lastCall[0];
}

beforeEach(() => {
  handleCompletion.mockReset();
  configureAssistant({});
});

afterAll(() => endpoint.stop());
