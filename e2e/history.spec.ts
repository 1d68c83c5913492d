import dayjs from 'dayjs';

import {
  archiveAnimals,
  chooseAnimalAction,
  createGroupWithRoutine,
  createNote,
  createPastCompletions,
  openAnimal,
} from './support/archive';
import { createDocument, createHealthEntry, drawPhoto, PDF_FILE } from './support/healthRecords';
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
import { createCompletion, getDate, listRecords } from './support/server';

async function createGroupWithOldCare() {
  const { group, animal, routine } = await createGroupWithRoutine({ startDate: getDate(-900) });
  await createPastCompletions(group, routine, animal, [1, 400, 800]);
  return { group, animal, routine };
}

async function openHistory(page) {
  await openAnimal(page, 'Pip');
  await chooseAnimalAction(page, 'History');
}

const findCareRows = (page) => page.getByRole('button', { name: /^Feed.*Done by Alex/ });

test('scrolling pages back through five years of daily care', async ({ openPhone }) => {
  const { group, animal, routine } = await createGroupWithRoutine({ startDate: getDate(-1826) });
  const daysAgoList = Array.from({ length: 1826 }, (_, index) => index + 1);
  await createPastCompletions(group, routine, animal, daysAgoList.slice(0, 1000));
  await createPastCompletions(group, routine, animal, daysAgoList.slice(1000));
  const page = await openPhone(group.owner);
  await openHistory(page);
  await expect(findText(page, /^1826$/)).toBeVisible();

  const firstMonth = page.getByRole('heading', {
    name: dayjs(getDate(-1826)).format('MMMM YYYY'),
    exact: true,
  });
  await findText(page, /^care tasks$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(firstMonth).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

test('pages already seen stay readable offline after a restart', async ({ openPhone }) => {
  const page = await openPhone((await createGroupWithOldCare()).group.owner);
  await openHistory(page);
  await expect(findCareRows(page)).toHaveCount(3);
  await setAirplaneMode(page, true);
  await page.reload();
  await openHistory(page);
  await expect(findCareRows(page)).toHaveCount(3);
  await expect(findText(page, "isn't on this phone")).toBeHidden();
});

test('care that was never seen is reported offline, and loads on reconnecting', async ({ openPhone }) => {
  const page = await openPhone((await createGroupWithOldCare()).group.owner);
  await openAnimal(page, 'Pip');
  await setAirplaneMode(page, true);
  await chooseAnimalAction(page, 'History');
  await expect(findText(page, "isn't on this phone")).toBeVisible();
  await expect(findCareRows(page)).toHaveCount(1);
  await setAirplaneMode(page, false);
  await expect(findCareRows(page)).toHaveCount(3);
});

test("the total includes old care and follows another phone's check-off", async ({ openPhone }) => {
  const { group, animal, routine } = await createGroupWithOldCare();
  const page = await openPhone(group.owner);
  await openHistory(page);
  const total = findText(page, /^care tasks$/).locator('..');
  await expect(total).toHaveText('3care tasks');
  await createCompletion(group.owner, routine, animal);
  await expect(total).toHaveText('4care tasks');
});

test('the Health filter shows an entry of any age, which opens its detail', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithOldCare();
  await createHealthEntry(group, animal, {
    title: 'Rabies',
    date: getDate(-1500),
    vetName: 'Riverside Vets',
  });
  const page = await openPhone(group.owner);
  await openHistory(page);
  await findControl(page, 'radio', 'Health').click();
  await expect(findCareRows(page)).toHaveCount(0);
  await tapButton(page, 'Rabies');
  await expect(findText(page, 'Riverside Vets')).toBeVisible();
});

test('a PDF opens from its row', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await createDocument(group, animal, PDF_FILE);
  const page = await openPhone(group.owner);
  await openHistory(page);
  const download = page.waitForEvent('download');
  await tapButton(page, PDF_FILE.name);
  expect((await download).suggestedFilename()).toBe(PDF_FILE.name);
});

test('an image document opens in the viewer from its row', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  const page = await openPhone(group.owner);
  const photo = await drawPhoto(page);
  await createDocument(group, animal, photo);
  await openHistory(page);
  await tapButton(page, photo.name);
  await expect(page.getByRole('img', { name: photo.name }).last()).toHaveJSProperty('naturalWidth', 1200);
});

test('the unarchive sheet stays open when the layout becomes compact', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await archiveAnimals(group, [animal]);
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip', 'Archived');
  await tapButton(page, 'View history');
  await tapButton(page, 'Unarchive');
  await page.setViewportSize({ width: 320, height: 568 });
  await findControl(page, 'switch', 'Feed').click();
  await expect(findControl(page, 'switch', 'Feed')).not.toBeChecked();
});

test('an editor adds, edits and deletes a note', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithOldCare();
  await createNote(group, animal, 'Older note', { date: getDate(-5) });
  const listTexts = async () => (await listRecords(group, 'animalNotes')).map(({ text }) => text).sort();
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip');
  await tapTab(page, 'Notes');
  await tapButton(page, 'Add note');
  await fillField(page, 'Note', 'Eating well');
  await tapButton(page, 'Save note');
  await expect.poll(listTexts).toEqual(['Eating well', 'Older note']);

  await findText(page, 'Eating well').locator('..').getByRole('button', { name: 'Edit note' }).click();
  await fillField(page, 'Note', 'Eating less');
  await tapButton(page, 'Save note');
  await expect.poll(listTexts).toEqual(['Eating less', 'Older note']);

  await tapButton(page, /^Edit note.*Edited/);
  await fillField(page, 'Note', 'An unsaved change');
  await tapButton(page, 'Delete note');
  await tapButton(page, /^Delete$/);
  await expect.poll(listTexts).toEqual(['Older note']);
  await expect(findControl(page, 'button', 'Add note')).toBeVisible();
});
