import type axeCore from 'axe-core';
import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import type { Phone } from '../phone';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** The toasts' see-through layer spans the screen, and axe does not judge the contrast of text that lies under anything. */
const SHRINK_TOAST_LAYER = `
  :has(> [role=status]:only-child) { top: auto !important }
  :has(> [role=status]:only-child:empty) { display: none !important }`;

/** Of the app itself, by every rule unless some are named. A page in the Reader is not ours to mend. */
export async function axeViolations({ page }: Phone, runOnly?: string[]): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(AXE);
  return page.evaluate(
    async ({ textContent, runOnly }) => {
      const style = document.head.appendChild(Object.assign(document.createElement('style'), { textContent }));
      const { axe } = window as unknown as { axe: typeof axeCore };
      const { violations } = await axe.run({
        iframes: false,
        selectors: false,
        resultTypes: ['violations'],
        ...(runOnly && { runOnly }),
      });
      style.remove();
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    },
    { textContent: SHRINK_TOAST_LAYER, runOnly },
  );
}

export async function expectAccessible(phone: Phone) {
  expect(await axeViolations(phone)).toEqual([]);
}
