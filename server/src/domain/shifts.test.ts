import { describe, expect, test } from 'vitest';

import { countFilledSlots, getSignupStatus, listWeeklyPeriods } from './shifts.ts';

const TIMESTAMP = '2027-01-15T10:00:00.000Z';
const buildSignup = (fields = {}) => ({ cancelledAt: null, attendance: null, submittedAt: null, ...fields });

test.each([
  [{}, 'signedUp', 1],
  [{ attendance: 'attended' }, 'attended', 1],
  [{ submittedAt: TIMESTAMP }, 'completed', 1],
  [{ submittedAt: TIMESTAMP, attendance: 'attended' }, 'completed', 1],
  [{ submittedAt: TIMESTAMP, attendance: 'noShow' }, 'noShow', 0],
  [{ submittedAt: TIMESTAMP, cancelledAt: TIMESTAMP }, 'cancelled', 0],
])('a signup with %j has status %s and fills %i slots', (fields, expectedStatus, expectedCount) => {
  const signup = buildSignup(fields);
  expect([getSignupStatus(signup), countFilledSlots([signup])]).toEqual([expectedStatus, expectedCount]);
});

describe('listWeeklyPeriods in Europe/Berlin, where summer time starts on 2027-03-28', () => {
  const getSecondPeriod = (start, end) =>
    listWeeklyPeriods({ start: new Date(start), end: new Date(end) }, 2, 'Europe/Berlin')[1];

  test('a night shift across the change keeps 22:00 to 06:00', () => {
    expect(getSecondPeriod('2027-03-20T21:00Z', '2027-03-21T05:00Z')).toEqual({
      start: new Date('2027-03-27T21:00Z'),
      end: new Date('2027-03-28T04:00Z'),
    });
  });

  test('a shift that starts in the skipped hour keeps its duration', () => {
    expect(getSecondPeriod('2027-03-21T01:30Z', '2027-03-21T02:15Z')).toEqual({
      start: new Date('2027-03-28T01:30Z'),
      end: new Date('2027-03-28T02:15Z'),
    });
  });
});
