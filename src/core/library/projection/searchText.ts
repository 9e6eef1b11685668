import { siteOf } from '@/core/links/duplicateKey';
import { fold } from '@/core/text/fold';

const ESCAPED_BYTES = /(?:%[0-9a-f]{2})+/gi;

/** What search looks in: one folded field a line, so that no phrase matches across two. A tag follows its `#`. */
export function searchText(url: string, title: string, description: string, tags: string[]): string {
  const site = siteOf(url);
  const fields = [title, url, description, ...tags.map((tag) => `#${tag}`)];
  if (url.includes('%')) fields.push(decodeEscapes(url));
  if (!url.includes(site)) fields.push(site);
  return fold([...new Set(fields)].map((field) => field.replace(/\s{2,}|[^\S ]/g, ' ')).join('\n'));
}

/** With a space around each character, every one or two of them make a trigram: " a " and "a b". */
export const spacedOut = (text: string): string =>
  ` ${text.split('').join(' ')} `.replace(/([\ud800-\udbff]) (?=[\udc00-\udfff])/g, '$1');

export const decodeEscapes = (url: string): string => url.replace(ESCAPED_BYTES, unescaped);

function unescaped(bytes: string): string {
  try {
    return decodeURIComponent(bytes);
  } catch {
    return bytes;
  }
}

const TITLE_KEY_LENGTH = 32;

/** Sorts by the first letter or digit, as an index in a book does. */
export const titleKey = (title: string): string =>
  fold(title.replace(/^[\s!-/:-@[-`{-~«»“”„‘’¿¡]+/, '').slice(0, TITLE_KEY_LENGTH)).replace(/[\ud800-\udbff]$/, '');
