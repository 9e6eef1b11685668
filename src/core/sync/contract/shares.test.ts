import { describe, expect, onTestFinished, test } from 'vitest';
import { ROOT_FOLDER } from '@/core/bookmark/model';
import { findAbilities, tagCounts } from '@/core/nextcloud/reads';
import { GROUP, link, onEachServer } from './testing/suite';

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

    test('a tag that is added deep in a share does not make a sync download everything', async ({ skip }) => {
      const { phone, friend } = scene;
      const { row } = await known({ folders: [(await receive('Team')).inner] }, friend);
      await friend.call('PUT', `bookmark/${row.id}`, { tags: ['deep'] });
      const [counts, { listsTrashedFolders }] = [await tagCounts(phone.server), await findAbilities(phone.server)];
      skip(listsTrashedFolders && counts.length === 0, 'Bookmarks 16.1 to 16.2.1 pass for releases that count it');
      scene.requests.length = 0;
      await sync();
      expect(await phone.bookmarks()).toMatchObject([{ tags: ['deep'] }]);
      expect(scene.requests.filter((line) => /limit=\d{3,}&sortby=id$/.test(line))).toEqual([]);
    });

    test('a tag that is deleted on the web stays on the bookmarks deep in a share', async () => {
      const { phone, friend, other } = scene;
      scene.buryInThePast((await known({ url: link('mine'), tags: ['both'] })).row.id);
      const { row } = await known({ tags: ['both'], folders: [(await receive('Team')).inner] }, friend);
      scene.buryInThePast(row.id);
      await sync();
      await other.call('DELETE', 'tag/both');
      await sync();
      expect([(await phone.at(link('mine'))).tags, (await phone.at(link('a'))).tags]).toEqual([[], ['both']]);
    });

    test('a share that is left on the web leaves the phone', async () => {
      const { phone, friend, other } = scene;
      const { top } = await receive('Team');
      await known({ tags: ['x'], folders: [top] }, friend);
      await other.call('DELETE', `folder/${top}`);
      await sync();
      expect([await phone.bookmarks(), await titles()]).toEqual([[], []]);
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

    test('a save into a share that its owner has trashed stays in sight', async () => {
      const { phone, friend, other } = scene;
      const { top } = await receive('Team');
      await known({ folders: [top] }, friend);
      await phone.add(link('b'), { title: 'New', folderIds: [await phone.folderId('Team')] });
      await friend.call('DELETE', `folder/${top}`);
      await sync();
      // Before Bookmarks 16.2.2 the share stays, emptied.
      const [{ id } = { id: -1 }] = await other.folders();
      expect(await other.bookmarks()).toMatchObject([{ title: 'New', folders: [id] }]);
    });

    test.for([
      { canWrite: false, canShare: false },
      { canWrite: true, canShare: false },
      { canWrite: false, canShare: true },
      { canWrite: true, canShare: true },
    ])('a share with a group outranks a later one with the user: %o', async ({ canWrite, canShare }, { skip }) => {
      const { phone, friend, other } = scene;
      skip(!(await other.groups()).includes(GROUP), `the account is not in the group ${GROUP}`);
      const folder = await friend.addFolder('Team');
      const share = (terms: object) => friend.call('POST', `folder/${folder}/shares`, { ...terms, canShare });
      await share({ participant: GROUP, type: 1, canWrite });
      await share({ participant: other.login.userId, type: 0, canWrite: !canWrite });
      const row = await friend.add({ url: link('a'), folders: [folder] });
      await phone.sync.syncNow();
      expect(await phone.bookmarks()).toMatchObject([{ readOnly: !canWrite }]);
      // Without the right to share on, the server fails to list the shares, and Tassel probes.
      expect(scene.writes()).toEqual(canShare ? [] : [expect.stringMatching(/bookmarks\/0\/undelete$/)]);
      const [edit] = await Promise.allSettled([other.call('PUT', `bookmark/${row.id}`, { title: 'Mine' })]);
      expect(edit.status).toBe(canWrite ? 'fulfilled' : 'rejected');
    });

    test('a share inside a share does not make each sync download everything', async ({ skip }) => {
      const { standIn, phone, friend, other } = scene;
      if (!standIn) return skip('it needs a third account');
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
