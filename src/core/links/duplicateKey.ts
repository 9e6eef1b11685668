import { readableHost } from './readableHost';
import { removeTracking } from './tracking';
import { isWebLink, toUrl } from './webAddress';

// These run for every pulled row, and on a phone `URL` is slow JavaScript. The server stores links normalised,
// so nearly all of them match this and are never parsed.
const NORMALISED =
  /^https?:\/\/(?:[a-z\d_-]+\.)*[a-z][a-z\d-]*(?::(?!80\/|443\/)[1-9]\d{0,3})?\/[\w!$%&'()*+,./:;=@[\]~-]*(?:\?[\w!$%&()*+,./:;=?@[\]|~-]*)?(?:#[\w!#$%&'()*+,./:;=?@[\]|~-]*)?$/;
const DOT_SEGMENT = /\/(?:\.|%2e){1,2}(?:[/?#]|$)/i;
const HOST = /^https?:\/\/(?:[^/]*@)?(?:www\.(?=[^/.]+\.))?(\[[^\]]*\]|[^/:]*)/;

// Parsers differ on escaping "^" and "|", and people on the case of an escape.
const SPELLED_TWO_WAYS = /%(?:[a-f][\dA-Fa-f]|[\dA-F][a-f])|[|^]/g;
const oneSpelling = (text: string): string => (text.length === 1 ? encodeURIComponent(text) : text.toUpperCase());

function normalised(url: string): string | null {
  if (NORMALISED.test(url) && !DOT_SEGMENT.test(url)) return url;
  const text = url.trim();
  return isWebLink(text) ? (toUrl(text)?.href ?? null) : null;
}

/**
 * Equal for links that are one bookmark: the host's case, a default port, a slash that ends the path, an empty query
 * or fragment and tracking parameters don't count. Any other stored string is its own key.
 */
export function duplicateKey(url: string): string {
  const link = normalised(url);
  if (link === null) return url;

  const key = removeTracking(link).url.replace(SPELLED_TWO_WAYS, oneSpelling);
  const hash = key.indexOf('#');
  const address = hash < 0 ? key : key.slice(0, hash);
  const mark = address.indexOf('?');
  const path = mark < 0 ? address : address.slice(0, mark);
  const query = address.slice(path.length);
  const fragment = key.slice(address.length);
  return (
    (path.endsWith('/') ? path.slice(0, -1) : path) + (query === '?' ? '' : query) + (fragment === '#' ? '' : fragment)
  );
}

/** The host as people read it and without `www.`, or blank for anything but a web link. */
export function siteOf(url: string): string {
  return readableHost(HOST.exec(normalised(url) ?? '')?.[1] ?? '');
}
