import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'send-pending-changes';
const SHORTEST_INTERVAL_MINUTES = 15;

let lastChange: Promise<void> = Promise.resolve();

/** Call it as the bundle loads: the system starts the task without rendering the app. */
export function defineBackgroundTask(run: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await run();
    return BackgroundTaskResult.Success;
  });
}

export function scheduleBackgroundTask(isNeeded: boolean): void {
  // Both calls look before they act, so they must not overlap. A refusal leaves the work to the next foreground.
  lastChange = lastChange
    .then(() =>
      isNeeded ? registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }) : unregisterTaskAsync(TASK),
    )
    .catch(() => undefined);
}
