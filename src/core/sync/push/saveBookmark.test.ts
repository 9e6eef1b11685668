import { describe, expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { ROOT_FOLDER } from '@/core/bookmark/model';
import { parseLink } from '@/core/links/link';
import { byteLength } from '@/core/text/text';
import { link, openWorld, worldWithBookmark } from './testing/world';

describe('a new bookmark', () => {
  test('arrives with its tags, in a folder made with it, and keeps its local id', async () => {
    const { phone, web, expectAgreement } = await openWorld();
    const outer = await phone.edit.createFolder('Read', ROOT_FOLDER);
    const inner = await phone.edit.createFolder('Later', outer);
    const id = await phone.add(link('a'), { title: 'A', description: 'Note', tags: ['x'], folderIds: [inner] });
    await phone.sync.sendPending();

    const later = web.folders().find(({ title }) => title === 'Later')!;
    expect(later.parent_folder).toBe(web.folders().find(({ title }) => title === 'Read')!.id);
    expect(web.bookmarks()).toMatchObject([{ title: 'A', description: 'Note', tags: ['x'], folders: [later.id] }]);
    await expectAgreement();
    expect(await phone.bookmarks()).toMatchObject([{ id, syncState: 'synced' }]);
  });

  test('is sent with both texts, so that the server fetches no page', async () => {
    const { phone, nextcloud } = await openWorld();
    await phone.add(link('a'));
    await phone.sync.sendPending();
    expect(JSON.parse(nextcloud.log.at(-1)!.body)).toMatchObject({ title: link('a'), description: '', folders: [-1] });
  });

  test.each([
    ['https://example.org/track#parcel=AB12&view=map', 'https://example.org/track#parcel=AB12&view=map'],
    ['https://example.org/rezepte/käse?x=1#oben', 'https://example.org/rezepte/k%C3%A4se?x=1#oben'],
  ])('keeps the address %s stable over several syncs', async (typed, stored) => {
    const { phone, web, writes, expectAgreement } = await openWorld();
    const parsed = parseLink(typed);
    await phone.add(parsed.ok ? parsed.value : '');
    await phone.sync.syncNow();
    await expectAgreement();
    expect(web.bookmarks().map(({ url }) => url)).toEqual([stored]);
    expect(writes()).toEqual(['POST bookmark']);
  });

  test('with an address too long for a request line is still looked up and saved once', async () => {
    const { phone, web, nextcloud, expectAgreement } = await openWorld();
    nextcloud.intercept(faults.proxyPage(414), { when: ({ url }) => url.search.length > 8000 });
    nextcloud.intercept(faults.dropReply, { when: /^POST bookmark/, times: 1 });
    await phone.add(link(`?${'a=/&'.repeat(1000)}`));
    await phone.sync.sendPending();
    await expectAgreement();
    expect(web.bookmarks()).toHaveLength(1);
    expect(byteLength(web.bookmarks()[0]!.title)).toBeLessThanOrEqual(1024);
  });

  test('is never sent with a tag twice, half an emoji or a text that the server would cut', async () => {
    const { phone, web } = await openWorld();
    await phone.add(link('tags'), { title: 'Bread \ud83c', tags: ['x'] });
    await phone.db.write((tx) => tx.run(`UPDATE outbox SET op = json_insert(op, '$.content.tags[#]', ' x')`));
    await phone.add(link('long'), { description: 'ü'.repeat(600) });
    await phone.sync.sendPending();
    expect(web.bookmarks()).toMatchObject([{ title: 'Bread ', tags: ['x'] }]);
    expect(await phone.pending()).toMatchObject([{ parked: true, op: { content: { description: 'ü'.repeat(600) } } }]);
  });
});

describe('a lost reply', () => {
  test.each(['dropReply', 'cutBody', 'cutConnection', 'hang'] as const)('by %s repeats no write', async (fault) => {
    const { phone, web, nextcloud, writes, wait, expectAgreement } = await openWorld();
    nextcloud.intercept(faults[fault], { when: /^POST folder$/, times: 1 });
    nextcloud.intercept(faults[fault], { when: /^POST bookmark/, times: 1 });
    await phone.add(link('a'), { folderIds: [await phone.edit.createFolder('Later', ROOT_FOLDER)] });
    for (let round = 0; round < 3; round++) {
      await phone.sync.sendPending();
      await wait(5000);
    }
    await expectAgreement();
    expect(writes()).toEqual(['POST folder', 'POST bookmark']);
    expect(web.folders()).toHaveLength(1);
  });

  test('to a create is still followed by its delete', async () => {
    const { phone, web, nextcloud, expectAgreement } = await openWorld();
    nextcloud.intercept(faults.dropReply, { when: /^POST bookmark/, times: 1 });
    const id = await phone.add(link('a'));
    await phone.sync.sendPending();
    await phone.edit.remove({ ids: [id] });
    await expectAgreement();
    expect([web.bookmarks().length, web.trashed().length]).toEqual([0, 1]);
  });
});

describe('a create that meets a known URL', () => {
  const tea = { url: link('tea'), title: 'Tea', description: 'brew 3 min', tags: ['drinks'] };

  test.each(['alive', 'in the trash', 'in a trashed folder'])('adopts one that is %s', async (where) => {
    const { phone, web, expectAgreement } = await openWorld();
    const folder = web.addFolder('Kitchen');
    const { id } = web.add({ ...tea, folders: [folder] });
    if (where === 'in the trash') web.trash(id);
    if (where === 'in a trashed folder') web.trashFolder(folder);
    await phone.add(tea.url, { tags: ['later', 'DRINKS'] });
    await expectAgreement();
    const folders = where === 'alive' ? [folder] : [-1];
    expect(web.bookmarks()).toMatchObject([{ ...tea, id, tags: ['drinks', 'later'], folders }]);
    expect(await phone.notices()).toEqual([]);
  });

  test('replaces text only with typed text, and shows what it replaced', async () => {
    const { phone, web } = await openWorld();
    web.add(tea);
    const content = { url: tea.url, title: 'Fetched', description: 'brew 5 min', tags: [], folderIds: [ROOT_FOLDER] };
    await phone.edit.add(content, { titleTyped: false });
    await phone.sync.syncNow();
    expect(web.bookmarks()).toMatchObject([{ title: 'Tea', description: 'brew 5 min' }]);
    expect(await phone.notices()).toMatchObject([
      { kind: 'textReplaced', field: 'description', replaced: 'brew 3 min' },
    ]);
  });

  test('keeps its title from a page title that arrives during the push', async () => {
    const { phone, web, nextcloud, expectAgreement } = await openWorld();
    web.add(tea);
    const id = await phone.add(tea.url, { tags: ['later'] });
    const held = nextcloud.hold(/^POST bookmark/);
    const sending = phone.sync.sendPending();
    await held.arrived;
    await phone.edit.supplyTitle(id, 'Fetched');
    held.release();
    await sending;
    await expectAgreement();
    expect(web.find(tea.url)!.title).toBe('Tea');
  });

  test('takes over the local row that a pull gave to the same bookmark, with its edits', async () => {
    const { phone, web, nextcloud, remoteId, id: twin, expectAgreement } = await worldWithBookmark();
    web.edit(remoteId, { url: link('b') });
    const id = await phone.add(link('b'), { tags: ['new'] });
    await phone.change(twin, { description: 'Edited' });
    await phone.sync.sendPending();
    await expectAgreement();
    expect(await phone.bookmarks()).toMatchObject([{ id, tags: ['new'], description: 'Edited' }]);
    expect(nextcloud.web.bookmarks()).toMatchObject([{ id: remoteId }]);
  });

  test("lets an edit take away the server's tag, once a pull has shown it", async () => {
    const { phone, web, nextcloud, wait, expectAgreement } = await openWorld();
    web.add(tea);
    nextcloud.intercept(faults.status(500), { when: /url=/, times: 1 });
    const id = await phone.add(tea.url, { tags: ['later'] });
    await phone.sync.syncNow();
    expect((await phone.at(tea.url)).tags).toEqual(['drinks', 'later']);
    await phone.change(id, { tags: ['later'] });
    await wait(5000);
    await expectAgreement();
    expect(web.find(tea.url)!.tags).toEqual(['later']);
  });

  test('waits for the delete of the bookmark that had the URL', async () => {
    const { phone, web, nextcloud, id, wait, expectAgreement } = await worldWithBookmark();
    nextcloud.intercept(faults.status(500), { when: /^DELETE/, times: 1 });
    await phone.edit.remove({ ids: [id] });
    await phone.add(link('a'), { tags: ['again'] });
    await phone.sync.sendPending();
    expect(web.bookmarks()).toMatchObject([{ tags: [] }]);
    await wait(5000);
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ tags: ['again'] }]);
  });
});

test('a link saved, deleted and saved again while the first save is being retried stays', async () => {
  const { phone, web, nextcloud, wait, expectAgreement } = await openWorld();
  nextcloud.intercept(faults.status(500), { when: /^POST bookmark/, times: 1 });
  const first = await phone.add(link('a'));
  await phone.sync.sendPending();
  await phone.edit.remove({ ids: [first] });
  await phone.add(link('a'), { tags: ['again'] });
  await phone.sync.sendPending();
  await wait(5000);
  await expectAgreement();
  expect(web.bookmarks()).toMatchObject([{ tags: ['again'] }]);
});

describe('a folder that is gone', () => {
  test.each(['trashFolder', 'destroyFolder'] as const)('after %s gives way to its parent', async (how) => {
    const { phone, web, synced, expectAgreement } = await openWorld();
    const parent = web.addFolder('Parent');
    const child = web.addFolder('Child', parent);
    await synced();
    await phone.add(link('a'), { title: 'A', folderIds: [await phone.folderId('Child')] });
    await phone.edit.createFolder('Grandchild', await phone.folderId('Child'));
    web[how](child);
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ folders: [parent] }]);
    expect(web.folders().find(({ title }) => title === 'Grandchild')!.parent_folder).toBe(parent);
    expect(await phone.notices()).toMatchObject([
      { kind: 'folderGone', title: 'Grandchild', folder: 'Child' },
      { kind: 'folderGone', title: 'A', folder: 'Child' },
    ]);
  });

  test('leaves no trace once the bookmark is moved on', async () => {
    const { phone, web, nextcloud, synced, wait, expectAgreement } = await openWorld();
    const [gone, other] = [web.addFolder('Gone'), web.addFolder('Other')];
    await synced();
    nextcloud.intercept(faults.status(500), { when: /^POST bookmark/, times: 1 });
    const id = await phone.add(link('a'), { folderIds: [await phone.folderId('Gone')] });
    web.trashFolder(gone);
    await phone.sync.syncNow();
    await phone.edit.move({ ids: [id] }, await phone.folderId('Other'));
    expect((await phone.at(link('a'))).folderIds).toEqual([await phone.folderId('Other')]);
    await wait(5000);
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ folders: [other] }]);
  });

  test('because it was discarded gives way too', async () => {
    const { phone, web, expectAgreement } = await openWorld();
    await phone.add(link('a'), { folderIds: [await phone.edit.createFolder('Later', ROOT_FOLDER)] });
    await phone.library.pending.discard((await phone.pending())[0]!.seq);
    await expectAgreement();
    expect(web.bookmarks()).toMatchObject([{ folders: [-1] }]);
  });
});
