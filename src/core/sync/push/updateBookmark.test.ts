import { describe, expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { link, openWorld, worldWithBookmark } from './testing/world';

describe('both sides edited', () => {
  test('merges by field, and tags and folders as additions and removals', async () => {
    const { phone, web, id, remoteId, synced, expectAgreement } = await worldWithBookmark({ tags: ['old', 'kept'] });
    const [mine, theirs] = [web.addFolder('Mine'), web.addFolder('Theirs')];
    await synced();
    await phone.change(id, { title: 'Local', tags: ['kept', 'mine'], folderIds: [await phone.folderId('Mine')] });
    web.edit(remoteId, { description: 'Remote', tags: ['OLD', 'kept', 'theirs'], folders: [-1, theirs] });
    await expectAgreement();

    const row = web.find(remoteId)!;
    expect(row).toMatchObject({ title: 'Local', description: 'Remote' });
    expect([row.tags.sort(), row.folders.sort()]).toEqual([['kept', 'mine', 'theirs'], [mine, theirs].sort()]);
    expect(await phone.notices()).toEqual([]);
  });

  test.each([null, 'dropReply', 'dropRequest'] as const)(
    'lets the local text win, with one notice (%s)',
    async (fault) => {
      const { phone, web, nextcloud, id, remoteId, expectAgreement } = await worldWithBookmark();
      if (fault) nextcloud.intercept(faults[fault], { when: /^PUT/, times: 1 });
      await phone.change(id, { title: 'Local' });
      web.edit(remoteId, { title: 'Remote' });
      await phone.sync.sendPending();
      await expectAgreement();
      expect(web.find(remoteId)!.title).toBe('Local');
      expect(await phone.notices()).toMatchObject([{ kind: 'textReplaced', field: 'title', replaced: 'Remote' }]);
      expect((await phone.at(link('a'))).syncState).toBe('conflict');
    },
  );

  test('keeps what a pull brought while the form was open', async () => {
    const { phone, web, id, remoteId, synced, expectAgreement } = await worldWithBookmark();
    const opened = await phone.at(link('a'));
    web.edit(remoteId, { description: 'Remote', tags: ['theirs'] });
    await synced();
    await phone.edit.update(id, opened, { ...opened, title: 'Local' });
    await expectAgreement();
    expect(web.find(remoteId)).toMatchObject({ title: 'Local', description: 'Remote', tags: ['theirs'] });
  });

  test('follows a bookmark whose URL was changed elsewhere', async () => {
    const { phone, web, id, remoteId, expectAgreement } = await worldWithBookmark();
    web.edit(remoteId, { url: link('moved') });
    await phone.change(id, { title: 'Local' });
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ id: remoteId, url: link('moved'), title: 'Local' }]);
  });
});

describe('an edit during a push', () => {
  test('that is being written appends', async () => {
    const { phone, web, nextcloud, id, remoteId } = await worldWithBookmark();
    await phone.change(id, { tags: ['x'] });
    const held = nextcloud.hold(/^PUT/);
    const sending = phone.sync.sendPending();
    await held.arrived;
    await phone.change(id, { tags: ['y'] });
    expect(await phone.pending()).toMatchObject([{ attempted: true }, { attempted: false }]);
    held.release();
    await sending;
    expect(web.find(remoteId)!.tags).toEqual(['y']);
  });

  test('that is still reading takes its place, and the old one is never sent', async () => {
    const { phone, nextcloud, writes } = await openWorld();
    const id = await phone.add(link('a'));
    const held = nextcloud.hold(/^GET bookmark\?/);
    const sending = phone.sync.sendPending();
    await held.arrived;
    await phone.change(id, { url: link('b') });
    held.release();
    await sending;
    expect([writes(), nextcloud.web.bookmarks()]).toMatchObject([['POST bookmark'], [{ url: link('b') }]]);
  });
});

test('a later edit waits for an earlier one that is being retried', async () => {
  const { phone, web, nextcloud, id, remoteId, wait, expectAgreement } = await worldWithBookmark();
  nextcloud.intercept(faults.status(500), { when: /^PUT/, times: 1 });
  for (const title of ['First', 'Second']) {
    await phone.change(id, { title });
    await phone.sync.sendPending();
  }
  await wait(5000);
  await expectAgreement();
  expect([web.find(remoteId)!.title, await phone.notices()]).toEqual(['Second', []]);
});

describe('an edit that meets a remote delete', () => {
  const ways = ['trash', 'destroy', 'trashFolder', 'destroyFolder'] as const;

  test.each(ways)('by %s brings the bookmark back, with a notice', async (how) => {
    const { phone, web, nextcloud, id, remoteId, synced, expectAgreement } = await worldWithBookmark({
      tags: ['a', 'b'],
    });
    const folder = web.addFolder('F');
    web.move(remoteId, -1, folder);
    await synced();
    web[how](how.endsWith('Folder') ? folder : remoteId);
    await phone.change(id, { title: 'Local', tags: ['a'] });
    await expectAgreement();

    const folders = [how.endsWith('Folder') ? -1 : folder];
    expect(web.bookmarks()).toMatchObject([{ title: 'Local', description: 'Note', tags: ['a'], folders }]);
    expect(await phone.notices()).toContainEqual(expect.objectContaining({ kind: 'broughtBack', bookmarkId: id }));
    expect(nextcloud.throttle.strikes).toBe(0);
  });

  test('keeps what was changed before it was trashed', async () => {
    const { phone, web, id, remoteId, expectAgreement } = await worldWithBookmark();
    web.edit(remoteId, { description: 'Remote' });
    web.trash(remoteId);
    await phone.change(id, { title: 'Local' });
    await expectAgreement();
    expect(web.find(remoteId)).toMatchObject({ title: 'Local', description: 'Remote' });
  });

  test('finds it in the trash under a URL that was changed before', async () => {
    const { phone, web, nextcloud, id, remoteId, expectAgreement } = await worldWithBookmark();
    web.edit(remoteId, { url: link('moved') });
    web.trash(remoteId);
    await phone.change(id, { title: 'Local' });
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ id: remoteId, url: link('moved'), title: 'Local' }]);
    expect([web.trashed(), nextcloud.throttle.strikes]).toEqual([[], 0]);
  });

  test('and changes the URL survives a lost reply', async () => {
    const { phone, web, nextcloud, id, remoteId, expectAgreement } = await worldWithBookmark();
    web.destroy(remoteId);
    nextcloud.intercept(faults.dropReply, { when: /^PUT/, times: 1 });
    await phone.change(id, { url: link('b') });
    await phone.sync.sendPending();
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ url: link('b') }]);
  });

  test('between its read and its write does not destroy it', async () => {
    const { phone, web, nextcloud, id, remoteId } = await worldWithBookmark();
    nextcloud.intercept((_call, pass) => (web.trash(remoteId), pass()), { when: /^PUT/ });
    await phone.change(id, { title: 'Local' });
    await phone.sync.syncNow();
    expect(web.trashed()).toMatchObject([{ id: remoteId, title: 'Local' }]);
  });

  test('thirty times over gets no route throttled, even from an outline that still lists them', async () => {
    const { phone, web, nextcloud, synced, wait, expectAgreement } = await openWorld({ caches: 'frozen' });
    const ids = Array.from({ length: 30 }, (_, index) => web.add({ url: link(index), title: 'T', description: '' }).id);
    await synced();
    ids.forEach((id) => web.destroy(id));
    await phone.edit.changeTags({ query: {} }, { add: ['x'] });
    await phone.sync.sendPending();
    expect(nextcloud.throttle.strikes).toBeLessThan(10);
    for (let round = 0; round < 8; round++) {
      await wait(31 * 60_000);
      await phone.sync.sendPending();
    }
    nextcloud.switches.caches = 'off';
    await expectAgreement();
    expect(web.bookmarks()).toHaveLength(30);
  });
});

test('a restored server that gave the id to another bookmark is not written to there', async () => {
  const { phone, web, id, remoteId, expectAgreement } = await worldWithBookmark();
  web.edit(remoteId, { url: link('other'), title: 'Other' });
  web.patch(remoteId, { added: 1000 });
  await phone.change(id, { title: 'Local' });
  await expectAgreement();
  expect(web.find(remoteId)!.title).toBe('Other');
  expect(web.find(link('a'))!.title).toBe('Local');
});

test("another bookmark's URL parks the edit before anything is half written", async () => {
  const { phone, web, id, writes } = await worldWithBookmark();
  web.add({ url: link('b'), title: 'B', description: '' });
  await phone.change(id, { url: link('b'), tags: ['x'] });
  await phone.sync.sendPending();
  expect(await phone.pending()).toMatchObject([{ parked: true, problem: { kind: 'urlTaken' } }]);
  expect(writes()).toEqual([]);
});

test('links of other schemes keep their address, and can be tagged', async () => {
  const { phone, web, synced, expectAgreement } = await openWorld();
  const urls = ['javascript:void(0)', 'ftp://files.example.org/pub/', 'file:///notes/a b.txt'];
  const stored = urls.map((url) => web.add({ url, title: 'T', description: '' }).target);
  await synced();
  await synced();
  for (const { id } of await phone.bookmarks()) await phone.change(id, { tags: ['x'] });
  await expectAgreement();
  expect(
    web
      .bookmarks()
      .map(({ target, tags }) => [target, tags])
      .sort(),
  ).toEqual(stored.map((url) => [url, ['x']]).sort());
});

describe('a move', () => {
  async function filed() {
    const world = await worldWithBookmark();
    const [f, g, h] = ['F', 'G', 'H'].map((title) => world.web.addFolder(title)) as [number, number, number];
    world.web.edit(world.remoteId, { folders: [f] });
    await world.synced();
    const moveTo = async (...titles: string[]) =>
      world.phone.change(world.id, { folderIds: await Promise.all(titles.map(world.phone.folderId)) });
    return { ...world, f, g, h, moveTo };
  }

  test('there and back leaves nothing in the trash', async () => {
    const { web, f, moveTo, synced } = await filed();
    await moveTo('G');
    await synced();
    await moveTo('F');
    await synced();
    expect([web.bookmarks()[0]!.folders, web.trashed()]).toEqual([[f], []]);
  });

  test.each(['trashFolder', 'destroyFolder'] as const)('to a folder lost by %s ends in its parent', async (how) => {
    const { web, g, remoteId, moveTo, expectAgreement } = await filed();
    await moveTo('G');
    web[how](g);
    await expectAgreement();
    expect(web.find(remoteId)!.folders).toEqual([-1]);
  });

  test('whose folder vanishes between the read and the write loses nothing', async () => {
    const { phone, web, nextcloud, g, moveTo, wait, expectAgreement } = await filed();
    nextcloud.intercept((_call, pass) => (web.destroyFolder(g), pass()), { when: /^PUT/, times: 1 });
    await moveTo('G');
    await phone.sync.syncNow();
    await wait(5000);
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ title: 'Title', description: 'Note', folders: [-1] }]);
  });

  test('that leaves no folder goes to the top level', async () => {
    const { web, f, g, remoteId, moveTo, synced, expectAgreement } = await filed();
    web.edit(remoteId, { folders: [f, g] });
    await synced();
    await moveTo('G');
    web.edit(remoteId, { folders: [f] });
    await expectAgreement();
    expect(web.find(remoteId)!.folders).toEqual([-1]);
  });
});
