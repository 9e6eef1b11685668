import type { Reply } from './protocol';

const CORES = 4;

interface Job {
  leftMs: number;
  finish(): void;
}

/**
 * The server's four cores, shared evenly by the requests in progress. With a `speed`, its clock runs that many times
 * faster while the server works, and at the real rate otherwise. So a client's own time counts in full, never
 * magnified, though less of it hides behind the server's than really would.
 */
export class Cores {
  private readonly jobs = new Set<Job>();
  private elapsedMs = 0;
  private readAt = performance.now();
  private timer?: NodeJS.Timeout;

  constructor(private readonly speed = 1) {}

  /** Milliseconds since the server started. */
  clock(): number {
    this.advance();
    return this.elapsedMs;
  }

  /** Acts at once, and gives the reply when its cost has been worked off. */
  async run(act: () => Reply): Promise<Reply> {
    this.advance();
    const reply = act();
    // Sped up, the stand-in's own time would pass for seconds of the server's.
    if (this.speed > 1) this.readAt = performance.now();
    const { costMs } = reply;
    if (!costMs) return reply;
    await new Promise<void>((finish) => {
      this.jobs.add({ leftMs: costMs, finish });
      this.advance();
    });
    return reply;
  }

  private advance() {
    const now = performance.now();
    let realMs = now - this.readAt;
    this.readAt = now;
    while (realMs > 0 && this.jobs.size > 0) {
      const stepMs = Math.min(this.untilNextFinish(), realMs * this.speed);
      realMs = stepMs === realMs * this.speed ? 0 : realMs - stepMs / this.speed;
      this.work(stepMs);
    }
    this.elapsedMs += realMs;
    clearTimeout(this.timer);
    if (this.jobs.size > 0) this.timer = setTimeout(() => this.advance(), this.untilNextFinish() / this.speed).unref();
  }

  private work(ms: number) {
    const doneMs = ms * this.sharePerJob();
    this.elapsedMs += ms;
    for (const job of this.jobs) {
      job.leftMs -= doneMs;
      if (job.leftMs > 1e-6) continue;
      this.jobs.delete(job);
      job.finish();
    }
  }

  private sharePerJob() {
    return Math.min(1, CORES / this.jobs.size);
  }

  private untilNextFinish() {
    return Math.min(...Array.from(this.jobs, ({ leftMs }) => leftMs)) / this.sharePerJob();
  }
}
