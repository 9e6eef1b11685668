import { mayUseBookmark, mayUseFolder } from '../data/access';
import { addToFolder } from '../data/bookmarks';
import { setTrashed, unplace } from '../data/rows';
import type { Reply } from '../protocol';
import { idAt, isPermanent, refuse, success, type Context, type Refusal, type Route } from './route';

/** A route on one bookmark in one folder, which needs the right to change both. */
function placementRoute(name: string, denied: Refusal, missing: Refusal, act: (context: Context) => void): Route {
  return {
    name,
    failures: { missing },
    needsTrash: name.endsWith('undelete'),
    run(context: Context): Reply {
      const { store, user } = context;
      if (
        !mayUseFolder(store, user, idAt(context), 'write') ||
        !mayUseBookmark(store, user, idAt(context, 1), 'edit')
      ) {
        return context.suspicious(refuse(...denied));
      }
      act(context);
      return success();
    },
  };
}

const namedBookmark = (context: Context) => context.store.bookmark(idAt(context, 1));
const namedFolder = (context: Context) => context.store.folder(context.user, idAt(context));

export const placementRoutes: Route[] = [
  placementRoute('POST folder/{id}/bookmarks/{id}', [404, 'Not found'], [404, 'Not found'], (context) =>
    addToFolder(context.store, namedBookmark(context), namedFolder(context)),
  ),
  placementRoute('DELETE folder/{id}/bookmarks/{id}', [400, 'Not found'], [400, 'Not found'], (context) => {
    const { store, user } = context;
    const folder = store.findFolder(user, idAt(context));
    if (isPermanent(context)) unplace(store, namedBookmark(context), [folder]);
    else if (store.bookmarks.has(idAt(context, 1))) setTrashed(store, namedBookmark(context), folder, true);
  }),
  placementRoute('POST folder/{id}/bookmarks/{id}/undelete', [403, 'Unauthorized'], [404, 'Not found'], (context) =>
    setTrashed(context.store, namedBookmark(context), namedFolder(context), false),
  ),
];
