import { describe, expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { link, worldWithBookmark } from './testing/world';

test('deleting for ever waits for an earlier save of the same link, and then spares it', async () => {
  const { phone, web, nextcloud, id, expectAgreement } = await worldWithBookmark();
  await phone.edit.remove({ ids: [id] });
  await expectAgreement();
  await phone.add(link('a'), { title: 'Again' });
  await phone.edit.purge([id]);
  nextcloud.intercept(faults.status(500), { when: /^POST bookmark/, times: 1 });
  await phone.sync.sendPending();
  expect(web.trashed()).toHaveLength(1);
  await phone.sync.syncNow();
  await expectAgreement();
  expect(web.bookmarks()).toMatchObject([{ title: 'Again', description: 'Note' }]);
});

describe('a delete', () => {
  test('goes to the trash from every folder, also one added elsewhere, and is safe to repeat', async () => {
    const { phone, web, nextcloud, id, remoteId, writes, expectAgreement } = await worldWithBookmark();
    web.addToFolder(remoteId, web.addFolder('F'));
    nextcloud.intercept(faults.dropReply, { when: /^DELETE/, times: 1 });
    await phone.edit.remove({ ids: [id] });
    await phone.sync.sendPending();
    await expectAgreement();
    expect([web.bookmarks(), web.trashed().map((row) => row.id)]).toEqual([[], [remoteId]]);
    expect(writes().filter((write) => !/^DELETE folder\/-?\d+\/bookmarks\/\d+$/.test(write))).toEqual([]);
    expect(await phone.library.trash.bookmarks(10)).toMatchObject([{ id }]);
  });

  test('spares a bookmark that was saved again under a new id', async () => {
    const { phone, web, id, remoteId, expectAgreement } = await worldWithBookmark();
    await phone.edit.remove({ ids: [id] });
    web.destroy(remoteId);
    web.add({ url: link('a'), title: 'Again', description: '' });
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ title: 'Again' }]);
  });

  test.each([true, false])('can be undone after it was sent (trash: %s)', async (trash) => {
    const { phone, web, nextcloud, id, expectAgreement } = await worldWithBookmark({ tags: ['x'] }, { trash });
    expect(phone.sync.status().hasTrash).toBe(trash);
    const removal = await phone.edit.remove({ ids: [id] });
    await expectAgreement();
    expect([web.bookmarks().length, (await phone.library.trash.bookmarks(10)).length]).toEqual([0, Number(trash)]);
    await removal.undo();
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ title: 'Title', description: 'Note', tags: ['x'] }]);
    expect(nextcloud.throttle.strikes).toBe(0);
  });
});

test('a restore finds a bookmark that was restored elsewhere and given another URL', async () => {
  const { phone, web, id, remoteId, synced, expectAgreement } = await worldWithBookmark();
  await phone.edit.remove({ ids: [id] });
  await synced();
  web.restore(remoteId);
  web.edit(remoteId, { url: link('moved') });
  await phone.edit.restore([id]);
  await expectAgreement();
  expect(web.bookmarks()).toMatchObject([{ id: remoteId, url: link('moved') }]);
});

describe('delete for ever', () => {
  async function purging() {
    const world = await worldWithBookmark();
    await world.phone.edit.remove({ ids: [world.id] });
    await world.synced();
    await world.phone.edit.purge([world.id]);
    return world;
  }

  test('empties it from the trash, and a lost reply asks for no missing id', async () => {
    const { phone, web, nextcloud, expectAgreement } = await purging();
    nextcloud.intercept(faults.dropReply, { when: /^DELETE/, times: 1 });
    await phone.sync.sendPending();
    await expectAgreement();
    expect([web.trashed(), await phone.library.trash.bookmarks(10), nextcloud.throttle.strikes]).toEqual([[], [], 0]);
  });

  test.each(['restored', 'alive in another folder'])('spares a bookmark that is %s', async (how) => {
    const { web, remoteId, writes, expectAgreement } = await purging();
    if (how === 'restored') web.restore(remoteId);
    else web.addToFolder(remoteId, web.addFolder('F'));
    await expectAgreement();
    expect([web.bookmarks().length, writes()]).toEqual([1, []]);
  });
});
