import { describe, expect, test } from 'vitest';
import { ROOT_FOLDER } from '@/core/bookmark/model';
import { link, onEachServer } from './testing/suite';

onEachServer(
  (scene) => {
    const { known, sync } = scene;

    /** A folder of the friend's, shared with the phone's user, with one subfolder. */
    async function receive(title: string, canWrite = true) {
      const { friend, other } = scene;
      const top = await friend.addFolder(title);
      const inner = await friend.addFolder(`In ${title}`, top);
      return { top, inner, share: await friend.share(top, other, canWrite) };
    }

    const titles = async () => (await scene.phone.library.folders.tree()).map(({ title }) => title).sort();

    describe('in a share', () => {
      async function team() {
        const folders = await receive('Team');
        const row = await scene.friend.add({ url: link('a'), folders: [folders.top] });
        scene.buryInThePast(row.id);
        await sync();
        return { ...folders, row, id: (await scene.phone.at(row.url)).id };
      }

      const shared = async () => (await scene.phone.bookmarks()).filter(({ url }) => url === link('a'));

      test('a save, an edit and a delete reach the owner', async () => {
        const { phone, friend } = scene;
        const { top, row, id } = await team();
        await phone.change(id, { title: 'Mine' });
        await phone.add(link('b'), { title: 'New', folderIds: [await phone.folderId('Team')] });
        await sync();
        expect(await friend.bookmarks()).toMatchObject([
          { title: 'New', folders: [top] },
          { id: row.id, title: 'Mine', folders: [top] },
        ]);
        await phone.edit.remove({ ids: [id] });
        await sync();
        expect([await friend.bookmarks(), await friend.trash()]).toMatchObject([[{ title: 'New' }], [{ id: row.id }]]);
      });

      test.each(['edit', 'delete'])('an offline %s finds a bookmark whose link its owner has changed', async (kind) => {
        const { phone, friend } = scene;
        const { row, id } = await team();
        await friend.call('PUT', `bookmark/${row.id}`, { url: link('b') });
        await (kind === 'edit' ? phone.change(id, { title: 'Mine' }) : phone.edit.remove({ ids: [id] }));
        await sync();
        expect(await friend.bookmarks()).toMatchObject(
          kind === 'edit' ? [{ id: row.id, url: link('b'), title: 'Mine' }] : [],
        );
      });

      test('the owner’s move, delete and restore arrive', async () => {
        const { phone, friend } = scene;
        const { top, inner, row } = await team();
        await friend.call('POST', `folder/${inner}/bookmarks/${row.id}`);
        await friend.call('DELETE', `folder/${top}/bookmarks/${row.id}?hardDelete=true`);
        await sync();
        const moved = [{ folderIds: [await phone.folderId('In Team')] }];
        expect(await shared()).toMatchObject(moved);
        await friend.call('DELETE', `folder/${inner}/bookmarks/${row.id}`);
        await sync();
        expect(await shared()).toEqual([]);
        await friend.call('POST', `folder/${inner}/bookmarks/${row.id}/undelete`);
        await sync();
        expect(await shared()).toMatchObject(moved);
      });
    });

    test('a share that ends leaves the phone', async () => {
      const { phone, friend } = scene;
      const { top, share } = await receive('Team');
      await known({ folders: [top] }, friend);
      await friend.call('DELETE', `share/${share}`);
      await sync();
      expect([await phone.bookmarks(), await titles()]).toEqual([[], []]);
    });

    test('a link that is in a share and in one’s own folders is two bookmarks', async () => {
      const { phone, friend, other } = scene;
      await friend.add({ url: link('a'), title: 'Theirs', folders: [(await receive('Team')).top] });
      await other.add({ url: link('a'), title: 'Mine' });
      await sync();
      const mine = (await phone.bookmarks()).find(({ folderIds }) => folderIds.includes(ROOT_FOLDER))!;
      await phone.change(mine.id, { description: 'Private' });
      await sync();
      expect(await friend.bookmarks()).toMatchObject([{ title: 'Theirs', description: 'Note' }]);
    });
  },
  { accounts: 2 },
);
