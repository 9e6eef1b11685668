import { mayUseFolder } from '../data/access';
import { allMounts, endShare, mountOf, shareFolder } from '../data/shares';
import { Failure, type FailureKind, type Folder, type Share } from '../data/store';
import { shareRow } from '../data/wire';
import { json, type Reply } from '../protocol';
import { idAt, refuse, success, type Context, type Route } from './route';

const [USER, GROUP] = [0, 1];
const REASONS: Partial<Record<FailureKind, string>> = {
  exists: 'Cannot create the same share twice',
  oneself: 'Cannot share with oneself',
  loop: 'Cannot share this with user that shared some of its contents',
};

/** These routes do not know the root as -1. */
export function folderToShare({ store, user }: Context, id: number): Folder | undefined {
  return mayUseFolder(store, user, id, 'share') ? store.folders.get(id) : undefined;
}

function shareToChange(context: Context): Share | undefined {
  const share = context.store.shares.get(idAt(context));
  return share && folderToShare(context, share.folder.id) && share;
}

/** Nobody gives more than they have. A flag that is not sent is false. */
const sentRights = ({ store, user, params }: Context, folder: Folder) => ({
  canWrite: params.flag('canWrite') && mayUseFolder(store, user, folder.id, 'write'),
  canShare: params.flag('canShare'),
});

const list = ({ store }: Context, shares: Share[]) => success({ data: shares.map((share) => shareRow(store, share)) });

function create(context: Context): Reply {
  const { store, params } = context;
  const folder = folderToShare(context, idAt(context));
  if (!folder) return context.suspicious(refuse(400, 'Could not find folder'));
  const [participant, type] = [params.text('participant') ?? '', params.number('type') ?? USER];
  const terms = { participant, ...sentRights(context, folder) };
  if (type !== USER && type !== GROUP) {
    const unstored = { id: null, folderId: folder.id, owner: folder.owner, type, participantDisplayName: null };
    return success({ item: { ...unstored, ...terms } });
  }
  try {
    return success({ item: shareRow(store, shareFolder(store, folder, { ...terms, isGroup: type === GROUP })) });
  } catch (error) {
    const reason = error instanceof Failure && REASONS[error.kind];
    if (!reason) throw error;
    // Here alone, `data` is a text and not a list.
    return json({ status: 'error', data: reason }, 400);
  }
}

export const shareRoutes: Route[] = [
  {
    name: 'GET folder/{id}/shares',
    failures: { ambiguous: [500, 'Internal error'] },
    run(context: Context): Reply {
      const { store, user } = context;
      const folder = store.folders.get(idAt(context));
      if (folder && folderToShare(context, folder.id)) return list(context, folder.shares);
      const mount = folder && mayUseFolder(store, user, folder.id, 'read') && mountOf(folder, user);
      return mount ? list(context, [mount.share]) : context.suspicious(refuse(404, 'Could not find folder'));
    },
  },
  { name: 'POST folder/{id}/shares', run: create },
  {
    name: 'GET share',
    since: '16.1.3',
    run: (context) =>
      list(
        context,
        [...context.store.shares.values()].filter(({ owner }) => owner === context.user),
      ),
  },
  {
    name: 'GET folder/shared',
    since: '16.1.3',
    run({ store, user }: Context): Reply {
      const received = allMounts(store).filter((mount) => mount.user === user);
      return success({ data: received.map(({ share }) => ({ id: share.folder.id })) });
    },
  },
  {
    name: 'GET share/{id}',
    run({ store, user, path, suspicious }: Context): Reply {
      const share = store.shares.get(Number(path[0]));
      if (!share || !mayUseFolder(store, user, share.folder.id, 'read')) return suspicious(refuse(404, 'Not found'));
      return success({ item: shareRow(store, share) });
    },
  },
  {
    name: 'PUT share/{id}',
    run(context: Context): Reply {
      const share = shareToChange(context);
      if (!share) return context.suspicious(refuse(400, 'Not found'));
      return success({ item: shareRow(context.store, Object.assign(share, sentRights(context, share.folder))) });
    },
  },
  {
    name: 'DELETE share/{id}',
    run(context: Context): Reply {
      const share = shareToChange(context);
      if (!share) return context.suspicious(success());
      endShare(context.store, share);
      return success();
    },
  },
];
