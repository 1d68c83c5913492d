import { createTaskQueue } from '@/utils/async';

import type { NewWrite, QueuedWrite, UnreadableWrite, WriteState } from './queuedWrite';
import { isReadableWrite, QUEUE_FORMAT_VERSION } from './queuedWrite';
import type { UserStorage } from './UserStorage';

const KEY_PREFIX = 'queue/';
/** Keeps an entry under 2 MB even at 3 bytes a character. On Android, a larger one would make the whole queue unreadable. */
const MAX_WRITE_LENGTH = 600_000;

export class WriteTooLargeError extends Error {
  constructor(length: number) {
    super(`A queued write must be at most ${MAX_WRITE_LENGTH} characters of JSON, received ${length}`);
  }
}

/** The user's writes in order, one storage key each. A write is on disk before it is visible. */
export class WriteQueue {
  writes: readonly QueuedWrite[] = [];
  unreadableWrites: readonly UnreadableWrite[] = [];
  private readonly runExclusively = createTaskQueue();

  constructor(
    private readonly storage: UserStorage,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    const values = await this.storage.readValues<Partial<QueuedWrite>>(keys);
    this.unreadableWrites = keys.flatMap((key, index) => {
      const value = values[index] ?? null;
      const summary = value?.summary ?? null;
      return isReadableWrite(value) ? [] : [{ id: key.slice(KEY_PREFIX.length), summary }];
    });
    this.setWrites(values.filter(isReadableWrite).sort((first, second) => first.sequence - second.sequence));
  }

  /** Adds the write last, replacing any write with the same ID. */
  append(write: NewWrite): Promise<void> {
    return this.runExclusively(async () => {
      const storedWrite = await this.store(write, (this.writes.at(-1)?.sequence ?? 0) + 1);
      this.setWrites([...this.writes.filter(({ id }) => id !== write.id), storedWrite]);
    });
  }

  /** Adds the writes first, in their order, except those that are already queued. */
  prepend(writes: NewWrite[]): Promise<void> {
    return this.runExclusively(async () => {
      const queuedIds = new Set(this.writes.map(({ id }) => id));
      let updatedWrites = [...this.writes];
      // Last to first, so that repeating an interrupted call gives the same order.
      for (const write of writes.filter(({ id }) => !queuedIds.has(id)).reverse()) {
        updatedWrites = [await this.store(write, (updatedWrites[0]?.sequence ?? 1) - 1), ...updatedWrites];
      }
      this.setWrites(updatedWrites);
    });
  }

  setState(id: string, state: WriteState): Promise<void> {
    return this.runExclusively(async () => {
      const write = this.writes.find((candidate) => candidate.id === id);
      if (!write) return;
      const updatedWrite = { ...write, state };
      // A full disk must not stop the queue. After a restart the write is sent again, which is idempotent.
      await this.storage.writeEssentialValue(KEY_PREFIX + id, updatedWrite).catch(() => undefined);
      this.setWrites(this.writes.map((candidate) => (candidate === write ? updatedWrite : candidate)));
    });
  }

  /** Removes readable and unreadable writes. */
  remove(ids: string[]): Promise<void> {
    return this.runExclusively(async () => {
      if (ids.length === 0) return;
      await this.storage.removeValues(ids.map((id) => KEY_PREFIX + id));
      const removedIds = new Set(ids);
      this.unreadableWrites = this.unreadableWrites.filter(({ id }) => !removedIds.has(id));
      this.setWrites(this.writes.filter(({ id }) => !removedIds.has(id)));
    });
  }

  private async store(write: NewWrite, sequence: number): Promise<QueuedWrite> {
    const { length } = JSON.stringify(write.payload);
    if (length > MAX_WRITE_LENGTH) throw new WriteTooLargeError(length);
    const storedWrite = { ...write, formatVersion: QUEUE_FORMAT_VERSION, sequence };
    await this.storage.writeEssentialValue(KEY_PREFIX + write.id, storedWrite);
    return storedWrite;
  }

  private setWrites(writes: QueuedWrite[]): void {
    this.writes = writes;
    this.onChange();
  }
}
