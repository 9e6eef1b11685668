import { expect, test } from 'vitest';
import { openPhone } from '..';
import { MARKED_GERMAN } from '../language';
import { axeViolations } from './axe';
import { COLOUR_RULES } from './barriers';
import { clipped } from './clipping';
import { smallTargets } from './targets';
import { untranslated } from './untranslated';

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

test('a text or name that bypasses the catalogue is found, also beside one that does not', async () => {
  const { install, say } = MARKED_GERMAN;
  const phone = await openPhone({}, install);
  await phone.page.getByText(say('Connect'), { exact: true }).evaluate((text) => {
    text.append(' now');
    text.closest('button').ariaLabel = 'Go';
  });
  expect(await untranslated({ phone, usersWords: ['Tassel'] })).toEqual(['Go', `${say('Connect')} now`]);
});
