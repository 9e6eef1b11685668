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

/** What a job must have to itself. */
export type Needs = 'everything' | ReadonlySet<string>;

export type Gate = <T>(needs: Needs, job: () => Promise<T>) => Promise<T>;

const clash = (a: Needs, b: Needs): boolean =>
  a === 'everything' || b === 'everything' || [...a].some((key) => b.has(key));

/** Jobs run side by side, except that each waits for the earlier ones that need any of the same. */
export function createGate(): Gate {
  const admitted = new Map<Promise<unknown>, Needs>();
  return (needs, job) => {
    const rivals = [...admitted].filter(([, other]) => clash(needs, other)).map(([ended]) => ended);
    const result = Promise.all(rivals).then(job);
    const ended: Promise<unknown> = result.catch(() => undefined).then(() => admitted.delete(ended));
    admitted.set(ended, needs);
    return result;
  };
}
