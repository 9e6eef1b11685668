import { uniqueTags } from '@/core/bookmark/tags';
import { IN_LIST } from '@/core/db/lists';
import { tagLabel } from '../labels';
import type { BookmarkId, FolderId } from '@/core/bookmark/model';
import { markStale } from '../projection';
import { destination, spelledAsKnown, type Editing } from './editing';
import { queueForEach, type Change } from './undo';

const SELECTED = 'json_each(?1) picked CROSS JOIN bookmarks b ON b.id = picked.value';
const CONTENT = `json_object('url', b.url, 'title', b.title, 'description', b.description,
  'tags', json(b.tags), 'folderIds', json(b.folders))`;

const update = (list: 'Tags' | 'Folders', add: string, remove: string): string =>
  `json_object('kind', 'updateBookmark', 'add${list}', json(${add}), 'remove${list}', json(${remove}))`;

/** `select` gives each bookmark's id with the JSON lists `gains` and `loses`. */
export const listChanges = (list: 'Tags' | 'Folders', select: string): string =>
  `SELECT id, ${update(list, 'gains', 'loses')}, ${update(list, 'loses', 'gains')} FROM (${select})
   WHERE gains <> '[]' OR loses <> '[]'`;

/** A tag as bookmark `b` spells it, which is how an undo must put it back. */
export const ownSpelling = (name: string): string =>
  `coalesce((SELECT own.value FROM json_each(b.tags) own WHERE own.value = (${name}) COLLATE NOCASE), ${name})`;

async function countSkipped({ tx }: Editing, ids: string, owner: string | null = null): Promise<number> {
  const [row] = await tx.all<{ count: number }>(
    `SELECT count(*) AS count FROM ${SELECTED} WHERE b.read_only OR b.owner <> ?2`,
    [ids, owner],
  );
  return row?.count ?? 0;
}

export async function changeTags(
  editing: Editing,
  ids: BookmarkId[],
  { add = [], remove = [] }: { add?: string[]; remove?: string[] },
): Promise<Change> {
  const idList = JSON.stringify(ids);
  const named = (tags: string[]): string => JSON.stringify(uniqueTags(tags).map((tag) => [tagLabel(tag), tag]));
  const among = (tags: string, test: string, name = 'tag.value ->> 1'): string =>
    `(SELECT json_group_array(${name}) FROM json_each(${tags}) tag
      WHERE ${test} (SELECT 1 FROM json_each(b.labels) label WHERE label.value = tag.value ->> 0))`;
  const loses = among('?3', 'EXISTS', ownSpelling('tag.value ->> 1'));
  const select = `SELECT b.id, ${among('?2', 'NOT EXISTS')} AS gains, ${loses} AS loses
    FROM ${SELECTED} WHERE NOT b.read_only LIMIT -1 OFFSET 0`;
  const skipped = await countSkipped(editing, idList);
  return {
    skipped,
    changed: await queueForEach(editing, listChanges('Tags', select), [
      idList,
      named(await spelledAsKnown(editing.tx, add)),
      named(await spelledAsKnown(editing.tx, remove)),
    ]),
  };
}

export async function move(editing: Editing, ids: BookmarkId[], folderId: FolderId): Promise<Change> {
  const idList = JSON.stringify(ids);
  const { folderIds, owner } = await destination(editing.tx, [folderId]);
  const except = (list: string, unwanted: string): string =>
    `(SELECT json_group_array(value) FROM json_each(${list}) WHERE value NOT IN (SELECT value FROM json_each(${unwanted})))`;
  const select = `SELECT b.id, ${except('?2', 'b.folders')} AS gains, ${except('b.folders', '?2')} AS loses
    FROM ${SELECTED} WHERE NOT b.read_only AND b.owner = ?3 LIMIT -1 OFFSET 0`;
  const skipped = await countSkipped(editing, idList, owner);
  const params = [idList, JSON.stringify(folderIds), owner];
  return { skipped, changed: await queueForEach(editing, listChanges('Folders', select), params) };
}

export async function remove(editing: Editing, ids: BookmarkId[]): Promise<Change> {
  const { tx } = editing;
  const idList = JSON.stringify(ids);
  const skipped = await countSkipped(editing, idList);

  // A bookmark that the server has never heard of just leaves the outbox; undoing that makes it again.
  const neverSent = `NOT EXISTS (SELECT 1 FROM server_bookmarks s WHERE s.id = b.id)
    AND NOT EXISTS (SELECT 1 FROM outbox o WHERE o.target = b.id AND o.attempted)`;
  const { changes: cancelled } = await tx.run(
    `INSERT INTO undo SELECT NULL, b.id, json_object('kind', 'createBookmark', 'content', ${CONTENT},
       'typed', json(coalesce((SELECT op -> 'typed' FROM outbox o WHERE o.target = b.id ORDER BY seq), '[]')),
       'addedAt', b.added)
     FROM ${SELECTED} WHERE ${neverSent}`,
    [idList],
  );
  const trashed = await queueForEach(
    editing,
    `SELECT b.id, json_object('kind', 'deleteBookmark'), json_object('kind', 'restoreBookmark', 'content', ${CONTENT})
     FROM ${SELECTED} WHERE NOT b.read_only AND NOT (${neverSent})`,
    [idList],
  );
  await tx.run('DELETE FROM outbox WHERE target IN (SELECT target FROM undo WHERE reverses ISNULL)');
  await markStale(tx, 'SELECT target FROM undo WHERE reverses ISNULL');
  tx.touch('outbox');
  return { skipped, changed: cancelled + trashed };
}

const IN_TRASH = `FROM trash WHERE id ${IN_LIST}`;

export async function restore(editing: Editing, ids: readonly BookmarkId[]): Promise<void> {
  // Its old folder may be in the trash too, or about to go there; then it comes back at the top level.
  const liveFolders = `(SELECT iif(count(*), json_group_array(value), '[0]') FROM json_each(content, '$.folderIds')
    WHERE value NOT IN (SELECT id FROM folders WHERE state <> 'alive'))`;
  const op = `json_object('kind', 'restoreBookmark', 'content', json_set(content, '$.folderIds', json(${liveFolders})))`;
  await queueForEach(editing, `SELECT id, ${op}, NULL ${IN_TRASH}`, [JSON.stringify(ids)]);
}

export async function purge(editing: Editing, ids: readonly BookmarkId[]): Promise<void> {
  await queueForEach(editing, `SELECT id, json_object('kind', 'purgeBookmark'), NULL ${IN_TRASH}`, [
    JSON.stringify(ids),
  ]);
}
