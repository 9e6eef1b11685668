import { isWebLink } from '@/core/links/webAddress';
import { oneLine } from '@/core/text/text';
import type { HighlightedArticle } from './api';

// CommonMark's marks, and those that GitHub and Obsidian add: tables, strike-through, formulas, tags and comments.
const INLINE_MARK = /[\\`*_[\]<>&#|~$^]|[=%](?=[=%])/g;
const BLOCK_MARK = /^(?:[-+=:]|\d+[.)])/;

const escapeInline = (text: string): string => text.replace(INLINE_MARK, '\\$&');

/** Indented text would turn into code, so its spaces become ones that don't count. */
const escapeLine = (line: string): string =>
  escapeInline(line.trimEnd())
    .replace(BLOCK_MARK, (mark) => `${mark.slice(0, -1)}\\${mark.slice(-1)}`)
    .replace(/^[ \t]+/, (indent) => '\u00a0'.repeat(indent.length));

/** Two spaces at its end keep a line break. */
function block(text: string, margin: string): string {
  const lines = text.split(/\r\n?|\n/).map(escapeLine);
  return lines.map((line, index) => (line ? margin + line + (lines[index + 1] ? '  ' : '') : margin.trim())).join('\n');
}

function heading({ title, url }: HighlightedArticle): string {
  const text = escapeInline(oneLine(title));
  if (!isWebLink(url)) return `## ${text}`;
  return `## [${text}](<${url.replace(/[\s<>\\]/g, encodeURIComponent).replace(/&(?=#?\w+;)/g, '\\&')}>)`;
}

/** A heading for each article, a quotation for each highlight, and its note below that. */
export const highlightsAsMarkdown = (articles: readonly HighlightedArticle[]): string =>
  articles
    .flatMap((article) => [
      heading(article),
      ...article.highlights.flatMap(({ text, note }) => [block(text, '> '), ...(note ? [block(note, '')] : [])]),
    ])
    .join('\n\n') + '\n';
