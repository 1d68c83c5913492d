import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { getArchiveEffects, getUnarchiveEffects } from './archiveEffects';
import { describeArchiveEffects } from './effectLabels';

const TODAY = '2027-01-13';

function createScenario() {
  const builder = new RecordBuilder();
  const [olive, pepper] = ['Olive', 'Pepper'].map((name) => builder.addAnimal({ name }));
  const listLines = (reason = null) =>
    describeArchiveEffects(getArchiveEffects(builder.records, [olive], TODAY), [olive], reason).map(
      ({ text }) => text,
    );
  return { builder, olive, pepper, listLines };
}

test('says what pauses, stops, leaves Today and stays', () => {
  const { builder, olive, pepper, listLines } = createScenario();
  builder.addRoutine([olive, pepper], { startDate: '2027-01-11' });
  builder.addRoutine([olive], { startDate: TODAY, title: 'Eye drops' });
  builder.addHealthEntry(olive, { date: '2026-06-01', nextDueDate: '2027-06-01' });
  expect(listLines()).toEqual([
    '2 routines pause for Olive only',
    '1 vaccine reminder stops',
    '2 overdue items leave Today',
    'History, photos and documents stay',
  ]);
});

test('a routine is not shared with an animal that is archived', () => {
  const { builder, olive, pepper, listLines } = createScenario();
  builder.addRoutine([olive, pepper], { startDate: TODAY });
  builder.addArchivePeriod(pepper, { startDate: TODAY });
  expect(listLines()[0]).toBe('1 routine pauses');
});

test('after a death, routines stop instead of pausing', () => {
  const { builder, olive, listLines } = createScenario();
  builder.addRoutine([olive], { startDate: TODAY });
  expect(listLines('died')[0]).toBe('1 routine stops');
});

test('a routine that ended during the archive does not resume', () => {
  const { builder, olive } = createScenario();
  builder.addRoutine([olive], { startDate: '2027-01-01', endDate: '2027-01-10' });
  builder.addArchivePeriod(olive, { startDate: '2027-01-01' });
  expect(getUnarchiveEffects(builder.records, [olive], TODAY).routines).toEqual([]);
});

test('unarchiving counts earlier missed care and passed health dates, but no archived day', () => {
  const { builder, olive } = createScenario();
  builder.addRoutine([olive], { startDate: '2027-01-02' });
  builder.addHealthEntry(olive, { date: '2026-01-08', nextDueDate: '2027-01-08' });
  builder.addArchivePeriod(olive, { startDate: '2027-01-03' });
  expect(getUnarchiveEffects(builder.records, [olive], TODAY).overdueCount).toBe(2);
});
