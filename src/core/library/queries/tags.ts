import { MAX_TAG_SUGGESTIONS, type Tag } from '@/core/bookmark/model';
import type { Database } from '@/core/db/database';
import type { SqlValue } from '@/core/ports';
import { fold } from '@/core/text/fold';
import type { TagQueries } from '../api';
import { IS_TAG, tagLabel } from '../labels';

export function tagQueries(db: Database): TagQueries {
  const mostUsed = (condition: string, params: SqlValue[], limit: number): Promise<Tag[]> =>
    db.read((reader) =>
      reader.all<Tag>(`SELECT name, count FROM label_counts WHERE ${condition} ORDER BY count DESC, label LIMIT ?`, [
        ...params,
        limit,
      ]),
    );
  return {
    list: ({ containing = '', limit }) => mostUsed(`${IS_TAG} AND instr(folded, ?)`, [fold(containing.trim())], limit),
    suggest: (prefix, except = []) =>
      mostUsed(
        `${IS_TAG} AND instr(folded, ?) = 1 AND label NOT IN (SELECT value FROM json_each(?))`,
        [fold(prefix.trim()), JSON.stringify(except.map(tagLabel))],
        MAX_TAG_SUGGESTIONS,
      ),
    find: async (name) => (await mostUsed('label = ?', [tagLabel(name)], 1))[0] ?? null,
  };
}
