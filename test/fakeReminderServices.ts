import { getNotificationKind } from '@/services/device/notifications';
import { createLocalPushService } from '@/services/device/pushService';

/** The production push service over in-memory notifications. `isPromptAccepted` answers the permission prompt. */
export function createFakeReminderServices({
  permission = { isGranted: true, canAskAgain: true },
  isPromptAccepted = true,
} = {}) {
  const listenersByKind = new Map();
  const notifications = {
    permission,
    pending: new Map(),
    delivered: [],
    tap: (target) => listenersByKind.get(getNotificationKind(target))(target),

    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => {
      notifications.permission = { isGranted: isPromptAccepted, canAskAgain: false };
    }),
    openSettings: jest.fn(async () => {}),
    listPendingIds: async () => [...notifications.pending.keys()],
    schedule: jest.fn(async (notification) => void notifications.pending.set(notification.id, notification)),
    present: async (notification) => void notifications.delivered.push(notification),
    cancel: jest.fn(async (id) => void notifications.pending.delete(id)),
    async dismissDelivered(shouldDismiss) {
      notifications.delivered = notifications.delivered.filter(({ target }) => !shouldDismiss(target));
    },
    onTap(kind, listener) {
      listenersByKind.set(kind, listener);
      return () => listenersByKind.delete(kind);
    },
  };
  return {
    notifications,
    pushService: createLocalPushService(notifications),
    backgroundTask: { define: () => {}, register: async () => {} },
  };
}
