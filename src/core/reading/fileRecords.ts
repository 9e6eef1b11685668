import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST, readList } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import type { RemoteFile } from '@/core/nextcloud/files';
import { entryText, mergeEntries, type HighlightEntry } from './entry';
import type { FileContent, FileProblem } from './fileFormat';
import { readEntries, storeEntries } from './highlightRows';

// Each row names one file on the server that holds it as it is here, whichever phone wrote that. A row without one is
// unsent, and so is a row whose file has gone: a missing file is never a deletion.

/** The folder's when its files were last all read. Null if it has changed since, or was never seen. */
export const folderEtag = storedValue<string | null>('reading.folderEtag', null);

const UNFILED = '(file IS NULL OR file NOT IN (SELECT name FROM reading_files))';

export const knownFiles = (db: Reader): Promise<RemoteFile[]> => db.all('SELECT name, etag, bytes FROM reading_files');

async function recordFile(tx: Transaction, file: RemoteFile, problem: FileProblem | null): Promise<void> {
  const { name, etag, bytes } = file;
  await tx.run('INSERT OR REPLACE INTO reading_files VALUES (?, ?, ?, ?)', [name, etag, bytes, problem]);
}

/** Their rows count as sent until `resendUnfiled`, since they may yet be found in another file. */
export async function forgetFiles(tx: Transaction, names: readonly string[]): Promise<void> {
  await tx.run(`DELETE FROM reading_files WHERE name ${IN_LIST}`, [JSON.stringify(names)]);
  await folderEtag.set(tx, null);
}

export async function resendUnfiled(tx: Transaction): Promise<void> {
  for (const table of ['highlights', 'shared_positions']) {
    await tx.run(`UPDATE ${table} SET file = NULL WHERE file IS NOT NULL AND ${UNFILED}`);
  }
}

/** Merges a file that was read into what the phone has. */
export async function takeIn(tx: Transaction, file: RemoteFile, content: FileContent): Promise<void> {
  // What an earlier state of this file held is no longer vouched for.
  for (const table of ['highlights', 'shared_positions']) {
    await tx.run(`UPDATE ${table} SET file = '' WHERE file = ?`, [file.name]);
  }
  await takeInHighlights(tx, file.name, content.highlights);
  await tx.run(
    `INSERT INTO shared_positions
     SELECT value ->> 'link', value ->> 'position', value ->> 'updated', ?2 FROM json_each(?1) WHERE true
     ON CONFLICT DO UPDATE SET (position, updated, file) = (excluded.position, excluded.updated, excluded.file)
     WHERE (excluded.updated, excluded.position) > (updated, position)
        OR (excluded.updated, excluded.position) = (updated, position) AND ${UNFILED}`,
    [JSON.stringify(content.positions), file.name],
  );
  await recordFile(tx, file, content.problem);
  tx.touch('readingFiles');
}

async function takeInHighlights(tx: Transaction, file: string, arrived: readonly HighlightEntry[]): Promise<void> {
  const stored = await readEntries(
    tx,
    arrived.map(({ id }) => id),
  );
  const [same, newer, mixed]: [string[], HighlightEntry[], HighlightEntry[]] = [[], [], []];
  for (const theirs of arrived) {
    const ours = stored.get(theirs.id);
    if (!ours) {
      newer.push(theirs);
      continue;
    }
    const merged = mergeEntries(ours, theirs);
    const text = entryText(merged);
    const [isOurs, isTheirs] = [text === entryText(ours), text === entryText(theirs)];
    if (isOurs && isTheirs) same.push(theirs.id);
    else if (!isOurs) (isTheirs ? newer : mixed).push(merged);
  }
  await storeEntries(tx, newer, file);
  await storeEntries(tx, mixed);
  // A row keeps a file that it has, or two phones could each delete their own for the other's.
  await tx.run(`UPDATE highlights SET file = ?2 WHERE id ${IN_LIST} AND ${UNFILED}`, [JSON.stringify(same), file]);
}

/** A row's number, and its entry as JSON. */
export type Outgoing = [row: number, entry: string];

export interface Batch {
  highlights: Outgoing[];
  positions: Outgoing[];
}

const ENTRY_OF = {
  highlights: 'entry',
  shared_positions: "json_object('link', link, 'position', position, 'updated', updated)",
};

/** The rows that name a file or, for null, those that are unsent. `limit` holds for each kind. */
export async function rowsOf(db: Reader, file: string | null, limit: number): Promise<Batch> {
  const read = (table: keyof typeof ENTRY_OF): Promise<Outgoing[]> =>
    readList(
      db,
      "json_array(row, '' || text)",
      `(SELECT rowid AS row, ${ENTRY_OF[table]} AS text FROM ${table} WHERE file IS ? ORDER BY rowid LIMIT ?)`,
      [file, limit],
    );
  return { highlights: await read('highlights'), positions: await read('shared_positions') };
}

/** A row that changed while its file was on the way stays unsent. */
export async function recordSent(tx: Transaction, file: RemoteFile, batch: Batch): Promise<void> {
  const mark = (table: keyof typeof ENTRY_OF, rows: Outgoing[]): Promise<unknown> =>
    tx.run(
      `UPDATE ${table} SET file = ?2 FROM jsonb_each(?1) sent
       WHERE ${table}.rowid = sent.value ->> 0 AND ${ENTRY_OF[table]} = sent.value ->> 1`,
      [JSON.stringify(rows), file.name],
    );
  await mark('highlights', batch.highlights);
  await mark('shared_positions', batch.positions);
  await recordFile(tx, file, null);
  await folderEtag.set(tx, null);
}

/** This phone's readable files, by how many rows still name them, the fewest first. */
export const ownFiles = (db: Reader, phoneId: string): Promise<{ name: string; rows: number }[]> =>
  db.all(
    `SELECT name, (SELECT count(*) FROM highlights WHERE file = name)
       + (SELECT count(*) FROM shared_positions WHERE file = name) AS rows
     FROM reading_files WHERE instr(name, ? || '-') = 1 AND problem IS NULL ORDER BY rows, name`,
    [phoneId],
  );

export interface ReadingCounts {
  /** New, changed or deleted here, and not yet on the server. */
  unsentHighlights: number;
  unsentPositions: number;
  /** Files on the server that could not be read, or not wholly. They are left as they are. */
  damagedFiles: number;
  newerFiles: number;
}

export async function countReading(db: Reader): Promise<ReadingCounts> {
  const [counts] = await db.all<ReadingCounts>(
    `SELECT (SELECT count(*) FROM highlights WHERE file IS NULL) AS unsentHighlights,
       (SELECT count(*) FROM shared_positions WHERE file IS NULL) AS unsentPositions,
       (SELECT count(*) FROM reading_files WHERE problem = 'damaged') AS damagedFiles,
       (SELECT count(*) FROM reading_files WHERE problem = 'newer') AS newerFiles`,
  );
  return counts!;
}

/** After a salvage: every file is read again, which brings back whatever had been sent. */
export async function mendReading(tx: Transaction): Promise<void> {
  await tx.run('DELETE FROM reading_files');
  await folderEtag.set(tx, null);
}
