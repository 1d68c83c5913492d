import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { countCorrectedOverdueItems, countNewRoutineOverdueItems } from './overdueCounts';
import { createBlankFormValues } from './routineForm';

const TODAY = '2027-01-13';

test.each([
  [TODAY, 0],
  ['2027-01-10', 6],
  ['2026-01-01', 60],
])('a new daily routine for two animals from %s has %i overdue items', (startDate, expectedCount) => {
  const values = { ...createBlankFormValues(TODAY, 'slot'), animalIds: ['pip', 'bo'], startDate };
  expect(countNewRoutineOverdueItems(values, TODAY)).toBe(expectedCount);
});

test('a corrected start date counts earlier days by the first revision', () => {
  const builder = new RecordBuilder();
  const { id } = builder.addRoutine([builder.addAnimal()], { startDate: TODAY });
  builder.updateRoutine({ id }, TODAY, { recurrence: 'weekly', weekdays: [1] });
  const routine = builder.records.routines.get(id);
  expect(countCorrectedOverdueItems(builder.records, routine, '2027-01-10', TODAY)).toBe(3);
});
