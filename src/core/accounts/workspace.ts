import { createArticles } from '@/core/articles/articles';
import { createRunner } from '@/core/articles/runner';
import { articleSettings } from '@/core/articles/settings';
import { evict } from '@/core/articles/space';
import { createImages } from '@/core/images/images';
import { createLibrary } from '@/core/library/library';
import { fetchPreview } from '@/core/pages/fetchPreview';
import type { Log } from '@/core/log';
import type { Server } from '@/core/nextcloud/server';
import type { Ports } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { createSharing } from '@/core/sharing/sharing';
import { createHighlights } from '@/core/reading/highlights';
import { createSync } from '@/core/sync/engine';
import { withReading } from '@/core/sync/reading/readingSync';
import type { Account, AccountId, Workspace } from './api';

export interface RunningWorkspace {
  workspace: Workspace;
  /** Begins the work that goes on by itself while the app is on screen. */
  start(): void;
  /** Once it resolves, nothing more is sent or written. */
  stop(): Promise<void>;
}

export function createWorkspace(
  ports: Ports,
  log: Log,
  db: Database,
  server: Server,
  accountId: AccountId,
  account: () => Account,
): RunningWorkspace {
  const { http, clock, network, random } = ports;
  const library = createLibrary(db, clock);
  const lifetime = new AbortController();
  // A sandbox of their own, so that pictures neither wait for a long page nor take it down with them.
  const run = createRunner(ports, lifetime.signal);
  const images = createImages({
    db,
    server,
    http,
    clock,
    network,
    shrink: (job) => run('shrink', job),
    storage: { evict, wifiOnly: async (reader) => (await articleSettings.get(reader)).wifiOnly },
    signal: lifetime.signal,
  });
  const articles = createArticles({
    db,
    library,
    server,
    images,
    http,
    clock,
    network,
    log,
    startSandbox: ports.startSandbox,
  });
  const parts = { db, server, clock, network, random, log, userId: account().userId };
  const { sync, readingSync } = withReading(createSync(parts), parts);
  let started = false;
  return {
    workspace: {
      accountId,
      account: account(),
      library,
      sync,
      sharing: createSharing({ db, server, clock, network, account }),
      articles,
      highlights: createHighlights(db, clock, random),
      readingSync,
      images,
      fetchPreview: (url, signal) => fetchPreview(ports, url, signal),
    },
    start() {
      if (started) return;
      started = true;
      sync.start();
      articles.start();
    },
    async stop() {
      lifetime.abort();
      await Promise.all([sync.stop(), articles.stop()]);
    },
  };
}
