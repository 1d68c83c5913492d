import { createTaskQueue } from '@/utils/async';

import type { UserStorage } from './UserStorage';
import type { Write } from './writes';
import type { WriteOrigin, WriteSummary } from './writes/writeDefinition';

const QUEUE_FORMAT_VERSION = 1;
const KEY_PREFIX = 'queue/';

export type WriteState =
  | { status: 'pending' }
  /** Accepted by the server, and still shown until the group's cursor reaches `syncVersion`. */
  | { status: 'acknowledged'; syncVersion: number }
  | { status: 'failed'; errorCode: string };

/** `id` is also the idempotency key. */
export type NewWrite = Write & { id: string; origin: WriteOrigin; summary: WriteSummary; state: WriteState };
export type QueuedWrite = NewWrite & { formatVersion: number; sequence: number };

/** The user's writes in order, one storage key each. Every change is on disk before it is visible. */
export class WriteQueue {
  writes: readonly QueuedWrite[] = [];
  private readonly runExclusively = createTaskQueue();

  constructor(
    private readonly storage: UserStorage,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    const storedWrites = await this.storage.readValues<QueuedWrite>(await this.storage.listKeys(KEY_PREFIX));
    this.setWrites(
      storedWrites
        .filter((write) => write !== null)
        .sort((first, second) => first.sequence - second.sequence),
    );
  }

  append(newWrite: NewWrite): Promise<void> {
    return this.runExclusively(async () => {
      const write = {
        ...newWrite,
        formatVersion: QUEUE_FORMAT_VERSION,
        sequence: (this.writes.at(-1)?.sequence ?? 0) + 1,
      };
      await this.storage.writeValue(KEY_PREFIX + write.id, write);
      this.setWrites([...this.writes, write]);
    });
  }

  setState(id: string, state: WriteState): Promise<void> {
    return this.runExclusively(async () => {
      const write = this.writes.find((candidate) => candidate.id === id);
      if (!write) return;
      const updatedWrite = { ...write, state };
      await this.storage.writeValue(KEY_PREFIX + id, updatedWrite);
      this.setWrites(this.writes.map((candidate) => (candidate === write ? updatedWrite : candidate)));
    });
  }

  remove(shouldRemove: (write: QueuedWrite) => boolean): Promise<void> {
    return this.runExclusively(async () => {
      const removedWrites = new Set(this.writes.filter(shouldRemove));
      if (removedWrites.size === 0) return;
      await this.storage.removeValues([...removedWrites].map(({ id }) => KEY_PREFIX + id));
      this.setWrites(this.writes.filter((write) => !removedWrites.has(write)));
    });
  }

  private setWrites(writes: QueuedWrite[]): void {
    this.writes = writes;
    this.onChange();
  }
}
