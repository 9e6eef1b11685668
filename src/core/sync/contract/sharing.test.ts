import { expect, test } from 'vitest';
import { ROOT_FOLDER } from '@/core/bookmark/model';
import { BOOKMARKS_API } from '@/core/nextcloud/server';
import { link, onEachServer } from './testing/suite';

const VIEW = { canWrite: false, canShare: false };

onEachServer(
  (scene) => {
    const { known, sync } = scene;

    async function ownFolder() {
      await known({ folders: [await scene.other.addFolder('Recipes')] });
      return scene.phone.folderId('Recipes');
    }

    async function findFriend() {
      const { userId } = scene.friend.login;
      return (await scene.phone.sharing.findPeople(userId)).value.find(
        ({ kind, id }) => kind === 'user' && id === userId,
      );
    }

    async function receive(canWrite = true) {
      const team = await scene.friend.addFolder('Team');
      await scene.friend.share(team, scene.other, canWrite);
      await sync();
      return { team, folderId: await scene.phone.folderId('Team') };
    }

    test('a folder is shared with someone who was found, with other rights, and no longer', async () => {
      const { sharing } = scene.phone;
      const [folderId, person] = [await ownFolder(), await findFriend()];
      expect((await sharing.read(folderId)).value).toMatchObject({ manages: true, rules: { users: true }, shares: [] });
      const [share] = (await sharing.grant(folderId, person, VIEW)).value.shares;
      expect(share).toMatchObject({ ...VIEW, participant: { kind: 'user', id: person.id } });
      expect(await scene.friend.bookmarks()).toMatchObject([{ url: link('a') }]);

      const rights = { canWrite: true, canShare: true };
      expect((await sharing.grant(folderId, person, rights)).value.shares).toEqual([{ ...share, ...rights }]);
      expect((await sharing.end(folderId, share.id)).value.shares).toEqual([]);
      expect(await scene.friend.bookmarks()).toEqual([]);
    });

    test('a share whose reply is lost is made once, and reported as made', async () => {
      const [folderId, person] = [await ownFolder(), await findFriend()];
      scene.loseNextReply = true;
      expect((await scene.phone.sharing.grant(folderId, person, VIEW)).value.shares).toHaveLength(1);
    });

    test('a public link shows notes to anyone until it is ended, also when the replies are lost', async () => {
      const { sharing } = scene.phone;
      const folderId = await ownFolder();
      scene.loseNextReply = true;
      const { value } = await sharing.makePublicLink(folderId);
      const visit = () => fetch(`${scene.other.url}${BOOKMARKS_API}/bookmark?token=${value.url.split('/').pop()}`);
      expect((await (await visit()).json()).data).toMatchObject([{ description: 'Note' }]);
      expect((await sharing.publicLink(folderId)).value).toEqual(value);
      scene.loseNextReply = true;
      expect(await sharing.endPublicLink(folderId)).toEqual({ ok: true, value: null });
      expect([(await visit()).ok, (await sharing.publicLink(folderId)).value]).toEqual([false, null]);
    });

    test('a folder has one public link, which opens a page', async ({ skip }) => {
      const { sharing } = scene.phone;
      const folderId = await ownFolder();
      const { value } = await sharing.makePublicLink(folderId);
      expect((await sharing.makePublicLink(folderId)).value).toEqual(value);
      const { status } = await fetch(value.url);
      skip(status === 500, 'Bookmarks 16.1.0 to 16.1.3 fail on every public page');
      await sharing.endPublicLink(folderId);
      expect([status, (await fetch(value.url)).status]).toEqual([200, 404]);
    });

    test('a recipient sees their own share, and can change nothing', async () => {
      const { sharing } = scene.phone;
      const { folderId } = await receive();
      const { manages, shares } = (await sharing.read(folderId)).value;
      expect([manages, shares]).toMatchObject([false, [{ canWrite: true }]]);
      const refusals = [await sharing.end(folderId, shares[0].id), await sharing.makePublicLink(folderId)];
      expect([refusals.map(({ problem }) => problem), scene.writes()]).toEqual([['notAllowed', 'notAllowed'], []]);
    });

    test.each([
      ['at once', false],
      ['after a lost reply', true],
    ])('a link saved into a share leaves the text that its owner keeps out of sight, %s', async (_, lost) => {
      const { phone, friend } = scene;
      const { team, folderId } = await receive();
      const hidden = await friend.addFolder('Private');
      const row = await friend.add({ url: link('a'), title: 'Theirs', description: 'Their note', folders: [hidden] });
      await phone.add(link('a'), { title: 'Mine', description: 'My note', tags: ['mine'], folderIds: [folderId] });
      scene.loseNextReply = lost;
      await phone.sync.syncNow();
      await sync();
      const theirs = await friend.bookmark(row.id);
      expect(theirs).toMatchObject({ title: 'Theirs', description: 'Their note', tags: ['mine'] });
      expect(theirs.folders.sort()).toEqual([team, hidden].sort());
      expect((await phone.notices()).map(({ kind, unsent }) => `${kind} ${unsent}`).sort()).toEqual([
        'textKept Mine',
        'textKept My note',
      ]);
    });

    test.each([false, true])(
      'a copy into a share arrives whole, and the original stays (reply lost: %s)',
      async (lost) => {
        const { phone, friend, other } = scene;
        const { team, folderId } = await receive();
        const { row, id } = await known({ tags: ['bread'] });
        expect(await phone.edit.copy([id], folderId)).toBe(1);
        scene.loseNextReply = lost;
        await phone.sync.syncNow();
        await sync();
        const content = { url: row.url, title: 'Title', description: 'Note', tags: ['bread'] };
        expect(await friend.bookmarks()).toMatchObject([{ ...content, folders: [team] }]);
        expect([await other.bookmark(row.id), await phone.notices()]).toMatchObject([
          { ...content, folders: [-1] },
          [],
        ]);
      },
    );

    test('a copy out of a read-only share leaves one’s own text, even one that the phone has not seen', async () => {
      const { phone, friend, other } = scene;
      const { team } = await receive(false);
      const { id } = await known(
        { title: 'Theirs', description: 'Their note', tags: ['theirs'], folders: [team] },
        friend,
      );
      const mine = await other.add({ url: link('a') });
      await phone.edit.copy([id], ROOT_FOLDER);
      await sync();
      expect(await other.bookmark(mine.id)).toMatchObject({ title: 'Title', description: 'Note', tags: ['theirs'] });
    });
  },
  { accounts: 2 },
);
