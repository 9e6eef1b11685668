import { hasTag } from '@/core/bookmark/tags';
import type { FolderId } from '@/core/bookmark/model';
import type { Database, Reader } from '@/core/db/database';
import { readServerBookmarks, readServerFolders } from '@/core/mirror';
import {
  folderOps,
  foldersEntered,
  foldersLeft,
  opsBefore,
  opsNumbered,
  opsOn,
  opsSaving,
  reachingOps,
  tagsAdded,
  tagsRemoved,
  targetsOf,
  traitsOf,
  urlOf,
  type Op,
  type QueuedOp,
} from '@/core/outbox';

// What waits for what. An op waits for:
// - an earlier op on the same bookmark or folder;
// - an earlier op on another card, once the server has shown that both are one bookmark;
// - an earlier op that saves the URL that it needs;
// - the op that makes a folder that it names;
// - an earlier op with which it would interfere, where one of the two reaches beyond its target.

const SCAN_PAGE = 500;

const foldersNamed = (op: Op): FolderId[] => [...foldersEntered(op), ...foldersLeft(op)];
const isMove = (op: Op): boolean => traitsOf(op).reach === 'tree' && foldersEntered(op).length > 0;
const reaches = (op: Op): boolean => isMove(op) || ['tag', 'subtree'].includes(traitsOf(op).reach ?? '');

/** For each of these ops that cannot go yet, the seq of one that it waits for. */
export async function findBlockers(database: Database, ops: readonly QueuedOp[]): Promise<Map<number, number>> {
  // Screens get their turn between the queries. Meanwhile an earlier op can only leave, never arrive.
  const db: Reader = { all: (sql, params) => database.read((reader) => reader.all(sql, params)) };
  const firstBy = <Key>(all: QueuedOp[], key: (queued: QueuedOp) => Key): Map<Key, QueuedOp> =>
    new Map(all.reverse().map((queued) => [key(queued), queued]));
  const targets = ops.flatMap(({ target, op }) => [...(target === null ? [] : [target]), ...foldersNamed(op)]);
  const urls = ops.flatMap(({ op }) => urlOf(op) ?? []);
  const waits = ops.flatMap(({ waitsFor }) => waitsFor ?? []);
  const onTarget = firstBy(await opsOn(db, targets), ({ target }) => target);
  const savingUrl = firstBy(await opsSaving(db, urls), ({ op }) => urlOf(op));
  const awaited = firstBy<number | null>(await opsNumbered(db, waits), ({ seq }) => seq);

  const blockers = new Map<number, number>();
  for (const { seq, target, op, waitsFor } of ops) {
    const blocker =
      [onTarget.get(target), savingUrl.get(urlOf(op)), awaited.get(waitsFor)].find(
        (other) => other && other.seq < seq,
      ) ??
      // An edit can be merged into an op that is older than the folder it names.
      foldersNamed(op)
        .map((id) => onTarget.get(id))
        .find((other) => other && traitsOf(other.op).creates);
    if (blocker) blockers.set(seq, blocker.seq);
  }

  let tree: Promise<Children> | undefined;
  const children = (): Promise<Children> => (tree ??= readChildren(db));
  for (const wide of (await reachingOps(db)).filter(({ op }) => reaches(op))) {
    const later = ops.filter(({ seq }) => seq > wide.seq && !blockers.has(seq));
    for (const { seq } of await reachedBy(db, wide, later, children)) blockers.set(seq, wide.seq);
  }
  for (const wide of ops.filter(({ seq, op }) => reaches(op) && !blockers.has(seq))) {
    const blocker = await lastReached(db, wide, children);
    if (blocker) blockers.set(wide.seq, blocker.seq);
  }
  return blockers;
}

/** The one search whose cost grows with the outbox. Newest first, so that it need not be repeated while those ops go out. */
async function lastReached(
  db: Reader,
  wide: QueuedOp,
  children: () => Promise<Children>,
): Promise<QueuedOp | undefined> {
  const { op } = wide;
  const about = traitsOf(op).reach === 'tag' ? { tags: tagsNamed(op) } : isMove(op) ? 'folders' : 'anything';
  for (let before = wide.seq; ;) {
    const page = await opsBefore(db, before, SCAN_PAGE, about);
    const reached = (await reachedBy(db, wide, page, children)).at(-1);
    if (reached || page.length < SCAN_PAGE) return reached;
    before = page[0]!.seq;
  }
}

const tagsNamed = (op: Op): string[] => [...tagsRemoved(op), ...tagsAdded(op)];

/** Those of `ops` whose result depends on whether they go before or after `wide`. */
async function reachedBy(
  db: Reader,
  wide: QueuedOp,
  ops: readonly QueuedOp[],
  children: () => Promise<Children>,
): Promise<QueuedOp[]> {
  if (ops.length === 0) return [];
  if (traitsOf(wide.op).reach === 'tag') {
    const names = tagsNamed(wide.op);
    return ops.filter(({ op }) => {
      // Adding the tag's new name comes to the same in either order.
      const clashing = traitsOf(op).reach === 'tag' ? tagsNamed(op) : tagsRemoved(op);
      return hasTag(tagsAdded(op), names[0]!) || clashing.some((name) => hasTag(names, name));
    });
  }

  const subtree = subtreeOf(await children(), wide.target!);
  // Moves in another order could put a folder inside itself.
  if (isMove(wide.op)) return ops.filter(({ op }) => isMove(op) && subtree.has(foldersEntered(op)[0]!));
  const bookmarks = await readServerBookmarks(db, targetsOf(ops));
  const foldersOf = new Map(bookmarks.map(({ id, folderIds }) => [id, folderIds]));
  return ops.filter(({ target, op }) =>
    [target ?? 0, ...foldersNamed(op), ...(foldersOf.get(target ?? 0) ?? [])].some((id) => subtree.has(id)),
  );
}

type Children = Map<FolderId, FolderId[]>;

/** Under each folder, all that is in it on the server or will be at any point while the outbox is sent. */
async function readChildren(db: Reader): Promise<Children> {
  const children: Children = new Map();
  const add = (parent: FolderId, id: FolderId): unknown => children.get(parent)?.push(id) ?? children.set(parent, [id]);
  for (const { id, parentId } of await readServerFolders(db)) add(parentId, id);
  for (const { target, op } of await folderOps(db)) for (const parent of foldersEntered(op)) add(parent, target!);
  return children;
}

function subtreeOf(children: Children, top: FolderId): Set<FolderId> {
  const subtree = new Set([top]);
  for (const id of subtree) for (const child of children.get(id) ?? []) subtree.add(child);
  return subtree;
}
