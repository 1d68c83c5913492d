import { memoize } from '@domain/memoize';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { LocalNotification } from '@/services/device/notifications';
import { loadCredentials } from '@/services/session/credentials';
import type { SyncEngine } from '@/services/sync/SyncEngine';
import { createTaskQueue } from '@/utils/async';
import { formatTime } from '@/utils/dateFormat';

import type { ReminderGroup } from './careReminders';
import { planReminders } from './planReminders';
import { readPreferences } from './reminderPreferences';

/** The user's groups whose records have loaded. */
export function listReminderGroups(engine: SyncEngine): ReminderGroup[] {
  return (engine.accountStore.account?.memberships ?? []).flatMap(({ groupId, groupName }) => {
    const records = engine.getRecords(groupId);
    return records ? [{ groupId, groupName, records }] : [];
  });
}

/** Makes the phone's pending notifications equal to the plan, changing only those that differ. */
class ReminderScheduler {
  private readonly runExclusively = createTaskQueue();
  private readonly scheduledJsonById = new Map<string, string>();

  constructor(private readonly device: DeviceServices) {}

  /** Plans from the engine's records, without the network. */
  refresh(engine: SyncEngine): Promise<void> {
    return this.runExclusively(async () => {
      const { notifications, pushService, clock } = this.device;
      await engine.loadAllGroups();
      const { account } = engine.accountStore;
      // A refresh can outlast its session, and must not undo the withdrawal at sign-out.
      if (!account || (await loadCredentials(this.device))?.userId !== account.user.id) return;

      const isActiveGroup = (groupId?: string | null): boolean =>
        !groupId || account.memberships.some((own) => own.groupId === groupId && own.status === 'active');
      await notifications.dismissDelivered(({ groupId }) => !isActiveGroup(groupId));
      const pendingIds = new Set(await notifications.listPendingIds());
      if (!(await notifications.getPermission()).isGranted) return this.applyPlan([], pendingIds);

      const { storage } = engine;
      const { isMorningEnabled, routineIds } = await readPreferences(storage);
      const now = clock.getNow();
      const messages = account.pushMessages.filter(({ groupId }) => isActiveGroup(groupId));
      const plan = planReminders({
        pushNotifications: await pushService.register({ userId: account.user.id, messages, storage, now }),
        groups: listReminderGroups(engine),
        morningTime: isMorningEnabled ? account.user.reminderTime : null,
        routineIds,
        pendingIds,
        now,
        timezone: clock.getTimezone(),
        formatTime,
      });
      await this.applyPlan(plan, pendingIds);
    });
  }

  /**
   * Makes the next refresh schedule everything again. Android drops alarms at a force stop while
   * they stay listed as pending, and makes an alarm exact only if it is set after the grant.
   */
  invalidate(): void {
    this.scheduledJsonById.clear();
  }

  withdrawIfSignedOut(): Promise<void> {
    return this.runExclusively(async () => {
      const { notifications } = this.device;
      if (await loadCredentials(this.device)) return;
      await this.applyPlan([], new Set(await notifications.listPendingIds()));
      await notifications.dismissDelivered(() => true);
    });
  }

  /** Cancels first, so that the pending count never exceeds the limit. */
  private async applyPlan(plan: LocalNotification[], pendingIds: ReadonlySet<string>): Promise<void> {
    const { notifications, clock } = this.device;
    const plannedIds = new Set(plan.map(({ id }) => id));
    for (const id of pendingIds) {
      if (!plannedIds.has(id)) await notifications.cancel(id);
    }
    for (const notification of plan) {
      const json = JSON.stringify(notification);
      const isUnchanged =
        pendingIds.has(notification.id) && this.scheduledJsonById.get(notification.id) === json;
      if (isUnchanged || new Date(notification.deliverAt) <= clock.getNow()) continue;
      await notifications.schedule(notification);
      this.scheduledJsonById.set(notification.id, json);
    }
  }
}

/** The app and the background task share one scheduler, so their changes never interleave. */
export const getReminderScheduler = memoize((device: DeviceServices) => new ReminderScheduler(device));
