import { randomUUID } from 'node:crypto';

const PREFIX = 'preview-token-';

/** Holds a real server's app passwords in memory, and gives the page a token for each, since a browser stores on disk. */
export class Passwords {
  private readonly byToken = new Map<string, string>();

  /** Takes the password out of the reply that ends the login flow. */
  conceal(reply: string): string {
    const granted = JSON.parse(reply) as { appPassword: string };
    const token = PREFIX + randomUUID();
    this.byToken.set(token, granted.appPassword);
    return JSON.stringify({ ...granted, appPassword: token });
  }

  /** The header to send on. Null for the token of an earlier run, which the server would count as a failed sign-in. */
  reveal(authorization: string): string | null {
    const sent = Buffer.from(authorization.replace(/^Basic /i, ''), 'base64').toString();
    const start = sent.lastIndexOf(`:${PREFIX}`) + 1;
    if (start === 0) return authorization;
    const password = this.byToken.get(sent.slice(start));
    return password ? `Basic ${Buffer.from(sent.slice(0, start) + password).toString('base64')}` : null;
  }
}
