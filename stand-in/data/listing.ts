import { targetOf } from './folders';
import { parentsOf } from './rows';
import { allMounts } from './shares';
import { mountsOf, type Bookmark, type Folder, type Mount, type Store } from './store';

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

/** On PostgreSQL and SQLite, lists leave out a share that is inside another share. */
const SHARES_A_LIST_ENTERS = 1;

/** Whether a path without a trashed folder, and through at most so many shares, leads from the user's root to this one. */
export function isReachable(store: Store, folder: Folder | null, user: string, shares = Infinity): boolean {
  if (!folder) return false;
  if (folder.parent === null) return folder.owner === user;
  if (!folder.trashed && isReachable(store, folder.parent, user, shares)) return true;
  const leadsThere = (mount: Mount) =>
    !mount.trashed && !store.isWithdrawn(mount) && isReachable(store, mount.parent, user, shares - 1);
  return shares > 0 && mountsOf(folder).some(leadsThere);
}

export const isListed = (store: Store, bookmark: Bookmark, user: string): boolean =>
  parentsOf(bookmark).some((folder) => isReachable(store, folder, user, SHARES_A_LIST_ENTERS));

/** The user's own bookmark with this URL, and those in shares. */
export function listedAt(store: Store, user: string, url: string, sortBy = ''): Bookmark[] {
  const owners = new Set([user, ...allMounts(store).map(({ share }) => share.folder.owner)]);
  const holders = [...owners].flatMap((owner) => store.byUrl(owner).get(url) ?? []);
  return sortBookmarks(holders, sortBy).filter((bookmark) => isListed(store, bookmark, user));
}

interface Scope {
  /** Placements in the trash instead of live ones. */
  trashed?: boolean;
  /** Also into shares that the user has left, but never into a withdrawn one. */
  intoTrashedFolders?: boolean;
  intoShares?: boolean;
  recursive?: boolean;
}

export function bookmarksUnder(store: Store, top: Folder, scope: Scope = {}): Bookmark[] {
  const { trashed = false, intoTrashedFolders = false, intoShares = true, recursive = true } = scope;
  const found = new Set<Bookmark>();
  const visit = (folder: Folder, shares: number) => {
    for (const child of folder.children) {
      if (child.type === 'bookmark') {
        if (child.trashed === trashed && store.bookmarks.has(child.bookmark.id)) found.add(child.bookmark);
      } else if (recursive && (intoTrashedFolders || !child.trashed)) {
        if (child.type === 'folder') visit(child, shares);
        else if (shares > 0 && !store.isWithdrawn(child)) visit(targetOf(child), shares - 1);
      }
    }
  };
  visit(top, intoShares ? SHARES_A_LIST_ENTERS : 0);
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

/** Before Bookmarks 16.2.2, tags are counted in a share's topmost folder alone, and even once the user has left it. */
export function bookmarksInTagCounts(store: Store, user: string): Bookmark[] {
  if (!store.isBefore('16.2')) return liveBookmarks(store, user);
  return [...store.bookmarks.values()].filter((bookmark) =>
    parentsOf(bookmark).some(
      (folder) => bookmark.owner === user || mountsOf(folder).some((mount) => mount.user === user),
    ),
  );
}
