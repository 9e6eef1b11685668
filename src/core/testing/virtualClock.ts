import type { Clock } from '@/core/ports';

export interface VirtualClock extends Clock {
  /** Lets time pass. After each timer that comes due it waits for `settled`. */
  advance(ms: number, settled?: () => Promise<unknown>): Promise<void>;
  /** Sets the clock wrong. Timers keep their length, as on a phone. */
  jump(ms: number): void;
}

export function virtualClock(start = Date.UTC(2026, 5, 1)): VirtualClock {
  const timers = new Set<{ at: number; run: () => void }>();
  let elapsed = 0;
  let offset = start;
  return {
    now: () => offset + elapsed,
    after(ms, run) {
      const timer = { at: elapsed + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms, settled) {
      const end = elapsed + ms;
      for (;;) {
        await settled?.();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        elapsed = next.at;
        next.run();
      }
      elapsed = end;
    },
    jump: (ms) => void (offset += ms),
  };
}
