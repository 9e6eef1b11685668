import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parseHTML } from 'linkedom';
import { describe, expect, it } from 'vitest';
import { extractArticle } from './extract';
import { sanitise } from './sanitise';
import { page, prose } from './testing/shelf';
import { textOf } from './text';
import { isWall } from './walls';

const SAMPLES = new URL('../../../../shared/inputs/articles/', import.meta.url);
const url = 'http://fakehost/test/page.html';

/** Read with a DOM, not with the code under test. Chinese and Japanese count by the character. */
function wordCounts(html) {
  const text = parseHTML(`<html><body>${html.replace(/</g, ' <')}</body></html>`).document.body.textContent;
  const counts = new Map();
  for (const [word] of text.matchAll(/[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}]|[\p{sc=Latin}\p{N}]+/gu)) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}
const total = (counts) => [...counts.values()].reduce((sum, count) => sum + count, 0);
const beyond = (these, those) => total(new Map([...these].map(([w, n]) => [w, Math.max(0, n - (those.get(w) ?? 0))])));

describe('public sample pages', () => {
  if (!existsSync(SAMPLES)) return void it.skip('need ../shared/inputs/articles, which is absent');
  const names = readdirSync(SAMPLES).filter((name) => !name.includes('.'));

  it.each(names)('%s gives its title, nearly all of its words and few others', (name) => {
    const read = (file) => readFileSync(new URL(`${name}/${file}`, SAMPLES), 'utf8');
    const { body } = extractArticle({ url, html: read('source.html') });
    const expected = wordCounts(read('expected.html'));
    const shown = wordCounts(sanitise(body.html, url, () => undefined));

    expect(body.title).toBe(JSON.parse(read('expected-metadata.json')).title.replace(/\s+/g, ' '));
    expect(beyond(expected, shown) / total(expected)).toBeLessThanOrEqual(0.05);
    expect(beyond(shown, expected) / total(expected)).toBeLessThanOrEqual(0.1);
    expect(isWall(textOf(body.html), { url, title: '' })).toBe(false);
  });
});

it.each([
  ['no html, head or body tag', `<!doctype html><title>Rye bread</title><h1>Rye</h1>${prose('rye')}`],
  ['no body tag', `<html><head><title>Rye bread</title></head>${prose('rye')}</html>`],
  ['upper-case tags', `<HTML><HEAD><TITLE>Rye bread</TITLE></HEAD><BODY>${prose('rye')}</BODY></HTML>`],
  ['paragraphs left open', page('Rye bread', prose('rye').replaceAll('</p>', ''))],
])('reads a page with %s', (_, html) => {
  const { body } = extractArticle({ url, html });
  expect(body.title).toBe('Rye bread');
  expect(body.html).toContain('rye5x24');
});

it('resolves links and pictures against the base that the page names', () => {
  const html = page('T', `${prose('a')}<p><a href="b.html">next</a><img src="c.png"></p>`);
  const { body } = extractArticle({ url, html: html.replace('<head>', '<head><base href="/other/">') });
  expect(body.html).toContain('href="http://fakehost/other/b.html"');
  expect(body.html).toContain('src="http://fakehost/other/c.png"');
});

it.each([
  ['noArticle', ''],
  ['noArticle', '<html><body><div id="app"></div><script>render()</script></body></html>'],
  ['loginWall', page('Welcome', `${prose('signin', 1)}<form><input type="password"></form>`)],
  ['errorPage', page('404 Not Found', prose('sorry', 1))],
  ['tooLarge', page('Deep', '<div>'.repeat(5000) + prose('a'))],
  ['tooLarge', page('Wide', '<br>'.repeat(70_000))],
])('refuses a page as %s', (problem, html) => {
  expect(extractArticle({ url, html })).toEqual({ ok: false, problem });
});

it('keeps a real article that has a login form beside it, or "404" in its title', () => {
  expect(extractArticle({ url, html: page('On the 404', `${prose('a', 8)}<input type="password">`) }).ok).toBe(true);
});
