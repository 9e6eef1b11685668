import { expect, it } from 'vitest';
import { followMerges } from '@/core/db/merges';
import { html } from '@/core/testing/loopback';
import { eventually, page, PICTURE, prose, shelf, statesOf } from './testing/shelf';

/** A kept article with a picture, read half way. */
async function halfRead(fields = async (_library) => ({})) {
  const kit = await shelf();
  const { articles, library, routes, site, clock, count } = kit;
  routes['/loaf.png'] = PICTURE;
  const id = await kit.saved('/rye', `${prose('rye')}<p><img src="/loaf.png"></p>`, await fields(library));
  await articles.downloads.keep({ ids: [id] });
  await articles.downloads.outcomeOf(id);
  await articles.rememberPosition(id, 0.5);
  return {
    ...kit,
    id,
    found: async (search) => (await articles.search({ search }, 10)).hits.map((hit) => hit.bookmark.id),
    async editHere(path) {
      const opened = await library.bookmarks.get(id);
      await library.edit.update(id, opened, { ...opened, url: site.url + path });
    },
    editOnTheWeb: (path) =>
      library.behindItsBack(`UPDATE server_bookmarks SET url = '${site.url + path}' WHERE id = ${id}`, [id]),
    /** The position of a bookmark that never was shows when the clean-up has run. */
    async waitAMinute() {
      await articles.rememberPosition(-1, 1);
      clock.passLongWaits();
      await eventually(async () => expect(await count('reading_positions WHERE bookmark_id = -1')).toBe(0));
    },
  };
}
const WHOLE = {
  position: 0.5,
  html: expect.stringContaining('rye0x0'),
  pictures: expect.toSatisfy((pictures) => Object.keys(pictures).length === 1),
};

it('keeps a copy and its position in the trash, out of sight, until the bookmark is deleted for ever', async () => {
  const { articles, library, id, found, waitAMinute, count } = await halfRead();
  await library.edit.remove({ ids: [id] });
  await waitAMinute();
  expect([await articles.open(id), await found('rye0x0')]).toEqual([null, []]);

  await library.edit.restore([id]);
  expect(await articles.open(id)).toMatchObject(WHOLE);
  expect([await statesOf(articles, [id]), await found('rye0x0')]).toEqual([{ [id]: 'kept' }, [id]]);

  await library.behindItsBack('DELETE FROM outbox; DELETE FROM server_bookmarks', [id]);
  await waitAMinute();
  for (const table of ['articles', 'article_bodies', 'article_pictures', 'article_words', 'reading_positions']) {
    expect(await count(table)).toBe(0);
  }
});

it('keeps them while their folder is in the trash', async () => {
  let folder;
  const { articles, library, id, waitAMinute } = await halfRead(async (library) => ({
    folderIds: [(folder = await library.pulledFolder('Bread'))],
  }));
  await library.edit.deleteFolder(folder);
  await library.caughtUp();
  await waitAMinute();
  await library.edit.restoreFolder(folder);
  await library.caughtUp();
  expect(await articles.open(id)).toMatchObject(WHOLE);
});

it('keeps a position when its copy is cleared', async () => {
  const { articles, id } = await halfRead();
  await articles.clear('all');
  await articles.capture(id);
  expect(await articles.open(id)).toMatchObject(WHOLE);
});

it.each(['editHere', 'editOnTheWeb'])('drops the old page and keeps the new one after %s', async (edit) => {
  const { articles, id, routes, network, found, ...kit } = await halfRead();
  routes['/spelt'] = html(200, page('Spelt', prose('spelt')));
  network.set({ online: false });
  await kit[edit]('/spelt');
  expect([await articles.open(id), await found('rye0x0')]).toEqual([null, []]);
  expect((await articles.details([id]))[id]?.bytes).toBeUndefined();
  await eventually(async () => expect(await statesOf(articles, [id])).toEqual({ [id]: 'queued' }));

  network.set({ online: true });
  await eventually(async () => expect(await statesOf(articles, [id])).toEqual({ [id]: 'kept' }));
  expect(await articles.open(id)).toMatchObject({ title: 'Spelt', position: 0.5 });
  expect([await found('rye0x0'), await found('spelt0x0'), await kit.count('article_pictures')]).toEqual([[], [id], 0]);
});

it('says so when the new link cannot be kept, and erases the old page', async () => {
  const { articles, id, editOnTheWeb, waitAMinute, count } = await halfRead();
  await editOnTheWeb('/gone');
  await eventually(async () => expect(await articles.downloads.failures(1)).toMatchObject([{ bookmarkId: id }]));
  await waitAMinute();
  expect(await count('article_bodies')).toBe(0);
});

it('has the copy again when the edit is taken back offline', async () => {
  const { articles, id, editHere, network, waitAMinute } = await halfRead();
  network.set({ online: false });
  await editHere('/typo');
  await eventually(async () => expect(await statesOf(articles, [id])).toEqual({ [id]: 'queued' }));
  await waitAMinute();
  await editHere('/rye');
  expect(await articles.open(id)).toMatchObject(WHOLE);
  await eventually(async () => expect(await statesOf(articles, [id])).toEqual({ [id]: 'kept' }));
});

it.each(['/rye?utm_source=mail', '/rye#crumb'])('keeps the copy for %s, which is the same page', async (path) => {
  const { articles, id, editOnTheWeb, waitAMinute } = await halfRead();
  await editOnTheWeb(path);
  await waitAMinute();
  expect(await articles.open(id)).toMatchObject(WHOLE);
});

it('keeps the copy of a page that is gone when its link is only changed to https', async () => {
  const { articles, library, id, waitAMinute } = await halfRead();
  const opened = await library.bookmarks.get(id);
  await library.edit.update(id, opened, { ...opened, url: opened.url.replace('http:', 'https:') });
  await waitAMinute();
  expect([await articles.open(id), await statesOf(articles, [id])]).toMatchObject([WHOLE, { [id]: 'kept' }]);
});

it("takes the server's archive of the new link, and not again that of the old", async () => {
  const { articles, library, archived, archive, site } = await shelf();
  const id = await archived(prose('rye'));
  await library.behindItsBack(`UPDATE server_bookmarks SET url = '${site.url}/spelt'`, [id]);
  await archive(id, prose('rye'));
  expect(await articles.open(id)).toBeNull();
  await archive(id, prose('spelt'));
  expect((await articles.open(id)).html).toContain('spelt0x0');
});

it('gives the copy and the position to the bookmark that a merge keeps', async () => {
  const { articles, library, id, saved, archive, indexed, found } = await halfRead();
  const other = await saved('/rye/');
  await archive(other, prose('teaser', 1));
  await library.db.write((tx) => followMerges(tx, [[id, other]]));
  await indexed();
  expect(await statesOf(articles, [id, other])).toEqual({ [id]: 'kept', [other]: 'kept' });
  expect(await articles.open(other)).toMatchObject(WHOLE);
  expect(await found('rye0x0')).toContain(other);
});
