import { unescape } from 'node:querystring';
import { Failure, type Store } from '../data/store';
import { Params } from '../platform/params';
import type { Throttle } from '../platform/throttle';
import { empty, page, withHeaders, type Call, type Reply } from '../protocol';
import { bookmarkRoutes } from './bookmarks';
import { folderRoutes } from './folders';
import { listRoutes } from './list';
import { placementRoutes } from './placements';
import { refuse, type Context, type Route } from './route';
import { shareRoutes } from './shares';
import { tagRoutes } from './tags';

const patternOf = (name: string) =>
  new RegExp(`^${name.replaceAll('{digits}', '(\\d+)').replace(/\{\w+\}/g, '([^/]+)')}$`);

const ROUTES = [
  ...listRoutes,
  ...bookmarkRoutes,
  ...placementRoutes,
  ...folderRoutes,
  ...shareRoutes,
  ...tagRoutes,
].map((route) => ({ route, pattern: patternOf(route.name) }));

function run(route: Route, context: Context): Reply {
  try {
    return route.run(context);
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    return refuse(...(route.failures?.[error.kind] ?? [500, 'Internal server error']));
  }
}

/** Answers a signed-in user's call to the Bookmarks REST interface. */
export function handleBookmarks(call: Call, user: string, store: Store, throttle: Throttle): Reply {
  // The path is decoded before it is matched, so an escaped slash still breaks a tag's route.
  const line = `${call.method} ${unescape(call.route)}`;
  const found = ROUTES.find(({ pattern }) => pattern.test(line));
  if (!found || (found.route.needsTrash && !store.switches.trash)) return empty(405);
  const { route, pattern } = found;
  const tooMany = () => (throttle.refuses(call.ip, route.name) ? page(429, 'Too many requests') : undefined);
  let costMs = 0;
  let penaltyMs = throttle.penaltyMs(call.ip, route.name);
  const context: Context = {
    store,
    user,
    params: new Params(call),
    path: pattern.exec(line)?.slice(1) ?? [],
    spend: (ms) => void (costMs += ms),
    suspicious(reply) {
      throttle.countFailure(call.ip, route.name);
      penaltyMs += throttle.penaltyMs(call.ip, route.name);
      return tooMany() ?? reply;
    },
  };
  const reply = tooMany() ?? run(route, context);
  if (store.switches.realCosts) reply.delayMs += costMs;
  const isMarked = penaltyMs > 0 && reply.status !== 429;
  return isMarked ? withHeaders(reply, { 'x-nextcloud-bruteforce-throttled': `${penaltyMs}ms` }) : reply;
}
