import type { BookmarkId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { readServerBookmarks, type ServerBookmark } from '@/core/mirror';
import {
  appendOps,
  moveOpToEnd,
  opsOn,
  reachingOps,
  removeOps,
  rewriteOp,
  type QueuedOp,
  type UpdateBookmark,
} from '@/core/outbox';
import { coalesce, tidied, TEXT_FIELDS } from './difference';
import type { Editing } from './editing';

/** Queues an edit of one bookmark, joined to its last op where that was never sent. */
export async function queueUpdate({ tx, now }: Editing, id: BookmarkId, edit: UpdateBookmark | null): Promise<void> {
  if (!edit) return;
  const [onServer] = await readServerBookmarks(tx, [id]);
  const reaching = await reachingOps(tx);
  // One that was deleted elsewhere shows only while an edit waits on it.
  const isDeleted = onServer !== undefined && onServer.state !== 'alive';
  const op = isDeleted ? edit : await cancelReverted(tx, id, edit, reaching.length === 0 ? onServer : undefined);
  if (!op) return;

  const last = (await opsOn(tx, [id])).at(-1);
  const first = last?.op;
  // A create can only add: once a pull has found its link on the server, there is more that an edit can take away.
  // Moved back in the queue, a change of link would come after the op that takes the link that it frees.
  const joins = (first?.kind === 'createBookmark' && !onServer) || (first?.kind === 'updateBookmark' && !first.url);
  if (!joins || !last || last.attempted || last.bulk || last.problem || reaching.some(({ seq }) => seq > last.seq)) {
    return appendOps(tx, [{ target: id, op }], { now });
  }
  await rewriteOp(tx, last.seq, coalesce(first, op));
  await moveOpToEnd(tx, last.seq, now);
}

/**
 * Changing something and changing it back asks nothing of the server, so what was done there meanwhile stays.
 * Returns what is left of the edit. Tags are compared with `onServer`, which may have gained or lost them since.
 */
async function cancelReverted(
  tx: Transaction,
  id: BookmarkId,
  edit: UpdateBookmark,
  onServer: ServerBookmark | undefined,
): Promise<UpdateBookmark | null> {
  const ops = await opsOn(tx, [id]);
  const isOpen = ops.map(({ op, attempted }) => !attempted && op.kind === 'updateBookmark');
  const unsent = ops.slice(isOpen.lastIndexOf(false) + 1) as QueuedOp<UpdateBookmark>[];

  const fields = TEXT_FIELDS.filter(
    (field) => edit[field] && unsent.find(({ op }) => op[field])?.op[field]?.from === edit[field].to,
  );
  const reverted = (tags: string[] = [], earlier: 'addTags' | 'removeTags'): string[] =>
    tags.filter(
      (tag) =>
        unsent.length === ops.length &&
        onServer?.tags.includes(tag) === (earlier === 'removeTags') &&
        unsent.some(({ op }) => op[earlier]?.includes(tag)),
    );
  const tags = [...reverted(edit.addTags, 'removeTags'), ...reverted(edit.removeTags, 'addTags')];
  const rest = (op: UpdateBookmark): UpdateBookmark | null =>
    tidied({
      ...op,
      ...Object.fromEntries(fields.map((field) => [field, undefined])),
      addTags: op.addTags?.filter((tag) => !tags.includes(tag)),
      removeTags: op.removeTags?.filter((tag) => !tags.includes(tag)),
    });

  for (const queued of unsent) {
    const left = rest(queued.op);
    if (JSON.stringify(left) === JSON.stringify(tidied(queued.op))) continue;
    await (left ? rewriteOp(tx, queued.seq, left) : removeOps(tx, [queued]));
  }
  return rest(edit);
}
