import { captureScreen } from '../support/captureScreen';
import {
  chooseFiles,
  createGroupWithDog,
  createHealthEntry,
  drawPhoto,
  openAnimalTab,
  PDF_FILE,
} from '../support/healthRecords';
import {
  expect,
  fillField,
  findControl,
  findText,
  setAirplaneMode,
  tapButton,
  tapTab,
  test,
} from '../support/phone';
import { createAnimal, getDate, getDemoMember } from '../support/server';

test('health entries', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Home'));
  await openAnimalTab(page, 'Duke', 'Profile');
  await captureScreen(page, 'profile');
  await tapTab(page, 'Documents');
  await captureScreen(page, 'documents');
  await tapTab(page, 'Health');
  await captureScreen(page, 'health');
  await tapButton(page, 'Carprofen');
  await captureScreen(page, 'health-entry-medication');
  await tapButton(page, 'Back');
  await tapButton(page, 'Rabies booster');
  await tapButton(page, 'Check off');
  await captureScreen(page, 'health-check-off');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'Add entry');
  await captureScreen(page, 'health-entry-new');
  await findControl(page, 'radio', 'Weight').click();
  await fillField(page, 'Weight', '3000');
  await tapButton(page, 'Save entry');
  await captureScreen(page, 'health-entry-weight-error');
});

test('read-only and empty tabs', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Jo', 'Home'));
  await openAnimalTab(page, 'Pip', 'Profile');
  await captureScreen(page, 'profile-read-only');
  await tapTab(page, 'Health');
  await captureScreen(page, 'health-empty-read-only');
  await tapTab(page, 'Documents');
  await captureScreen(page, 'documents-empty-read-only');
});

test('a completed entry', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog();
  await createHealthEntry(group, animal, { title: 'Rabies', date: getDate(-365), nextDueDate: getDate() });
  const page = await openPhone(group.owner);
  await openAnimalTab(page, 'Duke', 'Health');
  await tapButton(page, 'Rabies');
  await tapButton(page, 'Check off');
  await tapButton(page, 'Just mark done');
  await captureScreen(page, 'health-entry-done');
});

test('weight charts', async ({ openPhone }) => {
  const { group, animal } = await createGroupWithDog({ name: 'Bruno', species: 'Cow' });
  for (let index = 0; index < 1000; index++) {
    const weightKg = 40 + 1950 * Math.sin((index / 1000) * (Math.PI / 2)) + 8 * Math.sin(index / 4);
    await createHealthEntry(group, animal, { type: 'weight', date: getDate(2 * (index - 999)), weightKg });
  }
  const hatchling = await createAnimal(group, { name: 'Dot', species: 'Bird' });
  await createHealthEntry(group, hatchling, { type: 'weight', weightKg: 0.001 });
  await createAnimal(group);
  const page = await openPhone(group.owner);
  await openAnimalTab(page, 'Bruno', 'Health');
  await page.getByRole('img', { name: 'Chart of' }).click();
  await captureScreen(page, 'health-1000-weights');
  await tapButton(page, 'Back');
  await openAnimalTab(page, 'Dot', 'Health');
  await captureScreen(page, 'health-1-weight');
  await tapButton(page, 'Back');
  await openAnimalTab(page, 'Pip', 'Health');
  await captureScreen(page, 'health-empty');
});

test('photos', async ({ openPhone }) => {
  const name = 'Sir Reginald Fluffington the Third of Upper Wobbleton';
  const { group } = await createGroupWithDog({ name, breed: 'Nova Scotia Duck Tolling Retriever cross' });
  const page = await openPhone(group.owner);
  const photos = await Promise.all([10, 130, 280].map((hue) => drawPhoto(page, hue)));
  await openAnimalTab(page, name, 'Profile');
  await chooseFiles(page, 'Add photos', 'Choose from photos', photos);
  await expect(findControl(page, 'button', 'Open photo 3')).toBeVisible();
  await captureScreen(page, 'profile-photos');
  await tapButton(page, 'Open photo 2');
  await captureScreen(page, 'photo-viewer');
  await tapButton(page, 'Close');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Edit profile');
  await chooseFiles(page, 'Add photos', 'Take a photo', photos[0]);
  await captureScreen(page, 'animal-edit-photos-offline');
  await tapButton(page, 'Save animal');
  await captureScreen(page, 'profile-photo-failed');
  await tapButton(page, 'Open photo 1');
  await expect(findText(page, "Couldn't load this image")).toBeVisible();
  await captureScreen(page, 'photo-viewer-offline');
  await tapButton(page, 'Close');
  await tapButton(page, 'Remove photo');
  await captureScreen(page, 'photo-discard');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await captureScreen(page, 'animals-unsent-photo');
});

test('documents', async ({ openPhone }) => {
  const page = await openPhone((await createGroupWithDog()).group.owner);
  await openAnimalTab(page, 'Duke', 'Documents');
  await tapButton(page, 'Add document');
  await captureScreen(page, 'document-sources');
  await tapButton(page, 'Close');
  await chooseFiles(page, 'Add document', 'Choose a file', { ...PDF_FILE, buffer: Buffer.alloc(0) });
  await captureScreen(page, 'documents-file-refused');
  await chooseFiles(page, 'Add document', 'Take a photo', await drawPhoto(page));
  await fillField(
    page,
    'Name',
    'X-ray of the left foreleg after the second visit to the orthopaedic specialist',
  );
  await page.route('**/documents', () => undefined, { times: 1 });
  await tapButton(page, 'Upload document');
  await captureScreen(page, 'document-uploading');
  await tapButton(page, 'Cancel upload');
  await tapButton(page, 'Upload document');
  await tapButton(page, 'Options for X-ray');
  await captureScreen(page, 'document-menu');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'document-rename');
  await tapButton(page, 'Close');
  await tapButton(page, 'X-ray');
  await captureScreen(page, 'document-viewer');
});
