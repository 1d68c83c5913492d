import { addNote, checkOff, createHousehold, goOffline, openNotes } from './support/offline';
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
import { callApi, createCompletion, listMail, listRecords } from './support/server';

const NOTE_TEXT = 'Limping on the left hind leg';
const CONFLICT_TEXT = /Already done by Alex at \d\d:\d\d\. You also marked it at \d\d:\d\d\./;

const findPendingMarks = (page) => page.getByRole('img', { name: 'Not sent yet' }).filter({ visible: true });
const changeRole = (group, { membershipId }, role) =>
  callApi(group.owner, 'PATCH', `/memberships/${membershipId}`, { role });

test('acceptance 11: a note added in airplane mode syncs, and another device shows it', async ({
  openPhone,
}) => {
  const { group, sam } = await createHousehold();
  const [alexPhone, samPhone] = [await openPhone(group.owner), await openPhone(sam)];
  await openNotes(samPhone, 'Pip');
  await goOffline(alexPhone);
  await addNote(alexPhone, 'Pip', NOTE_TEXT);
  await expect(findPendingMarks(alexPhone)).toHaveCount(1);
  expect(await listRecords(group, 'animalNotes')).toEqual([]);

  await setAirplaneMode(alexPhone, false);

  await expect(findText(samPhone, NOTE_TEXT)).toBeVisible();
  await expect(findPendingMarks(alexPhone)).toHaveCount(0);
});

test('a cold start in airplane mode shows Today, the animals and the unsent changes', async ({
  openPhone,
}) => {
  const { group } = await createHousehold();
  const page = await openPhone(group.owner);
  await goOffline(page);
  await checkOff(page, 'Feed for Pip');
  await addNote(page, 'Pip', NOTE_TEXT);

  await page.reload();

  await expect(findText(page, 'Offline. 2 changes saved on this phone.')).toBeVisible();
  await expect(findControl(page, 'checkbox', 'Feed for Pip')).toBeChecked();
  await openNotes(page, 'Pip');
  await expect(findText(page, NOTE_TEXT)).toBeVisible();
});

test('a check-off that lost while offline leaves a notice until it is dismissed', async ({ openPhone }) => {
  const { group, animals, routine, sam } = await createHousehold();
  const page = await openPhone(sam);
  await goOffline(page);
  await createCompletion(group.owner, routine, animals[0]);
  await checkOff(page, 'Feed for Pip');
  await setAirplaneMode(page, false);
  await expect(findText(page, CONFLICT_TEXT)).toBeVisible();
  await expect(findText(page, /Done by Alex at/)).toBeVisible();

  await page.reload();
  await expect(findText(page, CONFLICT_TEXT)).toBeVisible();

  await page.getByRole('alert').getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText(CONFLICT_TEXT)).toHaveCount(0);
});

test('a check-off that loses a race while online leaves the same notice', async ({ openPhone }) => {
  const { group, animals, routine, sam } = await createHousehold();
  const page = await openPhone(sam);
  await page.route('**/completions/batch', async (route) => {
    await createCompletion(group.owner, routine, animals[0]);
    await route.continue();
  });

  await findControl(page, 'checkbox', 'Feed for Pip').click();

  await expect(findText(page, CONFLICT_TEXT)).toBeVisible();
  expect(await listRecords(group, 'completions')).toHaveLength(1);
});

test('several lost check-offs are summarized as one notice', async ({ openPhone }) => {
  const { group, animals, routine, sam } = await createHousehold(['Pip', 'Duke']);
  const page = await openPhone(sam);
  await goOffline(page);
  for (const animal of animals) {
    await createCompletion(group.owner, routine, animal);
    await checkOff(page, `Feed for ${animal.name}`);
  }
  await setAirplaneMode(page, false);

  await tapButton(page, '2 items that you checked off were already done by Alex.');

  await expect(page.getByText(CONFLICT_TEXT)).toHaveCount(2);
});

test.describe('an editor with an unsent note becomes a viewer', () => {
  let group, sam, page;
  test.beforeEach(async ({ openPhone }) => {
    ({ group, sam } = await createHousehold());
    page = await openPhone(sam);
    await goOffline(page);
    await addNote(page, 'Pip', NOTE_TEXT);
    await changeRole(group, sam, 'viewer');
    await setAirplaneMode(page, false);
    await expect(findText(page, "1 change couldn't be saved.")).toBeVisible();
  });

  test('the checkboxes disappear', async () => {
    await expect(page.getByTestId('agenda-item')).toHaveCount(1);
    await expect(page.getByRole('checkbox')).toHaveCount(0);
  });

  test('the note is listed with its reason, and can be discarded', async () => {
    await tapButton(page, "1 change couldn't be saved.");
    await expect(findText(page, NOTE_TEXT)).toBeVisible();
    await expect(findText(page, "Your role in this group doesn't allow this.")).toBeVisible();
    await tapButton(page, 'Discard: Add a note');
    await tapButton(page, /^Discard$/);
    await expect(findText(page, 'Everything is saved')).toBeVisible();
  });

  test('the note is saved on retry once the role is back', async () => {
    await changeRole(group, sam, 'editor');
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await tapButton(page, "1 change couldn't be saved.");
    await tapButton(page, 'Retry: Add a note');
    await expect.poll(() => listRecords(group, 'animalNotes')).toMatchObject([{ text: NOTE_TEXT }]);
  });
});

for (const [eventName, getPath] of [
  ['removal', ({ sam }) => `/memberships/${sam.membershipId}`],
  ['deletion of the group', ({ group }) => `/groups/${group.id}`],
]) {
  test(`${eventName} leads to the group picker, with the unsent note still readable`, async ({
    openPhone,
  }) => {
    const household = await createHousehold();
    const page = await openPhone(household.sam);
    await goOffline(page);
    await addNote(page, 'Pip', NOTE_TEXT);
    await callApi(household.group.owner, 'DELETE', getPath(household));

    await setAirplaneMode(page, false);

    await expect(findText(page, /^You no longer have access to Home\./)).toBeVisible();
    await tapButton(page, "1 change couldn't be saved.");
    await expect(findText(page, NOTE_TEXT)).toBeVisible();
  });
}

test('a revoked token leads to sign-in, and the unsent check-off is sent afterwards', async ({
  openPhone,
}) => {
  const { group, sam } = await createHousehold();
  const page = await openPhone(sam);
  await goOffline(page);
  await checkOff(page, 'Feed for Pip');
  await callApi(sam, 'DELETE', '/auth/session');
  await setAirplaneMode(page, false);
  await expect(findText(page, /^You've been signed out\./)).toBeVisible();

  await fillField(page, 'E-mail address', sam.email);
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Check your e-mail')).toBeVisible();
  await fillField(page, 'Sign-in code', (await listMail(sam.email)).at(-1).text.match(/\d{8}/)[0]);

  await expect.poll(() => listRecords(group, 'completions')).toHaveLength(1);
});

test('Settings shows the time of the last sync', async ({ openPhone }) => {
  const page = await openPhone((await createHousehold()).group.owner);
  await tapTab(page, 'Settings');
  await expect(findText(page, /^Everything is saved\sLast synced at \d\d:\d\d$/)).toBeVisible();
});
