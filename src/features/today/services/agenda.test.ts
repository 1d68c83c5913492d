import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { buildAgenda } from './agenda';
import { getLateness } from './agendaLabels';
import { NO_FILTER } from './agendaTasks';

const TODAY = '2027-01-13';

function listRows({ records }, options = {}) {
  const defaults = {
    date: TODAY,
    today: TODAY,
    timezone: 'UTC',
    filter: NO_FILTER,
    expandedKeys: new Set(),
    settledCompletions: records.routineCompletionsByDate,
  };
  return buildAgenda(records, { ...defaults, ...options }).rows;
}

function describeRows(builder, options = {}) {
  return listRows(builder, options).map((row) =>
    row.type === 'section' ? `${row.section} ${row.itemCount}` : `${row.type} ${row.occurrence.title}`,
  );
}

const addHerd = (builder, count, fields = {}) =>
  Array.from({ length: count }, (_, index) => builder.addAnimal({ name: `Hen ${index}`, ...fields }));

test('overdue comes first, oldest first; then health items; then routines by time; then done', () => {
  const builder = new RecordBuilder();
  const animal = builder.addAnimal();
  builder.addRoutine([animal], { title: 'Dinner', startDate: '2027-01-12', times: ['18:00'] });
  builder.addRoutine([animal], { title: 'Lunch', startDate: TODAY, times: ['12:00'] });
  builder.addCompletion(
    builder.addRoutine([animal], { title: 'Breakfast', startDate: TODAY }),
    animal,
    TODAY,
  );
  builder.addHealthEntry(animal, { title: 'Rabies', date: '2026-01-01', nextDueDate: '2027-01-01' });
  builder.addHealthEntry(animal, { title: 'Worming', date: '2026-01-01', nextDueDate: TODAY });

  expect(describeRows(builder)).toEqual([
    'overdue 2',
    'item Rabies',
    'item Dinner',
    'due 3',
    'item Worming',
    'item Lunch',
    'item Dinner',
    'done 1',
    'item Breakfast',
  ]);
});

test.each([
  [3, ['due 3', 'item Feed', 'item Feed', 'item Feed']],
  [4, ['due 4', 'group Feed']],
])('a routine for %i animals gives the rows %j', (animalCount, expectedRows) => {
  const builder = new RecordBuilder();
  builder.addRoutine(addHerd(builder, animalCount), { startDate: TODAY });
  expect(describeRows(builder)).toEqual(expectedRows);
});

test.each([
  ['2027-01-11', ['overdue 2', 'item Feed', 'item Feed']],
  ['2027-01-10', ['overdue 3', 'backlog Feed']],
])('a routine missed since %s gives the overdue rows %j', (startDate, expectedRows) => {
  const builder = new RecordBuilder();
  builder.addRoutine([builder.addAnimal()], { startDate });
  expect(describeRows(builder).slice(0, -2)).toEqual(expectedRows);
});

test('a week unchecked on a 300-animal farm shows the late vaccine and three collapsed rows', () => {
  const builder = new RecordBuilder();
  const herd = addHerd(builder, 300);
  for (const title of ['Feed', 'Milk', 'Water']) builder.addRoutine(herd, { title, startDate: '2027-01-06' });
  builder.addHealthEntry(herd[0], { date: '2025-06-27', nextDueDate: '2026-06-27' });
  expect(describeRows(builder).slice(0, 6)).toEqual([
    'overdue 6301',
    'item Rabies',
    'backlog Feed',
    'backlog Milk',
    'backlog Water',
    'due 900',
  ]);
});

test('an expanded group lists its open animals', () => {
  const builder = new RecordBuilder();
  const herd = addHerd(builder, 4);
  builder.addCompletion(builder.addRoutine(herd, { startDate: TODAY }), herd[0], TODAY);
  const rows = listRows(builder, { expandedKeys: new Set([listRows(builder)[1].key]) });
  expect(rows.filter(({ isInGroup }) => isInGroup).map(({ animal }) => animal.name)).toEqual([
    'Hen 1',
    'Hen 2',
    'Hen 3',
  ]);
});

test('a row keeps its position until its completion has settled', () => {
  const builder = new RecordBuilder();
  const herd = addHerd(builder, 2);
  const routine = builder.addRoutine(herd, { startDate: TODAY });
  const expectedKeys = listRows(builder).map(({ key }) => key);
  const settledCompletions = builder.records.routineCompletionsByDate;
  builder.addCompletion(routine, herd[0], TODAY);
  expect(listRows(builder, { settledCompletions }).map(({ key }) => key)).toEqual(expectedKeys);
});

test.each([{ species: 'goat' }, { location: 'Top barn' }])(
  'the filter %j keeps only matching animals',
  (filter) => {
    const builder = new RecordBuilder();
    builder.addRoutine(
      [builder.addAnimal(), builder.addAnimal({ name: 'Clover', species: 'Goat', location: 'Top barn' })],
      { startDate: TODAY },
    );
    expect(listRows(builder, { filter: { ...NO_FILTER, ...filter } }).slice(1)).toMatchObject([
      { animal: { name: 'Clover' } },
    ]);
  },
);

test.each([
  [{ date: TODAY, timeOfDay: '08:59' }, undefined],
  [{ date: TODAY, timeOfDay: '11:30' }, '3 h late'],
  [{ date: '2027-01-14', timeOfDay: '00:30' }, '1 day late'],
])('at %j an 08:00 item is %s', (now, expectedLabel) => {
  expect(getLateness({ kind: 'routine', dueDate: TODAY, timeSlot: { timeOfDay: '08:00' } }, now)?.label).toBe(
    expectedLabel,
  );
});
