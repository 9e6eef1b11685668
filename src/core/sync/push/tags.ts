import type { TagOp } from '@/core/outbox';
import { markChanged } from '@/core/library/projection';
import { tagKey } from '@/core/bookmark/tags';
import { optional, tagCounts } from '@/core/nextcloud/reads';
import { findById } from '@/core/nextcloud/lookups';
import { Pager } from '@/core/nextcloud/pager';
import { checkRows } from '@/core/nextcloud/replies';
import { deleteTag, isDeletableTag, putBookmark, renameTag } from '@/core/nextcloud/writes';
import { countTags, replaceTag } from '@/core/mirror';
import type { Attempt, Result } from './attempt';

export async function changeTag(attempt: Attempt<TagOp>): Promise<Result> {
  const { op } = attempt.queued;
  const name = op.kind === 'renameTag' ? op.from : op.name;
  const onServer = await tagNames(attempt);
  // The name itself is sent even if the list lacks it, for the bookmarks in the trash.
  const spellings = [...new Set([name, ...onServer.filter((other) => tagKey(other) === tagKey(name))])];

  await attempt.claim();
  if (op.kind === 'renameTag') {
    for (const spelling of spellings) await rename(attempt, spelling, op.to);
  } else {
    await remove(attempt, spellings);
  }
  return async (tx) => {
    const ids = await replaceTag(tx, attempt.userId, spellings, op.kind === 'renameTag' ? op.to : null);
    await markChanged(tx, ids);
  };
}

/** Where the server fails on its list of tags alone, the phone's will do. */
async function tagNames({ db, server, view }: Attempt): Promise<string[]> {
  const counts = await optional(tagCounts(server));
  if (counts) return counts.map(({ name }) => name);
  await view.tree();
  return [...(await countTags(db)).keys()];
}

/** One bookmark at a time where the server has no other way. */
async function rename({ server, userId }: Attempt, from: string, to: string): Promise<void> {
  if (await renameTag(server, from, to)) return;
  const ids: number[] = [];
  await new Pager(server).read({ sortBy: 'id', filter: { tag: from }, firstRows: 100 }, async ({ rows }) => {
    ids.push(...checkRows(rows).bookmarks.flatMap(({ id, owner }) => (owner === userId ? id : [])));
  });
  for (const id of ids) {
    const tags = (await findById(server, id))?.tags.map((tag) => (tag === from ? to : tag));
    if (tags) await putBookmark(server, id, { tags: [...new Set(tags)] });
  }
}

/** A name that a path cannot carry is first renamed, to one that a repeated attempt will find again. */
async function remove(attempt: Attempt, spellings: string[]): Promise<void> {
  const plainName = `tassel-deleted-${attempt.queued.seq}`;
  for (const spelling of spellings) {
    if (!isDeletableTag(spelling)) await rename(attempt, spelling, plainName);
    await deleteTag(attempt.server, isDeletableTag(spelling) ? spelling : plainName);
  }
}
