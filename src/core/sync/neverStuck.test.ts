import { describe, expect, test } from 'vitest';
import { faults } from '../../../stand-in';
import { link, openWorld, settled, worldWithBookmark } from './push/testing/world';

const HOUR = 3_600_000;
const BAD = { when: ({ method, body }) => method !== 'GET' && body.includes('DROP TABLE') };

describe.each([
  ['403', faults.proxyPage(403), { kind: 'blocked', status: 403 }],
  ['406', faults.proxyPage(406), { kind: 'blocked', status: 406 }],
  ['502', faults.proxyPage(502), { kind: 'blocked', status: 502 }],
  ['dropped connection', faults.dropRequest, { kind: 'blocked', status: null }],
  ["the server's own 400", faults.status(400), { kind: 'refused', status: 400 }],
])('one write that meets a %s', (_name, fault, problem) => {
  async function refused(isNew: boolean) {
    const world = await worldWithBookmark();
    const { phone, nextcloud, web } = world;
    nextcloud.intercept(fault, BAD);
    const fields = { description: 'DROP TABLE', tags: ['kept'] };
    const id = isNew ? await phone.add(link('new'), fields) : await phone.change(world.id, fields).then(() => world.id);
    await phone.add(link('fine'));
    web.add({ url: link('theirs'), title: 'T' });
    phone.sync.start();
    await settled();
    // Only a refusal says that trying again is unlikely to help.
    if (!(problem.status >= 400 && problem.status < 500)) await world.wait(5000);
    return { ...world, id, url: link(isNew ? 'new' : 'a') };
  }

  test('is named, while the rest is sent and fetched', async () => {
    const { phone, web } = await refused(true);
    expect(phone.sync.status()).toMatchObject({ activity: 'idle', trouble: null, pending: 1, failing: 1 });
    expect(await phone.pending()).toMatchObject([{ needsAttention: true, problem }]);
    expect([web.find(link('fine')), await phone.at(link('theirs'))]).not.toContain(undefined);
  });

  test.each([true, false])('is replaced by its correction, which keeps the rest of it (new: %s)', async (isNew) => {
    const { phone, web, id, url } = await refused(isNew);
    await phone.change(id, { description: 'Harmless' });
    await settled();
    expect([web.find(url), await phone.pending(), await phone.notices()]).toMatchObject([
      { description: 'Harmless', tags: ['kept'] },
      [],
      [],
    ]);
  });

  test.each([true, false])('ends in the trash when it is deleted (new: %s)', async (isNew) => {
    const { phone, id, url, wait, expectAgreement } = await refused(isNew);
    await phone.edit.remove({ ids: [id] });
    // A new link that got no answer may be on the server, so it is tried until that is settled.
    await wait(isNew ? 2 * HOUR : 0);
    await expectAgreement();
    expect(await phone.library.trash.bookmarks(9)).toMatchObject([{ url }]);
    await phone.edit.restore([id]);
    await phone.change(id, { description: 'Harmless' });
    await expectAgreement();
    expect((await phone.at(url)).description).toBe('Harmless');
  });

  test('gives no notice of a conflict until the write has happened', async () => {
    const { phone, web, nextcloud, id, remoteId } = await worldWithBookmark();
    const heal = nextcloud.intercept(fault, BAD);
    await phone.change(id, { description: 'DROP TABLE' });
    web.edit(remoteId, { description: 'Theirs' });
    await phone.sync.syncNow();
    expect(await phone.notices()).toEqual([]);
    heal();
    await phone.sync.syncNow();
    expect(await phone.notices()).toMatchObject([{ kind: 'textReplaced', replaced: 'Theirs' }]);
  });
});

test('a firewall that objects to a lookup holds up only that link', async () => {
  const { phone, web, nextcloud } = await openWorld();
  nextcloud.intercept(faults.proxyPage(403), { when: /passwd/ });
  for (const name of ['etc/passwd', 'fine']) await phone.add(link(name));
  await phone.sync.syncNow();
  expect([web.bookmarks().length, phone.sync.status()]).toMatchObject([1, { trouble: null, failing: 1 }]);
});

test.each(['dropReply', 'dropRequest'])('a change discarded after %s shows what it may have replaced', async (how) => {
  const { phone, web, nextcloud, id, remoteId } = await worldWithBookmark();
  await phone.change(id, { description: 'Mine' });
  web.edit(remoteId, { description: 'Theirs' });
  nextcloud.intercept(faults[how], { when: /^PUT/ });
  await phone.sync.sendPending();
  await phone.library.pending.discard((await phone.pending())[0].seq);
  expect(await phone.notices()).toMatchObject([{ replaced: 'Theirs', unsure: true }]);
});

test('a pull does not wait for a write that hangs', async () => {
  const { phone, web, nextcloud, wait } = await openWorld();
  const held = nextcloud.hold(/^POST bookmark/);
  await phone.add(link('mine'));
  web.add({ url: link('theirs'), title: 'T' });
  const syncing = phone.sync.syncNow();
  await wait(3000);
  expect(await phone.bookmarks()).toHaveLength(2);
  held.release();
  await syncing;
});

test('a refused move of a folder holds up only a delete that would take that folder along', async () => {
  const { phone, web, nextcloud, synced } = await openWorld();
  web.addFolder('Moved', web.addFolder('Old home'));
  for (const title of ['New home', 'Unrelated']) web.addFolder(title);
  await synced();
  nextcloud.intercept(faults.status(400), { when: /^PUT folder/ });
  await phone.edit.updateFolder(await phone.folderId('Moved'), { parentId: await phone.folderId('New home') });
  for (const title of ['Unrelated', 'Old home']) await phone.edit.deleteFolder(await phone.folderId(title));
  await phone.sync.syncNow();
  expect(
    web
      .folders()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Moved', 'New home', 'Old home']);
  expect(await phone.pending()).toMatchObject([{ subject: 'Moved' }, { subject: 'Old home', blocked: true }]);
});

test('an hour of 500 on every route is an outage of the server, and spends no attempts', async () => {
  const { phone, web, nextcloud, wait } = await openWorld();
  const heal = nextcloud.intercept(faults.status(500));
  await phone.add(link('a'));
  phone.sync.start();
  await wait(2 * HOUR);
  expect([phone.sync.status(), await phone.pending()]).toMatchObject([
    { activity: 'idle', trouble: 'serverError' },
    [{ attempts: 0 }],
  ]);
  heal();
  await wait(600_000);
  expect([web.bookmarks().length, phone.sync.status().trouble]).toEqual([1, null]);
});

test('"Sync now" retries a bulk change too', async () => {
  const { phone, web, nextcloud, synced } = await openWorld();
  for (let n = 0; n < 30; n++) web.add({ url: link(n), title: 'T' });
  await synced();
  nextcloud.intercept(faults.status(500), { when: /^PUT/, times: 3 });
  await phone.edit.changeTags({ query: {} }, { add: ['x'] });
  await phone.sync.syncNow();
  expect(phone.sync.status().pending).toBe(3);
  await phone.sync.syncNow();
  expect(phone.sync.status().pending).toBe(0);
});

test('many new links share one read of the folder tree', async () => {
  const { phone, requests } = await openWorld();
  const folder = await phone.edit.createFolder('F', 0);
  for (let n = 0; n < 10; n++) await phone.add(link(n), { folderIds: [folder] });
  await phone.sync.sendPending();
  expect(requests().filter((request) => request === 'GET folder')).toHaveLength(1);
});

test.each([400, 403])('a save says that it waits for another card of its link, which got a %i', async (status) => {
  const { phone, web, nextcloud, id } = await worldWithBookmark();
  const heal = nextcloud.intercept(faults.status(status), { when: /^PUT/ });
  await phone.change(id, { url: link('moved') });
  await phone.add(link('a'), { tags: ['again'] });
  await phone.sync.sendPending();
  const pending = await phone.pending();
  expect(pending).toMatchObject([{ needsAttention: true }, { blocked: true }]);
  heal();
  await phone.library.pending.retry(pending[0].seq);
  await phone.sync.sendPending();
  expect([web.find(link('moved')).tags, web.find(link('a')).tags]).toEqual([[], ['again']]);
});

test('a delete for ever says that it waits for a refused save of its link', async () => {
  const { phone, nextcloud, id } = await worldWithBookmark();
  nextcloud.intercept(faults.status(400), BAD);
  await phone.edit.remove({ ids: [id] });
  await phone.add(link('a'), { title: 'DROP TABLE' });
  await phone.edit.purge([id]);
  await phone.sync.sendPending();
  expect(await phone.pending()).toMatchObject([{ needsAttention: true }, { blocked: true }]);
});

test('a delete for ever does not wait for the edit that needs its URL', async () => {
  const { phone, web, id } = await worldWithBookmark();
  web.trash(web.add({ url: link('b') }).id);
  await phone.change(id, { url: link('b') });
  await phone.sync.sendPending();
  await phone.sync.refreshTrash();
  await phone.edit.purge([(await phone.library.trash.bookmarks(1))[0].id]);
  await phone.sync.sendPending();
  expect([web.trashed(), await phone.pending()]).toMatchObject([[], [{ problem: { kind: 'urlInTrash' } }]]);
});

test.each(['discarded', 'deleted', 'corrected'])(
  'text that a save replaced unheard shows once that save, refused since, is %s',
  async (end) => {
    const { phone, web, nextcloud } = await openWorld();
    const id = await phone.add(link('a'), { title: 'Mine' });
    web.add({ url: link('a'), title: 'Theirs', description: '' });
    nextcloud.intercept(faults.dropReply, { when: /^POST/, times: 1 });
    await phone.sync.sendPending();
    nextcloud.intercept(faults.status(403), BAD);
    await phone.change(id, { title: 'DROP TABLE' });
    await phone.sync.sendPending();
    if (end === 'discarded') await phone.library.pending.discard((await phone.pending())[0].seq);
    else await (end === 'deleted' ? phone.edit.remove({ ids: [id] }) : phone.change(id, { title: 'Harmless' }));
    await phone.sync.sendPending();
    expect(await phone.notices()).toContainEqual(expect.objectContaining({ replaced: 'Theirs' }));
  },
);

test("a folder's deletion stops waiting for a refused edit whose bookmark has left the folder", async () => {
  const { phone, web, nextcloud, synced } = await openWorld();
  const { id } = web.add({ url: link('a'), title: 'T', description: '', folders: [web.addFolder('F')] });
  await synced();
  nextcloud.intercept(faults.proxyPage(406), { when: /^PUT/ });
  await phone.change((await phone.at(link('a'))).id, { title: 'Refused' });
  await phone.edit.deleteFolder(await phone.folderId('F'));
  web.edit(id, { folders: [-1] });
  await synced();
  await synced();
  expect(web.folders()).toEqual([]);
});

test('a refused save with two refused corrections behind it is not sent again and again', async () => {
  const { phone, web, nextcloud } = await openWorld();
  nextcloud.intercept(faults.proxyPage(403), { ...BAD, times: 20 });
  const id = await phone.add(link('a'), { description: 'DROP TABLE' });
  web.add({ url: link('a'), title: 'Theirs', tags: ['old'] });
  await phone.sync.syncNow();
  await phone.change(id, { description: 'DROP TABLE one' });
  // Keeps the two from becoming one op.
  await phone.edit.deleteTag('old');
  await phone.change(id, { description: 'DROP TABLE two' });
  await phone.sync.syncNow();
  expect(await phone.pending()).toContainEqual(expect.objectContaining({ needsAttention: true }));
});
