import type { TagOp } from '@/core/outbox/ops';
import { markStale } from '@/core/library/projection';
import { tagKey } from '@/core/bookmark/tags';
import { tagCounts } from '@/core/nextcloud/reads';
import { deleteTag, isDeletableTag, renameTag } from '@/core/nextcloud/writes';
import { replaceTag } from '@/core/mirror';
import type { Attempt, Result } from './attempt';

export async function changeTag(attempt: Attempt<TagOp>): Promise<Result> {
  const { server, queued } = attempt;
  const { op } = queued;
  const name = op.kind === 'renameTag' ? op.from : op.name;
  const onServer = (await tagCounts(server)).map((tag) => tag.name);
  // The name itself is sent even if the list lacks it, for the bookmarks in the trash.
  const spellings = [...new Set([name, ...onServer.filter((other) => tagKey(other) === tagKey(name))])];

  await attempt.claim();
  if (op.kind === 'renameTag') {
    for (const spelling of spellings) await renameTag(server, spelling, op.to);
  } else {
    await remove(attempt, spellings);
  }
  return async (tx) => {
    const ids = await replaceTag(tx, attempt.userId, spellings, op.kind === 'renameTag' ? op.to : null);
    await markStale(tx, 'SELECT value FROM json_each(?)', [JSON.stringify(ids)]);
  };
}

/** A name that a path cannot carry is first renamed, to one that a repeated attempt will find again. */
async function remove({ server, queued }: Attempt, spellings: string[]): Promise<void> {
  const plainName = `tassel-deleted-${queued.seq}`;
  for (const spelling of spellings) {
    if (!isDeletableTag(spelling)) await renameTag(server, spelling, plainName);
    await deleteTag(server, isDeletableTag(spelling) ? spelling : plainName);
  }
}
