import { fetchFavicon } from '@/core/nextcloud/favicon';
import { Outage, type Server } from '@/core/nextcloud/server';
import type { Clock } from '@/core/ports';
import { idsOf } from '@/core/db/lists';
import { readServerBookmarks } from '@/core/mirror';
import type { Database, Reader, Transaction } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import { createTurns } from './turns';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const KEEP = { icon: 90 * DAY, miss: 7 * DAY };
/** The server counts refusals over half an hour. */
const REST = { afterOutage: MINUTE, afterRefusal: 30 * MINUTE, withoutIcons: DAY };
/** A server that doesn't visit pages, as by default, has no icon for any site. */
const MISSES_TO_CONCLUDE = 30;

const resting = storedValue('icons.resting', { from: 0, ms: 0 });

export interface Icons {
  /** A data URI, or null when there is none to be had now. Only the user's server is asked. Never rejects. */
  forSite(site: string): Promise<string | null>;
}

export function createIcons({ db, server, clock }: { db: Database; server: Server; clock: Clock }): Icons {
  const inTurn = createTurns();
  const underWay = new Map<string, Promise<string | null>>();
  const isWithin = (from: number, ms: number): boolean => Math.abs(clock.now() - from) < ms;
  const rest = (tx: Transaction, ms: number): Promise<void> => resting.set(tx, { from: clock.now(), ms });

  async function load(site: string): Promise<string | null> {
    const [cached] = await db.read((reader) =>
      reader.all<{ fetched: number; data_uri: string | null }>('SELECT * FROM site_icons WHERE site = ?', [site]),
    );
    if (cached && isWithin(cached.fetched, cached.data_uri ? KEEP.icon : KEEP.miss)) return cached.data_uri;
    return (await inTurn(() => download(site))) ?? cached?.data_uri ?? null;
  }

  async function download(site: string): Promise<string | null> {
    const remoteId = await db.read(async (reader) => {
      const { from, ms } = await resting.get(reader);
      return isWithin(from, ms) ? undefined : bookmarkOf(reader, site);
    });
    if (remoteId === undefined) return null;
    try {
      const reply = await fetchFavicon(server, remoteId);
      const dataUri = reply.kind === 'icon' ? reply.dataUri : null;
      await db.write(async (tx) => {
        if (reply.kind === 'heldAgainstUs') return rest(tx, REST.afterRefusal);
        await tx.run('INSERT OR REPLACE INTO site_icons VALUES (?, ?, ?)', [site, clock.now(), dataUri]);
        if (dataUri === null && (await onlyMisses(tx))) await rest(tx, REST.withoutIcons);
      });
      return dataUri;
    } catch (error) {
      if (!(error instanceof Outage)) throw error;
      await db.write(async (tx) => {
        const { from, ms } = await resting.get(tx);
        if (!isWithin(from, ms)) await rest(tx, REST.afterOutage);
      });
      return null;
    }
  }

  return {
    forSite(site) {
      if (!underWay.has(site)) {
        // A card does without its icon when the database is full or has been closed.
        const icon = load(site).catch(() => null);
        underWay.set(
          site,
          icon.finally(() => underWay.delete(site)),
        );
      }
      return underWay.get(site)!;
    },
  };
}

/** The newest that the server is known to have, as the least likely to be gone. */
async function bookmarkOf(db: Reader, site: string): Promise<number | undefined> {
  const shown = await db.all<{ id: number; url: string }>(
    `SELECT id, url FROM bookmarks WHERE site = ? AND site <> '' ORDER BY age LIMIT 50`,
    [site],
  );
  const known = new Map((await readServerBookmarks(db, idsOf(shown))).map((row) => [row.id, row]));
  for (const { id, url } of shown) {
    const row = known.get(id);
    if (row?.url === url && row.state === 'alive' && !row.missing && row.remoteId !== null) return row.remoteId;
  }
  return undefined;
}

async function onlyMisses(db: Reader): Promise<boolean> {
  const rows = await db.all(
    `SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM site_icons WHERE data_uri IS NOT NULL) AND (SELECT count(*) FROM site_icons) >= ?`,
    [MISSES_TO_CONCLUDE],
  );
  return rows.length > 0;
}
