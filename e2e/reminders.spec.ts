import { randomUUID } from 'node:crypto';

import {
  denyNotifications,
  findNotification,
  launchFromNotification,
  listPendingNotifications,
  listPendingTitles,
} from './support/notifications';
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
import {
  addMember,
  callApi,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  getDate,
  sendRequest,
} from './support/server';

const ONE_ITEM_TITLE = '1 care item due today';

async function createSingleDose(group, date = getDate(1), animalName = 'Pip') {
  const animal = await createAnimal(group, { name: animalName });
  const timeSlots = [{ id: randomUUID(), timeOfDay: '19:00' }];
  const fields = { title: 'Insulin', timeSlots, startDate: date, endDate: date };
  return { animal, routine: await createRoutine(group, [animal], fields) };
}

async function addSecondGroup(owner, fields) {
  const id = randomUUID();
  await callApi(owner, 'POST', '/groups', { id, ...fields });
  return { id, owner };
}

async function openPhoneWithReminder(openPhone) {
  const group = await createGroup();
  await createSingleDose(group);
  const page = await openPhone(group.owner);
  await expect.poll(() => listPendingTitles(page)).toEqual([ONE_ITEM_TITLE]);
  return page;
}

test('acceptance 6: a vaccine due tomorrow notifies at 07:00 and is on Today', async ({ openPhone }) => {
  const group = await createGroup();
  const { id: animalId } = await createAnimal(group);
  const vaccine = { type: 'vaccine', title: 'Rabies', date: getDate(-364), nextDueDate: getDate(1) };
  await callApi(group.owner, 'POST', '/health-entries', { id: randomUUID(), animalId, ...vaccine });
  const page = await openPhone(group.owner);
  await expect.poll(() => listPendingTitles(page)).toContain(ONE_ITEM_TITLE);
  await tapTab(page, 'Animals');

  await page.clock.setFixedTime(new Date(`${getDate(1)}T07:00:00`));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await findNotification(page).filter({ hasText: ONE_ITEM_TITLE }).click();

  await expect(findControl(page, 'tab', 'Today')).toHaveAttribute('aria-selected', 'true');
  await expect(findControl(page, 'checkbox', 'Rabies')).toBeVisible();
});

test('a new reminder time moves the morning reminder', async ({ openPhone }) => {
  const page = await openPhoneWithReminder(openPhone);
  await tapTab(page, 'Settings');
  await pickDateTime(page, 'Reminder time', '08:30');
  await expect
    .poll(() => listPendingNotifications(page))
    .toMatchObject([{ deliverAt: new Date(`${getDate(1)}T08:30:00`).toISOString() }]);
});

test('turning the morning reminder off withdraws it', async ({ openPhone }) => {
  const page = await openPhoneWithReminder(openPhone);
  await tapTab(page, 'Settings');
  await findControl(page, 'switch', 'Morning reminder').click();
  await expect.poll(() => listPendingTitles(page)).toEqual([]);
});

test('signing out withdraws every reminder', async ({ openPhone }) => {
  const page = await openPhoneWithReminder(openPhone);
  await tapTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => listPendingTitles(page)).toEqual([]);
});

test("a routine's reminder is withdrawn when another member gives the dose", async ({ openPhone }) => {
  const group = await createGroup();
  const { animal, routine } = await createSingleDose(group, getDate());
  const page = await openPhone(await addMember(group, 'viewer'));
  await tapButton(page, 'Routines');
  await tapButton(page, 'Insulin');
  await findControl(page, 'switch', 'Remind me each time').click();
  await expect.poll(() => listPendingTitles(page)).toEqual(['Insulin at 19:00']);

  await createCompletion(group.owner, routine, animal);
  await expect.poll(() => listPendingTitles(page)).toEqual([]);
});

test('a reminder turned on before the routine is saved starts once it is saved', async ({ openPhone }) => {
  const group = await createGroup();
  await createAnimal(group);
  const page = await openPhone(group.owner);
  await tapButton(page, 'Add a routine');
  await fillField(page, 'Title', 'Insulin');
  await findControl(page, 'switch', 'Remind me each time').click();
  await tapButton(page, 'Save routine');
  await expect.poll(() => listPendingTitles(page)).toContainEqual(expect.stringMatching(/^Insulin at /));
});

test('the banner leads to the system settings and then disappears', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner, { beforeLaunch: denyNotifications });
  await tapButton(page, /Reminders are off/);
  await expect(page.getByText(/Reminders are off/)).toHaveCount(0);
});

test('an offline cold start still plans for every group', async ({ openPhone }) => {
  const home = await createGroup();
  await createSingleDose(home);
  await createSingleDose(await addSecondGroup(home.owner, { name: 'Hill Farm', type: 'farm' }));
  const page = await openPhone(home.owner);
  await expect.poll(() => listPendingTitles(page)).toEqual(['2 care items due today']);

  await setAirplaneMode(page, true);
  await page.evaluate(() => localStorage.removeItem('notifications/pending'));
  await page.reload();
  await expect.poll(() => listPendingTitles(page)).toEqual(['2 care items due today']);
});

test("a morning reminder opens its group's Today from a cold start", async ({ openPhone }) => {
  const { owner } = await createGroup();
  const farm = await addSecondGroup(owner, { name: 'Hill Farm', type: 'farm' });
  await createSingleDose(farm, getDate(), 'Clover');
  const page = await openPhone(owner);
  await expect(findText(page, 'Nothing due today')).toBeVisible();
  await launchFromNotification(page, { groupId: farm.id });
  await expect(findControl(page, 'checkbox', 'Insulin for Clover')).toBeVisible();
});

test.describe('shift reminders', () => {
  /** The phone shows the household, and the shift is in the user's other group. */
  async function openPhoneWithShift(openPhone) {
    const { owner } = await createGroup();
    const rescue = await addSecondGroup(owner, { name: 'Harbour', type: 'rescue' });
    const [start, end] = ['10:00', '12:00'].map((time) => new Date(`${getDate(3)}T${time}`).toISOString());
    const shift = { id: randomUUID(), groupId: rescue.id, title: 'Kittens', start, end, slotsNeeded: 1 };
    await callApi(owner, 'POST', '/shifts', { ...shift, notes: 'Use the side door' });
    await callApi(owner, 'POST', `/shifts/${shift.id}/signups`, {});
    const page = await openPhone(owner);
    await expect
      .poll(() => listPendingTitles(page))
      .toEqual(['Kittens starts in 24 hours', 'Kittens starts in 2 hours']);
    return { page, owner, shift };
  }

  test('a fired reminder opens the shift in another group', async ({ openPhone }) => {
    const { page, owner } = await openPhoneWithShift(openPhone);
    const [message] = await callApi(null, 'GET', `/dev/push/messages?userId=${owner.userId}`);
    await sendRequest(null, 'POST', `/dev/push/messages/${message.id}/fire`);
    await findNotification(page).click();
    await expect(findText(page, 'Use the side door')).toBeVisible();
  });

  test('a reminder opens the shift from a cold start', async ({ openPhone }) => {
    const { page } = await openPhoneWithShift(openPhone);
    const [{ target }] = await listPendingNotifications(page);
    await launchFromNotification(page, target);
    await expect(findText(page, 'Use the side door')).toBeVisible();
  });

  test("a cancelled shift's reminders are withdrawn", async ({ openPhone }) => {
    const { page, owner, shift } = await openPhoneWithShift(openPhone);
    await callApi(owner, 'POST', `/shifts/${shift.id}/cancel`);
    await page.reload();
    await expect.poll(() => listPendingTitles(page)).toEqual([]);
  });
});
