import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Periodic work while the app is closed. The system decides when it runs, and whether it does. */
export type BackgroundTask = {
  /** Call it in the entry point's module scope: the system can run the task without mounting the app. */
  define: (runTask: () => Promise<void>) => void;
  register: () => Promise<void>;
};

export const expoBackgroundTask: BackgroundTask = {
  define: (runTask) =>
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
