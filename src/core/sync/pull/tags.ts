import type { BookmarkId } from '@/core/bookmark/model';
import { refreshBookmarks } from '@/core/library/projection';
import { findByUrl } from '@/core/nextcloud/lookups';
import type { TagCount } from '@/core/nextcloud/reads';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { chunks } from '@/core/support/chunks';
import { fenced } from '@/core/mirror';
import { IS_LISTED } from '@/core/mirror';
import { readListing } from './listing';
import { MAX_REPAIRS, type Round } from './round';
import { CHUNK_ROWS } from './run';
import { storePage } from './storeRows';

export interface Miscounted {
  name: string;
  key: string;
  listed: number;
  stored: number;
}

/** Those that gained come first: reading a tag's new name also mends its old one. */
export function findMiscounted(counts: readonly TagCount[], stored: ReadonlyMap<string, number>): Miscounted[] {
  // Rows come with such a tag split at its commas, so only a lower bound is known for each part.
  const parts = new Set(counts.flatMap(({ name }) => (name.includes(',') ? name.split(',') : [])));
  const listed = new Map(counts.map(({ name, count }) => [name, count]));
  return [...new Set([...listed.keys(), ...stored.keys()])]
    .map((name) => ({
      name,
      listed: listed.get(name) ?? 0,
      stored: Math.min(...name.split(',').map((part) => stored.get(part) ?? 0)),
    }))
    .filter((tag) =>
      parts.has(tag.name) || tag.name.includes(',') ? tag.stored < tag.listed : tag.stored !== tag.listed,
    )
    .map((tag) => ({ ...tag, key: `${tag.listed} not ${tag.stored} tagged ${tag.name}` }))
    .sort((a, b) => b.listed - b.stored - (a.listed - a.stored));
}

/** Renaming or deleting a tag moves no bookmark's modified time. Resolves to false when a full pull would do better. */
export async function mendTags(round: Round, tags: readonly Miscounted[]): Promise<boolean> {
  if (tags.length > MAX_REPAIRS) return false;
  const { run, findings } = round;
  for (const { name, listed } of tags) {
    if (listed === 0) continue;
    await readListing(run, { sortBy: 'id', filter: { tag: name } }, (page) => storePage(run, page, findings));
  }
  for (const { name } of tags) {
    if (findings.unreadable === 0 && !(await removeFromUnseen(round, name))) return false;
  }
  return true;
}

interface Holder {
  id: BookmarkId;
  remote_id: number;
  url: string;
  tags: string;
}

/** Every bookmark that still has the tag has just been read, so the others have lost it. */
async function removeFromUnseen({ run, mark, findings }: Round, name: string): Promise<boolean> {
  const holders = await run.db.read((db) =>
    db.all<Holder>(
      `SELECT id, remote_id, url, tags FROM server_bookmarks b
       WHERE instr(tags, json_quote(?1)) AND ?1 IN (SELECT value FROM json_each(tags)) AND NOT missing AND ${IS_LISTED}`,
      [name],
    ),
  );
  const unseen = holders.filter((holder) => !findings.seen.has(holder.remote_id));
  if (unseen.length === 0) return true;

  // Counts can't tell a deleted tag from one renamed to a name that was freed for it. One of its bookmarks can.
  const sample = unseen[0]!;
  const remote = (await findByUrl(run.server, sample.url, 'alive')).find(({ id }) => id === sample.remote_id);
  const storedTags = JSON.parse(sample.tags) as string[];
  if (!remote?.tags.every((tag) => tag !== name && storedTags.includes(tag))) return false;

  for (const chunk of chunks(unseen, CHUNK_ROWS)) {
    await run.db.write(async (tx) => {
      const written = await fenced(tx, 'bookmark', mark);
      const ids = idsOf(chunk.filter((holder) => !written.has(holder.remote_id)));
      await tx.run(
        `UPDATE server_bookmarks AS b SET tags = (SELECT json_group_array(value) FROM json_each(b.tags) WHERE value <> ?2)
         WHERE id ${IN_LIST}`,
        [JSON.stringify(ids), name],
      );
      await refreshBookmarks(tx, ids);
    });
  }
  return true;
}
