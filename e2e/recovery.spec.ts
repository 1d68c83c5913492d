import { expect, findText, tapButton, tapTab, test } from './support/phone';
import { corruptAccount } from './support/renderError';
import { createGroup } from './support/server';

async function openRecoveryScreen(openPhone) {
  const page = await openPhone((await createGroup()).owner, { beforeLaunch: corruptAccount });
  const consoleTexts = [];
  page.on('console', (message) => consoleTexts.push(message.text()));
  await tapTab(page, 'Settings');
  await expect(findText(page, 'Something went wrong')).toBeVisible();
  return { page, consoleTexts };
}

test('after a render error, "Try again" reopens the app', async ({ openPhone }) => {
  const { page } = await openRecoveryScreen(openPhone);
  await tapButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a render error is logged without its message', async ({ openPhone }) => {
  const { consoleTexts } = await openRecoveryScreen(openPhone);
  expect(consoleTexts.filter((text) => text.includes('TypeError'))).toEqual([
    expect.stringMatching(/^TypeError: Message removed/),
  ]);
});
