import { mayUseBookmark, mayUseFolder, type Right } from '../data/access';
import { clickBookmark, createBookmark, editBookmark, type BookmarkFields } from '../data/bookmarks';
import { destroyBookmark } from '../data/rows';
import type { Bookmark } from '../data/store';
import { normaliseUrl, shorten } from '../data/values';
import { bookmarkItem } from '../data/wire';
import { iconFor } from '../icons';
import { page, type Reply } from '../protocol';
import { idAt, refuse, success, type Context, type Route } from './route';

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
  const bookmark = context.store.bookmarks.get(idAt(context));
  return mayUseBookmark(bookmark, context.user, right) ? bookmark : undefined;
}

/** The reply to a write repeats the text that was sent, even where the database kept less of it. */
function written({ store, user }: Context, bookmark: Bookmark | null, { title, description }: BookmarkFields) {
  const item = bookmark && bookmarkItem(store, user, bookmark);
  if (item && title) item.title = shorten(title);
  if (item && description) item.description = shorten(description);
  return item;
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
      if (!mayUseBookmark(store.bookmarks.get(idAt(context)), user, 'edit')) {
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
      const bookmark = store.byUrl(user).get(normaliseUrl(params.text('url') ?? ''));
      if (!bookmark) return suspicious(refuse(400, 'Not found'));
      clickBookmark(store, bookmark);
      return success();
    },
  },
  {
    name: 'GET bookmark/{id}/favicon',
    run(context: Context): Reply {
      const bookmark = context.store.bookmarks.get(idAt(context));
      if (!mayUseBookmark(bookmark, context.user, 'read')) return context.suspicious(page(404, 'Page not found'));
      return (bookmark && context.store.switches.icons && iconFor(bookmark.url)) || page(404, 'Page not found');
    },
  },
  { name: 'GET bookmark/{id}/image', run: () => page(404, 'Page not found') },
];
