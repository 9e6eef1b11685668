import { readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { nodeStorage, TEST_KEY } from '@/core/testing/nodeStorage';
import { temporaryFile } from '@/core/testing/temporaryFile';
import { faultOf } from './faults';
import { createLog, MAX_ENTRIES } from './log';
import { memoryLog } from './testing/memoryLog';

const failureOf = (work: Promise<unknown>) => work.then(expect.unreachable, (error) => error);

describe('a fault', () => {
  it('is a full disk when SQLite has no room', async () => {
    const db = await nodeStorage().open(TEST_KEY);
    await db.exec('CREATE TABLE t (a); PRAGMA max_page_count = 2');
    expect(faultOf(await failureOf(db.run('INSERT INTO t VALUES (zeroblob(99999))')))).toBe('diskFull');
  });

  it('is damage when a page is overwritten, also as the cause of another error', async () => {
    const path = temporaryFile('library.db');
    const before = await nodeStorage(path).open(TEST_KEY);
    await before.exec('CREATE TABLE t (a); INSERT INTO t VALUES (1)').then(before.close);
    writeFileSync(path, readFileSync(path).fill(7, 5000, 5100));
    const db = await nodeStorage(path).open(TEST_KEY);
    const cause = await failureOf(db.all('SELECT * FROM t').finally(db.close));
    expect([faultOf(cause), faultOf(new Error('Call rejected', { cause }))]).toEqual(['damaged', 'damaged']);
  });

  it('is otherwise a bug', async () => {
    const db = await nodeStorage().open(TEST_KEY);
    const errors = [await failureOf(db.all('SELECT * FROM absent')), new TypeError('x'), 'text', undefined];
    expect(errors.map(faultOf)).toEqual(['bug', 'bug', 'bug', 'bug']);
  });
});

describe('the log', () => {
  it('keeps nothing that an error quotes', () => {
    const log = memoryLog();
    const quoted = 'https://secret.example/diary hunter2\n    at Diary (https://secret.example:8443:77)';
    log.failure('edit', new TypeError(quoted, { cause: new Error(quoted) }));
    log.failure('sync', Object.assign(new Error(quoted), { name: quoted, message: 'changed' }));
    log.failure('read', quoted);
    const [read, sync, edit] = log.entries().map(({ text }) => text);
    expect(read).toBe('read failed: bug');
    expect(sync).toMatch(/^sync failed: bug(, \d+:\d+)*$/);
    expect(edit).toMatch(/^edit failed: bug, TypeError(, \d+:\d+)+$/);
    expect(edit + sync).not.toContain('8443');
  });

  it('counts repeats, keeps the newest entries and outlives the process', () => {
    const stored = new Map();
    const log = memoryLog(stored);
    for (let count = 0; count <= MAX_ENTRIES; count++) log.note('counted', count);
    log.note('counted', MAX_ENTRIES);
    const entries = memoryLog(stored).entries();
    expect(entries).toHaveLength(MAX_ENTRIES);
    expect([entries[0], entries.at(-1)]).toMatchObject([{ text: 'counted 200', times: 2 }, { text: 'counted 1' }]);
  });

  it('names the fault even when it cannot be written', () => {
    const full = new Error('No space left on device');
    const set = () => {
      throw full;
    };
    expect(createLog({ get: () => null, set, remove: set }, Date.now).failure('edit', full)).toBe('diskFull');
  });
});
