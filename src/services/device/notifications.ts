import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { LocalTime, Timestamp } from '@domain/dates';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

/** A tap opens the shift if there is one, and the group's Today otherwise. */
export type TapTarget = { groupId?: string; shiftId?: string };

export type NotificationKind = 'care' | 'shift';

export function getNotificationKind({ shiftId }: TapTarget): NotificationKind {
  return shiftId ? 'shift' : 'care';
}

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  deliverAt: Timestamp;
  /** Set when the notification follows the wall clock, also into another time zone. */
  localTime?: LocalTime;
  target: TapTarget;
};

export type NotificationPermission = { isGranted: boolean; canAskAgain: boolean };

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Absent where the system delivers on time without a separate grant. */
  openExactAlarmSettings?: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification with the same ID. */
  schedule: (notification: LocalNotification) => Promise<void>;
  /** Shows the notification now, whatever its `deliverAt`. */
  present: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  dismissDelivered: (shouldDismiss: (target: TapTarget) => boolean) => Promise<void>;
  /** Reports each tap on a notification of `kind` once, including the one that launched the app. Returns the unsubscribe function. */
  onTap: (kind: NotificationKind, listener: (target: TapTarget) => void) => () => void;
};

/** Android 13 shows the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** A calendar trigger follows a time zone change without the app running, but only iOS has one. */
function buildTrigger({
  deliverAt,
  localTime,
}: LocalNotification): ExpoNotifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (Platform.OS !== 'ios' || !localTime)
    return { type: DATE, date: new Date(deliverAt), channelId: CHANNEL_ID };
  const [year, month, day] = localTime.date.split('-').map(Number);
  const [hour, minute] = localTime.timeOfDay.split(':').map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

async function submitRequest(
  { id, title, body, target }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: target },
    trigger,
  });
}

function readTarget({ request }: ExpoNotifications.Notification): TapTarget {
  return request.content.data ?? {};
}

/** Without a handler, a notification that falls due while the app is open is not shown. */
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const expoNotifications: Notifications = {
  async getPermission() {
    // On Android, `granted` can stay true while the app's notifications are off, and then no prompt appears.
    const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    return { isGranted: status === 'granted', canAskAgain: canAskAgain && !granted };
  },
  async requestPermission() {
    await createChannel();
    await ExpoNotifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
  listPendingIds: async () =>
    (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  schedule: (notification) => submitRequest(notification, buildTrigger(notification)),
  present: (notification) => submitRequest(notification, { channelId: CHANNEL_ID }),
  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  async dismissDelivered(shouldDismiss) {
    for (const notification of await ExpoNotifications.getPresentedNotificationsAsync()) {
      if (shouldDismiss(readTarget(notification)))
        await ExpoNotifications.dismissNotificationAsync(notification.request.identifier);
    }
  },
  onTap(kind, listener) {
    function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
      const target = readTarget(notification);
      if (getNotificationKind(target) !== kind) return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(target);
    }
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
