import { describe, expect, it } from 'vitest';
import { html } from '@/core/testing/loopback';
import { eventually, page, PICTURE, prose, shelf, statesOf } from './testing/shelf';
import { WALLS } from './testing/walls';

const PATH = '/2026/baking-with-sourdough';
/** Shorter than the walls, so that length cannot decide. */
const ARTICLE = prose('rye', 4);
const NEWS = {
  title: 'Watchdog warns websites over banners',
  text: `<p>The watchdog warns large websites that their banners must make it as easy to reject advertising cookies as
    to accept them. Privacy law asks for consent before any tracking, and the firms have a month to comply.</p>`.repeat(
    4,
  ),
};

/** A bookmark whose title was read from a wall, and the three ways in which it gets a copy. */
async function bookmark(path = PATH, title = 'Your privacy and cookies') {
  const kit = await shelf();
  const { articles, routes, site } = kit;
  const id = await kit.saved(path, undefined, { title });
  const copyBy = {
    reader: (body) => articles.capture(id, { url: site.url + path, html: page('A page', body) }),
    archive: (body) => kit.archive(id, body),
    download: (body) => ((routes[path] = html(200, page('A page', body))), articles.capture(id)),
  };
  return { ...kit, id, copyBy, shown: async () => (await articles.open(id))?.html };
}

describe.each(Object.entries(WALLS))('a long %s page', (_, wall) => {
  it.each(['reader', 'archive'].flatMap((first) => ['reader', 'archive', 'download'].map((then) => [first, then])))(
    'from the %s gives way to the article from the %s, and does not come back',
    async (first, then) => {
      const { copyBy, shown } = await bookmark();
      await copyBy[first](wall);
      expect(await shown()).toContain(wall.slice(3, 20));
      await copyBy[then](ARTICLE);
      await copyBy[first](`${wall}<p>Again</p>`);
      expect(await shown()).toContain('rye0x0');
    },
  );

  it('is kept with a mark, and fetched again when asked', async () => {
    const { articles, id, routes } = await bookmark();
    const keep = async () => (await articles.downloads.keep({ ids: [id] }), articles.downloads.outcomeOf(id));
    routes[PATH] = html(200, page('A page', wall));
    expect(await keep()).toBe('doubtful');
    expect(await articles.open(id)).toMatchObject({ doubtful: true });
    routes[PATH] = html(200, page('A page', ARTICLE));
    expect(await keep()).toBe('saved');
    expect(await articles.open(id)).toMatchObject({ doubtful: false, html: expect.stringContaining('rye0x0') });
  });
});

it('keeps a very short article from a long wall', async () => {
  const { copyBy, shown } = await bookmark();
  await copyBy.reader(prose('haiku', 1));
  await copyBy.reader(WALLS.consent);
  expect(await shown()).toContain('haiku0x0');
});

it.each([
  ['a cookie policy, by its link', '/legal/cookies-and-consent', 'Legal', WALLS.consent],
  ['a cookie policy with no title', '/cookies/', '', WALLS.consent],
  ['a report whose link holds a section and a number', '/news/business-67488916', NEWS.title, NEWS.text],
  ['a report under a section of two words', '/media-centre/4711', NEWS.title, NEWS.text],
  ['a help page, by its title', '/kb/4711', 'Forgotten password', WALLS.signIn],
  ['a recipe', '/r/12', '', '<p>Bake the cookies, cool the cookies and hide the cookies from everyone.</p>'.repeat(9)],
])('knows %s for an article, which no error page replaces', async (_, path, title, text) => {
  const { copyBy, shown } = await bookmark(path, title);
  expect(await copyBy.download(text)).toBeNull();
  await copyBy.reader(prose('sorry', 20));
  expect(await shown()).toContain(text.slice(3, 20));
});

it("gives an article none of a wall's pictures, however late they come", async () => {
  const { articles, id, site, copyBy, routes } = await bookmark();
  let deliver;
  routes['/logo.png'] = () => new Promise((resolve) => (deliver = () => resolve(PICTURE)));
  routes['/loaf.png'] = PICTURE;
  const wallCopied = copyBy.reader(`${WALLS.consent}<p><img src="/logo.png"></p>`);
  await eventually(() => expect(deliver).toBeDefined());
  await copyBy.reader(`${ARTICLE}<p><img src="/loaf.png"></p>`);
  deliver();
  await wallCopied;
  expect(Object.keys((await articles.open(id)).pictures)).toEqual([`${site.url}/loaf.png`]);
});

it("keeps a wall's place among the kept pages for the archive, and then fetches the page's pictures", async () => {
  const { articles, copyBy, routes, count, id } = await bookmark();
  routes['/logo.png'] = PICTURE;
  await copyBy.reader(`${WALLS.consent}<p><img src="/logo.png"></p>`);
  await articles.downloads.keep({ ids: [id] });
  await articles.downloads.outcomeOf(id);
  await copyBy.archive(ARTICLE);
  expect(await statesOf(articles, [id])).toEqual({ [id]: 'kept' });
  expect(await count('article_pictures')).toBe(0);
  expect(await articles.downloads.keep({ ids: [id] })).toEqual([id]);
});
