import { decodeHTMLAttribute } from 'entities/decode';
import { escapeUTF8 } from 'entities/escape';
import xss, { type IWhiteList } from 'xss';
import { isWebLink, toUrl } from '@/core/links/webAddress';

const EVERYWHERE = ['id', 'dir', 'lang'];
const PLAIN_TAGS =
  'p div span section article h1 h2 h3 h4 h5 h6 br hr blockquote q cite figure figcaption ul li dl dt dd ' +
  'b strong i em u s del ins mark small sub sup abbr time pre code kbd samp var tt ruby rt rp bdi bdo wbr ' +
  'table caption thead tbody tfoot tr details summary address';
const OWN_ATTRIBUTES = {
  a: ['href'],
  img: ['src', 'alt'],
  ol: ['start'],
  td: ['colspan', 'rowspan'],
  th: ['colspan', 'rowspan', 'scope'],
};
const ALLOWED: IWhiteList = Object.fromEntries([
  ...PLAIN_TAGS.split(' ').map((tag) => [tag, EVERYWHERE]),
  ...Object.entries(OWN_ATTRIBUTES).map(([tag, own]) => [tag, [...own, ...EVERYWHERE]]),
]);
const DROPPED_WITH_THEIR_TEXT = ['script', 'style', 'svg', 'template', 'iframe', 'object', 'video', 'audio', 'title'];

/** Keeps an article's ids apart from those of the document that shows it. */
const ID_PREFIX = 'in-article-';
const prefixed = (id: string): string => (id.startsWith(ID_PREFIX) ? id : ID_PREFIX + id);
const INLINE_PICTURE = /^data:image\/[\w.+-]+[;,]/;

function webAddress(reference: string, base: string): string | null {
  const url = toUrl(reference, base) ?? toUrl(reference);
  return url && isWebLink(url.href) ? url.href : null;
}

/**
 * Leaves text, structure and web links. `sourceFor` is told each picture's address and gives what to show for it.
 * The library drops every tag and attribute that is not listed above.
 */
export function sanitise(html: string, pageUrl: string, sourceFor: (url: string) => string | undefined): string {
  function rewrite(name: string, value: string): string | null | undefined {
    if (name === 'id') return prefixed(value);
    if (name === 'href') return value.startsWith('#') ? `#${prefixed(value.slice(1))}` : webAddress(value, pageUrl);
    if (name !== 'src' || INLINE_PICTURE.test(value)) return value;
    const url = webAddress(value, pageUrl);
    return url && sourceFor(url);
  }

  return xss(html, {
    allowList: ALLOWED,
    css: false,
    stripIgnoreTag: true,
    stripIgnoreTagBody: DROPPED_WITH_THEIR_TEXT,
    onTagAttr(_tag, name, value, allowed) {
      const rewritten = allowed && rewrite(name, decodeHTMLAttribute(value));
      return rewritten ? `${name}="${escapeUTF8(rewritten)}"` : '';
    },
  });
}
