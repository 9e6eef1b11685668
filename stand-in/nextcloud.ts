import { LEAST_MS } from './costs';
import { Store } from './data/store';
import { Files } from './files/files';
import { handleWebDav } from './files/webdav';
import { davError } from './files/xml';
import type { Library } from './library';
import { Accounts, sessionCookie } from './platform/accounts';
import { LoginFlows } from './platform/loginFlow';
import { handleOcs, statusReply } from './platform/ocs';
import { People, type Person } from './platform/people';
import { Throttle } from './platform/throttle';
import { empty, page, withHeaders, type Call, type Reply, type Request } from './protocol';
import { handleBookmarks } from './routes';
import { publicList, publicPage } from './routes/publicLinks';
import { refuse } from './routes/route';
import { handleWebApp } from './routes/webApp';
import { DEFAULT_SWITCHES, type Switches } from './switches';
import { Traffic } from './traffic';
import { WebUser } from './webUser';

const REST_ROOT = 'apps/bookmarks/public/rest/v2/';
const PUBLIC_PAGE = /^apps\/bookmarks\/public\/(\w+)$/;

/** The account that every stand-in starts with. */
export const DEMO = { loginName: 'demo', appPassword: 'demo' };

export interface NextcloudOptions extends Partial<Switches> {
  /** Milliseconds since 1970. */
  now?: () => number;
  /** Such as `/nextcloud`. */
  basePath?: string;
  /** What the demo account holds. */
  library?: Library;
  keepsLog?: boolean;
}

/** Nextcloud 32 with Bookmarks, in memory. It opens no socket and sets no timer. */
export class Nextcloud extends Traffic {
  readonly switches: Switches;
  readonly basePath: string;
  readonly throttle: Throttle;
  readonly accounts: Accounts;
  readonly logins: LoginFlows;
  /** The demo account's owner. */
  readonly web: WebUser;
  private readonly people = new People();
  private readonly filesByUser = new Map<string, Files>();
  private readonly store: Store;
  private readonly now: () => number;

  constructor({ now = Date.now, basePath = '', library, keepsLog = true, ...switches }: NextcloudOptions) {
    super(keepsLog);
    this.now = now;
    this.basePath = basePath;
    this.switches = { ...DEFAULT_SWITCHES, ...switches };
    this.store = new Store(now, this.switches, this.people);
    this.throttle = new Throttle(now, this.switches);
    this.accounts = new Accounts(this.throttle, this.people);
    this.logins = new LoginFlows(this.accounts, now, DEMO.loginName);
    this.web = this.addUser(DEMO.loginName, DEMO.appPassword);
    if (library) this.web.load(library);
  }

  /** For a user who exists, this only adds the app password. */
  addUser(id: string, appPassword = id, details: Partial<Omit<Person, 'id'>> = {}): WebUser {
    this.people.add(id, details);
    this.accounts.issue(id, { password: appPassword });
    return new WebUser(this.store, id);
  }

  addGroup(name: string, members: string[]): void {
    this.people.groups.set(name, members);
  }

  /** What WebDAV serves to a user. */
  files(user = DEMO.loginName): Files {
    if (!this.filesByUser.has(user)) this.filesByUser.set(user, new Files(this.now));
    return this.filesByUser.get(user)!;
  }

  /** As a restart of PHP does, after which the hash is cold. */
  dropCaches(): void {
    this.store.dropCaches();
  }

  /** Revokes all of a user's app passwords. */
  revoke(user = DEMO.loginName): void {
    this.accounts.revoke((candidate) => candidate.user === user);
  }

  handle(request: Request): Reply {
    const call = this.toCall(request);
    const reply = this.carry(call, () => this.answer(call));
    reply.headers.date ??= new Date(this.now()).toUTCString();
    reply.costMs = this.switches.realCosts ? (reply.costMs ?? LEAST_MS) : 0;
    return reply;
  }

  private toCall({ method, url: address, headers = {}, body = '', ip = 'client' }: Request): Call {
    const url = new URL(address);
    const path = url.pathname.slice(this.basePath.length + 1).replace(/^index\.php\//, '');
    const isBookmarks = path.startsWith(REST_ROOT);
    const named = Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));
    const route = isBookmarks ? path.slice(REST_ROOT.length) : path;
    return { method, url, route, isBookmarks, headers: named, body: Buffer.from(body), ip };
  }

  private answer(call: Call): Reply {
    const { switches } = this;
    const notFound = () => (call.headers.accept?.includes('json') ? empty(404) : page(404, 'Page not found'));
    if (!call.url.pathname.startsWith(`${this.basePath}/`)) return notFound();
    if (call.route === 'status.php') return statusReply(switches);
    if (call.route.startsWith('ocs/')) return handleOcs(call, this.accounts, switches);
    if (switches.maintenance) {
      return withHeaders(page(503, 'Maintenance mode'), { 'retry-after': '120', 'x-nextcloud-maintenance-mode': '1' });
    }
    if (call.route.startsWith('login/v2')) {
      return this.logins.handle(call, (switches.reportedOrigin ?? call.url.origin) + this.basePath);
    }
    const caller = this.accounts.authenticate(call);
    const isFiles = call.route.startsWith('remote.php/');
    if (caller && 'status' in caller) return isFiles && caller.status === 401 ? davError(401) : caller;
    if (isFiles) {
      return caller
        ? handleWebDav(call, this.people.find(caller.user)!, this.files(caller.user), switches)
        : davError(401);
    }
    if (!switches.addOn) return notFound();
    if (!call.isBookmarks) {
      const token = PUBLIC_PAGE.exec(call.route)?.[1];
      if (token) return publicPage(this.store, token);
      return (caller && handleWebApp(call, caller.user, this.store)) ?? notFound();
    }
    if (!caller) {
      const token = call.method === 'GET' && call.route === 'bookmark' && call.url.searchParams.get('token');
      return token ? publicList(this.store, token) : refuse(401, 'Please authenticate first');
    }
    const reply = handleBookmarks(call, caller.user, this.store, this.throttle);
    return withHeaders(reply, { 'set-cookie': `${sessionCookie(caller)}; path=${this.basePath || '/'}; HttpOnly` });
  }
}

export const createNextcloud = (options: NextcloudOptions = {}): Nextcloud => new Nextcloud(options);
