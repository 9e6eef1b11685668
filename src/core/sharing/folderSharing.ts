import type { FolderId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readServerFolder, type ServerFolder } from '@/core/mirror';
import type { Server } from '@/core/nextcloud/server';
import { listShares, sharingRules } from '@/core/nextcloud/sharing';
import type { FolderSharing, FolderShare } from './api';
import { SharingFailed } from './problems';

export type SentFolder = ServerFolder & { remoteId: number };

/** The folder, then those around it that have the same owner, as the server has them. */
export type Lineage = [SentFolder, ...SentFolder[]];

const isSent = (folder: ServerFolder | undefined): folder is SentFolder =>
  folder?.state === 'alive' && folder.remoteId !== null;

export async function readLineage(db: Reader, id: FolderId): Promise<Lineage> {
  const folder = await readServerFolder(db, id);
  if (!isSent(folder)) throw new SharingFailed(folder?.state === 'gone' ? 'folderGone' : 'notOnServer');
  const line: Lineage = [folder];
  for (;;) {
    const parent = await readServerFolder(db, line.at(-1)!.parentId);
    if (!isSent(parent) || parent.owner !== folder.owner || line.some((seen) => seen.id === parent.id)) return line;
    line.push(parent);
  }
}

const PROBLEMS = { unseen: 'folderGone', broken: 'listBroken', ambiguous: 'sharedTwice' } as const;

export async function sharesOf(server: Server, { remoteId }: SentFolder): Promise<FolderShare[]> {
  const shares = await listShares(server, remoteId);
  if (typeof shares === 'string') throw new SharingFailed(PROBLEMS[shares]);
  return shares;
}

async function readShares(server: Server, line: Lineage): Promise<Omit<FolderSharing, 'rules'>> {
  const [folder, ...around] = line;
  if (folder.access !== 'own') {
    // Asking about a folder inside a share would count towards throttling, unless the user may share it on.
    const top = line.at(-1)!;
    const shares = await sharesOf(server, top);
    const manages = shares.length > 1 || shares.some(({ canShare }) => canShare);
    if (top === folder) return { manages, shares, inherited: [] };
    if (!manages) return { manages, shares: [], inherited: [{ folder: top.title, shares }] };
  }
  const inherit = async ({ title, remoteId }: SentFolder) => {
    const shares = await listShares(server, remoteId);
    return { folder: title, shares: typeof shares === 'string' ? null : shares };
  };
  const [shares, inherited] = await Promise.all([sharesOf(server, folder), Promise.all(around.map(inherit))]);
  return { manages: true, shares, inherited };
}

export async function readSharing(server: Server, line: Lineage): Promise<FolderSharing> {
  const [rules, shares] = await Promise.all([sharingRules(server), readShares(server, line)]);
  return { rules, ...shares };
}
