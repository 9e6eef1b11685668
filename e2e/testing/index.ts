import type { Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import type { Phone, PhoneOptions } from './phone';
import { startProfile, type Profile } from './profile';

export { expectAccessible } from './checks/axe';
export { EMPTY_LIBRARY, VIEWPORTS, type Phone } from './phone';

/** They last from one file to the next, and end with the worker. One that could not be wiped does not come back. */
const idle: Profile[] = [];

/** The app as freshly installed. It closes with the test, which fails if a page threw, and leaves a picture if it fails. */
export async function openPhone(options?: PhoneOptions, prepare?: (page: Page) => Promise<unknown>): Promise<Phone> {
  const profile = idle.pop() ?? (await startProfile());
  const phone = await profile.createPhone(options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail')
      await phone.screenshot(`failed-${task.name.replace(/\W+/g, '-')}`).catch(() => {});
    await phone.close();
    idle.push(profile);
    expect(phone.errors).toEqual([]);
  });
  await prepare?.(phone.page);
  await phone.page.goto('/');
  return phone;
}

export async function connectedPhone(options?: PhoneOptions): Promise<Phone> {
  const phone = await openPhone(options);
  await phone.connect();
  return phone;
}
