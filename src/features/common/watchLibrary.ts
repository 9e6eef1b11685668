import type { Topic, Unsubscribe, Workspace } from '@/core';

const PAUSE_MS = 30;
const PAUSE_DURING_SYNC_MS = 400;

/**
 * Reports a change at once. Those that follow are gathered until the listener has finished and a pause has passed,
 * so that re-reading never crowds out a sync or an import.
 */
export function watchLibrary(
  { library, sync }: Pick<Workspace, 'library' | 'sync'>,
  listener: (topics: ReadonlySet<Topic>) => Promise<void>,
): Unsubscribe {
  let gathered = new Set<Topic>();
  let busy = false;
  let watching = true;

  async function report(): Promise<void> {
    busy = true;
    while (watching && gathered.size > 0) {
      const topics = gathered;
      gathered = new Set();
      await listener(topics);
      const pause = sync.status().progress ? PAUSE_DURING_SYNC_MS : PAUSE_MS;
      await new Promise((resolve) => setTimeout(resolve, pause));
    }
    busy = false;
  }

  const unsubscribe = library.subscribe((topics) => {
    topics.forEach((topic) => gathered.add(topic));
    if (!busy) void report();
  });
  return () => {
    watching = false;
    unsubscribe();
  };
}
