import type { BookmarkId } from '@/core/bookmark/model';
import { readPositions } from '@/core/reading';
import type { Article } from './api';
import type { Context } from './context';
import { currentCopies, readPictures, storedCopy } from './copies';
import { prepareOne } from './preparing';

export async function openArticle(context: Context, id: BookmarkId, match?: string): Promise<Article | null> {
  await prepareOne(context, id);
  const [[current], copy, pictures, positions] = await context.db.read(async (db) => [
    await currentCopies(db, [id]),
    await storedCopy(db, id),
    await readPictures(db, id),
    await readPositions(db, [id]),
  ]);
  if (current?.state !== 'ready' || !copy) return null;

  const { title, byline, language, direction } = copy;
  const html = (match && (await context.run('markMatch', { html: copy.html, match }))) || copy.html;
  return {
    title,
    byline,
    language,
    direction,
    minutes: copy.minutes ?? 1,
    doubtful: copy.doubtful === 1,
    position: positions.get(id) ?? 0,
    html,
    pictures: Object.fromEntries(pictures),
  };
}
