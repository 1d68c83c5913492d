import { archiveAnimals, createGroupWithRoutine, openAnimal } from './support/archive';
import {
  expect,
  fillField,
  findControl,
  findText,
  pickDateTime,
  pickOption,
  tapButton,
  tapTab,
  test,
} from './support/phone';
import {
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  getDate,
  listRecords,
} from './support/server';

async function openNewRoutine(openPhone) {
  const group = await createGroup();
  await createAnimal(group);
  const page = await openPhone(group.owner);
  await tapButton(page, 'Medication');
  return { group, page };
}

async function openExistingRoutine(openPhone, fields = {}, completedDate = undefined) {
  const group = await createGroup();
  const animal = await createAnimal(group);
  const routine = await createRoutine(group, [animal], fields);
  if (completedDate) await createCompletion(group.owner, routine, animal, { dueDate: completedDate });
  const page = await openPhone(group.owner);
  await tapButton(page, 'Routines');
  await tapButton(page, /^Feed.*Every day/);
  return { group, page };
}

async function returnToToday(page) {
  await tapButton(page, /^Back$/);
  await tapButton(page, /^Back$/);
}

for (const [optionLabel, expectedSettings] of [
  ['Daily', { recurrence: 'daily' }],
  ['Weekly', { recurrence: 'weekly', weekdays: [expect.any(Number)] }],
  ['Every…', { recurrence: 'everyNDays', intervalDays: 2 }],
  ['Monthly', { recurrence: 'monthly' }],
]) {
  test(`a routine that repeats "${optionLabel}" is saved and due today`, async ({ openPhone }) => {
    const { group, page } = await openNewRoutine(openPhone);
    await findControl(page, 'radio', optionLabel).click();
    await tapButton(page, 'Save routine');
    await expect(findControl(page, 'checkbox', 'Medication for Pip')).toBeVisible();
    await expect.poll(() => listRecords(group, 'routineRevisions')).toMatchObject([expectedSettings]);
  });
}

test('an interval can be counted in weeks', async ({ openPhone }) => {
  const { group, page } = await openNewRoutine(openPhone);
  await findControl(page, 'radio', 'Every…').click();
  await pickOption(page, 'Counted in', 'Weeks');
  await tapButton(page, 'Save routine');
  await expect.poll(() => listRecords(group, 'routineRevisions')).toMatchObject([{ intervalDays: 14 }]);
});

test('saving a routine that is not due today says when it is', async ({ openPhone }) => {
  const { page } = await openNewRoutine(openPhone);
  await pickDateTime(page, 'Starts', getDate(1));
  await tapButton(page, 'Save routine');
  await expect(findText(page, 'Routine added. Next due tomorrow.')).toBeVisible();
});

test("a group's first animal, added from the form, joins the routine", async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapButton(page, 'Routines');
  await tapButton(page, 'Add routine');
  await tapButton(page, 'Choose animals');
  await fillField(page, 'Name', 'Miso');
  await pickOption(page, 'Species', 'Cat');
  await tapButton(page, 'Save animal');
  await expect(findControl(page, 'button', 'Remove Miso')).toBeVisible();
});

test('the summary follows an added time', async ({ openPhone }) => {
  const { page } = await openNewRoutine(openPhone);
  await tapButton(page, 'Add a time');
  await tapButton(page, /^Done$/);
  await expect(findText(page, /Every day at 08:00 and 18:00/)).toContainText('Next: today, tomorrow');
});

test('an interval of 0 days is refused beside the field', async ({ openPhone }) => {
  const { page } = await openNewRoutine(openPhone);
  await findControl(page, 'radio', 'Every…').click();
  await fillField(page, 'Number of days', '0');
  await tapButton(page, 'Save routine');
  await expect(findText(page, 'Enter a whole number from 1 to 365.')).toBeVisible();
});

test('checklist steps can be reordered', async ({ openPhone }) => {
  const { group, page } = await openExistingRoutine(openPhone, { checklist: ['Hay', 'Water'] });
  await tapButton(page, 'Edit routine');
  await tapButton(page, 'Move or remove step 2');
  await tapButton(page, 'Move up');
  await tapButton(page, 'Save routine');
  await expect
    .poll(async () => (await listRecords(group, 'routineRevisions')).at(-1).checklist)
    .toEqual(['Water', 'Hay']);
});

test("an edit leaves yesterday's item as it was", async ({ openPhone }) => {
  const { page } = await openExistingRoutine(openPhone, { startDate: getDate(-1) });
  await tapButton(page, 'Edit routine');
  await fillField(page, 'Title', 'Breakfast');
  await tapButton(page, 'Save routine');
  await expect(findControl(page, 'button', 'Edit routine')).toBeVisible();
  await returnToToday(page);
  await expect(page.getByTestId('agenda-item')).toHaveText([/Feed/, /Breakfast/]);
});

test('a start date 90 days ago can be corrected before the first check-off', async ({ openPhone }) => {
  const { group, page } = await openExistingRoutine(openPhone, { startDate: getDate(-90) });
  await tapButton(page, 'Edit routine');
  await pickDateTime(page, 'Starts', getDate());
  await tapButton(page, 'Save routine');
  await expect.poll(() => listRecords(group, 'routines')).toMatchObject([{ startDate: getDate() }]);
});

test('the start date is fixed after a check-off', async ({ openPhone }) => {
  const { page } = await openExistingRoutine(openPhone, {}, getDate());
  await tapButton(page, 'Edit routine');
  await expect(findControl(page, 'button', 'Starts')).toBeDisabled();
});

test('a start date refused for an old check-off leaves the rest of the edit saved', async ({ openPhone }) => {
  const { group, page } = await openExistingRoutine(openPhone, { startDate: getDate(-90) }, getDate(-60));
  await tapButton(page, 'Edit routine');
  await fillField(page, 'Title', 'Breakfast');
  await pickDateTime(page, 'Starts', getDate());
  await tapButton(page, 'Save routine');
  await expect.poll(() => listRecords(group, 'routineRevisions')).toMatchObject([{}, { title: 'Breakfast' }]);
  expect(await listRecords(group, 'routines')).toMatchObject([{ startDate: getDate(-90) }]);
});

test("a routine's animals lead to their profiles", async ({ openPhone }) => {
  const { page } = await openExistingRoutine(openPhone);
  await tapButton(page, /^Pip$/);
  await tapButton(page, /^Pip Rabbit/);
  await expect(findControl(page, 'tab', 'Profile')).toBeVisible();
});

test('a paused routine leaves Today', async ({ openPhone }) => {
  const { page } = await openExistingRoutine(openPhone);
  await tapButton(page, 'Pause');
  await findControl(page, 'radio', '1 week').click();
  await tapButton(page, 'Pause from today');
  await expect(findText(page, /Paused until/)).toBeVisible();
  await returnToToday(page);
  await expect(findText(page, 'Nothing due today')).toBeVisible();
});

test('a resumed routine returns to Today', async ({ openPhone }) => {
  const { page } = await openExistingRoutine(openPhone, { active: false });
  await tapButton(page, 'Resume');
  await returnToToday(page);
  await expect(findControl(page, 'checkbox', 'Feed for Pip')).toBeVisible();
});

test('a duplicate is a separate routine with the same settings', async ({ openPhone }) => {
  const { group, page } = await openExistingRoutine(openPhone, { instructions: '1 scoop' });
  await tapButton(page, 'Duplicate');
  await tapButton(page, 'Save routine');
  await expect
    .poll(() => listRecords(group, 'routineRevisions'))
    .toMatchObject(Array(2).fill({ sequence: 1, instructions: '1 scoop' }));
});

test('saving a duplicate opens it', async ({ openPhone }) => {
  const { page } = await openExistingRoutine(openPhone);
  await tapButton(page, 'Duplicate');
  await fillField(page, 'Title', 'Supper');
  await tapButton(page, 'Save routine');
  await expect(findControl(page, 'heading', 'Supper')).toBeVisible();
});

test("the list is searched by an animal's name", async ({ openPhone }) => {
  const group = await createGroup();
  for (let index = 1; index <= 9; index++)
    await createRoutine(group, [await createAnimal(group, { name: `Hen ${index}` })]);
  const page = await openPhone(group.owner);
  await tapButton(page, 'Routines');
  await fillField(page, 'Search routines', 'hen 7');
  await expect(page.getByRole('button', { name: /Every day/ })).toHaveText([/Hen 7/]);
});

test('a new animal joins a routine found by search', async ({ openPhone }) => {
  const group = await createGroup();
  const animal = await createAnimal(group);
  for (const title of ['Brush', 'Clean', 'Dose', 'Feed', 'Hay', 'Walk', 'Weigh'])
    await createRoutine(group, [animal], { title });
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Add an animal');
  await tapButton(page, 'All 7 routines');
  await fillField(page, 'Search routines', 'weigh');
  await findControl(page, 'checkbox', 'Weigh').click();
  await tapButton(page, /^Done$/);
  await expect(findControl(page, 'checkbox', 'Weigh')).toBeChecked();
});

test('a deleted routine leaves the list', async ({ openPhone }) => {
  const { page } = await openExistingRoutine(openPhone);
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete routine');
  await expect(findText(page, 'No routines yet')).toBeVisible();
});

test("the Care tab counts the last 30 days, and the list shows the animal's overdue badge", async ({
  openPhone,
}) => {
  const group = await createGroup();
  const animal = await createAnimal(group);
  await createCompletion(
    group.owner,
    await createRoutine(group, [animal], { startDate: getDate(-2) }),
    animal,
    { dueDate: getDate(-1) },
  );
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapButton(page, /^Pip.*1 overdue/);
  await tapTab(page, 'Care');
  await expect(findText(page, '1 of 2 done')).toBeVisible();
});

test('the Care tab of an animal that died says that its routine stopped', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  await archiveAnimals(group, [animal], { reason: 'died' });
  const page = await openPhone(group.owner);
  await openAnimal(page, 'Pip', 'Archived');
  await tapTab(page, 'Care');
  await expect(findText(page, 'Stopped')).toBeVisible();
});
