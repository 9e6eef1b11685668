import { describe, expect, test } from 'vitest';
import { RELEASES } from '../../../stand-in';
import { link, openWorld, worldWithBookmark } from './push/testing/world';

test('a link that is added and deleted offline is in both trashes, with its note', async () => {
  const { phone, web, expectAgreement } = await openWorld();
  await phone.edit.remove({ ids: [await phone.add(link('a'), { description: 'Note' })] });
  await expectAgreement();
  expect([web.trashed(), await phone.library.trash.bookmarks(9)]).toMatchObject(
    Array(2).fill([{ description: 'Note' }]),
  );
});

describe('the URL of a trashed bookmark', () => {
  test('is refused at once where the phone knows of it', async () => {
    const { phone, id } = await worldWithBookmark();
    await phone.edit.remove({ ids: [id] });
    await expect(phone.change(await phone.add(link('b')), { url: link('a') })).rejects.toThrow('urlInTrash');
  });

  test.each(RELEASES)('is refused before the write where it does not (Bookmarks %s)', async (release) => {
    const { phone, web, id } = await worldWithBookmark({}, { release });
    web.trash(web.add({ url: link('b'), title: 'B', description: 'Keep me', tags: ['old'] }).id);
    await phone.change(id, { url: link('b') });
    await phone.sync.sendPending();
    expect(web.trashed()).toMatchObject([{ description: 'Keep me', tags: ['old'] }]);
    expect(await phone.pending()).toMatchObject([{ parked: true, problem: { kind: 'urlInTrash' } }]);
  });
});

test.each([1, 30])('a tag with a comma stays whole when %i bookmarks get another', async (count) => {
  const { phone, web, synced } = await openWorld();
  for (let n = 0; n < count; n++) web.add({ url: link(n), title: 'T', tags: ['Doe, Jo'] });
  await synced();
  await phone.edit.changeTags({ query: {} }, { add: ['new'] });
  await phone.sync.syncNow();
  expect(Object.fromEntries(web.tags().map((tag) => [tag.name, tag.count]))).toEqual({ 'Doe, Jo': count, new: count });
});

describe('a change that is changed back', () => {
  test.each([
    ['title', 'Title', 'Mine', 'Theirs'],
    ['description', 'Note', 'Mine', 'Theirs'],
    ['url', link('a'), link('mine'), link('theirs')],
    ['tags', [], ['x'], ['x']],
  ])("leaves the web's %s alone", async (field, was, mine, theirs) => {
    const { phone, web, id, remoteId, writes, expectAgreement } = await worldWithBookmark();
    await phone.change(id, { [field]: mine });
    await phone.change(id, { [field]: was });
    web.edit(remoteId, { [field]: theirs });
    await expectAgreement();
    expect([web.find(remoteId)[field], writes()]).toEqual([theirs, []]);
  });

  test('does so across other changes, which still go', async () => {
    const { phone, web, id, remoteId, expectAgreement } = await worldWithBookmark();
    await phone.change(id, { title: 'Mine', description: 'New note' });
    await phone.edit.changeTags({ ids: [id] }, { add: ['x'] });
    await phone.change(id, { title: 'Title' });
    web.edit(remoteId, { title: 'Theirs' });
    await expectAgreement();
    expect(web.find(remoteId)).toMatchObject({ title: 'Theirs', description: 'New note', tags: ['x'] });
  });
});

test.each([{ description: 'Written meanwhile' }, { tags: ['theirs'] }, {}])(
  'a merged duplicate is kept only if the web has changed it: %j',
  async (change) => {
    const { phone, web, id, synced, expectAgreement } = await worldWithBookmark();
    const copy = web.add({ url: link('a/'), title: 'Copy' });
    await synced();
    await phone.edit.mergeDuplicates(id, [(await phone.at(link('a/'))).id], { title: 'Title', description: 'Note' });
    web.edit(copy.id, change);
    await expectAgreement();
    const isEdited = Object.keys(change).length > 0;
    expect(web.bookmarks().filter((row) => row.id === copy.id)).toMatchObject(isEdited ? [change] : []);
    expect(await phone.notices()).toMatchObject(isEdited ? [{ kind: 'copyKept' }] : []);
  },
);

describe.each(RELEASES)('on Bookmarks %s', (release) => {
  test.each([true, false])("undoing a folder's deletion takes back only what it took (sent: %s)", async (sent) => {
    const { phone, web, synced, expectAgreement } = await openWorld({ release });
    const folder = web.addFolder('F');
    web.add({ url: link('in'), title: 'T', folders: [web.addFolder('Deleted before', folder)] });
    for (const name of ['stays', 'deleted']) web.add({ url: link(name), title: 'T', folders: [folder] });
    await synced();
    await phone.edit.remove({ ids: [(await phone.at(link('deleted'))).id] });
    await phone.edit.deleteFolder(await phone.folderId('Deleted before'));
    const { undo } = await phone.edit.deleteFolder(await phone.folderId('F'));
    if (sent) await synced();
    await undo();
    expect(await phone.bookmarks()).toMatchObject([{ url: link('stays') }]);
    await expectAgreement();
    expect([web.bookmarks(), web.folders()]).toMatchObject([[{ url: link('stays') }], [{ title: 'F' }]]);
  });

  test.each(['two words', 'ci/cd', '100%'])('the tag %s can be renamed and deleted', async (tag) => {
    const { phone, web, expectAgreement } = await worldWithBookmark({ tags: [tag, `${tag}!`, 'other'] }, { release });
    await phone.edit.renameTag(tag, 'a/b');
    await phone.edit.deleteTag(`${tag}!`);
    await expectAgreement();
    expect(web.bookmarks()[0].tags.sort()).toEqual(['a/b', 'other']);
  });

  test.each([false, true])('a folder is deleted for ever unless it was restored meanwhile: %s', async (restored) => {
    const { phone, web, synced, expectAgreement } = await openWorld({ release });
    const folder = web.addFolder('F');
    const only = web.add({ url: link('only'), title: 'T', folders: [folder] });
    web.add({ url: link('both'), title: 'T', folders: [folder, web.addFolder('Other')] });
    await synced();
    const id = await phone.folderId('F');
    await phone.edit.deleteFolder(id);
    await synced();
    await phone.edit.purgeFolder(id);
    expect([await phone.library.trash.folders(), (await phone.bookmarks()).length]).toEqual([[], 1]);
    if (restored) web.restoreFolder(folder);
    await expectAgreement();
    expect([web.bookmarks().length, !!web.find(only.id)]).toEqual([restored ? 2 : 1, restored]);
  });
});

describe('a new URL', () => {
  test('takes along a title that was the old one, unless the web has written a real one', async () => {
    const { phone, web, id, remoteId, expectAgreement } = await worldWithBookmark({ title: link('a') });
    await phone.change(id, { url: link('b') });
    await expectAgreement();
    expect(web.find(remoteId).title).toBe(link('b'));
    await phone.change(id, { url: link('c') });
    web.edit(remoteId, { title: 'Real' });
    await expectAgreement();
    expect(web.find(remoteId)).toMatchObject({ url: link('c'), title: 'Real' });
  });

  test('is refused where it would make a duplicate', async () => {
    const { phone } = await worldWithBookmark();
    await expect(phone.change(await phone.add(link('b')), { url: link('a/?utm_source=x') })).rejects.toThrow(
      'urlTaken',
    );
  });
});

test('a link in the trash is saved as its form shows it, with no conflict', async () => {
  const { phone, web, id, remoteId, synced, expectAgreement } = await worldWithBookmark({ tags: ['old', 'kept'] });
  const folder = await phone.edit.createFolder('F', 0);
  await phone.edit.remove({ ids: [id] });
  await synced();
  const opened = await phone.library.trash.findByUrl(link('a/?utm_source=x'));
  expect(opened).toMatchObject({ id, title: 'Title', description: 'Note' });
  const edited = { title: 'New', description: '', tags: ['kept'] };
  await phone.edit.updateTrashed(opened, { ...opened, ...edited, folderIds: [folder] });
  await expectAgreement();
  expect([web.find(remoteId), await phone.notices()]).toMatchObject([
    { ...edited, folders: [web.folders()[0].id] },
    [],
  ]);
});

test("a change of a tag's case alone is saved", async () => {
  const { phone, web, id, remoteId, expectAgreement } = await worldWithBookmark({ tags: ['nasa'] });
  await phone.change(id, { tags: ['NASA'] });
  expect((await phone.at(link('a'))).tags).toEqual(['NASA']);
  await expectAgreement();
  expect(web.find(remoteId).tags).toEqual(['NASA']);
});

test('a stored change that makes no sense is shown, and holds up no other', async () => {
  const { phone, web, id } = await worldWithBookmark();
  await phone.change(id, { title: 'Mine' });
  await phone.db.write((tx) => tx.run(`UPDATE outbox SET op = '{"kind":"updateBookmark","title":"Mi'`));
  await phone.add(link('b'));
  await phone.sync.syncNow();
  const [change] = await phone.pending();
  expect([web.bookmarks().length, change]).toMatchObject([
    2,
    { parked: true, op: { text: expect.stringContaining('Mi') } },
  ]);
  await phone.library.pending.discard(change.seq);
  expect((await phone.at(link('a'))).title).toBe('Title');
});
