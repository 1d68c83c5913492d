import { findCompletion } from '@domain/groupRecords';

import { CACHE_ENTRIES, FIXTURE_IDS, QUEUE_ENTRIES } from '../../../test/fixtures/format1';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createQueryClient } from './createQueryClient';
import { SyncEngine } from './SyncEngine';

async function openStorage(entries) {
  const storage = createMemoryStorage();
  await storage.setItems(entries);
  const engine = new SyncEngine({
    userId: FIXTURE_IDS.user,
    connection: { baseUrl: 'https://api.tendfold.test' },
    queryClient: createQueryClient(),
    device: { storage },
  });
  await engine.load();
  return { engine, records: engine.getRecords(FIXTURE_IDS.group) };
}

describe('cache format 1', () => {
  test('opens with its record of every type', async () => {
    const { records } = await openStorage(CACHE_ENTRIES);
    expect(Object.values(records).filter(({ size }) => size === 1)).toHaveLength(14);
  });

  test("restores a completion's common and own fields", async () => {
    const { records } = await openStorage(CACHE_ENTRIES);
    const [id] = records.routineCompletionsByDate.get('2025-06-02').keys();
    expect(findCompletion(records, id)).toMatchObject({
      animalId: FIXTURE_IDS.cachedAnimal,
      status: 'done',
      completedBy: FIXTURE_IDS.user,
    });
  });
});

describe('queue format 1', () => {
  // Storage lists keys in no particular order.
  const entries = [...CACHE_ENTRIES, ...QUEUE_ENTRIES].reverse();

  test('opens with every write in order', async () => {
    const { engine } = await openStorage(entries);
    expect(engine.queue.writes.map(({ state }) => state.status)).toEqual([
      ...Array(24).fill('pending'),
      'failed',
      'acknowledged',
    ]);
  });

  test('shows pending and acknowledged writes, but not failed ones', async () => {
    const { records } = await openStorage(entries);
    expect(records.animals.get(FIXTURE_IDS.queuedAnimal)).toMatchObject({
      location: 'Kennel 3',
      breed: 'Collie',
    });
    expect(records.animals.get(FIXTURE_IDS.cachedAnimal).notes).toBe('');
  });

  test('keeps its conflict notice', async () => {
    const { engine } = await openStorage(entries);
    expect(engine.conflictStore.notices).toMatchObject([{ conflicts: [{ completedByName: 'Sam' }] }]);
  });
});
