import fc from 'fast-check';
import { createRequire } from 'node:module';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { duplicateKey, siteOf } from './duplicateKey';
import { parseLink } from './link';
import { readHead } from '@/core/pages/readHead';
import { parseServerAddress } from './serverAddress';
import { MAX_SHARED_TEXT, readShare } from './sharedText';
import { parseTag } from '@/core/bookmark/tags';
import { byteLength, parseText, shortenToBytes } from '@/core/text/text';
import { removeTracking } from './tracking';

const require = createRequire(import.meta.url);
const phoneUrl = createRequire(require.resolve('expo/package.json'))('whatwg-url-minimum').URL;

const PIECES = [
  ...['http://', 'https://', 'example.org', 'www.', ':443', ':80', ':8080', '[::1]', '0x7f.1', 'xn--', '/index.php'],
  ...['%2e', '%c3%a4', 'utm_source=x', '..', '\ud83d', '<title>', '</title>', '<svg>', '&amp;'],
  ...'/?#&=.:@%^|\\\'"`()[]{}<>,;!*_-aZ1 \n\t\0ü。漢🍞\u200b',
];
const anyText = fc.array(fc.constantFrom(...PIECES), { maxLength: 14, size: 'max' }).map((pieces) => pieces.join(''));
const anyLink = fc.oneof(
  anyText,
  anyText.map((tail) => `https://example.org${tail}`),
  anyText.map((tail) => `http://example.org/${tail}`),
);
const always = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 41, numRuns: 1500 });

describe.each([
  ['Node', URL],
  ['Expo', phoneUrl],
])('with the URL of %s', (_, parser) => {
  beforeAll(() => void vi.stubGlobal('URL', parser));
  afterAll(() => void vi.unstubAllGlobals());

  test('international hosts become punycode', () => {
    expect(parseLink('BÜcher.example').value).toBe('https://xn--bcher-kva.example/');
  });

  test.each([parseLink, parseServerAddress])('what %o accepts is a web address that it leaves alone', (parse) => {
    always(anyLink, (typed) => {
      const result = parse(typed);
      if (!result.ok) return;
      expect(result.value).toMatch(/^https?:\/\/[!-~]+$/);
      expect(parse(result.value)).toEqual(result);
    });
  });

  test('the quick way to a key and a site agrees with parsing', () => {
    // A capital in the scheme forces the slow way.
    always(anyLink, (url) => {
      const parsed = url.replace(/^http/, 'Http');
      if (!parser.canParse(url) || !/^https?:\/\//.test(url)) return void duplicateKey(url + siteOf(url));
      expect([duplicateKey(url), siteOf(url)]).toEqual([duplicateKey(parsed), siteOf(parsed)]);
    });
  });

  test('every shared link and title can be saved', () => {
    always(fc.record({ text: anyLink, subject: anyText }), (shared) => {
      const share = readShare(shared);
      for (const { url, title } of share.ok ? [share.first, ...share.others] : []) {
        expect(parseLink(url)).toEqual({ ok: true, value: url });
        expect(parseText(title).ok).toBe(true);
      }
    });
  });
});

test('removing tracking undoes adding it', () => {
  always(fc.tuple(fc.webQueryParameters(), fc.webFragments()), ([query, fragment]) => {
    const link = (added) => `https://example.org/?a=1${added}&${query}#${fragment}`;
    expect(removeTracking(link('&utm_term=x')).url).toBe(link(''));
  });
});

test('shortened text fits and can be stored', () => {
  always(fc.tuple(anyText, fc.nat(40)), ([text, bytes]) => {
    const short = shortenToBytes(text, bytes);
    expect(byteLength(short)).toBeLessThanOrEqual(bytes);
    expect(parseText(short).ok).toBe(true);
  });
});

// Quadratic work on any of these takes minutes, and the runner stops the test.
test.each([...PIECES, 'http://a ', 'http://a。', 'http://(', 'a.', '[a', '<a>', '</a>'])(
  '%j repeated to the limit is survived',
  (piece) => {
    const run = piece.repeat(Math.floor((MAX_SHARED_TEXT - 100) / piece.length));
    for (const text of [`${run}x`, `see https://example.org/${run} x`, `${run} x https://example.org/`]) {
      expect(readShare({ text }).problem).not.toBe('tooLong');
      for (const parse of [
        parseLink,
        parseServerAddress,
        parseTag,
        parseText,
        duplicateKey,
        siteOf,
        (html) => readHead(html, 'https://example.org/'),
      ]) {
        expect(() => [parse(text), parse(text.slice(0, 4090))]).not.toThrow();
      }
    }
  },
);
