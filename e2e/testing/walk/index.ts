import { openPhone } from '..';
import { scaleFonts } from '../fontScale';
import type { Language } from '../language';
import { VIEWPORTS, type Phone } from '../phone';
import { connect, lock, signOut } from './account';
import { explore, organise } from './browse';
import { highlight } from './highlights';
import { share, tidy } from './filing';
import { browse, read, select } from './list';
import { settings, transfer } from './settings';
import { readOnly, save, syncTrouble } from './editing';
import { cannotOpen, changeAccount, massChanges } from './rare';
import { usersWords } from './usersWords';
import { createWalker } from './walker';

/** For a test that takes the walk. */
export const WALK_TIMEOUT = 600_000;

const EVERY_LEG = [
  ...[
    connect,
    browse,
    select,
    read,
    highlight,
    explore,
    tidy,
    share,
    save,
    readOnly,
    syncTrouble,
    organise,
    settings,
    transfer,
    lock,
    signOut,
  ],
  ...[massChanges, changeAccount, cannotOpen],
];

/** What a wide screen lays out differently: the list with the Reader beside it. */
export const TWO_PANE_LEGS = [connect, select, read, explore];

export interface Stop {
  name: string;
  phone: Phone;
  usersWords: string[];
}

interface WalkOptions {
  language: Language;
  viewport?: { width: number; height: number };
  fontScale?: number;
  legs?: typeof EVERY_LEG;
}

/**
 * Goes through every screen, sheet, dialog and main state, and returns each problem that `inspect` finds, with the first
 * stop that had it. With SCREENSHOTS=1 it leaves a picture of every stop in e2e/output.
 */
export async function walk(
  { language, viewport = VIEWPORTS.phone, fontScale = 1, legs = EVERY_LEG }: WalkOptions,
  inspect: (stop: Stop) => Promise<string[]>,
): Promise<string[]> {
  const phone = await openPhone({ browser: { locale: language.locale, viewport } });
  await language.install?.(phone.context);
  if (fontScale !== 1) await scaleFonts(phone.context, fontScale);
  await phone.page.reload();

  const words = usersWords(phone);
  const firstSeenAt = new Map<string, string>();
  let count = 0;
  const walker = createWalker(phone, language, async (name) => {
    const folder = `${language.locale}-${viewport.width}-${fontScale}`;
    if (process.env.SCREENSHOTS)
      await phone.screenshot(`${folder}/${String(++count).padStart(2, '0')}-${name.replace(/\W+/g, '-')}`);
    for (const problem of await inspect({ name, phone, usersWords: words }))
      if (!firstSeenAt.has(problem)) firstSeenAt.set(problem, name);
  });
  for (const leg of legs) await leg(walker);
  return [...firstSeenAt].map(([problem, name]) => `${name}: ${problem}`);
}
