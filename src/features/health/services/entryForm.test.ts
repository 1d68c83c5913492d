import { randomUUID } from 'node:crypto';

import { RecordBuilder } from '../../../../server/test/recordBuilders';
import {
  createBlankValues,
  createEntryFormSchema,
  createRepeatValues,
  toEntryFields,
  toEntryFormValues,
} from './entryForm';
import { buildCheckOffWrites, buildUpdateWrites } from './entryWrites';
import { suggestTitles } from './titleSuggestions';

const TODAY = '2027-01-13';

function buildEntry(fields, builder = new RecordBuilder()) {
  return builder.addHealthEntry(builder.addAnimal(), { date: '2026-01-09', ...fields });
}

const buildValues = (fields) => ({ ...createBlankValues([randomUUID()], 'vaccine', TODAY), ...fields });

test.each([
  ['title', { title: ' ' }],
  ['date', { title: 'Rabies', date: '2027-01-14' }],
  ['nextDueDate', { title: 'Rabies', nextDueDate: '2027-01-12' }],
  ['animalIds', { title: 'Rabies', animalIds: [] }],
  ['weight', { type: 'weight', weight: '' }],
  ['weight', { type: 'weight', weight: '0' }],
  ['weight', { type: 'weight', weight: '2000,1' }],
])('the form reports %s for %j', (expectedField, fields) => {
  const { error } = createEntryFormSchema(TODAY, 'kg', '').safeParse(buildValues(fields));
  expect(error.issues.map(({ path }) => path[0])).toEqual([expectedField]);
});

test('a stored weight of 1 g stays valid when shown in pounds', () => {
  const values = toEntryFormValues(buildEntry({ type: 'weight', title: '', weightKg: 0.001 }), 'lb');
  expect(createEntryFormSchema(TODAY, 'lb', values.weight).safeParse(values).success).toBe(true);
});

test('fields typed under another type are not saved', () => {
  const values = buildValues({ type: 'weight', weight: '4,25', title: 'Rabies', nextDueDate: '2028-01-13' });
  expect(toEntryFields(values, 'kg')).toMatchObject({ weightKg: 4.25, title: '', nextDueDate: null });
});

test('editing the notes in pounds does not round the stored weight', () => {
  const entry = buildEntry({ type: 'weight', title: '', weightKg: 31.4 });
  const [write] = buildUpdateWrites(entry, { ...toEntryFormValues(entry, 'lb'), notes: 'Wet coat' }, 'lb');
  expect(write.payload).toEqual({ id: entry.id, changes: { notes: 'Wet coat' } });
});

test.each([
  ['2023-06-01', '2024-06-01', '2028-01-13'],
  ['2026-08-31', '2026-11-30', '2027-04-13'],
  ['2026-12-01', '2026-12-22', '2027-02-03'],
  ['2026-12-01', '2026-12-01', null],
])('an entry from %s, due %s, is next suggested for %s', (date, nextDueDate, expectedDate) => {
  expect(createRepeatValues([buildEntry({ date, nextDueDate })], TODAY).nextDueDate).toBe(expectedDate);
});

test('a dose is not suggested for animals that had different doses', () => {
  expect(createRepeatValues([buildEntry({ dose: '1 ml' }), buildEntry({ dose: '3 ml' })], TODAY).dose).toBe(
    '',
  );
});

test('checking off many items with the longest notes keeps each request under 1 MB', () => {
  const entries = Array.from({ length: 60 }, () => buildEntry({ nextDueDate: TODAY }));
  const followUp = toEntryFields(buildValues({ title: 'Rabies', notes: '猫'.repeat(10_000) }), 'kg');
  const writes = buildCheckOffWrites(entries, {
    completedAt: `${TODAY}T12:00:00Z`,
    followUp,
    createId: randomUUID,
  });
  const byteCounts = writes.map((write) => Buffer.byteLength(JSON.stringify(write)));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test("titles are suggested from the group's entries of that type, the most used first", () => {
  const builder = new RecordBuilder();
  for (const title of ['Lepto booster', 'Rabies booster', 'rabies booster', 'Parvo'])
    buildEntry({ title }, builder);
  buildEntry({ type: 'vetVisit', title: 'Booster visit' }, builder);
  expect(suggestTitles(builder.records.healthEntries, 'vaccine', 'BOOST')).toEqual([
    'Rabies booster',
    'Lepto booster',
  ]);
});
