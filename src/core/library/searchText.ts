import { siteOf } from '@/core/links/duplicateKey';
import { fold } from '@/core/text/fold';

const ESCAPED_BYTES = /(?:%[0-9a-f]{2})+/gi;

/** What search looks in: one folded field a line, so that no phrase matches across two. A tag follows its `#`. */
export function searchText(url: string, title: string, description: string, tags: string[]): string {
  const site = siteOf(url);
  const fields = [title, url, description, ...tags.map((tag) => `#${tag}`)];
  if (url.includes('%')) fields.push(decodeEscapes(url));
  if (!url.includes(site)) fields.push(site);
  return fold([...new Set(fields)].map((field) => field.replace(/\s{2,}|[^\S ]/g, ' ')).join('\n'));
}

/** One token a line: each character with the next. A field's last stands alone, which keeps a phrase within it. */
export const letterPairs = (text: string): string => text.replace(/.(?=(.))/gu, '$&$1\n');

export const letters = (text: string): string => [...new Set(text)].join('\n');

export const decodeEscapes = (url: string): string => url.replace(ESCAPED_BYTES, unescaped);

function unescaped(bytes: string): string {
  try {
    return decodeURIComponent(bytes);
  } catch {
    return bytes;
  }
}
