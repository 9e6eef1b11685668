import type { Bookmark, BookmarkId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { readBookmarks } from '../queries/bookmarkRows';
import { keywords } from '../vocabulary';
import { frequencies, neighbours } from './neighbours';

/** As close as one word makes two bookmarks when a tenth of the library has it. Sharing "com" and "the" is less. */
const MIN_CLOSENESS = Math.log(10);
/** Of the closest one's. */
const MIN_SHARE = 1 / 2;

export async function similar(db: Reader, id: BookmarkId, limit: number): Promise<Bookmark[]> {
  const [bookmark] = await readBookmarks(db, [id]);
  if (!bookmark) return [];
  const words = await frequencies(db, keywords(bookmark.url, bookmark.title, bookmark.tags));
  const near = await neighbours(db, words, limit, id);
  const least = (near[0]?.closeness ?? 0) * MIN_SHARE;
  return readBookmarks(db, idsOf(near.filter(({ closeness }) => closeness >= Math.max(least, MIN_CLOSENESS))));
}
