import { createHash } from 'node:crypto';
import { targetOf } from './folders';
import { fail, type Entry, type Folder, type Share, type Store } from './store';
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
    const shared: Share[] = [];
    for (const child of folder.children) {
      if (child.trashed !== trashed) continue;
      if (child.type === 'folder') own.push(child);
      else if (child.type === 'share' && !child.folder.trashed) shared.push(child);
    }
    return [...own, ...shared].map((entry) => ({
      ...folderRow(store, folder.owner, entry),
      children: layers === 0 ? undefined : folderTree(store, targetOf(entry), layers - 1, trashed),
    }));
  });
}

/** A share whose folder its owner has trashed comes out as a folder with the id 0. */
export function childOrder(store: Store, folder: Folder, layers: number): Child[] {
  return layered(store, folder, 'order', layers, () =>
    liveChildren(folder).map((child): Child => {
      if (child.type === 'bookmark') return { type: 'bookmark', id: child.bookmark.id };
      const target = targetOf(child);
      if (target.trashed) return { type: 'folder', id: 0, children: layers === 0 ? undefined : [] };
      return {
        type: 'folder',
        id: target.id,
        children: layers === 0 ? undefined : childOrder(store, target, layers - 1),
      };
    }),
  );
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

/** Fails on a dead id, as the real one does. `onBookmark` is called for each one that was not cached. */
export function hashFolder(store: Store, folder: Folder, fields: string[], onBookmark: () => void): string {
  const hashChild = ({ type, id }: Child) => {
    if (type === 'folder') return hashFolder(store, store.folder(folder.owner, id), fields, onBookmark);
    const { folders, ...row } = bookmarkItem(store, folder.owner, store.bookmark(id));
    const values = new Map(Object.entries(row));
    onBookmark();
    return sha256(
      Object.fromEntries(fields.map((name) => [name, values.has(name) ? values.get(name) : fail('unsupported')])),
    );
  };
  return store.cached(folder, `hash ${fields}`, () =>
    sha256({ title: folder.parent ? folder.title : undefined, children: childOrder(store, folder, 0).map(hashChild) }),
  );
}
