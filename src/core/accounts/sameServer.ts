import type { Database } from '@/core/db/database';
import { readLandmarks } from '@/core/mirror/landmarks';
import { findByUrl } from '@/core/nextcloud/lookups';
import { folderTree } from '@/core/nextcloud/reads';
import type { Server } from '@/core/nextcloud/server';

const LANDMARKS = 8;

/**
 * Whether a server at a new address has the very rows that this phone knows. Unsent changes name rows by the server's
 * ids, so on a copy that was imported, or on a stranger, they would hit the wrong ones.
 */
export async function holdsSameLibrary(db: Database, server: Server): Promise<boolean> {
  const { bookmarks, folders } = await db.read((reader) => readLandmarks(reader, LANDMARKS));
  if (bookmarks.length === 0) {
    const titles = new Map((await folderTree(server)).map(({ id, title }) => [id, title]));
    return folders.length === 0 || folders.some(({ remoteId, title }) => titles.get(remoteId) === title);
  }
  let recognised = 0;
  for (const { url, remoteId, added } of bookmarks) {
    const found = await findByUrl(server, url, 'alive');
    // One that is missing says nothing: it may have been deleted since.
    if (found.length > 0) recognised += found.some((row) => row.id === remoteId && row.added === added) ? 1 : -1;
  }
  return recognised > 0;
}
