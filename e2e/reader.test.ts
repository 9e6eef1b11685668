import { expect, it } from 'vitest';
import { WALLS } from '@/core/articles/testing/walls';
import { expectAccessible, openPhone, VIEWPORTS, type Phone } from './testing';
import { pressInDialog } from './testing/steps';

const SOURDOUGH = 'A first sourdough loaf';
const ARCHIVED = 'In praise of the night train';

const article = (phone: Phone) => phone.page.getByTestId('article');
const livePage = (phone: Phone) => phone.page.getByTestId('web-page').contentFrame();
const card = (phone: Phone, title: string) => phone.cards.filter({ hasText: title });
const open = (phone: Phone, title: string) => card(phone, title).getByText(title).click();

/** The sample library with nothing in Read later, so that no page is fetched unasked. */
async function connectedPhone(options?) {
  const phone = await openPhone(options);
  phone.nextcloud.web.deleteTag('read-later');
  await phone.connect();
  return phone;
}

async function findInArticles(phone: Phone, word: string, title: string) {
  await phone.field('Search').fill(word);
  await phone.see('In article text');
  await phone.page.getByText(title).click();
  const match = article(phone).locator('mark', { hasText: word });
  const isInView = (mark) =>
    document.elementFromPoint(mark.getBoundingClientRect().x + 5, mark.getBoundingClientRect().y + 5) === mark;
  await expect.poll(() => match.evaluate(isInView)).toBe(true);
}

it('acceptance check 9: "Open in browser" opens the same URL in the default browser', async () => {
  const phone = await connectedPhone();
  await open(phone, SOURDOUGH);
  await livePage(phone).getByText('Bread asks for four things').waitFor();
  const [tab] = await Promise.all([phone.context.waitForEvent('page'), phone.button('Open in browser').click()]);
  await tab.waitForURL(`${phone.origin}/pages/sourdough`);
});

it('reads an opened article offline, and finds it by a word of its body', async () => {
  const phone = await connectedPhone();
  await open(phone, SOURDOUGH);
  await phone.button('Article view').click();
  await article(phone).locator('img[src^="data:"]').waitFor();
  await phone.button('Back').click();

  await phone.setOffline(true);
  const before = phone.requests.length;
  await open(phone, SOURDOUGH);
  await article(phone).getByText('Bread asks for four things').waitFor();
  await expect
    .poll(() =>
      article(phone)
        .locator('img')
        .evaluate((img) => img.naturalWidth),
    )
    .toBeGreaterThan(0);
  await phone.button('Back').click();
  await findInArticles(phone, 'banneton', SOURDOUGH);
  expect(phone.requests.slice(before).filter((url) => url.includes('/pages/'))).toEqual([]);
});

it('reads an article that only the server archived, and finds it by a word of its body', async () => {
  const phone = await connectedPhone();
  await phone.setOffline(true);
  await open(phone, ARCHIVED);
  await article(phone).getByText('couchette').first().waitFor();
  await phone.button('Back').click();
  await findInArticles(phone, 'couchette', ARCHIVED);
  expect(phone.requests.filter((url) => url.includes('/pages/'))).toEqual([]);
});

it("shows a bookmark's details when there is no copy, and the page when the connection returns", async () => {
  const phone = await connectedPhone();
  await phone.setOffline(true);
  await open(phone, SOURDOUGH);
  await phone.see('Page unavailable offline');
  await phone.see('Try it with a fifth of rye');
  await phone.see(`${phone.origin}/pages/sourdough`);
  await expectAccessible(phone);
  await phone.setOffline(false);
  await livePage(phone).getByText('Bread asks for four things').waitFor();
});

it("goes back and forward, and keeps a page away from the app's storage", async () => {
  const phone = await connectedPhone();
  await open(phone, SOURDOUGH);
  const reach = await livePage(phone)
    .locator('article')
    .evaluate(() =>
      [() => localStorage, () => parent.document].map((get) => {
        try {
          return typeof get();
        } catch (error) {
          return error.name;
        }
      }),
    );
  expect(reach).toEqual(['SecurityError', 'SecurityError']);

  await phone.page.getByRole('progressbar').waitFor({ state: 'detached' });
  await livePage(phone).getByRole('link', { name: 'Trains' }).click();
  await phone.button('Previous page').click();
  await livePage(phone).getByText('Bread asks for four things').waitFor();
  await phone.button('Next page').click();
  await livePage(phone).getByRole('heading', { name: ARCHIVED }).waitFor();
});

it('remembers the view, the text size and the place across a restart', async () => {
  const phone = await connectedPhone({ browser: { viewport: VIEWPORTS.smallPhone, colorScheme: 'dark' } });
  const place = () => article(phone).evaluate((box) => box.scrollTop / (box.scrollHeight - box.clientHeight));
  const size = () =>
    article(phone)
      .locator('p')
      .last()
      .evaluate((text) => getComputedStyle(text).fontSize);
  await open(phone, SOURDOUGH);
  await phone.button('Article view').click();
  await article(phone).locator('img[src]').waitFor();
  await expectAccessible(phone);
  await article(phone).evaluate((box) => {
    box.scrollTop = (box.scrollHeight - box.clientHeight) / 2;
    return new Promise((done) => box.addEventListener('scroll', done));
  });
  await phone.button('Appearance').click();
  await phone.button('Larger text').click();
  await phone.button('Close').click();
  await expect.poll(size).toBe('21px');
  await expect.poll(place).toBeCloseTo(0.5, 1);
  await phone.button('Back').click();
  // The search's answer comes after the position has been written.
  await phone.field('Search').fill('banneton');
  await phone.see('In article text');

  await phone.page.reload();
  await open(phone, SOURDOUGH);
  await expect.poll(place).toBeCloseTo(0.5, 1);
  expect(await size()).toBe('21px');
});

it('keeps a page offline from its card, counts it in Settings and clears it', async () => {
  const phone = await connectedPhone();
  await card(phone, SOURDOUGH).getByRole('button', { name: 'More actions' }).click();
  await phone.page.getByRole('menuitem', { name: 'Keep offline' }).click();
  await phone.see('Available offline');

  await phone.button('Settings').click();
  await phone.see('4 articles, 1 kept by you');
  await phone.button('Clear').click();
  await phone.page.getByRole('checkbox', { name: 'Leave the page that I kept' }).click();
  await pressInDialog(phone, 'Clear');
  await phone.see('1 article, 1 kept by you');
  await phone.button('Clear').click();
  await phone.see('Leave the page that I kept');
  await expectAccessible(phone);
  await pressInDialog(phone, 'Clear');
  await phone.see('0 kB of 500 MB used');
  await phone.button('Back').click();
  await phone.setOffline(true);
  await open(phone, SOURDOUGH);
  await phone.see('Page unavailable offline');
});

it('resumes the download of a selection after a restart, and says why a PDF was left out', async () => {
  const phone = await connectedPhone();
  for (const name of ['sourdough?a', 'cyanotype?a', 'timetable.pdf']) {
    phone.nextcloud.web.add({ url: `${phone.origin}/pages/${name}`, title: name, tags: ['journey'] });
  }
  await phone.page.reload();
  await phone.field('Search').fill('tag:journey');
  await expect.poll(() => phone.cards.count()).toBe(3);
  await phone.context.route('**/pages/**', () => {});
  await phone.button('List options').click();
  await phone.page.getByRole('menuitem', { name: 'Select all' }).click();
  await phone.button('More').click();
  await phone.page.getByRole('menuitem', { name: 'Keep offline' }).click();
  await phone.see('0 of 3');

  await phone.page.goto('about:blank');
  await phone.context.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.context.route('**/*.pdf', (route) => route.fulfill({ contentType: 'application/pdf', body: '%PDF' }));
  await phone.page.goto('/');
  await phone.see("1 page couldn't be kept offline");
  await phone.button('Details').click();
  await phone.see('This link is a PDF');
  await expectAccessible(phone);

  await phone.button('Close').click();
  await open(phone, 'timetable.pdf');
  await phone.see('No offline copy');
});

it('follows a link in the article view, and goes back to the article', async () => {
  const phone = await connectedPhone();
  const { web } = phone.nextcloud;
  const { id } = web.add({ url: `${phone.origin}/pages/backups?linking`, title: 'With a link' });
  web.patch(id, { html: `<p>See also <a href="/pages/sourdough">the loaf</a>. ${'Rye is dense. '.repeat(50)}</p>` });
  await phone.page.reload();
  await open(phone, 'With a link');
  await phone.button('Article view').click();
  await article(phone).getByText('the loaf').click();
  await livePage(phone).getByText('Bread asks for four things').waitFor();
  await phone.button('Previous page').click();
  await article(phone).getByText('the loaf').waitFor();
});

it('marks a kept page that may be a wall, and draws formulas', async () => {
  const phone = await connectedPhone();
  const url = `${phone.origin}/pages/baking-with-rye`;
  const formula = '<math display="block"><mfrac><mn>1</mn><mn>2</mn></mfrac><msup><mi>x</mi><mn>2</mn></msup></math>';
  const body = `<title>Your choices</title><article>${formula}${WALLS.consent}</article>`;
  await phone.context.route(url, (route) => route.fulfill({ contentType: 'text/html', body }));
  phone.nextcloud.web.add({ url, title: 'Behind a notice' });
  await phone.page.reload();
  await card(phone, 'Behind a notice').getByRole('button', { name: 'More actions' }).click();
  await phone.page.getByRole('menuitem', { name: 'Keep offline' }).click();
  await phone.see('it may be a cookie notice');
  await open(phone, 'Behind a notice');
  await phone.button('Article view').click();
  await phone.see('This may not be the article');
  const [above, below] = await Promise.all(
    [0, 1].map((at) => article(phone).locator('mfrac mn').nth(at).boundingBox()),
  );
  expect(above.y + above.height).toBeLessThanOrEqual(below.y);
  await expectAccessible(phone);
});
