import { duplicateKey } from '@/core/links/duplicateKey';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import type { SqlValue } from '@/core/ports';
import { MustWait, type Attempt } from './attempt';

// Two local rows can stand for one link. Their ops never overlap (see needs.ts), and these also keep their order.

/** The URL that an op needs is held by another bookmark. If that one is about to be deleted or changed, it goes first. */
export const waitForHolder = (attempt: Attempt, holder: RemoteBookmark): Promise<void> =>
  waitForEarlier(attempt, 'server_bookmarks', 'remote_id', holder.id);

/** An earlier save of this URL brings the trashed bookmark back to life, and a purge then spares it. */
export const waitForNewcomer = (attempt: Attempt, url: string): Promise<void> =>
  waitForEarlier(attempt, 'bookmarks', 'duplicate_key', duplicateKey(url));

async function waitForEarlier(
  { db, queued, target }: Attempt,
  table: string,
  column: string,
  value: SqlValue,
): Promise<void> {
  const [earlier] = await db.read((reader) =>
    reader.all<{ seq: number }>(
      `SELECT o.seq FROM ${table} b CROSS JOIN outbox o ON o.target = b.id
       WHERE b.${column} = ? AND b.id <> ? AND o.seq < ? LIMIT 1`,
      [value, target, queued.seq],
    ),
  );
  if (earlier) throw new MustWait(earlier.seq);
}
