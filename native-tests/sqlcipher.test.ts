import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { MIGRATIONS } from '@/core/db/migrations';
import { openDatabase } from '@/core/db/openDatabase';
import { openDamaged, salvageTable } from '@/core/db/salvage';
import { openTestDatabase, TEST_KEY } from '@/core/testing/nodeStorage';
import { temporaryFile } from '@/core/testing/temporaryFile';
import { PRIVATE_WORDS, useEverything } from './testing/useEverything';
import { canCompile, compilePhoneSqlite, phoneStorage } from './testing/phoneSqlite';

const runs = canCompile || Boolean(process.env.CI);

let sqlite, folder, storage;

beforeAll(async () => void (sqlite = runs && (await compilePhoneSqlite())), 600_000);

beforeEach(({ skip }) => {
  skip(!runs, 'there is no C compiler, or Node’s headers are missing');
  const path = temporaryFile('tassel.db');
  folder = dirname(path);
  storage = phoneStorage(sqlite, path);
});

const wordsOnDisk = () =>
  PRIVATE_WORDS.filter((word) => readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes(word)));

test('syncing, editing and searching give the same answers on the phone’s engine as on the tests’ own', async () => {
  const db = await openDatabase(storage, TEST_KEY);
  const answers = await useEverything(db);
  expect(answers).toEqual(await useEverything(await openTestDatabase()));
  expect(answers.status).toMatchObject({ activity: 'idle', trouble: null, pending: 0 });
  expect(answers.searches.Quokkaberry).toEqual([PRIVATE_WORDS[0]]);
  expect(answers.articleHits).toHaveLength(1);
  expect(await db.read((reader) => reader.all('PRAGMA integrity_check'))).toEqual([{ integrity_check: 'ok' }]);
  await db.close();
});

test('neither the database nor its side files hold any text in the clear', async () => {
  const db = await openDatabase(storage, TEST_KEY);
  await useEverything(db);
  expect(readdirSync(folder).sort()).toEqual(['tassel.db', 'tassel.db-shm', 'tassel.db-wal']);
  expect(wordsOnDisk()).toEqual([]);
  await db.close();
  expect(wordsOnDisk()).toEqual([]);
});

test('without a key the same search finds every word', async () => {
  const db = await openDatabase(storage, null);
  await useEverything(db);
  expect(wordsOnDisk()).toEqual(PRIVATE_WORDS);
  await db.close();
});

test.each([
  ['a key that differs in one bit', `${TEST_KEY.slice(0, -1)}b`],
  ['no key', null],
])('%s does not open it, and leaves it as it was', async (_name, key) => {
  await (await openDatabase(storage, TEST_KEY)).close();
  const before = readFileSync(join(folder, 'tassel.db'));
  await expect(openDatabase(storage, key)).rejects.toMatchObject({ reason: 'damaged' });
  expect(readFileSync(join(folder, 'tassel.db')).equals(before)).toBe(true);
  await (await openDatabase(storage, TEST_KEY)).close();
});

test('whichever page is bad, a salvage gets every other row and invents none', async () => {
  const schema = ['CREATE TABLE t (id INTEGER PRIMARY KEY, text TEXT)'];
  const rows = [1, 2, 3].map((id) => ({ id, text: String(id).repeat(11_500) }));
  const db = await openDatabase(storage, TEST_KEY, schema);
  for (const { id, text } of rows) await db.write((tx) => tx.run('INSERT INTO t VALUES (?, ?)', [id, text]));
  await db.close();
  const path = join(folder, 'tassel.db');
  const whole = readFileSync(path);

  // The schema, the map of free pages and the table's root come first. Each later page is part of one row.
  for (let page = 4; page <= whole.length / 4096; page++) {
    writeFileSync(path, Buffer.from(whole).fill(7, page * 4096 - 300, page * 4096 - 200));
    const [file, into] = [
      openDamaged(storage, TEST_KEY),
      await openDatabase(phoneStorage(sqlite, ':memory:'), null, schema),
    ];
    expect(await salvageTable(file, into, { name: 't', withoutRowid: 0 }).finally(file.close)).toBe(false);
    const salvaged = await into.read((reader) => reader.all('SELECT * FROM t')).finally(into.close);
    expect(salvaged).toHaveLength(2);
    expect(rows).toEqual(expect.arrayContaining(salvaged));
  }
});

test('a migration applies whole or not at all, and an older app refuses the result', async () => {
  const open = (...more) => openDatabase(storage, TEST_KEY, [...MIGRATIONS, ...more]);
  await expect(open('CREATE TABLE later (a); SELECT * FROM missing')).rejects.toThrow('no such table');
  await (await open('CREATE TABLE later (a)')).close();
  await expect(open()).rejects.toMatchObject({ reason: 'newerFormat' });
});
