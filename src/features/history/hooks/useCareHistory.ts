import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import type { DateString, Timestamp } from '@domain/dates';
import { addDays, addMonths } from '@domain/dates';
import { listRecentCompletions } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS } from '@domain/limits';
import { getFirstDate, getMonth } from '@domain/months';
import type { Completion } from '@domain/records';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { useGroupRecords, useIsOffline, useLocalValue } from '@/services/sync/hooks';
import { QUERY_KEYS } from '@/services/sync/queryKeys';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import { loadCarePage, loadCareTotals } from '../services/careLoader';
import { HistoryCache } from '../services/HistoryCache';

export type CareHistory = {
  /** The routine completions loaded so far, queued ones included. */
  completions: Completion[];
  /** Earlier dates have care that is not loaded yet. Null once the last page is loaded. */
  loadedFromDate: DateString | null;
  /** Whether a month is neither reachable nor cached. */
  hasGap: boolean;
  isLoading: boolean;
  doneCount: number;
  /** False while `doneCount` is only a lower bound. */
  isDoneCountExact: boolean;
  firstDate: DateString | null;
  loadEarlier: () => void;
  reload: () => void;
};

/** The first date for which the synced records hold every routine completion. */
function useSyncedFromDate(): DateString {
  const { today, timezone } = useLocalDay();
  const syncedAt = useLocalValue<Timestamp>(QUERY_KEYS.getSyncedAt(useGroup().groupId));
  return addDays(syncedAt ? toDeviceLocalTime(syncedAt, timezone).date : today, -OVERDUE_WINDOW_DAYS);
}

/** Joins the recent care of the synced records, which is live, with the older care that the server pages. */
export function useCareHistory(animalId: string): CareHistory {
  const { api, engine } = useSession();
  const { groupId } = useGroup();
  const { animals, routineCompletionsByDate } = useGroupRecords();
  const isOffline = useIsOffline();
  const syncedFromDate = useSyncedFromDate();
  const cache = useMemo(() => new HistoryCache(engine.storage, groupId), [engine, groupId]);
  const source = { api, cache, animalId, isOffline };
  const firstMonth = getMonth(addDays(syncedFromDate, -1));

  const pagesQuery = useInfiniteQuery({
    queryKey: ['carePages', groupId, animalId, firstMonth],
    queryFn: ({ pageParam }) => loadCarePage(source, pageParam),
    initialPageParam: firstMonth,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
    staleTime: Infinity,
  });
  const totalsQuery = useQuery({
    queryKey: ['careTotals', groupId, animalId, syncedFromDate],
    queryFn: () => loadCareTotals(source, syncedFromDate),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const pages = pagesQuery.data?.pages;
  const olderTotals = totalsQuery.data;
  const hasGap = pagesQuery.isError || (pages?.some(({ isMissing }) => isMissing) ?? false);

  const recentCompletions = useMemo(
    () =>
      listRecentCompletions({ animals, routineCompletionsByDate }, animalId).filter(
        ({ dueDate }) => dueDate >= syncedFromDate,
      ),
    [animals, routineCompletionsByDate, syncedFromDate, animalId],
  );
  const completions = useMemo(
    () => [
      ...recentCompletions,
      ...(pages ?? []).flatMap((page) => page.completions).filter(({ dueDate }) => dueDate < syncedFromDate),
    ],
    [recentCompletions, pages, syncedFromDate],
  );

  function reload(): void {
    void pagesQuery.refetch();
    void totalsQuery.refetch();
  }

  const fillGap = useEffectEvent(() => hasGap && reload());
  useEffect(() => {
    if (!isOffline) fillGap();
  }, [isOffline]);

  useEffect(() => {
    // A failure leaves the pages of deleted animals for the next attempt.
    cache.removeAnimals((id) => !animals.has(id)).catch(() => undefined);
  }, [cache, animals]);

  const nextMonth = pages?.at(-1)?.nextCursor;
  const loadedFromDate = nextMonth ? addMonths(getFirstDate(nextMonth), 1) : null;
  return {
    completions,
    loadedFromDate: pagesQuery.isPending ? syncedFromDate : loadedFromDate,
    hasGap,
    isLoading: pagesQuery.isFetching,
    doneCount:
      (olderTotals?.doneCount ?? 0) + recentCompletions.filter(({ status }) => status === 'done').length,
    isDoneCountExact: olderTotals?.beforeDate === syncedFromDate,
    firstDate: olderTotals?.firstDate ?? null,
    loadEarlier: () => void (pagesQuery.hasNextPage && !pagesQuery.isFetching && pagesQuery.fetchNextPage()),
    reload,
  };
}
