import type { BookmarkContent } from './model';
import { duplicateKey } from '@/core/links/duplicateKey';
import { removeTracking } from '@/core/links/tracking';

/** Every note once. One that another already holds as a whole paragraph is not repeated. */
export function joinNotes(notes: readonly string[]): string {
  const distinct = [...new Set(notes.map((note) => note.trim()))].filter(Boolean);
  const notesWithLine = new Map<string, string[]>();
  for (const note of distinct) {
    for (const line of new Set(note.split('\n'))) {
      if (!notesWithLine.has(line)) notesWithLine.set(line, []);
      notesWithLine.get(line)!.push(note);
    }
  }
  // Only those that share its rarest line can hold it, which spares comparing each with all.
  const heldByAnother = (note: string): boolean =>
    note
      .split('\n')
      .map((line) => notesWithLine.get(line)!)
      .reduce((fewest, others) => (others.length < fewest.length ? others : fewest))
      .some((other) => other !== note && `\n${other}\n`.includes(`\n${note}\n`));
  return distinct.filter((note) => !heldByAnother(note)).join('\n\n');
}

/** False where the link stands in for a title. */
export const hasOwnTitle = ({ title, url }: BookmarkContent): boolean =>
  title.trim() !== '' && duplicateKey(title) !== duplicateKey(url);

const isSecure = ({ url }: BookmarkContent): boolean => /^https:/i.test(url);

/** What to offer for copies of one link, given oldest first: the cleanest address, a real title and all the notes. */
export function proposeMerge<Copy extends BookmarkContent>(
  copies: readonly [Copy, ...Copy[]],
): { keep: Copy; title: string; description: string } {
  const clean = copies.filter(({ url }) => removeTracking(url).removed.length === 0);
  const keep = clean.find(isSecure) ?? copies.find(isSecure) ?? clean[0] ?? copies[0];
  const titled = [keep, ...copies].find(hasOwnTitle);
  return { keep, title: (titled ?? keep).title, description: joinNotes(copies.map(({ description }) => description)) };
}
