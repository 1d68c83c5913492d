import { randomUUID } from 'node:crypto';

import { fillField, tapButton, tapTab } from './phone';
import { callApi, createAnimal, createGroup, getDate } from './server';

export async function createHealthEntry(group, animal, fields) {
  const entry = { id: randomUUID(), animalId: animal.id, date: getDate(-3), ...fields };
  await callApi(group.owner, 'POST', '/health-entries', entry);
  return entry;
}

/** A household whose dog Duke was given a medication 3 days ago. */
export async function createDukeHousehold({ hasAssistantConsent = true } = {}) {
  const group = await createGroup();
  await callApi(group.owner, 'PATCH', '/me', { hasAssistantConsent });
  const duke = await createAnimal(group, { name: 'Duke', species: 'Dog' });
  const entry = await createHealthEntry(group, duke, {
    type: 'medication',
    title: 'Carprofen',
    dose: '75 mg',
  });
  return { group, duke, entry };
}

export async function openAssistant(openPhone, member, options = {}) {
  const page = await openPhone(member, options);
  await tapTab(page, 'Assistant');
  return page;
}

export async function askQuestion(page, question) {
  await fillField(page, 'Your question', question);
  await tapButton(page, 'Send');
}

export async function askThroughApi(group, questionCount) {
  for (let number = 1; number <= questionCount; number++)
    await callApi(group.owner, 'POST', '/assistant', {
      groupId: group.id,
      question: `Who is Rex ${number}?`,
    });
}

/** Answers the next question as the server does when its model fails. */
export function failNextQuestion(page) {
  const problem = { status: 503, code: 'assistant_failed' };
  return page.route(
    (url) => url.pathname === '/assistant',
    (route) => route.fulfill({ status: 503, json: problem }),
    { times: 1 },
  );
}

/** Changes fields in the responses that describe the conversation. */
export function overrideConversation(page, fields) {
  return page.route('**/groups/*/assistant', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
