import { faultOf } from '@/core/log';
import type { SqlConnection, SqlStorage, SqlValue } from '@/core/ports';
import type { Database } from './database';

type Row = Record<string, SqlValue>;

const MAX_ROWS = 256;
const MAX_BYTES = 2_000_000;
/** Past any id or sequence number. */
const LAST_ROWID = 2 ** 32;

export interface DamagedFile {
  /** Null where the query meets damage. */
  read<R = Row>(sql: string, params?: readonly SqlValue[]): Promise<R[] | null>;
  close(): Promise<void>;
}

export function openDamaged(storage: SqlStorage, key: string): DamagedFile {
  let connection: SqlConnection | undefined;

  async function close(): Promise<void> {
    const closing = connection;
    connection = undefined;
    await closing?.close();
  }

  return {
    async read<R>(sql: string, params?: readonly SqlValue[]) {
      try {
        connection ??= await storage.open(key);
        const rows = await connection.all<R>(sql, params);
        // SQLCipher reads a bad page at the end of a long value as zeros, and fails only the query after.
        await connection.all('SELECT 1 FROM sqlite_schema LIMIT 1');
        return rows;
      } catch (error) {
        // From its first bad page on, it answers nothing more on that connection.
        await close();
        if (faultOf(error) === 'damaged') return null;
        throw error;
      }
    },
    close,
  };
}

/** The ordinary tables: no views, no full-text indexes and none of SQLite's own. */
export const tablesOf = (db: Database): Promise<{ name: string; withoutRowid: number }[]> =>
  db.read((reader) =>
    reader.all(
      `SELECT name, wr AS withoutRowid FROM pragma_table_list
       WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%'`,
    ),
  );

/** Copies each row that can be read into the same table of another database. Resolves to whether that was all of them. */
export async function salvageTable(
  from: DamagedFile,
  into: Database,
  { name, withoutRowid }: { name: string; withoutRowid: number },
): Promise<boolean> {
  const info = await into.read((reader) =>
    reader.all<{ name: string }>('SELECT name FROM pragma_table_info(?)', [name]),
  );
  const columns = info.map((column) => column.name);
  const listed = columns.map((column) => `"${column}"`).join();

  return into.batch(async (write) => {
    async function store(rows: Row[]): Promise<void> {
      for (let start = 0; start < rows.length; start += MAX_ROWS) {
        const some = rows.slice(start, start + MAX_ROWS);
        const places = some.map(() => `(${columns.map(() => '?').join()})`).join();
        const values = some.flatMap((row) => columns.map((column) => row[column] ?? null));
        await write((tx) => tx.run(`INSERT OR REPLACE INTO ${name} (${listed}) VALUES ${places}`, values));
      }
    }
    if (withoutRowid) {
      const rows = await from.read(`SELECT ${listed} FROM ${name}`);
      await store(rows ?? []);
      return rows !== null;
    }
    const select = `SELECT rowid AS "row id", ${listed} FROM ${name} WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
    return walk((first, limit) => from.read(select, [first, limit]), store);
  });
}

const sizeOf = (rows: Row[]): number =>
  rows.flatMap(Object.values).reduce((sum: number, value) => sum + ((value as string | null)?.length ?? 0), 0);

/** Reads in growing steps, singly near damage, and in growing strides across it. */
async function walk(
  read: (first: number, limit: number) => Promise<Row[] | null>,
  store: (rows: Row[]) => Promise<void>,
): Promise<boolean> {
  let isWhole = true;
  let [next, limit, skipped, stride] = [0, 1, 0, 1];
  while (next < LAST_ROWID) {
    const rows = await read(next, limit);
    if (!rows && limit > 1) {
      limit = 1;
    } else if (!rows) {
      isWhole = false;
      stride = Math.ceil(++skipped / 8);
      skipped += stride - 1;
      next += stride;
    } else if (stride > 1) {
      // The last stride may have passed good rows, so it is walked again.
      [next, skipped, stride] = [next - stride + 1, 0, 1];
    } else {
      await store(rows);
      if (rows.length < limit) break;
      [next, skipped] = [(rows.at(-1)!['row id'] as number) + 1, 0];
      limit = sizeOf(rows) > MAX_BYTES ? Math.ceil(limit / 2) : Math.min(limit * 2, MAX_ROWS);
    }
  }
  return isWhole;
}
