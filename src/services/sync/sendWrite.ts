import { MILLISECONDS_PER_DAY } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { IDEMPOTENCY_RETENTION_DAYS } from '@domain/limits';
import type { ApiClient } from '@/services/api/client';
import { isRejection } from '@/services/api/errors';

import type { ConflictStore } from './ConflictStore';
import type { NewWrite, QueuedWrite, WriteQueue } from './WriteQueue';
import { getWriteDefinition } from './writes';

type SendDependencies = {
  api: ApiClient;
  queue: WriteQueue;
  conflictStore: ConflictStore;
  records: GroupRecords;
  now: Date;
};

/** Sends one pending write and stores its outcome. Throws when the write should be retried later. */
export async function sendWrite(
  write: QueuedWrite,
  { api, queue, conflictStore, records, now }: SendDependencies,
): Promise<void> {
  const { id, origin } = write;
  // The server has forgotten the key by then, so a replay could apply the write twice.
  if (now.getTime() - Date.parse(origin.createdAt) > IDEMPOTENCY_RETENTION_DAYS * MILLISECONDS_PER_DAY) {
    return queue.setState(id, { status: 'failed', errorCode: 'write_expired' });
  }

  const definition = getWriteDefinition(write.kind);
  try {
    const request = { groupId: origin.groupId, headers: { 'Idempotency-Key': id } };
    const { syncVersion, conflicts = [], rejectedPart } = await definition.send(api, write.payload, request);
    if (conflicts.length > 0) await conflictStore.add({ writeId: id, groupId: origin.groupId, conflicts });
    const rejectedPartId = `${id}-rejected`;
    if (rejectedPart && !queue.writes.some((queuedWrite) => queuedWrite.id === rejectedPartId)) {
      const { payload, errorCode } = rejectedPart;
      const summary = definition.summarize(records, payload);
      await queue.append({
        ...write,
        id: rejectedPartId,
        payload,
        summary,
        state: { status: 'failed', errorCode },
      } as NewWrite);
    }
    await queue.setState(id, { status: 'acknowledged', syncVersion });
  } catch (error) {
    if (!isRejection(error)) throw error;
    await queue.setState(id, { status: 'failed', errorCode: error.code });
  }
}
