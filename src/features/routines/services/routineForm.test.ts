import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { getInitialFormValues } from './initialFormValues';
import {
  buildCreationWrites,
  buildUpdateWrites,
  createBlankFormValues,
  createRoutineFormSchema,
  toRoutineSettings,
} from './routineForm';

const TODAY = '2027-01-13';
const VALUES = { ...createBlankFormValues(TODAY, 'slot'), title: 'Feed', animalIds: ['pip'] };
const createId = () => 'revision';

function listUpdates(changes) {
  return buildUpdateWrites('routine', VALUES, { ...VALUES, ...changes }, createId).map(
    ({ payload }: any) => payload.changes,
  );
}

test('an edit sends only the changed fields', () => {
  expect(listUpdates({ title: 'Breakfast' })).toEqual([{ title: 'Breakfast', revisionId: 'revision' }]);
});

test('an unchanged form sends nothing', () => {
  expect(listUpdates({})).toEqual([]);
});

test('new start and end dates are sent apart from the other changes', () => {
  expect(listUpdates({ title: 'Breakfast', startDate: '2027-01-10', endDate: '2027-01-11' })).toEqual([
    { startDate: '2027-01-10', endDate: '2027-01-11', revisionId: 'revision' },
    { title: 'Breakfast', revisionId: 'revision' },
  ]);
});

test('animals over the batch limit are added by a second write', () => {
  const animalIds = Array.from({ length: 1_001 }, (_, index) => `animal-${index}`);
  expect(buildCreationWrites('routine', { ...VALUES, animalIds }, createId)).toMatchObject([
    { kind: 'createRoutine', payload: { animalIds: animalIds.slice(0, 1_000) } },
    { kind: 'updateRoutine', payload: { changes: { addAnimalIds: ['animal-1000'] } } },
  ]);
});

test('an interval of 3 weeks is stored as 21 days', () => {
  const values = { ...VALUES, recurrence: 'everyNDays', intervalCount: '3', intervalUnit: 'weeks' } as const;
  expect(toRoutineSettings(values).intervalDays).toBe(21);
});

test.each([
  [21, { intervalCount: '3', intervalUnit: 'weeks' }],
  [10, { intervalCount: '10', intervalUnit: 'days' }],
])('a stored interval of %i days opens as %j', (intervalDays, expectedValues) => {
  const builder = new RecordBuilder();
  const { id } = builder.addRoutine([], { startDate: TODAY, recurrence: 'everyNDays', intervalDays });
  expect(getInitialFormValues(builder.records, { routineId: id }, TODAY, createId)).toMatchObject(
    expectedValues,
  );
});

test.each([
  ['', 'days', 'Enter a whole number from 1 to 365.'],
  ['1.5', 'days', 'Enter a whole number from 1 to 365.'],
  ['53', 'weeks', 'Enter a whole number from 1 to 52.'],
])('an interval of "%s" %s is refused', (intervalCount, intervalUnit, expectedMessage) => {
  const values = { ...VALUES, recurrence: 'everyNDays', intervalCount, intervalUnit };
  expect(createRoutineFormSchema(false).safeParse(values).error.issues).toMatchObject([
    { path: ['intervalCount'], message: expectedMessage },
  ]);
});
