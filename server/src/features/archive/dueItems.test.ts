// What archiving does to the due items that a synced phone computes.
import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { archiveAnimals, createNote, unarchiveAnimals } from '../../../test/archiveRequests.ts';
import {
  addMember,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  fetchRecords,
  listCompletions,
  writeDirectly,
} from '../../../test/factories.ts';
import { setNow, TODAY } from '../../../test/testServer.ts';
import { getOpenArchivePeriod } from '../../domain/animals.ts';
import { addDays, listDates } from '../../domain/dates.ts';
import { countOpenItems, listHealthDueItems, listRoutineTasks } from '../../domain/dueItems.ts';
import { HealthEntryModel } from '../health/model.ts';

async function createScenario(startDate = TODAY) {
  const group = await createGroup();
  const animal = await createAnimal(group);
  return { group, animal, routine: await createRoutine(group, [animal], { startDate }) };
}

function createVaccine(group, animal, nextDueDate) {
  const entry = {
    groupId: group.id,
    animalId: animal.id,
    type: 'vaccine',
    title: 'Rabies',
    date: '2026-01-01',
  };
  return writeDirectly(group, () => HealthEntryModel.create({ ...entry, nextDueDate }));
}

/** The dates of the animal's open items, from 30 days before `today` to `today`. */
function listDueDates(records, animal, today = TODAY) {
  const routineDates = listDates(addDays(today, -30), today)
    .flatMap((date) => listRoutineTasks(records, date))
    .filter(({ openAnimals }) => openAnimals.some(({ id }) => id === animal.id))
    .map(({ dueDate }) => dueDate);
  const healthDates = listHealthDueItems(records)
    .filter((item) => item.animal.id === animal.id && item.dueDate <= today)
    .map(({ dueDate }) => dueDate);
  return [...routineDates, ...healthDates].sort();
}

test('an archived animal has no due items, earlier overdue ones included', async () => {
  const { group, animal } = await createScenario('2027-01-10');
  await createVaccine(group, animal, '2027-01-01');
  await archiveAnimals(group, [animal]);
  expect(listDueDates(await fetchRecords(group), animal)).toEqual([]);
});

test('the archived days never become overdue', async () => {
  const { group, animal, routine } = await createScenario('2027-01-01');
  for (const dueDate of listDates('2027-01-01', '2027-01-04')) {
    await createCompletion(group.owner, routine, animal, { dueDate });
  }
  const periodIds = await archiveAnimals(group, [animal], { date: '2027-01-05' });
  setNow('2027-01-15T12:00:00Z');
  await unarchiveAnimals(group, periodIds, { date: '2027-01-15' });
  expect(listDueDates(await fetchRecords(group), animal, '2027-01-15')).toEqual(['2027-01-15']);
});

test('a shared routine stays due for the other animal, and tomorrow counts one item', async () => {
  const group = await createGroup();
  const [animal, otherAnimal] = [await createAnimal(group), await createAnimal(group)];
  await createRoutine(group, [animal, otherAnimal]);
  setNow(`${TODAY}T20:00:00Z`);
  await archiveAnimals(group, [animal]);
  const records = await fetchRecords(group);
  expect(listDueDates(records, otherAnimal)).toEqual([TODAY]);
  expect(countOpenItems(listRoutineTasks(records, addDays(TODAY, 1)))).toBe(1);
});

test('a missed day and a vaccine that fell due meanwhile return as overdue', async () => {
  setNow('2027-06-03T12:00:00Z');
  const { group, animal } = await createScenario('2027-06-02');
  await createVaccine(group, animal, '2027-06-08');
  const periodIds = await archiveAnimals(group, [animal], { date: '2027-06-03' });
  setNow('2027-06-13T12:00:00Z');
  await unarchiveAnimals(group, periodIds, { date: '2027-06-13' });
  expect(listDueDates(await fetchRecords(group), animal, '2027-06-13')).toEqual([
    '2027-06-02',
    '2027-06-08',
    '2027-06-13',
  ]);
});

test('a paused routine stays paused', async () => {
  const { group, animal, routine } = await createScenario();
  await group.owner.client
    .patch(`/routines/${routine.id}`)
    .send({ revisionId: randomUUID(), active: false })
    .expect(200);
  await unarchiveAnimals(group, await archiveAnimals(group, [animal]));
  expect(listDueDates(await fetchRecords(group), animal)).toEqual([]);
});

test('undoing a backdated archive leaves no period, and its days are due again', async () => {
  const { group, animal } = await createScenario('2027-01-03');
  const ids = await archiveAnimals(group, [animal], { date: '2027-01-03' });
  await group.owner.client.post('/archive-periods/batch-delete').send({ groupId: group.id, ids }).expect(200);
  const records = await fetchRecords(group);
  expect(records.archivePeriods.size).toBe(0);
  expect(listDueDates(records, animal)).toEqual(listDates('2027-01-03', TODAY));
});

test('a queued unarchive does not close a later period', async () => {
  const { group, animal } = await createScenario();
  const periodIds = await archiveAnimals(group, [animal], { reason: 'lost' });
  await unarchiveAnimals(group, periodIds);
  await archiveAnimals(group, [animal], { reason: 'died' });
  await unarchiveAnimals(group, periodIds);
  expect(getOpenArchivePeriod(await fetchRecords(group), animal.id).reason).toBe('died');
});

test('adopted, returned and adopted again keeps two periods', async () => {
  const { group, animal } = await createScenario();
  const periodIds = await archiveAnimals(group, [animal], { reason: 'adopted', date: '2027-01-02' });
  await unarchiveAnimals(group, periodIds, { date: '2027-01-06' });
  await archiveAnimals(group, [animal], { reason: 'adopted' });
  expect([...(await fetchRecords(group)).archivePeriods.values()]).toMatchObject([
    { startDate: '2027-01-02', endDate: '2027-01-06' },
    { startDate: TODAY, endDate: null },
  ]);
});

test("an offline phone's rename, note and check-off are kept after another phone archives", async () => {
  const { group, animal, routine } = await createScenario('2027-01-12');
  const editor = await addMember(group, 'editor');
  await archiveAnimals(group, [animal]);
  await editor.client.patch(`/animals/${animal.id}`).send({ name: 'Pippin' }).expect(200);
  await createNote({ owner: editor }, animal);
  await createCompletion(editor, routine, animal);

  const records = await fetchRecords(group);
  expect(getOpenArchivePeriod(records, animal.id)).toBeDefined();
  expect(records.animals.get(animal.id).name).toBe('Pippin');
  expect([records.animalNotes.size, listCompletions(records).length]).toEqual([1, 1]);
  expect(listDueDates(records, animal)).toEqual([]);
});

test("any sequence of archive and unarchive changes no stored record and no other animal's due items", async () => {
  const stepArbitrary = fc.record({ shouldArchive: fc.boolean(), daysAgo: fc.nat(20) });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 10 }),
    async (steps) => {
      const group = await createGroup();
      const [animal, otherAnimal] = [await createAnimal(group), await createAnimal(group)];
      const routine = await createRoutine(group, [animal, otherAnimal], { startDate: addDays(TODAY, -20) });
      await createCompletion(group.owner, routine, animal, { dueDate: addDays(TODAY, -3) });
      await createVaccine(group, animal, addDays(TODAY, -5));
      await createVaccine(group, otherAnimal, addDays(TODAY, -5));
      await createNote(group, animal);
      const initialRecords = await fetchRecords(group);

      const periodIds = [randomUUID()];
      for (const { shouldArchive, daysAgo } of steps) {
        const date = addDays(TODAY, -daysAgo);
        if (shouldArchive) periodIds.push(...(await archiveAnimals(group, [animal], { date })));
        else await unarchiveAnimals(group, periodIds, { date });
      }

      const records = await fetchRecords(group);
      expect({ ...records, archivePeriods: null }).toEqual({ ...initialRecords, archivePeriods: null });
      expect(listDueDates(records, otherAnimal)).toEqual(listDueDates(initialRecords, otherAnimal));
      expect(getOpenArchivePeriod(records, animal.id) !== undefined).toBe(steps.at(-1).shouldArchive);
    },
  );
  await fc.assert(property, { seed: 20270113, numRuns: 25 });
}, 120_000);
