import { randomUUID } from 'node:crypto';
import { escapeUTF8 as escapeHtml } from 'entities';
import { empty, json, page, type Call, type Reply } from '../protocol';
import type { Accounts, AppPassword } from './accounts';
import { Params } from './params';

const LIFETIME_MS = 20 * 60_000;

interface Flow {
  pollToken: string;
  loginToken: string;
  client: string;
  startedAt: number;
  granted?: AppPassword;
}

/** Login Flow v2, for a browser in which the user is already signed in. */
export class LoginFlows {
  /** Whom else the approval page offers to grant access for. */
  readonly otherUsers: string[] = [];
  private flows: Flow[] = [];
  private started = 0;

  constructor(
    private readonly accounts: Accounts,
    private readonly now: () => number,
    /** Whom the approval page grants access for. */
    public browserUser: string,
  ) {}

  /** Approves every waiting login without the page, and says how many there were. */
  approve(user = this.browserUser, loginName = user): number {
    const waiting = this.current().filter(({ granted }) => !granted);
    for (const flow of waiting) flow.granted = this.accounts.issue(user, { loginName, client: flow.client });
    return waiting.length;
  }

  handle(call: Call, serverUrl: string): Reply {
    const loginToken = /^login\/v2\/flow\/(.+)/.exec(call.route)?.[1];
    if (loginToken) return this.approvalPage(call, loginToken);
    if (call.method !== 'POST') return empty(405);
    if (call.route === 'login/v2') return this.start(call, serverUrl);
    return call.route === 'login/v2/poll' ? this.poll(call, serverUrl) : empty(404);
  }

  private current() {
    return (this.flows = this.flows.filter(({ startedAt }) => this.now() - startedAt < LIFETIME_MS));
  }

  private start(call: Call, serverUrl: string) {
    const [pollToken, loginToken] = [`poll-token-${randomUUID()}`, `login-token-${++this.started}`];
    this.flows.push({ pollToken, loginToken, client: call.headers['user-agent'] ?? '', startedAt: this.now() });
    const poll = { token: pollToken, endpoint: `${serverUrl}/login/v2/poll` };
    return json({ poll, login: `${serverUrl}/login/v2/flow/${loginToken}` });
  }

  private poll(call: Call, server: string) {
    const token = new Params(call).text('token');
    if (token === undefined) return page(500, 'Internal Server Error');
    const flow = this.current().find(({ pollToken }) => pollToken === token);
    if (!flow?.granted) return json([], 404);
    this.flows = this.flows.filter((other) => other !== flow);
    return json({ server, loginName: flow.granted.loginName, appPassword: flow.granted.password });
  }

  private approvalPage(call: Call, token: string) {
    const flow = this.current().find(({ loginToken }) => loginToken === token);
    if (!flow) return page(403, 'Access forbidden', '<p>Your login token is invalid or has expired.</p>');
    const user = this.otherUsers.find((other) => other === new Params(call).text('user')) ?? this.browserUser;
    if (call.method === 'POST') flow.granted ??= this.accounts.issue(user, { client: flow.client });
    if (flow.granted) return page(200, 'Account connected', '<p>You can close this window and go back to the app.</p>');
    const others = this.otherUsers
      .map(escapeHtml)
      .map((other) => `<button name="user" value="${other}">Grant access as ${other}</button>`);
    return page(
      200,
      'Account access',
      `<p>Signed in as <b>${escapeHtml(this.browserUser)}</b> on a stand-in for Nextcloud.</p>
<p>An app asks to use your account:<br><small>${escapeHtml(flow.client)}</small></p>
<form method="post"><button>Grant access</button>${others.join('')}</form>`,
    );
  }
}
