import { describeConflict, summarizeConflicts } from './conflictLabels';

const LOCAL_DAY = { today: '2027-01-13', timezone: 'UTC' };

const buildConflict = (fields = {}) => ({
  status: 'done',
  completedByName: 'Sam',
  completedAt: '2027-01-13T07:04:00Z',
  ownStatus: 'done',
  ownCompletedAt: '2027-01-13T07:20:00Z',
  ownNote: '',
  ...fields,
});

test.each([
  [{}, 'Already done by Sam at 07:04. You also marked it at 07:20.'],
  [{ status: 'skipped' }, 'Already skipped by Sam at 07:04. You marked it done at 07:20.'],
  [
    { completedAt: '2027-01-12T19:10:00Z' },
    'Already done by Sam yesterday at 19:10. You also marked it at 07:20.',
  ],
  [{ ownNote: '2 units' }, 'Already done by Sam at 07:04. You also marked it at 07:20. Your note: 2 units'],
])('a conflict with %j reads %j', (fields, expectedText) => {
  expect(describeConflict(buildConflict(fields), LOCAL_DAY)).toBe(expectedText);
});

test.each([
  [['Sam', 'Sam'], '2 items that you checked off were already done by Sam.'],
  [['Sam', 'Jo', 'Sam'], '3 items that you checked off were already done by Sam and Jo.'],
  [['Sam', 'Jo', 'Kim'], '3 items that you checked off were already done by others.'],
])('conflicts with %j are summarized as %j', (names, expectedText) => {
  expect(summarizeConflicts(names.map((completedByName) => buildConflict({ completedByName })))).toBe(
    expectedText,
  );
});
