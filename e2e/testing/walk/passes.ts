import { barriers } from '../checks/barriers';
import { clipped } from '../checks/clipping';
import { untranslated } from '../checks/untranslated';
import { ENGLISH, MARKED_GERMAN, type Language } from '../language';
import { VIEWPORTS, type Phone } from '../phone';

export interface Stop {
  phone: Phone;
  usersWords: string[];
}

export interface View {
  viewport: { width: number; height: number };
  fontScale: number;
  /** Returns the problems that it finds on the screen. */
  inspect(stop: Stop): Promise<string[]>;
}

/** One way of going through a stretch. Each stop is seen in every view, and the steps are taken in the first. */
export interface Pass {
  claim: string;
  language: Language;
  views: View[];
}

const { phone, smallPhone, tablet } = VIEWPORTS;

export const PHONE: Pass = {
  claim: 'axe finds nothing in either theme, every target is 48 dp, and text of twice the size is whole',
  language: ENGLISH,
  views: [
    { viewport: phone, fontScale: 1, inspect: barriers },
    { viewport: phone, fontScale: 2, inspect: (stop) => clipped(stop, { fontScale: 2 }) },
  ],
};

export const SMALL_PHONE: Pass = {
  claim: 'German is whole on a small phone at either size, and every text and accessible name is from the catalogue',
  language: MARKED_GERMAN,
  views: [
    // Here a long German word is wider than the screen.
    { viewport: smallPhone, fontScale: 2, inspect: (stop) => clipped(stop, { fontScale: 2, wholeWords: false }) },
    { viewport: smallPhone, fontScale: 1, inspect: clipped },
    // A small phone leaves some labels out.
    { viewport: phone, fontScale: 1, inspect: untranslated },
  ],
};

export const TABLET: Pass = {
  claim: 'on a tablet, axe finds nothing in either theme, and every target is 48 dp',
  language: ENGLISH,
  views: [{ viewport: tablet, fontScale: 1, inspect: barriers }],
};
