import { describe, expect, onTestFinished, test } from 'vitest';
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

    describe.each(['the only share', 'the second of two shares'])('in %s', (which) => {
      async function team() {
        if (which !== 'the only share') await receive('First');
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

    test('a read-only share is read-only until its owner allows writing', async () => {
      const { phone, friend } = scene;
      const { inner, share } = await receive('Team', false);
      await known({ folders: [inner] }, friend);
      expect(await phone.bookmarks()).toMatchObject([{ readOnly: true }]);
      await friend.call('PUT', `share/${share}`, { canWrite: true });
      await sync();
      expect(await phone.bookmarks()).toMatchObject([{ readOnly: false }]);
    });

    test('of two overlapping shares the older one’s rights hold', async () => {
      const { phone, friend, other } = scene;
      const { inner } = await receive('Team', false);
      await friend.share(inner, other, true);
      await known({ folders: [inner] }, friend);
      expect(await phone.bookmarks()).toMatchObject([{ readOnly: true }]);
    });

    test('a share that ends leaves the phone', async () => {
      const { phone, friend } = scene;
      const { top, share } = await receive('Team');
      await known({ folders: [top] }, friend);
      await friend.call('DELETE', `share/${share}`);
      await sync();
      expect([await phone.bookmarks(), await titles()]).toEqual([[], []]);
    });

    test.each([
      ['Team', 1],
      ['In Team', 0],
    ])('deleting %s leaves its owner %i bookmarks, and can be undone', async (title, left) => {
      const { phone, friend } = scene;
      const { row } = await known({ folders: [(await receive('Team')).inner] }, friend);
      const removal = await phone.edit.deleteFolder(await phone.folderId(title));
      await sync();
      expect([(await phone.bookmarks()).length, (await friend.bookmarks()).length]).toEqual([0, left]);
      expect(await removal.undo()).toBe(true);
      await sync();
      expect([await phone.bookmarks(), await titles()]).toMatchObject([[{ url: row.url }], ['In Team', 'Team']]);
    });

    test('a received share keeps the name that it is given, and its owner’s stays', async () => {
      const { phone, friend } = scene;
      await receive('Team');
      await sync();
      await phone.edit.updateFolder(await phone.folderId('Team'), { title: 'Work' });
      await sync();
      expect([await titles(), await friend.folders()]).toMatchObject([['In Team', 'Work'], [{ title: 'Team' }]]);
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

// These need a group or a third user, which only the stand-in can be given.
onEachServer(
  (scene) => {
    test.for([
      ['read-only', 'writable', false],
      ['writable', 'read-only', true],
    ] as const)('a %s share with a group outranks a later %s one with the user', async ([, , canWrite], { skip }) => {
      const { standIn, phone, friend, other } = scene;
      if (!standIn) return skip();
      standIn.addGroup('family', [other.login.userId]);
      const folder = await friend.addFolder('Team');
      await friend.call('POST', `folder/${folder}/shares`, { participant: 'family', type: 1, canWrite });
      await friend.share(folder, other, !canWrite);
      await scene.known({ folders: [folder] }, friend);
      expect(await phone.bookmarks()).toMatchObject([{ readOnly: !canWrite }]);
    });

    test('a share inside a share does not make each sync download everything', async ({ skip }) => {
      const { standIn, phone, friend, other } = scene;
      if (!standIn) return skip();
      const third = standIn.addUser('third');
      const inner = third.addFolder('Inner');
      onTestFinished(() => third.destroyFolder(inner));
      third.add({ url: link('inner'), folders: [inner] });
      third.share(inner, friend.login.userId, { canWrite: true, canShare: true });
      const outer = await friend.addFolder('Outer');
      await friend.call('PUT', `folder/${inner}`, { parent_folder: outer });
      await friend.share(outer, other, false);
      scene.buryInThePast((await other.add({ url: link('oldest') })).id);
      await phone.sync.syncNow();
      await phone.sync.syncNow();
      const bytesOf = async (action: () => Promise<unknown>) => {
        standIn.log.length = 0;
        await action();
        return standIn.log.reduce((sum, { responseBytes }) => sum + responseBytes, 0);
      };
      expect(await bytesOf(() => phone.sync.syncNow())).toBeLessThan(await bytesOf(other.bookmarks));
    });
  },
  { accounts: 2 },
);
