import type { Library } from '../library/api';
import type { Ports } from '../ports';
import type { Database } from '../storage/database';

export interface ArticlesOptions extends Pick<Ports, 'http' | 'clock' | 'network'> {
  db: Database;
  library: Library;
}

export interface Context extends ArticlesOptions {
  /** Aborted by `stop`. */
  signal: AbortSignal;
}
