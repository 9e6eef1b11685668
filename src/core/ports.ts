/** Everything that the core needs from a device. `src/device` supplies it for phones and the browser. */
export interface Ports {
  databases: Databases;
  http: Http;
  secrets: Secrets;
  clock: Clock;
  random: Random;
  network: Network;
  /** Rejects if none can be started, as in a background task, or once the signal aborts. */
  startSandbox(signal: AbortSignal): Promise<Sandbox>;
}

export type Unsubscribe = () => void;

export type SqlValue = string | number | null | Uint8Array;

/** Parameters are positional: `?` or `?1`. Booleans are stored as 0 and 1. */
export interface SqlConnection {
  /** Runs several statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(sql: string, params?: readonly SqlValue[]): Promise<{ changes: number }>;
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Databases {
  file(name: string): SqlStorage;
  /** Null if this installation of the app has never made one. */
  names(): Promise<string[] | null>;
}

/** One database file and its side files. */
export interface SqlStorage {
  exists(): Promise<boolean>;
  /** Creates the file if it is missing. `key` is a raw 256-bit key in hex; a wrong one fails at the first read. */
  open(key: string): Promise<SqlConnection>;
  /** Removes the files. Every connection must be closed first. */
  destroy(): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE' | 'PROPFIND' | 'MKCOL';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** How long the other side may stay silent, before the reply or in the middle of its body. */
  timeoutMs: number;
  /** Reading stops here, and the response is marked `truncated`. */
  maxBytes?: number;
  /** The system may ask the user to allow this host, and the request is safe to repeat after that. */
  isFirstContact?: boolean;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: Uint8Array;
  truncated: boolean;
}

export type HttpFailureKind = 'unknownHost' | 'untrustedCertificate' | 'timeout' | 'aborted' | 'unreachable';

export class HttpFailure extends Error {
  constructor(readonly kind: HttpFailureKind) {
    super(kind);
  }
}

/** Sends no cookies, caches nothing and follows no redirect. Rejects only with an `HttpFailure`. */
export interface Http {
  send(request: HttpRequest): Promise<HttpResponse>;
}

export interface Secrets {
  /** Null means never stored. A value that exists but cannot be read rejects. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds since 1970, by a clock that may be wrong and may jump. */
  now(): number;
  after(ms: number, run: () => void): Unsubscribe;
}

export interface Random {
  hex(bytes: number): string;
}

export interface NetworkState {
  online: boolean;
  metered: boolean;
}

export interface Network {
  current(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

/** The program in `src/sandbox`, on a thread of its own. A page given to it runs no script and makes no request. */
export interface Sandbox {
  /** One job at a time. Rejects if the sandbox has ended, or ends first. */
  ask(job: object): Promise<unknown>;
  end(): void;
}
