import { describe, expect, test } from 'vitest';
import { generateLibrary } from '../../../stand-in';
import type { Http } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { directHttp } from '@/core/testing/phone';
import { link, openWorld, settled, worldWithBookmark } from './push/testing/world';

describe('a started engine', () => {
  test('sends each edit at once, pulls after it, and comes to rest', async () => {
    const { phone, web, nextcloud, clock, wait } = await openWorld();
    const activities: string[] = [];
    phone.sync.start();
    await wait(180_000);
    phone.sync.subscribe(() => activities.push(phone.sync.status().activity));
    web.add({ url: link('theirs'), title: 'T', description: '' });
    await phone.add(link('mine'));
    await settled();
    expect([web.bookmarks().length, (await phone.bookmarks()).length]).toEqual([2, 2]);
    expect(phone.sync.status()).toMatchObject({ activity: 'idle', pending: 0, trouble: null, lastSyncAt: clock.now() });
    expect(activities.join(' ')).toMatch(/^(idle )*(syncing )+idle$/);
    nextcloud.log.length = 0;
    await wait(3_600_000);
    expect(nextcloud.log).toEqual([]);
  });

  test('checks the server once for a run of saves', async () => {
    const { phone, wait, requests, synced } = await openWorld();
    phone.sync.start();
    await synced();
    await wait(180_000);
    for (let n = 0; n < 10; n++) await phone.add(link(n)).then(() => wait(5000));
    expect(requests().filter((request) => request.includes('childorder'))).toHaveLength(1);
  });

  test('makes no request while offline, and sends on coming online', async () => {
    const { phone, web, nextcloud } = await openWorld();
    phone.network.set({ online: false });
    phone.sync.start();
    await phone.add(link('a'));
    await settled();
    expect([phone.sync.status(), nextcloud.log]).toMatchObject([{ activity: 'offline', pending: 1 }, []]);
    phone.network.set({ online: true });
    await settled();
    expect([phone.sync.status(), web.bookmarks().length]).toMatchObject([{ activity: 'idle', pending: 0 }, 1]);
  });
});

describe('a pull that overlaps a push', () => {
  test('holds up no save: that takes two round trips, even during a first sync', async () => {
    const { nextcloud, web, anotherPhone } = await openWorld({ library: generateLibrary(300, 1) });
    const direct = directHttp(nextcloud);
    let inFlight: (() => void)[] | null = null;
    const http: Http = {
      async send(request) {
        if (inFlight) await new Promise<void>((arrive) => inFlight!.push(arrive));
        return direct.send(request);
      },
    };
    const phone = await anotherPhone({ http });
    const held = nextcloud.hold(/sortby=id/);
    phone.sync.start();
    await held.arrived;
    await settled();
    inFlight = [];
    await phone.add(link('new'), { folderIds: [(await phone.library.folders.tree())[0]!.id] });
    for (let trip = 0; trip < 2; trip++) {
      await settled();
      inFlight.splice(0).forEach((arrive) => arrive());
    }
    await settled();
    expect([web.find(link('new'))?.url, phone.sync.status().lastSyncAt]).toEqual([link('new'), null]);
    inFlight.forEach((arrive) => arrive());
    inFlight = null;
  });

  test.each(['edit', 'delete', 'permanent delete'])('does not undo the %s with an older page', async (kind) => {
    const { phone, nextcloud, id } = await worldWithBookmark({}, { trash: kind !== 'permanent delete' });
    const held = nextcloud.hold(/sortby=lastmodified/);
    const syncing = phone.sync.syncNow();
    await held.arrived;
    await (kind === 'edit' ? phone.change(id, { title: 'Local' }) : phone.edit.remove({ ids: [id] }));
    await phone.sync.sendPending();
    const next = nextcloud.hold(/^GET/);
    held.release();
    await Promise.race([syncing, next.arrived]);
    await settled();
    expect((await phone.bookmarks()).map(({ title }) => title)).toEqual(kind === 'edit' ? ['Local'] : []);
  });
});

test('a phone that lost its cache deletes nothing, and gets everything back', async () => {
  const { anotherPhone, synced, writes } = await openWorld({ library: generateLibrary(50, 1) });
  await synced();
  const phone = await anotherPhone();
  await phone.sync.syncNow();
  expect([(await phone.bookmarks()).length, writes()]).toEqual([50, []]);
});

test.each([true, false])('a mass deletion is a question in the status (answer: %s)', async (yes) => {
  const { phone, web, synced, expectAgreement } = await openWorld({ library: generateLibrary(120, 1) });
  await synced();
  web.bookmarks().forEach(({ id }) => web.destroy(id));
  await phone.sync.syncNow();
  expect(phone.sync.status().question).toEqual({ kind: 'massDeletion', missing: 120, total: 120 });
  expect(await phone.bookmarks()).toHaveLength(120);
  await phone.sync.answer(yes);
  await expectAgreement();
  expect([phone.sync.status().question, web.bookmarks().length]).toEqual([null, yes ? 0 : 120]);
});

test('stop aborts what is under way, and after it nothing is sent or written', async () => {
  const { phone, nextcloud, wait } = await openWorld();
  const changes = () => phone.db.read((reader) => reader.all('SELECT total_changes()'));
  const held = nextcloud.hold(/^POST bookmark/);
  await phone.add(link('a'));
  await phone.add(link('b'));
  phone.sync.start();
  await held.arrived;
  await phone.sync.stop();
  const before = [await changes(), nextcloud.log.length];
  held.release();
  phone.network.set({ online: true });
  await Promise.all([phone.sync.syncNow(), phone.sync.sendPending(), phone.sync.refreshTrash(), wait(3_600_000)]);
  expect([await changes(), nextcloud.log.length]).toEqual(before);
});

describe('a disk that is full', () => {
  test.each([0, 1, 2])('from transaction %i on loses and repeats nothing', async (allowed) => {
    const { phone: editor, web, anotherPhone, writes, wait, expectAgreement } = await openWorld();
    await editor.add(link('a'));
    await editor.add(link('b'));
    let left = allowed;
    const db: Database = {
      ...editor.db,
      write: (job) =>
        editor.db.write(async (tx) => {
          const result = await job(tx);
          if (left-- <= 0) throw new Error('database or disk is full');
          return result;
        }),
    };
    const phone = await anotherPhone({ db });
    phone.sync.start();
    await wait(3_600_000);
    expect(phone.sync.status().trouble).toBe('diskFull');
    expect(writes()).toHaveLength(Math.min(allowed, 1));
    expect(await phone.pending()).toMatchObject(Array(allowed < 2 ? 2 : 1).fill({ attempts: 0 }));

    left = Infinity;
    await wait(600_000);
    expect([phone.sync.status().trouble, writes().length, web.bookmarks().length]).toEqual([null, 2, 2]);
    await expectAgreement(phone);
  });
});
