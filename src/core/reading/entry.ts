import * as v from 'valibot';

const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(2 ** 50));
const Fraction = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const Hex = v.pipe(v.string(), v.regex(/^[0-9a-f]{8,40}$/));

/** A highlight as phones exchange it. Merging needs no clock, and gives the same in any order: see docs/server.md. */
export const HighlightEntry = v.pipe(
  v.object({
    id: Hex,
    /** By phone: how often it has written the highlight, and its note. Null once someone has replaced or deleted that. */
    notes: v.record(Hex, v.tuple([Count, v.nullable(v.string())])),
    /** Null once every note is. */
    passage: v.nullable(
      v.object({
        url: v.string(),
        /** How often the URL has changed. */
        moves: Count,
        text: v.string(),
        before: v.string(),
        after: v.string(),
        at: Fraction,
        created: Count,
      }),
    ),
  }),
  v.check(({ notes, passage }) => isAlive(notes) === (passage !== null)),
);
export type HighlightEntry = v.InferOutput<typeof HighlightEntry>;

type Notes = Record<string, [count: number, note: string | null]>;
type Passage = NonNullable<HighlightEntry['passage']>;

/** `link` is the hash in library/linkKey.ts. */
export const PositionEntry = v.object({
  link: v.pipe(v.number(), v.safeInteger()),
  position: Fraction,
  updated: Count,
});
export type PositionEntry = v.InferOutput<typeof PositionEntry>;

function isAlive(notes: Notes): boolean {
  return Object.values(notes).some(([, note]) => note !== null);
}

const phonesOf = (notes: Notes): string[] => Object.keys(notes).sort();

/** Equal for equal entries. */
export const entryText = ({ id, notes, passage }: HighlightEntry): string =>
  JSON.stringify({
    id,
    notes: Object.fromEntries(phonesOf(notes).map((phone) => [phone, notes[phone]])),
    passage: passage && Object.fromEntries(Object.entries(passage).sort(([a], [b]) => (a < b ? -1 : 1))),
  });

/** Notes that were written without knowing of each other are all kept. */
export const noteOf = ({ notes }: HighlightEntry): string =>
  [...new Set(phonesOf(notes).flatMap((phone) => notes[phone]?.[1] || []))].join('\n\n');

function laterNote(one: Notes[string] | undefined, other: Notes[string]): Notes[string] {
  if (!one) return other;
  if (one[0] !== other[0]) return one[0] > other[0] ? one : other;
  return other[1] === null || (one[1] !== null && other[1] > one[1]) ? other : one;
}

function laterPassage(one: Passage | null, other: Passage | null): Passage | null {
  if (!one || !other) return one ?? other;
  const differing = (['moves', 'url', 'created', 'at', 'text', 'before', 'after'] as const).find(
    (field) => one[field] !== other[field],
  );
  return differing && other[differing] > one[differing] ? other : one;
}

export function mergeEntries(one: HighlightEntry, other: HighlightEntry): HighlightEntry {
  const notes = { ...one.notes };
  for (const [phone, note] of Object.entries(other.notes)) notes[phone] = laterNote(notes[phone], note);
  return { id: one.id, notes, passage: isAlive(notes) ? laterPassage(one.passage, other.passage) : null };
}

const struckOut = (notes: Notes): Notes =>
  Object.fromEntries(Object.entries(notes).map(([phone, [count]]) => [phone, [count, null]]));

export const deleted = ({ id, notes }: HighlightEntry): HighlightEntry => ({
  id,
  notes: struckOut(notes),
  passage: null,
});

/** Replaces the notes that the user had `seen`, and no others. It brings a deleted highlight back. */
export function withNote(stored: HighlightEntry, seen: HighlightEntry, phone: string, note: string): HighlightEntry {
  const count = (stored.notes[phone]?.[0] ?? 0) + 1;
  return mergeEntries(stored, { ...seen, notes: { ...struckOut(seen.notes), [phone]: [count, note] } });
}
