import type { BookmarkId } from '@/core/bookmark/model';
import type { Database, Reader, Transaction } from '@/core/db/database';
import { IN_LIST, readList } from '@/core/db/lists';
import { REMOTE_ROOT } from '@/core/nextcloud/replies';

// Which bookmarks the server's lists should have, if the stored state is right.

/** Those in a trashed folder wait for its return. */
const IS_LISTED = `b.state = 'alive' AND EXISTS (
  SELECT 1 FROM json_each(b.folders) WHERE value NOT IN (SELECT id FROM server_folders WHERE state = 'trashed'))`;
const IN_SLICE = 'b.id > ?1 AND b.id <= ?2 AND NOT b.missing AND b.remote_id IS NOT NULL';
const SLICE_ROWS = 2500;

/** Runs a query on one slice of the table at a time, so that the screen's queries get their turn in between. */
async function inSlices<Row>(db: Database, sql: string, ...params: number[]): Promise<Row[]> {
  const slice = `(SELECT id FROM server_bookmarks WHERE id > ? ORDER BY id LIMIT ${SLICE_ROWS})`;
  const rows: Row[] = [];
  for (let after = 0; ;) {
    const [last] = await db.read((reader) =>
      readList<number | null>(reader, 'id', `(SELECT max(id) AS id FROM ${slice})`, [after]),
    );
    if (last == null) return rows;
    rows.push(
      ...(await db.read((reader) => readList<Row>(reader, 'json(item)', `(${sql})`, [after, last, ...params]))),
    );
    after = last;
  }
}

/** Remote bookmark ids by remote folder id. */
export async function readPlacements(db: Database): Promise<Map<number, Set<number>>> {
  const parts = await inSlices<[number, number[]]>(
    db,
    `SELECT json_array(coalesce(f.remote_id, ${REMOTE_ROOT}), json_group_array(b.remote_id)) AS item
     FROM server_bookmarks b, json_each(b.folders) p LEFT JOIN server_folders f ON f.id = p.value
     WHERE ${IN_SLICE} AND b.state = 'alive' AND f.state IS NOT 'trashed' GROUP BY p.value`,
  );
  const placements = new Map<number, Set<number>>();
  for (const [folder, ids] of parts) {
    const known = placements.get(folder) ?? new Set();
    ids.forEach((id) => known.add(id));
    placements.set(folder, known);
  }
  return placements;
}

const NOT_DEEP_IN_SHARE = `EXISTS (SELECT 1 FROM json_each(b.folders) WHERE value NOT IN (
  SELECT f.id FROM server_folders f JOIN server_folders parent ON parent.id = f.parent_id WHERE parent.access <> 'own'))`;

export async function countTags(db: Database, { inSharedSubfolders = true } = {}): Promise<Map<string, number>> {
  const parts = await inSlices<[string, number]>(
    db,
    `SELECT json_array(t.value, count(*)) AS item FROM server_bookmarks b, json_each(b.tags) t
     WHERE ${IN_SLICE} AND ${IS_LISTED} ${inSharedSubfolders ? '' : `AND ${NOT_DEEP_IN_SHARE}`} GROUP BY t.value`,
  );
  const counts = new Map<string, number>();
  for (const [name, uses] of parts) counts.set(name, (counts.get(name) ?? 0) + uses);
  return counts;
}

/** One list for each owner, without those whose remote ids are in `except`. */
export const bookmarksTagged = (db: Reader, name: string, except: readonly number[]): Promise<BookmarkId[][]> =>
  readList(
    db,
    'json(ids)',
    `(SELECT json_group_array(id) AS ids FROM server_bookmarks b
      WHERE instr(tags, json_quote(?1)) AND ?1 IN (SELECT value FROM json_each(tags)) AND NOT missing AND ${IS_LISTED}
        AND remote_id NOT IN (SELECT value FROM json_each(?2))
      GROUP BY owner)`,
    [name, JSON.stringify(except)],
  );

export async function removeTag(
  tx: Transaction,
  ids: readonly BookmarkId[],
  name: string,
  sparedRemoteIds: readonly number[],
): Promise<void> {
  await tx.run(
    `UPDATE server_bookmarks AS b SET tags = (SELECT json_group_array(value) FROM json_each(b.tags) WHERE value <> ?2)
     WHERE id ${IN_LIST} AND remote_id NOT IN (SELECT value FROM json_each(?3))`,
    [JSON.stringify(ids), name, JSON.stringify(sparedRemoteIds)],
  );
}

/** Remote ids. */
export const modifiedBetween = (db: Database, after: number, before: number): Promise<number[]> =>
  inSlices(
    db,
    `SELECT remote_id AS item FROM server_bookmarks b WHERE ${IN_SLICE} AND modified > ?3 AND modified < ?4 AND ${IS_LISTED}`,
    after,
    before,
  );

/** Among these remote ids, inclusive, the server has `present` and no others. */
export async function markMissingBetween(
  tx: Transaction,
  lowest: number,
  highest: number,
  present: readonly number[],
): Promise<void> {
  await tx.run(
    `UPDATE server_bookmarks AS b SET missing = remote_id NOT ${IN_LIST}
     WHERE remote_id BETWEEN ?2 AND ?3 AND missing = (remote_id ${IN_LIST}) AND ${IS_LISTED}`,
    [JSON.stringify(present), lowest, highest],
  );
}

export async function markMissing(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  await tx.run(`UPDATE server_bookmarks SET missing = 1 WHERE id ${IN_LIST} AND NOT missing`, [JSON.stringify(ids)]);
}

export interface BothIds {
  id: BookmarkId;
  remoteId: number | null;
}

const BOTH_IDS = `json_object('id', id, 'remoteId', remote_id)`;

export const missingBookmarks = (db: Reader): Promise<BothIds[]> =>
  readList(db, BOTH_IDS, `server_bookmarks WHERE missing AND state = 'alive'`);

export const bookmarksThatAre = (db: Reader, state: 'trashed' | 'gone'): Promise<BothIds[]> =>
  readList(
    db,
    BOTH_IDS,
    `server_bookmarks INDEXED BY server_bookmarks_adrift WHERE (state <> 'alive' OR remote_id IS NULL) AND state = ?`,
    [state],
  );

/** Counts only what the user sees of the server's: not what they have deleted themselves, nor what it has yet to get. */
export async function countShown(db: Reader, ids: readonly BookmarkId[]): Promise<{ ofThese: number; total: number }> {
  const [counts] = await db.all<{ ofThese: number; total: number }>(
    `SELECT count(*) AS total, count(*) FILTER (WHERE id ${IN_LIST}) AS ofThese
     FROM bookmarks WHERE id IN (SELECT id FROM server_bookmarks)`,
    [JSON.stringify(ids)],
  );
  return counts!;
}
