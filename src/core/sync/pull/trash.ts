import { ROOT_FOLDER } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { reserveIds } from '@/core/db/ids';
import { idsOf } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import { refreshBookmarks, refreshFolders } from '@/core/library/projection';
import {
  abilities,
  bookmarksThatAre,
  emptyFolders,
  fenced,
  keepDeparted,
  readServerFolders,
  serverBookmarksByRemoteId,
  takeMark,
  writeFolders,
  type Mark,
  type ServerFolder,
} from '@/core/mirror';
import { listHasTotal, trashedFolders } from '@/core/nextcloud/reads';
import { checkRows, type RemoteFolder } from '@/core/nextcloud/replies';
import { chunks } from '@/core/support/chunks';
import { DAY } from '@/core/support/time';
import { removeBookmarks } from '../store';
import { CHUNK_ROWS, isOlderThan, type Run } from './run';
import { storeRows } from './storePage';

/** Rows come with their archives. A trash heavier than this is read again only once a day, or when its total is off. */
const HEAVY_BYTES = 2_000_000;

/** `unstored` is how many of its rows are not in the trash here: those in trashed folders, or alive in another. */
const lastHeavyRead = storedValue('pull.lastHeavyTrash', { at: 0, unstored: 0 });

export async function pullTrash(run: Run): Promise<void> {
  const { db, server, userId } = run;
  const { trash, listsTrashedFolders } = await db.read(abilities.get);
  if (!trash) return;
  const mark = await db.read(takeMark);
  const folders = listsTrashedFolders ? await trashedFolders(server) : null;
  if (folders) await db.write((tx) => storeTrashedFolders(tx, folders, mark));

  const last = await db.read(lastHeavyRead.get);
  if (!isOlderThan(run, last.at, DAY)) {
    const stored = await db.read((reader) => bookmarksThatAre(reader, 'trashed'));
    if (await listHasTotal(server, stored.length + last.unstored, { trashed: true })) return;
  }

  const inTrash = (await db.read(readServerFolders)).filter(({ state }) => state === 'trashed');
  const trashedFolderIds = new Set(inTrash.map(({ remoteId }) => remoteId));
  const seen = new Set<number | null>();
  let bytes = 0;
  await run.pager.read({ sortBy: 'id', filter: { trashed: true }, firstRows: 100 }, async (page) => {
    bytes += page.bytes;
    for (const chunk of chunks(page.rows, CHUNK_ROWS)) {
      const { bookmarks, unreadable } = checkRows(chunk);
      for (const { id } of [...bookmarks, ...unreadable]) seen.add(id);
      await db.write(async (tx) => {
        // What went with its folder shows as that folder. What lives on in another, only a pull can tell.
        const known = await serverBookmarksByRemoteId(tx, idsOf(bookmarks));
        const alive = new Set(known.filter(({ state }) => state === 'alive').map(({ remoteId }) => remoteId));
        const rows = bookmarks.filter(
          (row) => !alive.has(row.id) && row.folders.some((id) => !trashedFolderIds.has(id)),
        );
        await storeRows(tx, rows, page.mark, userId, 'trashed');
      });
    }
  });
  if (seen.has(null)) return;

  await db.write(async (tx) => {
    const written: Set<number | null> = await fenced(tx, 'bookmark', mark);
    const stored = await bookmarksThatAre(tx, 'trashed');
    const left = stored.filter(({ remoteId }) => !seen.has(remoteId) && !written.has(remoteId));
    await removeBookmarks(tx, idsOf(left));
    await keepDeparted(tx, [...seen] as number[]);
    const unstored = seen.size - stored.length + left.length;
    await lastHeavyRead.set(tx, { at: bytes > HEAVY_BYTES ? run.clock.now() : 0, unstored });
  });
}

async function storeTrashedFolders(tx: Transaction, trashed: readonly RemoteFolder[], mark: Mark): Promise<void> {
  const written = await fenced(tx, 'folder', mark);
  const stored = await readServerFolders(tx);
  const known = new Map(stored.map((folder) => [folder.remoteId, folder]));
  const changed: ServerFolder[] = [];
  for (const { id: remoteId, owner, title, parentId: remoteParent } of trashed) {
    const before = known.get(remoteId);
    if (before?.state === 'trashed' || written.has(remoteId)) continue;
    const id = before?.id ?? (await reserveIds(tx, 1));
    const parentId = known.get(remoteParent)?.id ?? before?.parentId ?? ROOT_FOLDER;
    const folder: ServerFolder = { id, remoteId, state: 'trashed', owner, title, parentId, access: 'own' };
    known.set(remoteId, folder);
    changed.push(folder);
  }
  const inTrash = new Set<number | null>(idsOf(trashed));
  const left = stored.filter(({ state, remoteId }) => state === 'trashed' && !inTrash.has(remoteId));
  if (changed.length + left.length === 0) return;
  await writeFolders(tx, [...changed, ...left.map((folder) => ({ ...folder, state: 'gone' as const }))]);
  await refreshFolders(tx);
  if (left.length > 0) await refreshBookmarks(tx, await emptyFolders(tx, idsOf(left)));
}
