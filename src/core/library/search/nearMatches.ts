import type { BookmarkQuery } from '@/core/bookmark/model';
import type { Database, Reader } from '@/core/db/database';
import { splitWords } from '@/core/text/words';
import type { NearMatches } from '../api';
import { readBookmarks } from '../queries/bookmarkRows';
import { parseSearch, type SearchTerm } from '../searchQuery';
import { searchText } from '../searchText';
import { criteriaOf } from './criteria';
import { containing, containingOneOfEach, matching } from './idSets';
import { anyMatch, newest } from './plan';
import { brevity, ELSEWHERE, placeOf, RANKED, readCandidates } from './relevance';
import { corrections, otherForms } from './spelling';

/** More words than this are pasted, not half remembered. */
const MAX_WORDS = 8;
/** Two edits turn a shorter word into any other. */
const LONG_ENOUGH_FOR_TWO_EDITS = 5;

/** What a reading takes off a match's score. */
const DOUBT = { typed: 0, otherForm: 0.25, oneEdit: 0.5, twoEdits: 1.5 };

/** A word as it was typed, and all that it may have meant with the doubt of each. */
interface Word {
  typed: string;
  readings: Map<string, number>;
}

/** Each step is a job of its own, so that a newer search gets its turn, and none runs once the signal is aborted. */
type Step = <T>(job: (db: Reader) => Promise<T>) => Promise<T>;

const NO_NEAR_MATCHES: NearMatches = { matches: [], more: false };

const isShort = (text: string): boolean => [...text].length < 3;

function isForgiven(term: SearchTerm): boolean {
  const { kind, negated, value } = term;
  return (
    kind === 'text' && !negated && !term.quoted && !isShort(value) && splitWords(value)[0] === value && /\D/.test(value)
  );
}

export async function nearMatches(
  db: Database,
  query: BookmarkQuery,
  limit: number,
  signal?: AbortSignal,
): Promise<NearMatches> {
  const step: Step = (job) =>
    db.read((reader) => (signal?.aborted ? Promise.reject(new Error('Superseded')) : job(reader)));
  const { terms } = parseSearch(query.search ?? '');
  const words = terms
    .filter(isForgiven)
    .map(({ value }): Word => ({ typed: value, readings: new Map([[value, DOUBT.typed]]) }));
  if (words.length === 0 || words.length > MAX_WORDS) return NO_NEAR_MATCHES;

  const exact = await step((reader) => criteriaOf(reader, terms, query.filter));
  const rest = await step((reader) =>
    criteriaOf(
      reader,
      terms.filter((term) => !isForgiven(term)),
      query.filter,
    ),
  );
  const allow = async (word: Word, doubt: number, others: (reader: Reader) => Promise<string[]>): Promise<void> => {
    for (const other of await step(others))
      if (!isShort(other) && !word.readings.has(other)) word.readings.set(other, doubt);
  };
  const allowOneEdit = (word: Word) => allow(word, DOUBT.oneEdit, (reader) => corrections(reader, word.typed, 1));

  // First the likely: singular for plural, and one slip in a word that the library has nowhere.
  const known = new Set<Word>();
  for (const word of words) {
    await allow(word, DOUBT.otherForm, (reader) => otherForms(reader, word.typed));
    if (await step((reader) => anyMatch(reader, { required: containing([word.typed]), excluded: [] }))) known.add(word);
    else await allowOneEdit(word);
  }
  const anyExact = known.size === words.length && (await step((reader) => anyMatch(reader, exact)));
  const excluded = anyExact ? [...rest.excluded, matching(exact)] : rest.excluded;
  const find = async (): Promise<number[]> => {
    if (words.every(({ readings }) => readings.size === 1)) return [];
    const anyReading = containingOneOfEach(words.map(({ readings }) => [...readings.keys()]));
    const criteria = { required: [anyReading, ...rest.required], excluded };
    return step((reader) => newest(reader, criteria, RANKED));
  };
  let ids = await find();
  // Only rather than show nothing: a slip that happens to spell something, or two slips.
  if (ids.length === 0 && !anyExact) {
    for (const word of words) {
      if (known.has(word)) await allowOneEdit(word);
      else if (word.typed.length >= LONG_ENOUGH_FOR_TWO_EDITS) {
        await allow(word, DOUBT.twoEdits, (reader) => corrections(reader, word.typed, 2));
      }
    }
    ids = await find();
  }
  return ids.length === 0 ? NO_NEAR_MATCHES : step((reader) => ranked(reader, ids, terms, words, limit));
}

async function ranked(
  db: Reader,
  ids: number[],
  terms: SearchTerm[],
  words: Word[],
  limit: number,
): Promise<NearMatches> {
  const readings = words.map((word) =>
    [...word.readings].map(([text, doubt]) => ({ text, doubt, place: placeOf(text) })),
  );
  const scored = (await readCandidates(db, ids)).map((candidate) => {
    const scores = readings.map((each) =>
      each.map(({ place, doubt }) => (place(candidate) === ELSEWHERE ? 0 : place(candidate) - doubt)),
    );
    return {
      id: candidate.id,
      scores,
      total: scores.reduce((sum, each) => sum + Math.max(...each), brevity(candidate)),
    };
  });
  const best = scored.sort((a, b) => b.total - a.total).slice(0, limit);
  const bookmarks = await readBookmarks(
    db,
    best.map(({ id }) => id),
  );

  const matches = bookmarks.map((bookmark, rank) => {
    const text = searchText(bookmark.url, bookmark.title, bookmark.description, bookmark.tags);
    const meant = readings.map((each, index) => {
      const scores = best[rank]?.scores[index] ?? [];
      const highest = Math.max(...scores);
      return (highest > 0 ? each[scores.indexOf(highest)] : each.find((reading) => text.includes(reading.text)))?.text;
    });
    const spelled = terms.flatMap((term) => {
      if (term.kind !== 'text' || term.negated) return [];
      return isForgiven(term) ? (meant.shift() ?? []) : term.quoted ? `"${term.value}"` : term.value;
    });
    return { bookmark, search: spelled.join(' ') };
  });
  return { matches, more: scored.length > limit };
}
