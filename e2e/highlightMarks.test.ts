import { expect, it } from 'vitest';
import { articlePage } from '@/device/webView/articlePage';
import { commandScript, startScript } from '@/device/webView/scripts';
import { bundleSandbox } from '../scripts/buildSandbox.cjs';
import { openPhone } from './testing';
import { selectText } from './testing/highlights';

const program = bundleSandbox('device/webView/article/inWebView');

/** A tab plays the phone's article view: the same document, and the same scripts injected from outside. */
async function articleView() {
  const phone = await openPhone();
  const page = await phone.context.newPage();
  const events = async (type) => (await page.evaluate('posted')).filter((event) => event.type === type);
  return {
    phone,
    page,
    events,
    async load(html: string) {
      await page.goto('about:blank');
      await page.setContent(articlePage({ html, css: '', variables: {} }));
      await page.evaluate('posted = []; ReactNativeWebView = { postMessage: (m) => posted.push(JSON.parse(m)) }');
      await page.evaluate(startScript(program, { position: 0, target: '' }));
    },
    async select(from: string, to?: string) {
      const { length } = await events('selection');
      await selectText(page.locator('body'), from, to);
      await expect.poll(() => events('selection')).toHaveLength(length + 1);
      return (await events('selection')).at(-1).quote;
    },
    /** Resolves to the text that each one's marks hold. */
    async paint(...quotes) {
      const highlights = quotes.map((quote, id) => ({
        id: `${id}`,
        quote: { before: '', after: '', at: 0, ...quote },
      }));
      await page.evaluate(commandScript({ type: 'highlight', highlights }));
      return Promise.all(
        quotes.map(async (_, id) => (await page.locator(`[data-id="${id}"]`).allTextContents()).join('')),
      );
    },
  };
}

it('reads a selection as it shows, and finds it again in a copy that has changed', async () => {
  const { page, load, select, paint, events } = await articleView();
  const long = 'The starter needs a week of daily feeding before it can lift a loaf of any weight at all';
  await load(`<p>Rye: add salt.</p><p>Spelt: add salt. Then
    <em>wait</em>.</p><p>Bake<br>well</p><pre>if (hot)\n  cool();</pre><p>It’s “done”, you’ll see. ${long}.</p><p>Gone</p>`);
  const quotes = [
    await select('Then', 'cool();'),
    await select('It’s', 'see.'),
    await select(long),
    await select('Gone'),
  ];
  expect(quotes[0].text).toBe('Then wait.\nBake\nwell\nif (hot)\n  cool();');
  const second = { ...(await select('add salt. Then')), text: 'add salt.', after: 'Then wait' };

  const edited = long.replace('daily feeding', 'feeding, twice a day,');
  await load(`<p>New: add salt.</p><p>Rye: add salt.</p><p id="spelt">Spelt: <b>add</b> salt. Then wait.</p> <p>Bake well</p>
    <pre>if (hot) cool();</pre><p>It's "done", you'll see. ${edited}.</p>`);
  const before = await page.locator('body').textContent();
  const painted = await paint(...quotes, second);
  expect(painted.map((text) => text.replace(/\s+/g, ' '))).toEqual([
    'Then wait. Bake well if (hot) cool();',
    `It's "done", you'll see`,
    edited,
    '',
    'add salt.',
  ]);
  expect([await page.locator('#spelt [data-id="4"]').count(), await events('highlighted')]).toEqual([
    2,
    [{ type: 'highlighted', missing: ['3'] }],
  ]);
  await paint();
  expect([await page.locator('mark').count(), await page.locator('body').textContent()]).toEqual([0, before]);
});

it('says when a selection is where the buttons would cover it, also after scrolling', async () => {
  const { page, load, select, events } = await articleView();
  await load('<div style="height: 780px"></div><p>Low down</p><div style="height: 2000px"></div>');
  await select('Low down');
  await page.evaluate('scrollTo(0, 400)');
  await expect.poll(async () => (await events('selection')).map(({ isLow }) => isLow)).toEqual([true, false]);
});

it('reports a tap on the inner of two highlights, and leaves a link in one a link', async () => {
  const { page, load, paint, events } = await articleView();
  await load('<p>Flour, water and <a href="https://salt.example/">salt</a> make bread</p>');
  await paint({ text: 'water' }, { text: 'Flour, water and salt' });
  await page.getByText('water', { exact: true }).tap();
  await page.getByText('salt', { exact: true }).tap();
  await expect.poll(() => events('link')).toHaveLength(1);
  expect(await events('highlightTapped')).toEqual([{ type: 'highlightTapped', id: '0' }]);
});

it('highlights text that reads like markup without running or fetching anything', async () => {
  const { phone, page, load, select, paint } = await articleView();
  const fetched = [];
  await page.route('**/*', (route) => (fetched.push(route.request().url()), route.abort()));
  const picture = `<img src="${phone.origin}/pages/loaf.svg" onerror="window.ran = true">`;
  const text = `${picture}</script>'); window.ran = true; //\u2028\`\${window.ran = true}\``;
  // The page's own picture and handler stay blocked when marks are put around them.
  await load(`<p onclick="window.ran = true">Start ${picture} ${text.replaceAll('<', '&lt;')} end</p>`);
  const [painted] = await paint(await select('Start', ' end'));
  await page.evaluate(commandScript({ type: 'clearSelection' }));
  await page.locator('mark').first().tap();
  expect(painted).toContain(text);
  expect([await page.evaluate('window.ran'), fetched, await page.locator('img').count()]).toEqual([undefined, [], 1]);
});
