import { accepted, refused, type Checked } from '@/core/text/checked';
import { trimBlanks, trimEnd } from '@/core/text/text';
import { hasScheme, MAX_URL_LENGTH, readWebAddress, type AddressProblem } from './webAddress';

export type LinkProblem = AddressProblem | 'severalLinks';

// With no scheme to go by, a link starts with a dotted name, an IP address, localhost, or a name and a port.
const BARE_HOST =
  /^(?:\/\/)?(?:[^\s/?#@.:]+(?:\.[^\s/?#@.:]+)*\.[^\s/?#@.:\d][^\s/?#@.:]*\.?|\d+(?:\.\d+){3}|\[[\da-f:.]+\]|localhost|[\w-]+(?=:\d))(?::\d+)?(?:[/?#]|$)/i;

/** A link as typed or pasted, in the form in which the server stores it. */
export function parseLink(typed: string): Checked<LinkProblem> {
  const text = trimBlanks(typed);
  const url = readWebAddress(text);
  if (url !== 'tooLong' && /^https?:\/\/\S+\s+https?:\/\//i.test(text)) return refused('severalLinks');
  if (typeof url === 'string') return refused(url);
  if (!hasScheme(text) && !BARE_HOST.test(text)) return refused('notAnAddress');

  const link = trimEnd(url.href, /#/);
  return link.length > MAX_URL_LENGTH ? refused('tooLong') : accepted(link);
}
