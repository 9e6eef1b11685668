import { FLAGS, type Flag } from '@/core/bookmark/model';
import { collapseSpaces } from '@/core/text/text';
import { fold } from '@/core/text/fold';

export type SearchTerm = { negated: boolean } & (
  | { kind: 'text'; value: string; quoted?: boolean }
  | { kind: 'tag' | 'folder' | 'site'; value: string }
  | { kind: 'is'; value: Flag }
  | { kind: 'before' | 'after'; value: string; seconds: number }
);

export interface ParsedSearch {
  terms: SearchTerm[];
  /** The folded words and phrases that a match must contain, a tag without its `#`. */
  words: string[];
}

/** Far more than anyone types; the rest of a pasted page is ignored. */
const MAX_SEARCH_LENGTH = 4096;
const MAX_SEARCH_TERMS = 32;

// Phone keyboards type curly quotes. A quote that is not closed at the end of a word is ordinary text.
const TOKEN = /(-(?=\S))?(?:(tag|folder|site|is|before|after):(?=\S))?(?:["“„«]([^"“”«»]*)["”“»](?=\s|$)|(\S+))/gi;
const UNFINISHED_OPERATOR = /^-?(?:(?:tag|folder|site|is):|(?:before|after):\d{0,3})$/i;
const DATE = /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?)?[-/.]?$/;

export function parseSearch(text: string): ParsedSearch {
  const terms: SearchTerm[] = [];
  for (const [token, minus, operator, quoted, bare] of text.slice(0, MAX_SEARCH_LENGTH).matchAll(TOKEN)) {
    if (terms.length === MAX_SEARCH_TERMS) break;
    const value = collapseSpaces(quoted ?? bare ?? '');
    const term = toTerm(token, minus !== undefined, operator?.toLowerCase(), value);
    if (term.kind === 'text') Object.assign(term, { value: term.value.trim(), quoted: quoted !== undefined });
    // An operator whose value has yet to be typed must not empty the list.
    if (term.value !== '' && !UNFINISHED_OPERATOR.test(token)) terms.push(term);
  }
  return {
    terms,
    words: terms.flatMap((term) => (term.kind === 'text' && !term.negated ? [term.value.replace(/^#(?=.)/, '')] : [])),
  };
}

function toTerm(token: string, negated: boolean, operator: string | undefined, value: string): SearchTerm {
  if (operator === 'tag' || operator === 'folder' || operator === 'site') return { kind: operator, value, negated };
  const asTyped: SearchTerm = { kind: 'text', value: fold(token), negated: false };
  if (operator === 'is') {
    const flag = FLAGS.find((name) => name === value.toLowerCase());
    return flag ? { kind: 'is', value: flag, negated } : asTyped;
  }
  if (operator === 'before' || operator === 'after') {
    const start = startOf(value);
    return start === null ? asTyped : { kind: operator, value, seconds: start, negated };
  }
  // `--force` is a word that people look for, not the exclusion of `-force`.
  if (token.startsWith('--')) return asTyped;
  return { kind: 'text', value: fold(value), negated };
}

/** When this year, month or day begins on the phone's calendar. A zero is the first digit of one still being typed. */
function startOf(date: string): number | null {
  const [year, month, day] = DATE.exec(date)?.slice(1).map(Number) ?? [];
  if (year === undefined) return null;
  const start = new Date(year, (month || 1) - 1, day || 1);
  return start.getMonth() + 1 === (month || 1) ? start.getTime() / 1000 : null;
}

/** The same search, with each `tag:` and `#` that names one tag naming another. */
export function renameTagInSearch(text: string, from: string, to: string): string {
  return text.replace(TOKEN, (token, minus = '', operator?: string, quoted?: string, bare?: string) => {
    const isHash = !operator && bare?.startsWith('#');
    const name = isHash ? bare?.slice(1) : operator?.toLowerCase() === 'tag' ? (quoted ?? bare) : undefined;
    if (name === undefined || fold(name) !== fold(from)) return token;
    return minus + (/\s/.test(to) ? `tag:"${to}"` : isHash ? `#${to}` : `tag:${to}`);
  });
}
