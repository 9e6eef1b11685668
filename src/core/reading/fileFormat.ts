import * as v from 'valibot';
import { jsonOf } from '@/core/nextcloud/exchange';
import { HighlightEntry, PositionEntry } from './entry';

export const READING_FOLDER = '.tassel';
/** A migration that raises it must empty `reading_files`, so that the files that were too new are read. */
const FORMAT = 1;
/** Tassel's own are a thirtieth of this. */
export const MAX_FILE_BYTES = 8_000_000;

export type FileProblem = 'damaged' | 'newer';

export interface FileContent {
  highlights: HighlightEntry[];
  positions: PositionEntry[];
  problem: FileProblem | null;
}

export const fileName = (phoneId: string, random: string): string => `${phoneId}-${random}.json`;

export const isReadingFile = (name: string): boolean => /^[0-9a-f]+-[0-9a-f]+\.json$/.test(name);

/** Takes entries that are JSON already. */
export const fileText = (highlights: readonly string[], positions: readonly string[]): string =>
  `{"format":${FORMAT},\n"highlights":[${highlights.join(',\n')}],\n"positions":[${positions.join(',\n')}]}\n`;

export const unreadable = (problem: FileProblem): FileContent => ({ highlights: [], positions: [], problem });

const Newer = v.object({ format: v.pipe(v.number(), v.minValue(FORMAT + 1)) });
const Lists = v.object({
  format: v.literal(FORMAT),
  highlights: v.array(v.unknown()),
  positions: v.array(v.unknown()),
});

const valid = <T>(schema: v.GenericSchema<unknown, T>, entries: unknown[]): T[] =>
  entries.flatMap((entry) => {
    const result = v.safeParse(schema, entry, { abortEarly: true });
    return result.success ? [result.output] : [];
  });

/** An entry that makes no sense costs only itself. */
export function parseFile(body: Uint8Array): FileContent {
  const json = jsonOf({ body });
  if (!v.is(Lists, json)) return unreadable(v.is(Newer, json) ? 'newer' : 'damaged');
  const [highlights, positions] = [valid(HighlightEntry, json.highlights), valid(PositionEntry, json.positions)];
  const isWhole = highlights.length === json.highlights.length && positions.length === json.positions.length;
  return { highlights, positions, problem: isWhole ? null : 'damaged' };
}
