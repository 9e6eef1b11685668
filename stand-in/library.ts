import { insertRow, place } from './data/rows';
import type { Folder, Store } from './data/store';

export interface LibraryFolder {
  title: string;
  /** The index of an earlier folder, or null at the top. */
  parent: number | null;
}

export interface LibraryBookmark {
  /** In normalised form, and different from every other. */
  url: string;
  title: string;
  description: string;
  tags: string[];
  /** Indexes into the library's folders. With none, it is at the top. */
  folders: number[];
  /** Seconds since 1970. */
  added: number;
  lastmodified: number;
  available?: boolean;
  /** The page as the server archived it. */
  html?: string | (() => string);
}

export interface Library {
  folders: LibraryFolder[];
  bookmarks: LibraryBookmark[];
}

/** For paths such as "Kitchen/Baking", each after its parent. */
export const foldersAt = (paths: string[]): LibraryFolder[] =>
  paths.map((path) => {
    const names = path.split('/');
    return { title: names.pop() ?? '', parent: names.length > 0 ? paths.indexOf(names.join('/')) : null };
  });

/** Writes straight to the store, so that dates are kept and 100,000 bookmarks load quickly. */
export function loadLibrary(store: Store, owner: string, library: Library): void {
  const folders: Folder[] = [];
  const folderAt = (index: number | null) => folders[index ?? -1] ?? store.root(owner);
  for (const { title, parent } of library.folders) folders.push(store.newFolder(owner, title, folderAt(parent)));
  for (const source of library.bookmarks) {
    const bookmark = insertRow(store, { owner, url: source.url, title: source.title, description: source.description });
    bookmark.added = source.added;
    bookmark.lastmodified = source.lastmodified;
    bookmark.tags = [...source.tags];
    bookmark.available = source.available ?? true;
    bookmark.html = source.html;
    for (const index of source.folders.length ? source.folders : [null]) place(store, bookmark, folderAt(index));
  }
}
