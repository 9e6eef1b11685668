import { expect, test } from 'vitest';
import { content } from '@/core/library/testing/testLibrary';
import { link, oldLibrary, pulling } from './testing/pulling';

test('a pulled bookmark with the URL of a waiting create is that bookmark', async () => {
  const phone = await pulling();
  const id = await phone.library.edit.add(content({ url: link('a'), title: 'Mine', tags: ['mine'] }), {
    titleTyped: true,
  });
  phone.web.add({ url: link('a'), title: 'Theirs', description: 'Notes', tags: ['theirs'] });
  await phone.pull();
  expect(await phone.shown()).toMatchObject([{ id, title: 'Mine', description: 'Notes', tags: ['theirs', 'mine'] }]);
});

test("somebody else's bookmark with that URL is another one", async () => {
  const phone = await pulling();
  await phone.library.edit.add(content({ url: link('a'), title: 'Mine' }), { titleTyped: true });
  const bob = phone.nc.addUser('bob');
  const folder = bob.addFolder('Shared');
  bob.add({ url: link('a'), title: 'His', folders: [folder] });
  bob.share(folder, 'demo');
  await phone.pull();
  expect((await phone.shown()).map(({ title }) => title).sort()).toEqual(['His', 'Mine']);
});

test('a pulled folder with the parent and title of a waiting create is that folder', async () => {
  const phone = await pulling();
  const outer = await phone.library.edit.createFolder('Outer', 0);
  const inner = await phone.library.edit.createFolder('Inner', outer);
  phone.web.addFolder('Inner', phone.web.addFolder('Outer'));
  phone.web.addFolder('Inner');
  await phone.pull();
  expect(await phone.library.folders.tree()).toMatchObject([
    { title: 'Inner', parentId: 0 },
    { id: outer },
    { id: inner },
  ]);
});

test('an id that a restored server has given to another bookmark is let go of', async () => {
  const phone = await pulling({ library: oldLibrary(40) });
  await phone.pull();
  const edited = (await phone.shownAt(3))!;
  await phone.library.edit.update(edited.id, edited, { ...edited, title: 'Mine' });
  for (const name of [3, 4]) {
    const id = phone.idOf(name);
    phone.web.edit(id, { url: link(`other${name}`), title: 'Other' });
    phone.web.patch(id, { added: 1_750_000_000 });
  }
  await phone.pull();

  expect(await phone.shownAt('other3')).toMatchObject({ title: 'Other', syncState: 'synced' });
  expect(await phone.shownAt(3)).toMatchObject({ id: edited.id, title: 'Mine' });
  expect(await phone.sql(`SELECT remote_id, state FROM server_bookmarks WHERE id = ${edited.id}`)).toEqual([
    { remote_id: null, state: 'gone' },
  ]);
  expect(await phone.shownAt(4)).toBeUndefined();
});

test('edits that a restore from a backup has undone are undone here too', async () => {
  const phone = await pulling({ library: oldLibrary(60) });
  const id = phone.idOf(3);
  phone.web.edit(id, { title: 'After the backup' });
  await phone.pull();
  phone.web.edit(id, { title: 'Page 3' });
  phone.web.patch(id, { lastmodified: 1_700_000_003 });
  await phone.pull();
  await phone.expectSameAsServer();
});

test('a bookmark keeps its local id through every kind of edit', async () => {
  const phone = await pulling({ library: oldLibrary(1) });
  await phone.pull();
  const [{ id }] = await phone.shown();
  phone.web.edit(phone.idOf(0), { url: link('elsewhere'), folders: [phone.web.addFolder('New')] });
  await phone.pull();
  expect(await phone.shown()).toMatchObject([{ id, url: link('elsewhere') }]);
});
