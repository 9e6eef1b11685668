import { expect, test } from 'vitest';
import { ROOT_FOLDER } from '@/core/bookmark/model';
import { findByUrl } from '@/core/nextcloud/lookups';
import { ODD_LINKS } from './testing/oddities';
import { link, onEachServer } from './testing/suite';

onEachServer((scene) => {
  const { known, sync } = scene;

  test('a save into new folders arrives once, though a reply is lost at each step', async () => {
    const { phone, other } = scene;
    const folder = await phone.edit.createFolder('Später', await phone.edit.createFolder('Read', ROOT_FOLDER));
    await phone.add(link('k%C3%A4se?x=1#oben'), { title: '日本語 🍞', tags: ['ci/cd', '50%'], folderIds: [folder] });
    for (let step = 0; step < 3; step++) {
      scene.loseNextReply = true;
      for (const { seq } of await phone.pending()) await phone.library.pending.retry(seq);
      await phone.sync.sendPending();
    }
    await sync();
    const tree = await other.folders();
    expect(tree).toMatchObject([{ title: 'Read', children: [{ title: 'Später' }] }]);
    expect(await other.bookmarks()).toMatchObject([{ title: '日本語 🍞', folders: [tree[0]!.children[0]!.id] }]);
    expect(scene.writes()).toHaveLength(3);
  });

  test('the longest link and note are stored whole, and can be edited', async () => {
    const { phone, other } = scene;
    const url = link('?'.padEnd(4076, 'a=/&'));
    const id = await phone.add(url, { title: 'Long', description: 'ü'.repeat(512) });
    await sync();
    await phone.change(id, { tags: ['x'] });
    await sync();
    expect(await other.bookmarks()).toMatchObject([{ url, description: 'ü'.repeat(512), tags: ['x'] }]);
    expect(await phone.notices()).toEqual([]);
  });

  test.each(['alive', 'trashed', 'in a trashed folder'])('a save adopts a known URL that is %s', async (state) => {
    const { phone, other } = scene;
    const folder = await other.addFolder('F');
    const { id } = await other.add({ url: link('a'), tags: ['theirs'], folders: [folder] });
    if (state !== 'alive')
      await other.call('DELETE', `folder/${folder}${state === 'trashed' ? `/bookmarks/${id}` : ''}`);
    await phone.add(link('a'), { tags: ['mine'] });
    await sync();
    expect(await other.bookmarks()).toMatchObject([
      { id, title: 'Title', description: 'Note', tags: ['mine', 'theirs'] },
    ]);
  });

  test('a lookup finds a link however it is spelled, alive or in the trash but not in both', async () => {
    const { phone, other } = scene;
    const ids = async (url: string, among: 'alive' | 'trashed') =>
      (await findByUrl(phone.server, url, among)).map(({ id }) => id);
    const found = async (url: string) => [await ids(url, 'alive'), await ids(url, 'trashed')];
    for (const url of ODD_LINKS) {
      const { id } = await other.add({ url });
      expect(await found(url), url).toEqual([[id], []]);
      await other.call('DELETE', `folder/-1/bookmarks/${id}`);
      expect(await found(url), url).toEqual([[], [id]]);
    }
  });

  test('edits on both sides merge, also under a changed URL', async () => {
    const { phone, other } = scene;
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
    const { phone, other } = scene;
    const { row, id } = await known({ tags: ['x'] });
    await other.call('DELETE', `${route}/${row.id}`);
    await phone.change(id, { title: 'Mine' });
    await sync();
    expect(await other.bookmarks()).toMatchObject([{ title: 'Mine', description: 'Note', tags: ['x'] }]);
  });

  test('a move to a folder that has been destroyed ends in its parent', async () => {
    const { phone, other } = scene;
    const parent = await other.addFolder('Parent');
    const child = await other.addFolder('Child', parent);
    const { row, id } = await known();
    await phone.edit.move({ ids: [id] }, await phone.folderId('Child'));
    await other.call('DELETE', `folder/${child}?hardDelete=true`);
    await sync();
    expect([await other.bookmarks(), await other.trash()]).toMatchObject([[{ id: row.id, folders: [parent] }], []]);
  });

  test('a bookmark goes to the trash, comes back, and is deleted for ever', async () => {
    const { phone, other } = scene;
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
    const { phone, other } = scene;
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
    const { phone, other } = scene;
    await other.add({ url: link('b'), tags: ['NEWS', 'c++'] });
    await known({ tags: ['news', 'ci/cd', 'plain'] });
    await phone.edit.renameTag('news', 'Press');
    for (const name of ['c++', 'ci/cd', 'plain']) await phone.edit.deleteTag(name);
    await sync();
    expect(await other.bookmarks()).toMatchObject([{ tags: ['Press'] }, { tags: ['Press'] }]);
  });

  test('a bulk change reaches every bookmark', async () => {
    const { phone, other } = scene;
    for (let n = 0; n < 25; n++) await other.add({ url: link(String(n)) });
    await sync();
    await phone.edit.changeTags({ query: {} }, { add: ['x'] });
    await sync();
    expect(await other.bookmarks()).toMatchObject(Array(25).fill({ tags: ['x'] }));
  });

  test('a pull sees the changes that leave the modified time alone', async () => {
    const { phone, other } = scene;
    const folder = await other.addFolder('F');
    const trashed = await other.add({ url: link('b') });
    const { row, id } = await known({ tags: ['old'] });
    await other.call('POST', `folder/${folder}/bookmarks/${row.id}`);
    await other.call('DELETE', `folder/-1/bookmarks/${trashed.id}`);
    await other.call('PUT', 'tag/old', { name: 'new' });
    await other.call('PUT', `folder/${folder}`, { title: 'G' });
    await sync();
    expect(await phone.bookmarks()).toMatchObject([
      { id, tags: ['new'], folderIds: [ROOT_FOLDER, await phone.folderId('G')] },
    ]);
  });

  test('the trash shows what another device put there', async () => {
    const { phone, other } = scene;
    const { row } = await known();
    await other.call('DELETE', `folder/-1/bookmarks/${row.id}`);
    await sync();
    await phone.sync.refreshTrash();
    expect(await phone.library.trash.bookmarks(10)).toMatchObject([{ url: row.url, description: 'Note' }]);
  });

  test('a tag with a comma stays whole when another is added', async () => {
    const { phone, other } = scene;
    const row = await other.add({ url: link('a'), tags: ['Doe, Jo'] });
    await phone.sync.syncNow();
    await phone.edit.changeTags({ query: {} }, { add: ['x'] });
    await phone.sync.syncNow();
    expect((await other.bookmark(row.id)).tags.sort()).toEqual(['Doe, Jo', 'x']);
  });
});
