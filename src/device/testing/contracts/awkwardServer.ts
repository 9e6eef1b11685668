import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../../../stand-in';

let served = 0;

const ROUTES = {
  '/echo': async (response, request) => {
    const { method, headers } = request;
    response
      .writeHead(200, { 'Set-Cookie': 'a=b' })
      .end(JSON.stringify({ method, headers, body: await text(request) }));
  },
  '/teapot': (response) => response.writeHead(418, { 'X-Mixed-Case': 'Value' }).end(Buffer.of(0xff, 0, 0x82)),
  '/empty': (response) => response.writeHead(204).end(),
  '/cacheable': (response) => response.writeHead(200, { 'Cache-Control': 'max-age=3600' }).end(String(++served)),
  '/redirect': (response) => response.writeHead(302, { Location: '/teapot' }).end(),
  '/silent': () => undefined,
  '/stalled': (response) => response.writeHead(200, { 'Content-Length': 100 }).write('half'),
  '/cut': (response) => response.writeHead(200, { 'Content-Length': 100 }).write('half', () => response.destroy()),
  '/endless': (response) => {
    const timer = setInterval(() => response.write('x'.repeat(30_000)), 1);
    response.on('close', () => clearInterval(timer));
  },
};

/** The other side of the HTTP contract. `closedOrigin` is a port that it has listened on and given up. */
export async function startAwkwardServer(otherwise = (response) => response.writeHead(404).end()) {
  const handle = async (request, response) => (ROUTES[request.url] ?? otherwise)(response, request);
  const server = await listenOnLoopback(0, handle);
  const closed = await listenOnLoopback(0, handle);
  await closed.close();
  return { ...server, closedOrigin: closed.origin };
}
