import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST, readList } from '@/core/db/lists';
import { linkKey } from '@/core/library/linkKey';
import { fold } from '@/core/text/fold';
import { entryText, noteOf, type HighlightEntry } from './entry';

export async function readEntries(db: Reader, ids: readonly string[]): Promise<Map<string, HighlightEntry>> {
  const entries = await readList<HighlightEntry>(db, 'json(entry)', `highlights WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** `file` is the server's file that holds exactly these entries. Without one they are unsent. */
export async function storeEntries(
  tx: Transaction,
  entries: readonly HighlightEntry[],
  file: string | null = null,
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => {
    const { id, passage } = entry;
    if (!passage) return [id, entryText(entry)];
    const searched = fold(`${passage.text} ${noteOf(entry)}`).replace(/\s+/g, ' ');
    return [id, entryText(entry), linkKey(passage.url).link, passage.created, passage.at, searched];
  });
  await tx.run(
    `INSERT INTO highlights (id, entry, link, created, at, search_text, file)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, ?2 FROM jsonb_each(?1) WHERE true
     ON CONFLICT DO UPDATE SET (entry, link, created, at, search_text, file) =
       (excluded.entry, excluded.link, excluded.created, excluded.at, excluded.search_text, excluded.file)`,
    [JSON.stringify(rows), file],
  );
  tx.touch('highlights');
}

/**
 * Moves highlights after a bookmark whose URL has changed since they last saw it, and ties each to a bookmark that has
 * its link. Only a change that this phone saw moves one, so two phones never pull a highlight to and fro.
 */
export async function followBookmarks(tx: Transaction): Promise<void> {
  const LEFT_BEHIND = 'b.id = h.bookmark_id AND b.link <> h.bookmark_link AND h.link IS NOT NULL';
  const moved = await readList<HighlightEntry>(
    tx,
    "json_set(entry, '$.passage.url', b.url, '$.passage.moves', (entry ->> '$.passage.moves') + 1)",
    `highlights h CROSS JOIN bookmarks b ON ${LEFT_BEHIND} AND b.link <> h.link`,
  );
  await storeEntries(tx, moved);
  await tx.run(`UPDATE highlights AS h SET bookmark_link = b.link FROM bookmarks b WHERE ${LEFT_BEHIND}`);
  await tx.run(
    `UPDATE highlights AS h SET bookmark_id = ${BOOKMARK_WITH_LINK}, bookmark_link = h.link
     WHERE h.link IS NOT NULL AND NOT EXISTS (SELECT 1 FROM bookmarks WHERE id = h.bookmark_id AND link = h.link)
       AND ${BOOKMARK_WITH_LINK} IS NOT NULL`,
  );
}

/** For the highlight `h`. The user's own come first. */
export const BOOKMARK_WITH_LINK = '(SELECT id FROM bookmarks WHERE link = h.link ORDER BY owner LIMIT 1)';
