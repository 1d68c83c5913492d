import { MILLISECONDS_PER_DAY } from '@domain/dates';
import { createGroupRecords } from '@domain/groupRecords';
import { IDEMPOTENCY_RETENTION_DAYS } from '@domain/limits';
import type { ApiClient } from '@/services/api/client';
import { ApiError, isRejection } from '@/services/api/errors';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createTaskQueue } from '@/utils/async';

import type { ConflictStore } from './ConflictStore';
import type { GroupRegistry } from './GroupRegistry';
import type { NewWrite, QueuedWrite } from './queuedWrite';
import { isPendingWrite } from './queuedWrite';
import type { WriteQueue } from './WriteQueue';
import type { Write } from './writes';
import { getWriteDefinition } from './writes';
import type { WriteOutcome } from './writes/writeDefinition';

/** A write that gets this many responses with status 500 is listed as failed, so that it cannot block the queue for ever. */
export const MAX_SERVER_ERROR_COUNT = 8;

type SenderDependencies = {
  api: ApiClient;
  queue: WriteQueue;
  conflictStore: ConflictStore;
  groups: GroupRegistry;
  device: Pick<DeviceServices, 'clock' | 'createId'>;
};

/** Sends pending writes one at a time, in order, and stores each outcome. */
export class WriteSender {
  private readonly runExclusively = createTaskQueue();

  constructor(private readonly dependencies: SenderDependencies) {}

  /** Starts no request once `signal` has aborted. Rejects when a write should be retried later. */
  sendPendingWrites(signal: AbortSignal): Promise<void> {
    return this.runExclusively(async () => {
      while (!signal.aborted) {
        const write = this.dependencies.queue.writes.find(isPendingWrite);
        if (!write) return;
        await this.sendWrite(write).catch((error: unknown) => this.storeFailure(write, error));
      }
    });
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { api, queue, conflictStore, groups, device } = this.dependencies;
    const { id, origin } = write;
    const { groupId } = origin;
    // The server has forgotten the key by then, so a replay could apply the write twice.
    const ageMs = device.clock.getNow().getTime() - Date.parse(origin.createdAt);
    if (ageMs > IDEMPOTENCY_RETENTION_DAYS * MILLISECONDS_PER_DAY)
      return queue.setState(id, { status: 'failed', errorCode: 'write_expired' });

    const epoch = groups.findGroup(groupId)?.epoch ?? '';
    const request = { groupId, headers: { 'Idempotency-Key': id } };
    const outcome = await getWriteDefinition(write.kind).send(api, write.payload, request);
    const { syncVersion, conflicts = [], rejectedPart } = outcome;
    // The write stays pending until these are stored, so a crash repeats them instead of losing them.
    if (conflicts.length > 0) await conflictStore.add({ writeId: id, groupId, conflicts });
    if (rejectedPart) await this.storeRejectedPart(write, rejectedPart);
    if (groups.findGroup(groupId)) await queue.setState(id, { status: 'acknowledged', syncVersion, epoch });
    else await queue.remove([id]);
  }

  private async storeRejectedPart(
    { id, kind, origin }: QueuedWrite,
    { payload, errorCode }: NonNullable<WriteOutcome<Write['payload']>['rejectedPart']>,
  ): Promise<void> {
    const { queue, groups, device } = this.dependencies;
    if (queue.writes.some(({ parentId }) => parentId === id)) return;
    const records = groups.findGroup(origin.groupId)?.visibleRecords ?? createGroupRecords();
    await queue.append({
      id: device.createId(),
      parentId: id,
      kind,
      payload,
      origin,
      summary: getWriteDefinition(kind).summarize(records, payload),
      state: { status: 'failed', errorCode },
    } as NewWrite);
  }

  /** Rethrows `error` unless the write is now listed as failed. */
  private async storeFailure({ id, state }: QueuedWrite, error: unknown): Promise<void> {
    const { queue } = this.dependencies;
    if (isRejection(error)) return queue.setState(id, { status: 'failed', errorCode: error.code });
    if (error instanceof ApiError && error.problem.status === 500 && state.status === 'pending') {
      const serverErrorCount = (state.serverErrorCount ?? 0) + 1;
      if (serverErrorCount >= MAX_SERVER_ERROR_COUNT)
        return queue.setState(id, { status: 'failed', errorCode: error.code });
      await queue.setState(id, { status: 'pending', serverErrorCount });
    }
    throw error;
  }
}
