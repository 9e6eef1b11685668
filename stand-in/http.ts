import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { Cores } from './cores';
import { createNextcloud, type Nextcloud, type NextcloudOptions } from './nextcloud';

export interface Listening {
  /** `http://127.0.0.1:PORT` */
  origin: string;
  close(): Promise<void>;
}

type Handler = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

export async function listenOnLoopback(port: number, handle: Handler): Promise<Listening> {
  const server = createServer({ maxHeaderSize: 2 ** 16, keepAliveTimeout: 120_000 }, (request, response) => {
    handle(request, response).catch((error: unknown) => {
      if (!request.readableAborted) console.error(error);
      response.destroy();
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

/** Carries one HTTP request to the stand-in, and acts out its reply's cost and faults. */
export async function serveNextcloud(
  nextcloud: Nextcloud,
  cores: Cores,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const body = await buffer(request);
  const reply = await cores.run(() =>
    nextcloud.handle({
      method: request.method ?? 'GET',
      url: `http://${request.headers.host}${request.url}`,
      headers: request.headers as Record<string, string>,
      body,
    }),
  );
  await reply.heldUntil;
  if (reply.connection === 'silent') return;
  if (reply.connection === 'dropped') return void response.destroy();
  response.writeHead(reply.status, {
    'cache-control': 'no-store',
    ...reply.headers,
    'content-length': reply.body.length,
  });
  if (reply.connection === 'cut')
    response.write(reply.body.subarray(0, reply.body.length >> 1), () => response.destroy());
  else response.end(reply.body);
}

export interface StandIn extends Nextcloud, Listening {
  /** The server's address, base path included. */
  url: string;
}

export interface StandInOptions extends NextcloudOptions {
  port?: number;
}

export async function startStandIn({ port = 0, ...options }: StandInOptions = {}): Promise<StandIn> {
  const [nextcloud, cores] = [createNextcloud(options), new Cores()];
  const listening = await listenOnLoopback(port, (request, response) =>
    serveNextcloud(nextcloud, cores, request, response),
  );
  return Object.assign(nextcloud, listening, { url: listening.origin + nextcloud.basePath });
}
