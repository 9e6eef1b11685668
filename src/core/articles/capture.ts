import type { BookmarkId } from '@/core/bookmark/model';
import { duplicateKey } from '@/core/links/duplicateKey';
import type { CopyProblem, PageSnapshot } from './api';
import type { Context } from './context';
import { evict, hasBody, markUsed, readCopy, writeBody, writePictures, type Pictures } from './copies';
import { fetchPictures, fetchSnapshot, MAX_PAGE_BYTES } from './fetching';
import { mayReplace } from './quality';
import { sanitise } from './sanitise';
import { textOf } from './text';
import { isWall } from './walls';

/** Copies a bookmark's page: the text at once, then its pictures. Resolves to null when that worked. */
export async function capturePage(
  context: Context,
  id: BookmarkId,
  { keep, snapshot }: { keep: boolean; snapshot?: PageSnapshot },
): Promise<CopyProblem | null> {
  const { db, library, clock, network, signal } = context;
  const bookmark = await library.bookmarks.get(id);
  if (!bookmark) return 'notAPage';

  const [page, extractor] = await Promise.all([
    snapshot ?? fetchSnapshot(context, bookmark.url, signal),
    // Loaded on first use, to keep the DOM and Readability out of start-up.
    import('./extract'),
  ]);
  if (typeof page === 'string') return page;
  if (signal.aborted) return 'unreachable';
  if (page.html.length > MAX_PAGE_BYTES) return 'tooLarge';
  const extraction = extractor.extractArticle(page);
  if (!extraction.ok) return extraction.problem;
  // What the user has seen is stored even so, which is the way out for an article that only reads like a wall.
  if (!snapshot && isWall(textOf(extraction.body.html), bookmark)) return 'wall';

  const wanted = new Set<string>();
  const html = sanitise(extraction.body.html, page.url, (url) => (wanted.add(url), url));
  const stored = await db.write(async (tx): Promise<Pictures | null> => {
    const old = await readCopy(tx, id);
    // Once the link has been edited, the old copy says nothing about what the page should hold.
    const samePage = old !== null && duplicateKey(old.url) === duplicateKey(bookmark.url);
    if (samePage && !mayReplace(old.html, html, bookmark)) return null;
    if (!samePage || old.html !== html) await writeBody(tx, id, { ...extraction.body, url: bookmark.url, html });
    if (keep) await tx.run('UPDATE articles SET kept = 1 WHERE bookmark_id = ?', [id]);
    await markUsed(tx, id, clock.now());
    await evict(tx);
    return old?.pictures ?? new Map();
  });
  if (!stored) return 'noArticle';

  const pictures = await fetchPictures(context, [...wanted], stored, signal);
  if (signal.aborted) return 'unreachable';
  if (pictures.size !== stored.size || [...pictures.keys()].some((url) => !stored.has(url))) {
    await db.write(async (tx) => {
      if (!(await hasBody(tx, id, html))) return;
      await writePictures(tx, id, pictures);
      await evict(tx);
    });
  }
  // So that a download that the network cut short is taken up again.
  return pictures.size < wanted.size && !(await network.current()).online ? 'unreachable' : null;
}
