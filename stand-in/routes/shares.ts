import { shareOf } from '../data/access';
import { destroyFolder, shareFolder } from '../data/folders';
import { shareRow } from '../data/wire';
import type { Reply } from '../protocol';
import { idAt, refuse, success, type Context, type Route } from './route';

export const shareRoutes: Route[] = [
  {
    name: 'GET folder/{id}/shares',
    run(context: Context): Reply {
      const folder = context.store.findFolder(context.user, idAt(context));
      if (folder?.owner === context.user) return success({ data: folder.shares.map(shareRow) });
      const share = folder && shareOf(folder, context.user);
      return share ? success({ data: [shareRow(share)] }) : context.suspicious(refuse(404, 'Could not find folder'));
    },
  },
  {
    name: 'POST folder/{id}/shares',
    failures: { missing: [400, 'Could not find folder'], unsupported: [400, 'Unsupported operation'] },
    run(context: Context): Reply {
      const { store, user, params } = context;
      const folder = store.folder(user, idAt(context));
      if (folder.owner !== user) return context.suspicious(refuse(400, 'Could not find folder'));
      return success({
        item: shareRow(shareFolder(store, folder, params.text('participant') ?? '', params.flag('canWrite'))),
      });
    },
  },
  {
    name: 'DELETE share/{id}',
    run(context: Context): Reply {
      const share = context.store.shares.get(idAt(context));
      if (share?.folder.owner !== context.user) return context.suspicious(refuse(404, 'Not found'));
      destroyFolder(context.store, share);
      return success();
    },
  },
];
