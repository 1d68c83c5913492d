import { randomUUID } from 'node:crypto';

import {
  askQuestion,
  askThroughApi,
  createDukeHousehold,
  failNextQuestion,
  openAssistant,
  overrideConversation,
} from './support/assistant';
import {
  expect,
  fillField,
  findControl,
  findText,
  setAirplaneMode,
  tapButton,
  tapTab,
  test,
} from './support/phone';
import { callApi, createAnimal, createRoutine, getDate } from './support/server';

const QUESTION = 'What was Duke given last week?';
const ANSWER = /^Duke was given 75 mg of Carprofen on/;

test('acceptance 10: the answer names and cites the medication, and an unknown animal is not found', async ({
  openPhone,
}) => {
  const { group } = await createDukeHousehold({ hasAssistantConsent: false });
  const page = await openAssistant(openPhone, group.owner);
  await tapButton(page, 'Agree and continue');

  await askQuestion(page, QUESTION);
  await expect(findText(page, ANSWER)).toBeVisible();
  await askQuestion(page, 'What was Rex given last week?');
  await expect(findText(page, "I can't find that in your records")).toBeVisible();
  await expect(findText(page, '28 questions left')).toBeVisible();

  await tapButton(page, 'Carprofen');
  await expect(findControl(page, 'heading', 'Carprofen')).toBeVisible();
});

test('a suggested question is asked with one tap', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  const page = await openAssistant(openPhone, group.owner);

  await tapButton(page, 'What was Duke given this week?');

  await expect(findText(page, ANSWER)).toBeVisible();
});

test("an animal's citation opens its profile", async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  await createAnimal(group, { name: 'Miso', species: 'Cat', breed: 'Siamese' });
  const page = await openAssistant(openPhone, group.owner);

  await askQuestion(page, 'What breed is Miso?');
  await tapButton(page, 'Miso · Cat');

  await expect(findControl(page, 'heading', 'Miso')).toBeVisible();
  await expect(findControl(page, 'tab', 'Profile')).toHaveAttribute('aria-selected', 'true');
});

test("a note's citation opens the animal's notes", async ({ openPhone }) => {
  const { group, duke } = await createDukeHousehold();
  await callApi(group.owner, 'POST', '/animal-notes', {
    id: randomUUID(),
    animalId: duke.id,
    date: getDate(),
    text: 'Scared of fireworks',
  });
  const page = await openAssistant(openPhone, group.owner);

  await askQuestion(page, 'Is Duke scared of fireworks?');
  await tapButton(page, 'Scared of fireworks');

  await expect(findControl(page, 'tab', 'Notes')).toHaveAttribute('aria-selected', 'true');
  await expect(findText(page, /^Scared of fireworks$/)).toBeVisible();
});

test("a routine's citation opens the routine", async ({ openPhone }) => {
  const { group, duke } = await createDukeHousehold();
  await createRoutine(group, [duke], { title: 'Brush coat' });
  const page = await openAssistant(openPhone, group.owner);

  await askQuestion(page, 'When is Brush coat due?');
  await tapButton(page, 'Brush coat · Routine');

  await expect(findControl(page, 'heading', 'Brush coat')).toBeVisible();
});

test('a citation says when its record was deleted', async ({ openPhone }) => {
  const { group, entry } = await createDukeHousehold();
  const page = await openAssistant(openPhone, group.owner);
  await askQuestion(page, QUESTION);
  await expect(findControl(page, 'button', 'Carprofen')).toBeVisible();

  await callApi(group.owner, 'DELETE', `/health-entries/${entry.id}`);

  await expect(findText(page, 'This record was deleted')).toBeVisible();
  await expect(findControl(page, 'button', 'Carprofen')).toBeHidden();
});

test('a failure keeps the question, and Retry answers it', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  const page = await openAssistant(openPhone, group.owner);
  await failNextQuestion(page);

  await askQuestion(page, QUESTION);
  await expect(findText(page, "The assistant couldn't answer just now")).toBeVisible();
  await expect(findText(page, QUESTION)).toBeVisible();
  await tapButton(page, 'Retry');

  await expect(findText(page, ANSWER)).toBeVisible();
});

test('an answer whose response was lost appears once and costs one question', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  const page = await openAssistant(openPhone, group.owner);
  await page.route(
    (url) => url.pathname === '/assistant',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
  );

  await askQuestion(page, QUESTION);

  await expect(findText(page, ANSWER)).toBeVisible();
  await expect(page.getByText(QUESTION)).toHaveCount(1);
  await expect(findText(page, '29 questions left')).toBeVisible();
});

test('offline, the history is readable and a typed question waits for the connection', async ({
  openPhone,
}) => {
  const { group } = await createDukeHousehold();
  const page = await openAssistant(openPhone, group.owner);
  await askQuestion(page, QUESTION);
  await expect(findText(page, ANSWER)).toBeVisible();

  await setAirplaneMode(page, true);
  await page.reload();
  await tapTab(page, 'Assistant');
  await fillField(page, 'Your question', 'Tell me about Duke');

  await expect(findText(page, 'The assistant needs a connection.')).toBeVisible();
  await expect(findText(page, ANSWER)).toBeVisible();
  await expect(findControl(page, 'button', 'Send')).toBeDisabled();
  await setAirplaneMode(page, false);
  await expect(findControl(page, 'button', 'Send')).toBeEnabled();
});

test('the 31st question of a day gets a plain message', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  const page = await openAssistant(openPhone, group.owner);
  await expect(findText(page, '30 questions left')).toBeVisible();
  await askThroughApi(group, 30);

  await askQuestion(page, QUESTION);

  await expect(
    findText(page, "You've asked today's 30 questions. You can ask again tomorrow."),
  ).toBeVisible();
  await expect(page.getByText('0 questions left', { exact: true })).toBeVisible();
});

test('earlier questions load on request', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  await askThroughApi(group, 2);
  const { messages } = await callApi(group.owner, 'GET', `/groups/${group.id}/assistant`);
  const page = await openAssistant(openPhone, group.owner, {
    beforeLaunch: (page) => overrideConversation(page, { messages: messages.slice(0, 1), hasMore: true }),
  });

  await tapButton(page, 'Show earlier questions');

  await expect(page.getByText(/^Who is Rex/)).toHaveText(['Who is Rex 2?', 'Who is Rex 1?']);
});

test('clearing the history empties the conversation', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  await askThroughApi(group, 1);
  const page = await openAssistant(openPhone, group.owner);

  await tapButton(page, 'Assistant options');
  await tapButton(page, 'Clear history');
  await tapButton(page, /^Clear history$/);

  await expect(findText(page, 'Just ask')).toBeVisible();
});

test('turning the assistant off withdraws the consent', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  const page = await openAssistant(openPhone, group.owner);

  await tapButton(page, 'Assistant options');
  await tapButton(page, 'Turn off the assistant');

  await expect(findControl(page, 'button', 'Agree and continue')).toBeVisible();
  expect((await callApi(group.owner, 'GET', '/me')).user.hasAssistantConsent).toBe(false);
});

test('a server without a model says that the assistant is not set up', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  const page = await openAssistant(openPhone, group.owner, {
    beforeLaunch: (page) => overrideConversation(page, { isConfigured: false }),
  });

  await expect(findText(page, 'The assistant is not set up')).toBeVisible();
});
