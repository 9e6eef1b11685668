import type { ImportedLink } from '@/core/library';
import type { LinkProblem } from '@/core/links/link';

/** Browsers put each site's icon into their exports, which makes a large library tens of megabytes. */
export const MAX_IMPORT_BYTES = 100_000_000;
export const MAX_IMPORT_LINKS = 250_000;
export const MAX_IMPORT_FOLDERS = 20_000;
export const MAX_FOLDER_DEPTH = 50;
export const MAX_TAGS_PER_LINK = 200;

export type ImportFormat =
  'browserHtml' | 'pocketHtml' | 'chromeJson' | 'firefoxJson' | 'pinboardJson' | 'csv' | 'list';

export type ImportRefusal =
  | 'empty'
  | 'notText'
  | 'archive'
  | 'notUtf8'
  | 'unknownFormat'
  | 'brokenJson'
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
  | { kind: 'skipped'; problem: LinkProblem }
  | { kind: 'titleShortened' | 'noteShortened' | 'folderShortened' }
  | { kind: 'tagDropped' | 'dateUnread'; value: string }
);

export interface ImportFile {
  format: ImportFormat;
  /** Each link once: repeats in the file are merged. */
  links: ImportedLink[];
  repeats: number;
  folderCount: number;
  tagCount: number;
  remarks: ImportRemark[];
}

/** A link as its file has it, before any rule. */
export interface RawLink {
  url: string;
  title?: string;
  note?: string;
  /** Separated by commas. */
  tags?: string;
  folderPaths?: string[][];
  added?: string;
}

export interface RawFile {
  format: ImportFormat;
  links: RawLink[];
}

export function collect(links: RawLink[], link: RawLink): void {
  if (links.push(link) > MAX_IMPORT_LINKS) throw new ImportRefused('tooManyLinks');
}

export function checkDepth(depth: number): void {
  if (depth > MAX_FOLDER_DEPTH) throw new ImportRefused('tooDeep');
}

/** Long jobs call this between steps, so that the screen can draw. It rejects to cancel the job. */
export type Pause = () => Promise<void>;
