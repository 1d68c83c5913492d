import { expect, findControl, findText, setAirplaneMode, tapButton, tapTab, test } from './support/phone';
import { addMember, createAnimal, createGroup, createRoutine } from './support/server';

async function openSettings(openPhone) {
  const group = await createGroup();
  await createRoutine(group, [await createAnimal(group)]);
  const page = await openPhone(await addMember(group, 'viewer'));
  await tapTab(page, 'Settings');
  return page;
}

async function copyLink(page) {
  await tapButton(page, 'Copy link');
  await expect(findText(page, 'Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('the copied link serves the schedule', async ({ openPhone }) => {
  const page = await openSettings(openPhone);
  await tapButton(page, 'Calendar subscription');
  const response = await fetch(await copyLink(page));
  expect(await response.text()).toContain('SUMMARY:Feed: Pip');
});

test('reopening the screen keeps the link working', async ({ openPhone }) => {
  const page = await openSettings(openPhone);
  await tapButton(page, 'Calendar subscription');
  const feedUrl = await copyLink(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Calendar subscription');
  await expect(findControl(page, 'button', 'Copy link')).toBeVisible();
  expect((await fetch(feedUrl)).status).toBe(200);
});

test('regenerating revokes the old link only after the confirmation', async ({ openPhone }) => {
  const page = await openSettings(openPhone);
  await tapButton(page, 'Calendar subscription');
  const previousUrl = await copyLink(page);
  await tapButton(page, 'Regenerate link');
  expect((await fetch(previousUrl)).status).toBe(200);

  await tapButton(page, /^Regenerate$/);
  await expect(findText(page, 'New link ready')).toBeVisible();
  expect((await fetch(previousUrl)).status).toBe(404);
  expect((await fetch(await copyLink(page))).status).toBe(200);
});

test('offline, the screen says so and recovers on reconnecting', async ({ openPhone }) => {
  const page = await openSettings(openPhone);
  await setAirplaneMode(page, true);
  await tapButton(page, 'Calendar subscription');
  await expect(findText(page, 'This needs a connection')).toBeVisible();
  await setAirplaneMode(page, false);
  await expect(findControl(page, 'button', 'Copy link')).toBeVisible();
});
