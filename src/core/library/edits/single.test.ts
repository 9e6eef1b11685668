import { expect, test } from 'vitest';
import { content, testLibrary } from '../testing/testLibrary';

const typed = { titleTyped: true };

test('a new bookmark is at the top even when the clock is years behind', async () => {
  const library = await testLibrary();
  await library.pulled([{ title: 'Old', modified: 1_900_000_000 }]);
  const id = await library.edit.add(content({ title: ' ' }), typed);
  expect(await library.titles()).toEqual(['https://example.org/a', 'Old']);
  expect((await library.bookmarks.get(id)).syncState).toBe('pendingCreate');
});

test('a known link is merged, and only typed text replaces text', async () => {
  const library = await testLibrary();
  const [id] = await library.pulled([
    { url: 'https://example.org/a/', title: 'Kept', description: 'note', tags: ['x'] },
  ]);
  expect(await library.edit.add(content({ title: 'Fetched', tags: ['X', 'y'] }), { titleTyped: false })).toBe(id);
  expect(await library.ops()).toEqual([{ kind: 'updateBookmark', addTags: ['y'] }]);
});

test('edits join an op that was never sent, and follow one that was', async () => {
  const library = await testLibrary();
  const id = await library.edit.add(content(), { titleTyped: false });
  await library.edit.update(id, content(), content({ title: 'B' }));
  expect(await library.ops()).toEqual([{ kind: 'createBookmark', content: content({ title: 'B' }), typed: ['title'] }]);

  await library.behindItsBack('UPDATE outbox SET attempted = 1');
  await library.edit.update(id, content({ title: 'B' }), content({ title: 'C', tags: ['t'] }));
  await library.edit.update(id, content({ title: 'C', tags: ['t'] }), content({ title: 'D' }));
  expect((await library.ops()).slice(1)).toEqual([
    { kind: 'updateBookmark', title: { from: 'B', to: 'D' }, removeTags: ['t'] },
  ]);
});

test('correcting a refused change replaces it and lifts the hold', async () => {
  const library = await testLibrary();
  const id = await library.edit.add(content({ tags: ['bad'] }), typed);
  await library.behindItsBack(`UPDATE outbox SET attempted = 1, parked = 1, problem = '{"kind":"refused"}'`);
  await library.edit.update(id, content({ tags: ['bad'] }), content());
  expect(await library.pending.list(9)).toMatchObject([
    { parked: false, attempted: true, op: { content: { tags: [] } } },
  ]);
});

test('a form that was open during a pull saves only what the user changed', async () => {
  const library = await testLibrary();
  const [id] = await library.pulled([content()]);
  await library.behindItsBack(`UPDATE server_bookmarks SET title = 'Theirs', tags = '["web"]'`, [id]);
  await library.edit.update(id, content(), content({ tags: ['phone'] }));
  expect(await library.bookmarks.get(id)).toMatchObject({ title: 'Theirs', tags: ['web', 'phone'] });
});

test('a form that was open during a remote delete brings the bookmark back, with a notice', async () => {
  const library = await testLibrary();
  const [id] = await library.pulled([content()]);
  await library.behindItsBack('DELETE FROM server_bookmarks', [id]);
  await library.edit.update(id, content(), content({ description: 'mine' }));
  expect(await library.bookmarks.get(id)).toMatchObject({ description: 'mine', syncState: 'conflict' });
  expect(await library.notices.list(9)).toMatchObject([{ kind: 'broughtBack', bookmarkId: id }]);
});

test('a late page title fills in the fallback and never replaces a typed one', async () => {
  const library = await testLibrary();
  const blank = await library.edit.add(content({ title: '' }), typed);
  const named = await library.edit.add(content({ url: 'https://example.org/b', title: 'Mine' }), typed);
  await library.edit.supplyTitle(blank, 'Fetched');
  await library.edit.supplyTitle(named, 'Fetched');
  expect(await library.ops()).toMatchObject([
    { content: { title: 'Mine' }, typed: ['title'] },
    { content: { title: 'Fetched' }, typed: [] },
  ]);
});

test('edits that the server would refuse or botch are refused here', async () => {
  const library = await testLibrary();
  const readOnly = await library.pulledFolder('Theirs', 0, 'sharedReadOnly');
  const writable = await library.pulledFolder('Team', 0, 'sharedWritable');
  const [mine, theirs] = await library.pulled([content(), { folderIds: [readOnly] }, { url: 'https://example.org/b' }]);
  const { edit } = library;
  await expect(edit.add(content({ folderIds: [readOnly] }), typed)).rejects.toThrow('readOnly');
  await expect(edit.update(theirs, content(), content({ title: 'B' }))).rejects.toThrow('readOnly');
  await expect(edit.update(mine, content(), content({ folderIds: [writable] }))).rejects.toThrow('crossesShare');
  await expect(edit.update(mine, content(), content({ url: 'https://example.org/b' }))).rejects.toThrow('urlTaken');
  expect(await edit.move({ ids: [mine, theirs] }, writable)).toMatchObject({ changed: 0, skipped: 2 });
  expect(await library.ops()).toEqual([]);
});

test('discarding a new bookmark drops its later edits, and a new folder leaves its bookmarks to its parent', async () => {
  const library = await testLibrary();
  const parent = await library.pulledFolder('Parent');
  const folder = await library.edit.createFolder('New', parent);
  const id = await library.edit.add(content({ folderIds: [folder] }), typed);
  await library.behindItsBack(`UPDATE outbox SET attempted = 1, parked = (kind = 'createFolder')`);
  await library.edit.update(id, content(), content({ title: 'B' }));
  const [first, second] = await library.pending.list(9);
  expect([first.subject, second.subject, second.blocked]).toEqual(['New', 'B', true]);

  await library.pending.discard(first.seq);
  expect((await library.bookmarks.get(id)).folderIds).toEqual([parent]);
  await library.pending.discard(second.seq);
  expect([await library.ops(), await library.titles()]).toEqual([[], []]);
});

test('a link found in the trash has only the folders that are left, or else the top level', async () => {
  const library = await testLibrary();
  const folderIds = [await library.pulledFolder('First'), await library.pulledFolder('Second')];
  const ids = await library.pulled([content({ folderIds })]);
  await library.edit.remove({ ids });
  await library.edit.deleteFolder(folderIds[0]);
  expect(await library.trash.findByUrl(content().url)).toEqual(content({ id: ids[0], folderIds: [folderIds[1]] }));
  await library.edit.deleteFolder(folderIds[1]);
  expect(await library.trash.findByUrl(content().url)).toMatchObject({ folderIds: [0] });
});
