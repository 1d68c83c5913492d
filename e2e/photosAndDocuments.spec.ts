import { readFile } from 'node:fs/promises';

import {
  chooseFiles,
  createDocument,
  createGroupWithDog,
  drawPhoto,
  openAnimalTab,
  PDF_FILE,
} from './support/healthRecords';
import {
  expect,
  fillField,
  findControl,
  findText,
  pickOption,
  setAirplaneMode,
  tapButton,
  tapTab,
  test,
} from './support/phone';
import { callApi, createGroup, listRecords } from './support/server';

const listPhotoIds = async (group) => (await listRecords(group, 'animals'))[0]?.photoIds;
const listDocuments = (group) => listRecords(group, 'documents');

async function openDogTab(openPhone, tabName) {
  const { group } = await createGroupWithDog();
  const page = await openPhone(group.owner);
  await openAnimalTab(page, 'Duke', tabName);
  return { group, page };
}

async function fillAnimalWithPhoto(page) {
  await tapTab(page, 'Animals');
  await tapButton(page, 'Add an animal');
  await fillField(page, 'Name', 'Pip');
  await pickOption(page, 'Species', 'Rabbit');
  await chooseFiles(page, 'Add photos', 'Take a photo', await drawPhoto(page));
}

async function addPhotos(page, photoCount) {
  const photos = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => drawPhoto(page, index * 30)),
  );
  await chooseFiles(page, 'Add photos', 'Choose from photos', photos);
}

async function uploadDocument(page, file = PDF_FILE) {
  await chooseFiles(page, 'Add document', 'Choose a file', file);
  await tapButton(page, 'Upload document');
}

test("a new animal's photo becomes its thumbnail in the list", async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await fillAnimalWithPhoto(page);
  await tapButton(page, 'Save animal');
  await expect(findControl(page, 'button', 'Pip').locator('img')).toHaveJSProperty('naturalWidth', 360);
});

test('offline, the profile saves and its photo can be retried later', async ({ openPhone }) => {
  const group = await createGroup();
  const page = await openPhone(group.owner);
  await fillAnimalWithPhoto(page);
  await setAirplaneMode(page, true);
  await tapButton(page, 'Save animal');
  await expect(findText(page, 'Photos need a connection')).toBeVisible();
  await tapButton(page, 'Pip');

  await setAirplaneMode(page, false);
  await tapButton(page, '1 photo of Pip not sent');
  await expect.poll(() => listPhotoIds(group)).toHaveLength(1);
});

async function takePhotoOffline(openPhone) {
  const { group, page } = await openDogTab(openPhone, 'Profile');
  await setAirplaneMode(page, true);
  await chooseFiles(page, 'Add photos', 'Take a photo', await drawPhoto(page));
  await expect(findText(page, 'The photo is kept on this phone')).toBeVisible();
  return { group, page };
}

test('an unsent photo survives a restart and is sent from the Animals tab', async ({ openPhone }) => {
  const { group, page } = await takePhotoOffline(openPhone);
  await setAirplaneMode(page, false);
  await page.reload();
  await tapTab(page, 'Animals');
  await tapButton(page, '1 photo of Duke not sent');
  await expect.poll(() => listPhotoIds(group)).toHaveLength(1);
});

test('signing out warns of an unsent photo', async ({ openPhone }) => {
  const { page } = await takePhotoOffline(openPhone);
  await tapButton(page, 'Back');
  await tapTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await expect(findText(page, 'will be lost')).toBeVisible();
});

test('an unsent photo is discarded after a confirmation', async ({ openPhone }) => {
  const { page } = await takePhotoOffline(openPhone);
  await tapButton(page, 'Remove photo');
  await tapButton(page, 'Discard photo');
  await expect(findText(page, 'not sent')).toBeHidden();
});

test('a photo is sent again with the same idempotency key', async ({ openPhone }) => {
  const { page } = await openDogTab(openPhone, 'Profile');
  const getUploadKey = async () => (await page.waitForRequest('**/photos')).headers()['idempotency-key'];
  await setAirplaneMode(page, true);
  const [firstKey] = await Promise.all([getUploadKey(), addPhotos(page, 1)]);
  const [secondKey] = await Promise.all([getUploadKey(), tapButton(page, '1 photo of Duke not sent')]);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

test('no photo can be added after the tenth', async ({ openPhone }) => {
  const { page } = await openDogTab(openPhone, 'Profile');
  await addPhotos(page, 10);
  await expect(findControl(page, 'button', 'Open photo 10')).toBeAttached();
  await expect(page.getByRole('button', { name: 'Add photos' })).toHaveCount(0);
});

test('the viewer changes the cover', async ({ openPhone }) => {
  const { group, page } = await openDogTab(openPhone, 'Profile');
  await addPhotos(page, 2);
  await tapButton(page, 'Open photo 2');
  const [firstId, secondId] = await listPhotoIds(group);
  await tapButton(page, 'Make cover');
  await expect(findText(page, '1 of 2')).toBeVisible();
  expect(await listPhotoIds(group)).toEqual([secondId, firstId]);
});

test('a double tap zooms a photo', async ({ openPhone }) => {
  const { page } = await openDogTab(openPhone, 'Profile');
  await addPhotos(page, 1);
  await tapButton(page, 'Open photo 1');
  const photo = page.getByRole('img', { name: 'Photo 1 of Duke' }).last();
  await photo.dblclick();
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test('deleting the last photo closes the viewer', async ({ openPhone }) => {
  const { group, page } = await openDogTab(openPhone, 'Profile');
  await addPhotos(page, 1);
  await tapButton(page, 'Open photo 1');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete photo');
  await expect(findControl(page, 'button', 'Add photos')).toBeVisible();
  expect(await listPhotoIds(group)).toEqual([]);
});

test('a PDF with a non-ASCII name opens unchanged', async ({ openPhone }) => {
  const { page } = await openDogTab(openPhone, 'Documents');
  await uploadDocument(page, { ...PDF_FILE, name: 'Żółć 猫.pdf' });
  const download = page.waitForEvent('download');
  await tapButton(page, 'Żółć 猫.pdf');
  expect(await readFile(await (await download).path())).toEqual(PDF_FILE.buffer);
});

test('a document deleted since the last sync says so when it is opened', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  const { id } = await createDocument(group, animal, PDF_FILE);
  const page = await openPhone(group.owner, {
    // Leaves the long poll unanswered, so that the deletion does not arrive.
    beforeLaunch: (phone) => phone.route(/timeoutSeconds=[1-9]/, () => undefined),
  });
  await openAnimalTab(page, 'Duke', 'Documents');
  await callApi(group.owner, 'DELETE', `/documents/${id}`);
  await tapButton(page, PDF_FILE.name);
  await expect(findText(page, 'This document was deleted')).toBeVisible();
});

test('a document is renamed and then deleted', async ({ openPhone }) => {
  const { group, page } = await openDogTab(openPhone, 'Documents');
  await uploadDocument(page);
  await tapButton(page, 'Options for Blood test');
  await tapButton(page, 'Rename');
  await fillField(page, 'Name', 'Contract');
  await tapTab(page, 'Adoption');
  await tapButton(page, 'Save');
  await expect(findControl(page, 'button', 'Contract')).toContainText('Adoption');
  await tapButton(page, 'Options for Contract');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete document');
  await expect(findText(page, 'No documents')).toBeVisible();
  expect(await listDocuments(group)).toEqual([]);
});

test('a file over 20 MB is refused before the upload', async ({ openPhone }) => {
  const { page } = await openDogTab(openPhone, 'Documents');
  await chooseFiles(page, 'Add document', 'Choose a file', {
    ...PDF_FILE,
    buffer: Buffer.alloc(20 * 1024 * 1024 + 1),
  });
  await expect(findText(page, 'This file is over 20 MB')).toBeVisible();
});

for (const [description, buffer, expectedMessage] of [
  ['a truncated PDF', PDF_FILE.buffer.subarray(0, 30), 'This file is damaged or cut off'],
  ['text named as a PDF', Buffer.from('Hello'), "This kind of file can't be added"],
]) {
  test(`${description} gets a plain message`, async ({ openPhone }) => {
    const { page } = await openDogTab(openPhone, 'Documents');
    await uploadDocument(page, { ...PDF_FILE, buffer });
    await expect(findText(page, expectedMessage)).toBeVisible();
  });
}

test('offline, a document upload says that it needs a connection', async ({ openPhone }) => {
  const { page } = await openDogTab(openPhone, 'Documents');
  await setAirplaneMode(page, true);
  await uploadDocument(page);
  await expect(findText(page, "Uploading needs a connection. This document isn't saved yet")).toBeVisible();
});

test('a cancelled upload stores nothing', async ({ openPhone }) => {
  const { group, page } = await openDogTab(openPhone, 'Documents');
  // Leaves the request unanswered.
  await page.route('**/documents', () => undefined);
  await uploadDocument(page);
  await tapButton(page, 'Cancel upload');
  await expect(findText(page, 'Upload cancelled')).toBeVisible();
  expect(await listDocuments(group)).toEqual([]);
});

test('a form that was waiting for the camera is restored after a restart', async ({ openPhone }) => {
  const page = await openPhone((await createGroup()).owner);
  await tapButton(page, 'Add an animal');
  await fillField(page, 'Name', 'Pip');
  await tapButton(page, 'Add photos');
  await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Take a photo')]);
  await page.reload();
  await expect(findControl(page, 'textbox', 'Name')).toHaveValue('Pip');
});
