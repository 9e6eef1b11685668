import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { escapeUTF8 as escape } from 'entities/escape';
import { collapseSpaces, type Article } from '@/core';

// Sanitised text has no stray angle bracket or unquoted attribute, so these patterns meet only real tags.
const OPENING_HEADING = /^((?:\s|<(?:div|section|article)\b[^>]*>)*)<h([12])\b[^>]*>([^<]*)<\/h\2>/;
const PICTURE = /<img\b([^>]*)>/g;
const SCROLLER = /<(?:pre|table)\b|<math(?=[^>]* display="block")/g;
/** A page's title may go on with a subtitle or the site's name. */
const END_OF_HEADLINE = /^(?:$| ?[:：|｜_]| [-–—·•»/] )/;

function withoutRepeatedTitle(html: string, title: string): string {
  return html.replace(OPENING_HEADING, (whole, wrappers: string, _level, text: string) => {
    const heading = collapseSpaces(decodeHTML(text));
    return title.startsWith(heading) && END_OF_HEADLINE.test(title.slice(heading.length)) ? wrappers : whole;
  });
}

/** What scrolls sideways can take the keyboard's focus. */
const focusable = (html: string): string => html.replace(SCROLLER, '$& tabindex="0"');

/** A picture that is not on the phone leaves its description. */
function withPictures(html: string, pictures: Article['pictures']): string {
  return html.replace(PICTURE, (_, attributes: string) => {
    const value = (name: string): string => new RegExp(` ${name}="([^"]*)"`).exec(attributes)?.[1] ?? '';
    const [description, source] = [value('alt'), value('src') || pictures[decodeHTMLAttribute(value('data-src'))]];
    if (source) return `<img alt="${description}" src="${source}">`;
    return description && `<span class="absent-picture">${description}</span>`;
  });
}

export function articleHtml(article: Article, heading: { site: string; title: string; details: string }): string {
  const { site, title, details } = heading;
  const language = article.language ? ` lang="${escape(article.language)}"` : '';
  return `<article dir="${article.direction}"${language}>
<header><p>${escape(site)}</p><h1>${escape(title)}</h1><p><bdi>${escape(details)}</bdi></p></header>
${withPictures(focusable(withoutRepeatedTitle(article.html, title)), article.pictures)}
</article>`;
}
