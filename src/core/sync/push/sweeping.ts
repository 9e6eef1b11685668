import { hasTag } from '@/core/library/applyOps';
import type { FolderId } from '@/core/bookmark/model';
import type { Op, QueuedOp, TagOp } from '@/core/outbox/ops';
import { IS_FOLDER_OP } from '@/core/outbox/outbox';
import { tagKey } from '@/core/bookmark/tags';
import type { Reader } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { readServerBookmarks } from '@/core/mirror';

// A sweeping op changes more than its target, so it keeps its order with every op that it could interfere with.

export const SWEEPING = `kind IN ('renameTag', 'deleteTag', 'deleteFolder', 'restoreFolder', 'updateFolder')`;

export const isSweeping = (op: Op): boolean =>
  movesFolder(op) || ['renameTag', 'deleteTag', 'deleteFolder', 'restoreFolder'].includes(op.kind);

export function foldersNamedBy(op: Op): FolderId[] {
  if ('content' in op) return op.content.folderIds;
  if (op.kind === 'updateBookmark') return [...(op.addFolders ?? []), ...(op.removeFolders ?? [])];
  return 'parentId' in op && op.parentId !== undefined ? [op.parentId] : [];
}

const movesFolder = (op: Op): boolean => op.kind === 'updateFolder' && op.parentId !== undefined;

/** Those of `ops` whose result depends on whether they go before or after `sweep`. */
export async function sweptBy(db: Reader, sweep: QueuedOp, ops: readonly QueuedOp[]): Promise<QueuedOp[]> {
  const { op, target } = sweep;
  if (ops.length === 0) return [];
  if (op.kind === 'renameTag' || op.kind === 'deleteTag') return ops.filter((other) => meetsTagOp(op, other.op));

  // Moves in another order could put a folder inside itself, or leave it in one that is being deleted.
  const reshapes = ({ op: other }: QueuedOp): boolean =>
    movesFolder(other) || other.kind === 'deleteFolder' || other.kind === 'restoreFolder';
  if (op.kind === 'updateFolder') return movesFolder(op) ? ops.filter(reshapes) : [];

  const subtree = new Set(idsOf(await db.all(SUBTREE, [target])));
  const bookmarks = await readServerBookmarks(
    db,
    ops.flatMap((other) => other.target ?? []),
  );
  const inside = new Set(idsOf(bookmarks.filter(({ folderIds }) => folderIds.some((id) => subtree.has(id)))));
  return ops.filter(
    (other) =>
      movesFolder(other.op) ||
      (other.target !== null && (subtree.has(other.target) || inside.has(other.target))) ||
      foldersNamedBy(other.op).some((id) => subtree.has(id)),
  );
}

/** Lets SQLite pass over most of the ops that `sweptBy` would reject. LIKE knows the case of ASCII letters only. */
export function maybeSweptBy(op: Op): { condition: string; params: string[] } {
  if (op.kind === 'updateFolder') return { condition: IS_FOLDER_OP, params: [] };
  if (op.kind !== 'renameTag' && op.kind !== 'deleteTag') return { condition: 'true', params: [] };
  const params = namesIn(op).map((name) => `%"${tagKey(name).replace(/[^a-z\d]+/g, '%')}"%`);
  return { condition: `(${params.map(() => 'op LIKE ?').join(' OR ')})`, params };
}

const SUBTREE = `
  WITH RECURSIVE subtree (id) AS (SELECT ? UNION SELECT f.id FROM subtree JOIN folders f ON f.parent_id = subtree.id)
  SELECT id FROM subtree`;

const namesIn = (op: TagOp): string[] => (op.kind === 'renameTag' ? [op.from, op.to] : [op.name]);

function meetsTagOp(tagOp: TagOp, other: Op): boolean {
  const names = namesIn(tagOp);
  if (other.kind === 'renameTag' || other.kind === 'deleteTag') return namesIn(other).some((n) => hasTag(names, n));
  const added = 'content' in other ? other.content.tags : other.kind === 'updateBookmark' ? other.addTags : [];
  const removed = other.kind === 'updateBookmark' ? other.removeTags : [];
  // Adding the tag's new name comes to the same in either order.
  return hasTag(added ?? [], names[0]!) || (removed ?? []).some((name) => hasTag(names, name));
}
