import { storedValue } from '@/core/db/values';
import type { Position } from './listing';

// What pulls remember from one to the next. Times are in seconds, by the server's clock.

export const hasTrash = storedValue('pull.hasTrash', true);

/** False until the whole library has been downloaded once. */
export const isComplete = storedValue('pull.isComplete', false);

/** Every edit from before `since` has been stored. Null before the first pull. */
export const lastLook = storedValue<{ since: number; bytesPerRow: number } | null>('pull.lastLook', null);

export interface SweepProgress {
  position: Position;
  meteredBytes: number;
  sawUnreadable: boolean;
}

/** Null unless a full pull is under way. */
export const sweepProgress = storedValue<SweepProgress | null>('pull.sweepProgress', null);

/** `uncounted` is how many of the server's rows could not be read, and so have no row here. */
export const lastSweep = storedValue('pull.lastSweep', { at: 0, uncounted: 0 });
