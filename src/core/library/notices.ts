import type { Database, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import type { Notices } from './api';
import type { BookmarkId, Notice } from '@/core/bookmark/model';

export async function addNotices(
  tx: Transaction,
  bookmarkId: BookmarkId | null,
  notices: readonly Notice[],
): Promise<void> {
  for (const notice of notices) {
    const row = notice.kind === 'datesLost' ? [null, await withEarlierCount(tx, notice)] : [bookmarkId, notice];
    await tx.run('INSERT INTO notices (bookmark_id, notice) VALUES (?1 ->> 0, ?1 -> 1)', [JSON.stringify(row)]);
    tx.touch('notices', 'bookmarks');
  }
}

/** An import gets one notice, however many links it has. */
async function withEarlierCount(tx: Transaction, notice: Extract<Notice, { kind: 'datesLost' }>): Promise<Notice> {
  const [earlier] = await tx.all<{ count: number }>(
    `DELETE FROM notices WHERE bookmark_id ISNULL AND notice ->> 'kind' = ? RETURNING notice ->> 'count' AS count`,
    [notice.kind],
  );
  return { ...notice, count: notice.count + (earlier?.count ?? 0) };
}

export async function moveNotices(tx: Transaction, from: BookmarkId, to: BookmarkId): Promise<void> {
  await tx.run('UPDATE notices SET bookmark_id = ? WHERE bookmark_id = ?', [to, from]);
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
