import { ROOT_FOLDER, type BookmarkId, type FolderId } from '@/core/bookmark/model';
import type { Database, Reader, Transaction } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { refreshFolders } from '@/core/library/projection';
import {
  abilities,
  bookmarksThatAre,
  countShown,
  dropBookmarks,
  dropFolders,
  fenced,
  markMissing,
  noteDeparted,
  readServerBookmarks,
  readServerFolders,
  type Mark,
  type ServerBookmark,
} from '@/core/mirror';
import { appendOps, targetsOf, targetsWithOps, type NewOp } from '@/core/outbox';
import { chunks } from '@/core/support/chunks';
import type { SyncQuestion } from '../api';
import { removeBookmarks } from '../store';
import { CHUNK_ROWS, type PullContext } from './run';

/** Fewer than this is tidying up, however small the library. */
const SMALLEST_MASS_DELETION = 10;

export interface MassDeletion {
  kind: 'massDeletion';
  question: SyncQuestion;
  ids: BookmarkId[];
}

/** Removes bookmarks whose absence is confirmed, unless they are most of the library: that is for the user to decide. */
export async function removeVanished(db: Database, ids: BookmarkId[], mark: Mark): Promise<MassDeletion | null> {
  const shown = ids.length < SMALLEST_MASS_DELETION ? null : await db.read((reader) => countShown(reader, ids));
  const ask = shown !== null && shown.ofThese >= SMALLEST_MASS_DELETION && shown.ofThese * 2 > shown.total;
  for (const chunk of chunks(ids, CHUNK_ROWS)) {
    await db.write(async (tx) => {
      const written: Set<number | null> = await fenced(tx, 'bookmark', mark);
      const rows = await readServerBookmarks(tx, chunk);
      const vanished = idsOf(rows.filter(({ state, remoteId }) => state === 'alive' && !written.has(remoteId)));
      await (ask ? markMissing : remove)(tx, vanished);
    });
  }
  if (!ask) return null;
  return { kind: 'massDeletion', ids, question: { kind: 'massDeletion', missing: shown.ofThese, total: shown.total } };
}

export async function answerMassDeletion({ db, clock }: PullContext, ids: BookmarkId[], yes: boolean): Promise<void> {
  if (yes) {
    for (const chunk of chunks(ids, CHUNK_ROWS)) {
      await db.write(async (tx) => remove(tx, idsOf(await stillMissing(tx, chunk))));
    }
    return;
  }
  // One transaction: what a crash left over might be too few to ask about, and would then be removed.
  await db.write(async (tx) => {
    for (const chunk of chunks(ids, 1000)) await uploadAgain(tx, await stillMissing(tx, chunk), clock.now());
  });
}

async function remove(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  if ((await abilities.get(tx)).trash) await noteDeparted(tx, ids);
  await removeBookmarks(tx, ids);
}

/** Those that no pull or push has come across since the question was asked. */
const stillMissing = async (db: Reader, ids: readonly BookmarkId[]): Promise<ServerBookmark[]> =>
  (await readServerBookmarks(db, ids)).filter(({ state, missing }) => state === 'alive' && missing);

/** Turns bookmarks that the server lost, and the lost folders that they were in, into ones that it has yet to get. */
async function uploadAgain(tx: Transaction, bookmarks: readonly ServerBookmark[], now: number): Promise<void> {
  const folders = new Map((await readServerFolders(tx)).map((folder) => [folder.id, folder]));
  const busy = await targetsWithOps(tx, [...folders.keys(), ...idsOf(bookmarks)]);
  const ops: NewOp[] = [];

  function bringBack(id: FolderId): void {
    const folder = folders.get(id);
    // One that no tree ever had has no owner, and no name to make it by.
    if (id === ROOT_FOLDER || folder?.state !== 'gone' || folder.owner === '' || busy.has(id)) return;
    folders.delete(id);
    bringBack(folder.parentId);
    ops.push({ target: id, op: { kind: 'createFolder', title: folder.title, parentId: folder.parentId } });
  }
  for (const { folderIds } of bookmarks) folderIds.forEach(bringBack);
  // An edit that waits brings its bookmark back by itself.
  for (const { id, url, title, description, tags, folderIds, added } of bookmarks.filter(({ id }) => !busy.has(id))) {
    const content = { url, title, description, tags, folderIds };
    ops.push({ target: id, op: { kind: 'createBookmark', content, typed: [], addedAt: added } });
  }

  const targets = targetsOf(ops);
  await dropFolders(tx, targets);
  await dropBookmarks(tx, targets);
  await appendOps(tx, ops, { now, bulk: true });
  await refreshFolders(tx);
  await removeBookmarks(tx, idsOf(bookmarks));
}

/** Drops the `gone` rows that no op waits on any more. */
export async function dropGone(db: Database): Promise<void> {
  for (const chunk of chunks(idsOf(await db.read((reader) => bookmarksThatAre(reader, 'gone'))), CHUNK_ROWS)) {
    await db.write(async (tx) => {
      const awaited = await targetsWithOps(tx, chunk);
      const rows = await readServerBookmarks(tx, chunk);
      await dropBookmarks(tx, idsOf(rows.filter(({ id, state }) => state === 'gone' && !awaited.has(id))));
    });
  }
}
