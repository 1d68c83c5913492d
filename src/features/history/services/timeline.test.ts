import { listDates } from '@domain/dates';

import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { listHistoryEvents } from './historyEvents';
import { buildTimeline } from './timeline';
import { countDaysInCare, describeTimelineItem } from './timelineLabels';

function createScenario(careDates = []) {
  const builder = new RecordBuilder();
  const animal = builder.addAnimal({ createdAt: '2026-12-01T10:00:00.000Z' });
  const routine = builder.addRoutine([animal], { startDate: '2026-12-01', instructions: '2 units' });
  for (const date of careDates) builder.addCompletion(routine, animal, date);

  function listLabels(options = {}) {
    const { records } = builder;
    const events = listHistoryEvents(records, animal, builder.lists.completions ?? [], 'UTC');
    const context = { records, groupName: 'Home', weightUnit: 'kg', timezone: 'UTC' };
    return buildTimeline(events, { filter: 'All', fromDate: null, expandedRunKeys: [], ...options }).map(
      (row) => (row.type === 'month' ? { title: row.month } : describeTimelineItem(row.item, context)),
    );
  }
  return {
    builder,
    animal,
    routine,
    listLabels,
    listTitles: (options?) => listLabels(options).map(({ title }) => title),
  };
}

test("a month's care is one run, at the position of its newest item", () => {
  const { builder, animal, listTitles } = createScenario(listDates('2026-12-29', '2027-01-12'));
  builder.addHealthEntry(animal, { date: '2027-01-06' });
  expect(listTitles()).toEqual([
    '2027-01',
    '12 care tasks done',
    'Rabies',
    '2026-12',
    '3 care tasks done',
    'Added to Home',
  ]);
});

test('an expanded run lists its items', () => {
  const { listTitles } = createScenario(['2027-01-01', '2027-01-02']);
  expect(listTitles({ filter: 'Care', expandedRunKeys: ['2027-01/care/0'] })).toEqual([
    '2027-01',
    '2 care tasks done',
    'Feed · 2 units',
    'Feed · 2 units',
  ]);
});

test('a skipped item is not counted as done', () => {
  const { builder, animal, routine, listLabels } = createScenario(['2027-01-01']);
  builder.addCompletion(routine, animal, '2027-01-02', { status: 'skipped' });
  expect(listLabels()[1]).toMatchObject({
    title: '1 care task done',
    subtitle: expect.stringContaining('1 skipped'),
  });
});

test('an archive period splits a run, and care on its first and last date stays outside it', () => {
  const { builder, animal, listTitles } = createScenario([
    '2027-01-01',
    '2027-01-02',
    '2027-01-09',
    '2027-01-10',
    '2027-01-11',
  ]);
  builder.addArchivePeriod(animal, { startDate: '2027-01-02', endDate: '2027-01-09', reason: 'adopted' });
  expect(listTitles({ fromDate: '2027-01-01' })).toEqual([
    '2027-01',
    '3 care tasks done',
    'Back after 7 days',
    'Adopted',
    '2 care tasks done',
  ]);
});

test('periods that start and end on one date stay in order', () => {
  const { builder, animal, listTitles } = createScenario();
  builder.addArchivePeriod(animal, { startDate: '2027-01-05', reason: 'died' });
  builder.addArchivePeriod(animal, { startDate: '2027-01-05', endDate: '2027-01-05', reason: 'lost' });
  builder.addArchivePeriod(animal, { startDate: '2027-01-04', endDate: '2027-01-05', reason: 'adopted' });
  expect(listTitles({ filter: 'Archive' })).toEqual([
    '2027-01',
    'Died',
    'Back the same day',
    'Lost',
    'Back after 1 day',
    'Adopted',
  ]);
});

test('an item shows the instructions that applied when it was checked off', () => {
  const { builder, routine, listLabels } = createScenario(['2027-01-05']);
  builder.updateRoutine(routine, '2027-01-05', { title: 'Insulin', instructions: '3 units' });
  expect(listLabels()[1]).toMatchObject({ title: 'Feed · 2 units' });
});

test('a weight is compared with the previous weight, not the previous entry', () => {
  const { builder, animal, listLabels } = createScenario();
  builder.addHealthEntry(animal, { type: 'weight', date: '2027-01-01', weightKg: 3.6 });
  builder.addHealthEntry(animal, { date: '2027-01-02' });
  builder.addHealthEntry(animal, { type: 'weight', date: '2027-01-03', weightKg: 3.8 });
  expect(listLabels()[1]).toMatchObject({ title: '3.8 kg', subtitle: expect.stringContaining('Up 200 g') });
});

test('the days in care leave out every archive period', () => {
  const periods = [
    { startDate: '2026-12-25', endDate: '2027-01-03' },
    { startDate: '2027-01-10', endDate: null },
  ];
  expect(countDaysInCare(periods, '2027-01-01', '2027-01-20')).toBe(7);
});

test('a document appears under Documents, in the month of its upload', () => {
  const { builder, animal, listTitles } = createScenario(['2027-01-05']);
  const file = { fileName: 'Adoption form.pdf', sizeBytes: 412_000, uploadedAt: '2026-12-13T10:00:00.000Z' };
  builder.add('documents', { id: 'document', animalId: animal.id, uploadedBy: null, ...file });
  expect(listTitles({ filter: 'Documents' })).toEqual(['2026-12', 'Adoption form.pdf']);
});

test('a note by a deleted account shows "Former member"', () => {
  const { builder, animal, listLabels } = createScenario();
  const timestamps = { createdAt: '2026-12-09T10:00:00.000Z', updatedAt: '2026-12-09T10:00:00.000Z' };
  builder.add('animalNotes', {
    id: 'note',
    animalId: animal.id,
    date: '2026-12-09',
    text: 'Shy',
    createdBy: null,
    ...timestamps,
  });
  expect(listLabels({ filter: 'Notes' })[1].subtitle).toContain('Former member');
});
