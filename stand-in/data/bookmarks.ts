import * as rows from './rows';
import { isSharedWith } from './shares';
import { fail, type Bookmark, type Folder, type Store } from './store';
import { addTags } from './tags';
import { hasKnownScheme, normaliseUrl } from './values';

export interface BookmarkFields {
  url?: string;
  title?: string;
  description?: string;
  tags?: string[];
  folders?: number[];
}

function putInto(store: Store, bookmark: Bookmark, folders: Folder[]) {
  for (const folder of folders) {
    rows.place(store, bookmark, folder);
    rows.setTrashed(store, bookmark, folder, false);
  }
}

function addFor(store: Store, owner: string, fields: BookmarkFields, folders: Folder[]): Bookmark {
  const { url = '', title, description, tags = [] } = fields;
  let bookmark = store.byUrl(owner).get(url);
  if (bookmark) rows.updateRow(store, bookmark, { title, description });
  else {
    const normalised = normaliseUrl(hasKnownScheme(url) ? url : `http://${url}`);
    bookmark = rows.insertOrOverwrite(store, {
      owner,
      url: normalised,
      title: title ?? '',
      description: description ?? '',
    });
  }
  addTags(bookmark, tags);
  putInto(store, bookmark, folders);
  return bookmark;
}

/** A bookmark in someone else's folder belongs to them. */
export function createBookmark(store: Store, user: string, fields: BookmarkFields): Bookmark {
  const folders = (fields.folders ?? []).map((id) => store.folder(user, id));
  const own = folders.filter(({ owner }) => owner === user);
  const foreign = folders.filter(({ owner }) => owner !== user);
  const lastForeign = foreign.map((folder) => addFor(store, folder.owner, fields, [folder])).at(-1);
  if (own.length) return addFor(store, user, fields, own);
  return lastForeign ?? addFor(store, user, fields, [store.root(user)]);
}

/** Whichever bookmark holds the URL is destroyed if it is in the trash, even the one being edited. */
function claimUrl(store: Store, user: string, bookmark: Bookmark, url: string) {
  const holder = store.byUrl(user).get(url);
  if (holder && rows.parentsOf(holder).length === 0) rows.destroyBookmark(store, holder);
  else if (holder && holder !== bookmark) fail('exists');
  if (!hasKnownScheme(url)) fail('badUrl');
  if (url !== bookmark.url) bookmark.available = true;
}

/** Returns null when the edit left the bookmark in no folder, which destroys it. */
export function editBookmark(store: Store, user: string, id: number, fields: BookmarkFields): Bookmark | null {
  const bookmark = store.bookmark(id);
  const { url = bookmark.url, title = bookmark.title, description = bookmark.description, tags, folders } = fields;
  const texts = [fields.url, fields.title, fields.description];
  const stored = [bookmark.url, bookmark.title, bookmark.description];
  const isNoChange = texts.every((text) => text === undefined) || texts.every((text, at) => text === stored[at]);
  if (!tags && !folders && isNoChange) return bookmark;
  if (fields.url !== undefined) claimUrl(store, user, bookmark, url);

  let owner = bookmark.owner;
  if (folders) {
    const named = folders.flatMap((folderId) => store.findFolder(user, folderId) ?? []);
    for (const folder of named.filter((candidate) => candidate.owner !== bookmark.owner)) {
      owner = folder.owner;
      addFor(store, owner, { url, title, description, tags }, [folder]);
    }
    const current = rows.parentsOf(bookmark);
    const outOfReach = owner === user ? [] : current.filter((folder) => !isSharedWith(folder, user));
    const kept = [...outOfReach, ...named.filter((folder) => folder.owner === bookmark.owner)];
    if (kept.length === 0) {
      rows.deleteRow(store, bookmark);
      return null;
    }
    putInto(store, bookmark, kept);
    const dropped = current.filter((folder) => !kept.includes(folder));
    rows.unplace(store, bookmark, dropped);
  }
  if (tags) {
    bookmark.tags = [];
    addTags(bookmark, tags);
  }
  rows.updateRow(store, bookmark, { owner, url, title, description });
  return bookmark;
}

export function addToFolder(store: Store, bookmark: Bookmark, folder: Folder): void {
  if (folder.owner === bookmark.owner) return rows.place(store, bookmark, folder);
  const { url, title, description, tags } = bookmark;
  addFor(store, folder.owner, { url, title, description, tags }, [folder]);
}

export function clickBookmark(store: Store, bookmark: Bookmark): void {
  bookmark.clickcount += 1;
  rows.updateRow(store, bookmark, {});
}
