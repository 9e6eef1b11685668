import { targetOf } from './folders';
import { parentsOf } from './rows';
import type { Bookmark, Folder, Store } from './store';

type Order = (a: Bookmark, b: Bookmark) => number;

const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
const newestChange: Order = (a, b) => b.lastmodified - a.lastmodified;
const ORDERS = new Map<string, Order>([
  ['id', (a, b) => b.id - a.id],
  ['added', (a, b) => b.added - a.added],
  ['clickcount', (a, b) => b.clickcount - a.clickcount],
  ['title', (a, b) => ascending(a.title.toUpperCase(), b.title.toUpperCase())],
  ['url', (a, b) => ascending(a.url, b.url)],
]);

export function sortBookmarks(bookmarks: Bookmark[], sortBy = ''): Bookmark[] {
  const order = ORDERS.get(sortBy) ?? newestChange;
  return bookmarks.sort((a, b) => order(a, b) || a.id - b.id);
}

/** Whether a path without a trashed folder leads from the user's root to this one. */
export function isReachable(folder: Folder, user: string): boolean {
  if (folder.trashed) return false;
  if (folder.parent === null) return folder.owner === user;
  return (
    isReachable(folder.parent, user) || folder.shares.some((share) => !share.trashed && isReachable(share.parent, user))
  );
}

export const isListed = (bookmark: Bookmark, user: string): boolean =>
  parentsOf(bookmark).some((folder) => isReachable(folder, user));

interface Scope {
  /** Placements in the trash instead of live ones. */
  trashed?: boolean;
  intoTrashedFolders?: boolean;
  recursive?: boolean;
}

export function bookmarksUnder(store: Store, top: Folder, scope: Scope = {}): Bookmark[] {
  const { trashed = false, intoTrashedFolders = false, recursive = true } = scope;
  const found = new Set<Bookmark>();
  const visit = (folder: Folder) => {
    for (const child of folder.children) {
      if (child.type === 'bookmark') {
        if (child.trashed === trashed && store.bookmarks.has(child.bookmark.id)) found.add(child.bookmark);
      } else if (recursive && (intoTrashedFolders || !(child.trashed || targetOf(child).trashed))) {
        visit(targetOf(child));
      }
    }
  };
  visit(top);
  return [...found];
}

export function liveBookmarks(store: Store, user: string, sortBy = ''): Bookmark[] {
  const key = `${sortBy} ${user}`;
  let listing = store.listings.get(key);
  if (!listing) store.listings.set(key, (listing = sortBookmarks(bookmarksUnder(store, store.root(user)), sortBy)));
  return listing;
}

export const trashedBookmarks = (store: Store, user: string): Bookmark[] =>
  sortBookmarks(bookmarksUnder(store, store.root(user), { trashed: true }));
