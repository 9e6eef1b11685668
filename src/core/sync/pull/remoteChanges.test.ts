import { expect, test } from 'vitest';
import { link, oldLibrary, pulling } from './testing/pulling';

/** Bookmarks 0 to 19 are too old to be on the newest page. */
async function scene() {
  const tags = (index) => [['red'], ['red', 'blue'], ['green'], ['grey'], ['a,b']][index] ?? [];
  const phone = await pulling({ library: oldLibrary(60, (index) => ({ tags: tags(index) })) });
  const { web, idOf, nc } = phone;
  const work = web.addFolder('Work');
  const deep = web.addFolder('Deep', work);
  const home = web.addFolder('Home');
  const binned = web.addFolder('Binned');
  const empty = web.addFolder('Empty');
  for (const [name, folder] of [
    [5, work],
    [6, deep],
    [7, home],
    [8, binned],
    [9, work],
    [11, deep],
  ])
    web.move(idOf(name), -1, folder);
  web.addToFolder(idOf(9), home);
  const [trashed, trashedDeep] = [idOf(10), idOf(11)];
  web.trash(trashed);
  web.trash(trashedDeep);
  web.trashFolder(binned);

  const bob = nc.addUser('bob');
  const [shared, notYetShared, secret] = ['Shared', 'Later', 'Secret'].map((title) => bob.addFolder(title));
  const bobs = bob.add({ url: link('bob'), title: 'Bob', tags: ['his'], folders: [shared, secret] }).id;
  const unseen = bob.add({ url: link('unseen'), title: 'Unseen', folders: [notYetShared] }).id;
  for (const id of [bobs, unseen]) bob.patch(id, { lastmodified: 1_600_000_000 });
  bob.share(shared, 'demo');

  await phone.pull();
  await phone.expectSameAsServer();
  phone.wait(5);
  return { ...phone, bob, bobs, work, deep, home, binned, empty, shared, notYetShared, trashed };
}

type Scene = Awaited<ReturnType<typeof scene>>;
const [PART, ALL] = [false, true];

/** Each with how much of the library its pull may download. */
const CHANGES: [string, boolean, (scene: Scene) => unknown][] = [
  ['nothing', PART, () => {}],
  ['a new bookmark', PART, (s) => s.web.add({ url: link('new'), title: 'New', tags: ['red'] })],
  ['a new bookmark in a new folder', PART, (s) => s.web.add({ url: link('new'), folders: [s.web.addFolder('New')] })],
  ['a new script', PART, (s) => s.web.add({ url: 'javascript:void(0)', title: 'Helper' })],
  ['a new ftp link', PART, (s) => s.web.add({ url: 'ftp://example.org/pub/', title: 'Mirror' })],
  [
    'more new bookmarks than one page',
    PART,
    (s) => s.web.load(oldLibrary(250, (i) => ({ url: link(`n${i}`), lastmodified: s.clock.now() / 1000 }))),
  ],
  [
    'an import with old dates',
    PART,
    (s) => s.web.load(oldLibrary(30, (i) => ({ url: link(`n${i}`), lastmodified: 5 }))),
  ],
  ['a title', PART, (s) => s.web.edit(s.idOf(0), { title: 'Changed' })],
  ['a description', PART, (s) => s.web.edit(s.idOf(0), { description: 'Notes' })],
  ['a URL', PART, (s) => s.web.edit(s.idOf(0), { url: link('moved') })],
  ['a tag added', PART, (s) => s.web.edit(s.idOf(0), { tags: ['red', 'new'] })],
  ['a tag removed', PART, (s) => s.web.edit(s.idOf(1), { tags: ['red'] })],
  ['a click', PART, (s) => s.web.click(s.idOf(0))],
  ['a link found dead', PART, (s) => s.web.patch(s.idOf(0), { available: false, lastmodified: s.clock.now() / 1000 })],
  ['a move by editing', PART, (s) => s.web.edit(s.idOf(5), { folders: [s.home] })],
  ['a move by dragging', PART, (s) => s.web.move(s.idOf(5), s.work, s.home)],
  ['a move to the top level', PART, (s) => s.web.move(s.idOf(5), s.work, -1)],
  [
    'two bookmarks swapping folders',
    PART,
    (s) => [s.web.move(s.idOf(5), s.work, s.home), s.web.move(s.idOf(7), s.home, s.work)],
  ],
  ['a second folder', PART, (s) => s.web.addToFolder(s.idOf(5), s.home)],
  ['trashed from one of two folders', PART, (s) => s.web.trash(s.idOf(9), s.home)],
  ['trashed', PART, (s) => s.web.trash(s.idOf(0))],
  ['the newest trashed', PART, (s) => s.web.trash(s.idOf(59))],
  ['deleted for good', PART, (s) => s.web.destroy(s.idOf(1))],
  ['restored', PART, (s) => s.web.restore(s.trashed)],
  ['one trashed and another restored', PART, (s) => [s.web.trash(s.idOf(12)), s.web.restore(s.trashed)]],
  ['deleted and saved again', PART, (s) => [s.web.destroy(s.idOf(0)), s.web.add({ url: link(0), title: 'Again' })]],
  ['a new folder', PART, (s) => s.web.addFolder('New', s.deep)],
  ['a second folder of the same name', PART, (s) => s.web.addFolder('Work')],
  ['a folder renamed', PART, (s) => s.web.renameFolder(s.work, 'Job')],
  ['a folder moved', PART, (s) => s.web.moveFolder(s.deep, s.home)],
  ['an empty folder trashed', PART, (s) => s.web.trashFolder(s.empty)],
  ['a folder trashed', PART, (s) => s.web.trashFolder(s.work)],
  ['a folder deleted for good', PART, (s) => s.web.destroyFolder(s.work)],
  ['a folder restored', PART, (s) => s.web.restoreFolder(s.binned)],
  [
    'a folder trashed and restored, which revives a bookmark unseen',
    ALL,
    (s) => [s.web.trashFolder(s.work), s.web.restoreFolder(s.work)],
  ],
  ['a tag renamed', PART, (s) => s.web.renameTag('red', 'crimson')],
  ['a tag renamed in case only', PART, (s) => s.web.renameTag('red', 'Red')],
  ['a tag renamed to something odd', PART, (s) => s.web.renameTag('red', 'c++ & "c#"/ü')],
  ['a tag renamed to have a comma', PART, (s) => s.web.renameTag('red', 'x,y')],
  ['two tags merged', PART, (s) => s.web.renameTag('green', 'red')],
  ['a tag deleted', PART, (s) => s.web.deleteTag('red')],
  [
    'a tag deleted and its name given to another',
    ALL,
    (s) => [s.web.deleteTag('green'), s.web.renameTag('grey', 'green')],
  ],
  [
    'two tags of equal count swapping names, a fortnight on',
    ALL,
    (s) => {
      for (const [from, to] of [
        ['green', 'x'],
        ['grey', 'green'],
        ['x', 'grey'],
      ])
        s.web.renameTag(from, to);
      s.wait(15 * 24 * 60);
    },
  ],
  ['a new share', PART, (s) => s.bob.share(s.notYetShared, 'demo')],
  ['a share withdrawn', PART, (s) => s.bob.unshare(s.shared)],
  ['an edit by the sharer', PART, (s) => s.bob.edit(s.bobs, { title: 'Edited' })],
  ['a bookmark added by the sharer', PART, (s) => s.bob.add({ url: link(0), title: 'His too', folders: [s.shared] })],
  ['a bookmark deleted by the sharer', ALL, (s) => s.bob.destroy(s.bobs)],
];

test.each(CHANGES)('pulls %s', async (_name, mayDownloadAll, change) => {
  const phone = await scene();
  change(phone);
  expect(await phone.pull()).toBeNull();
  await phone.expectSameAsServer();
  if (!mayDownloadAll) expect(phone.downloadedAll()).toBe(false);

  // Whatever the server's caches still get wrong, pulls settle down: the newest rows and the total, and no repair.
  await phone.pull();
  const changes: string[] = [];
  phone.db.subscribe((topics) => changes.push(...topics));
  await phone.pull();
  expect(phone.lists()).toHaveLength(2);
  expect(changes).toEqual([]);
  await phone.expectSameAsServer();
});

const UNHASHED = /tag (renamed|deleted)|tags merged|click|found dead|unseen|deleted by the sharer/;

test.each(CHANGES.filter(([name]) => !UNHASHED.test(name)))('a quick pull finds %s', async (_name, _all, change) => {
  const phone = await scene();
  await phone.pull('quick');
  change(phone);
  await phone.pull('quick');
  await phone.expectSameAsServer();
});

test.each(CHANGES)('pulls %s with the summary of folders out of date', async (_name, _all, change) => {
  const phone = await scene();
  const stale = phone.nc.handle({
    method: 'GET',
    url: `${phone.nc.url}/index.php/apps/bookmarks/public/rest/v2/folder/-1/childorder?layers=-1`,
    headers: { authorization: `Basic ${btoa('demo:demo')}` },
  });
  phone.nc.intercept(() => stale, { when: /childorder/ });
  const counted = phone.web.bookmarks().length;
  change(phone);
  // A move shows nowhere else, so it waits for the occasional full pull.
  if (phone.web.bookmarks().length === counted) phone.wait(15 * 24 * 60);
  for (let pulls = 0; pulls < 3; pulls++) {
    await phone.pull();
    await phone.expectSameAsServer();
  }
  expect(phone.downloadedAll()).toBe(false);
});
