import { bookmarksInTagCounts } from '../data/listing';
import { countTags, renameTag } from '../data/tags';
import { json, type Reply } from '../protocol';
import { refuse, success, type Context, type Route } from './route';

const oldName = ({ path, params }: Context) => path[0] ?? params.text('old_name');

function rename(context: Context): Reply {
  const [from, to] = [oldName(context), context.params.text('new_name') || context.params.text('name')];
  if (!from || !to) return refuse(400, 'Must provide old_name and a new name');
  renameTag(context.store, context.user, from, to);
  return success();
}

function remove({ store, user, path }: Context): Reply {
  renameTag(store, user, path[0] ?? '', null);
  return success();
}

export const tagRoutes: Route[] = [
  {
    name: 'GET tag',
    run({ store, user, params, spend }: Context): Reply {
      spend('tags');
      const counts = countTags(bookmarksInTagCounts(store, user));
      return json(params.flag('count') ? counts : counts.map(({ name }) => name).sort());
    },
  },
  // Of several routes to one action only the last works, unless each has a name of its own. `DELETE tag` never has.
  { name: 'POST tag', since: '16.2', run: rename },
  { name: 'POST tag/{name}', since: '16.2', run: rename },
  { name: 'PUT tag/{name}', run: rename },
  { name: 'DELETE tag/{name}', run: remove },
];
