import type { FolderContents } from '@/core/nextcloud/reads';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { fenced } from '@/core/mirror';
import { readListing } from './listing';
import { MAX_REPAIRS, type Round } from './round';
import { storePage } from './storeRows';
import { storedContents } from './survey';

/** A bookmark that the server's summary has in other folders than the stored state does. Ids are remote. */
export interface Misplaced {
  id: number;
  key: string;
  /** Empty when the summary has it nowhere. */
  listedIn: number[];
}

/** `misplaced` are those that still differ afterwards. `mended` is false when a full pull would do better. */
export async function mendPlacements(
  round: Round,
  listed: FolderContents,
  inTree: ReadonlySet<number>,
): Promise<{ misplaced: Misplaced[]; mended: boolean }> {
  const { findings, sightings } = round;
  const misplaced = await findMisplaced(round, listed);
  const toRead = misplaced.filter(
    ({ id, key, listedIn }) => listedIn.length > 0 && !findings.seen.has(id) && !sightings.isLasting(key),
  );
  if (toRead.length === 0) return { misplaced, mended: true };
  const mended = await readMisplaced(round, toRead, listed, inTree);
  return { misplaced: await findMisplaced(round, listed), mended };
}

async function findMisplaced({ run, mark }: Round, listed: FolderContents): Promise<Misplaced[]> {
  const stored = await storedContents(run.db);
  const written = await run.db.read((db) => fenced(db, 'bookmark', mark));
  const differences = new Map<number, { left: number[]; listedIn: number[] }>();
  const differenceOf = (id: number): { left: number[]; listedIn: number[] } =>
    differences.get(id) ?? differences.set(id, { left: [], listedIn: [] }).get(id)!;

  for (const folder of new Set([...stored.keys(), ...listed.keys()])) {
    const here = stored.get(folder) ?? [];
    const there = listed.get(folder) ?? new Set();
    const left = here.filter((id) => !there.has(id));
    for (const id of left) differenceOf(id).left.push(folder);
    if (here.length - left.length === there.size) continue;
    const known = new Set(here);
    for (const id of there) if (!known.has(id)) differenceOf(id);
  }
  if (differences.size === 0) return [];
  for (const [folder, ids] of listed) for (const id of ids) differences.get(id)?.listedIn.push(folder);
  return [...differences]
    .filter(([id]) => !written.has(id))
    .map(([id, { left, listedIn }]) => ({ id, listedIn, key: `${id} in ${listedIn} not ${left}` }));
}

/**
 * Reads them from the folders that list them: the summary may be stale, and asking by id for one that is gone counts
 * towards throttling.
 */
async function readMisplaced(
  { run, findings }: Round,
  misplaced: readonly Misplaced[],
  listed: FolderContents,
  inTree: ReadonlySet<number>,
): Promise<boolean> {
  const spans = new Map<number, { lowest: number; highest: number }>();
  for (const { id, listedIn } of misplaced) {
    const folder =
      listedIn.find((candidate) => spans.has(candidate)) ?? listedIn.find((candidate) => inTree.has(candidate));
    if (folder === undefined) continue;
    const span = spans.get(folder) ?? { lowest: id, highest: id };
    spans.set(folder, { lowest: Math.min(span.lowest, id), highest: Math.max(span.highest, id) });
  }
  if (spans.size > MAX_REPAIRS) return false;

  for (const [folder, { lowest, highest }] of spans) {
    const ids = [...listed.get(folder)!];
    const rowsRead = ids.filter((id) => id > highest).length;
    const rows = ids.filter((id) => id >= lowest).length - rowsRead;
    try {
      await readListing(
        run,
        {
          sortBy: 'id',
          filter: { folder },
          from: { rowsRead, last: { id: highest, lastmodified: 0 } },
          firstRows: 2 * rows + 8,
          isEnough: (last) => last.id <= lowest,
        },
        (page) => storePage(run, page, findings),
      );
    } catch (error) {
      // The folder has gone since the tree was read. Each such refusal counts towards throttling, so no more are risked.
      if (error instanceof UnexpectedReply && error.status === 400) return false;
      throw error;
    }
  }
  return true;
}
