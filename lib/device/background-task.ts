import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logError } from './error-log';

const TASK_NAME = 'drain-sync-queue';

// The shortest interval that Android allows. Both systems choose the actual time.
const MIN_INTERVAL_MINUTES = 15;

/** Must run at module scope: the system starts the task without mounting any component. */
export function registerBackgroundSync(drainQueue: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await drainQueue();

      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(error);

      return BackgroundTaskResult.Failed;
    }
  });

  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(logError);
}
