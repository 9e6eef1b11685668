import { reserveIds } from '@/core/db/ids';
import { ROOT_FOLDER, type FolderId } from '@/core/bookmark/model';
import { refreshFolders } from '@/core/library/projection';
import { folderTree } from '@/core/nextcloud/reads';
import { REMOTE_ROOT } from '@/core/nextcloud/replies';
import type { Reader } from '@/core/db/database';
import { fenced, takeMark } from '@/core/mirror';
import { writeFolders } from '@/core/mirror';
import { readServerFolders, type ServerFolder } from '@/core/mirror';
import type { PullContext } from './run';
import { accessOf } from './shares';

/** Stores the server's tree, and returns the remote ids of the folders in it. */
export async function pullFolders(context: PullContext): Promise<Set<number>> {
  const mark = await context.db.read(takeMark);
  const tree = await folderTree(context.server);
  const access = await accessOf(context, tree);
  const inTree = new Set([REMOTE_ROOT, ...tree.map((folder) => folder.id)]);

  await context.db.write(async (tx) => {
    const written = await fenced(tx, 'folder', mark);
    const stored = await readServerFolders(tx);
    const known = new Map(stored.map((folder) => [folder.remoteId, folder]));
    const waiting = await foldersToCreate(tx);
    const localIds = new Map([[REMOTE_ROOT, ROOT_FOLDER]]);
    const changed: ServerFolder[] = [];
    const newCount = tree.filter((folder) => !known.has(folder.id)).length;
    let nextId = newCount > 0 ? await reserveIds(tx, newCount) : 0;

    for (const { id: remoteId, owner, title, parentId: remoteParent } of tree) {
      const before = known.get(remoteId);
      const parentId = localIds.get(remoteParent)!;
      const id = before?.id ?? waiting.get(`${parentId} ${title}`)?.shift() ?? nextId++;
      localIds.set(remoteId, id);
      const folder: ServerFolder = {
        id,
        remoteId,
        state: 'alive',
        owner,
        title,
        parentId,
        access: access.get(remoteId)!,
      };
      if (!written.has(remoteId) && JSON.stringify(before) !== JSON.stringify(folder)) changed.push(folder);
    }
    // Whether it is in the trash shows only there. Its bookmarks stay in view until their own absence is confirmed.
    for (const folder of stored) {
      const { state, remoteId } = folder;
      if (state === 'alive' && remoteId !== null && !inTree.has(remoteId) && !written.has(remoteId)) {
        changed.push({ ...folder, state: 'gone' });
      }
    }
    if (changed.length === 0) return;
    await writeFolders(tx, changed);
    await refreshFolders(tx);
  });
  return inTree;
}

/** By parent and title. The server's folder of that name is the same folder, perhaps from a create whose reply was lost. */
async function foldersToCreate(db: Reader): Promise<Map<string, FolderId[]>> {
  const rows = await db.all<{ place: string; ids: string }>(
    `SELECT (op ->> 'parentId') || ' ' || (op ->> 'title') AS place, json_group_array(target) AS ids FROM outbox
     WHERE kind = 'createFolder' AND target NOT IN (SELECT id FROM server_folders) GROUP BY place`,
  );
  return new Map(rows.map((row) => [row.place, JSON.parse(row.ids)]));
}
