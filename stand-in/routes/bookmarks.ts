import { mayUseBookmark, mayUseFolder, type Right } from '../data/access';
import { clickBookmark, createBookmark, editBookmark, type BookmarkFields } from '../data/bookmarks';
import { listedAt } from '../data/listing';
import { destroyBookmark } from '../data/rows';
import type { Bookmark } from '../data/store';
import { normaliseUrl, shorten } from '../data/values';
import { bookmarkItem } from '../data/wire';
import { iconFor, pictureFor } from '../icons';
import { page, reply, withHeaders, type Reply } from '../protocol';
import type { Switches } from '../switches';
import { idAt, refuse, success, type Context, type Route } from './route';

/** The real page's size, which is what asking for a missing image costs. */
const NO_IMAGE_FILLER = `<!--${' '.repeat(14_500)}-->`;
const A_WEEK = 'private, max-age=604800, must-revalidate';

function sentFields({ params }: Context): BookmarkFields {
  return {
    url: params.text('target') || params.text('url'),
    title: params.text('title'),
    description: params.text('description'),
    tags: params.list('tags'),
    folders: params.list('folders')?.map(Number),
  };
}

const mayWriteAll = ({ store, user }: Context, folders: number[] = []) =>
  folders.every((id) => mayUseFolder(store, user, id, 'write'));

function permitted(context: Context, right: Right): Bookmark | undefined {
  const { store, user } = context;
  return mayUseBookmark(store, user, idAt(context), right) ? store.bookmarks.get(idAt(context)) : undefined;
}

/** The reply to a write repeats the text that was sent, even where the database kept less of it. */
function written({ store, user }: Context, bookmark: Bookmark | null, { title, description }: BookmarkFields) {
  const item = bookmark && bookmarkItem(store, user, bookmark);
  if (item && title) item.title = shorten(title);
  if (item && description) item.description = shorten(description);
  return item;
}

function imageRoute(name: string, draw: (url: string, switches: Switches) => Buffer | undefined): Route {
  return {
    name,
    run(context: Context): Reply {
      const { store, user } = context;
      const none = page(404, 'Page not found', NO_IMAGE_FILLER);
      if (!mayUseBookmark(store, user, idAt(context), 'read')) return context.suspicious(none);
      const bookmark = store.bookmarks.get(idAt(context));
      const body = bookmark && store.switches.icons && draw(bookmark.url, store.switches);
      return body ? withHeaders(reply(200, 'image/png', body), { 'cache-control': A_WEEK }) : none;
    },
  };
}

export const bookmarkRoutes: Route[] = [
  {
    name: 'GET bookmark/{digits}',
    run(context: Context): Reply {
      const bookmark = permitted(context, 'read');
      if (!bookmark) return context.suspicious(refuse(404, 'Not found'));
      return success({ item: bookmarkItem(context.store, context.user, bookmark) });
    },
  },
  {
    name: 'POST bookmark',
    failures: {
      badUrl: [400, 'Invalid URL'],
      missing: [400, 'Could not add bookmark'],
      database: [400, 'Could not add bookmark'],
    },
    run(context: Context): Reply {
      const fields = sentFields(context);
      if (!mayWriteAll(context, fields.folders)) return context.suspicious(refuse(400, 'Could not add bookmark'));
      const lastId = context.store.lastId.bookmark;
      const item = written(context, createBookmark(context.store, context.user, fields), fields);
      return success({ item: item && item.id > lastId ? { ...item, available: null } : item });
    },
  },
  {
    name: 'PUT bookmark/{id}',
    failures: {
      exists: [400, 'Bookmark already exists'],
      badUrl: [400, 'Invald URL'],
      missing: [404, 'Could not edit bookmark'],
      database: [400, 'Could not edit bookmark'],
    },
    run(context: Context): Reply {
      const { store, user } = context;
      const fields = sentFields(context);
      if (!mayUseBookmark(store, user, idAt(context), 'edit')) {
        return context.suspicious(refuse(404, 'Could not edit bookmark'));
      }
      if (!mayWriteAll(context, fields.folders)) return refuse(403, 'Insufficient permissions');
      return success({ item: written(context, editBookmark(store, user, idAt(context), fields), fields) });
    },
  },
  {
    name: 'DELETE bookmark/{id}',
    run(context: Context): Reply {
      const bookmark = permitted(context, 'edit');
      if (!bookmark) return context.suspicious(success());
      destroyBookmark(context.store, bookmark);
      return success();
    },
  },
  {
    name: 'POST bookmark/click',
    failures: { badUrl: [400, 'Failed to parse URL'] },
    run({ store, user, params, suspicious }: Context): Reply {
      const [bookmark] = listedAt(store, user, normaliseUrl(params.text('url') ?? ''));
      if (bookmark?.owner !== user) return suspicious(refuse(400, 'Not found'));
      clickBookmark(store, bookmark);
      return success();
    },
  },
  imageRoute('GET bookmark/{id}/favicon', iconFor),
  imageRoute('GET bookmark/{id}/image', (url, { pictures }) => (pictures ?? pictureFor)(url)),
];
