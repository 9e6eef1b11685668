import type { Database, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import type { Notices } from './api';
import type { BookmarkId, Notice } from '@/core/bookmark/model';

export async function addNotice(tx: Transaction, bookmarkId: BookmarkId | null, notice: Notice): Promise<void> {
  await tx.run('INSERT INTO notices (bookmark_id, notice) VALUES (?, ?)', [bookmarkId, JSON.stringify(notice)]);
  tx.touch('notices', 'bookmarks');
}

export function createNotices(db: Database): Notices {
  return {
    async list(limit) {
      const rows = await db.read((reader) =>
        reader.all<{ id: number; bookmarkId: BookmarkId | null; notice: string }>(
          'SELECT id, bookmark_id AS bookmarkId, notice FROM notices ORDER BY id DESC LIMIT ?',
          [limit],
        ),
      );
      return rows.map(({ notice, ...row }) => ({ ...(JSON.parse(notice) as Notice), ...row }));
    },
    dismiss: (ids) =>
      db.write(async (tx) => {
        await tx.run(`DELETE FROM notices WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
        tx.touch('notices', 'bookmarks');
      }),
  };
}
