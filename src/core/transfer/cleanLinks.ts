import { joinNotes } from '@/core/bookmark/merge';
import { parseTag, tagKey, uniqueTags } from '@/core/bookmark/tags';
import { duplicateKey } from '@/core/links/duplicateKey';
import { parseEnteredLink } from '@/core/links/enteredLink';
import type { LinkProblem } from '@/core/links/link';
import { hasScheme } from '@/core/links/webAddress';
import { MAX_HIGHLIGHT_LENGTH } from '@/core/reading/api';
import { accepted, refused, type Checked } from '@/core/text/checked';
import { MAX_TEXT_BYTES, oneLine, shortenToBytes, trimBlanks, withoutBrokenCharacters } from '@/core/text/text';
import { orderOf, readDate, type DateOrder } from './dates';
import { folderRegistry } from './folderRegistry';
import {
  excerpt,
  MAX_TAGS_PER_LINK,
  type FileLink,
  type ImportFile,
  type ImportRemark,
  type Pause,
  type RawFile,
  type RawLink,
} from './importFile';

const LINKS_PER_STEP = 200;
const MAX_LEFT_OUT = 100;
// The end of a wrapped line, or a word in the wrong column, that would pass for a host.
const FILE_NAME = /^[^/]*\.(?:html?|php|aspx?|txt|md|pdf|js|css|json|csv|xml|png|jpe?g|gif)(?:[?#]|$)/i;

interface Cleaning {
  own: boolean;
  order: DateOrder;
  remarks: ImportRemark[];
}

/** Applies the rules for links, text and tags, and notes whatever they change or leave out. */
export async function cleanLinks(file: RawFile, pause: Pause): Promise<ImportFile> {
  const { format, links, own } = file;
  const remarks: ImportRemark[] = [];
  const cleaning = { own, remarks, order: file.dayFirst ? 'dayFirst' : await dateOrder(links, pause) };
  const byKey = new Map<string, FileLink>();
  const firstOfKind = new Map<string, FileLink>();
  const tagKeys = new Set<string>();
  const folders = folderRegistry(remarks);
  let repeats = 0;

  for (const [index, path] of file.folders.entries()) {
    if (index % LINKS_PER_STEP === 0) await pause();
    folders.clean(path);
  }
  // Emptied on the way, so that a large file is not in memory twice.
  links.reverse();
  for (let raw = links.pop(); raw; raw = links.pop()) {
    if (links.length % LINKS_PER_STEP === 0) await pause();
    const url = raw.cutOff ? refused('cutOff') : addressOf(raw.url, own);
    if (!url.ok) {
      remarks.push({ kind: 'skipped', problem: url.problem, subject: excerpt(raw.url || raw.title || raw.note || '') });
      continue;
    }
    const kind = duplicateKey(url.value);
    const key = own ? url.value : kind;
    const link = byKey.get(key) ?? blankLink(url.value);
    if (byKey.has(key)) repeats++;
    byKey.set(key, link);
    const twin = firstOfKind.get(kind) ?? link;
    if (twin !== link) twin.exact = link.exact = true;
    else if (own) firstOfKind.set(kind, link);

    addTo(link, raw, cleaning);
    for (const path of raw.folderPaths?.map(folders.clean) ?? []) {
      if (!link.folderPaths.includes(path)) link.folderPaths.push(path);
    }
    link.tags.forEach((tag) => tagKeys.add(tagKey(tag)));
  }
  const leftOut = [...file.leftOut].slice(0, MAX_LEFT_OUT).map(excerpt);
  return {
    format,
    links: [...byKey.values()],
    folders: folders.all,
    repeats,
    tagCount: tagKeys.size,
    remarks,
    leftOut,
  };
}

/** One date such as 25/03/2024 tells how to read the others, unless another says the opposite. */
async function dateOrder(links: RawLink[], pause: Pause): Promise<DateOrder> {
  const proved = new Set<DateOrder>();
  for (const [index, { added = '' }] of links.entries()) {
    if (index % (10 * LINKS_PER_STEP) === 0) await pause();
    proved.add(orderOf(added));
  }
  proved.delete(undefined);
  return proved.size === 1 ? [...proved][0] : undefined;
}

function addressOf(written: string, own: boolean): Checked<LinkProblem> {
  const link = parseEnteredLink(written);
  // A library can hold what other clients stored, such as a bookmarklet.
  if (own && hasScheme(written) && (link.ok || link.problem === 'otherScheme')) {
    return accepted(withoutBrokenCharacters(written));
  }
  return link.ok && FILE_NAME.test(written.trim()) ? refused('notAnAddress') : link;
}

const blankLink = (url: string): FileLink => ({
  url,
  title: '',
  description: '',
  tags: [],
  folderPaths: [],
  unread: false,
  favourite: false,
  highlights: [],
});

/** `link` holds what the file has said of this link so far. */
function addTo(link: FileLink, raw: RawLink, { own, order, remarks }: Cleaning): void {
  const subject = (): string => excerpt(raw.title || link.url);
  function fitted(text: string, kind: 'titleShortened' | 'noteShortened'): string {
    const short = shortenToBytes(text, MAX_TEXT_BYTES);
    if (short !== withoutBrokenCharacters(text)) remarks.push({ kind, subject: subject() });
    return short;
  }

  const { tags, dropped } = withTags(link.tags, raw.tags ?? '');
  for (const name of dropped) remarks.push({ kind: 'tagDropped', subject: subject(), value: excerpt(name) });
  const addedAt = readDate(raw.added ?? '', order);
  if (addedAt === null) remarks.push({ kind: 'dateUnread', subject: subject(), value: excerpt(raw.added ?? '') });

  let { title = '', note = '' } = raw;
  if (!own) title = /[\r\n]/.test(title) ? oneLine(title) : trimBlanks(title);
  if (!own) note = note.trim().replace(/\r\n?/g, '\n');
  link.title ||= fitted(title, 'titleShortened');
  if (note && note !== link.description) {
    link.description = fitted(link.description ? joinNotes([link.description, note]) : note, 'noteShortened');
  }
  link.tags = tags;
  link.addedAt ??= addedAt ?? undefined;
  link.unread ||= !!raw.unread;
  link.favourite ||= !!raw.favourite;
  for (const highlight of raw.highlights ?? []) {
    const [text = '', note = ''] = [highlight.text, highlight.note].map((part) => {
      if (part.length <= MAX_HIGHLIGHT_LENGTH) return withoutBrokenCharacters(part).trim();
      remarks.push({ kind: 'highlightShortened', subject: subject() });
      return shortenToBytes(part.trim(), MAX_HIGHLIGHT_LENGTH);
    });
    if (text) link.highlights.push({ text, note });
  }
}

/** All that comes after the limit is dropped as one. */
function withTags(known: string[], written: string | string[]): { tags: string[]; dropped: Set<string> } {
  const names = typeof written === 'string' ? written.split(',', MAX_TAGS_PER_LINK) : written;
  const dropped = new Set<string>();
  const kept = names.flatMap((name) => {
    const tag = parseTag(name.replace(/,/g, ' '));
    if (!tag.ok && tag.problem !== 'empty') dropped.add(name);
    // Only Tassel's own list of whole names can have a comma in one.
    return tag.ok ? [name.includes(',') ? name : tag.value] : [];
  });
  const tags = uniqueTags([...known, ...kept]);
  const rest = tags.splice(MAX_TAGS_PER_LINK).join() + String(written).slice(names.join().length);
  if (/[^,\s]/.test(rest)) dropped.add(rest.replace(/^,/, ''));
  return { tags, dropped };
}
