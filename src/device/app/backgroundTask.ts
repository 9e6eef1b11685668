import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';

const TASK = 'send-pending-changes';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Registering and unregistering both look before they act, so they must not overlap. */
const inTurn = pLimit(1);

/** Call it as the bundle loads: the system starts the task without rendering the app. */
export function defineBackgroundTask(run: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await run();
    return BackgroundTaskResult.Success;
  });
}

export function scheduleBackgroundTask(isNeeded: boolean): void {
  // A refusal leaves the work to the next foreground.
  inTurn(() =>
    isNeeded ? registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }) : unregisterTaskAsync(TASK),
  ).catch(() => undefined);
}
