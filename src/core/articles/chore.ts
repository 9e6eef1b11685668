import type { Context } from './context';

export interface Chore {
  /** Runs the steps after this long without another call. A call during a run causes another run. */
  schedule(afterMs?: number): void;
  /** For when the context has stopped. Resolves once the step in hand has ended. */
  stop(): Promise<void>;
}

/** Room for taps and frames between two steps. */
const BREATH_MS = 10;
const RETRY_MS = 60_000;

/** Background work in small steps, one at a time, until `step` says that nothing is left or the context stops. */
export function createChore({ clock, signal }: Context, step: () => Promise<boolean>): Chore {
  let cancel: (() => void) | undefined;
  let running: Promise<void> = Promise.resolve();

  async function run(): Promise<void> {
    if (signal.aborted) return;
    try {
      if (await step()) schedule(BREATH_MS);
    } catch {
      // Most likely a full disk. The work is still recorded in the database.
      schedule(RETRY_MS);
    }
  }

  function schedule(afterMs = 0): void {
    cancel?.();
    if (!signal.aborted) cancel = clock.after(afterMs, () => void (running = running.then(run)));
  }

  return { schedule, stop: () => (cancel?.(), running) };
}
