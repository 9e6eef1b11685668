import { fail, isWithin, mountsOf, type Folder, type Mount, type Share, type Store } from './store';

export type Terms = Pick<Share, 'participant' | 'isGroup' | 'canWrite' | 'canShare'>;

/** The user's one mount of a folder. A group's share and their own can leave them with two, which fails. */
export function mountOf(folder: Folder, user: string): Mount | undefined {
  const mounts = mountsOf(folder).filter((mount) => mount.user === user);
  return mounts.length > 1 ? fail('ambiguous') : mounts[0];
}

/** Whether the folder, or one above it, is shared with the user. */
export const isSharedWith = (folder: Folder | null, user: string): boolean =>
  folder !== null && (mountsOf(folder).some((mount) => mount.user === user) || isSharedWith(folder.parent, user));

export const allMounts = (store: Store): Mount[] => [...store.shares.values()].flatMap(({ mounts }) => mounts);

/** Sharing such a folder back would make a loop. */
const holdsShareFrom = (store: Store, folder: Folder, user: string) =>
  allMounts(store).some((mount) => mount.share.owner === user && isWithin(mount.parent, folder));

function recipients(store: Store, folder: Folder, { participant, isGroup }: Terms): string[] {
  if (isGroup) {
    return (store.people.groups.get(participant) ?? fail('crash')).filter(
      (user) => user !== folder.owner && !isSharedWith(folder, user) && !holdsShareFrom(store, folder, user),
    );
  }
  if (participant === folder.owner) fail('oneself');
  return holdsShareFrom(store, folder, participant) ? fail('loop') : [participant];
}

/** Nothing checks that a user of that name exists. */
export function shareFolder(store: Store, folder: Folder, terms: Terms): Share {
  const isRepeat = folder.shares.some((old) => old.participant === terms.participant && old.isGroup === terms.isGroup);
  if (isRepeat && !store.isBefore('16.2')) fail('exists');
  const users = recipients(store, folder, terms);
  const id = ++store.lastId.share;
  const share: Share = { id, folder, owner: folder.owner, ...terms, createdAt: store.seconds(), mounts: [] };
  store.shares.set(id, share);
  folder.shares.push(share);
  for (const user of users) {
    const parent = store.root(user);
    const mount: Mount = { type: 'mount', share, user, title: folder.title, parent, trashed: false };
    share.mounts.push(mount);
    parent.children.add(mount);
    store.changed(parent);
  }
  return share;
}

/** Takes the folder out of the user's tree for good. Their rights stay. */
export function unmount(store: Store, mount: Mount): void {
  store.mountChanged(mount);
  mount.parent?.children.delete(mount);
  mount.parent = null;
}

export function endShare(store: Store, share: Share): void {
  for (const mount of share.mounts) unmount(store, mount);
  store.shares.delete(share.id);
  share.folder.shares = share.folder.shares.filter((other) => other !== share);
}
