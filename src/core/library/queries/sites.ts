import type { Site } from '@/core/bookmark/model';
import type { Database } from '@/core/db/database';
import type { SiteQueries } from '../api';

export function siteQueries(db: Database): SiteQueries {
  return {
    list: ({ containing = '', limit }) =>
      db.read((reader) =>
        reader.all<Site>('SELECT name, count FROM sites WHERE instr(name, ?) ORDER BY count DESC, name LIMIT ?', [
          containing.toLowerCase(),
          limit,
        ]),
      ),
  };
}
