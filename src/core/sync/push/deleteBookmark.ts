import { readByUrl } from '@/core/library/queries/bookmarkRows';
import type { Reader } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { opsOn, targetsOf, type OpOf } from '@/core/outbox';
import { hasTag, splitTags } from '@/core/bookmark/tags';
import type { BookmarkContent, BookmarkId } from '@/core/bookmark/model';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import { destroyBookmark, trashBookmark } from '@/core/nextcloud/writes';
import { abilities } from '@/core/mirror';
import { waitForCards, type Attempt, type Result } from './attempt';
import { lastKnown, locate, readById, trashedAt } from './locate';
import { aliveAmong } from './places';
import { aliveAs, gone, trashedAs } from './record';
import { requirePermission, writeTo } from './sharing';

export async function deleteBookmark(attempt: Attempt<OpOf<'deleteBookmark'>>): Promise<Result> {
  const { db, server, target, userId } = attempt;
  const known = await lastKnown(attempt);
  const found = known && (await locate(attempt, known));
  if (found?.state === 'trashed') return trashedAs(target, found.row);
  // Whatever has its URL now was saved by someone who had not deleted it.
  if (found?.state !== 'alive') return gone(target);

  const { row } = found;
  const { mergedAs } = attempt.queued.op;
  if (mergedAs && hasGained(row, mergedAs)) {
    await attempt.claim([{ kind: 'copyKept', title: row.title || row.url }]);
    return aliveAs(target, row);
  }
  const folders = row.owner === userId ? row.folders : await aliveAmong(attempt, row.folders);
  await attempt.claim();
  for (const folder of folders) {
    await writeTo(attempt, { ...row, folders: [folder] }, () => trashBookmark(server, row.id, folder));
  }
  return (await db.read(abilities.get)).trash ? trashedAs(target, row) : gone(target);
}

function hasGained(row: RemoteBookmark, before: BookmarkContent): boolean {
  const isNewText = (field: 'url' | 'title' | 'description'): boolean =>
    row[field] !== '' && row[field] !== before[field];
  const tags = splitTags(before.tags.join());
  return (
    (['url', 'title', 'description'] as const).some(isNewText) ||
    splitTags(row.tags.join()).some((tag) => !hasTag(tags, tag))
  );
}

/** A save of this URL brings the trashed bookmark back, which is then spared. An edit to this URL needs it gone instead. */
async function cardsThatRevive(db: Reader, url: string): Promise<BookmarkId[]> {
  const ops = await opsOn(db, idsOf(await readByUrl(db, url)));
  const movingIn = targetsOf(ops.filter(({ op }) => op.kind === 'updateBookmark' && op.url));
  return targetsOf(ops).filter((id) => !movingIn.includes(id));
}

export async function purgeBookmark(attempt: Attempt): Promise<Result> {
  const { db, server, target, userId } = attempt;
  const known = await lastKnown(attempt);
  if (!known) return gone(target);
  await waitForCards(attempt, await db.read((reader) => cardsThatRevive(reader, known.url)));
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
