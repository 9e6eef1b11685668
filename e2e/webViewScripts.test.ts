import { expect, it } from 'vitest';
import { articlePage } from '@/device/webView/articlePage';
import { commandScript, snapshotScript, startScript, variablesScript } from '@/device/webView/scripts';
import { bundleSandbox } from '../scripts/buildSandbox.cjs';
import { openPhone } from './testing';

const program = bundleSandbox('device/webView/article/inWebView');
const articleScript = (position, target = '') => startScript(program, { position, target });

/** A tab plays the phone's web view: the same document, and the same scripts injected from outside. */
async function webView() {
  const phone = await openPhone();
  const page = await phone.context.newPage();
  const listen = () =>
    page.evaluate('window.posted = []; window.ReactNativeWebView = { postMessage: (m) => posted.push(m) }');
  const posted = () => page.evaluate('posted');
  const events = async () => (await posted()).map((message) => JSON.parse(message));
  // In one go, before the place that it scrolls to is reported.
  const ask = async (command) => JSON.parse(await page.evaluate(`${commandScript(command)}; posted.at(-1)`));
  return { phone, page, listen, posted, events, ask };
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
  const { page, listen, events } = await webView();
  const html = `<a href="https://mill.example/">Mill</a><a href="#end">End</a>${'<p>Rye</p>'.repeat(200)}<p id="end">.</p>`;
  await page.setContent(articlePage({ html, css: 'p { font-size: var(--size) }', variables: { '--size': '16px' } }));
  await listen();
  const place = () => page.evaluate('scrollY / (document.documentElement.scrollHeight - innerHeight)');
  await page.evaluate(articleScript(0.4));
  await expect.poll(place).toBeCloseTo(0.4, 1);
  await page.evaluate(variablesScript({ '--size': '30px' }));
  expect(await page.evaluate('getComputedStyle(end).fontSize')).toBe('30px');
  await expect.poll(place).toBeCloseTo(0.4, 1);

  await page.getByText('Mill').click();
  await page.getByText('End').click();
  await expect.poll(events).toEqual(
    expect.arrayContaining([
      { type: 'link', url: 'https://mill.example/' },
      { type: 'position', position: 1, moved: true },
    ]),
  );
  expect(page.url()).toBe('about:blank');
});

it("starts the phone's article view at a match, without taking that for the reader's place", async () => {
  const { page, listen, events } = await webView();
  const html = `${'<p>Rye</p>'.repeat(200)}<mark id="found">Spelt</mark>${'<p>Rye</p>'.repeat(200)}`;
  await page.setContent(articlePage({ html, css: '', variables: {} }));
  await listen();
  await page.evaluate(articleScript(0.1, 'found'));
  await expect.poll(() => page.evaluate('found.getBoundingClientRect().top / innerHeight')).toBeCloseTo(0.33, 1);
  await page.evaluate('scrollTo(0, 0)');
  await expect
    .poll(async () => (await events()).filter(({ moved }) => moved))
    .toEqual([{ type: 'position', position: 0, moved: true }]);
});

it('takes a position for the same words on another screen, and without the pictures', async () => {
  const text = Array.from({ length: 80 }, (_, at) => `<p id="p${at}">${'Rye needs time. '.repeat(12)}</p>`).join('');
  const first = await webView();
  await first.page.setContent(
    articlePage({ html: `<div style="height: 6000px"></div>${text}`, css: '', variables: {} }),
  );
  await first.listen();
  await first.page.evaluate(articleScript(0));
  await expect.poll(first.events).toHaveLength(2);
  await first.page.evaluate('p20.scrollIntoView({ block: "center" })');
  await expect.poll(first.events).toHaveLength(3);

  const second = await first.phone.context.newPage();
  await second.setViewportSize({ width: 900, height: 700 });
  await second.setContent(articlePage({ html: text, css: '', variables: {} }));
  await second.evaluate('window.ReactNativeWebView = { postMessage() {} }');
  await second.evaluate(articleScript((await first.events())[2].position));
  await expect.poll(() => second.evaluate('scrollY')).toBeGreaterThan(0);
  expect(await second.evaluate('p20.getBoundingClientRect().top / innerHeight')).toSatisfy((at) => at > 0 && at < 1);
});

it('finds across tags, case and accents, leaves the text as it was, and lists the headings', async () => {
  const { page, listen, ask } = await webView();
  const html = `<h2>Crème</h2><p>CRÈME <b>brû</b>lée</p>${'<p>Rye</p>'.repeat(600)}<h4>End</h4><p>creme\n brulee</p>`;
  await page.setContent(articlePage({ html, css: '', variables: {} }));
  await listen();
  await page.evaluate(articleScript(0));
  const find = (text, step = 0) => ask({ type: 'find', text, step });
  expect(await find('creme brulee')).toMatchObject({ count: 2, current: 1, more: false });
  expect(await page.locator('mark.current').allTextContents()).toEqual(['CRÈME ', 'brû', 'lée']);
  expect(await find('creme brulee', -1)).toMatchObject({ current: 2 });
  await expect.poll(() => page.evaluate('scrollY')).toBeGreaterThan(1000);
  expect(await find('rye')).toMatchObject({ count: 500, more: true });
  expect(await find('')).toMatchObject({ count: 0 });
  expect(await page.evaluate('document.body.innerHTML')).toBe(html);
  expect((await ask({ type: 'listContents' })).headings).toEqual([
    { title: 'Crème', depth: 0 },
    { title: 'End', depth: 1 },
  ]);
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
