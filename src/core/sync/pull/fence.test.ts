import { expect, test, vi } from 'vitest';
import { refreshBookmarks, refreshFolders } from '@/core/library/projection';
import { findByUrl } from '@/core/nextcloud/lookups';
import { link, oldLibrary, pulling, type Pulling } from './testing/pulling';
import { dropBookmark, replaceTag, setBookmarkState, setFolderState, noteWritten, storeFolder } from '@/core/mirror';
import { storeBookmarks } from '../store';

async function storeBookmark(tx, id, remote) {
  await storeBookmarks(tx, [{ id, remote }], 'alive');
  await noteWritten(tx, 'bookmark', [remote.id]);
}

const folderNamed = async (phone: Pulling, title) =>
  (await phone.library.folders.tree()).find((folder) => folder.title === title)!.id;

/** Each changes the server, and returns what a push would then record, which gives the bookmarks to refresh. */
const WRITES: Record<string, (phone: Pulling, id: number) => Promise<(tx) => Promise<number[] | void>>> = {
  async 'an edit'(phone, id) {
    phone.web.edit(phone.idOf(39), { title: 'Edited', tags: [], folders: [-1] });
    const [remote] = await findByUrl(phone.server, link(39), 'alive');
    return (tx) => storeBookmark(tx, id, remote!);
  },
  async 'a new bookmark'(phone) {
    phone.web.add({ url: link('new') });
    const [remote] = await findByUrl(phone.server, link('new'), 'alive');
    return (tx) => storeBookmark(tx, 9000, remote!).then(() => [9000]);
  },
  async 'a deletion'(phone, id) {
    phone.web.trash(phone.idOf(39));
    return (tx) => setBookmarkState(tx, [id], 'trashed');
  },
  async 'a deletion for good'(phone, id) {
    phone.web.destroy(phone.idOf(39));
    return (tx) => dropBookmark(tx, id);
  },
  async 'a renamed tag'(phone) {
    phone.web.renameTag('old', 'new');
    return (tx) => replaceTag(tx, 'demo', ['old'], 'new');
  },
  async 'a new folder'(phone) {
    const remoteId = phone.web.addFolder('New');
    return (tx) => storeFolder(tx, 9000, { remoteId, owner: 'demo', title: 'New', parentId: 0, access: 'own' });
  },
  async 'a deleted folder'(phone) {
    phone.web.trashFolder(phone.web.folders()[0]!.id);
    const id = await folderNamed(phone, 'Folder');
    return (tx) => setFolderState(tx, id, 'trashed');
  },
};

const REPLIES = {
  'the tree': /^GET folder$/,
  'the newest page': /sortby=lastmodified/,
  'the summary of folders': /childorder/,
  'the tag counts': /^GET tag/,
  'the total': /limit=\d&sortby=id/,
  'a page of a full pull': /limit=\d\d+&sortby=id/,
};

const cases = Object.keys(REPLIES).flatMap((reply) => Object.keys(WRITES).map((write) => [reply, write]));

test.each(cases)('%s, read before %s, does not undo it even for a moment', async (reply, write) => {
  const phone = await pulling({ library: oldLibrary(40, () => ({ tags: ['old'] })) });
  phone.web.move(phone.idOf(39), -1, phone.web.addFolder('Folder'));
  await phone.pull();
  const { id } = (await phone.shownAt(39))!;
  if (reply === 'a page of a full pull') phone.wait(15 * 24 * 60);

  const held = phone.nc.hold(REPLIES[reply]);
  const pulled = phone.pull();
  await held.arrived;
  // Sent alongside; were it read after the write, it would rightly bring the write along.
  await vi.waitUntil(() => reply === 'the tree' || phone.nc.log.some(({ route }) => route.includes('lastmodified')), {
    interval: 1,
    timeout: 10_000,
  });
  const record = await WRITES[write]!(phone, id);
  await phone.db.write(async (tx) => {
    const others = (await record(tx)) ?? [];
    await refreshFolders(tx);
    await refreshBookmarks(tx, [id, ...others]);
  });
  await phone.expectSameAsServer();
  const changes: string[] = [];
  phone.db.subscribe((topics) => changes.push(...topics));
  held.release();
  await pulled;

  expect(changes).toEqual([]);
  expect(phone.downloadedAll()).toBe(reply === 'a page of a full pull');
});
