import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import { extname, join, sep } from 'node:path';
import { unescape } from 'node:querystring';
import { fileURLToPath } from 'node:url';

// These hold from this folder and from dist/, where the packaged preview runs.
export const WEB_BUILD = fileURLToPath(new URL('../dist/web', import.meta.url));
export const PAGES = fileURLToPath(new URL('../preview/pages', import.meta.url));

const TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

export function sendText(response: ServerResponse, status: number, text: string): void {
  response
    .writeHead(status, { 'content-type': 'text/plain; charset=utf-8', 'x-content-type-options': 'nosniff' })
    .end(text);
}

export async function sendFile(response: ServerResponse, folder: string, path: string): Promise<void> {
  const file = join(folder, unescape(path));
  const body = file.startsWith(folder + sep) ? await readFile(file).catch(() => null) : null;
  if (!body) return sendText(response, 404, 'Not found');
  sendBody(response, path, body);
}

/** The name gives the type, and whether a browser may keep the file. */
export function sendBody(response: ServerResponse, name: string, body: Buffer): void {
  const isNamedByContent = /[.-][0-9a-f]{32}\./.test(name);
  // File servers go by size and date, and npm packs every release's files with the same date.
  const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
  // The browser keeps a file's compiled code for as long as it keeps the file.
  if (response.req.headers['if-none-match'] === etag) return void response.writeHead(304, { etag }).end();
  response.writeHead(200, {
    etag,
    'content-type': TYPES[extname(name)] ?? 'application/octet-stream',
    'content-length': body.length,
    'cache-control': isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache',
  });
  response.end(body);
}
