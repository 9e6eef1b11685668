import { describe, expect, test } from 'vitest';
import { faults, RELEASES } from '../../../../stand-in';
import type { ImportedLink } from '@/core/library/api';
import type { SyncProgress } from '../api';
import { link, openWorld, settled } from './testing/world';

const imported = (name: string | number, fields: Partial<ImportedLink> = {}): ImportedLink => ({
  url: link(name),
  title: `Link ${name}`,
  description: '',
  tags: [],
  folderPaths: [[]],
  addedAt: 1_600_000_000,
  ...fields,
});

/** Enough links to go by the file. */
const many = (count = 20) => Array.from({ length: count }, (_, n) => imported(`filler${n}`));

async function withBookmarks(count: number) {
  const world = await openWorld();
  for (let n = 0; n < count; n++) world.web.add({ url: link(n), title: 'T', description: '' });
  await world.synced();
  return world;
}

describe('a bulk change', () => {
  test('reads each bookmark by id, shares the reads of the whole account, and merges', async () => {
    const { phone, web, requests, expectAgreement } = await withBookmarks(150);
    await phone.edit.changeTags({ query: {} }, { add: ['x'] });
    web.edit(web.find(link(7))!.id, { tags: ['theirs'] });
    await phone.sync.sendPending();
    expect(requests().filter((request) => !/^(GET|PUT) bookmark\/\d+$/.test(request)).length).toBeLessThan(5);
    expect(web.tags()).toEqual([
      { name: 'x', count: 150 },
      { name: 'theirs', count: 1 },
    ]);
    await expectAgreement();
  });

  test('delays neither a new save nor an edit to one of its own bookmarks', async () => {
    const { phone, web, nextcloud, expectAgreement } = await withBookmarks(150);
    const held = nextcloud.hold(/childorder/);
    await phone.edit.changeTags({ query: {} }, { add: ['x'] });
    const [last] = (await phone.pending()).slice(-1);
    void phone.sync.sendPending();
    await held.arrived;
    phone.sync.start();
    await phone.add(link('new'));
    await phone.change(last!.target!, { title: 'Edited' });
    await settled();
    expect(web.bookmarks().filter(({ title }) => title !== 'T')).toHaveLength(2);
    expect(web.tags()).toEqual([{ name: 'x', count: 1 }]);
    held.release();
    await expectAgreement();
  });

  test('stops early at a server that fails every write', async () => {
    const { phone, nextcloud, writes } = await withBookmarks(150);
    nextcloud.intercept(faults.status(500), { when: /^PUT/ });
    await phone.edit.changeTags({ query: {} }, { add: ['x'] });
    await phone.sync.sendPending();
    expect(writes().length).toBeLessThan(30);
    expect(phone.sync.status()).toMatchObject({ trouble: 'serverError', pending: 150 });
  });

  test('shows progress and an estimate', async () => {
    const { phone, nextcloud, clock } = await withBookmarks(300);
    const seen: SyncProgress[] = [];
    phone.sync.subscribe(() => seen.push(...[phone.sync.status().progress ?? []].flat()));
    nextcloud.intercept((_call, pass) => (void clock.advance(100), pass()), { when: /^PUT/ });
    await phone.edit.changeTags({ query: {} }, { add: ['x'] });
    await phone.sync.sendPending();
    const halfway = seen.find(({ done }) => done >= 150);
    expect(halfway).toMatchObject({ kind: 'upload', total: 300, secondsLeft: expect.closeTo(15, -1) });
    expect(phone.sync.status()).toMatchObject({ progress: null, pending: 0 });
  });
});

describe('imported links', () => {
  test('go up by the file, with their dates, folders and exact text', async () => {
    const { phone, web, writes, expectAgreement } = await openWorld();
    const odd = {
      title: '<b>"Käse" & 日本語</b>',
      description: 'one\n</DD>two\r\n--tassel-upload',
      tags: ['a b', 'é"'],
    };
    await phone.edit.importLinks([
      ...Array.from({ length: 300 }, (_, n) => imported(n, { folderPaths: [['Outer', 'Inner']] })),
      imported('odd?a=1&copy=2', { ...odd, folderPaths: [['Outer'], ['Other']] }),
    ]);
    await expectAgreement();
    expect(writes().filter((write) => write !== 'POST folder' && !write.endsWith('/import'))).toEqual([]);
    expect([writes().length, web.folders().length, web.bookmarks().length]).toEqual([7, 3, 301]);
    expect(new Set(web.bookmarks().map(({ added }) => added))).toEqual(new Set([1_600_000_000]));
    expect(web.find(link('odd?a=1&copy=2'))).toMatchObject({ ...odd, folders: { length: 2 } });
  });

  test.each(
    RELEASES.flatMap((release) =>
      ['alive', 'in the trash', 'in a trashed folder'].flatMap((where) =>
        [0, 20].map((others) => [where, release, others]),
      ),
    ),
  )('never overwrite a bookmark that is %s (Bookmarks %s, %i other links)', async (where, release, others) => {
    const { phone, web, synced, expectAgreement } = await openWorld({ release });
    await synced();
    await phone.edit.importLinks([imported('known', { tags: ['new'] }), ...many(others)]);
    const folder = web.addFolder('F');
    const { id, added } = web.add({ url: link('known'), title: 'Theirs', description: 'Note', folders: [folder] });
    if (where === 'in the trash') web.trash(id);
    if (where === 'in a trashed folder') web.trashFolder(folder);
    await expectAgreement();
    expect(web.find(id)).toMatchObject({ title: 'Theirs', description: 'Note', tags: ['new'], added });
  });

  test('survive a lost reply, and are not sent again', async () => {
    const { phone, web, nextcloud, writes, requests, expectAgreement } = await openWorld();
    nextcloud.intercept(faults.dropReply, { when: /import$/, times: 1 });
    await phone.edit.importLinks(Array.from({ length: 50 }, (_, n) => imported(n, { folderPaths: [['F']] })));
    await phone.sync.sendPending();
    expect(await phone.pending()).toHaveLength(50);
    await expectAgreement();
    expect([writes().length, web.bookmarks().length, web.folders().length]).toEqual([2, 50, 1]);
    expect(requests().filter((request) => request.includes('url='))).toEqual([]);
  });

  const dates = (web) => new Set(web.bookmarks().map(({ added }) => added));

  test('keep their dates when they are tagged or edited first, or cannot go in a file', async () => {
    const { phone, web, expectAgreement } = await openWorld();
    await phone.edit.importLinks([
      imported('a'),
      imported('b'),
      imported('c|d^e'),
      imported('f', { title: 'a\u0001b' }),
      ...many(),
    ]);
    await phone.edit.changeTags({ ids: [(await phone.at(link('a'))).id] }, { add: ['x'] });
    await phone.change((await phone.at(link('b'))).id, { title: 'Edited' });
    await expectAgreement();
    expect([web.bookmarks().length, dates(web), await phone.notices()]).toEqual([24, new Set([1_600_000_000]), []]);
    expect([web.find(link('a')).tags, web.find(link('b')).title]).toEqual([['x'], 'Edited']);
  });

  test.each([5000, 1000])('keep their dates behind a proxy that takes %i bytes', async (limit) => {
    const { phone, web, nextcloud, wait, expectAgreement } = await openWorld();
    nextcloud.intercept(faults.proxyPage(413), { when: ({ body }) => body.length > limit });
    await phone.edit.importLinks(many(100));
    phone.sync.start();
    await wait(40_000);
    expect([web.bookmarks().length, dates(web)]).toEqual([100, new Set([1_600_000_000])]);
    await expectAgreement();
  });

  test.each([413, 403])(
    'arrive without their dates, and with one notice, where the route answers %i',
    async (status) => {
      const { phone, web, nextcloud, wait, expectAgreement } = await openWorld();
      nextcloud.intercept(faults.proxyPage(status), { when: /import$/ });
      await phone.edit.importLinks(many());
      phone.sync.start();
      await wait(3_600_000);
      expect([web.bookmarks().length, await phone.notices()]).toMatchObject([20, [{ kind: 'datesLost', count: 20 }]]);
      await expectAgreement();
    },
  );

  test('wait for Wi-Fi with a download that the user has put off', async () => {
    const { phone, web, synced, wait, writes, expectAgreement } = await openWorld();
    await synced();
    web.add({ url: link('known'), title: 'Theirs', description: 'Note' });
    await wait(1000);
    for (let n = 0; n < 300; n++) {
      web.patch(web.add({ url: link(n), title: 'T', description: '' }).id, { html: 'x'.repeat(50_000) });
    }
    phone.network.set({ metered: true });
    await phone.sync.syncNow();
    await phone.sync.answer(false);
    await phone.edit.importLinks([imported('known'), ...many()]);
    await phone.sync.sendPending();
    expect([phone.sync.status(), writes()]).toMatchObject([{ waitsForWifi: true, pending: 21 }, []]);

    phone.network.set({ metered: false });
    await expectAgreement();
    expect(web.find(link('known'))).toMatchObject({ title: 'Theirs', description: 'Note' });
  });

  test('wait while no pull can show which of them the server has', async () => {
    const { phone, nextcloud, writes } = await openWorld();
    nextcloud.intercept(faults.status(500), { when: /sortby=lastmodified/ });
    await phone.edit.importLinks(many());
    await phone.sync.sendPending();
    expect([writes(), phone.sync.status().pending]).toEqual([[], 20]);
  });
});

test('links that are saved behind a backlog go in files, and still merge with those that the server has', async () => {
  const { phone, web, writes, synced, expectAgreement } = await openWorld();
  await synced();
  for (let n = 0; n < 550; n++) await phone.add(link(n), { title: 'Mine' });
  web.add({ url: link(549), title: 'Theirs', description: 'Kept' });
  await expectAgreement();
  expect(writes().filter((request) => request !== 'POST bookmark')).toEqual(['POST folder/-1/import']);
  expect([writes().length, web.find(link(549))]).toMatchObject([502, { title: 'Mine', description: 'Kept' }]);
  expect(await phone.notices()).toMatchObject([{ replaced: 'Theirs' }]);
});

test('links whose replies were lost still tell of the text that they replaced', async () => {
  const { phone, web, nextcloud, synced, wait } = await openWorld();
  await synced();
  for (let n = 0; n < 25; n++) {
    await phone.add(link(n), { title: 'T', description: 'Mine' });
    web.add({ url: link(n), title: 'T', description: 'Theirs' });
  }
  // As behind a backlog.
  await phone.db.write((tx) => tx.run('UPDATE outbox SET bulk = 1'));
  const heal = nextcloud.intercept(faults.dropReply, { when: /^POST/ });
  await phone.sync.sendPending();
  heal();
  await wait(60_000);
  await phone.sync.syncNow();
  expect(await phone.notices()).toHaveLength(25);
});
