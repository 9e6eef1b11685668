export interface HtmlLink {
  url: string;
  title: string;
  description: string;
  tags: readonly string[];
  /** Seconds since 1970. */
  addedAt?: number;
  modifiedAt?: number;
}

export interface HtmlFolder {
  title: string;
  children: readonly HtmlEntry[];
}

export type HtmlEntry = HtmlLink | HtmlFolder;

/** Tells Tassel's own export, whose text is exact, from files that need tidying. */
export const OWN_MARK = '<!-- Exported by Tassel -->';
/** An attribute with a JSON list, for tags with a comma, which TAGS cannot hold. */
export const WHOLE_TAGS = 'whole_tags';

// Without the charset line, Nextcloud reads the file as Latin-1.
const HEAD = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>`;
const OPEN_LIST = '<DL><p>';
const CLOSE_LIST = '</DL><p>';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\r': '&#13;' };
const escape = (text: string): string => text.replace(/[&<>"\r]/g, (character) => ENTITIES[character]!);

/** The Netscape bookmark file that browsers and Nextcloud import. */
export const writeBrowserHtml = (entries: readonly HtmlEntry[]): string => `${[...htmlLines(entries)].join('\n')}\n`;

export function* htmlLines(entries: readonly HtmlEntry[], mark?: string): Generator<string> {
  yield* mark ? [HEAD, mark, OPEN_LIST] : [HEAD, OPEN_LIST];
  const openLists = [entries[Symbol.iterator]()];
  while (openLists.length > 0) {
    const next = openLists[openLists.length - 1]!.next();
    if (next.done) {
      yield CLOSE_LIST;
      openLists.pop();
    } else if ('children' in next.value) {
      yield `<DT><H3>${escape(next.value.title)}</H3>\n${OPEN_LIST}`;
      openLists.push(next.value.children[Symbol.iterator]());
    } else {
      yield linkLines(next.value);
    }
  }
}

function linkLines({ url, title, description, tags, addedAt, modifiedAt }: HtmlLink): string {
  const attributes = Object.entries({
    HREF: url,
    ADD_DATE: addedAt,
    LAST_MODIFIED: modifiedAt,
    TAGS: tags.join(','),
    [WHOLE_TAGS.toUpperCase()]: tags.some((tag) => tag.includes(',')) ? JSON.stringify(tags) : '',
  })
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => `${name}="${escape(String(value))}"`);
  // Left open, as browsers leave it, a note would take in the line break after it.
  const note = description === '' ? '' : `\n<DD>${escape(description)}</DD>`;
  return `<DT><A ${attributes.join(' ')}>${escape(title)}</A>${note}`;
}
