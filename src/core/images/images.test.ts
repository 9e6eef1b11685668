import { expect, onTestFinished, test, vi } from 'vitest';
import { faults } from '../../../stand-in';
import { evict } from '@/core/articles/space';
import { articleSettings } from '@/core/articles/settings';
import { removeLeftovers } from '@/core/articles/leftovers';
import { oldLibrary, pulling } from '@/core/sync/pull/testing/pulling';
import { serve } from '@/core/testing/loopback';
import { nodeHttp } from '@/core/testing/nodePorts';
import { createImages } from './images';
import { clearImages, imageBytes } from './store';

const DAY = 24 * 60;
const iconOf = (index) => ({ kind: 'icon', site: `site${index}.example` }) as const;
const pictureOf = ({ id, url }) => ({ kind: 'picture', id, url }) as const;
const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

/** Two bookmarks for each of 20 sites. Shrinking needs a browser, where `e2e/listPictures.test.ts` tries it. */
async function withSites(switches) {
  const library = oldLibrary(40, (index) => ({ url: `https://site${index % 20}.example/${index}` }));
  const phone = await pulling({ library, ...switches });
  await phone.pull();
  phone.nc.log.length = 0;
  const lifetime = new AbortController();
  onTestFinished(() => lifetime.abort());
  let busy = 0;
  const counted =
    (work) =>
    (...args) => (busy++, work(...args).finally(() => setTimeout(() => busy--, 2)));
  const start = () =>
    createImages({
      db: { ...phone.db, read: counted(phone.db.read), write: counted(phone.db.write) },
      server: { ...phone.server, download: counted(phone.server.download) },
      http: nodeHttp(),
      network: phone.network,
      clock: { now: phone.clock.now, after: (ms, run) => phone.clock.after(ms > 1000 ? ms : 0, run) },
      shrink: async ({ dataUri, width }) => `${dataUri.slice(0, 300)}#${width}`,
      storage: { evict, wifiOnly: async () => true },
      signal: lifetime.signal,
    });
  const images = start();
  /** Keeps them on screen until nothing more happens. */
  async function show(wanted, on = images) {
    const stops = wanted.map((one) => on.watch(one, () => {}));
    await new Promise((resolve) => setTimeout(resolve, 1));
    await eventually(() => expect(busy).toBe(0));
    stops.forEach((stop) => stop());
    return wanted.map(on.get);
  }
  const asked = () => phone.nc.log.map(({ route }) => route.split('/').at(-1));
  const bookmarks = await phone.shown();
  return { ...phone, images, start, show, asked, bookmarks, pictures: bookmarks.map(pictureOf) };
}

test('fetches each picture and icon once, shrunk, and keeps them and the misses across restarts', async () => {
  const phone = await withSites({ icons: true });
  const wanted = [...phone.pictures.slice(0, 9), iconOf(0), iconOf(0)];
  const found = await phone.show(wanted);
  expect(found).toEqual(expect.arrayContaining([null, expect.stringMatching(/^data:image\/png.*#240$/)]));
  expect(found.at(-1)).toMatch(/#64$/);
  expect(await phone.show(wanted, phone.start())).toEqual(found);
  expect(phone.asked().sort()).toEqual(['favicon', ...Array(9).fill('image'), 'privacy.enableScraping']);
});

test('what is only preloaded, or flies past, asks for nothing', async () => {
  const phone = await withSites({ icons: true });
  await phone.images.preload(phone.pictures);
  for (const picture of phone.pictures) phone.images.watch(picture, () => {})();
  await phone.show([]);
  expect(phone.asked()).toEqual([]);
});

test('a server that makes no previews is asked so once a day, and for nothing else', async () => {
  const phone = await withSites({});
  await phone.show(phone.pictures);
  await phone.show(phone.pictures, phone.start());
  expect(phone.asked()).toEqual(['privacy.enableScraping']);
  phone.nc.switches.icons = true;
  phone.wait(DAY + 1);
  expect(await phone.show([iconOf(0)])).not.toEqual([null]);
});

test('a miss holds for a month, but for a new link only an hour', async () => {
  const phone = await withSites({ scraping: true });
  phone.nc.web.add({ url: 'https://new.example/' });
  await phone.pull();
  const wanted = (await phone.shown()).slice(0, 2).map(pictureOf);
  const requestsAfter = async (minutes) => {
    phone.wait(minutes);
    phone.nc.log.length = 0;
    await phone.show(wanted);
    return phone.asked().filter((route) => route === 'image').length;
  };
  expect([
    await requestsAfter(0),
    await requestsAfter(30),
    await requestsAfter(31),
    await requestsAfter(31 * DAY),
  ]).toEqual([2, 0, 1, 2]);
});

test('on mobile data only icons are fetched', async () => {
  const phone = await withSites({ icons: true });
  phone.network.set({ metered: true });
  await phone.show([phone.pictures[0], iconOf(0)]);
  expect(phone.asked()).toEqual(['privacy.enableScraping', 'favicon']);
});

test('is never throttled over bookmarks of a share that has been withdrawn', async () => {
  const phone = await withSites({ icons: true });
  const bob = phone.nc.addUser('bob');
  const folder = bob.addFolder('Shared');
  for (let index = 0; index < 40; index++) bob.add({ url: `https://his.example/${index}`, folders: [folder] });
  bob.share(folder, 'demo');
  await phone.pull();
  const his = (await phone.shown()).filter(({ site }) => site === 'his.example').map(pictureOf);
  bob.unshare(folder);
  await phone.show(his);
  phone.wait(20);
  await phone.show(his, phone.start());
  expect(phone.asked().filter((route) => route === 'image').length).toBeLessThanOrEqual(2);
  expect(await phone.db.read(imageBytes)).toBe(0);
});

test('takes an outage for no miss', async () => {
  const phone = await withSites({ icons: true });
  phone.nc.intercept(faults.dropRequest, { times: 1 });
  expect(await phone.show([iconOf(0)])).toEqual([null]);
  phone.wait(2);
  expect(await phone.show([iconOf(0)])).not.toEqual([null]);
});

async function withPage(iconStatus = 404) {
  const phone = await withSites({});
  const png = { status: 200, headers: { 'content-type': 'image/png' }, body: new Uint8Array([137, 80, 78, 71]) };
  const paths = [];
  const site = await serve(
    ({ path }) => (paths.push(path), path === '/picture' ? png : { ...png, status: iconStatus }),
  );
  const [bookmark] = phone.bookmarks;
  const addresses = { picture: `${site.url}/picture`, icon: `${site.url}/icon` };
  const open = async () => phone.images.keep(bookmark.id, await phone.images.fromPage(bookmark.url, addresses));
  await open();
  return { ...phone, bookmark, open, paths };
}

test('a page is asked once for its picture, and once for an icon that it lacks', async () => {
  const phone = await withPage();
  await phone.open();
  expect(phone.paths.sort()).toEqual(['/icon', '/picture']);
  expect(await phone.show([pictureOf(phone.bookmark)], phone.start())).toEqual([expect.stringMatching(/#240$/)]);
});

test.each([429, 503])('a site that answers %i is asked again the next time', async (status) => {
  const phone = await withPage(status);
  await phone.open();
  expect(phone.paths.sort()).toEqual(['/icon', '/icon', '/picture']);
});

test('a picture belongs to the link, whatever its tracking, and not to another that the URL is changed to', async () => {
  const { images, bookmark } = await withPage();
  expect(images.get(pictureOf({ ...bookmark, url: `${bookmark.url}?utm_source=a` }))).not.toBeNull();
  expect(images.get(pictureOf({ ...bookmark, url: `${bookmark.url}/other` }))).toBeNull();
});

test('pictures go with "Clear", and with a bookmark that is deleted for ever', async () => {
  const phone = await withPage();
  await phone.db.write(clearImages);
  expect(phone.images.get(pictureOf(phone.bookmark))).toBeNull();
  await phone.open();
  await phone.db.write(removeLeftovers);
  expect(await phone.db.read(imageBytes)).toBeGreaterThan(0);
  await phone.db.write((tx) => tx.run('UPDATE images SET bookmark_id = 99999').then(() => removeLeftovers(tx)));
  expect(await phone.db.read(imageBytes)).toBe(0);
});

test('they take a tenth of the storage limit at most, and those of pages stay longest', async () => {
  const phone = await withPage();
  await phone.db.write((tx) => articleSettings.set(tx, { limitBytes: 30_000, wifiOnly: true }));
  phone.nc.switches.icons = true;
  await phone.show(phone.pictures.slice(1, 20));
  expect(phone.asked().length).toBe(20);
  expect(await phone.db.read(imageBytes)).toBeLessThanOrEqual(3000);
  expect(await phone.show([pictureOf(phone.bookmark)], phone.start())).not.toEqual([null]);
});
