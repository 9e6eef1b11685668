import { expect, test } from 'vitest';
import { connectedPhone } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';
import { addBookmark, openFromBrowse } from './testing/steps';

const LIBRARY = libraryOf(
  [
    { title: 'Rye', tags: ['bread', 'slow'], folders: ['Kitchen'] },
    { title: 'Soda', tags: ['bread'], folders: ['Kitchen'] },
    { title: 'Stew', tags: ['slow'], folders: ['Kitchen'] },
    { title: 'Wheat', tags: ['bread', 'slow'], folders: ['Garden'] },
    { title: 'Quince', tags: ['rare'] },
  ],
  ['Kitchen', 'Garden'],
);

const chipNames = (phone, pressed?: boolean) => () =>
  phone.page
    .getByTestId('filter-chip')
    .and(phone.page.getByRole('button', { pressed }))
    .evaluateAll((chips) => chips.map((chip) => chip.ariaLabel));

test('a folder and tags combine, each can be removed, and one that vanishes leaves the rest', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  const list = listOf(phone);
  await list.chip('Kitchen').click();
  await list.chip('bread').click();
  await expect.poll(list.titles).toEqual(['Rye', 'Soda']);
  await list.card('Rye').getByRole('button', { name: 'Filter by slow' }).click();
  await expect.poll(list.titles).toEqual(['Rye']);
  expect(await chipNames(phone, true)()).toEqual(['Kitchen', 'bread', 'slow']);

  await list.chip('bread').click();
  await expect.poll(list.titles).toEqual(['Rye', 'Stew']);
  await list.chip('Garden').click();
  await expect.poll(list.titles).toEqual(['Wheat']);
  phone.nextcloud.web.deleteTag('slow');
  await phone.page.reload();
  await expect.poll(chipNames(phone, true)).toEqual(['Garden']);
});

test('a pinned chip comes first, also after a restart, a rename and its Undo', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  const second = async () => (await chipNames(phone)())[1];
  await phone.button('Browse filters').click();
  await phone.button('Pin rare').click();
  await phone.button('Unpin rare').waitFor();
  await phone.page.reload();
  await expect.poll(second).toBe('rare');

  await phone.stretchTimers();
  await openFromBrowse(phone, 'Tags', 'Actions for rare');
  await listOf(phone).menuItem('Rename').click();
  await phone.field('Tag name').fill('scarce');
  await phone.button('Rename').click();
  await phone.page.getByTestId('tab-bookmarks').click();
  await expect.poll(second).toBe('scarce');
  await phone.button('Undo').click();
  await expect.poll(second).toBe('rare');
});

test('a search is saved with its filter, as a chip and in Browse', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  const list = listOf(phone);
  await list.chip('Kitchen').click();
  await phone.field('Search').fill('slow');
  await phone.see('2 matches');
  await phone.button('List options').click();
  await list.menuItem('Save search').click();
  await phone.field('Name').fill('Sundays');
  await phone.button('Save').click();
  await list.chip('Sundays').click();
  await phone.see('5 bookmarks');
  await list.chip('Sundays').click();
  await expect.poll(list.titles).toEqual(['Rye', 'Stew']);

  await openFromBrowse(phone, 'Sundays');
  await phone.button('Filter by bread').click();
  await expect.poll(list.titles).toEqual(['Rye']);
  await phone.button('Back').click();
  await phone.stretchTimers();
  await phone.button('Actions for Sundays').click();
  await list.menuItem('Delete').click();
  await phone.button('Sundays').waitFor({ state: 'detached' });
  await phone.button('Undo').click();
  await phone.button('Sundays').waitFor();
});

test('a search shows its true count, and a link just saved is in view whatever the list shows', async () => {
  const phone = await connectedPhone({ library: libraryOf(Array.from({ length: 230 }, () => ({ tags: ['old'] }))) });
  const list = listOf(phone);
  async function expectInView(title: string) {
    const top = async (locator) => (await locator.boundingBox()).y;
    await expect.poll(async () => (await top(list.card(title))) - (await top(list.scroller))).toBeGreaterThanOrEqual(0);
    expect(await top(list.card(title))).toBeLessThan(300);
  }
  await list.scroller.evaluate((scroller) => void (scroller.scrollTop = 2000));
  await addBookmark(phone, { URL: 'https://example.org/first', Title: 'First' });
  await expectInView('First');

  await phone.field('Search').fill('link');
  await phone.see('230 matches');
  await list.scroller.evaluate((scroller) => void (scroller.scrollTop = 2000));
  await addBookmark(phone, { URL: 'https://example.org/second', Title: 'Second' });
  await phone.see('Just saved');
  await expectInView('Second');
  await phone.button('Clear').click();
  await phone.page.getByTestId('just-saved').waitFor({ state: 'detached' });
});
