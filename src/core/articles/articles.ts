import type { Unsubscribe } from '@/core/ports';
import type { Transaction } from '@/core/db/database';
import { clearImages } from '@/core/images/store';
import { writePosition } from '@/core/reading';
import type { Articles } from './api';
import { capturePage } from './capture';
import { createBackgroundJob } from './backgroundJob';
import type { ArticlesOptions, Context } from './context';
import { markUsed, writeLastView } from './copies';
import { createDownloads } from './downloads';
import { openArticle } from './opening';
import { prepareSome } from './preparing';
import { readDetails, readLastView } from './queries';
import { createRunner } from './runner';
import { searchArticles } from './search';
import { articleSettings } from './settings';
import { evict, IS_KEPT, readStorageUse } from './space';
import { createStanding } from './standing/standing';
import { removeLeftovers, CLEAN_UP_AFTER_MS } from './leftovers';

/** Lets the first cards, and the next page of a pull, go first. */
const JOBS_AFTER_MS = 300;
/** No Undo survives a restart, so the first clean-up only has to stay clear of start-up. */
const FIRST_CLEAN_UP_AFTER_MS = 10_000;

export function createArticles(options: ArticlesOptions): Articles {
  const { db, clock, network } = options;
  const lifetime = new AbortController();
  const context: Context = { ...options, run: createRunner(options, lifetime.signal), signal: lifetime.signal };
  const { downloads, downloading, following, change } = createDownloads(context);
  const { planning, fetching, waking, ...standing } = createStanding(context, change);
  const preparing = createBackgroundJob(context, () => prepareSome(context));
  const cleaningUp = createBackgroundJob(context, () => db.write(removeLeftovers));
  let subscriptions: Unsubscribe[] = [];

  /** Less stored, or other settings, may be what the downloads were waiting for. */
  async function makeRoom(job: (tx: Transaction) => Promise<unknown>): Promise<void> {
    await db.write(async (tx) => {
      await job(tx);
      await tx.exec('PRAGMA incremental_vacuum');
      tx.touch('articles');
    });
    downloading.schedule();
  }

  return {
    downloads,
    ...standing,
    open: (id, match) => openArticle(context, id, match),
    details: (ids) => db.read((reader) => readDetails(reader, ids)),
    search: (query, limit) => searchArticles(context, query, limit),
    capture: (id, snapshot) =>
      capturePage(context, id, { keep: false, snapshot }).catch((error: unknown) => {
        if (lifetime.signal.aborted) return 'unreachable';
        throw error;
      }),
    rememberPosition: (id, position) =>
      db.write(async (tx) => {
        await writePosition(tx, id, position, clock.now());
        await markUsed(tx, id, clock.now());
      }),
    lastView: (id) => db.read((reader) => readLastView(reader, id)),
    rememberView: (id, view) => db.write((tx) => writeLastView(tx, id, view)),
    remove: (id) => makeRoom((tx) => tx.run('DELETE FROM articles WHERE bookmark_id = ?', [id])),
    async clear(which) {
      if (which === 'all') await downloads.cancel();
      await makeRoom(async (tx) => {
        await tx.run(`DELETE FROM articles WHERE ? OR NOT ${IS_KEPT}`, [Number(which === 'all')]);
        await clearImages(tx);
        // Deleting only marks a copy's words; this takes them out.
        await tx.run("INSERT INTO article_words (article_words) VALUES ('optimize')");
      });
    },
    storage: () => db.read(readStorageUse),
    configure: (to) =>
      makeRoom(async (tx) => {
        await articleSettings.set(tx, { ...(await articleSettings.get(tx)), ...to });
        await evict(tx);
      }),
    start() {
      subscriptions = [
        network.subscribe(() => [downloading, fetching].forEach((job) => job.schedule())),
        db.subscribe((topics) => {
          if (topics.has('articles')) [preparing, fetching].forEach((job) => job.schedule(JOBS_AFTER_MS));
          if (topics.has('bookmarks')) [following, planning].forEach((job) => job.schedule(JOBS_AFTER_MS));
          if (topics.has('bookmarks') || topics.has('trash')) cleaningUp.schedule(CLEAN_UP_AFTER_MS);
        }),
      ];
      [downloading, preparing, following, planning].forEach((job) => job.schedule(JOBS_AFTER_MS));
      cleaningUp.schedule(FIRST_CLEAN_UP_AFTER_MS);
    },
    async stop() {
      lifetime.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all(
        [downloading, preparing, following, cleaningUp, planning, fetching, waking].map((job) => job.stop()),
      );
    },
  };
}
