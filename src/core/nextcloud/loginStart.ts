import * as v from 'valibot';
import { parseServerAddress } from '@/core/links/serverAddress';
import { toUrl } from '@/core/links/webAddress';
import type { Http, HttpResponse } from '@/core/ports';
import { exchange, isRedirect, jsonOf } from './exchange';
import { Outage } from './server';

/** Where requests go, with the extra headers that the user gave for that place. */
export interface Address {
  serverUrl: string;
  headers: Record<string, string>;
}

export interface LoginAttempt extends Address {
  approvalUrl: string;
  pollToken: string;
}

export type LoginRefusal = 'expired' | 'accessDenied' | 'insecureRedirect' | 'untrustedDomain' | 'serverError';

export class LoginRefused extends Error {
  constructor(readonly reason: LoginRefusal) {
    super(reason);
  }
}

export const LOGIN_PATH = '/index.php/login/v2';
const MAX_REDIRECTS = 5;
const MAX_PAGE_BYTES = 200_000;
/** Nextcloud lists the app password under this name. */
const APP_NAME = 'Tassel';
const APPROVAL_PATH = /(?:\/index\.php)?\/login\/v2\/flow\/[\w-]+(?:\?.*)?$/;

export const isTurnedAway = ({ status }: HttpResponse): boolean => [401, 403, 407].includes(status);

const Started = v.object({ poll: v.object({ token: v.string() }), login: v.pipe(v.string(), v.regex(APPROVAL_PATH)) });
const UntrustedDomain = v.object({ code: v.literal(15) });

/**
 * Starts Login Flow v2 at the address, or at the one that it redirects to. No password exists yet.
 * A server behind a proxy often reports the wrong scheme or host, so only the address that answered is used.
 */
export async function startLogin(http: Http, typed: Address, signal: AbortSignal): Promise<LoginAttempt> {
  let address = typed;
  const ask = (method: 'GET' | 'POST', path: string): Promise<HttpResponse> =>
    exchange(http, {
      method,
      url: address.serverUrl + path,
      headers: { ...address.headers, Accept: 'application/json', 'User-Agent': APP_NAME },
      body: method === 'POST' ? '' : undefined,
      maxBytes: MAX_PAGE_BYTES,
      isFirstContact: true,
      signal,
    });

  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    let path = LOGIN_PATH;
    let response = await ask('POST', path);
    const started = v.safeParse(Started, jsonOf(response));
    if (started.success) {
      const { login, poll } = started.output;
      return { ...address, pollToken: poll.token, approvalUrl: address.serverUrl + APPROVAL_PATH.exec(login)![0] };
    }
    if (isTurnedAway(response)) throw new LoginRefused('accessDenied');
    if (response.status === 500) throw new LoginRefused('serverError');
    if (response.status === 400 && v.is(UntrustedDomain, jsonOf(await ask('GET', '/status.php')))) {
      throw new LoginRefused('untrustedDomain');
    }
    // Often only the front page redirects to the folder that Nextcloud is in.
    if (response.status === 404) response = await ask('GET', (path = '/'));
    if (!isRedirect(response)) break;
    const next = redirected(address, path, response.headers.location ?? '');
    if (next.serverUrl === address.serverUrl) break;
    address = next;
  }
  throw new Outage('notNextcloud');
}

function redirected({ serverUrl, headers }: Address, path: string, location: string): Address {
  const from = new URL(serverUrl + path);
  const to = toUrl(location, from.href);
  const root = parseServerAddress(to?.href ?? '');
  if (!to || !root.ok) throw new Outage('notNextcloud');
  // A sign-in portal names the address that it will send the browser back to.
  if ([...to.searchParams.values()].some((value) => value.includes(from.hostname) || value === from.pathname)) {
    throw new LoginRefused('accessDenied');
  }
  const folder = root.value.slice(to.origin.length);
  const sameHost = to.hostname === from.hostname;
  if (from.protocol === 'https:' && to.protocol === 'http:') {
    // Behind a proxy that ends TLS, a server takes itself for http.
    if (sameHost && from.origin + folder !== serverUrl) return { serverUrl: from.origin + folder, headers };
    throw new LoginRefused('insecureRedirect');
  }
  const sameServer = to.origin === from.origin || (sameHost && to.protocol !== from.protocol);
  return { serverUrl: root.value, headers: sameServer ? headers : {} };
}
