import { shareAbove, shareOf } from './access';
import { unplace, updateRow } from './rows';
import { fail, type Folder, type Share, type Store } from './store';

/** What the user has in their own tree: their mount of a shared folder, or else the folder. */
export const asSeenBy = (folder: Folder, user: string): Folder | Share => shareOf(folder, user) ?? folder;

export const targetOf = (entry: Folder | Share): Folder => (entry.type === 'share' ? entry.folder : entry);

const isWithin = (folder: Folder | null, ancestor: Folder): boolean =>
  folder !== null && (folder === ancestor || isWithin(folder.parent, ancestor));

/** Marks all inside it too, so restoring a folder revives what was trashed there before. */
export function setFolderTrashed(store: Store, entry: Folder | Share, trashed: boolean): void {
  store.changed(entry.type === 'folder' ? entry : entry.parent);
  const mark = (marked: Folder | Share) => {
    marked.trashed = trashed;
    if (marked.type === 'share') return;
    for (const child of marked.children) {
      if (child.type === 'bookmark') child.trashed = trashed;
      else mark(child);
    }
  };
  mark(entry);
}

export function destroyFolder(store: Store, entry: Folder | Share): void {
  store.changed(entry.parent);
  entry.parent?.children.delete(entry);
  if (entry.type === 'share') {
    store.shares.delete(entry.id);
    entry.folder.shares = entry.folder.shares.filter((share) => share !== entry);
    return;
  }
  for (const child of [...entry.children, ...entry.shares]) {
    if (child.type === 'bookmark') unplace(store, child.bookmark, [entry]);
    else destroyFolder(store, child);
  }
  store.folders.delete(entry.id);
}

/** Renaming a share refreshes no cache, so the tree goes on showing its old title. */
export function renameFolder(store: Store, entry: Folder | Share, title: string): void {
  if (entry.type === 'folder') {
    for (const share of entry.shares) if (share.title === entry.title) share.title = title;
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

export function moveFolder(store: Store, entry: Folder | Share, parent: Folder): void {
  const { owner } = targetOf(entry);
  if (isWithin(parent, targetOf(entry))) fail('unsupported');
  if (entry.type === 'share' && (parent.owner === owner || shareAbove(parent, owner))) fail('unsupported');
  if (entry.type === 'folder' && parent.owner !== owner) handOver(store, entry, parent.owner);
  store.changed(entry.parent);
  entry.parent?.children.delete(entry);
  entry.parent = parent;
  parent.children.add(entry);
  store.changed(parent);
}

export function shareFolder(store: Store, folder: Folder, participant: string, canWrite: boolean): Share {
  if (participant === folder.owner || shareOf(folder, participant)) fail('unsupported');
  const parent = store.root(participant);
  const terms = { id: ++store.lastId.share, participant, canWrite, createdAt: store.seconds() };
  const share: Share = { type: 'share', ...terms, folder, title: folder.title, parent, trashed: false };
  store.shares.set(share.id, share);
  folder.shares.push(share);
  parent.children.add(share);
  store.changed(parent);
  return share;
}
