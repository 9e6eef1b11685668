import { expect, test } from 'vitest';
import { ODD_LINKS, ODD_TEXTS } from './testing/oddities';
import { link, onEachServer } from './testing/suite';

const ADDED = 1_600_000_000;
const entry = (url: string, fields = {}) => ({ url, title: 'Mine', description: '', tags: [], ...fields });

onEachServer((scene) => {
  const { sync } = scene;

  async function importLinks(entries: ReturnType<typeof entry>[], folderPath: string[] = []) {
    await scene.phone.edit.importLinks(entries.map((link) => ({ ...link, folderPaths: [folderPath], addedAt: ADDED })));
    await sync();
    return (await scene.other.bookmarks()).reverse();
  }

  test('one file carries odd texts, tags and links exactly, with their dates', async () => {
    const entries = [
      ...ODD_TEXTS.map((text, n) => entry(link(`text/${n}`), { title: text, description: text })),
      ...['<a href="x">', "it's &amp;", '日本語 🍞', 'a b', '007'].map((tag, n) =>
        entry(link(`tag/${n}`), { tags: [tag] }),
      ),
      ...ODD_LINKS.filter((url) => !/[|^`]/.test(url)).map((url) => entry(url)),
      entry(link('zero'), { title: '0', description: '0' }),
      entry(link('edges'), { title: ' a ', description: '\n b \n' }),
      entry(link('blank'), { description: ' ' }),
      entry(link('longest'), { title: 'ü'.repeat(512), description: '&'.repeat(1024) }),
    ];
    const rows = await importLinks(entries);
    for (const [at, sent] of entries.entries()) expect(rows[at]).toMatchObject({ ...sent, added: ADDED });
    expect(scene.writes()).toEqual([expect.stringMatching(/import$/)]);
  });

  test('links that go one by one keep their dates and exact text too', async () => {
    const text = { title: 'a\u0001\u000b\uffffb', description: 'one\ntwo & <i>\u001b', tags: ['a b', 'é'] };
    const entries = ['a|b', 'a^b', '?a^b`', 'new?a=1&copy=2'].map((name) => entry(link(name), text));
    expect(await importLinks(entries, ['F'])).toMatchObject(entries.map(() => ({ ...text, added: ADDED })));
  });

  test.each([0, 20])('beside %i new links, one that is known or in the trash keeps its text', async (count) => {
    const { other } = scene;
    const folder = await other.addFolder('F');
    const theirs = [
      await other.add({ url: link('alive'), tags: ['theirs'] }),
      await other.add({ url: link('trashed'), tags: ['theirs'] }),
      await other.add({ url: link('in-trashed-folder'), tags: ['theirs'], folders: [folder] }),
    ];
    await other.call('DELETE', `folder/-1/bookmarks/${theirs[1].id}`);
    await other.call('DELETE', `folder/${folder}`);
    const urls = [...theirs.map(({ url }) => url), ...Array.from({ length: count }, (_, n) => link(String(n)))];
    const rows = await importLinks(urls.map((url) => entry(url, { tags: ['mine'] })));
    expect(rows).toHaveLength(urls.length);
    expect(rows.slice(0, 3)).toMatchObject(
      theirs.map(({ id, added }) => ({ id, added, title: 'Title', description: 'Note', tags: ['mine', 'theirs'] })),
    );
  });
});
