import type { QueryKey } from '@tanstack/react-query';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { GroupRecords } from '@domain/groupRecords';
import { createGroupRecords } from '@domain/groupRecords';
import { useGroup } from '@/services/session/GroupContext';

import { QUERY_KEYS } from './queryKeys';
import type { QueuedWrite } from './queuedWrite';

const EMPTY_RECORDS = createGroupRecords();
const EMPTY_WRITES: readonly QueuedWrite[] = [];

/** Subscribes to a value that the sync engine publishes. */
export function useLocalValue<Value>(queryKey: QueryKey): Value | undefined {
  return useQuery<Value>({ queryKey, queryFn: skipToken }).data;
}

/** The selected group's records with queued writes applied. Empty until they have loaded. */
export function useGroupRecords(): GroupRecords {
  return useLocalValue<GroupRecords>(QUERY_KEYS.getGroupRecords(useGroup().groupId)) ?? EMPTY_RECORDS;
}

export function useAreRecordsLoaded(): boolean {
  const queryKey = QUERY_KEYS.getGroupRecords(useGroup().groupId);
  return useQuery({ queryKey, queryFn: skipToken }).isSuccess;
}

/** True from a failed sync request until the next successful one. */
export function useIsOffline(): boolean {
  return useLocalValue<boolean>(QUERY_KEYS.isOffline) ?? false;
}

/** All of the user's writes, in every group and state. */
export function useQueuedWrites(): readonly QueuedWrite[] {
  return useLocalValue<readonly QueuedWrite[]>(QUERY_KEYS.writes) ?? EMPTY_WRITES;
}
