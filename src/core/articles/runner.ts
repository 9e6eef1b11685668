import pLimit from 'p-limit';
import type { Ports, Sandbox, Unsubscribe } from '@/core/ports';
import { JOB_SECONDS, type Answer, type Jobs } from './jobs';

/** Resolves to null when the job was given up. Rejects when there is no sandbox, which says nothing about the job. */
export type RunJob = <Name extends keyof Jobs>(
  name: Name,
  input: Parameters<Jobs[Name]>[0],
) => Promise<ReturnType<Jobs[Name]> | null>;

/** A web view holds tens of megabytes. */
const IDLE_MS = 30_000;

/** Runs one job at a time, in a sandbox that is started when needed and ended when it is idle or stuck. */
export function createRunner(
  { startSandbox, clock }: Pick<Ports, 'startSandbox' | 'clock'>,
  signal: AbortSignal,
): RunJob {
  const inTurn = pLimit(1);
  let sandbox: Sandbox | undefined;
  let cancelIdle: Unsubscribe | undefined;

  function end(): void {
    cancelIdle?.();
    sandbox?.end();
    sandbox = undefined;
  }
  signal.addEventListener('abort', end);

  async function attempt(job: object): Promise<Answer> {
    cancelIdle?.();
    if (!signal.aborted) sandbox ??= await startSandbox(signal);
    let cancelWait: Unsubscribe | undefined;
    const answer = await new Promise<Answer>((resolve) => {
      // Second by second, so that the time for which the system suspends the app counts as one.
      const wait = (seconds: number): void => {
        if (seconds === 0) resolve({ failure: 'tooSlow' });
        else cancelWait = clock.after(1000, () => wait(seconds - 1));
      };
      if (signal.aborted || !sandbox) return resolve({ failure: 'crashed' });
      wait(JOB_SECONDS);
      (sandbox.ask(job) as Promise<Answer>).then(resolve, () => resolve({ failure: 'crashed' }));
    });
    cancelWait?.();
    if ('failure' in answer || signal.aborted) end();
    else cancelIdle = clock.after(IDLE_MS, end);
    if (signal.aborted) throw new Error('Articles have been stopped');
    return answer;
  }

  return (name, input) =>
    inTurn(async () => {
      let answer = await attempt({ name, input });
      // The system also ends a web view for reasons of its own.
      if ('failure' in answer && answer.failure === 'crashed') answer = await attempt({ name, input });
      return 'output' in answer ? (answer.output as ReturnType<Jobs[typeof name]>) : null;
    });
}
