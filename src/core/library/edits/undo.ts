import { IN_LIST, readList } from '@/core/db/lists';
import { undoLast, undoTargets } from '@/core/outbox';
import { markAllStale, markChanged, refreshFolders } from '../projection';
import type { Editing } from './editing';

/** Resolves to false if a later change has taken this one's place. */
export async function undo({ tx, now }: Editing, token: number): Promise<boolean> {
  const targets = await undoTargets(tx, token);
  if (!targets) return false;
  const deleted = await readList<number>(
    tx,
    'value',
    `json_each(?1) WHERE value NOT IN (SELECT id FROM bookmarks WHERE id ${IN_LIST})
       AND value NOT IN (SELECT id FROM stale_bookmarks)`,
    [JSON.stringify(targets)],
  );
  const { tookBackTagOp } = await undoLast(tx, deleted, now);
  await refreshFolders(tx);
  if (tookBackTagOp) await markAllStale(tx);
  await markChanged(tx, targets);
  return true;
}
