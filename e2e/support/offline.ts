import { openAnimal } from './archive';
import { expect, fillField, findControl, findText, setAirplaneMode, tapButton, tapTab } from './phone';
import { addMember, createAnimal, createGroup, createRoutine } from './server';

/** A household with the editor Sam, and one routine for all of `animalNames`. */
export async function createHousehold(animalNames = ['Pip'], routineFields = {}) {
  const group = await createGroup();
  const animals = [];
  for (const name of animalNames) animals.push(await createAnimal(group, { name }));
  const routine = await createRoutine(group, animals, routineFields);
  return { group, animals, routine, sam: await addMember(group, 'editor') };
}

/** Waits for the first sync, which the offline banner then reports. */
export async function goOffline(page) {
  await expect(page.getByTestId('agenda-item').first()).toBeVisible();
  await setAirplaneMode(page, true);
  await expect(findText(page, /^Offline\. Last synced at/)).toBeVisible();
}

export async function checkOff(page, name) {
  await findControl(page, 'checkbox', name).click();
  await expect(findControl(page, 'checkbox', name)).toBeChecked();
}

export async function openNotes(page, animalName) {
  await openAnimal(page, animalName);
  await tapTab(page, 'Notes');
}

/** Ends on the animal's Notes tab. */
export async function addNote(page, animalName, text) {
  await openNotes(page, animalName);
  await tapButton(page, 'Add note');
  await fillField(page, 'Note', text);
  await tapButton(page, 'Save note');
  await expect(page.getByRole('button', { name: 'Save note' })).toHaveCount(0);
}
