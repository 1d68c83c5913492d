import type { QueryClient } from '@tanstack/react-query';

import type { GroupRecords } from '@domain/groupRecords';
import { createGroupRecords } from '@domain/groupRecords';
import type { ApiClient, ApiConnection } from '@/services/api/client';
import { createApiClient } from '@/services/api/client';
import { isRejection } from '@/services/api/errors';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createTaskQueue, waitForDelay } from '@/utils/async';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import type { Account } from './AccountStore';
import { AccountStore } from './AccountStore';
import { ConflictStore } from './ConflictStore';
import { GroupSync, LONG_POLL_SECONDS } from './GroupSync';
import { QUERY_KEYS } from './queryKeys';
import { sendWrite } from './sendWrite';
import { getGroupKeyPrefix, UserStorage } from './UserStorage';
import type { QueuedWrite } from './WriteQueue';
import { WriteQueue } from './WriteQueue';
import type { Write } from './writes';
import { getWriteDefinition } from './writes';

const SELECTED_GROUP_KEY = 'selectedGroupId';
const SYNC_TIMEOUT_MS = (LONG_POLL_SECONDS + 10) * 1000;
const RETRY_DELAYS_MS = [1_000, 2_000, 5_000, 10_000, 20_000];
const MAX_RETRY_DELAY_MS = 30_000;

export type SyncEngineOptions = {
  userId: string;
  connection: ApiConnection;
  queryClient: QueryClient;
  device: Pick<DeviceServices, 'storage' | 'clock' | 'createId'>;
};

/** Coordinates one user's account, write queue and groups. It has no React or React Native dependency. */
export class SyncEngine {
  readonly storage: UserStorage;
  readonly queue: WriteQueue;
  readonly accountStore: AccountStore;
  readonly conflictStore: ConflictStore;
  private readonly api: ApiClient;
  private readonly groups = new Map<string, GroupSync>();
  private readonly runSendExclusively = createTaskQueue();
  private selectedGroupId: string | null = null;
  private loopController: AbortController | null = null;

  constructor(private readonly options: SyncEngineOptions) {
    const { userId, connection, queryClient, device } = options;
    this.api = createApiClient(connection);
    this.storage = new UserStorage(device.storage, userId);
    this.conflictStore = new ConflictStore(this.storage, queryClient);
    this.accountStore = new AccountStore(this.api, this.storage, queryClient, (account) =>
      this.reconcileGroups(account),
    );
    this.queue = new WriteQueue(this.storage, () => {
      queryClient.setQueryData(QUERY_KEYS.writes, this.queue.writes);
      for (const group of this.groups.values()) group.publishRecords();
    });
  }

  /** Restores what is on disk, up to the selected group's records. Uses no network. */
  async load(): Promise<void> {
    await Promise.all([this.queue.load(), this.conflictStore.load(), this.accountStore.load()]);
    await this.showGroup(await this.storage.readValue<string>(SELECTED_GROUP_KEY));
  }

  /** Syncs now, then keeps the selected group live. Calling it again skips any backoff delay. */
  start(): void {
    this.stop();
    this.loopController = new AbortController();
    void this.runLoop(this.loopController.signal);
  }

  stop(): void {
    this.loopController?.abort();
    this.loopController = null;
    for (const group of this.groups.values()) group.cancelWait();
  }

  async selectGroup(groupId: string | null): Promise<void> {
    await this.showGroup(groupId);
    if (this.loopController) this.start();
    await this.storage.writeValue(SELECTED_GROUP_KEY, groupId);
  }

  /** The records that the screens show for the group, if they have loaded. */
  getRecords(groupId: string): GroupRecords | null {
    return this.groups.get(groupId)?.visibleRecords ?? null;
  }

  /** Resolves once the write is on disk and visible. Rejects when it could not be stored. */
  async enqueueWrite(groupId: string, write: Write): Promise<void> {
    const { userId, device } = this.options;
    const now = device.clock.getNow();
    await this.queue.append({
      ...write,
      id: device.createId(),
      origin: {
        groupId,
        userId,
        createdAt: now.toISOString(),
        date: toDeviceLocalTime(now, device.clock.getTimezone()).date,
      },
      summary: getWriteDefinition(write.kind).summarize(
        this.getRecords(groupId) ?? createGroupRecords(),
        write.payload,
      ),
      state: { status: 'pending' },
    });
    // A failure hands the write to the loop, which retries with backoff.
    if (this.loopController && !this.isOffline)
      this.sendPendingWrites().catch(() => this.loopController && this.start());
  }

  /** Sends the queue, then refreshes the account and every group. Rejects when the server is unreachable. */
  async syncNow(): Promise<void> {
    try {
      await this.refreshAccount();
      await this.sendPendingWrites();
      const selectedFirst = [...this.groups.values()].sort(
        (first, second) =>
          Number(second.groupId === this.selectedGroupId) - Number(first.groupId === this.selectedGroupId),
      );
      this.setOffline(false);
      for (const group of selectedFirst) await this.pullGroup(group.groupId);
    } catch (error) {
      this.setOffline(true);
      throw error;
    }
  }

  /** Fetches one group's changes. Call it after an online-only write, to show the result before continuing. */
  async pullGroup(groupId: string, { shouldWait = false } = {}): Promise<void> {
    const group = this.groups.get(groupId);
    if (!group) return;
    try {
      if (!group.visibleRecords) await group.load();
      const { affectsAccount } = await (shouldWait ? group.waitAndPull() : group.pull());
      if (affectsAccount) await this.accountStore.refresh();
    } catch (error) {
      if (!isRejection(error)) throw error;
      await this.accountStore.refresh();
      // A rejection that the account does not explain is retried with backoff.
      if (this.groups.has(groupId)) throw error;
    }
  }

  private get isOffline(): boolean {
    return this.options.queryClient.getQueryData(QUERY_KEYS.isOffline) === true;
  }

  private setOffline(isOffline: boolean): void {
    this.options.queryClient.setQueryData(QUERY_KEYS.isOffline, isOffline);
  }

  private async showGroup(groupId: string | null): Promise<void> {
    this.selectedGroupId = groupId;
    await this.groups.get(groupId ?? '')?.load();
    this.options.queryClient.setQueryData(QUERY_KEYS.selectedGroupId, groupId);
  }

  private async runLoop(signal: AbortSignal): Promise<void> {
    for (let failureCount = 0; !signal.aborted; failureCount++) {
      try {
        await this.syncNow();
        failureCount = 0;
        while (!signal.aborted && this.selectedGroupId && this.groups.has(this.selectedGroupId)) {
          await this.pullGroup(this.selectedGroupId, { shouldWait: true });
        }
        await waitForDelay(MAX_RETRY_DELAY_MS, signal);
      } catch {
        await waitForDelay(RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS, signal);
      }
    }
  }

  private async refreshAccount(): Promise<void> {
    const { user } = await this.accountStore.refresh();
    const timezone = this.options.device.clock.getTimezone();
    if (user.timezone === timezone) return;
    await this.accountStore.update({ timezone }).catch((error: unknown) => {
      // A zone that the server does not know must not block sync.
      if (!isRejection(error)) throw error;
    });
  }

  private sendPendingWrites(): Promise<void> {
    const findNextWrite = (): QueuedWrite | undefined =>
      this.queue.writes.find(({ state }) => state.status === 'pending');
    return this.runSendExclusively(async () => {
      for (let write = findNextWrite(); write; write = findNextWrite()) {
        const { api, queue, conflictStore } = this;
        const records = this.getRecords(write.origin.groupId) ?? createGroupRecords();
        await sendWrite(write, {
          api,
          queue,
          conflictStore,
          records,
          now: this.options.device.clock.getNow(),
        });
      }
    });
  }

  /** Tracks the groups that the user is active in, and purges the others. Their unsent writes stay queued. */
  private async reconcileGroups({ memberships }: Account): Promise<void> {
    const { connection, queryClient, device } = this.options;
    const activeGroupIds = memberships
      .filter(({ status }) => status === 'active')
      .map(({ groupId }) => groupId);
    for (const groupId of activeGroupIds.filter((id) => !this.groups.has(id))) {
      const api = createApiClient(connection, SYNC_TIMEOUT_MS);
      this.groups.set(
        groupId,
        new GroupSync(groupId, {
          api,
          storage: this.storage,
          queue: this.queue,
          queryClient,
          clock: device.clock,
        }),
      );
    }
    for (const group of [...this.groups.values()].filter(
      ({ groupId }) => !activeGroupIds.includes(groupId),
    )) {
      const { groupId } = group;
      this.groups.delete(groupId);
      await group.close();
      await this.storage.removeByPrefix(getGroupKeyPrefix(groupId));
      await this.conflictStore.dismiss(groupId);
      await this.queue.remove(
        ({ origin, state }) => origin.groupId === groupId && state.status === 'acknowledged',
      );
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(groupId) });
    }
  }
}
