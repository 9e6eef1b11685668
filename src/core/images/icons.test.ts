import { expect, test } from 'vitest';
import { faults } from '../../../stand-in';
import { oldLibrary, pulling } from '@/core/sync/pull/testing/pulling';
import { createIcons } from './icons';

const site = (index: number) => `site${index}.example`;
const sites = (count: number) => Array.from({ length: count }, (_, index) => site(index));

/** Two bookmarks for each of 40 sites. */
async function withSites(serverHasIcons: boolean) {
  const library = oldLibrary(80, (index) => ({ url: `https://${site(index % 40)}/${index}` }));
  const phone = await pulling({ library, icons: serverHasIcons });
  await phone.pull();
  phone.nc.log.length = 0;
  return { ...phone, icons: createIcons(phone), asked: () => phone.nc.log.length };
}

test('fetches one icon for a site, and keeps it across restarts', async () => {
  const phone = await withSites(true);
  const [icon, again] = await Promise.all([site(0), site(0)].map(phone.icons.forSite));
  expect(icon).toMatch(/^data:image\/png;base64,iVBOR/);
  expect([again, await createIcons(phone).forSite(site(0))]).toEqual([icon, icon]);
  expect(phone.nc.log.map(({ route }) => route)).toEqual([expect.stringMatching(/^bookmark\/\d+\/favicon$/)]);
});

test('remembers a miss for a week', async () => {
  const phone = await withSites(false);
  expect([await phone.icons.forSite(site(0)), await phone.icons.forSite(site(0))]).toEqual([null, null]);
  expect(phone.asked()).toBe(1);
  phone.nc.switches.icons = true;
  phone.wait(8 * 24 * 60);
  expect(await phone.icons.forSite(site(0))).not.toBeNull();
});

test('stops asking a server that has no icons at all', async () => {
  const phone = await withSites(false);
  for (const name of sites(40)) await phone.icons.forSite(name);
  expect(phone.asked()).toBe(30);
});

test('fetches two at a time', async () => {
  const phone = await withSites(true);
  const holds = [phone.nc.hold(/favicon/), phone.nc.hold(/favicon/)];
  const icons = Promise.all(sites(10).map(phone.icons.forSite));
  await Promise.all(holds.map(({ arrived }) => arrived));
  await phone.server.request({ method: 'GET', path: '/status.php' });
  expect(phone.nc.log.filter(({ route }) => route.endsWith('favicon'))).toHaveLength(2);
  holds.forEach(({ release }) => release());
  await icons;
  expect(phone.nc.log.filter(({ route }) => route.endsWith('favicon'))).toHaveLength(10);
});

test('is never throttled over bookmarks of a share that has been withdrawn', async () => {
  const phone = await withSites(true);
  const bob = phone.nc.addUser('bob');
  const folder = bob.addFolder('Shared');
  for (const name of sites(40)) bob.add({ url: `https://${name}/his`, folders: [folder] });
  bob.share(folder, 'demo');
  await phone.pull();
  phone.nc.log.length = 0;
  bob.unshare(folder);
  await Promise.all(sites(40).map(phone.icons.forSite));
  phone.wait(20);
  await Promise.all(sites(40).map(createIcons(phone).forSite));
  expect(phone.asked()).toBeLessThanOrEqual(2);
  expect(await phone.sql('SELECT * FROM site_icons')).toEqual([]);
});

test('takes an outage for no miss', async () => {
  const phone = await withSites(true);
  phone.nc.intercept(faults.dropRequest, { times: 1 });
  expect(await phone.icons.forSite(site(0))).toBeNull();
  phone.wait(2);
  expect(await phone.icons.forSite(site(0))).not.toBeNull();
});

test('asks nothing about a site that the server has no bookmark of, or after sign-out', async () => {
  const phone = await withSites(true);
  expect(await phone.icons.forSite('unknown.example')).toBeNull();
  await phone.db.close();
  expect(await phone.icons.forSite(site(0))).toBeNull();
  expect(phone.asked()).toBe(0);
});
