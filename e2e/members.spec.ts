import { expect, fillField, findText, pickOption, setAirplaneMode, tapButton, test } from './support/phone';
import { addMember, callApi, createGroup, createUser, listRecords, sendRequest } from './support/server';
import { openMembers } from './support/settings';

const CODE_PATTERN = /^[2-9A-Z]{4}-[2-9A-Z]{4}$/;

async function createCode(page) {
  await tapButton(page, 'Create code');
  await expect(findText(page, 'Share invite')).toBeVisible();
  return findText(page, CODE_PATTERN).innerText();
}

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const listRoles = async (group) =>
  Object.fromEntries(
    (await listRecords(group, 'memberships')).map(({ displayName, role }) => [displayName, role]),
  );

test('a viewer joins with a copied code typed in lower case', async ({ openPhone }) => {
  const group = await createGroup();
  const ownerPhone = await openMembers(openPhone, group.owner);
  await tapButton(ownerPhone, 'Invite someone');
  await pickOption(ownerPhone, 'Role', 'Viewer');
  await createCode(ownerPhone);
  await tapButton(ownerPhone, 'Copy code');
  await expect(findText(ownerPhone, 'Copied')).toBeVisible();
  const code = await readClipboard(ownerPhone);
  await tapButton(ownerPhone, 'Close');

  const viewerPhone = await openPhone(await createUser('Jo'));
  await tapButton(viewerPhone, 'Join with a code');
  await fillField(viewerPhone, 'Invite code', code.toLowerCase());
  await tapButton(viewerPhone, 'Join group');

  await expect(findText(ownerPhone, 'No open invites')).toBeVisible();
  expect(await listRoles(group)).toEqual({ Alex: 'owner', Jo: 'viewer' });
});

test('the shared message holds the group and the code', async ({ openPhone }) => {
  const page = await openMembers(openPhone, (await createGroup()).owner);
  await tapButton(page, 'Invite someone');
  const code = await createCode(page);
  await tapButton(page, 'Share invite');
  await expect.poll(() => readClipboard(page)).toMatch(new RegExp(`Join Home .* an editor.* ${code}`));
});

test('pasting the whole invite joins the group and names the role', async ({ openPhone }) => {
  const ownerPhone = await openMembers(openPhone, (await createGroup()).owner);
  await tapButton(ownerPhone, 'Invite someone');
  await createCode(ownerPhone);
  await tapButton(ownerPhone, 'Share invite');
  await expect.poll(() => readClipboard(ownerPhone)).toContain('Join Home');
  const message = await readClipboard(ownerPhone);

  const page = await openPhone(await createUser('Jo'));
  await tapButton(page, 'Join with a code');
  await fillField(page, 'Invite code', message);
  await tapButton(page, 'Join group');

  await expect(findText(page, "You're an editor at Home")).toBeVisible();
});

test('a revoked code stops working', async ({ openPhone }) => {
  const page = await openMembers(openPhone, (await createGroup()).owner);
  await tapButton(page, 'Invite someone');
  const code = await createCode(page);
  await tapButton(page, 'Revoke invite');
  await tapButton(page, /^Revoke$/);
  await expect(findText(page, 'Invite revoked')).toBeVisible();
  expect((await sendRequest(await createUser('Jo'), 'POST', '/invites/redeem', { code })).status).toBe(404);
});

test('a used code gets its own message', async ({ openPhone }) => {
  const group = await createGroup();
  const { code } = await callApi(group.owner, 'POST', `/groups/${group.id}/invites`, { role: 'editor' });
  await callApi(await createUser('Sam'), 'POST', '/invites/redeem', { code });
  const page = await openPhone(await createUser('Jo'));
  await tapButton(page, 'Join with a code');
  await fillField(page, 'Invite code', code);
  await tapButton(page, 'Join group');
  await expect(findText(page, 'That code has already been used')).toBeVisible();
});

test("the owner changes a member's role", async ({ openPhone }) => {
  const group = await createGroup();
  await addMember(group, 'editor');
  const page = await openMembers(openPhone, group.owner);
  await tapButton(page, 'Sam');
  await tapButton(page, 'Change role');
  await pickOption(page, 'Role', 'Viewer');
  await tapButton(page, 'Save role');
  await expect(page.getByRole('button', { name: /^Sam.*Viewer/ })).toBeVisible();
});

test('a member is told when their role changes', async ({ openPhone }) => {
  const group = await createGroup();
  const editor = await addMember(group, 'editor');
  const page = await openPhone(editor);
  await tapButton(page, 'Add an animal');
  await callApi(group.owner, 'PATCH', `/memberships/${editor.membershipId}`, { role: 'viewer' });
  await expect(findText(page, "You're now a viewer at Home")).toBeVisible();
});

test("a removed member's phone leaves the group", async ({ openPhone }) => {
  const group = await createGroup();
  const memberPhone = await openPhone(await addMember(group, 'editor'));
  const page = await openMembers(openPhone, group.owner);
  await tapButton(page, 'Sam');
  await tapButton(page, 'Remove from group');
  await tapButton(page, 'Remove member');
  await expect(findText(memberPhone, 'Create your first group')).toBeVisible();
});

test('removing a viewer from a rescue mentions no shifts', async ({ openPhone }) => {
  const group = await createGroup({ type: 'rescue' });
  await addMember(group, 'viewer');
  const page = await openMembers(openPhone, group.owner);
  await tapButton(page, 'Sam');
  await tapButton(page, 'Remove from group');
  await expect(findText(page, 'Remove Sam?')).toBeVisible();
  await expect(findText(page, 'upcoming shifts')).toBeHidden();
});

test('the owner transfers ownership', async ({ openPhone }) => {
  const group = await createGroup();
  await addMember(group, 'viewer');
  const page = await openMembers(openPhone, group.owner);
  await tapButton(page, 'Sam');
  await tapButton(page, 'Make owner');
  await tapButton(page, 'Transfer ownership');
  await expect(findText(page, 'Sam now owns Home')).toBeVisible();
  expect(await listRoles(group)).toEqual({ Alex: 'editor', Sam: 'owner' });
});

test('a coordinator can open volunteers only', async ({ openPhone }) => {
  const group = await createGroup({ type: 'rescue' });
  const volunteer = await addMember(group, 'volunteer', 'Tom');
  await callApi(group.owner, 'POST', `/memberships/${volunteer.membershipId}/approve`);
  await addMember(group, 'editor');
  const page = await openMembers(openPhone, await addMember(group, 'coordinator', 'Priya'));
  await expect(page.getByRole('button', { name: /^(Alex|Sam|Priya|Tom)/ })).toHaveText([/Tom/]);
});

test('inviting offline asks for a connection', async ({ openPhone }) => {
  const page = await openMembers(openPhone, (await createGroup()).owner);
  await setAirplaneMode(page, true);
  await tapButton(page, 'Invite someone');
  await tapButton(page, 'Create code');
  await expect(findText(page, 'This needs a connection')).toBeVisible();
});

test('an applicant withdraws', async ({ openPhone }) => {
  const group = await createGroup({ type: 'rescue' });
  const page = await openPhone(await addMember(group, 'volunteer'));
  await tapButton(page, 'Withdraw application');
  await tapButton(page, /^Withdraw$/);
  await expect(findText(page, 'Create your first group')).toBeVisible();
  expect(await listRoles(group)).toEqual({ Alex: 'owner' });
});

test('a rejected applicant dismisses the application', async ({ openPhone }) => {
  const group = await createGroup({ type: 'rescue' });
  const applicant = await addMember(group, 'volunteer');
  await callApi(group.owner, 'POST', `/memberships/${applicant.membershipId}/reject`);
  const page = await openPhone(applicant);
  await tapButton(page, 'Dismiss');
  await expect(findText(page, 'Create your first group')).toBeVisible();
});
