import type { Library } from '@/core/library/api';
import type { Ports } from '@/core/ports';
import type { Database } from '@/core/db/database';

export interface ArticlesOptions extends Pick<Ports, 'http' | 'clock' | 'network'> {
  db: Database;
  library: Library;
}

export interface Context extends ArticlesOptions {
  /** Aborted by `stop`. */
  signal: AbortSignal;
}
