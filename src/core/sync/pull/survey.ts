import { REMOTE_ROOT } from '@/core/nextcloud/replies';
import type { Database, Reader } from '@/core/db/database';
import { IS_LISTED } from '@/core/mirror';

// What the server should say of the library if the stored state is right. Rows flagged as missing are left out.

const SLICE_ROWS = 2500;
const IN_SLICE = 'b.id > ?1 AND b.id <= ?2 AND NOT b.missing AND b.remote_id IS NOT NULL';

/** One job for each slice of server_bookmarks, so that the screen's queries get their turn in between. */
async function inSlices(db: Database, job: (db: Reader, bounds: [number, number]) => Promise<void>): Promise<void> {
  for (let after: number | null = 0; after !== null;) {
    const from: number = after;
    after = await db.read(async (reader) => {
      const [row] = await reader.all<{ last: number | null }>(
        `SELECT max(id) AS last FROM (SELECT id FROM server_bookmarks WHERE id > ? ORDER BY id LIMIT ${SLICE_ROWS})`,
        [from],
      );
      const last = row?.last ?? null;
      if (last !== null) await job(reader, [from, last]);
      return last;
    });
  }
}

/** Remote bookmark ids by remote folder id. */
export async function storedContents(db: Database): Promise<Map<number, number[]>> {
  const contents = new Map<number, number[]>();
  await inSlices(db, async (reader, bounds) => {
    const rows = await reader.all<{ folder: number; ids: string }>(
      `SELECT coalesce(f.remote_id, ${REMOTE_ROOT}) AS folder, json_group_array(b.remote_id) AS ids
       FROM server_bookmarks b, json_each(b.folders) p LEFT JOIN server_folders f ON f.id = p.value
       WHERE ${IN_SLICE} AND b.state = 'alive' AND f.state IS NOT 'trashed' GROUP BY 1`,
      bounds,
    );
    for (const { folder, ids } of rows) {
      if (!contents.has(folder)) contents.set(folder, []);
      contents.get(folder)!.push(...(JSON.parse(ids) as number[]));
    }
  });
  return contents;
}

export interface Tally {
  total: number;
  tags: Map<string, number>;
  /** The remote ids of the rows modified after the given time. */
  recent: number[];
}

export async function tally(db: Database, exceptRemoteIds: readonly number[], recentAfter: number): Promise<Tally> {
  const result: Tally = { total: 0, tags: new Map(), recent: [] };
  const except = JSON.stringify(exceptRemoteIds);
  await inSlices(db, async (reader, bounds) => {
    const [row] = await reader.all<{ total: number; recent: string; tags: string }>(
      `WITH listed AS MATERIALIZED (
         SELECT remote_id, modified, tags FROM server_bookmarks b
         WHERE ${IN_SLICE} AND remote_id NOT IN (SELECT value FROM json_each(?3)) AND ${IS_LISTED})
       SELECT count(*) AS total, json_group_array(remote_id) FILTER (WHERE modified > ?4) AS recent,
         (SELECT json_group_array(json_array(name, uses)) FROM (
            SELECT value AS name, count(*) AS uses FROM listed, json_each(listed.tags) GROUP BY value)) AS tags
       FROM listed`,
      [...bounds, except, Math.min(recentAfter, Number.MAX_SAFE_INTEGER)],
    );
    result.total += row!.total;
    result.recent.push(...(JSON.parse(row!.recent) as number[]));
    for (const [name, uses] of JSON.parse(row!.tags) as [string, number][]) {
      result.tags.set(name, (result.tags.get(name) ?? 0) + uses);
    }
  });
  return result;
}
