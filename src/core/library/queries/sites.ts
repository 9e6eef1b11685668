import type { Site } from '@/core/bookmark/model';
import type { Database } from '@/core/db/database';
import type { SiteQueries } from '../api';

export function siteQueries(db: Database): SiteQueries {
  return {
    list: ({ containing = '', limit }) =>
      db.read((reader) =>
        reader.all<Site>(
          `SELECT site AS name, count(*) AS count FROM bookmarks WHERE site <> '' AND instr(site, ?)
           GROUP BY site ORDER BY count DESC, site LIMIT ?`,
          [containing.toLowerCase(), limit],
        ),
      ),
  };
}
