import { expect, test } from 'vitest';
import { faults, generateLibrary, TICKET } from '../../../../stand-in';
import { abilities } from '@/core/mirror';
import { isComplete } from './puller';
import { Outage } from '@/core/nextcloud/server';
import { link, oldLibrary, pulling } from './testing/pulling';

const FULL_PAGE = /^GET bookmark\?page=\d+&limit=\d\d+&sortby=id/;
const LATER_PAGE = /^GET bookmark\?page=[1-9]\d*&limit=\d\d+&sortby=id/;
/** About 20 kB a row, so a page holds about 200. */
const archived = (size) => oldLibrary(size, (index) => ({ html: `<p>${`word${index % 10} `.repeat(1700)}</p>` }));
const fullPages = ({ nc }) => nc.log.filter(({ route }) => FULL_PAGE.test(`GET ${route}`));

test('shows the newest 100 before the rest has arrived, and reports progress', async () => {
  const phone = await pulling({ library: oldLibrary(450) });
  const rest = phone.nc.hold(FULL_PAGE);
  const pulled = phone.pull();
  await rest.arrived;
  expect((await phone.shown()).map(({ url }) => url)).toEqual(Array.from({ length: 100 }, (_, i) => link(449 - i)));
  expect(await phone.db.read(isComplete.get)).toBe(false);
  rest.release();
  await pulled;

  await phone.expectSameAsServer();
  expect(await phone.db.read(isComplete.get)).toBe(true);
  expect(phone.progress.map(({ done }) => done)).toEqual([0, 200, 400, 450]);
  expect(phone.progress.at(-1)!.total).toBe(450);
});

test('pulls a realistic library, and then nothing but the summaries', async () => {
  const phone = await pulling({ library: generateLibrary(1500, 7) });
  await phone.pull();
  await phone.expectSameAsServer();
  await phone.pull();
  expect(phone.nc.log).toHaveLength(5);
  expect(phone.downloaded()).toBeLessThan(100_000);
});

test('sizes pages by their bytes, and hands over the archived pages', async () => {
  const phone = await pulling({ library: archived(330) });
  await phone.pull();
  await phone.expectSameAsServer();
  expect(Math.max(...phone.nc.log.map((entry) => entry.responseBytes))).toBeLessThan(4_400_000);
  expect(await phone.sql('SELECT count(*) AS copies FROM article_bodies')).toEqual([{ copies: 330 }]);
  await phone.pull();
  expect(phone.downloaded()).toBeLessThan(150_000);
});

test('shortens its pages when older rows turn out far larger than the newest', async () => {
  const library = oldLibrary(250, (index) => (index < 150 ? { html: `<p>${'word '.repeat(6500)}</p>` } : {}));
  const phone = await pulling({ library });
  await phone.pull();
  await phone.expectSameAsServer();
  expect(fullPages(phone).length).toBeGreaterThan(3);
});

test.each([
  ['500', faults.status(500)],
  ['502', faults.status(502)],
  ['504', faults.proxyPage(504)],
  ['a timeout', faults.status(408)],
  ["PHP's error page with 200", faults.proxyPage(200)],
  ['half a reply', faults.cutBody],
])('shortens its pages, the first too, when long ones get %s', async (_name, fault) => {
  const phone = await pulling({ library: oldLibrary(300) });
  phone.nc.intercept(fault, { when: ({ url }) => Number(url.searchParams.get('limit')) > 60 });
  await phone.pull();
  await phone.expectSameAsServer();
  expect(phone.lists().length).toBeLessThan(25);
});

test('finishes on a server that takes over a minute for each list', async () => {
  const phone = await pulling({ library: oldLibrary(300) });
  const { request } = phone.server;
  phone.server.request = (sent) =>
    sent.path.includes('/bookmark?') && (sent.timeoutMs ?? 20_000) < 90_000
      ? Promise.reject(new Outage('timeout'))
      : request(sent);
  await phone.pull();
  await phone.expectSameAsServer();
  expect(phone.lists()).toHaveLength(2);
});

async function pullOnePage(phone) {
  let pages = 0;
  const heal = phone.nc.intercept(faults.cutConnection, {
    when: (call) => FULL_PAGE.test(`GET bookmark${call.url.search}`) && ++pages > 1,
  });
  await expect(phone.pull()).rejects.toMatchObject({ kind: 'unreachable' });
  heal();
}

test('carries on after an interruption, and catches what changed meanwhile', async () => {
  const phone = await pulling({ library: archived(330) });
  await pullOnePage(phone);
  phone.web.edit(phone.idOf(300), { title: 'Edited' });
  phone.web.destroy(phone.idOf(301));
  phone.web.add({ url: link('new') });

  phone.nc.log.length = 0;
  await phone.restart().pull('thorough');
  await phone.expectSameAsServer();
  expect(phone.downloaded()).toBeLessThan(200 * 21_000);
});

test('catches a tag that was deleted and used again during an interruption', async () => {
  const phone = await pulling({ library: archived(330) });
  const id = phone.idOf(329);
  phone.web.edit(id, { tags: ['red'] });
  phone.web.patch(id, { lastmodified: 1_000_000_000 });
  await pullOnePage(phone);
  phone.web.deleteTag('red');
  phone.web.add({ url: link('new'), tags: ['red'] });
  await phone.restart().pull('thorough');
  await phone.expectSameAsServer();
});

test('misses no row when deletions move the list up between two pages', async () => {
  const phone = await pulling({ library: archived(330) });
  const deleteSome = (_call, pass) => {
    for (let name = 300; name < 325; name++) phone.web.destroy(phone.idOf(name));
    return pass();
  };
  phone.nc.intercept(deleteSome, { when: LATER_PAGE, times: 1 });
  // With no summary to fall back on, the pages alone must be complete.
  await phone.pull();
  expect(phone.nc.log.filter(({ route }) => route.includes('childorder'))).toEqual([]);
  const urls = new Set((await phone.shown()).map(({ url }) => url));
  expect(phone.web.bookmarks().filter(({ url }) => !urls.has(url))).toEqual([]);
});

test('asks before passing 20 MB on a metered network, and waits or goes on as told', async () => {
  const phone = await pulling({ library: archived(1100) });
  phone.network.set({ metered: true });
  const question = (await phone.pull())!;
  expect(question).toMatchObject({ kind: 'meteredDownload' });
  expect(phone.downloaded()).toBeGreaterThan(17_000_000);
  expect(phone.downloaded()).toBeLessThan(20_000_000);

  // Starting the app again grants no fresh allowance.
  phone.nc.log.length = 0;
  expect(await phone.restart().pull('thorough')).toMatchObject({ kind: 'meteredDownload' });
  expect(phone.downloaded()).toBeLessThan(2_500_000);

  await phone.puller.answer(question, false);
  phone.web.add({ url: link('new') });
  expect(await phone.pull()).toBeNull();
  expect(fullPages(phone)).toEqual([]);
  expect(await phone.shownAt('new')).toBeDefined();
  expect(await phone.db.read(isComplete.get)).toBe(false);

  await phone.puller.answer(question, true);
  expect(await phone.pull()).toBeNull();
  await phone.expectSameAsServer();
}, 30_000);

test('does not spend the allowance again on edits that it has stopped at', async () => {
  const phone = await pulling({ library: archived(1100) });
  await phone.pull();
  for (const { id } of phone.web.bookmarks()) phone.web.edit(id, { title: 'Edited' });
  phone.network.set({ metered: true });
  const question = (await phone.puller.pull('quick'))!;
  expect(question).toMatchObject({ kind: 'meteredDownload' });
  expect(await phone.restart().pull('afterSave')).toEqual(question);

  await phone.puller.answer(question, false);
  phone.wait(1);
  phone.web.add({ url: link('new') });
  expect([await phone.pull(), phone.puller.waitsForWifi()]).toEqual([null, true]);
  expect(phone.downloaded()).toBeLessThan(1_500_000);
  expect(await phone.shownAt('new')).toBeDefined();

  phone.network.set({ metered: false });
  await phone.pull();
  await phone.expectSameAsServer();
}, 60_000);

test('leaves the occasional full pull for an unmetered network', async () => {
  const phone = await pulling({ library: oldLibrary(30) });
  await phone.pull();
  phone.wait(15 * 24 * 60);
  phone.network.set({ metered: true });
  await phone.pull();
  expect(phone.downloadedAll()).toBe(false);
  phone.network.set({ metered: false });
  await phone.pull();
  expect(phone.downloadedAll()).toBe(true);
});

test.each([
  [{ release: '16.1.3' }, { trash: true, listsTrashedFolders: true }],
  [{ release: '15.2' }, { trash: true, listsTrashedFolders: false }],
  [
    { release: '15.2', trash: false },
    { trash: false, listsTrashedFolders: false },
  ],
])('learns what %o can do, also when it starts empty', async (switches, expected) => {
  const phone = await pulling(switches);
  await phone.pull();
  phone.web.add({ url: link('first') });
  await phone.pull('afterSave');
  expect(await phone.db.read(abilities.get)).toMatchObject(expected);
});

test('only ever reads, and stores no ticket', async () => {
  const phone = await pulling({ library: oldLibrary(50) });
  await phone.pull();
  await phone.puller.refreshTrash();
  expect(new Set(phone.nc.log.map(({ method }) => method))).toEqual(new Set(['GET']));
  for (const { name } of await phone.sql(`SELECT name FROM sqlite_schema WHERE sql LIKE 'CREATE TABLE%'`)) {
    expect(JSON.stringify(await phone.sql(`SELECT * FROM ${name}`))).not.toContain(TICKET);
  }
});

test('costs one failed login when the password has been revoked', async () => {
  const phone = await pulling({ library: oldLibrary(5) });
  await phone.pull();
  phone.nc.revoke();
  await expect(phone.pull()).rejects.toMatchObject({ kind: 'revoked' });
  expect(phone.nc.log).toHaveLength(1);
});
