import { afterEach, describe, expect, test, vi } from 'vitest';
import { duplicateKey, siteOf } from './duplicateKey';
import { removeTracking } from './tracking';

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['https://Example.org/a/', 'https://example.org/a'],
  ['https://example.org', 'https://example.org/'],
  ['https://example.org:443/a', 'https://example.org/a'],
  ['https://bücher.example/a', 'https://xn--bcher-kva.example/a'],
  ['https://example.org/käse', 'https://example.org/k%c3%a4se'],
  ['https://example.org/a^b|c', 'https://example.org/a%5Eb%7Cc'],
  ['https://example.org/a/?x=1#top', 'https://example.org/a?x=1#top'],
  ['https://example.org/a?#', 'https://example.org/a'],
  ['https://example.org/x/../a', 'https://example.org/a'],
  ['https://example.org/a/?utm_source=mail&x=1&fbclid=2', 'https://example.org/a?x=1'],
])('%s and %s are one bookmark', (one, other) => {
  expect(duplicateKey(one)).toBe(duplicateKey(other));
});

test.each([
  ['https://example.org/A', 'https://example.org/a'],
  ['https://example.org/#/one', 'https://example.org/#/two'],
  ['https://example.org/#/one/', 'https://example.org/#/one'],
  ['https://example.org/a?next=/', 'https://example.org/a?next='],
  ['https://example.org/item,101.html', 'https://example.org/item,102.html'],
  ['https://example.org/a%2Fb', 'https://example.org/a/b'],
  ['http://example.org/a', 'https://example.org/a'],
  ['javascript:go(1)', 'javascript:go(2)'],
])('%s and %s are two bookmarks', (one, other) => {
  expect(duplicateKey(one)).not.toBe(duplicateKey(other));
});

test.each([
  ['https://www.Example.org:8443/a', 'example.org'],
  ['https://me:pw@example.org/@you', 'example.org'],
  ['https://example.org/@you', 'example.org'],
  ['https://www.example/', 'www.example'],
  ['http://[2001:db8::5]:8080/', '[2001:db8::5]'],
  ['javascript:void(0)', ''],
  ['', ''],
])('the site of %j is %j', (url, site) => expect(siteOf(url)).toBe(site));

test('a link as the server stores it is never parsed', () => {
  const parser = vi.fn();
  vi.stubGlobal('URL', parser);
  const url = 'https://www.example.org:8443/k%C3%A4se_(1)/?x[]=1&utm_source=a#top';
  expect([duplicateKey(url), siteOf(url)]).toEqual([
    'https://www.example.org:8443/k%C3%A4se_(1)?x[]=1#top',
    'example.org',
  ]);
  expect(parser).not.toHaveBeenCalled();
});

describe('tracking parameters', () => {
  test.each([
    ['https://example.org/a?utm_source=x&UTM_Medium=y', 'https://example.org/a', ['utm_source', 'UTM_Medium']],
    ['https://example.org/?q=a+b%20c&gclid=1&flag&&z=%7e#x', 'https://example.org/?q=a+b%20c&flag&&z=%7e#x', ['gclid']],
    ['https://example.org/?fbclid=1&fbclid=2#?utm_source=x', 'https://example.org/#?utm_source=x', ['fbclid']],
    ['https://youtu.be/abc?si=1&t=30', 'https://youtu.be/abc?t=30', ['si']],
  ])('%s becomes %s', (link, url, removed) => expect(removeTracking(link)).toEqual({ url, removed }));

  test.each([
    'https://example.org/?si=1&ref=main&source=rss',
    'https://example.org/?q=utm_source&not_gclid=1&_gallery=2',
    'https://example.org/#/page?utm_source=x',
    'https://example.org/a?',
  ])('%s stays as it is', (url) => expect(removeTracking(url)).toEqual({ url, removed: [] }));
});
