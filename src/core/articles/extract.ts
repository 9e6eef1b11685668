import { Readability } from '@mozilla/readability';
import { Parser } from 'htmlparser2';
import { parseHTML } from 'linkedom';
import { collapseSpaces } from '@/core/text/text';
import { toUrl } from '@/core/links/webAddress';
import type { CopyProblem, PageSnapshot } from './api';
import type { Body } from './copies';
import { textOf, wordsOf } from './text';

export type Extraction = { ok: true; body: Body } | { ok: false; problem: CopyProblem };

/** Readability's time grows with the number of elements, and with their depth. */
const MAX_ELEMENTS = 60_000;
const MAX_DEPTH = 200;
const MIN_WORDS = 15;
/** A password field or an error title counts against a page only when it has less than this to say. */
const NOTICE_WORDS = 150;
const ERROR_TITLE = /\b(?:40[134]|50[023]|not found|access denied|forbidden|just a moment)\b/i;
const NEVER_SHOWN = 'svg, template, iframe, object, video, audio';

export function extractArticle(page: PageSnapshot): Extraction {
  try {
    return extract(page);
  } catch {
    // Readability throws on some broken markup, and one such page must not stop a queue of downloads.
    return { ok: false, problem: 'noArticle' };
  }
}

function extract({ url, html }: PageSnapshot): Extraction {
  if (isTooComplex(html)) return { ok: false, problem: 'tooLarge' };
  const document = parseDocument(html);
  // Readability resolves links against these, and linkedom has no address of its own.
  const base = document.querySelector('base[href]')?.getAttribute('href') ?? '';
  Object.defineProperties(document, {
    documentURI: { value: url },
    baseURI: { value: toUrl(base, url)?.href ?? url },
  });
  const asksForPassword = document.querySelector('input[type=password]') !== null;
  const pageTitle = collapseSpaces(document.title);

  const article = new Readability(document, { serializer: (node) => node as Element }).parse();
  article?.content?.querySelectorAll(NEVER_SHOWN).forEach((element) => element.remove());
  const content = article?.content?.innerHTML ?? '';

  const words = wordsOf(textOf(content)).length;
  if (words < NOTICE_WORDS && asksForPassword) return { ok: false, problem: 'loginWall' };
  if (words < NOTICE_WORDS && ERROR_TITLE.test(pageTitle)) return { ok: false, problem: 'errorPage' };
  if (!article || words < MIN_WORDS) return { ok: false, problem: 'noArticle' };
  return {
    ok: true,
    body: {
      url,
      title: wholeTitle(collapseSpaces(article.title ?? ''), pageTitle),
      byline: collapseSpaces(article.byline ?? ''),
      language: article.lang ?? '',
      html: content,
    },
  };
}

/** Readability takes what stands before a colon for the site's name, even when that name follows a dash. */
function wholeTitle(found: string, pageTitle: string): string {
  return pageTitle.endsWith(`: ${found}`) && / [–—] /.test(found) ? pageTitle : found;
}

/** HTML lets a page leave out `html`, `head` and `body`. Browsers supply them; linkedom does not. */
function parseDocument(html: string): Document {
  const { document } = parseHTML(html);
  if (document.querySelector('html > body')?.firstElementChild) return document;
  const content = html.replace(/<!doctype[^<>]*>|<\/?(?:html|head|body)(?:\s[^<>]*)?>/gi, '');
  const whole = parseHTML(`<html><head></head><body>${content}</body></html>`).document;
  whole.querySelectorAll('title').forEach((title) => whole.head.append(title));
  return whole;
}

/** Asked before a tree is built, which takes minutes for a page of nothing but nesting. */
function isTooComplex(html: string): boolean {
  let depth = 0;
  let elements = 0;
  const isOver = (): boolean => depth > MAX_DEPTH || elements > MAX_ELEMENTS;
  const parser = new Parser({
    onopentagname() {
      depth++;
      elements++;
      if (isOver()) parser.pause();
    },
    onclosetag: () => void (isOver() || depth--),
  });
  parser.write(html);
  return isOver();
}
