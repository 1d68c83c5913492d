import { readFile } from 'node:fs/promises';

import {
  expect,
  findControl,
  findText,
  pickOption,
  setAirplaneMode,
  tapButton,
  tapTab,
  test,
} from './support/phone';
import { createAnimal, createGroup, listRecords } from './support/server';
import { blockRequests, chooseSpreadsheet, confirmImport, openHistory } from './support/transfers';

const HERD_CSV = 'Name,Tag,Species\nClover,017,Goat\nBarley,0208,Sheep';

async function openImport(openPhone, content) {
  const group = await createGroup({ type: 'farm' });
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Import');
  await chooseSpreadsheet(page, content);
  return { group, page };
}

async function importRows(page, buttonName) {
  await tapButton(page, 'Preview animals');
  await confirmImport(page, buttonName);
  await expect(findText(page, /animals? added/)).toBeVisible();
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('imported animals appear in the list', async ({ openPhone }) => {
  const { page } = await openImport(openPhone, HERD_CSV);
  await importRows(page, 'Import 2 animals');
  await tapButton(page, 'See the animals');
  await expect(findControl(page, 'button', 'Clover')).toContainText('Tag 017');
});

test('a changed column takes its field from the matched one', async ({ openPhone }) => {
  const { group, page } = await openImport(openPhone, 'Name,Known as,Species\nAlex,Clover,Goat');
  await tapButton(page, 'Known as');
  await findControl(page, 'radio', 'Name').click();
  await importRows(page, 'Import 1 animal');
  expect(await listRecords(group, 'animals')).toMatchObject([{ name: 'Clover' }]);
});

test('an ambiguous date must be answered before the preview', async ({ openPhone }) => {
  const { group, page } = await openImport(openPhone, 'Name,Species,Born\nClover,Goat,03/04/2021');
  await tapButton(page, 'Preview animals');
  await expect(findText(page, 'Choose which date 03/04/2021 is.')).toBeVisible();
  await findControl(page, 'radio', /The day comes first/).click();
  await importRows(page, 'Import 1 animal');
  expect(await listRecords(group, 'animals')).toMatchObject([{ birthDate: '2021-04-03' }]);
});

test('a file without species takes the one chosen', async ({ openPhone }) => {
  const { group, page } = await openImport(openPhone, 'Tag\n017');
  await tapButton(page, 'Species for rows without one');
  await findControl(page, 'radio', 'Sheep').click();
  await tapButton(page, 'Use this species');
  await importRows(page, 'Import 1 animal');
  expect(await listRecords(group, 'animals')).toMatchObject([{ name: '017', species: 'Sheep' }]);
});

test('a Central European file is read again with the chosen letters', async ({ openPhone }) => {
  // "Řehoř" in Windows-1250.
  const { group, page } = await openImport(
    openPhone,
    Buffer.from('Name,Species\n\xd8eho\xf8,Goat', 'latin1'),
  );
  await pickOption(page, 'Letters and accents', 'Central European');
  await expect(findText(page, 'The file reads “Řehoř”')).toBeVisible();
  await importRows(page, 'Import 1 animal');
  expect(await listRecords(group, 'animals')).toMatchObject([{ name: 'Řehoř' }]);
});

test('a problem is named by row and column', async ({ openPhone }) => {
  const { page } = await openImport(openPhone, 'Herd\n\nName,Species,Born\nClover,Goat,30 Feb 2021');
  await tapButton(page, 'Preview animals');
  await expect(findText(page, /^Row 4, column C \(Born\): “30 Feb 2021”/)).toBeVisible();
});

test('Back returns from the rows to the columns', async ({ openPhone }) => {
  const { page } = await openImport(openPhone, HERD_CSV);
  await tapButton(page, 'Preview animals');
  await tapButton(page, /^Back$/);
  await expect(findText(page, 'Check the columns')).toBeVisible();
});

test('an import that fails offline can be repeated', async ({ openPhone }) => {
  const { page } = await openImport(openPhone, HERD_CSV);
  await tapButton(page, 'Preview animals');
  await setAirplaneMode(page, true);
  await confirmImport(page, 'Import 2 animals');
  await expect(findText(page, /This needs a connection/)).toBeVisible();
  await setAirplaneMode(page, false);
  await confirmImport(page, 'Import 2 animals');
  await expect(findText(page, '2 animals added')).toBeVisible();
});

test('a file without problems is confirmed too', async ({ openPhone }) => {
  const { page } = await openImport(openPhone, HERD_CSV);
  await tapButton(page, 'Preview animals');
  await tapButton(page, 'Import 2 animals');
  await expect(findText(page, 'Add to Home?')).toBeVisible();
});

test('an import that fails after its screen has closed says so', async ({ openPhone }) => {
  const { page } = await openImport(openPhone, HERD_CSV);
  const unblockRequests = await blockRequests(page, /\/imports$/);
  await tapButton(page, 'Preview animals');
  await confirmImport(page, 'Import 2 animals');
  await tapButton(page, /^Back$/);
  await setAirplaneMode(page, true);
  unblockRequests();
  await expect(findText(page, /^The import didn't finish/)).toBeVisible();
});

test("a group's export imports into an empty group", async ({ openPhone }) => {
  const group = await createGroup();
  await createAnimal(group, { name: 'Мурка', tagId: '017' });
  const ownerPhone = await openPhone(group.owner);
  await tapTab(ownerPhone, 'Settings');
  const { content } = await downloadFile(ownerPhone, 'Export group data');

  const { group: emptyGroup, page } = await openImport(openPhone, content);
  await importRows(page, 'Import 1 animal');
  expect(await listRecords(emptyGroup, 'animals')).toMatchObject([{ name: 'Мурка', tagId: '017' }]);
});

test('a cancelled export shows no error', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await blockRequests(page, /\/export$/);
  await tapTab(page, 'Settings');
  await tapButton(page, 'Export group data');
  await tapButton(page, 'Cancel the export');
  await expect(findControl(page, 'button', 'Export group data')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("an animal's record is shared as a PDF", async ({ openPhone }) => {
  const group = await createGroup();
  await createAnimal(group);
  const page = await openPhone(group.owner);
  await openHistory(page, 'Pip');
  const { name, content } = await downloadFile(page, 'Share record as PDF');
  expect([name, content.toString('ascii', 0, 5)]).toEqual(['Pip record.pdf', '%PDF-']);
});
