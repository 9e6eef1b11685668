import type { BookmarkId, FolderId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { folderLabel, UNFILED, UNTAGGED } from '../labels';
import { labelled } from '../search/idSets';
import { idAt, ORDERS, positions } from '../search/plan';

export async function untidy(db: Reader): Promise<BookmarkId[]> {
  const received = await readList<FolderId>(db, 'id', `folders WHERE access <> 'own'`);
  const criteria = { required: [labelled([UNFILED, UNTAGGED])], excluded: [labelled(received.map(folderLabel))] };
  return (await positions(db, criteria, ORDERS.added, { limit: Number.MAX_SAFE_INTEGER })).map(idAt);
}
