import { captureScreen } from '../support/captureScreen';
import { findControl, findText, pickDateTime, setAirplaneMode, tapButton, test } from '../support/phone';
import { createAnimal, createGroup, createRoutine, getDate, getDemoMember } from '../support/server';

test('household', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Home'));
  await captureScreen(page, 'today-household');
  await tapButton(page, 'Hay and water');
  await captureScreen(page, 'today-item-sheet');
  await tapButton(page, 'Close');
  await findControl(page, 'checkbox', 'Insulin for Miso, 07:00').click();
  await captureScreen(page, 'today-already-done');
  await tapButton(page, 'Close');
  await pickDateTime(page, 'Go to a date', getDate(-1));
  await captureScreen(page, 'today-past-day');
  await pickDateTime(page, 'Go to a date', getDate(10));
  await captureScreen(page, 'today-future-day');
});

test('farm', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Hill Farm'));
  await captureScreen(page, 'today-farm');
  await tapButton(page, 'Catch up');
  await captureScreen(page, 'today-catch-up');
  await tapButton(page, 'Close');
  await tapButton(page, 'Filter');
  await findControl(page, 'radio', 'Goats').click();
  await captureScreen(page, 'today-filter');
  await tapButton(page, 'Show care');
  await tapButton(page, /^Morning milking 14 of/);
  await captureScreen(page, 'today-farm-expanded');
  await tapButton(page, 'More options: Morning milking');
  await captureScreen(page, 'today-group-sheet');
  await tapButton(page, 'Leave some out');
  await captureScreen(page, 'today-leave-out');
  await tapButton(page, 'Close');
  await tapButton(page, 'Close');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Check off 16');
  await captureScreen(page, 'today-farm-offline');
});

test('a done herd', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Hill Farm'));
  await tapButton(page, /^Morning milking.*Done by/);
  await findControl(page, 'button', 'Uncheck all').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-farm-done');
  await tapButton(page, 'Uncheck all');
  await captureScreen(page, 'today-uncheck-all');
});

test('many missed routines', async ({ openPhone }) => {
  const group = await createGroup();
  const animal = await createAnimal(group);
  for (let index = 1; index <= 12; index++)
    await createRoutine(group, [animal], { title: `Dose ${index}`, startDate: getDate(-3) });
  const page = await openPhone(group.owner);
  await tapButton(page, 'Catch up');
  await captureScreen(page, 'today-catch-up-long');
});

test('a farm without animals', async ({ openPhone }) => {
  const group = await createGroup({ name: 'Hill Farm', type: 'farm' });
  await captureScreen(await openPhone(group.owner), 'today-empty-farm');
});

test('viewer', async ({ openPhone }) => {
  await captureScreen(await openPhone(await getDemoMember('Jo', 'Home')), 'today-viewer');
});

test('long names, then all done', async ({ openPhone }) => {
  const group = await createGroup({ name: 'The Featherstonehaugh Family Smallholding' });
  const animal = await createAnimal(group, { name: 'Sir Reginald Fluffington the Third of Upper Meadow' });
  await createRoutine(group, [animal], {
    title: 'Anti-inflammatory and stomach protector with breakfast',
    instructions: 'Half a tablet, crushed into wet food',
  });
  const page = await openPhone(group.owner);
  await captureScreen(page, 'today-long-names');
  await page.getByRole('checkbox').click();
  await findText(page, /Done by/).waitFor();
  await captureScreen(page, 'today-all-done');
});

test('first load', async ({ openPhone }) => {
  const holdSyncRequests = (page) => page.route('**/sync?*', () => undefined);
  const page = await openPhone(await getDemoMember('Alex', 'Home'), { beforeLaunch: holdSyncRequests });
  await captureScreen(page, 'today-loading');
});
