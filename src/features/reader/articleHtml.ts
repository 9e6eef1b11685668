import { decodeHTML } from 'entities/decode';
import { escapeUTF8 as escape } from 'entities/escape';
import { collapseSpaces, type Article } from '@/core';

// Sanitised text has no stray angle bracket or unquoted attribute, so these patterns meet only real tags.
const OPENING_HEADING = /^((?:\s|<(?:div|section|article)\b[^>]*>)*)<h([12])\b[^>]*>([^<]*)<\/h\2>/;
const ABSENT_PICTURE = /<img\b(?![^>]* src=")([^>]*)>/g;

function withoutRepeatedTitle(html: string, title: string): string {
  return html.replace(OPENING_HEADING, (whole, wrappers: string, _level, text: string) =>
    title.startsWith(collapseSpaces(decodeHTML(text))) ? wrappers : whole,
  );
}

/** A picture that is not on the phone leaves its description. What scrolls sideways can take the keyboard's focus. */
function accessible(html: string): string {
  return html
    .replace(ABSENT_PICTURE, (_, attributes: string) => {
      const description = / alt="([^"]+)"/.exec(attributes)?.[1];
      return description ? `<span class="absent-picture">${description}</span>` : '';
    })
    .replace(/<img\b(?![^>]* alt=")/g, '<img alt=""')
    .replace(/<(pre|table)\b/g, '<$1 tabindex="0"');
}

export function articleHtml(article: Article, heading: { site: string; title: string; details: string }): string {
  const { site, title, details } = heading;
  const language = article.language ? ` lang="${escape(article.language)}"` : '';
  return `<article dir="${article.direction}"${language}>
<header><p>${escape(site)}</p><h1>${escape(title)}</h1><p><bdi>${escape(details)}</bdi></p></header>
${accessible(withoutRepeatedTitle(article.html, title))}
</article>`;
}
