import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { reserveIds } from '@/core/db/ids';
import { idsOf, IN_LIST, readList } from '@/core/db/lists';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import { opsSaving, targetsBeingDeleted, targetsOf, targetsWithOps } from '@/core/outbox';
import {
  readServerBookmarks,
  serverBookmarksByRemoteId,
  type IdentifiedBookmark,
  type ServerBookmark,
} from './bookmarks';
import { readServerFolders } from './folders';

export interface Identified {
  rows: (IdentifiedBookmark & { before?: ServerBookmark })[];
  /** Their remote ids now belong to other bookmarks, as after a restore from a backup. They go the way of any that vanish. */
  displaced: BookmarkId[];
}

/** Finds the local bookmark that each row is, or gives it a new id. */
export async function identify(
  tx: Transaction,
  remotes: readonly RemoteBookmark[],
  userId: string,
): Promise<Identified> {
  const known = new Map((await serverBookmarksByRemoteId(tx, idsOf(remotes))).map((row) => [row.remoteId, row]));
  const { rows, displaced }: Identified = { rows: [], displaced: [] };
  const strangers: RemoteBookmark[] = [];
  for (const remote of remotes) {
    const before = known.get(remote.id);
    if (before?.added === remote.added) rows.push({ id: before.id, remote, before });
    else strangers.push(remote);
    if (before && before.added !== remote.added) displaced.push(before.id);
  }
  if (strangers.length === 0) return { rows, displaced };
  if (displaced.length > 0) {
    await tx.run(
      `UPDATE server_bookmarks SET remote_id = NULL, missing = 1,
         state = iif(state = 'alive' AND id NOT IN (SELECT value FROM json_each(?2)), 'alive', 'gone')
       WHERE id ${IN_LIST}`,
      [JSON.stringify(displaced), JSON.stringify([...(await targetsWithOps(tx, displaced))])],
    );
  }

  const returned = await takeDeparted(tx, strangers);
  const waiting = await waitingFor(tx, strangers, userId);
  const taken = new Set(idsOf(rows));
  const unknown = strangers.filter((remote) => {
    const id = waiting.get(`${remote.owner} ${remote.url}`) ?? returned.get(`${remote.id} ${remote.added}`);
    if (id === undefined || taken.has(id)) return true;
    taken.add(id);
    rows.push({ id, remote });
    return false;
  });
  const firstId = await reserveIds(tx, unknown.length);
  // Lists come newest first, and local ids should grow with age as the server's do.
  unknown.reverse().forEach((remote, index) => rows.push({ id: firstId + index, remote }));
  return { rows, displaced };
}

// A bookmark that vanishes may be in the trash. It keeps its local id, and so its copy, until the trash is seen to lack it.

export async function noteDeparted(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  await tx.run(
    `INSERT OR REPLACE INTO server_departed SELECT remote_id, added, id FROM server_bookmarks
     WHERE id ${IN_LIST} AND remote_id IS NOT NULL`,
    [JSON.stringify(ids)],
  );
}

export async function keepDeparted(tx: Transaction, remoteIds: readonly number[]): Promise<void> {
  await tx.run(`DELETE FROM server_departed WHERE remote_id NOT ${IN_LIST}`, [JSON.stringify(remoteIds)]);
}

/** Those of these local ids that stand for a bookmark which the server has, or may have in its trash. */
export const knownToServer = (db: Reader, ids: readonly BookmarkId[]): Promise<BookmarkId[]> =>
  readList(
    db,
    'value',
    'json_each(?) WHERE value IN (SELECT id FROM server_bookmarks) OR value IN (SELECT id FROM server_departed)',
    [JSON.stringify(ids)],
  );

/** By remote id and date. */
async function takeDeparted(tx: Transaction, remotes: readonly RemoteBookmark[]): Promise<Map<string, BookmarkId>> {
  const rows = await tx.all<{ key: string; id: BookmarkId }>(
    `DELETE FROM server_departed WHERE remote_id ${IN_LIST} AND id NOT IN (SELECT id FROM server_bookmarks)
     RETURNING remote_id || ' ' || added AS key, id`,
    [JSON.stringify(idsOf(remotes))],
  );
  return new Map(rows.map(({ key, id }) => [key, id]));
}

/**
 * By owner and URL, the local bookmarks that the server is not known to have: those that it lost, and those still to be
 * created. One that the user has deleted is left out, or the deletion would hit a bookmark that they never saw.
 */
async function waitingFor(
  tx: Transaction,
  remotes: readonly RemoteBookmark[],
  userId: string,
): Promise<Map<string, BookmarkId>> {
  const urls = remotes.map(({ url }) => url);
  const lost = await tx.all<{ id: BookmarkId; owner: string; url: string }>(
    `SELECT id, owner, url FROM server_bookmarks
     WHERE url ${IN_LIST} AND (state <> 'alive' OR remote_id IS NULL) AND state <> 'trashed'`,
    [JSON.stringify(urls)],
  );
  const deleted = lost.length > 0 ? await targetsBeingDeleted(tx, idsOf(lost)) : new Set();
  const waiting = new Map(lost.filter(({ id }) => !deleted.has(id)).map((row) => [`${row.owner} ${row.url}`, row.id]));

  const saves = await opsSaving(tx, urls);
  if (saves.length === 0) return waiting;
  const stored = new Set(idsOf(await readServerBookmarks(tx, targetsOf(saves))));
  const shared = (await readServerFolders(tx)).filter(({ access }) => access !== 'own');
  for (const { target, op } of saves) {
    const owner = shared.find(({ id }) => id === op.content.folderIds[0])?.owner ?? userId;
    if (!stored.has(target!)) waiting.set(`${owner} ${op.content.url}`, target!);
  }
  return waiting;
}
