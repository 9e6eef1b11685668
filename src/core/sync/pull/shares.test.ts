import { expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { folderTree } from '@/core/nextcloud/reads';
import { BOOKMARKS_API } from '@/core/nextcloud/server';
import { link, oldLibrary, pulling } from './testing/pulling';
import { rewriting } from './testing/rewriting';

async function sharing(canWrite: boolean) {
  const phone = await pulling();
  const bob = phone.nc.addUser('bob');
  const shared = bob.addFolder('Shared');
  bob.add({ url: link('his'), folders: [bob.addFolder('Sub', shared), bob.addFolder('Private')] });
  bob.share(shared, 'demo', { canWrite });
  const asked = () => phone.nc.log.filter(({ route }) => route.endsWith('/shares')).map(({ route }) => route);
  const access = async () => (await phone.library.folders.tree()).map((folder) => folder.access);
  return { ...phone, bob, shared, asked, access };
}

test.each([
  [false, 'sharedReadOnly'],
  [true, 'sharedWritable'],
])('asks once, and only about the top of a share (may write: %s)', async (canWrite, access) => {
  const phone = await sharing(canWrite);
  await phone.pull();
  expect(phone.asked()).toEqual([`folder/${phone.shared}/shares`]);
  expect(await phone.access()).toEqual([access, access]);
  const [, sub] = await phone.library.folders.tree();
  expect(await phone.shown()).toMatchObject([{ readOnly: !canWrite, folderIds: [sub!.id] }]);
  await phone.pull('quick');
  expect(phone.asked()).toEqual([]);
});

test('settles counts that disagree, when a firewall drops the upload that refreshes the caches', async () => {
  const phone = await sharing(true);
  await phone.pull();
  phone.nc.intercept(faults.dropRequest, { when: /import$/ });
  phone.nc.intercept(faults.status(500), { when: /childorder/ });
  phone.bob.trash(phone.bob.find(link('his'))!.id);
  await phone.pull();
  expect(await phone.shown()).toEqual([]);
});

test('notices a changed permission within the hour', async () => {
  const phone = await sharing(false);
  await phone.pull();
  phone.bob.unshare(phone.shared);
  phone.bob.share(phone.shared, 'demo', { canWrite: true });
  phone.wait(60);
  await phone.pull('quick');
  expect(await phone.shown()).toMatchObject([{ readOnly: false }]);
});

test('takes a share for read-only when the server will not say, and does not keep asking', async () => {
  const phone = await sharing(true);
  phone.nc.intercept(faults.status(404), { when: /shares$/ });
  await phone.pull();
  expect(await phone.access()).toEqual(['sharedReadOnly', 'sharedReadOnly']);
  await phone.pull();
  expect(phone.asked()).toEqual([]);
});

test('shows a bookmark whose folder the tree omits, and files it once the folder shows', async () => {
  const phone = await pulling();
  phone.web.add({ url: link('a'), folders: [phone.web.addFolder('Omitted')] });
  const heal = phone.nc.intercept(
    rewriting((body) => ({ ...body, data: [] })),
    { when: /^GET folder$/ },
  );
  await phone.pull();
  expect(await phone.shown()).toMatchObject([{ url: link('a'), folderIds: [0] }]);
  heal();
  await phone.pull();
  await phone.expectSameAsServer();
});

function share(phone, title: string, options = {}, owner = phone.nc.addUser('bob')) {
  const folder = owner.addFolder(title);
  const { id } = owner.add({ url: link(title), title, folders: [folder] });
  owner.patch(id, { lastmodified: 1_600_000_000 });
  owner.share(folder, 'demo', { canWrite: true, ...options });
  return { owner, folder, id };
}

test.each(['quick', 'thorough'] as const)('a %s pull follows the second of two shares side by side', async (depth) => {
  const phone = await pulling({ library: oldLibrary(30) });
  share(phone, 'First');
  const { owner, folder, id } = share(phone, 'Second');
  const sub = owner.addFolder('Sub', folder);
  await phone.pull();
  await phone.pull('quick');
  for (const change of [() => owner.move(id, folder, sub), () => owner.trash(id), () => owner.restore(id, sub)]) {
    change();
    await phone.pull(depth);
    await phone.expectSameAsServer();
    expect(phone.downloadedAll()).toBe(false);
  }
});

test('a share inside a share costs no download', async () => {
  const phone = await pulling({ library: oldLibrary(30) });
  const { owner: bob, folder: outer } = share(phone, 'Outer');
  const carol = phone.nc.addUser('carol');
  const inner = carol.addFolder('Inner');
  carol.add({ url: link('inner'), folders: [inner] });
  carol.share(inner, 'bob', { canWrite: true, canShare: true });
  bob.moveFolder(inner, outer);
  await phone.pull();
  for (let pulls = 0; pulls < 3; pulls++) {
    await phone.pull();
    expect(phone.lists()).toHaveLength(2);
  }
  expect(await phone.shown()).toHaveLength(phone.web.bookmarks().length);
});

test('a share keeps the name that the user gave it, though the tree has the old one', async () => {
  const phone = await pulling();
  const { folder } = share(phone, 'Team');
  await phone.pull();
  await phone.server.request({ method: 'PUT', path: `${BOOKMARKS_API}/folder/${folder}`, json: { title: 'My team' } });
  expect(await folderTree(phone.server)).toMatchObject([{ title: 'Team' }]);
  for (const depth of ['thorough', 'quick'] as const) {
    await phone.pull(depth);
    expect(await phone.library.folders.tree()).toMatchObject([{ title: 'My team' }]);
  }
});

const group = { group: true };

test.each([
  [
    'a read-only group share, then their own',
    false,
    [
      ['family', group],
      ['demo', { canWrite: true }],
    ],
  ],
  [
    'a writable group share, then their own',
    true,
    [
      ['family', { ...group, canWrite: true }],
      ['demo', {}],
    ],
  ],
  [
    'their own read-only share, then a group',
    false,
    [
      ['demo', { canShare: true }],
      ['family', { ...group, canWrite: true }],
    ],
  ],
  [
    "a read-only group share beside another's",
    false,
    [
      ['eve', { canWrite: true }],
      ['family', { ...group, canShare: true }],
    ],
  ],
  [
    "a read-only group share after another group's",
    false,
    [
      ['club', { ...group, canWrite: true, canShare: true }],
      ['family', { ...group, canShare: true }],
    ],
  ],
])("goes by the server's rights for %s", async (_name, writable, shares) => {
  const phone = await pulling();
  const bob = phone.nc.addUser('bob');
  phone.nc.addUser('eve');
  phone.nc.addGroup('family', ['demo']);
  phone.nc.addGroup('club', ['eve']);
  const folder = bob.addFolder('Shared');
  const { id } = bob.add({ url: link('his'), folders: [folder] });
  for (const [who, options] of shares) bob.share(folder, who, { canWrite: false, ...options });
  await phone.pull();
  expect(await phone.shown()).toMatchObject([{ readOnly: !writable }]);
  const edit = await phone.server.request({
    method: 'PUT',
    path: `${BOOKMARKS_API}/bookmark/${id}`,
    json: { title: 'x' },
  });
  expect(edit.status === 200).toBe(writable);
});

test.each([true, false])('of a folder and one inside it, the older share decides (may write: %s)', async (canWrite) => {
  const phone = await pulling();
  const bob = phone.nc.addUser('bob');
  const outer = bob.addFolder('Outer');
  const inner = bob.addFolder('Inner', outer);
  bob.add({ url: link('his'), folders: [inner] });
  bob.share(outer, 'demo', { canWrite });
  bob.share(inner, 'demo', { canWrite: !canWrite });
  await phone.pull();
  expect(await phone.shown()).toMatchObject([{ readOnly: !canWrite }]);
});

test('with 200 shares on a flaky link, cards come first and no answer is asked for twice', async () => {
  const phone = await pulling();
  for (let index = 0; index < 200; index++) share(phone, `Share ${index}`);
  const rights = phone.nc.hold(/shares$/);
  let requests = 0;
  const answered: string[] = [];
  phone.nc.intercept((call, pass) => {
    if (++requests % 7 === 0) return faults.dropRequest();
    if (call.route.endsWith('/shares')) answered.push(call.route);
    return pass();
  });
  const first = phone.pull('quick').catch(() => undefined);
  await rights.arrived;
  expect((await phone.shown()).length).toBeGreaterThanOrEqual(100);
  rights.release();
  await first;
  for (let pulls = 0; pulls < 8 && new Set(answered).size < 199; pulls++)
    await phone.pull('quick').catch(() => undefined);
  expect((await phone.shown()).filter(({ readOnly }) => !readOnly)).toHaveLength(200);
  expect(answered).toHaveLength(new Set(answered).size);
});

test("a deleted tag does not pass for 16.1's miscount of a share's subfolder", async () => {
  const library = oldLibrary(40, (index) => ({ tags: index === 5 ? ['red'] : [] }));
  const phone = await pulling({ library, release: '16.1.3' });
  const bob = phone.nc.addUser('bob');
  const shared = bob.addFolder('Shared');
  const { id } = bob.add({ url: link('his'), title: 'His', tags: ['red'], folders: [bob.addFolder('Sub', shared)] });
  bob.share(shared, 'demo');
  for (let pulls = 0; pulls < 4; pulls++) await phone.pull();
  bob.edit(id, { tags: [] });
  phone.web.deleteTag('red');
  await phone.pull();
  await phone.expectSameAsServer();
});
