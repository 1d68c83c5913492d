import { expoNotifications } from '@/services/device/notifications';
import type { ReminderServices } from '@/services/device/reminderServices';

import { createBrowserNotifications } from './browserNotifications';
import { createFakePushService } from './fakePushService';

type DevReminderOptions = { apiUrl: string; isBrowser: boolean };

/** A phone keeps its real notifications. Neither a browser nor Expo Go can run a background task. */
export function createDevReminderServices({ apiUrl, isBrowser }: DevReminderOptions): ReminderServices {
  const notifications = isBrowser ? createBrowserNotifications() : expoNotifications;
  return {
    notifications,
    pushService: createFakePushService(apiUrl, notifications),
    backgroundTask: { define: () => {}, register: async () => {} },
  };
}
