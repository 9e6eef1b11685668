import type { BookmarkId } from '../library/model';
import type { Transaction } from '../storage/database';
import type { CopyProblem, PageSnapshot } from './api';
import type { Context } from './context';
import { evict, readCopy, writeCopy, type Body } from './copies';
import { fetchPictures, fetchSnapshot, MAX_PAGE_BYTES } from './fetching';
import { mayReplace } from './quality';
import { sanitise } from './sanitise';

/** Copies a bookmark's page and its pictures. Resolves to null when the bookmark then has a good copy. */
export async function capturePage(
  context: Context,
  id: BookmarkId,
  { keep, snapshot }: { keep: boolean; snapshot?: PageSnapshot },
): Promise<CopyProblem | null> {
  const { db, library, clock, signal } = context;
  const bookmark = await library.bookmarks.get(id);
  if (!bookmark) return 'notAPage';

  const page = snapshot ?? (await fetchSnapshot(context, bookmark.url, signal));
  if (typeof page === 'string') return page;
  if (page.html.length > MAX_PAGE_BYTES) return 'tooLarge';
  // Loaded on first use, to keep the DOM and Readability out of start-up.
  const { extractArticle } = await import('./extract');
  const extraction = extractArticle(page);
  if (!extraction.ok) return extraction.problem;

  const wanted = new Set<string>();
  const html = sanitise(extraction.body.html, page.url, (url) => (wanted.add(url), url));
  const body: Body = { ...extraction.body, url: bookmark.url, html };
  const old = await db.read((reader) => readCopy(reader, id));
  // Once the link has been edited, the old copy says nothing about what the page should hold.
  if (old?.url === bookmark.url && !mayReplace(old.html, html)) return 'noArticle';

  const pictures = await fetchPictures(context, [...wanted], old?.pictures ?? new Map(), signal);
  // A kept copy should not go without its pictures because the network dropped half way.
  if (signal.aborted || (keep && pictures.size < wanted.size && !(await context.network.current()).online)) {
    return 'unreachable';
  }
  await db.write(async (tx) => {
    if (old?.html !== html || old.url !== body.url || old.title !== body.title || old.pictures.size !== pictures.size) {
      await writeCopy(tx, id, body, pictures);
    }
    await markUsed(tx, id, clock.now(), keep);
    await evict(tx);
  });
  return null;
}

/** Resolves to whether there is a copy. */
export async function markUsed(tx: Transaction, id: BookmarkId, now: number, keep: boolean): Promise<boolean> {
  const { changes } = await tx.run('UPDATE articles SET used = ?, kept = max(kept, ?) WHERE bookmark_id = ?', [
    now,
    Number(keep),
    id,
  ]);
  if (keep) tx.touch('articles');
  return changes > 0;
}
