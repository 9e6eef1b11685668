import { refreshBookmarks } from '@/core/library/projection';
import { checkRows, type RemoteBookmark } from '@/core/nextcloud/replies';
import type { Transaction } from '@/core/db/database';
import { chunks } from '@/core/support/chunks';
import { storeBookmarks } from '@/core/sync/store';
import { fenced, type Mark } from '@/core/mirror';
import { identify } from './identify';
import type { ListedPage } from './listing';
import { lastSweep } from './memory';
import { CHUNK_ROWS, type Run } from './run';

const CHUNK_BYTES = 400_000;

/** What the pages of one or more listings held. */
export class Findings {
  /** Remote ids, of unreadable rows too. */
  readonly seen = new Set<number>();
  unreadable = 0;
  /** Rows without so much as an id, which could be any bookmark. */
  nameless = 0;
  rewound = false;
}

export async function storePage(
  run: Run,
  page: ListedPage,
  findings: Findings,
  onStored?: (rows: number) => void,
): Promise<void> {
  const chunkRows = Math.min(CHUNK_ROWS, Math.ceil((CHUNK_BYTES * page.rows.length) / page.bytes));
  let stored = 0;
  await run.db.batch(async (write) => {
    for (const chunk of chunks(page.rows, chunkRows)) {
      const { bookmarks, unreadable } = checkRows(chunk);
      const { rewound } = await write((tx) => storeRows(tx, bookmarks, page.mark, run.userId, 'alive'));
      findings.rewound ||= rewound;
      findings.unreadable += unreadable.length;
      for (const { id } of bookmarks) findings.seen.add(id);
      for (const id of unreadable) {
        if (id === null) findings.nameless++;
        else findings.seen.add(id);
      }
      onStored?.((stored += chunk.length));
    }
  });
}

export async function storeRows(
  tx: Transaction,
  remotes: readonly RemoteBookmark[],
  mark: Mark,
  userId: string,
  state: 'alive' | 'trashed',
): Promise<{ rewound: boolean }> {
  const written = await fenced(tx, 'bookmark', mark);
  const current = new Map(remotes.filter(({ id }) => !written.has(id)).map((remote) => [remote.id, remote]));
  const { rows, rewound } = await identify(tx, [...current.values()], userId);
  // The evidence is about to be overwritten, so a sweep falls due even if this pull gets no further.
  if (rewound) await lastSweep.set(tx, { ...(await lastSweep.get(tx)), at: 0 });
  const changed = await storeBookmarks(tx, rows, state);
  if (changed.length > 0) await refreshBookmarks(tx, changed);
  return { rewound };
}
