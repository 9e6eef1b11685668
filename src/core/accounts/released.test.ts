import { expect, it } from 'vitest';
import { releasedInstallation } from './testing/released';

const page = (name: string) => `https://example.org/${name}`;

async function shown({ library }) {
  await library.caughtUp();
  const folders = new Map((await library.folders.tree()).map(({ id, title }) => [id, title]));
  const { bookmarks } = await library.bookmarks.page({}, { limit: 100 });
  return bookmarks
    .map((row) => [
      row.title,
      row.url,
      row.description,
      row.tags.toSorted(),
      row.folderIds.map((id) => folders.get(id) ?? ''),
    ])
    .sort();
}

const LIBRARY = [
  ['Crème brûlée 日本語', page('untouched'), 'Two\nlines', ['baking'], ['Recipes']],
  ['Edited offline', page('edited'), 'New note', ['added', 'keep'], ['Recipes']],
  ['From the phone', page('conflict'), '', [], ['']],
  ['Imported', page('imported'), '', [], ['']],
  ['Made offline', page('created'), 'A note', ['new'], ['New folder']],
  ['article', page('article'), '', ['baking'], ['Recipes']],
  ['parked', page('taken'), '', [], ['']],
  ['restored', page('restored'), 'Back again', ['keep'], ['']],
  ['tagged', page('tagged'), '', ['after'], ['']],
  ['taken', page('taken'), '', [], ['']],
];

it('opens an installation of format 1 whole', async () => {
  const { app } = await releasedInstallation();
  await app.session.open();
  const { account, library, articles } = app.workspace;

  expect(account).toMatchObject({ serverUrl: 'https://cloud.example.org', userId: 'demo' });
  expect(await shown(app.workspace)).toEqual(LIBRARY);
  expect(await library.pending.count()).toMatchObject({ total: 13, parked: 1 });
  expect(await library.notices.list(5)).toMatchObject([{ kind: 'textReplaced', replaced: 'From the web' }]);
  expect(await library.bookmarks.count({ search: 'creme' })).toBe(1);
  expect(await library.bookmarks.count({ filter: { tags: ['baking'] } })).toBe(2);
  expect(await library.bookmarks.count({ filter: { folderId: 1 } })).toBe(4);

  const { id } = await library.bookmarks.findByUrl(page('article'));
  expect(await articles.details([id])).toMatchObject({ [id]: { copy: 'kept' } });
  expect(await articles.open(id)).toMatchObject({ html: expect.stringContaining('levain'), position: 0.4 });
  expect(await articles.storage()).toMatchObject({ limitBytes: 100e6, wifiOnly: false });
});

it('shows the progress of its upgrade, and finishes one that the end of the process cut short', async () => {
  const { app } = await releasedInstallation();
  const fractions = [];
  const { open } = app.storage;
  const ended = new Promise((end) => {
    app.storage.open = async (key) => {
      const connection = await open(key);
      const all = (...query) => (fractions.includes(0) ? new Promise(() => end(null)) : connection.all(...query));
      return { ...connection, all };
    };
  });
  app.session.subscribe(() => fractions.push(app.session.state().preparation?.fraction));
  void app.session.open();
  await ended;
  expect(fractions.filter((fraction) => fraction !== undefined).slice(0, 2)).toEqual([null, 0]);

  app.storage.open = open;
  await app.quit();
  await app.session.open();
  expect(await shown(app.workspace)).toEqual(LIBRARY);
  expect(await app.workspace.library.bookmarks.count({ search: 'creme' })).toBe(1);
});

it('sends every kind of change that format 1 left unsent', async () => {
  const { app, nextcloud } = await releasedInstallation();
  await app.session.start();
  const { library, sync, articles } = app.workspace;
  await sync.syncNow();
  const { web } = nextcloud;

  await expect.poll(() => library.pending.list(20)).toMatchObject([{ parked: true, problem: { kind: 'urlTaken' } }]);
  const folders = Object.fromEntries(web.folders().map(({ title, id }) => [title, id]));
  expect(Object.keys(folders).sort()).toEqual(['New folder', 'New name', 'Recipes', 'To restore']);
  expect(web.find(page('created'))).toMatchObject({ description: 'A note', folders: [folders['New folder']] });
  expect(web.find(page('edited'))).toMatchObject({ title: 'Edited offline', folders: [folders.Recipes] });
  expect(web.find(page('imported'))).toMatchObject({ added: 1500000000 });
  expect(web.find(page('restored'))).toMatchObject({ description: 'Back again' });
  expect(web.find(page('tagged')).tags).toEqual(['after']);
  expect(web.find(page('parked'))).toBeDefined();
  const trashed = web.trashed().map(({ title }) => title);
  expect(trashed).toContain('deleted');
  expect(trashed).not.toContain('purged');

  await sync.syncNow();
  const fromTheTrash = ['in-restored-folder', page('in-restored-folder'), '', [], ['To restore']];
  expect(await shown(app.workspace)).toEqual([...LIBRARY, fromTheTrash].sort());
  await expect.poll(async () => (await articles.search({ search: 'levain' }, 5)).hits).toHaveLength(1);
});
