import { randomBytes } from 'node:crypto';
import { request as plainRequest, type IncomingMessage } from 'node:http';
import { request as secureRequest } from 'node:https';
import {
  HttpFailure,
  type Clock,
  type Http,
  type HttpFailureKind,
  type HttpResponse,
  type Network,
  type NetworkState,
  type Ports,
  type Random,
  type Secrets,
} from '@/core/ports';
import { nodeDatabases } from './nodeStorage';
import { startNodeSandbox } from './nodeSandbox';

/** Real HTTP and TLS. `ca` plays a private certificate authority installed on the phone. */
export function nodeHttp({ ca }: { ca?: string } = {}): Http {
  return {
    async send({ method, url, headers, body, timeoutMs, maxBytes = Infinity, signal }) {
      let silent = false;
      try {
        const response = await new Promise<IncomingMessage>((resolve, reject) => {
          const start = url.startsWith('https:') ? secureRequest : plainRequest;
          const length = body === undefined ? {} : { 'Content-Length': Buffer.byteLength(body) };
          const request = start(url, { method, headers: { ...headers, ...length }, signal, ca }, resolve);
          request.setTimeout(timeoutMs, () => {
            silent = true;
            request.destroy();
          });
          request.on('error', reject).end(body);
        });
        return await read(response, maxBytes);
      } catch (error) {
        throw new HttpFailure(signal?.aborted ? 'aborted' : silent ? 'timeout' : failureKind(error));
      }
    },
  };
}

async function read(response: IncomingMessage, maxBytes: number): Promise<HttpResponse> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of response) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > maxBytes) break;
  }
  return {
    status: response.statusCode!,
    headers: Object.fromEntries(Object.entries(response.headers).map(([name, value]) => [name, String(value)])),
    body: Buffer.concat(chunks).subarray(0, Math.min(size, maxBytes)),
    truncated: size > maxBytes,
  };
}

function failureKind(error: unknown): HttpFailureKind {
  const code = (error as NodeJS.ErrnoException).code ?? '';
  if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') return 'unknownHost';
  return /CERT|UNABLE_TO_VERIFY/.test(code) ? 'untrustedCertificate' : 'unreachable';
}

export const nodeClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const nodeRandom: Random = { hex: (bytes) => randomBytes(bytes).toString('hex') };

function memorySecrets(values = new Map<string, string>()): Secrets & { values: Map<string, string> } {
  return {
    values,
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
  };
}

/** Online and unmetered until a test calls `set`. It only reports: requests still go through. */
export function switchableNetwork(): Network & { set(change: Partial<NetworkState>): void } {
  const listeners = new Set<(state: NetworkState) => void>();
  let state: NetworkState = { online: true, metered: false };
  return {
    current: async () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(change) {
      state = { ...state, ...change };
      listeners.forEach((listener) => listener(state));
    },
  };
}

/** The databases are encrypted files in `folder`, or in memory without one. */
export function nodePorts(folder?: string) {
  return {
    databases: nodeDatabases(folder),
    http: nodeHttp(),
    secrets: memorySecrets(),
    clock: nodeClock,
    random: nodeRandom,
    network: switchableNetwork(),
    startSandbox: startNodeSandbox,
  } satisfies Ports;
}
