import { readFileSync, writeFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { nodeStorage, TEST_KEY } from '@/core/testing/nodeStorage';
import { temporaryFile } from '@/core/testing/temporaryFile';
import { openDatabase } from './openDatabase';
import { openDamaged, salvageTable } from './salvage';

const SCHEMA = ['CREATE TABLE t (id INTEGER PRIMARY KEY, text TEXT, bytes BLOB)'];

it.each([
  ['no page', []],
  ['the first', [0]],
  ['the last', [-1]],
  ['two with one between them', [3, 5]],
])('copies every row outside the bad pages when %s is bad, however sparse the ids', async (_, bad) => {
  const path = temporaryFile('library.db');
  const db = await openDatabase(nodeStorage(path), TEST_KEY, SCHEMA);
  await db.write((tx) =>
    tx.exec(`WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 300)
      INSERT INTO t SELECT i * 7 + 50000, printf('%0100d', i), x'00ff' FROM n`),
  );
  const leaves = await db.read((r) => r.all(`SELECT pageno, ncell FROM dbstat WHERE name = 't' AND pagetype = 'leaf'`));
  const rows = await db.read((r) => r.all('SELECT * FROM t'));
  await db.close();
  const spoilt = bad.map((index) => leaves.at(index));
  const bytes = readFileSync(path);
  for (const { pageno } of spoilt) bytes.fill(7, pageno * 4096 - 300, pageno * 4096 - 200);
  writeFileSync(path, bytes);

  const [file, into] = [openDamaged(nodeStorage(path), TEST_KEY), await openDatabase(nodeStorage(), TEST_KEY, SCHEMA)];
  expect(await salvageTable(file, into, { name: 't', withoutRowid: 0 }).finally(file.close)).toBe(bad.length === 0);
  const readable = leaves.flatMap((leaf) => rows.splice(0, leaf.ncell).filter(() => !spoilt.includes(leaf)));
  expect(await into.read((r) => r.all('SELECT * FROM t'))).toEqual(readable);
});
