import { expect, test } from 'vitest';
import { siteOf } from './duplicateKey';

test.each(['bücher.example', 'пример.рф', '例え.jp', 'ελλάδα.gr', 'xn--a.example'])(
  'the site %s reads as it is written',
  (host) => {
    expect(siteOf(`https://www.${host}/a`)).toBe(host);
  },
);

test.each([
  ['p\u0430ypal.com', 'xn--pypal-4ve.com'],
  ['\u0441\u043e\u0441\u043e.com', 'xn--n1aahb.com'],
])('%s could pass for another site, and stays in punycode', (host, shown) => {
  expect(siteOf(`https://${host}/`)).toBe(shown);
});
