import { tagKey } from '@/core/bookmark/tags';
import type { SqlValue } from '@/core/ports';
import type { Database } from '@/core/db/database';
import type { TagQueries } from '../api';
import { END_OF_PREFIX, TAG_LABELS, tagLabel } from '../labels';
import { MAX_TAG_SUGGESTIONS, type Tag } from '@/core/bookmark/model';

export function tagQueries(db: Database): TagQueries {
  const mostUsed = (prefix: string, condition: string, value: SqlValue, limit: number): Promise<Tag[]> =>
    db.read((reader) =>
      reader.all<Tag>(
        `SELECT name, count FROM label_counts WHERE label >= ? AND label < ? AND ${condition}
         ORDER BY count DESC, label LIMIT ?`,
        [tagLabel(prefix), tagLabel(prefix) + END_OF_PREFIX, value, limit],
      ),
    );
  return {
    list: ({ containing = '', limit }) =>
      mostUsed('', `instr(substr(label, ${TAG_LABELS.length + 1}), ?)`, tagKey(containing), limit),
    suggest: (prefix, except = []) =>
      mostUsed(
        prefix,
        'label NOT IN (SELECT value FROM json_each(?))',
        JSON.stringify(except.map(tagLabel)),
        MAX_TAG_SUGGESTIONS,
      ),
    find: async (name) => (await mostUsed(name, 'label = ?', tagLabel(name), 1))[0] ?? null,
  };
}
