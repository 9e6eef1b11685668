import type { Transaction } from '@/core/db/database';
import { EditRefused } from '../api';
import { noteChosen } from '../filing/recentFolders';
import { tagLabel } from '../labels';
import type { BookmarkId, FolderId } from '@/core/bookmark/model';
import { readServerBookmarks } from '@/core/mirror';
import { appendSelected, opsOn, targetsWithOps } from '@/core/outbox';
import type { SqlValue } from '@/core/ports';
import { markChanged } from '../projection';
import { nearestAlive, readLineage } from '../projection/placement';

/** One edit in progress. */
export interface Editing {
  tx: Transaction;
  /** Milliseconds, and later than every bookmark's modified time however wrong the phone's clock is. */
  now: number;
  /** Single edits overtake its ops. */
  bulk?: boolean;
}

export async function beginEditing(tx: Transaction, clockTime: number): Promise<Editing> {
  const [newest] = await tx.all<{ modified: number }>('SELECT modified FROM bookmarks ORDER BY modified DESC LIMIT 1');
  return { tx, now: Math.max(Math.floor(clockTime), ((newest?.modified ?? 0) + 1) * 1000) };
}

export interface Change {
  changed: number;
  skipped: number;
}

/** Queues an op for each row of `sql`, whose columns are a bookmark's id, the op and its inverse, both as JSON. */
export async function queueForEach({ tx, now }: Editing, sql: string, params: SqlValue[]): Promise<number> {
  const targets = await appendSelected(tx, { sql, params }, now);
  await markChanged(tx, targets);
  return targets.length;
}

export interface Destination {
  folderIds: FolderId[];
  owner: string;
}

/** Checks the folders that something is to be put in, and notes them as recent. One that has gone since it was chosen gives way to its parent. */
export async function destination(tx: Transaction, chosen: readonly FolderId[]): Promise<Destination> {
  const folders = await readLineage(tx, chosen);
  const folderIds = [...new Set(chosen.map((id) => nearestAlive(folders, id)))];
  if (folderIds.some((id) => folders.get(id)?.access === 'sharedReadOnly')) throw new EditRefused('readOnly');
  const [owner = '', ...others] = new Set(folderIds.map((id) => folders.get(id)?.owner ?? ''));
  if (others.length > 0) throw new EditRefused('crossesShare');
  await noteChosen(tx, folderIds);
  return { folderIds, owner };
}

/** The server tells "News" from "news", so a tag that the library has keeps its spelling. */
export async function spelledAsKnown(tx: Transaction, tags: readonly string[]): Promise<string[]> {
  if (tags.length === 0) return [];
  const rows = await tx.all<{ name: string }>(
    'SELECT coalesce((SELECT name FROM label_counts WHERE label = value ->> 0), value ->> 1) AS name FROM json_each(?)',
    [JSON.stringify(tags.map((tag) => [tagLabel(tag), tag]))],
  );
  return rows.map((row) => row.name);
}

/** Links that the server does not have, nor has on its way. No share's rules bind them. */
export async function neverSent({ tx }: Editing, ids: readonly BookmarkId[]): Promise<BookmarkId[]> {
  const waiting = [...(await targetsWithOps(tx, ids))];
  const unsent = new Set(waiting);
  for (const { id } of await readServerBookmarks(tx, waiting)) unsent.delete(id);
  for (const { target, attempted, parked } of await opsOn(tx, [...unsent])) {
    if (attempted && !parked) unsent.delete(target!);
  }
  return [...unsent];
}
