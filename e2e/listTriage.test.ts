import { expect, test } from 'vitest';
import { connectedPhone } from './testing';
import { libraryOf, onServer } from './testing/libraries';
import { listOf } from './testing/list';
import { pressInDialog } from './testing/steps';

const link = (at: number) => `https://example.org/${at}`;

test('swipes star, queue and delete, each with Undo, and a short one does nothing', async () => {
  const phone = await connectedPhone({ library: libraryOf([{}, {}, {}]) });
  const list = listOf(phone);
  const tags = (at: number) => expect.poll(() => onServer(phone, link(at))?.tags);
  await phone.stretchTimers();

  await list.swipe('Link 2', -70);
  await list.swipe('Link 0', 130);
  await tags(0).toEqual(['starred']);
  await list.card('Link 0').getByTestId('mark-starred').waitFor();
  await list.swipe('Link 0', 130, () => phone.see('Unstar'));
  await tags(0).toEqual([]);

  await list.swipe('Link 0', 280, () => phone.page.getByTestId('swipe-outcome').getByText('Read later').waitFor());
  await tags(0).toEqual(['read-later']);
  await phone.button('Undo').click();
  await tags(0).toEqual([]);

  await list.swipe('Link 1', -200);
  await expect.poll(list.titles).toEqual(['Link 0', 'Link 2']);
  await phone.button('Undo').click();
  await expect.poll(list.titles).toContain('Link 1');
});

test('a swipe with the mouse does not also open the card', async () => {
  const phone = await connectedPhone({ library: libraryOf([{}]) });
  const { mouse } = phone.page;
  const { y } = await phone.cards.boundingBox();
  await mouse.move(40, y + 40);
  await mouse.down();
  await mouse.move(170, y + 40, { steps: 10 });
  await mouse.up();
  await expect.poll(() => onServer(phone, link(0)).tags).toEqual(['starred']);
  expect(await phone.page.locator('iframe').count()).toBe(0);
});

test('Delete asks when it is permanent', async () => {
  const phone = await connectedPhone({ library: libraryOf([{}]), trash: false });
  const list = listOf(phone);
  await Promise.all([
    list.swipe('Link 0', -200),
    phone.see('this is permanent').then(() => pressInDialog(phone, 'Cancel')),
  ]);
  expect((await phone.cards.boundingBox()).x).toBe(0);
});

test('Delete asks when the owner of a share loses the bookmark too', async () => {
  const phone = await connectedPhone({ library: libraryOf([]) });
  const friend = phone.nextcloud.addUser('friend');
  const folder = friend.addFolder('Theirs');
  friend.add({ url: link(0), title: 'Ours', folders: [folder] });
  friend.share(folder, 'demo', { canWrite: true });
  await phone.page.reload();
  await phone.cards.filter({ hasNot: phone.page.getByTestId('mark-read-only') }).waitFor();
  await listOf(phone).choose('Ours', 'Delete');
  await phone.see('deleted for its owner too');
});

test('the menu moves and tags', async () => {
  const phone = await connectedPhone({ library: libraryOf([{}], ['Kitchen']) });
  const list = listOf(phone);
  await list.choose('Link 0', 'Move');
  await phone.page.getByTestId('folder-option').filter({ hasText: 'Kitchen' }).click();
  await list.choose('Link 0', 'Tag');
  await phone.field('Tags').fill('bread');
  await pressInDialog(phone, 'Add');
  await expect.poll(() => onServer(phone, link(0))).toMatchObject({ folders: ['Kitchen'], tags: ['bread'] });
});
