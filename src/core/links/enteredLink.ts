import { refused, type Checked } from '@/core/text/checked';
import { trimBlanks } from '@/core/text/text';
import { parseLink, type LinkProblem } from './link';
import { linksIn, MAX_SHARED_TEXT, type SharedLink } from './sharedText';

// Where one address is asked for, people also paste a sentence that holds one.

const PROSE = /[\s，。！、；]/;
// An address that goes on after a space, such as "https://example.org/my notes.pdf".
const SPACE_IN_ADDRESS =
  /^https?:\/\/[^:\n]*(?::\d[^:\n]*)?(?:\/|\.(?:pdf|docx?|xlsx?|pptx?|od[tsp]|txt|md|csv|epub|html?|php|aspx?|jpe?g|png|gif|svg|mp[34]|zip))$/i;
const OTHER_SCHEME = /^[a-z-]+:(?!\s|https?:)\S*$/i;

function linksAmongWords(entered: string, isAddress: boolean): SharedLink[] {
  const text = trimBlanks(entered);
  const isPlain = !PROSE.test(text) && (isAddress || OTHER_SCHEME.test(text));
  return isPlain || text.length > MAX_SHARED_TEXT || SPACE_IN_ADDRESS.test(text) ? [] : linksIn(text);
}

/** Undefined for a plain address, and unless the words hold exactly one link. */
export function linkAmongWords(entered: string): SharedLink | undefined {
  const [found, another] = linksAmongWords(entered, parseLink(entered).ok);
  return another ? undefined : found;
}

/** Like `parseLink`, without any words around the link. */
export function parseEnteredLink(entered: string): Checked<LinkProblem> {
  const whole = parseLink(entered);
  const [found, another] = linksAmongWords(entered, whole.ok);
  if (another) return refused('severalLinks');
  return found ? parseLink(found.url) : whole;
}
