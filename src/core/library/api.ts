import type { Unsubscribe } from '@/core/ports';
import type { Topic } from '@/core/db/database';
import type {
  Bookmark,
  BookmarkContent,
  BookmarkId,
  BookmarkQuery,
  Copies,
  Folder,
  FolderId,
  Month,
  Notice,
  Page,
  PageRequest,
  Selection,
  Site,
  Tag,
} from '@/core/bookmark/model';
import type { QueuedOp } from '@/core/outbox';
import type { Shortcuts } from './shortcuts';

export interface Library {
  bookmarks: BookmarkQueries;
  tags: TagQueries;
  sites: SiteQueries;
  folders: FolderQueries;
  trash: TrashQueries;
  edit: Edits;
  pending: PendingChanges;
  notices: Notices;
  shortcuts: Shortcuts;
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): Unsubscribe;
  /** Resolves once every row shows the bulk changes made so far. */
  caughtUp(): Promise<void>;
}

export interface Totals {
  all: number;
  starred: number;
  unfiled: number;
  untagged: number;
  broken: number;
  /** Groups of copies, as `duplicateGroups` lists them. */
  duplicates: number;
  /** Bookmarks and folders, as the trash lists them. */
  trash: number;
}

export interface NearMatches {
  /** `search` is the words that found it. */
  matches: { bookmark: Bookmark; search: string }[];
  more: boolean;
}

export interface LinkToFile {
  url: string;
  /** Blank until it is known. */
  title: string;
  /** For a link that is already saved, so that it does not vote for itself. */
  id?: BookmarkId;
}

/** The likeliest first. */
export interface Suggestions {
  tags: string[];
  /** At most three that can be saved in. Never the top level. */
  folderIds: FolderId[];
}

export interface BookmarkQueries {
  get(id: BookmarkId): Promise<Bookmark | null>;
  /** In the order asked for; missing ones are left out. */
  getMany(ids: readonly BookmarkId[]): Promise<Bookmark[]>;
  /** By the duplicate rule, preferring the exact URL. */
  findByUrl(url: string): Promise<Bookmark | null>;
  page(query: BookmarkQuery, request: PageRequest): Promise<Page>;
  count(query: BookmarkQuery): Promise<number>;
  /** Changes with the topics `bookmarks` and `trash`. */
  totals(): Promise<Totals>;
  /** The months that have matches, in list order, by the date that the sort uses. None in any other order. */
  months(query: BookmarkQuery): Promise<Month[]>;
  /**
   * What the search would find with a word's singular or plural, or with its spelling corrected, best first. None of
   * them matches the query itself. Once the signal is aborted, it does no more work and rejects.
   */
  nearMatches(query: BookmarkQuery, limit: number, signal?: AbortSignal): Promise<NearMatches>;
  ids(selection: Selection): Promise<BookmarkId[]>;
  /** Tags and folders for a link, learned from those of the bookmarks most like it and of the latest. */
  suggest(link: LinkToFile): Promise<Suggestions>;
  /** Other bookmarks that share rare words of its title, address and tags, the closest first. There may be none. */
  similar(id: BookmarkId, limit: number): Promise<Bookmark[]>;
  /** The user's own bookmarks that have no folder or no tag, newest first. */
  untidy(): Promise<BookmarkId[]>;
  /** Editable bookmarks that are one link by the duplicate rule, or but for `www.` and https. Oldest first in each group. */
  duplicateGroups(limit: number): Promise<Copies[]>;
}

export interface TagQueries {
  /** Most used first. */
  list(options: { containing?: string; limit: number }): Promise<Tag[]>;
  /** At most `MAX_TAG_SUGGESTIONS` that start with the prefix, most used first. */
  suggest(prefix: string, except?: readonly string[]): Promise<Tag[]>;
  /** The tag with this name in any case. */
  find(name: string): Promise<Tag | null>;
}

export interface SiteQueries {
  /** Most used first. */
  list(options: { containing?: string; limit: number }): Promise<Site[]>;
}

export interface FolderQueries {
  /** Every live folder: each parent before its children, siblings by name. */
  tree(): Promise<Folder[]>;
  /** Folders that can be saved in, the one that was last filed in first. Never the top level. */
  recent(limit: number): Promise<FolderId[]>;
}

export interface TrashedBookmark extends BookmarkContent {
  id: BookmarkId;
}

export interface TrashQueries {
  /** Newest first. None of these is alive in any folder. */
  bookmarks(limit: number): Promise<TrashedBookmark[]>;
  /** By the duplicate rule, preferring the exact URL. It has the folders that restoring would put it in. */
  findByUrl(url: string): Promise<TrashedBookmark | null>;
  /** The user's own. The server keeps nothing of a share in their trash. */
  folders(): Promise<{ id: FolderId; title: string }[]>;
}

export interface Undoable {
  /** How many bookmarks changed. */
  changed: number;
  /** Read-only bookmarks, and those that would have crossed into or out of a shared folder. */
  skipped: number;
  /** Nothing was changed, so there is nothing to undo, and the Undo of the change before still works. */
  didNothing?: true;
  /** Resolves to false when a later undoable change has taken its place. */
  undo(): Promise<boolean>;
}

export interface ImportedLink extends Omit<BookmarkContent, 'folderIds'> {
  /** Folder names from the top level down; an empty path is the top level. */
  folderPaths: string[][];
  addedAt?: number;
  /** Only its very URL is the same link: the file has a twin of it, which stays a bookmark of its own. */
  exact?: boolean;
}

export interface Filing {
  /** Added to those that it has. */
  tags: string[];
  /** Takes the place of those that it is in. */
  folderId?: FolderId;
}

export type ImportOutcome = 'added' | 'merged' | 'unchanged';

export type EditRefusal = 'readOnly' | 'crossesShare' | 'folderInsideItself' | 'urlTaken' | 'urlInTrash';

export class EditRefused extends Error {
  constructor(readonly reason: EditRefusal) {
    super(reason);
  }
}

/** Each edit is one transaction. Fields have passed the rules in `links/` before they come here. */
export interface Edits {
  /** A link that is already saved is merged into that bookmark. A blank title becomes the URL. */
  add(content: BookmarkContent, options: { titleTyped: boolean }): Promise<BookmarkId>;
  /** Saves the difference from what the form opened with, so that a pull in between is not undone. */
  update(id: BookmarkId, opened: BookmarkContent, edited: BookmarkContent): Promise<void>;
  /** Takes a bookmark out of the trash, as `edited` has it. */
  updateTrashed(opened: TrashedBookmark, edited: BookmarkContent): Promise<void>;
  /** A page title that arrived after Save. It replaces only a title that is still the guess, or the URL. */
  supplyTitle(id: BookmarkId, title: string, guess?: string): Promise<void>;
  changeTags(selection: Selection, change: { add?: string[]; remove?: string[] }): Promise<Undoable>;
  move(selection: Selection, folderId: FolderId): Promise<Undoable>;
  /** Tags and a folder as one change, which one Undo takes back. */
  file(id: BookmarkId, filing: Filing): Promise<Undoable>;
  /**
   * Copies those that `move` would skip, and resolves to how many. Where the folder's owner has the link already, that
   * bookmark gains the folder and the tags, and text only where it has none.
   */
  copy(ids: readonly BookmarkId[], folderId: FolderId): Promise<number>;
  remove(selection: Selection): Promise<Undoable>;
  restore(ids: readonly BookmarkId[]): Promise<void>;
  purge(ids: readonly BookmarkId[]): Promise<void>;
  /** `keep` gains the others' tags and folders and this title and description; the others go to the trash. */
  mergeDuplicates(
    keep: BookmarkId,
    others: readonly BookmarkId[],
    text: { title: string; description: string },
  ): Promise<Undoable>;
  /** Merges each group as `proposeMerge` would, unless its notes won't fit. `changed` counts the copies removed. */
  mergeAllDuplicates(): Promise<Undoable>;
  /** Answers with the existing folder when the parent has one of that name. */
  createFolder(title: string, parentId: FolderId): Promise<FolderId>;
  updateFolder(id: FolderId, change: { title?: string; parentId?: FolderId }): Promise<void>;
  deleteFolder(id: FolderId): Promise<Undoable>;
  restoreFolder(id: FolderId): Promise<void>;
  /** Out of the trash for good, with all that is only in it. One that was restored elsewhere meanwhile stays. */
  purgeFolder(id: FolderId): Promise<void>;
  /** Renaming onto an existing tag merges the two. */
  renameTag(from: string, to: string): Promise<Undoable>;
  deleteTag(name: string): Promise<Undoable>;
  /** Makes the missing folders of a whole import at once, which is quicker than as its links need them. */
  importFolders(paths: readonly string[][], into?: FolderId): Promise<void>;
  /** Give it a few thousand at a time. Known links gain tags and folders, and text only where they have none. */
  importLinks(links: readonly ImportedLink[], into?: FolderId): Promise<ImportOutcome[]>;
}

export interface PendingChange extends QueuedOp {
  /** The title of its bookmark or folder, or the tag's name. */
  subject: string;
  /** It is parked, was refused, or has failed twice. */
  needsAttention: boolean;
  /** It waits for a change that needs attention. */
  blocked: boolean;
}

export interface PendingChanges {
  count(): Promise<{ total: number; parked: number }>;
  /** Those that need attention first, then in the order in which they were made. */
  list(limit: number): Promise<PendingChange[]>;
  retry(seq: number): Promise<void>;
  /** Discarding a new bookmark also discards its later edits. */
  discard(seq: number): Promise<void>;
}

export interface Notices {
  list(limit: number): Promise<(Notice & { id: number; bookmarkId: BookmarkId | null })[]>;
  dismiss(ids: readonly number[]): Promise<void>;
}
