import pLimit from 'p-limit';
import { together } from '@/core/support/together';
import { folderContents, get, isDropped, isOverload, type FolderContents, type TreeFolder } from './reads';
import { FolderReply, parseReply, REMOTE_ROOT, SHARE_TYPES, SharesReply, UnexpectedReply } from './replies';
import { BOOKMARKS_API, type Server } from './server';
import { fetchGroups } from './user';
import { dropCaches } from './writes';

// Folders that others share with the user. The server's summaries get them wrong, so each takes requests of its own.

const ownFolders = (tree: readonly TreeFolder[], userId: string): Set<number> =>
  new Set([REMOTE_ROOT, ...tree.filter(({ owner }) => owner === userId).map(({ id }) => id)]);

/** The topmost folder of each share. */
export function shareRoots(tree: readonly TreeFolder[], userId: string): Set<number> {
  const own = ownFolders(tree, userId);
  const roots = tree.filter(
    ({ id, parentId, alsoIn }) => !own.has(id) && [parentId, ...alsoIn].some((p) => own.has(p)),
  );
  return new Set(roots.map(({ id }) => id));
}

/** Before Bookmarks 16.2.6, the server's summaries keep a share for up to a month after it has ended or been left. */
export async function uncacheShares(server: Server, tree: readonly TreeFolder[], userId: string): Promise<void> {
  const own = ownFolders(tree, userId);
  const shares = tree.filter(({ id, parentId }) => !own.has(id) && own.has(parentId));
  await forEachShare([...new Set(shares.map(({ parentId }) => parentId))], (id) => dropCaches(server, id));
}

const AT_ONCE = 3;
const MAX_FAILURES_IN_A_ROW = 6;
/** Each may count towards throttling, which begins at about ten. */
const MAX_REFUSALS = 2;

/** One that fails is left for another time and holds up no other, until it is plain that the rest would fail too. */
export async function forEachShare(
  ids: readonly number[],
  ask: (id: number) => Promise<{ refused: boolean } | void>,
): Promise<void> {
  let failures = 0;
  let refusals = 0;
  async function attempt(id: number): Promise<void> {
    if (failures >= MAX_FAILURES_IN_A_ROW || refusals >= MAX_REFUSALS) return;
    try {
      if ((await ask(id))?.refused) refusals++;
      failures = 0;
    } catch (error) {
      if (isOverload(error) || isDropped(error)) failures++;
      else if (error instanceof UnexpectedReply) refusals++;
      else {
        refusals = MAX_REFUSALS;
        throw error;
      }
    }
  }
  const inTurn = pLimit(AT_ONCE);
  await together(ids.map((id) => inTurn(attempt, id)));
}

export interface Contents {
  /** Has no entry for the `unknown` folders. */
  byFolder: FolderContents;
  unknown: Set<number>;
  /** The server's own summary lacked a share, and so does its hash. */
  leftOutShares: boolean;
}

/** Adds the shares that the server's summary leaves out, unless they are more than `maxShares`. */
export async function contentsWithShares(
  server: Server,
  tree: readonly TreeFolder[],
  userId: string,
  { maxShares = Infinity, endTask }: { maxShares?: number; endTask?: () => Promise<unknown> } = {},
): Promise<Contents> {
  const byFolder = await folderContents(server, endTask);
  const roots = shareRoots(tree, userId);
  const leftOut = [...roots].filter((id) => !byFolder.has(id));
  await forEachShare(leftOut.length > maxShares ? [] : leftOut, async (root) => {
    for (const [id, bookmarks] of await folderContents(server, endTask, root)) byFolder.set(id, bookmarks);
  });

  const ownerOf = new Map(tree.map(({ id, owner }) => [id, owner]));
  const unknown = new Set<number>();
  for (const { id, owner, parentId } of tree) {
    if (owner === userId) continue;
    // Whether lists have the bookmarks of a share inside a share depends on the server's database.
    const known = roots.has(id) ? byFolder.has(id) : owner === ownerOf.get(parentId) && !unknown.has(parentId);
    if (!known) unknown.add(id);
  }
  for (const id of unknown) byFolder.delete(id);
  return { byFolder, unknown, leftOutShares: leftOut.length > 0 };
}

/** The name that the user gave a share. The tree can keep the old one for a month. */
export async function shareTitle(server: Server, rootId: number): Promise<string> {
  return parseReply(FolderReply, await get(server, `folder/${rootId}`)).item.title;
}

/** Where several shares reach a folder, the server goes by the oldest: the one with the lowest id. */
export interface ShareRights {
  /** Absent where the server would not name it. */
  shareId?: number;
  writable: boolean;
}

/** Only for the topmost folder of a share: any other counts towards throttling. Null if the server won't say. */
export async function shareRights(server: Server, rootId: number, userId: string): Promise<ShareRights | null> {
  const reply = await get(server, `folder/${rootId}/shares`);
  if (reply.status === 500) return tryWriting(server, rootId);
  if (reply.status !== 200) return null;
  let shares = parseReply(SharesReply, reply).data;
  // Only someone whose own share lets them share it on is told of everybody's.
  if (shares.length > 1) {
    shares = shares.filter(
      ({ type, participant, canShare }) => canShare && (type !== SHARE_TYPES.user || participant === userId),
    );
  }
  if (shares.length > 1 && shares.some(({ type }) => type === SHARE_TYPES.group)) {
    const groups = await fetchGroups(server);
    shares = shares.filter(({ type, participant }) => type !== SHARE_TYPES.group || groups.includes(participant));
  }
  const [oldest] = shares.sort((a, b) => a.id - b.id);
  return oldest ? { shareId: oldest.id, writable: oldest.canWrite } : null;
}

/**
 * The server fails to list the shares of a folder that reaches the user twice. Restoring bookmark 0, which never
 * exists, changes nothing, and the server checks the right to write before it finds that out.
 */
async function tryWriting(server: Server, folderId: number): Promise<ShareRights> {
  const path = `${BOOKMARKS_API}/folder/${folderId}/bookmarks/0/undelete`;
  const { status } = await server.request({ method: 'POST', path });
  if (status >= 500) throw new UnexpectedReply(status);
  return { writable: status !== 403 };
}
