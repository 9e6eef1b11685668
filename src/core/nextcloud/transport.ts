import { stringToBase64 } from 'uint8array-extras';
import type { Http, HttpResponse } from '@/core/ports';
import { exchange, isRedirect, jsonOf } from './exchange';
import { BOOKMARKS_API, Outage, type OutageKind, type Server, type ServerReply, type ServerRequest } from './server';

export interface Credentials {
  /** Without a trailing slash. */
  serverUrl: string;
  loginName: string;
  appPassword: string;
  /** Extra headers for an access proxy. */
  headers: Record<string, string>;
  /** The password got a 401 in an earlier run of the app. */
  refused?: boolean;
}

/** Refusals of one request that come as a page or with no body. Any other such reply is a proxy's. */
const REFUSALS_WITHOUT_JSON = new Set([405, 413, 414, 500]);

const NEEDS_OCS_HEADER = /^\/ocs\/|^\/index\.php\/apps\/bookmarks\/settings\//;

/** A password that got a 401 is never sent again: a dozen tries make Nextcloud throttle the user's whole address. */
export function createServer(
  http: Http,
  credentials: () => Credentials,
  onRefused?: (appPassword: string) => void,
): Server {
  // By sign-in, since a password that a new one has granted deserves a try even if it reads the same.
  const refusedPasswords = new WeakMap<Credentials, string>();

  async function send(request: ServerRequest, accept: string): Promise<HttpResponse> {
    const used = credentials();
    const { serverUrl, loginName, appPassword, headers, refused } = used;
    if (refused || appPassword === refusedPasswords.get(used)) throw new Outage('revoked');
    const { method, path, json, timeoutMs, maxBytes, signal } = request;
    const content = json === undefined ? request.raw : { contentType: 'application/json', body: JSON.stringify(json) };
    const response = await exchange(http, {
      method,
      url: serverUrl + path,
      headers: {
        ...headers,
        ...request.headers,
        Accept: accept,
        Authorization: `Basic ${stringToBase64(`${loginName}:${appPassword}`)}`,
        ...(content && { 'Content-Type': content.contentType }),
        ...(NEEDS_OCS_HEADER.test(path) && { 'OCS-APIRequest': 'true' }),
      },
      body: content?.body,
      timeoutMs,
      maxBytes,
      signal,
    });
    if (response.status === 401) {
      // A late reply to a password that has since been replaced says nothing about the new one.
      if (appPassword !== credentials().appPassword) throw new Outage('aborted');
      refusedPasswords.set(used, appPassword);
      onRefused?.(appPassword);
      throw new Outage('revoked');
    }
    // A browser reports a redirect that it did not follow as status 0.
    if (response.status < 200 || isRedirect(response)) throw new Outage('notNextcloud');
    if (response.truncated) throw new Outage('tooLarge');
    return response;
  }

  return {
    async request(request) {
      const response = await send(request, 'application/json');
      const json = withoutTicket(jsonOf(response));
      if (json === undefined && !REFUSALS_WITHOUT_JSON.has(response.status)) {
        throw new Outage(strangerOf(request, response), null, response.status);
      }
      return replyOf(response, json);
    },
    download: async (request) => replyOf(await send(request, '*/*'), undefined),
  };
}

/** Replies carry a `ticket` that works as a password and outlives its revocation. */
function withoutTicket(json: unknown): unknown {
  if (typeof json === 'object' && json !== null && 'ticket' in json) delete json.ticket;
  return json;
}

/** Nextcloud's own 404 is empty or HTML; a proxy with nothing behind it answers in plain text. */
function strangerOf({ path }: ServerRequest, { status, headers, body }: HttpResponse): OutageKind {
  const fromNextcloud = body.length === 0 || headers['content-type']?.startsWith('text/html');
  return status === 404 && fromNextcloud && path.startsWith(BOOKMARKS_API) ? 'addonMissing' : 'notNextcloud';
}

function replyOf({ status, headers, body }: HttpResponse, json: unknown): ServerReply {
  const date = Date.parse(headers.date ?? '');
  return { status, json, body, headers, serverTime: Number.isNaN(date) ? null : Math.floor(date / 1000) };
}
