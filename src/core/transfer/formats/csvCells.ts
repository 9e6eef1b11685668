import { isCrowded } from '@/core/text/crowding';
import { ImportRefused } from '../importFile';

/** How Tassel's own CSV spells what a cell cannot hold as it is. Each writer here has its reader. */

export const CSV_COLUMNS = ['url', 'title', 'note', 'tags', 'folders', 'created'];

// A spreadsheet runs a cell that starts with one of these; a leading apostrophe makes it text.
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/;

export const guardFormula = (cell: string): string => (FORMULA.test(cell) ? `'${cell}` : cell);

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

/** One path a line, as `Food / Bread`. A lone slash is the top level. */
export function writeFolderPaths(paths: string[][]): string {
  const line = (path: string[]): string =>
    path.map((name) => name.replace(/[\\/]/g, '\\$&').replace(/\n/g, ' ')).join(' / ');
  return paths.map((path) => line(path) || (paths.length > 1 ? '/' : '')).join('\n');
}

export function readFolderPaths(cell: string): string[][] {
  return cell.split(/\r\n?|\n/).map((line) => {
    if (isCrowded(line, '/')) throw new ImportRefused('tooDeep');
    const names = line.replace(/\\([\\/])|\//g, (_, escaped?: string) => escaped ?? '\n').split('\n');
    return names.map((name) => name.trim()).filter(Boolean);
  });
}

/** Names with commas between them. Where that would be misread, a JSON list. */
export function writeTagList(tags: readonly string[]): string {
  const plain = tags.join(', ');
  return tags.some((tag) => tag.includes(',')) || readTagList(plain) ? JSON.stringify(tags) : plain;
}

/** Null for a cell that is no JSON list. */
export function readTagList(cell: string): string[] | null {
  try {
    return /^\[(?:".*")?\]$/.test(cell) ? (JSON.parse(cell) as unknown[]).map(String) : null;
  } catch {
    return null;
  }
}
