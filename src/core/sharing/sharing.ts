import type { FolderId } from '@/core/bookmark/model';
import type { Database } from '@/core/db/database';
import type { Server } from '@/core/nextcloud/server';
import {
  deletePublicLink,
  deleteShare,
  postPublicLink,
  postShare,
  putShare,
  searchPeople,
} from '@/core/nextcloud/sharing';
import type { Clock, Network } from '@/core/ports';
import type { FolderSharing, Outcome, Participant, Rights, FolderShare, Sharing } from './api';
import { readLineage, readSharing, sharesOf, type SentFolder } from './folderSharing';
import { mayHaveActed, problemOf, SharingFailed } from './problems';
import { lookForLink, repeatIfLost } from './publicLinks';
import { mayGrantTo, mayMakeLink, sameParticipant } from './rules';

interface Context {
  db: Database;
  server: Server;
  clock: Clock;
  network: Network;
  /** As it is now: the server may have moved. */
  account(): { serverUrl: string; userId: string };
}

interface Current {
  folder: SentFolder;
  sharing: FolderSharing;
}

const keyOf = ({ kind, id }: Participant): string => `${kind} ${id}`;

export function createSharing(context: Context): Sharing {
  const { db, server, network, account } = context;
  const named = new Set<string>();

  async function online<T>(call: () => Promise<T>): Promise<Outcome<T>> {
    if (!(await network.current()).online) return { ok: false, problem: 'offline' };
    try {
      return { ok: true, value: await call() };
    } catch (error) {
      const problem = problemOf(error);
      if (!problem) throw error;
      return { ok: false, problem };
    }
  }

  const lineage = (id: FolderId) => db.read((reader) => readLineage(reader, id));

  /** Every change starts from a fresh read: the server enforces few of the rules, and counts each stale id against us. */
  const withCurrent = <T>(id: FolderId, call: (current: Current) => Promise<T>): Promise<Outcome<T>> =>
    online(async () => {
      const line = await lineage(id);
      return call({ folder: line[0], sharing: await readSharing(server, line) });
    });

  /** The list has the last word, since a write can be stored though it fails, and ignored though it succeeds. */
  async function confirmed(
    { folder, sharing }: Current,
    write: Promise<void>,
    isDone: (shares: FolderShare[]) => boolean,
  ): Promise<FolderSharing> {
    const failure = await write.catch((error: Error) => (mayHaveActed(error) ? error : Promise.reject(error)));
    const shares = await sharesOf(server, folder).catch((error: unknown) => {
      throw error instanceof SharingFailed ? error : new SharingFailed('unconfirmed');
    });
    if (!isDone(shares)) throw failure ?? new SharingFailed('refused');
    return { ...sharing, shares };
  }

  function grant(current: Current, participant: Participant, rights: Rights): Promise<FolderSharing> {
    const { folder, sharing } = current;
    const theirs = (share: FolderShare): boolean => sameParticipant(share.participant, participant);
    const old = sharing.shares.find(theirs);
    const gains = (right: keyof Rights): boolean => rights[right] && !old?.[right];
    const allowed = mayGrantTo(sharing, folder, participant);
    const givesMore = !old || gains('canWrite') || gains('canShare');
    requireAllowed(sharing.manages && (allowed || !givesMore) && (sharing.rules.resharing || !gains('canShare')));
    if (!old && !named.has(keyOf(participant))) throw new SharingFailed('unknownPerson');
    const write = old ? putShare(server, old.id, rights) : postShare(server, folder.remoteId, participant, rights);
    return confirmed(current, write, (shares) =>
      shares.some((share) => theirs(share) && share.canWrite === rights.canWrite && share.canShare === rights.canShare),
    );
  }

  return {
    read: (id) => withCurrent(id, async ({ sharing }) => sharing),
    findPeople: (search, signal) =>
      online(async () => {
        const people = await searchPeople(server, search, signal);
        for (const person of people) named.add(keyOf(person));
        return people.filter(({ kind, id }) => kind !== 'user' || id !== account().userId);
      }),
    grant: (id, participant, rights) => withCurrent(id, (current) => grant(current, participant, rights)),
    end: (id, shareId) =>
      withCurrent(id, async (current) => {
        const isEnded = (shares: FolderShare[]): boolean => shares.every((share) => share.id !== shareId);
        requireAllowed(current.sharing.manages);
        if (isEnded(current.sharing.shares)) return current.sharing;
        return confirmed(current, deleteShare(server, shareId), isEnded);
      }),
    publicLink: (id) =>
      online(async () => {
        const found = await lookForLink(context, (await lineage(id))[0].remoteId);
        return found && found !== 'unknown' ? { url: account().serverUrl + found.path } : found;
      }),
    makePublicLink: (id) =>
      withCurrent(id, async ({ folder, sharing }) => {
        requireAllowed(mayMakeLink(sharing, folder));
        return { url: account().serverUrl + (await repeatIfLost(() => postPublicLink(server, folder.remoteId))) };
      }),
    endPublicLink: (id) =>
      online(async () => {
        const line = await lineage(id);
        // An owner can always end it, even where the list of shares is broken.
        if (line[0].access !== 'own') requireAllowed((await readSharing(server, line)).manages);
        await repeatIfLost(() => deletePublicLink(server, line[0].remoteId));
        return null;
      }),
  };
}

function requireAllowed(allowed: boolean): void {
  if (!allowed) throw new SharingFailed('notAllowed');
}
