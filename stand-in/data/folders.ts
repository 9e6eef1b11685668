import { unplace, updateRow } from './rows';
import { allMounts, endShare, isSharedWith, mountOf, unmount } from './shares';
import { fail, isWithin, mountsOf, type Folder, type Mount, type Store } from './store';

/** What the user has in their own tree: their mount of a shared folder, or else the folder. */
export const asSeenBy = (folder: Folder, user: string): Folder | Mount =>
  (folder.owner === user ? undefined : mountOf(folder, user)) ?? folder;

export const targetOf = (entry: Folder | Mount): Folder => (entry.type === 'mount' ? entry.share.folder : entry);

/** Marks all inside it too, so restoring a folder revives what was trashed there before. */
export function setFolderTrashed(store: Store, entry: Folder | Mount, trashed: boolean): void {
  if (entry.type === 'mount') store.mountChanged(entry);
  else store.changed(entry);
  const mark = (marked: Folder | Mount) => {
    marked.trashed = trashed;
    if (marked.type === 'mount') return;
    for (const child of marked.children) {
      if (child.type === 'bookmark') child.trashed = trashed;
      // The server looks for received shares only in the folder's direct subfolders.
      else if (child.type === 'folder' || marked.parent === entry) mark(child);
    }
  };
  mark(entry);
}

export function destroyFolder(store: Store, entry: Folder | Mount): void {
  if (entry.type === 'mount') return unmount(store, entry);
  store.changed(entry);
  entry.parent?.children.delete(entry);
  for (const child of [...entry.children]) {
    if (child.type === 'bookmark') unplace(store, child.bookmark, [entry]);
    else destroyFolder(store, child);
  }
  for (const share of entry.shares) endShare(store, share);
  store.folders.delete(entry.id);
}

/** As the web app does it: a placement in a trashed folder is removed twice, which destroys a bookmark alive elsewhere. */
export function emptyTrash(store: Store, user: string): void {
  const placements = [...store.byUrl(user).values()].flatMap((bookmark) => bookmark.placements);
  for (const folder of store.folders.values()) {
    if (folder.owner === user && folder.trashed) destroyFolder(store, folder);
  }
  for (const { bookmark, parent, trashed } of placements) if (trashed) unplace(store, bookmark, [parent]);
}

/** Renaming a mount refreshes no cache, so the tree goes on showing its old title. */
export function renameFolder(store: Store, entry: Folder | Mount, title: string): void {
  if (entry.type === 'folder') {
    const followers = store.isBefore('16.2') ? [] : mountsOf(entry);
    for (const mount of followers) if (mount.title === entry.title) mount.title = title;
    store.changed(entry);
  }
  entry.title = title;
}

function handOver(store: Store, folder: Folder, owner: string) {
  folder.owner = owner;
  for (const child of folder.children) {
    if (child.type === 'bookmark') updateRow(store, child.bookmark, { owner });
    else if (child.type === 'folder') handOver(store, child, owner);
  }
}

export function moveFolder(store: Store, entry: Folder | Mount, parent: Folder): void {
  if (isWithin(parent, targetOf(entry))) fail('unsupported');
  if (entry.type === 'mount' && isSharedWith(parent, entry.share.owner)) fail('unsupported');
  if (entry.type === 'folder' && parent.owner !== entry.owner) {
    const wouldLoop = allMounts(store).some(
      ({ user, share }) => user === parent.owner && isWithin(share.folder, entry),
    );
    if (wouldLoop) fail('unsupported');
    handOver(store, entry, parent.owner);
  }
  store.changed(entry.parent);
  entry.parent?.children.delete(entry);
  entry.parent = parent;
  parent.children.add(entry);
  store.changed(parent);
}
