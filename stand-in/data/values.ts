import { fail } from './store';

const MAX_TEXT_BYTES = 1024;
const KEPT_TEXT_BYTES = 1020;

export const hasKnownScheme = (url: string): boolean => /^(https?|s?ftp|file|javascript):/i.test(url);

export function normaliseUrl(text: string): string {
  if (!URL.canParse(text)) fail('badUrl');
  const { href } = new URL(text);
  // The server's parser predates the rule that escapes a caret in a path.
  return text.includes('^') ? href.replaceAll('%5E', '^') : href;
}

export const storedUrl = (url: string): string => (/^https?:/i.test(url) ? normaliseUrl(url) : url);

/** The server cuts by bytes, and a character that it splits becomes a question mark. */
export function shorten(text: string): string {
  if (Buffer.byteLength(text) <= MAX_TEXT_BYTES) return text;
  const kept = Buffer.from(text).toString('utf8', 0, KEPT_TEXT_BYTES);
  return `${kept.replace(/\uFFFD$/, '?')}…`;
}

/** PostgreSQL ends a text at its first NUL. */
export const storedText = (text: string): string => shorten(text).split('\0', 1)[0] ?? '';
