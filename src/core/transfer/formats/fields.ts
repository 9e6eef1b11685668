import type { ImportedHighlight, RawFile, RawLink } from '../importFile';

/** A row of a table, an object of JSON, an element of XML or the attributes of a link. */
export type Fields = Record<string, unknown>;

/** The names that apps give to each part of a bookmark, the best first. See `plainName` for their spelling. */
const NAMES = {
  url: 'url href uri link address givenurl resolvedurl articleurl originalurl htmlurl',
  title: 'title name resolvedtitle giventitle articletitle text',
  note: 'description desc extended selection note notes comment',
  excerpt: 'excerpt summary articleexcerpt',
  tags: 'tags tag labels documenttags tagnames keywords category categories',
  folder: 'folders folder collection',
  added:
    'timeadded adddate dateadded added addedat savedat saveddate datesaved importdate created createdat creationdate datecreated timestamp time date pubdate lastinteractiondate',
  unread: 'toread unread readlater inqueue',
  read: 'isread read isarchived archive',
  state: 'status state location readstatus',
  favourite: 'favorite favourite favorited isfavorite starred isstarred isfav ismarked important dataimportant pinned',
  highlights: 'highlights annotations',
};
type Part = keyof typeof NAMES;

const PARTS = new Map(
  Object.entries(NAMES).flatMap(([part, names]) =>
    names.split(' ').map((name, rank) => [name, { part: part as Part, rank }] as const),
  ),
);
/** They mean something only to the app that wrote them. */
const BOOKKEEPING = /^(?:\d*|u?u?id|guid|\w+id|type|typecode|index|cursor|hash|meta|slug)$/;
const UNREAD_STATES = /^(?:unread|active|new|later|inbox|shortlist|reading)$/i;

export const plainName = (name: string): string => name.toLowerCase().replace(/[\s_"-]/g, '');
export const partNamed = (name: string): Part | undefined => PARTS.get(plainName(name))?.part;
export const namesLink = (name: string): boolean => partNamed(name) === 'url';

export const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
export const textOf = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

const isYes = (value: unknown): boolean => /^(?:1|true|yes|y|x)$/i.test(String(value).trim());
const isNo = (value: unknown): boolean => /^(?:0|false|no|n)$/i.test(String(value).trim());
const holdsSomething = (value: unknown): boolean =>
  isFields(value) ? Object.keys(value).length > 0 : value != null && String(value).trim() !== '' && !isNo(value);

type Reader = (fields: Fields) => RawLink & { folder: string };

/** Reads bookmarks by the usual names of their fields, and notes in `file` which fields it has no place for. */
export function fieldReader(file: RawFile): Reader {
  const known = new Map<string, { part: Part; rank: number } | 'bookkeeping' | 'other'>();
  function meaningOf(name: string) {
    const plain = plainName(name);
    known.set(name, PARTS.get(plain) ?? (BOOKKEEPING.test(plain) ? 'bookkeeping' : 'other'));
    return known.get(name)!;
  }

  return (given) => {
    // Delicious called the title "description", and parted its tags by spaces. Pinboard still does.
    const delicious = 'href' in given && !('title' in given) && ('extended' in given || 'time' in given);
    const fields: Fields = delicious ? { ...given, title: given.description, description: '' } : given;
    const found: Partial<Record<Part, string[]>> = {};
    for (const name in fields) {
      const meaning = known.get(name) ?? meaningOf(name);
      const value = fields[name];
      if (typeof meaning === 'object' && value != null && value !== '')
        (found[meaning.part] ??= [])[meaning.rank] ??= name;
      else if (meaning === 'other' && !file.leftOut.has(name) && holdsSomething(value)) file.leftOut.add(name);
    }
    const all = (part: Part): unknown[] => found[part]?.flatMap((name) => [fields[name]]) ?? [];
    const text = (part: Part): string => all(part).map(textOf).find(Boolean) ?? '';

    const note = [...new Set(all('note').map(textOf))].filter(Boolean).join('\n\n');
    if (note) found.excerpt?.forEach((name) => fields[name] !== note && file.leftOut.add(name));
    const tags = all('tags').flatMap(tagNames).join();
    const [unread] = all('unread');
    return {
      url: text('url') || all('url').flatMap(hrefs)[0] || '',
      title: text('title'),
      note: note || text('excerpt'),
      tags: delicious ? tags.replace(/\s+/g, ',') : tags,
      folder: text('folder'),
      added: text('added'),
      unread: unread === undefined ? all('read').some(isNo) || UNREAD_STATES.test(text('state')) : isYes(unread),
      favourite: all('favourite').some(isYes),
      highlights: all('highlights').flatMap(highlightsIn),
      slug: textOf(fields.slug),
    };
  };
}

const inside = (value: unknown): unknown[] => (isFields(value) ? Object.values(value) : []);

/** A feed's links are elements. */
const hrefs = (value: unknown): string[] =>
  [value]
    .flat()
    .flatMap((link) => (isFields(link) && (link.rel ?? 'alternate') === 'alternate' ? textOf(link.href) : []));

/** Lists, and the elements that wrap them, nest no deeper than this. */
const MAX_WRAPPING = 3;

function unwrapped(value: unknown, isEntry: (fields: Fields) => boolean, depth = 0): unknown[] {
  if (!isFields(value) || isEntry(value)) return [value];
  return depth > MAX_WRAPPING ? [] : inside(value).flatMap((inner) => unwrapped(inner, isEntry, depth + 1));
}

const tagName = (tag: unknown): string =>
  textOf(isFields(tag) ? (tag.name ?? tag.label ?? tag.tag ?? tag.term ?? tag.title) : tag);
const tagNames = (value: unknown): string[] => unwrapped(value, (tag) => tagName(tag) !== '').map(tagName);

function highlightsIn(value: unknown): ImportedHighlight[] {
  const quoteOf = (fields: Fields): string => textOf(fields.quote ?? fields.text ?? fields.highlight);
  return unwrapped(value, (fields) => quoteOf(fields) !== '').flatMap((entry) => {
    if (isFields(entry)) {
      // Beside a quote, wallabag's "text" is the note.
      const note = entry.note ?? entry.comment ?? entry.annotation ?? ('quote' in entry ? entry.text : '');
      return { text: quoteOf(entry), note: textOf(note) };
    }
    // Raindrop writes them all in one cell. A bare number is only their count.
    if (typeof entry !== 'string' || /^\d*$/.test(entry)) return [];
    return entry.split(/^Highlight:/m).map((part) => {
      const [text = '', ...note] = part.split(/^Note:/m);
      return { text, note: note.join('Note:') };
    });
  });
}
