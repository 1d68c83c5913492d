import { expect, findText, setAirplaneMode, tapButton, test } from './support/phone';
import { openRecoveryScreen } from './support/settings';

test('after a render error, "Try again" reopens the app', async ({ openPhone }) => {
  const { page } = await openRecoveryScreen(openPhone);
  await tapButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('after a render error, the user can go to the group picker', async ({ openPhone }) => {
  const { page } = await openRecoveryScreen(openPhone);
  // The picker shows group types too, so a sync first replaces the corrupt account.
  await page.unrouteAll({ behavior: 'wait' });
  await Promise.all([page.waitForResponse('**/sync*'), setAirplaneMode(page, false)]);
  await tapButton(page, 'Go to your groups');
  await expect(findText(page, 'Create a group')).toBeVisible();
});

test('a render error is logged without its message', async ({ openPhone }) => {
  const { consoleTexts } = await openRecoveryScreen(openPhone);
  expect(consoleTexts.filter((text) => text.includes('TypeError'))).toEqual([
    expect.stringMatching(/^TypeError: Message removed/),
  ]);
});
