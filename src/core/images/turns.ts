const AT_ONCE = 2;
const MAX_WAITING = 40;

/**
 * Runs a few jobs at a time, the latest first, since those are the cards on screen.
 * A job that many later ones have passed is dropped, and resolves to undefined.
 */
export function createTurns(): <T>(job: () => Promise<T>) => Promise<T | undefined> {
  const waiting: ((granted: boolean) => void)[] = [];
  let running = 0;

  const wait = (): Promise<boolean> =>
    new Promise((resolve) => {
      if (waiting.push(resolve) > MAX_WAITING) waiting.shift()!(false);
    });

  return async (job) => {
    if (running < AT_ONCE) running++;
    else if (!(await wait())) return undefined;
    try {
      return await job();
    } finally {
      const next = waiting.pop();
      if (next) next(true);
      else running--;
    }
  };
}
