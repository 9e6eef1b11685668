import { applyCreate, type BookmarkState } from '@/core/library/applyOps';
import type { BookmarkContent, Notice } from '@/core/bookmark/model';
import type { BookmarkOp, CreateBookmark } from '@/core/outbox';
import { findByUrl } from '@/core/nextcloud/lookups';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import { importFile, postBareLink, postBookmark, WriteRefused } from '@/core/nextcloud/writes';
import { isWebLink, toUrl } from '@/core/links/webAddress';
import { writeBrowserHtml } from '@/core/transfer/browserHtmlWriter';
import { noPermission, type Attempt, type Result } from './attempt';
import { findInTrash, lastKnown, locate, trashedAt, waitForHolder } from './locate';
import {
  asFolderId,
  asFolderList,
  contentOf,
  replacedTextNotices,
  sameContent,
  sendableDate,
  sendableTags,
  sendableText,
} from './merge';
import { folderGoneNotices, placesFor } from './places';
import { aliveAs } from './record';
import { writeTo } from './sharing';

export async function createBookmark(attempt: Attempt<CreateBookmark>): Promise<Result> {
  return aliveAs(attempt.target, await save(attempt, attempt.queued.op));
}

export async function restoreBookmark(
  attempt: Attempt<Extract<BookmarkOp, { kind: 'restoreBookmark' }>>,
): Promise<Result> {
  const { content } = attempt.queued.op;
  const known = await lastKnown(attempt);
  const row = known && ((await trashedAt(attempt, known)) ?? (await locate(attempt, known)).row);
  const current = row ? contentOf(row) : (known ?? content);
  return aliveAs(attempt.target, await bringBack(attempt, { ...current, folderIds: content.folderIds }));
}

/** Where the server still has the bookmark, its texts are kept. */
export const bringBack = (
  attempt: Attempt,
  content: BookmarkContent,
  notices: Notice[] = [],
): Promise<RemoteBookmark> => save(attempt, { kind: 'createBookmark', content, typed: [] }, notices);

/** After this many failures the link matters more than its date. */
const ATTEMPTS_FOR_DATE = 5;

/**
 * Only the import route takes a date, and it garbles some text. So it gets the bare link, which the save then fills in.
 * Resolves to the URL as the server spells it, or to undefined if the route won't have it.
 */
async function makeWithDate(
  attempt: Attempt,
  { url }: BookmarkContent,
  folder: number,
  date: number,
): Promise<string | undefined> {
  if (!isWebLink(url) || attempt.queued.attempts >= ATTEMPTS_FOR_DATE) return undefined;
  await attempt.claim();
  const html = writeBrowserHtml([{ url, title: '', description: '', tags: [], addedAt: sendableDate(date) }]);
  try {
    return [...(await importFile(attempt.server, folder, html)).idsByUrl.keys()][0];
  } catch (error) {
    if (error instanceof WriteRefused && error.status < 500) return undefined;
    throw error;
  }
}

/**
 * The owner of a shared folder may have the link where the user cannot see it, and a save would overwrite its texts.
 * So the bare link goes first. Its reply tells whether that made a bookmark or met one.
 */
async function placeInShare(
  attempt: Attempt,
  url: string,
  share: { owner: string; folders: number[] },
): Promise<{ row: RemoteBookmark; isNew: boolean }> {
  const folders = asFolderList(share.folders);
  const row = await writeTo(attempt, share, () => postBareLink(attempt.server, toUrl(url)?.href ?? url, folders));
  // The server reads its clock once for each date.
  return { row, isNew: row.modified - row.added <= 1 && row.folders.every((id) => folders.includes(id)) };
}

const keptTextNotices = ({ content, typed }: CreateBookmark, merged: BookmarkContent): Notice[] =>
  typed
    .filter((field) => content[field].trim() !== '' && content[field].trim() !== merged[field].trim())
    .map((field) => ({ kind: 'textKept', title: merged.title, field, unsent: content[field] }));

/** Makes the bookmark, or merges it into the one that has its URL. The reads go side by side: two round trips in all. */
async function save(attempt: Attempt, op: CreateBookmark, notices: Notice[] = []): Promise<RemoteBookmark> {
  const { server, userId } = attempt;
  const [places, alive, trashed] = await Promise.all([
    placesFor(attempt, op.content.folderIds),
    findByUrl(server, op.content.url, 'alive'),
    findInTrash(attempt, op.content.url),
  ]);
  if (places.some(({ access }) => access === 'sharedReadOnly')) throw noPermission();

  // A URL is unique for each user, and a bookmark belongs to the owner of its folder.
  const owner = places.find((place) => place.owner !== userId)?.owner ?? userId;
  const isOwn = owner === userId;
  let row = [...alive, ...trashed].find((candidate) => candidate.owner === owner);
  if (row) await waitForHolder(attempt, row);

  const folders = places.filter((place) => place.owner === owner).map(({ remoteId }) => remoteId);
  const content: BookmarkContent = {
    ...op.content,
    title: sendableText(op.content.title, op.typed.includes('title')),
    description: sendableText(op.content.description, op.typed.includes('description')),
    folderIds: folders.map(asFolderId),
  };
  if (!row && !isOwn) {
    await attempt.claim();
    const placed = await placeInShare(attempt, content.url, { owner, folders });
    content.url = placed.row.url;
    if (placed.isNew) {
      // If its text is refused, a correction or a delete must know that the link is there.
      await attempt.db.write(aliveAs(attempt.target, placed.row));
    } else {
      row = placed.row;
      await waitForHolder(attempt, row);
    }
  }

  const known: BookmarkState | null = row
    ? { content: contentOf(row), state: trashed.includes(row) ? 'trashed' : 'alive' }
    : null;
  // Somebody else's text is replaced only by an edit, whose form has shown it.
  const merged = applyCreate(known, { ...op, content, typed: isOwn ? op.typed : [] });
  const kept = keptTextNotices({ ...op, content }, merged);
  if (kept.length > 0) await attempt.claim(kept);
  if (row && known?.state === 'alive' && sameContent(known.content, merged)) return row;

  if (!row && op.addedAt !== undefined) {
    const url = isOwn ? await makeWithDate(attempt, merged, folders[0]!, op.addedAt) : undefined;
    if (url) merged.url = url;
    else notices = [{ kind: 'datesLost', title: merged.title, count: 1 }];
  }
  const replaced = known ? replacedTextNotices(known.content, merged, {}) : [];
  await attempt.claim([...notices, ...replaced, ...folderGoneNotices(places, merged.title)]);
  // The request adds folders, so it needs to name only one in which the bookmark belongs.
  const wanted = content.folderIds.filter((id) => merged.folderIds.includes(id));
  return writeTo(attempt, { owner, folders }, () =>
    postBookmark(server, {
      url: merged.url,
      title: merged.title,
      description: merged.description,
      tags: sendableTags(merged.tags.filter((tag) => !row?.tags.includes(tag))),
      folders: asFolderList(wanted.length > 0 ? wanted : merged.folderIds),
    }),
  );
}
