import { expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { ROOT_FOLDER } from '@/core/bookmark/model';
import { link, openWorld } from './testing/world';

async function withShare(bookmarks = 1) {
  const world = await openWorld();
  const bob = world.nextcloud.addUser('bob');
  const shared = bob.addFolder('Shared');
  const sub = bob.addFolder('Sub', shared);
  const hidden = bob.addFolder('Private');
  const ids = Array.from(
    { length: bookmarks },
    (_, n) => bob.add({ url: link(n), title: 'Bob', description: 'His', tags: ['bobs'], folders: [shared, hidden] }).id,
  );
  bob.share(shared, 'demo', { canWrite: true });
  await world.synced();
  const makeReadOnly = () => (bob.unshare(shared), bob.share(shared, 'demo', { canWrite: false }));
  return {
    ...world,
    bob,
    shared,
    sub,
    hidden,
    remoteId: ids[0]!,
    id: (await world.phone.at(link(0))).id,
    makeReadOnly,
  };
}

test("an edit and a move inside a share keep the id, the tags and the owner's private folder", async () => {
  const { phone, bob, sub, hidden, id, remoteId } = await withShare();
  await phone.change(id, { title: 'Mine', folderIds: [await phone.folderId('Sub')] });
  await phone.sync.syncNow();
  expect(bob.find(remoteId)).toMatchObject({ title: 'Mine', tags: ['bobs'] });
  expect(bob.find(remoteId)!.folders.sort()).toEqual([sub, hidden].sort());
});

test("a delete leaves it in the owner's private folder, and so does delete for ever", async () => {
  const { phone, bob, hidden, id, remoteId } = await withShare();
  await phone.edit.remove({ ids: [id] });
  await phone.sync.sendPending();
  await phone.edit.purge([id]);
  await phone.sync.sendPending();
  expect([bob.find(remoteId)!.folders, await phone.pending()]).toEqual([[hidden], []]);
});

test("saving a URL that a share also has leaves the other user's bookmark alone", async () => {
  const { phone, web, bob, shared } = await withShare();
  const his = bob.add({ url: link('both'), title: 'Bob', description: 'His', folders: [shared] });
  await phone.add(link('both'), { title: 'Mine' });
  await phone.sync.syncNow();
  expect(bob.find(his.id)!.title).toBe('Bob');
  expect(web.find(link('both'))).toMatchObject({ title: 'Mine', description: '', userId: 'demo' });
});

test('a move that would cross into a share is never sent', async () => {
  const { phone, web, shared, synced, writes } = await withShare();
  const folder = web.addFolder('Mine');
  await synced();
  const id = await phone.add(link('own'), { tags: ['x'] });
  await synced();
  await phone.change(id, { folderIds: [await phone.folderId('Mine')] });
  await phone.db.write((tx) =>
    tx.run('UPDATE server_folders SET remote_id = -remote_id WHERE remote_id = ?', [shared]),
  );
  await phone.db.write((tx) => tx.run('UPDATE server_folders SET remote_id = ? WHERE remote_id = ?', [shared, folder]));
  await phone.sync.sendPending();
  expect([await phone.pending(), writes()]).toMatchObject([[{ parked: true, problem: { kind: 'noPermission' } }], []]);
});

test('a share that has turned read-only parks each change at once, and gets nothing throttled', async () => {
  const { phone, nextcloud, makeReadOnly } = await withShare(30);
  await phone.edit.remove({ query: {} });
  const folderIds = [await phone.folderId('Sub')];
  for (let n = 0; n < 15; n++) await phone.add(link(`new${n}`), { folderIds });
  await phone.add(link('own'), { folderIds: [ROOT_FOLDER] });
  makeReadOnly();
  await phone.sync.sendPending();
  const pending = await phone.pending();
  expect(pending).toHaveLength(45);
  for (const change of pending) expect(change).toMatchObject({ parked: true, problem: { kind: 'noPermission' } });
  expect(nextcloud.throttle.strikes).toBeLessThan(10);
});

test('a folder delete that the server would silently ignore is shown as refused', async () => {
  const { phone, makeReadOnly } = await withShare();
  await phone.edit.deleteFolder(await phone.folderId('Sub'));
  makeReadOnly();
  await phone.sync.sendPending();
  expect(await phone.pending()).toMatchObject([{ parked: true, problem: { kind: 'noPermission' } }]);
});

test('an edit in a share that was taken away is kept as a copy of our own', async () => {
  const { phone, web, bob, shared, id, remoteId, expectAgreement } = await withShare();
  await phone.change(id, { description: 'My note' });
  bob.unshare(shared);
  await expectAgreement();
  expect(web.bookmarks()).toMatchObject([{ userId: 'demo', title: 'Bob', description: 'My note', tags: ['bobs'] }]);
  expect(bob.find(remoteId)!.description).toBe('His');
});

test('a renamed tag changes in writable shares too', async () => {
  const { phone, bob } = await withShare();
  await phone.edit.renameTag('bobs', 'ours');
  await phone.sync.syncNow();
  expect([bob.tags(), (await phone.at(link(0))).tags]).toEqual([[{ name: 'ours', count: 1 }], ['ours']]);
});

test.each(['the form', 'Move'])('a link that a share refused can be filed elsewhere, by %s', async (way) => {
  const { phone, web, makeReadOnly } = await withShare();
  const id = await phone.add(link('new'), { description: 'Note', folderIds: [await phone.folderId('Sub')] });
  makeReadOnly();
  await phone.sync.syncNow();
  expect(await phone.pending()).toMatchObject([{ problem: { kind: 'noPermission' } }]);
  await (way === 'Move' ? phone.edit.move({ ids: [id] }, ROOT_FOLDER) : phone.change(id, { folderIds: [ROOT_FOLDER] }));
  await phone.sync.syncNow();
  expect([web.find(link('new')), await phone.pending()]).toMatchObject([{ userId: 'demo', description: 'Note' }, []]);
});

test('a link whose text a share refused leaves no bare copy once it is corrected or deleted', async () => {
  const { phone, bob, nextcloud } = await withShare();
  nextcloud.intercept(faults.status(400), { when: ({ body }) => String(body).includes('Refused') });
  const folderIds = [await phone.folderId('Shared')];
  for (const name of ['corrected', 'deleted']) await phone.add(link(name), { title: 'Refused', folderIds });
  await phone.sync.sendPending();
  expect(await phone.pending()).toMatchObject([{ parked: true }, { parked: true }]);

  await phone.change((await phone.at(link('corrected'))).id, { url: link('right'), title: 'Mine' });
  await phone.edit.remove({ ids: [(await phone.at(link('deleted'))).id] });
  await phone.sync.syncNow();
  expect(
    bob
      .bookmarks()
      .map(({ url, title }) => `${title} ${url}`)
      .sort(),
  ).toEqual([`Bob ${link(0)}`, `Mine ${link('right')}`]);
});

test.each([
  ['Shared', 'writable', 3],
  ['Shared', 'read-only', 3],
  ['Sub', 'writable', 2],
])('deleting %s in a %s share can be undone once sent', async (title, rights, ownerKeeps) => {
  const { phone, bob, makeReadOnly, synced } = await withShare();
  if (rights === 'read-only') makeReadOnly();
  await synced();
  const { undo } = await phone.edit.deleteFolder(await phone.folderId(title));
  await synced();
  expect([bob.folders().length, await phone.library.trash.folders()]).toEqual([ownerKeeps, []]);
  await undo();
  await synced();
  const tree = await phone.library.folders.tree();
  expect([tree.length, bob.folders().length, (await phone.bookmarks()).length, await phone.pending()]).toEqual([
    2,
    3,
    1,
    [],
  ]);
});

test('in the second of two shares, an edit and a delete find a bookmark whose URL was changed', async () => {
  const { phone, bob, synced } = await withShare();
  const second = bob.addFolder('Second');
  const [edited, deleted] = ['e', 'd'].map((name) => bob.add({ url: link(name), title: 'T', folders: [second] }).id);
  bob.share(second, 'demo', { canWrite: true });
  await synced();
  await phone.change((await phone.at(link('e'))).id, { title: 'Mine' });
  await phone.edit.remove({ ids: [(await phone.at(link('d'))).id] });
  for (const id of [edited, deleted]) bob.edit(id, { url: link(`moved${id}`) });
  await synced();
  expect(bob.bookmarks().filter(({ folders }) => folders.includes(second))).toMatchObject([
    { id: edited, title: 'Mine' },
  ]);
});
