import type { Articles } from '@/core/articles/api';
import type { Icons } from '@/core/images';
import type { Library } from '@/core/library/api';
import type { OutageKind } from '@/core/nextcloud/server';
import type { Unsubscribe } from '@/core/ports';
import type { Sync } from '@/core/sync/api';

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
  account: Account;
  library: Library;
  sync: Sync;
  articles: Articles;
  icons: Icons;
  /** The title of a page that is being saved, or null. */
  fetchTitle(url: string, signal?: AbortSignal): Promise<string | null>;
}

export type BlockedReason = 'secretsUnreadable' | 'keyLost' | 'newerFormat' | 'damaged' | 'storageFailed';

export type SessionState =
  | { kind: 'opening' }
  /** After a sign-out that could not reach the server, `unrevokedAt` is its address. */
  | { kind: 'signedOut'; unrevokedAt?: string }
  /** Something is stored that cannot be opened. It has been left untouched. */
  | { kind: 'blocked'; reason: BlockedReason }
  | { kind: 'connected'; workspace: Workspace };

export interface ConnectRequest {
  /** As `parseServerAddress` gives it. */
  serverUrl: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Shows the server's approval page. Polling goes on whether or not this has returned. */
  showApproval(url: string): void;
  /** The user has approved, so the page can be closed. */
  onApproved(): void;
  /** Asked before another account replaces one that still has unsent changes. */
  confirmSwitch(change: { from: Account; to: Account; unsent: number }): Promise<boolean>;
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
  | 'storageFailed';

export type ConnectResult = { kind: 'connected' } | { kind: 'cancelled' } | { kind: 'failed'; problem: ConnectProblem };

/** No call rejects: what goes wrong shows in the state or the result. */
export interface Session {
  /** The same object until something changes. */
  state(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
  /** Opens what is stored, and starts no work. */
  open(): Promise<void>;
  /** For the app's screens: opens what is stored, without waiting for the network, and keeps it in sync. Retries when blocked. */
  start(): Promise<void>;
  /** For the background task: opens what is stored, sends what waits, and fetches nothing. */
  sendPending(): Promise<void>;
  /** Runs the login flow, for a first connection or to replace a revoked password. */
  connect(request: ConnectRequest): Promise<ConnectResult>;
  /** The stored access-proxy headers, to offer again when reconnecting. */
  headers(): Record<string, string>;
  /** Revokes the app password and erases everything. This is also the way out of `blocked`. */
  signOut(): Promise<void>;
}
