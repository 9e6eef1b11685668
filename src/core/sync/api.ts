import type { Fault } from '@/core/log';
import type { OutageKind } from '@/core/nextcloud/server';
import type { Unsubscribe } from '@/core/ports';

/** Something that sync will not do without the user's word. */
export type SyncQuestion =
  /** Most of the library vanished from the server. Yes removes the local copies; no uploads them again. */
  | { kind: 'massDeletion'; missing: number; total: number }
  /** A pull on a metered network is about to pass its allowance. No waits for another network. */
  | { kind: 'meteredDownload'; downloadedBytes: number };

export type SyncProgress =
  | { kind: 'download'; done: number; total: number | null }
  | { kind: 'upload'; done: number; total: number; secondsLeft: number | null };

export interface SyncStatus {
  /** `offline` covers a server that cannot be reached; `revoked` lasts until the user reconnects. */
  activity: 'idle' | 'syncing' | 'offline' | 'revoked';
  /** Why the last run stopped early. */
  trouble: OutageKind | Fault | 'serverError' | null;
  pending: number;
  /** Changes that wait for the user. */
  parked: number;
  /** Changes that were refused or have failed twice, and are still retried. */
  failing: number;
  progress: SyncProgress | null;
  question: SyncQuestion | null;
  /** The last pull stopped at the allowance for a metered network, so the library is not up to date. */
  waitsForWifi: boolean;
  /** Milliseconds; null until the first sync has finished. */
  lastSyncAt: number | null;
  /** False on a server too old to have a trash, where Delete is permanent. */
  hasTrash: boolean;
  /** Bookmarks on the server that made no sense, and so are not shown. */
  unreadable: number;
}

/** No call rejects: what goes wrong shows in the status. */
export interface Sync {
  /** The same object until something changes. */
  status(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
  /** Syncs now, and from then on after every edit, on coming online and when a retry is due. */
  start(): void;
  /** Push, then check thoroughly: for pull to refresh and "Sync now". */
  syncNow(): Promise<void>;
  /** The same when the user did not ask, which spares the server where nothing seems to have changed. */
  syncLightly(): Promise<void>;
  /** Push only, for the background task. Works without `start`. */
  sendPending(): Promise<void>;
  /** The trash is fetched only when the user looks at it. Resolves to whether that worked. */
  refreshTrash(): Promise<boolean>;
  answer(yes: boolean): Promise<void>;
  /** Lifts `revoked`, once the `Server` has new credentials. */
  reconnected(): Promise<void>;
  /** Aborts requests. Once it resolves, nothing more is sent or written. */
  stop(): Promise<void>;
}
