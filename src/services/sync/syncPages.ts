import type { GroupRecords } from '@domain/groupRecords';
import { applyRecordChanges } from '@domain/groupRecords';
import type { ApiClient, ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';

export const LONG_POLL_SECONDS = 25;

type SyncPage = ApiSchemas['SyncPage'];
/** Every page of one set of changes. */
export type SyncPages = { pages: SyncPage[]; lastPage: SyncPage };

/** With `waitSignal`, the first request is a long poll that the signal ends. */
export async function fetchSyncPages(
  api: ApiClient,
  groupId: string,
  firstCursor: string | undefined,
  waitSignal?: AbortSignal,
): Promise<SyncPages> {
  function fetchPage(cursor: string | undefined, signal?: AbortSignal): Promise<SyncPage> {
    const query = { cursor, timeoutSeconds: signal ? LONG_POLL_SECONDS : 0 };
    return readData(api.GET('/groups/{groupId}/sync', { params: { path: { groupId }, query }, signal }));
  }

  let lastPage = await fetchPage(firstCursor, waitSignal).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'invalid_cursor') return fetchPage(undefined);
    throw error;
  });
  const pages = [lastPage];
  while (lastPage.hasMore) {
    lastPage = await fetchPage(lastPage.cursor);
    pages.push(lastPage);
  }
  return { pages, lastPage };
}

/** Drops expired completions by the server's date, because a wrong device clock would drop current ones for good. */
export function applySyncPages(previous: GroupRecords | null, { pages, lastPage }: SyncPages): GroupRecords {
  const records = pages.reduce(
    (current, page) => applyRecordChanges(page.isReset ? null : current, page),
    previous ?? applyRecordChanges(null, {}),
  );
  const keptEntries = [...records.routineCompletionsByDate].filter(
    ([date]) => date >= lastPage.firstCompletionDate,
  );
  return { ...records, routineCompletionsByDate: new Map(keptEntries) };
}

/** Whether the result of `GET /me` may have changed with these pages. */
export function affectsAccount({ pages }: SyncPages): boolean {
  return pages.some(
    ({ isReset, records }) =>
      isReset || Boolean(records.memberships ?? records.shifts ?? records.shiftSignups),
  );
}
