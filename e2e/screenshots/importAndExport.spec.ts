import { buildWorkbook } from '../../server/test/spreadsheets';
import { captureScreen } from '../support/captureScreen';
import { expect, findControl, findText, setAirplaneMode, tapButton, tapTab, test } from '../support/phone';
import { createAnimal, createGroup } from '../support/server';
import { blockRequests, chooseSpreadsheet, openHistory } from '../support/transfers';

const HERD_CSV = `Hill Farm herd book

Animal name;Ear tag;Species;Breed;Gender;DOB;Supplier;Status;Date sold
Clover;0412;Goat;Nubian;F;03/04/2021;Home bred;;
Barley;0208;Sheep;Texel;Wether;11/02/2022;Market;Sold;05/06/2025
Buttercup;0031;Cow;Jersey;F;01/09/2019;Home bred;;
;017;Sheep;Suffolk;Ewe;;Market;;
Hazel;;Chicken;Sussex;Hen;last spring;Hatchery;;
Sir Reginald Featherstonehaugh of the Lower Meadow;H-7;Horse;Cob;Gelding;07/07/2012;;;
Truffle;P3;Pig;Tamworth;Brown;;;;
Puddle;;Duck;Runner;F;;;;`;

async function openImport(openPhone, animals = []) {
  const group = await createGroup({ name: 'Hill Farm', type: 'farm' });
  for (const animal of animals) await createAnimal(group, animal);
  const page = await openPhone(group.owner);
  await tapTab(page, 'Animals');
  await tapButton(page, 'Import');
  return page;
}

test('choosing a file', async ({ openPhone }) => {
  const page = await openImport(openPhone);
  await captureScreen(page, 'import-start');
  const unblockRequests = await blockRequests(page, /\/preview$/);
  await chooseSpreadsheet(page, '%PDF-1.7');
  await captureScreen(page, 'import-reading');
  unblockRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-not-a-table');
});

test('matching columns', async ({ openPhone }) => {
  const page = await openImport(openPhone);
  await chooseSpreadsheet(page, HERD_CSV);
  await expect(findText(page, 'Check the columns')).toBeVisible();
  await captureScreen(page, 'import-columns');
  await tapButton(page, 'Supplier');
  await captureScreen(page, 'import-column-sheet');
});

test('a workbook without species', async ({ openPhone }) => {
  const page = await openImport(openPhone);
  const rows = [
    ['Tag', 'Pen', 'Fleece'],
    ['017', 'Top field', 'Fine'],
  ];
  await chooseSpreadsheet(page, buildWorkbook({ Ewes: rows, Lambs: rows }), { name: 'Flock.xlsx' });
  await tapButton(page, 'Preview animals');
  await captureScreen(page, 'import-columns-species');
  await tapButton(page, 'Species for rows without one');
  await captureScreen(page, 'import-species-sheet');
});

test('files that need a second look', async ({ openPhone }) => {
  const page = await openImport(openPhone);
  await chooseSpreadsheet(page, Buffer.from('Name,Species\n\xd8eho\xf8,Goat', 'latin1'));
  await expect(findText(page, 'Letters and accents')).toBeVisible();
  await captureScreen(page, 'import-code-page');
  const styles = '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="000"/></numFmts></styleSheet>';
  const workbook = buildWorkbook(
    {
      Ewes: [
        ['Tag', 'Species'],
        [17, 'Sheep'],
      ],
    },
    { 'xl/styles.xml': styles },
  );
  await chooseSpreadsheet(page, workbook, { buttonName: 'Herd 2027.csv', name: 'Flock.xlsx' });
  await expect(findText(page, /lose their zeros/)).toBeVisible();
  await captureScreen(page, 'import-leading-zeros');
  await tapButton(page, 'Preview animals');
  await tapButton(page, 'Import 1 animal');
  await captureScreen(page, 'import-confirm-all');
});

test('previewing and importing', async ({ openPhone }) => {
  const page = await openImport(openPhone, [
    { name: 'Fern', species: 'Goat', tagId: '017' },
    { name: 'Clover', species: 'Goat', tagId: '0412' },
  ]);
  await chooseSpreadsheet(page, HERD_CSV);
  await findControl(page, 'radio', /The day comes first/).click();
  await tapButton(page, 'Preview animals');
  await captureScreen(page, 'import-rows-problems');
  await tapTab(page, 'New');
  await captureScreen(page, 'import-rows-new');
  await tapButton(page, 'Import 5 animals');
  await captureScreen(page, 'import-confirm');
  const unblockRequests = await blockRequests(page, /\/imports$/);
  await tapButton(page, 'Import 5 animals');
  await captureScreen(page, 'import-progress');
  unblockRequests();
  await expect(findText(page, '5 animals added')).toBeVisible();
  await captureScreen(page, 'import-done');
});

test('a file with nothing new', async ({ openPhone }) => {
  const page = await openImport(openPhone, [{ name: 'Clover', species: 'Goat', tagId: '0412' }]);
  await chooseSpreadsheet(page, 'Tag,Species\n0412,Goat');
  await tapButton(page, 'Preview animals');
  await captureScreen(page, 'import-rows-existing');
});

test('exporting a group', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapTab(page, 'Settings');
  await tapButton(page, 'Delete group');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Export group data');
  await captureScreen(page, 'export-offline');
  await setAirplaneMode(page, false);
  await blockRequests(page, /\/export$/);
  await tapButton(page, 'Export group data');
  await captureScreen(page, 'export-preparing');
});

test('sharing a record offline', async ({ openPhone }) => {
  const group = await createGroup();
  await createAnimal(group);
  const page = await openPhone(group.owner);
  await openHistory(page, 'Pip');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Share record as PDF');
  await captureScreen(page, 'record-offline');
});
