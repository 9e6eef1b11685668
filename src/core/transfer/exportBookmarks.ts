import Papa from 'papaparse';
import { ROOT_FOLDER, type Bookmark, type Folder, type FolderId, type Selection } from '@/core/bookmark';
import type { Library } from '@/core/library';
import { chunks } from '@/core/support/chunks';
import { htmlLines, OWN_MARK, type HtmlEntry } from './browserHtmlWriter';
import { readDate } from './dates';
import { CSV_COLUMNS, guardFormula, writeFolderPaths, writeTagList } from './formats/csvCells';
import type { Pause } from './importFile';

export type ExportFormat = 'html' | 'csv';

const BOOKMARKS_PER_STEP = 250;

/** Writes what the user sees, so unsent changes are included. Without a selection, empty folders are too. */
export async function exportBookmarks(
  library: Library,
  format: ExportFormat,
  pause: Pause,
  selection?: Selection,
): Promise<{ text: string; count: number }> {
  await library.caughtUp();
  const ids = await library.bookmarks.ids(selection ?? { query: {} });
  const folders = await library.folders.tree();
  const writer = (format === 'html' ? htmlWriter : csvWriter)(folders, selection === undefined);
  let count = 0;
  for (const part of chunks(ids, BOOKMARKS_PER_STEP)) {
    const bookmarks = await library.bookmarks.getMany(part);
    // Other clients have stored dates in milliseconds and microseconds.
    writer.add(
      bookmarks.map((row) => (row.addedAt < 2 ** 32 ? row : { ...row, addedAt: readDate(`${row.addedAt}`) ?? 0 })),
    );
    count += bookmarks.length;
    await pause();
  }
  const lines: string[] = [];
  for (const line of writer.lines()) if (lines.push(line) % BOOKMARKS_PER_STEP === 0) await pause();
  return { text: [...lines, ''].join(format === 'html' ? '\n' : '\r\n'), count };
}

interface Writer {
  add(bookmarks: Bookmark[]): void;
  lines(): Iterable<string>;
}

function htmlWriter(folders: Folder[], keepEmpty: boolean): Writer {
  const top: HtmlEntry[] = [];
  const contents = new Map<FolderId, HtmlEntry[]>(folders.map(({ id }) => [id, []]));
  const contentsOf = (id: FolderId): HtmlEntry[] => contents.get(id) ?? top;
  return {
    add(bookmarks) {
      for (const bookmark of bookmarks) for (const id of bookmark.folderIds) contentsOf(id).push(bookmark);
    },
    lines() {
      for (const { id, title, parentId } of [...folders].reverse()) {
        if (keepEmpty || contentsOf(id).length > 0) contentsOf(parentId).unshift({ title, children: contentsOf(id) });
      }
      return htmlLines(top, OWN_MARK);
    },
  };
}

function csvWriter(folders: Folder[], keepEmpty: boolean): Writer {
  const paths = new Map<FolderId, string[]>([[ROOT_FOLDER, []]]);
  for (const { id, title, parentId } of folders) paths.set(id, [...(paths.get(parentId) ?? []), title]);
  const pathsOf = (ids: FolderId[]): string => writeFolderPaths(ids.map((id) => paths.get(id) ?? []));
  // Always quoted, so that a spreadsheet that splits at semicolons cannot start a cell inside the text.
  const line = (cells: string[]): string => Papa.unparse([cells.map(guardFormula)], { quotes: true });
  // Excel takes a file for UTF-8 only if it starts with this mark.
  const lines = [`\ufeff${CSV_COLUMNS.join()}`];
  const parents = new Set(folders.map(({ parentId }) => parentId));
  const empty = folders.filter(({ id, count }) => keepEmpty && count === 0 && !parents.has(id));
  return {
    add(bookmarks) {
      for (const { url, title, description, tags, folderIds, addedAt } of bookmarks) {
        const created = addedAt > 0 ? new Date(addedAt * 1000).toISOString().replace('.000', '') : '';
        lines.push(line([url, title, description, writeTagList(tags), pathsOf(folderIds), created]));
      }
    },
    lines: () => lines.concat(empty.map(({ id }) => line(['', '', '', '', pathsOf([id]), '']))),
  };
}
