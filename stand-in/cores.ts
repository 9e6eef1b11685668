import type { Reply } from './protocol';

const CORES = 4;

interface Job {
  leftMs: number;
  finish(): void;
}

/** The server's four cores, shared evenly by the requests in progress. */
export class Cores {
  private readonly jobs = new Set<Job>();
  private readAt = performance.now();
  private timer?: NodeJS.Timeout;

  /** Acts at once, and gives the reply when its cost has been worked off. */
  async run(act: () => Reply): Promise<Reply> {
    this.advance();
    const reply = act();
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
    let passedMs = now - this.readAt;
    this.readAt = now;
    while (passedMs > 0 && this.jobs.size > 0) {
      const stepMs = Math.min(this.untilNextFinish(), passedMs);
      passedMs -= stepMs;
      this.work(stepMs);
    }
    clearTimeout(this.timer);
    if (this.jobs.size > 0) this.timer = setTimeout(() => this.advance(), this.untilNextFinish()).unref();
  }

  private work(ms: number) {
    const doneMs = ms * this.sharePerJob();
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
