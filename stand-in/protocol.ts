export interface Request {
  method: string;
  /** Absolute. */
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** The client's network address, which throttling goes by. */
  ip?: string;
}

/** A request as routes and interceptors see it. */
export interface Call {
  method: string;
  url: URL;
  /** Below the server's base path, without `/index.php`; below the REST root for Bookmarks (`bookmark/12`). */
  route: string;
  isBookmarks: boolean;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: Buffer;
  ip: string;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: Uint8Array;
  /** With `realCosts`, how long it keeps one of the server's cores busy. */
  costMs?: number;
  /** The reply is held back until this settles. */
  heldUntil?: Promise<void>;
  /** The connection closes before the reply, closes in the middle of its body, or stays open and silent. */
  connection?: 'dropped' | 'cut' | 'silent';
}

export const HTML = 'text/html; charset=UTF-8';

export function reply(status: number, contentType: string, body: string | Uint8Array): Reply {
  return { status, headers: { 'content-type': contentType }, body: Buffer.from(body) };
}

export const json = (value: unknown, status = 200): Reply =>
  reply(status, 'application/json; charset=utf-8', JSON.stringify(value));

export const empty = (status: number): Reply => reply(status, HTML, '');

const PAGE_STYLE = `body{font:17px/1.5 system-ui;margin:0;min-height:100vh;display:grid;place-items:center;background:#00679e}
main{background:#fff;color:#222;border-radius:16px;padding:8px 28px 24px;margin:20px;max-width:22em}
button{font:inherit;font-weight:600;width:100%;min-height:48px;border:0;border-radius:24px;background:#00679e;color:#fff}
button+button{margin-top:12px;background:#e5eff5;color:#00486e}`;

export function page(status: number, title: string, content = ''): Reply {
  return reply(
    status,
    HTML,
    `<!DOCTYPE html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title} - Nextcloud</title><link rel="icon" href="data:,"><style>${PAGE_STYLE}</style>
<main><h1>${title}</h1>${content}</main></html>`,
  );
}

export function withHeaders(original: Reply, headers: Record<string, string>): Reply {
  Object.assign(original.headers, headers);
  return original;
}
