import type { Database, Reader, Transaction } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import { oneAtATime } from '@/core/support/oneAtATime';
import { librarySize } from '../queries/totals';
import { INDEXES } from './indexing';

const PAGES_PER_STEP = 250;
/** Less than this is not worth a write. */
const MIN_REMOVED = 100;
const MIN_FREE_PAGES = 250;

/** Bookmarks that have left the library since the indexes were last merged, and still take room in them. */
const removed = storedValue('removedSinceMerge', 0);

export async function noteRemoved(tx: Transaction, count: number): Promise<void> {
  await removed.set(tx, (await removed.get(tx)) + count);
}

/** Deleting changes the bookmarks or the trash, and so does sending the deletion, which frees its op. */
export function keepCompact(db: Database): void {
  // Nothing depends on it, and the next change tries again.
  const reclaim = oneAtATime(() =>
    reclaimSpace(db).then(
      () => true,
      () => false,
    ),
  );
  db.subscribe((topics) => {
    if (topics.has('trash') || topics.has('bookmarks')) void reclaim();
  });
}

/** Gives the phone back the space of what has been deleted, in short steps. It only reads unless there is much to gain. */
export async function reclaimSpace(db: Database): Promise<void> {
  if (await db.read(halfRemoved)) {
    await db.batch(async (write) => {
      for (const index of INDEXES) while (await write((tx) => mergeSome(tx, index)));
      await write((tx) => removed.set(tx, 0));
    });
  }
  const free = await db.read(pagesWorthFreeing);
  if (free > 0) {
    await db.batch(async (write) => {
      for (let freed = 0; freed < free; freed += PAGES_PER_STEP) {
        await write((tx) => tx.exec(`PRAGMA incremental_vacuum(${PAGES_PER_STEP})`));
      }
    });
  }
}

const halfRemoved = async (db: Reader): Promise<boolean> =>
  (await removed.get(db)) >= Math.max(MIN_REMOVED, await librarySize(db));

/** Resolves to whether there was anything left to merge, which FTS5 tells only by the number of rows that it changed. */
async function mergeSome(tx: Transaction, index: string): Promise<boolean> {
  const changes = async (): Promise<number> => (await tx.all<{ n: number }>('SELECT total_changes() AS n'))[0]?.n ?? 0;
  const before = await changes();
  await tx.run(`INSERT INTO ${index} (${index}, rank) VALUES ('merge', -${PAGES_PER_STEP})`);
  return (await changes()) - before > 1;
}

async function pagesWorthFreeing(db: Reader): Promise<number> {
  const [{ free = 0, used = 0 } = {}] = await db.all<{ free: number; used: number }>(
    'SELECT freelist_count AS free, page_count - freelist_count AS used FROM pragma_freelist_count, pragma_page_count',
  );
  return free > Math.max(MIN_FREE_PAGES, used / 10) ? free : 0;
}
