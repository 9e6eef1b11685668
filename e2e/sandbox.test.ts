import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { testFaithfulCopies } from '@/core/articles/testing/faithfulCopies';
import { page, prose, shelf } from '@/core/articles/testing/shelf';
import { html } from '@/core/testing/loopback';
import { nodeClock } from '@/core/testing/nodePorts';
import { SANDBOX_PAGE } from '@/device/webView/sandboxPage';
import { connectedPhone } from './testing';
import { launchChromium } from './testing/browser';
import { webViewSandbox } from './testing/webViewSandbox';

/** Each way that a page has of running or fetching something, all aimed at the test's own site. */
const restless = (site: string) =>
  page(
    'Restless',
    `${prose('rye')}<script>globalThis.ran = true; fetch('${site}/script')</script><script src="${site}/src"></script>
    <img src="x:" onerror="globalThis.ran = true"><svg onload="globalThis.ran = true"><image href="${site}/svg"/></svg>
    <link rel="stylesheet" href="${site}/css"><link rel="preload" as="image" href="${site}/preload">
    <style>@import '${site}/import'; p { background: url(${site}/style) }</style><p style="background: url(${site}/inline)">.</p>
    <iframe src="${site}/frame"></iframe><iframe srcdoc="<script>parent.ran = true</script>"></iframe>
    <video poster="${site}/poster" src="${site}/video" autoplay></video><object data="${site}/object"></object>
    <input type="image" src="${site}/input"><details open ontoggle="globalThis.ran = true"></details>
    <math href="${site}/math"><mglyph src="${site}/glyph"/><mi onclick="globalThis.ran = true">x</mi></math>
    <p><img src="${site}/picture"><noscript><img src="${site}/picture"></noscript></p>
    <meta http-equiv="refresh" content="0; url=${site}/refresh">`,
  );

describe("in the phone's web view", () => {
  let browser, context;
  beforeAll(async () => {
    browser = await launchChromium();
    context = await browser.newContext();
  });
  afterAll(() => browser.close());

  describe('copies', () => {
    // One tab for all of them, as starting one takes longer than a copy.
    let shared;
    const startSandbox = async (signal) => ({ ...(await (shared ??= webViewSandbox(context)(signal))), end() {} });
    testFaithfulCopies(() => shelf({ startSandbox, clock: nodeClock }));
  });

  it.each([
    ['with', SANDBOX_PAGE],
    ['even without', '<!doctype html>'],
  ])('a page runs no script and makes no request, %s the security policy', async (_, document) => {
    const own = await browser.newContext();
    const requests = [];
    own.on('request', (request) => requests.push(request.url()));
    const { articles, routes, saved, site } = await shelf({
      startSandbox: webViewSandbox(own, document),
      clock: nodeClock,
    });
    routes['/page'] = html(200, restless(site.url));
    expect(await articles.capture(await saved('/page'))).toBeNull();

    // This comes after anything that the page could have started, and shows that a request would be seen.
    const [tab] = own.pages();
    expect(await tab.evaluate('globalThis.ran')).toBeUndefined();
    await tab.goto(`${site.url}/control`);
    expect(requests.filter((url) => !url.endsWith('/favicon.ico'))).toEqual([`${site.url}/control`]);
    expect(site.heard.map(({ path }) => path).slice(0, 3)).toEqual(['/page', '/picture', '/control']);
  });

  it('Readability stops by itself when its time is up', async () => {
    const own = await browser.newContext();
    const { articles, saved } = await shelf({ startSandbox: webViewSandbox(own), clock: nodeClock });
    expect(await articles.capture(await saved('/rye', prose('rye')))).toBeNull();
    await own.pages()[0].evaluate('{ let time = 0; performance.now = () => (time += 3000) } 0');
    expect(await articles.capture(await saved('/slow', prose('slow')))).toBe('tooSlow');
  });
});

describe('in the browser build', () => {
  async function keeping(body: (site: string) => string) {
    const phone = await connectedPhone();
    const url = `${phone.origin}/pages/awkward`;
    await phone.context.route(url, (route) => route.fulfill({ contentType: 'text/html', body: body(`${url}-part`) }));
    phone.nextcloud.web.add({ url, title: 'Awkward page' });
    await phone.page.reload();
    const card = phone.cards.filter({ hasText: 'Awkward page' });
    async function keep() {
      await card.getByRole('button', { name: 'More actions' }).click();
      await phone.page.getByRole('menuitem', { name: 'Keep offline' }).click();
    }
    return { phone, card, keep };
  }

  it('a page runs no script and makes no request, neither when it is copied nor when it is shown', async () => {
    const { phone, card, keep } = await keeping(restless);
    await keep();
    await phone.see('Available offline');
    await phone.setOffline(true);
    await card.getByText('Awkward page').click();
    await phone.page.getByTestId('article').locator('math mi').click();
    const places = [phone.page, ...phone.page.workers()];
    expect(await Promise.all(places.map((place) => place.evaluate('globalThis.ran')))).not.toContain(true);
    expect(phone.requests.filter((url) => url.includes('-part/')).map((url) => url.split('/').pop())).toEqual([
      'picture',
    ]);
  });

  it('a worker that is stuck is ended, while the app goes on', async () => {
    const { phone, keep } = await keeping(() => page('Rye', prose('rye')));
    await phone.field('Search').fill('couchette');
    await phone.see('In article text');
    await phone.field('Search').fill('');
    await phone.page.evaluate(() => {
      const [send, start] = [Worker.prototype.postMessage, setTimeout];
      // Seconds pass quickly for as long as a job is held back from its worker.
      Worker.prototype.postMessage = function (message, ...rest) {
        if (message?.name !== 'extract') return send.call(this, message, ...rest);
        window.setTimeout = (run, ms) => start(run, ms === 1000 ? 10 : ms);
        this.terminate = () => {
          Worker.prototype.terminate.call(this);
          Object.assign(window, { setTimeout: start, stuckWorkerEnded: true });
        };
      };
    });
    await keep();
    await phone.see('took more than ten seconds');
    expect(await phone.page.evaluate('window.stuckWorkerEnded')).toBe(true);
  });
});
