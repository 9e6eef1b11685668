import { expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { link, openWorld } from '../push/testing/world';

/** The phone has not seen the web's edit of a bookmark in folder F. */
async function withUnseenEdit() {
  const world = await openWorld();
  const { web, wait, synced } = world;
  const folder = web.addFolder('F');
  const { id } = web.add({ url: link('a'), title: 'Old', description: '', folders: [folder] });
  await synced();
  web.edit(id, { title: 'New' });
  await wait(600_000);
  // Enough to push it off the first page of the newest.
  for (let n = 0; n < 12; n++) web.add({ url: link(n), title: 'T', description: '' });
  await wait(600_000);
  return { ...world, folder, id };
}

test.each(['phone', 'web'])(
  'an edit that went to the trash with its folder shows once the %s restores it',
  async (by) => {
    const { phone, web, nextcloud, folder, synced } = await withUnseenEdit();
    const deletion = await phone.edit.deleteFolder(await phone.folderId('F'));
    await synced();
    if (by === 'web') web.restoreFolder(folder);
    else await deletion.undo();
    await phone.sync.syncLightly();
    expect((await phone.at(link('a'))).title).toBe('New');
    expect(nextcloud.log.filter(({ route }) => route.endsWith('/count'))).toEqual([]);
  },
);

test('an edit shows though its bookmark was in the trash during a pull that broke off', async () => {
  const { phone, web, nextcloud, id, synced } = await withUnseenEdit();
  web.trash(id);
  const heal = nextcloud.intercept(faults.dropRequest, { when: /childorder/ });
  await synced();
  heal();
  web.restore(id);
  await synced();
  expect((await phone.at(link('a'))).title).toBe('New');
});

test('a first sync does not end with a bookmark that went to the trash after its first page', async () => {
  const { phone, web, nextcloud } = await openWorld();
  const { id } = web.add({ url: link('a'), title: 'T', description: '' });
  nextcloud.intercept((_call, pass) => (web.trash(id), pass()), { when: /sortby=id/, times: 1 });
  await phone.sync.syncNow();
  expect(await phone.bookmarks()).toEqual([]);
});

test('a delete while an old release is probed does not make it seem to have no trash', async () => {
  const { phone, web, nextcloud } = await openWorld({ release: '15.2' });
  const { id } = web.add({ url: link('a'), title: 'T', description: '' });
  nextcloud.intercept((_call, pass) => (web.trash(id), pass()), { when: /limit=5&.*deleted=true/, times: 1 });
  await phone.sync.syncNow();
  expect([web.trashed().length, phone.sync.status().hasTrash]).toEqual([1, true]);
});
