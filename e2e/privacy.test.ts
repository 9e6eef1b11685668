import { expect, it } from 'vitest';
import { openPhone } from './testing';
import { strayRequests } from './testing/checks/strays';
import { addBookmark } from './testing/steps';

const OPENED = 'https://opened.example/article';
const TYPED = 'https://typed.example/recipe';
const SHARED = 'https://shared.example/story';

it("the walks' check for requests to a third party finds one", async () => {
  const phone = await openPhone();
  expect(strayRequests(phone)).toEqual([]);
  await phone.context.route(OPENED, (route) => route.fulfill({ body: '' }));
  await phone.page.goto(OPENED);
  expect(strayRequests(phone)).toEqual([OPENED]);
});

it('outside Read later, a page is asked for only when it is opened or being saved, and gets no credentials', async () => {
  const phone = await openPhone({ icons: true });
  const { context, nextcloud } = phone;
  nextcloud.web.deleteTag('read-later');
  await phone.connect();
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

  const fromTheWeb = phone.requests.filter((url) => /^(http|ws)/.test(url));
  expect(new Set(fromTheWeb.filter((url) => !url.startsWith(phone.origin)))).toEqual(new Set([TYPED, OPENED, SHARED]));
  expect(fromTheWeb.filter((url) => url.startsWith(`${phone.origin}/pages/`))).toEqual([]);
  expect(pageHeaders.filter(({ authorization, cookie }) => authorization || cookie)).toEqual([]);
  expect(nextcloud.log.filter(({ headers }) => headers.cookie)).toEqual([]);
  expect(nextcloud.log.some(({ route }) => route.endsWith('/favicon'))).toBe(true);
});
