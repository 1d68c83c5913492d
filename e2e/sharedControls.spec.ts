import { expect, fillField, findControl, pickOption, tapButton, test } from './support/phone';
import { createAnimal, createGroup, createRoutine } from './support/server';

test("a toast stays above a form's buttons", async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapButton(page, 'Add an animal');
  await fillField(page, 'Name', 'Pip');
  await pickOption(page, 'Species', 'Rabbit');
  await tapButton(page, 'Save and add another');

  const toastBox = await page.getByRole('status').boundingBox();
  const buttonBox = await findControl(page, 'button', 'Save animal').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});

test('a double tap on a row leaves its sheet open', async ({ openPhone }) => {
  const group = await createGroup();
  await createRoutine(group, [await createAnimal(group)]);
  const page = await openPhone(group.owner);
  await findControl(page, 'button', 'Feed').dblclick();
  await expect(findControl(page, 'button', 'Mark done')).toBeVisible();
});

test('Return moves to the next checklist step', async ({ openPhone }) => {
  const group = await createGroup();
  await createAnimal(group);
  const page = await openPhone(group.owner);
  await tapButton(page, 'Add a routine');
  await tapButton(page, 'Add a checklist');
  await tapButton(page, 'Add step');
  await findControl(page, 'textbox', 'Step 1').press('Enter');
  await expect(findControl(page, 'textbox', 'Step 2')).toBeFocused();
});
