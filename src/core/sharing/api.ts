import type { FolderId } from '@/core/bookmark/model';
import type { OutageKind } from '@/core/nextcloud/server';
import type { Participant, Person, Rights, FolderShare, SharingRules } from '@/core/nextcloud/sharing';

export type { Participant, Person, Rights, FolderShare };

export type SharingProblem =
  | OutageKind
  | 'offline'
  /** The folder still waits to be sent. */
  | 'notOnServer'
  /** Deleted, or no longer shared with the user. */
  | 'folderGone'
  /** By the admin's switches, or by the user's own rights. */
  | 'notAllowed'
  /** The server's search did not name them. */
  | 'unknownPerson'
  /** The server crashes on the folder's list, as it does once a share names a user who does not exist. */
  | 'listBroken'
  /** The folder reaches the user through two shares, which the server cannot list. */
  | 'sharedTwice'
  | 'refused'
  | 'serverError'
  /** The answer to a change was lost, and the server could not be asked whether it was made. */
  | 'unconfirmed';

export type Outcome<T> = { ok: true; value: T } | { ok: false; problem: SharingProblem };

export interface FolderSharing {
  rules: SharingRules;
  /** The user owns the folder or may share it on, and so sees and can end every share of it. */
  manages: boolean;
  shares: FolderShare[];
  /** The shares of the folders around it, which reach it too. Null where the server cannot list them. */
  inherited: { folder: string; shares: FolderShare[] | null }[];
}

/** Null when it has none. `unknown` when asking would risk the server's throttling. */
export type PublicLink = { url: string } | null | 'unknown';

/**
 * Calls to the server, outside the outbox: access that was granted hours later, unwatched, would be a surprise.
 * A change is reported as made only when the server shows it, and answers with the new state.
 */
export interface Sharing {
  read(folderId: FolderId): Promise<Outcome<FolderSharing>>;
  /** Never the user. */
  findPeople(search: string, signal?: AbortSignal): Promise<Outcome<Person[]>>;
  /** Sets the rights of someone who has a share of it, or makes one for someone whom `findPeople` has named. */
  grant(folderId: FolderId, participant: Participant, rights: Rights): Promise<Outcome<FolderSharing>>;
  end(folderId: FolderId, shareId: number): Promise<Outcome<FolderSharing>>;
  /** Only for a folder that the user `manages`. */
  publicLink(folderId: FolderId): Promise<Outcome<PublicLink>>;
  makePublicLink(folderId: FolderId): Promise<Outcome<PublicLink>>;
  endPublicLink(folderId: FolderId): Promise<Outcome<PublicLink>>;
}
