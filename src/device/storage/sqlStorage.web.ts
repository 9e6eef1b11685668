import type { SqlStorage } from '@/core/ports';
import { callWorker } from './browserSql/client';

/** The browser's SQLite has no cipher, so the key is not used. */
export const sqlStorage: SqlStorage = {
  exists: () => callWorker('exists'),
  async open() {
    await callWorker('open');
    return {
      exec: (script) => callWorker('exec', script),
      run: (sql, params) => callWorker('run', sql, params),
      all: (sql, params) => callWorker('all', sql, params),
      close: () => callWorker('close'),
    };
  },
  destroy: () => callWorker('destroy'),
};
