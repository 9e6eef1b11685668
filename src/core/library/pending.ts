import type { Database, Reader, Transaction } from '@/core/db/database';
import type { PendingChange, PendingChanges } from './api';
import {
  countOps,
  oldestOps,
  opsNumbered,
  opsOn,
  removeOps,
  retryOp,
  traitsOf,
  troubledOps,
  type QueuedOp,
} from '@/core/outbox';
import { markAllStale, refreshBookmarks, refreshFolders } from './projection';

export const countPending = countOps;

export function createPendingChanges(db: Database): PendingChanges {
  return {
    count: () => db.read(countOps).then(({ total, parked }) => ({ total, parked })),
    list: (limit) => db.read((reader) => listPending(reader, limit)),
    retry: (seq) => db.write((tx) => retryOp(tx, seq)),
    discard: (seq) => db.write((tx) => discard(tx, seq)),
  };
}

async function listPending(db: Reader, limit: number): Promise<PendingChange[]> {
  const parked = (await troubledOps(db, limit)).filter((entry) => entry.parked);
  const queued = [...parked, ...(await oldestOps(db, limit - parked.length))];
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

export async function discard(tx: Transaction, seq: number): Promise<void> {
  const [entry] = await opsNumbered(tx, [seq]);
  if (!entry) return;
  const { target, op } = entry;
  const { creates, subject } = traitsOf(op);
  await removeOps(tx, creates ? await opsOn(tx, [target!]) : [entry]);
  if (target === null) return markAllStale(tx);
  if (op.kind === 'createFolder') {
    // Leaves the trace by which whatever was bound for this folder finds its parent.
    await tx.run(
      `INSERT OR IGNORE INTO server_folders (id, state, owner, title, parent_id, access)
       SELECT id, 'gone', owner, title, parent_id, access FROM folders WHERE id = ?`,
      [target],
    );
  }
  await (subject === 'folder' ? refreshFolders(tx) : refreshBookmarks(tx, [target]));
}
