import type { Transaction } from '@/core/db/database';
import { EditRefused } from '../api';
import { reserveIds } from '@/core/db/ids';
import { folderLabel } from '../labels';
import { ROOT_FOLDER, type FolderId } from '@/core/bookmark/model';
import { appendOps, appendWithInverse, type FolderOp } from '@/core/outbox';
import { refreshFolders } from '../projection';
import { readLineage, type FolderRow } from '../projection/placement';
import { labelCount } from '../queries/totals';
import { destination, type Change, type Editing } from './editing';

async function queue(editing: Editing, target: FolderId, op: FolderOp): Promise<void> {
  await appendOps(editing.tx, [{ target, op }], editing);
  await refreshFolders(editing.tx);
}

async function writableFolder(tx: Transaction, id: FolderId): Promise<FolderRow | undefined> {
  const folder = (await readLineage(tx, [id])).get(id);
  if (folder?.access === 'sharedReadOnly') throw new EditRefused('readOnly');
  return folder;
}

export async function createFolder(editing: Editing, title: string, chosenParent: FolderId): Promise<FolderId> {
  const { tx } = editing;
  const [parentId = ROOT_FOLDER] = (await destination(tx, [chosenParent])).folderIds;
  const [existing] = await tx.all<{ id: FolderId }>(
    `SELECT id FROM folders WHERE parent_id = ? AND title = ? AND state = 'alive' AND access <> 'sharedReadOnly'`,
    [parentId, title],
  );
  if (existing) return existing.id;
  const id = await reserveIds(tx, 1);
  await queue(editing, id, { kind: 'createFolder', title, parentId });
  return id;
}

export async function updateFolder(
  editing: Editing,
  id: FolderId,
  change: { title?: string; parentId?: FolderId },
): Promise<void> {
  const { tx } = editing;
  const folder = await writableFolder(tx, id);
  if (!folder) return;
  const op: FolderOp = { kind: 'updateFolder' };
  if (change.title !== undefined && change.title !== folder.title) op.title = change.title;
  if (change.parentId !== undefined && change.parentId !== folder.parentId) {
    if ((await readLineage(tx, [change.parentId])).has(id)) throw new EditRefused('folderInsideItself');
    const { folderIds, owner } = await destination(tx, [change.parentId]);
    if (owner !== folder.owner) throw new EditRefused('crossesShare');
    op.parentId = folderIds[0];
  }
  if (Object.keys(op).length > 1) await queue(editing, id, op);
}

/** The server restores all that a folder ever held, so what was in the trash before it must be put back there. */
const BACK_AS_IT_WAS = `
  WITH RECURSIVE inside (id, state) AS (
    SELECT ?1, 'alive' UNION SELECT f.id, f.state FROM inside JOIN folders f ON f.parent_id = inside.id
    WHERE inside.state = 'alive')
  SELECT ?1, json_object('kind', 'restoreFolder')
  UNION ALL SELECT id, json_object('kind', 'deleteFolder') FROM inside WHERE state IN ('deleting', 'trashed')
  UNION ALL SELECT id, json_object('kind', 'deleteBookmark') FROM trash WHERE EXISTS (
    SELECT 1 FROM json_each(content, '$.folderIds') WHERE value IN (SELECT id FROM inside WHERE state = 'alive'))`;

export async function deleteFolder(editing: Editing, id: FolderId): Promise<Change> {
  const { tx } = editing;
  const lineage = await readLineage(tx, [id]);
  const folder = lineage.get(id);
  if (folder?.state !== 'alive') return { changed: 0, skipped: 0 };
  // Deleting a share itself is leaving it, which takes no right.
  if ((lineage.get(folder.parentId)?.access ?? 'own') !== 'own') await writableFolder(tx, id);
  const changed = await labelCount(tx, folderLabel(id));
  const inverse = { sql: BACK_AS_IT_WAS, params: [id] };
  await appendWithInverse(tx, { target: id, op: { kind: 'deleteFolder' } }, inverse, editing.now);
  await refreshFolders(tx);
  return { changed, skipped: 0 };
}

/** Only the user's own: the server would destroy a folder in a share for its owner too. */
export async function purgeFolder(editing: Editing, id: FolderId): Promise<void> {
  const folder = (await readLineage(editing.tx, [id])).get(id);
  if (folder?.state !== 'deleting' && folder?.state !== 'trashed') return;
  if (folder.access !== 'own') throw new EditRefused('readOnly');
  await queue(editing, id, { kind: 'purgeFolder' });
  editing.tx.touch('trash');
}

export const restoreFolder = (editing: Editing, id: FolderId): Promise<void> =>
  queue(editing, id, { kind: 'restoreFolder' });
