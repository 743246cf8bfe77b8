import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundScheduler } from './Services';

const TASK_NAME = 'refresh-data';

/** A lower bound: the OS chooses the time. */
const MINIMUM_INTERVAL_MINUTES = 60;

export const backgroundScheduler: BackgroundScheduler = {
  registerTask(task) {
    TaskManager.defineTask(TASK_NAME, async () => {
      await task();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
    BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    }).catch((error: unknown) => console.warn(`Registration of task ${TASK_NAME} failed`, error));
  },
};
