import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { expoBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
}));

test('the registered task is the defined one', async () => {
  expoBackgroundTask.define(async () => {});
  await expoBackgroundTask.register();
  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
});

test('a rejected task reports failure to the system', async () => {
  expoBackgroundTask.define(() => Promise.reject(new Error('The server is unreachable')));
  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
