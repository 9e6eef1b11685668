import { awaitApproval, pause } from '@/core/nextcloud/loginPoll';
import { LoginRefused, startLogin } from '@/core/nextcloud/loginStart';
import { Outage, type OutageKind } from '@/core/nextcloud/server';
import { createServer, type Credentials } from '@/core/nextcloud/transport';
import { fetchUserId, requireAddon, revokePassword } from '@/core/nextcloud/user';
import type { Ports } from '@/core/ports';
import type { ConnectProblem, ConnectRequest, ConnectResult } from './api';
import type { Login } from './vault';

const CHECK_TRIES = 4;
const NO_ANSWER: readonly OutageKind[] = ['unreachable', 'unknownHost', 'timeout'];

/** Runs the login flow and offers its result to `adopt`. A password that does not end up in use is revoked. */
export async function signIn(
  ports: Ports,
  request: ConnectRequest,
  adopt: (login: Login) => Promise<boolean>,
): Promise<ConnectResult> {
  const { serverUrl, headers, signal } = request;
  let unused: Credentials | null = null;
  try {
    const attempt = await startLogin(ports.http, { serverUrl, headers }, signal);
    if (signal.aborted) return { kind: 'cancelled' };
    request.showApproval(attempt.approvalUrl);
    unused = await awaitApproval(ports, attempt, signal);
    if (!unused || signal.aborted) return { kind: 'cancelled' };
    request.onApproved();
    const userId = await identify(ports, unused, signal);
    if (signal.aborted || !(await adopt({ ...unused, userId, connectedAt: ports.clock.now() }))) {
      return { kind: 'cancelled' };
    }
    unused = null;
    return { kind: 'connected' };
  } catch (error) {
    return signal.aborted ? { kind: 'cancelled' } : { kind: 'failed', problem: await problemOf(ports, error) };
  } finally {
    if (unused) await revokePassword(ports.http, unused);
  }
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

async function problemOf({ network }: Ports, error: unknown): Promise<ConnectProblem> {
  if (error instanceof LoginRefused) return error.reason;
  if (!(error instanceof Outage)) return 'storageFailed';
  if (NO_ANSWER.includes(error.kind) && !(await network.current()).online) return 'offline';
  if (error.kind === 'aborted') return 'unreachable';
  return error.kind === 'tooLarge' ? 'notNextcloud' : error.kind;
}
