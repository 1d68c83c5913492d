import { randomUUID } from 'node:crypto';

import { createGroupWithDog, createHealthEntry, openAnimalTab } from './support/healthRecords';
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
import { addMember, callApi, createAnimal, getDate, listRecords } from './support/server';

const OVERDUE_VACCINE = { title: 'Rabies', dose: '1 ml', date: getDate(-25), nextDueDate: getDate(-4) };

const tapChip = (page, name) => findControl(page, 'radio', name).click();
const listEntries = (group) => listRecords(group, 'healthEntries');

async function openHealthTab(openPhone, member) {
  const page = await openPhone(member);
  await openAnimalTab(page, 'Duke', 'Health');
  return page;
}

async function openDueVaccine(openPhone) {
  const { group, animal } = await createGroupWithDog();
  const { id: entryId } = await createHealthEntry(group, animal, OVERDUE_VACCINE);
  const page = await openPhone(group.owner);
  await findControl(page, 'checkbox', /Rabies/).click();
  return { group, animal, entryId, page };
}

test('a vaccine added offline is listed at once and syncs later', async ({ openPhone }) => {
  const { group } = await createGroupWithDog();
  const page = await openHealthTab(openPhone, group.owner);
  await setAirplaneMode(page, true);
  await tapButton(page, 'Add entry');
  await fillField(page, 'Vaccine', 'Parvo');
  await tapChip(page, '3 weeks');
  await pickDateTime(page, 'Date', getDate(-2));
  await tapButton(page, 'Save entry');
  await expect(page.getByTestId('health-entry')).toHaveText([/Parvo.*Due/]);

  await setAirplaneMode(page, false);
  await expect
    .poll(() => listEntries(group))
    .toMatchObject([{ date: getDate(-2), nextDueDate: getDate(19) }]);
});

test('one entry is logged for several animals, with a suggested title', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, { title: 'Rabies' });
  await createAnimal(group, { name: 'Rex', species: 'Dog' });
  const page = await openHealthTab(openPhone, group.owner);
  await tapButton(page, 'Add entry');
  await tapButton(page, 'Choose animals');
  await findControl(page, 'checkbox', 'Rex').click();
  await tapButton(page, /^Done$/);
  await tapButton(page, /^Rabies$/);
  await tapButton(page, 'Save entry');
  await expect.poll(() => listEntries(group)).toMatchObject(Array(3).fill({ title: 'Rabies' }));
});

test('a weight typed as 4,25 is 4.25 kg', async ({ openPhone }) => {
  const { group } = await createGroupWithDog();
  const page = await openHealthTab(openPhone, group.owner);
  await tapButton(page, 'Add a weight');
  await fillField(page, 'Weight', '4,25');
  await tapButton(page, 'Save entry');
  await expect.poll(() => listEntries(group)).toMatchObject([{ type: 'weight', weightKg: 4.25 }]);
});

test('a weight for several animals says that each one gets it', async ({ openPhone }) => {
  const { group } = await createGroupWithDog();
  await createAnimal(group, { name: 'Rex', species: 'Dog' });
  const page = await openHealthTab(openPhone, group.owner);
  await tapButton(page, 'Add a weight');
  await tapButton(page, 'Choose animals');
  await findControl(page, 'checkbox', 'Rex').click();
  await tapButton(page, /^Done$/);
  await fillField(page, 'Weight', '30');
  await expect(findText(page, 'Saves as 30 kg for each of the 2 animals')).toBeVisible();
});

test('233 lb saved, reopened and saved again is still 233 lb', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, { type: 'weight', date: getDate(-9), weightKg: 100 });
  const page = await openHealthTab(openPhone, group.owner);
  await tapTab(page, 'lb');
  await expect(page.getByTestId('weight-readout')).toContainText('220.46 lb');
  await tapButton(page, 'Add entry');
  await tapChip(page, 'Weight');
  await fillField(page, 'Weight', '233');
  await tapButton(page, 'Save entry');
  await tapButton(page, '233 lb');
  await tapButton(page, 'Edit entry');
  await tapButton(page, 'Save entry');

  await expect(findControl(page, 'heading', '233 lb')).toBeVisible();
  await expect.poll(async () => (await listEntries(group)).at(-1).weightKg).toBeCloseTo(105.687, 3);
});

test('tapping the chart reads out the nearest weight in the chosen range', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  for (const [dayOffset, weightKg] of [
    [-200, 20],
    [-20, 30],
    [0, 31.4],
  ])
    await createHealthEntry(group, animal, { type: 'weight', date: getDate(dayOffset), weightKg });
  const page = await openHealthTab(openPhone, group.owner);
  const tapChartStart = () =>
    page.getByRole('img', { name: 'Chart of' }).click({ position: { x: 40, y: 60 } });
  await tapChartStart();
  await expect(page.getByTestId('weight-readout')).toHaveText('20 kg');
  await tapTab(page, '3 months');
  await tapChartStart();
  await expect(page.getByTestId('weight-readout')).toHaveText('30 kg');
});

test('entries are filtered by type', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, { title: 'Rabies' });
  await createHealthEntry(group, animal, { type: 'treatment', title: 'Worming' });
  const page = await openHealthTab(openPhone, group.owner);
  await tapChip(page, 'Treatments');
  await expect(page.getByTestId('health-entry').filter({ visible: true })).toHaveText([/Worming/]);
});

test('an entry is edited and then deleted', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, { title: 'Rabies' });
  const page = await openHealthTab(openPhone, group.owner);
  await tapButton(page, 'Rabies');
  await tapButton(page, 'Edit entry');
  await fillField(page, 'Dose', '2 ml');
  await tapButton(page, 'Save entry');
  await expect.poll(() => listEntries(group)).toMatchObject([{ dose: '2 ml' }]);
  await tapButton(page, 'Delete entry');
  await tapButton(page, /^Delete$/);
  await expect(findText(page, 'No health records')).toBeVisible();
  await expect.poll(() => listEntries(group)).toEqual([]);
});

test('a medication starts a routine with its title and dose', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, { type: 'medication', title: 'Carprofen', dose: '75 mg' });
  const page = await openHealthTab(openPhone, group.owner);
  await tapButton(page, 'Carprofen');
  await tapButton(page, 'Create a routine from this');
  await tapButton(page, 'Save routine');
  await expect
    .poll(() => listRecords(group, 'routineRevisions'))
    .toMatchObject([{ title: 'Carprofen', instructions: '75 mg' }]);
});

test('an overdue vaccine shows on Today and as a badge on its animal', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, OVERDUE_VACCINE);
  const page = await openPhone(group.owner);
  await expect(page.getByTestId('agenda-item')).toHaveText([/Rabies.*4 days late/]);
  await tapTab(page, 'Animals');
  await expect(findControl(page, 'button', 'Duke')).toContainText('1 overdue');
});

test('a due medication marks its day in the week strip', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, { type: 'medication', title: 'Carprofen', nextDueDate: getDate() });
  const page = await openPhone(group.owner);
  await expect(findControl(page, 'tab', /today, care due/)).toBeVisible();
});

test('checking a due vaccine logs a new entry with the previous interval', async ({ openPhone }) => {
  const { group, page } = await openDueVaccine(openPhone);
  await tapButton(page, 'Save entry');
  await expect
    .poll(() => listEntries(group))
    .toMatchObject([OVERDUE_VACCINE, { ...OVERDUE_VACCINE, date: getDate(), nextDueDate: getDate(21) }]);
  expect(await listRecords(group, 'completions')).toHaveLength(1);
});

test('"Just mark done" logs no entry', async ({ openPhone }) => {
  const { group, page } = await openDueVaccine(openPhone);
  await tapButton(page, 'Just mark done');
  await expect.poll(() => listRecords(group, 'completions')).toHaveLength(1);
  expect(await listEntries(group)).toHaveLength(1);
});

test('the open form says when another member has given the dose', async ({ openPhone }) => {
  const { group, animal, entryId, page } = await openDueVaccine(openPhone);
  await callApi(await addMember(group, 'editor'), 'POST', '/completions', {
    id: randomUUID(),
    healthEntryId: entryId,
    animalId: animal.id,
    dueDate: OVERDUE_VACCINE.nextDueDate,
    completedAt: new Date().toISOString(),
  });
  await expect(findText(page, 'Already done by Sam for Duke')).toBeVisible();
});

async function checkOffFiveVaccines(openPhone) {
  const { group } = await createGroupWithDog();
  for (const name of ['Ash', 'Bay', 'Elm', 'Fir', 'Oak'])
    await createHealthEntry(group, await createAnimal(group, { name, species: 'Sheep' }), {
      ...OVERDUE_VACCINE,
      nextDueDate: getDate(),
    });
  const page = await openPhone(group.owner);
  await tapButton(page, 'Check off 5');
  await tapButton(page, 'Save entry');
  await expect.poll(() => listEntries(group)).toHaveLength(10);
  return { group, page };
}

test('a vaccine due for five animals is checked off in one form', async ({ openPhone }) => {
  const { group } = await checkOffFiveVaccines(openPhone);
  expect(await listRecords(group, 'completions')).toHaveLength(5);
});

test('Undo after checking off five vaccines removes the new entries and the check-offs', async ({
  openPhone,
}) => {
  const { group, page } = await checkOffFiveVaccines(openPhone);
  await tapButton(page, 'Undo');
  await expect.poll(() => listEntries(group)).toHaveLength(5);
  expect(await listRecords(group, 'completions')).toEqual([]);
});

test('Undo removes an entry logged for several animals', async ({ openPhone }) => {
  const { group } = await createGroupWithDog();
  await createAnimal(group, { name: 'Rex', species: 'Dog' });
  const page = await openHealthTab(openPhone, group.owner);
  await tapButton(page, 'Add entry');
  await tapButton(page, 'Choose animals');
  await findControl(page, 'checkbox', 'Rex').click();
  await tapButton(page, /^Done$/);
  await fillField(page, 'Vaccine', 'Parvo');
  await tapButton(page, 'Save entry');
  await expect.poll(() => listEntries(group)).toHaveLength(2);
  await tapButton(page, 'Undo');
  await expect.poll(() => listEntries(group)).toEqual([]);
});

test('an item marked done by mistake is unchecked from its entry', async ({ openPhone }) => {
  const { page } = await openDueVaccine(openPhone);
  await tapButton(page, 'Just mark done');
  await openAnimalTab(page, 'Duke', 'Health');
  await tapButton(page, 'Rabies');
  await tapButton(page, 'Follow-up done by Alex');
  await tapButton(page, 'Uncheck');
  await expect(findControl(page, 'button', 'Check off')).toBeVisible();
});

test('an entry dated tomorrow, from a time zone that is ahead, can be edited', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, { title: 'Rabies', date: getDate(1) });
  const page = await openHealthTab(openPhone, group.owner);
  await tapButton(page, 'Rabies');
  await tapButton(page, 'Edit entry');
  await fillField(page, 'Dose', '2 ml');
  await tapButton(page, 'Save entry');
  await expect.poll(() => listEntries(group)).toMatchObject([{ dose: '2 ml' }]);
});

test('a viewer reads an entry and has no way to change it', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, OVERDUE_VACCINE);
  const page = await openHealthTab(openPhone, await addMember(group, 'viewer'));
  await tapButton(page, 'Rabies');
  await expect(findText(page, 'Logged by')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Add|Edit|Delete|Check off|Log again)/ })).toHaveCount(0);
});
