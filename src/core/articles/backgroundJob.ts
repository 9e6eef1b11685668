import type { Context } from './context';

export interface BackgroundJob {
  /** Runs the steps after this long without another call. A call during a run causes another run. */
  schedule(afterMs?: number): void;
  /** For when the context has stopped. Resolves once the step in hand has ended. */
  stop(): Promise<void>;
}

/** Room for taps and frames between two steps. */
const BREATH_MS = 10;
const RETRY_MS = 60_000;

/** Background work in small steps, one at a time, for as long as `step` resolves to true and the context runs. */
export function createBackgroundJob(
  { clock, log, signal }: Context,
  step: () => Promise<boolean | void>,
): BackgroundJob {
  let cancel: (() => void) | undefined;
  let running: Promise<void> = Promise.resolve();

  async function run(): Promise<void> {
    if (signal.aborted) return;
    try {
      if (await step()) schedule(BREATH_MS);
    } catch (error) {
      if (!signal.aborted) log.failure('work on offline copies', error);
      // The work is still recorded in the database.
      schedule(RETRY_MS);
    }
  }

  function schedule(afterMs = 0): void {
    cancel?.();
    if (!signal.aborted) cancel = clock.after(afterMs, () => void (running = running.then(run)));
  }

  function stop(): Promise<void> {
    cancel?.();
    return running;
  }

  return { schedule, stop };
}
