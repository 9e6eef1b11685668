import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST, readList } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import type { Abilities } from '@/core/nextcloud/reads';
import type { UnreadableRow } from '@/core/nextcloud/replies';

/** `learnedAt` is by the phone's clock, and 0 until the server has shown what it can do. */
export const abilities = storedValue<Abilities & { learnedAt: number }>('mirror.abilities', {
  trash: true,
  listsTrashedFolders: true,
  learnedAt: 0,
});

// Rows of the server's lists that made no sense. They are counted, and never written over.

/** Those without so much as an id, which only a whole download can count. */
export const namelessRows = storedValue('mirror.namelessRows', 0);

export async function noteUnreadable(
  tx: Transaction,
  rows: readonly UnreadableRow[],
  readable: readonly number[],
): Promise<void> {
  await tx.run(`DELETE FROM server_unreadable WHERE remote_id ${IN_LIST}`, [JSON.stringify(readable)]);
  if (rows.length === 0) return;
  await tx.run(
    `INSERT OR REPLACE INTO server_unreadable
     SELECT value ->> 'id', value ->> 'url' FROM json_each(?) WHERE value ->> 'id' IS NOT NULL`,
    [JSON.stringify(rows)],
  );
}

export const forgetUnreadable = (tx: Transaction): Promise<unknown> => tx.run('DELETE FROM server_unreadable');

export const unreadableIds = (db: Reader): Promise<number[]> => readList(db, 'remote_id', 'server_unreadable');

export const countUnreadable = async (db: Reader): Promise<number> =>
  (await unreadableIds(db)).length + (await namelessRows.get(db));

/** Those of these URLs that an unreadable row has or, for all that is known, may have. */
export async function maybeUnreadable(db: Reader, urls: readonly string[]): Promise<Set<string>> {
  const known = new Set(await readList<string | null>(db, 'url', 'server_unreadable'));
  const anyUrl = known.has(null) || (await namelessRows.get(db)) > 0;
  return new Set(urls.filter((url) => anyUrl || known.has(url)));
}
