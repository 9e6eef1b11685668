/** Resolves once a run that began after the call has finished, or to false as soon as a run fails. */
export type Lane = () => Promise<boolean>;

/** One run of `job` at a time. Calls made during a run share the next one. */
export function createLane(job: () => Promise<boolean>): Lane {
  let running: Promise<boolean> | undefined;
  let wanted = false;

  async function loop(): Promise<boolean> {
    let succeeded = true;
    while (succeeded && wanted) {
      wanted = false;
      succeeded = await job();
    }
    running = undefined;
    return succeeded;
  }

  return () => {
    wanted = true;
    return (running ??= loop());
  };
}
