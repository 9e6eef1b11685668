import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { expect, it, vi } from 'vitest';
import { releasedInstallation } from './testing/released';

const page = (name: string) => `https://example.org/${name}`;
const WHOLE = { unsent: 13, lostChanges: false, lostReading: false, lostSettings: false };

/** The released installation, offline, with the first page of these tables overwritten. */
async function damagedAt(table: string | string[], { upgraded = true } = {}) {
  const { app, nextcloud } = await releasedInstallation();
  app.ports.network.set({ online: false });
  if (upgraded) await app.session.open().then(app.quit);
  const db = await app.storage.open(app.ports.secrets.values.get('databaseKey'));
  const pages = await db.all(
    'SELECT coalesce(rootpage, 1) * 4096 AS end FROM json_each(?) LEFT JOIN sqlite_schema ON name = value',
    [JSON.stringify([table].flat())],
  );
  await app.quit();
  const bytes = readFileSync(app.databasePath);
  for (const { end } of pages) bytes.fill(7, end - 300, end - 200);
  writeFileSync(app.databasePath, bytes);
  await app.session.start();
  app.ports.network.set({ online: table === 'server_bookmarks' });
  if (app.session.state().kind === 'connected') {
    const { library } = app.workspace;
    const reads = [library.bookmarks.page({}, { limit: 50 }), library.pending.list(50), library.trash.folders()];
    await Promise.allSettled([...reads, library.bookmarks.get(1)]);
  }
  await vi.waitFor(() => expect(app.session.state()).toEqual({ kind: 'blocked', reason: 'damaged' }), 20_000);
  return { app, web: nextcloud.web };
}

async function repairedAndSynced(app, web) {
  const report = await app.session.repair();
  app.ports.network.set({ online: true });
  await app.workspace.sync.syncNow();
  await app.workspace.sync.syncNow();
  await app.workspace.library.caughtUp();
  const { library } = app.workspace;
  for (const { seq, parked } of await library.pending.list(20)) if (parked) await library.pending.discard(seq);
  expect(await app.urls()).toEqual(
    web
      .bookmarks()
      .map(({ url }) => url)
      .sort(),
  );
  return report;
}

it.each([
  ['the visible rows', 'bookmarks', true],
  ['the visible rows, which stops the upgrade,', 'bookmarks', false],
  ['the named values', 'named_values', true],
])('damage to %s blocks the account, and a repair loses no change or article', async (_, table, upgraded) => {
  const { app, web } = await damagedAt(table, { upgraded });
  expect(await repairedAndSynced(app, web)).toEqual({ ...WHOLE, lostSettings: table === 'named_values' });
  expect(web.find(page('edited'))).toMatchObject({ title: 'Edited offline' });
  expect(web.find(page('created'))).toMatchObject({ description: 'A note' });

  await app.restart();
  const { library, articles } = app.workspace;
  const { id } = await library.bookmarks.findByUrl(page('article'));
  expect(await articles.open(id)).toMatchObject({ position: 0.4 });
  await expect.poll(async () => (await articles.search({ search: 'levain' }, 5)).hits).toHaveLength(1);
  expect(await library.notices.list(5)).toHaveLength(1);
  expect(readdirSync(dirname(app.databasePath)).filter((name) => name.endsWith('.db'))).toEqual(['tassel.repaired.db']);
  await app.session.signOut();
  expect(readdirSync(dirname(app.databasePath))).toEqual([]);
});

it('edits and articles find their bookmarks again when the server’s state is lost, and deletions are reported', async () => {
  const { app, web } = await damagedAt('server_bookmarks');
  const report = await app.session.repair();
  expect(report).toMatchObject({ lostChanges: true, lostReading: false });
  app.ports.network.set({ online: true });
  await app.workspace.sync.syncNow();
  expect(web.find(page('edited'))).toMatchObject({ id: 2, title: 'Edited offline' });
  expect(web.find(page('deleted'))).toBeDefined();
  const { id } = await app.workspace.library.bookmarks.findByUrl(page('article'));
  expect(await app.workspace.articles.open(id)).toMatchObject({ position: 0.4 });
});

it('new bookmarks are rescued from the list when the outbox is lost, and the rest is reported', async () => {
  const { app, web } = await damagedAt('outbox');
  expect(await repairedAndSynced(app, web)).toEqual({ ...WHOLE, unsent: 2, lostChanges: true });
  expect(web.find(page('created'))).toMatchObject({ title: 'Made offline', description: 'A note', tags: ['new'] });
});

it('a bookmark rescued from the list shows, and keeps its id to itself, when the next id is lost too', async () => {
  const { app } = await damagedAt(['outbox', 'named_values']);
  await app.session.repair();
  const { bookmarks, edit } = app.workspace.library;
  const rescued = await bookmarks.findByUrl(page('created'));
  expect(rescued).toMatchObject({ title: 'Made offline' });
  expect(await edit.createFolder('New', 0)).toBeGreaterThan(rescued.id);
});

it('a file of which nothing can be read is downloaded again, with no new sign-in', async () => {
  const { app, web } = await damagedAt('the first page');
  expect(await repairedAndSynced(app, web)).toEqual({
    unsent: 0,
    lostChanges: true,
    lostReading: true,
    lostSettings: true,
  });
});

it('a repair that runs out of space leaves the file as it was, and can be made again', async () => {
  const { app, web } = await damagedAt('named_values');
  const before = readFileSync(app.databasePath);
  vi.spyOn(app.ports.secrets, 'set').mockRejectedValueOnce(new Error('No space left on device'));
  expect(await app.session.repair()).toBeNull();
  expect(app.session.state()).toEqual({ kind: 'blocked', reason: 'diskFull' });
  expect(readFileSync(app.databasePath).equals(before)).toBe(true);
  await app.restart();
  expect(await repairedAndSynced(app, web)).toEqual({ ...WHOLE, lostSettings: true });
});
