import type { DateString } from '../../domain/dates.ts';
import { addDays } from '../../domain/dates.ts';
import type { RecordDeletion, RecordLists } from '../../domain/groupRecords.ts';
import { COMPLETION_CACHE_DAYS } from '../../domain/limits.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requireGroupAccess } from '../groups/access.ts';
import type { SyncCursor } from './cursor.ts';
import { decodeCursor, encodeCursor } from './cursor.ts';
import { readChanges } from './readChanges.ts';

type SyncPage = {
  records: RecordLists;
  deletions: RecordDeletion[];
  cursor: string;
  hasMore: boolean;
  isReset: boolean;
  version: number;
  epoch: string;
  firstCompletionDate: DateString;
};

function isCursorUsable(cursor: SyncCursor | null, access: GroupAccess): cursor is SyncCursor {
  return (
    cursor?.epoch === access.syncEpoch && cursor.role === access.role && cursor.version <= access.syncVersion
  );
}

/** Returns the access as of the first change after `cursor`, or of the timeout. Holds no connection while waiting. */
async function waitForChange(
  context: UserContext,
  groupId: string,
  cursor: SyncCursor | null,
  timeoutSeconds: number,
): Promise<GroupAccess> {
  const { changeListener } = context.dependencies;
  let wakeUp = (): void => {};
  const wakeUpSignal = new Promise<void>((resolve) => (wakeUp = resolve));
  // Subscribing before the first read leaves no gap in which a change could be missed.
  const unsubscribe = changeListener.subscribe(groupId, wakeUp);
  const timer = setTimeout(wakeUp, timeoutSeconds * 1000);
  context.response.once('close', wakeUp);
  try {
    const access = await requireGroupAccess(context, groupId, 'readRecords');
    const isCurrent = isCursorUsable(cursor, access) && cursor.version === access.syncVersion;
    if (!isCurrent || timeoutSeconds === 0 || changeListener.isStopped) return access;
    await wakeUpSignal;
    return await requireGroupAccess(context, groupId, 'readRecords');
  } finally {
    unsubscribe();
    clearTimeout(timer);
  }
}

export async function getSyncPage(
  context: UserContext,
  groupId: string,
  query: { cursor?: string; timeoutSeconds?: number },
): Promise<SyncPage> {
  const clientCursor = query.cursor ? decodeCursor(query.cursor) : null;
  const access = await waitForChange(context, groupId, clientCursor, query.timeoutSeconds ?? 0);
  const cursor = isCursorUsable(clientCursor, access)
    ? clientCursor
    : { epoch: access.syncEpoch, role: access.role, version: 0 };
  const { records, deletions, nextCursor } = await readChanges(
    context.dependencies.sequelize,
    access,
    cursor,
  );
  return {
    records,
    deletions,
    cursor: encodeCursor(nextCursor),
    hasMore: nextCursor.page !== undefined,
    isReset: cursor !== clientCursor,
    version: nextCursor.version,
    epoch: nextCursor.epoch,
    firstCompletionDate: addDays(access.today, -COMPLETION_CACHE_DAYS),
  };
}
