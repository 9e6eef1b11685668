import type { Bookmark, BookmarkId } from '@/core/bookmark/model';
import type { Unsubscribe } from '@/core/ports';

export type ImageKind = 'picture' | 'icon';

export type Wanted = ({ kind: 'picture' } & Pick<Bookmark, 'id' | 'url'>) | { kind: 'icon'; site: string };

/** What came of the addresses that a page gave. A null `dataUri` means that there is nothing to be had there. */
export type PageImages = { kind: ImageKind; subject: string; address: string; dataUri: string | null }[];

/** The small pictures of pages and icons of sites, as data URIs. Nothing here rejects: a card can do without them. */
export interface Images {
  /** Null until it has been preloaded or watched, and when there is none. */
  get(wanted: Wanted): string | null;
  /** Reads what is stored, and requests nothing. */
  preload(wanted: readonly Wanted[]): Promise<void>;
  /** For as long as it is on screen. One that stays there and is missing is asked of the user's server, and only of that. */
  watch(wanted: Wanted, listener: () => void): Unsubscribe;
  /** Fetches from a page that the user is saving, has opened or keeps. Nothing is stored yet. */
  fromPage(url: string, addresses: Record<ImageKind, string>, signal?: AbortSignal): Promise<PageImages>;
  keep(id: BookmarkId, found: PageImages): Promise<void>;
}
