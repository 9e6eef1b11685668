import { hasBrokenCharacter } from '@/core/text/text';

export const MAX_URL_LENGTH = 4096;

export type AddressProblem = 'empty' | 'notAnAddress' | 'otherScheme' | 'noHost' | 'tooLong';

// In "nas:5000/photos" the colon starts a port.
const SCHEME = /^(?:tel:|sms:|[a-z][a-z\d+-]*:(?!\d+(?:[/?#]|$)))/i;
const WEB_SCHEME = /^https?:/i;
const ONLY_A_SCHEME = /^https?:\/*(?:[?#]|:\d*\/?$|$)/i;
// "https//example.org" and "https://https://example.org" would parse, with "https" as the host.
const SCHEME_AS_HOST = /^https?$/;

export const hasScheme = (text: string): boolean => SCHEME.test(text);

/** Whether a stored address may be opened or fetched. Other clients store `javascript:` and the like. */
export const isWebLink = (url: string): boolean => /^https?:\/\//i.test(url);

export function toUrl(address: string, base?: string): URL | null {
  try {
    return new URL(address, base);
  } catch {
    return null;
  }
}

/** Where a reference in a page leads, if that is an http(s) address. */
export function toWebUrl(reference: string, base?: string): URL | null {
  const url = toUrl(reference, base);
  return url && isWebLink(url.href) ? url : null;
}

/** What links and server addresses have in common. Takes trimmed text, and adds `https://` if it names no scheme. */
export function readWebAddress(text: string): URL | AddressProblem {
  if (text === '') return 'empty';
  if (text.length > MAX_URL_LENGTH) return 'tooLong';
  if (hasScheme(text) && !WEB_SCHEME.test(text)) return /^\w+:\s/.test(text) ? 'notAnAddress' : 'otherScheme';
  if (ONLY_A_SCHEME.test(text)) return 'noHost';
  if (hasBrokenCharacter(text)) return 'notAnAddress';

  const url = toUrl(hasScheme(text) ? text : `https://${text}`);
  // Chromium escapes a space in a host, which the standard and the server refuse.
  return url && !url.hostname.includes('%') && !SCHEME_AS_HOST.test(url.hostname) ? url : 'notAnAddress';
}
