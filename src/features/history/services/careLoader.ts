import type { DateString } from '@domain/dates';
import type { MonthString } from '@domain/months';
import type { ApiClient, ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';

import type { DatedCareTotals, HistoryCache } from './HistoryCache';

/** `isOffline` skips the request, so that the cached copy does not wait for a timeout. */
type CareSource = { api: ApiClient; cache: HistoryCache; animalId: string; isOffline: boolean };

/** `isMissing` marks a month that could be neither fetched nor read from the cache. */
type CarePage = ApiSchemas['HistoryPage'] & { isMissing: boolean };

/** Returns null when offline or when the request fails. A full disk does not withhold the value. */
async function fetchAndSave<Value>(
  isOffline: boolean,
  fetchValue: () => Promise<Value>,
  saveValue: (value: Value) => Promise<void>,
): Promise<Value | null> {
  const value = isOffline ? null : await fetchValue().catch(() => null);
  if (value) await saveValue(value).catch(() => undefined);
  return value;
}

/** Prefers the server's copy. A missing page continues at the next cached one, so that a gap hides nothing older. */
export async function loadCarePage(
  { api, cache, animalId, isOffline }: CareSource,
  month: MonthString,
): Promise<CarePage> {
  const params = { path: { id: animalId }, query: { cursor: month } };
  const fetchedPage = await fetchAndSave(
    isOffline,
    () => readData(api.GET('/animals/{id}/history', { params })),
    (page) => cache.savePage(animalId, month, page),
  );
  const page = fetchedPage ?? (await cache.loadPage(animalId, month));
  return page
    ? { ...page, isMissing: false }
    : { completions: [], nextCursor: await cache.findEarlierMonth(animalId, month), isMissing: true };
}

/** A cached result may have an earlier `beforeDate` than the one requested. */
export async function loadCareTotals(
  { api, cache, animalId, isOffline }: CareSource,
  beforeDate: DateString,
): Promise<DatedCareTotals | null> {
  const params = { path: { id: animalId }, query: { beforeDate } };
  const fetchedTotals = await fetchAndSave(
    isOffline,
    async () => ({ ...(await readData(api.GET('/animals/{id}/care-totals', { params }))), beforeDate }),
    (totals) => cache.saveTotals(animalId, totals),
  );
  return fetchedTotals ?? cache.loadTotals(animalId);
}
