import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { RecordBuilder } from '../../test/recordBuilders.ts';
import { getCareRecord } from './careDays.ts';
import { addDays, listDates } from './dates.ts';
import {
  countOpenItems,
  countOverdueItemsByAnimal,
  listOverdueRoutineTasks,
  listRoutineTasks,
} from './dueItems.ts';
import { getRoutinesById } from './schedule.ts';

function createScenario(routineFields) {
  const builder = new RecordBuilder();
  const animal = builder.addAnimal();
  return { builder, animal, routine: builder.addRoutine([animal], routineFields) };
}

const countOpenOn = ({ records }, date) => countOpenItems(listRoutineTasks(records, date));
const countOverdueOn = ({ records }, today) => countOpenItems(listOverdueRoutineTasks(records, today));

describe('overdue items', () => {
  test('reach back 30 days', () => {
    const { builder } = createScenario({ startDate: '2026-10-01' });
    expect(countOverdueOn(builder, '2027-01-13')).toBe(30);
  });

  test('exclude a skipped item', () => {
    const { builder, animal, routine } = createScenario({ startDate: '2027-01-12' });
    builder.addCompletion(routine, animal, '2027-01-12', { status: 'skipped' });
    expect(countOverdueOn(builder, '2027-01-13')).toBe(0);
  });

  test('exclude paused days', () => {
    const { builder, routine } = createScenario({ startDate: '2027-01-01' });
    builder.updateRoutine(routine, '2027-01-03', { active: false });
    builder.updateRoutine(routine, '2027-01-12', { active: true });
    expect(listOverdueRoutineTasks(builder.records, '2027-01-13').map(({ dueDate }) => dueDate)).toEqual([
      '2027-01-01',
      '2027-01-02',
      '2027-01-12',
    ]);
  });

  test("count towards an animal's badge together with health items", () => {
    const { builder, animal } = createScenario({ startDate: '2027-01-11' });
    builder.addHealthEntry(animal, { date: '2025-06-01', nextDueDate: '2026-06-01' });
    expect(countOverdueItemsByAnimal(builder.records, '2027-01-13').get(animal.id)).toBe(3);
  });
});

describe('editing a routine', () => {
  test('changing Mondays to daily creates no overdue items', () => {
    const { builder, animal, routine } = createScenario({
      startDate: '2027-01-04',
      recurrence: 'weekly',
      weekdays: [1],
    });
    for (const date of ['2027-01-04', '2027-01-11']) builder.addCompletion(routine, animal, date);
    builder.updateRoutine(routine, '2027-01-13', { recurrence: 'daily' });
    expect([countOverdueOn(builder, '2027-01-13'), countOpenOn(builder, '2027-01-13')]).toEqual([0, 1]);
  });

  test('changing the title keeps the interval', () => {
    const { builder, routine } = createScenario({
      startDate: '2027-01-01',
      recurrence: 'everyNDays',
      intervalDays: 10,
    });
    builder.updateRoutine(routine, '2027-01-05', { title: 'Worming' });
    expect(listDates('2027-01-05', '2027-01-20').filter((date) => countOpenOn(builder, date) > 0)).toEqual([
      '2027-01-11',
    ]);
  });

  describe("after today's dose of 2 units at 08:00, a change to 3 units at 09:00", () => {
    const { builder, animal, routine } = createScenario({ startDate: '2027-01-13', instructions: '2 units' });
    const completion = builder.addCompletion(routine, animal, '2027-01-13');
    builder.updateRoutine(routine, '2027-01-13', {
      instructions: '3 units',
      timeSlots: [{ id: randomUUID(), timeOfDay: '09:00' }],
    });

    test('does not reopen the dose', () => {
      expect(countOpenOn(builder, '2027-01-13')).toBe(0);
    });

    test('leaves 2 units in the history', () => {
      expect(builder.records.routineRevisions.get(completion.revisionId).instructions).toBe('2 units');
    });

    test('applies tomorrow', () => {
      expect(listRoutineTasks(builder.records, '2027-01-14')).toMatchObject([
        { revision: { instructions: '3 units' }, timeSlot: { timeOfDay: '09:00' } },
      ]);
    });
  });

  test('a time slot that is added before an unchanged time opens only itself', () => {
    const { builder, animal, routine } = createScenario({ startDate: '2027-01-13', times: ['19:00'] });
    builder.addCompletion(routine, animal, '2027-01-13');
    builder.updateRoutine(routine, '2027-01-13', {
      timeSlots: ['07:00', '19:00'].map((timeOfDay) => ({ id: randomUUID(), timeOfDay })),
    });
    expect(
      listRoutineTasks(builder.records, '2027-01-13').map(({ openAnimals }) => openAnimals.length),
    ).toEqual([1, 0]);
  });

  test('an animal that joins a 90-day-old twice-daily routine has 2 items today and none overdue', () => {
    const builder = new RecordBuilder();
    const routine = builder.addRoutine([], { startDate: '2026-10-15', times: ['07:00', '19:00'] });
    builder.updateRoutine(routine, '2027-01-13', { addAnimalIds: [builder.addAnimal().id] });
    expect([countOpenOn(builder, '2027-01-13'), countOverdueOn(builder, '2027-01-13')]).toEqual([2, 0]);
  });

  test('a corrected start date moves the first animals and the interval', () => {
    const { builder, routine } = createScenario({
      startDate: '2027-01-13',
      recurrence: 'everyNDays',
      intervalDays: 5,
    });
    builder.updateRoutine(routine, '2027-01-13', { startDate: '2027-01-10' });
    expect(listDates('2027-01-08', '2027-01-18').filter((date) => countOpenOn(builder, date) > 0)).toEqual([
      '2027-01-10',
      '2027-01-15',
    ]);
  });

  test('no sequence of edits, pauses or assignments changes an earlier date', () => {
    const editArbitrary = fc.record(
      {
        title: fc.constantFrom('Feed', 'Walk'),
        recurrence: fc.constantFrom('daily', 'weekly', 'everyNDays', 'monthly'),
        intervalDays: fc.integer({ min: 1, max: 9 }),
        timeSlots: fc
          .subarray(['06:00', '08:00', '20:00'], { minLength: 1 })
          .map((times) => times.map((timeOfDay) => ({ id: randomUUID(), timeOfDay }))),
        anchorDate: fc.constantFrom('2027-01-02', '2027-02-01'),
        endDate: fc.constantFrom(null, '2027-01-03', '2027-02-10'),
        active: fc.boolean(),
        resumeDate: fc.constantFrom(null, '2027-01-20'),
        effectiveDate: fc.constant('2026-12-01'),
        addedIndexes: fc.subarray([0, 1, 2]),
        removedIndexes: fc.subarray([0, 1, 2]),
      },
      { requiredKeys: [] },
    );

    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(6), editArbitrary), { minLength: 1, maxLength: 8 }), (steps) => {
        const builder = new RecordBuilder();
        const animals = ['Ash', 'Bo', 'Cy'].map((name) => builder.addAnimal({ name }));
        const routine = builder.addRoutine(animals.slice(0, 2), {
          startDate: '2027-01-01',
          weekdays: [1, 4],
          intervalDays: 2,
        });
        const toIds = (indexes = []) => indexes.map((index) => animals[index].id);
        let today = '2027-01-01';
        for (const [dayCount, { addedIndexes, removedIndexes, ...settings }] of steps) {
          today = addDays(today, dayCount);
          const listEarlierTasks = () =>
            listDates('2026-12-28', addDays(today, -1)).map((date) =>
              listRoutineTasks(builder.records, date),
            );
          const expectedTasks = listEarlierTasks();
          builder.updateRoutine(routine, today, {
            ...settings,
            addAnimalIds: toIds(addedIndexes),
            removeAnimalIds: toIds(removedIndexes),
          });
          expect(listEarlierTasks()).toEqual(expectedTasks);
        }
      }),
      { seed: 20270113, numRuns: 200 },
    );
  });
});

describe('getCareRecord', () => {
  const getRecord = ({ builder, routine, animal }) =>
    getCareRecord(builder.records, getRoutinesById(builder.records).get(routine.id), animal.id, '2027-01-13');

  test('gives each day the status of its worst time slot', () => {
    const scenario = createScenario({ startDate: '2027-01-10', times: ['07:00', '19:00'] });
    const { builder, routine, animal } = scenario;
    for (const date of listDates('2027-01-10', '2027-01-13')) builder.addCompletion(routine, animal, date);
    builder.addCompletion(routine, animal, '2027-01-10', { slotIndex: 1 });
    builder.addCompletion(routine, animal, '2027-01-11', { slotIndex: 1, status: 'skipped' });
    expect(
      getRecord(scenario)
        .days.slice(-5)
        .map(({ status }) => status),
    ).toEqual(['notDue', 'done', 'skipped', 'missed', 'open']);
  });

  test('counts 2 of 3 after one completion is unchecked', () => {
    const scenario = createScenario({ startDate: '2027-01-10' });
    const completions = listDates('2027-01-10', '2027-01-12').map((date) =>
      scenario.builder.addCompletion(scenario.routine, scenario.animal, date),
    );
    scenario.builder.remove('completions', completions[1]);
    expect(getRecord(scenario)).toMatchObject({ doneCount: 2, dueCount: 3 });
  });
});
