import { trashedUrls } from '@/core/nextcloud/lookups';
import { folderTree, optional, type TreeFolder } from '@/core/nextcloud/reads';
import { contentsWithShares, shareRights } from '@/core/nextcloud/receivedShares';
import { endTask } from '../endTask';
import type { PushContext } from './attempt';

export type Tree = Map<number, TreeFolder>;

/** How long a folder that was deleted elsewhere can pass for alive. */
const TREE_LIFE_MS = 30_000;

/** Reads of the whole account, each made when first needed, and shared by the ops that are sent in one go. */
export interface ServerView {
  /** The live folders by remote id. Only this shows that a folder is alive. */
  tree(): Promise<Tree>;
  folder(remoteId: number): Promise<TreeFolder | undefined>;
  forgetTree(): void;
  /** False if the server's cached outline lacks this bookmark. That can be out of date either way. */
  mayList(remoteId: number, owner: string): Promise<boolean>;
  urlInTrash(remoteId: number): Promise<string | undefined>;
  mayWrite(shareId: number): Promise<boolean>;
}

export function createServerView({ db, server, clock, userId }: Omit<PushContext, 'view'>): ServerView {
  const reads = new Map<string, { at: number; result: Promise<unknown> }>();
  const readAgainFor = new Set<number>();

  function once<T>(name: string, read: () => Promise<T>, lifeMs = Infinity): Promise<T> {
    const earlier = reads.get(name);
    if (earlier && Math.abs(clock.now() - earlier.at) < lifeMs) return earlier.result as Promise<T>;
    const result = read();
    reads.set(name, { at: clock.now(), result });
    result.catch(() => reads.delete(name));
    return result;
  }
  const tree = (): Promise<Tree> =>
    once('tree', async () => new Map((await folderTree(server)).map((folder) => [folder.id, folder])), TREE_LIFE_MS);

  return {
    tree,
    forgetTree: () => void reads.delete('tree'),
    async folder(remoteId) {
      // The tree can be older than the folder.
      if (reads.has('tree') && !(await tree()).has(remoteId) && !readAgainFor.has(remoteId)) {
        readAgainFor.add(remoteId);
        reads.delete('tree');
      }
      return (await tree()).get(remoteId);
    },
    async mayList(remoteId, owner) {
      const outline = await once('outline', async () =>
        optional(contentsWithShares(server, [...(await tree()).values()], userId, { endTask: () => endTask(db) })),
      );
      if (!outline || (owner !== userId && outline.unknown.size > 0)) return true;
      return [...outline.byFolder.values()].some((ids) => ids.has(remoteId));
    },
    urlInTrash: async (remoteId) => (await once('trash', () => trashedUrls(server))).get(remoteId),
    mayWrite: async (id) => (await once(`share ${id}`, () => shareRights(server, id, userId)))?.writable !== false,
  };
}
