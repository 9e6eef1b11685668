import * as v from 'valibot';
import type { Log } from '@/core/log';
import { awaitApproval, pause, POLL_FOR_MS } from '@/core/nextcloud/loginPoll';
import { LoginRefused, startLogin } from '@/core/nextcloud/loginStart';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { Outage, type OutageKind } from '@/core/nextcloud/server';
import { createServer, type Credentials } from '@/core/nextcloud/transport';
import { fetchUserId, requireAddon, revokePassword } from '@/core/nextcloud/user';
import type { Ports } from '@/core/ports';
import type { AccountId, ConnectProblem, ConnectResult, Session, SignInDialogue } from './api';
import { storedSecret } from './storedSecret';
import type { Login } from './vault';

const CHECK_TRIES = 4;
const NO_ANSWER: readonly OutageKind[] = ['unreachable', 'unknownHost', 'timeout'];
const CANCELLED: ConnectResult = { kind: 'cancelled' };

/** How far a sign-in has got. It is stored, since the system may end the app while the user is in the browser. */
const Progress = v.object({
  accountId: v.nullable(v.number()),
  serverUrl: v.string(),
  headers: v.record(v.string(), v.string()),
  approvalUrl: v.string(),
  pollToken: v.string(),
  deadline: v.number(),
  /** The server hands these out only once. */
  granted: v.optional(v.object({ loginName: v.string(), appPassword: v.string() })),
});
type Progress = v.InferOutput<typeof Progress>;

export interface Adopter {
  /** Resolves to false if the user declines. */
  adopt(login: Login, accountId: AccountId | null, dialogue: SignInDialogue): Promise<boolean>;
  isInUse(credentials: Credentials): boolean;
}

/** Runs the login flow and offers its result to the adopter. A password that does not end up in use is revoked. */
export function createSignIn(ports: Ports, log: Log, adopter: Adopter): Pick<Session, 'connect' | 'interruptedSignIn'> {
  const { http, clock } = ports;
  const stored = storedSecret(ports.secrets, 'signingIn', Progress);
  /** The poll token of the sign-in that is stored. One that was cancelled may still be winding up beside it. */
  let latest: string | undefined;

  async function remember(pollToken: string, progress: Progress | null): Promise<void> {
    if (pollToken === latest) await stored.write(progress).catch((error) => log.failure('storing a sign-in', error));
  }

  async function finish(progress: Progress, dialogue: SignInDialogue): Promise<ConnectResult> {
    const { serverUrl, headers, pollToken, deadline, granted } = progress;
    const { signal } = dialogue;
    const forget = (): Promise<void> => remember(pollToken, null);
    signal.addEventListener('abort', () => void forget());
    let credentials: Credentials | null = granted ? { serverUrl, headers, ...granted } : null;
    try {
      if (signal.aborted && !granted) return CANCELLED;
      if (!granted && clock.now() < deadline) dialogue.showApproval(progress.approvalUrl);
      credentials ??= await awaitApproval(ports, progress, deadline, signal);
      if (!credentials || signal.aborted) return CANCELLED;
      const { loginName, appPassword } = credentials;
      await remember(pollToken, { ...progress, granted: { loginName, appPassword } });
      dialogue.onApproved();
      const login = { ...credentials, userId: await identify(ports, credentials, signal), connectedAt: clock.now() };
      const adopted = !signal.aborted && (await adopter.adopt(login, progress.accountId, dialogue));
      return adopted ? { kind: 'connected' } : CANCELLED;
    } finally {
      await forget();
      if (credentials && !adopter.isInUse(credentials)) await revokePassword(http, credentials);
    }
  }

  async function problemOf(error: unknown): Promise<ConnectProblem> {
    if (error instanceof LoginRefused) return error.reason;
    if (error instanceof UnexpectedReply) return 'serverError';
    if (!(error instanceof Outage)) return log.failure('sign-in', error) === 'diskFull' ? 'diskFull' : 'bug';
    if (NO_ANSWER.includes(error.kind) && !(await ports.network.current()).online) return 'offline';
    if (error.kind === 'aborted') return 'unreachable';
    return error.kind === 'tooLarge' ? 'notNextcloud' : error.kind;
  }

  async function reporting(signal: AbortSignal, work: () => Promise<ConnectResult>): Promise<ConnectResult> {
    try {
      return await work();
    } catch (error) {
      if (signal.aborted) return CANCELLED;
      const problem = await problemOf(error);
      log.note(`sign-in stopped: ${problem}`);
      return { kind: 'failed', problem };
    }
  }

  return {
    connect: ({ serverUrl, headers, accountId, ...dialogue }) =>
      reporting(dialogue.signal, async () => {
        const attempt = await startLogin(http, { serverUrl, headers }, dialogue.signal);
        const progress = { ...attempt, accountId, deadline: clock.now() + POLL_FOR_MS };
        await remember((latest = attempt.pollToken), progress);
        return finish(progress, dialogue);
      }),
    async interruptedSignIn() {
      const progress = await stored.read();
      // With `latest` set, this process is the one that runs it.
      if (!progress || latest) return null;
      latest = progress.pollToken;
      const { serverUrl, headers, accountId } = progress;
      return {
        serverUrl,
        headers,
        accountId,
        resume: (dialogue) => reporting(dialogue.signal, () => finish(progress, dialogue)),
      };
    },
  };
}

/** A phone that is just back from the browser can be without a network for a moment, which must not cost the approval. */
async function identify({ http, clock }: Ports, credentials: Credentials, signal: AbortSignal): Promise<string> {
  const server = createServer(
    http,
    () => credentials,
    () => (credentials.refused = true),
  );
  for (let tries = 1; ; tries++) {
    try {
      const userId = await fetchUserId(server, signal);
      await requireAddon(server, signal);
      return userId;
    } catch (error) {
      if (tries === CHECK_TRIES || !(error instanceof Outage && NO_ANSWER.includes(error.kind))) throw error;
      await pause(clock, signal);
    }
  }
}
