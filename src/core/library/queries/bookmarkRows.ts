import { duplicateKey } from '../../links/duplicateKey';
import type { Reader } from '../../storage/database';
import type { Bookmark, BookmarkId, FolderId, Selection } from '../model';
import { planQuery } from '../search/plan';

export type BookmarkRow = Omit<Bookmark, 'tags' | 'folderIds' | 'broken' | 'readOnly'> & {
  tags: string;
  folderIds: string;
  broken: number;
  readOnly: number;
};

export const BOOKMARK_COLUMNS = `b.id, b.url, b.title, b.description, b.tags, b.folders AS folderIds, b.site,
  b.added AS addedAt, b.modified AS modifiedAt, b.broken, b.read_only AS readOnly,
  CASE WHEN EXISTS (SELECT 1 FROM notices WHERE bookmark_id = b.id) THEN 'conflict' ELSE coalesce((
    SELECT iif(kind = 'createBookmark', 'pendingCreate', 'pendingUpdate') FROM outbox WHERE target = b.id ORDER BY seq
  ), 'synced') END AS syncState`;

export const toBookmark = (row: BookmarkRow): Bookmark => ({
  ...row,
  tags: JSON.parse(row.tags) as string[],
  folderIds: JSON.parse(row.folderIds) as FolderId[],
  broken: row.broken === 1,
  readOnly: row.readOnly === 1,
});

export async function readBookmarks(db: Reader, ids: readonly BookmarkId[]): Promise<Bookmark[]> {
  const rows = await db.all<BookmarkRow>(
    `SELECT ${BOOKMARK_COLUMNS} FROM json_each(?) wanted CROSS JOIN bookmarks b ON b.id = wanted.value`,
    [JSON.stringify(ids)],
  );
  return rows.map(toBookmark);
}

/** The bookmarks that are this link by the duplicate rule, the best match first. */
export async function readByUrl(db: Reader, url: string): Promise<(Bookmark & { owner: string })[]> {
  const rows = await db.all<BookmarkRow & { owner: string }>(
    `SELECT ${BOOKMARK_COLUMNS}, b.owner FROM bookmarks b WHERE duplicate_key = ?
     ORDER BY b.owner <> '', b.read_only, b.url <> ?, b.id LIMIT 50`,
    [duplicateKey(url), url],
  );
  return rows.map((row) => ({ ...toBookmark(row), owner: row.owner }));
}

export async function selectedIds(db: Reader, selection: Selection): Promise<BookmarkId[]> {
  if ('ids' in selection) return [...new Set(selection.ids)];
  const { clauses, params } = await planQuery(db, selection.query);
  // One JSON value crosses from SQLite far more cheaply than 100,000 rows.
  const [row] = await db.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (SELECT b.id ${clauses})`,
    params,
  );
  const except = new Set(selection.except);
  return (JSON.parse(row?.ids ?? '[]') as BookmarkId[]).filter((id) => !except.has(id));
}
