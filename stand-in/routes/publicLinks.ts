import { randomBytes } from 'node:crypto';
import { escapeUTF8 as escapeHtml } from 'entities';
import { bookmarksUnder, sortBookmarks } from '../data/listing';
import { ROOT, type Folder, type Store } from '../data/store';
import { bookmarkListRow } from '../data/wire';
import { page, type Reply } from '../protocol';
import { idAt, refuse, success, type Context, type Route } from './route';
import { folderToShare } from './shares';

export const publicLinkRoutes: Route[] = [
  {
    name: 'GET folder/{id}/publictoken',
    run(context: Context): Reply {
      const item = folderToShare(context, idAt(context))?.publicToken;
      return item ? success({ item }) : context.suspicious(refuse(404, 'Not found'));
    },
  },
  {
    name: 'POST folder/{id}/publictoken',
    run(context: Context): Reply {
      const folder = folderToShare(context, idAt(context));
      if (!folder) return context.suspicious(refuse(404, 'Not found'));
      if (!context.store.switches.publicLinks) return refuse(400, 'Unsupported operation');
      return success({ item: (folder.publicToken ??= randomBytes(8).toString('hex')) });
    },
  },
  {
    name: 'DELETE folder/{id}/publictoken',
    run(context: Context): Reply {
      const folder = folderToShare(context, idAt(context));
      if (!folder?.publicToken) return context.suspicious(refuse(400, 'Not found'));
      delete folder.publicToken;
      return success();
    },
  },
];

const linkedFolder = (store: Store, token: string) =>
  [...store.folders.values()].find(({ publicToken }) => publicToken === token);

function exposedRows(store: Store, folder: Folder) {
  return sortBookmarks(bookmarksUnder(store, folder)).map((bookmark) => {
    const row = bookmarkListRow(store, folder.owner, bookmark);
    return { ...row, folders: row.folders.map((id) => (id === folder.id ? ROOT : id)) };
  });
}

/** All that a visitor with the link can read, in one page. */
export function publicList(store: Store, token: string): Reply {
  const folder = linkedFolder(store, token);
  return folder ? success({ data: exposedRows(store, folder) }) : refuse(400, 'Not found');
}

/** What the link opens in a browser. */
export function publicPage(store: Store, token: string): Reply {
  if (store.switches.release === '16.1.3') return page(500, 'Internal Server Error');
  const folder = linkedFolder(store, token);
  if (!folder) return page(404, 'Page not found');
  const items = exposedRows(store, folder).map(({ url, title, description, tags }) => {
    const details = [url, description, tags.join(', ')].filter(Boolean).map(escapeHtml);
    return `<p><b>${escapeHtml(title)}</b><br><small>${details.join('<br>')}</small></p>`;
  });
  return page(200, escapeHtml(folder.title), items.join('\n'));
}
