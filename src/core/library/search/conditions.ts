import type { SqlValue } from '@/core/ports';
import type { Criterion } from './criteria';

/** Adds a parameter to the statement being built, and returns its placeholder. */
export type Bind = (value: SqlValue) => string;

export function statementParams(): { params: SqlValue[]; bind: Bind } {
  const params: SqlValue[] = [];
  return { params, bind: (value) => `?${params.push(value)}` };
}

export const isOneOf = (labels: string[], bind: Bind): string =>
  labels.length === 1 && labels[0] !== undefined
    ? `= ${bind(labels[0])}`
    : `IN (SELECT value FROM json_each(${bind(JSON.stringify(labels))}))`;

/** The criterion as a condition on the bookmark `b`. Given the rank that it is indexed under, labels need no row. */
export function condition(criterion: Criterion, bind: Bind, rank?: string): string {
  return `${criterion.negated ? 'NOT ' : ''}(${holds(criterion, bind, rank)})`;
}

function holds(criterion: Criterion, bind: Bind, rank?: string): string {
  switch (criterion.kind) {
    case 'labels':
      // Not EXISTS, which SQLite turns into a join that runs only after the whole row has been read.
      return rank
        ? `(SELECT 1 FROM labels l WHERE label ${isOneOf(criterion.anyOf, bind)} AND l.rank = ${rank}) NOTNULL`
        : `(SELECT 1 FROM json_each(b.labels) WHERE value ${isOneOf(criterion.anyOf, bind)}) NOTNULL`;
    case 'text':
      return `instr(b.search_text, ${bind(criterion.text)}) > 0`;
    case 'site':
      return `instr('.' || b.site || '/', ${bind(`.${criterion.site}/`)}) > 0`;
    case 'exactSite':
      return `b.site = ${bind(criterion.site)}`;
    case 'directlyIn':
      return criterion.id ? `${bind(criterion.id)} IN (SELECT value FROM json_each(b.folders))` : `b.folders = '[0]'`;
    case 'addedBefore':
      return `b.added < ${bind(criterion.seconds)}`;
    case 'duplicate':
      return '+b.duplicate_key IN duplicated_keys';
  }
}
