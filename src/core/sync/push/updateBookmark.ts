import { applyUpdate } from '@/core/library/applyOps';
import { hasTag, splitTags } from '@/core/bookmark/tags';
import type { FolderId } from '@/core/bookmark/model';
import type { UpdateBookmark } from '@/core/outbox';
import { findById, findByUrl } from '@/core/nextcloud/lookups';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import { putBookmark, WriteRefused, type BookmarkFields } from '@/core/nextcloud/writes';
import type { ServerBookmark } from '@/core/mirror';
import { Hopeless, noPermission, notFound, type Attempt, type Result } from './attempt';
import { findInTrash, isSame, lastKnown, locate, waitForHolder, type Whereabouts } from './locate';
import {
  asFolderId,
  asFolderList,
  contentOf,
  replacedTextNotices,
  sameItems,
  sendableTags,
  sendableText,
} from './merge';
import { aliveAmong, folderGoneNotices, placeFor, placesFor, readFolder } from './places';
import { aliveAs } from './record';
import { bringBack } from './saveBookmark';
import { writeTo } from './sharing';

export async function updateBookmark(attempt: Attempt<UpdateBookmark>): Promise<Result> {
  const { op } = attempt.queued;
  const known = await lastKnown(attempt);
  if (!known) throw notFound();

  const alreadyMoved = op.url && (await claimUrl(attempt, known, op.url.to));
  const found: Whereabouts = alreadyMoved ? { state: 'alive', row: alreadyMoved } : await locate(attempt, known);
  let row = found.state === 'alive' ? found.row : await revive(attempt, known, found);
  // Lists split a tag at its commas, and writing those back would split it for good.
  const mayBeSplit = (op.addTags?.length || op.removeTags?.length) && row.tags.length > 1 && !found.readById;
  if (mayBeSplit) row = { ...row, tags: (await findById(attempt.server, row.id))?.tags ?? row.tags };
  return aliveAs(attempt.target, await edit(attempt, row, alreadyMoved ? { ...op, url: undefined } : op));
}

async function revive(
  attempt: Attempt<UpdateBookmark>,
  known: ServerBookmark,
  found: Whereabouts,
): Promise<RemoteBookmark> {
  const { title, folderIds } = applyUpdate(known, attempt.queued.op);
  if (found.state === 'replaced') await waitForHolder(attempt, found.row);
  const row =
    found.state === 'replaced'
      ? found.row
      : await bringBack(attempt, { ...(found.row ? contentOf(found.row) : known), folderIds }, [
          { kind: 'broughtBack', title },
        ]);
  // It may have a new id, by which a repeated attempt must know it.
  await attempt.db.write(aliveAs(attempt.target, row));
  return row;
}

/**
 * Returns the bookmark if it has this URL already. The server would refuse a taken one only after writing the tags,
 * and would destroy a bookmark that has it in the trash.
 */
async function claimUrl(attempt: Attempt, known: ServerBookmark, url: string): Promise<RemoteBookmark | undefined> {
  const [alive, trashed] = await Promise.all([findByUrl(attempt.server, url, 'alive'), findInTrash(attempt, url)]);
  const isRival = (row: RemoteBookmark): boolean =>
    !isSame(known, row) && [known.owner, attempt.userId].includes(row.owner);
  const holder = [...alive, ...trashed].find(isRival);
  if (!holder) return alive.find((row) => isSame(known, row));
  await waitForHolder(attempt, holder);
  throw new Hopeless({ kind: alive.includes(holder) ? 'urlTaken' : 'urlInTrash' });
}

/** Applies the op to the row that was just read, and sends only the fields that then differ. */
async function edit(attempt: Attempt, row: RemoteBookmark, op: UpdateBookmark): Promise<RemoteBookmark> {
  const places = await placesFor(attempt, op.addFolders ?? []);
  const theirs = contentOf(row);
  // The phone can show a tag with a comma as its parts, and the user can remove one of those.
  const partsOf = (tag: string): string[] =>
    splitTags(tag).some((part) => hasTag(op.removeTags ?? [], part)) && !hasTag(op.removeTags!, tag)
      ? splitTags(tag)
      : [tag];
  const merged = applyUpdate({ ...theirs, tags: theirs.tags.flatMap(partsOf) }, op);
  const changes: Partial<BookmarkFields> = {};
  if (merged.url !== theirs.url) changes.url = merged.url;
  if (merged.title !== theirs.title) changes.title = sendableText(merged.title, merged.title !== merged.url);
  if (merged.description !== theirs.description) changes.description = sendableText(merged.description, true);
  if (!sameItems(merged.tags, theirs.tags)) changes.tags = sendableTags(merged.tags);

  if (op.addFolders?.length || op.removeFolders?.length) {
    // The server would copy it to the other owner, under a new id and without its tags.
    if (places.some(({ owner, access }) => owner !== row.owner || access === 'sharedReadOnly')) throw noPermission();
    const added = places.map(({ remoteId }) => remoteId);
    const folders = await foldersAfterMove(attempt, row, added, op.removeFolders ?? []);
    if (folders) changes.folders = asFolderList(folders.map(asFolderId));
  }

  const seen = { url: op.url?.from, title: op.title?.from, description: op.description?.from };
  const notices = [...replacedTextNotices(theirs, merged, seen), ...folderGoneNotices(places, merged.title)];
  const unchanged = Object.keys(changes).length === 0;
  if (!unchanged || notices.length > 0) await attempt.claim(notices);
  if (unchanged) return row;

  const result = await writeTo(attempt, row, () => putBookmark(attempt.server, row.id, changes));
  if (result) return result;
  // Its folder vanished after it was read, and the bookmark with it. The next attempt brings it back.
  attempt.view.forgetTree();
  throw new WriteRefused(404, 'Could not find folder');
}

/** The whole list, since a PUT drops every folder that it doesn't name. Null when the move changes nothing. */
async function foldersAfterMove(
  attempt: Attempt,
  row: RemoteBookmark,
  added: number[],
  removedIds: FolderId[],
): Promise<number[] | null> {
  const removed = await Promise.all(
    removedIds.map(async (id) => (await readFolder(attempt, id))?.remoteId ?? (await placeFor(attempt, id)).remoteId),
  );
  const isOwn = row.owner === attempt.userId;
  // The server keeps an owner's private folders by itself, and refuses a request that names them.
  const current = isOwn ? row.folders : await aliveAmong(attempt, row.folders);
  const folders = [...new Set([...current.filter((id) => !removed.includes(id)), ...added])];
  if (sameItems(folders, current)) return null;
  if ((await aliveAmong(attempt, folders)).length > 0) return folders;
  if (!isOwn) throw noPermission();
  return [...folders, ...asFolderList([])];
}
