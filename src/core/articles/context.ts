import type { Images } from '@/core/images';
import type { Library } from '@/core/library/api';
import type { Server } from '@/core/nextcloud/server';
import type { Ports } from '@/core/ports';
import type { Database } from '@/core/db/database';
import type { Log } from '@/core/log';
import type { RunJob } from './runner';

export interface ArticlesOptions extends Pick<Ports, 'http' | 'clock' | 'network' | 'startSandbox'> {
  db: Database;
  library: Library;
  log: Log;
  /** Is asked who else can write to a folder. Without one, nobody can. */
  server?: Server;
  /** Is told of each copied page's own picture and icon. */
  images?: Pick<Images, 'fromPage' | 'keep'>;
}

export interface Context extends ArticlesOptions {
  run: RunJob;
  /** Aborted by `stop`. */
  signal: AbortSignal;
}
