import { Parser } from 'htmlparser2';
import { toUrl, toWebUrl } from '@/core/links/webAddress';
import { oneLine } from '@/core/text/text';

/** What a page says about itself. Each is blank when it says nothing. */
export interface PageHead {
  /** Its `<title>`, or else the title that it gives for link previews. */
  title: string;
  /** The address of its picture for link previews. */
  picture: string;
  icon: string;
  /** Where a page that has little to say itself sends the browser at once. */
  refresh: string;
  /** Whether it has next to no text. */
  isBrief: boolean;
}

// All of this comes early. Stopping here keeps a page of nothing but nested tags cheap.
const MAX_TAGS = 2000;
const BRIEF_CHARACTERS = 600;
const MAX_REFRESH_SECONDS = 10;

const REFRESH = /^\s*([\d.]+)\s*[;,\s]\s*(?:url\s*=\s*)?(?:(["'])(.*?)\2|["']?(.+))/is;
const NOT_TEXT = new Set(['script', 'style', 'svg', 'template', 'title']);
/** Best first. */
const PICTURES = ['og:image:secure_url', 'og:image', 'og:image:url', 'twitter:image', 'twitter:image:src', 'image_src'];
const ICONS = ['apple-touch-icon', 'apple-touch-icon-precomposed', 'icon'];

export function readHead(html: string, url: string): PageHead {
  /** The first value of each `<meta>` and `<link>`, by its name or relation. */
  const named = new Map<string, string>();
  const note = (name = '', value = ''): unknown => named.get(name) || named.set(name, value.trim());
  let title: string | null = null;
  let hidden = 0;
  let characters = 0;
  let tags = 0;

  const parser = new Parser({
    onopentag(tag, { property, name, 'http-equiv': header, content, rel = '', href }) {
      if (tag === 'title' && hidden === 0) title = '';
      if (tag === 'meta') note((property ?? name ?? header)?.toLowerCase(), content);
      if (tag === 'link') for (const relation of rel.toLowerCase().split(/\s+/)) note(relation, href);
      if (tag === 'base') note('<base>', href);
      if (NOT_TEXT.has(tag)) hidden++;
      if (++tags === MAX_TAGS) parser.pause();
    },
    ontext(text) {
      if (title !== null) title += text;
      if (hidden === 0) characters += text.trim().length;
      if (characters > BRIEF_CHARACTERS && named.get('<title>')) parser.pause();
    },
    onclosetag(tag, implied) {
      if (NOT_TEXT.has(tag)) hidden--;
      // A title that never closes has swallowed the rest of the page.
      if (title !== null && !implied) note('<title>', oneLine(title));
      title = null;
    },
  });
  parser.write(html);

  const base = toUrl(named.get('<base>') ?? '', url)?.href ?? url;
  const address = (reference = ''): string => (reference && toWebUrl(reference, base)?.href) ?? '';
  const firstAddress = (names: string[]): string => names.map((name) => address(named.get(name))).find(Boolean) ?? '';
  const isBrief = characters <= BRIEF_CHARACTERS && tags < MAX_TAGS;
  const [, seconds, , quoted, bare] = REFRESH.exec(named.get('refresh') ?? '') ?? [];
  return {
    title: oneLine(named.get('<title>') || named.get('og:title') || named.get('twitter:title') || ''),
    picture: firstAddress(PICTURES),
    icon: firstAddress(ICONS),
    refresh: isBrief && Number(seconds) <= MAX_REFRESH_SECONDS ? address(quoted ?? bare) : '',
    isBrief,
  };
}
