import { unescape } from 'node:querystring';
import { costMs } from '../costs';
import { Failure, type Store } from '../data/store';
import { Params } from '../platform/params';
import type { Throttle } from '../platform/throttle';
import { empty, page, withHeaders, type Call, type Reply } from '../protocol';
import { isBefore, RELEASES, type Release } from '../releases';
import { bookmarkRoutes } from './bookmarks';
import { folderRoutes } from './folders';
import { listRoutes } from './list';
import { lockRoutes } from './lock';
import { placementRoutes } from './placements';
import { publicLinkRoutes } from './publicLinks';
import { refuse, type Context, type Route } from './route';
import { shareRoutes } from './shares';
import { tagRoutes } from './tags';

const ROUTES = [
  ...listRoutes,
  ...bookmarkRoutes,
  ...placementRoutes,
  ...shareRoutes,
  ...publicLinkRoutes,
  ...folderRoutes,
  ...lockRoutes,
  ...tagRoutes,
];

/** Bookmarks 15 asks for digits nowhere, so it takes the last word of `folder/deleted` for an id. */
function routesOf(release: Release) {
  const digits = isBefore(release, '16.1.3') ? '{id}' : '(\\d+)';
  return ROUTES.filter(({ since = release }) => !isBefore(release, since)).map((route) => ({
    route,
    pattern: new RegExp(`^${route.name.replace('{digits}', digits).replace(/\{\w+\}/g, '([^/]+)')}$`),
  }));
}

/** The first that matches answers. */
const ROUTES_BY_RELEASE = new Map(RELEASES.map((release) => [release, routesOf(release)]));

/** What throttling counts by. Bookmarks 15 keeps one count for its routes on folders, shares and pictures. */
const actionOf = ({ name }: Route, store: Store): string =>
  store.isBefore('16.1.3') && /folder|share|favicon|image/.test(name) ? 'any' : name;

function run(route: Route, context: Context): Reply {
  try {
    return route.run(context);
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    if (error.kind === 'crash') return page(500, 'Internal Server Error');
    return refuse(...(route.failures?.[error.kind] ?? [500, 'Internal server error']));
  }
}

/** Answers a signed-in user's call to the Bookmarks REST interface. */
export function handleBookmarks(call: Call, user: string, store: Store, throttle: Throttle): Reply {
  // The path is decoded before it is matched, so an escaped slash still breaks a tag's route.
  const line = `${call.method} ${unescape(call.route)}`;
  const found = ROUTES_BY_RELEASE.get(store.switches.release)?.find(({ pattern }) => pattern.test(line));
  if (!found || (found.route.needsTrash && !store.switches.trash)) return empty(405);
  const { route, pattern } = found;
  const action = actionOf(route, store);
  const tooMany = () => (throttle.refuses(call.ip, action) ? page(429, 'Too many requests') : undefined);
  let spentMs = 0;
  let penaltyMs = throttle.penaltyMs(call.ip, action);
  const context: Context = {
    store,
    user,
    params: new Params(call),
    path: pattern.exec(line)?.slice(1) ?? [],
    spend: (work, times = 1) => void (spentMs += times * costMs(work, store.bookmarks.size)),
    suspicious(reply) {
      throttle.countFailure(call.ip, action);
      penaltyMs += throttle.penaltyMs(call.ip, action);
      return tooMany() ?? reply;
    },
  };
  const reply = tooMany() ?? run(route, context);
  reply.costMs = spentMs || costMs(call.method === 'GET' ? 'read' : 'write', store.bookmarks.size);
  const isMarked = penaltyMs > 0 && reply.status !== 429;
  return isMarked ? withHeaders(reply, { 'x-nextcloud-bruteforce-throttled': `${penaltyMs}ms` }) : reply;
}
