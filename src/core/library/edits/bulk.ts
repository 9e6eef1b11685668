import { uniqueTags } from '@/core/bookmark/tags';
import { countRows, IN_LIST, readList } from '@/core/db/lists';
import { tagLabel } from '../labels';
import type { BookmarkId, FolderId } from '@/core/bookmark/model';
import { opsOn, removeOps } from '@/core/outbox';
import { markChanged } from '../projection';
import { CONTENT_FIELDS, SELECTED } from '../queries/bookmarkRows';
import { RESTORED_CONTENT } from '../queries/trash';
import { keepReplacedTexts } from './discard';
import { destination, neverSent, queueForEach, spelledAsKnown, type Change, type Editing } from './editing';

const CONTENT = `json_object(${CONTENT_FIELDS})`;

const isAmong = (list: string): string => `b.id IN (SELECT value FROM json_each(${list}))`;

const update = (list: 'Tags' | 'Folders', add: string, remove: string): string =>
  `json_object('kind', 'updateBookmark', 'add${list}', json(${add}), 'remove${list}', json(${remove}))`;

/** `select` gives each bookmark's id with the JSON lists `gains` and `loses`. */
export const listChanges = (list: 'Tags' | 'Folders', select: string): string =>
  `SELECT id, ${update(list, 'gains', 'loses')}, ${update(list, 'loses', 'gains')} FROM (${select})
   WHERE gains <> '[]' OR loses <> '[]'`;

/** A tag as bookmark `b` spells it, which is how an undo must put it back. */
export const ownSpelling = (name: string): string =>
  `coalesce((SELECT own.value FROM json_each(b.tags) own WHERE own.value = (${name}) COLLATE NOCASE), ${name})`;

const countSkipped = ({ tx }: Editing, ids: string, free = '[]', owner: string | null = null): Promise<number> =>
  countRows(tx, `${SELECTED} WHERE (b.read_only OR b.owner <> ?2) AND NOT ${isAmong('?3')}`, [ids, owner, free]);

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
    FROM ${SELECTED} WHERE NOT b.read_only AND b.owner = ?3 OR ${isAmong('?4')} LIMIT -1 OFFSET 0`;
  const crossing = await readList<BookmarkId>(editing.tx, 'b.id', `${SELECTED} WHERE b.owner <> ?2`, [idList, owner]);
  const free = JSON.stringify(await neverSent(editing, crossing));
  const skipped = await countSkipped(editing, idList, free, owner);
  const params = [idList, JSON.stringify(folderIds), owner, free];
  return { skipped, changed: await queueForEach(editing, listChanges('Folders', select), params) };
}

/** `merged` bookmarks live on in a duplicate, and so are spared if they have gained anything by the time this is sent. */
export async function remove(editing: Editing, ids: BookmarkId[], merged = false): Promise<Change> {
  const idList = JSON.stringify(ids);
  const skipped = await countSkipped(editing, idList);
  const select = `SELECT b.id, json_object('kind', 'deleteBookmark'${merged ? `, 'mergedAs', ${CONTENT}` : ''}),
      json_object('kind', 'restoreBookmark', 'content', ${CONTENT})
    FROM ${SELECTED} WHERE NOT b.read_only`;
  return { skipped, changed: await queueForEach(editing, select, [idList]) };
}

const IN_TRASH = `FROM trash WHERE id ${IN_LIST}`;

export async function restore(editing: Editing, ids: readonly BookmarkId[]): Promise<void> {
  const op = `json_object('kind', 'restoreBookmark', 'content', ${RESTORED_CONTENT})`;
  await queueForEach(editing, `SELECT id, ${op}, NULL ${IN_TRASH}`, [JSON.stringify(ids)]);
}

export async function purge(editing: Editing, ids: readonly BookmarkId[]): Promise<void> {
  const { tx } = editing;
  // A link that the server has never heard of just leaves the outbox.
  const unsent = await neverSent(editing, await readList(tx, 'id', `trash WHERE id ${IN_LIST}`, [JSON.stringify(ids)]));
  const ops = await opsOn(tx, unsent);
  await keepReplacedTexts(tx, null, ops);
  await removeOps(tx, ops);
  const cancelled = new Set(unsent);
  await queueForEach(editing, `SELECT id, json_object('kind', 'purgeBookmark'), NULL ${IN_TRASH}`, [
    JSON.stringify(ids.filter((id) => !cancelled.has(id))),
  ]);
  await markChanged(tx, unsent);
}
