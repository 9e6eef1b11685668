import { targetOf } from './folders';
import { parentsOf } from './rows';
import { fail, type Bookmark, type Folder, type Mount, type Share, type Store } from './store';

export interface BookmarkRow {
  id: number;
  url: string;
  target: string;
  title: string;
  description: string;
  lastmodified: number;
  added: number;
  clickcount: number;
  lastPreview: number;
  available: boolean;
  archivedFile: null;
  userId: string;
  tags: string[];
  folders: number[];
  textContent: string | null;
  htmlContent: string | null;
}

export interface FolderRow {
  id: number;
  title: string;
  userId: string;
  parent_folder: number;
  userDisplayName: string;
}

export function bookmarkItem(store: Store, user: string, bookmark: Bookmark, trashed = false): BookmarkRow {
  const html = typeof bookmark.html === 'function' ? bookmark.html() : (bookmark.html ?? '');
  return {
    id: bookmark.id,
    url: /^javascript:/i.test(bookmark.url) ? '' : bookmark.url,
    target: bookmark.url,
    title: bookmark.title,
    description: bookmark.description,
    lastmodified: bookmark.lastmodified,
    added: bookmark.added,
    clickcount: bookmark.clickcount,
    lastPreview: 0,
    available: bookmark.available,
    archivedFile: null,
    userId: bookmark.owner,
    tags: [...bookmark.tags],
    folders: parentsOf(bookmark, trashed).map((folder) => store.externalId(user, folder)),
    textContent: html && html.replace(/<[^>]*>/g, ''),
    htmlContent: html,
  };
}

/** In a list the tags have been joined with commas and split again, and missing text is null. */
export function bookmarkListRow(store: Store, user: string, bookmark: Bookmark, trashed = false): BookmarkRow {
  const row = bookmarkItem(store, user, bookmark, trashed);
  if (row.tags.some((tag) => tag.includes(','))) row.tags = [...new Set(row.tags.join().split(','))];
  row.textContent ||= null;
  row.htmlContent ||= null;
  return row;
}

export interface ShareRow {
  id: number;
  folderId: number;
  owner: string;
  participant: string;
  /** 0 for a user, 1 for a group. */
  type: number;
  canWrite: boolean;
  canShare: boolean;
  createdAt: number;
  participantDisplayName: string;
}

export function folderRow(store: Store, user: string, entry: Folder | Mount): FolderRow {
  const { id, owner } = targetOf(entry);
  const parent = store.externalId(user, entry.parent ?? fail('missing'));
  const userDisplayName = store.people.find(owner)?.displayName ?? owner;
  return { id, title: entry.title, userId: owner, parent_folder: parent, userDisplayName };
}

/** A share with a user who does not exist breaks every reply that it is in. */
export function shareRow(store: Store, share: Share): ShareRow {
  const { id, folder, owner, participant, isGroup, canWrite, canShare, createdAt } = share;
  const participantDisplayName = isGroup ? participant : (store.people.find(participant) ?? fail('crash')).displayName;
  const terms = { type: isGroup ? 1 : 0, canWrite, canShare, createdAt };
  return { id, folderId: folder.id, owner, participant, ...terms, participantDisplayName };
}
