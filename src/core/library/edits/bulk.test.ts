import { describe, expect, test } from 'vitest';
import { temporaryFile } from '@/core/testing/temporaryFile';
import { content, testLibrary } from '../testing/testLibrary';

async function stocked(path?: string) {
  const library = await testLibrary(path);
  const top = await library.pulledFolder('Top');
  const sub = await library.pulledFolder('Sub', top);
  const other = await library.pulledFolder('Other');
  const tags = [['news'], ['News', 'old'], ['old'], []];
  const folders = [[0], [top], [sub], [sub, other], [other]];
  const rows = Array.from({ length: 500 }, (_, n) => ({
    title: `T${n}`,
    tags: tags[n % 4],
    folderIds: folders[n % 5],
  }));
  const ids = await library.pulled(rows);
  async function snapshot() {
    await library.caughtUp();
    const bookmarks = await library.bookmarks.getMany(ids);
    return {
      bookmarks: bookmarks.map((b) => [b.title, b.tags.map((tag) => tag.toLowerCase()).sort(), b.folderIds.sort()]),
      tags: (await library.tags.list({ limit: 99 })).map((tag) => [tag.name.toLowerCase(), tag.count]),
      folders: (await library.folders.tree()).map((folder) => [folder.title, folder.depth, folder.count]),
    };
  }
  return { ...library, ids, top, sub, other, snapshot };
}

const everything = { query: {} };
const CHANGES = {
  tag: [(l) => l.edit.changeTags(everything, { add: ['NEWS'], remove: ['old'] }), { tags: [['news', 500]] }],
  move: [
    (l) => l.edit.move(everything, l.sub),
    {
      folders: [
        ['Other', 0, 0],
        ['Top', 0, 500],
        ['Sub', 1, 500],
      ],
    },
  ],
  delete: [(l) => l.edit.remove({ query: { search: 'tag:news' } }), { tags: [['old', 125]] }],
  'merge tags': [(l) => l.edit.renameTag('OLD', 'news'), { tags: [['news', 375]] }],
  'rename a tag': [
    (l) => l.edit.renameTag('news', 'press'),
    {
      tags: [
        ['old', 250],
        ['press', 250],
      ],
    },
  ],
  'delete a tag': [(l) => l.edit.deleteTag('news'), { tags: [['old', 250]] }],
  'delete a folder': [
    (l) => l.edit.deleteFolder(l.top),
    { folders: [['Other', 0, 200]], bookmarks: expect.objectContaining({ length: 300 }) },
  ],
};

describe.each(Object.entries(CHANGES))('%s', (_, [change, expected]) => {
  test.each([false, true])('shows, and is undone exactly (already sent: %s)', async (sent) => {
    const library = await stocked();
    const before = await library.snapshot();
    const { undo } = await change(library);
    const after = await library.snapshot();
    for (const [part, value] of Object.entries(expected)) expect(after[part]).toEqual(value);

    if (sent) await library.behindItsBack('UPDATE outbox SET attempted = 1');
    expect(await undo()).toBe(true);
    expect(await library.snapshot()).toEqual(before);
    expect((await library.ops()).length > 0).toBe(sent);
    expect(await undo()).toBe(false);
  });
});

test('a bulk change shows at the top at once, and a restart finishes it', async () => {
  const path = temporaryFile('library.db');
  const library = await stocked(path);
  const changing = library.edit.changeTags(everything, { add: ['x'] });
  await new Promise((resolve) => library.subscribe(() => resolve(library.db.close())));
  await changing;

  const restarted = await testLibrary(path);
  expect((await restarted.tags.find('x')).count).toBeLessThan(500);
  expect((await restarted.bookmarks.get(library.ids.at(-1))).tags).toContain('x');
  await restarted.caughtUp();
  expect((await restarted.tags.find('x')).count).toBe(500);
});

test('a new link that is deleted is in the trash, and only deleting it for ever keeps it from the server', async () => {
  const library = await testLibrary();
  const id = await library.edit.add(content({ description: 'note' }), { titleTyped: true });
  await (await library.edit.remove({ ids: [id] })).undo();
  expect(await library.titles()).toEqual(['A']);

  await library.edit.remove({ ids: [id] });
  expect(await library.trash.bookmarks(9)).toMatchObject([{ id, description: 'note' }]);
  await library.edit.purge([id]);
  expect([await library.ops(), await library.trash.bookmarks(9)]).toEqual([[], []]);
});

test('the trash restores and purges, and purging never touches a live bookmark', async () => {
  const library = await testLibrary();
  const [a, b, c] = await library.pulled([{ title: 'a' }, { title: 'b' }, { title: 'c' }]);
  await library.edit.remove({ ids: [a, b] });
  expect((await library.trash.bookmarks(9)).map((row) => row.title)).toEqual(['b', 'a']);
  await library.edit.restore([a]);
  await library.edit.purge([a, b, c]);
  expect([await library.titles(), await library.trash.bookmarks(9)]).toEqual([['c', 'a'], []]);
  expect((await library.ops()).filter((op) => op.kind === 'purgeBookmark')).toHaveLength(1);
});

test('a moved folder takes its bookmarks into its new parent, and never goes inside itself', async () => {
  const library = await stocked();
  await library.edit.updateFolder(library.top, { title: 'Moved', parentId: library.other });
  expect((await library.snapshot()).folders).toEqual([
    ['Other', 0, 400],
    ['Moved', 1, 300],
    ['Sub', 2, 200],
  ]);
  await expect(library.edit.updateFolder(library.other, { parentId: library.sub })).rejects.toThrow(
    'folderInsideItself',
  );

  await library.behindItsBack(`UPDATE server_folders SET parent_id = ${library.sub} WHERE id = ${library.other}`);
  expect((await library.snapshot()).folders).toEqual([
    ['Moved', 0, 400],
    ['Sub', 1, 300],
    ['Other', 2, 200],
  ]);
});

test('merging duplicates keeps every tag and folder', async () => {
  const library = await testLibrary();
  const folder = await library.pulledFolder('F');
  const [keep, other] = await library.pulled([
    content({ tags: ['a'] }),
    content({ url: 'https://example.org/a/?utm_source=x', tags: ['b'], folderIds: [folder] }),
    {},
  ]);
  expect((await library.bookmarks.duplicateGroups(9)).map((group) => group.map((b) => b.id))).toEqual([[keep, other]]);
  await library.edit.mergeDuplicates(keep, [other], { title: 'Both', description: 'notes' });
  expect(await library.bookmarks.get(keep)).toMatchObject({ title: 'Both', tags: ['a', 'b'], folderIds: [0, folder] });
  expect([await library.bookmarks.duplicateGroups(9), await library.titles({ search: 'is:duplicate' })]).toEqual([
    [],
    [],
  ]);
});

test('merging all keeps every tag and note, leaves notes that do not fit, and is undone as one', async () => {
  const library = await testLibrary();
  const copies = (path, notes) =>
    notes.map((description, at) =>
      content({ url: `https://example.org/${path}?utm_source=${at}`, title: path, description, tags: [`t${at}`] }),
    );
  const [three, , , , , two] = await library.pulled([
    ...copies('three', ['a', 'b', 'a']),
    ...copies('long', ['x'.repeat(600), 'y'.repeat(600)]),
    ...copies('two', ['', 'c']),
  ]);
  const before = await library.bookmarks.duplicateGroups(9);

  const merged = await library.edit.mergeAllDuplicates();
  expect(merged.changed).toBe(3);
  expect(await library.bookmarks.getMany([three, two])).toMatchObject([
    { description: 'a\n\nb', tags: ['t0', 't1', 't2'] },
    { description: 'c', tags: ['t0', 't1'] },
  ]);
  expect(await library.titles({ search: 'is:duplicate' })).toEqual(['long', 'long']);

  await merged.undo();
  expect(await library.bookmarks.duplicateGroups(9)).toEqual(before);
});

test('an import merges into known links without overwriting, and a second one changes nothing', async () => {
  const library = await testLibrary();
  const [known] = await library.pulled([content({ title: 'Mine' })]);
  const link = { title: 'Theirs', description: 'note', tags: ['t'], folderPaths: [['A', 'B']], addedAt: 1000 };
  const links = ['a', 'b', 'b/'].map((path) => ({ ...link, url: `https://example.org/${path}` }));
  expect(await library.edit.importLinks(links)).toEqual(['merged', 'added', 'unchanged']);
  expect(await library.bookmarks.get(known)).toMatchObject({ title: 'Mine', description: 'note', tags: ['t'] });
  expect((await library.bookmarks.findByUrl('https://example.org/b')).addedAt).toBe(1000);

  const ops = await library.ops();
  expect(await library.edit.importLinks(links)).toEqual(['unchanged', 'unchanged', 'unchanged']);
  expect(await library.ops()).toEqual(ops);
});

test('a change that is refused whole, or changes nothing, leaves the one before it to be undone', async () => {
  const library = await testLibrary();
  const [kept, other] = await library.pulled([{ title: 'Kept' }, { title: 'Other' }]);
  const removal = await library.edit.remove({ ids: [kept] });
  expect(await library.edit.mergeDuplicates(kept, [other], { title: '', description: '' })).toMatchObject({
    changed: 0,
    skipped: 1,
  });
  expect(await library.edit.changeTags({ ids: [other] }, { remove: ['absent'] })).toMatchObject({ didNothing: true });
  expect(await removal.undo()).toBe(true);
  expect((await library.titles()).sort()).toEqual(['Kept', 'Other']);
});
