import type { Reader } from '@/core/db/database';
import { duplicateKey } from '@/core/links/duplicateKey';
import { readServerBookmarks } from '@/core/mirror';
import { targetsOf, traitsOf, urlOf, type QueuedOp } from '@/core/outbox';

/** What no other op may write between these ops' reads and their writes. */
export type Locks = 'everything' | ReadonlySet<string | number>;

export async function locksOf(db: Reader, ops: readonly QueuedOp[]): Promise<Locks> {
  // A bookmark's tags, read before a rename and written after it, would bring the old name back.
  if (ops.some(({ op }) => traitsOf(op).reach)) return 'everything';
  const targets = targetsOf(ops);
  // A link that is saved again while out of sight has two local rows, and one on the server.
  const urls = (await readServerBookmarks(db, targets)).map(({ url }) => url);
  return new Set([...targets, ...[...urls, ...ops.flatMap(({ op }) => urlOf(op) ?? [])].map(duplicateKey)]);
}

export const locksClash = (a: Locks, b: Locks): boolean =>
  a === 'everything' || b === 'everything' || [...a].some((key) => b.has(key));
