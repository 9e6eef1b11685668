import { expect, test } from 'vitest';
import { connectedPhone, type Phone } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';

const tagged = ({ nextcloud }: Phone, tag: string) =>
  nextcloud.web
    .bookmarks()
    .filter(({ tags }) => tags.includes(tag))
    .map(({ title }) => title)
    .sort();

test('a long press selects; the selection is tagged, and that is undone', async () => {
  const phone = await connectedPhone({ library: libraryOf([{}, {}, {}]) });
  const list = listOf(phone);
  await list.card('Link 0').hover();
  await phone.page.mouse.down();
  await phone.see('1 selected');
  await phone.page.mouse.up();
  await list.card('Link 2').click();
  await phone.see('2 selected');

  await phone.stretchTimers();
  await phone.button('Add tags').click();
  await phone.field('Tags').fill('later');
  await phone.button('Add').click();
  await phone.see('2 bookmarks tagged');
  await expect.poll(() => tagged(phone, 'later')).toEqual(['Link 0', 'Link 2']);
  await phone.button('Undo').click();
  await expect.poll(() => tagged(phone, 'later')).toEqual([]);
});

test('all that match can be selected, also those not yet on screen, and one left out', async () => {
  const library = libraryOf(Array.from({ length: 240 }, (_, index) => ({ description: index % 2 ? '' : 'even' })));
  const phone = await connectedPhone({ library });
  const list = listOf(phone);
  await phone.setOffline(true);
  await phone.field('Search').fill('even');
  await phone.see(/matches/);
  await list.choose('Link 0', 'Select');
  await phone.button('Select all').click();
  await list.card('Link 2').click();
  await phone.see('119 selected');

  await phone.stretchTimers();
  await phone.button('Delete').click();
  await phone.see('Delete 119 bookmarks?');
  await phone.button('Delete').click();
  await expect.poll(list.titles).toEqual(['Link 2']);
  await expect.poll(list.status).toBe('pending 119');
  await phone.button('Undo').click();
  await expect.poll(async () => (await list.titles()).slice(0, 3)).toEqual(['Link 0', 'Link 2', 'Link 4']);
});

test('a selection can be untagged, moved, shared and exported', async () => {
  const library = libraryOf([{ tags: ['old', 'other'] }, { tags: ['old'] }], ['Archive']);
  const phone = await connectedPhone({ library });
  const list = listOf(phone);
  const more = async (item: string) => {
    await phone.button('More').click();
    await list.menuItem(item).click();
  };

  await list.choose('Link 1', 'Select');
  await more('Remove tags');
  const suggestions = phone.page.getByTestId('tag-suggestion');
  await expect.poll(() => suggestions.allTextContents()).toEqual(['old']);
  await suggestions.click();
  await phone.button('Remove').click();
  await expect.poll(() => tagged(phone, 'old')).toEqual(['Link 0']);

  await list.choose('Link 1', 'Select');
  await phone.button('Move').click();
  await phone.page.getByTestId('folder-option').filter({ hasText: 'Archive' }).click();
  const { web } = phone.nextcloud;
  await expect.poll(() => web.find('https://example.org/1').folders).toEqual([web.folders()[0].id]);

  await list.choose('Link 0', 'Select');
  await more('Share');
  const shared = phone.page.getByRole('dialog', { name: 'Share sheet (simulated)' }).locator('p');
  expect(await shared.innerText()).toBe('Link 0\nhttps://example.org/0');
  await phone.button('Close').click();
  await more('Export');
  await phone.page.getByRole('heading', { name: /Export/ }).waitFor();
});

test('another filter ends the selection', async () => {
  const phone = await connectedPhone({ library: libraryOf([{}, { tags: ['news'] }]) });
  const list = listOf(phone);
  await list.choose('Link 0', 'Select');
  await list.chip('news').click();
  await phone.field('Search').waitFor();
  expect(await phone.page.getByRole('checkbox').count()).toBe(0);
});

test('a card, and the tag in use, can be kept offline', async () => {
  const phone = await connectedPhone({ library: libraryOf([]) });
  const list = listOf(phone);
  const pages = { sourdough: [], cyanotype: ['craft'], backups: [] };
  for (const [title, tags] of Object.entries(pages))
    phone.nextcloud.web.add({ url: `${phone.origin}/pages/${title}`, title, tags });
  await phone.page.reload();

  await list.choose('sourdough', 'Keep offline');
  await list.card('sourdough').getByTestId('mark-offline').waitFor();
  await list.chip('craft').click();
  await phone.button('List options').click();
  await list.menuItem('Keep offline: this tag').click();
  await list.card('cyanotype').getByTestId('mark-offline').waitFor();
  expect(phone.requests.filter((url) => url.endsWith('/pages/backups'))).toEqual([]);
});
