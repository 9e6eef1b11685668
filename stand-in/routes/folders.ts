import { mayUseFolder, type Right } from '../data/access';
import { asSeenBy, destroyFolder, moveFolder, renameFolder, setFolderTrashed } from '../data/folders';
import { importFile } from '../data/importing';
import { ROOT, type Folder } from '../data/store';
import { childOrder, children, countPlacements, folderTree, hashFolder } from '../data/trees';
import { folderRow } from '../data/wire';
import { json, type Reply } from '../protocol';
import { idAt, isPermanent, refuse, success, type Context, type Refusal, type Route } from './route';

const NOT_FOUND: Refusal = [404, 'Not found'];
const NO_FOLDER: Refusal = [400, 'Could not find folder'];
const NO_PARENT: Refusal = [400, 'Could not find parent folder'];

/** A route on the folder in its path. Without a `refusal`, it claims success when it is denied or the folder is gone. */
function folderRoute(
  name: string,
  right: Right,
  refusal: Refusal | null,
  run: (context: Context, folder: Folder) => Reply,
): Route {
  const refused = () => (refusal ? refuse(...refusal) : success());
  return {
    name,
    failures: {
      missing: refusal ?? undefined,
      unsupported: [400, 'Unsupported operation'],
      ambiguous: [500, 'Multiple objects found'],
    },
    needsTrash: name.endsWith('undelete'),
    run(context: Context): Reply {
      if (!mayUseFolder(context.store, context.user, idAt(context), right)) return context.suspicious(refused());
      const folder = context.store.findFolder(context.user, idAt(context));
      return folder ? run(context, folder) : refused();
    },
  };
}

function importRoute({ store, user, params, spend, suspicious }: Context, folder: Folder): Reply {
  const file = params.file('bm_import');
  if (!file) return refuse(200, 'No file provided for import');
  if (file.type !== 'text/html') return refuse(200, `Unsupported file type for import: ${file.type}`);
  if (folder.owner !== user) return suspicious(refuse(400, 'Folder not found'));
  const { imported, errors, links } = importFile(store, folder, file.content);
  spend('write');
  spend('importedLink', links);
  return errors.length ? json({ status: 'error', data: errors }) : success({ data: imported });
}

export const folderRoutes: Route[] = [
  {
    name: 'GET folder',
    run({ store, user, params, spend, suspicious }: Context): Reply {
      spend('tree');
      const id = params.number('root') ?? ROOT;
      if (!mayUseFolder(store, user, id, 'read')) return suspicious(refuse(...NOT_FOUND));
      const top = store.findFolder(user, id);
      return success({ data: top ? folderTree(store, top, params.number('layers'), top.trashed) : [] });
    },
  },
  {
    name: 'POST folder',
    failures: { missing: NO_PARENT },
    run({ store, user, params, suspicious }: Context): Reply {
      const parentId = params.number('parent_folder') ?? ROOT;
      if (!mayUseFolder(store, user, parentId, 'write')) return suspicious(refuse(...NO_PARENT));
      const parent = store.folder(user, parentId);
      return success({
        item: folderRow(store, user, store.newFolder(parent.owner, params.text('title') ?? '', parent)),
      });
    },
  },
  {
    name: 'GET folder/deleted',
    since: '16.1.3',
    needsTrash: true,
    run({ store, user }: Context): Reply {
      const tops = [...store.folders.values()].filter(
        ({ owner, trashed, parent }) => owner === user && trashed && !parent?.trashed,
      );
      const row = (top: Folder) => ({
        id: top.id,
        title: top.title,
        userId: user,
        children: folderTree(store, top, -1, true),
      });
      return success({ data: tops.map(row) });
    },
  },
  folderRoute('GET folder/{digits}', 'read', NO_FOLDER, ({ store, user }, folder) =>
    success({ item: folderRow(store, user, asSeenBy(folder, user)) }),
  ),
  folderRoute('PUT folder/{id}', 'edit', NOT_FOUND, ({ store, user, params, suspicious }, folder) => {
    const [entry, title, parentId] = [asSeenBy(folder, user), params.text('title'), params.number('parent_folder')];
    if (parentId !== undefined && !mayUseFolder(store, user, parentId, 'write'))
      return suspicious(refuse(...NOT_FOUND));
    if (title !== undefined) renameFolder(store, entry, title);
    if (parentId !== undefined) moveFolder(store, entry, store.folder(user, parentId));
    return success({ item: folderRow(store, user, entry) });
  }),
  folderRoute('DELETE folder/{id}', 'edit', null, (context, folder) => {
    const entry = asSeenBy(folder, context.user);
    if (isPermanent(context)) destroyFolder(context.store, entry);
    else setFolderTrashed(context.store, entry, true);
    return success();
  }),
  folderRoute('POST folder/{id}/undelete', 'edit', [404, 'Could not find folder'], ({ store, user }, folder) => {
    setFolderTrashed(store, asSeenBy(folder, user), false);
    return success();
  }),
  folderRoute('GET folder/{id}/childorder', 'read', NOT_FOUND, ({ store, params, spend }, folder) => {
    spend('childOrder');
    return success({ data: childOrder(store, folder, params.number('layers') ?? 0) });
  }),
  folderRoute('GET folder/{id}/children', 'read', NOT_FOUND, ({ store, params }, folder) =>
    success({ data: children(store, folder, params.number('layers') ?? 0) }),
  ),
  folderRoute('GET folder/{id}/count', 'read', NOT_FOUND, ({ store, spend }, folder) => {
    spend('count');
    return success({ item: countPlacements(store, folder) });
  }),
  folderRoute('GET folder/{id}/hash', 'read', NO_FOLDER, ({ store, params, spend }, folder) => {
    spend('hash');
    const fields = params.list('fields') ?? ['title', 'url'];
    return success({ data: hashFolder(store, folder, fields, () => spend('hashedBookmark')) });
  }),
  folderRoute('POST folder/{id}/import', 'write', [400, 'Folder not found'], importRoute),
];
