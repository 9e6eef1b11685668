import { ROOT_FOLDER, type BookmarkContent, type Notice } from '@/core/bookmark/model';
import { byteLength, MAX_TEXT_BYTES, shortenToBytes, withoutBrokenCharacters } from '@/core/text/text';
import { REMOTE_ROOT, type RemoteBookmark } from '@/core/nextcloud/replies';
import type { FolderList } from '@/core/nextcloud/writes';
import { Hopeless } from './attempt';

// The library's rules decide what an op does. Here they run on the server's row, with remote folder ids.

export const asFolderId = (remoteId: number): number => (remoteId === REMOTE_ROOT ? ROOT_FOLDER : remoteId);

export function asFolderList(folderIds: readonly number[]): FolderList {
  const [first = REMOTE_ROOT, ...rest] = new Set(folderIds.map((id) => (id === ROOT_FOLDER ? REMOTE_ROOT : id)));
  return [first, ...rest];
}

export const contentOf = ({ url, title, description, tags, folders }: RemoteBookmark): BookmarkContent => ({
  url,
  title,
  description,
  tags,
  folderIds: folders.map(asFolderId),
});

export const sameItems = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.every((item) => b.includes(item)) && b.every((item) => a.includes(item));

export const sameContent = (a: BookmarkContent, b: BookmarkContent): boolean =>
  a.title === b.title &&
  a.description === b.description &&
  sameItems(a.tags, b.tags) &&
  sameItems(a.folderIds, b.folderIds);

/** The server would silently cut a long text, and ignore a request with half an emoji in it. */
export function sendableText(text: string, typed: boolean): string {
  if (typed && byteLength(text) > MAX_TEXT_BYTES) {
    throw new Hopeless({ kind: 'refused', status: 413, detail: 'Text too long' });
  }
  return shortenToBytes(text, MAX_TEXT_BYTES);
}

/** The server trims names, and a name that then comes twice leaves a bookmark with half of its tags. */
export const sendableTags = (tags: readonly string[]): string[] =>
  [...new Set(tags.map((tag) => withoutBrokenCharacters(tag).trim()))].filter((tag) => tag !== '');

/** The import route replaces any other date with the time of the import. */
export const sendableDate = (seconds: number): number => Math.min(Math.max(Math.floor(seconds), 1), 2 ** 31 - 2);

type TextField = 'url' | 'title' | 'description';

/** A notice for each text that the user had not seen and that is about to be overwritten. */
export function replacedTextNotices(
  theirs: BookmarkContent,
  merged: BookmarkContent,
  seen: Partial<Record<TextField, string>>,
): Notice[] {
  return (['url', 'title', 'description'] as const)
    .filter((field) => {
      const text = theirs[field];
      const isPlaceholder = text.trim() === '' || (field === 'title' && text === theirs.url);
      return text !== merged[field] && text !== seen[field] && !isPlaceholder;
    })
    .map((field) => ({ kind: 'textReplaced', title: merged.title, field, replaced: theirs[field] }));
}
