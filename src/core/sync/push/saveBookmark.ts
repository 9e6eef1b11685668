import { applyCreate, type BookmarkState } from '@/core/library/applyOps';
import type { BookmarkContent, Notice } from '@/core/bookmark/model';
import type { BookmarkOp, CreateBookmark } from '@/core/outbox/ops';
import { findByUrl } from '@/core/nextcloud/lookups';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import { postBookmark } from '@/core/nextcloud/writes';
import { noPermission, type Attempt, type Result } from './attempt';
import { findInTrash, lastKnown, locate, trashedAt } from './locate';
import {
  asFolderId,
  asFolderList,
  contentOf,
  replacedTextNotices,
  sameContent,
  sendableTags,
  sendableText,
} from './merge';
import { folderGoneNotices, placesFor } from './places';
import { aliveAs } from './record';
import { writeTo } from './sharing';
import { waitForHolder } from './twins';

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
  const row = [...alive, ...trashed].find((candidate) => candidate.owner === owner);
  if (row) await waitForHolder(attempt, row);
  const known: BookmarkState | null = row
    ? { content: contentOf(row), state: alive.includes(row) ? 'alive' : 'trashed' }
    : null;

  const folders = places.filter((place) => place.owner === owner).map(({ remoteId }) => remoteId);
  const content: BookmarkContent = {
    ...op.content,
    title: sendableText(op.content.title, op.typed.includes('title')),
    description: sendableText(op.content.description, op.typed.includes('description')),
    folderIds: folders.map(asFolderId),
  };
  const merged = applyCreate(known, { ...op, content });
  if (row && known?.state === 'alive' && sameContent(known.content, merged)) return row;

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
