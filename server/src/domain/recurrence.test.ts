import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { addDays, listDates } from './dates.ts';
import { isScheduledOn, listNextDates } from './recurrence.ts';
import { describeSchedule } from './routineSummary.ts';

const SEED = 20270113;
const DAILY_RULE = {
  recurrence: 'daily',
  weekdays: [],
  intervalDays: null,
  anchorDate: null,
  endDate: null,
  active: true,
  resumeDate: null,
};
const listFirstDates = (fields, startDate, count) =>
  listNextDates({ ...DAILY_RULE, ...fields }, startDate, startDate, count);

describe('listNextDates', () => {
  test('monthly from 30 January returns to the 30th after February', () => {
    expect(listFirstDates({ recurrence: 'monthly' }, '2027-01-30', 3)).toEqual([
      '2027-01-30',
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  test('monthly from 31 January uses each month end in a leap year', () => {
    expect(listFirstDates({ recurrence: 'monthly' }, '2028-01-31', 4)).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });

  test('the end date is inclusive', () => {
    expect(listFirstDates({ endDate: '2027-01-02' }, '2027-01-01', 5)).toEqual(['2027-01-01', '2027-01-02']);
  });

  test('a pause does not shift the schedule', () => {
    const rule = { recurrence: 'everyNDays', intervalDays: 10, active: false, resumeDate: '2027-01-15' };
    expect(listFirstDates(rule, '2027-01-01', 2)).toEqual(['2027-01-21', '2027-01-31']);
  });

  test('an open-ended pause has no next date', () => {
    expect(listFirstDates({ active: false }, '2027-01-01', 1)).toEqual([]);
  });

  test('a chosen next date restarts the interval', () => {
    const rule = { recurrence: 'everyNDays', intervalDays: 365, anchorDate: '2027-03-01' };
    expect(listFirstDates(rule, '2027-01-01', 2)).toEqual(['2027-03-01', '2028-02-29']);
  });
});

test.each([
  [{ recurrence: 'weekly', weekdays: [0, 1, 5] }, 'Mon, Fri and Sun at 08:00 and 18:00'],
  [{ recurrence: 'everyNDays', intervalDays: 3 }, 'Every 3 days at 08:00 and 18:00'],
  [{ recurrence: 'everyNDays', intervalDays: 7 }, 'Every week at 08:00 and 18:00'],
  [{ recurrence: 'everyNDays', intervalDays: 21 }, 'Every 3 weeks at 08:00 and 18:00'],
  [{ recurrence: 'monthly', anchorDate: '2027-01-12' }, 'Monthly on the 12th at 08:00 and 18:00'],
  [{ recurrence: 'monthly' }, 'Monthly on the 31st (or the last day) at 08:00 and 18:00'],
])('describeSchedule puts %j into words', (fields, expectedText) => {
  const timeSlots = [{ timeOfDay: '18:00' }, { timeOfDay: '08:00' }];
  expect(describeSchedule({ ...DAILY_RULE, ...fields, timeSlots }, '2027-01-31')).toBe(expectedText);
});

describe('properties', () => {
  const DAY_COUNT = 800;

  /** Walks the calendar with counters, sharing no code with the implementation. */
  function listReferenceDates(rule, startOffset) {
    const cursor = { year: 2027, month: 1, day: 1, weekday: 5 };
    const dates = [];
    let startDay;
    for (let offset = 0; offset < DAY_COUNT; offset++) {
      const monthLength = [31, cursor.year % 4 === 0 ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][
        cursor.month - 1
      ];
      const date = [cursor.year, cursor.month, cursor.day]
        .map((part) => String(part).padStart(2, '0'))
        .join('-');
      if (offset === startOffset) startDay = cursor.day;
      const matchesByRecurrence = {
        daily: true,
        weekly: rule.weekdays.includes(cursor.weekday),
        everyNDays: (offset - startOffset) % rule.intervalDays === 0,
        monthly: cursor.day === startDay || (cursor.day === monthLength && startDay > monthLength),
      };
      if (offset >= startOffset && matchesByRecurrence[rule.recurrence]) dates.push(date);

      cursor.weekday = (cursor.weekday + 1) % 7;
      if (++cursor.day > monthLength) [cursor.day, cursor.month] = [1, cursor.month + 1];
      if (cursor.month > 12) [cursor.month, cursor.year] = [1, cursor.year + 1];
    }
    return dates;
  }

  const ruleArbitrary = fc
    .record({
      recurrence: fc.constantFrom('daily', 'weekly', 'everyNDays', 'monthly'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      intervalDays: fc.integer({ min: 1, max: 365 }),
    })
    .map((fields) => ({ ...DAILY_RULE, ...fields }));

  afterEach(() => vi.unstubAllEnvs());

  // Santiago skips midnight when daylight saving starts; the other two are furthest from UTC.
  test.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'recurrence agrees with a day-by-day reference when the process runs in %s',
    (timezone) => {
      vi.stubEnv('TZ', timezone);
      const allDates = listDates('2027-01-01', addDays('2027-01-01', DAY_COUNT - 1));
      fc.assert(
        fc.property(ruleArbitrary, fc.nat(400), (rule, startOffset) => {
          expect(allDates.filter((date) => isScheduledOn(rule, allDates[startOffset], date))).toEqual(
            listReferenceDates(rule, startOffset),
          );
        }),
        { seed: SEED, numRuns: 150 },
      );
    },
  );
});
