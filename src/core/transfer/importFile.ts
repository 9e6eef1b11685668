import type { ImportedLink } from '@/core/library';
import type { LinkProblem } from '@/core/links/link';
import { oneLine, shortenToBytes } from '@/core/text/text';

/** Packed or unpacked. Browsers put each site's icon into their exports, which makes a large one tens of megabytes. */
export const MAX_IMPORT_BYTES = 100_000_000;
export const MAX_IMPORT_LINKS = 250_000;
export const MAX_IMPORT_FOLDERS = 20_000;
export const MAX_FOLDER_DEPTH = 1000;
export const MAX_TAGS_PER_LINK = 200;

export type ImportFormat = 'browserHtml' | 'pocketHtml' | 'json' | 'xml' | 'csv' | 'list' | 'zip';

export type ImportRefusal =
  | 'empty'
  | 'notText'
  | 'officeFile'
  | 'brokenArchive'
  | 'notUtf8'
  | 'unknownFormat'
  | 'brokenJson'
  | 'brokenXml'
  | 'unclosedQuote'
  | 'noLinks'
  | 'tooLarge'
  | 'tooManyLinks'
  | 'tooManyFolders'
  | 'tooDeep';

export class ImportRefused extends Error {
  constructor(
    readonly reason: ImportRefusal,
    readonly row?: number,
  ) {
    super(reason);
  }
}

/** What could not be taken over as it stood. */
export type ImportRemark = { subject: string } & (
  | { kind: 'skipped'; problem: LinkProblem | 'cutOff' }
  | { kind: 'titleShortened' | 'noteShortened' | 'folderShortened' | 'highlightShortened' }
  | { kind: 'tagDropped' | 'dateUnread'; value: string }
);

/** As much of a text as a remark quotes. */
export const excerpt = (text: string): string => shortenToBytes(oneLine(text.slice(0, 400)), 200);

export interface ImportedHighlight {
  text: string;
  note: string;
}

export interface FileLink extends ImportedLink {
  unread: boolean;
  favourite: boolean;
  highlights: ImportedHighlight[];
}

export interface ImportFile {
  format: ImportFormat;
  /** Each link once: repeats in the file are merged. */
  links: FileLink[];
  /** Every folder, also those with no link in them. */
  folders: string[][];
  repeats: number;
  tagCount: number;
  remarks: ImportRemark[];
  /** The fields, and the files of a zip, that hold something for which Tassel has no place. */
  leftOut: string[];
}

/** A link as its file has it, before any rule. */
export interface RawLink {
  url: string;
  /** The file breaks off within the address. */
  cutOff?: boolean;
  title?: string;
  note?: string;
  /** Separated by commas, or a list of whole names. */
  tags?: string | string[];
  /** Missing where the file has no word on folders. */
  folderPaths?: string[][];
  added?: string;
  unread?: boolean;
  favourite?: boolean;
  highlights?: ImportedHighlight[];
  /** Names the files in a zip that belong to this link. */
  slug?: string;
}

/** What the readers of each format fill. */
export class RawFile {
  readonly links: RawLink[] = [];
  readonly folders: string[][] = [];
  readonly leftOut = new Set<string>();
  /** Tassel wrote it, so it is taken as it stands and not tidied. */
  own = false;
  /** Its app writes 01/02/2024 for the first of February. */
  dayFirst = false;

  constructor(public format: ImportFormat) {}

  addLink(link: RawLink): void {
    if (this.links.push(link) > MAX_IMPORT_LINKS) throw new ImportRefused('tooManyLinks');
  }

  addFolder(path: string[]): string[] {
    checkDepth(path.length);
    // A file may name a folder again for each of its links.
    if (this.folders.push(path) > MAX_IMPORT_LINKS) throw new ImportRefused('tooManyFolders');
    return path;
  }
}

export function checkDepth(depth: number): void {
  if (depth > MAX_FOLDER_DEPTH) throw new ImportRefused('tooDeep');
}

/** Long jobs call this between steps, so that the screen can draw. It rejects to cancel the job. */
export type Pause = () => Promise<void>;
