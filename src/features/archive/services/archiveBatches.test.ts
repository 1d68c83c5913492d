import { randomUUID } from 'node:crypto';

import { buildArchiveWrites, buildUnarchiveWrites } from './archiveBatches';

const TODAY = '2027-01-13';
const createAnimals = (count) => Array.from({ length: count }, (_, index) => ({ id: `animal-${index}` }));

test('a selection above the batch limit is split', () => {
  const writes = buildArchiveWrites(
    createAnimals(2_001),
    { startDate: TODAY, reason: null, note: '' },
    randomUUID,
  );
  expect(writes.map(({ write }) => write.payload.periods.length)).toEqual([1_000, 1_000, 1]);
});

test('ended assignments stay within the batch limit, in the request of their animal', () => {
  const periods = createAnimals(600).map(({ id }) => ({ id, animalId: id }));
  const assignments = periods.flatMap(({ animalId }) =>
    ['feed', 'walk'].map((routineId) => ({ id: `${animalId}/${routineId}`, animalId, routineId })),
  );
  const payloads = buildUnarchiveWrites(periods, assignments, TODAY).map(({ write }) => write.payload);
  expect(payloads.map(({ endAssignmentIds }) => endAssignmentIds.length)).toEqual([1_000, 200]);
  for (const { periodIds, endAssignmentIds } of payloads) {
    expect(new Set(endAssignmentIds.map((id) => id.split('/')[0]))).toEqual(new Set(periodIds));
  }
});
