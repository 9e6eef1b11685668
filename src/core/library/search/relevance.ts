import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { fold } from '@/core/text/fold';
import { splitWords } from '@/core/text/words';
import { SELECTED } from '../queries/bookmarkRows';

/** Only the newest matches are ranked, since each has to be read. */
export const RANKED = 300;

export interface Candidate {
  id: BookmarkId;
  modified: number;
  /** Folded words with a space on each side. */
  title: string;
  tags: string;
}

const spaced = (folded: string): string => ` ${splitWords(folded).join(' ')} `;

export async function readCandidates(db: Reader, ids: readonly BookmarkId[]): Promise<Candidate[]> {
  const rows = await readList<[BookmarkId, number, string, string]>(
    db,
    'json_array(b.id, modified, title, tags)',
    SELECTED,
    [JSON.stringify(ids)],
  );
  return rows.map(([id, modified, title, tags]) => ({
    id,
    modified,
    title: spaced(fold(title)),
    tags: spaced(fold(tags)),
  }));
}

export const ELSEWHERE = 1;

/** Tells how well a bookmark holds this folded text: as whole words of its title, as part of one, or elsewhere. */
export function placeOf(text: string): (candidate: Candidate) => number {
  const whole = spaced(text);
  const [start, part] = [whole.trimEnd(), whole.trim()];
  if (part === '') return () => ELSEWHERE;
  return ({ title, tags }) => {
    if (title.includes(whole)) return 4;
    if (title.includes(start)) return 3;
    return title.includes(part) || tags.includes(whole) ? 2 : ELSEWHERE;
  };
}

/** Breaks ties: the shorter the title, the more of it the search is. */
export const brevity = ({ title }: Candidate): number => 1 / (title.length + 10);
