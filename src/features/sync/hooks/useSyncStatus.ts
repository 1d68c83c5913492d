import type { Timestamp } from '@domain/dates';
import { useLocalDay } from '@/services/device/ClockContext';
import { useOptionalGroup } from '@/services/session/GroupContext';
import { useIsOffline, useLocalValue, useQueuedWrites } from '@/services/sync/hooks';
import { QUERY_KEYS } from '@/services/sync/queryKeys';
import type { UnreadableWrite } from '@/services/sync/queuedWrite';
import { isPendingWrite } from '@/services/sync/queuedWrite';

import type { SyncStatus } from '../services/syncLabels';
import { formatMoment, listFailures } from '../services/syncLabels';

export function useSyncStatus(): SyncStatus {
  const writes = useQueuedWrites();
  const unreadableWrites = useLocalValue<UnreadableWrite[]>(QUERY_KEYS.unreadableWrites) ?? [];
  const syncedAt = useLocalValue<Timestamp>(QUERY_KEYS.getSyncedAt(useOptionalGroup()?.groupId ?? ''));
  const localDay = useLocalDay();
  return {
    isOffline: useIsOffline(),
    isStorageFull: useLocalValue<boolean>(QUERY_KEYS.isStorageFull) ?? false,
    pendingWrites: writes.filter(isPendingWrite),
    failures: listFailures(writes, unreadableWrites),
    lastSyncText: syncedAt ? `Last synced ${formatMoment(syncedAt, localDay)}` : null,
  };
}
