import { READ_LATER_TAG, STARRED_TAG, type Bookmark, type BookmarkId } from '@/core/bookmark/model';
import { tagKey } from '@/core/bookmark/tags';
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
  // These two say nothing of what a page is about.
  const subjects = bookmark.tags.filter((tag) => ![STARRED_TAG, READ_LATER_TAG].includes(tagKey(tag)));
  const words = await frequencies(db, keywords(bookmark.url, bookmark.title, subjects));
  const near = await neighbours(db, words, limit, id);
  const least = (near[0]?.closeness ?? 0) * MIN_SHARE;
  return readBookmarks(db, idsOf(near.filter(({ closeness }) => closeness >= Math.max(least, MIN_CLOSENESS))));
}
