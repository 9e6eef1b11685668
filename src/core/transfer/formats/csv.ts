import Papa from 'papaparse';
import { isCrowded } from '@/core/text/crowding';
import { collect, ImportRefused, type RawFile, type RawLink } from '../importFile';
import { readFolderPaths, unguardFormula } from './csvCells';

/** Pocket has no folders. Keeping what was archived apart keeps the one distinction that it made. */
export const POCKET_ARCHIVE = ['Archive'];

const COLUMN_NAMES = {
  url: ['url', 'link', 'href', 'address'],
  title: ['title', 'name'],
  note: ['note', 'notes', 'description', 'selection'],
  excerpt: ['excerpt'],
  tags: ['tags', 'tag', 'labels'],
  folder: ['folder', 'collection'],
  folders: ['folders'],
  added: ['timeadded', 'created', 'timestamp', 'added', 'dateadded', 'date'],
  status: ['status'],
};
type Column = keyof typeof COLUMN_NAMES;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;

const plainName = (cell: string): string => cell.toLowerCase().replace(/[\s_"-]/g, '');

/** Null when no line near the top is a header with a column of links. */
export function readCsv(text: string): RawFile | null {
  const header = findHeader(text);
  if (!header) return null;
  const { names, delimiter, newline } = header;
  if (isCrowded(text, `${delimiter}${newline}"`)) throw new ImportRefused('unknownFormat');
  const columns = Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([column, known]) => [column, names.findIndex((name) => known.includes(name))]),
  ) as Record<Column, number>;
  const fromPocket = names.includes('timeadded');
  const fromInstapaper = names.includes('selection');

  const links: RawLink[] = [];
  let row = header.line;
  Papa.parse<string[]>(text.slice(header.end), {
    delimiter,
    newline,
    // The fast mode splits the whole file before the first row, however many rows it has.
    fastMode: false,
    step({ data: cells, errors }) {
      row++;
      // Under a lone heading the file is a list, whose links may hold commas.
      const data = names.length === 1 ? [cells.join(delimiter)] : cells;
      if (errors.some((error) => error.type === 'Quotes')) throw new ImportRefused('unclosedQuote', row);
      const cell = (column: Column): string => unguardFormula(data[columns[column]] ?? '').trim();
      if (data.every((value) => value.trim() === '') || COLUMN_NAMES.url.includes(plainName(cell('url')))) return;
      const archived = fromPocket && cell('status').toLowerCase() === 'archive';
      const folder = cell('folders') || cell('folder');
      collect(links, {
        url: cell('url'),
        title: cell('title'),
        note: cell('note') || cell('excerpt'),
        tags: readTags(cell('tags'), fromPocket),
        folderPaths: archived ? [POCKET_ARCHIVE] : fromInstapaper ? [[folder]] : readFolderPaths(folder),
        added: cell('added'),
      });
    },
  });
  return { format: 'csv', links };
}

interface Header {
  names: string[];
  delimiter: string;
  /** The return of a CRLF counts as a space after the row's last cell. */
  newline: '\n' | '\r';
  line: number;
  end: number;
}

function findHeader(text: string): Header | null {
  let end = 0;
  const lines = text.slice(0, 100_000).match(/[^\r\n]*(?:\r?\n|\r|$)/g) ?? [];
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    end += line.length;
    const [best] = DELIMITERS.map((delimiter) => ({ delimiter, names: line.split(delimiter).map(plainName) }))
      .filter(({ names }) => names.some((name) => COLUMN_NAMES.url.includes(name)))
      .sort((a, b) => b.names.length - a.names.length);
    const newline = line.endsWith('\r') ? '\r' : '\n';
    if (best && !line.includes('://')) return { ...best, newline, line: index + 1, end };
  }
  return null;
}

function readTags(cell: string, fromPocket: boolean): string {
  // Instapaper writes a JSON list.
  if (/^\[(".*")?\]$/.test(cell)) {
    try {
      return (JSON.parse(cell) as unknown[]).join();
    } catch {
      // Then the brackets are part of a tag.
    }
  }
  return fromPocket ? cell.replace(/\|/g, ',') : cell;
}
