import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { resolveCitations } from './citations';

const TODAY = '2027-01-13';

function resolveRecords(builder, citedRecords) {
  const citedIds = citedRecords.map(({ id }) => id);
  return resolveCitations(citedIds, { records: builder.records, today: TODAY, weightUnit: 'lb' });
}

test("a weight opens its entry and shows the user's unit", () => {
  const builder = new RecordBuilder();
  const entry = builder.addHealthEntry(builder.addAnimal(), {
    type: 'weight',
    weightKg: 105.687,
    date: TODAY,
  });

  expect(resolveRecords(builder, [entry])).toMatchObject([
    { title: '233 lb', target: { screen: 'HealthEntryDetail', entryId: entry.id } },
  ]);
});

test("a note opens its animal's Notes tab", () => {
  const builder = new RecordBuilder();
  const animalId = builder.addAnimal().id;
  const note = builder.add('animalNotes', { id: 'note', animalId, date: TODAY, text: 'Ate well' });

  expect(resolveRecords(builder, [note])[0].target).toEqual({
    screen: 'AnimalDetail',
    animalId,
    tab: 'Notes',
  });
});

test('a routine names its animals and opens its own screen', () => {
  const builder = new RecordBuilder();
  const routine = builder.addRoutine([builder.addAnimal({ name: 'Duke' })], { startDate: TODAY });

  expect(resolveRecords(builder, [routine])).toMatchObject([
    { subtitle: 'Routine · Duke', target: { screen: 'RoutineDetail', routineId: routine.id } },
  ]);
});

test('a deleted routine says so and opens nothing', () => {
  const builder = new RecordBuilder();
  const { id } = builder.addRoutine([builder.addAnimal()], { startDate: TODAY });
  builder.add('routines', { id, startDate: TODAY, deletedAt: `${TODAY}T09:00:00.000Z` });

  expect(resolveRecords(builder, [{ id }])).toMatchObject([
    { title: 'This record was deleted', target: null },
  ]);
});
