import { duplicateKey } from '@/core/links/duplicateKey';
import { toUrl } from '@/core/links/webAddress';
import { folderOps } from '@/core/outbox';
import type { Database, Reader } from '@/core/db/database';
import type { TrashedBookmark, TrashQueries } from '../api';
import type { BookmarkContent, BookmarkId } from '@/core/bookmark/model';

export async function readTrashedByUrl(db: Reader, url: string): Promise<TrashedBookmark | null> {
  const host = toUrl(url)?.hostname.replace(/^www\./, '') ?? '';
  const rows = await db.all<{ id: BookmarkId; url: string }>(
    `SELECT id, content ->> 'url' AS url FROM trash WHERE instr(lower(url), ?) ORDER BY url <> ?, id DESC`,
    [host, url],
  );
  const key = duplicateKey(url);
  const id = rows.find((row) => duplicateKey(row.url) === key)?.id;
  if (id === undefined) return null;
  const [row] = await db.all<{ content: string }>('SELECT content FROM trash WHERE id = ?', [id]);
  return { id, ...(JSON.parse(row!.content) as BookmarkContent) };
}

export function trashQueries(db: Database): TrashQueries {
  return {
    async bookmarks(limit) {
      const rows = await db.read((reader) =>
        reader.all<{ id: BookmarkId; content: string }>(
          'SELECT id, content FROM trash ORDER BY modified DESC, id DESC LIMIT ?',
          [limit],
        ),
      );
      return rows.map(({ id, content }) => ({ id, ...(JSON.parse(content) as BookmarkContent) }));
    },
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
