import { addToFolder, clickBookmark, createBookmark, editBookmark, type BookmarkFields } from './data/bookmarks';
import * as folders from './data/folders';
import { isListed, isReachable, liveBookmarks, trashedBookmarks } from './data/listing';
import { destroyBookmark, parentsOf, setTrashed, unplace } from './data/rows';
import { endShare, shareFolder } from './data/shares';
import { mountsOf, ROOT, type Bookmark, type Store } from './data/store';
import { countTags, renameTag } from './data/tags';
import { bookmarkItem, folderRow, shareRow, type BookmarkRow, type FolderRow, type ShareRow } from './data/wire';
import { loadLibrary, type Library } from './library';

/** Someone using Nextcloud's own pages. Nothing here is logged, throttled or intercepted, and no read is stale. */
export class WebUser {
  constructor(
    private readonly store: Store,
    readonly id: string,
  ) {}

  /** The live bookmarks, newest change first. */
  bookmarks(): BookmarkRow[] {
    return liveBookmarks(this.store, this.id).map((bookmark) => this.row(bookmark));
  }

  /** A live bookmark, by its id or its exact URL. */
  find(idOrUrl: number | string): BookmarkRow | undefined {
    const found =
      typeof idOrUrl === 'number'
        ? this.store.bookmarks.get(idOrUrl)
        : (this.store.byUrl(this.id).get(idOrUrl) ??
          liveBookmarks(this.store, this.id).find(({ url }) => url === idOrUrl));
    return found && isListed(this.store, found, this.id) ? this.row(found) : undefined;
  }

  /** Each row names the folders that it was trashed from. */
  trashed(): BookmarkRow[] {
    return trashedBookmarks(this.store, this.id).map((bookmark) => bookmarkItem(this.store, this.id, bookmark, true));
  }

  /** The live folders, as a flat list. */
  folders(): FolderRow[] {
    return [...this.store.folders.values()]
      .filter((folder) => folder.parent && isReachable(this.store, folder, this.id))
      .map((folder) => {
        const mount = mountsOf(folder).find(({ user, parent, trashed }) => user === this.id && parent && !trashed);
        return folderRow(this.store, this.id, mount ?? folder);
      });
  }

  tags(): { name: string; count: number }[] {
    return countTags(liveBookmarks(this.store, this.id));
  }

  load(library: Library): void {
    loadLibrary(this.store, this.id, library);
  }

  add(fields: BookmarkFields & { url: string }): BookmarkRow {
    return this.row(createBookmark(this.store, this.id, fields));
  }

  edit(id: number, fields: BookmarkFields): void {
    editBookmark(this.store, this.id, id, fields);
  }

  /** Changes what no user can: the archived page, whether the link is alive, the dates. */
  patch(id: number, values: Partial<Pick<Bookmark, 'html' | 'available' | 'added' | 'lastmodified'>>): void {
    this.store.bookmarkChanged(Object.assign(this.store.bookmark(id), values));
  }

  click(id: number): void {
    clickBookmark(this.store, this.store.bookmark(id));
  }

  addToFolder(id: number, folderId: number): void {
    addToFolder(this.store, this.store.bookmark(id), this.folder(folderId));
  }

  /** As by dragging, which leaves `lastmodified` alone. */
  move(id: number, fromFolderId: number, toFolderId: number): void {
    this.addToFolder(id, toFolderId);
    unplace(this.store, this.store.bookmark(id), [this.folder(fromFolderId)]);
  }

  /** From one folder, or else from all that it is in. */
  trash(id: number, folderId?: number): void {
    this.setTrashed(id, folderId, true);
  }

  restore(id: number, folderId?: number): void {
    this.setTrashed(id, folderId, false);
  }

  destroy(id: number): void {
    destroyBookmark(this.store, this.store.bookmark(id));
  }

  addFolder(title: string, parentId = ROOT): number {
    const parent = this.folder(parentId);
    return this.store.newFolder(parent.owner, title, parent).id;
  }

  renameFolder(id: number, title: string): void {
    folders.renameFolder(this.store, this.entry(id), title);
  }

  moveFolder(id: number, parentId: number): void {
    folders.moveFolder(this.store, this.entry(id), this.folder(parentId));
  }

  trashFolder(id: number): void {
    folders.setFolderTrashed(this.store, this.entry(id), true);
  }

  restoreFolder(id: number): void {
    folders.setFolderTrashed(this.store, this.entry(id), false);
  }

  destroyFolder(id: number): void {
    folders.destroyFolder(this.store, this.entry(id));
  }

  emptyTrash(): void {
    folders.emptyTrash(this.store, this.id);
  }

  /** Gives the share's id. */
  share(folderId: number, participant: string, { canWrite = false, canShare = false, group = false } = {}): number {
    return shareFolder(this.store, this.folder(folderId), { participant, isGroup: group, canWrite, canShare }).id;
  }

  shares(folderId: number): ShareRow[] {
    return this.folder(folderId).shares.map((share) => shareRow(this.store, share));
  }

  /** With one participant, or else with all. */
  unshare(folderId: number, participant?: string): void {
    for (const share of this.folder(folderId).shares) {
      if (share.participant === (participant ?? share.participant)) endShare(this.store, share);
    }
  }

  publicToken(folderId: number): string | undefined {
    return this.folder(folderId).publicToken;
  }

  renameTag(from: string, to: string): void {
    renameTag(this.store, this.id, from, to);
  }

  deleteTag(name: string): void {
    renameTag(this.store, this.id, name, null);
  }

  private row(bookmark: Bookmark) {
    return bookmarkItem(this.store, this.id, bookmark);
  }

  private folder(id: number) {
    return this.store.folder(this.id, id);
  }

  private entry(id: number) {
    return folders.asSeenBy(this.folder(id), this.id);
  }

  private setTrashed(id: number, folderId: number | undefined, trashed: boolean) {
    const bookmark = this.store.bookmark(id);
    const from = folderId === undefined ? parentsOf(bookmark, !trashed) : [this.folder(folderId)];
    for (const folder of from) setTrashed(this.store, bookmark, folder, trashed);
  }
}
