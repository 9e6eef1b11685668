import type { SqlValue } from '@/core/ports';
import type { Database, Transaction } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { refreshBookmarks } from './refreshBookmarks';

const ROWS_PER_TURN = 100;
const TURNS_PER_COMMIT = 5;

/**
 * For a change to any number of bookmarks. The newest catch up in this transaction, and the rest in short ones
 * afterwards, so that the list shows the change at once and other work gets its turn.
 */
export async function markStale(tx: Transaction, selectIds: string, params: readonly SqlValue[] = []): Promise<void> {
  const { changes } = await tx.run(
    `WITH changed (id) AS (${selectIds})
     INSERT OR IGNORE INTO stale_bookmarks
     SELECT id, coalesce((SELECT modified FROM bookmarks b WHERE b.id = changed.id), (1 << 53) - id)
     FROM changed WHERE id IS NOT NULL`,
    params,
  );
  if (changes > 0 && (await refreshNewestStale(tx))) tx.touch('stale');
}

export async function markChanged(tx: Transaction, ids: readonly number[]): Promise<void> {
  if (ids.length > 0) await markStale(tx, 'SELECT value FROM json_each(?)', [JSON.stringify(ids)]);
}

/** For a tag op that is taken back: it has also shown on whatever was pulled while it waited. */
export const markAllStale = (tx: Transaction): Promise<void> =>
  markStale(tx, 'SELECT id FROM bookmarks UNION ALL SELECT id FROM trash');

/** Resolves to whether more may be left. */
export async function refreshNewestStale(tx: Transaction, limit = ROWS_PER_TURN): Promise<boolean> {
  const rows = await tx.all<{ id: number }>('SELECT id FROM stale_bookmarks ORDER BY rank DESC LIMIT ?', [limit]);
  await refreshBookmarks(tx, idsOf(rows));
  return rows.length === limit;
}

/** Works off stale rows, also those that the last run left. The function returned resolves when none are left. */
export function keepCaughtUp(db: Database): () => Promise<void> {
  let running: Promise<void> | undefined;
  const anyStale = async (): Promise<boolean> =>
    (await db.read((reader) => reader.all('SELECT 1 FROM stale_bookmarks LIMIT 1'))).length > 0;

  async function drain(): Promise<void> {
    try {
      while (await anyStale()) {
        await db.batch(async (write) => {
          for (let turn = 0; turn < TURNS_PER_COMMIT && (await write(refreshNewestStale)); turn++);
        });
      }
    } finally {
      running = undefined;
    }
  }
  const catchUp = (): Promise<void> => (running ??= drain());

  // After a failure, such as a full disk, the rows stay marked and the next commit tries again.
  let failed = false;
  function catchUpUnasked(): void {
    failed = false;
    catchUp().catch(() => (failed = true));
  }
  db.subscribe((topics) => {
    if (failed || topics.has('stale')) catchUpUnasked();
  });
  catchUpUnasked();
  return catchUp;
}
