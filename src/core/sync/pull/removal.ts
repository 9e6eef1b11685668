import type { BookmarkId } from '@/core/bookmark/model';
import type { Database, Reader } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { chunks } from '@/core/support/chunks';
import type { SyncQuestion } from '../api';
import { removeBookmarks } from '@/core/sync/store';
import { fenced, type Mark } from '@/core/mirror';
import { CHUNK_ROWS } from './run';

/** Fewer than this is tidying up, however small the library. */
const SMALLEST_MASS_DELETION = 10;

export interface Vanished {
  id: BookmarkId;
  remoteId: number | null;
}

export interface MassDeletion {
  question: SyncQuestion;
  ids: BookmarkId[];
}

const VANISHED = `SELECT id, remote_id AS remoteId FROM server_bookmarks WHERE state = 'alive'`;

export const flaggedMissing = (db: Reader): Promise<Vanished[]> => db.all(`${VANISHED} AND missing`);

export const withRemoteIds = (db: Reader, remoteIds: readonly number[]): Promise<Vanished[]> =>
  db.all(`${VANISHED} AND remote_id ${IN_LIST}`, [JSON.stringify(remoteIds)]);

/** Removes bookmarks whose absence is confirmed, unless they are most of the library: that is for the user to decide. */
export async function removeVanished(
  db: Database,
  vanished: readonly Vanished[],
  mark: Mark,
): Promise<MassDeletion | null> {
  const question = await db.read((reader) => questionAbout(reader, idsOf(vanished)));
  for (const chunk of chunks(vanished, CHUNK_ROWS)) {
    await db.write(async (tx) => {
      const written = await fenced(tx, 'bookmark', mark);
      // An id that the row has gained meanwhile was written too.
      const rows = await tx.all<Vanished>(`${VANISHED} AND id ${IN_LIST}`, [JSON.stringify(idsOf(chunk))]);
      const ids = idsOf(rows.filter(({ remoteId }) => remoteId === null || !written.has(remoteId)));
      if (!question) return removeBookmarks(tx, ids);
      await tx.run(`UPDATE server_bookmarks SET missing = 1 WHERE id ${IN_LIST} AND NOT missing`, [
        JSON.stringify(ids),
      ]);
    });
  }
  return question && { question, ids: idsOf(vanished) };
}

async function questionAbout(db: Reader, ids: readonly BookmarkId[]): Promise<SyncQuestion | null> {
  if (ids.length < SMALLEST_MASS_DELETION) return null;
  // Only what the user can see counts: not what they have deleted themselves, nor what the server has yet to get.
  const [counts] = await db.all<{ missing: number; total: number }>(
    `SELECT count(*) AS total, count(*) FILTER (WHERE id ${IN_LIST}) AS missing
     FROM bookmarks WHERE id IN (SELECT id FROM server_bookmarks)`,
    [JSON.stringify(ids)],
  );
  const { missing, total } = counts!;
  return missing >= SMALLEST_MASS_DELETION && missing * 2 > total ? { kind: 'massDeletion', missing, total } : null;
}

/** Those of `ids` that no pull or push has come across since the question was asked. */
export async function stillMissing(db: Reader, ids: readonly BookmarkId[]): Promise<BookmarkId[]> {
  return idsOf(await db.all(`${VANISHED} AND missing AND id ${IN_LIST}`, [JSON.stringify(ids)]));
}

/** Drops the `gone` rows that no op waits on any more. */
export async function dropGone(db: Database): Promise<void> {
  const rows = await db.read((reader) =>
    reader.all<{ id: BookmarkId }>(
      `SELECT id FROM server_bookmarks b INDEXED BY server_bookmarks_adrift
       WHERE (state <> 'alive' OR remote_id IS NULL) AND state = 'gone'
         AND NOT EXISTS (SELECT 1 FROM outbox WHERE target = b.id)`,
    ),
  );
  for (const ids of chunks(idsOf(rows), CHUNK_ROWS)) {
    await db.write(async (tx) => {
      const gone = await tx.all<{ id: BookmarkId }>(
        `SELECT id FROM server_bookmarks WHERE id ${IN_LIST} AND state = 'gone'`,
        [JSON.stringify(ids)],
      );
      await removeBookmarks(tx, idsOf(gone));
    });
  }
}
