import { randomUUID } from 'node:crypto';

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
import {
  addMember,
  callApi,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  createUser,
  sendRequest,
} from './support/server';
import { openSettings } from './support/settings';

async function confirmAccountDeletion(page) {
  await fillField(page, 'Type DELETE', 'DELETE');
  await tapButton(page, 'Delete my account');
  await expect(findText(page, 'Send code')).toBeVisible();
}

function listStoredKeys(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target: { result: database } }) => {
          const request = database.transaction('keyval').objectStore('keyval').getAllKeys();
          request.onsuccess = () => resolve(request.result);
        };
      }),
  );
}

test('acceptance 12: a deleted account leaves Members, and its completions show "Former member"', async ({
  openPhone,
}) => {
  const group = await createGroup();
  const editor = await addMember(group, 'editor');
  const animal = await createAnimal(group);
  await createCompletion(editor, await createRoutine(group, [animal]), animal);
  const ownerPhone = await openPhone(group.owner);
  await expect(findText(ownerPhone, /Done by Sam/)).toBeVisible();

  const editorPhone = await openSettings(openPhone, editor);
  await tapButton(editorPhone, 'Delete account');
  await confirmAccountDeletion(editorPhone);

  await expect(findText(ownerPhone, /Done by Former member/)).toBeVisible();
  await tapTab(ownerPhone, 'Settings');
  await tapButton(ownerPhone, 'Members');
  await expect(findControl(ownerPhone, 'tab', 'People 1')).toBeVisible();
});

test('deleting the account purges the phone', async ({ openPhone }) => {
  const editor = await addMember(await createGroup(), 'editor');
  const page = await openSettings(openPhone, editor);
  const listUserKeys = async () => (await listStoredKeys(page)).filter((key) => key.includes(editor.userId));
  await expect.poll(listUserKeys).toContainEqual(expect.stringContaining('/groups/'));
  await tapButton(page, 'Delete account');
  await confirmAccountDeletion(page);
  expect(await listUserKeys()).toEqual([]);
});

test("deleting the account signs out the user's other phone and removes its records", async ({
  openPhone,
}) => {
  const editor = await addMember(await createGroup(), 'editor');
  const page = await openPhone(editor);
  const listGroupKeys = async () =>
    (await listStoredKeys(page)).filter((key) => key.includes(editor.groupId));
  await expect.poll(listGroupKeys).not.toEqual([]);
  await callApi(editor, 'DELETE', '/me');
  await expect(findText(page, 'Send code')).toBeVisible();
  expect(await listGroupKeys()).toEqual([]);
});

test('a user with no group can delete their account only after typing DELETE', async ({ openPhone }) => {
  const user = await createUser('Jo');
  const page = await openPhone(user);
  await tapButton(page, 'Account');
  await tapButton(page, 'Delete account');
  await fillField(page, 'Type DELETE', 'DELET');
  await expect(findControl(page, 'button', 'Delete my account')).toBeDisabled();
  await confirmAccountDeletion(page);
  expect((await sendRequest(user, 'GET', '/me')).status).toBe(401);
});

test('an owner transfers one group and deletes another on the way to deleting the account', async ({
  openPhone,
}) => {
  const group = await createGroup();
  const editor = await addMember(group, 'editor');
  await callApi(group.owner, 'POST', '/groups', { id: randomUUID(), name: 'Barn', type: 'farm' });
  const page = await openSettings(openPhone, group.owner);
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Transfer Home');
  await tapButton(page, 'Sam');
  await tapButton(page, 'Transfer ownership');
  await tapButton(page, 'Delete Barn');
  await fillField(page, 'Type Barn', 'Barn');
  await tapButton(page, 'Delete group for good');
  await expect(findText(page, 'Delete Barn?')).toBeHidden();
  await confirmAccountDeletion(page);
  expect((await callApi(editor, 'GET', '/me')).memberships).toMatchObject([{ role: 'owner' }]);
});

test("a deleted group leaves its members' phones", async ({ openPhone }) => {
  const group = await createGroup();
  const editorPhone = await openPhone(await addMember(group, 'editor'));
  const page = await openSettings(openPhone, group.owner);
  await tapButton(page, 'Delete group');
  await fillField(page, 'Type Home', 'Home');
  await tapButton(page, 'Delete group for good');
  await expect(findText(editorPhone, 'Create your first group')).toBeVisible();
});

test('a new group name reaches another phone', async ({ openPhone }) => {
  const group = await createGroup();
  const viewerPhone = await openPhone(await addMember(group, 'viewer'));
  const page = await openSettings(openPhone, group.owner);
  await tapButton(page, 'Rename group');
  await fillField(page, 'Group name', 'The Burrow');
  await tapButton(page, 'Save name');
  await expect(findControl(viewerPhone, 'button', 'Switch group, now The Burrow')).toBeVisible();
});

test('a member leaves', async ({ openPhone }) => {
  const page = await openSettings(openPhone, await addMember(await createGroup(), 'viewer'));
  await tapButton(page, 'Leave group');
  await expect(findText(page, 'Leave Home?')).toBeVisible();
  await tapButton(page, 'Leave group');
  await expect(findText(page, 'Create your first group')).toBeVisible();
});

test('the name and the weight unit are saved', async ({ openPhone }) => {
  const { owner } = await createGroup();
  const page = await openSettings(openPhone, owner);
  await tapTab(page, 'lb');
  await tapButton(page, 'Change your name');
  await fillField(page, 'Your name', 'Alex Reed');
  await tapButton(page, 'Save name');
  await expect
    .poll(async () => (await callApi(owner, 'GET', '/me')).user)
    .toMatchObject({ displayName: 'Alex Reed', weightUnit: 'lb' });
});

test('consent to the assistant can be withdrawn', async ({ openPhone }) => {
  const { owner } = await createGroup();
  await callApi(owner, 'PATCH', '/me', { hasAssistantConsent: true });
  const page = await openSettings(openPhone, owner);
  await tapButton(page, 'Privacy');
  await tapButton(page, 'Withdraw my agreement');
  await expect.poll(async () => (await callApi(owner, 'GET', '/me')).user.hasAssistantConsent).toBe(false);
});

test("Privacy leads to the operator's address", async ({ openPhone }) => {
  const page = await openSettings(openPhone, (await createGroup()).owner);
  await tapButton(page, 'Privacy');
  const [browserPage] = await Promise.all([
    page.context().waitForEvent('page'),
    tapButton(page, 'Contact us'),
  ]);
  await expect(browserPage.getByRole('link', { name: 'hello@tendfold.test' })).toBeVisible();
});

test('signing out warns about an unsent check-off', async ({ openPhone }) => {
  const group = await createGroup();
  await createRoutine(group, [await createAnimal(group)]);
  const page = await openPhone(group.owner);
  const checkbox = findControl(page, 'checkbox', 'Feed for Pip');
  await expect(checkbox).toBeVisible();
  await setAirplaneMode(page, true);
  await checkbox.click();
  await tapTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await expect(findText(page, '1 change on this phone has not reached your group')).toBeVisible();
});
