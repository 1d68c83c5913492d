/** The sync engine writes these entries of the query cache; hooks only read them. */
export const QUERY_KEYS = {
  account: ['local', 'account'],
  selectedGroupId: ['local', 'selectedGroupId'],
  isOffline: ['local', 'isOffline'],
  writes: ['local', 'writes'],
  conflictNotices: ['local', 'conflictNotices'],
  getGroupRecords: (groupId: string) => ['local', 'groups', groupId, 'records'],
  getSyncedAt: (groupId: string) => ['local', 'groups', groupId, 'syncedAt'],
} as const;
