import { test } from 'vitest';
import { connectedPhone, EMPTY_LIBRARY, expectAccessible } from './testing';
import { openFromSettings } from './testing/steps';

test.for(['light', 'dark'] as const)('Settings leads to each project’s licence, in %s', async (colorScheme) => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY, browser: { colorScheme } });
  await openFromSettings(phone, 'Open-source licences');
  await phone.see('@babel/runtime');
  await expectAccessible(phone);
  await phone.screenshot(`licences-${colorScheme}`);

  await phone.button('@babel/runtime').click();

  await phone.see('Permission is hereby granted');
  await expectAccessible(phone);
  await phone.screenshot(`licence-${colorScheme}`);
});
