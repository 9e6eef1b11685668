import { expect, test } from 'vitest';
import { faults } from '../stand-in';
import { expectAccessible, openPhone } from './testing';
import { libraryOf, onServer } from './testing/libraries';
import { listOf } from './testing/list';
import { openFromBrowse, pressInDialog } from './testing/steps';

const [RYE, ROUTE] = ['rye', 'route'].map((name) => `https://example.org/${name}`);

async function withBob(prepare?) {
  const library = libraryOf(
    [{ url: RYE, title: 'Rye', description: 'My note', tags: ['bread'], folders: ['Kitchen'] }],
    ['Kitchen'],
  );
  const phone = await openPhone({ library });
  const { nextcloud } = phone;
  const bob = nextcloud.addUser('bob', 'bob', { displayName: 'Bob Baker', email: 'bob@example.org' });
  nextcloud.addGroup('bakers', []);
  const [kitchen, club] = [nextcloud.web.folders()[0].id, bob.addFolder('Club')];
  bob.add({ url: ROUTE, title: 'Route', description: 'Hilly', folders: [club] });
  prepare?.({ nextcloud, bob, kitchen, club });
  await phone.connect();
  return { phone, nextcloud, bob, kitchen, club };
}

async function openSharing(phone, folder, item = 'Share') {
  await openFromBrowse(phone, `Actions for ${folder}`);
  await listOf(phone).menuItem(item).click();
}

test('a folder is shared with a person, who gets more rights and then loses it', async () => {
  const { phone, nextcloud, kitchen } = await withBob();
  await openSharing(phone, 'Kitchen');
  await phone.button('Share with a person or group').click();
  await phone.field('Name or email address').fill('nobody');
  await phone.see('Nobody found');
  await phone.field('Name or email address').fill('bak');
  await phone.button('bakers').waitFor();
  await phone.screenshot('sharing-find');
  await pressInDialog(phone, 'Bob Baker');
  nextcloud.intercept(faults.status(429), { when: /^POST folder/, times: 1 });
  await pressInDialog(phone, 'Share');
  await phone.see('too many such requests');
  await pressInDialog(phone, 'Share');
  await phone.see('Shared with Bob Baker');
  expect(nextcloud.web.shares(kitchen)).toMatchObject([{ participant: 'bob', canWrite: false }]);

  await phone.page.getByTestId('share').click();
  await phone.page.getByRole('switch', { name: 'Can edit' }).click();
  await expectAccessible(phone);
  await phone.screenshot('sharing-rights');
  await pressInDialog(phone, 'Save');
  await phone.page.getByTestId('share').filter({ hasText: 'Can edit' }).click();
  expect(nextcloud.web.shares(kitchen)).toMatchObject([{ canWrite: true, canShare: false }]);
  await pressInDialog(phone, 'Stop sharing');
  await phone.page
    .getByRole('dialog', { name: 'Stop sharing with Bob Baker?' })
    .getByRole('button', { name: 'Stop sharing' })
    .click();
  await phone.see('The share with Bob Baker has ended');
  expect(nextcloud.web.shares(kitchen)).toEqual([]);
});

test('a public link is made only after the warning, and ended', async () => {
  const { phone, nextcloud, kitchen } = await withBob(({ nextcloud, kitchen }) => {
    nextcloud.web.share(kitchen, 'bob', { canWrite: true });
    nextcloud.web.share(kitchen, 'bakers', { group: true });
  });
  await openSharing(phone, 'Kitchen');
  await phone.button('Make public link').click();
  await phone.see('with its notes and tags');
  expect(nextcloud.web.publicToken(kitchen)).toBeUndefined();
  await pressInDialog(phone, 'Make public link');
  const url = await phone.page.getByTestId('public-link').innerText();
  expect(await (await fetch(url)).text()).toContain('My note');
  await expectAccessible(phone);
  await phone.screenshot('sharing');
  await phone.button('End public link').click();
  await pressInDialog(phone, 'End public link');
  await phone.see('This folder has no public link.');
  expect((await fetch(url)).status).toBe(404);
});

test('a folder that was made offline can be shared once it has reached the server', async () => {
  const { phone } = await withBob();
  await openSharing(phone, 'Kitchen');
  await phone.button('Back').click();
  await phone.setOffline(true);
  await phone.button('New folder').click();
  await phone.field('Folder name').fill('Garden');
  await phone.button('Create').click();
  await phone.button('Actions for Garden').click();
  await listOf(phone).menuItem('Share').click();
  await phone.see('This phone is offline');
  await phone.setOffline(false);
  await phone.button('Share with a person or group').waitFor();
});

test('a broken list and the admin’s switch are explained, and offer no sharing', async () => {
  const { phone, nextcloud, kitchen } = await withBob(({ nextcloud, kitchen }) => nextcloud.web.share(kitchen, 'gone'));
  await openSharing(phone, 'Kitchen');
  await phone.see("a user who doesn't exist");
  nextcloud.web.unshare(kitchen);
  nextcloud.switches.sharing = false;
  await phone.button('Try again').click();
  await phone.see('has turned sharing off');
  await phone.see('has turned public links off');
  expect(await phone.button(/^(Share with|Make public)/).count()).toBe(0);
});

test('a bookmark is copied out of a read-only share, which is then left', async () => {
  const { phone, bob } = await withBob(({ bob, club }) => bob.share(club, 'demo'));
  await listOf(phone).choose('Route', 'Copy to');
  await pressInDialog(phone, 'Kitchen');
  await pressInDialog(phone, 'Copy to Kitchen');
  await expect.poll(() => onServer(phone, ROUTE)).toMatchObject({ description: 'Hilly', folders: ['Kitchen'] });

  await openSharing(phone, 'Club', 'Sharing');
  await phone.page.getByTestId('share').filter({ hasText: 'Can view' }).waitFor();
  await phone.screenshot('sharing-received');
  await phone.button('Leave').click();
  await pressInDialog(phone, 'Leave');
  await phone.button('Actions for Kitchen').waitFor();
  await expect.poll(() => phone.nextcloud.web.folders()).toMatchObject([{ title: 'Kitchen' }]);
  expect(bob.bookmarks()).toHaveLength(1);
});

test('a refused move offers a copy, from the menu and the form, and the owner’s text stays', async () => {
  const { phone, bob } = await withBob(({ bob, club }) => {
    bob.share(club, 'demo', { canWrite: true });
    bob.add({ url: RYE, title: 'Bob’s rye', description: 'His note' });
  });
  await listOf(phone).choose('Rye', 'Move');
  await pressInDialog(phone, 'Club');
  await phone.see('Copy instead?');
  await phone.screenshot('sharing-copy');
  await pressInDialog(phone, 'Copy to Club');
  await expect
    .poll(() => bob.find(RYE))
    .toMatchObject({ title: 'Bob’s rye', description: 'His note', tags: ['bread'] });
  expect(onServer(phone, RYE)).toMatchObject({ title: 'Rye', folders: ['Kitchen'] });

  await listOf(phone).choose('Route', 'Edit');
  await phone.button('Folder').click();
  await pressInDialog(phone, 'Kitchen');
  await phone.button('Save').click();
  await pressInDialog(phone, 'Copy to Kitchen');
  await expect.poll(() => onServer(phone, ROUTE)).toMatchObject({ userId: 'demo', folders: ['Kitchen'] });
  expect(bob.find(ROUTE)).toBeDefined();
});

test('a title typed for a link that is in a share replaces its owner’s only when asked to', async () => {
  const { phone, bob } = await withBob(({ bob, club }) => bob.share(club, 'demo', { canWrite: true }));
  await phone.button('Add bookmark').click();
  for (const [name, text] of Object.entries({ URL: ROUTE, Title: 'Mine', Tags: 'bikes' }))
    await phone.field(name).fill(text);
  await phone.button('Save').click();
  await pressInDialog(phone, 'Keep their title');
  await expect.poll(() => bob.find(ROUTE)).toMatchObject({ title: 'Route', description: 'Hilly', tags: ['bikes'] });
});
