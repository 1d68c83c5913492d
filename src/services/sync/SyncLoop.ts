import type { QueryClient } from '@tanstack/react-query';

import { isRejection, NetworkError } from '@/services/api/errors';
import type { Clock } from '@/services/device/clock';
import { waitForDelay } from '@/utils/async';

import type { AccountStore } from './AccountStore';
import type { GroupRegistry } from './GroupRegistry';
import type { GroupSync } from './GroupSync';
import { QUERY_KEYS } from './queryKeys';
import { isFailedWrite } from './queuedWrite';
import type { WriteSender } from './WriteSender';

const RETRY_DELAYS_MS = [1_000, 2_000, 5_000, 10_000, 20_000];
const MAX_RETRY_DELAY_MS = 30_000;
/** Limits the request rate when full syncs succeed but long polls fail. */
const MIN_CYCLE_DURATION_MS = 1_000;
const ACCOUNT_POLL_INTERVAL_MS = 15_000;

type LoopDependencies = {
  accountStore: AccountStore;
  groups: GroupRegistry;
  sender: WriteSender;
  queryClient: QueryClient;
  clock: Clock;
};

function hasUnconfirmedWrites(group: GroupSync): boolean {
  return group.listWrites().some((write) => !isFailedWrite(write));
}

/** Decides when to send and pull: a full sync, then long polls, with backoff after a failure. */
export class SyncLoop {
  private controller = new AbortController();
  private isRunning = false;
  /** True from the pull that precedes sending until the next failure or stop. */
  private isLive = false;

  constructor(private readonly dependencies: LoopDependencies) {}

  /** Calling it again skips any backoff delay. */
  start(): void {
    this.stop();
    this.isRunning = true;
    void this.runCycles(this.controller.signal);
  }

  /** A write that is in flight completes; no other is sent. */
  stop(): void {
    this.isRunning = false;
    this.isLive = false;
    this.controller.abort();
    this.controller = new AbortController();
    for (const group of this.dependencies.groups.listGroups()) group.cancelWait();
  }

  restartIfRunning(): void {
    if (this.isRunning) this.start();
  }

  /** Sends new writes at once while the server is reachable. Otherwise the next cycle sends them. */
  sendIfLive(): void {
    if (!this.isLive) return;
    const { signal } = this.controller;
    this.sendWrites(signal).catch(() => {
      if (!signal.aborted) this.restartIfRunning();
    });
  }

  async syncNow(): Promise<void> {
    const wasLive = this.isLive;
    try {
      await this.syncAll();
    } finally {
      // A running loop is then in a backoff delay, or in a long poll whose connection may be dead.
      if (!wasLive || !this.isLive) this.restartIfRunning();
    }
  }

  async pullGroup(group: GroupSync, { shouldWait = false } = {}): Promise<void> {
    const { accountStore, groups } = this.dependencies;
    try {
      const { affectsAccount } = await (shouldWait ? group.waitAndPull() : group.pull());
      if (affectsAccount) await accountStore.refresh();
    } catch (error) {
      if (!isRejection(error)) throw error;
      await accountStore.refresh();
      // A rejection that the account does not explain is retried with backoff.
      if (groups.findGroup(group.groupId) === group) throw error;
    }
  }

  private async syncAll(): Promise<void> {
    const { signal } = this.controller;
    const { groups } = this.dependencies;
    // Pulling first detects a restored server, whose missing writes must precede the pending ones.
    const isUrgent = (group: GroupSync): boolean =>
      group === groups.selectedGroup || hasUnconfirmedWrites(group);
    let pulledGroups: GroupSync[];
    try {
      await this.refreshAccount();
      pulledGroups = groups.listGroups().filter(isUrgent);
      for (const group of pulledGroups) await this.pullGroup(group);
    } catch (error) {
      if (!signal.aborted) this.setOffline(true);
      throw error;
    }
    if (signal.aborted) return;
    this.setOffline(false);
    this.isLive = this.isRunning;

    await this.sendWrites(signal);
    for (const group of groups.listGroups()) {
      if (signal.aborted) return;
      if (!pulledGroups.includes(group) || hasUnconfirmedWrites(group)) await this.pullGroup(group);
    }
    // Those pulls requeue the writes that a restored server lacks.
    await this.sendWrites(signal);
  }

  private async runCycles(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        await this.syncAll();
      } catch {
        await waitForDelay(RETRY_DELAYS_MS[failureCount++] ?? MAX_RETRY_DELAY_MS, signal);
        continue;
      }
      failureCount = 0;
      // When a long poll fails, the next full sync starts at once and decides whether the phone is offline.
      await Promise.allSettled([this.watchForChanges(signal), waitForDelay(MIN_CYCLE_DURATION_MS, signal)]);
    }
  }

  private async watchForChanges(signal: AbortSignal): Promise<void> {
    const { groups, accountStore } = this.dependencies;
    try {
      while (!signal.aborted && groups.selectedGroup) {
        await this.pullGroup(groups.selectedGroup, { shouldWait: true });
        this.sendIfLive();
        if (accountStore.hasPendingMembership) await accountStore.refresh();
      }
      await waitForDelay(ACCOUNT_POLL_INTERVAL_MS, signal);
    } finally {
      if (!signal.aborted) this.isLive = false;
    }
  }

  private async sendWrites(signal: AbortSignal): Promise<void> {
    try {
      await this.dependencies.sender.sendPendingWrites(signal);
    } catch (error) {
      if (signal.aborted) throw error;
      this.isLive = false;
      // After any other failure the server is reachable, and the banner shows the writes as being sent.
      if (error instanceof NetworkError) this.setOffline(true);
      throw error;
    }
  }

  private async refreshAccount(): Promise<void> {
    const { accountStore, clock } = this.dependencies;
    const { user } = await accountStore.refresh();
    const timezone = clock.getTimezone();
    if (user.timezone === timezone) return;
    await accountStore.update({ timezone }).catch((error: unknown) => {
      // A zone that the server does not know must not block sync.
      if (!isRejection(error)) throw error;
    });
  }

  private setOffline(isOffline: boolean): void {
    if (isOffline) this.isLive = false;
    this.dependencies.queryClient.setQueryData(QUERY_KEYS.isOffline, isOffline);
  }
}
