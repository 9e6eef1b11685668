import { hasTag } from '@/core/bookmark/tags';
import type { Transaction } from '@/core/db/database';
import { readServerBookmarks } from '@/core/mirror';
import {
  isShelved,
  needsAttention,
  opsOn,
  removeOps,
  requeueOnUndo,
  rewriteOp,
  tagOps,
  tagsAdded,
  tagsRemoved,
  targetsToCorrect,
  traitsOf,
  type Op,
  type QueuedOp,
} from '@/core/outbox';
import { applyUpdate } from '../applyOps';
import { refreshBookmarks } from '../projection';
import { coalesce } from './difference';
import { discard, keepReplacedTexts } from './discard';

const isEdit = (op: Op): boolean => op.kind === 'updateBookmark' || op.kind === 'updateFolder';

/** Behind a failed op, its correction would never get a turn. So it takes that op's place, and keeps the rest of it. */
export async function applyCorrections(tx: Transaction): Promise<void> {
  for (const target of await targetsToCorrect(tx)) {
    let ops = await opsOn(tx, [target]);
    const at = ops.findIndex(({ op, problem, parked }) => problem !== null || parked || isShelved(op));
    const failed = ops[at];
    if (!failed) continue;
    // What ends up deleted can do without the edit.
    const isMoot = isEdit(failed.op) && needsAttention(failed) && traitsOf(ops.at(-1)!.op).deletes;
    if (isMoot) {
      await discard(tx, failed.seq);
      // With those after it, which must still have the last word.
      await requeueOnUndo(
        tx,
        ops.at(-1)!,
        ops.slice(at).filter(({ op }) => isEdit(op)),
      );
    }
    for (let goOn = !isMoot; goOn && ops[at + 1]; ops = await opsOn(tx, [target])) {
      goOn = await correct(tx, { ...failed, op: ops[at]!.op }, ops.slice(at + 1));
    }
    if (!isMoot && ops[at]?.seq === failed.seq) await amend(tx, ops[at], ops[at].op, ops.slice(at + 1));
    if (traitsOf(failed.op).subject === 'bookmark') await refreshBookmarks(tx, [target]);
  }
}

/** By the first of the later ops. Resolves to whether the one after that may correct it too. */
async function correct(tx: Transaction, failed: QueuedOp, later: readonly QueuedOp[]): Promise<boolean> {
  const { op } = failed;
  const next = later[0]!;
  const isKnownUndone = !failed.attempted || failed.parked;
  const isNew = (await readServerBookmarks(tx, [failed.target!])).length === 0;
  const become = async (corrected: Op): Promise<true> => {
    await rewriteOp(tx, failed.seq, corrected);
    await removeOps(tx, [next]);
    return true;
  };

  if (isShelved(op)) {
    await removeOps(tx, next.op.kind === 'purgeBookmark' ? [failed, next] : [failed]);
  } else if (next.op.kind === 'updateBookmark') {
    if (!isKnownUndone || (await hasTagOpBetween(tx, failed, next))) return false;
    if (op.kind === 'updateBookmark' || (op.kind === 'createBookmark' && isNew)) return become(coalesce(op, next.op));
    if (!('content' in op)) return false;
    // These only add to what the server has, so the edit stays as well.
    await amend(tx, failed, { ...op, content: { ...applyUpdate(op.content, next.op), url: op.content.url } }, later);
  } else if (next.op.kind === 'updateFolder') {
    if (op.kind !== 'updateFolder' && !(op.kind === 'createFolder' && isKnownUndone)) return false;
    return become({ ...op, ...next.op, kind: op.kind } as Op);
  } else if (next.op.kind === 'deleteBookmark' || next.op.kind === 'deleteFolder') {
    if (traitsOf(op).deletes || !needsAttention(failed) || !isKnownUndone || isEdit(op)) return false;
    await keepReplacedTexts(tx, failed.target, [failed]);
    if ('content' in op && isNew) return become({ kind: 'deleteBookmark', refused: op.content });
    await (op.kind === 'createFolder' ? discard(tx, failed.seq) : removeOps(tx, [failed]));
  }
  return false;
}

/**
 * The latest text is right whether or not the server has the old, so it needs no word on what became of the op.
 * A rewritten op is sent again at once, so one that comes out the same is left alone.
 */
async function amend(tx: Transaction, { seq, op }: QueuedOp, corrected: Op, later: readonly QueuedOp[]): Promise<void> {
  let amended = corrected;
  for (const { op: edit } of later) {
    for (const field of ['title', 'description'] as const) {
      const to = edit.kind === 'updateBookmark' ? edit[field]?.to : undefined;
      if (to === undefined) continue;
      if ('content' in amended) amended = { ...amended, content: { ...amended.content, [field]: to } };
      else if (amended.kind === 'updateBookmark' && amended[field])
        amended = { ...amended, [field]: { ...amended[field], to } };
    }
  }
  if (JSON.stringify(amended) !== JSON.stringify(op)) await rewriteOp(tx, seq, amended);
}

async function hasTagOpBetween(tx: Transaction, failed: QueuedOp, next: QueuedOp): Promise<boolean> {
  const named = (op: Op): string[] => [...tagsAdded(op), ...tagsRemoved(op)];
  return (await tagOps(tx)).some(
    ({ seq, op }) => seq > failed.seq && seq < next.seq && named(op).some((name) => hasTag(named(next.op), name)),
  );
}
