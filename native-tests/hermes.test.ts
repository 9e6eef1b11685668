import { expect, test } from 'vitest';
import { run } from './testing/coreSample';
import { canRunHermes, runOnHermes } from './testing/hermes';

const NO_HERMES = 'npm has no Hermes for this processor';

test('the core handles links, merges and replies on Hermes as it does on Node', async ({ skip }) => {
  skip(!canRunHermes, NO_HERMES);
  const onHermes = await runOnHermes('native-tests/testing/coreSample.ts');
  expect(onHermes).toEqual(JSON.parse(JSON.stringify(await run())));
  expect(onHermes).toMatchObject({
    duplicateKey: expect.stringContaining('xn--r8jz45g.jp'),
    title: '日本 & x',
    imported: [{ links: [{ title: 'A & B' }] }, { links: [{ title: 'Grüße' }] }],
    merged: { content: { title: 'New', tags: ['neu', 'bread'] } },
    page: { bookmarks: [{ id: 42, title: 'Grüße 🔖' }], unreadable: [{ id: 7 }] },
    authorization: `Basic ${Buffer.from('jörg:日本').toString('base64')}`,
  });
}, 180_000);

test('the app’s plural rules work without Intl.Locale', async ({ skip }) => {
  skip(!canRunHermes, NO_HERMES);
  expect(await runOnHermes('native-tests/testing/pluralSample.ts')).toEqual([
    'other,one,other',
    'other,one,other',
    'one,one,other',
    'other,one,other',
  ]);
});

test('a built-in that Hermes lacks fails here', async ({ skip }) => {
  skip(!canRunHermes, NO_HERMES);
  expect(await runOnHermes('native-tests/testing/missingBuiltIn.ts')).toMatch(/TypeError: undefined is not a function/);
});
