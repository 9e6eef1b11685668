import { toUrl } from '@/core/links/webAddress';
import { Pager } from './pager';
import { get } from './reads';
import { BookmarkReply, BookmarkRow, checkRows, List, parseAs, parseReply, type RemoteBookmark } from './replies';
import type { Server } from './server';

// The reads that come before a write. The server has no conditional writes.

/** nginx and Apache refuse a request line of about 8,000 bytes. */
const MAX_ENCODED_URL = 6000;
const SEARCHED_PREFIX = 1000;
/** A lookup goes through the whole library, in under half the time of a list. */
const LOOKUP_TIMEOUT_MS = 60_000;

/**
 * Never throttled. There can be several: the user's own, and those in shared folders.
 * The trash includes what is in trashed folders, and a row of it may be alive in another folder.
 */
export async function findByUrl(server: Server, url: string, among: 'alive' | 'trashed'): Promise<RemoteBookmark[]> {
  const encoded = encodeURIComponent(url);
  const exact = encoded.length <= MAX_ENCODED_URL;
  const filter = exact ? `url=${encoded}` : `search%5B%5D=${encodeURIComponent(url.slice(0, SEARCHED_PREFIX))}`;
  const reply = await get(server, `bookmark?page=-1&${filter}${among === 'trashed' ? '&deleted=true' : ''}`, {
    timeoutMs: LOOKUP_TIMEOUT_MS,
  });
  // Other clients can store addresses that the server's own parser refuses.
  if (reply.status === 400) return [];
  const rows = parseReply(List, reply).data.map((row) => parseAs(BookmarkRow, row));
  return exact ? rows : rows.filter((row) => row.url === url || row.url === toUrl(url)?.href);
}

/** A miss counts towards throttling. A trashed bookmark comes with no folders. */
export async function findById(server: Server, id: number): Promise<RemoteBookmark | null> {
  const reply = await get(server, `bookmark/${id}`);
  return reply.status === 404 ? null : parseReply(BookmarkReply, reply).item;
}

/** The URL of everything in the trash, by id. Each row comes with its archive, so `findByUrl` is better for a few. */
export async function trashedUrls(server: Server): Promise<Map<number, string>> {
  const urls = new Map<number, string>();
  await new Pager(server).read({ sortBy: 'id', filter: { trashed: true }, firstRows: 100 }, async ({ rows }) => {
    const { bookmarks, unreadable } = checkRows(rows);
    for (const { id, url } of [...bookmarks, ...unreadable]) if (id !== null && url !== null) urls.set(id, url);
  });
  return urls;
}
