import { createHash } from 'node:crypto';
import { targetOf } from './folders';
import { fail, type Bookmark, type Entry, type Folder, type Mount, type Store } from './store';
import { bookmarkItem, folderRow, type FolderRow } from './wire';

export interface FolderNode extends FolderRow {
  children?: FolderNode[];
}

interface Child {
  type: 'bookmark' | 'folder';
  id: number;
  children?: Child[];
}

const liveChildren = (folder: Folder): Entry[] => [...folder.children].filter(({ trashed }) => !trashed);

/** Only whole trees are cached, and a cached one also answers a request for fewer layers. */
function layered<Value>(store: Store, folder: Folder, key: string, layers: number, compute: () => Value): Value {
  return layers < 0 || folder.cache.has(key) ? store.cached(folder, key, compute) : compute();
}

export function folderTree(store: Store, folder: Folder, layers = -1, trashed = false): FolderNode[] {
  return layered(store, folder, `folders ${trashed}`, layers, () => {
    const own: Folder[] = [];
    const shared: Mount[] = [];
    for (const child of folder.children) {
      if (child.trashed !== trashed) continue;
      if (child.type === 'folder') own.push(child);
      else if (child.type === 'mount' && !store.isWithdrawn(child)) shared.push(child);
    }
    return [...own, ...shared].map((entry) => ({
      ...folderRow(store, folder.owner, entry),
      children: layers === 0 ? undefined : folderTree(store, targetOf(entry), layers - 1, trashed),
    }));
  });
}

/**
 * Every share in a folder comes out as the first one that is not withdrawn, so a second share is never listed.
 * Where there is none, it comes out as a folder with the id 0.
 */
export function childOrder(store: Store, folder: Folder, layers: number): Child[] {
  return layered(store, folder, 'order', layers, () => {
    const entries = liveChildren(folder);
    const [firstShared] = entries.flatMap((child) =>
      child.type === 'mount' && !store.isWithdrawn(child) ? targetOf(child) : [],
    );
    return entries.map((child): Child => {
      if (child.type === 'bookmark') return { type: 'bookmark', id: child.bookmark.id };
      const target = child.type === 'folder' ? child : firstShared;
      const below = () => (target ? childOrder(store, target, layers - 1) : []);
      return { type: 'folder', id: target?.id ?? 0, children: layers === 0 ? undefined : below() };
    });
  });
}

export function children(store: Store, folder: Folder, layers: number): object[] {
  return liveChildren(folder).flatMap((child): object[] => {
    if (child.type === 'bookmark') {
      const { tags, folders, ...row } = bookmarkItem(store, folder.owner, child.bookmark);
      return store.bookmarks.has(row.id) ? [{ ...row, type: 'bookmark' }] : [];
    }
    const target = targetOf(child);
    const below = layers === 0 ? undefined : children(store, target, layers - 1);
    return [{ type: 'folder', id: target.id, title: child.title, userId: target.owner, children: below }];
  });
}

/** Counts placements, not bookmarks, and leaves out shared folders. */
export function countPlacements(store: Store, folder: Folder): number {
  const count = (child: Entry) => {
    if (child.type === 'bookmark') return store.bookmarks.has(child.bookmark.id) ? 1 : 0;
    return child.type === 'folder' ? countPlacements(store, child) : 0;
  };
  return store.cached(folder, 'count', () => liveChildren(folder).reduce((sum, child) => sum + count(child), 0));
}

const sha256 = (value: unknown) => createHash('sha256').update(JSON.stringify(value)).digest('hex');

function hashBookmark(store: Store, bookmark: Bookmark, fields: string[]): string {
  const { folders, ...row } = bookmarkItem(store, bookmark.owner, bookmark);
  const values = new Map(Object.entries(row));
  return sha256(
    Object.fromEntries(fields.map((name) => [name, values.has(name) ? values.get(name) : fail('unsupported')])),
  );
}

/**
 * Goes by `childOrder`, so it is blind to a second share, and fails on a dead id.
 * `onBookmark` is called for each bookmark whose hash was not cached.
 */
export function hashFolder(store: Store, folder: Folder, fields: string[], onBookmark: () => void): string {
  const key = `hash ${fields}`;
  const hashChild = ({ type, id }: Child) => {
    if (type === 'folder') return hashFolder(store, store.folder(folder.owner, id), fields, onBookmark);
    const bookmark = store.bookmark(id);
    const hashes = store.switches.caches === 'off' ? {} : (bookmark.hashes ??= {});
    if (!hashes[key]) onBookmark();
    return (hashes[key] ??= hashBookmark(store, bookmark, fields));
  };
  return store.cached(folder, key, () =>
    sha256({ title: folder.parent ? folder.title : undefined, children: childOrder(store, folder, 0).map(hashChild) }),
  );
}
