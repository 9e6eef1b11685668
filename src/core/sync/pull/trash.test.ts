import { expect, test } from 'vitest';
import { trashedUrls } from '@/core/nextcloud/lookups';
import { oldLibrary, pulling } from './testing/pulling';

async function withTrash(switches = {}) {
  const phone = await pulling({ ...switches, library: oldLibrary(5) });
  const { web, idOf, library } = phone;
  const folder = web.addFolder('Folder');
  web.addToFolder(idOf(1), folder);
  web.move(idOf(2), -1, web.addFolder('Sub', folder));
  await phone.pull();
  const trash = async () => {
    await phone.puller.refreshTrash();
    await library.caughtUp();
    return [...(await library.trash.folders()), ...(await library.trash.bookmarks(10))].map(({ title }) => title);
  };
  return { ...phone, folder, trash };
}

test('lists what was trashed elsewhere, but not what lives on in another folder', async () => {
  const phone = await withTrash();
  phone.web.trash(phone.idOf(0));
  phone.web.trash(phone.idOf(1), phone.folder);
  await phone.pull();
  expect(await phone.trash()).toEqual(['Page 0']);
  await phone.expectSameAsServer();
});

test.each(['restore', 'destroy'] as const)('follows a %s made elsewhere', async (action) => {
  const phone = await withTrash();
  const id = phone.idOf(0);
  phone.web.trash(id);
  phone.web.trashFolder(phone.folder);
  await phone.pull();
  expect(await phone.trash()).toEqual(['Folder', 'Page 0']);

  phone.web[action](id);
  phone.web[`${action}Folder`](phone.folder);
  expect(await phone.trash()).toEqual([]);
  await phone.pull();
  await phone.expectSameAsServer();
});

test('a pull takes a restored bookmark out of the trash', async () => {
  const phone = await withTrash();
  const id = phone.idOf(0);
  phone.web.trash(id);
  await phone.pull();
  await phone.trash();
  phone.web.restore(id);
  await phone.pull();
  expect(await phone.library.trash.bookmarks(10)).toEqual([]);
  await phone.expectSameAsServer();
});

test('lists the trash of Bookmarks 15, and what went there with a folder', async () => {
  const phone = await withTrash({ release: '15.2' });
  phone.web.trash(phone.idOf(0));
  phone.web.trashFolder(phone.folder);
  await phone.pull();
  expect((await phone.trash()).sort()).toEqual(['Page 0', 'Page 2']);
});

test('a bookmark that is trashed elsewhere comes back with its local id', async () => {
  const phone = await withTrash();
  const before = await phone.shown();
  const ids = [phone.idOf(0), phone.idOf(3)];
  for (const id of ids) phone.web.trash(id);
  await phone.pull();
  phone.web.restore(ids[0]!);
  await phone.pull();
  await phone.trash();
  phone.web.restore(ids[1]!);
  await phone.pull();
  expect(await phone.shown()).toEqual(before);
});

test('reads a trash of archives in pages, and again only once it has changed', async () => {
  const phone = await pulling({ library: oldLibrary(300, () => ({ html: `<p>${'word '.repeat(2000)}</p>` })) });
  const [last, ...ids] = phone.web.bookmarks().map(({ id }) => id);
  for (const id of ids) phone.web.trash(id);
  await phone.pull();
  const refresh = async () => {
    phone.nc.log.length = 0;
    await phone.puller.refreshTrash();
    return (await phone.library.trash.bookmarks(1000)).length;
  };
  expect(await refresh()).toBe(299);
  expect(Math.max(...phone.nc.log.map(({ responseBytes }) => responseBytes))).toBeLessThan(4_400_000);
  expect(await refresh()).toBe(299);
  expect(phone.downloaded()).toBeLessThan(50_000);
  phone.web.trash(last!);
  await phone.pull();
  expect(await refresh()).toBe(300);
  expect((await trashedUrls(phone.server)).size).toBe(300);
});
