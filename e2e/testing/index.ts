import axeCore from 'axe-core';
import type { Browser, BrowserContext } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { launchChromium } from './browser';
import { createPhone, type Phone, type PhoneOptions } from './phone';

export { EMPTY_LIBRARY, VIEWPORTS, type Phone } from './phone';

let chromium: Promise<Browser> | undefined;
afterAll(async () => (await chromium)?.close());

/** The app as freshly installed. It closes with the test, which fails if a page threw, and leaves a picture if it fails. */
export async function openPhone(
  options?: PhoneOptions,
  prepare?: (context: BrowserContext) => Promise<unknown>,
): Promise<Phone> {
  const phone = await createPhone(await (chromium ??= launchChromium()), options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail')
      await phone.screenshot(`failed-${task.name.replace(/\W+/g, '-')}`).catch(() => {});
    await phone.close();
    expect(phone.errors).toEqual([]);
  });
  await prepare?.(phone.context);
  await phone.page.goto('/');
  return phone;
}

export async function connectedPhone(options?: PhoneOptions): Promise<Phone> {
  const phone = await openPhone(options);
  await phone.connect();
  return phone;
}

/** The toasts' see-through layer spans the screen, and axe does not judge the contrast of text that lies under anything. */
const SHRINK_TOAST_LAYER = `
  :has(> [role=status]:only-child) { top: auto !important }
  :has(> [role=status]:only-child:empty) { display: none !important }`;

/** A button's colour fades when the theme changes. */
const END_FADES = '* { transition: none !important }';

/** Of the app itself, by every rule unless some are named. A page in the Reader is not ours to mend. */
export async function axeViolations({ page }: Phone, runOnly?: string[]): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axeCore.source);
  return page.evaluate(
    async ({ textContent, runOnly }) => {
      const style = document.head.appendChild(Object.assign(document.createElement('style'), { textContent }));
      const { axe } = window as unknown as { axe: typeof axeCore };
      const { violations } = await axe.run({
        iframes: false,
        resultTypes: ['violations'],
        ...(runOnly && { runOnly }),
      });
      style.remove();
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    },
    { textContent: SHRINK_TOAST_LAYER + END_FADES, runOnly },
  );
}

export async function expectAccessible(phone: Phone) {
  expect(await axeViolations(phone)).toEqual([]);
}
