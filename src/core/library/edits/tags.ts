import { tagLabel, withAnyLabel } from '../labels';
import { countRows } from '@/core/db/lists';
import { appendWithInverse, type TagOp } from '@/core/outbox';
import { markChanged, markStale } from '../projection';
import { listChanges, ownSpelling } from './bulk';
import { queueForEach, type Change, type Editing } from './editing';

const TAGGED = `(${withAnyLabel('json_array(?1)')}) tagged CROSS JOIN bookmarks b WHERE b.id = +tagged.id`;

/** One op covers all of the user's own bookmarks. Those in writable shares need one each. */
export async function changeTag(editing: Editing, op: TagOp): Promise<Change> {
  const { tx } = editing;
  const [name, newName] = op.kind === 'renameTag' ? [op.from, op.to] : [op.name, null];
  if (name === newName) return { changed: 0, skipped: 0 };
  const params = [tagLabel(name), name, newName, newName === null ? null : tagLabel(newName)];
  const changes = (condition: string): string =>
    listChanges(
      'Tags',
      `SELECT b.id, json_array(${ownSpelling('?2')}) AS loses, iif(?3 ISNULL OR (?4 <> ?1 AND EXISTS (
         SELECT 1 FROM json_each(b.labels) WHERE value = ?4)), '[]', json_array(?3)) AS gains
       FROM ${TAGGED} AND ${condition}`,
    );

  const skipped = await countRows(tx, `${TAGGED} AND b.read_only`, [tagLabel(name)]);
  const sql = `WITH own (id, op, inverse) AS (${changes(`b.owner = ''`)}) SELECT id, inverse FROM own`;
  const own = await appendWithInverse(tx, { target: null, op }, { sql, params }, editing.now);
  const shared = await queueForEach(editing, changes(`b.owner <> '' AND NOT b.read_only`), params);
  await markChanged(tx, own);
  await markStale(tx, 'SELECT id FROM trash');
  return { changed: own.length + shared, skipped };
}
