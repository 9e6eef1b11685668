import type { Database, Reader } from '@/core/db/database';
import type { FileFolder, RemoteFile } from '@/core/nextcloud/files';
import type { Random } from '@/core/ports';
import { fileName, fileText, isReadingFile, MAX_FILE_BYTES, parseFile, unreadable } from '@/core/reading/fileFormat';
import {
  folderEtag,
  forgetFiles,
  knownFiles,
  ownFiles,
  recordSent,
  resendUnfiled,
  rowsOf,
  takeIn,
  type Batch,
  type Outgoing,
} from '@/core/reading/fileRecords';
import { phoneIdOf, storedPhoneId } from '@/core/reading/phoneId';
import { byteLength } from '@/core/text/text';

// A file is written once, under a new name, by one phone. So no write can race with another, and nothing depends on a
// file's ETag, which misses a second write within one second.

const ROWS_PER_FILE = 1000;
/** Well under the 1 MB that a proxy may allow. */
const BYTES_PER_FILE = 256_000;
/** A new file takes in this phone's others of up to this many rows, or up to twice its own. */
const SMALL_FILE_ROWS = 16;

const identity = ({ name, etag, bytes }: RemoteFile): string => `${name} ${etag} ${bytes}`;

/** Reads the files that are new. Resolves to false if one could not be had. */
export async function receive(db: Database, folder: FileFolder): Promise<boolean> {
  const lastEtag = await db.read(folderEtag.get);
  if (lastEtag !== null && lastEtag === (await folder.etag())) return true;

  const listing = await folder.list();
  const listed = listing.files.filter(({ name }) => isReadingFile(name));
  const known = await db.read(knownFiles);
  const [isListed, isKnown] = [new Set(listed.map(identity)), new Set(known.map(identity))];
  const gone = known.filter((file) => !isListed.has(identity(file))).map(({ name }) => name);
  if (gone.length > 0) await db.write((tx) => forgetFiles(tx, gone));

  let isComplete = true;
  for (const file of listed.filter((each) => !isKnown.has(identity(each)))) {
    const body = file.bytes > MAX_FILE_BYTES ? undefined : await folder.read(file);
    if (body === null) isComplete = false;
    else await db.write((tx) => takeIn(tx, file, body ? parseFile(body) : unreadable('damaged')));
  }
  if (!isComplete) return false;
  await db.write(async (tx) => {
    await resendUnfiled(tx);
    await folderEtag.set(tx, listing.etag);
  });
  return true;
}

/** Writes what is unsent, and then deletes this phone's files that hold nothing current. */
export async function send(db: Database, folder: FileFolder, random: Random): Promise<void> {
  for (;;) {
    const next = await db.read(nextStep);
    if ('obsolete' in next) {
      for (const name of next.obsolete) {
        await folder.remove(name);
        await db.write((tx) => forgetFiles(tx, [name]));
      }
      return;
    }
    const name = fileName(await db.write((tx) => phoneIdOf(tx, random)), random.hex(6));
    const file = await folder.write(name, fileText(entriesOf(next.highlights), entriesOf(next.positions)));
    await db.write((tx) => recordSent(tx, file, next));
  }
}

const entriesOf = (rows: Outgoing[]): string[] => rows.map(([, entry]) => entry);

/** Taking small files along keeps them few, and a row is written again only as often as its file can grow by half. */
async function nextStep(db: Reader): Promise<Batch | { obsolete: string[] }> {
  const own = await ownFiles(db, await storedPhoneId.get(db));
  const batch: Batch = { highlights: [], positions: [] };
  let [rows, bytes] = [0, 0];
  const sizeOf = (entries: Outgoing[]): number => byteLength(entriesOf(entries).join());

  const unsent = await rowsOf(db, null, ROWS_PER_FILE);
  for (const kind of ['highlights', 'positions'] as const) {
    for (const row of unsent[kind]) {
      bytes += sizeOf([row]);
      if (rows > 0 && bytes > BYTES_PER_FILE) return batch;
      batch[kind].push(row);
      rows++;
    }
  }
  if (rows === 0) return { obsolete: own.filter((file) => file.rows === 0).map(({ name }) => name) };

  for (const file of own) {
    if (file.rows > Math.max(SMALL_FILE_ROWS, 2 * rows) || rows + file.rows > ROWS_PER_FILE) break;
    const { highlights, positions } = await rowsOf(db, file.name, ROWS_PER_FILE);
    bytes += sizeOf([...highlights, ...positions]);
    if (bytes > BYTES_PER_FILE) break;
    batch.highlights.push(...highlights);
    batch.positions.push(...positions);
    rows += file.rows;
  }
  return batch;
}
