import { MILLISECONDS_PER_DAY } from '@domain/dates';

import { GROUP_ID, SyncHarness } from '../../../test/syncHarness';
import { WriteTooLargeError } from './WriteQueue';

let harness, storage;
beforeEach(async () => {
  harness = await SyncHarness.create();
  storage = harness.storage;
});

function changeServerAnimal(name) {
  harness.server.builder.add('animals', { ...harness.animal, name });
  harness.server.version++;
}

describe('a full disk', () => {
  test('shows pulled records and a storage warning, not the offline banner', async () => {
    storage.fillUp();
    changeServerAnimal('Clover');
    await harness.engine.syncNow();
    expect([
      harness.getAnimalName(),
      harness.getValue('isStorageFull'),
      harness.getValue('isOffline'),
    ]).toEqual(['Clover', true, false]);
  });

  test('keeps the previous snapshot whole', async () => {
    storage.fillUp();
    changeServerAnimal('Clover');
    await harness.engine.syncNow();
    await harness.launch();
    expect(harness.getAnimalName()).toBe('Pip');
  });

  test('saves the cache once there is space again', async () => {
    storage.fillUp();
    changeServerAnimal('Clover');
    await harness.engine.syncNow();
    storage.capacity = Infinity;
    await harness.engine.syncNow();
    expect(harness.getValue('isStorageFull')).toBe(false);
    await harness.launch();
    expect(harness.getAnimalName()).toBe('Clover');
  });

  test('evicts the cache to store a write', async () => {
    storage.fillUp();
    await harness.renameAnimal('Clover');
    await harness.launch();
    await harness.engine.syncNow();
    expect(harness.listSentNames()).toEqual(['Clover']);
  });

  test("evicts another group's cache before the selected group's", async () => {
    harness.server.groupIds.push('group-2');
    await harness.engine.syncNow();
    storage.fillUp();
    await harness.renameAnimal('Clover');
    expect(harness.listKeys('manifest')).toEqual([expect.stringContaining(GROUP_ID)]);
  });

  test('refuses a write that does not fit, and does not show it', async () => {
    storage.capacity = 0;
    await expect(harness.renameAnimal('Clover')).rejects.toThrow('Disk full');
    expect(harness.getAnimalName()).toBe('Pip');
  });

  test('still sends the queue', async () => {
    await harness.renameAnimal('First', 'Second');
    storage.capacity = 0;
    await harness.engine.syncNow();
    expect([harness.listSentNames(), harness.listKeys('queue/')]).toEqual([['First', 'Second'], []]);
  });

  test('still switches groups', async () => {
    storage.capacity = 0;
    await harness.engine.selectGroup(null);
    expect(harness.getValue('selectedGroupId')).toBeNull();
  });
});

describe.each([
  ['a truncated shard', 'records/animals', (json) => json.slice(0, 40)],
  ['a shard of the wrong shape', 'records/animals', () => '[7]'],
  ['a truncated manifest', 'manifest', (json) => json.slice(0, 40)],
  [
    'a cache in an unknown format',
    'manifest',
    (json) => json.replace('"formatVersion":1', '"formatVersion":99'),
  ],
])('%s', (_description, keyPart, corruptJson) => {
  beforeEach(async () => {
    await harness.renameAnimal('Clover');
    const [key] = harness.listKeys(keyPart);
    storage.values.set(key, corruptJson(storage.values.get(key)));
    await harness.launch();
  });

  test('shows no partial records', () => {
    expect(harness.records).toBeNull();
  });

  test('is rebuilt by a sync that also sends the queue', async () => {
    await harness.engine.syncNow();
    await harness.launch();
    expect([harness.records.animals.size, harness.listSentNames()]).toEqual([1, ['Clover']]);
  });
});

describe('a damaged queue entry', () => {
  async function damageFirstWrite(corruptJson) {
    await harness.renameAnimal('First', 'Second');
    const [key] = harness.listKeys('queue/');
    storage.values.set(key, corruptJson(storage.values.get(key)));
    await harness.launch();
    await harness.engine.syncNow();
  }

  test('is listed while the other writes are sent', async () => {
    await damageFirstWrite((json) => json.slice(0, 40));
    expect([harness.getValue('unreadableWrites').length, harness.listSentNames()]).toEqual([1, ['Second']]);
  });

  test.each([
    ['format', '"formatVersion":1', '"formatVersion":99'],
    ['kind', 'updateAnimal', 'cloneAnimal'],
  ])('keeps its text when only its %s is unknown', async (_field, original, replacement) => {
    await damageFirstWrite((json) => json.replace(original, replacement));
    expect(harness.getValue('unreadableWrites')).toMatchObject([{ summary: { text: 'First' } }]);
  });

  test('leaves the disk when it is discarded', async () => {
    await damageFirstWrite(() => '');
    await harness.engine.queue.remove([harness.getValue('unreadableWrites')[0].id]);
    expect(harness.listKeys('queue/')).toEqual([]);
  });

  test('does not stop the records from loading when its payload is damaged', async () => {
    await harness.engine.enqueueWrite(GROUP_ID, { kind: 'deleteCompletions', payload: { ids: [] } });
    const [key] = harness.listKeys('queue/');
    storage.values.set(key, storage.values.get(key).replace('"ids":[]', '"ids":7'));
    await harness.launch();
    expect(harness.getAnimalName()).toBe('Pip');
  });
});

test('a write that Android could not read back is refused', async () => {
  await expect(harness.renameAnimal('x'.repeat(700_000))).rejects.toThrow(WriteTooLargeError);
});

test.each([
  [7, 1],
  [8, 0],
])('%i days after a write is confirmed, the write log holds %i entries', async (dayCount, expectedCount) => {
  await harness.renameAnimal('Clover');
  await harness.engine.syncNow();
  jest.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);
  await harness.engine.syncNow();
  expect(harness.listKeys('writeLog/')).toHaveLength(expectedCount);
});
