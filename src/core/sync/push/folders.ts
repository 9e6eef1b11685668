import type { BookmarkId } from '@/core/bookmark/model';
import { rewriteOp, targetsWithOps, type OpOf } from '@/core/outbox';
import { markChanged, refreshFolders } from '@/core/library/projection';
import { optional, trashedFolders } from '@/core/nextcloud/reads';
import { REMOTE_ROOT, type RemoteFolder } from '@/core/nextcloud/replies';
import {
  destroyFolder,
  dropCaches,
  postFolder,
  putFolder,
  trashFolder,
  untrashFolder,
  WriteRefused,
} from '@/core/nextcloud/writes';
import { idsOf } from '@/core/db/lists';
import type { Transaction } from '@/core/db/database';
import { abilities, serverFoldersByRemoteId, setFolderState, storeFolder, type ServerFolder } from '@/core/mirror';
import { Hopeless, noPermission, notFound, Superseded, type Attempt, type Result } from './attempt';
import { folderGoneNotices, placeFor, readFolder, type Place } from './places';
import { requirePermission, shareOf, writeTo } from './sharing';
import type { Tree } from './serverView';

async function refresh(tx: Transaction, bookmarkIds: BookmarkId[]): Promise<void> {
  await refreshFolders(tx);
  await markChanged(tx, bookmarkIds);
}

const stored =
  ({ target }: Attempt, folder: Omit<ServerFolder, 'id' | 'state'>): Result =>
  async (tx) =>
    refresh(tx, await storeFolder(tx, target, folder));

async function writablePlace(attempt: Attempt, id: number): Promise<Place> {
  const place = await placeFor(attempt, id);
  if (place.access === 'sharedReadOnly') throw noPermission();
  return place;
}

export async function createFolder(attempt: Attempt<OpOf<'createFolder'>>): Promise<Result> {
  const { server, view, queued } = attempt;
  const { title } = queued.op;
  const parent = await writablePlace(attempt, queued.op.parentId);
  if (parent.id !== queued.op.parentId) {
    // After a lost reply it must be looked for here, even if the parent that was meant has come back by then.
    await attempt.claim(folderGoneNotices([parent], title));
    await attempt.db.write((tx) => rewriteOp(tx, queued.seq, { ...queued.op, parentId: parent.id }));
    throw new Superseded();
  }
  // Read before the write: a read that failed after it would lose the new folder's id.
  const tree = await view.tree();
  let folder = await namesake(attempt, tree, parent, title);
  if (!folder) {
    await attempt.claim();
    folder = await writeTo(attempt, { owner: parent.owner, folders: [parent.remoteId] }, () =>
      postFolder(server, title, parent.remoteId),
    );
    tree.set(folder.id, { ...folder, alsoIn: [] });
  }
  const { id: remoteId, owner } = folder;
  return stored(attempt, { remoteId, owner, title: folder.title, parentId: parent.id, access: parent.access });
}

/** The folder that a lost reply or another device made. One that is about to be renamed or deleted is not it. */
async function namesake(
  { db, target }: Attempt,
  tree: Tree,
  parent: Place,
  title: string,
): Promise<RemoteFolder | null> {
  for (const folder of tree.values()) {
    if (folder.parentId !== parent.remoteId || folder.title !== title || folder.owner !== parent.owner) continue;
    const others = (await db.read((reader) => serverFoldersByRemoteId(reader, [folder.id]))).filter(
      ({ id }) => id !== target,
    );
    if ((await db.read((reader) => targetsWithOps(reader, idsOf(others)))).size === 0) return folder;
  }
  return null;
}

export async function updateFolder(attempt: Attempt<OpOf<'updateFolder'>>): Promise<Result> {
  const { server, view, queued, target } = attempt;
  const known = await readFolder(attempt, target);
  const folder = known?.remoteId == null ? undefined : await view.folder(known.remoteId);
  if (!known || !folder) throw notFound();

  const tree = await view.tree();
  const parent = queued.op.parentId === undefined ? undefined : await writablePlace(attempt, queued.op.parentId);
  const title = queued.op.title ?? folder.title;
  const moves = parent !== undefined && parent.remoteId !== folder.parentId;
  if (moves && isInside(tree, parent.remoteId, folder.id)) {
    throw new Hopeless({ kind: 'refused', status: 400, detail: 'Unsupported operation' });
  }
  // A share's name and place are the recipient's own. Any other folder would change hands with all that is in it.
  const owner = shareOf(tree, folder.id) === folder.id ? attempt.userId : folder.owner;
  if (moves && parent.owner !== owner) throw noPermission();

  await attempt.claim(folderGoneNotices(parent ? [parent] : [], title));
  await writeTo(attempt, { owner, folders: [folder.id] }, () =>
    putFolder(server, folder.id, { title: queued.op.title, parentId: moves ? parent.remoteId : undefined }),
  );
  return stored(attempt, { ...known, owner: folder.owner, title, parentId: parent?.id ?? known.parentId });
}

function isInside(tree: Tree, id: number, ancestor: number): boolean {
  while (id !== ancestor && id !== REMOTE_ROOT) id = tree.get(id)?.parentId ?? REMOTE_ROOT;
  return id === ancestor;
}

/** Before Bookmarks 16.2.6, the server's tree misses that a share in this folder was left or taken back. */
async function showShareChange({ server, view, userId }: Attempt, parentId: number): Promise<void> {
  const isOwn = parentId === REMOTE_ROOT || (await view.folder(parentId))?.owner === userId;
  if (isOwn) await optional(dropCaches(server, parentId));
}

export async function deleteFolder(attempt: Attempt): Promise<Result> {
  const { db, server, view, target, userId } = attempt;
  const remoteId = (await readFolder(attempt, target))?.remoteId ?? null;
  const folder = remoteId === null ? undefined : await view.folder(remoteId);
  if (folder) {
    // Without permission the server answers 200 and deletes nothing.
    const isInShare = folder.owner !== userId && shareOf(await view.tree(), folder.id) !== folder.id;
    if (isInShare) await requirePermission(attempt, [folder.id]);
    await attempt.claim();
    await trashFolder(server, folder.id);
    if (folder.owner !== userId) await showShareChange(attempt, folder.parentId);
  }
  const state = remoteId !== null && (await db.read(abilities.get)).trash ? 'trashed' : 'gone';
  return async (tx) => refresh(tx, await setFolderState(tx, target, state));
}

export async function purgeFolder(attempt: Attempt): Promise<Result> {
  const { server, view, target } = attempt;
  const remoteId = (await readFolder(attempt, target))?.remoteId ?? null;
  const inTrash = await trashedFolders(server);
  // The server destroys it even if it has been restored, so the tree is read last.
  view.forgetTree();
  const isAlive = remoteId !== null && (await view.tree()).has(remoteId);
  if (remoteId !== null && !isAlive && (inTrash?.some(({ id }) => id === remoteId) ?? true)) {
    await attempt.claim();
    await destroyFolder(server, remoteId);
  }
  return async (tx) => refresh(tx, await setFolderState(tx, target, isAlive ? 'alive' : 'gone'));
}

export async function restoreFolder(attempt: Attempt): Promise<Result> {
  const { server, view, target } = attempt;
  const known = await readFolder(attempt, target);
  if (known?.remoteId == null) throw notFound();
  const { remoteId } = known;
  let { parentId } = known;

  let folder = await view.folder(remoteId);
  if (!folder) {
    const parent = await placeFor(attempt, parentId);
    // No trash lists what was in a share, and none lists folders before Bookmarks 16.1.
    const inTrash = known.access === 'own' ? await trashedFolders(server) : null;
    if (inTrash?.some(({ id }) => id === remoteId) === false) throw notFound();
    await attempt.claim(folderGoneNotices([parent], known.title));
    // Restored inside a trashed parent, it would be in neither the tree nor the trash.
    if (parent.id !== parentId) await putFolder(server, remoteId, { parentId: parent.remoteId });
    await untrashFolder(server, remoteId).catch((error: unknown) => {
      throw error instanceof WriteRefused && error.status === 404 ? notFound() : error;
    });
    if (known.access !== 'own') await showShareChange(attempt, parent.remoteId);
    // For a share that was left for good, the server answers 200 and does nothing.
    view.forgetTree();
    folder = await view.folder(remoteId);
    if (!folder) throw notFound();
    parentId = parent.id;
  }
  const { owner } = folder;
  return async (tx) => {
    await storeFolder(tx, target, { ...known, owner, parentId });
    await refresh(tx, await setFolderState(tx, target, 'alive'));
  };
}
