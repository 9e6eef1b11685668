/** What a test may change at any time. */
export interface Switches {
  /** Whether the Bookmarks add-on is installed. */
  addOn: boolean;
  maintenance: boolean;
  /** Off plays a Bookmarks older than 14.1, where every delete is permanent. */
  trash: boolean;
  throttling: boolean;
  /** Whether the server has fetched site icons. By default a real one has not. */
  icons: boolean;
  /** `real` goes stale just where the real server's do, `frozen` never refreshes, `off` keeps none. */
  caches: 'real' | 'frozen' | 'off';
  /** Each reply takes as long as the real server's did. */
  realCosts: boolean;
  /** Added to every reply. */
  delayMs: number;
  /** The origin that login replies name, as behind a badly set up proxy. */
  reportedOrigin: string | null;
}

export const DEFAULT_SWITCHES: Switches = {
  addOn: true,
  maintenance: false,
  trash: true,
  throttling: true,
  icons: false,
  caches: 'real',
  realCosts: false,
  delayMs: 0,
  reportedOrigin: null,
};

/** Milliseconds, measured on the real server. */
export const COST = {
  request: 50,
  listPerStoredBookmark: 0.026,
  listPerRow: 0.035,
  tagsPerStoredBookmark: 0.0105,
  hashPerBookmark: 0.38,
  importPerLink: 1.5,
};
