import { createShiftFormSchema, getBlankFormValues, getMovedEndTime, toPeriod } from './shiftForm';

const NIGHT_TIMES = { startTime: '22:00', endTime: '06:00' };

function listInvalidFields(values, filledCount = 0) {
  const schema = createShiftFormSchema('Europe/Berlin', filledCount);
  const { error } = schema.safeParse({ ...getBlankFormValues('2027-03-28'), ...values });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test('an end time before the start time is on the next day', () => {
  expect(toPeriod({ date: '2027-01-31', ...NIGHT_TIMES }, 'UTC').end).toBe('2027-02-01T06:00:00.000Z');
});

test('a night shift across a daylight saving change keeps its wall-clock times', () => {
  expect(toPeriod({ date: '2027-03-27', ...NIGHT_TIMES }, 'Europe/Berlin')).toEqual({
    start: '2027-03-27T21:00:00.000Z',
    end: '2027-03-28T04:00:00.000Z',
  });
});

test.each([
  ['23:00', '07:00'],
  ['01:30', '09:30'],
])('moving the start of an 8-hour shift to %s moves its end to %s', (startTime, expectedEndTime) => {
  expect(getMovedEndTime({ date: '2027-01-13', ...NIGHT_TIMES }, startTime)).toBe(expectedEndTime);
});

test.each([
  [{ slotsNeeded: '50' }, []],
  [{ slotsNeeded: '51' }, ['slotsNeeded']],
  [{ slotsNeeded: '' }, ['slotsNeeded']],
  [{ weekCount: '13' }, []],
  [{ weekCount: '13', isRepeated: true }, ['weekCount']],
  [{ startTime: '09:00', endTime: '09:00' }, ['endTime']],
  [{ startTime: '02:30', endTime: '03:15' }, ['endTime']],
])('the form values %j have the invalid fields %j', (values, expectedFields) => {
  expect(listInvalidFields(values)).toEqual(expectedFields);
});

test('the form refuses fewer slots than are filled', () => {
  expect(listInvalidFields({ slotsNeeded: '2' }, 3)).toEqual(['slotsNeeded']);
});
