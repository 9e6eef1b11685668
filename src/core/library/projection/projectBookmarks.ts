import type { Reader } from '@/core/db/database';
import { readServerBookmarks, type ServerBookmark } from '@/core/mirror';
import { applyOps, type BookmarkState } from '../applyOps';
import type { BookmarkContent, BookmarkId, FolderId } from '@/core/bookmark/model';
import {
  foldersEntered,
  foldersLeft,
  opsOn,
  tagOps as readTagOps,
  traitsOf,
  type BookmarkOp,
  type QueuedOp,
  type TagOp,
} from '@/core/outbox';
import { placeBookmark, readLineage } from './placement';
import { ownerOf, visibleRow, type BookmarkFacts, type VisibleRow } from './visibleRow';

export interface Projected {
  alive: VisibleRow[];
  trashed: { id: BookmarkId; modified: number; content: BookmarkContent }[];
}

/** Works out how these bookmarks look once the outbox is applied to the server's state. */
export async function projectBookmarks(db: Reader, ids: readonly BookmarkId[]): Promise<Projected> {
  const serverRows = await readServerBookmarks(db, ids);
  const queued = [
    ...(await opsOn(db, ids)).filter(({ op }) => traitsOf(op).subject === 'bookmark'),
    ...(await readTagOps(db)),
  ] as QueuedOp<BookmarkOp | TagOp>[];
  const serverRowOf = new Map(serverRows.map((row) => [row.id, row]));
  const opsOf = new Map<BookmarkId | null, typeof queued>();
  for (const entry of queued) opsOf.set(entry.target, [...(opsOf.get(entry.target) ?? []), entry]);
  const tagOps = opsOf.get(null) ?? [];

  const folderIds = new Set<FolderId>();
  const results = ids.flatMap((id) => {
    const row = serverRowOf.get(id);
    const ops = opsOf.get(id) ?? [];
    const base = row ? baseState(row) : null;
    const result = apply(base, ops);
    result?.content.folderIds.forEach((folderId) => folderIds.add(folderId));
    return result && result.state !== 'gone' ? [{ facts: factsOf(id, row, ops), base, ops, result }] : [];
  });
  const folders = await readLineage(db, folderIds);

  const projected: Projected = { alive: [], trashed: [] };
  for (const { facts, base, ops, result } of results) {
    // The server renames a tag only on the user's own bookmarks.
    const retagged = tagOps.length > 0 && ownerOf(folders, result.content) === '';
    const { content } = (retagged && apply(base, [...ops, ...tagOps])) || result;
    if (result.state === 'trashed') {
      projected.trashed.push({ id: facts.id, modified: facts.modified, content });
    } else {
      const bound = ops.length > 0 ? ops.flatMap(({ op }) => foldersEntered(op)) : null;
      const placed = withoutLeft(placeBookmark(folders, content.folderIds, bound), content, ops);
      if (placed.length === 0) continue;
      const row = visibleRow(facts, { ...content, folderIds: placed }, folders);
      // A new link that a share has refused is still the user's to correct.
      projected.alive.push(base ? row : { ...row, read_only: 0 });
    }
  }
  return projected;
}

const apply = (base: BookmarkState | null, ops: QueuedOp<BookmarkOp | TagOp>[]): BookmarkState | null =>
  applyOps(
    base,
    ops.sort((a, b) => a.seq - b.seq).map((entry) => entry.op),
  );

const baseState = ({ state, url, title, description, tags, folderIds }: ServerBookmark): BookmarkState => ({
  state,
  content: { url, title, description, tags, folderIds },
});

/** A parent that shows in place of a gone folder is not in the content, but a move out of it counts all the same. */
function withoutLeft(placed: FolderId[], { folderIds }: BookmarkContent, ops: QueuedOp[]): FolderId[] {
  const left = ops.flatMap(({ op }) => foldersLeft(op));
  const kept = placed.filter((id) => folderIds.includes(id) || !left.includes(id));
  return kept.length > 0 ? kept : placed;
}

/** A single edit moves a bookmark to the top at once. A bulk change leaves the list's order alone. */
function factsOf(id: BookmarkId, row: ServerBookmark | undefined, ops: QueuedOp[]): BookmarkFacts {
  const seconds = ({ op, createdAt }: QueuedOp): number =>
    (op.kind === 'createBookmark' ? op.addedAt : undefined) ?? Math.floor(createdAt / 1000);
  const added = row?.added ?? (ops[0] ? seconds(ops[0]) : 0);
  const edits = ops.filter(({ op, bulk }) => !bulk && (op.kind === 'createBookmark' || op.kind === 'updateBookmark'));
  return {
    id,
    added,
    modified: Math.max(row?.modified ?? added, ...edits.map(seconds)),
    broken: ops.some(({ op }) => 'url' in op) ? 0 : (row?.broken ?? 0),
  };
}
