/** The sync engine writes these entries of the query cache; hooks only read them. */
export const QUERY_KEYS = {
  account: ['local', 'account'],
  selectedGroupId: ['local', 'selectedGroupId'],
  /** Set when the user loses access to the group on screen. */
  removedGroupName: ['local', 'removedGroupName'],
  isOffline: ['local', 'isOffline'],
  isStorageFull: ['local', 'isStorageFull'],
  unreadableWrites: ['local', 'unreadableWrites'],
  writes: ['local', 'writes'],
  conflictNotices: ['local', 'conflictNotices'],
  getGroupRecords: (groupId: string) => ['local', 'groups', groupId, 'records'],
  getPendingRecordIds: (groupId: string) => ['local', 'groups', groupId, 'pendingRecordIds'],
  getSyncedAt: (groupId: string) => ['local', 'groups', groupId, 'syncedAt'],
} as const;
