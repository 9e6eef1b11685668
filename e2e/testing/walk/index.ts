import { expect, test } from 'vitest';
import { openPhone } from '..';
import type { Library } from '../../../stand-in';
import { strayRequests } from '../checks/strays';
import { rescaleFonts, scaleFonts } from '../fontScale';
import { switchTheme } from '../theme';
import { PHONE, SMALL_PHONE, TABLET, type Pass, type View } from './passes';
import { usersWords } from './usersWords';
import { createWalker, rest, type Walker } from './walker';

export { TYPED } from './usersWords';
export type { Walker } from './walker';

const WALK_TIMEOUT = 300_000;
const STEP_TIMEOUT = 20_000;

/** The stretches in e2e/walks together go through every screen, sheet, dialog and main state. Each leg starts on the list. */
interface Stretch {
  name: string;
  legs: ((walker: Walker) => Promise<void>)[];
  /** In place of the sample library. */
  library?: Library;
  /** Starts on Connect instead. */
  signedOut?: boolean;
  /** A wide screen lays it out differently, with the Reader beside it. */
  twoPanes?: boolean;
}

/** Declares a stretch's tests, each with a phone and a server of its own. */
export function walk(stretch: Stretch) {
  // The others have nothing more to check on a tablet, but are worth a picture.
  const wide = stretch.twoPanes || process.env.SCREENSHOTS ? [TABLET] : [];
  for (const pass of [PHONE, SMALL_PHONE, ...wide])
    test(`${stretch.name}: ${pass.claim}`, { timeout: WALK_TIMEOUT }, () => walkOnce(stretch, pass));
}

/**
 * Fails with each problem that an inspection finds, at the first stop that has it, and with any request to a third party.
 * With SCREENSHOTS=1 it leaves pictures of every stop in e2e/output, in both themes.
 */
async function walkOnce(stretch: Stretch, { language, views }: Pass) {
  const [walking] = views;
  const phone = await openPhone({ library: stretch.library, browser: { viewport: walking.viewport } }, async (page) => {
    await language.install?.(page);
    if (views.some(({ fontScale }) => fontScale !== 1)) await scaleFonts(page, walking.fontScale);
  });

  let shown = walking;
  async function show(view: View) {
    if (view === shown) return;
    if (view.viewport !== shown.viewport) await phone.page.setViewportSize(view.viewport);
    if (view.fontScale !== shown.fontScale) await rescaleFonts(phone.page, view.fontScale);
    shown = view;
    await rest(phone.page);
  }

  let count = 0;
  async function photograph(name: string) {
    const file = `${stretch.name}-${String(count).padStart(2, '0')}-${name.replace(/\W+/g, '-')}`;
    const folder = `${language.locale}-${shown.viewport.width}`;
    if (shown.fontScale !== 1) await phone.screenshot(`${folder}-large/${file}`);
    else for (let side = 0; side < 2; side++) await phone.screenshot(`${folder}-${await switchTheme(phone)}/${file}`);
  }

  const stop = { phone, usersWords: usersWords(phone) };
  const reported = new Set<string>();
  const walker = createWalker(phone, language, async (name) => {
    count++;
    for (const view of views) {
      await show(view);
      const problems = (await view.inspect(stop)).filter((problem) => !reported.has(problem));
      for (const problem of problems) reported.add(problem);
      expect.soft(problems, [`${name}, text at ${view.fontScale * 100}%`, ...problems].join('\n  ')).toHaveLength(0);
      if (process.env.SCREENSHOTS) await photograph(name);
    }
    await show(walking);
  });

  if (!stretch.signedOut) await walker.signIn();
  phone.context.setDefaultTimeout(STEP_TIMEOUT);
  for (const leg of stretch.legs) await leg(walker);
  expect(strayRequests(phone)).toEqual([]);
}
