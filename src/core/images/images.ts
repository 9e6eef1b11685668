import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';
import type { BookmarkId } from '@/core/bookmark/model';
import type { Unsubscribe } from '@/core/ports';
import { areWithin } from '@/core/support/time';
import type { Images, Wanted } from './api';
import type { Context } from './context';
import { fromPage } from './fromPage';
import { fromServer, kindsOnOffer } from './fromServer';
import { GOOD_FOR, readImages, subjectOf, writeImage, type StoredImage } from './store';

/** Cards that fly past in a scroll ask for nothing. */
const SETTLE_MS = 150;
const AT_ONCE = 2;
/** The cache holds up to twice this: the pictures and icons of a few hundred rows. */
const REMEMBERED = 600;
const UNTRIED = { address: '', tried: 0, goodFor: 0, dataUri: null };

export function createImages(context: Context): Images {
  const { db, clock, network, storage, signal } = context;
  const known = new QuickLRU<string, StoredImage>({ maxSize: REMEMBERED });
  const watched = new Map<string, { wanted: Wanted; listeners: Set<() => void> }>();
  const inTurn = pLimit(AT_ONCE);
  const asking = new Set<string>();
  const offer = pLimit(1);
  let cancelSettle: Unsubscribe | undefined;

  function remember(image: StoredImage): void {
    known.set(image.subject, image);
    watched.get(image.subject)?.listeners.forEach((listener) => listener());
  }

  async function load(subjects: readonly string[]): Promise<void> {
    const unknown = [...new Set(subjects)].filter((subject) => !known.get(subject));
    if (unknown.length === 0) return;
    const stored = new Map((await db.read((reader) => readImages(reader, unknown))).map((row) => [row.subject, row]));
    for (const subject of unknown) remember(stored.get(subject) ?? { ...UNTRIED, subject });
  }

  async function store(id: BookmarkId, image: StoredImage): Promise<void> {
    remember(
      await db.write(async (tx) => {
        const stored = await writeImage(tx, id, image);
        await storage.evict(tx);
        return stored;
      }),
    );
  }

  function isDue(subject: string): boolean {
    const { tried, goodFor } = known.get(subject) ?? UNTRIED;
    return !signal.aborted && watched.has(subject) && !areWithin(goodFor, tried, clock.now());
  }

  async function ask(subject: string, wanted: Wanted): Promise<void> {
    if (asking.has(subject)) return;
    asking.add(subject);
    await inTurn(async () => {
      const found = isDue(subject) && (await fromServer(context, wanted));
      if (found) await store(found.id, found.image);
    }).finally(() => asking.delete(subject));
  }

  async function fillWatched(): Promise<void> {
    await load([...watched.keys()]);
    const due = [...watched].filter(([subject]) => isDue(subject));
    const kinds = due.length > 0 ? await offer(() => kindsOnOffer(context)) : [];
    await Promise.all(due.map(([subject, { wanted }]) => kinds.includes(wanted.kind) && ask(subject, wanted)));
  }

  function settle(): void {
    cancelSettle?.();
    if (!signal.aborted && watched.size > 0)
      cancelSettle = clock.after(SETTLE_MS, () => void fillWatched().catch(ignore));
  }

  const subscriptions = [
    network.subscribe(settle),
    db.subscribe((topics) => {
      if (!topics.has('images')) return;
      known.clear();
      settle();
    }),
  ];
  signal.addEventListener('abort', () => [...subscriptions, cancelSettle].forEach((end) => end?.()));

  return {
    get: (wanted) => known.get(subjectOf(wanted))?.dataUri ?? null,
    preload: (wanted) => load(wanted.map(subjectOf)).catch(ignore),
    watch(wanted, listener) {
      const subject = subjectOf(wanted);
      const watchers = watched.get(subject) ?? { wanted, listeners: new Set() };
      watched.set(subject, watchers);
      watchers.listeners.add(listener);
      if (isDue(subject)) settle();
      return () => {
        watchers.listeners.delete(listener);
        if (watchers.listeners.size === 0) watched.delete(subject);
      };
    },
    fromPage: (url, addresses, cancelled = signal) => fromPage(context, url, addresses, cancelled),
    async keep(id, found) {
      for (const { kind, ...image } of found) {
        await store(id, { ...image, tried: clock.now(), goodFor: image.dataUri ? GOOD_FOR[kind] : 0 }).catch(ignore);
      }
    },
  };
}

/** The database is full or has been closed, or there was no sandbox to shrink in. */
function ignore(): void {}
