import { fold } from '@/core/text/fold';
import type { Database } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { spaceOutLetters, textOf } from './text';

/** About a dozen ordinary articles, so that a save or a search never waits long for its turn. */
const BYTES_PER_STEP = 200_000;
const MAX_COPIES_PER_STEP = 50;

/** Adds a few new copies to the search index. Resolves to whether more may be waiting. */
export async function indexSome(db: Database): Promise<boolean> {
  const waiting = await db.read((reader) =>
    reader.all<{ id: number; bytes: number }>(
      'SELECT bookmark_id AS id, bytes FROM articles WHERE NOT indexed ORDER BY bookmark_id LIMIT ?',
      [MAX_COPIES_PER_STEP],
    ),
  );
  if (waiting.length === 0) return false;
  let room = BYTES_PER_STEP;
  const turn = waiting.filter(({ bytes }) => (room -= bytes) + bytes > 0);
  const ids = JSON.stringify(idsOf(turn));
  const more = waiting.length > turn.length || waiting.length === MAX_COPIES_PER_STEP;

  await db.write(async (tx) => {
    const bodies = await tx.all<{ id: number; html: string }>(
      'SELECT bookmark_id AS id, html FROM json_each(?) JOIN article_bodies ON bookmark_id = value',
      [ids],
    );
    for (const { id, html } of bodies) {
      await tx.run('INSERT OR REPLACE INTO article_words (rowid, words) VALUES (?, ?)', [
        id,
        spaceOutLetters(fold(textOf(html))),
      ]);
    }
    await tx.run(`UPDATE articles SET indexed = 1 WHERE bookmark_id ${IN_LIST}`, [ids]);
    // Once at the end, rather than have the screens repeat their queries at every step.
    if (!more) tx.touch('articles');
  });
  return more;
}
