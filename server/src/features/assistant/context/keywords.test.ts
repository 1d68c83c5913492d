import { expect, test } from 'vitest';

import { listNamedAnimals } from './keywords.ts';

const ANIMALS = [
  ...['Duke', 'Pip', 'Zoë', 'Hen', 'Hen 1', 'Hen 12', '小白', '🐶'].map((name) => ({ name, tagId: null })),
  { name: 'Clover', tagId: 'UK-017' },
];

test.each([
  ["How is DUKE's weight?", ['Duke']],
  ['Did zoe eat?', ['Zoë']],
  ['Was the pipette used?', []],
  ['What about hen 12?', ['Hen 12', 'Hen']],
  ['Is uk 017 vaccinated?', ['Clover']],
  ['Is UK-17 vaccinated?', []],
  ['小白吃了什么', ['小白']],
  ['???', []],
])('"%s" names %j', (question, expectedNames) => {
  expect(listNamedAnimals(question, ANIMALS).map(({ name }) => name)).toEqual(expectedNames);
});
