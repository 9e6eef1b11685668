import { escapeUTF8 as escape } from 'entities/escape';
import type { Article } from '../../core';

/** Sanitised text has no stray `<`, so these patterns meet only real tags. */
function accessible(html: string): string {
  return html.replace(/<(pre|table)\b/g, '<$1 tabindex="0"').replace(/<img\b(?![^>]* alt=")/g, '<img alt=""');
}

export function articleHtml(article: Article, heading: { site: string; title: string; details: string }): string {
  const language = article.language ? ` lang="${escape(article.language)}"` : '';
  return `<article dir="${article.direction}"${language}>
<header><p>${escape(heading.site)}</p><h1>${escape(heading.title)}</h1><p><bdi>${escape(heading.details)}</bdi></p></header>
${accessible(article.html)}
</article>`;
}
