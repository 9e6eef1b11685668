import { expect, it } from 'vitest';
import { articlePage } from '@/device/webView/articlePage';
import { articleScript, snapshotScript, variablesScript } from '@/device/webView/scripts';
import { openPhone } from './testing';

/** A tab plays the phone's web view: the same document, and the same scripts injected from outside. */
async function webView() {
  const phone = await openPhone();
  const page = await phone.context.newPage();
  const listen = () =>
    page.evaluate('window.posted = []; window.ReactNativeWebView = { postMessage: (m) => posted.push(m) }');
  return { phone, page, listen, posted: () => page.evaluate('posted') };
}

it("runs and fetches nothing in the phone's article view, even of markup that was never sanitised", async () => {
  const { phone, page } = await webView();
  const fetched = [];
  await page.route('**/pages/**', (route) => (fetched.push(route.request().url()), route.abort()));
  const at = `${phone.origin}/pages`;
  const html = `<script>window.ran = true</script><img src="${at}/loaf.svg" onerror="window.ran = true">
    <link rel="stylesheet" href="${at}/site.css"><iframe src="${at}/sourdough"></iframe>`;
  await page.setContent(articlePage({ html, css: '', variables: {} }));
  expect([await page.evaluate('window.ran'), fetched]).toEqual([undefined, []]);
});

it("restores, holds and reports the place in the phone's article view, and reports links", async () => {
  const { page, listen, posted } = await webView();
  const html = `<a href="https://mill.example/">Mill</a><a href="#end">End</a>${'<p>Rye</p>'.repeat(200)}<p id="end">.</p>`;
  await page.setContent(articlePage({ html, css: 'p { font-size: var(--size) }', variables: { '--size': '16px' } }));
  await listen();
  const place = () => page.evaluate('scrollY / (document.documentElement.scrollHeight - innerHeight)');
  await page.evaluate(articleScript(0.4));
  await expect.poll(place).toBeCloseTo(0.4);
  await page.evaluate(variablesScript({ '--size': '30px' }));
  expect(await page.evaluate('getComputedStyle(end).fontSize')).toBe('30px');
  await expect.poll(place).toBeCloseTo(0.4);

  await page.getByText('Mill').click();
  await page.getByText('End').click();
  await expect.poll(posted).toEqual(expect.arrayContaining(['{"link":"https://mill.example/"}', '{"position":1}']));
  expect(page.url()).toBe('about:blank');
});

it("starts the phone's article view at a match, without taking that for the reader's place", async () => {
  const { page, listen, posted } = await webView();
  const html = `${'<p>Rye</p>'.repeat(200)}<mark id="found">Spelt</mark>${'<p>Rye</p>'.repeat(200)}`;
  await page.setContent(articlePage({ html, css: '', variables: {} }));
  await listen();
  await page.evaluate(articleScript(0.1, 'found'));
  await expect.poll(() => page.evaluate('found.getBoundingClientRect().top / innerHeight')).toBeCloseTo(0.33, 1);
  await page.evaluate('scrollTo(0, 0)');
  await expect.poll(posted).toEqual(['{"position":0}']);
});

it('takes a snapshot of a page as it stands, without its styles, and leaves the page alone', async () => {
  const { phone, page, listen, posted } = await webView();
  await page.goto('/pages/sourdough');
  await listen();
  await page.evaluate("document.querySelector('article').append('Added by a script')");
  await page.evaluate(snapshotScript('token'));
  const [message] = await posted();
  expect(message).toMatch(new RegExp(`^token\n${phone.origin}/pages/sourdough\n<html.*Added by a script`, 's'));
  expect(message).not.toContain('site.css');
  expect(await page.locator('link[rel=stylesheet]').count()).toBe(1);
});
