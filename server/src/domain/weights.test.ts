import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatWeight, fromKilograms, parseWeight } from './weights.ts';

test.each([
  ['4,25', 4.25],
  ['4.25', 4.25],
  [' ,5 ', 0.5],
  ['12.', 12],
])('%j is %d kg', (text, expectedKg) => {
  expect(parseWeight(text, 'kg')).toBe(expectedKg);
});

test.each(['', '.', '-4', '4 kg', '1e3', '1,200.5', '4.2.5'])('%j is not a weight', (text) => {
  expect(parseWeight(text, 'kg')).toBeNull();
});

test('233 lb is 105.687 kg and is shown as 233 lb', () => {
  const weightKg = parseWeight('233', 'lb');
  expect(fromKilograms(weightKg, 'kg')).toBe(105.687);
  expect(formatWeight(weightKg, 'lb')).toBe('233 lb');
});

test('any value typed in pounds reads back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 4_409_000 }), (thousandths) => {
      const pounds = thousandths / 1000;
      expect(fromKilograms(parseWeight(String(pounds), 'lb'), 'lb')).toBe(pounds);
    }),
  );
});

test.each([
  [0.001, '1 g'],
  [0.85, '850 g'],
  [1, '1 kg'],
  [2000, '2000 kg'],
])('%d kg is shown as %s', (weightKg, expectedText) => {
  expect(formatWeight(weightKg, 'kg')).toBe(expectedText);
});
