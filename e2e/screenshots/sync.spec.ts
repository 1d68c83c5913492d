import { captureScreen } from '../support/captureScreen';
import { addNote, checkOff, createHousehold, goOffline } from '../support/offline';
import { expect, findText, setAirplaneMode, tapButton, tapTab, test } from '../support/phone';
import { callApi, createCompletion } from '../support/server';

const LONG_NAME = 'Sir Reginald Fluffington the Third of Upper Meadow';
const ROUTINE_FIELDS = { title: 'Insulin', instructions: '2 units with food' };

test('offline, then refused', async ({ openPhone }) => {
  const { group, sam } = await createHousehold(['Miso', LONG_NAME], ROUTINE_FIELDS);
  const page = await openPhone(sam);
  await tapTab(page, 'Settings');
  await tapButton(page, 'Sync');
  await captureScreen(page, 'sync-saved');
  await page.reload();
  await goOffline(page);
  await checkOff(page, 'Insulin for Miso');
  await addNote(
    page,
    LONG_NAME,
    'Limping on the left hind leg since this morning. Ate half of his breakfast, so call the vet if it lasts.',
  );
  await page.reload();
  await captureScreen(page, 'sync-today-offline');
  await tapButton(page, 'Offline.');
  await captureScreen(page, 'sync-pending');

  await callApi(group.owner, 'DELETE', `/memberships/${sam.membershipId}`);
  await setAirplaneMode(page, false);
  await expect(findText(page, "2 changes couldn't be saved.")).toBeVisible();
  await captureScreen(page, 'sync-removed');
  await tapButton(page, "2 changes couldn't be saved.");
  await captureScreen(page, 'sync-failed');
  await tapButton(page, 'Discard all');
  await captureScreen(page, 'sync-discard');
});

test('conflicts', async ({ openPhone }) => {
  const { group, animals, routine, sam } = await createHousehold(['Miso', 'Duke', LONG_NAME], ROUTINE_FIELDS);
  const page = await openPhone(sam);
  async function loseCheckOffs(lostAnimals) {
    await goOffline(page);
    for (const animal of lostAnimals) {
      await createCompletion(group.owner, routine, animal);
      await checkOff(page, `Insulin for ${animal.name}`);
    }
    await setAirplaneMode(page, false);
  }

  await loseCheckOffs(animals.slice(0, 1));
  await expect(findText(page, /Already done by Alex/)).toBeVisible();
  await captureScreen(page, 'sync-conflict');
  await loseCheckOffs(animals.slice(1));
  await expect(findText(page, /^3 items that you checked off/)).toBeVisible();
  await captureScreen(page, 'sync-conflicts');
  await tapButton(page, '3 items that you checked off');
  await captureScreen(page, 'sync-conflict-sheet');
});

test('full disk', async ({ openPhone }) => {
  const page = await openPhone((await createHousehold()).sam, {
    beforeLaunch: (phone) =>
      phone.addInitScript(() => {
        IDBObjectStore.prototype.put = () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        };
      }),
  });
  await expect(findText(page, /storage is full/)).toBeVisible();
  await captureScreen(page, 'sync-storage-full');
});
