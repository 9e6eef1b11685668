import { expect, test } from 'vitest';
import { connectedPhone, EMPTY_LIBRARY, expectAccessible, VIEWPORTS } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';

const BREAD = { title: 'Bread', url: 'https://www.bakery.example/loaf?a=1' };

test('a card shows its domain, folder, date, title, note and three tags', async () => {
  const library = libraryOf(
    [{ ...BREAD, description: 'Rye', added: 1_700_049_600, tags: ['a', 'b', 'c', 'd', 'e'], folders: ['Kitchen'] }],
    ['Kitchen'],
  );
  const phone = await connectedPhone({ library });
  const words = async () => (await phone.cards.innerText()).match(/[+\w.]+/g);
  await expect
    .poll(words)
    .toEqual([
      'B',
      'bakery.example',
      'Kitchen',
      'Nov',
      expect.any(String),
      '2023',
      'Bread',
      'Rye',
      'a',
      'b',
      'c',
      '+2',
    ]);

  await phone.button('List options').click();
  await listOf(phone).menuItem('Compact cards').click();
  await phone.page.reload();
  await expect.poll(words).toEqual(['B', 'Bread', 'bakery.example', 'Kitchen', 'a', 'b', 'c']);
});

test('an empty library says what to do', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.see('No bookmarks yet — share a link here or tap +');
  await expectAccessible(phone);
  await phone.button('Add bookmark').click();
  expect(await phone.field('URL').inputValue()).toBe('');
});

test('acceptance check 10: the alarm opens a new task with the title and URL', async () => {
  const phone = await connectedPhone({ library: libraryOf([BREAD]) });
  await phone.button('Add task').click();
  const task = phone.page.getByRole('dialog', { name: 'New task in Tasks.org (simulated)' });
  expect(await task.locator('p').allInnerTexts()).toEqual([BREAD.title, BREAD.url]);

  await phone.button('Act as if it were missing').click();
  await phone.see('Task app not installed');
  await phone.button('Open store page').click();
  await phone.see('App store (simulated)');
});

test('acceptance check 12: dark mode outlasts a restart', async () => {
  const phone = await connectedPhone();
  const background = () => phone.page.getByRole('main').evaluate((main) => getComputedStyle(main).backgroundColor);
  expect(await background()).toBe('rgb(243, 246, 250)');
  await phone.button('Toggle theme').click();
  await phone.page.reload();
  await expect.poll(background).toBe('rgb(8, 24, 43)');
});

test('a card can be copied, shared, deleted and brought back', async () => {
  const phone = await connectedPhone({
    library: libraryOf([BREAD]),
    browser: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  const list = listOf(phone);
  await list.choose('Bread', 'Copy link');
  await phone.see('Link copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(BREAD.url);

  await list.choose('Bread', 'Share');
  await phone.page.getByRole('dialog', { name: 'Share sheet (simulated)' }).getByText(BREAD.url).waitFor();
  await phone.button('Close').click();

  await phone.stretchTimers();
  await list.choose('Bread', 'Delete');
  await expect.poll(() => phone.nextcloud.web.trashed()).toHaveLength(1);
  await phone.button('Undo').click();
  await expect.poll(list.titles).toEqual(['Bread']);
  await expect.poll(() => phone.nextcloud.web.find(BREAD.url)).toBeDefined();
});

test('with the setting on, a card opens in the browser, unless it is no web link', async () => {
  const phone = await connectedPhone({
    library: libraryOf([BREAD, { title: 'Bookmarklet', url: 'javascript:alert(1)' }]),
  });
  const list = listOf(phone);
  await phone.context.route('https://www.bakery.example/**', (route) => route.fulfill({ body: 'Bread' }));
  await phone.button('Settings').click();
  await phone.page.getByRole('switch', { name: /browser/ }).click();
  await phone.button('Back').click();

  const [tab] = await Promise.all([phone.context.waitForEvent('page'), phone.button('Bread').click()]);
  await expect.poll(() => tab.url()).toBe(BREAD.url);
  await tab.close();

  await list.openMenu('Bookmarklet');
  await list.menuItem('Copy link').waitFor();
  expect(await list.menuItem('Open in browser').count()).toBe(0);
  await phone.button('Close').click();
  const tabs = phone.context.pages().length;
  await phone.button('Bookmarklet').click();
  await phone.button('Back').waitFor();
  expect(phone.context.pages()).toHaveLength(tabs);
  expect(await phone.page.locator('iframe').count()).toBe(0);
});

test('a bookmark in a read-only shared folder offers no edits', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  const list = listOf(phone);
  const friend = phone.nextcloud.addUser('friend');
  const folder = friend.addFolder('Theirs');
  friend.add({ ...BREAD, folders: [folder] });
  friend.share(folder, 'demo');
  await phone.page.reload();
  await list.card('Bread').getByTestId('mark-read-only').waitFor();
  await list.openMenu('Bread');
  await list.menuItem('Share').waitFor();
  expect(await list.menuItem('Edit').or(list.menuItem('Delete')).count()).toBe(0);
  await list.menuItem('Details').click();
  await phone.see('shared with you for reading only');
  await phone.see(BREAD.url);
  await phone.button('Close').click();
  await list.choose('Bread', 'Select');
  await phone.button('Export').waitFor();
  expect(await phone.button(/^(Add tags|Move|Delete)$/).count()).toBe(0);
});

test('the sort order can be changed, and is kept', async () => {
  const library = libraryOf([
    { title: 'Cherry', url: 'https://b.example/', added: 1000 },
    { title: 'apple', url: 'https://c.example/', added: 2000 },
    { title: 'Banana', url: 'https://a.example/', added: 3000 },
  ]);
  const phone = await connectedPhone({ library });
  const list = listOf(phone);
  await expect.poll(list.titles).toEqual(['Cherry', 'apple', 'Banana']);
  const orders = {
    Added: ['Banana', 'apple', 'Cherry'],
    Site: ['Banana', 'Cherry', 'apple'],
    Title: ['apple', 'Banana', 'Cherry'],
  };
  for (const [name, order] of Object.entries(orders)) {
    await phone.button('Sort').click();
    await phone.page.getByRole('radio', { name }).click();
    await expect.poll(list.titles).toEqual(order);
  }
  await phone.page.reload();
  await expect.poll(list.titles).toEqual(orders.Title);
});

test('a tablet shows the Reader beside the list, and keeps it open on a narrow screen', async () => {
  const phone = await connectedPhone({ browser: { viewport: VIEWPORTS.tablet } });
  await phone.see('Choose a bookmark to read it here');
  await phone.cards.first().click();
  await phone.button('Open in browser').waitFor();
  expect(await phone.field('Search').count()).toBe(1);

  await phone.page.setViewportSize(VIEWPORTS.phone);
  await expect.poll(() => phone.field('Search').count()).toBe(0);
  await phone.button('Open in browser').waitFor();
});

test.each(['light', 'dark'] as const)('the list and its sheets are accessible in %s mode', async (colorScheme) => {
  const phone = await connectedPhone({ browser: { colorScheme } });
  const { page } = phone;
  const tooSmall = () =>
    page
      .getByRole('button')
      .or(page.getByRole('menuitem'))
      .evaluateAll((all) =>
        all.filter((one) => Math.min(one.offsetWidth, one.offsetHeight) < 48).map((one) => one.ariaLabel),
      );
  const check = async () => {
    await expectAccessible(phone);
    expect(await tooSmall()).toEqual([]);
  };

  await phone.field('Search').fill('re');
  await page.getByTestId('highlight').first().waitFor();
  await check();
  for (const opener of ['Browse filters', 'Sort', 'More actions']) {
    await phone.button(opener).first().click();
    await page.getByRole('dialog').waitFor();
    expect(await phone.button('Settings').count()).toBe(0);
    await check();
    await page.keyboard.press('Escape');
    await expect.poll(() => page.evaluate(() => document.activeElement?.ariaLabel)).toBe(opener);
  }
  await phone.button('More actions').first().click();
  await listOf(phone).menuItem('Select').click();
  await check();
  await phone.button('Delete').click();
  await phone.see('Delete this bookmark?');
  await check();
});
