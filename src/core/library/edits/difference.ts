import { hasTag, uniqueTags } from '@/core/bookmark/tags';
import { applyUpdate, changeTags } from '../applyOps';
import type { BookmarkContent } from '@/core/bookmark/model';
import type { CreateBookmark, UpdateBookmark } from '@/core/outbox';

export const TEXT_FIELDS = ['url', 'title', 'description'] as const;

const without = <T>(items: readonly T[] = [], unwanted: readonly T[] = []): T[] =>
  items.filter((item) => !unwanted.includes(item));

/** Without its empty parts, or null if it has no others. */
export function tidied(op: UpdateBookmark): UpdateBookmark | null {
  const parts = Object.entries(op).filter(([, part]) => (Array.isArray(part) ? part.length > 0 : part !== undefined));
  return parts.length > 1 ? (Object.fromEntries(parts) as UpdateBookmark) : null;
}

/** The op that turns one content into the other, or null when they are the same. */
export function difference(before: BookmarkContent, after: BookmarkContent): UpdateBookmark | null {
  const text: UpdateBookmark = { kind: 'updateBookmark' };
  for (const field of TEXT_FIELDS) {
    if (before[field] !== after[field]) text[field] = { from: before[field], to: after[field] };
  }
  // A new spelling of a tag takes the old one's place, unless the old one is still there beside it.
  const newTags = without(after.tags, before.tags);
  const removeTags = without(before.tags, after.tags).filter((tag) => !hasTag(without(after.tags, newTags), tag));
  return tidied({
    ...text,
    addTags: uniqueTags(newTags).filter((tag) => !hasTag(before.tags, tag) || hasTag(removeTags, tag)),
    removeTags,
    addFolders: without(after.folderIds, before.folderIds),
    removeFolders: without(before.folderIds, after.folderIds),
  });
}

const typedIn = (op: UpdateBookmark, field: 'title' | 'description'): boolean =>
  op[field] !== undefined && !(field === 'title' && op.title?.fetched);

/** One op that does what the two do in turn. */
export function coalesce(first: CreateBookmark | UpdateBookmark, second: UpdateBookmark): typeof first {
  if (first.kind === 'createBookmark') {
    const typed = (['title', 'description'] as const).filter(
      (field) => first.typed.includes(field) || typedIn(second, field),
    );
    return { ...first, content: applyUpdate(first.content, second), typed };
  }
  const text: UpdateBookmark = { kind: 'updateBookmark' };
  for (const field of TEXT_FIELDS) {
    const from = (first[field] ?? second[field])?.from;
    const to = (second[field] ?? first[field])?.to;
    if (from !== undefined && to !== undefined) text[field] = { from, to };
  }
  if (text.title && !typedIn(first, 'title') && !typedIn(second, 'title')) text.title.fetched = true;
  const both = tidied({
    ...text,
    addTags: changeTags(first.addTags ?? [], second.addTags ?? [], second.removeTags ?? []),
    removeTags: without(changeTags(first.removeTags ?? [], second.removeTags ?? [], []), second.addTags),
    addFolders: [
      ...without(without(first.addFolders, second.removeFolders), second.addFolders),
      ...(second.addFolders ?? []),
    ],
    removeFolders: [
      ...without(without(first.removeFolders, second.addFolders), second.removeFolders),
      ...(second.removeFolders ?? []),
    ],
  });
  return both ?? text;
}
