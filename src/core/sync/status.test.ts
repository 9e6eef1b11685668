import { describe, expect, test } from 'vitest';
import { faults } from '../../../stand-in';
import type { Database } from '@/core/db/database';
import type { SyncStatus } from './api';
import { link, openWorld, settled } from './push/testing/world';

const readsAsSynced = ({ activity, trouble, pending, lastSyncAt }: SyncStatus) =>
  activity === 'idle' && trouble === null && pending === 0 && lastSyncAt !== null;

/** Refuses the queries that `failing` matches. */
function breakable(real: Database) {
  const state: { failing?: RegExp } = {};
  const db: Database = {
    ...real,
    read: (job) =>
      real.read((reader) =>
        job({ all: (sql, params) => reader.all(state.failing?.test(sql) ? 'SELECT * FROM unreadable' : sql, params) }),
      ),
  };
  return Object.assign(state, { db });
}

describe('the status does not read as synced', () => {
  test.each([undefined, /count\(\*\) FROM outbox/])('after a restart with a change unsent (%s fails)', async (sql) => {
    const { phone, synced, anotherPhone } = await openWorld();
    await synced();
    await phone.add(link('a'));
    const storage = Object.assign(breakable(phone.db), { failing: sql });
    const next = await anotherPhone({ db: storage.db });
    const seen = [next.sync.status()];
    next.sync.subscribe(() => seen.push(next.sync.status()));
    await settled();
    expect(seen.filter(readsAsSynced)).toEqual([]);
    expect(seen.at(-1)).toMatchObject(sql ? { trouble: 'bug' } : { pending: 1 });
  });

  test('between asking for a sync and its first request', async () => {
    const { phone, synced } = await openWorld();
    await synced();
    const syncing = phone.sync.syncNow();
    expect(phone.sync.status().activity).toBe('syncing');
    await syncing;
    expect(readsAsSynced(phone.sync.status())).toBe(true);
  });
});

describe('trouble ends by itself', () => {
  test.each(['a change', 'nothing'])('5 s after a read has failed, with %s to send', async (left) => {
    const { phone: editor, web, anotherPhone, wait } = await openWorld();
    const storage = breakable(editor.db);
    const phone = await anotherPhone({ db: storage.db });
    phone.sync.start();
    await settled();
    storage.failing = /./;
    await (left === 'a change' ? editor.add(link('a')) : phone.sync.sendPending());
    await settled();
    expect(phone.sync.status().trouble).toBe('bug');
    storage.failing = undefined;
    await wait(5000);
    expect([readsAsSynced(phone.sync.status()), web.bookmarks().length]).toEqual([true, left === 'a change' ? 1 : 0]);
  });

  test.each(['a change that was then discarded', 'a look at the trash'])('after an outage met by %s', async (job) => {
    const { phone, nextcloud, wait } = await openWorld();
    phone.sync.start();
    await settled();
    const heal = nextcloud.intercept(faults.dropRequest);
    await (job === 'a look at the trash' ? phone.sync.refreshTrash() : phone.add(link('a')));
    await settled();
    for (const { seq } of await phone.pending()) await phone.library.pending.discard(seq);
    await settled();
    expect(phone.sync.status().activity).toBe('offline');
    heal();
    await wait(5000);
    expect(readsAsSynced(phone.sync.status())).toBe(true);
  });
});
