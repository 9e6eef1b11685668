import { fail, type Bookmark, type Folder, type Placement, type Store } from './store';
import { storedText, storedUrl } from './values';

export type Columns = Pick<Bookmark, 'owner' | 'url' | 'title' | 'description'>;

export function insertRow(store: Store, columns: Columns): Bookmark {
  const now = store.seconds();
  const bookmark: Bookmark = {
    id: ++store.lastId.bookmark,
    owner: columns.owner,
    url: columns.url,
    title: storedText(columns.title),
    description: storedText(columns.description),
    added: now,
    lastmodified: now,
    clickcount: 0,
    available: true,
    tags: [],
    placements: [],
  };
  store.bookmarks.set(bookmark.id, bookmark);
  store.byUrl(bookmark.owner).set(bookmark.url, bookmark);
  return bookmark;
}

export function updateRow(store: Store, bookmark: Bookmark, columns: Partial<Columns>): void {
  const owner = columns.owner ?? bookmark.owner;
  const url = storedUrl(columns.url ?? bookmark.url);
  if (store.bookmarks.has(bookmark.id)) {
    if ((store.byUrl(owner).get(url) ?? bookmark) !== bookmark) fail('database');
    store.byUrl(bookmark.owner).delete(bookmark.url);
    store.byUrl(owner).set(url, bookmark);
  }
  bookmark.owner = owner;
  bookmark.url = url;
  bookmark.title = storedText(columns.title ?? bookmark.title);
  bookmark.description = storedText(columns.description ?? bookmark.description);
  bookmark.lastmodified = store.seconds();
  store.bookmarkChanged(bookmark);
}

/** A URL that turns out to be known once normalised has its text overwritten, blanks included. */
export function insertOrOverwrite(store: Store, columns: Columns): Bookmark {
  const url = storedUrl(columns.url);
  const known = store.byUrl(columns.owner).get(url);
  if (!known) return insertRow(store, { ...columns, url });
  updateRow(store, known, columns);
  return known;
}

/** Leaves its placements behind, which is how `childorder` comes to hold dead ids. */
export function deleteRow(store: Store, bookmark: Bookmark): void {
  if (!store.bookmarks.delete(bookmark.id)) return;
  store.byUrl(bookmark.owner).delete(bookmark.url);
  bookmark.tags = [];
  store.bookmarkChanged(bookmark);
}

const placementIn = (bookmark: Bookmark, folder: Folder | undefined): Placement | undefined =>
  bookmark.placements.find(({ parent }) => parent === folder);

export const parentsOf = (bookmark: Bookmark, trashed = false): Folder[] =>
  bookmark.placements.filter((placement) => placement.trashed === trashed).map(({ parent }) => parent);

/** Does nothing where the bookmark already is, even if it is in the trash there. */
export function place(store: Store, bookmark: Bookmark, parent: Folder): void {
  if (placementIn(bookmark, parent)) return;
  const placement: Placement = { type: 'bookmark', bookmark, parent, trashed: false };
  bookmark.placements.push(placement);
  parent.children.add(placement);
  store.bookmarkChanged(bookmark);
}

export function setTrashed(store: Store, bookmark: Bookmark, folder: Folder | undefined, trashed: boolean): void {
  const placement = placementIn(bookmark, folder);
  if (placement) placement.trashed = trashed;
  store.bookmarkChanged(bookmark);
}

/** Counts each named folder as one removal, whether or not the bookmark was in it. */
export function unplace(store: Store, bookmark: Bookmark, folders: (Folder | undefined)[]): void {
  const left = bookmark.placements.length - folders.length;
  store.bookmarkChanged(bookmark);
  for (const placement of bookmark.placements) {
    if (folders.includes(placement.parent)) placement.parent.children.delete(placement);
  }
  bookmark.placements = bookmark.placements.filter(({ parent }) => !folders.includes(parent));
  if (left <= 0) deleteRow(store, bookmark);
}

export function destroyBookmark(store: Store, bookmark: Bookmark): void {
  const everywhere = bookmark.placements.map(({ parent }) => parent);
  unplace(store, bookmark, everywhere);
}
