import { foldersAt, type Library, type LibraryBookmark } from '../../stand-in';
import type { Phone } from './phone';

type Entry = Partial<Omit<LibraryBookmark, 'folders'>> & { folders?: string[] };

/** Bookmarks in the list's order, newest first. Folders are paths such as "Kitchen/Baking", each after its parent. */
export function libraryOf(entries: Entry[], paths: string[] = []): Library {
  return {
    folders: foldersAt(paths),
    bookmarks: entries.map(({ folders = [], ...entry }, at) => ({
      url: `https://example.org/${at}`,
      title: entry.url ?? `Link ${at}`,
      description: '',
      tags: [],
      added: 1_700_000_000 - at,
      lastmodified: 1_700_000_000 - at,
      ...entry,
      folders: folders.map((path) => paths.indexOf(path)),
    })),
  };
}

function pathOnServer(phone: Phone, id: number): string {
  const folder = phone.nextcloud.web.folders().find((row) => row.id === id);
  return folder ? [pathOnServer(phone, folder.parent_folder), folder.title].filter(Boolean).join('/') : '';
}

export const foldersOnServer = (phone: Phone) =>
  phone.nextcloud.web
    .folders()
    .map(({ id }) => pathOnServer(phone, id))
    .sort();

/** A bookmark as the server has it, with its tags and folder paths sorted. The top level is "". */
export function onServer(phone: Phone, url: string) {
  const row = phone.nextcloud.web.find(url);
  return (
    row && { ...row, tags: [...row.tags].sort(), folders: row.folders.map((id) => pathOnServer(phone, id)).sort() }
  );
}
