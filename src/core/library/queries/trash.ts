import type { Database } from '@/core/db/database';
import type { TrashQueries } from '../api';
import type { BookmarkContent, BookmarkId } from '@/core/bookmark/model';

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
    folders: () =>
      db.read((reader) =>
        reader.all(
          `SELECT f.id, f.title FROM folders f LEFT JOIN folders parent ON parent.id = f.parent_id
           WHERE f.state IN ('deleting', 'trashed') AND coalesce(parent.state, 'alive') IN ('alive', 'gone')
           ORDER BY f.title_key`,
        ),
      ),
  };
}
