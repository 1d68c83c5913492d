import { createGroupWithRoutine, openAnimal } from './support/archive';
import { expect, fillField, findControl, findText, tapButton, tapTab, test } from './support/phone';
import { addMember, callApi, createAnimal, createGroup, listRecords } from './support/server';

const pollRecords = (group, type) => expect.poll(() => listRecords(group, type));

test('saving a new animal is confirmed', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Add an animal');
  await fillField(page, 'Name', 'Duke');
  await findControl(page, 'radio', 'Dog').click();
  await tapButton(page, 'Save animal');
  await expect(findText(page, 'Added Duke')).toBeVisible();
});

test('tapping the Animals tab again scrolls back to the search', async ({ openPhone }) => {
  const group = await createGroup({ type: 'farm' });
  for (let index = 1; index <= 30; index++) await createAnimal(group, { name: `Hen ${index}` });
  const page = await openPhone(group.owner);
  const searchField = findControl(page, 'textbox', 'Search');
  await tapTab(page, 'Animals');
  await findControl(page, 'button', 'Hen 5').hover();
  await page.mouse.wheel(0, 1_000);
  await expect(searchField).not.toBeInViewport();
  await tapTab(page, 'Animals');
  await expect(searchField).toBeInViewport();
});

test('the open form says when the animal has been deleted', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithRoutine();
  const page = await openPhone(await addMember(group, 'editor'));
  await openAnimal(page, 'Pip');
  await tapButton(page, 'Edit profile');
  await callApi(group.owner, 'DELETE', `/animals/${animal.id}`);
  await expect(findText(page, 'Pip has been deleted')).toBeVisible();
});

test('one health entry is logged for the selected animals', async ({ openPhone }) => {
  const { group } = await createGroupWithRoutine();
  await createAnimal(group, { name: 'Bo' });
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Log health entry');
  await fillField(page, 'Vaccine', 'Myxomatosis');
  await tapButton(page, /^Save/);
  await pollRecords(group, 'healthEntries').toMatchObject([
    { title: 'Myxomatosis' },
    { title: 'Myxomatosis' },
  ]);
});
