export interface HeaderRow {
  name: string;
  value: string;
}

export type HeaderProblem = 'nameMissing' | 'nameInvalid' | 'reserved' | 'repeated' | 'valueMissing' | 'valueInvalid';

export const MAX_PROXY_HEADERS = 8;
const MAX_VALUE_LENGTH = 4096;

/** Tassel or the HTTP library sets these. */
const RESERVED =
  /^(authorization|accept(-encoding)?|content-(type|length)|host|connection|transfer-encoding|ocs-apirequest|user-agent|cache-control)$/i;

/** Names are often copied with their colon. */
const cleaned = ({ name, value }: HeaderRow): HeaderRow => ({
  name: name.trim().replace(/:$/, ''),
  value: value.trim(),
});

/** A row that is wholly blank has no problem, and is left out. */
export function headerProblem(rows: readonly HeaderRow[], index: number): HeaderProblem | null {
  const all = rows.map(cleaned);
  const { name, value } = all[index]!;
  if (!name) return value ? 'nameMissing' : null;
  if (!/^[\w!#$%&'*+.^`|~-]+$/.test(name)) return 'nameInvalid';
  if (RESERVED.test(name)) return 'reserved';
  if (all.slice(0, index).some((earlier) => earlier.name.toLowerCase() === name.toLowerCase())) return 'repeated';
  if (!value) return 'valueMissing';
  return value.length <= MAX_VALUE_LENGTH && /^[ -~]+$/.test(value) ? null : 'valueInvalid';
}

export const headersOf = (rows: readonly HeaderRow[]): Record<string, string> =>
  Object.fromEntries(rows.map(cleaned).flatMap(({ name, value }) => (name ? [[name, value]] : [])));
