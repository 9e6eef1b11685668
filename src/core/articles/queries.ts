import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readPositions } from '@/core/reading';
import type { CopyDetails, CopyState, ReaderView } from './api';
import { currentCopies } from './copies';
import { queuedAmong } from './downloadQueue';

export async function readDetails(db: Reader, ids: readonly BookmarkId[]): Promise<Record<BookmarkId, CopyDetails>> {
  const copies = await currentCopies(db, ids);
  const positions = await readPositions(db, ids);
  return Object.fromEntries(
    copies.map(({ id, minutes, doubtful, bytes }) => [
      id,
      { minutes, bytes, doubtful: doubtful === 1, position: positions.get(id) ?? 0 },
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
