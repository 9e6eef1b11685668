import type { QueuedOp } from '@/core/outbox/ops';
import { duplicateKey } from '@/core/links/duplicateKey';
import type { Database } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import type { Needs } from './concurrency';
import { urlNeededBy } from './dependencies';
import { isSweeping } from './sweeping';

/** What no other op may write between these ops' reads and their writes. */
export async function needsOf(db: Database, ops: readonly QueuedOp[]): Promise<Needs> {
  // A bookmark's tags, read before a rename and written after it, would bring the old name back.
  if (ops.some(({ op }) => isSweeping(op))) return 'everything';

  // Links, not targets: one that is saved again while out of sight has two local rows, and one on the server.
  const known = await db.read((reader) =>
    reader.all<{ url: string }>(`SELECT url FROM server_bookmarks WHERE id ${IN_LIST}`, [
      JSON.stringify(ops.map(({ target }) => target)),
    ]),
  );
  return new Set([...known.map(({ url }) => url), ...ops.flatMap(({ op }) => urlNeededBy(op) ?? [])].map(duplicateKey));
}
