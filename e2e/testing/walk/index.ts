import { expect } from 'vitest';
import { openPhone } from '..';
import { strayRequests } from '../checks/strays';
import { rescaleFonts, scaleFonts } from '../fontScale';
import type { Language } from '../language';
import { VIEWPORTS, type Phone } from '../phone';
import { switchTheme } from '../theme';
import type { Stretch } from './stretches';
import { usersWords } from './usersWords';
import { createWalker, rest } from './walker';

export { STRETCHES } from './stretches';

/** For a test that walks a stretch. */
export const WALK_TIMEOUT = 300_000;
const STEP_TIMEOUT = 20_000;

export interface Stop {
  phone: Phone;
  usersWords: string[];
}

/** Returns the problems that it finds on the screen. */
type Inspect = (stop: Stop) => Promise<string[]>;

interface WalkOptions {
  language: Language;
  viewport?: { width: number; height: number };
  /** What to look for at each size of text. The steps are taken at the first. */
  inspections: { fontScale: number; inspect: Inspect }[];
}

/**
 * Fails with each problem that an inspection finds, at the first stop that has it, and with any request to a third party.
 * With SCREENSHOTS=1 it leaves pictures of every stop in e2e/output, in both themes.
 */
export async function walk(stretch: Stretch, { language, viewport = VIEWPORTS.phone, inspections }: WalkOptions) {
  const walkingScale = inspections[0].fontScale;
  const phone = await openPhone(
    { library: stretch.library, browser: { locale: language.locale, viewport } },
    async (context) => {
      await language.install?.(context);
      if (inspections.some(({ fontScale }) => fontScale !== 1)) await scaleFonts(context, walkingScale);
    },
  );

  let shownScale = walkingScale;
  async function showAt(fontScale: number) {
    if (fontScale === shownScale) return;
    await rescaleFonts(phone.page, (shownScale = fontScale));
    await rest(phone.page);
  }

  let count = 0;
  async function photograph(name: string) {
    const file = `${stretch.name}-${String(count).padStart(2, '0')}-${name.replace(/\W+/g, '-')}`;
    const folder = `${language.locale}-${viewport.width}`;
    if (shownScale !== 1) await phone.screenshot(`${folder}-large/${file}`);
    else for (let side = 0; side < 2; side++) await phone.screenshot(`${folder}-${await switchTheme(phone)}/${file}`);
  }

  const stop = { phone, usersWords: usersWords(phone) };
  const reported = new Set<string>();
  const walker = createWalker(phone, language, async (name) => {
    count++;
    for (const { fontScale, inspect } of inspections) {
      await showAt(fontScale);
      const problems = (await inspect(stop)).filter((problem) => !reported.has(problem));
      for (const problem of problems) reported.add(problem);
      expect.soft(problems, [`${name}, text at ${fontScale * 100}%`, ...problems].join('\n  ')).toHaveLength(0);
      if (process.env.SCREENSHOTS) await photograph(name);
    }
    await showAt(walkingScale);
  });

  if (!stretch.signedOut) await walker.signIn();
  phone.context.setDefaultTimeout(STEP_TIMEOUT);
  for (const leg of stretch.legs) await leg(walker);
  expect(strayRequests(phone)).toEqual([]);
}
