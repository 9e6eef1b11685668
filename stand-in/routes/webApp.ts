import { emptyTrash } from '../data/folders';
import type { Store } from '../data/store';
import { json, type Call, type Reply } from '../protocol';
import { success } from './route';

/** The routes of Bookmarks' own pages, outside the REST interface. An app password opens them too. */
export function handleWebApp(call: Call, user: string, store: Store): Reply | undefined {
  const { scraping, icons } = store.switches;
  const routes: Record<string, () => Reply> = {
    'GET settings/privacy.enableScraping': () => json({ 'privacy.enableScraping': String(scraping || icons) }),
    'POST settings/privacy.enableScraping': () => json({ status: 'error' }, 400),
    'PUT admin/settings/privacy.enableScraping': () => json({ message: 'Logged in account must be an admin' }, 403),
    'GET settings/limit': () => json({ limit: '0' }),
    'GET settings/sorting': () => json({ sorting: 'lastmodified' }),
    'DELETE folder/deleted': () => (emptyTrash(store, user), success({ data: [] })),
  };
  const run = routes[`${call.method} ${call.route.replace('apps/bookmarks/', '')}`];
  if (run && call.headers['ocs-apirequest'] !== 'true') return json({ message: 'CSRF check failed' }, 412);
  return run?.();
}
