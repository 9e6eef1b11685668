import { trashedUrls } from '@/core/nextcloud/lookups';
import { folderContents, folderTree, mayWriteToShare } from '@/core/nextcloud/reads';
import type { RemoteFolder } from '@/core/nextcloud/replies';
import type { Server } from '@/core/nextcloud/server';
import type { Database } from '@/core/db/database';
import { endTask } from '../endTask';

export type Tree = Map<number, RemoteFolder>;

/** Reads of the whole account, each made when first needed. A single op has a survey of its own; bulk ops share one. */
export interface Survey {
  readonly shared: boolean;
  /** The live folders by remote id. Only this shows that a folder is alive. */
  tree(): Promise<Tree>;
  folder(remoteId: number): Promise<RemoteFolder | undefined>;
  /** Whether the server's cached outline has this bookmark. It can be out of date either way. */
  lists(remoteId: number): Promise<boolean>;
  urlInTrash(remoteId: number): Promise<string | undefined>;
  mayWrite(shareId: number): Promise<boolean>;
  forgetTree(): void;
}

export function createSurvey(db: Database, server: Server, userId: string, { shared }: { shared: boolean }): Survey {
  const permissions = new Map<number, Promise<boolean>>();
  const readAgainFor = new Set<number>();
  let folders: Promise<Tree> | undefined;
  let trash: Promise<Map<number, string>> | undefined;
  let listed: Promise<Set<number>[]> | undefined;

  const tree = (): Promise<Tree> =>
    (folders ??= folderTree(server).then((list) => new Map(list.map((folder) => [folder.id, folder]))));

  return {
    shared,
    tree,
    async folder(remoteId) {
      // A shared tree can be older than the folder.
      if (!(await tree()).has(remoteId) && shared && !readAgainFor.has(remoteId)) {
        readAgainFor.add(remoteId);
        folders = undefined;
      }
      return (await tree()).get(remoteId);
    },
    async lists(remoteId) {
      listed ??= folderContents(server, () => endTask(db)).then((contents) => [...contents.values()]);
      return (await listed).some((ids) => ids.has(remoteId));
    },
    urlInTrash: async (remoteId) => (await (trash ??= trashedUrls(server))).get(remoteId),
    mayWrite(shareId) {
      const answer = permissions.get(shareId) ?? mayWriteToShare(server, shareId, userId).then((may) => may !== false);
      permissions.set(shareId, answer);
      return answer;
    },
    forgetTree: () => (folders = undefined),
  };
}
