const DELAYS_MS = [5_000, 30_000, 120_000];

export const LONGEST_DELAY_MS = 600_000;

/** How long to wait after this many failures in a row. */
export const backoffMs = (failures: number): number => DELAYS_MS[failures - 1] ?? LONGEST_DELAY_MS;

/** A deadline further off than any backoff was set by a clock that has since been put back. */
export const isDue = ({ retryAt }: { retryAt: number | null }, now: number): boolean =>
  retryAt === null || retryAt <= now || retryAt > now + LONGEST_DELAY_MS;
