import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { countUnreadable, maybeUnreadable } from '@/core/mirror';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { Outage } from '@/core/nextcloud/server';
import { link, oldLibrary, pulling } from './testing/pulling';
import { dating, rewriting } from './testing/rewriting';

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, [], {}, -1, 0, 1, 2, 1e300, 0.5, '\0', '\ud83d', '__proto__'),
);
const damage = fc.record({ request: fc.nat(9), path: fc.array(fc.nat(), { maxLength: 4 }), junk });

/** Half an emoji as a tag's name, whichever of the summaries comes first. */
const examples = [1, 2, 3].map((request) => [[{ request, path: [0, 0], junk: '\ud83d' }], false]);

function replaced(value, [step, ...rest]: number[], replacement) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (step === undefined || keys.length === 0) return replacement;
  const key = keys.includes('data') && step % 4 > 0 ? 'data' : keys[step % keys.length]!;
  value[key] = replaced(value[key], rest, replacement);
  return value;
}

function expectKnownFailure(error) {
  if (!(error instanceof UnexpectedReply || error instanceof Outage)) throw error;
}

test('damaged replies crash nothing, lose no edit, and are mended by later pulls', async () => {
  const phone = await pulling({ library: oldLibrary(30, (index) => ({ tags: [`t${index % 3}`] })) });
  const { web, nc } = phone;
  const folder = web.addFolder('Inner', web.addFolder('Outer'));
  web.move(phone.idOf(1), -1, folder);
  web.trash(phone.idOf(2));
  await phone.pull();
  const mine = (await phone.shownAt(0))!;
  await phone.library.edit.update(mine.id, mine, { ...mine, description: 'Unsent' });
  web.edit(phone.idOf(0), { description: 'Unsent' });

  const property = fc.asyncProperty(
    fc.array(damage, { minLength: 1, maxLength: 3 }),
    fc.boolean(),
    async (damages, full) => {
      let request = full ? -4 : -1;
      const heal = nc.intercept(
        rewriting((body) => {
          request++;
          return damages
            .filter((d) => d.request === request)
            .reduce((value, d) => replaced(value, d.path, d.junk), body);
        }),
      );
      if (full) phone.wait(15 * 24 * 60);
      await phone.pull().catch(expectKnownFailure);
      await phone.puller.refreshTrash().catch(expectKnownFailure);
      heal();
      expect(await phone.library.bookmarks.get(mine.id)).toMatchObject({ description: 'Unsent' });
      expect((await phone.shown()).length).toBeGreaterThanOrEqual(29);

      phone.wait(15 * 24 * 60);
      expect(await phone.pull()).toBeNull();
      await phone.expectSameAsServer();
    },
  );
  await fc.assert(property, { seed: 3, numRuns: Number(process.env.FUZZ_RUNS ?? 80), endOnFailure: true, examples });
}, 120_000);

test('gives up on a server that answers every page with the same rows', async () => {
  const phone = await pulling({ library: oldLibrary(1) });
  const sameRows = (call, pass) => {
    const length = Number(call.url.searchParams.get('limit'));
    return rewriting((body) => ({
      ...body,
      data: Array(length).fill({ id: 5, lastmodified: 1, padding: 'x'.repeat(20_000) }),
    }))(call, pass);
  };
  phone.nc.intercept(sameRows, { when: /^GET bookmark\?/ });
  await expect(phone.pull()).rejects.toBeInstanceOf(UnexpectedReply);
  expect(phone.nc.log.length).toBeLessThan(40);
});

test('reads a tree nested deeper than any stack', async () => {
  const phone = await pulling();
  phone.web.add({ url: link('a') });
  const depth = 20_000;
  const opening = Array.from({ length: depth }, (_, id) => `{"type":"folder","id":${id + 1000},"children":[`).join('');
  const body = Buffer.from(`{"status":"success","data":[${opening}${']}'.repeat(depth)}]}`);
  phone.nc.intercept((_call, pass) => ({ ...pass(), body }), { when: /childorder/ });
  await phone.pull();
  await phone.expectSameAsServer();
});

test.each([
  ['childorder', /childorder/],
  ['the tag counts', /^GET tag/],
])('falls back to the list when %s answer 500', async (_name, when) => {
  const phone = await pulling({ library: oldLibrary(40, () => ({ tags: ['old'] })) });
  const { web, idOf } = phone;
  phone.nc.intercept(faults.status(500), { when });
  await phone.pull();
  web.edit(idOf(0), { title: 'Edited' });
  await phone.pull('quick');
  expect(await phone.shownAt(0)).toMatchObject({ title: 'Edited' });
  expect(phone.downloadedAll()).toBe(false);

  web.trash(idOf(1));
  await phone.pull('quick');
  await phone.expectSameAsServer();
  web.move(idOf(2), -1, web.addFolder('Moved'));
  web.renameTag('old', 'new');
  await phone.pull();
  await phone.expectSameAsServer();
});

test.each([
  ['the new name of a tag', /tags%5B%5D=/, (web) => web.renameTag('old', '/etc/passwd')],
  ['the link that would show a tag to be deleted', /url=/, (web) => web.deleteTag('old')],
])('falls back to the list when a firewall objects to %s', async (_name, when, change) => {
  for (const objection of [faults.proxyPage(403), faults.dropRequest]) {
    const phone = await pulling({ library: oldLibrary(40, (index) => ({ tags: index < 3 ? ['old'] : [] })) });
    await phone.pull();
    phone.nc.intercept(objection, { when });
    change(phone.web);
    await phone.pull();
    await phone.expectSameAsServer();
  }
});

test('reads numbers that arrive as text, and text that arrives as numbers', async () => {
  const phone = await pulling({ library: oldLibrary(40, (index) => ({ tags: ['2024'], available: index !== 3 })) });
  const { web, idOf } = phone;
  const swap = (_key, value) =>
    value === '2024' ? 2024 : typeof value === 'number' || typeof value === 'boolean' ? String(Number(value)) : value;
  phone.nc.intercept(rewriting((body) => JSON.parse(JSON.stringify(body, swap))));
  await phone.pull();
  web.move(idOf(2), -1, web.addFolder('Moved'));
  web.trash(idOf(1));
  await phone.pull();
  await phone.expectSameAsServer();
  expect(phone.downloadedAll()).toBe(false);
});

test.each([
  ['its tags', (row) => ({ ...row, tags: 'broken' }), [link(3)]],
  ['all of it', () => null, [link(3), link('new')]],
])('counts a row when it cannot read %s, and keeps imports off it until it can', async (_name, spoil, guarded) => {
  const phone = await pulling({ library: oldLibrary(40) });
  const heal = phone.nc.intercept(
    rewriting((body) => ({ ...body, data: body.data.map((row) => (row.url === link(3) ? spoil(row) : row)) })),
    { when: /^GET bookmark\?/ },
  );
  await phone.pull();
  await phone.pull();
  expect(phone.downloadedAll()).toBe(false);
  expect(await phone.shown()).toHaveLength(39);
  expect(await phone.db.read(countUnreadable)).toBe(1);
  expect([...(await phone.db.read((db) => maybeUnreadable(db, [link(3), link('new')])))]).toEqual(guarded);

  heal();
  phone.web.edit(phone.idOf(3), { title: 'Mended' });
  await phone.pull();
  await phone.expectSameAsServer();
  expect(await phone.db.read(countUnreadable)).toBe(0);
});

test.each([20, -20])("misses no edit when a proxy's clock is %i minutes off", async (minutes) => {
  const phone = await pulling({ library: oldLibrary(60) });
  phone.nc.intercept(dating(() => new Date(phone.clock.now() + minutes * 60_000).toUTCString()));
  await phone.pull();
  phone.wait(1);
  for (let name = 0; name < 30; name++) phone.web.edit(phone.idOf(name), { title: 'Edited' });
  await phone.pull();
  await phone.expectSameAsServer();
  expect(phone.downloadedAll()).toBe(false);
});

test("misses no edit made in the second of the last look, when a proxy's clock is ahead", async () => {
  const phone = await pulling({ library: oldLibrary(30) });
  phone.nc.intercept(dating(() => new Date(phone.clock.now() + 20 * 60_000).toUTCString()));
  await phone.pull();
  for (const title of ['Seen', 'Edited again']) {
    for (let name = 0; name < 30; name++) phone.web.edit(phone.idOf(name), { title });
    await phone.puller.pull('thorough');
    await phone.expectSameAsServer();
  }
});

test.each([400, -400])('misses no edit with no Date, on a server %i days ahead of the phone', async (days) => {
  let serverTime = 1_800_000_000_000 + days * 86_400_000;
  const phone = await pulling({ library: oldLibrary(60), now: () => (serverTime += 1000) });
  phone.nc.intercept(dating(() => 'none'));
  await phone.pull();
  for (const edited of [60, 1, 30]) {
    for (let name = 0; name < edited; name++) phone.web.edit(phone.idOf(name), { title: `One of ${edited}` });
    await phone.pull();
    await phone.expectSameAsServer();
  }
});

test('passes over rows dated 2100, and still sees their edits and the others', async () => {
  const phone = await pulling({
    library: oldLibrary(600, (index) => (index % 6 ? { lastmodified: 4_102_444_800 } : {})),
  });
  await phone.pull();
  await phone.pull();
  for (const name of [0, 1, 2]) phone.web.edit(phone.idOf(name), { title: 'Edited' });
  for (let pulls = 0; pulls < 2; pulls++) {
    await phone.pull();
    await phone.expectSameAsServer();
    expect(phone.lists().reduce((sum, { responseBytes }) => sum + responseBytes, 0)).toBeLessThan(50_000);
  }
});
