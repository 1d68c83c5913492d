import type { GroupRecords } from '@domain/groupRecords';
import { useLocalValue } from '@/services/sync/hooks';
import { QUERY_KEYS } from '@/services/sync/queryKeys';

/** The records of any of the user's groups, selected or not. Undefined until they have loaded. */
export function useRecordsOfGroup(groupId: string): GroupRecords | undefined {
  return useLocalValue<GroupRecords>(QUERY_KEYS.getGroupRecords(groupId));
}
