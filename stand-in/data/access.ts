import type { Bookmark, Folder, Share, Store } from './store';

export type Right = 'read' | 'edit' | 'write';

export const shareOf = (folder: Folder, user: string): Share | undefined =>
  folder.shares.find(({ participant }) => participant === user);

/** The share through which the user reaches someone else's folder. */
export function shareAbove(folder: Folder | null, user: string): Share | undefined {
  return folder ? (shareOf(folder, user) ?? shareAbove(folder.parent, user)) : undefined;
}

/** As on the real server, everything is allowed on an id that does not exist. */
export function mayUseFolder(store: Store, user: string, id: number, right: Right): boolean {
  const folder = store.findFolder(user, id);
  if (!folder || folder.owner === user) return true;
  const share = shareAbove(folder, user);
  if (!share) return false;
  return right === 'read' || share.canWrite || (right === 'edit' && share.folder === folder);
}

export function mayUseBookmark(bookmark: Bookmark | undefined, user: string, right: Right): boolean {
  if (!bookmark || bookmark.owner === user) return true;
  return bookmark.placements.some(({ parent }) => {
    const share = shareAbove(parent, user);
    return share && (right === 'read' || share.canWrite);
  });
}
