import { expect, test } from 'vitest';
import { axeViolations, openPhone } from './testing';
import { barriers, COLOUR_RULES } from './testing/checks/barriers';
import { clipped } from './testing/checks/clipping';
import { smallTargets } from './testing/checks/targets';
import { language } from './testing/language';
import { STRETCHES, walk, WALK_TIMEOUT } from './testing/walk';

test.for(STRETCHES)(
  '$name: axe finds nothing in either theme, every target is 48 dp, and text of twice the size is whole',
  { timeout: WALK_TIMEOUT },
  async (stretch) =>
    walk(stretch, {
      language: await language('en'),
      inspections: [
        { fontScale: 1, inspect: barriers },
        { fontScale: 2, inspect: (stop) => clipped(stop, { fontScale: 2 }) },
      ],
    }),
);

test('a target that is too small, and a text that is too pale, are found', async () => {
  const phone = await openPhone();
  await phone.button('Connect').evaluate(({ style }) => void (style.cssText = 'height: 47px'));
  expect(await smallTargets(phone)).toEqual([expect.stringMatching(/^"Connect" is \d+ by 47$/)]);
  await phone
    .button('Connect')
    .getByText('Connect')
    .evaluate(({ style }) => void (style.color = '#5a7ca0'));
  expect(await axeViolations(phone, COLOUR_RULES)).toEqual([expect.stringMatching(/^color-contrast/)]);
});
