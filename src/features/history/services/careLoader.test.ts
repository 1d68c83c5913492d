import { UserStorage } from '@/services/sync/UserStorage';

import { createMemoryStorage } from '../../../../test/memoryStorage';
import { loadCarePage } from './careLoader';
import { HistoryCache } from './HistoryCache';

const buildPage = (note, nextCursor = null, count = 1) => ({
  completions: Array.from({ length: count }, (_, index) => ({
    id: `completion-${index}`,
    animalId: 'pip',
    completedAt: '2026-05-01T08:00:00.000Z',
    note: `${note}${index}`,
  })),
  nextCursor,
});

function createSource(serverPage?) {
  const storage = createMemoryStorage();
  const cache = new HistoryCache(new UserStorage(storage, 'user'), 'group');
  const api = {
    GET: jest.fn(async () => {
      if (!serverPage) throw new TypeError('Network request failed');
      return { data: serverPage, response: { ok: true } };
    }),
  };
  return { storage, cache, api, animalId: 'pip', isOffline: false };
}

test("the server's page replaces the cached one", async () => {
  const source = createSource(buildPage('new'));
  await source.cache.savePage('pip', '2026-05', buildPage('old'));
  await loadCarePage(source, '2026-05');
  expect(await source.cache.loadPage('pip', '2026-05')).toEqual(buildPage('new'));
});

test('a failed request falls back to the cached page', async () => {
  const source = createSource();
  await source.cache.savePage('pip', '2026-05', buildPage('old', '2026-01'));
  expect(await loadCarePage(source, '2026-05')).toEqual({ ...buildPage('old', '2026-01'), isMissing: false });
});

test('offline, a missing page continues at the next cached month without a request', async () => {
  const source = { ...createSource(), isOffline: true };
  for (const month of ['2026-01', '2026-03', '2026-07'])
    await source.cache.savePage('pip', month, buildPage(month));
  expect(await loadCarePage(source, '2026-05')).toEqual({
    completions: [],
    nextCursor: '2026-03',
    isMissing: true,
  });
  expect(source.api.GET).not.toHaveBeenCalled();
});

test('a page is shown when the disk is full', async () => {
  const source = createSource(buildPage('new'));
  jest.spyOn(source.storage, 'setItems').mockRejectedValue(new Error('Disk full'));
  expect(await loadCarePage(source, '2026-05')).toMatchObject(buildPage('new'));
});

test('a large page is stored in values under 500 KB', async () => {
  const { cache, storage } = createSource();
  const page = buildPage('x'.repeat(9_000), null, 200);
  await cache.savePage('pip', '2026-05', page);
  const values = await storage.getItems(await storage.listKeys(''));
  expect(Math.max(...values.map(({ length }) => length))).toBeLessThan(500_000);
  expect(await cache.loadPage('pip', '2026-05')).toEqual(page);
});

test("removing an animal keeps the other animals' pages", async () => {
  const { cache } = createSource();
  for (const animalId of ['pip', 'duke']) await cache.savePage(animalId, '2026-05', buildPage(animalId));
  await cache.removeAnimals((animalId) => animalId === 'pip');
  expect([await cache.loadPage('pip', '2026-05'), await cache.loadPage('duke', '2026-05')]).toEqual([
    null,
    buildPage('duke'),
  ]);
});
