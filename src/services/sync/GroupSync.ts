import type { QueryClient } from '@tanstack/react-query';

import type { GroupRecords } from '@domain/groupRecords';
import type { ApiClient } from '@/services/api/client';
import type { Clock } from '@/services/device/clock';
import { createTaskQueue } from '@/utils/async';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import { QUERY_KEYS } from './queryKeys';
import type { QueuedWrite } from './queuedWrite';
import { isFailedWrite, isPendingWrite } from './queuedWrite';
import type { GroupSnapshot } from './RecordCache';
import { RecordCache } from './RecordCache';
import { RecordOverlay } from './RecordOverlay';
import type { SyncPages } from './syncPages';
import { affectsAccount, applySyncPages, fetchSyncPages } from './syncPages';
import type { UserStorage } from './UserStorage';
import { WriteLog } from './WriteLog';
import type { WriteQueue } from './WriteQueue';

export type GroupSyncDependencies = {
  api: ApiClient;
  storage: UserStorage;
  queue: WriteQueue;
  queryClient: QueryClient;
  clock: Clock;
};
type PullResult = { affectsAccount: boolean };

/** Holds one group's confirmed snapshot, pulls its changes, and publishes it with the queued writes applied. */
export class GroupSync {
  readonly writeLog: WriteLog;
  private readonly cache: RecordCache;
  private snapshot: GroupSnapshot | null = null;
  private overlay: RecordOverlay | null = null;
  private loadPromise: Promise<void> | null = null;
  private waitController = new AbortController();
  private isClosed = false;
  private readonly runExclusively = createTaskQueue();

  constructor(
    readonly groupId: string,
    private readonly dependencies: GroupSyncDependencies,
  ) {
    this.cache = new RecordCache(dependencies.storage, groupId);
    this.writeLog = new WriteLog(dependencies.storage, dependencies.queue, groupId);
  }

  /** What the screens show. Null until the cache or the first sync has loaded. */
  get visibleRecords(): GroupRecords | null {
    return this.overlay?.records ?? null;
  }

  get epoch(): string | null {
    return this.snapshot?.epoch ?? null;
  }

  /** Reads the cache once. An unreadable cache counts as empty. */
  load(): Promise<void> {
    this.loadPromise ??= this.cache
      .load()
      .catch(() => null)
      .then((snapshot) => {
        if (snapshot) this.setSnapshot(snapshot);
      });
    return this.loadPromise;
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

  /** Removes the cached records. A pull that is still in progress stores nothing. */
  close(): Promise<void> {
    this.isClosed = true;
    this.cancelWait();
    return this.clearCache();
  }

  /** The records stay in memory, and the next pull stores them again. */
  async clearCache(): Promise<void> {
    await this.cache.clear();
    await this.dependencies.storage.removeGroupCache(this.groupId);
  }

  publishRecords(): void {
    const { overlay, groupId } = this;
    if (!overlay || this.isClosed) return;
    const { queryClient } = this.dependencies;
    const writes = this.listWrites().filter((write) => !isFailedWrite(write) && !this.isConfirmed(write));
    overlay.applyWrites(writes);
    queryClient.setQueryData(QUERY_KEYS.getGroupRecords(groupId), overlay.records);
    queryClient.setQueryData(
      QUERY_KEYS.getPendingRecordIds(groupId),
      overlay.getRecordIds(writes.filter(isPendingWrite)),
    );
  }

  listWrites(): QueuedWrite[] {
    return this.dependencies.queue.writes.filter(({ origin }) => origin.groupId === this.groupId);
  }

  private isConfirmed({ state }: QueuedWrite): boolean {
    return (
      state.status === 'acknowledged' &&
      state.epoch === this.snapshot?.epoch &&
      state.syncVersion <= this.snapshot.version
    );
  }

  private setSnapshot(snapshot: GroupSnapshot): void {
    if (this.isClosed) return;
    if (snapshot.records !== this.overlay?.confirmedRecords)
      this.overlay = new RecordOverlay(snapshot.records);
    this.snapshot = snapshot;
    this.publishRecords();
    this.dependencies.queryClient.setQueryData(QUERY_KEYS.getSyncedAt(this.groupId), snapshot.syncedAt);
  }

  /** Publishes only after the last page, so that the screens never show half of a change. */
  private async pullPages(waitSignal?: AbortSignal): Promise<PullResult> {
    await this.load();
    const result = await fetchSyncPages(
      this.dependencies.api,
      this.groupId,
      this.snapshot?.cursor,
      waitSignal,
    );
    const { epoch } = result.lastPage;
    // This precedes saving the new epoch, so that a crash in between repeats it.
    if (!this.isClosed)
      await this.writeLog.requeueOtherEpochs(epoch, { shouldReadLog: epoch !== this.epoch });
    if (this.isClosed) return { affectsAccount: false };

    const snapshot = this.buildSnapshot(result);
    this.setSnapshot(snapshot);
    await this.saveSnapshot(snapshot);
    return { affectsAccount: affectsAccount(result) };
  }

  private buildSnapshot(result: SyncPages): GroupSnapshot {
    const { cursor, version, epoch } = result.lastPage;
    const previous = this.snapshot;
    const records =
      cursor === previous?.cursor ? previous.records : applySyncPages(previous?.records ?? null, result);
    return { cursor, version, epoch, records, syncedAt: this.dependencies.clock.getNow().toISOString() };
  }

  /** On a full disk the snapshot stays in memory, and the next pull tries again. */
  private async saveSnapshot(snapshot: GroupSnapshot): Promise<void> {
    const { clock, queryClient } = this.dependencies;
    const isSaved = await this.cache.save(snapshot).then(
      () => true,
      () => false,
    );
    queryClient.setQueryData(QUERY_KEYS.isStorageFull, !isSaved);
    // While an older snapshot is on disk, a cold start needs the confirmed writes on top of it.
    if (this.isClosed || (!isSaved && this.cache.hasSnapshot)) return;
    await this.writeLog.moveFromQueue(
      this.listWrites().filter((write) => this.isConfirmed(write)),
      snapshot.epoch,
      toDeviceLocalTime(clock.getNow(), clock.getTimezone()).date,
    );
  }
}
