import { expect, fillField, findControl, findText, tapButton, tapTab, test } from './support/phone';
import { addMember, callApi, createUser, listRecords, sendRequest } from './support/server';
import { addVolunteer, createRescue, createShift } from './support/shifts';

async function openVolunteers(openPhone, group) {
  const page = await openPhone(group.owner);
  await tapTab(page, 'Shifts');
  await tapButton(page, 'Volunteers');
  return page;
}

test('acceptance 8: a volunteer who joins with a code can sign up only after approval', async ({
  openPhone,
}) => {
  const group = await createRescue();
  const shift = await createShift(group);
  const { code } = await callApi(group.owner, 'POST', `/groups/${group.id}/invites`, { role: 'volunteer' });
  const applicant = await createUser('Mei');
  const applicantPhone = await openPhone(applicant);
  await tapButton(applicantPhone, /join/i);
  await fillField(applicantPhone, 'Invite code', code);
  await tapButton(applicantPhone, 'Join group');
  await expect(findText(applicantPhone, 'Waiting for approval')).toBeVisible();
  expect((await sendRequest(applicant, 'POST', `/shifts/${shift.id}/signups`)).status).toBe(403);

  const coordinatorPhone = await openPhone(group.owner);
  await tapTab(coordinatorPhone, 'Shifts');
  await tapButton(coordinatorPhone, 'Volunteers, 1 waiting for approval');
  await tapButton(coordinatorPhone, 'Approve Mei');
  await expect(findText(coordinatorPhone, 'Approved · 1')).toBeVisible();

  await applicantPhone.reload();
  await tapButton(applicantPhone, 'Harbour Rescue');
  await tapButton(applicantPhone, 'Sign up for Kitten room');
  await expect(findText(applicantPhone, "You're in")).toBeVisible();
});

test('approving an applicant does not move the next one under the finger', async ({ openPhone }) => {
  const group = await createRescue();
  await addMember(group, 'volunteer', 'Mei');
  await addMember(group, 'volunteer', 'Rex');
  const page = await openVolunteers(openPhone, group);
  const nextButton = findControl(page, 'button', 'Approve Rex');
  await nextButton.click({ trial: true });
  const expectedBox = await nextButton.boundingBox();
  await tapButton(page, 'Approve Mei');
  await expect(findText(page, 'Approved · 1')).toBeVisible();
  await expect.poll(() => nextButton.boundingBox()).toEqual(expectedBox);
});

test('a volunteer code is created without leaving Volunteers', async ({ openPhone }) => {
  const page = await openVolunteers(openPhone, await createRescue());
  await tapButton(page, 'Invite volunteers');
  await tapButton(page, 'Create code');
  await expect(findText(page, 'Invite for a volunteer')).toBeVisible();
});

test('a volunteer is removed from their own screen', async ({ openPhone }) => {
  const group = await createRescue();
  await addVolunteer(group);
  const page = await openVolunteers(openPhone, group);
  await tapButton(page, 'Tom');
  await tapButton(page, 'Remove from group');
  await tapButton(page, 'Remove member');
  await expect(findText(page, 'No volunteers yet')).toBeVisible();
});

test('a rejected applicant can still be approved', async ({ openPhone }) => {
  const group = await createRescue();
  await addMember(group, 'volunteer', 'Mei');
  const page = await openVolunteers(openPhone, group);
  await tapButton(page, 'Reject Mei');
  await tapButton(page, 'Reject application');
  await expect(findText(page, 'Rejected · 1')).toBeVisible();
  await tapButton(page, 'Approve Mei');
  await expect(findText(page, 'Approved · 1')).toBeVisible();
});

test('a coordinator adds and edits a private note', async ({ openPhone }) => {
  const group = await createRescue();
  await addVolunteer(group);
  const page = await openVolunteers(openPhone, group);
  await tapButton(page, 'Tom');
  await tapButton(page, 'Add note');
  await fillField(page, 'Note about Tom', 'Has a car');
  await tapButton(page, 'Save note');
  await tapButton(page, 'Has a car');
  await fillField(page, 'Note about Tom', 'Has a van');
  await tapButton(page, 'Save note');
  await expect.poll(() => listRecords(group, 'volunteerNotes')).toMatchObject([{ text: 'Has a van' }]);
});

test('a volunteer has no coordinator controls', async ({ openPhone }) => {
  const group = await createRescue();
  await createShift(group);
  const page = await openPhone(await addVolunteer(group));
  await expect(findText(page, 'Kitten room')).toBeVisible();
  await expect(findControl(page, 'button', /^(Volunteers|Add a shift)/)).toBeHidden();
});
