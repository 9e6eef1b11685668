import { mendArticles } from '@/core/articles/repair';
import type { Database } from '@/core/db/database';
import { reserveUsedIds } from '@/core/db/ids';
import { MIGRATIONS } from '@/core/db/migrations';
import { openDatabase } from '@/core/db/openDatabase';
import { openDamaged, salvageTable, tablesOf, type DamagedFile } from '@/core/db/salvage';
import { forgetValues } from '@/core/db/values';
import { DERIVED_TABLES } from '@/core/library/projection';
import { mendLibrary, VISIBLE_TABLE } from '@/core/library/repair';
import { mendReading } from '@/core/reading/fileRecords';
import type { RepairReport } from './api';
import type { DatabaseFiles } from './vault';

/** Damage to these costs no copy, highlight, position or notice. */
const HOLDS_NO_READING =
  /^(server_|images|standing_copies|\w+_archives|slow_pages|reading_files|own_writes|undo|outbox|named_values|bookmarks$)/;

/**
 * Builds a new database from all that can still be read, in the spare file, and then swaps it in. Until the swap the
 * damaged one is only read, so a repair that is cut short, or runs out of space, can be made again.
 */
export async function repair(
  { key, current, spare, swap }: DatabaseFiles,
  { userId, now }: { userId: string; now: number },
  onProgress: (fraction: number) => void,
): Promise<RepairReport> {
  async function withSpare<T>(format: number, work: (db: Database) => Promise<T>): Promise<T> {
    const db = await openDatabase(spare, key, MIGRATIONS.slice(0, format));
    return work(db).finally(db.close);
  }

  await spare.destroy();
  const file = openDamaged(current, key);
  let damaged: string[] | null = null;
  try {
    const [row] = (await file.read<{ format: number }>('SELECT user_version AS format FROM pragma_user_version')) ?? [];
    // In its own format, since the damage may be what stopped its upgrade.
    if (row?.format) damaged = await withSpare(row.format, (db) => salvage(file, db, onProgress));
  } finally {
    await file.close();
  }

  const { unsent, dropped } = await withSpare(MIGRATIONS.length, (db) =>
    db.write(async (tx) => {
      await forgetValues(tx, ['pull.', 'sync.lastSyncAt']);
      await mendArticles(tx);
      await mendReading(tx);
      return mendLibrary(tx, { userId, now, mirrorIsWhole: !damaged?.includes('server_bookmarks') });
    }),
  );
  await swap();
  return {
    unsent,
    lostChanges:
      !damaged || damaged.includes('outbox') || dropped > 0 || (unsent > 0 && damaged.includes('server_folders')),
    lostReading: !damaged || damaged.some((name) => !HOLDS_NO_READING.test(name)),
    lostSettings: !damaged || damaged.includes('named_values'),
  };
}

/** Resolves to the tables that had rows which could not be read. */
async function salvage(file: DamagedFile, db: Database, onProgress: (fraction: number) => void): Promise<string[]> {
  const all = await tablesOf(db);
  const stored = all.filter(({ name }) => !DERIVED_TABLES.includes(name));
  const damaged: string[] = [];
  for (const [index, table] of stored.entries()) {
    onProgress(index / stored.length);
    if (!(await salvageTable(file, db, table))) damaged.push(table.name);
  }
  const visible = all.find(({ name }) => name === VISIBLE_TABLE)!;
  if (damaged.includes('outbox') || damaged.includes('server_bookmarks')) await salvageTable(file, db, visible);
  if (damaged.includes('named_values')) await db.write((tx) => reserveUsedIds(tx, [...stored, visible]));
  return damaged;
}
