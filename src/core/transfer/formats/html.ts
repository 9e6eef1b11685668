import { decodeHTMLAttribute, decodeHTMLStrict } from 'entities/decode';
import { OWN_MARK, WHOLE_TAGS } from '../browserHtmlWriter';
import { checkDepth, RawFile, type Pause, type RawLink } from '../importFile';
import { POCKET_ARCHIVE } from './csv';
import { readTagList } from './csvCells';
import { fieldReader } from './fields';

const TAGS_PER_STEP = 300;
/** Far past what the server keeps of a title or a note. */
const LONGEST_TEXT = 100_000;
const STRUCTURE = /<(a|h1|h3|dd|\/?dl)(?=[\s>])/gi;
const ENTRY = /<dt\b[^<>]*>\s*<(?:a|h3)\b|<li\b[^<>]*>\s*<a\s(?=[^<>]*time_added)/gi;
const ATTRIBUTE = /[\s/]*([^\s=<>/]+)(?:\s*=\s*(?:"([^"]*)"(?=[\s/>]|[\w-]+=|$)|'([^']*)'|([^\s>]*)))?/y;
const LAST_STRUCTURE = /<(?:\/?(?:d[dlt]|p)|hr|\/body|\/html)\s*\/?>$/i;
const LINKDING_ARCHIVED = 'linkding:bookmarks.archived';

export const isBookmarkHtml = (text: string): boolean =>
  /NETSCAPE-Bookmark-file|<dt>\s*<(?:a|h3)\b|<a\s[^<>]*\btime_added=/i.test(text);

/** Where the pattern next matches. No stretch of the text is searched twice. */
function finder(text: string, pattern: RegExp): (from: number) => number {
  const search = new RegExp(pattern);
  let found = -1;
  return (from) => {
    search.lastIndex = from;
    if (found < from) found = search.exec(text)?.index ?? text.length;
    return found;
  };
}

/**
 * A Netscape bookmark file only looks like HTML: its tags are left open, and many apps leave titles and notes
 * unescaped. So it is cut into entries first. Within one, markup is text, and damage costs no other entry.
 */
export async function readHtml(html: string, pause: Pause): Promise<RawFile> {
  const file = new RawFile('browserHtml');
  file.own = html.slice(0, 500).includes(OWN_MARK);
  const read = fieldReader(file);
  const nextEntry = finder(html, ENTRY);
  const nextClosing = finder(html, /<\/(?:a|h1|h3)\s*>/gi);
  const nextBreak = finder(html, /[\r\n]|<dd>|<\/?dl>/gi);
  const structure = new RegExp(STRUCTURE);
  const lists: { path: string[]; unread: boolean }[] = [];
  let top = { path: [] as string[], unread: false };
  let heading: typeof top | undefined;
  let link: RawLink | undefined;

  for (let count = 1, found = structure.exec(html); found; count++, found = structure.exec(html)) {
    if (count % TAGS_PER_STEP === 0) await pause();
    const tag = found[1]!.toLowerCase();
    const list = lists[lists.length - 1] ?? top;
    const limit = nextEntry(structure.lastIndex);
    const { attributes, end, cutOff } = readAttributes(html.slice(structure.lastIndex, limit));
    const start = (structure.lastIndex += end);

    if (tag === 'dl') checkDepth(lists.push(heading ?? list) - 1);
    else if (tag === '/dl') lists.pop();
    else if (tag === 'dd') {
      const note = noteIn(html.slice(start, limit), limit === html.length);
      structure.lastIndex += note.length;
      if (link) addNote(link, note.slice(0, LONGEST_TEXT), file.own);
      else if (note.trim()) file.leftOut.add('DD');
      continue;
    }
    heading = link = undefined;
    if (tag.endsWith('dl')) continue;

    structure.lastIndex = nextClosing(start) < limit ? nextClosing(start) : Math.min(nextBreak(start), limit);
    const title = decodeHTMLStrict(html.slice(start, Math.min(structure.lastIndex, start + LONGEST_TEXT)));
    if (tag === 'h1') top = { path: title === 'Read Archive' ? POCKET_ARCHIVE : [], unread: title === 'Unread' };
    else if (tag === 'h3') {
      const unread = list.unread || attributes.id === 'com.apple.ReadingList';
      heading = { path: file.addFolder([...list.path, title]), unread };
    } else if (cutOff?.name === 'href') {
      file.addLink({ url: cutOff.value, cutOff: true });
    } else if (attributes.href !== undefined) {
      if (attributes.time_added !== undefined) file.format = 'pocketHtml';
      const { [WHOLE_TAGS]: wholeTags = '', ...usual } = attributes;
      link = { ...read({ ...usual, title }), folderPaths: [list.path] };
      link.unread ||= list.unread;
      link.tags = readTagList(wholeTags) ?? link.tags;
      if (typeof link.tags === 'string' && link.tags.includes(LINKDING_ARCHIVED)) {
        link.tags = link.tags.replace(LINKDING_ARCHIVED, '');
        file.leftOut.add(LINKDING_ARCHIVED);
      }
      file.addLink(link);
    }
  }
  // Tassel writes it for browsers.
  if (file.own) file.leftOut.delete('last_modified');
  return file;
}

interface OpeningTag {
  attributes: Record<string, string>;
  /** Just past the tag. */
  end: number;
  /** The attribute within which the entry breaks off. */
  cutOff?: { name: string; value: string };
}

/** `text` follows a tag's name. */
function readAttributes(text: string): OpeningTag {
  const attributes: Record<string, string> = {};
  let end = (ATTRIBUTE.lastIndex = 0);
  for (let found = ATTRIBUTE.exec(text); found; found = ATTRIBUTE.exec(text)) {
    const name = found[1]!.toLowerCase();
    let value = found[2] ?? found[3] ?? found[4]?.replace(/^["']|["']$/g, '') ?? '';
    if (name === 'href' && />[^]*<\/a>/i.test(value.slice(0, 2000))) {
      // The closing quotation mark is missing, and one in the note was taken for it.
      ATTRIBUTE.lastIndex = text.indexOf('>', end);
      value = value.slice(0, value.indexOf('>'));
    }
    end = ATTRIBUTE.lastIndex;
    if (found[4] !== undefined && text.slice(end, end + 100).trim() === '') {
      return { attributes, end, cutOff: { name, value } };
    }
    attributes[name] = value.includes('&') ? decodeHTMLAttribute(value) : value;
  }
  return { attributes, end: end + (/^[\s/]*>/.exec(text.slice(end, end + 100))?.[0].length ?? 0) };
}

/** `text` runs up to the next entry, so it ends in the tags that close and open folders. */
function noteIn(text: string, last: boolean): string {
  const closed = text.search(last ? /<\/dd>|^[ \t]*<\/dl>|^[ \t]*<dd>/im : /<\/dd>|[\r\n][ \t]*<dd>/i);
  if (closed >= 0 && text.slice(closed, closed + 5).toLowerCase() === '</dd>') return text.slice(0, closed);
  let note = (closed < 0 ? text : text.slice(0, closed)).trimEnd();
  for (let found; (found = LAST_STRUCTURE.exec(note.slice(-12)));) note = note.slice(0, -found[0].length).trimEnd();
  return note;
}

function addNote(link: RawLink, written: string, own: boolean): void {
  const quoted = /^\s*<blockquote\s[^<>]*add_date[^<>]*>([^]*)<\/blockquote>$/i.exec(written)?.[1];
  if (quoted) return void (link.highlights ??= []).push({ text: decodeHTMLStrict(quoted), note: '' });
  const tidied = own
    ? written
    : written
        // With a space on either side, it is being talked about.
        .replace(/ <br ?\/?> |<br ?\/?>\r?\n?/gi, (tag) => (tag.startsWith(' ') ? tag : '\n'))
        .replace(/\[linkding-notes\]/, '\n\n')
        .replace(/\[\/linkding-notes\]/, '');
  link.note = [link.note, decodeHTMLStrict(tidied)].filter(Boolean).join('\n\n');
}
