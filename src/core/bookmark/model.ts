/** Local ids. They never change, are never reused and never leave the phone. */
export type BookmarkId = number;
export type FolderId = number;

/** The top level, which the server calls -1. It has no row. */
export const ROOT_FOLDER: FolderId = 0;

export type SyncState = 'synced' | 'pendingCreate' | 'pendingUpdate' | 'conflict';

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
  /** Of those of its folders that have one, which the top level has not. */
  folderTitles: string[];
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
  /** Who shared it with the user; blank for the user's own. */
  owner: string;
  /** It is the folder that was shared, and not one inside it. */
  isShareRoot: boolean;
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

export const STARRED_TAG = 'starred';
/** Until Settings names another. */
export const READ_LATER_TAG = 'read-later';

export interface Site {
  /** As in `Bookmark.site`. */
  name: string;
  count: number;
}

/** An unfiled bookmark is at the top level and in no folder. */
export const FLAGS = ['unfiled', 'untagged', 'broken', 'duplicate'] as const;
export type Flag = (typeof FLAGS)[number];

/** A bookmark must meet every part. `{}` is the whole library. */
export interface Filter {
  folderId?: FolderId;
  /** Only what is in the folder itself. For `ROOT_FOLDER` that is the unfiled bookmarks. */
  withoutSubfolders?: boolean;
  tags?: readonly string[];
  /** This site alone: its subdomains are sites of their own, with their own counts. */
  site?: string;
  flags?: readonly Flag[];
}

export const isFiltered = ({ folderId, tags, site, flags }: Filter = {}): boolean =>
  folderId !== undefined || site !== undefined || !!tags?.length || !!flags?.length;

/** `modified` and `added` are newest first, and `oldest` is `added` reversed. */
export const SORTS = ['modified', 'added', 'oldest', 'title', 'site'] as const;
/** `best` is for a search with words, and is `modified` for any other query. `shortest` is by reading time, the unknown last. */
export type Sort = (typeof SORTS)[number] | 'best' | 'shortest';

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
  /** Takes the last rows between the bounds instead of the first, for scrolling up. They still come in list order. */
  backwards?: boolean;
}

export interface Page {
  bookmarks: Bookmark[];
  /** The position of the last row, or null when there are no rows. */
  end: Cursor | null;
  /** Where a page read backwards was cut short: the position of the row before its first. */
  before?: Cursor;
  /** The limit cut the page short. */
  more: boolean;
}

/** A month of one query's results, by the phone's calendar. */
export interface Month {
  year: number;
  /** From 1 to 12. */
  month: number;
  count: number;
  /** Its bookmarks are the page with these two bounds. */
  after: Cursor;
  through: Cursor;
}

export type Notice =
  /** Both sides changed one field. The local edit won; `replaced` is the text that it overwrote. */
  /** `unsure`: the change was discarded before the server's answer was known. */
  | { kind: 'textReplaced'; title: string; field: 'url' | 'title' | 'description'; replaced: string; unsure?: true }
  /** A link went into a shared folder whose owner had it already. Their text stays; `unsent` is what the user typed. */
  | { kind: 'textKept'; title: string; field: 'title' | 'description'; unsent: string }
  /** An edit met a bookmark that had been deleted elsewhere. */
  | { kind: 'broughtBack'; title: string }
  /** A duplicate was edited elsewhere after it had been merged into another, so it was not deleted. */
  | { kind: 'copyKept'; title: string }
  /** The server dated this many imported links to the day of their upload. `title` is the latest one's. */
  | { kind: 'datesLost'; title: string; count: number }
  /** The folder that something was bound for is gone, so it went to the nearest surviving parent. */
  | { kind: 'folderGone'; title: string; folder: string };

/** Bookmarks of one link, oldest first. */
export type Copies = [Bookmark, ...Bookmark[]];
