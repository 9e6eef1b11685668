import type { BookmarkId } from '@/core/bookmark/model';
import type { SqlValue } from '@/core/ports';
import { withAnyLabel } from '../labels';
import { letterPairs } from '../searchText';

/** Adds a parameter to the statement being built, and returns its placeholder. */
export type Bind = (value: SqlValue) => string;

export function statement(build: (bind: Bind) => string): [sql: string, params: SqlValue[]] {
  const params: SqlValue[] = [];
  return [build((value) => `?${params.push(value)}`), params];
}

/** A SELECT of bookmarks' `id`, each once and in any order. It reads an index, and never the bookmarks' rows. */
export type IdSet = (bind: Bind) => string;

/** The bookmarks that are in every required set and in no excluded one. */
export interface Criteria {
  required: IdSet[];
  excluded: IdSet[];
}

/** The criteria as a condition on an id. The `+` makes SQLite list each set once, and not search it for each row. */
export function meets(id: string, { required, excluded }: Criteria, bind: Bind): string {
  const conditions = [
    ...required.map((set) => `+${id} IN (${set(bind)})`),
    ...excluded.map((set) => `+${id} NOT IN (${set(bind)})`),
  ];
  return conditions.join(' AND ') || 'true';
}

const everything: IdSet = () => 'SELECT id FROM bookmarks';

export const matching =
  ({ required: [first = everything, ...required], excluded }: Criteria): IdSet =>
  (bind) =>
    `SELECT id FROM (${first(bind)}) WHERE ${meets('id', { required, excluded }, bind)}`;

export const listed =
  (ids: readonly BookmarkId[]): IdSet =>
  (bind) =>
    `SELECT value AS id FROM json_each(${bind(JSON.stringify(ids))})`;

export const labelled =
  (anyOf: string[]): IdSet =>
  (bind) =>
    withAnyLabel(bind(JSON.stringify(anyOf)));

const found =
  (index: string, match: string): IdSet =>
  (bind) =>
    `SELECT rowid AS id FROM ${index} WHERE ${index} MATCH ${bind(match)}`;

export const phrase = (text: string): string => `"${text.replace(/"/g, '""')}"`;

const isLetter = (text: string): boolean => [...text].length === 1;

/** Without the last character alone, since the text may go on in a bookmark. */
const pairsInOrder = (text: string): string => phrase(letterPairs(text).replace(/\n.$/u, ''));

/** Bookmarks that hold one text of each group. Texts are folded, and of two characters or more. */
export const containingOneOfEach = (groups: string[][]): IdSet =>
  found('letter_pairs', groups.map((texts) => `(${texts.map(pairsInOrder).join(' OR ')})`).join(' AND '));

/** Bookmarks that hold every one of these folded texts: those that are in all of the sets. */
export function containing(texts: string[]): IdSet[] {
  const longer = texts.filter((text) => !isLetter(text));
  const letters = texts.filter(isLetter);
  return [
    ...(longer.length > 0 ? [containingOneOfEach(longer.map((text) => [text]))] : []),
    ...(letters.length > 0 ? [found('letters', letters.map(phrase).join(' '))] : []),
  ];
}

export const withKeywords = (words: string[]): IdSet => found('words', words.map(phrase).join(' '));

export const onSite =
  (site: string): IdSet =>
  (bind) =>
    `SELECT id FROM bookmarks WHERE site = ${bind(site)}`;

/** The site and its subdomains. A name with no dot, such as "github", may be any part of a site's. */
export const underSite =
  (site: string): IdSet =>
  (bind) =>
    `SELECT id FROM bookmarks WHERE site IN (
       SELECT name FROM sites WHERE instr('.' || name || './', ${bind(site.includes('.') ? `.${site}./` : `.${site}.`)})
     )`;

export const addedBetween =
  (from: number, before: number): IdSet =>
  (bind) =>
    `SELECT id FROM bookmarks WHERE added >= ${bind(from)} AND added < ${bind(before)}`;

export const DUPLICATES = 'duplicated_links CROSS JOIN bookmarks USING (link, owner) WHERE read_only = 0';
export const duplicated: IdSet = () => `SELECT id FROM ${DUPLICATES}`;
