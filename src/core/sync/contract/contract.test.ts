// What Tassel needs from a server, tried through its own client and engine. See scripts/testServer.mjs.
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { DEMO, startStandIn, type StandIn } from '../../../../stand-in';
import { ROOT_FOLDER } from '@/core/bookmark/model';
import { HttpFailure, type Http } from '@/core/ports';
import { nodeHttp } from '@/core/testing/nodePorts';
import { openPhone, type Phone } from '@/core/testing/phone';
import { openEmptyAccount, type Account } from './testing/account';

const link = (name: string) => `https://example.org/${name}`;

let standIn: StandIn | undefined;
let other: Account;
let phone: Phone;
let writes: string[];
let loseNextReply: boolean;

const http: Http = {
  async send(request) {
    const response = await nodeHttp().send(request);
    if (request.method === 'GET') return response;
    writes.push(`${request.method} ${request.url}`);
    if (!loseNextReply) return response;
    loseNextReply = false;
    throw new HttpFailure('unreachable');
  },
};

beforeAll(async () => {
  const given = process.env.TASSEL_TEST_ACCOUNT;
  standIn = given ? undefined : await startStandIn();
  const [url, loginName, appPassword] = given ? JSON.parse(given) : [standIn!.url, DEMO.loginName, DEMO.appPassword];
  other = await openEmptyAccount(url, loginName, appPassword);
}, 60_000);
beforeEach(async () => {
  [writes, loseNextReply] = [[], false];
  phone = await openPhone(other, { ...other.login, http });
});
afterEach(async () => {
  await phone.close();
  await other.wipe();
}, 60_000);
afterAll(() => standIn?.close());

/** Syncs, then checks that a second sync writes nothing and that both sides hold the same. */
async function sync() {
  await phone.sync.syncNow();
  const written = writes.length;
  await phone.sync.syncNow();
  expect([phone.sync.status().trouble, await phone.pending(), writes.slice(written)]).toEqual([null, [], []]);
  const lines = (rows: { url: string; title: string; description: string; tags: string[] }[]) =>
    rows.map(({ url, title, description, tags }) => JSON.stringify([url, title, description, tags.sort()])).sort();
  expect(lines(await phone.bookmarks())).toEqual(lines(await other.bookmarks()));
}

async function known(fields: Parameters<Account['add']>[0] = {}) {
  const row = await other.add({ url: link('a'), ...fields });
  await sync();
  return { row, id: (await phone.at(row.url)).id };
}

test('a save into new folders arrives once, though a reply is lost at each step', async () => {
  const folder = await phone.edit.createFolder('Später', await phone.edit.createFolder('Read', ROOT_FOLDER));
  await phone.add(link('k%C3%A4se?x=1#oben'), { title: '日本語 🍞', tags: ['ci/cd', '50%'], folderIds: [folder] });
  for (let step = 0; step < 3; step++) {
    loseNextReply = true;
    await phone.sync.sendPending();
  }
  await sync();
  const tree = await other.folders();
  expect(tree).toMatchObject([{ title: 'Read', children: [{ title: 'Später' }] }]);
  expect(await other.bookmarks()).toMatchObject([{ title: '日本語 🍞', folders: [tree[0]!.children[0]!.id] }]);
  expect(writes).toHaveLength(3);
});

test('the longest link and note are stored whole, and can be edited', async () => {
  const url = link('?'.padEnd(4076, 'a=/&'));
  const id = await phone.add(url, { title: 'Long', description: 'ü'.repeat(512) });
  await sync();
  await phone.change(id, { tags: ['x'] });
  await sync();
  expect(await other.bookmarks()).toMatchObject([{ url, description: 'ü'.repeat(512), tags: ['x'] }]);
  expect(await phone.notices()).toEqual([]);
});

test.each(['alive', 'trashed', 'in a trashed folder'])('a save adopts a known URL that is %s', async (state) => {
  const folder = await other.addFolder('F');
  const { id } = await other.add({ url: link('a'), tags: ['theirs'], folders: [folder] });
  if (state !== 'alive') await other.call('DELETE', `folder/${folder}${state === 'trashed' ? `/bookmarks/${id}` : ''}`);
  await phone.add(link('a'), { tags: ['mine'] });
  await sync();
  expect(await other.bookmarks()).toMatchObject([
    { id, title: 'Title', description: 'Note', tags: ['mine', 'theirs'] },
  ]);
});

test('edits on both sides merge, also under a changed URL', async () => {
  const { row, id } = await known({ tags: ['old'] });
  await other.call('PUT', `bookmark/${row.id}`, { url: link('b'), title: 'Theirs', tags: ['old', 'theirs'] });
  await phone.change(id, { title: 'Mine', tags: ['mine'] });
  await sync();
  expect(await other.bookmarks()).toMatchObject([
    { id: row.id, url: link('b'), title: 'Mine', tags: ['mine', 'theirs'] },
  ]);
  expect(await phone.notices()).toMatchObject([{ kind: 'textReplaced', replaced: 'Theirs' }]);
});

test.each(['folder/-1/bookmarks', 'bookmark'])('an edit outlives DELETE %s', async (route) => {
  const { row, id } = await known({ tags: ['x'] });
  await other.call('DELETE', `${route}/${row.id}`);
  await phone.change(id, { title: 'Mine' });
  await sync();
  expect(await other.bookmarks()).toMatchObject([{ title: 'Mine', description: 'Note', tags: ['x'] }]);
});

test('a move to a folder that has been destroyed ends in its parent', async () => {
  const parent = await other.addFolder('Parent');
  const child = await other.addFolder('Child', parent);
  const { row, id } = await known();
  await phone.edit.move({ ids: [id] }, await phone.folderId('Child'));
  await other.call('DELETE', `folder/${child}?hardDelete=true`);
  await sync();
  expect([await other.bookmarks(), await other.trash()]).toMatchObject([[{ id: row.id, folders: [parent] }], []]);
});

test('a bookmark goes to the trash, comes back, and is deleted for ever', async () => {
  const { row, id } = await known({ folders: [await other.addFolder('F'), -1] });
  const steps = [
    [() => phone.edit.remove({ ids: [id] }), [], [row.id]],
    [() => phone.edit.restore([id]), [row.id], []],
    [() => phone.edit.remove({ ids: [id] }), [], [row.id]],
    [() => phone.edit.purge([id]), [], []],
  ] as const;
  for (const [edit, alive, trashed] of steps) {
    await edit();
    await sync();
    const ids = [await other.bookmarks(), await other.trash()].map((rows) => rows.map((found) => found.id));
    expect(ids).toEqual([alive, trashed]);
  }
});

test('a folder is renamed, moved, trashed and restored with what is in it', async () => {
  await other.addFolder('Parent');
  await known({ folders: [await other.addFolder('F')] });
  const id = await phone.folderId('F');
  await phone.edit.updateFolder(id, { title: 'G', parentId: await phone.folderId('Parent') });
  const removal = await phone.edit.deleteFolder(id);
  await sync();
  expect(await other.bookmarks()).toEqual([]);
  await removal.undo();
  await sync();
  expect([await other.folders(), await other.bookmarks()]).toMatchObject([[{ children: [{ title: 'G' }] }], [{}]]);
});

test('tags are renamed in every spelling, and deleted whatever their name', async () => {
  await other.add({ url: link('b'), tags: ['NEWS', 'c++'] });
  await known({ tags: ['news', 'ci/cd', 'plain'] });
  await phone.edit.renameTag('news', 'Press');
  for (const name of ['c++', 'ci/cd', 'plain']) await phone.edit.deleteTag(name);
  await sync();
  expect(await other.bookmarks()).toMatchObject([{ tags: ['Press'] }, { tags: ['Press'] }]);
});

test('an import keeps dates and exact text, and overwrites no known link', async () => {
  const theirs = await other.add({ url: link('known') });
  const text = { title: '<b>"Käse" & 日本語 🍞</b>', description: 'one\ntwo & <i>', tags: ['a b', 'é'] };
  const links = ['known', 'new?a=1&copy=2'].map((name) => ({ ...text, url: link(name), folderPaths: [['F']] }));
  await phone.edit.importLinks(links.map((entry) => ({ ...entry, addedAt: 1_600_000_000 })));
  await sync();
  expect(await other.bookmarks()).toMatchObject([
    { ...text, url: link('new?a=1&copy=2'), added: 1_600_000_000 },
    { id: theirs.id, title: 'Title', description: 'Note', added: theirs.added, tags: text.tags },
  ]);
});

test('a bulk change reaches every bookmark', async () => {
  for (let n = 0; n < 25; n++) await other.add({ url: link(String(n)) });
  await sync();
  await phone.edit.changeTags({ query: {} }, { add: ['x'] });
  await sync();
  expect(await other.bookmarks()).toMatchObject(Array(25).fill({ tags: ['x'] }));
});

test('a pull sees the changes that leave the modified time alone', async () => {
  const folder = await other.addFolder('F');
  const trashed = await other.add({ url: link('b') });
  const { row, id } = await known({ tags: ['old'] });
  await other.call('POST', `folder/${folder}/bookmarks/${row.id}`);
  await other.call('DELETE', `folder/-1/bookmarks/${trashed.id}`);
  await other.call('POST', 'tag', { old_name: 'old', new_name: 'new' });
  await other.call('PUT', `folder/${folder}`, { title: 'G' });
  await sync();
  expect(await phone.bookmarks()).toMatchObject([
    { id, tags: ['new'], folderIds: [ROOT_FOLDER, await phone.folderId('G')] },
  ]);
});
