import type { Bookmark, BookmarkId, BookmarkQuery, FolderId, Selection, Sort } from '@/core/bookmark/model';
import type { Unsubscribe } from '@/core/ports';

/** A copy of a page, ready to show. */
export interface Article {
  /** Blank when the page, or the server's archive, gave none. */
  title: string;
  byline: string;
  language: string;
  direction: 'ltr' | 'rtl';
  /** Sanitised: showing it runs nothing and requests nothing. A picture has its address as `data-src`. */
  html: string;
  /** Data URLs by address, of the pictures that are on the phone. They can be megabytes, so put them in last. */
  pictures: Record<string, string>;
  minutes: number;
  /** How far down the user got, from 0 to 1. */
  position: number;
  /** It reads like a cookie notice, paywall or sign-in page, and may not be the article. */
  doubtful: boolean;
}

/** What a card can say of a copy. Reading it touches no text. One that is only queued has nothing but its state. */
export interface CopyDetails {
  copy: CopyState;
  /** Null for a moment after the server's archive has arrived. */
  minutes?: number | null;
  position?: number;
  bytes?: number;
}

/** `kept` was asked for, or a rule covers it, and is never evicted; `cached` came from the server's archive or from reading. */
export type CopyState = 'kept' | 'cached' | 'queued';

export type ReaderView = 'page' | 'article';

/** Why a page gave no copy. */
export type CopyProblem =
  | 'unreachable'
  | 'errorPage'
  | 'loginWall'
  | 'wall'
  | 'noArticle'
  | 'pdf'
  | 'media'
  | 'notAPage'
  | 'tooLarge'
  | 'tooSlow'
  | 'notStored'
  // These two only keep a page from being fetched unasked.
  | 'sharedFolder'
  | 'sharingUnknown';

/** A page as the web view rendered it. */
export interface PageSnapshot {
  url: string;
  html: string;
  /** It was only fetched, so it may yet send on to another page. */
  unrendered?: boolean;
}

export interface ArticleHit {
  bookmark: Bookmark;
  /** Plain text around the first match. */
  excerpt: string;
  /** The folded word or phrase to open the article at. */
  match: string;
}

export interface ArticleSettings {
  limitBytes: number;
  /** Downloads of more than one page wait for a network that is not metered. */
  wifiOnly: boolean;
}

export interface StorageUse extends ArticleSettings {
  bytes: number;
  copies: number;
  kept: number;
}

export interface DownloadStatus {
  /** Of the pages asked for since the queue was last empty. */
  total: number;
  saved: number;
  failed: number;
  waitingFor: 'network' | 'wifi' | 'space' | null;
}

export interface FailedDownload {
  bookmarkId: BookmarkId;
  title: string;
  problem: CopyProblem;
}

export interface Downloads {
  /** The same object until something changes. */
  status(): DownloadStatus;
  subscribe(listener: () => void): Unsubscribe;
  /** Queues the web links of a selection, and resolves to those that are not yet kept. */
  keep(selection: Selection): Promise<BookmarkId[]>;
  /** Resolves when a queued page is done or has to wait; to null if it was taken off the queue. */
  outcomeOf(id: BookmarkId): Promise<'saved' | 'doubtful' | CopyProblem | DownloadStatus['waitingFor']>;
  /** Lets what is queued now go ahead on a metered network. */
  allowMetered(): Promise<void>;
  failures(limit: number): Promise<FailedDownload[]>;
  retryFailed(): Promise<void>;
  /** Empties the queue and forgets its failures. Finished copies stay. */
  cancel(): Promise<void>;
}

export interface ReadLaterSettings {
  /** The queue is the bookmarks that have this tag. */
  tag: string;
  /** How many of its newest are fetched unasked. */
  offline: number;
}

/** Of the articles in the queue that are fetched unasked. */
export interface QueueStatus extends Pick<DownloadStatus, 'waitingFor'> {
  /** Those without a copy: on their way, failed, or removed by the user. */
  missing: number;
  coming: number;
  failed: number;
}

export interface ReadLater {
  settings(): Promise<ReadLaterSettings>;
  configure(change: Partial<ReadLaterSettings>): Promise<void>;
  /** The same object until something changes. */
  status(): QueueStatus;
  subscribe(listener: () => void): Unsubscribe;
  failures(limit: number): Promise<FailedDownload[]>;
  /** Now, on any network, and whether or not they failed before. */
  fetchMissing(): Promise<void>;
  /**
   * For when the app leaves the screen, as it does after a share: fetches the pages of links that were just saved, with
   * no timer and no sandbox. Their copies are made later, online or not.
   */
  fetchJustSaved(): Promise<void>;
  /** The one after this in the queue, going round. Offline, one that has a copy comes first. */
  next(id: BookmarkId, sort: Sort): Promise<BookmarkId | null>;
}

/** Keeps a tag, or a folder with its subfolders, offline until it is ended. */
export type OfflineRule = { tag: string } | { folderId: FolderId };

export interface OfflineRules {
  list(): Promise<OfflineRule[]>;
  progress(rule: OfflineRule): Promise<{ total: number; copies: number }>;
  /**
   * Downloads what it covers now and has no copy of, also when the rule stands already, and resolves to how many that
   * is. Of later arrivals, only the user's own are fetched.
   */
  add(rule: OfflineRule): Promise<number>;
  /** Its copies stay, until room is needed. */
  end(rule: OfflineRule): Promise<void>;
}

/** Every change touches the `articles` topic. */
export interface Articles {
  /** With a `match` from a search, the text has a mark with `MATCH_ID` around it. */
  open(id: BookmarkId, match?: string): Promise<Article | null>;
  /** Bookmarks with neither a copy nor a queued download are left out. */
  details(ids: readonly BookmarkId[]): Promise<Record<BookmarkId, CopyDetails>>;
  /** Bookmarks that pass the query's filter and operators, and have its words only in their article. */
  search(query: BookmarkQuery, limit: number): Promise<{ hits: ArticleHit[]; more: boolean }>;
  /** Copies a page that the user opened. Without a snapshot, it fetches the page. */
  capture(id: BookmarkId, snapshot?: PageSnapshot): Promise<CopyProblem | null>;
  rememberPosition(id: BookmarkId, position: number): Promise<void>;
  /** Where it was last read. One with a position, as from another phone, was read in the article view. */
  lastView(id: BookmarkId): Promise<ReaderView>;
  rememberView(id: BookmarkId, view: ReaderView): Promise<void>;
  remove(id: BookmarkId): Promise<void>;
  clear(which: 'cached' | 'all'): Promise<void>;
  storage(): Promise<StorageUse>;
  configure(change: Partial<ArticleSettings>): Promise<void>;
  downloads: Downloads;
  readLater: ReadLater;
  rules: OfflineRules;
  /** Has the queue and the rules name the new tag. Resolves to the way back. */
  followRenamedTag(from: string, to: string): Promise<() => Promise<void>>;
  /** Resumes downloads, and from then on prepares new archives and follows what happens to bookmarks. */
  start(): void;
  /** Aborts requests. Once it resolves, nothing more is fetched or written. */
  stop(): Promise<void>;
}
