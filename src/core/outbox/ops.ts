import * as v from 'valibot';

// Users update with changes still unsent, so an op that was once valid stays valid, and keeps its meaning.

const Names = v.array(v.string());
const Ids = v.array(v.number());
const Content = v.object({ url: v.string(), title: v.string(), description: v.string(), tags: Names, folderIds: Ids });
const TextChange = v.object({ from: v.string(), to: v.string() });

const op = <const Kind extends string, Fields extends v.ObjectEntries>(kind: Kind, fields: Fields) =>
  v.object({ kind: v.literal(kind), ...fields });

export const StoredOp = v.variant('kind', [
  op('createBookmark', {
    content: Content,
    /** If the server knows the URL, only these replace its text. The others merely fill blanks. */
    typed: v.array(v.picklist(['title', 'description'])),
    /** Seconds. Only an import knows a date, and only the server's import route can keep it. */
    addedAt: v.optional(v.number()),
  }),
  op('updateBookmark', {
    url: v.optional(TextChange),
    /** A title that the user did not type applies only while the title is still `from`. */
    title: v.optional(v.object({ ...TextChange.entries, fetched: v.optional(v.literal(true)) })),
    description: v.optional(TextChange),
    /** Tags are removed whatever their case, and then added. */
    addTags: v.optional(Names),
    removeTags: v.optional(Names),
    addFolders: v.optional(Ids),
    removeFolders: v.optional(Ids),
  }),
  /** To the trash. */
  op('deleteBookmark', {
    /** A duplicate, as it was when it was merged into another. If it has gained anything since, it stays. */
    mergedAs: v.optional(Content),
    /** A new link that the server refused. This op is never sent: it keeps the link in the phone's trash. */
    refused: v.optional(Content),
  }),
  /** Carries the content, so that it can be made again where the server no longer has it. */
  op('restoreBookmark', { content: Content }),
  /** Out of the trash for good. Does nothing to a bookmark that is alive in some folder. */
  op('purgeBookmark', {}),

  op('createFolder', { title: v.string(), parentId: v.number() }),
  op('updateFolder', { title: v.optional(v.string()), parentId: v.optional(v.number()) }),
  /** To the trash, with all that is in it. */
  op('deleteFolder', {}),
  op('restoreFolder', {}),
  /** Out of the trash for good. Does nothing to a folder that is alive. */
  op('purgeFolder', {}),

  // These act on every bookmark, and on every spelling of the tag that differs only in case.
  op('renameTag', { from: v.string(), to: v.string() }),
  op('deleteTag', { name: v.string() }),
]);

/** An intent, not a record: it can be applied to whatever the server holds by the time it is sent. */
export type Op =
  | v.InferOutput<typeof StoredOp>
  /** Stands for a stored op that makes no sense. It changes nothing, and is shown until the user discards it. */
  | { kind: 'unreadable'; text: string };

export type OpOf<Kind extends Op['kind']> = Extract<Op, { kind: Kind }>;
export type TextChange = v.InferOutput<typeof TextChange>;
export type CreateBookmark = OpOf<'createBookmark'>;
export type UpdateBookmark = OpOf<'updateBookmark'>;
export type BookmarkOp = Extract<Op, { kind: `${string}Bookmark` }>;
export type FolderOp = Extract<Op, { kind: `${string}Folder` }>;
export type TagOp = Extract<Op, { kind: `${string}Tag` }>;

export const StoredProblem = v.variant('kind', [
  op('serverError', { status: v.number() }),
  op('refused', { status: v.number(), detail: v.string() }),
  /** Other requests get through, but something in front of the server stops this one. Null if it gave no answer. */
  op('blocked', { status: v.nullable(v.number()) }),
  op('noPermission', {}),
  op('urlTaken', {}),
  op('urlInTrash', {}),
  op('timeout', {}),
  op('unreadable', {}),
]);

/** Why the last attempt at an op failed. */
export type OpProblem = v.InferOutput<typeof StoredProblem>;

export interface NewOp {
  /** The local id of the bookmark or folder; the two never collide. Null for a `TagOp`. */
  target: number | null;
  op: Op;
}

export interface QueuedOp<O extends Op = Op> extends NewOp {
  seq: number;
  op: O;
  /** Milliseconds. */
  createdAt: number;
  /** Part of an import or a bulk change, which single edits overtake. */
  bulk: boolean;
  /** The server may have it already. */
  attempted: boolean;
  attempts: number;
  retryAt: number | null;
  /** It waits for the user to retry, correct or discard it. */
  parked: boolean;
  problem: OpProblem | null;
  /** An earlier op, on another card that the server has shown to be the same bookmark. It may have left since. */
  waitsFor: number | null;
}

export const targetsOf = (ops: readonly NewOp[]): number[] => ops.flatMap(({ target }) => target ?? []);
