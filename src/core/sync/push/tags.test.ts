import { expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { link, openWorld, settled, worldWithBookmark } from './testing/world';

test('a rename covers every spelling, those added elsewhere included', async () => {
  const { phone, web, expectAgreement } = await worldWithBookmark({ tags: ['news'] });
  await phone.edit.renameTag('news', 'Press');
  web.add({ url: link('b'), title: 'B', description: '', tags: ['NEWS', 'Press'] });
  await expectAgreement();
  expect(web.tags()).toEqual([{ name: 'Press', count: 2 }]);
});

test('a tag is renamed and deleted on a server that fails on its list of tags', async () => {
  const { phone, web, nextcloud, synced, expectAgreement } = await worldWithBookmark({ tags: ['news', 'old'] });
  web.add({ url: link('b'), title: 'B', description: '', tags: ['NEWS'] });
  await synced();
  nextcloud.intercept(faults.status(500), { when: /^GET tag/ });
  await phone.edit.renameTag('news', 'Press');
  await phone.edit.deleteTag('old');
  await expectAgreement();
  expect(web.tags()).toEqual([{ name: 'Press', count: 2 }]);
});

test('a rename that changes only the case does not remove the tag', async () => {
  const { phone, web, expectAgreement } = await worldWithBookmark({ tags: ['news'] });
  await phone.edit.renameTag('news', 'News');
  web.add({ url: link('b'), title: 'B', description: '', tags: ['News'] });
  await expectAgreement();
  expect(web.tags()).toEqual([{ name: 'News', count: 2 }]);
});

test('ci/cd, c++ and 50% save, filter and can be removed, where paths may not hold escapes', async () => {
  const { phone, web, nextcloud, expectAgreement } = await openWorld();
  nextcloud.intercept(faults.proxyPage(404), { when: ({ url }) => url.pathname.includes('%') });
  nextcloud.intercept(faults.dropRequest, { when: /^DELETE tag/, times: 1 });
  const tags = ['ci/cd', 'c++', '50%', '..', 'küche'];
  await phone.add(link('ci'), { tags });
  await expectAgreement();
  expect(web.bookmarks()[0]!.tags.sort()).toEqual([...tags].sort());
  for (const name of tags) {
    expect(await phone.library.bookmarks.count({ filter: { tags: [name] } })).toBe(1);
    await phone.edit.deleteTag(name);
  }
  await phone.sync.sendPending();
  await expectAgreement();
  expect(web.tags()).toEqual([]);
});

test.each(['old', 'Ünï/code'])('a rename waits for an earlier edit that adds the tag %s', async (tag) => {
  const { phone, web, nextcloud, id, wait, expectAgreement } = await worldWithBookmark();
  nextcloud.intercept(faults.status(500), { when: /^PUT/, times: 1 });
  await phone.change(id, { tags: [tag] });
  await phone.edit.renameTag(tag.toUpperCase(), 'new');
  await phone.sync.sendPending();
  await wait(5000);
  await expectAgreement();
  expect(web.tags()).toEqual([{ name: 'new', count: 1 }]);
});

test('a later edit that uses the tag waits for its delete, and others do not', async () => {
  const { phone, web, nextcloud, wait, expectAgreement } = await worldWithBookmark({ tags: ['x'] });
  nextcloud.intercept(faults.status(500), { when: /^DELETE tag/, times: 1 });
  await phone.edit.deleteTag('x');
  await phone.add(link('tagged'), { tags: ['X'] });
  await phone.add(link('plain'));
  await phone.sync.sendPending();
  expect([web.find(link('tagged')), web.find(link('plain'))?.url]).toEqual([undefined, link('plain')]);
  await wait(5000);
  await expectAgreement();
  expect(web.tags()).toEqual([{ name: 'X', count: 1 }]);
});

test('a rename is not undone by a bulk edit that read the old name', async () => {
  const { phone, web, nextcloud, synced, expectAgreement } = await openWorld();
  for (let n = 0; n < 30; n++) web.add({ url: link(n), title: 'T', description: '', tags: ['old'] });
  await synced();
  const held = nextcloud.hold(/^GET bookmark\/\d/);
  await phone.edit.changeTags({ query: {} }, { add: ['bulk'] });
  phone.sync.start();
  await held.arrived;
  await phone.edit.renameTag('old', 'new');
  await settled();
  held.release();
  await expectAgreement();
  expect(
    web
      .tags()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['bulk', 'new']);
});

test('undoing an unsent rename also restores the tag on bookmarks that were pulled meanwhile', async () => {
  const { phone, web, nextcloud, expectAgreement } = await worldWithBookmark({ tags: ['old'] });
  web.add({ url: link('b'), title: 'B', description: '', tags: ['old'] });
  nextcloud.intercept(faults.dropRequest, { when: /^GET tag/, times: 1 });
  const rename = await phone.edit.renameTag('old', 'new');
  await phone.sync.syncNow();
  expect((await phone.at(link('b'))).tags).toEqual(['new']);
  await rename.undo();
  await expectAgreement();
});
