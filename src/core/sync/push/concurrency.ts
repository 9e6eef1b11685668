/** Stops handing out items at the first failure, and rejects only once the jobs under way have ended. */
export async function eachAtOnce<T>(
  items: readonly T[],
  atOnce: number,
  job: (item: T) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  let next = 0;
  async function work(): Promise<void> {
    while (next < items.length && failures.length === 0)
      await job(items[next++]!).catch((error) => failures.push(error));
  }
  await Promise.all(Array.from({ length: atOnce }, work));
  if (failures.length > 0) throw failures[0];
}

export type Gate = <T>(alone: boolean, job: () => Promise<T>) => Promise<T>;

/** Jobs run side by side, except one that must run alone: it waits for the earlier ones, and the later ones for it. */
export function createGate(): Gate {
  const admitted = new Set<Promise<unknown>>();
  let lastAlone: Promise<unknown> = Promise.resolve();
  return (alone, job) => {
    const result = (alone ? Promise.all([...admitted]) : lastAlone).then(job);
    const ended: Promise<unknown> = result.catch(() => undefined).then(() => admitted.delete(ended));
    admitted.add(ended);
    if (alone) lastAlone = ended;
    return result;
  };
}
