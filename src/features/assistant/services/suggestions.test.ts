import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { listSuggestedQuestions } from './suggestions';

const TODAY = '2027-01-13';

test('a group without animals has no suggestions', () => {
  expect(listSuggestedQuestions(new RecordBuilder().records, TODAY)).toEqual([]);
});

test('suggestions name the animals that have matching records', () => {
  const builder = new RecordBuilder();
  const duke = builder.addAnimal({ name: 'Duke' });
  const miso = builder.addAnimal({ name: 'Miso' });
  builder.addHealthEntry(duke, { type: 'medication', date: '2027-01-10' });
  builder.addHealthEntry(miso, { type: 'weight', weightKg: 4, date: '2026-12-01' });

  expect(listSuggestedQuestions(builder.records, TODAY)).toEqual([
    "How is Miso's weight?",
    'What was Duke given this week?',
    'Tell me about Duke',
  ]);
});

test('an archived animal is never suggested', () => {
  const builder = new RecordBuilder();
  const biscuit = builder.addAnimal({ name: 'Biscuit' });
  builder.addHealthEntry(biscuit, { type: 'weight', weightKg: 0.1, date: '2027-01-01' });
  builder.addArchivePeriod(biscuit, { startDate: '2027-01-02', reason: 'died' });

  expect(listSuggestedQuestions(builder.records, TODAY)).toEqual([]);
});
