import { describe, expect, test } from 'vitest';
import { faults } from '../../../stand-in';
import { link, openWorld, worldWithBookmark } from './push/testing/world';

async function stocked() {
  const world = await openWorld();
  const { web, phone } = world;
  const food = web.addFolder('Food');
  const bread = web.addFolder('Bread', food);
  const work = web.addFolder('Work');
  web.add({ url: link('a'), title: 'A', description: 'one', tags: ['news', 'x'], folders: [bread, work] });
  web.add({ url: link('a/'), title: 'A again', description: 'two', tags: ['y'], folders: [food] });
  web.add({ url: link('b'), title: 'B', description: '', tags: ['News', 'y'], folders: [-1] });
  await world.synced();
  const bookmark = async (name) => (await phone.bookmarks()).find(({ url }) => url === link(name));
  const folder = async (name) => (await phone.library.folders.tree()).find(({ title }) => title === name).id;
  const onServer = () =>
    web
      .bookmarks()
      .map((b) => [b.url, b.title, b.description, [...b.tags].sort(), [...b.folders].sort()])
      .sort();
  return { ...world, bookmark, folder, onServer };
}

const ALL = { query: {} };
const CHANGES = {
  tagging: ({ phone }) => phone.edit.changeTags(ALL, { add: ['X'], remove: ['NEWS'] }),
  moving: async ({ phone, folder }) => phone.edit.move(ALL, await folder('Work')),
  'moving to the top level': ({ phone }) => phone.edit.move(ALL, 0),
  deleting: ({ phone }) => phone.edit.remove(ALL),
  'deleting a folder': async ({ phone, folder }) => phone.edit.deleteFolder(await folder('Food')),
  'merging tags': ({ phone }) => phone.edit.renameTag('news', 'y'),
  "changing a tag's case": ({ phone }) => phone.edit.renameTag('news', 'NEWS'),
  'deleting a tag': ({ phone }) => phone.edit.deleteTag('news'),
  'merging duplicates': async ({ phone, bookmark }) =>
    phone.edit.mergeDuplicates((await bookmark('a')).id, [(await bookmark('a/')).id], { title: 'T', description: 'D' }),
};

describe.each(Object.entries(CHANGES))('undoing %s', (_name, change) => {
  test.each(['before it is sent', 'after a sync'])('%s leaves the server as it was', async (when) => {
    const world = await stocked();
    const before = world.onServer();
    const { undo } = await change(world);
    if (when === 'after a sync') {
      await world.expectAgreement();
      expect(world.onServer()).not.toEqual(before);
    }
    expect(await undo()).toBe(true);
    await world.expectAgreement();
    expect(world.onServer()).toEqual(before);
  });
});

test.each(['tagging', 'moving', 'deleting a tag'])('undoing %s brings back nothing deleted since', async (name) => {
  const world = await stocked();
  const { undo } = await CHANGES[name](world);
  await world.expectAgreement();
  world.web.trash(world.web.bookmarks().find(({ title }) => title === 'B').id);
  await world.expectAgreement();
  await undo();
  await world.expectAgreement();
  expect(world.web.bookmarks()).toHaveLength(2);
});

test('undoing a delete after the link was saved again leaves one bookmark with the tags of both', async () => {
  const { phone, bookmark, expectAgreement, onServer } = await stocked();
  const { undo } = await phone.edit.remove({ ids: [(await bookmark('b')).id] });
  await phone.add(link('b'), { tags: ['z'] });
  await undo();
  await expectAgreement();
  expect(onServer().filter(([url]) => url === link('b'))).toEqual([[link('b'), 'B', '', ['News', 'y', 'z'], [-1]]]);
});

test('a link that one bookmark gave up can be saved anew, whatever is edited afterwards', async () => {
  const { phone, bookmark, expectAgreement, onServer } = await stocked();
  const old = await bookmark('b');
  await phone.edit.update(old.id, old, { ...old, url: link('c') });
  await phone.add(link('b'), { title: 'New' });
  const moved = await bookmark('c');
  await phone.edit.update(old.id, moved, { ...moved, description: 'later' });
  await expectAgreement();
  expect(onServer().slice(2)).toEqual([
    [link('b'), 'New', '', [], [-1]],
    [link('c'), 'B', 'later', ['News', 'y'], [-1]],
  ]);
});

test('two bookmarks can swap their links offline', async () => {
  const { phone, bookmark, expectAgreement, onServer } = await stocked();
  await phone.edit.remove({ ids: [(await bookmark('a/')).id] });
  for (const [from, to] of [
    ['a', 'c'],
    ['b', 'a'],
    ['c', 'b'],
  ]) {
    const opened = await bookmark(from);
    await phone.edit.update(opened.id, opened, { ...opened, url: link(to) });
  }
  await expectAgreement();
  expect(onServer().map(([, title]) => title)).toEqual(['B', 'A']);
});

test('a tag that is renamed offline can be taken off a bookmark and put on another', async () => {
  const { phone, bookmark, expectAgreement, onServer } = await stocked();
  await phone.edit.renameTag('news', 'press');
  const [b, again] = [await bookmark('b'), await bookmark('a/')];
  await phone.edit.update(b.id, b, { ...b, tags: ['y'] });
  await phone.edit.update(again.id, again, { ...again, tags: ['news'] });
  await expectAgreement();
  expect(onServer().map(([, , , tags]) => tags)).toEqual([['press', 'x'], ['news'], ['y']]);
});

test.each([true, false])('a refused edit is back when its bookmark’s deletion is undone (sent: %s)', async (isSent) => {
  const { phone, web, nextcloud, id, remoteId } = await worldWithBookmark();
  const heal = nextcloud.intercept(faults.status(400), { when: ({ method }) => method === 'PUT' });
  await phone.change(id, { description: 'Typed with care' });
  await phone.sync.syncNow();
  expect(await phone.pending()).toMatchObject([{ needsAttention: true }]);
  const { undo } = await phone.edit.remove({ ids: [id] });
  heal();
  if (isSent) await phone.sync.syncNow();
  expect(await undo()).toBe(true);
  await phone.sync.syncNow();
  expect([web.find(remoteId), await phone.pending()]).toMatchObject([{ description: 'Typed with care' }, []]);
});
