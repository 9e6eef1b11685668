import type { Cursor, PageRequest } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { splitWords } from '@/core/text/words';
import { listed, withKeywords, type Criteria } from './idSets';
import { newest, ORDERS, positions } from './plan';
import { brevity, placeOf, RANKED, readCandidates } from './relevance';

const UNRANKED = 0;

/** As `positions`, best match first. A cursor is [score, modified, id], and what is not ranked follows by date. */
export async function bestPositions(
  db: Reader,
  criteria: Criteria,
  words: string[],
  request: PageRequest,
): Promise<Cursor[]> {
  const { after, through, limit, backwards } = request;
  const ids = await newest(db, criteria, RANKED);
  const whole = words.flatMap(splitWords);
  const cutShort = ids.length === RANKED;
  if (cutShort && whole.length > 0) {
    // However old they are, matches of whole words must not be crowded out by parts of words.
    ids.push(...(await newest(db, { ...criteria, required: [withKeywords(whole), ...criteria.required] }, RANKED)));
  }
  const places = words.map(placeOf);
  const found = (await readCandidates(db, [...new Set(ids)]))
    .map((each): Cursor => [places.reduce((sum, place) => sum + place(each), brevity(each)), each.modified, each.id])
    .filter((cursor) => (!after || compare(cursor, after) > 0) && (!through || compare(cursor, through) <= 0))
    .sort(compare);

  if (cutShort && (backwards || found.length < limit) && (!through || through[0] === UNRANKED)) {
    const rest = await positions(db, { ...criteria, excluded: [...criteria.excluded, listed(ids)] }, ORDERS.modified, {
      ...request,
      after: after?.[0] === UNRANKED ? after.slice(1) : undefined,
      through: through?.slice(1),
    });
    found.push(...(backwards ? rest.reverse() : rest).map((cursor) => [UNRANKED, ...cursor]));
  }
  return (backwards ? found.reverse() : found).slice(0, limit);
}

/** In list order: the greater first. */
function compare(a: Cursor, b: Cursor): number {
  const at = a.findIndex((key, index) => key !== b[index]);
  return at < 0 ? 0 : Number(b[at]) - Number(a[at]);
}
