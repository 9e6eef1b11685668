import { expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { ROOT_FOLDER } from '@/core/bookmark/model';
import { link, openWorld, worldWithBookmark } from './testing/world';

async function withFolders() {
  const world = await worldWithBookmark();
  const outer = world.web.addFolder('Outer');
  const inner = world.web.addFolder('Inner', outer);
  world.web.move(world.remoteId, -1, inner);
  await world.synced();
  const local = { outer: await world.phone.folderId('Outer'), inner: await world.phone.folderId('Inner') };
  return { ...world, outer, inner, local };
}

test('two phones that make the same folder get one', async () => {
  const { phone, anotherPhone, web, expectAgreement } = await openWorld();
  const other = await anotherPhone();
  await phone.add(link(1), { folderIds: [await phone.edit.createFolder('Later', ROOT_FOLDER)] });
  await other.add(link(2), { folderIds: [await other.edit.createFolder('Later', ROOT_FOLDER)] });
  await phone.sync.syncNow();
  await expectAgreement(other);
  await expectAgreement();
  expect(web.folders()).toHaveLength(1);
});

test('a new folder is not the one of that name which is being deleted', async () => {
  const { phone, web, nextcloud, outer, local, wait, expectAgreement } = await withFolders();
  nextcloud.intercept(faults.status(500), { when: /^DELETE/, times: 1 });
  await phone.edit.deleteFolder(local.outer);
  await phone.add(link('new'), { folderIds: [await phone.edit.createFolder('Outer', ROOT_FOLDER)] });
  await phone.sync.sendPending();
  await wait(5000);
  await expectAgreement();
  expect(web.bookmarks()).toMatchObject([{ url: link('new') }]);
  expect(web.folders()[0]!.id).not.toBe(outer);
});

test('a folder made while its parent was in the trash is not made again after a lost reply', async () => {
  const { phone, web, nextcloud, inner, outer, local, expectAgreement } = await withFolders();
  await phone.edit.createFolder('New', local.inner);
  web.trashFolder(inner);
  nextcloud.intercept(faults.dropReply, { when: /^POST folder/, times: 1 });
  await phone.sync.sendPending();
  web.restoreFolder(inner);
  await expectAgreement();
  expect(web.folders().filter(({ title }) => title === 'New')).toMatchObject([{ parent_folder: outer }]);
});

test('a rename and a move merge with those made elsewhere', async () => {
  const { phone, web, inner, local, expectAgreement } = await withFolders();
  await phone.edit.updateFolder(local.inner, { parentId: ROOT_FOLDER });
  await phone.edit.updateFolder(local.outer, { title: 'Mine' });
  web.renameFolder(inner, 'Theirs');
  await expectAgreement();
  expect(web.folders()).toMatchObject([{ title: 'Mine' }, { title: 'Theirs', parent_folder: -1 }]);
});

test('a move into what has become its own subfolder is parked unsent', async () => {
  const { phone, web, outer, local, synced, writes } = await withFolders();
  const other = web.addFolder('Other');
  await synced();
  await phone.edit.updateFolder(local.outer, { parentId: await phone.folderId('Other') });
  web.moveFolder(other, outer);
  await phone.sync.syncNow();
  expect([await phone.pending(), writes()]).toMatchObject([[{ parked: true }], []]);
});

test('a change to a folder that is gone is shown as failed, and asks for no missing id', async () => {
  const { phone, web, nextcloud, inner, local } = await withFolders();
  await phone.edit.updateFolder(local.inner, { title: 'Renamed' });
  web.destroyFolder(inner);
  await phone.sync.syncNow();
  expect(await phone.pending()).toMatchObject([{ parked: true, problem: { kind: 'refused', status: 404 } }]);
  expect(nextcloud.throttle.strikes).toBe(0);
});

test('a deleted folder goes to the trash with its bookmarks, and comes back with them', async () => {
  const { phone, web, inner, local, expectAgreement } = await withFolders();
  const removal = await phone.edit.deleteFolder(local.outer);
  await expectAgreement();
  expect([web.folders(), web.bookmarks()]).toEqual([[], []]);
  await removal.undo();
  await expectAgreement();
  expect(web.bookmarks()).toMatchObject([{ folders: [inner] }]);
});

test('a folder whose parent has been trashed since is restored to the top level', async () => {
  const { phone, web, outer, local, expectAgreement } = await withFolders();
  const removal = await phone.edit.deleteFolder(local.inner);
  await expectAgreement();
  await removal.undo();
  web.trashFolder(outer);
  await expectAgreement();
  expect([web.folders(), web.bookmarks().length]).toMatchObject([[{ title: 'Inner', parent_folder: -1 }], 1]);
});

test.each(['bookmark', 'folder'])('a folder is not deleted before the %s that was moved out of it', async (what) => {
  const { phone, web, nextcloud, id, local, wait, expectAgreement } = await withFolders();
  nextcloud.intercept(faults.status(500), { when: /^PUT/, times: 1 });
  if (what === 'bookmark') await phone.edit.move({ ids: [id] }, ROOT_FOLDER);
  else await phone.edit.updateFolder(local.inner, { parentId: ROOT_FOLDER });
  await phone.edit.deleteFolder(local.outer);
  await phone.sync.sendPending();
  expect(web.folders()).toHaveLength(2);
  await wait(5000);
  await expectAgreement();
  expect([web.bookmarks().length, await phone.notices()]).toEqual([1, []]);
});

test('a parked folder holds what is bound for it, and nothing else', async () => {
  const { phone, web, nextcloud, expectAgreement } = await openWorld();
  const heal = nextcloud.intercept(faults.status(403), { when: /^POST folder/ });
  await phone.add(link('inside'), { folderIds: [await phone.edit.createFolder('Later', ROOT_FOLDER)] });
  await phone.add(link('outside'));
  await phone.sync.syncNow();
  expect(web.bookmarks()).toMatchObject([{ url: link('outside') }]);
  expect(await phone.pending()).toMatchObject([{ parked: true }, { blocked: true, attempts: 0 }]);
  heal();
  await phone.library.pending.retry((await phone.pending())[0]!.seq);
  await expectAgreement();
  expect(web.find(link('inside'))!.folders).toEqual([web.folders()[0]!.id]);
});

test('a folder is known as made once the reply is in, however long that took', async () => {
  const { phone, nextcloud, clock } = await openWorld();
  const slowThenOffline = (_call, pass) => {
    clock.jump(60_000);
    nextcloud.intercept(faults.dropRequest, { when: /^GET/ });
    return pass();
  };
  nextcloud.intercept(slowThenOffline, { when: /^POST folder/ });
  await phone.edit.createFolder('New', 0);
  await phone.sync.sendPending();
  expect(await phone.pending()).toEqual([]);
});
