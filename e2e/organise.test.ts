import { expect, test } from 'vitest';
import { connectedPhone, expectAccessible, openPhone } from './testing';
import { foldersOnServer, libraryOf, onServer } from './testing/libraries';
import { openFromBrowse, pressInDialog } from './testing/steps';

const [RYE, SPELT, OATS] = ['rye', 'spelt', 'oats'].map((name) => `https://example.org/${name}`);

async function act(phone, name, action) {
  await phone.button(`Actions for ${name}`).click();
  await phone.page.getByRole('menuitem', { name: action, exact: true }).click();
}

const KITCHEN = libraryOf(
  [
    { url: RYE, title: 'Rye', tags: ['Bread'], folders: ['Kitchen/Baking'] },
    { url: SPELT, title: 'Spelt', tags: ['bread', 'grain'], folders: ['Kitchen'] },
    { url: OATS, title: 'Oats', tags: ['grain', 'ci/cd'], folders: ['Garden'] },
  ],
  ['Kitchen', 'Kitchen/Baking', 'Garden'],
);

test('a folder is created, renamed, moved, deleted and brought back', async () => {
  const phone = await connectedPhone({ library: KITCHEN });
  await openFromBrowse(phone);
  await act(phone, 'Garden', 'New folder inside');
  await phone.field('Folder name').fill('Herbs');
  await phone.button('Create').click();
  await act(phone, 'Kitchen', 'Rename');
  await phone.field('Folder name').fill('Food');
  await phone.button('Rename').click();
  await act(phone, 'Food', 'Move');
  expect(await phone.button('Baking').isDisabled()).toBe(true);
  await pressInDialog(phone, 'Garden');
  await expect
    .poll(() => foldersOnServer(phone))
    .toEqual(['Garden', 'Garden/Food', 'Garden/Food/Baking', 'Garden/Herbs']);

  await phone.stretchTimers();
  await phone.field('Find a folder, tag or site').fill('bak');
  await act(phone, 'Baking', 'Delete');
  await pressInDialog(phone, 'Delete');
  await expect.poll(() => onServer(phone, RYE)).toBeUndefined();
  await phone.button('Undo').click();
  await expect.poll(() => onServer(phone, RYE)?.folders).toEqual(['Garden/Food/Baking']);
});

test('a read-only shared folder says so, and takes no edits or bookmarks', async () => {
  const phone = await openPhone({ library: KITCHEN });
  const owner = phone.nextcloud.addUser('other');
  owner.share(owner.addFolder('Club'), phone.nextcloud.web.id);
  await phone.connect();
  await phone.button('Add bookmark').click();
  await phone.button('Folder').click();
  expect(await phone.button('Club').isDisabled()).toBe(true);
  await pressInDialog(phone, 'Close');
  await phone.button('Close').click();

  await openFromBrowse(phone);
  await phone.see('Shared, read-only');
  await phone.button('Actions for Club').click();
  await expect
    .poll(() => phone.page.getByRole('menuitem').allInnerTexts())
    .toEqual([
      expect.stringContaining('Sharing'),
      expect.stringContaining('Pin to'),
      expect.stringContaining('Keep offline'),
      expect.stringContaining('Leave'),
    ]);
});

test('deleting in a share says who loses what, leaving one is called so, and both are undone', async () => {
  const phone = await openPhone({ library: KITCHEN });
  const owner = phone.nextcloud.addUser('other');
  const club = owner.addFolder('Club');
  owner.addFolder('Minutes', club);
  owner.share(club, phone.nextcloud.web.id, { canWrite: true });
  const seenBy = (user) => user.folders().filter(({ userId }) => userId === 'other').length;
  await phone.connect();
  await phone.stretchTimers();
  await openFromBrowse(phone);
  for (const [name, action, warning, left] of [
    ['Minutes', 'Delete', 'Its owner, other, and everyone else', [1, 1]],
    ['Club', 'Leave', 'Its owner and everyone else keep it', [2, 0]],
  ]) {
    await phone.field('Find a folder, tag or site').fill(name);
    await act(phone, name, action);
    await phone.see(warning);
    await pressInDialog(phone, action);
    await expect.poll(() => [seenBy(owner), seenBy(phone.nextcloud.web)]).toEqual(left);
    await phone.button('Undo').click();
    await expect.poll(() => [seenBy(owner), seenBy(phone.nextcloud.web)]).toEqual([2, 2]);
  }
});

test('no Undo is offered for a folder where the server has no trash', async () => {
  const phone = await openPhone({ library: KITCHEN });
  phone.nextcloud.switches.trash = false;
  await phone.connect();
  await phone.synced();
  await phone.stretchTimers();
  await openFromBrowse(phone);
  await act(phone, 'Garden', 'Delete');
  await phone.see('this is permanent');
  await pressInDialog(phone, 'Delete');
  await phone.see('Folder deleted');
  expect(await phone.button('Undo').count()).toBe(0);
});

test('tags are renamed across case variants, merged and deleted', async () => {
  const phone = await connectedPhone({ library: KITCHEN });
  const tags = () => [RYE, SPELT, OATS].map((url) => onServer(phone, url).tags);
  await openFromBrowse(phone, 'Tags');
  await phone.field('Find a tag').fill('REA');
  await expect.poll(() => phone.page.getByTestId('tag-row').filter({ visible: true }).count()).toBe(1);
  await expectAccessible(phone);
  await phone.button(/^Actions for bread$/i).click();
  await phone.page.getByRole('menuitem', { name: 'Rename' }).click();
  await phone.field('Tag name').fill('a,b');
  await phone.button('Rename').click();
  await phone.see("A tag can't contain a comma");
  await phone.field('Tag name').fill('loaves');
  await phone.button('Rename').click();
  await expect.poll(tags).toEqual([['loaves'], ['grain', 'loaves'], ['ci/cd', 'grain']]);

  await phone.field('Find a tag').fill('');
  await act(phone, 'grain', 'Merge');
  await pressInDialog(phone, 'loaves');
  await pressInDialog(phone, 'Merge');
  await act(phone, 'ci/cd', 'Delete');
  await pressInDialog(phone, 'Delete');
  await expect.poll(tags).toEqual([['loaves'], ['loaves'], ['loaves']]);
});

test('duplicates merge with every tag, folder and note, once the notes fit', async () => {
  const [one, two] = ['a', 'b'].map((letter) => letter.repeat(600));
  const phone = await connectedPhone({
    library: libraryOf(
      [
        { url: `${RYE}?utm_source=mail`, title: 'Rye', description: one, added: 1, tags: ['x'], folders: ['A'] },
        { url: `${RYE}/`, description: two, tags: ['y'], folders: ['B'] },
      ],
      ['A', 'B'],
    ),
  });
  await openFromBrowse(phone, 'Duplicates');
  await phone.button('Review Rye').click();
  await phone.see('Remove 178 characters');
  expect(await phone.field('Description').inputValue()).toBe(`${one}\n\n${two}`);
  expect(await phone.button('Merge').isDisabled()).toBe(true);
  await expectAccessible(phone);
  await phone.field('Description').fill('a and b');

  phone.nextcloud.web.edit(onServer(phone, `${RYE}/`).id, { description: 'late' });
  await phone.toBackground();
  await phone.toForeground();
  await phone.see(/^late$/);
  await phone.button('Merge').click();
  await phone.see('A description changed on the server');
  await phone.button('Merge').click();
  await phone.see('No duplicates');
  await expect.poll(() => phone.nextcloud.web.bookmarks()).toHaveLength(1);
  await expect
    .poll(() => onServer(phone, `${RYE}/`))
    .toMatchObject({ title: 'Rye', description: 'a and b\n\nlate', tags: ['x', 'y'], folders: ['A', 'B'] });
});

test('the trash restores and deletes for ever, and leaves out what is alive elsewhere', async () => {
  const phone = await openPhone({ library: KITCHEN });
  const { web } = phone.nextcloud;
  const [rye, spelt, oats] = [RYE, SPELT, OATS].map((url) => web.find(url));
  web.trash(rye.id);
  web.trash(spelt.id);
  web.addToFolder(oats.id, rye.folders[0]);
  web.trash(oats.id, oats.folders[0]);
  await phone.connect();
  await openFromBrowse(phone, 'Trash');
  await phone.button('Restore Rye').waitFor();
  await expect.poll(() => phone.page.getByTestId('trash-item').count()).toBe(2);
  await expectAccessible(phone);

  await phone.button('Restore Rye').click();
  await expect.poll(() => onServer(phone, RYE)?.folders).toEqual(['Kitchen/Baking']);
  await phone.button('Delete for ever: Spelt').click();
  await pressInDialog(phone, 'Delete for ever');
  await phone.see('The trash is empty');
  await expect.poll(() => web.trashed().map(({ url }) => url)).toEqual([OATS]);
  expect(onServer(phone, OATS)).toBeDefined();
});

test('the trash restores a folder, deletes one for ever and is emptied, and what is alive elsewhere stays', async () => {
  const phone = await openPhone({ library: KITCHEN });
  const { web } = phone.nextcloud;
  for (const name of ['Attic', 'Cellar']) {
    const folder = web.addFolder(name);
    web.add({ url: `https://example.org/${name}`, folders: [folder] });
    web.addToFolder(web.find(RYE).id, folder);
    web.trashFolder(folder);
  }
  web.trashFolder(web.find(OATS).folders[0]);
  web.trash(web.find(SPELT).id);
  await phone.connect();
  await openFromBrowse(phone, 'Trash');
  await phone.button('Restore Spelt').waitFor();
  await phone.button('Restore Garden').click();
  await expect.poll(() => onServer(phone, OATS)?.folders).toEqual(['Garden']);
  await phone.button('Delete for ever: Attic').click();
  await pressInDialog(phone, 'Delete for ever');
  await phone.button('Restore Attic').waitFor({ state: 'detached' });
  await phone.button('Empty the trash').click();
  await phone.see('Delete 2 items for ever?');
  await pressInDialog(phone, 'Delete for ever');
  await expect.poll(() => web.trashed()).toEqual([]);
  await phone.page.getByTestId('tab-bookmarks').click();
  await phone.synced();
  expect(
    web
      .bookmarks()
      .map(({ url }) => url)
      .sort(),
  ).toEqual([OATS, RYE]);
  await phone.page.reload();
  await openFromBrowse(phone, 'Trash');
  await phone.see('The trash is empty');
});

test('all duplicates whose notes fit merge at once, and the rest are left to review', async () => {
  const pair = (url: string, notes: string[]) =>
    notes.map((description, at) => ({ url: `${url}?utm_source=${at}`, description, tags: [`t${at}`], added: 1 + at }));
  const tooLong = ['a', 'b'].map((letter) => letter.repeat(600));
  const phone = await connectedPhone({
    library: libraryOf([...pair(RYE, ['a', 'b']), ...pair(SPELT, ['', 'c']), ...pair(OATS, tooLong)]),
  });
  await openFromBrowse(phone, 'Duplicates');
  await phone.stretchTimers();
  await phone.button('Merge all').click();
  await pressInDialog(phone, 'Merge');
  await phone.see('Merged 2 extra copies');
  await expect.poll(() => phone.page.getByTestId('duplicate-group').count()).toBe(1);
  await phone.see("The descriptions won't fit");
  await expect.poll(() => phone.nextcloud.web.bookmarks()).toHaveLength(4);
  await expect
    .poll(() => onServer(phone, `${RYE}?utm_source=0`))
    .toMatchObject({ description: 'a\n\nb', tags: ['t0', 't1'] });
  await phone.button('Undo').click();
  await expect.poll(() => phone.nextcloud.web.bookmarks()).toHaveLength(6);
});
