import { readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { nodeStorage, TEST_KEY } from '@/core/testing/nodeStorage';
import { temporaryFile } from '@/core/testing/temporaryFile';
import { openDatabase } from './openDatabase';

const FIRST = `CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('unsent')`;
const SECOND = `ALTER TABLE notes ADD COLUMN done INTEGER DEFAULT 0`;
const THIRD = `UPDATE notes SET done = done + 1`;

async function notesAfterOpening(path, migrations, key = TEST_KEY) {
  const db = await openDatabase(nodeStorage(path), key, migrations);
  return db.read((reader) => reader.all('SELECT * FROM notes')).finally(db.close);
}

async function savedIn(migrations) {
  const path = temporaryFile('library.db');
  await notesAfterOpening(path, migrations);
  return path;
}

describe('openDatabase', () => {
  it('runs each missing migration once, in order, and keeps the rows', async () => {
    const path = await savedIn([FIRST]);
    expect(await notesAfterOpening(path, [FIRST, SECOND, THIRD])).toEqual([{ text: 'unsent', done: 1 }]);
    expect(await notesAfterOpening(path, [FIRST, SECOND, THIRD])).toEqual([{ text: 'unsent', done: 1 }]);
  });

  it('undoes a migration that fails half way, and runs it whole the next time', async () => {
    const path = await savedIn([FIRST]);
    await expect(notesAfterOpening(path, [FIRST, SECOND, `${THIRD}; SELECT * FROM absent`])).rejects.toThrow('absent');
    expect(await notesAfterOpening(path, [FIRST, SECOND, THIRD])).toEqual([{ text: 'unsent', done: 1 }]);
  });

  it.each([
    ['a newer format', 'newerFormat', [FIRST], TEST_KEY, (bytes) => bytes],
    ['a file with another key', 'damaged', [FIRST, SECOND], 'c3'.repeat(32), (bytes) => bytes],
    ['an overwritten file', 'damaged', [FIRST, SECOND], TEST_KEY, (bytes) => bytes.fill(7, 100, 600)],
    ['a file that is cut short', 'damaged', [FIRST, SECOND], TEST_KEY, (bytes) => bytes.subarray(0, 1000)],
  ])('refuses %s and leaves it as it is', async (_, reason, migrations, key, spoil) => {
    const path = await savedIn([FIRST, SECOND]);
    const bytes = spoil(readFileSync(path));
    writeFileSync(path, bytes);
    await expect(notesAfterOpening(path, migrations, key)).rejects.toMatchObject({ reason });
    expect(readFileSync(path).equals(bytes)).toBe(true);
  });
});
