import type { Notifications } from '@/services/device/notifications';
import type { PushMessage, PushRegistration, PushService } from '@/services/device/pushService';
import { createLocalPushService, toPushNotification } from '@/services/device/pushService';

const POLL_INTERVAL_MS = 2_000;

/** The production service, plus delivery of each message that `POST /dev/push/messages/:id/fire` fires. */
export function createFakePushService(apiUrl: string, notifications: Notifications): PushService {
  const localService = createLocalPushService(notifications);
  const presentedIds = new Set<string>();
  let lastRegistration: PushRegistration | undefined;

  async function presentFiredMessages(): Promise<void> {
    if (!lastRegistration?.messages.length) return;
    const response = await fetch(`${apiUrl}/dev/push/messages?userId=${lastRegistration.userId}`);
    for (const message of (await response.json()) as (PushMessage & { status: string })[]) {
      if (message.status !== 'fired' || presentedIds.has(message.id)) continue;
      presentedIds.add(message.id);
      await notifications.present({ ...toPushNotification(message), id: `fired/${message.id}` });
    }
  }

  return {
    register(registration) {
      lastRegistration = registration;
      return localService.register(registration);
    },
    onMessage(listener) {
      // A poll fails while the dev server is unreachable; the next one tries again.
      const timer = setInterval(() => presentFiredMessages().catch(() => undefined), POLL_INTERVAL_MS);
      const unsubscribe = localService.onMessage(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
