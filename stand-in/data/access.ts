import { isWithin, type Folder, type Store } from './store';

/** `edit` changes the item itself, `write` what is inside it. */
export type Right = 'read' | 'edit' | 'write' | 'share';

const ALL: Right[] = ['read', 'edit', 'write', 'share'];

/** The oldest share that reaches the user decides, even one that they have left, and even if a newer one gives more. */
function rightsOver(store: Store, user: string, owner: string, parents: (Folder | null)[], self?: Folder): Right[] {
  if (owner === user) return ALL;
  for (const share of store.shares.values()) {
    const isTop = share.folder === self;
    if (share.owner !== owner || !(isTop || parents.some((parent) => isWithin(parent, share.folder)))) continue;
    const granted = { read: true, edit: isTop || share.canWrite, write: share.canWrite, share: share.canShare };
    for (const mount of share.mounts) {
      const passedOn = rightsOver(store, user, mount.user, [mount.parent]);
      if (passedOn.length > 0) return passedOn.filter((right) => granted[right]);
    }
  }
  return [];
}

/** As on the real server, everything is allowed on an id that does not exist. */
export function mayUseFolder(store: Store, user: string, id: number, right: Right): boolean {
  const folder = store.findFolder(user, id);
  return !folder || rightsOver(store, user, folder.owner, [folder.parent], folder).includes(right);
}

export function mayUseBookmark(store: Store, user: string, id: number, right: Right): boolean {
  const bookmark = store.bookmarks.get(id);
  if (!bookmark) return true;
  const parents = bookmark.placements.map(({ parent }) => parent);
  return rightsOver(store, user, bookmark.owner, parents).includes(right);
}
