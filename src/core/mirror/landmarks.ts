import type { Reader } from '@/core/db/database';

export interface Landmarks {
  bookmarks: { remoteId: number; added: number; url: string }[];
  folders: { remoteId: number; title: string }[];
}

const KNOWN = `state = 'alive' AND remote_id IS NOT NULL`;

/** Some of the oldest and newest rows, by which to know the server again. */
export async function readLandmarks(db: Reader, count: number): Promise<Landmarks> {
  const end = (order: 'ASC' | 'DESC'): string =>
    `SELECT * FROM (SELECT remote_id AS remoteId, added, url FROM server_bookmarks WHERE ${KNOWN} ORDER BY remote_id ${order} LIMIT ?1)`;
  return {
    bookmarks: await db.all(`${end('ASC')} UNION ${end('DESC')}`, [Math.ceil(count / 2)]),
    folders: await db.all(`SELECT remote_id AS remoteId, title FROM server_folders WHERE ${KNOWN} LIMIT ?`, [count]),
  };
}
