import { folderContents, listBookmarks, tagCounts } from '@/core/nextcloud/reads';
import { together } from '@/core/support/together';
import { endTask } from '../endTask';
import { fenced, takeMark } from '@/core/mirror';
import { pullFolders } from './folders';
import { lastSweep } from './memory';
import { pullNewest } from './newest';
import { windowAtEnd } from './pageWindow';
import { mendPlacements } from './placements';
import { flaggedMissing, removeVanished, withRemoteIds, type MassDeletion } from './removal';
import type { Round } from './round';
import type { Run } from './run';
import { Sightings } from './sightings';
import { Findings } from './storeRows';
import { tally } from './survey';
import { findMiscounted, mendTags } from './tags';

export type Outcome =
  | 'agreed'
  /** The totals differ, as they also do when somebody edits between two requests. */
  | 'unsettled'
  /** This phone wrote in the meantime, so the summaries say nothing sure. */
  | 'raced'
  | 'needsSweep'
  | MassDeletion;

/**
 * The pull that fetches only what changed: five requests, and more only to mend what they show to differ.
 * Straight after a sweep, the stored rows are better evidence than the server's cached summaries.
 */
export async function compare(run: Run, afterSweep: boolean): Promise<Outcome> {
  const { db, server } = run;
  // Alone, so that a revoked password costs one failed login and not four.
  const inTree = await pullFolders(run);
  const round: Round = {
    run,
    mark: await db.read(takeMark),
    findings: new Findings(),
    sightings: await Sightings.load(db),
  };
  const { mark, findings, sightings } = round;
  const [listed, counts, seenAfter] = await together([
    folderContents(server, () => endTask(db)),
    tagCounts(server),
    pullNewest(run, findings),
  ]);

  const { misplaced, mended } = await mendPlacements(round, listed, inTree);
  if ((!mended || findings.rewound) && !afterSweep) return 'needsSweep';

  const unlisted = misplaced
    .filter(({ id, key, listedIn }) => listedIn.length === 0 && !findings.seen.has(id) && !sightings.wasSeen(key))
    .map(({ id }) => id);
  const stored = await tally(db, unlisted, seenAfter);
  const missing = await db.read(flaggedMissing);
  const justCounted = afterSweep && missing.length + misplaced.length === 0;
  const totalAgrees = justCounted || (await serverHolds(run, stored.total + (await db.read(lastSweep.get)).uncounted));
  const raced = (await db.read(takeMark)) !== mark;
  if (!totalAgrees && (raced || !afterSweep)) return raced ? 'raced' : 'unsettled';

  // Absence takes two witnesses out of three: the sweep's pages, the folders' contents and the total.
  const stillListed = new Set(misplaced.map(({ id }) => id));
  const vanished = totalAgrees
    ? [...missing, ...(await db.read((reader) => withRemoteIds(reader, unlisted)))]
    : missing.filter(({ remoteId }) => remoteId === null || !stillListed.has(remoteId));
  const massDeletion = await removeVanished(db, vanished, mark);
  if (massDeletion) return massDeletion;
  if (!afterSweep && (await hasLostEdits(round, stored.recent))) return 'needsSweep';

  const miscounted = findMiscounted(counts, totalAgrees ? stored.tags : (await tally(db, [], Infinity)).tags);
  const toMend = miscounted.filter(({ key }) => !sightings.isLasting(key));
  if (toMend.length > 0 && raced) return 'raced';
  if (!(await mendTags(round, toMend)) && !afterSweep) return 'needsSweep';

  const removed = new Set(vanished.map(({ remoteId }) => remoteId));
  await sightings.save(db, [
    ...misplaced.filter(({ id }) => !removed.has(id)),
    ...(toMend.length > 0 ? findMiscounted(counts, (await tally(db, [], Infinity)).tags) : miscounted),
  ]);
  return 'agreed';
}

/** A stored row that belongs among the newest, and was not among them, has been put back to an older version. */
async function hasLostEdits({ run, mark, findings }: Round, recent: readonly number[]): Promise<boolean> {
  const written = await run.db.read((db) => fenced(db, 'bookmark', mark));
  return findings.nameless === 0 && recent.some((id) => !findings.seen.has(id) && !written.has(id));
}

/** No reply gives a total, but the length of the last page does. */
async function serverHolds({ server }: Run, total: number): Promise<boolean> {
  const { page, limit, rows } = windowAtEnd(Math.max(0, total));
  return (await listBookmarks(server, { sortBy: 'id', page, limit })).rows.length === rows;
}
