import type { Switches } from '../switches';

const ALLOWED_FAILURES = 10;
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

  reset(): void {
    this.failures.clear();
  }

  private recent(ip: string, action: string) {
    return this.failures.get(`${ip} ${action}`)?.filter((time) => time > this.now() - WINDOW_MS) ?? [];
  }
}
