import type { FolderId } from '@/core/bookmark/model';
import type { Op, OpOf } from './ops';

/** What ops of one kind touch. The order of sending follows from this alone: see `library/waiting.ts`. */
interface Traits<O extends Op> {
  subject: 'bookmark' | 'folder' | 'tag' | 'nothing';
  /** It brings its target into being, so the later ops on that mean nothing without it. */
  creates?: true;
  deletes?: true;
  /** What it changes besides its target. */
  reach?: 'tag' | 'subtree' | 'tree';
  /** The URL that it gives its bookmark. */
  url?(op: O): string | undefined;
  /** Where it puts its target. */
  enters?(op: O): FolderId[] | undefined;
  leaves?(op: O): FolderId[] | undefined;
  addsTags?(op: O): string[] | undefined;
  removesTags?(op: O): string[] | undefined;
}

const saving: Traits<OpOf<'createBookmark' | 'restoreBookmark'>> = {
  subject: 'bookmark',
  url: (op) => op.content.url,
  enters: (op) => op.content.folderIds,
  addsTags: (op) => op.content.tags,
};

const TRAITS: { [Kind in Op['kind']]: Traits<OpOf<Kind>> } = {
  createBookmark: { ...saving, creates: true },
  restoreBookmark: saving,
  updateBookmark: {
    subject: 'bookmark',
    url: (op) => op.url?.to,
    enters: (op) => op.addFolders,
    leaves: (op) => op.removeFolders,
    addsTags: (op) => op.addTags,
    removesTags: (op) => op.removeTags,
  },
  deleteBookmark: { subject: 'bookmark', deletes: true },
  purgeBookmark: { subject: 'bookmark', deletes: true },
  createFolder: { subject: 'folder', creates: true, enters: (op) => [op.parentId] },
  updateFolder: { subject: 'folder', reach: 'tree', enters: (op) => (op.parentId === undefined ? [] : [op.parentId]) },
  deleteFolder: { subject: 'folder', deletes: true, reach: 'subtree' },
  restoreFolder: { subject: 'folder', reach: 'subtree' },
  purgeFolder: { subject: 'folder', deletes: true, reach: 'subtree' },
  renameTag: { subject: 'tag', reach: 'tag', addsTags: (op) => [op.to], removesTags: (op) => [op.from] },
  deleteTag: { subject: 'tag', reach: 'tag', removesTags: (op) => [op.name] },
  unreadable: { subject: 'nothing' },
};

export const traitsOf = (op: Op): Traits<Op> => TRAITS[op.kind] as Traits<Op>;

/** It is never sent, and nothing waits for it. */
export const isShelved = (op: Op): boolean => 'refused' in op;

export const urlOf = (op: Op): string | undefined => traitsOf(op).url?.(op);
export const foldersEntered = (op: Op): FolderId[] => traitsOf(op).enters?.(op) ?? [];
export const foldersLeft = (op: Op): FolderId[] => traitsOf(op).leaves?.(op) ?? [];
export const tagsAdded = (op: Op): string[] => traitsOf(op).addsTags?.(op) ?? [];
export const tagsRemoved = (op: Op): string[] => traitsOf(op).removesTags?.(op) ?? [];

/** An SQL list of the kinds that pass. */
export const kindsThat = (test: (traits: Traits<never>) => unknown): string =>
  `(${Object.entries(TRAITS).flatMap(([kind, traits]) => (test(traits) ? `'${kind}'` : []))})`;
