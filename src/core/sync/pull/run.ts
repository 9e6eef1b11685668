import type { Server } from '@/core/nextcloud/server';
import type { Clock, Network } from '@/core/ports';
import type { Database } from '@/core/db/database';
import type { SyncProgress } from '../api';
import type { Meter } from './meter';

export interface PullContext {
  db: Database;
  server: Server;
  clock: Clock;
  network: Network;
  userId: string;
  onProgress(progress: SyncProgress): void;
}

/** One pull, from its first request to its last. */
export interface Run extends PullContext {
  meter: Meter;
  /** As seen in the latest page. A row is some 500 bytes, or 40 times that where the server archives pages. */
  bytesPerRow: number;
}

/** Few enough rows that checking and storing them holds up neither the screen nor its queries. */
export const CHUNK_ROWS = 200;
