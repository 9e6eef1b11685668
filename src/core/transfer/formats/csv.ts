import Papa from 'papaparse';
import { isWebLink } from '@/core/links/webAddress';
import { ImportRefused, RawFile, type Pause, type RawLink } from '../importFile';
import { CSV_COLUMNS, readFolderPaths, readTagList, unguardFormula } from './csvCells';
import { fieldReader, namesLink, partNamed, plainName } from './fields';

/** Pocket has no folders. Keeping what was archived apart keeps the one distinction that it made. */
export const POCKET_ARCHIVE = ['Archive'];

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const CHARACTERS_PER_STEP = 50_000;
/** wallabag puts a whole article into one cell. */
const LONGEST_ROW = 8_000_000;
const MOST_ROWS = 2_000_000;

interface Header {
  names: string[];
  delimiter: string;
  /** The return of a CRLF counts as a space after the row's last cell. */
  newline: '\n' | '\r';
  line: number;
  end: number;
}

/** Null when no line near the top is a header with a column of links. */
export async function readCsv(text: string, pause: Pause): Promise<RawFile | null> {
  const header = findHeader(text);
  if (!header) return null;
  const file = new RawFile('csv');
  const plain = header.names.map(plainName);
  file.own = plain.join() === CSV_COLUMNS.join() && text[header.end] === '"';
  // wallabag's columns.
  file.dayFirst = plain.includes('creationdate') && plain.includes('mimetype');
  const linkOf = file.own ? ownLink : otherLink(header, file);
  await eachRow(text, header, pause, (cells) => {
    if (cells.every((cell) => cell.trim() === '')) return;
    const link = linkOf(cells.map(unguardFormula));
    if (file.own && link.url === '') link.folderPaths?.forEach((path) => file.addFolder(path));
    else if (!namesLink(link.url)) file.addLink(link);
  });
  return file;
}

function ownLink([url = '', title, note, tags = '', folders = '', added]: string[]): RawLink {
  return { url, title, note, tags: readTagList(tags) ?? tags, folderPaths: readFolderPaths(folders), added };
}

function otherLink({ names, delimiter }: Header, file: RawFile): (cells: string[]) => RawLink {
  const read = fieldReader(file);
  const plain = names.map(plainName);
  const [fromPocket, fromInstapaper] = [plain.includes('timeadded'), plain.includes('selection')];
  const [urlAt, titleAt] = [names.findIndex(namesLink), plain.indexOf('title')];
  const holdsTags = names.map((name) => partNamed(name) === 'tags');

  return (cells) => {
    // Delimiters that nobody quoted: in the links of a list under a lone heading, or in a title before its link.
    const surplus = cells.length - names.length;
    const inTitle = titleAt >= 0 && titleAt < urlAt && !isWebLink(cells[urlAt]?.trim() ?? '');
    const at = names.length === 1 ? 0 : inTitle ? titleAt : -1;
    if (surplus > 0 && at >= 0) cells.splice(at, surplus + 1, cells.slice(at, at + surplus + 1).join(delimiter));

    const fields = Object.fromEntries(
      names.map((name, index) => [name, holdsTags[index] ? tagsIn(cells[index] ?? '') : cells[index]?.trim()]),
    );
    const { folder, ...link } = read(fields);
    if (fromInstapaper) {
      return { ...link, unread: folder === 'Unread', favourite: folder === 'Starred', folderPaths: [[folder]] };
    }
    const archived = fromPocket && /^archive$/i.test(cells[plain.indexOf('status')]?.trim() ?? '');
    return { ...link, folderPaths: archived ? [POCKET_ARCHIVE] : readFolderPaths(folder) };
  };
}

/** Instapaper writes a JSON list, Readwise a Python list; Pocket parts tags by bars, and Matter by semicolons. */
function tagsIn(written: string): string {
  const cell = written.trim();
  const list = readTagList(cell)?.join() ?? /^\['(.*)'\]$/.exec(cell)?.[1]?.replace(/', ?'/g, ',');
  return list ?? cell.replace(cell.includes(',') ? /\|/g : /[|;]/g, ',');
}

/** Parses a window of the text at a time, each from the start of a row. */
async function eachRow(text: string, header: Header, pause: Pause, onRow: (cells: string[]) => void): Promise<void> {
  const { delimiter, newline } = header;
  let row = header.line;
  for (let start = header.end, size = CHARACTERS_PER_STEP; start < text.length; await pause()) {
    const last = start + size >= text.length;
    let used = 0;
    Papa.parse<string[]>(text.slice(start, start + size), {
      delimiter,
      newline,
      fastMode: false,
      step({ data, errors, meta }) {
        if (!last && meta.cursor >= size - 1) return;
        used = meta.cursor;
        if (++row > MOST_ROWS) throw new ImportRefused('unknownFormat');
        if (errors.some((error) => error.type === 'Quotes')) throw new ImportRefused('unclosedQuote', row);
        onRow(data);
      },
    });
    if (last) return;
    if (used === 0 && size > LONGEST_ROW) {
      throw new ImportRefused(
        text.slice(start, start + size).includes('"') ? 'unclosedQuote' : 'unknownFormat',
        row + 1,
      );
    }
    start += used;
    size = used === 0 ? Math.min(size * 4, LONGEST_ROW + 1) : CHARACTERS_PER_STEP;
  }
}

function findHeader(text: string): Header | null {
  let end = 0;
  const lines = text.slice(0, 100_000).match(/[^\r\n]*(?:\r?\n|\r|$)/g) ?? [];
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    end += line.length;
    const [best] = DELIMITERS.map((delimiter) => ({
      delimiter,
      names: line.split(delimiter).map((name) => name.replace(/"/g, '').trim()),
    }))
      .filter(({ names }) => names.some(namesLink))
      .sort((a, b) => b.names.length - a.names.length);
    const newline = line.endsWith('\r') ? '\r' : '\n';
    if (best && !line.includes('://')) return { ...best, newline, line: index + 1, end };
  }
  return null;
}
