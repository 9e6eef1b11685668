import { expect, test } from 'vitest';
import { connectedPhone } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';

const TEN = libraryOf(Array.from({ length: 10 }, (_, index) => ({ tags: index % 4 === 0 ? ['news'] : [] })));

test('acceptance check 7: a search in capitals finds a word that is only in the description', async () => {
  const phone = await connectedPhone({ library: libraryOf([{}, { title: 'Bread', description: 'sourdough' }]) });
  await phone.field('Search').fill('SOURDOUGH');
  await expect.poll(listOf(phone).titles).toEqual(['Bread']);
  expect(await phone.page.getByTestId('highlight').allInnerTexts()).toEqual(['sourdough']);

  await phone.field('Search').fill('rye');
  await phone.see('Nothing matches');
  await phone.button('Clear').click();
  await expect.poll(() => phone.cards.count()).toBe(2);
});

test('acceptance check 8: a tag chip filters, and a second tap clears the filter', async () => {
  const phone = await connectedPhone({ library: TEN });
  const list = listOf(phone);
  await list.chip('news').click();
  await expect.poll(list.titles).toEqual(['Link 0', 'Link 4', 'Link 8']);
  await list.chip('news').click();
  await expect.poll(() => phone.cards.count()).toBe(10);
});

test('a filter narrows the search, outlasts a restart, and goes when its tag does', async () => {
  const phone = await connectedPhone({ library: TEN });
  const list = listOf(phone);
  await phone.field('Search').fill('link -4');
  await list.chip('news').click();
  await expect.poll(list.titles).toEqual(['Link 0', 'Link 8']);

  await phone.page.reload();
  await expect.poll(list.titles).toEqual(['Link 0', 'Link 4', 'Link 8']);
  phone.nextcloud.web.deleteTag('news');
  await phone.page.reload();
  await expect.poll(() => phone.cards.count()).toBe(10);
  expect(await list.chip('All').getAttribute('aria-pressed')).toBe('true');
});

test('a folder chip includes subfolders, and goes when its folder does', async () => {
  const bookmarks = [{ folders: ['Kitchen'] }, {}, { folders: ['Kitchen/Baking'] }, {}, {}];
  const phone = await connectedPhone({ library: libraryOf(bookmarks, ['Kitchen', 'Kitchen/Baking']) });
  const list = listOf(phone);
  await list.chip('Kitchen').click();
  await expect.poll(list.titles).toEqual(['Link 0', 'Link 2']);

  const { web } = phone.nextcloud;
  web.trashFolder(web.folders().find(({ title }) => title === 'Kitchen').id);
  await phone.page.reload();
  await expect.poll(list.titles).toEqual(['Link 1', 'Link 3', 'Link 4']);
});

test('among thousands of tags the most used are chips, and the rest are found in a sheet', async () => {
  const bookmarks = Array.from({ length: 500 }, (_, index) => ({
    tags: [...'abcd'].map((letter) => `${letter}${index}`).concat('common'),
  }));
  const phone = await connectedPhone({ library: libraryOf(bookmarks) });
  const chips = () => phone.page.getByTestId('filter-chip').allInnerTexts();
  await expect.poll(async () => (await chips()).slice(0, 2)).toEqual(['All', 'common']);
  expect((await chips()).length).toBeLessThan(50);

  await phone.button('Browse filters').click();
  await phone.field('Find a tag or folder').fill('D499');
  await phone.button('d499').click();
  await expect.poll(listOf(phone).titles).toEqual(['Link 499']);
  expect((await chips())[1]).toBe('d499');
});

test('hints teach the operators and complete their values', async () => {
  const phone = await connectedPhone({
    library: libraryOf([{ tags: ['slow food'] }, {}, { available: false, tags: ['old'] }]),
  });
  const list = listOf(phone);
  const hints = phone.page.getByRole('toolbar', { name: 'Operators' });
  const hint = (name: string) => hints.getByRole('button', { name, exact: true }).click();
  expect(await hints.count()).toBe(0);

  await phone.field('Search').click();
  await hint('tag:');
  await hint('slow food');
  expect(await phone.field('Search').inputValue()).toBe('tag:"slow food" ');
  await expect.poll(list.titles).toEqual(['Link 0']);

  await phone.field('Search').fill('');
  await hint('is:broken');
  await expect.poll(list.titles).toEqual(['Link 2']);

  await phone.field('Search').fill('');
  await hint('-word');
  await hint('is:untagged');
  await expect.poll(list.titles).toEqual(['Link 0', 'Link 2']);
  await phone.button('Add bookmark').click();
  await phone.field('URL').waitFor();
});

test('hits in article text come below the ordinary matches, and cards show their offline copy', async () => {
  const html = `<p>${'The oven should be very hot before the loaf goes in. '.repeat(30)}A banneton helps.</p>`;
  const phone = await connectedPhone({ library: libraryOf([{ title: 'Baking', html }, { title: 'Banneton shop' }]) });
  const list = listOf(phone);
  await list.card('Baking').getByTestId('mark-offline').waitFor();
  expect(await list.card('Banneton shop').getByTestId('mark-offline').count()).toBe(0);

  await phone.field('Search').fill('banneton');
  await phone.see('In article text');
  const hit = phone.page.getByTestId('article-hit');
  await expect.poll(list.titles).toEqual(['Banneton shop']);
  expect(await hit.getByTestId('highlight').innerText()).toBe('banneton');
  expect((await hit.boundingBox()).y).toBeGreaterThan((await phone.cards.boundingBox()).y);
  await hit.click();
  await phone.page.getByTestId('article').waitFor();
});

test('the buttons of a card that is reused for a hit act on that hit', async () => {
  const library = libraryOf(Array.from({ length: 60 }, (_, index) => (index === 55 ? { title: 'Quince' } : {})));
  const phone = await connectedPhone({ library });
  const list = listOf(phone);
  await phone.field('Search').fill('quince');
  await expect.poll(list.titles).toEqual(['Quince']);
  await list.choose('Quince', 'Edit');
  await expect.poll(() => phone.field('Title').inputValue()).toBe('Quince');
});

test('near matches follow under their own heading, and Select all leaves them', async () => {
  const titles = ['Ten sourdough recipes', 'A sourdough recipe', 'Rye'];
  const phone = await connectedPhone({ library: libraryOf(titles.map((title) => ({ title }))) });
  const list = listOf(phone);
  const near = phone.page.getByTestId('near-match');
  await phone.field('Search').fill('sourdugh');
  await phone.see('Searched instead for: sourdough');
  expect([await phone.cards.count(), await near.count()]).toEqual([0, 2]);

  await phone.field('Search').fill('recipes');
  await phone.see('Searched instead for: recipe');
  expect(await list.titles()).toEqual([titles[0]]);
  expect(await near.getByTestId('highlight').allInnerTexts()).toEqual(['recipe']);
  await phone.screenshot('near-matches');
  await phone.button('List options').click();
  await list.menuItem('Select all').click();
  await phone.see('1 selected');
  expect(await near.count()).toBe(0);
});

test('Best match is offered while searching, and ends with the search', async () => {
  const phone = await connectedPhone({ library: libraryOf([{ title: 'Trust' }, { title: 'Rye' }, { title: 'Rust' }]) });
  const list = listOf(phone);
  await phone.field('Search').fill('rust');
  await expect.poll(list.titles).toEqual(['Trust', 'Rust']);
  await phone.button('Sort').click();
  await phone.page.getByRole('radio', { name: 'Best match' }).click();
  await expect.poll(list.titles).toEqual(['Rust', 'Trust']);

  await phone.field('Search').fill('ry');
  await expect.poll(list.titles).toEqual(['Rye']);
  await phone.button('Clear').click();
  await expect.poll(list.titles).toEqual(['Trust', 'Rye', 'Rust']);
  await phone.button('Sort').click();
  await phone.page.getByRole('radio', { name: 'Modified', checked: true }).waitFor();
  expect(await phone.page.getByRole('radio', { name: 'Best match' }).count()).toBe(0);
});
