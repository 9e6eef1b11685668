import { json, reply, type Call, type Reply } from '../protocol';
import type { Switches } from '../switches';
import { sessionCookie, type Accounts } from './accounts';
import { Params } from './params';
import { autocomplete } from './peopleSearch';

const VERSION = { major: 32, minor: 0, micro: 5, string: '32.0.5', edition: '', extendedSupport: false };
const BOOKMARKS = { 'javascript-bookmarks': true, 'hash-functions': ['xxh32', 'murmur3a', 'sha256'] };

export function statusReply({ maintenance }: Switches): Reply {
  const product = { version: '32.0.5.0', versionstring: VERSION.string, edition: '', productname: 'Nextcloud' };
  return json({ installed: true, maintenance, needsDbUpgrade: false, ...product, extendedSupport: false });
}

function sharingCapability({ sharing, groupSharing, resharing, publicLinks }: Switches): object {
  if (!sharing) return { api_enabled: false, public: { enabled: false }, resharing: false };
  return { api_enabled: true, public: { enabled: publicLinks }, resharing, group_sharing: groupSharing };
}

/** OCS answers in XML unless it is asked for JSON. */
function envelope(call: Call, status: number, message: string, data: object = []): Reply {
  const meta = { status: status === 200 ? 'ok' : 'failure', statuscode: status === 401 ? 997 : status, message };
  if (call.url.searchParams.get('format') === 'json' || call.headers.accept?.includes('json')) {
    return json({ ocs: { meta, data } }, status);
  }
  const xml = `<?xml version="1.0"?><ocs><meta><statuscode>${meta.statuscode}</statuscode></meta><data/></ocs>`;
  return reply(status, 'application/xml; charset=utf-8', xml);
}

export function handleOcs(call: Call, accounts: Accounts, switches: Switches): Reply {
  if (switches.maintenance) return envelope(call, 503, 'Service unavailable');
  const caller = accounts.authenticate(call);
  if (caller && 'status' in caller) return envelope(call, caller.status, 'Unauthorised');
  const route = `${call.method} ${call.route.replace(/^ocs\/v[12]\.php\//, '')}`;
  if (route === 'GET cloud/capabilities') {
    const capabilities = {
      theming: { name: 'Nextcloud' },
      bookmarks: switches.addOn ? BOOKMARKS : undefined,
      files_sharing: caller ? sharingCapability(switches) : undefined,
    };
    return envelope(call, 200, 'OK', { version: VERSION, capabilities });
  }
  if (!caller) return envelope(call, 401, 'Unauthorised');
  if (call.headers['ocs-apirequest'] !== 'true') return json({ message: 'CSRF check failed' }, 412);
  if (route === 'GET cloud/user') {
    const { id, email, displayName } = accounts.people.find(caller.user)!;
    const groups = accounts.people.groupsOf(id);
    return envelope(call, 200, 'OK', { enabled: true, id, email, displayname: displayName, groups });
  }
  if (route === 'GET core/autocomplete/get') {
    const params = new Params(call);
    return envelope(call, 200, 'OK', autocomplete(accounts.people, params.text('search'), params.list('shareTypes')));
  }
  if (route !== 'DELETE core/apppassword') return envelope(call, 404, 'Invalid query');
  // A session cookie outranks the credentials, so a shared cookie jar signs out someone else.
  const cookies = call.headers.cookie?.split('; ') ?? [];
  const signedOut = accounts.appPasswords.find((other) => cookies.includes(sessionCookie(other))) ?? caller;
  accounts.revoke((candidate) => candidate === signedOut);
  return envelope(call, 200, 'OK');
}
