import type { Database, Reader, Transaction } from '@/core/db/database';
import { reserveIds } from '@/core/db/ids';
import { countRows } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import { fold } from '@/core/text/fold';
import { INDEXES } from './indexing';
import { reclaimSpace } from './reclaim';
import { refreshFolders } from './refreshFolders';
import { refreshNewestStale } from './stale';

/** All that they hold follows from the mirror and the outbox. */
export const DERIVED_TABLES: readonly string[] = [
  ...INDEXES,
  ...['bookmarks', 'folders', 'trash', 'stale_bookmarks', 'label_counts', 'sites', 'vocabulary', 'duplicated_links'],
];

/** Nothing else is waiting for its turn, so the steps are longer than those of catching up. */
const ROWS_PER_STEP = 2000;
const STEPS_PER_COMMIT = 10;

/** How many bookmarks were marked. It is 0 once all are done. */
const rebuilding = storedValue('rebuilding', 0);

/** For a database whose derived tables are empty. It marks every id ever given out, for `finishRebuild`. */
export async function markAllForRebuild(tx: Transaction): Promise<void> {
  await refreshFolders(tx);
  await tx.run(
    `WITH RECURSIVE given (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM given WHERE id + 1 < ?)
     INSERT OR REPLACE INTO stale_bookmarks SELECT id, -id FROM given`,
    [await reserveIds(tx, 0)],
  );
  await rebuilding.set(tx, await countLeft(tx));
}

/**
 * Indexes what a migration or a repair has marked, and after a kill goes on from its last commit. Until it resolves,
 * search, filters and the duplicate check miss bookmarks, so nothing else may use the library.
 */
export async function finishRebuild(db: Database, onProgress: (done: number, total: number) => void): Promise<void> {
  const total = await db.read(rebuilding.get);
  if (total === 0) return;
  let done = Math.max(0, total - (await db.read(countLeft)));
  onProgress(done, total);
  for (let more = true; more;) {
    await db.batch(async (write) => {
      for (let step = 0; step < STEPS_PER_COMMIT && more; step++) {
        more = await write((tx) => refreshNewestStale(tx, ROWS_PER_STEP));
        done = more ? Math.min(done + ROWS_PER_STEP, total) : total;
        onProgress(done, total);
      }
    });
  }
  await db.write(async (tx) => {
    await refoldFolderNames(tx);
    await rebuilding.set(tx, 0);
  });
  // The library works without it, and the next change tries again.
  await reclaimSpace(db).catch(() => undefined);
}

const countLeft = (db: Reader): Promise<number> => countRows(db, 'stale_bookmarks');

async function refoldFolderNames(tx: Transaction): Promise<void> {
  const folders = await tx.all<{ id: number; title: string }>('SELECT id, title FROM folders');
  await tx.run('UPDATE folders SET title_key = value ->> 1 FROM jsonb_each(?) WHERE folders.id = value ->> 0', [
    JSON.stringify(folders.map(({ id, title }) => [id, fold(title)])),
  ]);
}
