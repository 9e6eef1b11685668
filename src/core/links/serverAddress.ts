import { accepted, refused, type Checked } from '@/core/text/checked';
import { trimBlanks } from '@/core/text/text';
import { readWebAddress, type AddressProblem } from './webAddress';

export type ServerAddressProblem = AddressProblem | 'hasCredentials';

// People paste whichever page of their Nextcloud is open. Its root ends where one of these begins.
const ENTRY_SCRIPT = /\/(?:(?:index|remote|public|status)|ocs\/v[12])\.php(?:\/|$)/;
const PAGE_WITHOUT_SCRIPT =
  /\/(?:apps\/(?!nextcloud(?:\/|$))[^/]|(?:login|settings)(?:\/|$)|f\/\d+$|(?:s|u|call)\/[^/]+\/?$)/;

/** The root of a Nextcloud, with no trailing slash. */
export function parseServerAddress(typed: string): Checked<ServerAddressProblem> {
  const url = readWebAddress(trimBlanks(typed));
  if (typeof url === 'string') return refused(url);
  if (url.username || url.password) return refused('hasCredentials');

  const page = ENTRY_SCRIPT.exec(url.pathname) ?? PAGE_WITHOUT_SCRIPT.exec(url.pathname);
  const segments = url.pathname.slice(0, page?.index).split('/').filter(Boolean);
  return accepted([url.origin, ...segments].join('/'));
}
