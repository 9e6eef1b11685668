import { expect, test } from 'vitest';
import { oldLibrary, pulling } from './testing/pulling';

async function withTrash() {
  const phone = await pulling({ library: oldLibrary(5) });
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
