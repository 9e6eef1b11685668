import { randomUUID } from 'node:crypto';
import { json, type Call, type Reply } from '../protocol';
import type { People } from './people';
import type { Throttle } from './throttle';

export interface AppPassword {
  user: string;
  /** What the client sends as its name. It differs from the user's id where people sign in by email. */
  loginName: string;
  password: string;
  /** The User-Agent that asked for it. */
  client: string;
}

export class Accounts {
  appPasswords: AppPassword[] = [];
  readonly disabled = new Set<string>();

  constructor(
    private readonly throttle: Throttle,
    readonly people: People,
  ) {}

  /** The password is random, so that no later run issues it again. */
  issue(user: string, options: Partial<AppPassword> = {}): AppPassword {
    this.people.add(user);
    const issued = { user, loginName: user, password: `app-password-${randomUUID()}`, client: '', ...options };
    this.appPasswords.push(issued);
    return issued;
  }

  revoke(isRevoked: (candidate: AppPassword) => boolean): void {
    this.appPasswords = this.appPasswords.filter((candidate) => !isRevoked(candidate));
  }

  /** Null when the call carries no credentials, and a reply when they are refused. */
  authenticate(call: Call): AppPassword | Reply | null {
    const encoded = /^Basic (.+)/i.exec(call.headers.authorization ?? '')?.[1];
    if (!encoded) return null;
    if (this.throttle.refuses(call.ip, 'login')) return json({ message: 'Reached maximum delay' }, 429);
    const sent = Buffer.from(encoded, 'base64').toString();
    const match = this.appPasswords.find(({ loginName, password }) => sent === `${loginName}:${password}`);
    if (match) return this.disabled.has(match.user) ? json({ message: 'Account disabled' }, 401) : match;
    this.throttle.countFailure(call.ip, 'login');
    return json({ message: '' }, 401);
  }
}

/** The cookie that ties a client with a cookie jar to the app password that it first used. */
export const sessionCookie = ({ user, password }: AppPassword): string =>
  `oc_sessionPassphrase=${Buffer.from(`${password}:${user}`).toString('hex')}`;
