import { expect, test } from 'vitest';
import { openPhone, VIEWPORTS } from './testing';
import { clipped } from './testing/checks/clipping';
import { language } from './testing/language';
import { STRETCHES, walk, WALK_TIMEOUT } from './testing/walk';

test.for(STRETCHES)(
  '$name: nothing is clipped in German on a small phone, with text of twice the size or the usual one',
  { timeout: WALK_TIMEOUT },
  async (stretch) =>
    walk(stretch, {
      language: await language('de'),
      viewport: VIEWPORTS.smallPhone,
      inspections: [
        // Here a long German word is wider than the screen.
        { fontScale: 2, inspect: (stop) => clipped(stop, { fontScale: 2, wholeWords: false }) },
        { fontScale: 1, inspect: clipped },
      ],
    }),
);

test.for([
  ['white-space: nowrap; overflow: hidden; width: 30px', 'is cut short'],
  ['position: relative; top: 30px', 'spills out of its box'],
  ['width: 40px', 'breaks within "Connect"'],
  ['font-size: 11px', 'is too small'],
])('text with the style "%s" is found', async ([style, fault]) => {
  const phone = await openPhone();
  await phone
    .button('Connect')
    .getByText('Connect')
    .evaluate((text, css) => void (text.style.cssText = css), style);
  expect(await clipped({ phone, usersWords: [] })).toEqual([`"Connect" ${fault}`]);
});
