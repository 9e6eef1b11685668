import { expect, test } from 'vitest';
import { openPhone, VIEWPORTS } from './testing';
import { clipped } from './testing/checks/clipping';
import { language } from './testing/language';
import { walk, WALK_TIMEOUT } from './testing/walk';

const { phone, smallPhone } = VIEWPORTS;

test.for([
  // Here a long German word is wider than the screen.
  { locale: 'de', fontScale: 2, viewport: smallPhone, wholeWords: false },
  { locale: 'en', fontScale: 2, viewport: phone, wholeWords: true },
  { locale: 'de', fontScale: 1, viewport: smallPhone, wholeWords: true },
])(
  'nothing is clipped in $locale at $fontScale times the text size, $viewport.width dp wide',
  { timeout: WALK_TIMEOUT },
  async ({ locale, ...screen }) => {
    const problems = await walk({ language: await language(locale), ...screen }, (stop) => clipped(stop, screen));
    expect(problems).toEqual([]);
  },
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
