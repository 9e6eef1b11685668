import { decodePage } from './decodePage';
import { fetchPage, isHtml, type PagePorts } from './fetchPage';
import { MAX_TEXT_BYTES, shortenToBytes } from '@/core/text/text';

// Most pages name themselves at once; a few, such as video sites, only after hundreds of kilobytes of script.
const ATTEMPT_BYTES = [64 * 1024, 1024 * 1024];
const WITHIN_MS = 10_000;

/** The title of the page at a link, short enough to store, or null when there is none to be had. */
export async function fetchTitle(ports: PagePorts, url: string, signal?: AbortSignal): Promise<string | null> {
  for (const maxBytes of ATTEMPT_BYTES) {
    const result = await fetchPage(ports, url, { maxBytes, withinMs: WITHIN_MS, signal });
    if (!result.ok || !isHtml(result.page)) return null;

    const { readTitle } = await import('./readTitle');
    const title = shortenToBytes(readTitle(await decodePage(result.page)), MAX_TEXT_BYTES);
    if (title) return title;
    if (!result.page.truncated) break;
  }
  return null;
}
