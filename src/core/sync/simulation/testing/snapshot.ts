/** A link keeps its name when its URL is edited (`/L3/u9`), and a folder when it is renamed (`F2 n7`). */
export const linkName = (url: string): string => url.split('/')[3];
export const folderName = (title: string): string => title.split(' ')[0];
export const urlOf = (link: string): string => `https://example.org/${link}`;
export const TOP = 'top';

export interface Row {
  url: string;
  title: string;
  description: string;
  tags: string[];
  folders: string[];
}

export interface Snapshot {
  /** By remote id. */
  live: Map<number, Row>;
  trashed: Map<number, Row>;
  folders: Map<number, { title: string; parent: number }>;
  /** The live bookmarks that belong to the partner. */
  inShares: Set<number>;
}

export function snapshotOf(web): Snapshot {
  const folders = new Map(web.folders().map((row) => [row.id, { title: row.title, parent: row.parent_folder }]));
  const named = (id: number) => (id === -1 ? TOP : folders.has(id) ? folderName(folders.get(id).title) : []);
  const rows = (list) =>
    new Map(
      list.map(({ id, url, title, description, tags, folders }) => [
        id,
        { url, title, description, tags: [...tags].sort(), folders: folders.flatMap(named).sort() },
      ]),
    );
  const live = web.bookmarks();
  const inShares = new Set(live.filter(({ userId }) => userId !== web.id).map(({ id }) => id));
  return { live: rows(live), trashed: rows(web.trashed()), folders, inShares };
}

export const rowsOf = (rows: Map<number, Row>, link: string): Row[] =>
  [...rows.values()].filter((row) => linkName(row.url) === link);

export const folderCalled = ({ folders }: Snapshot, name: string) =>
  [...folders.values()].find((folder) => folderName(folder.title) === name);

export const parentName = ({ folders }: Snapshot, { parent }: { parent: number }): string =>
  parent === -1 ? TOP : folderName(folders.get(parent).title);
