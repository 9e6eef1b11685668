import { faultOf } from '@/core/log';
import type { SqlConnection, SqlStorage } from '@/core/ports';
import { createDatabase, USUAL_SETTINGS, type Database } from './database';
import { MIGRATIONS } from './migrations';

/** The file is left exactly as it was found. */
export class DatabaseUnusable extends Error {
  constructor(
    readonly reason: 'newerFormat' | 'damaged',
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}

// FULL, because in WAL mode NORMAL can lose the last saved edit to a power cut.
const SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  ${USUAL_SETTINGS};
  PRAGMA journal_size_limit = 8000000;
`;

export interface DatabaseEvents {
  /** A file of an older format is about to be migrated. */
  onUpgrade?(from: number): void;
  onDamage?(error: unknown): void;
}

export async function openDatabase(
  storage: SqlStorage,
  key: string,
  migrations = MIGRATIONS,
  { onUpgrade, onDamage }: DatabaseEvents = {},
): Promise<Database> {
  const connection = await storage.open(key);
  try {
    const version = await formatVersion(connection);
    if (version > migrations.length) throw new DatabaseUnusable('newerFormat');
    // Can be set only on an empty file. It lets clearing offline copies give the space back.
    if (version === 0) await connection.exec('PRAGMA auto_vacuum = INCREMENTAL');
    await connection.exec(SETTINGS);
    if (version > 0 && version < migrations.length) onUpgrade?.(version);
    const db = createDatabase(connection, onDamage);
    for (const [index, script] of migrations.entries()) {
      if (index >= version) await db.write((tx) => tx.exec(`${script}; PRAGMA user_version = ${index + 1}`));
    }
    return db;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function formatVersion(connection: SqlConnection): Promise<number> {
  try {
    // Naming the schema table makes SQLite parse it, so damage shows here and not in a screen.
    const [row] = await connection.all<{ version: number }>(
      'SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema) FROM pragma_user_version',
    );
    return row?.version ?? 0;
  } catch (error) {
    throw faultOf(error) === 'damaged' ? new DatabaseUnusable('damaged', error) : error;
  }
}
