import type { BookmarkId } from '@/core/bookmark/model';
import type { Database, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import { readServerBookmarks, readServerFolder, writeFolders } from '@/core/mirror';
import {
  countOps,
  heldNotices,
  oldestOps,
  opsNumbered,
  opsOn,
  removeOps,
  retryOp,
  tagsRemoved,
  targetsOf,
  traitsOf,
  troubledOps,
  type QueuedOp,
} from '@/core/outbox';
import type { PendingChange, PendingChanges } from './api';
import { addNotices } from './notices';
import { markAllStale, refreshBookmarks, refreshFolders } from './projection';
import { readLineage } from './projection/placement';
import { findBlockers } from './waiting';

export function createPendingChanges(db: Database): PendingChanges {
  return {
    count: () => db.read(countOps).then(({ total, parked }) => ({ total, parked })),
    list: (limit) => listPending(db, limit),
    retry: (seq) => db.write((tx) => retryOp(tx, seq)),
    discard: (seq) => db.write((tx) => discard(tx, seq)),
  };
}

async function listPending(db: Database, limit: number): Promise<PendingChange[]> {
  const troubled = await db.read((reader) => troubledOps(reader, limit));
  const isTroubled = new Set(troubled.map(({ seq }) => seq));
  const others = (await db.read((reader) => oldestOps(reader, limit))).filter(({ seq }) => !isTroubled.has(seq));
  const listed = [...troubled, ...others].slice(0, limit);

  const stuck = new Set(isTroubled);
  const blockers = stuck.size > 0 ? await findBlockers(db, others) : new Map<number, number>();
  for (const { seq } of others) if (stuck.has(blockers.get(seq) ?? 0)) stuck.add(seq);

  const titles = await titlesOf(db, targetsOf(listed));
  return listed.map((queued) => ({
    ...queued,
    subject: titles.get(queued.target ?? 0) ?? subjectOf(queued),
    needsAttention: isTroubled.has(queued.seq),
    blocked: stuck.has(queued.seq) && !isTroubled.has(queued.seq),
  }));
}

const titlesOf = (db: Database, ids: number[]): Promise<Map<number, string>> =>
  db.read(async (reader) => {
    const shown = await reader.all<{ id: number; title: string }>(
      `SELECT id, iif(title = '', url, title) AS title FROM bookmarks WHERE id ${IN_LIST}
       UNION ALL SELECT id, content ->> 'title' FROM trash WHERE id ${IN_LIST}
       UNION ALL SELECT id, title FROM folders WHERE id ${IN_LIST}`,
      [JSON.stringify(ids)],
    );
    return new Map([...(await readServerBookmarks(reader, ids)), ...shown].map(({ id, title }) => [id, title]));
  });

const subjectOf = ({ op }: QueuedOp): string => ('content' in op ? op.content.title : (tagsRemoved(op)[0] ?? ''));

/** Call before giving ops up. A write may have happened unheard, and its notice holds the only copy of the old text. */
export async function keepReplacedTexts(tx: Transaction, id: BookmarkId | null, ops: QueuedOp[]): Promise<void> {
  const replaced = (await heldNotices(tx, ops)).filter((notice) => notice.kind === 'textReplaced');
  await addNotices(
    tx,
    id,
    replaced.map((notice) => ({ ...notice, unsure: true })),
  );
}

export async function discard(tx: Transaction, seq: number): Promise<void> {
  const [queued] = await opsNumbered(tx, [seq]);
  if (!queued) return;
  const { target, op } = queued;
  const { creates, subject } = traitsOf(op);
  const ops = creates ? await opsOn(tx, [target!]) : [queued];
  await keepReplacedTexts(tx, target, ops);
  await removeOps(tx, ops);
  if (target === null) return markAllStale(tx);

  const folder = creates && (await readLineage(tx, [target])).get(target);
  // Leaves the trace by which whatever was bound for this folder finds its parent.
  if (folder && !(await readServerFolder(tx, target)))
    await writeFolders(tx, [{ ...folder, remoteId: null, state: 'gone' }]);
  if (subject !== 'bookmark') await refreshFolders(tx);
  if (subject !== 'folder') await refreshBookmarks(tx, [target]);
}
