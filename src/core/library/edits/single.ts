import { uniqueTags } from '@/core/bookmark/tags';
import { MAX_TEXT_BYTES, shortenToBytes } from '@/core/text/text';
import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { EditRefused } from '../api';
import { applyCreate } from '../applyOps';
import { reserveIds } from '@/core/db/ids';
import { ROOT_FOLDER, type BookmarkContent, type BookmarkId } from '@/core/bookmark/model';
import { addNotice } from '../notices';
import type { CreateBookmark, QueuedOp, UpdateBookmark } from '@/core/outbox/ops';
import { IS_TAG_OP, readOps } from '@/core/outbox/outbox';
import { refreshBookmarks } from '../projection';
import { readBookmarks, readByUrl } from '../queries/bookmarkRows';
import { coalesce, difference } from './difference';
import { appendOps, destination, spelledAsKnown, type Editing } from './editing';

const fallbackTitle = (url: string): string => shortenToBytes(url, MAX_TEXT_BYTES);

export const completed = ({ url, title, description, tags, folderIds }: BookmarkContent): BookmarkContent => ({
  url,
  title: title.trim() === '' ? fallbackTitle(url) : title,
  description,
  tags: uniqueTags(tags),
  folderIds: folderIds.length > 0 ? folderIds : [ROOT_FOLDER],
});

export async function addBookmark(editing: Editing, draft: BookmarkContent, titleTyped: boolean): Promise<BookmarkId> {
  const { tx } = editing;
  const { folderIds, owner } = await destination(tx, draft.folderIds);
  const tags = await spelledAsKnown(tx, draft.tags);
  const typed = (['title', 'description'] as const).filter(
    (field) => draft[field].trim() !== '' && (titleTyped || field !== 'title'),
  );
  const op: CreateBookmark = { kind: 'createBookmark', content: completed({ ...draft, folderIds, tags }), typed };

  await refreshBookmarks(tx, await staleAmong(tx, await readByUrl(tx, draft.url)));
  const known = (await readByUrl(tx, draft.url)).find((match) => match.owner === owner && !match.readOnly);
  const id = known?.id ?? (await reserveIds(tx, 1));
  if (known) await queueUpdate(editing, id, difference(known, applyCreate({ content: known, state: 'alive' }, op)));
  else await appendOps(editing, [{ target: id, op }]);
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

  await refreshBookmarks(tx, await staleAmong(tx, [{ id }]));
  const [current] = await tx.all<{ owner: string; readOnly: number }>(
    'SELECT owner, read_only AS readOnly FROM bookmarks WHERE id = ?',
    [id],
  );
  if (current?.readOnly) throw new EditRefused('readOnly');
  if (op.addTags) op.addTags = await spelledAsKnown(tx, op.addTags);
  if (op.addFolders) {
    const { folderIds, owner } = await destination(tx, op.addFolders);
    if (current && owner !== current.owner) throw new EditRefused('crossesShare');
    op.addFolders = folderIds;
  }
  if (op.url && (await readByUrl(tx, edited.url)).some((other) => other.id !== id && other.url === edited.url)) {
    throw new EditRefused('urlTaken');
  }
  if (!current) await bringBack(editing, id, opened);
  await queueUpdate(editing, id, op);
  await refreshBookmarks(tx, [id]);
}

/** It was deleted while its form was open. */
async function bringBack(editing: Editing, id: BookmarkId, opened: BookmarkContent): Promise<void> {
  const { folderIds } = await destination(editing.tx, opened.folderIds);
  const content = { ...completed(opened), title: opened.title, folderIds };
  await appendOps(editing, [{ target: id, op: { kind: 'restoreBookmark', content } }]);
  await addNotice(editing.tx, id, { kind: 'broughtBack', title: opened.title });
}

export async function supplyTitle(editing: Editing, id: BookmarkId, title: string): Promise<void> {
  const { tx } = editing;
  const [current] = await readBookmarks(tx, [id]);
  if (!current || current.readOnly || current.title !== fallbackTitle(current.url)) return;
  await queueUpdate(editing, id, { kind: 'updateBookmark', title: { from: current.title, to: title, fetched: true } });
  await refreshBookmarks(tx, [id]);
}

async function staleAmong(tx: Transaction, rows: { id: BookmarkId }[]): Promise<BookmarkId[]> {
  const stale = await tx.all<{ id: BookmarkId }>(`SELECT id FROM stale_bookmarks WHERE id ${IN_LIST}`, [
    JSON.stringify(idsOf(rows)),
  ]);
  return idsOf(stale);
}

/** Joins the bookmark's last op if that was never sent, or is parked and so waits for exactly such a correction. */
async function queueUpdate(editing: Editing, id: BookmarkId, op: UpdateBookmark | null): Promise<void> {
  if (!op) return;
  const { tx } = editing;
  const [last] = await readOps(tx, 'target = ? ORDER BY seq DESC LIMIT 1', [id]);
  if (last && (last.op.kind === 'createBookmark' || last.op.kind === 'updateBookmark')) {
    const wasRefused = last.parked && last.problem?.kind !== 'timeout' && last.problem?.kind !== 'serverError';
    const [barrier] = await tx.all(
      `SELECT 1 FROM outbox WHERE (${IS_TAG_OP} OR kind IN ('deleteFolder', 'restoreFolder')) AND seq > ?`,
      [last.seq],
    );
    // A create can only add. Once a pull has found its link on the server, there is more that an edit can take away.
    const [met] =
      last.op.kind === 'createBookmark' ? await tx.all('SELECT 1 FROM server_bookmarks WHERE id = ?', [id]) : [];
    // Moved back in the queue, a change of link would come after the op that takes the link that it frees.
    const staysPut = last.attempted || last.bulk || met || 'url' in last.op;
    if (!barrier && (wasRefused || !staysPut)) return replaceOp(editing, last, coalesce(last.op, op));
  }
  await appendOps(editing, [{ target: id, op }]);
}

/** Under a new number, so that it follows any folder that it now needs, and a push that has read the old one lets go. */
async function replaceOp(editing: Editing, old: QueuedOp, op: CreateBookmark | UpdateBookmark): Promise<void> {
  await editing.tx.run('DELETE FROM outbox WHERE seq = ?', [old.seq]);
  await appendOps(editing, [{ target: old.target, op }]);
  if (old.attempted) await editing.tx.run('UPDATE outbox SET attempted = 1 WHERE target = ?', [old.target]);
}
