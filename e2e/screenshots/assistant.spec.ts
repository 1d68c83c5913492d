import { randomUUID } from 'node:crypto';

import {
  askQuestion,
  askThroughApi,
  createDukeHousehold,
  createHealthEntry,
  failNextQuestion,
  openAssistant,
  overrideConversation,
} from '../support/assistant';
import { captureScreen } from '../support/captureScreen';
import { expect, fillField, findText, setAirplaneMode, tapButton, tapTab, test } from '../support/phone';
import { callApi, createAnimal, createGroup, createRoutine, getDate } from '../support/server';

test('a conversation', async ({ openPhone }) => {
  const { group, duke } = await createDukeHousehold({ hasAssistantConsent: false });
  await createHealthEntry(group, duke, { type: 'vetVisit', title: 'Limp, left foreleg' });
  await createHealthEntry(group, duke, {
    type: 'vaccine',
    title: 'Rabies',
    date: getDate(-360),
    nextDueDate: getDate(5),
  });
  await createHealthEntry(group, await createAnimal(group, { name: 'Miso', species: 'Cat' }), {
    type: 'weight',
    weightKg: 4.35,
  });
  const page = await openAssistant(openPhone, group.owner);
  await captureScreen(page, 'assistant-consent');
  await tapButton(page, 'Agree and continue');
  await expect(findText(page, 'Just ask')).toBeVisible();
  await captureScreen(page, 'assistant-empty');
  await askQuestion(page, 'What did Duke have last week?');
  await askQuestion(page, "When is Rex's next vaccine?");
  await expect(findText(page, "I can't find that")).toBeVisible();
  await captureScreen(page, 'assistant');
  await failNextQuestion(page);
  await tapButton(page, 'Which vaccines are due?');
  await captureScreen(page, 'assistant-failed');
  await tapButton(page, 'Edit question');
  await setAirplaneMode(page, true);
  await expect(findText(page, 'The assistant needs a connection.')).toBeVisible();
  await captureScreen(page, 'assistant-offline');
  await setAirplaneMode(page, false);
  await tapButton(page, 'Assistant options');
  await captureScreen(page, 'assistant-menu');
  await tapButton(page, 'Clear history');
  await expect(findText(page, 'Clear your history?')).toBeVisible();
  await captureScreen(page, 'assistant-clear-history');
  await tapButton(page, 'Cancel');
  await page.route(
    (url) => url.pathname === '/assistant',
    () => undefined,
  );
  await tapButton(page, 'Send');
  await captureScreen(page, 'assistant-waiting');
});

test('long names, and deleted and omitted records', async ({ openPhone }) => {
  const { group, entry } = await createDukeHousehold();
  const name = 'Her Royal Highness Princess Buttercup of the Top Barn';
  const goat = await createAnimal(group, { name, species: 'Goat', tagId: 'UK0123456-00412' });
  const routine = await createRoutine(group, [goat], {
    title: 'Morning milking, udder check and mineral lick',
  });
  const message = {
    id: randomUUID(),
    question: 'How has the milking been going?',
    answer: `${name} was milked on 29 of the last 30 days.`,
    citedRecordIds: [routine.id, randomUUID(), goat.id, entry.id],
    hasOmittedRecords: true,
    createdAt: `${getDate(-5)}T12:00:00Z`,
  };
  const page = await openAssistant(openPhone, group.owner, {
    beforeLaunch: (page) =>
      overrideConversation(page, { messages: [message], hasMore: true, remainingQuestionCount: 1 }),
  });
  await captureScreen(page, 'assistant-long-names');
  await fillField(page, 'Your question', 'What about Duke? '.repeat(60));
  await captureScreen(page, 'assistant-question-too-long');
});

test('the daily limit', async ({ openPhone }) => {
  const { group } = await createDukeHousehold();
  await askThroughApi(group, 30);
  await captureScreen(await openAssistant(openPhone, group.owner), 'assistant-limit');
});

test('before the first question', async ({ openPhone }) => {
  const { owner } = await createGroup();
  await callApi(owner, 'PATCH', '/me', { hasAssistantConsent: true });
  const page = await openPhone(owner);
  await expect(findText(page, 'Nothing due today')).toBeVisible();
  await setAirplaneMode(page, true);
  await tapTab(page, 'Assistant');
  await captureScreen(page, 'assistant-offline-first-use');
  await setAirplaneMode(page, false);
  await expect(findText(page, 'Nothing to ask about yet')).toBeVisible();
  await captureScreen(page, 'assistant-no-animals');
  const beforeLaunch = (page) => overrideConversation(page, { isConfigured: false });
  await captureScreen(await openAssistant(openPhone, owner, { beforeLaunch }), 'assistant-not-set-up');
});
