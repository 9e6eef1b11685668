import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface Heard {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Answer {
  status: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

export const json = (value: unknown, status = 200): Answer => ({
  status,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(value),
});

export const html = (status: number, body = '<!DOCTYPE html><h1>Hello</h1>'): Answer => ({
  status,
  headers: { 'content-type': 'text/html; charset=UTF-8' },
  body,
});

export const redirect = (location: string, status = 301): Answer => ({ status, headers: { location } });

/** A real server for the length of one test, which records what it hears. Answering null drops the connection. */
export async function serve(
  answer: (request: Heard) => Answer | null | Promise<Answer | null>,
  tls?: { key: string; cert: string },
) {
  const heard: Heard[] = [];
  const server = tls ? createTlsServer(tls) : createServer();
  server.on('request', async (request, response) => {
    const { method, url: path, headers } = request;
    const entry = { method, path, headers, body: (await buffer(request)).toString() };
    heard.push(entry);
    const reply = await answer(entry);
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    else response.destroy();
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const close = () => {
    server.closeAllConnections();
    server.close();
  };
  onTestFinished(close);
  return { url: `${tls ? 'https' : 'http'}://127.0.0.1:${(server.address() as AddressInfo).port}`, heard, close };
}
