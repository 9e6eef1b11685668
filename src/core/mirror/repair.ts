import type { Bookmark } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';

/**
 * For rows that damage took. They come back without the server's id, so nothing is written to them until a push or the
 * next download has found them by their URL, and with that they keep their changes, copies and highlights.
 */
export async function rememberLost(
  tx: Transaction,
  rows: readonly (Pick<Bookmark, 'id' | 'url' | 'title' | 'description' | 'tags' | 'folderIds'> & { owner: string })[],
): Promise<void> {
  await tx.run(
    `INSERT INTO server_bookmarks (id, state, owner, url, title, description, tags, folders, added, modified, broken)
     SELECT value ->> 'id', 'gone', value ->> 'owner', value ->> 'url', value ->> 'title', value ->> 'description',
       value -> 'tags', value -> 'folderIds', 0, 0, 0 FROM jsonb_each(?)`,
    [JSON.stringify(rows)],
  );
}
