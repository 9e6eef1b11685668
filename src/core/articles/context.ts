import type { Library } from '@/core/library/api';
import type { Ports } from '@/core/ports';
import type { Database } from '@/core/db/database';
import type { RunJob } from './runner';

export interface ArticlesOptions extends Pick<Ports, 'http' | 'clock' | 'network' | 'startSandbox'> {
  db: Database;
  library: Library;
}

export interface Context extends ArticlesOptions {
  run: RunJob;
  /** Aborted by `stop`. */
  signal: AbortSignal;
}
