import { applyRecordChanges, createGroupRecords } from '@domain/groupRecords';

import { RecordBuilder } from '../../../server/test/recordBuilders';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { RecordCache } from './RecordCache';
import { UserStorage } from './UserStorage';

const POSITION = { cursor: 'cursor', version: 1, epoch: 'epoch', syncedAt: '2027-01-13T07:00:00.000Z' };

let storage, builder, animal, routine;
const createCache = () => new RecordCache(new UserStorage(storage, 'user'), 'group');

beforeEach(() => {
  storage = createMemoryStorage();
  builder = new RecordBuilder();
  animal = builder.addAnimal();
  routine = builder.addRoutine([animal], { startDate: '2027-01-12' });
  builder.addCompletion(routine, animal, '2027-01-12');
});

test('a large group is stored in values under 500 KB and reads back equal', async () => {
  const animals = Array.from({ length: 2_000 }, (_, index) => ({
    ...animal,
    id: `animal-${index}`,
    notes: '羊'.repeat(500),
  }));
  const snapshot = { ...POSITION, records: createGroupRecords({ ...builder.lists, animals }) };
  await createCache().save(snapshot);
  expect(Math.max(...[...storage.values.values()].map((json) => Buffer.byteLength(json)))).toBeLessThan(
    500_000,
  );
  expect(await createCache().load()).toEqual(snapshot);
});

test("a check-off rewrites only its day's shard and the manifest", async () => {
  const cache = createCache();
  await cache.save({ ...POSITION, records: builder.records });
  const setItems = jest.spyOn(storage, 'setItems');
  builder.addCompletion(routine, animal, '2027-01-13');
  await cache.save({ ...POSITION, records: builder.records });
  expect(setItems.mock.calls.flatMap(([entries]) => entries.map(([key]) => key))).toEqual([
    expect.stringContaining('completions-2027-01-13'),
    expect.stringContaining('manifest'),
  ]);
});

test('a kill between the shards and the manifest leaves the previous snapshot', async () => {
  const cache = createCache();
  const expectedSnapshot = { ...POSITION, records: builder.records };
  await cache.save(expectedSnapshot);
  const { setItems } = storage;
  const kill = new Promise((resolve) => {
    storage.setItems = (entries) => setItems(entries).then(() => new Promise(() => resolve(undefined)));
  });
  const records = applyRecordChanges(builder.records, {
    records: { animals: [{ ...animal, name: 'Clover' }] },
  });
  void cache.save({ ...POSITION, version: 2, records });
  await kill;
  expect(await createCache().load()).toEqual(expectedSnapshot);
});
