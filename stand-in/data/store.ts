import type { People } from '../platform/people';
import { isBefore, type Release } from '../releases';
import type { Switches } from '../switches';

export const ROOT = -1;

export interface Bookmark {
  id: number;
  owner: string;
  url: string;
  title: string;
  description: string;
  added: number;
  lastmodified: number;
  clickcount: number;
  available: boolean;
  tags: string[];
  placements: Placement[];
  /** The archived page. A function keeps a large library's pages out of memory. */
  html?: string | (() => string);
  /** Cached, by the fields that went into each. */
  hashes?: Record<string, string>;
}

/** A bookmark in one folder. The real server can leave these behind when the bookmark is gone. */
export interface Placement {
  type: 'bookmark';
  bookmark: Bookmark;
  parent: Folder;
  trashed: boolean;
}

export interface Folder {
  type: 'folder';
  id: number;
  owner: string;
  title: string;
  parent: Folder | null;
  trashed: boolean;
  children: Set<Entry>;
  shares: Share[];
  publicToken?: string;
  cache: Map<string, unknown>;
}

/** What an owner grants to a user or a group. */
export interface Share {
  id: number;
  folder: Folder;
  owner: string;
  participant: string;
  isGroup: boolean;
  canWrite: boolean;
  canShare: boolean;
  createdAt: number;
  mounts: Mount[];
}

/** A shared folder in one recipient's tree, under a title of their own. */
export interface Mount {
  type: 'mount';
  share: Share;
  user: string;
  title: string;
  /** Null once they have left it for good. */
  parent: Folder | null;
  trashed: boolean;
}

export type Entry = Placement | Folder | Mount;

export const mountsOf = (folder: Folder): Mount[] => folder.shares.flatMap(({ mounts }) => mounts);

export const isWithin = (folder: Folder | null, ancestor: Folder): boolean =>
  folder !== null && (folder === ancestor || isWithin(folder.parent, ancestor));

/** `crash` is an error that the server does not catch, so the reply is an HTML page. */
export type FailureKind =
  'missing' | 'badUrl' | 'exists' | 'database' | 'unsupported' | 'ambiguous' | 'oneself' | 'loop' | 'crash';

/** Nothing is rolled back: as on the real server, what was written before a failure stays. */
export class Failure extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

export class Store {
  readonly bookmarks = new Map<number, Bookmark>();
  readonly folders = new Map<number, Folder>();
  readonly shares = new Map<number, Share>();
  /** Sorted lists, kept until the next write so that paging through a large library stays quick. */
  readonly listings = new Map<string, Bookmark[]>();
  readonly lockHolders = new Set<string>();
  readonly lastId = { bookmark: 0, folder: 0, share: 0 };
  private readonly owners = new Map<string, { root: Folder; byUrl: Map<string, Bookmark> }>();

  constructor(
    private readonly nowMs: () => number,
    readonly switches: Switches,
    readonly people: People,
  ) {}

  isBefore(release: Release): boolean {
    return isBefore(this.switches.release, release);
  }

  seconds(): number {
    return Math.floor(this.nowMs() / 1000);
  }

  root(user: string): Folder {
    return this.owner(user).root;
  }

  byUrl(user: string): Map<string, Bookmark> {
    return this.owner(user).byUrl;
  }

  findFolder(user: string, id: number): Folder | undefined {
    return id === ROOT ? this.root(user) : this.folders.get(id);
  }

  folder(user: string, id: number): Folder {
    return this.findFolder(user, id) ?? fail('missing');
  }

  bookmark(id: number): Bookmark {
    return this.bookmarks.get(id) ?? fail('missing');
  }

  externalId(user: string, folder: Folder): number {
    return folder.parent === null && folder.owner === user ? ROOT : folder.id;
  }

  newFolder(owner: string, title: string, parent: Folder | null): Folder {
    const id = ++this.lastId.folder;
    const contents = { children: new Set<Entry>(), shares: [], cache: new Map() };
    const folder: Folder = { type: 'folder', id, owner, title, parent, trashed: false, ...contents };
    this.folders.set(id, folder);
    parent?.children.add(folder);
    this.changed(parent);
    return folder;
  }

  cached<Value>(folder: Folder, key: string, compute: () => Value): Value {
    if (this.switches.caches === 'off') return compute();
    if (!folder.cache.has(key)) folder.cache.set(key, compute());
    return folder.cache.get(key) as Value;
  }

  /** Forgets what was cached for a folder and for all that contain it, but not for those inside it. */
  changed(folder: Folder | null): void {
    this.listings.clear();
    if (!folder || this.switches.caches === 'frozen') return;
    if (folder.cache.size) folder.cache.clear();
    this.changed(folder.parent);
    for (const { mounts } of folder.shares) for (const { parent } of mounts) this.changed(parent);
  }

  /** Before Bookmarks 16.2.6, a share that ends, is left or is taken back refreshes no cache. */
  mountChanged({ parent }: Mount): void {
    this.changed(this.isBefore('16.2') ? null : parent);
  }

  /** Before Bookmarks 16.2.2, a share stays with its recipients when its owner trashes it. */
  isWithdrawn({ share }: Mount): boolean {
    return share.folder.trashed && !this.isBefore('16.2');
  }

  dropCaches(): void {
    for (const folder of this.folders.values()) folder.cache.clear();
    for (const bookmark of this.bookmarks.values()) bookmark.hashes = undefined;
  }

  bookmarkChanged(bookmark: Bookmark): void {
    if (bookmark.hashes && this.switches.caches !== 'frozen') bookmark.hashes = undefined;
    for (const { parent } of bookmark.placements) this.changed(parent);
  }

  private owner(user: string) {
    let owner = this.owners.get(user);
    if (!owner) this.owners.set(user, (owner = { root: this.newFolder(user, '', null), byUrl: new Map() }));
    return owner;
  }
}

export function fail(kind: FailureKind): never {
  throw new Failure(kind);
}
