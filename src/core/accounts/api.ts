import type { Articles } from '@/core/articles/api';
import type { PagePreview } from '@/core/pages/fetchPreview';
import type { Images } from '@/core/images';
import type { Library } from '@/core/library/api';
import type { Fault } from '@/core/log';
import type { OutageKind } from '@/core/nextcloud/server';
import type { Unsubscribe } from '@/core/ports';
import type { Sharing } from '@/core/sharing';
import type { Highlights } from '@/core/reading';
import type { ReadingSync, Sync } from '@/core/sync';

/** An account's number on this phone. It may be given to another once the account has been erased. */
export type AccountId = number;

export interface Account {
  serverUrl: string;
  /** What the user signs in with, which may be an email address. */
  loginName: string;
  /** The server's own name for the user. With `serverUrl`, it says whose library this is. */
  userId: string;
  /** Milliseconds. */
  connectedAt: number;
}

/** Everything that exists only while an account is connected. */
export interface Workspace {
  accountId: AccountId;
  account: Account;
  library: Library;
  sync: Sync;
  sharing: Sharing;
  articles: Articles;
  highlights: Highlights;
  readingSync: ReadingSync;
  images: Images;
  /** What a page that is being saved says about itself, or null. */
  fetchPreview(url: string, signal?: AbortSignal): Promise<PagePreview | null>;
}

export type BlockedReason = 'secretsUnreadable' | 'keyLost' | 'newerFormat' | Fault;

/** Work that has to finish before an account can be shown. `fraction` is null while its size is unknown. */
export interface Preparation {
  task: 'upgrade' | 'repair';
  fraction: number | null;
}

/** Of the account on show. */
export type SessionState =
  | { kind: 'opening'; preparation?: Preparation }
  | { kind: 'signedOut' }
  /** Something is stored that cannot be opened. It has been left untouched. */
  | { kind: 'blocked'; reason: BlockedReason }
  | { kind: 'connected'; workspace: Workspace };

export interface RepairReport {
  /** The changes that were rescued, and are still to be sent. */
  unsent: number;
  /** Some may have been lost. How many cannot be known. */
  lostChanges: boolean;
  /** The same for offline articles, highlights, reading positions and notices. */
  lostReading: boolean;
  /** And for pins, saved searches and what is kept offline. */
  lostSettings: boolean;
}

export interface AccountSummary {
  id: AccountId;
  /** Null while its login cannot be read. */
  account: Account | null;
  /** Unsent changes, highlights and positions. Null while there may be some that have not been counted. */
  pending: number | null;
  /** What only the user can mend, as far as is known without opening it. */
  trouble: 'revoked' | 'blocked' | null;
}

export interface Overview {
  /** In the order in which they were added. */
  accounts: readonly AccountSummary[];
  shownId: AccountId | null;
  /** The servers that a sign-out could not tell to revoke the app password. */
  unrevoked: readonly string[];
}

/** The user set out to sign in again as `from`, and signed in as `to`. */
export interface AccountChange {
  from: Account;
  to: Account;
  unsent: number;
  /** The same user id at another address, where the bookmarks have the ids and dates that this phone knows. */
  mayHaveMoved: boolean;
}

/** `moved` counts only where `mayHaveMoved`. */
export type AccountChoice = 'moved' | 'keepBoth' | 'replace' | 'cancel';

/** The user's side of a sign-in. */
export interface SignInDialogue {
  signal: AbortSignal;
  /** Shows the server's approval page. Polling goes on whether or not this has returned. */
  showApproval(url: string): void;
  /** The user has approved, so the page can be closed. */
  onApproved(): void;
  choose(change: AccountChange): Promise<AccountChoice>;
}

export interface SignInTarget {
  /** As `parseServerAddress` gives it. */
  serverUrl: string;
  headers: Record<string, string>;
  /** The account that is signing in again, or null to add one. */
  accountId: AccountId | null;
}

export type ConnectProblem =
  | Exclude<OutageKind, 'aborted' | 'tooLarge'>
  | 'offline'
  | 'expired'
  /** An access proxy turned the request away or sent it to its own sign-in page. */
  | 'accessDenied'
  /** An https address redirects to plain http. */
  | 'insecureRedirect'
  | 'untrustedDomain'
  | 'serverError'
  | Exclude<Fault, 'damaged'>;

export type ConnectResult = { kind: 'connected' } | { kind: 'cancelled' } | { kind: 'failed'; problem: ConnectProblem };

/** A sign-in that the end of the process cut short. */
export interface InterruptedSignIn extends SignInTarget {
  resume(dialogue: SignInDialogue): Promise<ConnectResult>;
}

/** What the app keeps outside the core: preferences, waiting shares, caches and cookies. Both are safe to repeat. */
export interface DeviceData {
  forgetAccount(id: AccountId): Promise<void>;
  /** Follows when that was the last account. */
  erase(): Promise<void>;
}

/** Every account on the phone, one of which is on show. No call rejects: trouble shows in the state or the result. */
export interface Session {
  /** Each is the same object until something in it changes. */
  state(): SessionState;
  overview(): Overview;
  subscribe(listener: () => void): Unsubscribe;
  /** Opens the account on show, and starts no work. */
  open(): Promise<void>;
  /**
   * For the app's screens: opens the account on show, without waiting for the network, and keeps it in sync.
   * Any other is opened only if it has changes to send. Retries when blocked.
   */
  start(): Promise<void>;
  /** For the background: sends what waits in every account, and fetches nothing. */
  sendPending(): Promise<void>;
  /** For when the app leaves the screen: fetches the pages just saved to Read later, in whichever account. */
  fetchJustSaved(): Promise<void>;
  show(id: AccountId): Promise<void>;
  /** For saving into an account without showing it. Null if it cannot be opened. */
  workspaceOf(id: AccountId): Promise<Workspace | null>;
  /** Runs the login flow, and shows the account that it ends in. */
  connect(request: SignInTarget & SignInDialogue): Promise<ConnectResult>;
  interruptedSignIn(): Promise<InterruptedSignIn | null>;
  /** The access-proxy headers of the account on show, to offer again when reconnecting. */
  headers(): Record<string, string>;
  /** For an account on show that is blocked as `damaged`. Null if it is not, or if the repair fails. */
  repair(): Promise<RepairReport | null>;
  /** Revokes the app password of the account on show and erases it. This is also the way out of `blocked`. */
  signOut(): Promise<void>;
  dismissUnrevoked(serverUrl: string): Promise<void>;
}
