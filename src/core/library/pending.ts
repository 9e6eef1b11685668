import type { Database, Reader, Transaction } from '@/core/db/database';
import type { PendingChange, PendingChanges } from './api';
import type { QueuedOp } from '@/core/outbox/ops';
import { readOps } from '@/core/outbox/outbox';
import { markAllStale, refreshBookmarks, refreshFolders } from './projection';

export async function countPending(db: Reader): Promise<{ total: number; parked: number }> {
  const [row] = await db.all<{ total: number; parked: number }>(
    'SELECT (SELECT count(*) FROM outbox) AS total, (SELECT count(*) FROM outbox WHERE parked = 1) AS parked',
  );
  return row ?? { total: 0, parked: 0 };
}

export function createPendingChanges(db: Database): PendingChanges {
  return {
    count: () => db.read(countPending),
    list: (limit) => db.read((reader) => listPending(reader, limit)),
    retry: (seq) =>
      db.write(async (tx) => {
        await tx.run('UPDATE outbox SET attempts = 0, retry_at = NULL, parked = 0 WHERE seq = ?', [seq]);
        tx.touch('outbox');
      }),
    discard: (seq) => db.write((tx) => discard(tx, seq)),
  };
}

async function listPending(db: Reader, limit: number): Promise<PendingChange[]> {
  const parked = await readOps(db, 'parked = 1 ORDER BY seq LIMIT ?', [limit]);
  const queued = [...parked, ...(await readOps(db, '+parked = 0 ORDER BY seq LIMIT ?', [limit - parked.length]))];
  const titles = await db.all<{ id: number; title: string | null }>(
    `SELECT value AS id, coalesce(
       (SELECT iif(title = '', url, title) FROM bookmarks WHERE id = value),
       (SELECT content ->> 'title' FROM trash WHERE id = value),
       (SELECT title FROM folders WHERE id = value),
       (SELECT title FROM server_bookmarks WHERE id = value)) AS title FROM (SELECT value FROM json_each(?))`,
    [JSON.stringify(queued.map((entry) => entry.target))],
  );
  const titleOf = new Map(titles.map(({ id, title }) => [id, title]));
  return queued.map((entry) => ({
    ...entry,
    subject: titleOf.get(entry.target ?? 0) ?? subjectOf(entry),
    blocked: !entry.parked && parked.some((earlier) => earlier.seq < entry.seq && needs(entry, earlier)),
  }));
}

function subjectOf({ op }: QueuedOp): string {
  if (op.kind === 'renameTag') return op.from;
  if (op.kind === 'deleteTag') return op.name;
  return 'content' in op ? op.content.title : '';
}

function needs({ target, op }: QueuedOp, earlier: QueuedOp): boolean {
  if (earlier.target === null) return false;
  if (target === earlier.target) return true;
  const folderIds =
    'content' in op ? op.content.folderIds : 'addFolders' in op ? op.addFolders : 'parentId' in op ? [op.parentId] : [];
  return earlier.op.kind === 'createFolder' && (folderIds?.includes(earlier.target) ?? false);
}

async function discard(tx: Transaction, seq: number): Promise<void> {
  const [entry] = await readOps(tx, 'seq = ?', [seq]);
  if (!entry) return;
  const { target, op } = entry;
  await tx.run('DELETE FROM outbox WHERE seq = ?', [seq]);
  tx.touch('outbox');
  if (target === null) return markAllStale(tx);

  if (op.kind === 'createBookmark' || op.kind === 'createFolder') {
    await tx.run('DELETE FROM outbox WHERE target = ?', [target]);
  }
  if (op.kind === 'createFolder') {
    // Leaves the trace by which whatever was bound for this folder finds its parent.
    await tx.run(
      `INSERT OR IGNORE INTO server_folders (id, state, owner, title, parent_id, access)
       SELECT id, 'gone', owner, title, parent_id, access FROM folders WHERE id = ?`,
      [target],
    );
  }
  await (op.kind.endsWith('Folder') ? refreshFolders(tx) : refreshBookmarks(tx, [target]));
}
