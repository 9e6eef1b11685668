import { toUrl } from '@/core/links/webAddress';
import { MAX_TEXT_BYTES, shortenToBytes } from '@/core/text/text';
import { decodePage } from './decodePage';
import { fetchPage, isHtml, MAX_REFRESHES, type PagePorts } from './fetchPage';
import type { PageHead } from './readHead';
import { isStandInTitle } from './standInTitles';

/** The title is short enough to store. The picture and the icon are addresses, not yet fetched. Any may be blank. */
export type PagePreview = Pick<PageHead, 'title' | 'picture' | 'icon'>;

// Most pages name themselves at once; a few, such as video sites, only after hundreds of kilobytes of script.
const ATTEMPT_BYTES = [64 * 1024, 1024 * 1024];
const WITHIN_MS = 10_000;

type Found = PageHead & { url: string };

const pathOf = (url: string): string | undefined => toUrl(url)?.pathname.replace(/\/$/, '');

async function fetchHead(ports: PagePorts, url: string, signal?: AbortSignal): Promise<Found | null> {
  let found: Found | null = null;
  for (const maxBytes of ATTEMPT_BYTES) {
    const result = await fetchPage(ports, url, { maxBytes, withinMs: WITHIN_MS, signal });
    if (!result.ok || !isHtml(result.page)) break;

    const { page } = result;
    const { readHead } = await import('./readHead');
    found = { ...readHead(await decodePage(page), page.url), url: page.url };
    // What was cut short may go on to an article, and its refresh be for browsers without scripts.
    if (!page.truncated || (found.title && !found.refresh)) break;
  }
  return found;
}

/** What the page at a link says about itself, or null when it cannot be had or a robot check stands before it. */
export async function fetchPreview(ports: PagePorts, url: string, signal?: AbortSignal): Promise<PagePreview | null> {
  let head = await fetchHead(ports, url, signal);
  for (let steps = 0; head?.refresh && head.refresh !== head.url; steps++) {
    head = steps < MAX_REFRESHES ? await fetchHead(ports, head.refresh, signal) : null;
  }
  if (!head) return null;
  const title = shortenToBytes(head.title, MAX_TEXT_BYTES);
  const isElsewhere = pathOf(head.url) !== pathOf(url);
  return isStandInTitle(title, { ...head, isElsewhere }) ? null : { title, picture: head.picture, icon: head.icon };
}
