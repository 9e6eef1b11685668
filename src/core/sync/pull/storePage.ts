import type { Transaction } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { refreshBookmarks } from '@/core/library/projection';
import { fenced, identify, noteUnreadable, type Mark } from '@/core/mirror';
import type { ListedPage } from '@/core/nextcloud/pager';
import { checkRows, type RemoteBookmark } from '@/core/nextcloud/replies';
import { chunks } from '@/core/support/chunks';
import { storeBookmarks } from '../store';
import { horizon, lastDownload } from './lastLook';
import { CHUNK_ROWS, type Run } from './run';

const CHUNK_BYTES = 400_000;

/** What the pages of one or more listings held. */
export class Findings {
  /** Remote ids, of unreadable rows too. */
  readonly seen = new Set<number>();
  /** A row had not so much as an id, and could be any bookmark. */
  nameless = false;
  changed = false;
  /** The server has gone back in time, as after a restore from a backup: any row may differ. */
  rewound = false;
}

export async function storePage(
  run: Run,
  page: ListedPage,
  findings: Findings,
  onStored?: (rows: number) => void,
): Promise<void> {
  const chunkRows = Math.min(CHUNK_ROWS, Math.ceil((CHUNK_BYTES * page.rows.length) / page.bytes));
  const latest = await horizon(run);
  let stored = 0;
  await run.db.batch(async (write) => {
    for (const chunk of chunks(page.rows, chunkRows)) {
      const { bookmarks, unreadable } = checkRows(chunk);
      await write(async (tx) => {
        const { changed, rewoundFrom } = await storeRows(tx, bookmarks, page.mark, run.userId, 'alive');
        await noteUnreadable(tx, unreadable, idsOf(bookmarks));
        findings.changed ||= changed;
        findings.rewound ||= rewoundFrom < latest;
        // The evidence has just been overwritten, so a download falls due even if this pull gets no further.
        if (findings.rewound) await lastDownload.set(tx, { at: 0 });
      });
      for (const { id } of [...bookmarks, ...unreadable]) {
        if (id === null) findings.nameless = true;
        else findings.seen.add(id);
      }
      onStored?.((stored += chunk.length));
    }
  });
}

/** `rewoundFrom` is the earliest time that a row has gone back from. */
export async function storeRows(
  tx: Transaction,
  remotes: readonly RemoteBookmark[],
  mark: Mark,
  userId: string,
  state: 'alive' | 'trashed',
): Promise<{ changed: boolean; rewoundFrom: number }> {
  const written = await fenced(tx, 'bookmark', mark);
  const current = new Map(remotes.filter(({ id }) => !written.has(id)).map((remote) => [remote.id, remote]));
  const { rows, displaced } = await identify(tx, [...current.values()], userId);
  const changed = [...displaced, ...(await storeBookmarks(tx, rows, state))];
  await refreshBookmarks(tx, changed);
  const times = rows.flatMap(({ before, remote }) =>
    before && before.modified > remote.modified ? before.modified : [],
  );
  return { changed: changed.length > 0, rewoundFrom: displaced.length > 0 ? 0 : Math.min(...times) };
}
