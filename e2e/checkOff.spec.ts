import { expect, findControl, findText, test } from './support/phone';
import { addMember, createAnimal, createGroup, createRoutine, listRecords } from './support/server';

async function createScenario(routineFields = {}) {
  const group = await createGroup();
  const animal = await createAnimal(group);
  return { group, animal, routine: await createRoutine(group, [animal], routineFields) };
}

const findCheckbox = (page) => findControl(page, 'checkbox', 'Feed for Pip');

test('a second editor sees a check-off without reloading', async ({ openPhone }) => {
  const { group } = await createScenario();
  const [alexPhone, samPhone] = [
    await openPhone(group.owner),
    await openPhone(await addMember(group, 'editor')),
  ];
  await expect(findCheckbox(samPhone)).not.toBeChecked();
  await findCheckbox(alexPhone).click();
  await expect(findText(samPhone, /Done by Alex at/)).toBeVisible();
});

test('acceptance 4: the second editor to check an item sees "Already done by"', async ({ openPhone }) => {
  const { group } = await createScenario();
  const [alexPhone, samPhone] = [
    await openPhone(group.owner),
    await openPhone(await addMember(group, 'editor')),
  ];
  await findCheckbox(alexPhone).click();
  await expect(findCheckbox(samPhone)).toBeChecked();
  await findCheckbox(samPhone).click();

  await expect(findText(samPhone, /Already done by Alex at/)).toBeVisible();
  expect(await listRecords(group, 'completions')).toHaveLength(1);
});
