import { liveBookmarks } from '../data/listing';
import { countTags, renameTag } from '../data/tags';
import { json, type Reply } from '../protocol';
import { COST } from '../switches';
import { refuse, success, type Context, type Route } from './route';

const oldName = ({ path, params }: Context) => path[0] ?? params.text('old_name');

function rename(context: Context): Reply {
  const [from, to] = [oldName(context), context.params.text('new_name') || context.params.text('name')];
  if (!from || !to) return refuse(400, 'Must provide old_name and a new name');
  renameTag(context.store, context.user, from, to);
  return success();
}

function remove(context: Context): Reply {
  const name = oldName(context);
  if (!name) return json([], 400);
  renameTag(context.store, context.user, name, null);
  return success();
}

export const tagRoutes: Route[] = [
  {
    name: 'GET tag',
    run({ store, user, params, spend }: Context): Reply {
      const bookmarks = liveBookmarks(store, user);
      spend(bookmarks.length * COST.tagsPerStoredBookmark);
      const counts = countTags(bookmarks);
      return json(params.flag('count') ? counts : counts.map(({ name }) => name).sort());
    },
  },
  ...['POST tag', 'POST tag/{name}', 'PUT tag/{name}'].map((name) => ({ name, run: rename })),
  ...['DELETE tag', 'DELETE tag/{name}'].map((name) => ({ name, run: remove })),
];
