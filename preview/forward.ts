import { once } from 'node:events';
import {
  request as plainRequest,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { request as secureRequest } from 'node:https';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { sendBody, sendText } from './files';
import type { Passwords } from './passwords';

const BROWSER_ONLY = /^(host|connection|cookie|origin|referer|sec-.*)$/;
const SERVER_ONLY = /^(connection|transfer-encoding|set-cookie|www-authenticate|access-control-.*)$/;
const SERVERS_OWN_PAGE = /^(\/index\.php)?\/(login\/v2\/flow\/|apps\/bookmarks\/public\/\w+$)/;
const LOGIN_POLL = /\/login\/v2\/poll\b/;

const without = (names: RegExp, headers: IncomingHttpHeaders) =>
  Object.fromEntries(Object.entries(headers).filter(([name]) => !names.test(name)));

function fail(response: ServerResponse, message: string) {
  console.error(message);
  sendText(response, 502, message);
}

/** Passes a request of the app's to the real server, which a browser would not let it reach. `path` starts with a slash. */
export async function forward(
  server: string,
  passwords: Passwords,
  path: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  // The user signs in, and opens a public link, on the server's own pages, never through the preview.
  if (request.method === 'GET' && SERVERS_OWN_PAGE.test(path))
    return void response.writeHead(303, { location: server + path }).end();
  if (request.headers['sec-fetch-site'] !== 'same-origin' || request.headers['sec-fetch-dest'] !== 'empty') {
    return sendText(response, 403, 'The preview forwards requests only for its own page.');
  }
  const headers = without(BROWSER_ONLY, request.headers);
  if (request.headers.authorization) {
    const authorization = passwords.reveal(request.headers.authorization);
    if (!authorization)
      return sendText(response, 401, 'The preview was restarted, and has forgotten the app password.');
    headers.authorization = authorization;
  }
  const isPoll = LOGIN_POLL.test(path);
  if (isPoll) headers['accept-encoding'] = 'identity';
  const send = server.startsWith('https:') ? secureRequest : plainRequest;
  const outgoing = send(server + path, { method: request.method, headers });
  response.on('close', () => outgoing.destroy());
  outgoing.on('error', (error) => {
    if (!response.headersSent && !response.destroyed)
      fail(response, `Cannot reach ${server}: ${error.message || error}`);
  });
  const [reply] = (await once(request.pipe(outgoing), 'response').catch(() => [])) as [IncomingMessage?];
  if (!reply) return;
  if (reply.headers.location) {
    return fail(
      response,
      `${server} redirects to ${reply.headers.location}. Give --server the address that it ends up at.`,
    );
  }
  if (isPoll && reply.statusCode === 200) {
    return sendBody(response, 'login.json', Buffer.from(passwords.conceal(await text(reply))));
  }
  response.writeHead(reply.statusCode ?? 502, without(SERVER_ONLY, reply.headers));
  // A reply that breaks off reaches the app as one that broke off.
  await pipeline(reply, response).catch(() => {});
}
