import type { Database } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import { readServerBookmarks } from '@/core/mirror';
import { countOps, oldestOps, retryOp, tagsRemoved, targetsOf, troubledOps, type QueuedOp } from '@/core/outbox';
import type { PendingChange, PendingChanges } from './api';
import { discard } from './edits/discard';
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
