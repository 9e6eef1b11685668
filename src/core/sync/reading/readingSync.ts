import { createStore } from 'zustand/vanilla';
import type { Database, Write } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import type { Log } from '@/core/log';
import { FilesRefused, openFileFolder, type FileRefusal } from '@/core/nextcloud/files';
import { Outage, type Server } from '@/core/nextcloud/server';
import type { Clock, Network, Random, Unsubscribe } from '@/core/ports';
import { READING_FOLDER } from '@/core/reading/fileFormat';
import { countReading, type ReadingCounts } from '@/core/reading/fileRecords';
import { followBookmarks } from '@/core/reading/highlightRows';
import { alignPositions } from '@/core/reading/positions';
import { oneAtATime } from '@/core/support/oneAtATime';
import type { Sync, SyncStatus } from '../api';
import { backoffMs } from '../backoff';
import { receive, send } from './exchange';

export interface ReadingStatus extends ReadingCounts {
  /** Why the server would not have them at the last try. Each sync tries again. */
  refusal: FileRefusal | null;
}

/** Carries highlights and reading positions between the user's phones. No call rejects. */
export interface ReadingSync {
  /** The same object until something changes. Null until it has been counted. */
  status(): ReadingStatus | null;
  subscribe(listener: () => void): Unsubscribe;
  /** Counts afresh. Null if that fails. */
  count(): Promise<ReadingStatus | null>;
  /** Sends what waits, and fetches nothing. */
  send(): Promise<void>;
}

interface Parts {
  db: Database;
  server: Server;
  clock: Clock;
  network: Network;
  random: Random;
  userId: string;
  log?: Log;
}

const storedRefusal = storedValue<FileRefusal | null>('reading.refusal', null);

const AFTER_HIGHLIGHT_MS = 3000;
/** Each file shows in the server's activity, so a position waits until the Reader is left or reading has stopped. */
const AFTER_POSITION_MS = 60_000;

/** The server is to be left alone, or cannot be reached. */
const isOnHold = ({ activity, trouble }: SyncStatus): boolean =>
  activity === 'revoked' || activity === 'offline' || trouble === 'throttled' || trouble === 'maintenance';

/**
 * Gives `sync`, which also syncs reading data each time that the bookmarks have had their turn. The two fail apart:
 * a server that refuses files still syncs bookmarks, and says so.
 */
export function withReading(bookmarks: Sync, parts: Parts): { sync: Sync; readingSync: ReadingSync } {
  const { clock, network, random, log } = parts;
  const lifetime = new AbortController();
  const folder = openFileFolder(parts.server, parts.userId, READING_FOLDER, lifetime.signal);
  const write: Write = (job) => (lifetime.signal.aborted ? Promise.reject(new Outage('aborted')) : parts.db.write(job));
  const db = { ...parts.db, write };
  const status = createStore<ReadingStatus | null>(() => null);
  const timers = new Map<string, Unsubscribe>();
  let [started, owesReceive, failures, awaited] = [false, false, 0, 0];
  /** The server asked for a pause, which has not passed. */
  let isPaused = false;
  let [changes, alignedAt] = [0, -1];
  let running: Promise<unknown> | undefined;

  function after(name: string, ms: number, then: () => void): void {
    timers.get(name)?.();
    if (!lifetime.signal.aborted) timers.set(name, clock.after(ms, then));
  }

  async function count(): Promise<ReadingStatus | null> {
    const next = await db
      .read(async (reader) => ({ ...(await countReading(reader)), refusal: await storedRefusal.get(reader) }))
      .catch(() => null);
    if (next && JSON.stringify(next) !== JSON.stringify(status.getState())) status.setState(next, true);
    return next;
  }

  /** It visits every highlight and position, so it runs only after bookmarks or files have changed. */
  async function align(): Promise<void> {
    const upTo = changes;
    if (upTo === alignedAt) return;
    await db.write(async (tx) => {
      await followBookmarks(tx);
      await alignPositions(tx);
    });
    alignedAt = upTo;
  }

  /** Resolves to whether all was done that could be. */
  async function exchange(): Promise<boolean> {
    await align();
    if (isPaused || isOnHold(bookmarks.status()) || !(await network.current()).online) return true;
    const receives = owesReceive;
    let [refusal, isComplete]: [FileRefusal | null, boolean] = [null, !receives];
    try {
      owesReceive = false;
      if (receives) isComplete = await receive(db, folder).finally(align);
      await send(db, folder, random);
    } catch (error) {
      if (!(error instanceof FilesRefused)) throw error;
      refusal = error.reason;
    } finally {
      owesReceive ||= !isComplete;
    }
    if (refusal !== (await db.read(storedRefusal.get))) await db.write((tx) => storedRefusal.set(tx, refusal));
    return isComplete || refusal !== null;
  }

  function failed(error: unknown): false {
    if (lifetime.signal.aborted) return false;
    if (!(error instanceof Outage)) log?.failure('syncing highlights', error);
    // That makes no request, but shows the user that the password is dead.
    else if (error.kind === 'revoked') void bookmarks.syncLightly();
    else if (error.retryAfterMs) {
      isPaused = true;
      after('pause', error.retryAfterMs, () => ((isPaused = false), started && void run()));
    }
    return false;
  }

  const inTurn = oneAtATime(async () => {
    const succeeded = await exchange().catch(failed);
    failures = succeeded ? 0 : failures + 1;
    if (!succeeded && started) after('retry', backoffMs(failures), () => void run());
    await count();
    return succeeded;
  });
  const run = async (): Promise<void> => void (await (running = inTurn()));

  function syncReading(): Promise<void> {
    owesReceive = true;
    return run();
  }

  async function both(first: () => Promise<void>, then: () => Promise<void>): Promise<void> {
    awaited++;
    await first().finally(() => awaited--);
    await then();
  }

  let wasSyncing = false;
  const subscriptions = [
    bookmarks.subscribe(() => {
      const isSyncing = bookmarks.status().activity === 'syncing';
      if (started && wasSyncing && !isSyncing && awaited === 0) void syncReading();
      wasSyncing = isSyncing;
    }),
    db.subscribe((topics) => {
      if (topics.has('bookmarks') || topics.has('readingFiles')) changes++;
      if (!topics.has('highlights') && !topics.has('positions')) return;
      void count().then((counted) => {
        if (!started || !counted) return;
        const wait = counted.unsentHighlights > 0 && topics.has('highlights') ? AFTER_HIGHLIGHT_MS : AFTER_POSITION_MS;
        if (counted.unsentHighlights + counted.unsentPositions > 0) after(`send ${wait}`, wait, () => void run());
      });
    }),
  ];
  void count();

  return {
    readingSync: { status: status.getState, subscribe: status.subscribe, count, send: run },
    sync: {
      ...bookmarks,
      start() {
        started = true;
        bookmarks.start();
      },
      syncNow: () => both(bookmarks.syncNow, syncReading),
      syncLightly: () => both(bookmarks.syncLightly, syncReading),
      sendPending: () => both(bookmarks.sendPending, run),
      async stop() {
        started = false;
        lifetime.abort();
        [...subscriptions, ...timers.values()].forEach((end) => end());
        await Promise.all([bookmarks.stop(), running]);
      },
    },
  };
}
