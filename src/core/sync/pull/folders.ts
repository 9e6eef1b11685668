import { ROOT_FOLDER, type FolderId } from '@/core/bookmark/model';
import { reserveIds } from '@/core/db/ids';
import { idsOf } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import { refreshFolders } from '@/core/library/projection';
import {
  doubtContents,
  fenced,
  readServerFolders,
  takeMark,
  writeFolders,
  type Mark,
  type ServerFolder,
} from '@/core/mirror';
import { folderTree, optional, type TreeFolder } from '@/core/nextcloud/reads';
import { forEachShare, shareRights, shareRoots, shareTitle, type ShareRights } from '@/core/nextcloud/receivedShares';
import { REMOTE_ROOT } from '@/core/nextcloud/replies';
import { folderOps } from '@/core/outbox';
import { HOUR } from '@/core/support/time';
import { isOlderThan, type Run } from './run';

export interface Tree {
  folders: TreeFolder[];
  /** From before it was asked for. */
  mark: Mark;
}

type Rights = ShareRights & { checkedAt: number };

/** By the remote id of each share's topmost folder. */
const knownRights = storedValue<Record<number, Rights>>('pull.sharePermissions', {});

const RECHECKS_PER_PULL = 20;

export async function pullFolders(run: Run): Promise<Tree> {
  const tree = { mark: await run.db.read(takeMark), folders: await folderTree(run.server) };
  await storeTree(run, tree);
  return tree;
}

/**
 * The tree has no share's rights, and may have an old name for it. New shares are asked about at once and the others
 * hourly, or when the user asks. One that was refused waits out the hour, since that counts towards throttling.
 */
export async function refreshShares(run: Run, tree: Tree, asked: boolean): Promise<void> {
  const { db, server, clock, userId } = run;
  const roots = [...shareRoots(tree.folders, userId)];
  const known = { ...(await db.read(knownRights.get)) };
  const due = roots
    .filter((id) => known[id] && ((asked && known[id].shareId) || isOlderThan(run, known[id].checkedAt, HOUR)))
    .sort((a, b) => known[a]!.checkedAt - known[b]!.checkedAt);
  const toAsk = [...roots.filter((id) => !known[id]), ...due.slice(0, RECHECKS_PER_PULL)];
  if (toAsk.length === 0) return;

  const titles = new Map<number, string>();
  await forEachShare(toAsk, async (id) => {
    const rights = await shareRights(server, id, userId);
    known[id] = { writable: known[id]?.writable ?? false, ...rights, checkedAt: clock.now() };
    const current = roots.flatMap((root) => (known[root] ? [[root, known[root]] as const] : []));
    await db.write((tx) => knownRights.set(tx, Object.fromEntries(current)));
    const title = rights?.shareId ? await optional(shareTitle(server, id)) : null;
    if (title !== null) titles.set(id, title);
    return { refused: !rights?.shareId && !rights?.writable };
  });
  await storeTree(run, tree, titles);
}

async function storeTree({ db, userId }: Run, { folders, mark }: Tree, titles?: Map<number, string>): Promise<void> {
  const roots = shareRoots(folders, userId);
  await db.write(async (tx) => {
    const written = await fenced(tx, 'folder', mark);
    const rights = rightsByFolder(folders, roots, await knownRights.get(tx));
    const stored = await readServerFolders(tx);
    const known = new Map(stored.map((folder) => [folder.remoteId, folder]));
    const storedIds = new Set(stored.map(({ id }) => id));
    // The server's folder of the same parent and title is the same folder, perhaps from a create whose reply was lost.
    const toCreate = new Map<string, FolderId[]>();
    for (const { target, op } of await folderOps(tx)) {
      if (op.kind !== 'createFolder' || storedIds.has(target!)) continue;
      const place = `${op.parentId} ${op.title}`;
      toCreate.set(place, [...(toCreate.get(place) ?? []), target!]);
    }
    const localIds = new Map([[REMOTE_ROOT, ROOT_FOLDER]]);
    const changed: ServerFolder[] = [];
    let nextId = await reserveIds(tx, folders.filter(({ id }) => !known.has(id)).length);

    for (const { id: remoteId, owner, ...remote } of folders) {
      const before = known.get(remoteId);
      const parentId = localIds.get(remote.parentId)!;
      const title = titles?.get(remoteId) ?? (roots.has(remoteId) && before?.owner ? before.title : remote.title);
      const id = before?.id ?? toCreate.get(`${parentId} ${title}`)?.shift() ?? nextId++;
      localIds.set(remoteId, id);
      const access = owner === userId ? 'own' : rights.get(remoteId)?.writable ? 'sharedWritable' : 'sharedReadOnly';
      const folder: ServerFolder = { id, remoteId, state: 'alive', owner, title, parentId, access };
      if (!written.has(remoteId) && JSON.stringify(before) !== JSON.stringify(folder)) changed.push(folder);
    }
    // Whether it is in the trash shows only there. Its bookmarks stay in view until their own absence is confirmed.
    for (const folder of stored) {
      const { state, remoteId } = folder;
      if (state === 'alive' && remoteId !== null && !localIds.has(remoteId) && !written.has(remoteId)) {
        changed.push({ ...folder, state: 'gone' });
      }
    }
    if (changed.length === 0) return;
    await writeFolders(tx, changed);
    await doubtContents(tx, idsOf(changed.filter(({ remoteId }) => known.get(remoteId)?.state === 'trashed')));
    await refreshFolders(tx);
  });
}

/** Of the shares that reach a folder, the oldest decides. */
function rightsByFolder(folders: TreeFolder[], roots: Set<number>, known: Record<number, Rights>): Map<number, Rights> {
  const rights = new Map<number, Rights>();
  // Twice, since a folder's other parents may come after it.
  for (const { id, parentId, alsoIn } of [...folders, ...folders]) {
    const [oldest] = [roots.has(id) ? known[id] : undefined, ...[parentId, ...alsoIn].map((one) => rights.get(one))]
      .filter((one) => one !== undefined)
      .sort((a, b) => (a.shareId ?? Number.MAX_VALUE) - (b.shareId ?? Number.MAX_VALUE));
    if (oldest) rights.set(id, oldest);
  }
  return rights;
}
