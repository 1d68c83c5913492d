import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { countByFilterValue, filterArchivedAnimals, listArchivedAnimals } from './archivedAnimals';

const builder = new RecordBuilder();
for (const [name, period] of Object.entries({
  Ada: { startDate: '2025-03-01', reason: 'sold' },
  Bea: { startDate: '2026-07-01', reason: 'sold' },
  Cleo: { startDate: '2026-02-01', reason: null },
  Dot: { startDate: '2026-08-01', endDate: '2026-09-01', reason: 'lost' },
})) {
  builder.addArchivePeriod(builder.addAnimal({ name }), period);
}
const { records } = builder;
const animals = listArchivedAnimals(records);

test('lists the newest first, without animals that came back', () => {
  expect(animals.map(({ name }) => name)).toEqual(['Bea', 'Cleo', 'Ada']);
});

test.each([
  [{ reason: 'sold', year: null }, ['Bea', 'Ada']],
  [{ reason: 'sold', year: '2025' }, ['Ada']],
  [{ reason: 'other', year: null }, ['Cleo']],
])('filters by %j', (filter, expectedNames) => {
  expect(filterArchivedAnimals(records, animals, filter).map(({ name }) => name)).toEqual(expectedNames);
});

test('counts each reason within the chosen year', () => {
  const counts = countByFilterValue(records, animals, { reason: 'sold', year: '2026' }, 'reason');
  expect(Object.fromEntries(counts)).toEqual({ sold: 1, other: 1 });
});
