import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { MIGRATIONS } from '@/core/db/migrations';
import { openDatabase } from '@/core/db/openDatabase';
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

test('a migration applies whole or not at all, and an older app refuses the result', async () => {
  const open = (...more) => openDatabase(storage, TEST_KEY, [...MIGRATIONS, ...more]);
  await expect(open('CREATE TABLE later (a); SELECT * FROM missing')).rejects.toThrow('no such table');
  await (await open('CREATE TABLE later (a)')).close();
  await expect(open()).rejects.toMatchObject({ reason: 'newerFormat' });
});
