import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { BookmarkId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { together } from '@/core/support/together';
import type { CopyProblem, Downloads, DownloadStatus } from './api';
import { capturePage } from './capture';
import { createBackgroundJob, type BackgroundJob } from './backgroundJob';
import type { Context } from './context';
import { changeArticles, currentCopies } from './copies';
import { addToQueue, countQueue, enqueue, finish, nextInQueue, readFailures, readOutcome } from './downloadQueue';
import { keptOfOldLinks, releaseOldLinks } from './links';
import { obstacleTo, PAGES_AT_ONCE } from './pacing';
import { createTrust } from './trust';

export type ChangeDownloads = <T>(job: (tx: Transaction) => Promise<T>) => Promise<T>;

export function createDownloads(context: Context): {
  downloads: Downloads;
  downloading: BackgroundJob;
  following: BackgroundJob;
  change: ChangeDownloads;
} {
  const { db, library, network, signal } = context;
  const status = createStore<DownloadStatus>(() => ({ total: 0, saved: 0, failed: 0, waitingFor: null }));
  let batch = new AbortController();
  const abandon = (): void => batch.abort();
  signal.addEventListener('abort', abandon);

  async function publish(waitingFor: DownloadStatus['waitingFor']): Promise<void> {
    const next = { ...(await db.read(countQueue)), waitingFor };
    if (!shallow(next, status.getState())) status.setState(next);
  }

  async function download(id: BookmarkId, keep: boolean, signal: AbortSignal): Promise<void> {
    const link = async (): Promise<string | undefined> => (await library.bookmarks.get(id))?.url;
    const asked = await link();
    const problem = await capturePage({ ...context, signal }, id, { keep });
    if (signal.aborted || (problem === 'unreachable' && !(await network.current()).online)) return;
    // Edited meanwhile, so it stays in the queue for its new link.
    if (asked !== (await link())) return;
    await db.write(async (tx) => finish(tx, id, problem, (await currentCopies(tx, [id])).length > 0));
  }

  const downloading = createBackgroundJob(context, async () => {
    batch = new AbortController();
    const next = await db.read((reader) => nextInQueue(reader, PAGES_AT_ONCE));
    const obstacle = next[0] ? await obstacleTo(context, { bulk: next[0].bulk === 1, counting: 'kept' }) : null;
    await publish(obstacle);
    if (obstacle || next.length === 0) return false;
    const turn = next.filter((entry) => entry.bulk === next[0]?.bulk);
    await together(turn.map((entry) => download(entry.id, entry.keeps === 1, batch.signal)));
    return true;
  });

  async function change<T>(job: (tx: Transaction) => Promise<T>): Promise<T> {
    const result = await changeArticles(db, job);
    await publish(null);
    downloading.schedule();
    return result;
  }

  // What was kept is asked for again when its link is edited, unless someone else may have chosen the new link.
  const doubtAbout = createTrust(context);
  const following = createBackgroundJob(context, async () => {
    const ids = await db.read(keptOfOldLinks);
    if (ids.length === 0) return;
    const doubts = new Map<BookmarkId, CopyProblem | null>();
    for (const bookmark of await library.bookmarks.getMany(ids)) doubts.set(bookmark.id, await doubtAbout(bookmark));
    await change(async (tx) => {
      await addToQueue(tx, ids, ids.length > 1);
      for (const [id, doubt] of doubts) if (doubt) await finish(tx, id, doubt, false);
    });
  });

  const downloads: Downloads = {
    status: status.getState,
    subscribe: status.subscribe,
    async keep(selection) {
      const ids = await library.bookmarks.ids(selection);
      return change((tx) => enqueue(tx, ids));
    },
    outcomeOf: (id) =>
      new Promise((resolve, reject) => {
        const unsubscribe = downloads.subscribe(() => void check().catch(reject));
        async function check(): Promise<void> {
          const outcome = await db.read((reader) => readOutcome(reader, id));
          const { waitingFor } = status.getState();
          if (outcome === 'queued' && (waitingFor ?? 'wifi') === 'wifi') return;
          unsubscribe();
          resolve(outcome === 'queued' ? waitingFor : outcome);
        }
        check().catch(reject);
      }),
    allowMetered: () => change((tx) => tx.exec('UPDATE article_downloads SET bulk = 0')),
    failures: (limit) => db.read((reader) => readFailures(reader, limit)),
    retryFailed: () => change((tx) => tx.exec("UPDATE article_downloads SET state = 'queued' WHERE state = 'failed'")),
    async cancel() {
      await change((tx) => tx.exec('DELETE FROM article_downloads').then(() => releaseOldLinks(tx)));
      abandon();
    },
  };
  return { downloads, downloading, following, change };
}
