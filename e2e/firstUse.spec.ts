import {
  expect,
  fillField,
  findControl,
  findText,
  pickDateTime,
  pickOption,
  setAirplaneMode,
  tapButton,
  tapTab,
  test,
} from './support/phone';
import {
  addMember,
  callApi,
  createAnimal,
  createEmail,
  createGroup,
  createRoutine,
  createUser,
  getDate,
  listMail,
  listRecords,
  sendRequest,
} from './support/server';

async function requestCode(page, email) {
  await fillField(page, 'E-mail address', email);
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Check your e-mail')).toBeVisible();
  return (await listMail(email)).at(-1).text.match(/\d{8}/)[0];
}

test('acceptance 1: a new user signs in and creates an empty household', async ({ openPhone }) => {
  const page = await openPhone();
  await fillField(page, 'Sign-in code', await requestCode(page, createEmail('Robin')));
  await tapButton(page, 'Continue');
  await expect(findText(page, 'Create your first group or join with a code.')).toBeVisible();
  await tapButton(page, 'Create a group');
  await fillField(page, 'Group name', 'Home');
  await tapButton(page, 'Create group');

  await expect(findText(page, 'Nothing due today')).toBeVisible();
  await tapTab(page, 'Animals');
  await expect(findText(page, 'No animals yet')).toBeVisible();
});

test('acceptance 2: a future birth date blocks saving until it is fixed', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Add an animal');
  await fillField(page, 'Name', 'Pip');
  await pickOption(page, 'Species', 'Rabbit');
  await pickDateTime(page, 'Birth date', getDate(1));
  await tapButton(page, 'Save animal');
  await expect(findText(page, "A birth date can't be in the future.")).toBeVisible();

  await pickDateTime(page, 'Birth date', getDate(-400));
  await tapButton(page, 'Save animal');
  await expect(findControl(page, 'button', 'Pip')).toContainText('Rabbit');
});

test("acceptance 3: yesterday's item is above today's and 1 day late", async ({ openPhone }) => {
  const group = await createGroup();
  await createAnimal(group);
  const page = await openPhone(group.owner);
  await tapButton(page, 'Add a routine');
  await fillField(page, 'Title', 'Feed');
  await pickDateTime(page, 'Starts', getDate(-1));
  await tapButton(page, 'Save routine');

  await expect(page.getByTestId('agenda-item')).toHaveText([/1 day late/, /\d h late/]);
});

test('acceptance 5: a viewer has no add buttons or checkboxes, and cannot write', async ({ openPhone }) => {
  const group = await createGroup();
  const animal = await createAnimal(group);
  await createRoutine(group, [animal]);
  const viewer = await addMember(group, 'viewer');
  const page = await openPhone(viewer);

  await expect(page.getByTestId('agenda-item')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await tapTab(page, 'Animals');
  await expect(findControl(page, 'button', 'Pip')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add/ })).toHaveCount(0);
  expect((await sendRequest(viewer, 'PATCH', `/animals/${animal.id}`, { name: 'Rex' })).status).toBe(403);
});

test('an incorrect code shows the tries left', async ({ openPhone }) => {
  const page = await openPhone();
  const code = await requestCode(page, createEmail());
  await fillField(page, 'Sign-in code', code === '00000000' ? '00000001' : '00000000');
  await expect(findText(page, "That code isn't right. 2 tries left.")).toBeVisible();
});

test('an incorrect code cannot be sent again', async ({ openPhone }) => {
  const page = await openPhone();
  const code = await requestCode(page, createEmail());
  await fillField(page, 'Sign-in code', code === '00000000' ? '00000001' : '00000000');
  await expect(findText(page, '2 tries left')).toBeVisible();
  await expect(findControl(page, 'button', 'Sign in')).toBeDisabled();
});

test('signing in offline says to connect', async ({ openPhone }) => {
  const page = await openPhone();
  await setAirplaneMode(page, true);
  await fillField(page, 'E-mail address', createEmail());
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Connect to sign in')).toBeVisible();
});

test('a test login signs in with one tap', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Test logins');
  await tapButton(page, 'Jo');
  await expect(findControl(page, 'button', 'Hill Farm')).toContainText('Viewer');
});

test('an invite code opens the group', async ({ openPhone }) => {
  const group = await createGroup({ name: 'Hill Farm' });
  const { code } = await callApi(group.owner, 'POST', `/groups/${group.id}/invites`, { role: 'editor' });
  const page = await openPhone(await createUser('Sam'));
  await tapButton(page, 'Join with a code');
  await fillField(page, 'Invite code', `${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());
  await tapButton(page, 'Join group');
  await expect(findControl(page, 'button', 'Switch group')).toContainText('Hill Farm');
});

test('leaving a changed form asks first', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapButton(page, 'Add an animal');
  await fillField(page, 'Name', 'Pip');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(findControl(page, 'textbox', 'Name')).toHaveValue('Pip');
});

test('"Save and add another" keeps the species, location and routines', async ({ openPhone }) => {
  const group = await createGroup();
  await createRoutine(group, [await createAnimal(group)]);
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Add an animal');
  await fillField(page, 'Name', 'Clover');
  await pickOption(page, 'Species', 'Goat');
  await fillField(page, 'Location', 'Top barn');
  await findControl(page, 'checkbox', 'Feed').click();
  await tapButton(page, 'Save and add another');
  await expect(findControl(page, 'textbox', 'Name')).toHaveValue('');
  await fillField(page, 'Name', 'Fern');
  await tapButton(page, 'Save animal');

  await expect.poll(() => listRecords(group, 'routineAssignments')).toHaveLength(3);
  expect((await listRecords(group, 'animals')).at(-1)).toMatchObject({
    name: 'Fern',
    species: 'Goat',
    location: 'Top barn',
  });
});
