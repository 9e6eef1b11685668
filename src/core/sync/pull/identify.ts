import { reserveIds } from '@/core/db/ids';
import type { BookmarkId } from '@/core/bookmark/model';
import { refreshBookmarks } from '@/core/library/projection';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import type { Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import type { IdentifiedBookmark } from '@/core/mirror';

interface Known {
  id: BookmarkId;
  remote_id: number;
  added: number;
  modified: number;
}

export interface Identified {
  rows: IdentifiedBookmark[];
  /** The server has gone back in time, as after a restore from a backup: any row may differ. */
  rewound: boolean;
}

/** Finds the local bookmark that each row is, or gives it a new id. */
export async function identify(
  tx: Transaction,
  remotes: readonly RemoteBookmark[],
  userId: string,
): Promise<Identified> {
  const stored = await tx.all<Known>(
    `SELECT id, remote_id, added, modified FROM server_bookmarks WHERE remote_id ${IN_LIST}`,
    [JSON.stringify(remotes.map((remote) => remote.id))],
  );
  const known = new Map(stored.map((row) => [row.remote_id, row]));
  const rows: IdentifiedBookmark[] = [];
  const strangers: RemoteBookmark[] = [];
  const displaced: BookmarkId[] = [];
  let rewound = false;
  for (const remote of remotes) {
    const row = known.get(remote.id);
    if (row && (row.added !== remote.added || row.modified > remote.modified)) rewound = true;
    if (row?.added === remote.added) rows.push({ id: row.id, remote });
    else strangers.push(remote);
    if (row && row.added !== remote.added) displaced.push(row.id);
  }
  if (displaced.length > 0) await displace(tx, displaced);
  if (strangers.length === 0) return { rows, rewound };

  const waiting = await waitingFor(tx, strangers, userId);
  const taken = new Set(rows.map((row) => row.id));
  const unknown = strangers.filter((remote) => {
    const id = waiting.get(`${remote.owner} ${remote.url}`);
    if (id === undefined || taken.has(id)) return true;
    taken.add(id);
    rows.push({ id, remote });
    return false;
  });
  const firstId = await reserveIds(tx, unknown.length);
  // Lists come newest first, and local ids should grow with age as the server's do.
  unknown.reverse().forEach((remote, index) => rows.push({ id: firstId + index, remote }));
  return { rows, rewound };
}

/** Their remote ids now belong to other bookmarks. They go the way of any that vanish. */
async function displace(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  await tx.run(
    `UPDATE server_bookmarks AS b SET remote_id = NULL, missing = 1,
       state = iif(state = 'alive' AND NOT EXISTS (SELECT 1 FROM outbox WHERE target = b.id), 'alive', 'gone')
     WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  await refreshBookmarks(tx, ids);
}

/**
 * By owner and URL, the local bookmarks that the server is not known to have: those still to be created, and those that
 * it lost. One that the user has deleted is left out, or the deletion would hit a bookmark that they never saw.
 */
async function waitingFor(
  tx: Transaction,
  remotes: readonly RemoteBookmark[],
  userId: string,
): Promise<Map<string, BookmarkId>> {
  const rows = await tx.all<{ id: BookmarkId; owner: string; url: string }>(
    `SELECT id, owner, url FROM server_bookmarks b
     WHERE url ${IN_LIST} AND (state <> 'alive' OR remote_id IS NULL) AND state <> 'trashed'
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE target = b.id AND +kind IN ('deleteBookmark', 'purgeBookmark'))
     UNION ALL
     SELECT target, coalesce(
         (SELECT owner FROM server_folders WHERE id = op ->> '$.content.folderIds[0]' AND access <> 'own'), ?2),
       op ->> '$.content.url'
     FROM outbox INDEXED BY outbox_by_url
     WHERE kind IN ('createBookmark', 'restoreBookmark') AND op ->> '$.content.url' ${IN_LIST}
       AND NOT EXISTS (SELECT 1 FROM server_bookmarks WHERE id = target)`,
    [JSON.stringify(remotes.map((remote) => remote.url)), userId],
  );
  return new Map(rows.map((row) => [`${row.owner} ${row.url}`, row.id]));
}
