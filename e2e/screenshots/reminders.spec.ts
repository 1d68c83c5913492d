import { captureScreen } from '../support/captureScreen';
import { denyNotifications } from '../support/notifications';
import { expect, findControl, findText, setAirplaneMode, tapButton, tapTab, test } from '../support/phone';
import { createGroup, getDemoMember } from '../support/server';

test('reminders without permission', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Home'), { beforeLaunch: denyNotifications });
  await expect(findText(page, 'Reminders are off')).toBeVisible();
  await captureScreen(page, 'reminders-banner');
  await tapTab(page, 'Settings');
  await findControl(page, 'button', 'Calendar subscription').evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'reminders-settings-denied');
  await tapButton(page, 'Reminder time');
  await captureScreen(page, 'reminders-time');
});

test("a routine's reminder", async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Jo', 'Home'), { beforeLaunch: denyNotifications });
  await tapButton(page, 'Routines');
  await tapButton(page, 'Insulin');
  await findControl(page, 'switch', 'Remind me each time').click();
  await captureScreen(page, 'reminders-routine');
});

test('calendar subscription', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapTab(page, 'Settings');
  await tapButton(page, 'Calendar subscription');
  await captureScreen(page, 'calendar-apple');
  await tapButton(page, 'Regenerate link');
  await setAirplaneMode(page, true);
  await tapButton(page, /^Regenerate$/);
  await captureScreen(page, 'calendar-regenerate-offline');
});

test('calendar subscription of a rescue with a long name', async ({ openPhone }) => {
  const name = 'The North Harbour and Estuary Cat and Kitten Rescue Trust';
  const page = await openPhone((await createGroup({ name, type: 'rescue' })).owner);
  await tapTab(page, 'Settings');
  const tokenRequest = page.waitForRequest('**/calendar-token');
  const heldRoutes = [];
  await page.route('**/calendar-token', (route) => void heldRoutes.push(route), { times: 1 });
  await tapButton(page, 'Calendar subscription');
  await tokenRequest;
  await captureScreen(page, 'calendar-loading');
  await heldRoutes[0].abort();
  await captureScreen(page, 'calendar-offline');
  await tapButton(page, 'Try again');
  await tapTab(page, 'Google');
  await captureScreen(page, 'calendar-google-long-name');
});
