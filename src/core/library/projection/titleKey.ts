import { fold } from '@/core/text/fold';

const TITLE_KEY_LENGTH = 32;

/** Sorts by the first letter or digit, as an index in a book does. */
export const titleKey = (title: string): string =>
  fold(title.replace(/^[\s!-/:-@[-`{-~«»“”„‘’¿¡]+/, '').slice(0, TITLE_KEY_LENGTH)).replace(/[\ud800-\udbff]$/, '');
