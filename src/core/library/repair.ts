import { ROOT_FOLDER, type BookmarkContent, type BookmarkId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { NO_LIMIT, readList } from '@/core/db/lists';
import { knownToServer, readServerFolders } from '@/core/mirror';
import { rememberLost } from '@/core/mirror/repair';
import { appendOps, countOps, oldestOps, removeOps, traitsOf } from '@/core/outbox';
import { markAllForRebuild } from './projection';
import { CONTENT_FIELDS } from './queries/bookmarkRows';

/** The table of visible rows, a second witness to what damage took from the mirror or the outbox. */
export const VISIBLE_TABLE = 'bookmarks';

type Shown = BookmarkContent & { id: BookmarkId; owner: string };

const SHOWN = `json_object('id', id, 'owner', owner, ${CONTENT_FIELDS})`;

/**
 * Makes a library of what was salvaged, and marks it for `finishRebuild`. Resolves to how many changes are left to send,
 * and how many had to be dropped because what they name is lost.
 */
export async function mendLibrary(
  tx: Transaction,
  { userId, now, mirrorIsWhole }: { userId: string; now: number; mirrorIsWhole: boolean },
): Promise<{ unsent: number; dropped: number }> {
  const ops = await oldestOps(tx, NO_LIMIT);
  const shown = await readList<Shown>(tx, SHOWN, `${VISIBLE_TABLE} b`);
  const named = [...shown.map(({ id }) => id), ...ops.flatMap(({ target }) => target ?? [])];
  const known = new Set([
    ROOT_FOLDER,
    ...(await knownToServer(tx, named)),
    ...(await readServerFolders(tx)).map(({ id }) => id),
    ...ops.flatMap(({ target, op }) => (traitsOf(op).creates || 'content' in op ? [target] : [])),
  ]);

  const unexplained = shown.filter(({ id }) => !known.has(id));
  if (mirrorIsWhole) {
    // The server never had them, so the ops that were to make them are what was lost.
    const creates = unexplained.map(({ id, owner, ...content }) => {
      const folderIds = content.folderIds.filter((folderId) => known.has(folderId));
      const placed = { ...content, folderIds: folderIds.length > 0 ? folderIds : [ROOT_FOLDER] };
      return { target: id, op: { kind: 'createBookmark' as const, content: placed, typed: [] } };
    });
    await appendOps(tx, creates, { now, bulk: true });
  } else {
    await rememberLost(
      tx,
      unexplained.map((row) => ({ ...row, owner: row.owner || userId })),
    );
    for (const { id } of unexplained) known.add(id);
  }
  const orphans = ops.filter(({ target }) => target !== null && !known.has(target));
  await removeOps(tx, orphans);

  await tx.run(`DELETE FROM ${VISIBLE_TABLE}`);
  await markAllForRebuild(tx);
  return { unsent: (await countOps(tx)).total, dropped: orphans.length };
}
