import { idsOf } from '@/core/db/lists';
import { findById, findByUrl } from '@/core/nextcloud/lookups';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import { abilities, readServerBookmarks, serverBookmarksByRemoteId, type ServerBookmark } from '@/core/mirror';
import { Postponed, waitForCards, type Attempt, type PushContext } from './attempt';
import { aliveAmong } from './places';
import { MAX_MISSES, noteMiss, recentMisses } from './throttling';

export type Whereabouts =
  /** `replaced`: the bookmark is gone, and `row` is another one with its URL. */
  | { state: 'alive' | 'trashed' | 'replaced'; row: RemoteBookmark; readById?: true }
  | { state: 'gone'; row?: undefined; readById?: undefined };

export const lastKnown = async ({ db, target }: Attempt): Promise<ServerBookmark | undefined> =>
  (await db.read((reader) => readServerBookmarks(reader, [target])))[0];

export const findInTrash = async ({ db, server }: PushContext, url: string): Promise<RemoteBookmark[]> =>
  (await db.read(abilities.get)).trash ? findByUrl(server, url, 'trashed') : [];

/** The URL that an op needs is held by another bookmark. If that one is about to be deleted or changed, it goes first. */
export const waitForHolder = async (attempt: Attempt, holder: RemoteBookmark): Promise<void> =>
  waitForCards(attempt, idsOf(await attempt.db.read((reader) => serverBookmarksByRemoteId(reader, [holder.id]))));

/** A server restored from a backup gives old ids to new bookmarks, so the id alone proves nothing. */
export const isSame = (known: ServerBookmark, row: RemoteBookmark): boolean =>
  row.id === known.remoteId && (row.added === known.added || row.url === known.url);

/** The bookmark's row in the trash, if it is there under this URL. */
export const trashedAt = async (
  context: PushContext,
  known: ServerBookmark,
  url = known.url,
): Promise<RemoteBookmark | undefined> => (await findInTrash(context, url)).find((row) => isSame(known, row));

/** Reads what the server holds now. It asks by id only for a bookmark that the server has just listed. */
export async function locate(context: Attempt, known: ServerBookmark): Promise<Whereabouts> {
  const { server, view } = context;
  const isListed = async (): Promise<boolean> => known.remoteId !== null && view.mayList(known.remoteId, known.owner);

  // A read by id costs the server a sixth of one by URL, which repays the list once many ops share it.
  const byIdFirst = context.inBulk && (await isListed()) && (await recentMisses(context)) < MAX_MISSES;
  let byId = byIdFirst ? await readById(context, known) : null;
  if (byId && (await aliveAmong(context, byId.folders)).length > 0)
    return { state: 'alive', row: byId, readById: true };

  const atUrl = await findByUrl(server, known.url, 'alive');
  const alive = atUrl.find((row) => isSame(known, row));
  if (alive) return { state: 'alive', row: alive };
  const trashed = await trashedAt(context, known);
  if (trashed) return { state: 'trashed', row: trashed };

  // Its URL may have been changed.
  if (!byIdFirst && (await isListed())) byId = await readById(context, known);
  const row = byId ?? (await trashedElsewhere(context, known));
  if (row) return { state: byId && (await aliveAmong(context, byId.folders)).length > 0 ? 'alive' : 'trashed', row };
  const successor = atUrl.find(({ owner }) => owner === known.owner);
  return successor ? { state: 'replaced', row: successor } : { state: 'gone' };
}

async function trashedElsewhere(context: PushContext, known: ServerBookmark): Promise<RemoteBookmark | undefined> {
  if (known.remoteId === null || !(await context.db.read(abilities.get)).trash) return undefined;
  const url = await context.view.urlInTrash(known.remoteId);
  return url === undefined ? undefined : trashedAt(context, known, url);
}

export async function readById(context: PushContext, known: ServerBookmark): Promise<RemoteBookmark | null> {
  if (known.remoteId === null) return null;
  if ((await recentMisses(context)) >= MAX_MISSES) throw new Postponed();
  const row = await findById(context.server, known.remoteId);
  if (!row) await noteMiss(context);
  return row && isSame(known, row) ? row : null;
}
