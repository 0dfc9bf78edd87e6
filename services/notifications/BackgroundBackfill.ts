import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'backfill-notifications';
// The shortest interval that Android allows. iOS treats it as a lower bound.
const INTERVAL_MINUTES = 15;

/** Call it while the entry module loads: a background launch mounts no component. */
export function defineBackfillTask(runBackfill: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runBackfill().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function registerBackfillTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}

export function unregisterBackfillTask(): Promise<void> {
  return unregisterTaskAsync(TASK_NAME);
}
