import { duplicateKey } from '@/core/links/duplicateKey';
import { toUrl } from '@/core/links/webAddress';
import { folderOps } from '@/core/outbox';
import type { Database, Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import type { TrashedBookmark, TrashQueries } from '../api';
import type { BookmarkId } from '@/core/bookmark/model';

/** What a row of the trash comes back as: without the folders that have gone too, and at the top level if all have. */
export const RESTORED_CONTENT = `json_set(content, '$.folderIds', json((
  SELECT iif(count(*), json_group_array(value), '[0]') FROM json_each(content, '$.folderIds')
  WHERE value NOT IN (SELECT id FROM folders WHERE state <> 'alive'))))`;

const withId = (content: string): string => `json_set(${content}, '$.id', id)`;

export async function readTrashedByUrl(db: Reader, url: string): Promise<TrashedBookmark | null> {
  const host = toUrl(url)?.hostname.replace(/^www\./, '') ?? '';
  const rows = await db.all<{ id: BookmarkId; url: string }>(
    `SELECT id, content ->> 'url' AS url FROM trash WHERE instr(lower(url), ?) ORDER BY url <> ?, id DESC`,
    [host, url],
  );
  const key = duplicateKey(url);
  const id = rows.find((row) => duplicateKey(row.url) === key)?.id;
  if (id === undefined) return null;
  return (await readList<TrashedBookmark>(db, withId(RESTORED_CONTENT), 'trash WHERE id = ?', [id]))[0]!;
}

const NEWEST = '(SELECT * FROM trash ORDER BY modified DESC, id DESC LIMIT ?)';

export function trashQueries(db: Database): TrashQueries {
  return {
    bookmarks: (limit) => db.read((reader) => readList(reader, withId('content'), NEWEST, [limit])),
    findByUrl: (url) => db.read((reader) => readTrashedByUrl(reader, url)),
    folders: () => db.read(trashedFolders),
  };
}

export async function trashedFolders(reader: Reader): ReturnType<TrashQueries['folders']> {
  return reader.all(
    `SELECT f.id, f.title FROM folders f LEFT JOIN folders parent ON parent.id = f.parent_id
     WHERE f.state IN ('deleting', 'trashed') AND coalesce(parent.state, 'alive') IN ('alive', 'gone')
       AND f.access = 'own' AND f.id NOT IN (SELECT value FROM json_each(?))
     ORDER BY f.title_key`,
    [JSON.stringify((await folderOps(reader)).flatMap(({ op, target }) => (op.kind === 'purgeFolder' ? target : [])))],
  );
}
