import { Outage, type Server, type ServerReply, type ServerRequest } from '@/core/nextcloud/server';
import type { Clock } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { storedValue } from '@/core/db/values';

/** Why the server must be left alone. It is stored, so that it holds across restarts and background runs. */
type Hold = { kind: 'revoked' } | { kind: 'throttled' | 'maintenance'; since: number; ms: number };

const storedHold = storedValue<Hold | null>('sync.hold', null);

/** For a 429 that doesn't say how long to stay away. */
const THROTTLED_MS = 30_000;

/** The engine's way to the server. While a hold lasts, or once it is closed, requests fail without being sent. */
export interface Connection extends Server {
  load(): Promise<void>;
  /** The outage that a request would meet now. */
  held(): Outage | null;
  lift(kind: Hold['kind']): Promise<void>;
  close(): void;
}

interface Parts {
  db: Database;
  server: Server;
  clock: Clock;
  onRequest(): void;
  onReply(): void;
}

export function createConnection({ db, server, clock, onRequest, onReply }: Parts): Connection {
  const underWay = new Set<AbortController>();
  let hold: Hold | null = null;
  let closed = false;

  async function setHold(next: Hold | null): Promise<void> {
    hold = next;
    // On a full disk it still holds for as long as the app runs.
    await db.write((tx) => storedHold.set(tx, next)).catch(() => undefined);
  }

  function held(): Outage | null {
    if (closed) return new Outage('aborted');
    if (!hold) return null;
    if (hold.kind === 'revoked') return new Outage('revoked');
    // A clock that was set back must not stretch the wait.
    hold.since = Math.min(hold.since, clock.now());
    const left = hold.since + hold.ms - clock.now();
    return left > 0 ? new Outage(hold.kind, left) : null;
  }

  async function holdAfter({ kind, retryAfterMs }: Outage): Promise<void> {
    if (hold?.kind === 'revoked') return;
    if (kind === 'revoked') return setHold({ kind });
    if (kind === 'throttled') return setHold({ kind, since: clock.now(), ms: retryAfterMs ?? THROTTLED_MS });
    if (kind === 'maintenance' && retryAfterMs) return setHold({ kind, since: clock.now(), ms: retryAfterMs });
  }

  async function send(call: keyof Server, request: ServerRequest): Promise<ServerReply> {
    const outage = held();
    if (outage) throw outage;
    const controller = new AbortController();
    underWay.add(controller);
    onRequest();
    try {
      const reply = await server[call]({ ...request, signal: controller.signal });
      onReply();
      return reply;
    } catch (error) {
      if (error instanceof Outage) await holdAfter(error);
      throw error;
    } finally {
      underWay.delete(controller);
    }
  }

  return {
    request: (request) => send('request', request),
    download: (request) => send('download', request),
    async load() {
      hold = await db.read((reader) => storedHold.get(reader));
      if (hold && hold.kind !== 'revoked' && hold.since > clock.now()) await setHold({ ...hold, since: clock.now() });
    },
    held,
    async lift(kind) {
      if (hold?.kind === kind) await setHold(null);
    },
    close() {
      closed = true;
      underWay.forEach((controller) => controller.abort());
    },
  };
}
