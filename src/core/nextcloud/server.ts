import type { HttpFailureKind, HttpRequest } from '@/core/ports';

export const BOOKMARKS_API = '/index.php/apps/bookmarks/public/rest/v2';

export interface ServerRequest {
  method: HttpRequest['method'];
  /** From the server's address on, with any query string. */
  path: string;
  headers?: Record<string, string>;
  json?: unknown;
  raw?: { contentType: string; body: string | Uint8Array };
  /** 20 s unless given. */
  timeoutMs?: number;
  maxBytes?: number;
  signal?: AbortSignal;
}

/** An answer from Nextcloud itself, which may still be a refusal: 400, 403, 404, 405 or 500. */
export interface ServerReply {
  status: number;
  /** Undefined when the body is not JSON. */
  json: unknown;
  body: Uint8Array;
  headers: Record<string, string>;
  /** The server's own clock in seconds, from its `Date` header. */
  serverTime: number | null;
}

export type OutageKind =
  | HttpFailureKind
  | 'revoked'
  | 'throttled'
  | 'maintenance'
  /** 502 to 504. */
  | 'gatewayDown'
  /** A redirect, a proxy's page, or a body that was cut off. */
  | 'notNextcloud'
  | 'addonMissing'
  /** The reply passed `maxBytes`. */
  | 'tooLarge';

/** Nextcloud's answer did not arrive. A write may or may not have happened. */
export class Outage extends Error {
  constructor(
    readonly kind: OutageKind,
    readonly retryAfterMs: number | null = null,
    /** Of the reply that came instead, if any did. */
    readonly status: number | null = null,
  ) {
    super(kind);
  }
}

/** The user's server, signed in. Both calls reject only with an `Outage`. */
export interface Server {
  /** A 2xx reply always has `json`. */
  request(request: ServerRequest): Promise<ServerReply>;
  /** For pictures and files: the body is not parsed, and a bare 404 is a reply, not a missing add-on. */
  download(request: ServerRequest): Promise<ServerReply>;
}
