import Papa from 'papaparse';
import { ROOT_FOLDER, type Bookmark, type Folder, type FolderId, type Selection } from '@/core/bookmark';
import type { Library } from '@/core/library';
import { chunks } from '@/core/support/chunks';
import { writeBrowserHtml, type HtmlEntry } from './browserHtmlWriter';
import { CSV_COLUMNS, guardFormula, writeFolderPaths } from './formats/csvCells';

export type ExportFormat = 'html' | 'csv';

const BOOKMARKS_PER_READ = 1000;

/** Writes what the user sees, so unsent changes are included. Without a selection, empty folders are too. */
export async function exportBookmarks(
  library: Library,
  format: ExportFormat,
  selection?: Selection,
): Promise<{ text: string; count: number }> {
  await library.caughtUp();
  const ids = await library.bookmarks.ids(selection ?? { query: {} });
  const folders = await library.folders.tree();
  const writer = format === 'html' ? htmlWriter(folders, selection === undefined) : csvWriter(folders);
  let count = 0;
  for (const part of chunks(ids, BOOKMARKS_PER_READ)) {
    const bookmarks = await library.bookmarks.getMany(part);
    writer.add(bookmarks);
    count += bookmarks.length;
  }
  return { text: writer.finish(), count };
}

interface Writer {
  add(bookmarks: Bookmark[]): void;
  finish(): string;
}

function htmlWriter(folders: Folder[], keepEmpty: boolean): Writer {
  const top: HtmlEntry[] = [];
  const contents = new Map<FolderId, HtmlEntry[]>(folders.map(({ id }) => [id, []]));
  const contentsOf = (id: FolderId): HtmlEntry[] => contents.get(id) ?? top;
  return {
    add(bookmarks) {
      for (const bookmark of bookmarks) for (const id of bookmark.folderIds) contentsOf(id).push(bookmark);
    },
    finish() {
      for (const { id, title, parentId } of [...folders].reverse()) {
        if (keepEmpty || contentsOf(id).length > 0) contentsOf(parentId).unshift({ title, children: contentsOf(id) });
      }
      return writeBrowserHtml(top);
    },
  };
}

function csvWriter(folders: Folder[]): Writer {
  const paths = new Map<FolderId, string[]>([[ROOT_FOLDER, []]]);
  for (const { id, title, parentId } of folders) paths.set(id, [...(paths.get(parentId) ?? []), title]);
  // Excel takes a file for UTF-8 only if it starts with this mark.
  const parts = [`\ufeff${CSV_COLUMNS.join()}\r\n`];
  const cells = ({ url, title, description, tags, folderIds, addedAt }: Bookmark): string[] => [
    url,
    title,
    description,
    tags.join(', '),
    writeFolderPaths(folderIds.map((id) => paths.get(id) ?? [])),
    addedAt > 0 ? new Date(addedAt * 1000).toISOString().replace('.000', '') : '',
  ];
  return {
    add(bookmarks) {
      const rows = bookmarks.map((bookmark) => cells(bookmark).map(guardFormula));
      // Always quoted, so that a spreadsheet that splits at semicolons cannot start a cell inside the text.
      if (rows.length > 0) parts.push(Papa.unparse(rows, { quotes: true }), '\r\n');
    },
    finish: () => parts.join(''),
  };
}
