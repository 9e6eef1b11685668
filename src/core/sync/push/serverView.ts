import { trashedUrls } from '@/core/nextcloud/lookups';
import { folderContents, folderTree, mayWriteToShare } from '@/core/nextcloud/reads';
import type { RemoteFolder } from '@/core/nextcloud/replies';
import { endTask } from '../endTask';
import type { PushContext } from './attempt';

export type Tree = Map<number, RemoteFolder>;

/** How long a folder that was deleted elsewhere can pass for alive. */
const TREE_LIFE_MS = 30_000;

/** Reads of the whole account, each made when first needed, and shared by the ops that are sent in one go. */
export interface ServerView {
  /** The live folders by remote id. Only this shows that a folder is alive. */
  tree(): Promise<Tree>;
  folder(remoteId: number): Promise<RemoteFolder | undefined>;
  forgetTree(): void;
  /** Whether the server's cached outline has this bookmark. It can be out of date either way. */
  lists(remoteId: number): Promise<boolean>;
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
    async lists(remoteId) {
      const contents = await once('outline', () => folderContents(server, () => endTask(db)));
      return [...contents.values()].some((ids) => ids.has(remoteId));
    },
    urlInTrash: async (remoteId) => (await once('trash', () => trashedUrls(server))).get(remoteId),
    mayWrite: async (id) => (await once(`share ${id}`, () => mayWriteToShare(server, id, userId))) !== false,
  };
}
