import type { Release } from './releases';

/** What a test may change at any time. */
export interface Switches {
  /** Whether the Bookmarks add-on is installed. */
  addOn: boolean;
  release: Release;
  maintenance: boolean;
  /** Off plays a Bookmarks older than 14.1, where every delete is permanent. */
  trash: boolean;
  throttling: boolean;
  /** The admin lets the server fetch pages. By default a real one may not. */
  scraping: boolean;
  /** Scraping is on, and the server has already fetched the sites' icons and pictures. */
  icons: boolean;
  /** Gives each page's picture as a PNG file, in place of the generated ones. */
  pictures: ((url: string) => Buffer | undefined) | null;
  /** The admin's switches, which the capabilities report. Only `publicLinks` is enforced. */
  sharing: boolean;
  groupSharing: boolean;
  resharing: boolean;
  publicLinks: boolean;
  /** Off plays an app password that may not use files: they look empty, and writes are refused. */
  fileAccess: boolean;
  /** For each user's files. */
  quotaBytes: number;
  /** The web server compresses files, which makes their `ETag` weak. */
  compressesFiles: boolean;
  /** `real` goes stale just where the real server's do, `frozen` never refreshes, `off` keeps none. */
  caches: 'real' | 'frozen' | 'off';
  /** Each request costs what it cost the real server. */
  realCosts: boolean;
  /** The origin that login replies name, as behind a badly set up proxy. */
  reportedOrigin: string | null;
}

export const DEFAULT_SWITCHES: Switches = {
  addOn: true,
  release: '16.2',
  maintenance: false,
  trash: true,
  throttling: true,
  scraping: false,
  icons: false,
  pictures: null,
  sharing: true,
  groupSharing: true,
  resharing: true,
  publicLinks: true,
  fileAccess: true,
  quotaBytes: Infinity,
  compressesFiles: false,
  caches: 'real',
  realCosts: false,
  reportedOrigin: null,
};
