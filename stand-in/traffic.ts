import type { Interceptor } from './faults';
import type { Call, Reply } from './protocol';

export interface LogEntry {
  method: string;
  /** With its query: `bookmark?page=0&limit=100`. */
  route: string;
  headers: Record<string, string>;
  body: string;
  status: number;
  requestBytes: number;
  responseBytes: number;
}

/** A pattern is tried on the method, route and query: `PUT bookmark/12`. */
export type Matcher = RegExp | ((call: Call) => boolean);

export interface Hold {
  /** Settles once the server has acted on a matching request. */
  arrived: Promise<void>;
  release(): void;
}

const matches = (matcher: Matcher, call: Call) =>
  typeof matcher === 'function' ? matcher(call) : matcher.test(`${call.method} ${call.route}${call.url.search}`);

/** What passes between clients and the server: a log of it, and ways to disturb it. */
export class Traffic {
  /** Empty it with `log.length = 0`. */
  readonly log: LogEntry[] = [];
  private rules: { interceptor: Interceptor; when: Matcher; times: number }[] = [];

  constructor(private readonly keepsLog: boolean) {}

  /** Applies to matching requests, `times` times or until the returned function is called. The first added wins. */
  intercept(
    interceptor: Interceptor,
    { when = /^/, times = Infinity }: { when?: Matcher; times?: number } = {},
  ): () => void {
    const rule = { interceptor, when, times };
    this.rules.push(rule);
    return () => void (this.rules = this.rules.filter((other) => other !== rule));
  }

  /** The server acts on the next matching request, and its reply waits for `release`. */
  hold(when: Matcher): Hold {
    let release = () => {};
    const heldUntil = new Promise<void>((resolve) => (release = resolve));
    const arrived = new Promise<void>((resolve) => {
      const holdBack: Interceptor = (_call, pass) => {
        resolve();
        return { ...pass(), heldUntil };
      };
      this.intercept(holdBack, { when, times: 1 });
    });
    return { arrived, release };
  }

  protected carry(call: Call, pass: () => Reply): Reply {
    const rule = this.rules.find(({ when, times }) => times > 0 && matches(when, call));
    if (rule) rule.times -= 1;
    const reply = rule ? rule.interceptor(call, pass) : pass();
    if (this.keepsLog) {
      const { method, route, url, headers, body } = call;
      const bytes = { requestBytes: body.length, responseBytes: reply.body.length };
      this.log.push({
        method,
        route: route + url.search,
        headers,
        body: body.toString(),
        status: reply.status,
        ...bytes,
      });
    }
    return reply;
  }
}
