import type { Databases } from '@/core/ports';
import { callWorker } from './browserSql/client';

const names = (): Promise<string[]> => callWorker('names');

/** The browser's SQLite has no cipher, so the key is not used. */
export const databases: Databases = {
  names,
  file: (name) => ({
    exists: async () => (await names()).includes(name),
    async open() {
      await callWorker('open', name);
      return {
        exec: (script) => callWorker('exec', name, script),
        run: (sql, params) => callWorker('run', name, sql, params),
        all: (sql, params) => callWorker('all', name, sql, params),
        close: () => callWorker('close', name),
      };
    },
    destroy: () => callWorker('destroy', name),
  }),
};
