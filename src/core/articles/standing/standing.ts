import type { BookmarkId, BookmarkQuery } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST, readList } from '@/core/db/lists';
import type { Articles, OfflineRule } from '../api';
import { createBackgroundJob, type BackgroundJob } from '../backgroundJob';
import type { Context } from '../context';
import { changeArticles } from '../copies';
import { enqueueForRule } from '../downloadQueue';
import type { ChangeDownloads } from '../downloads';
import { readLaterSettings } from '../settings';
import { createFetcher } from './fetcher';
import { renameTag, ruleKey, storedRules, unique } from './rules';
import { askAgainForQueue, leaveToDownloads, readQueueFailures, want, type Wanted } from './wanted';

const queryOf = (rule: OfflineRule): BookmarkQuery => ({ filter: 'tag' in rule ? { tags: [rule.tag] } : rule });

interface Standing extends Pick<Articles, 'readLater' | 'rules' | 'followRenamedTag'> {
  planning: BackgroundJob;
  fetching: BackgroundJob;
  waking: BackgroundJob;
}

/** Keeps Read later, and the folders and tags that have a rule, on the phone as their bookmarks come and go. */
export function createStanding(context: Context, changeDownloads: ChangeDownloads): Standing {
  const { db, library, clock } = context;
  const { status, fetching, waking, holdUrgentPages } = createFetcher(context);
  const idsIn = (query: BookmarkQuery): Promise<BookmarkId[]> => library.bookmarks.ids({ query });

  async function wantedWith(rules: OfflineRule[]): Promise<Wanted> {
    const { tag, offline } = await db.read(readLaterSettings.get);
    return {
      queue: offline > 0 ? await idsIn({ ...queryOf({ tag }), sort: 'added' }) : [],
      newest: offline,
      covered: (await Promise.all(rules.map(queryOf).map(idsIn))).flat(),
    };
  }

  async function plan(): Promise<void> {
    const rules = await db.read(storedRules.get);
    const wanted = await wantedWith(rules);
    await db.write(async (tx) => {
      // Whoever changed the rules meanwhile has a plan of their own.
      if (JSON.stringify(await storedRules.get(tx)) === JSON.stringify(rules)) await want(tx, wanted, clock.now());
    });
  }
  const planning = createBackgroundJob(context, () => plan().then(() => fetching.schedule()));

  async function change<T>(job: (tx: Transaction) => Promise<T>): Promise<T> {
    const result = await changeArticles(db, job);
    planning.schedule();
    return result;
  }

  /** The rules, what they cover and the downloads change in one step, so that no copy is evicted in between. */
  async function setRules(update: (rules: OfflineRule[]) => OfflineRule[], download: BookmarkId[]): Promise<number> {
    const wanted = await wantedWith(update(await db.read(storedRules.get)));
    const queued = await changeDownloads(async (tx) => {
      await storedRules.set(tx, update(await storedRules.get(tx)));
      await want(tx, wanted, clock.now());
      const ids = await enqueueForRule(tx, download);
      await leaveToDownloads(tx, ids);
      return ids.length;
    });
    planning.schedule();
    return queued;
  }

  return {
    planning,
    fetching,
    waking,
    readLater: {
      settings: () => db.read(readLaterSettings.get),
      configure: (to) =>
        change(async (tx) => readLaterSettings.set(tx, { ...(await readLaterSettings.get(tx)), ...to })),
      status: status.getState,
      subscribe: status.subscribe,
      failures: (limit) => db.read((reader) => readQueueFailures(reader, limit)),
      fetchMissing: () => change(askAgainForQueue),
      fetchJustSaved: () => plan().then(holdUrgentPages),
      async next(id, sort) {
        const { tag } = await db.read(readLaterSettings.get);
        const queue = await idsIn({ ...queryOf({ tag }), sort });
        const at = queue.indexOf(id);
        const inTurn = [...queue.slice(at + 1), ...queue.slice(0, Math.max(at, 0))];
        if ((await context.network.current()).online) return inTurn[0] ?? null;
        const copied = new Set(await db.read((reader) => withCopies(reader, inTurn)));
        return inTurn.find((other) => copied.has(other)) ?? inTurn[0] ?? null;
      },
    },
    rules: {
      list: () => db.read(storedRules.get),
      async progress(rule) {
        const ids = await idsIn(queryOf(rule));
        return { total: ids.length, copies: (await db.read((reader) => withCopies(reader, ids))).length };
      },
      add: async (rule) => setRules((rules) => unique([...rules, rule]), await idsIn(queryOf(rule))),
      end: async (rule) => void (await setRules((rules) => rules.filter((one) => ruleKey(one) !== ruleKey(rule)), [])),
    },
    async followRenamedTag(from, to) {
      const revert = await change((tx) => renameTag(tx, from, to));
      return () => change(revert);
    },
  };
}

const withCopies = (db: Reader, ids: readonly BookmarkId[]): Promise<BookmarkId[]> =>
  readList(db, 'bookmark_id', `articles WHERE bookmark_id ${IN_LIST}`, [JSON.stringify(ids)]);
