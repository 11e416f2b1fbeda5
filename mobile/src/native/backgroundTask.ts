import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'receive-pushes';
/** Android's lower limit. iOS chooses its own times. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope, because the system runs the task without mounting the app. */
export async function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
