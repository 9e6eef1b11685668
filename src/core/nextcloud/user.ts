import * as v from 'valibot';
import type { Http } from '@/core/ports';
import { LoginRefused } from './loginStart';
import { Name, ocsReply, parseReply } from './replies';
import { BOOKMARKS_API, Outage, type Server, type ServerReply } from './server';
import { createServer, type Credentials } from './transport';

const REVOKE_TIMEOUT_MS = 8000;

const WhoAmI = ocsReply(v.object({ id: v.string() }));
const Groups = ocsReply(v.object({ groups: v.array(Name) }));

const askForUser = (server: Server, signal?: AbortSignal): Promise<ServerReply> =>
  server.request({ method: 'GET', path: '/ocs/v2.php/cloud/user?format=json', signal });

/** A login name may be an email address or differ in case; the id is the same however the user signs in. */
export async function fetchUserId(server: Server, signal: AbortSignal): Promise<string> {
  const { json } = await askForUser(server, signal);
  const user = v.safeParse(WhoAmI, json);
  if (!user.success) throw new LoginRefused('serverError');
  return user.output.ocs.data.id;
}

export async function fetchGroups(server: Server): Promise<string[]> {
  return parseReply(Groups, await askForUser(server)).ocs.data.groups;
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
