import { archiveAnimals, chooseAnimalAction, createNote, openAnimal } from '../support/archive';
import { captureScreen } from '../support/captureScreen';
import { createHealthEntry } from '../support/healthRecords';
import {
  expect,
  fillField,
  findControl,
  findText,
  setAirplaneMode,
  tapButton,
  tapTab,
  test,
} from '../support/phone';
import {
  addMember,
  callApi,
  createAnimal,
  createGroup,
  createRoutine,
  getDate,
  getDemoMember,
} from '../support/server';

const RESCUE_NAME = 'Harbour Cat Rescue';

test('the animal list', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Hill Farm'));
  await tapTab(page, 'Animals');
  await captureScreen(page, 'animals');
  await findControl(page, 'radio', 'Chickens').click();
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await captureScreen(page, 'animals-selection');
  await tapButton(page, /^Archive$/);
  await captureScreen(page, 'archive-sheet-many');
  await tapButton(page, 'Close');
  await tapButton(page, 'Cancel');
  await fillField(page, 'Search', 'hen 40');
  await captureScreen(page, 'animals-archived-match');
  await tapButton(page, 'Clear search and filters');
  await tapTab(page, 'Archived');
  await captureScreen(page, 'animals-archived');
  await tapButton(page, 'Year');
  await captureScreen(page, 'animals-archived-year');
});

test('archiving and deleting', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', RESCUE_NAME));
  await openAnimal(page, 'Olive');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'animal-menu');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'animal-delete');
  await tapButton(page, 'Archive instead');
  await findControl(page, 'radio', 'Adopted').click();
  await captureScreen(page, 'archive-sheet');
  await tapButton(page, 'Close');
  await setAirplaneMode(page, true);
  await chooseAnimalAction(page, 'Delete');
  await captureScreen(page, 'animal-delete-offline');
});

test('an adopted cat', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', RESCUE_NAME));
  await openAnimal(page, 'Luna', 'Archived');
  await tapTab(page, 'Notes');
  await captureScreen(page, 'animal-archived');
  await tapButton(page, 'Unarchive');
  await captureScreen(page, 'unarchive-sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'View history');
  await captureScreen(page, 'history-archived');
  await tapButton(page, 'Adopted');
  await captureScreen(page, 'archive-details');
});

test('history', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Jo', 'Home'));
  await openAnimal(page, 'Miso');
  await setAirplaneMode(page, true);
  await chooseAnimalAction(page, 'History');
  await captureScreen(page, 'history-offline');
  await setAirplaneMode(page, false);
  await expect(findText(page, "isn't on this phone")).toBeHidden();
  await captureScreen(page, 'history');
  await page
    .getByRole('button', { name: /care tasks done/ })
    .first()
    .click();
  await captureScreen(page, 'history-expanded');
  await tapButton(page, /Ate half/);
  await captureScreen(page, 'history-care-item');
  await tapButton(page, 'Close');
  await findControl(page, 'radio', 'Archive').click();
  await captureScreen(page, 'history-empty-filter');
});

test('a death, read-only', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Jo', 'Home'));
  await openAnimal(page, 'Biscuit', 'Archived');
  await tapTab(page, 'Notes');
  await captureScreen(page, 'animal-died-viewer');
  await tapButton(page, 'View history');
  await captureScreen(page, 'history-died');
});

test('notes and long names', async ({ openPhone }) => {
  const group = await createGroup();
  const animal = await createAnimal(group, { name: 'Sir Reginald Fluffington-Smythe of the Long Meadow' });
  await createRoutine(group, [animal], {
    title: 'Antibiotic ear drops, both ears, after cleaning',
    startDate: getDate(-9),
  });
  await createHealthEntry(group, animal, { title: 'Rabies', date: getDate(-20), nextDueDate: getDate(-1) });
  await createNote(group, animal, 'Hides behind the sofa when the doorbell rings.\nComes out for basil.');
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapTab(page, 'Archived');
  await captureScreen(page, 'animals-archived-empty');
  await openAnimal(page, 'Sir Reginald');
  await tapTab(page, 'Notes');
  await tapButton(page, 'Edit note');
  await fillField(page, 'Note', '');
  await tapButton(page, 'Save note');
  await captureScreen(page, 'note-edit-error');
  await tapButton(page, 'Back');
  await tapButton(page, /^Discard$/);
  await chooseAnimalAction(page, 'Archive');
  await findControl(page, 'radio', 'Died').click();
  await captureScreen(page, 'archive-sheet-died');
  await tapButton(page, 'Close');
  await archiveAnimals(group, [animal], { reason: 'transferred', date: getDate(-5) });
  await tapButton(page, 'View history');
  await captureScreen(page, 'history-long-name');
  await tapButton(page, 'Unarchive');
  await captureScreen(page, 'unarchive-sheet-long-name');
});

test('a new animal', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Add an animal');
  await tapButton(page, 'Save animal');
  await captureScreen(page, 'animal-edit-errors');
});

test("another member's changes", async ({ openPhone }) => {
  const group = await createGroup();
  const animal = await createAnimal(group);
  const page = await openPhone(await addMember(group, 'editor'));
  await openAnimal(page, 'Pip');
  await chooseAnimalAction(page, 'Archive');
  await archiveAnimals(group, [animal], { reason: 'died' });
  await expect(findText(page, 'Someone else')).toBeVisible();
  await captureScreen(page, 'archive-sheet-conflict');
  await tapButton(page, 'Close');
  await tapTab(page, 'Health');
  await captureScreen(page, 'animal-died-health');
  await callApi(group.owner, 'DELETE', `/animals/${animal.id}`);
  await expect(findText(page, 'no longer here')).toBeVisible();
  await captureScreen(page, 'animal-missing');
});
