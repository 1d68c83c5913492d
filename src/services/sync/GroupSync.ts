import type { QueryClient } from '@tanstack/react-query';

import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { applyRecordChanges } from '@domain/groupRecords';
import { COMPLETION_CACHE_DAYS } from '@domain/limits';
import type { ApiClient, ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';
import type { Clock } from '@/services/device/clock';
import { createTaskQueue } from '@/utils/async';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import { QUERY_KEYS } from './queryKeys';
import type { GroupSnapshot } from './RecordCache';
import { RecordCache } from './RecordCache';
import type { UserStorage } from './UserStorage';
import type { QueuedWrite, WriteQueue } from './WriteQueue';
import { getWriteDefinition } from './writes';

export const LONG_POLL_SECONDS = 25;

type SyncPage = ApiSchemas['SyncPage'];
type GroupSyncDependencies = {
  api: ApiClient;
  storage: UserStorage;
  queue: WriteQueue;
  queryClient: QueryClient;
  clock: Clock;
};
export type PullResult = { affectsAccount: boolean };

function dropExpiredCompletions(records: GroupRecords, today: DateString): GroupRecords {
  const firstDate = addDays(today, -COMPLETION_CACHE_DAYS);
  const keptEntries = [...records.routineCompletionsByDate].filter(([date]) => date >= firstDate);
  return { ...records, routineCompletionsByDate: new Map(keptEntries) };
}

function affectsAccount({ isReset, records }: SyncPage): boolean {
  return isReset || Boolean(records.memberships ?? records.shifts ?? records.shiftSignups);
}

/** Holds one group's confirmed snapshot, pulls its changes, and publishes it with the queued writes applied. */
export class GroupSync {
  /** What the screens show. Null until the cache or the first sync has loaded. */
  visibleRecords: GroupRecords | null = null;
  private snapshot: GroupSnapshot | null = null;
  private appliedWriteIds: string[] = [];
  private waitController = new AbortController();
  private isClosed = false;
  private readonly cache: RecordCache;
  private readonly runExclusively = createTaskQueue();

  constructor(
    readonly groupId: string,
    private readonly dependencies: GroupSyncDependencies,
  ) {
    this.cache = new RecordCache(dependencies.storage, groupId);
  }

  load(): Promise<void> {
    return this.runExclusively(async () => {
      const snapshot = this.snapshot ? null : await this.cache.load().catch(() => null);
      if (snapshot) this.setSnapshot(snapshot);
    });
  }

  /** Fetches all changes now, ending any long poll first. */
  pull(): Promise<PullResult> {
    this.cancelWait();
    return this.runExclusively(() => this.pullPages());
  }

  /** Long-polls for the next change. Resolves without one on timeout or `cancelWait`. */
  waitAndPull(): Promise<PullResult> {
    const { signal } = this.waitController;
    return this.runExclusively(() =>
      this.pullPages(signal).catch((error: unknown) => {
        if (signal.aborted) return { affectsAccount: false };
        throw error;
      }),
    );
  }

  cancelWait(): void {
    this.waitController.abort();
    this.waitController = new AbortController();
  }

  /** Resolves once no pull can write to storage any more. */
  close(): Promise<void> {
    this.isClosed = true;
    this.cancelWait();
    return this.runExclusively(async () => undefined);
  }

  /** Applies only the newly queued writes when the earlier ones are unchanged. */
  publishRecords(): void {
    const { snapshot, groupId } = this;
    if (!snapshot || this.isClosed) return;
    const writes = this.dependencies.queue.writes.filter(
      (write) =>
        write.origin.groupId === groupId && write.state.status !== 'failed' && !this.isConfirmed(write),
    );
    const reusableRecords = this.appliedWriteIds.every((id, index) => writes[index]?.id === id)
      ? this.visibleRecords
      : null;
    let records = reusableRecords ?? snapshot.records;
    for (const { kind, payload, origin } of writes.slice(reusableRecords ? this.appliedWriteIds.length : 0)) {
      records = applyRecordChanges(records, getWriteDefinition(kind).predict(records, payload, origin));
    }
    this.appliedWriteIds = writes.map(({ id }) => id);
    this.visibleRecords = records;
    this.dependencies.queryClient.setQueryData(QUERY_KEYS.getGroupRecords(groupId), records);
  }

  private isConfirmed({ origin, state }: QueuedWrite): boolean {
    return (
      origin.groupId === this.groupId &&
      state.status === 'acknowledged' &&
      state.syncVersion <= (this.snapshot?.version ?? 0)
    );
  }

  private setSnapshot(snapshot: GroupSnapshot): void {
    if (snapshot.records !== this.snapshot?.records) this.visibleRecords = null;
    this.snapshot = snapshot;
    this.publishRecords();
    this.dependencies.queryClient.setQueryData(QUERY_KEYS.getSyncedAt(this.groupId), snapshot.syncedAt);
  }

  private fetchPage(cursor: string | undefined, waitSignal?: AbortSignal): Promise<SyncPage> {
    const query = { cursor, timeoutSeconds: waitSignal ? LONG_POLL_SECONDS : 0 };
    return readData(
      this.dependencies.api.GET('/groups/{groupId}/sync', {
        params: { path: { groupId: this.groupId }, query },
        signal: waitSignal,
      }),
    );
  }

  /** Publishes only after the last page, so that the screens never show half of a change. */
  private async pullPages(waitSignal?: AbortSignal): Promise<PullResult> {
    const previous = this.snapshot;
    let page = await this.fetchPage(previous?.cursor, waitSignal);
    const pages = [page];
    while (page.hasMore) {
      page = await this.fetchPage(page.cursor);
      pages.push(page);
    }
    if (this.isClosed) return { affectsAccount: false };

    const { clock, queue } = this.dependencies;
    const now = clock.getNow();
    const position = {
      cursor: page.cursor,
      version: page.version,
      epoch: page.epoch,
      syncedAt: now.toISOString(),
    };
    let records = previous?.records;
    if (!records || page.cursor !== previous?.cursor) {
      const changedRecords = pages.reduce<GroupRecords | null>(
        (current, next) => applyRecordChanges(next.isReset ? null : current, next),
        records ?? null,
      );
      records = dropExpiredCompletions(
        changedRecords as GroupRecords,
        toDeviceLocalTime(now, clock.getTimezone()).date,
      );
    }
    this.setSnapshot({ ...position, records });
    await this.cache.save({ ...position, records });
    // Only now does the cache on disk contain these writes.
    await queue.remove((write) => this.isConfirmed(write));
    return { affectsAccount: pages.some(affectsAccount) };
  }
}
