/**
 * One run of `job` at a time; calls made during a run share the next one. A call resolves once a run that began after
 * it has finished, or to false as soon as a run fails.
 */
export function oneAtATime(job: () => Promise<boolean>): () => Promise<boolean> {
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
