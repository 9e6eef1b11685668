import { strFromU8 } from 'fflate';
import { ImportRefused, RawFile, type ImportedHighlight, type Pause } from '../importFile';
import { namesIn, unpack } from './unzip';

const READABLE = /(?:\.(?:[ct]sv|jsonl?|jsonlz4|html?|xml|xbel|opml|md|org|txt)|(?:^|\/)[^./]+)$/i;
const ADDED_BY_SYSTEM = /\/$|(?:^|\/)(?:\.|__MACOSX\/)/;
// Omnivore keeps each article and its highlights in files of their own.
const ARTICLE = /(?:^|\/)content\//;
const HIGHLIGHTS = /(?:^|\/)highlights\/([^/]+)\.md$/;

export const isZip = (bytes: Uint8Array): boolean => String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';

/** Every export in the archive, as one. */
export async function readZip(
  bytes: Uint8Array,
  readOne: (bytes: Uint8Array, pause: Pause) => Promise<RawFile>,
  pause: Pause,
): Promise<RawFile> {
  const names = namesIn(bytes).filter((name) => !ADDED_BY_SYSTEM.test(name));
  if (names.includes('[Content_Types].xml') || names.includes('mimetype')) throw new ImportRefused('officeFile');
  const entries = await unpack(
    bytes,
    new Set(names.filter((name) => READABLE.test(name) && !ARTICLE.test(name))),
    pause,
  );
  const all = new RawFile('zip');
  const notes = new Map<string | undefined, string>();
  const isNoExport = (error: unknown): boolean =>
    error instanceof ImportRefused && ['empty', 'notText', 'unknownFormat'].includes(error.reason);

  // The links come before what annotates them, and so give their titles and dates.
  for (const name of names.sort((a, b) => a.split('/').length - b.split('/').length || (a < b ? -1 : 1))) {
    const entry = entries.get(name);
    const slug = HIGHLIGHTS.exec(name)?.[1];
    entries.delete(name);
    if (entry && slug) {
      notes.set(slug, strFromU8(entry));
      continue;
    }
    const file =
      entry && (await readOne(entry, pause).catch((error) => (isNoExport(error) ? null : Promise.reject(error))));
    if (!file) {
      all.leftOut.add(name.replace(/\/.*/, '/…'));
      continue;
    }
    file.links.forEach((link) => all.addLink(link));
    file.folders.forEach((path) => all.addFolder(path));
    file.leftOut.forEach((field) => all.leftOut.add(field));
    all.dayFirst ||= file.dayFirst;
    all.own = file.own && names.length === 1;
  }
  for (const link of all.links) {
    const { highlights, note } = readHighlights(notes.get(link.slug) ?? '');
    if (highlights.length > 0) link.highlights = highlights;
    if (note) link.note = `${link.note ?? ''}\n\n${note}`;
  }
  return all;
}

/** Each quotation is a highlight, and what follows it its note. What comes before the first is about the article. */
function readHighlights(markdown: string): { highlights: ImportedHighlight[]; note: string } {
  const [note = '', ...parts] = markdown.split(/((?:^>.*\r?\n?)+)/m);
  const highlights = parts.flatMap((part, index) =>
    index % 2 ? [] : { text: part.replace(/^> ?/gm, ''), note: parts[index + 1] ?? '' },
  );
  return { highlights, note: note.trim() };
}
