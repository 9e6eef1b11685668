import { expect, test } from 'vitest';
import { READ_LATER_TAG, STARRED_TAG } from '@/core/bookmark/model';
import { testLibrary } from '../testing/testLibrary';

async function stocked() {
  const library = await testLibrary();
  const [kitchen, office] = [await library.pulledFolder('Kitchen'), await library.pulledFolder('Office')];
  const theirs = await library.pulledFolder('Theirs', 0, 'sharedReadOnly');
  const ids = await library.pulled([
    { title: 'Sourdough starter basics', tags: ['Baking', 'starred'], folderIds: [kitchen] },
    { title: 'A rye sourdough starter', tags: ['Baking'], folderIds: [kitchen] },
    { title: 'Sourdough in Paris', folderIds: [theirs] },
    { title: 'Gradient descent', tags: ['machine-learning'] },
    ...Array.from({ length: 40 }, (_, n) => ({ title: `Quarter ${n}`, tags: ['work'], folderIds: [office] })),
  ]);
  return { library, kitchen, office, ids };
}

test('a link is offered what its neighbours have, then what was used lately', async () => {
  const { library, kitchen, office } = await stocked();
  expect(await library.bookmarks.suggest({ url: 'https://new.test/sourdough', title: 'Feeding a starter' })).toEqual({
    tags: ['Baking', 'work'],
    folderIds: [kitchen, office],
  });
  expect(await library.bookmarks.suggest({ url: 'https://new.test/', title: '' })).toEqual({
    tags: ['work'],
    folderIds: [office],
  });
});

test('a tag that the title names is offered first', async () => {
  const { library } = await stocked();
  const { tags } = await library.bookmarks.suggest({ url: 'https://new.test/', title: 'Machine learning at home' });
  expect(tags[0]).toBe('machine-learning');
});

test('a saved link does not vote for itself, and an empty library suggests nothing', async () => {
  const library = await testLibrary();
  const link = { url: 'https://example.org/rye', title: 'Rye' };
  expect(await library.bookmarks.suggest(link)).toEqual({ tags: [], folderIds: [] });
  const [id] = await library.pulled([{ ...link, tags: ['bread'] }]);
  expect((await library.bookmarks.suggest({ ...link, id })).tags).toEqual([]);
});

test('similar bookmarks share rare words, not just a site', async () => {
  const { library, ids } = await stocked();
  const similar = async (id) => (await library.bookmarks.similar(id, 10)).map(({ title }) => title);
  expect(await similar(ids[0])).toEqual(['A rye sourdough starter']);
  expect(await similar(ids[3])).toEqual([]);
});

test('www. and http twins are duplicates, but are not already saved', async () => {
  const library = await testLibrary();
  const urls = ['http://bread.example/rye', 'https://www.bread.example/rye/', 'https://m.bread.example/rye'];
  const ids = await library.pulled(urls.map((url) => ({ url })));
  expect((await library.bookmarks.duplicateGroups(9)).map((group) => group.map(({ id }) => id))).toEqual([
    ids.slice(0, 2),
  ]);
  expect(await library.bookmarks.totals()).toMatchObject({ duplicates: 1 });
  expect(await library.bookmarks.findByUrl('https://bread.example/rye')).toBeNull();
  expect(await library.bookmarks.findByUrl('https://www.bread.example/rye?utm_source=x')).toMatchObject({ id: ids[1] });

  await library.edit.mergeAllDuplicates();
  expect((await library.bookmarks.getMany(ids)).map(({ url }) => url)).toEqual(urls.slice(1));
});

test('recent folders are those last moved to, then those of the latest bookmarks', async () => {
  const { library, kitchen, office, ids } = await stocked();
  expect(await library.folders.recent(5)).toEqual([office, kitchen]);
  const attic = await library.pulledFolder('Attic');
  await library.edit.move({ ids: [ids[3]] }, attic);
  expect(await library.folders.recent(2)).toEqual([attic, office]);
  await library.edit.deleteFolder(attic);
  expect(await library.folders.recent(5)).toEqual([office, kitchen]);
});

test('of many equally close bookmarks the newest vote, in whatever order they arrived', async () => {
  const library = await testLibrary();
  const ofSite = (n) => ({ url: `https://lwn.net/${n}`, added: 1000 - n, tags: [n < 50 ? 'new' : 'old'] });
  await library.pulled(Array.from({ length: 300 }, (_, n) => ofSite(n)));
  await library.pulled(Array.from({ length: 30 }, () => ({ added: 2000 })));
  expect((await library.bookmarks.suggest({ url: 'https://lwn.net/x', title: '' })).tags).toEqual(['new']);
});

test('the bookmarks to tidy are one’s own that lack a folder or a tag, newest first', async () => {
  const library = await testLibrary();
  const [mine, theirs] = [
    await library.pulledFolder('Mine'),
    await library.pulledFolder('Theirs', 0, 'sharedWritable'),
  ];
  const [bare, unfiled, untagged] = await library.pulled([
    {},
    { tags: ['a'] },
    { folderIds: [mine] },
    { tags: ['a'], folderIds: [mine] },
    { folderIds: [theirs] },
  ]);
  expect(await library.bookmarks.untidy()).toEqual([untagged, unfiled, bare]);
});

test('tags and a folder are filed as one change, and Undo leaves nothing to send', async () => {
  const { library, kitchen } = await stocked();
  const [id] = await library.pulled([{}]);
  const filed = await library.edit.file(id, { tags: ['baking', 'rye'], folderId: kitchen });
  await library.caughtUp();
  expect(await library.bookmarks.get(id)).toMatchObject({ tags: ['Baking', 'rye'], folderIds: [kitchen] });
  expect([filed.changed, (await library.pending.count()).total]).toEqual([1, 1]);
  await filed.undo();
  await library.caughtUp();
  expect(await library.bookmarks.get(id)).toMatchObject({ tags: [], folderIds: [0] });
  expect((await library.pending.count()).total).toBe(0);

  const folderId = await library.pulledFolder('Team', 0, 'sharedWritable');
  await expect(library.edit.file(id, { tags: [], folderId })).rejects.toThrow('crossesShare');
});

test('being starred or queued makes no two bookmarks similar', async () => {
  const { library } = await stocked();
  const tags = [STARRED_TAG, READ_LATER_TAG];
  const [id] = await library.pulled([
    { title: 'Lighthouses', tags },
    { title: 'Compilers', tags },
  ]);
  expect(await library.bookmarks.similar(id, 5)).toEqual([]);
});
