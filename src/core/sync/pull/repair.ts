import { idsOf } from '@/core/db/lists';
import { refreshBookmarks } from '@/core/library/projection';
import {
  abilities,
  bookmarksTagged,
  countTags,
  fenced,
  readServerBookmarks,
  removeTag,
  type Mark,
} from '@/core/mirror';
import { findByUrl } from '@/core/nextcloud/lookups';
import type { FolderContents, TagCount } from '@/core/nextcloud/reads';
import type { Contents } from '@/core/nextcloud/receivedShares';
import { REMOTE_ROOT, UnexpectedReply } from '@/core/nextcloud/replies';
import { chunks } from '@/core/support/chunks';
import type { Tree } from './folders';
import { CHUNK_ROWS, type Run } from './run';
import { storePage, type Findings } from './storePage';

/** Past this many listings by folder or by tag, downloading everything is quicker. */
export const MAX_REPAIRS = 12;

/** A bookmark that the server's summary has in other folders than the stored state does. Ids are remote. */
interface Misplaced {
  id: number;
  key: string;
  /** Empty when the summary has it nowhere. */
  listedIn: number[];
}

export function findMisplaced(
  stored: FolderContents,
  contents: Contents | null,
  exempt: ReadonlySet<number>,
): Misplaced[] {
  if (!contents) return [];
  const differences = new Map<number, { left: number[]; listedIn: number[] }>();
  const differenceOf = (id: number): { left: number[]; listedIn: number[] } =>
    differences.get(id) ?? differences.set(id, { left: [], listedIn: [] }).get(id)!;

  for (const folder of new Set([...stored.keys(), ...contents.byFolder.keys()])) {
    if (contents.unknown.has(folder)) continue;
    const [here, there] = [stored.get(folder), contents.byFolder.get(folder)];
    for (const id of here ?? []) if (!there?.has(id)) differenceOf(id).left.push(folder);
    for (const id of there ?? []) if (!here?.has(id)) differenceOf(id);
  }
  for (const [folder, ids] of contents.byFolder) for (const id of ids) differences.get(id)?.listedIn.push(folder);
  return [...differences]
    .filter(([id]) => !exempt.has(id))
    .map(([id, { left, listedIn }]) => ({ id, listedIn, key: `${id} in ${listedIn} not ${left}` }));
}

/**
 * Reads them from the folders that list them: the summary may be stale, and asking by id for one that is gone counts
 * towards throttling. Resolves to false when downloading everything would do better.
 */
export async function readMisplaced(
  run: Run,
  tree: Tree,
  { byFolder }: Contents,
  misplaced: readonly Misplaced[],
  findings: Findings,
): Promise<boolean> {
  const inTree = new Set([REMOTE_ROOT, ...idsOf(tree.folders)]);
  const spans = new Map<number, { lowest: number; highest: number }>();
  for (const { id, listedIn } of misplaced) {
    const folder = listedIn.find((one) => spans.has(one)) ?? listedIn.find((one) => inTree.has(one));
    if (folder === undefined) continue;
    const span = spans.get(folder) ?? { lowest: id, highest: id };
    spans.set(folder, { lowest: Math.min(span.lowest, id), highest: Math.max(span.highest, id) });
  }
  if (spans.size > MAX_REPAIRS) return false;

  // One folder can hold the whole library, so only the stretch of it that has these ids is read.
  for (const [folder, { lowest, highest }] of spans) {
    const ids = [...byFolder.get(folder)!];
    const rowsRead = ids.filter((id) => id > highest).length;
    const firstRows = 2 * (ids.filter((id) => id >= lowest).length - rowsRead) + 8;
    const from = { rowsRead, last: { id: highest, lastmodified: 0 } };
    try {
      await run.pager.read(
        { sortBy: 'id', filter: { folder }, from, firstRows, isEnough: (last) => last.id <= lowest },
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

interface Miscounted {
  name: string;
  key: string;
  listed: number;
  stored: number;
}

export async function findMiscounted({ db }: Run, counts: readonly TagCount[]): Promise<Miscounted[]> {
  // Old releases count none in the subfolders of a share, and only those before 16.1 can be recognised.
  const stored = await countTags(db, { inSharedSubfolders: (await db.read(abilities.get)).listsTrashedFolders });
  // Rows come with such a tag split at its commas, so only a lower bound is known for each part.
  const split = new Set(counts.flatMap(({ name }) => (name.includes(',') ? [name, ...name.split(',')] : [])));
  const listed = new Map(counts.map(({ name, count }) => [name, count]));
  const tags = [...new Set([...listed.keys(), ...stored.keys()])]
    .map((name) => ({
      name,
      listed: listed.get(name) ?? 0,
      stored: Math.min(...name.split(',').map((part) => stored.get(part) ?? 0)),
    }))
    .filter((tag) => (split.has(tag.name) ? tag.stored < tag.listed : tag.stored !== tag.listed));
  if (tags.length === 0) return [];

  // By both ways of counting, so that a real loss cannot pass for the difference between them.
  const fewer = await countTags(db, { inSharedSubfolders: false });
  return tags.map((tag) => ({
    ...tag,
    key: `${tag.listed - tag.stored} or ${tag.listed - (fewer.get(tag.name) ?? 0)} more tagged ${tag.name}`,
  }));
}

/** Reading a tag's new name also mends its old one. From rows that no listing has shown, the tag was deleted. */
export async function repairTags(run: Run, tags: readonly Miscounted[], findings: Findings, mark: Mark): Promise<void> {
  const { db, pager } = run;
  for (const { name } of tags.filter(({ listed }) => listed > 0)) {
    await pager.read({ sortBy: 'id', filter: { tag: name } }, (page) => storePage(run, page, findings));
  }
  for (const { name } of tags.filter(({ listed, stored }) => listed < stored)) {
    for (const ids of await db.read((reader) => bookmarksTagged(reader, name, [...findings.seen])))
      await removeIfDeleted(run, name, ids, mark);
  }
}

/** `ids` have one owner, since nobody's deletion of a tag reaches another's bookmarks. */
async function removeIfDeleted({ db, server }: Run, name: string, ids: number[], mark: Mark): Promise<void> {
  const [sample] = await db.read((reader) => readServerBookmarks(reader, ids.slice(0, 1)));
  // Counts can't tell a deleted tag from one renamed to a name that was freed for it. One of its bookmarks can.
  const remote = sample && (await findByUrl(server, sample.url, 'alive')).find(({ id }) => id === sample.remoteId);
  if (!remote?.tags.every((tag) => tag !== name && sample!.tags.includes(tag))) return;
  await db.batch(async (write) => {
    for (const chunk of chunks(ids, CHUNK_ROWS)) {
      await write(async (tx) => {
        await removeTag(tx, chunk, name, [...(await fenced(tx, 'bookmark', mark))]);
        await refreshBookmarks(tx, chunk);
      });
    }
  });
}
