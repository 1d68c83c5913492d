import { captureScreen } from '../support/captureScreen';
import { expect, fillField, findControl, setAirplaneMode, tapButton, tapTab, test } from '../support/phone';
import {
  addMember,
  createAnimal,
  createGroup,
  createRoutine,
  createUser,
  getDemoMember,
  getServerUrl,
} from '../support/server';
import { openRecoveryScreen } from '../support/settings';
import { blockRequests } from '../support/transfers';

test("an owner's settings", async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Harbour Cat Rescue'));
  await tapTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await tapButton(page, 'Rename group');
  await fillField(page, 'Group name', '');
  await tapButton(page, 'Save name');
  await captureScreen(page, 'group-rename-error');
  await tapButton(page, 'Close');
  await tapButton(page, 'Transfer ownership');
  await captureScreen(page, 'group-transfer');
  await tapButton(page, 'Close');
  await tapButton(page, 'Delete group');
  await captureScreen(page, 'group-delete');
  await tapButton(page, 'Close');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'account-delete-blocked');
  await tapButton(page, 'Close');
  await captureScreen(page, 'settings-scrolled');
});

test("an editor's settings, with an unsent change", async ({ openPhone }) => {
  const group = await createGroup();
  await createRoutine(group, [await createAnimal(group)]);
  const page = await openPhone(await addMember(group, 'editor'));
  const checkbox = findControl(page, 'checkbox', 'Feed for Pip');
  await expect(checkbox).toBeVisible();
  await setAirplaneMode(page, true);
  await checkbox.click();
  await tapTab(page, 'Settings');
  await captureScreen(page, 'settings-editor-offline');
  await tapButton(page, 'Leave group');
  await captureScreen(page, 'group-leave');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-unsent');
});

test('account settings', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Jo', null));
  await tapButton(page, 'Account');
  await captureScreen(page, 'account');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'account-delete');
  await tapButton(page, 'Close');
  await tapButton(page, 'Privacy');
  await captureScreen(page, 'privacy');
  await findControl(page, 'button', 'Contact us').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-contact');
  await tapButton(page, 'Back');
  await tapButton(page, 'Licences');
  await captureScreen(page, 'licences');
  await page.goto(`${getServerUrl()}/privacy`);
  await page.screenshot({ path: 'screenshots/390/privacy-page.png', fullPage: true });
});

test('an account deletion in progress', async ({ openPhone }) => {
  const page = await openPhone(await createUser('Jo'));
  await tapButton(page, 'Account');
  await tapButton(page, 'Delete account');
  await blockRequests(page, '**/me');
  await fillField(page, 'Type DELETE', 'DELETE');
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'account-deleting');
});

test('a first launch without signal', async ({ openPhone }) => {
  const page = await openPhone(await createUser('Jo'), {
    beforeLaunch: (phone) => setAirplaneMode(phone, true),
  });
  await expect(findControl(page, 'button', 'Try again')).toBeVisible();
  await captureScreen(page, 'launch-offline');
});

test('recovery', async ({ openPhone }) => {
  const { page } = await openRecoveryScreen(openPhone);
  await captureScreen(page, 'recovery');
});
