import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeReminderServices } from '../../../../test/fakeReminderServices';
import { advanceTime, RecordBuilder, renderApp, TODAY } from '../../../../test/renderApp';

const NOT_ASKED = { isGranted: false, canAskAgain: true };
const BANNER_TEXT = /Reminders are off/;

function createBuilder() {
  const builder = new RecordBuilder();
  builder.addRoutine([builder.addAnimal()], { startDate: TODAY, endDate: TODAY });
  return builder;
}

async function launchApp(builder, fakeOptions?) {
  const fakes = createFakeReminderServices(fakeOptions);
  await renderApp(builder, { now: `${TODAY}T06:00:00Z`, ...fakes });
  await advanceTime(1_500);
  await advanceTime(1_500);
  return fakes.notifications;
}

async function changeAppState(appState) {
  AppState.currentState = appState;
  const listeners = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(appState)));
  await advanceTime(10);
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
});

test('permission is not requested while nothing is due', async () => {
  const notifications = await launchApp(new RecordBuilder(), { permission: NOT_ASKED });
  expect(notifications.requestPermission).not.toHaveBeenCalled();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('the first routine requests permission once, and reminders follow', async () => {
  const notifications = await launchApp(createBuilder(), { permission: NOT_ASKED });
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifications.pending.size).toBe(1);
});

test('after a refusal, the banner opens the system settings', async () => {
  const notifications = await launchApp(createBuilder(), { permission: NOT_ASKED, isPromptAccepted: false });
  fireEvent.press(screen.getByText(BANNER_TEXT));
  await advanceTime(10);
  expect(notifications.openSettings).toHaveBeenCalled();
});

test('the banner disappears when the user returns with permission granted', async () => {
  const notifications = await launchApp(createBuilder(), {
    permission: { isGranted: false, canAskAgain: false },
  });
  await changeAppState('background');
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  notifications.permission = { isGranted: true, canAskAgain: false };
  await changeAppState('active');
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('an offline check-off withdraws the reminder when the app is left at once', async () => {
  const notifications = await launchApp(createBuilder());
  expect(notifications.pending.size).toBe(1);
  fireEvent.press(screen.getByRole('checkbox', { name: /Feed for Pip/ }));
  await advanceTime(10);
  await changeAppState('background');
  expect(notifications.pending.size).toBe(0);
});

test('reminders outlive an unmount that is not a sign-out', async () => {
  const notifications = await launchApp(createBuilder());
  screen.unmount();
  await advanceTime(100);
  expect(notifications.pending.size).toBe(1);
});
