import { expect, test } from 'vitest';
import { oldestOps } from '@/core/outbox';
import { link, oldLibrary, pulling } from './testing/pulling';
import { rewriting } from './testing/rewriting';

async function synced(size = 40) {
  const phone = await pulling({ library: oldLibrary(size, () => ({ tags: ['kept'] })) });
  await phone.pull();
  return phone;
}

test('keeps a bookmark that only the summary of folders lacks', async () => {
  const phone = await synced();
  const { id } = (await phone.shownAt(3))!;
  const remoteId = phone.idOf(3);
  phone.nc.intercept(
    rewriting((body) => ({ ...body, data: body.data.filter((entry) => entry.id !== remoteId) })),
    { when: /childorder/ },
  );
  await phone.pull();
  expect(await phone.shownAt(3)).toMatchObject({ id });
  await phone.pull();
  expect(phone.nc.log).toHaveLength(5);
});

test('keeps a bookmark that only a page lacks', async () => {
  const phone = await synced();
  const { id } = (await phone.shownAt(3))!;
  const without = rewriting((body) => ({ ...body, data: body.data.filter(({ url }) => url !== link(3)) }));
  phone.nc.intercept(without, { when: /^GET bookmark\?page=0&limit=\d\d+&sortby=id/, times: 1 });
  phone.wait(15 * 24 * 60);
  await phone.pull();
  await phone.pull();
  expect(await phone.shownAt(3)).toMatchObject({ id });
  expect(await phone.sql('SELECT id FROM server_bookmarks WHERE missing')).toEqual([]);
});

test.each([
  ['a title that is no text', (row) => ({ ...row, title: {} })],
  ['nothing at all', () => null],
])('takes a row with %s for neither a deletion nor a reason to pull everything again', async (_name, spoil) => {
  const phone = await synced();
  phone.web.add({ url: link('odd') });
  const spoiled = (row) => ([link(3), link('odd')].includes(row.url) ? spoil(row) : row);
  phone.nc.intercept(
    rewriting((body) => ({ ...body, data: body.data.map(spoiled) })),
    { when: /^GET bookmark\?/ },
  );
  phone.web.edit(phone.idOf(4), { title: 'Edited' });
  await phone.pull();
  expect(await phone.shownAt(3)).toMatchObject({ title: 'Page 3', tags: ['kept'] });
  expect(await phone.shownAt(4)).toMatchObject({ title: 'Edited' });
  await phone.pull();
  expect(phone.downloadedAll()).toBe(false);
});

test('keeps a vanished bookmark for as long as an edit waits on it', async () => {
  const phone = await synced();
  const before = (await phone.shownAt(3))!;
  await phone.library.edit.update(before.id, before, { ...before, title: 'Mine' });
  phone.web.destroy(phone.idOf(3));
  await phone.pull();
  expect(await phone.shownAt(3)).toMatchObject({ id: before.id, title: 'Mine', tags: ['kept'] });
  expect(await phone.sql(`SELECT state FROM server_bookmarks WHERE id = ${before.id}`)).toEqual([{ state: 'gone' }]);

  await phone.library.pending.discard((await phone.library.pending.list(1))[0]!.seq);
  await phone.pull();
  expect(await phone.sql(`SELECT state FROM server_bookmarks WHERE id = ${before.id}`)).toEqual([]);
});

async function mostlyGone() {
  const phone = await synced();
  const outer = phone.web.addFolder('Outer');
  const inner = phone.web.addFolder('Inner', outer);
  for (let name = 0; name < 30; name++) phone.web.move(phone.idOf(name), -1, inner);
  await phone.pull();
  const before = await phone.shown();
  phone.web.trashFolder(outer);
  const question = (await phone.pull())!;
  expect(question).toEqual({ kind: 'massDeletion', missing: 30, total: 40 });
  return { ...phone, question, before, outer };
}

test('keeps the copies and asks, also after a restart, when most of the library vanishes', async () => {
  const phone = await mostlyGone();
  expect(await phone.restart().pull('thorough')).toEqual(phone.question);
  expect((await phone.shown()).map(({ id, tags }) => [id, tags])).toEqual(phone.before.map(({ id }) => [id, ['kept']]));

  await phone.puller.answer(phone.question, true);
  await phone.expectSameAsServer();
  expect(await phone.pull()).toBeNull();
});

test('queues them for upload, with their folders, when the user says no', async () => {
  const phone = await mostlyGone();
  await phone.puller.answer(phone.question, false);
  expect(await phone.pull()).toBeNull();
  const content = ({ id, url, title, tags, folderIds, addedAt }) => ({ id, url, title, tags, folderIds, addedAt });
  const byId = (bookmarks) => bookmarks.map(content).sort((a, b) => a.id - b.id);
  expect(byId(await phone.shown())).toEqual(byId(phone.before));
  const ops = await phone.db.read((db) => oldestOps(db, 100));
  expect(ops.map(({ op }) => op.title ?? op.kind)).toEqual(['Outer', 'Inner', ...Array(30).fill('createBookmark')]);
});

test('drops the question when the bookmarks come back', async () => {
  const phone = await mostlyGone();
  phone.web.restoreFolder(phone.outer);
  expect(await phone.pull()).toBeNull();
  await phone.puller.answer(phone.question, true);
  expect(await phone.shown()).toEqual(phone.before);
});

test('does not ask about a handful, even when they are all there is', async () => {
  const phone = await synced(4);
  for (const { id } of phone.web.bookmarks()) phone.web.trash(id);
  expect(await phone.pull()).toBeNull();
  expect(await phone.shown()).toEqual([]);
});
