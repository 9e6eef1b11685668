import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { temporaryFile } from '@/core/testing/temporaryFile';
import { testLibrary } from '../testing/testLibrary';
import { indexLater, indexNow } from './indexing';

const rows = (count: number) =>
  Array.from({ length: count }, (_, n) => ({ title: `Loaf ${(n * 7919) % count}`, tags: [`t${n % 40}`, `u${n % 7}`] }));
const all = (library, sql: string) => library.db.read((db) => db.all(sql));
const retitle = (library, id: number) =>
  library.behindItsBack(`UPDATE server_bookmarks SET title = 'Rye', modified = 9000 + id WHERE id = ${id}`, [id]);

test('one edit writes a few pages, and is found at once', async () => {
  const path = temporaryFile('library.db');
  const library = await testLibrary(path);
  const ids = await library.pulled(rows(2000));
  await all(library, 'PRAGMA wal_checkpoint(TRUNCATE)');
  await retitle(library, ids[700]);
  expect(statSync(`${path}-wal`).size).toBeLessThan(35_000);
  expect(await library.titles({ search: 'rye tag:t20' })).toEqual(['Rye']);
});

test('few changes stay unindexed, and the index ends up as if it had been built afresh', async () => {
  const library = await testLibrary();
  const ids = await library.pulled(rows(200));
  for (const [n, id] of ids.slice(0, 120).entries()) {
    await retitle(library, id);
    if (n % 3 === 0) await library.edit.changeTags({ ids: [id, ids[199 - n]] }, { add: ['new'], remove: ['u0'] });
    if (n % 5 === 0) await library.edit.remove({ ids: [id] }).then((change) => n % 2 && change.undo());
    expect((await all(library, 'SELECT 1 FROM unindexed')).length).toBeLessThanOrEqual(50);
  }
  await library.db.write(indexNow);
  const contents = () =>
    Promise.all([all(library, 'SELECT * FROM search_trigrams'), all(library, 'SELECT * FROM labels')]);
  const grown = await contents();

  await library.db.write(async (tx) => {
    await tx.exec(`DELETE FROM labels; INSERT INTO search (search) VALUES ('delete-all');
      INSERT INTO unindexed (id) SELECT id FROM bookmarks`);
    await indexNow(tx);
  });
  expect(grown).toEqual(await contents());
});

test('indexing reads no bookmark but those that wait', async () => {
  const library = await testLibrary();
  const steps: string[] = [];
  await library.db.write(async (tx) => {
    await indexLater(tx, [1]);
    const run = async (sql: string) =>
      void steps.push(...(await tx.all(`EXPLAIN QUERY PLAN ${sql}`)).map((step) => step.detail));
    await indexNow({ ...tx, run });
  });
  expect(new Set(steps.filter((step) => /^SCAN(?!.*VIRTUAL)/.test(step)))).toEqual(new Set(['SCAN old']));
});
