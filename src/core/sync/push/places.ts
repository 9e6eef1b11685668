import { ROOT_FOLDER, type FolderAccess, type FolderId, type Notice } from '@/core/bookmark/model';
import { readServerFolder, type ServerFolder } from '@/core/mirror';
import { REMOTE_ROOT } from '@/core/nextcloud/replies';
import type { PushContext } from './attempt';

/** A folder that is alive on the server. */
export interface Place {
  id: FolderId;
  remoteId: number;
  owner: string;
  access: FolderAccess;
  /** The title of the folder that was meant, when that one is gone. */
  insteadOf: string | null;
}

export const readFolder = ({ db }: PushContext, id: FolderId): Promise<ServerFolder | undefined> =>
  db.read((reader) => readServerFolder(reader, id));

/** The folder itself or, when it is gone or was discarded, its nearest surviving parent. */
export async function placeFor(context: PushContext, wanted: FolderId): Promise<Place> {
  const visited = new Set<FolderId>();
  let meant: ServerFolder | undefined;
  for (let id = wanted; id !== ROOT_FOLDER && !visited.has(id);) {
    visited.add(id);
    const row = await readFolder(context, id);
    if (!row) break;
    meant ??= row;
    const remote = row.remoteId === null ? undefined : await context.view.folder(row.remoteId);
    if (remote) {
      // Two folders of one name that were merged are no news.
      const insteadOf = meant.title === row.title ? null : meant.title;
      return { id, remoteId: remote.id, owner: remote.owner, access: row.access, insteadOf };
    }
    id = row.parentId;
  }
  const insteadOf = meant?.title ?? null;
  return { id: ROOT_FOLDER, remoteId: REMOTE_ROOT, owner: context.userId, access: 'own', insteadOf };
}

export const placesFor = (context: PushContext, wanted: readonly FolderId[]): Promise<Place[]> =>
  Promise.all(wanted.map((id) => placeFor(context, id)));

export const folderGoneNotices = (places: readonly Place[], title: string): Notice[] =>
  places.flatMap(({ insteadOf }) => (insteadOf === null ? [] : [{ kind: 'folderGone', title, folder: insteadOf }]));

/** A bookmark's folders can include trashed ones, and the private folders of whoever shared it. */
export async function aliveAmong({ view }: PushContext, remoteIds: readonly number[]): Promise<number[]> {
  const alive = await Promise.all(remoteIds.map((id) => id === REMOTE_ROOT || view.folder(id)));
  return remoteIds.filter((_, index) => alive[index]);
}
