import type { Mark } from '@/core/mirror';
import type { Run } from './run';
import type { Sightings } from './sightings';
import type { Findings } from './storeRows';

/** One comparison of the stored state with the server's summaries of it. */
export interface Round {
  run: Run;
  /** Taken before the summaries were asked for. */
  mark: Mark;
  findings: Findings;
  sightings: Sightings;
}

/** Past this many listings by folder or by tag, reading everything is quicker. */
export const MAX_REPAIRS = 12;
