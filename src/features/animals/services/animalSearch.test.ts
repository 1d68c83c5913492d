import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { listFacetValues, matchesFacet, searchAnimals } from './animalSearch';

const builder = new RecordBuilder();
const animals = [
  { name: 'Zoë', species: 'Goat', breed: 'Nubian', tagId: '017', location: 'Top barn' },
  { name: 'Clover', species: 'goat', location: 'Orchard' },
  { name: 'Duke', species: 'Dog', breed: 'Épagneul' },
].map((fields) => builder.addAnimal(fields));

test.each([
  ['ZOE', ['Zoë']],
  ['clövér', ['Clover']],
  ['017', ['Zoë']],
  ['Tag 017', ['Zoë']],
  ['epagneul', ['Duke']],
  ['goat', ['Zoë', 'Clover']],
  ['orch', ['Clover']],
  ['barn goat', ['Zoë']],
  ['null', []],
  ['.*', []],
  ['  ', ['Zoë', 'Clover', 'Duke']],
])('searching for %j finds %j', (query, expectedNames) => {
  expect(searchAnimals(animals, query).map(({ name }) => name)).toEqual(expectedNames);
});

test('a phrase leaves out the animals that only contain its words', () => {
  const herd = [
    { name: 'Ada', location: 'Pen 2' },
    { name: 'Bea', location: 'Pen 21' },
    { name: 'Cleo', location: 'Pen 3', tagId: '1002' },
  ].map((fields) => builder.addAnimal(fields));
  expect(searchAnimals(herd, 'pen 2').map(({ name }) => name)).toEqual(['Ada']);
});

test('species filters list each species once, the most frequent first', () => {
  expect(listFacetValues(animals, 'species')).toEqual(['Goat', 'Dog']);
});

test('a species filter ignores case', () => {
  expect(animals.filter((animal) => matchesFacet(animal, 'species', 'Goat'))).toHaveLength(2);
});
