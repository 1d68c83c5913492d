import { addDays } from '@domain/dates';

import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { planReminders } from './planReminders';

const TODAY = '2027-01-13';
const TOMORROW = '2027-01-14';

const toGroup = ({ records }, groupName = 'Home') => ({ groupId: groupName, groupName, records });

function createPlan(builder, { now = `${TODAY}T06:00:00Z`, ...overrides } = {}) {
  return planReminders({
    groups: [toGroup(builder)],
    morningTime: '07:00',
    routineIds: [],
    pushNotifications: [],
    pendingIds: new Set(),
    now: new Date(now),
    timezone: 'UTC',
    formatTime: (timeOfDay) => timeOfDay,
    ...overrides,
  });
}

function createDailyRoutine(settings = {}, names = ['Pip']) {
  const builder = new RecordBuilder();
  const animals = names.map((name) => builder.addAnimal({ name }));
  return { builder, animals, routine: builder.addRoutine(animals, { startDate: TODAY, ...settings }) };
}

function createVaccine(nextDueDate) {
  const builder = new RecordBuilder();
  builder.addHealthEntry(builder.addAnimal(), { date: '2026-01-01', nextDueDate });
  return builder;
}

const listOfKind = (plan, kind) => plan.filter(({ id }) => id.startsWith(`${kind}/`));

describe('the morning reminder', () => {
  test("counts the day's routine and health items", () => {
    const { builder, animals } = createDailyRoutine({ times: ['08:00', '18:00'] });
    builder.addHealthEntry(animals[0], { date: '2026-01-13', nextDueDate: TODAY });
    expect(createPlan(builder)[0]).toMatchObject({
      title: '3 care items due today',
      body: 'Rabies and Feed',
      deliverAt: `${TODAY}T07:00:00.000Z`,
    });
  });

  test('skips days with nothing due', () => {
    const { builder } = createDailyRoutine({ recurrence: 'monthly' });
    expect(createPlan(builder).map(({ localTime }) => localTime.date)).toEqual([
      TODAY,
      '2027-02-13',
      '2027-03-13',
    ]);
  });

  test('counts overdue items', () => {
    const { builder } = createDailyRoutine({ startDate: addDays(TODAY, -2) });
    expect(createPlan(builder)[0]).toMatchObject({
      title: '3 care items due today',
      body: 'Feed · 2 overdue',
    });
  });

  test("counts tonight's dose in tomorrow's reminder only once its time has passed", () => {
    const { builder } = createDailyRoutine({ times: ['19:00'] });
    expect(createPlan(builder, { now: `${TODAY}T18:00:00Z` })[0].title).toBe('1 care item due today');
    expect(createPlan(builder, { now: `${TODAY}T20:00:00Z` })[0].title).toBe('2 care items due today');
  });

  test('repeats for a vaccine that stays open', () => {
    expect(createPlan(createVaccine(TOMORROW)).slice(0, 2)).toMatchObject([
      { deliverAt: `${TOMORROW}T07:00:00.000Z`, body: 'Rabies' },
      { deliverAt: '2027-01-15T07:00:00.000Z', body: 'Rabies · 1 overdue' },
    ]);
  });

  test('covers a vaccine due in a year', () => {
    expect(createPlan(createVaccine('2028-01-13'))).toMatchObject([
      { deliverAt: '2028-01-13T07:00:00.000Z' },
    ]);
  });

  test('is one notification across groups', () => {
    const home = createDailyRoutine().builder;
    const groups = [toGroup(home), toGroup(createDailyRoutine({}, ['Clover', 'Fern']).builder, 'Hill Farm')];
    expect(createPlan(home, { groups })[0]).toMatchObject({
      title: '3 care items due today',
      body: 'Home: 1 · Hill Farm: 2',
    });
  });

  test('stays at 07:00 in Berlin across the daylight saving change', () => {
    const { builder } = createDailyRoutine({ startDate: '2027-03-27', endDate: '2027-03-29' });
    const plan = createPlan(builder, { now: '2027-03-27T00:00:00Z', timezone: 'Europe/Berlin' });
    expect(plan.map(({ deliverAt }) => deliverAt)).toEqual([
      '2027-03-27T06:00:00.000Z',
      '2027-03-28T05:00:00.000Z',
      '2027-03-29T05:00:00.000Z',
    ]);
  });

  test('arrives once, at 08:30, when the time changes from 07:00 at 06:00', () => {
    const { builder } = createDailyRoutine({ endDate: TODAY });
    const pendingIds = new Set(createPlan(builder).map(({ id }) => id));
    expect(createPlan(builder, { morningTime: '08:30', pendingIds })).toMatchObject([
      { deliverAt: `${TODAY}T08:30:00.000Z` },
    ]);
  });

  test('stays planned after its time only while it is still pending', () => {
    const { builder } = createDailyRoutine({ endDate: TODAY });
    const plan = createPlan(builder);
    const now = `${TODAY}T07:30:00Z`;
    expect(createPlan(builder, { now, pendingIds: new Set([plan[0].id]) })).toEqual(plan);
    expect(createPlan(builder, { now })).toEqual([]);
  });

  test('counts 1 after one of two animals on a routine is archived at 20:00', () => {
    const { builder, animals } = createDailyRoutine({ times: ['21:00'] }, ['Pip', 'Duke']);
    builder.addArchivePeriod(animals[1], { startDate: TODAY });
    expect(createPlan(builder, { now: `${TODAY}T20:00:00Z` })[0]).toMatchObject({
      title: '1 care item due today',
      deliverAt: `${TOMORROW}T07:00:00.000Z`,
    });
  });

  test('is absent when turned off', () => {
    expect(createPlan(createDailyRoutine().builder, { morningTime: null })).toEqual([]);
  });
});

describe('a routine reminder', () => {
  const listRoutineReminders = ({ builder, routine }) =>
    listOfKind(createPlan(builder, { routineIds: [routine.id] }), 'routine');

  test("arrives at each of the routine's times", () => {
    const settings = { title: 'Insulin', instructions: '2 units', times: ['07:30', '19:00'], endDate: TODAY };
    expect(listRoutineReminders(createDailyRoutine(settings))).toMatchObject([
      { title: 'Insulin at 07:30', body: 'Pip · 2 units', deliverAt: `${TODAY}T07:30:00.000Z` },
      { title: 'Insulin at 19:00', body: 'Pip · 2 units', deliverAt: `${TODAY}T19:00:00.000Z` },
    ]);
  });

  test('is absent unless it is turned on', () => {
    expect(listOfKind(createPlan(createDailyRoutine().builder), 'routine')).toEqual([]);
  });

  test('names only the animals that are still open', () => {
    const scenario = createDailyRoutine({ endDate: TODAY }, ['Pip', 'Duke']);
    scenario.builder.addCompletion(scenario.routine, scenario.animals[0], TODAY);
    expect(listRoutineReminders(scenario)).toMatchObject([{ body: 'Duke' }]);
  });

  test('is withdrawn once the item is checked', () => {
    const scenario = createDailyRoutine({ endDate: TODAY });
    scenario.builder.addCompletion(scenario.routine, scenario.animals[0], TODAY);
    expect(listRoutineReminders(scenario)).toEqual([]);
  });
});

test('an archived animal has no reminders', () => {
  const { builder, animals, routine } = createDailyRoutine({ startDate: '2027-01-01' });
  builder.addHealthEntry(animals[0], { date: '2026-01-13', nextDueDate: TOMORROW });
  builder.addArchivePeriod(animals[0], { startDate: TODAY });
  expect(createPlan(builder, { routineIds: [routine.id] })).toEqual([]);
});

test('a paused routine has no reminders', () => {
  const { builder, routine } = createDailyRoutine();
  builder.updateRoutine(routine, TODAY, { active: false });
  expect(createPlan(builder, { routineIds: [routine.id] })).toEqual([]);
});

test.each([
  { messageCount: 0, expectedCounts: { morning: 30, push: 0, routine: 30 } },
  { messageCount: 4, expectedCounts: { morning: 30, push: 4, routine: 26 } },
  { messageCount: 100, expectedCounts: { morning: 30, push: 20, routine: 10 } },
])('the limit of 60 is shared with $messageCount shift messages', ({ messageCount, expectedCounts }) => {
  const { builder, routine } = createDailyRoutine({ times: ['08:00', '12:00', '18:00'] });
  const pushNotifications = Array.from({ length: messageCount }, (_, index) => ({
    id: `push/${index}`,
    deliverAt: `${addDays(TODAY, index)}T12:00:00.000Z`,
  }));
  const plan = createPlan(builder, { routineIds: [routine.id], pushNotifications });
  const counts = Object.keys(expectedCounts).map((kind) => [kind, listOfKind(plan, kind).length]);
  expect(Object.fromEntries(counts)).toEqual(expectedCounts);
});
