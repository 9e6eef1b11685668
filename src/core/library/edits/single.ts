import { hasTag, uniqueTags } from '@/core/bookmark/tags';
import { MAX_TEXT_BYTES, shortenToBytes } from '@/core/text/text';
import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { EditRefused, type TrashedBookmark } from '../api';
import { applyCreate } from '../applyOps';
import { reserveIds } from '@/core/db/ids';
import { ROOT_FOLDER, type BookmarkContent, type BookmarkId } from '@/core/bookmark/model';
import { addNotices } from '../notices';
import { appendOps, hasBacklog, type CreateBookmark, type TextChange } from '@/core/outbox';
import { duplicateKey } from '@/core/links/duplicateKey';
import { refreshBookmarks } from '../projection';
import { readBookmarks, readByUrl } from '../queries/bookmarkRows';
import { readTrashedByUrl } from '../queries/trash';
import { difference } from './difference';
import { destination, neverSent, spelledAsKnown, type Editing } from './editing';
import { queueUpdate } from './queueUpdate';

const fallbackTitle = (url: string): string => shortenToBytes(url, MAX_TEXT_BYTES);

export const completed = ({ url, title, description, tags, folderIds }: BookmarkContent): BookmarkContent => ({
  url,
  title: title.trim() === '' ? fallbackTitle(url) : title,
  description,
  tags: uniqueTags(tags),
  folderIds: folderIds.length > 0 ? folderIds : [ROOT_FOLDER],
});

/** Only the texts that were `entered` replace those of a bookmark that has the link. */
export async function addBookmark(
  editing: Editing,
  draft: BookmarkContent,
  entered: CreateBookmark['typed'],
): Promise<BookmarkId> {
  const { tx } = editing;
  const { folderIds, owner } = await destination(tx, draft.folderIds);
  const tags = await spelledAsKnown(tx, draft.tags);
  const typed = entered.filter((field) => draft[field].trim() !== '');
  const op: CreateBookmark = { kind: 'createBookmark', content: completed({ ...draft, folderIds, tags }), typed };

  await refreshBookmarks(tx, await staleAmong(tx, await readByUrl(tx, draft.url)));
  const known = (await readByUrl(tx, draft.url)).find((match) => match.owner === owner && !match.readOnly);
  const id = known?.id ?? (await reserveIds(tx, 1));
  // In bulk, new links share a request instead of taking three each.
  const bulk = editing.bulk || (await hasBacklog(tx));
  if (known) await queueUpdate(editing, id, difference(known, applyCreate({ content: known, state: 'alive' }, op)));
  else await appendOps(tx, [{ target: id, op }], { ...editing, bulk });
  await refreshBookmarks(tx, [id]);
  return id;
}

export async function updateBookmark(
  editing: Editing,
  id: BookmarkId,
  opened: BookmarkContent,
  edited: BookmarkContent,
): Promise<void> {
  const { tx } = editing;
  // A blank title that another client stored is left alone.
  const title = edited.title === opened.title ? opened.title : completed(edited).title;
  const op = difference(opened, { ...completed(edited), title });
  if (!op) return;
  if (op.url && !op.title && title === fallbackTitle(opened.url)) {
    op.title = { from: title, to: fallbackTitle(edited.url), fetched: true };
  }

  await refreshBookmarks(tx, await staleAmong(tx, [{ id }]));
  const [current] = await tx.all<{ owner: string; readOnly: number }>(
    'SELECT owner, read_only AS readOnly FROM bookmarks WHERE id = ?',
    [id],
  );
  if (current?.readOnly) throw new EditRefused('readOnly');
  if (op.addTags) {
    const known = await spelledAsKnown(tx, op.addTags);
    op.addTags = op.addTags.map((tag, at) => (hasTag(opened.tags, tag) ? tag : known[at]!));
  }
  if (op.addFolders) {
    const { folderIds, owner } = await destination(tx, op.addFolders);
    if (current && owner !== current.owner && (await neverSent(editing, [id])).length === 0)
      throw new EditRefused('crossesShare');
    op.addFolders = folderIds;
  }
  if (op.url) await requireFreeUrl(tx, id, op.url, current?.owner ?? '');
  if (!current) {
    // It was deleted while its form was open.
    await restore(editing, id, opened);
    await addNotices(tx, id, [{ kind: 'broughtBack', title: opened.title }]);
  }
  await queueUpdate(editing, id, op);
  await refreshBookmarks(tx, [id]);
}

async function requireFreeUrl(tx: Transaction, id: BookmarkId, url: TextChange, owner: string): Promise<void> {
  // Copies that are duplicates already may still be tidied.
  const isNewLink = duplicateKey(url.from) !== duplicateKey(url.to);
  const others = (await readByUrl(tx, url.to)).filter((other) => other.id !== id);
  if (others.some((other) => other.url === url.to || (isNewLink && other.owner === owner))) {
    throw new EditRefused('urlTaken');
  }
  // The server would destroy that one.
  const trashed = await readTrashedByUrl(tx, url.to);
  if (trashed?.url === url.to && trashed.id !== id) throw new EditRefused('urlInTrash');
}

async function restore(editing: Editing, id: BookmarkId, was: BookmarkContent): Promise<void> {
  const { folderIds } = await destination(editing.tx, was.folderIds);
  const content = { ...completed(was), title: was.title, folderIds };
  await appendOps(editing.tx, [{ target: id, op: { kind: 'restoreBookmark', content } }], editing);
}

export async function updateTrashed(editing: Editing, opened: TrashedBookmark, edited: BookmarkContent): Promise<void> {
  const { folderIds } = completed(edited);
  await restore(editing, opened.id, { ...opened, folderIds });
  await refreshBookmarks(editing.tx, [opened.id]);
  await updateBookmark(editing, opened.id, { ...opened, folderIds }, edited);
}

export async function supplyTitle(editing: Editing, id: BookmarkId, title: string, guess = ''): Promise<void> {
  const { tx } = editing;
  const [current] = await readBookmarks(tx, [id]);
  if (!current || current.readOnly || current.title !== (guess || fallbackTitle(current.url))) return;
  if (title === current.title) return;
  await queueUpdate(editing, id, { kind: 'updateBookmark', title: { from: current.title, to: title, fetched: true } });
  await refreshBookmarks(tx, [id]);
}

async function staleAmong(tx: Transaction, rows: { id: BookmarkId }[]): Promise<BookmarkId[]> {
  const stale = await tx.all<{ id: BookmarkId }>(`SELECT id FROM stale_bookmarks WHERE id ${IN_LIST}`, [
    JSON.stringify(idsOf(rows)),
  ]);
  return idsOf(stale);
}
