import { fold } from '@/core/text/fold';

const ESCAPED_BYTES = /(?:%[0-9a-f]{2})+/gi;

/**
 * What search looks in: one folded field a line, so that no phrase matches across two.
 * The two empty lines at the end make every one- or two-letter piece the start of some trigram.
 */
export function searchText(url: string, site: string, title: string, description: string, tags: string[]): string {
  const fields = [title, url, description, ...tags];
  if (url.includes('%')) fields.push(url.replace(ESCAPED_BYTES, unescaped));
  if (!url.includes(site)) fields.push(site);
  return fold(fields.map((field) => field.replace(/\s{2,}|[^\S ]/g, ' ')).join('\n')) + '\n\n';
}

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
