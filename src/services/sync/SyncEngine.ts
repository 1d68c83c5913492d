import type { QueryClient } from '@tanstack/react-query';

import type { GroupRecords } from '@domain/groupRecords';
import { createGroupRecords } from '@domain/groupRecords';
import type { ApiConnection } from '@/services/api/client';
import { createApiClient } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/deviceServices';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import type { Account } from './AccountStore';
import { AccountStore } from './AccountStore';
import { ConflictStore } from './ConflictStore';
import { GroupRegistry } from './GroupRegistry';
import { QUERY_KEYS } from './queryKeys';
import { isFailedWrite } from './queuedWrite';
import { SyncLoop } from './SyncLoop';
import { LONG_POLL_SECONDS } from './syncPages';
import { UserStorage } from './UserStorage';
import { WriteQueue } from './WriteQueue';
import type { Write } from './writes';
import { getWriteDefinition } from './writes';
import type { WriteOrigin } from './writes/writeDefinition';
import { WriteSender } from './WriteSender';

const SYNC_TIMEOUT_MS = (LONG_POLL_SECONDS + 10) * 1000;

type SyncEngineOptions = {
  userId: string;
  connection: ApiConnection;
  queryClient: QueryClient;
  device: Pick<DeviceServices, 'storage' | 'clock' | 'createId'>;
  /** Called when the user has lost access to a group, to delete the files that the engine does not hold. */
  onGroupRemoved?: (groupId: string) => void;
};

/** The entry point to one user's account, write queue and groups. It has no React or React Native dependency. */
export class SyncEngine {
  readonly storage: UserStorage;
  readonly queue: WriteQueue;
  readonly accountStore: AccountStore;
  readonly conflictStore: ConflictStore;
  private readonly groups: GroupRegistry;
  private readonly loop: SyncLoop;
  private isClosed = false;

  constructor(private readonly options: SyncEngineOptions) {
    const { userId, connection, queryClient, device } = options;
    const { clock } = device;
    const api = createApiClient(connection);
    const storage = new UserStorage(device.storage, userId, () => this.groups.listEvictions());
    const queue = new WriteQueue(storage, () => this.publishWrites());
    const conflictStore = new ConflictStore(storage, queryClient);
    const accountStore = new AccountStore(api, storage, (account, previous) =>
      this.publishAccount(account, previous),
    );
    const syncApi = createApiClient(connection, SYNC_TIMEOUT_MS);
    const groups = new GroupRegistry({ api: syncApi, storage, queue, queryClient, clock });
    const sender = new WriteSender({ api, queue, conflictStore, groups, device });
    this.storage = storage;
    this.queue = queue;
    this.conflictStore = conflictStore;
    this.accountStore = accountStore;
    this.groups = groups;
    this.loop = new SyncLoop({ accountStore, groups, sender, queryClient, clock });
  }

  /** Restores what is on disk, up to the selected group's records. Uses no network. */
  async load(): Promise<void> {
    await Promise.all([this.queue.load(), this.conflictStore.load(), this.accountStore.load()]);
    await this.groups.loadSelection();
  }

  /** Restores the other groups' records too. Uses no network. */
  async loadAllGroups(): Promise<void> {
    for (const group of this.groups.listGroups()) await group.load();
  }

  /** Syncs now, then keeps the selected group live. Calling it again skips any backoff delay. */
  start(): void {
    if (!this.isClosed) this.loop.start();
  }

  stop(): void {
    this.loop.stop();
  }

  /** Stops for good and removes the cached account and records. The user's own writes stay. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.stop();
    await Promise.all([this.accountStore.close(), ...this.groups.listGroups().map((group) => group.close())]);
  }

  /** Refreshes the account, sends the queue and pulls every group. Rejects when the server is unreachable. */
  async syncNow(): Promise<void> {
    if (!this.isClosed) await this.loop.syncNow();
  }

  /** Fetches one group's changes. Call it after an online-only write, to show the result before continuing. */
  async pullGroup(groupId: string): Promise<void> {
    const group = this.groups.findGroup(groupId);
    if (group) await this.loop.pullGroup(group);
  }

  async selectGroup(groupId: string | null): Promise<void> {
    await this.groups.selectGroup(groupId);
    this.loop.restartIfRunning();
  }

  /** The records that the screens show for the group, if they have loaded. */
  getRecords(groupId: string): GroupRecords | null {
    return this.groups.findGroup(groupId)?.visibleRecords ?? null;
  }

  /** Resolves once the write is on disk and visible. Rejects when it could not be stored. */
  async enqueueWrite(groupId: string, write: Write): Promise<void> {
    const records = this.getRecords(groupId) ?? createGroupRecords();
    await this.queue.append({
      ...write,
      id: this.options.device.createId(),
      origin: this.createOrigin(groupId),
      summary: getWriteDefinition(write.kind).summarize(records, write.payload),
      state: { status: 'pending' },
    });
    this.loop.sendIfLive();
  }

  /** Queues failed writes again. They keep their idempotency keys, in case the server did apply one. */
  async retryWrites(ids: string[]): Promise<void> {
    for (const write of this.queue.writes.filter(isFailedWrite).filter(({ id }) => ids.includes(id))) {
      const origin = this.createOrigin(write.origin.groupId);
      await this.queue.append({ ...write, origin, state: { status: 'pending' } });
    }
    this.loop.restartIfRunning();
  }

  private createOrigin(groupId: string): WriteOrigin {
    const { userId, device } = this.options;
    const now = device.clock.getNow();
    const { date } = toDeviceLocalTime(now, device.clock.getTimezone());
    return { groupId, userId, createdAt: now.toISOString(), date };
  }

  private publishWrites(): void {
    const { queryClient } = this.options;
    queryClient.setQueryData(QUERY_KEYS.writes, this.queue.writes);
    queryClient.setQueryData(QUERY_KEYS.unreadableWrites, this.queue.unreadableWrites);
    for (const group of this.groups.listGroups()) group.publishRecords();
  }

  /** Publishes before purging, so that a removed group's screens close before their records go. */
  private async publishAccount(account: Account, previousAccount: Account | null): Promise<void> {
    const { queryClient } = this.options;
    const activeGroupIds = account.memberships
      .filter(({ status }) => status === 'active')
      .map(({ groupId }) => groupId);
    this.groups.addGroups(activeGroupIds);
    queryClient.setQueryData(QUERY_KEYS.account, account);
    for (const group of this.groups.listGroups().filter(({ groupId }) => !activeGroupIds.includes(groupId))) {
      if (group === this.groups.selectedGroup) {
        const membership = previousAccount?.memberships.find(({ groupId }) => groupId === group.groupId);
        queryClient.setQueryData(QUERY_KEYS.removedGroupName, membership?.groupName);
      }
      await this.groups.removeGroup(group);
      await this.conflictStore.dismiss(group.groupId);
      this.options.onGroupRemoved?.(group.groupId);
    }
  }
}
