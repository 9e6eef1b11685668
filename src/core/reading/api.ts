import type { BookmarkId } from '@/core/bookmark/model';
import type { HighlightEntry } from './entry';

/** Far more than anyone selects or types. */
export const MAX_HIGHLIGHT_LENGTH = 20_000;

/** A passage, with what tells it from others that read the same. */
export interface Quote {
  text: string;
  before: string;
  after: string;
  /** How far into the article it begins, from 0 to 1. */
  at: number;
}

export interface Highlight extends Quote {
  id: string;
  note: string;
  /** The state that this was read from, so that an edit replaces only what the user saw. */
  seen: HighlightEntry;
}

export interface HighlightedArticle {
  /** Null while the bookmark is in the trash, deleted, or not yet on this phone. */
  bookmarkId: BookmarkId | null;
  isInTrash: boolean;
  url: string;
  site: string;
  title: string;
  highlights: Highlight[];
}

export interface HighlightQuery {
  /** Each word must be in the passage or its note. */
  search?: string;
  bookmarkId?: BookmarkId;
}

export interface LinkHighlights {
  url: string;
  highlights: readonly { text: string; note: string }[];
}

/** Every change touches the `highlights` topic. */
export interface Highlights {
  /** The article last highlighted comes first, and each one's passages in reading order. `limit` counts passages. */
  list(query: HighlightQuery, limit?: number): Promise<HighlightedArticle[]>;
  count(query: HighlightQuery): Promise<number>;
  /** Resolves to null if the bookmark is gone. A passage that is already highlighted only gains the note. */
  add(bookmarkId: BookmarkId, quote: Quote, note: string): Promise<Highlight | null>;
  /** Also brings back one that has been deleted. */
  setNote(highlight: Highlight, note: string): Promise<void>;
  /** Resolves to the highlight as it last was, which `setNote` restores. */
  remove(highlight: Highlight): Promise<Highlight>;
  /** Resolves to how many were new. */
  import(links: readonly LinkHighlights[]): Promise<number>;
}
