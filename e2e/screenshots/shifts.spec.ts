import { captureScreen } from '../support/captureScreen';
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
} from '../support/phone';
import { addMember, callApi, getDemoMember } from '../support/server';
import { addVolunteer, createRescue, createShift, createSignup, endShift } from '../support/shifts';

const DEMO_RESCUE = 'Harbour Cat Rescue';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

test('volunteer', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Tom', DEMO_RESCUE));
  await expect(findText(page, 'Deep clean')).toBeVisible();
  await captureScreen(page, 'shifts-week');
  await tapButton(page, 'Month');
  await captureScreen(page, 'shifts-month');
  await tapTab(page, 'My shifts');
  await captureScreen(page, 'shifts-own');
  await tapButton(page, 'Your shift is on now');
  await captureScreen(page, 'shift-detail-volunteer');
  await tapButton(page, 'Open checklist');
  await findControl(page, 'checkbox', 'Empty the pens').click();
  await captureScreen(page, 'shift-run');
});

test('coordinator', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Priya', DEMO_RESCUE));
  await tapTab(page, 'Shifts');
  await captureScreen(page, 'shifts-coordinator');
  await tapTab(page, 'Unfilled');
  await captureScreen(page, 'shifts-unfilled');
  await tapButton(page, 'Deep clean');
  await tapButton(page, 'Shift options');
  await captureScreen(page, 'shift-menu');
  await tapButton(page, 'Cancel shift');
  await captureScreen(page, 'shift-cancel');
  await tapButton(page, 'Keep shift');
  await tapButton(page, 'Shift options');
  await tapButton(page, 'Edit shift');
  await pickDateTime(page, 'Starts', '22:00');
  await captureScreen(page, 'shift-edit');
});

test('volunteers', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Priya', DEMO_RESCUE));
  await tapTab(page, 'Shifts');
  await tapButton(page, 'Volunteers');
  await captureScreen(page, 'volunteers');
  await tapButton(page, 'Tom');
  await captureScreen(page, 'volunteer-detail');
  await tapButton(page, 'Induction done');
  await captureScreen(page, 'volunteer-note');
});

test('applicants', async ({ openPhone }) => {
  const group = await createRescue();
  for (const name of ['Ben', 'Mei', LONG_NAME]) {
    await callApi(await addMember(group, 'volunteer', 'Applicant'), 'PATCH', '/me', { displayName: name });
  }
  const page = await openPhone(group.owner);
  await tapTab(page, 'Shifts');
  await tapButton(page, 'Volunteers');
  await tapButton(page, 'Approve Ben');
  await tapButton(page, 'Reject Mei');
  await captureScreen(page, 'volunteer-reject');
  await tapButton(page, 'Reject application');
  await expect(findText(page, 'Rejected · 1')).toBeVisible();
  await captureScreen(page, 'volunteers-decided');
});

test('empty and invalid', async ({ openPhone }) => {
  const page = await openPhone((await createRescue()).owner);
  await tapTab(page, 'Shifts');
  await captureScreen(page, 'shifts-empty');
  await tapButton(page, 'Volunteers');
  await captureScreen(page, 'volunteers-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Add a shift');
  await findControl(page, 'switch', 'Repeat weekly').click();
  await fillField(page, 'People needed', '60');
  await tapButton(page, 'Save shift');
  await captureScreen(page, 'shift-edit-invalid');
});

test('attendance with long names', async ({ openPhone }) => {
  const group = await createRescue();
  const shift = await createShift(group, {
    title: 'Quarantine room deep clean and medication round',
    slotsNeeded: 4,
  });
  const volunteer = await addVolunteer(group, LONG_NAME);
  const signupId = await createSignup(volunteer, shift);
  await createSignup(await addVolunteer(group, 'Tom'), shift);
  await createSignup(await addVolunteer(group, 'Mei'), shift);
  await endShift(group, shift);
  await callApi(volunteer, 'PUT', `/signups/${signupId}/checklist`, {
    checklistDone: [true, false],
    note: 'The scales need a new battery.',
  });

  const page = await openPhone(group.owner);
  await tapTab(page, 'Shifts');
  await tapTab(page, 'Attendance');
  await captureScreen(page, 'shifts-attendance');
  await tapButton(page, 'Quarantine');
  await findControl(page, 'checkbox', 'No-show: Tom').click();
  await findControl(page, 'checkbox', `Attended: ${LONG_NAME}`).click();
  await captureScreen(page, 'shift-attendance');
  await tapButton(page, LONG_NAME);
  await captureScreen(page, 'shift-submission');
});

test('confirmations, offline and cancelled', async ({ openPhone }) => {
  const group = await createRescue();
  const volunteer = await addVolunteer(group);
  const shift = await createShift(group, { hourOffset: 3 });
  await createSignup(volunteer, shift);
  await createShift(group, { title: 'Vet run', hourOffset: 2 });
  const page = await openPhone(volunteer);
  await tapButton(page, 'Sign up for Vet run');
  await captureScreen(page, 'shift-signup-warning');
  await tapButton(page, 'Not now');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Cancel my sign-up');
  await tapButton(page, 'Cancel sign-up');
  await captureScreen(page, 'shift-cancel-offline');
  await tapButton(page, 'Keep my place');
  await setAirplaneMode(page, false);
  await callApi(group.owner, 'POST', `/shifts/${shift.id}/cancel`);
  await tapButton(page, /^Kitten room.*Cancelled/);
  await captureScreen(page, 'shift-cancelled');
});

test('a checklist whose shift is cancelled', async ({ openPhone }) => {
  const group = await createRescue();
  const shift = await createShift(group, { hourOffset: 0 });
  await createSignup(group.owner, shift);
  const page = await openPhone(group.owner);
  await tapTab(page, 'Shifts');
  await tapButton(page, 'Open checklist');
  await callApi(group.owner, 'POST', `/shifts/${shift.id}/cancel`);
  await expect(findText(page, 'has cancelled this shift')).toBeVisible();
  await captureScreen(page, 'shift-run-cancelled');
});

test('viewer', async ({ openPhone }) => {
  const group = await createRescue();
  await createShift(group, { hourOffset: 48 });
  const page = await openPhone(await addMember(group, 'viewer'));
  await tapTab(page, 'Shifts');
  await captureScreen(page, 'shifts-viewer-empty-day');
});
