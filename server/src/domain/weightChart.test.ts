import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from './dates.ts';
import { buildWeightChart } from './weightChart.ts';

const buildWeight = (date, weightKg) => ({ type: 'weight', date, weightKg, createdAt: `${date}T12:00:00Z` });

test('entries without a weight give no chart', () => {
  expect(buildWeightChart([{ type: 'vaccine', date: '2027-01-01', weightKg: null }], 'kg')).toBeNull();
});

test('a single weight is centered', () => {
  const { points, dateTicks } = buildWeightChart([buildWeight('2027-01-01', 30)], 'kg');
  expect(points).toMatchObject([{ x: 0.5, y: 0.5 }]);
  expect(dateTicks).toEqual([{ date: '2027-01-01', x: 0.5 }]);
});

test('points are spaced by date, whatever their order', () => {
  const entries = ['2027-01-11', '2027-01-01', '2027-01-02'].map((date) => buildWeight(date, 5));
  expect(buildWeightChart(entries, 'kg').points.map(({ x }) => x)).toEqual([0, 0.1, 1]);
});

test.each([
  [28.9, 31.4, 'kg', 'kg', [28, 29, 30, 31, 32]],
  [0.095, 0.31, 'kg', 'g', [0, 100, 200, 300, 400]],
  [0.001, 2000, 'kg', 'kg', [0, 1000, 2000]],
  [28.9, 31.4, 'lb', 'lb', [62, 64, 66, 68, 70]],
])('%d to %d kg shown in %s has round ticks in %s', (first, last, unit, expectedUnit, expectedValues) => {
  const chart = buildWeightChart([buildWeight('2027-01-01', first), buildWeight('2027-01-02', last)], unit);
  expect(chart.axisUnit).toBe(expectedUnit);
  expect(chart.valueTicks.map(({ value }) => value)).toEqual(expectedValues);
});

test.each([
  ['2027-01-01', '2027-01-20', 'day', ['2027-01-01', '2027-01-08', '2027-01-15']],
  ['2026-08-08', '2027-01-10', 'month', ['2026-09-01', '2026-11-01', '2027-01-01']],
  ['2023-06-15', '2026-06-15', 'year', ['2024-01-01', '2025-01-01', '2026-01-01']],
])('%s to %s has %s ticks', (firstDate, lastDate, expectedUnit, expectedDates) => {
  const chart = buildWeightChart([buildWeight(firstDate, 5), buildWeight(lastDate, 6)], 'kg');
  expect(chart.dateTickUnit).toBe(expectedUnit);
  expect(chart.dateTicks.map(({ date }) => date)).toEqual(expectedDates);
});

test('any weights fit the plot area, with a readable number of ticks', () => {
  const weightArbitrary = fc
    .tuple(fc.nat(40_000), fc.double({ min: 0.001, max: 2000, noNaN: true }))
    .map(([dayOffset, weightKg]) => buildWeight(addDays('1917-01-01', dayOffset), weightKg));
  const entriesArbitrary = fc.array(weightArbitrary, { minLength: 1, maxLength: 1000 });
  fc.assert(
    fc.property(entriesArbitrary, fc.constantFrom('kg', 'lb'), (entries, unit) => {
      const { points, valueTicks, dateTicks } = buildWeightChart(entries, unit);
      const coordinates = points.flatMap(({ x, y }) => [x, y]);
      expect(coordinates.every((fraction) => fraction > -1e-6 && fraction < 1 + 1e-6)).toBe(true);
      expect(valueTicks.length).toBeOneOf([2, 3, 4, 5]);
      expect(dateTicks.length).toBeOneOf([1, 2, 3, 4, 5]);
    }),
  );
});
