import { fail, type Bookmark, type Store } from './store';

const MAX_TAG_CHARACTERS = 255;

/** PHP's trim, which leaves other white space alone. */
const trim = (tag: string) => tag.replace(/^[ \t\n\r\v\0]+|[ \t\n\r\v\0]+$/g, '');

export function addTags(bookmark: Bookmark, tags: string[]): void {
  for (const tag of tags.filter((sent) => !bookmark.tags.includes(sent)).map(trim)) {
    if (tag === '' || tag === '0') continue;
    if (bookmark.tags.includes(tag) || [...tag].length > MAX_TAG_CHARACTERS) fail('database');
    bookmark.tags.push(tag);
  }
}

/** Touches only the user's own bookmarks, and no cache or date. Renaming a tag to itself removes it. */
export function renameTag(store: Store, user: string, from: string, to: string | null): void {
  for (const { tags } of store.byUrl(user).values()) {
    const index = tags.indexOf(from);
    if (index === -1) continue;
    if (to === null || tags.includes(to)) tags.splice(index, 1);
    else tags[index] = to;
  }
}

export function countTags(bookmarks: Bookmark[]): { name: string; count: number }[] {
  const counts = new Map<string, number>();
  for (const { tags } of bookmarks) for (const tag of tags) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return Array.from(counts, ([name, count]) => ({ name, count })).sort((a, b) => b.count - a.count);
}
