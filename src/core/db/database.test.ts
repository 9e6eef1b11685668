import { expect, test } from 'vitest';
import { nodeStorage, TEST_KEY } from '@/core/testing/nodeStorage';
import { temporaryFile } from '@/core/testing/temporaryFile';
import { openDatabase } from './openDatabase';

async function setUp() {
  const storage = nodeStorage(temporaryFile('library.db'));
  const db = await openDatabase(storage, TEST_KEY, ['CREATE TABLE t (n)']);
  const observer = await storage.open(TEST_KEY);
  const numbers = async (reader) => (await reader.all('SELECT n FROM t')).map((row) => row.n);
  return { db, visible: () => db.read(numbers), onDisk: () => numbers(observer) };
}

const insert = (n: number) => (tx) => tx.run('INSERT INTO t VALUES (?)', [n]);
const insertAndFail = (n: number) => (tx) => insert(n)(tx).then(() => Promise.reject(new Error('failed')));

test('a failed write leaves nothing, and no read sees it half done', async () => {
  const { db, visible } = await setUp();
  const [write, read] = await Promise.allSettled([db.write(insertAndFail(1)), visible()]);
  expect([write.status, read.value]).toEqual(['rejected', []]);
});

test('the steps of a batch show at once, and share one commit', async () => {
  const { db, visible, onDisk } = await setUp();
  await db.batch(async (write) => {
    await write(insert(1));
    await write(insert(2));
    expect([await visible(), await onDisk()]).toEqual([[1, 2], []]);
  });
  expect(await onDisk()).toEqual([1, 2]);
});

test('a write in the middle of a batch is on disk at once, and neither undoes the other', async () => {
  const { db, onDisk } = await setUp();
  const batch = db.batch(async (write) => {
    await write(insert(1));
    await db.write(insertAndFail(2)).catch(() => {});
    await write(insert(3));
    await db.write(insert(4));
    expect(await onDisk()).toEqual([1, 3, 4]);
    await write(insert(5));
    await write(insertAndFail(6)).catch(() => {});
  });
  await expect(batch).rejects.toThrow('failed');
  expect(await onDisk()).toEqual([1, 3, 4]);
});

test('a batch that fills the disk leaves the usual settings, so that the log is still emptied', async () => {
  const { db, onDisk } = await setUp();
  const settings = () =>
    db.read((reader) => Promise.all([reader.all('PRAGMA wal_autocheckpoint'), reader.all('PRAGMA cache_size')]));
  const usual = await settings();
  await db.read((reader) => reader.all('PRAGMA max_page_count = 10'));
  const batch = db.batch(async (write) => {
    await write(insert(1));
    await write((tx) => tx.run('INSERT INTO t VALUES (zeroblob(100000))'));
  });
  await expect(batch).rejects.toThrow('full');
  expect(await settings()).toEqual(usual);
  await db.write(insert(2));
  expect(await onDisk()).toEqual([2]);
});
