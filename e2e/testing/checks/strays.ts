import type { Phone } from '../phone';

/** The walk saves links to the first of these, and keeps the second offline. */
const PAGES = ['https://example.org/', 'https://www.sqlite.org/wal.html'];

/** Requests to anyone but the user's server and the pages being saved. */
export const strayRequests = ({ requests, origin }: Phone): string[] =>
  requests.filter((url) => /^(http|ws)/.test(url) && ![`${origin}/`, ...PAGES].some((start) => url.startsWith(start)));
