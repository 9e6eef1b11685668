/** Local ids. They never change, are never reused and never leave the phone. */
export type BookmarkId = number;
export type FolderId = number;

/** The top level, which the server calls -1. It has no row. */
export const ROOT_FOLDER: FolderId = 0;

export type SyncState = 'synced' | 'pendingCreate' | 'pendingUpdate' | 'pendingDelete' | 'conflict';

/** The part of a bookmark that a user edits. */
export interface BookmarkContent {
  url: string;
  /** May be blank when another client stored it so. */
  title: string;
  description: string;
  tags: string[];
  /** Never empty: the top level is `[ROOT_FOLDER]`. */
  folderIds: FolderId[];
}

export interface Bookmark extends BookmarkContent {
  id: BookmarkId;
  /** The host without `www.`, or blank for a link that has none. */
  site: string;
  /** Seconds since 1970. */
  addedAt: number;
  modifiedAt: number;
  /** The server's crawler found the link dead. */
  broken: boolean;
  /** It is only in read-only shared folders. */
  readOnly: boolean;
  syncState: SyncState;
}

export type FolderAccess = 'own' | 'sharedWritable' | 'sharedReadOnly';

export interface Folder {
  id: FolderId;
  title: string;
  parentId: FolderId;
  access: FolderAccess;
  /** 0 for a folder at the top level. */
  depth: number;
  /** Bookmarks in this folder and its subfolders. */
  count: number;
}

/** Names that differ only in case are one tag. */
export interface Tag {
  name: string;
  count: number;
}

export const MAX_TAG_SUGGESTIONS = 8;

export type Filter = { type: 'none' } | { type: 'tag'; name: string } | { type: 'folder'; id: FolderId };

export type Sort = 'modified' | 'added' | 'title' | 'site';

export interface BookmarkQuery {
  /** As typed, operators included. */
  search?: string;
  filter?: Filter;
  sort?: Sort;
}

/** Picked bookmarks, or all that match a query except some. */
export type Selection = { ids: readonly BookmarkId[] } | { query: BookmarkQuery; except?: readonly BookmarkId[] };

/** A position in one query's results. It stays valid when rows change. */
export type Cursor = readonly (string | number)[];

export interface PageRequest {
  after?: Cursor;
  /** Stop at this position, inclusive: reads a page again without overlapping the next one. */
  through?: Cursor;
  limit: number;
}

export interface Page {
  bookmarks: Bookmark[];
  /** The position of the last row, or null when there are no rows. */
  end: Cursor | null;
  /** The limit cut the page short. */
  more: boolean;
}

export type Notice =
  /** Both sides changed one field. The local edit won; `replaced` is the text that it overwrote. */
  | { kind: 'textReplaced'; title: string; field: 'url' | 'title' | 'description'; replaced: string }
  /** An edit met a bookmark that had been deleted elsewhere. */
  | { kind: 'broughtBack'; title: string }
  /** The folder that something was bound for is gone, so it went to the nearest surviving parent. */
  | { kind: 'folderGone'; title: string; folder: string };

/** Bookmarks of one link, oldest first. */
export type Copies = [Bookmark, ...Bookmark[]];
