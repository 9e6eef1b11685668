import type { Switches } from '../switches';

const ALLOWED_FAILURES = 10;
const MAX_PENALTY_MS = 25_000;
const WINDOW_MS = 30 * 60_000;

/** Nextcloud's brute-force protection: failures are counted by address and by action. */
export class Throttle {
  private readonly failures = new Map<string, number[]>();
  /** How many requests were answered with 429. */
  refusals = 0;
  /** How many requests were counted as failed attempts. */
  strikes = 0;

  constructor(
    private readonly now: () => number,
    private readonly switches: Switches,
  ) {}

  countFailure(ip: string, action: string): void {
    this.strikes += 1;
    this.failures.set(`${ip} ${action}`, [...this.recent(ip, action), this.now()]);
  }

  refuses(ip: string, action: string): boolean {
    const isRefused = this.switches.throttling && this.recent(ip, action).length > ALLOWED_FAILURES;
    if (isRefused) this.refusals += 1;
    return isRefused;
  }

  /** Reported in a header on every reply of that action, good ones too. Nothing waits for it. */
  penaltyMs(ip: string, action: string): number {
    const { length } = this.recent(ip, action);
    return length && Math.min(100 * 2 ** length, MAX_PENALTY_MS);
  }

  private recent(ip: string, action: string) {
    return this.failures.get(`${ip} ${action}`)?.filter((time) => time > this.now() - WINDOW_MS) ?? [];
  }
}
