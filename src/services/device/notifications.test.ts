import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoNotifications } from './notifications';

const [[foregroundHandler]] = ExpoNotifications.setNotificationHandler.mock.calls;

const NOTIFICATION = {
  id: 'morning/2027-01-14/07:00',
  title: '3 care items due today',
  body: 'Feed',
  deliverAt: '2027-01-14T06:00:00.000Z',
  target: { groupId: 'home' },
};
const DATE_TRIGGER = { type: 'date', date: new Date(NOTIFICATION.deliverAt), channelId: 'reminders' };

const buildDelivered = (identifier, data) => ({ request: { identifier, content: { data } } });

beforeEach(() => jest.resetAllMocks());

test('a wall-clock reminder has a calendar trigger on iOS and a date trigger on Android', async () => {
  await expoNotifications.schedule({
    ...NOTIFICATION,
    localTime: { date: '2027-01-14', timeOfDay: '07:00' },
  });
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: NOTIFICATION.id,
    content: { title: '3 care items due today', body: 'Feed', sound: true, data: { groupId: 'home' } },
    trigger: Platform.select({
      ios: { type: 'calendar', year: 2027, month: 1, day: 14, hour: 7, minute: 0 },
      android: DATE_TRIGGER,
    }),
  });
});

test('a notification for an instant has a date trigger', async () => {
  await expoNotifications.schedule(NOTIFICATION);
  expect(ExpoNotifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual(DATE_TRIGGER);
});

test('a presented notification has no time', async () => {
  await expoNotifications.present(NOTIFICATION);
  expect(ExpoNotifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    channelId: 'reminders',
  });
});

test('the channel is created before the permission prompt on Android only', async () => {
  const callNames = [];
  ExpoNotifications.setNotificationChannelAsync.mockImplementation(() => callNames.push('channel'));
  ExpoNotifications.requestPermissionsAsync.mockImplementation(() => callNames.push('prompt'));
  await expoNotifications.requestPermission();
  expect(callNames).toEqual(Platform.select({ ios: ['prompt'], android: ['channel', 'prompt'] }));
});

test('notifications turned off in the system settings count as not granted', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: true,
    canAskAgain: false,
  });
  expect(await expoNotifications.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
});

test('a permission that is held while notifications are off cannot be asked for again', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: true,
    canAskAgain: true,
  });
  expect((await expoNotifications.getPermission()).canAskAgain).toBe(false);
});

test('a notification is shown while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a pending notification is cancelled by its listed ID', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: NOTIFICATION.id }]);
  const [pendingId] = await expoNotifications.listPendingIds();
  await expoNotifications.cancel(pendingId);
  expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(NOTIFICATION.id);
});

test('only matching delivered notifications are dismissed', async () => {
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildDelivered('first', { groupId: 'home' }),
    buildDelivered('second', { groupId: 'farm' }),
  ]);
  await expoNotifications.dismissDelivered(({ groupId }) => groupId === 'farm');
  expect(ExpoNotifications.dismissNotificationAsync.mock.calls).toEqual([['second']]);
});

test('the tap that launched the app is reported to the listener of its kind, and cleared', () => {
  const target = { groupId: 'rescue', shiftId: 'shift' };
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: buildDelivered('id', target),
  });
  const [careListener, shiftListener] = [jest.fn(), jest.fn()];
  expoNotifications.onTap('care', careListener);
  expoNotifications.onTap('shift', shiftListener);
  expect(careListener).not.toHaveBeenCalled();
  expect(shiftListener).toHaveBeenCalledWith(target);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  expoNotifications.onTap('care', listener);
  const [[emitResponse]] = ExpoNotifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse({ notification: buildDelivered('id', { groupId: 'home' }) });
  expect(listener).toHaveBeenCalledWith({ groupId: 'home' });
});
