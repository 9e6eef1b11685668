import type { Sandbox } from '@/core/ports';

const START_MS = 30_000;

export interface Channel {
  /** The program says that it is ready, and then answers each job in turn. */
  received(message: unknown): void;
  end(): void;
}

/** The part that a web view and a worker share. `open` starts one, and gives the ways to talk to it and to close it. */
export async function connect(
  signal: AbortSignal,
  open: (channel: Channel) => { send(job: object): void; close(): void },
): Promise<Sandbox> {
  let waiting: { resolve(message: unknown): void; reject(error: Error): void } | undefined;
  let ended = false;
  const nextMessage = (): Promise<unknown> => new Promise((resolve, reject) => (waiting = { resolve, reject }));
  function end(): void {
    ended = true;
    waiting?.reject(new Error('The sandbox has ended'));
    close();
  }

  const ready = nextMessage();
  const { send, close } = open({ received: (message) => waiting?.resolve(message), end });
  const timer = setTimeout(end, START_MS);
  signal.addEventListener('abort', end);
  await ready.finally(() => {
    clearTimeout(timer);
    signal.removeEventListener('abort', end);
  });
  return {
    async ask(job) {
      if (ended) throw new Error('The sandbox has ended');
      const answer = nextMessage();
      send(job);
      return answer;
    },
    end,
  };
}
