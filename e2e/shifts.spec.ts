import type { Route } from '@playwright/test';
import dayjs from 'dayjs';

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
import { callApi, getDate, listRecords } from './support/server';
import { addVolunteer, createRescue, createShift, createSignup, endShift } from './support/shifts';

async function createSignupScenario(shiftFields = {}) {
  const group = await createRescue();
  const shift = await createShift(group, shiftFields);
  const volunteer = await addVolunteer(group);
  return { group, shift, volunteer, signupId: await createSignup(volunteer, shift) };
}

async function openShiftsTab(openPhone, member) {
  const page = await openPhone(member);
  await tapTab(page, 'Shifts');
  return page;
}

async function openShiftMenuItem(page, label) {
  await tapButton(page, 'Kitten room');
  await tapButton(page, 'Shift options');
  await tapButton(page, label);
}

test('acceptance 9: a full shift accepts no second volunteer and is no longer highlighted', async ({
  openPhone,
}) => {
  const group = await createRescue();
  await createShift(group, { slotsNeeded: 1 });
  const coordinatorPhone = await openShiftsTab(openPhone, group.owner);
  await expect(findText(coordinatorPhone, 'Needs 1 more')).toBeVisible();
  const tomPhone = await openPhone(await addVolunteer(group));
  await tapButton(tomPhone, 'Sign up for Kitten room');
  await expect(findText(tomPhone, "You're in")).toBeVisible();

  const meiPhone = await openPhone(await addVolunteer(group, 'Mei'));
  await expect(findText(meiPhone, /^Full$/)).toBeVisible();
  await expect(findControl(meiPhone, 'button', 'Sign up')).toBeHidden();
  await expect(findText(coordinatorPhone, 'Needs 1 more')).toBeHidden();
  await tapTab(coordinatorPhone, 'Unfilled');
  await expect(findText(coordinatorPhone, 'No open places')).toBeVisible();
});

test('a volunteer cancels before the cut-off', async ({ openPhone }) => {
  const page = await openPhone((await createSignupScenario()).volunteer);
  await tapButton(page, 'Cancel my sign-up');
  await tapButton(page, 'Cancel sign-up');
  await expect(findText(page, '0 of 2 filled')).toBeVisible();
});

test('after the cut-off, the reason replaces Cancel', async ({ openPhone }) => {
  const page = await openPhone((await createSignupScenario({ hourOffset: 1 })).volunteer);
  await expect(findText(page, /Cancelling closed 2 hours before the start/)).toBeVisible();
  await expect(findControl(page, 'button', 'Cancel')).toBeHidden();
});

test('signing up offline says that it needs a connection', async ({ openPhone }) => {
  const group = await createRescue();
  await createShift(group);
  const page = await openPhone(await addVolunteer(group));
  await expect(findText(page, 'Needs 2 more')).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButton(page, 'Sign up for');
  await expect(findText(page, 'Connect to sign up for a shift.')).toBeVisible();
});

test('checklist progress survives an offline restart, and its submission syncs later', async ({
  openPhone,
}) => {
  const { group, volunteer } = await createSignupScenario({ hourOffset: 0 });
  const page = await openPhone(volunteer);
  await tapButton(page, 'Open checklist');
  await setAirplaneMode(page, true);
  await findControl(page, 'checkbox', 'Wash hands').click();
  await fillField(page, 'Note for the coordinators', 'The scales are broken');
  await expect(findText(page, '1 of 2 done')).toBeVisible();

  await page.reload();
  await tapButton(page, 'Open checklist');
  await expect(findControl(page, 'checkbox', 'Wash hands')).toBeChecked();
  await tapButton(page, 'Submit checklist');
  await expect(findText(page, /^Completed$/)).toBeVisible();

  await setAirplaneMode(page, false);
  await expect
    .poll(() => listRecords(group, 'shiftSignups'))
    .toMatchObject([{ checklistDone: [true, false], note: 'The scales are broken' }]);
});

test('a coordinator creates a weekly shift across midnight', async ({ openPhone }) => {
  const group = await createRescue();
  const page = await openShiftsTab(openPhone, group.owner);
  await tapButton(page, 'Add a shift');
  await pickDateTime(page, 'Starts', '23:00');
  await findControl(page, 'switch', 'Repeat weekly').click();
  await tapButton(page, 'Save shift');

  await expect(findText(page, /^23:00–\w+ 01:00/)).toBeVisible();
  const endTimes = (await listRecords(group, 'shifts')).map(({ end }) =>
    dayjs(end).format('YYYY-MM-DD HH:mm'),
  );
  expect(endTimes.sort()).toEqual([1, 8, 15, 22].map((dayOffset) => `${getDate(dayOffset)} 01:00`));
});

test('a duplicate carries the checklist to the next week', async ({ openPhone }) => {
  const { group, shift } = await createSignupScenario();
  const page = await openShiftsTab(openPhone, group.owner);
  await openShiftMenuItem(page, 'Duplicate');
  await tapButton(page, 'Save shift');
  await expect(findText(page, dayjs(shift.start).add(7, 'day').format('dddd D MMMM'))).toBeVisible();
  await expect(findText(page, 'Weigh each kitten')).toBeVisible();
});

test('a moved shift shows its new time to the volunteer', async ({ openPhone }) => {
  const { group, volunteer } = await createSignupScenario();
  const page = await openShiftsTab(openPhone, group.owner);
  const volunteerPhone = await openPhone(volunteer);
  await openShiftMenuItem(page, 'Edit shift');
  await pickDateTime(page, 'Starts', '19:00');
  await tapButton(page, 'Save shift');
  await expect(findText(volunteerPhone, 'Today, 19:00–21:00')).toBeVisible();
});

test("correcting an ended shift's time promises no e-mail", async ({ openPhone }) => {
  const { group, shift } = await createSignupScenario();
  await endShift(group, shift);
  const page = await openShiftsTab(openPhone, group.owner);
  await openShiftMenuItem(page, 'Edit shift');
  await pickDateTime(page, 'Starts', '05:00');
  await expect(findControl(page, 'button', 'Ends')).toContainText('07:00');
  await expect(findText(page, 'e-mail')).toBeHidden();
});

test('going back while a shift is being saved leaves the previous screen open', async ({ openPhone }) => {
  const page = await openShiftsTab(openPhone, (await createSignupScenario()).group.owner);
  await openShiftMenuItem(page, 'Edit shift');
  await fillField(page, 'Title', 'Kitten feed');
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/shifts/*', resolve, { times: 1 }));
  await tapButton(page, 'Save shift');
  const route = await heldRoute;
  await tapButton(page, 'Back');
  await route.continue();
  await expect(findText(page, 'Shift updated')).toBeVisible();
  await expect(findControl(page, 'heading', 'Kitten feed')).toBeVisible();
});

test('a cancelled shift stays visible to its volunteer', async ({ openPhone }) => {
  const { group, volunteer } = await createSignupScenario();
  const page = await openShiftsTab(openPhone, group.owner);
  const volunteerPhone = await openPhone(volunteer);
  await tapTab(volunteerPhone, 'My shifts');
  await openShiftMenuItem(page, 'Cancel shift');
  await expect(findText(page, '1 person will be sent a notification and an e-mail')).toBeVisible();
  await tapButton(page, 'Cancel shift');
  await expect(findText(volunteerPhone, /^Cancelled$/)).toBeVisible();
});

test('an open checklist says when its shift is cancelled', async ({ openPhone }) => {
  const { group, shift, volunteer } = await createSignupScenario({ hourOffset: 0 });
  const page = await openPhone(volunteer);
  await tapButton(page, 'Open checklist');
  await callApi(group.owner, 'POST', `/shifts/${shift.id}/cancel`);
  await expect(findText(page, 'You can still submit what you did.')).toBeVisible();
});

test('a coordinator takes a volunteer off a shift', async ({ openPhone }) => {
  const page = await openShiftsTab(openPhone, (await createSignupScenario()).group.owner);
  await tapButton(page, 'Kitten room');
  await tapButton(page, 'Tom');
  await tapButton(page, 'Take off this shift');
  await tapButton(page, 'Take off shift');
  await expect(findText(page, '2 open places')).toBeVisible();
});

test('marking the rest attended keeps a no-show', async ({ openPhone }) => {
  const { group, shift } = await createSignupScenario();
  await createSignup(await addVolunteer(group, 'Mei'), shift);
  await endShift(group, shift);
  const page = await openShiftsTab(openPhone, group.owner);
  await tapButton(page, 'Kitten room');
  await findControl(page, 'checkbox', 'No-show: Tom').click();
  await tapButton(page, 'Mark the rest attended');
  await expect
    .poll(async () => (await listRecords(group, 'shiftSignups')).map(({ attendance }) => attendance).sort())
    .toEqual(['attended', 'noShow']);
});

test('a coordinator reads a submitted checklist', async ({ openPhone }) => {
  const { group, volunteer, signupId } = await createSignupScenario({ hourOffset: 0 });
  await callApi(volunteer, 'PUT', `/signups/${signupId}/checklist`, {
    checklistDone: [true, false],
    note: 'No scales',
  });
  const page = await openShiftsTab(openPhone, group.owner);
  await tapButton(page, 'Kitten room');
  await tapButton(page, 'Tom');
  await expect(findText(page, /^No scales$/)).toBeVisible();
  await expect(findControl(page, 'img', 'Not done')).toBeVisible();
});
