import { escapeUTF8 } from 'entities/escape';
import { MAX_REFRESHES } from '@/core/pages/fetchPage';
import type { CopyProblem, PageSnapshot } from './api';
import type { Context } from './context';
import { fetchSnapshot, MAX_PAGE_BYTES } from './fetching';
import type { Extracted } from './jobs';

const MAX_PAGES = 10;

export type FoundArticle = Extracted & { url: string };

/** One page's article. A page that is fetched may send on to another; one that the web view shows has arrived. */
async function extractPage(
  context: Context,
  from: PageSnapshot | string,
  later?: { first: string; number: number },
): Promise<FoundArticle | CopyProblem> {
  for (let refreshes = 0; refreshes <= MAX_REFRESHES; refreshes++) {
    const followRefresh: boolean = typeof from === 'string' || !!from.unrendered;
    const page: PageSnapshot | CopyProblem =
      typeof from === 'string' ? await fetchSnapshot(context, from, context.signal) : from;
    if (typeof page === 'string') return page;
    if (page.html.length > MAX_PAGE_BYTES) return 'tooLarge';
    const result = await context.run('extract', { page, first: page.url, number: 1, ...later, followRefresh });
    if (!result) return 'tooSlow';
    if ('problem' in result) return result.problem;
    if ('article' in result) return { ...result.article, url: page.url };
    from = result.refresh;
  }
  return 'errorPage';
}

/** An article with its later pages. Where one cannot be had, the text ends in a link to it. */
export async function extractArticle(
  context: Context,
  from: PageSnapshot | string,
): Promise<FoundArticle | CopyProblem> {
  const first = await extractPage(context, from);
  if (typeof first === 'string') return first;

  const fingerprints = [first.fingerprint];
  let { html, nextPage } = first;
  while (nextPage && fingerprints.length < MAX_PAGES) {
    const page = await extractPage(context, nextPage, { first: first.url, number: fingerprints.length + 1 });
    if (typeof page === 'string' || page.doubtful || fingerprints.includes(page.fingerprint)) break;
    if (html.length + page.html.length > MAX_PAGE_BYTES) break;
    fingerprints.push(page.fingerprint);
    html += `<hr>${page.html}`;
    nextPage = page.nextPage;
  }
  const link = escapeUTF8(nextPage);
  return { ...first, html: link ? `${html}<p><a href="${link}">→ ${link}</a></p>` : html };
}
