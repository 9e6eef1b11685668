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
export function writeBrowserHtml(entries: readonly HtmlEntry[]): string {
  const lines = [HEAD, OPEN_LIST];
  const openLists = [entries[Symbol.iterator]()];
  while (openLists.length > 0) {
    const next = openLists[openLists.length - 1]!.next();
    if (next.done) {
      lines.push(CLOSE_LIST);
      openLists.pop();
    } else if ('children' in next.value) {
      lines.push(`<DT><H3>${escape(next.value.title)}</H3>`, OPEN_LIST);
      openLists.push(next.value.children[Symbol.iterator]());
    } else {
      lines.push(linkLines(next.value));
    }
  }
  return `${lines.join('\n')}\n`;
}

function linkLines({ url, title, description, tags, addedAt, modifiedAt }: HtmlLink): string {
  const attributes = Object.entries({ HREF: url, ADD_DATE: addedAt, LAST_MODIFIED: modifiedAt, TAGS: tags.join(',') })
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => `${name}="${escape(String(value))}"`);
  // Left open, as browsers leave it, a note would take in the line break after it.
  const note = description === '' ? '' : `\n<DD>${escape(description)}</DD>`;
  return `<DT><A ${attributes.join(' ')}>${escape(title)}</A>${note}`;
}
