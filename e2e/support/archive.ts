import { randomUUID } from 'node:crypto';

import { tapButton, tapTab } from './phone';
import { callApi, createAnimal, createGroup, createRoutine, getDate } from './server';

/** A household with the rabbit Pip on the daily routine Feed. */
export async function createGroupWithRoutine(routineFields = {}) {
  const group = await createGroup();
  const animal = await createAnimal(group);
  return { group, animal, routine: await createRoutine(group, [animal], routineFields) };
}

export function archiveAnimals(group, animals, fields = {}) {
  const periods = animals.map(({ id }) => ({ id: randomUUID(), animalId: id }));
  return callApi(group.owner, 'POST', '/animals/archive', {
    groupId: group.id,
    periods,
    date: getDate(),
    ...fields,
  });
}

export function createNote(group, animal, text, fields = {}) {
  const note = { id: randomUUID(), animalId: animal.id, date: getDate(), text, ...fields };
  return callApi(group.owner, 'POST', '/animal-notes', note);
}

/** Checks off the routine's first time slot on each of the given days before today. */
export function createPastCompletions(group, routine, animal, daysAgoList) {
  const completions = daysAgoList.map((daysAgo) => ({
    id: randomUUID(),
    routineId: routine.id,
    timeSlotId: routine.timeSlots[0].id,
    animalId: animal.id,
    dueDate: getDate(-daysAgo),
    completedAt: new Date(`${getDate(-daysAgo)}T08:00`).toISOString(),
  }));
  return callApi(group.owner, 'POST', '/completions/batch', { groupId: group.id, completions });
}

export async function openAnimal(page, name, listName = 'Active') {
  await tapTab(page, 'Animals');
  await tapTab(page, listName);
  await tapButton(page, name);
}

export async function chooseAnimalAction(page, label) {
  await tapButton(page, 'More actions');
  await tapButton(page, label);
}
