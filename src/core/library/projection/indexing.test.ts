import { statSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { MIGRATIONS } from '@/core/db/migrations';
import { LETTER_PAIRS } from '@/core/db/migrations/letterPairs';
import { openDatabase } from '@/core/db/openDatabase';
import { nodeStorage, openTestDatabase, TEST_KEY } from '@/core/testing/nodeStorage';
import { temporaryFile } from '@/core/testing/temporaryFile';
import { testLibrary } from '../testing/testLibrary';
import { INDEXES } from './indexing';
import { DERIVED_TABLES, finishRebuild, markAllForRebuild } from './rebuild';

const rows = (count: number) =>
  Array.from({ length: count }, (_, n) => ({
    url: `https://s${n % 9}.example/${n % 170}`,
    title: `Loaf ${(n * 7919) % count}`,
    tags: [`t${n % 40}`, `u${n % 7}`],
  }));
const all = (library, sql: string) => library.db.read((db) => db.all(sql));

test('after many edits, indexes and counts are as if they had been built afresh', async () => {
  const library = await testLibrary();
  const ids = await library.pulled(rows(200));
  const folderId = await library.pulledFolder('Bread');
  for (const [n, id] of ids.slice(0, 90).entries()) {
    const change = n % 2 ? `title = 'Rye'` : `url = 'https://t.example/${n % 20}'`;
    await library.behindItsBack(`UPDATE server_bookmarks SET ${change}, modified = 9000 + id WHERE id = ${id}`, [id]);
    if (n % 3 === 0) await library.edit.changeTags({ ids: [id, ids[199 - n]] }, { add: ['new'], remove: ['u0'] });
    if (n % 4 === 0) await library.edit.move({ ids: [id] }, folderId);
    if (n % 5 === 0) await library.edit.remove({ ids: [id] }).then((change) => n % 2 && change.undo());
  }
  for (const index of INDEXES)
    await library.behindItsBack(`CREATE VIRTUAL TABLE temp.all_${index} USING fts5vocab (main, ${index}, instance)`);
  const contents = () =>
    Promise.all(
      DERIVED_TABLES.map((table) => all(library, `SELECT * FROM ${INDEXES.includes(table) ? 'all_' : ''}${table}`)),
    );
  const grown = await contents();

  await library.db.write(async (tx) => {
    for (const table of DERIVED_TABLES) await tx.exec(`DELETE FROM ${table}`);
    await markAllForRebuild(tx);
  });
  await finishRebuild(library.db, () => {});
  expect(await contents()).toEqual(grown);
});

test('a library of format 1 is indexed with progress, and goes on from where it was killed', async () => {
  const path = temporaryFile('library.db');
  const released = await openDatabase(nodeStorage(path), TEST_KEY, MIGRATIONS.slice(0, 1));
  await released.write((tx) =>
    tx.exec(`
      WITH RECURSIVE n (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM n WHERE id < 4100)
      INSERT INTO server_bookmarks SELECT id, id, 'alive', 'me', 'https://a.example/' || id, 'Don’t', '', '["x"]', '[0]', 1, 1, 0, 0 FROM n;
      INSERT INTO bookmarks SELECT id, id, 1, 1, 0, 0, '', 'a.example', url, 'don’t', tags, folders, '["t:x"]', url, title, '', '' FROM server_bookmarks`),
  );
  await released.close();

  const killed = await openTestDatabase(path);
  await expect(finishRebuild(killed, (done) => done > 0 && void killed.close())).rejects.toThrow();
  await killed.close();
  const db = await openTestDatabase(path);
  const progress = [];
  await finishRebuild(db, (done, total) => progress.push(`${done}/${total}`));
  await finishRebuild(db, () => progress.push('again'));
  await db.close();

  expect(progress).toEqual(['2000/4100', '4000/4100', '4100/4100']);
  const library = await testLibrary(path);
  expect(await library.bookmarks.count({ search: "don't #x site:a.example is:unfiled" })).toBe(4100);
  expect(await library.bookmarks.totals()).toMatchObject({ all: 4100, duplicates: 0 });
});

test('a library that was indexed by trigram is indexed anew, and nothing is counted twice', async () => {
  const path = temporaryFile('library.db');
  const earlier = await openDatabase(
    nodeStorage(path),
    TEST_KEY,
    MIGRATIONS.slice(0, MIGRATIONS.indexOf(LETTER_PAIRS)),
  );
  await earlier.write((tx) =>
    tx.exec(`
      INSERT INTO server_bookmarks VALUES (1, 1, 'alive', 'me', 'https://a.example/', 'Rye', '', '["x"]', '[0]', 1, 1, 0, 0);
      INSERT INTO bookmarks SELECT id, 1, 1, 0, 0, '', 'a.example', 'rye', tags, folders, url, title, '', '["t:x","unfiled"]', 0, 0 FROM server_bookmarks;
      INSERT INTO label_counts VALUES ('all', 1, null, null), ('t:x', 1, 'x', 'x');
      INSERT INTO sites VALUES ('a.example', 1)`),
  );
  await earlier.close();

  const db = await openTestDatabase(path);
  await finishRebuild(db, () => {}).finally(db.close);
  const library = await testLibrary(path);
  expect(await library.titles({ search: 'rye y tag:x' })).toEqual(['Rye']);
  expect(await library.bookmarks.totals()).toMatchObject({ all: 1 });
  expect(await library.sites.list({ limit: 5 })).toEqual([{ name: 'a.example', count: 1 }]);
});

test('the file and its log shrink once everything has been deleted', async () => {
  const path = temporaryFile('library.db');
  const library = await testLibrary(path);
  const ids = await library.pulled(
    rows(1500).map((row, n) => ({ ...row, description: `${n * 7919} loaves `.repeat(60) })),
  );
  await all(library, 'PRAGMA wal_checkpoint');
  expect(statSync(path).size).toBeGreaterThan(4_000_000);
  await library.behindItsBack('DELETE FROM server_bookmarks', ids);
  const withLog = () => statSync(path).size + statSync(`${path}-wal`).size;
  await vi.waitFor(() => expect(withLog()).toBeLessThan(400_000), 10_000);
});
