import { expect, fillField, findControl, findText, tapButton, tapTab, test } from './support/phone';
import { createGroup, listRecords } from './support/server';
import { chooseSpreadsheet, confirmImport } from './support/transfers';

test('a new farm goes from a 300-animal spreadsheet to a checked-off routine', async ({ openPhone }) => {
  const group = await createGroup({ type: 'farm' });
  const rows = Array.from({ length: 300 }, (_, index) => `${1000 + index},${index < 180 ? 'Sheep' : 'Goat'}`);
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Import');
  await chooseSpreadsheet(page, ['Tag,Species', ...rows].join('\n'));
  await tapButton(page, 'Preview animals');
  await confirmImport(page, 'Import 300 animals');
  await tapButton(page, 'See the animals');

  await tapTab(page, 'Today');
  await tapButton(page, 'Add a routine');
  await fillField(page, 'Title', 'Milking');
  await tapButton(page, 'Choose animals');
  await findControl(page, 'radio', 'Goats').click();
  await tapButton(page, /^Done$/);
  await tapButton(page, 'Save routine');
  await tapButton(page, 'Check off 120');

  await expect(findText(page, 'Checked off 120 goats')).toBeVisible();
  await expect.poll(() => listRecords(group, 'completions')).toHaveLength(120);
});
