import { addTags, hasTag, tagKey } from '@/core/bookmark/tags';
import { ROOT_FOLDER, type BookmarkContent, type FolderId } from '@/core/bookmark/model';
import type { BookmarkOp, CreateBookmark, TagOp, UpdateBookmark } from '@/core/outbox';

export interface BookmarkState {
  content: BookmarkContent;
  state: 'alive' | 'trashed' | 'gone';
}

/** What a bookmark becomes under these ops. Applying an op a second time changes nothing more. */
export function applyOps(base: BookmarkState | null, ops: readonly (BookmarkOp | TagOp)[]): BookmarkState | null {
  return ops.reduce(applyOp, base);
}

function applyOp(base: BookmarkState | null, op: BookmarkOp | TagOp): BookmarkState | null {
  if (op.kind === 'createBookmark') return { state: 'alive', content: applyCreate(base, op) };
  if (op.kind === 'restoreBookmark') {
    const folderIds = placeAlso(base, op.content.folderIds);
    return { state: 'alive', content: { ...(base ?? op).content, folderIds } };
  }
  if (!base) return op.kind === 'deleteBookmark' && op.refused ? { state: 'trashed', content: op.refused } : null;
  switch (op.kind) {
    case 'updateBookmark':
      return { state: 'alive', content: applyUpdate(base.content, op) };
    case 'deleteBookmark':
      return base.state === 'alive' ? { ...base, state: 'trashed' } : base;
    case 'purgeBookmark':
      return base.state === 'trashed' ? { ...base, state: 'gone' } : base;
    default:
      return { ...base, content: { ...base.content, tags: applyTagOp(base.content.tags, op) } };
  }
}

/** Where the link is already known, only text that the user typed replaces text. */
export function applyCreate(known: BookmarkState | null, { content, typed }: CreateBookmark): BookmarkContent {
  if (!known || known.state === 'gone') return content;
  const old = known.content;
  const text = (field: 'title' | 'description', oldIsBlank: boolean): string =>
    content[field].trim() !== '' && (oldIsBlank || typed.includes(field)) ? content[field] : old[field];
  return {
    url: old.url,
    title: text('title', old.title.trim() === '' || (old.title === old.url && content.title !== content.url)),
    description: text('description', old.description.trim() === ''),
    tags: changeTags(old.tags, content.tags, []),
    folderIds: placeAlso(known, content.folderIds),
  };
}

export function applyUpdate(content: BookmarkContent, op: UpdateBookmark): BookmarkContent {
  const kept = content.folderIds.filter((id) => !op.removeFolders?.includes(id));
  const folderIds = [...new Set([...kept, ...(op.addFolders ?? [])])];
  return {
    url: op.url?.to ?? content.url,
    title: op.title && (!op.title.fetched || op.title.from === content.title) ? op.title.to : content.title,
    description: op.description?.to ?? content.description,
    tags: changeTags(content.tags, op.addTags ?? [], op.removeTags ?? []),
    folderIds: folderIds.length > 0 ? folderIds : [ROOT_FOLDER],
  };
}

function applyTagOp(tags: string[], op: TagOp): string[] {
  const name = op.kind === 'renameTag' ? op.from : op.name;
  if (!hasTag(tags, name)) return tags;
  return changeTags(tags, op.kind === 'renameTag' ? [op.to] : [], [name]);
}

export function changeTags(tags: readonly string[], add: readonly string[], remove: readonly string[]): string[] {
  const removed = new Set(remove.map(tagKey));
  return addTags(
    tags.filter((tag) => !removed.has(tagKey(tag))),
    add,
  );
}

/** The top level is where a link goes when no folder is chosen, so it adds nothing to a link that is filed. */
function placeAlso(known: BookmarkState | null, folderIds: FolderId[]): FolderId[] {
  if (known?.state !== 'alive') return folderIds;
  return [...new Set([...known.content.folderIds, ...folderIds.filter((id) => id !== ROOT_FOLDER)])];
}
