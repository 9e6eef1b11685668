import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { imageBytes } from '@/core/images/store';
import { readPositions } from '@/core/reading';
import type { CopyDetails, CopyState, ReaderView, StorageUse } from './api';
import { currentCopies } from './copies';
import { queuedAmong } from './downloadQueue';
import { articleSettings, IS_KEPT } from './settings';

export async function readDetails(db: Reader, ids: readonly BookmarkId[]): Promise<Record<BookmarkId, CopyDetails>> {
  const copies = await currentCopies(db, ids);
  const positions = await readPositions(db, ids);
  return Object.fromEntries(
    copies.map(({ id, minutes, doubtful, bytes, picture, icon }) => [
      id,
      { minutes, bytes, picture, icon, doubtful: doubtful === 1, position: positions.get(id) ?? 0 },
    ]),
  );
}

export async function readStates(db: Reader, ids: readonly BookmarkId[]): Promise<Record<BookmarkId, CopyState>> {
  const states: Record<BookmarkId, CopyState> = {};
  for (const id of await queuedAmong(db, ids)) states[id] = 'queued';
  for (const { id, kept } of await currentCopies(db, ids)) states[id] = kept ? 'kept' : 'cached';
  return states;
}

export async function readLastView(db: Reader, id: BookmarkId): Promise<ReaderView> {
  const [copy] = await db.all<{ view: ReaderView | null }>(
    'SELECT last_view AS view FROM articles WHERE bookmark_id = ?',
    [id],
  );
  return copy?.view ?? ((await readPositions(db, [id])).has(id) ? 'article' : 'page');
}

/** Copies of bookmarks in the trash count too, since they take up the room. */
export async function readStorageUse(db: Reader): Promise<StorageUse> {
  const [totals] = await db.all<Pick<StorageUse, 'bytes' | 'copies' | 'kept'>>(
    `SELECT total(bytes) AS bytes, count(*) AS copies, total(${IS_KEPT}) AS kept FROM articles`,
  );
  const bytes = (totals?.bytes ?? 0) + (await imageBytes(db));
  return { copies: 0, kept: 0, ...totals, bytes, ...(await articleSettings.get(db)) };
}
