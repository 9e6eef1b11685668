import * as v from 'valibot';
import type { Http } from '@/core/ports';
import { LoginRefused } from './loginStart';
import { BOOKMARKS_API, Outage, type Server } from './server';
import { createServer, type Credentials } from './transport';

const REVOKE_TIMEOUT_MS = 8000;

const WhoAmI = v.object({ ocs: v.object({ data: v.object({ id: v.string() }) }) });

/** A login name may be an email address or differ in case; the id is the same however the user signs in. */
export async function fetchUserId(server: Server, signal: AbortSignal): Promise<string> {
  const { json } = await server.request({ method: 'GET', path: '/ocs/v2.php/cloud/user?format=json', signal });
  if (!v.is(WhoAmI, json)) throw new LoginRefused('serverError');
  return json.ocs.data.id;
}

export async function requireAddon(server: Server, signal: AbortSignal): Promise<void> {
  const { status } = await server.request({ method: 'GET', path: `${BOOKMARKS_API}/folder`, signal });
  // 412 is how Nextcloud refuses an app that is not enabled for this user.
  if (status === 404 || status === 412) throw new Outage('addonMissing');
  if (status !== 200) throw new LoginRefused('serverError');
}

/** Resolves to whether the password is now known to be dead. */
export function revokePassword(http: Http, credentials: Credentials): Promise<boolean> {
  return createServer(http, () => credentials)
    .request({ method: 'DELETE', path: '/ocs/v2.php/core/apppassword', timeoutMs: REVOKE_TIMEOUT_MS })
    .then(
      ({ status }) => status === 200,
      (outage: Outage) => outage.kind === 'revoked',
    );
}
