import type { Bookmark, BookmarkId } from '@/core/bookmark/model';
import type { CopyProblem, PageSnapshot } from './api';
import type { Context } from './context';
import { addPictures, draftOf, hasBody, markUsed, readPictures, storedCopy, writeCopy } from './copies';
import { extractArticle, type FoundArticle } from './extracting';
import { fetchPictures } from './fetching';
import type { Prepared } from './jobs';
import { isSamePage } from './links';
import { evict } from './space';

interface Request {
  /** The user asked for it, so it is never evicted, and is tried although it took too long before. */
  keep: boolean;
  snapshot?: PageSnapshot;
}

/** Copies a bookmark's page: the text at once, then its pictures. Resolves to null when that worked. */
export async function capturePage(context: Context, id: BookmarkId, request: Request): Promise<CopyProblem | null> {
  const { db, library } = context;
  const bookmark = await library.bookmarks.get(id);
  if (!bookmark) return 'notAPage';
  const link = [id, bookmark.url];
  const slow = await db.read((reader) =>
    reader.all('SELECT 1 FROM slow_pages WHERE (bookmark_id, url) = (?, ?)', link),
  );
  if (slow.length > 0 && !request.keep) return 'tooSlow';

  const problem = await copyPage(context, bookmark, request);
  if (problem === 'tooSlow') await db.write((tx) => tx.run('INSERT OR REPLACE INTO slow_pages VALUES (?, ?)', link));
  return problem;
}

async function copyPage(context: Context, bookmark: Bookmark, request: Request): Promise<CopyProblem | null> {
  const { images, signal } = context;
  const { id, url } = bookmark;
  const article = await extractArticle(context, request.snapshot ?? url);
  if (signal.aborted) return 'unreachable';
  if (typeof article === 'string') return article;
  const stored = await storeText(context, bookmark, article, request);
  if (typeof stored === 'string') return stored;
  const [problem] = await Promise.all([
    storePictures(context, id, stored),
    images?.fromPage(url, article).then((found) => images.keep(id, found)),
  ]);
  return problem;
}

async function storeText(
  context: Context,
  { id, url, title }: Bookmark,
  article: FoundArticle,
  request: Request,
): Promise<Prepared | CopyProblem> {
  const { db, run, clock } = context;
  for (;;) {
    const old = await db.read((reader) => storedCopy(reader, id));
    // Once the link has been edited, the old copy says nothing about what the page should hold.
    const isRival = old && old.state !== 'givenUp' && isSamePage(old.url, url);
    const rival = isRival ? { ...draftOf(old), onlyIfWall: false } : undefined;
    const prepared = await run('prepare', { draft: article, url: article.url, subject: { url, title }, rival });
    if (!prepared) return 'tooSlow';
    if (!prepared.wins) return prepared.doubtful ? 'wall' : 'noArticle';

    const written = await db.write(async (tx) => {
      // Another copy came meanwhile, and has to be compared in its turn.
      if ((await storedCopy(tx, id))?.html !== old?.html) return false;
      await writeCopy(tx, { ...article, ...prepared, id, url, source: 'page' });
      if (request.keep) await tx.run('UPDATE articles SET kept = 1 WHERE bookmark_id = ?', [id]);
      await tx.run('DELETE FROM slow_pages WHERE bookmark_id = ?', [id]);
      await markUsed(tx, id, clock.now());
      await evict(tx);
      tx.touch('articles');
      return true;
    });
    if (written) return prepared;
  }
}

async function storePictures(context: Context, id: BookmarkId, text: Prepared): Promise<CopyProblem | null> {
  const { db, network, signal } = context;
  const stored = await db.read((reader) => readPictures(reader, id));
  const fetched = await fetchPictures(context, text.pictures, stored, signal);
  if (signal.aborted) return 'unreachable';
  if (fetched.size > 0) {
    await db.write(async (tx) => {
      if (!(await hasBody(tx, id, text.html))) return;
      await addPictures(tx, id, fetched);
      await evict(tx);
      tx.touch('articles');
    });
  }
  // So that a download that the network cut short is taken up again.
  return stored.size + fetched.size < text.pictures.length && !(await network.current()).online ? 'unreachable' : null;
}
