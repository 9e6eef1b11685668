import type { Reader } from '@/core/db/database';
import { fold } from '@/core/text/fold';
import { END_OF_PREFIX, EVERYTHING } from '../labels';
import { isOneOf, statementParams, type Bind } from './conditions';
import type { Criterion } from './criteria';

/** A way to list the ranks of all possible matches without reading their rows. It is wrong about `unindexed` ones. */
export interface Source {
  /** A SELECT of one column, named `position`. */
  select(bind: Bind): string;
  /** Infinity when it was too large to list. */
  size: number;
  /** It can be read in rank order, each rank once, and left early. */
  ordered: boolean;
  /** The criteria that everything in it meets. */
  proves: Criterion[];
}

// A set with more than this share of the library fills a page after a short scan, so it is not worth listing.
const COMMON_SHARE = 1 / 20;
const MIN_LISTED = 400;

export async function librarySize(db: Reader): Promise<number> {
  const [row] = await db.all<{ count: number }>('SELECT count FROM label_counts WHERE label = ?', [EVERYTHING]);
  return row?.count ?? 0;
}

export async function sourcesOf(db: Reader, criteria: Criterion[], listHits: boolean): Promise<Source[]> {
  const sources: Source[] = [];
  const phrases: string[] = [];
  const indexed: Criterion[] = [];

  for (const criterion of criteria.filter(({ negated }) => !negated)) {
    const text = criterion.kind === 'text' ? criterion.text : criterion.kind === 'site' ? fold(criterion.site) : '';
    const proves = criterion.kind === 'site' ? [] : [criterion];
    if (criterion.kind === 'labels') sources.push(await labelled(db, criterion));
    else if (criterion.kind === 'duplicate') sources.push(await listed(db, duplicated, proves));
    else if (text === '') continue;
    else if ([...text].length < 3) sources.push(await listed(db, startsTrigram(text), proves));
    else {
      phrases.push(`"${text.replace(/"/g, '""')}"`);
      indexed.push(...proves);
    }
  }
  if (phrases.length > 0) {
    const select = (bind: Bind): string =>
      `SELECT rowid AS position FROM search WHERE search MATCH ${bind(phrases.join(' '))}`;
    sources.unshift(
      listHits ? await listed(db, select, indexed) : { select, size: Infinity, ordered: true, proves: indexed },
    );
  }
  return sources;
}

/** Runs the SELECT now and keeps its ranks, unless there are too many. */
async function listed(db: Reader, select: Source['select'], proves: Criterion[]): Promise<Source> {
  const cap = Math.max(MIN_LISTED, Math.ceil((await librarySize(db)) * COMMON_SHARE));
  const { params, bind } = statementParams();
  const [found] = await db.all<{ size: number; ranks: string }>(
    `SELECT count(*) AS size, iif(count(*) < ${bind(cap)}, json_group_array(position)) AS ranks
     FROM (${select(bind)} LIMIT ${bind(cap)})`,
    params,
  );
  if (!found || found.size === cap) return { select, size: Infinity, ordered: false, proves };
  return {
    select: (bind) => `SELECT value AS position FROM json_each(${bind(found.ranks)})`,
    size: found.size,
    ordered: false,
    proves,
  };
}

async function labelled(db: Reader, criterion: Criterion & { kind: 'labels' }): Promise<Source> {
  const { params, bind } = statementParams();
  const sql = `SELECT total(count) AS size FROM label_counts WHERE label ${isOneOf(criterion.anyOf, bind)}`;
  return {
    select: (bind) => `SELECT rank AS position FROM labels WHERE label ${isOneOf(criterion.anyOf, bind)}`,
    size: (await db.all<{ size: number }>(sql, params))[0]?.size ?? 0,
    ordered: criterion.anyOf.length === 1,
    proves: [criterion],
  };
}

const duplicated = (): string =>
  'SELECT rank AS position FROM duplicated_keys CROSS JOIN bookmarks USING (duplicate_key)';

/** The index holds nothing shorter than three letters, but it can list the trigrams that start with fewer. */
const startsTrigram = (text: string) => (bind: Bind) =>
  `SELECT DISTINCT doc AS position FROM search_trigrams WHERE term >= ${bind(text)} AND term <= ${bind(text + END_OF_PREFIX.repeat(2))}`;
