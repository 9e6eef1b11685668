import type { Transaction } from '@/core/db/database';

/** After a salvage, which leaves the index behind: drops copies whose text was lost, and asks for the kept ones again. */
export async function mendArticles(tx: Transaction): Promise<void> {
  const LOST = 'bookmark_id NOT IN (SELECT bookmark_id FROM article_bodies)';
  await tx.exec(`
    INSERT OR REPLACE INTO article_downloads (bookmark_id, bulk) SELECT bookmark_id, 1 FROM articles WHERE kept AND ${LOST};
    DELETE FROM articles WHERE ${LOST};
    DELETE FROM article_bodies WHERE bookmark_id NOT IN (SELECT bookmark_id FROM articles);
    DELETE FROM article_pictures WHERE bookmark_id NOT IN (SELECT bookmark_id FROM articles);
    DELETE FROM seen_archives WHERE bookmark_id NOT IN (SELECT bookmark_id FROM articles);
    UPDATE articles SET state = 'raw' WHERE state = 'ready'`);
}
