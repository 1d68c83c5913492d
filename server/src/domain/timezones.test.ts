import { expect, test } from 'vitest';

import { toInstant, toLocalTime } from './timezones.ts';

test('23:30 UTC is already the next day in Rome', () => {
  expect(toLocalTime(new Date('2027-01-10T23:30Z'), 'Europe/Rome')).toEqual({
    date: '2027-01-11',
    timeOfDay: '00:30',
  });
});

test('a time skipped by daylight saving moves forward by the gap', () => {
  expect(toInstant('2027-03-28', '02:30', 'Europe/Berlin').toISOString()).toBe('2027-03-28T01:30:00.000Z');
});

test('a time repeated by daylight saving resolves to its first occurrence', () => {
  expect(toInstant('2027-10-31', '02:30', 'Europe/Berlin').toISOString()).toBe('2027-10-31T00:30:00.000Z');
});
