import type { Reader, Transaction } from '@/core/db/database';

/**
 * Pushes run while a pull's requests are under way, so a reply can be older than a write that is already recorded.
 * A pull takes a mark before each request, and leaves alone whatever has been written since that mark.
 */
export type Mark = number;

export async function takeMark(db: Reader): Promise<Mark> {
  const [row] = await db.all<{ mark: Mark | null }>('SELECT max(seq) AS mark FROM own_writes');
  return row?.mark ?? 0;
}

export async function noteWritten(
  tx: Transaction,
  kind: 'bookmark' | 'folder',
  remoteIds: readonly (number | null)[],
): Promise<void> {
  await tx.run(
    'INSERT OR REPLACE INTO own_writes (kind, remote_id) SELECT ?, value FROM json_each(?) WHERE value IS NOT NULL',
    [kind, JSON.stringify(remoteIds)],
  );
}

/** For a write that changes bookmarks which the phone may not have seen yet. */
export async function noteManyWritten(tx: Transaction): Promise<void> {
  await tx.run(`INSERT OR REPLACE INTO own_writes (kind, remote_id) VALUES ('many', 0)`);
}

/** A reply is older than a write that could have changed any of its rows, so it must be asked for again. */
export class Overtaken extends Error {}

/** The remote ids that a reply must leave alone. Throws `Overtaken` if that is all of them. */
export async function fenced(db: Reader, kind: 'bookmark' | 'folder', mark: Mark): Promise<Set<number>> {
  const rows = await db.all<{ kind: string; remote_id: number }>(
    'SELECT kind, remote_id FROM own_writes WHERE seq > ?',
    [mark],
  );
  if (rows.some((row) => row.kind === 'many')) throw new Overtaken();
  return new Set(rows.filter((row) => row.kind === kind).map((row) => row.remote_id));
}
