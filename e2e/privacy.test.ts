import { expect, it } from 'vitest';
import { connectedPhone } from './testing';
import { addBookmark, pressInDialog } from './testing/steps';

const OPENED = 'https://opened.example/article';
const TYPED = 'https://typed.example/recipe';
const SHARED = 'https://shared.example/story';
const SETTINGS_ROWS = ['Pending changes', 'Folders', 'Tags', 'Duplicates', 'Trash', 'Import', 'Export'];

it("every screen talks only to the user's server and to the pages opened or being saved", async () => {
  const phone = await connectedPhone({ icons: true });
  const { page, context, nextcloud } = phone;
  const pageHeaders = [];
  await context.route(/^https:\/\/\w+\.example\//, async (route) => {
    pageHeaders.push(await route.request().allHeaders());
    const body = `<!DOCTYPE html><title>A page on ${new URL(route.request().url()).host}</title><p>Words</p>`;
    await route.fulfill({ contentType: 'text/html', headers: { 'access-control-allow-origin': '*' }, body });
  });
  const back = () => phone.button('Back').first().click();

  await phone.cards.last().scrollIntoViewIfNeeded();
  await phone.button('Toggle theme').click();
  await phone.field('Search').fill('bread');
  await phone.see(/match/);
  await phone.field('Search').fill('');

  await phone.button('Add bookmark').click();
  await phone.field('URL').fill(TYPED);
  await phone.field('Description').focus();
  await expect.poll(() => phone.field('Title').inputValue()).toBe('A page on typed.example');
  await phone.button('Save').click();
  await addBookmark(phone, { Title: 'To be opened', URL: OPENED });
  await phone.cards.filter({ hasText: 'To be opened' }).getByText('To be opened').click();
  await expect.poll(() => phone.requests).toContain(OPENED);
  await back();

  await phone.share(SHARED, 'Shared with its title');
  await phone.button('Save').click();
  await expect.poll(() => nextcloud.web.find(SHARED)).toBeTruthy();

  await phone.button('Settings').click();
  for (const row of SETTINGS_ROWS) {
    await phone.button(row).click();
    await phone.button('Sign out').waitFor({ state: 'hidden' });
    await back();
  }
  await phone.button('Open-source licences').click();
  await phone.button('Sign out').waitFor({ state: 'hidden' });
  await page.reload();

  await phone.button('Settings').click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('dialog').getByRole('button').first().click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await phone.toBackground();
  await phone.toForeground();
  await page.getByRole('dialog').getByRole('button').first().click();
  await phone.button('Sign out').click();
  await pressInDialog(phone, 'Sign out');
  await phone.field('Server address').waitFor();

  const fromTheWeb = phone.requests.filter((url) => /^(http|ws)/.test(url));
  expect(new Set(fromTheWeb.filter((url) => !url.startsWith(phone.origin)))).toEqual(new Set([TYPED, OPENED]));
  expect(fromTheWeb.filter((url) => url.startsWith(`${phone.origin}/pages/`))).toEqual([]);
  expect(pageHeaders.filter(({ authorization, cookie }) => authorization || cookie)).toEqual([]);
  expect(nextcloud.log.filter(({ headers }) => headers.cookie)).toEqual([]);
  expect(nextcloud.log.some(({ route }) => route.endsWith('/favicon'))).toBe(true);
});
