import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import { duplicateKey } from '@/core/links/duplicateKey';
import { DAY } from '@/core/support/time';
import type { ImageKind } from './api';

/** Sites change their icons. A page's picture is the one that the user knows it by. */
export const GOOD_FOR: Record<ImageKind, number> = { icon: 90 * DAY, picture: 36_500 * DAY };
/** The row and its index entries. */
const ROW_BYTES = 200;

export interface StoredImage {
  subject: string;
  address: string;
  tried: number;
  goodFor: number;
  dataUri: string | null;
}

/** By link and not by bookmark, so that an edit of the URL leaves the picture behind, and its undoing finds it again. */
export const subjectOf = (of: { kind: 'picture'; url: string } | { kind: 'icon'; site: string }): string =>
  of.kind === 'picture' ? duplicateKey(of.url) : `site:${of.site}`;

export const readImages = (db: Reader, subjects: readonly string[]): Promise<StoredImage[]> =>
  db.all(
    `SELECT subject, address, tried, good_for AS goodFor, data_uri AS dataUri FROM images WHERE subject ${IN_LIST}`,
    [JSON.stringify(subjects)],
  );

/** A miss never takes the place of a picture. Resolves to what is stored then. */
export async function writeImage(tx: Transaction, id: BookmarkId, image: StoredImage): Promise<StoredImage> {
  const [old] = await readImages(tx, [image.subject]);
  const stored = {
    ...image,
    dataUri: image.dataUri ?? old?.dataUri ?? null,
    address: image.address || old?.address || '',
  };
  const { subject, address, tried, goodFor, dataUri } = stored;
  const bytes = ROW_BYTES + (dataUri?.length ?? 0);
  await tx.run('INSERT OR REPLACE INTO images VALUES (?, ?, ?, ?, ?, ?, ?)', [
    subject,
    id,
    address,
    tried,
    goodFor,
    bytes,
    dataUri,
  ]);
  return stored;
}

export async function imageBytes(db: Reader): Promise<number> {
  const [row] = await db.all<{ bytes: number }>('SELECT total(bytes) AS bytes FROM images');
  return row?.bytes ?? 0;
}

/** Removes the oldest until the rest fit, the server's first: those can be had again without opening a page. */
export async function trimImages(tx: Transaction, limitBytes: number): Promise<void> {
  const excess = (await imageBytes(tx)) - limitBytes;
  if (excess <= 0) return;
  await tx.run(
    `DELETE FROM images WHERE rowid IN (
       SELECT id FROM (
         SELECT rowid AS id, sum(bytes) OVER (ORDER BY address <> '', tried, bytes ROWS UNBOUNDED PRECEDING) - bytes AS freed_before
         FROM images
       ) WHERE freed_before < ?)`,
    [excess],
  );
}

export async function clearImages(tx: Transaction): Promise<void> {
  await tx.run('DELETE FROM images');
  tx.touch('images');
}
