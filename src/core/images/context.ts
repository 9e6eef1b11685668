import type { Database, Reader, Transaction } from '@/core/db/database';
import type { Server } from '@/core/nextcloud/server';
import type { Ports } from '@/core/ports';
import type { ImageKind } from './api';

export interface Shape {
  /** In pixels. What does not fit is cut off. */
  width: number;
  height: number;
  /** A smaller original is a tracking pixel or a blur. */
  leastSide: number;
  type: 'image/jpeg' | 'image/png';
}

export const SHAPES: Record<ImageKind, Shape> = {
  picture: { width: 240, height: 180, leastSide: 64, type: 'image/jpeg' },
  icon: { width: 64, height: 64, leastSide: 8, type: 'image/png' },
};

export const MAX_BYTES: Record<ImageKind, number> = { picture: 3e6, icon: 400_000 };

export interface Context extends Pick<Ports, 'http' | 'clock' | 'network'> {
  db: Database;
  server: Server;
  /** Resolves to null for what cannot be drawn or is huge. Rejects when that could not be found out. */
  shrink(job: Shape & { dataUri: string }): Promise<string | null>;
  /** Pictures share their settings, and so their storage limit, with offline articles. */
  storage: { wifiOnly(db: Reader): Promise<boolean>; evict(tx: Transaction): Promise<void> };
  /** Aborted when the account closes. */
  signal: AbortSignal;
}
