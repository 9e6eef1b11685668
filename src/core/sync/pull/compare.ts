import { idsOf } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import {
  fenced,
  missingBookmarks,
  modifiedBetween,
  namelessRows,
  readPlacements,
  serverBookmarksByRemoteId,
  takeMark,
  unreadableIds,
} from '@/core/mirror';
import { listHasTotal, optional, tagCounts, type FolderContents } from '@/core/nextcloud/reads';
import { contentsWithShares } from '@/core/nextcloud/receivedShares';
import { together } from '@/core/support/together';
import { endTask } from '../endTask';
import { countKnown, downloadNewest } from './download';
import type { Tree } from './folders';
import { horizon } from './lastLook';
import { removeVanished, type MassDeletion } from './removal';
import { findMiscounted, findMisplaced, MAX_REPAIRS, readMisplaced, repairTags } from './repair';
import type { Run } from './run';
import { Findings } from './storePage';

/**
 * `quick` looks for what the hash can show. `thorough` adds the tag counts and the total, which come from no cache.
 * `afterDownload` does too, but takes the stored rows for better evidence than any summary.
 */
export type Comparison = 'quick' | 'thorough' | 'afterDownload';

export type Outcome =
  | { kind: 'agreed'; hashIsBlind?: boolean }
  /** The counts differ, as they also do when somebody edits between two requests. */
  | { kind: 'mismatch'; of: 'total' | 'tags' }
  /** This phone wrote in the meantime, so the summaries say nothing sure. */
  | { kind: 'raced' }
  /** Nothing was found amiss, but the server failed to give a summary. */
  | { kind: 'noSummary' }
  | { kind: 'beyondRepair' }
  | MassDeletion;

/**
 * How often each difference has outlasted its repair, as when the server's cache is out of date. Once could be an edit
 * between two requests; after twice, pulls spare themselves the repair. One that stops showing is forgotten.
 */
const lastingDifferences = storedValue<[string, number][]>('pull.sightings', []);

/** Fetches what was edited, holds the stored state against the server's summaries, and repairs what differs. */
export async function compare(run: Run, tree: Tree, comparison: Comparison): Promise<Outcome> {
  const { db, server } = run;
  const mayDownload = comparison !== 'afterDownload';
  const mark = await db.read(takeMark);
  const lasting = new Map(await db.read(lastingDifferences.get));
  const needsRepair = ({ key }: { key: string }): boolean => (lasting.get(key) ?? 0) < 2;
  const findings = new Findings();
  const expectedTotal = async (placements: FolderContents): Promise<number> =>
    (await countKnown(run, placements)) + (await db.read(namelessRows.get));

  // 1. Side by side. The total is asked for on the guess that nothing has changed.
  const storedBefore = readPlacements(db);
  const guess = comparison === 'thorough' ? storedBefore.then(expectedTotal) : undefined;
  const maxShares = comparison === 'quick' ? MAX_REPAIRS : Infinity;
  const [look, contents, counts, guessHolds] = await together([
    downloadNewest(run, findings),
    optional(contentsWithShares(server, tree.folders, run.userId, { maxShares, endTask: () => endTask(db) })),
    comparison === 'quick' ? undefined : optional(tagCounts(server)),
    guess?.then((total) => listHasTotal(server, total)),
    storedBefore,
  ]);

  // 2. Moves and restores change no date, and show only in the folders' contents.
  const exempt = async (): Promise<Set<number>> =>
    db.read(async (reader) => new Set([...(await fenced(reader, 'bookmark', mark)), ...(await unreadableIds(reader))]));
  let stored = await (findings.changed ? readPlacements(db) : storedBefore);
  let misplaced = findMisplaced(stored, contents, await exempt());
  const toRead = misplaced.filter((row) => row.listedIn.length > 0 && !findings.seen.has(row.id) && needsRepair(row));
  if (contents && toRead.length > 0) {
    if (!(await readMisplaced(run, tree, contents, toRead, findings)) && mayDownload) return { kind: 'beyondRepair' };
    stored = await readPlacements(db);
    misplaced = findMisplaced(stored, contents, await exempt());
  }
  if (findings.rewound && mayDownload) return { kind: 'beyondRepair' };

  // 3. Absence takes two witnesses out of three: a download's pages, the folders' contents and the total.
  const unlisted = misplaced.filter(
    ({ id, key, listedIn }) => !listedIn.length && !findings.seen.has(id) && !lasting.has(key),
  );
  const missing = await db.read(missingBookmarks);
  const wholeView = contents?.unknown.size === 0;
  const inDoubt = misplaced.length + missing.length > 0;
  const total = (await expectedTotal(stored)) - unlisted.length;
  let totalAgrees = true;
  if (total === (await guess) && unlisted.length + missing.length === 0) totalAgrees = guessHolds!;
  else if (inDoubt || comparison === 'thorough' || (!wholeView && mayDownload))
    totalAgrees = await listHasTotal(server, total);
  const raced = (await db.read(takeMark)) !== mark;
  if (!totalAgrees && raced) return { kind: 'raced' };
  if (!totalAgrees && mayDownload) return { kind: 'mismatch', of: 'total' };

  const stillListed = new Set<number | null>(idsOf(misplaced));
  const vanished = totalAgrees
    ? [...missing, ...(await db.read((reader) => serverBookmarksByRemoteId(reader, idsOf(unlisted))))]
    : missing.filter(({ remoteId }) => remoteId === null || (wholeView && !stillListed.has(remoteId)));
  const massDeletion = await removeVanished(db, idsOf(vanished), mark);
  await look.settle();
  if (massDeletion) return massDeletion;

  // 4. A stored row that belongs among the newest, and was not among them, has been put back to an older version.
  if (comparison === 'thorough' && !findings.nameless) {
    const [recent, written] = [await modifiedBetween(db, look.seenAfter, await horizon(run)), await exempt()];
    if (recent.some((id) => !findings.seen.has(id) && !written.has(id))) return { kind: 'beyondRepair' };
  }

  // 5. Renaming or deleting a tag changes no date either.
  let miscounted = counts ? await findMiscounted(run, counts) : [];
  const toMend = miscounted.filter(needsRepair);
  if (counts && toMend.length > 0) {
    if ((await db.read(takeMark)) !== mark) return { kind: 'raced' };
    if (toMend.length > MAX_REPAIRS && mayDownload) return { kind: 'beyondRepair' };
    // These requests carry a tag's name or a link, to which a firewall may object.
    const repair = repairTags(run, toMend.slice(0, MAX_REPAIRS), findings, mark);
    const failed = (await optional(repair, { evenIfDropped: true })) === null;
    if (failed && mayDownload) return { kind: 'mismatch', of: 'tags' };
    miscounted = await findMiscounted(run, counts);
    const lostTag = miscounted.some(({ key, listed, stored }) => stored > listed && !lasting.has(key));
    if (lostTag && mayDownload) return { kind: 'mismatch', of: 'tags' };
  }

  const removed = new Set(vanished.map(({ remoteId }) => remoteId));
  const remaining = [...misplaced.filter(({ id }) => !removed.has(id)), ...miscounted];
  const unchecked = [...lasting].filter(([key]) => (key.includes(' tagged ') ? !counts : !wholeView));
  const times = remaining.map(({ key }): [string, number] => [key, lasting.has(key) ? 2 : 1]);
  if (lasting.size + times.length > 0)
    await db.write((tx) => lastingDifferences.set(tx, [...new Map([...unchecked, ...times])]));
  if (!contents || counts === null) return { kind: 'noSummary' };
  return { kind: 'agreed', hashIsBlind: contents.leftOutShares };
}
