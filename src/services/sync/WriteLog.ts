import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';

import type { QueuedWrite } from './queuedWrite';
import { isReadableWrite } from './queuedWrite';
import type { UserStorage } from './UserStorage';
import { getOwnDataKeyPrefix } from './UserStorage';
import type { WriteQueue } from './WriteQueue';

const RETENTION_DAYS = 7;

function getSyncVersion({ state }: QueuedWrite): number {
  return state.status === 'acknowledged' ? state.syncVersion : 0;
}

/**
 * Keeps a group's recent confirmed writes, to send them again if the server is restored from a backup.
 * The backup holds the idempotency keys of the writes that it contains, so only the missing ones apply.
 */
export class WriteLog {
  private readonly keyPrefix: string;
  private prunedDate: DateString | null = null;

  constructor(
    private readonly storage: UserStorage,
    private readonly queue: WriteQueue,
    private readonly groupId: string,
  ) {
    this.keyPrefix = `${getOwnDataKeyPrefix(groupId)}writeLog/`;
  }

  /** Moves the writes from the queue to the log. On a full disk they only leave the queue. */
  async moveFromQueue(writes: QueuedWrite[], epoch: string, today: DateString): Promise<void> {
    await this.storage
      .writeJsonTexts(
        writes.map((write) => [`${this.keyPrefix}${today}/${epoch}/${write.id}`, JSON.stringify(write)]),
      )
      .catch(() => undefined);
    await this.queue.remove(writes.map(({ id }) => id));
    await this.prune(today);
  }

  /** Makes every write that was accepted in another epoch pending again, in its original order. */
  async requeueOtherEpochs(epoch: string, { shouldReadLog }: { shouldReadLog: boolean }): Promise<void> {
    for (const { id, origin, state } of this.queue.writes) {
      if (origin.groupId === this.groupId && state.status === 'acknowledged' && state.epoch !== epoch)
        await this.queue.setState(id, { status: 'pending' });
    }
    if (!shouldReadLog) return;
    const keys = (await this.storage.listKeys(this.keyPrefix)).filter((key) => !key.includes(`/${epoch}/`));
    const writes = (await this.storage.readValues<QueuedWrite>(keys))
      .filter(isReadableWrite)
      .sort((first, second) => getSyncVersion(first) - getSyncVersion(second));
    await this.queue.prepend(writes.map((write) => ({ ...write, state: { status: 'pending' } })));
    await this.storage.removeValues(keys);
  }

  clear(): Promise<void> {
    return this.storage.removeByPrefix(this.keyPrefix);
  }

  private async prune(today: DateString): Promise<void> {
    if (today === this.prunedDate) return;
    this.prunedDate = today;
    const firstKeptKey = this.keyPrefix + addDays(today, -RETENTION_DAYS);
    const keys = await this.storage.listKeys(this.keyPrefix);
    await this.storage.removeValues(keys.filter((key) => key < firstKeptKey));
  }
}
