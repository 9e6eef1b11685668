import type { BookmarkId, FolderId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { librarySize } from '../queries/totals';
import { phrase } from '../search/idSets';
import { KNOWN_WORDS } from '../vocabulary';

/** The rarest words are looked up first, until they have listed this many bookmarks. Commoner ones say little anyway. */
const MAX_LISTED = 20_000;

export interface Neighbour {
  id: BookmarkId;
  /** Grows with the number of shared words and with their rarity. */
  closeness: number;
  added: number;
  tags: string[];
  folderIds: FolderId[];
}

/** In how many bookmarks each of these keywords is, the rarest first. Unknown words are left out. */
export async function frequencies(db: Reader, words: string[]): Promise<Map<string, number>> {
  return new Map(
    await readList<[string, number]>(db, 'json_array(word, count) ORDER BY count', KNOWN_WORDS, [
      JSON.stringify(words),
    ]),
  );
}

/** The bookmarks that share the most of these keywords, closest first. */
export async function neighbours(
  db: Reader,
  words: Map<string, number>,
  limit: number,
  except = 0,
): Promise<Neighbour[]> {
  const size = await librarySize(db);
  let listed = 0;
  const weighted = [...words]
    .filter(([, count]) => (listed += count) <= MAX_LISTED)
    .map(([word, count]) => [phrase(word), Math.log((size + 1) / count)]);
  return readList(
    db,
    `json_object('id', id, 'closeness', closeness, 'added', added, 'tags', json(tags), 'folderIds', json(folders))`,
    `(WITH scored AS MATERIALIZED (
        SELECT words.rowid AS id, sum(weight) AS closeness
        FROM (SELECT value ->> 0 AS word, value ->> 1 AS weight FROM jsonb_each(?1) LIMIT -1 OFFSET 0) CROSS JOIN words
        WHERE words MATCH word AND +words.rowid <> ?2 GROUP BY +words.rowid
      ),
      last AS MATERIALIZED (SELECT min(closeness) AS tie FROM (SELECT closeness FROM scored ORDER BY 1 DESC LIMIT ?3)),
      -- Thousands can tie for the last place, such as all of a site's links. The newest of them stand.
      tied AS (
        SELECT id FROM bookmarks WHERE +id IN (SELECT id FROM last, scored WHERE closeness = tie)
        ORDER BY added DESC LIMIT (SELECT min(?3, count(*)) FROM last, scored WHERE closeness = tie)
      )
      SELECT * FROM (SELECT id, closeness FROM last, scored WHERE closeness > tie UNION ALL SELECT id, tie FROM tied, last)
      CROSS JOIN bookmarks USING (id) ORDER BY closeness DESC, added DESC LIMIT ?3)`,
    [JSON.stringify(weighted), except, limit],
  );
}
