import { openTestDatabase } from '@/core/testing/nodeStorage';
import { reserveIds } from '@/core/db/ids';
import { createLibrary } from '../library';
import { opsBefore } from '@/core/outbox';
import { refreshBookmarks, refreshFolders } from '../projection';

export const content = (fields = {}) => ({
  url: 'https://example.org/a',
  title: 'A',
  description: '',
  tags: [] as string[],
  folderIds: [0],
  ...fields,
});

/** A library on real SQLite, with a way to play the part of a pull. */
export async function testLibrary(path?: string) {
  const db = await openTestDatabase(path);
  const clock = { time: 1_800_000_000_000, now: () => clock.time, after: () => () => {} };
  const library = createLibrary(db, clock);

  const pulled = (rows: object[]) =>
    db.write(async (tx) => {
      const first = await reserveIds(tx, rows.length);
      const ids = [];
      for (const [index, row] of rows.entries()) {
        const id = first + index;
        const b = { ...content({ url: `https://example.org/${id}` }), added: id, modified: id, broken: 0, ...row };
        await tx.run(
          `INSERT INTO server_bookmarks (id, remote_id, state, owner, url, title, description, tags, folders, added, modified, broken)
           VALUES (?1, ?1, 'alive', 'me', ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)`,
          [
            id,
            b.url,
            b.title,
            b.description,
            JSON.stringify(b.tags),
            JSON.stringify(b.folderIds),
            b.added,
            b.modified,
            b.broken,
          ],
        );
        ids.push(id);
      }
      await refreshBookmarks(tx, ids);
      return ids;
    });

  const pulledFolder = (title: string, parentId = 0, access = 'own') =>
    db.write(async (tx) => {
      const id = await reserveIds(tx, 1);
      await tx.run(
        `INSERT INTO server_folders (id, remote_id, state, owner, title, parent_id, access) VALUES (?1, ?1, 'alive', ?2, ?3, ?4, ?5)`,
        [id, access === 'own' ? 'me' : 'other', title, parentId, access],
      );
      await refreshFolders(tx);
      return id;
    });

  return {
    ...library,
    db,
    clock,
    pulled,
    pulledFolder,
    /** Changes the tables as sync would, and refreshes these bookmarks. */
    behindItsBack: (sql: string, ids: number[] = []) =>
      db.write(async (tx) => {
        await tx.exec(sql);
        await refreshFolders(tx);
        await refreshBookmarks(tx, ids);
      }),
    ops: async () => (await db.read((reader) => opsBefore(reader, Infinity, 1e6, 'anything'))).map((entry) => entry.op),
    titles: async (query = {}) => (await library.bookmarks.page(query, { limit: 5000 })).bookmarks.map((b) => b.title),
  };
}
