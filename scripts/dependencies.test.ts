import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import manifest from '../package.json';
import { collectNotices, NOTICES } from './dependencies.mjs';

const { packages, texts } = collectNotices();
const textOf = (name) => texts[packages.find((notice) => notice.name === name).text];

test('the notices in the app are current; if not, run `npm run notices`', () => {
  expect(JSON.parse(readFileSync(NOTICES, 'utf8'))).toEqual({ packages, texts });
});

test('they carry the licence’s own words, for indirect and native code too', () => {
  expect(packages[0].name).toBe(manifest.name);
  expect(textOf('scheduler')).toContain('Permission is hereby granted');
  expect(textOf('SQLCipher')).toMatch(/^Copyright .*ZETETIC[^*]*\*[^]*SUCH DAMAGE\.$/);
});

test('everything shipped is under a licence that an MIT app may carry', () => {
  const permissive = /^\(?(MIT|MIT-0|ISC|0BSD|BSD-[23]-Clause|Apache-2\.0|CC0-1\.0|Unlicense)( OR .*)?$/;
  expect(packages.filter(({ licence }) => !permissive.test(licence))).toEqual([]);
});
