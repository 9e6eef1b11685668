import { destroyBookmark, trashBookmark } from '@/core/nextcloud/writes';
import { hasTrash } from '../pull/puller';
import type { Attempt, Result } from './attempt';
import { lastKnown, locate, readById, trashedAt } from './locate';
import { aliveAmong } from './places';
import { aliveAs, gone, trashedAs } from './record';
import { requirePermission, writeTo } from './sharing';
import { waitForNewcomer } from './twins';

export async function deleteBookmark(attempt: Attempt): Promise<Result> {
  const { db, server, target, userId } = attempt;
  const known = await lastKnown(attempt);
  const found = known && (await locate(attempt, known));
  if (found?.state === 'trashed') return trashedAs(target, found.row);
  // Whatever has its URL now was saved by someone who had not deleted it.
  if (found?.state !== 'alive') return gone(target);

  const { row } = found;
  const folders = row.owner === userId ? row.folders : await aliveAmong(attempt, row.folders);
  await attempt.claim();
  for (const folder of folders) {
    await writeTo(attempt, { ...row, folders: [folder] }, () => trashBookmark(server, row.id, folder));
  }
  return (await db.read(hasTrash.get)) ? trashedAs(target, row) : gone(target);
}

export async function purgeBookmark(attempt: Attempt): Promise<Result> {
  const { server, target, userId } = attempt;
  const known = await lastKnown(attempt);
  if (!known) return gone(target);
  await waitForNewcomer(attempt, known.url);
  let trashed = await trashedAt(attempt, known);
  if (!trashed) {
    const { state, row } = await locate(attempt, known);
    if (state !== 'trashed') return state === 'alive' ? aliveAs(target, row) : gone(target);
    trashed = row;
  }

  // Only this read names every folder in which it is alive, those that another user keeps private included.
  const row = await readById(attempt, known);
  if (!row) return gone(target);
  if (row.folders.length > 0) {
    return (await aliveAmong(attempt, row.folders)).length > 0 ? aliveAs(target, row) : gone(target);
  }
  // Without permission the server answers 200 and deletes nothing.
  if (row.owner !== userId) await requirePermission(attempt, trashed.folders);
  await attempt.claim();
  await destroyBookmark(server, row.id);
  return gone(target);
}
