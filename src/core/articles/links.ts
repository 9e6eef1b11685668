import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { linkKey } from '@/core/library/linkKey';
import { targetsWithOps } from '@/core/outbox';

// A copy is made of a link, and is its bookmark's only while the bookmark has that link. After an edit it stays
// on disk for a while, out of sight, so that it is back when the edit is undone or discarded.

/** Twins in `www.` or https are one page. A fragment names a place in it, unless the site routes by it. */
const pageKey = (url: string): number => linkKey(url.replace(/#(?![!/]).*/s, '')).link;

export const isSamePage = (one: string, other: string): boolean => one === other || pageKey(one) === pageKey(other);

/** A condition on the bookmark `b`: its link is one that can be copied. */
export const IS_WEB_LINK = "(b.url LIKE 'http://%' OR b.url LIKE 'https://%')";

async function outdated(db: Reader, condition: string): Promise<BookmarkId[]> {
  const rows = await db.all<{ id: BookmarkId; copied: string; url: string }>(
    `SELECT b.id, articles.url AS copied, b.url FROM articles CROSS JOIN bookmarks b ON b.id = bookmark_id
     WHERE ${condition} AND articles.url <> b.url`,
  );
  return idsOf(rows.filter(({ copied, url }) => !isSamePage(copied, url)));
}

/** Kept copies of an old link, whose new link is not on its way. */
export const keptOfOldLinks = (db: Reader): Promise<BookmarkId[]> =>
  outdated(
    db,
    "kept AND NOT EXISTS (SELECT 1 FROM article_downloads d WHERE d.bookmark_id = b.id AND d.state = 'queued')",
  );

/** For when the new link's download was stopped. */
export async function releaseOldLinks(tx: Transaction): Promise<void> {
  await tx.run(`UPDATE articles SET kept = 0 WHERE bookmark_id ${IN_LIST}`, [JSON.stringify(await keptOfOldLinks(tx))]);
}

export async function removeOfOldLinks(tx: Transaction): Promise<void> {
  const all = await outdated(tx, 'NOT kept');
  const unsent = await targetsWithOps(tx, all);
  const ids = all.filter((id) => !unsent.has(id));
  if (ids.length === 0) return;
  await tx.run(`DELETE FROM articles WHERE bookmark_id ${IN_LIST}`, [JSON.stringify(ids)]);
  tx.touch('articles');
}
