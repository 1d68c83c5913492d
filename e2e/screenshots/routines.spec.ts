import { captureScreen } from '../support/captureScreen';
import { fillField, findControl, setAirplaneMode, tapButton, tapTab, test } from '../support/phone';
import { createGroup, getDemoMember } from '../support/server';

test('list and detail', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Home'));
  await tapButton(page, 'Routines');
  await setAirplaneMode(page, true);
  await tapButton(page, /^Hay and water.*Every day/);
  await captureScreen(page, 'routine-detail');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'routine-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Pause');
  await findControl(page, 'radio', '1 week').click();
  await captureScreen(page, 'routine-pause');
  await tapButton(page, 'Pause from today');
  await tapButton(page, /^Back$/);
  await captureScreen(page, 'routine-list');
});

test('editing', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Home'));
  await tapButton(page, 'Routines');
  await tapButton(page, 'Add routine');
  await tapButton(page, 'Save routine');
  await captureScreen(page, 'routine-edit-errors');
  await fillField(page, 'Title', 'Joint supplement');
  await tapButton(page, 'Choose animals');
  await findControl(page, 'checkbox', 'Duke').click();
  await findControl(page, 'checkbox', 'Miso').click();
  await captureScreen(page, 'routine-animals');
  await tapButton(page, /^Done$/);
  await findControl(page, 'radio', 'Weekly').click();
  await tapButton(page, 'Add a time');
  await tapButton(page, /^Done$/);
  await captureScreen(page, 'routine-edit');
  await findControl(page, 'radio', 'Weekly').evaluate((chip) => chip.scrollIntoView());
  await captureScreen(page, 'routine-edit-weekly');
  await findControl(page, 'radio', 'Every…').click();
  await captureScreen(page, 'routine-edit-interval');
  await tapButton(page, 'Add a checklist');
  await fillField(page, 'Step 1', 'Crush one tablet');
  await tapButton(page, 'Add step');
  await captureScreen(page, 'routine-edit-checklist');
  await tapButton(page, /^Back$/);
  await captureScreen(page, 'form-discard');
});

test('a herd routine', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Hill Farm'));
  await tapButton(page, 'Routines');
  await tapButton(page, /^Morning milking.*Every day/);
  await tapButton(page, /^16 goats/);
  await captureScreen(page, 'routine-detail-animals');
  await tapButton(page, 'Close');
  await tapButton(page, 'Edit routine');
  await findControl(page, 'button', 'Starts').evaluate((field) => field.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'routine-edit-existing');
});

test('care tab', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Home'));
  await tapTab(page, 'Animals');
  await tapButton(page, /^Miso Cat/);
  await tapTab(page, 'Care');
  await captureScreen(page, 'animal-care');
});

test('empty list', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapButton(page, 'Routines');
  await captureScreen(page, 'routine-list-empty');
});
