import type { BookmarkContent, FolderId } from '@/core/bookmark/model';

export interface TextChange {
  from: string;
  to: string;
}

export interface CreateBookmark {
  kind: 'createBookmark';
  content: BookmarkContent;
  /** If the server knows the URL, only these replace its text. The others merely fill blanks. */
  typed: ('title' | 'description')[];
  /** Seconds. Only an import knows a date, and only the server's import route can keep it. */
  addedAt?: number;
}

export interface UpdateBookmark {
  kind: 'updateBookmark';
  url?: TextChange;
  /** A fetched title applies only while the title is still `from`. */
  title?: TextChange & { fetched?: true };
  description?: TextChange;
  /** Tags are added and removed whatever their case. */
  addTags?: string[];
  removeTags?: string[];
  addFolders?: FolderId[];
  removeFolders?: FolderId[];
}

export type BookmarkOp =
  | CreateBookmark
  | UpdateBookmark
  /** To the trash. */
  | { kind: 'deleteBookmark' }
  /** Carries the content, so that it can be made again where the server no longer has it. */
  | { kind: 'restoreBookmark'; content: BookmarkContent }
  /** Out of the trash for good. Does nothing to a bookmark that is alive in some folder. */
  | { kind: 'purgeBookmark' };

export type FolderOp =
  | { kind: 'createFolder'; title: string; parentId: FolderId }
  | { kind: 'updateFolder'; title?: string; parentId?: FolderId }
  /** To the trash, with all that is in it. */
  | { kind: 'deleteFolder' }
  | { kind: 'restoreFolder' };

/** These act on every bookmark, and on every spelling of the tag that differs only in case. */
export type TagOp = { kind: 'renameTag'; from: string; to: string } | { kind: 'deleteTag'; name: string };

/** An intent, not a record: it can be applied to whatever the server holds by the time it is sent. */
export type Op = BookmarkOp | FolderOp | TagOp;

/** Why the last attempt at an op failed. */
export type OpProblem =
  | { kind: 'serverError'; status: number }
  | { kind: 'refused'; status: number; detail: string }
  | { kind: 'noPermission' }
  | { kind: 'urlTaken' }
  | { kind: 'timeout' };

export interface QueuedOp<O extends Op = Op> {
  seq: number;
  /** The local id of the bookmark or folder. Null for a `TagOp`. */
  target: number | null;
  op: O;
  /** Milliseconds. */
  createdAt: number;
  bulk: boolean;
  attempted: boolean;
  attempts: number;
  retryAt: number | null;
  parked: boolean;
  problem: OpProblem | null;
}
