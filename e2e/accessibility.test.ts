import { expect, test } from 'vitest';
import { axeViolations, openPhone, VIEWPORTS } from './testing';
import { smallTargets } from './testing/checks/targets';
import { language } from './testing/language';
import { TWO_PANE_LEGS, walk, WALK_TIMEOUT } from './testing/walk';

/** The themes differ in nothing but their colours. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

test.for([{ device: 'phone' }, { device: 'tablet', viewport: VIEWPORTS.tablet, legs: TWO_PANE_LEGS }])(
  'on a $device, axe finds nothing in either theme, and every target is 48 dp',
  { timeout: WALK_TIMEOUT },
  async (options) => {
    const problems = await walk({ language: await language('en'), ...options }, async ({ phone }) => {
      const found = await smallTargets(phone);
      for (const colorScheme of ['dark', 'light'] as const) {
        const before = await phone.page.evaluate(() => document.body.style.background);
        await phone.page.emulateMedia({ colorScheme });
        await phone.page.waitForFunction((old) => document.body.style.background !== old, before);
        const rules = colorScheme === 'dark' ? COLOUR_RULES : undefined;
        found.push(...(await axeViolations(phone, rules)).map((violation) => `(${colorScheme}) ${violation}`));
      }
      return found;
    });
    expect(problems).toEqual([]);
  },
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
