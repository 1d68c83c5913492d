import {
  archiveAnimals,
  chooseAnimalAction,
  createGroupWithRoutine,
  createNote,
  createPastCompletions,
  openAnimal,
} from './support/archive';
import { createHealthEntry } from './support/healthRecords';
import {
  expect,
  fillField,
  findControl,
  findText,
  pickDateTime,
  setAirplaneMode,
  tapButton,
  tapTab,
  test,
} from './support/phone';
import { addMember, createAnimal, createRoutine, getDate, listRecords } from './support/server';

const pollRecords = (group, type) => expect.poll(() => listRecords(group, type));
const findCheckbox = (page, name) => findControl(page, 'checkbox', name);

async function showToday(page) {
  await tapButton(page, 'Back');
  await tapTab(page, 'Today');
}

test('acceptance 7: items leave Today and come back, and the health history is unchanged', async ({
  openPhone,
}) => {
  const { group, animal } = await createGroupWithRoutine();
  await createHealthEntry(group, animal, { title: 'Rabies' });
  const expectedEntries = await listRecords(group, 'healthEntries');
  const page = await openPhone(group.owner);
  await expect(findCheckbox(page, 'Feed for Pip')).toBeVisible();

  await openAnimal(page, 'Pip');
  await chooseAnimalAction(page, 'Archive');
  await tapButton(page, /^Archive$/);
  await tapTab(page, 'Health');
  await expect(findControl(page, 'button', 'Rabies')).toBeVisible();
  await showToday(page);
  await expect(findCheckbox(page, 'Feed for Pip')).toBeHidden();
  await pollRecords(group, 'archivePeriods').toMatchObject([{ endDate: null }]);
  expect(await listRecords(group, 'healthEntries')).toEqual(expectedEntries);

  await openAnimal(page, 'Pip', 'Archived');
  await tapButton(page, 'Unarchive');
  await tapButton(page, 'Unarchive');
  await showToday(page);
  await expect(findCheckbox(page, 'Feed for Pip')).toBeVisible();
  await pollRecords(group, 'archivePeriods').toMatchObject([{ endDate: getDate() }]);
  expect(await listRecords(group, 'healthEntries')).toEqual(expectedEntries);
});

test('archiving offline survives a restart and reaches the server', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip');
  await setAirplaneMode(page, true);
  await chooseAnimalAction(page, 'Archive');
  await findControl(page, 'radio', 'Rehomed').click();
  await pickDateTime(page, 'Date', getDate(-2));
  await fillField(page, 'Note', 'With my sister');
  await tapButton(page, /^Archive$/);
  await expect(findText(page, 'Archived Pip')).toBeVisible();

  await page.reload();
  await tapTab(page, 'Animals');
  await expect(findControl(page, 'tab', 'Archived 1')).toBeVisible();
  await setAirplaneMode(page, false);
  await pollRecords(group, 'archivePeriods').toMatchObject([
    { reason: 'rehomed', startDate: getDate(-2), note: 'With my sister' },
  ]);
});

test('Undo leaves no period', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip');
  await chooseAnimalAction(page, 'Archive');
  await tapButton(page, /^Archive$/);
  await pollRecords(group, 'archivePeriods').toHaveLength(1);
  await tapButton(page, 'Undo');
  await pollRecords(group, 'archivePeriods').toEqual([]);
});

test('all animals in a filter are archived in one action', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  const hens = await Promise.all(
    [1, 2, 3, 4].map((index) => createAnimal(group, { name: `Hen ${index}`, species: 'Chicken' })),
  );
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await findControl(page, 'radio', 'Chickens').click();
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, /^Archive$/);
  await tapButton(page, /^Archive$/);
  await expect(findText(page, 'Archived 4 chickens')).toBeVisible();
  await pollRecords(group, 'archivePeriods').toHaveLength(4);
  const periods = await listRecords(group, 'archivePeriods');
  expect(periods.map(({ animalId }) => animalId).sort()).toEqual(hens.map(({ id }) => id).sort());
});

test('a routine switched off stays off after unarchiving', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await createRoutine(group, [animal], { title: 'Eye drops' });
  await archiveAnimals(group, [animal]);
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip', 'Archived');
  await tapButton(page, 'Unarchive');
  await findControl(page, 'switch', 'Eye drops').click();
  await tapButton(page, 'Unarchive');
  await showToday(page);
  await expect(findCheckbox(page, 'Feed for Pip')).toBeVisible();
  await expect(findCheckbox(page, 'Eye drops for Pip')).toBeHidden();
});

test('Undo after unarchiving restores the period', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await archiveAnimals(group, [animal], { reason: 'sold' });
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip', 'Archived');
  await tapButton(page, 'Unarchive');
  await tapButton(page, 'Unarchive');
  await pollRecords(group, 'archivePeriods').toMatchObject([{ endDate: getDate() }]);
  await tapButton(page, 'Undo');
  await pollRecords(group, 'archivePeriods').toMatchObject([{ endDate: null, reason: 'sold' }]);
});

test('the reason and date are corrected later', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await archiveAnimals(group, [animal], { reason: 'sold', note: 'Market day' });
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip', 'Archived');
  await tapButton(page, 'Edit archive details');
  await findControl(page, 'radio', 'Rehomed').click();
  await pickDateTime(page, 'Date', getDate(-3));
  await tapButton(page, 'Save changes');
  await pollRecords(group, 'archivePeriods').toMatchObject([
    { reason: 'rehomed', startDate: getDate(-3), note: 'Market day' },
  ]);
});

test('a search among active animals points to an archived match', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  await archiveAnimals(group, [await createAnimal(group, { name: 'Chloé' })], { reason: 'adopted' });
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await fillField(page, 'Search', 'chloe');
  await tapButton(page, '1 archived animal matches');
  await expect(findControl(page, 'button', 'Chloé')).toContainText('Adopted');
});

test('a viewer reads an archived animal and its history, and can change neither', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await archiveAnimals(group, [animal]);
  const page = await openPhone(await addMember(group, 'viewer'));
  await openAnimal(page, 'Pip', 'Archived');
  await tapButton(page, 'More actions');
  await expect(findControl(page, 'button', 'History')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Unarchive|Edit|Delete|Select)/ })).toHaveCount(0);
});

test('the delete confirmation counts old care too, and deleting returns to the list', async ({
  openPhone,
}) => {
  const { group, animal, routine } = await createGroupWithRoutine({ startDate: getDate(-100) });
  await createPastCompletions(group, routine, animal, [1, 90]);
  await createNote(group, animal, 'Shy');
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip');
  await chooseAnimalAction(page, 'Delete');
  await expect(findText(page, '2 care tasks')).toBeVisible();
  await expect(findText(page, '1 note')).toBeVisible();
  await tapButton(page, 'Delete forever');
  await expect(findText(page, 'No animals yet')).toBeVisible();
  expect(await listRecords(group, 'animals')).toEqual([]);
});

test('offline, the delete confirmation offers only Archive', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip');
  await setAirplaneMode(page, true);
  await chooseAnimalAction(page, 'Delete');
  await expect(findText(page, 'Deleting needs a connection.')).toBeVisible();
  await expect(findControl(page, 'button', 'Delete forever')).toBeHidden();
  await tapButton(page, 'Archive instead');
  await expect(findText(page, 'Archive Pip')).toBeVisible();
});

test('several archived animals are unarchived in one action', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await archiveAnimals(group, [animal, await createAnimal(group, { name: 'Bo' })]);
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapTab(page, 'Archived');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, /^Unarchive$/);
  await tapButton(page, /^Unarchive$/);
  await pollRecords(group, 'archivePeriods').toMatchObject([{ endDate: getDate() }, { endDate: getDate() }]);
});

test('a period archived by mistake is removed later', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await archiveAnimals(group, [animal]);
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip', 'Archived');
  await tapButton(page, 'Edit archive details');
  await tapButton(page, 'Archived by mistake?');
  await tapButton(page, /^Remove$/);
  await pollRecords(group, 'archivePeriods').toEqual([]);
});

test('archiving the last animals of the filtered species shows the remaining ones', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  await createAnimal(group, { name: 'Hazel', species: 'Chicken' });
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await findControl(page, 'radio', 'Chickens').click();
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, /^Archive$/);
  await tapButton(page, /^Archive$/);
  await expect(findControl(page, 'button', 'Pip')).toBeVisible();
});

test('the open sheet says when another member has archived the animal', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  const page = await openPhone(await addMember(group, 'editor'));
  await openAnimal(page, 'Pip');
  await chooseAnimalAction(page, 'Archive');
  await archiveAnimals(group, [animal], { reason: 'died' });
  await expect(findText(page, 'Someone else has just archived Pip')).toBeVisible();
  await expect(findControl(page, 'button', /^Archive$/)).toBeDisabled();
});

test('an animal that died keeps the age that it reached', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  const animal = await createAnimal(group, { name: 'Biscuit', birthDate: '2010-03-01' });
  await archiveAnimals(group, [animal], { reason: 'died', date: '2019-06-01' });
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Biscuit', 'Archived');
  await expect(findText(page, 'Rabbit · 9 years')).toBeVisible();
});

test("an archived animal's form offers no routines", async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await archiveAnimals(group, [animal]);
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip', 'Archived');
  await tapButton(page, 'Edit profile');
  await expect(findControl(page, 'textbox', 'Name')).toBeVisible();
  await expect(findCheckbox(page, 'Feed')).toBeHidden();
});
