import { ROOT_FOLDER, type FolderId } from '@/core/bookmark/model';
import type { FolderOp, QueuedOp } from '@/core/outbox';
import { ancestry, type FolderRow } from './placement';

/** The server's folders with the outbox applied. The result has no cycle, whatever the two sides moved. */
export function projectFolders(server: FolderRow[], queued: QueuedOp<FolderOp>[]): FolderRow[] {
  const folders = new Map(server.map((row) => [row.id, { ...row, owner: row.access === 'own' ? '' : row.owner }]));
  const subtree = (id: FolderId): FolderRow[] =>
    [...folders.values()].filter((row) => ancestry(folders, row.id).some((above) => above.id === id));
  const survivor = (id: FolderId): FolderRow | undefined => ancestry(folders, id).find((row) => row.state === 'alive');

  for (const { target, op } of queued) {
    if (target === null) continue;
    const folder = folders.get(target);
    if (op.kind === 'createFolder') {
      if (folder?.state === 'alive') continue;
      const { id: parentId, access, owner } = survivor(op.parentId) ?? { id: ROOT_FOLDER, access: 'own', owner: '' };
      folders.set(target, { id: target, title: op.title, parentId, access, owner, state: 'alive' });
    } else if (!folder) {
      continue;
    } else if (op.kind === 'updateFolder') {
      folder.title = op.title ?? folder.title;
      if (op.parentId !== undefined && !ancestry(folders, op.parentId).includes(folder)) {
        folder.parentId = survivor(op.parentId)?.id ?? ROOT_FOLDER;
      }
    } else if (op.kind === 'deleteFolder') {
      for (const row of subtree(target)) if (row.state === 'alive') row.state = 'deleting';
    } else if (op.kind === 'restoreFolder') {
      for (const row of subtree(target)) if (row.state !== 'gone') row.state = 'alive';
    }
  }

  for (const folder of folders.values()) {
    if (folder.state === 'alive' && folders.get(folder.parentId)?.state !== 'alive') {
      const parent = survivor(folder.parentId);
      folder.parentId = parent && parent !== folder ? parent.id : ROOT_FOLDER;
    }
  }
  return [...folders.values()];
}
