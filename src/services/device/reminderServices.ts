import type { BackgroundTask } from './backgroundTask';
import { expoBackgroundTask } from './backgroundTask';
import type { Notifications } from './notifications';
import { expoNotifications } from './notifications';
import type { PushService } from './pushService';
import { createLocalPushService } from './pushService';

export type ReminderServices = {
  notifications: Notifications;
  pushService: PushService;
  backgroundTask: BackgroundTask;
};

export const expoReminderServices: ReminderServices = {
  notifications: expoNotifications,
  pushService: createLocalPushService(expoNotifications),
  backgroundTask: expoBackgroundTask,
};
