import type { ImportedLink } from '@/core/library';
import { duplicateKey } from '@/core/links/duplicateKey';
import { parseLink } from '@/core/links/link';
import { parseTag, tagKey, uniqueTags } from '@/core/bookmark/tags';
import { MAX_TEXT_BYTES, oneLine, shortenToBytes, trimBlanks, withoutBrokenCharacters } from '@/core/text/text';
import {
  checkDepth,
  ImportRefused,
  MAX_IMPORT_FOLDERS,
  MAX_TAGS_PER_LINK,
  type ImportFile,
  type ImportRemark,
  type Pause,
  type RawFile,
  type RawLink,
} from './importFile';

const LINKS_PER_STEP = 500;

const excerpt = (text: string): string => shortenToBytes(oneLine(text.slice(0, 400)), 200);

/** Applies the rules for links, text and tags, and notes whatever they change or leave out. */
export async function cleanLinks({ format, links }: RawFile, pause: Pause): Promise<ImportFile> {
  const remarks: ImportRemark[] = [];
  const byKey = new Map<string, ImportedLink>();
  const tagKeys = new Set<string>();
  const folders = folderRegistry(remarks);
  let repeats = 0;

  // Emptied on the way, so that a large file is not in memory twice.
  links.reverse();
  for (let raw = links.pop(); raw; raw = links.pop()) {
    if (links.length % LINKS_PER_STEP === LINKS_PER_STEP - 1) await pause();
    const url = parseLink(raw.url);
    if (!url.ok) {
      remarks.push({ kind: 'skipped', problem: url.problem, subject: excerpt(raw.url || (raw.title ?? '')) });
      continue;
    }
    const key = duplicateKey(url.value);
    const earlier = byKey.get(key);
    if (earlier) repeats++;
    const link = cleanLink(raw, earlier ?? blankLink(url.value), remarks);
    for (const path of (raw.folderPaths ?? [[]]).map(folders.clean)) {
      if (!link.folderPaths.includes(path)) link.folderPaths.push(path);
    }
    link.tags.forEach((tag) => tagKeys.add(tagKey(tag)));
    byKey.set(key, link);
  }
  return { format, links: [...byKey.values()], repeats, folderCount: folders.count(), tagCount: tagKeys.size, remarks };
}

const blankLink = (url: string): ImportedLink => ({ url, title: '', description: '', tags: [], folderPaths: [] });

/** `link` holds what the file has said of this link so far. */
function cleanLink(raw: RawLink, link: ImportedLink, remarks: ImportRemark[]): ImportedLink {
  const subject = (): string => excerpt(raw.title || link.url);
  function fitted(text: string, kind: 'titleShortened' | 'noteShortened'): string {
    const short = shortenToBytes(text, MAX_TEXT_BYTES);
    if (short !== withoutBrokenCharacters(text)) remarks.push({ kind, subject: subject() });
    return short;
  }

  const { tags, dropped } = withTags(link.tags, raw.tags ?? '');
  for (const name of dropped) remarks.push({ kind: 'tagDropped', subject: subject(), value: excerpt(name) });

  const addedAt = readDate(raw.added ?? '');
  if (addedAt === null) remarks.push({ kind: 'dateUnread', subject: subject(), value: excerpt(raw.added ?? '') });
  const title = trimBlanks(raw.title ?? '');
  const note = (raw.note ?? '').trim().replace(/\r\n?/g, '\n');
  const notes = link.description.includes(note) ? link.description : `${link.description}\n\n${note}`.trim();
  return {
    ...link,
    title: link.title || fitted(/[\r\n]/.test(title) ? oneLine(title) : title, 'titleShortened'),
    description: fitted(notes, 'noteShortened'),
    tags,
    addedAt: link.addedAt ?? addedAt ?? undefined,
  };
}

/** All that comes after the limit is dropped as one. */
function withTags(known: string[], written: string): { tags: string[]; dropped: Set<string> } {
  const names = written.split(',', MAX_TAGS_PER_LINK);
  const dropped = new Set<string>();
  const accepted = names.flatMap((name) => {
    const tag = parseTag(name);
    if (!tag.ok && tag.problem !== 'empty') dropped.add(name);
    return tag.ok ? [tag.value] : [];
  });
  const tags = uniqueTags([...known, ...accepted]);
  const rest = tags.splice(MAX_TAGS_PER_LINK).join() + written.slice(names.join().length);
  if (/[^,\s]/.test(rest)) dropped.add(rest.replace(/^,/, ''));
  return { tags, dropped };
}

const ISO_DATE = /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](\d\d:\d\d(?::\d\d)?)(?:\.\d+)? ?(?:Z|UTC|([+-]\d\d):?(\d\d))?)?$/;

/** Seconds, undefined for no date, and null for one that cannot be read without guessing, such as 01/02/2024. */
function readDate(written: string): number | undefined | null {
  const text = written.trim();
  if (text === '' || text === '0') return undefined;
  const [, year, month, day, time = '00:00', zoneHours = '+00', zoneMinutes = '00'] = ISO_DATE.exec(text) ?? [];
  let seconds = year ? Date.parse(`${year}-${month}-${day}T${time}${zoneHours}:${zoneMinutes}`) / 1000 : Number(text);
  // Files count in seconds, milliseconds or microseconds.
  for (let step = 0; step < 2 && seconds > 1e11; step++) seconds /= 1000;
  return seconds > 1e8 && seconds < 2 ** 32 ? Math.floor(seconds) : null;
}

/** Gives equal paths as one array, and counts the folders that they need. */
function folderRegistry(remarks: ImportRemark[]): { clean(path: string[]): string[]; count(): number } {
  const top = { path: [] as string[], children: new Map<string, unknown>() };
  let count = 0;
  function clean(names: string[]): string[] {
    checkDepth(names.length);
    let folder = top;
    for (const name of names.map(trimBlanks).filter(Boolean)) {
      if (!folder.children.has(name)) {
        if (++count > MAX_IMPORT_FOLDERS) throw new ImportRefused('tooManyFolders');
        const title = shortenToBytes(oneLine(name), MAX_TEXT_BYTES);
        if (title.endsWith('…') && !name.endsWith('…'))
          remarks.push({ kind: 'folderShortened', subject: excerpt(name) });
        folder.children.set(name, { path: title ? [...folder.path, title] : folder.path, children: new Map() });
      }
      folder = folder.children.get(name) as typeof top;
    }
    return folder.path;
  }
  return { clean, count: () => count };
}
