import { captureScreen } from '../support/captureScreen';
import { expect, findText, pickOption, setAirplaneMode, tapButton, tapTab, test } from '../support/phone';
import { addMember, callApi, createGroup, getDemoMember } from '../support/server';
import { openMembers } from '../support/settings';

const LONG_NAME = 'Anastasia Wolfeschlegelsteinhausen-Featherstonehaugh';

test('members and their sheets', async ({ openPhone }) => {
  const page = await openMembers(openPhone, await getDemoMember('Alex', 'Home'));
  await captureScreen(page, 'members');
  await tapButton(page, 'Sam');
  await captureScreen(page, 'member-menu');
  await tapButton(page, 'Change role');
  await pickOption(page, 'Role', 'Viewer');
  await captureScreen(page, 'member-role');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Sam');
  await tapButton(page, 'Make owner');
  await captureScreen(page, 'member-transfer');
  await tapButton(page, 'Cancel');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Sam');
  await tapButton(page, 'Remove from group');
  await tapButton(page, 'Remove member');
  await expect(findText(page, 'This needs a connection')).toBeVisible();
  await captureScreen(page, 'member-removal-offline');
  await page.reload();
  await tapTab(page, 'Settings');
  await tapButton(page, 'Members');
  await captureScreen(page, 'members-offline');
  await tapTab(page, 'Invites');
  await captureScreen(page, 'invites-offline');
});

test('invites', async ({ openPhone }) => {
  const group = await createGroup();
  const page = await openMembers(openPhone, group.owner);
  await tapTab(page, 'Invites');
  await captureScreen(page, 'invites-empty');
  await callApi(group.owner, 'POST', `/groups/${group.id}/invites`, { role: 'viewer' });
  await tapButton(page, 'Invite someone');
  await captureScreen(page, 'invite-create');
  await tapButton(page, 'Create code');
  await expect(findText(page, 'Share invite')).toBeVisible();
  await captureScreen(page, 'invite-code');
  await tapButton(page, 'Revoke invite');
  await captureScreen(page, 'invite-revoke');
  await tapButton(page, 'Keep invite');
  await tapButton(page, 'Close');
  await captureScreen(page, 'invites');
  await tapButton(page, 'Back');
  await tapButton(page, 'Transfer ownership');
  await captureScreen(page, 'group-transfer-empty');
});

test('a rescue, seen by its coordinator and its applicants', async ({ openPhone }) => {
  const group = await createGroup({
    type: 'rescue',
    name: 'North Harbour and Estuary Cat and Small Animal Rescue',
  });
  for (const displayName of [LONG_NAME, 'Ben', 'Chloé', 'Dev', 'Eli', 'Femi', 'Gus']) {
    const volunteer = await addMember(group, 'volunteer', 'Volunteer');
    await callApi(volunteer, 'PATCH', '/me', { displayName });
    await callApi(group.owner, 'POST', `/memberships/${volunteer.membershipId}/approve`);
  }
  const applicant = await addMember(group, 'volunteer', 'Mei');
  const page = await openMembers(openPhone, await addMember(group, 'coordinator', 'Priya'));
  await captureScreen(page, 'members-coordinator');
  await tapButton(page, 'Invite someone');
  await captureScreen(page, 'invite-create-coordinator');

  const applicantPhone = await openPhone(applicant);
  await expect(findText(applicantPhone, 'Waiting for approval')).toBeVisible();
  await captureScreen(applicantPhone, 'application-pending');
  await callApi(group.owner, 'POST', `/memberships/${applicant.membershipId}/reject`);
  await applicantPhone.reload();
  await expect(findText(applicantPhone, 'Not approved')).toBeVisible();
  await captureScreen(applicantPhone, 'application-rejected');
});
