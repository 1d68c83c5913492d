import { randomUUID } from 'node:crypto';

import { createGroupWithRoutine } from './support/archive';
import { expect, fillField, findControl, findText, pickDateTime, tapButton, test } from './support/phone';
import {
  addMember,
  callApi,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  getDate,
  listRecords,
} from './support/server';

const findCheckbox = (page) => findControl(page, 'checkbox', 'Feed for Pip');

test('a second editor sees a check-off without reloading', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  const [alexPhone, samPhone] = [
    await openPhone(group.owner),
    await openPhone(await addMember(group, 'editor')),
  ];
  await expect(findCheckbox(samPhone)).not.toBeChecked();
  await findCheckbox(alexPhone).click();
  await expect(findText(samPhone, /Done by Alex at/)).toBeVisible();
});

test('acceptance 4: the second editor to check an item sees "Already done by"', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  const [alexPhone, samPhone] = [
    await openPhone(group.owner),
    await openPhone(await addMember(group, 'editor')),
  ];
  await findCheckbox(alexPhone).click();
  await expect(findCheckbox(samPhone)).toBeChecked();
  await findCheckbox(samPhone).click();

  await expect(findText(samPhone, /Already done by Alex at/)).toBeVisible();
  expect(await listRecords(group, 'completions')).toHaveLength(1);
});

test('a note being typed survives when another member checks the item off', async ({ openPhone }) => {
  const { group, animal, routine } = await createGroupWithRoutine();
  const page = await openPhone(group.owner);
  await tapButton(page, 'Feed');
  await fillField(page, 'Note', 'Ate half');
  await createCompletion(await addMember(group, 'editor'), routine, animal);
  await tapButton(page, 'Save changes');
  await expect.poll(() => listRecords(group, 'completions')).toMatchObject([{ note: 'Ate half' }]);
});

test("unchecking another member's item asks first, then reopens it on both phones", async ({ openPhone }) => {
  const { group, animal, routine } = await createGroupWithRoutine();
  const sam = await addMember(group, 'editor');
  await createCompletion(sam, routine, animal);
  const [alexPhone, samPhone] = [await openPhone(group.owner), await openPhone(sam)];
  await findCheckbox(alexPhone).click();
  await tapButton(alexPhone, 'Uncheck');
  await tapButton(alexPhone, 'Yes, uncheck it');

  await expect(findCheckbox(samPhone)).not.toBeChecked();
  expect(await listRecords(group, 'completions')).toEqual([]);
});

test("the row's sheet stores the ticked steps, the note and the time", async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine({ checklist: ['Hay', 'Water'] });
  const page = await openPhone(group.owner);
  await tapButton(page, 'Feed');
  await findControl(page, 'checkbox', 'Water').click();
  await fillField(page, 'Note', 'Ate half');
  await pickDateTime(page, 'Done at', '07:04');
  await tapButton(page, 'Mark done');

  await expect(findText(page, 'Done by Alex at 07:04')).toBeVisible();
  await expect
    .poll(() => listRecords(group, 'completions'))
    .toMatchObject([{ note: 'Ate half', checklistDone: [false, true] }]);
});

test("the row's sheet says when the item was last done", async ({ openPhone }) => {
  const { group, animal, routine } = await createGroupWithRoutine({ startDate: getDate(-1) });
  await createCompletion(await addMember(group, 'editor'), routine, animal, {
    dueDate: getDate(-1),
    completedAt: new Date(`${getDate(-1)}T08:10`).toISOString(),
  });
  const page = await openPhone(group.owner);
  await page.getByTestId('agenda-item').getByRole('button').click();
  await expect(findText(page, 'Last done by Sam yesterday at 08:10')).toBeVisible();
});

test('skipping the only item gives the all-done state', async ({ openPhone }) => {
  const page = await openPhone((await createGroupWithRoutine()).group.owner);
  await tapButton(page, 'Feed');
  await tapButton(page, 'Skip this time');
  await expect(findText(page, /Skipped by Alex/)).toBeVisible();
  await expect(findText(page, 'All done for today')).toBeVisible();
});

test('a past day is filled in at its scheduled time', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine({ startDate: getDate(-10) });
  const page = await openPhone(group.owner);
  await pickDateTime(page, 'Go to a date', getDate(-9));
  await findCheckbox(page).click();
  await expect
    .poll(() => listRecords(group, 'completions'))
    .toMatchObject([{ dueDate: getDate(-9), completedAt: new Date(`${getDate(-9)}T08:00`).toISOString() }]);
});

test('a future day is read-only', async ({ openPhone }) => {
  const page = await openPhone((await createGroupWithRoutine()).group.owner);
  await pickDateTime(page, 'Go to a date', getDate(60));
  await expect(findText(page, 'Preview only')).toBeVisible();
  await expect(page.getByTestId('agenda-item')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test.describe('a flock', () => {
  async function createFlock(routineFields = {}) {
    const group = await createGroup({ type: 'farm' });
    const hens = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        createAnimal(group, {
          name: `Hen ${index + 1}`,
          species: 'Chicken',
          location: index < 5 ? 'Coop' : 'Yard',
        }),
      ),
    );
    await createRoutine(group, hens, routineFields);
    return group;
  }

  test('"Check off 12" is one tap and one request', async ({ openPhone }) => {
    const group = await createFlock();
    const page = await openPhone(group.owner);
    const requestUrls = [];
    page.on(
      'request',
      (request) => request.url().includes('/completions') && requestUrls.push(request.url()),
    );
    await tapButton(page, 'Check off 12');
    await expect.poll(() => listRecords(group, 'completions')).toHaveLength(12);
    expect(requestUrls).toHaveLength(1);
  });

  test('one Undo reopens all of them', async ({ openPhone }) => {
    const group = await createFlock();
    const page = await openPhone(group.owner);
    await tapButton(page, 'Check off 12');
    await expect.poll(() => listRecords(group, 'completions')).toHaveLength(12);
    await tapButton(page, 'Undo');
    await expect.poll(() => listRecords(group, 'completions')).toHaveLength(0);
  });

  test('some animals can be left out', async ({ openPhone }) => {
    const group = await createFlock();
    const page = await openPhone(group.owner);
    await tapButton(page, 'More options');
    await tapButton(page, 'Leave some out');
    await findControl(page, 'radio', 'Coop').click();
    await tapButton(page, /^Done$/);
    await tapButton(page, 'Mark 7 done');
    await expect.poll(() => listRecords(group, 'completions')).toHaveLength(7);
  });

  test('a location filter limits the check-off', async ({ openPhone }) => {
    const group = await createFlock();
    const page = await openPhone(group.owner);
    await tapButton(page, 'Filter');
    await findControl(page, 'radio', 'Coop').click();
    await tapButton(page, 'Show care');
    await tapButton(page, 'Check off 5');
    await expect.poll(() => listRecords(group, 'completions')).toHaveLength(5);
  });

  test('"Catch up" skips the earlier days in two taps, and leaves today and a late vaccine open', async ({
    openPhone,
  }) => {
    const group = await createFlock({ startDate: getDate(-7) });
    const [{ id: animalId }] = await listRecords(group, 'animals');
    await callApi(group.owner, 'POST', '/health-entries', {
      id: randomUUID(),
      animalId,
      type: 'vaccine',
      title: 'Booster',
      date: getDate(-565),
      nextDueDate: getDate(-200),
    });
    const page = await openPhone(group.owner);
    await tapButton(page, 'Catch up');
    await tapButton(page, 'Skip 84 items');

    await expect(findText(page, /^Overdue · 1$/)).toBeVisible();
    await expect(findText(page, '200 days late')).toBeVisible();
    await expect(findText(page, 'Due today · 12')).toBeVisible();
  });
});
