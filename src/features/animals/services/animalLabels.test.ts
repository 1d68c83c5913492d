import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { describeAnimal, getAgeDate } from './animalLabels';

const TODAY = '2027-01-13';

test.each([
  [{ name: 'Clover', tagId: '0412', location: 'Pen 2' }, 'Goat · Tag\u00a00412'],
  [{ name: '0412', tagId: '0412', location: 'Pen 2' }, 'Goat · Pen 2'],
  [{ name: 'Clover', tagId: '985112004567321', birthDate: '2024-01-13' }, 'Goat · 3\u00a0years'],
])('%j is described as %j', (fields, expectedText) => {
  const animal = new RecordBuilder().addAnimal({ species: 'Goat', ...fields });
  expect(describeAnimal(animal, TODAY)).toBe(expectedText);
});

test.each([
  ['died', '2020-05-01'],
  ['adopted', TODAY],
])('the age of an animal archived as %s is counted at %s', (reason, expectedDate) => {
  const builder = new RecordBuilder();
  const animal = builder.addAnimal();
  builder.addArchivePeriod(animal, { startDate: '2020-05-01', reason });
  expect(getAgeDate(builder.records, animal.id, TODAY)).toBe(expectedDate);
});
