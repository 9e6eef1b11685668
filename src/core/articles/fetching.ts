import pLimit from 'p-limit';
import { decodePage } from '@/core/pages/decodePage';
import { fetchPage, isHtml, type PagePorts } from '@/core/pages/fetchPage';
import { fetchPicture } from '@/core/pages/fetchPicture';
import type { CopyProblem, PageSnapshot } from './api';
import type { Pictures } from './copies';

export const MAX_PAGE_BYTES = 5e6;
const MAX_PICTURE_BYTES = 2e6;
const MAX_PICTURES = 60;
/** An article goes to the web view as one string, pictures and all. */
const MAX_PICTURE_CHARACTERS = 10e6;
const PICTURES_AT_ONCE = 4;

function problemOfType(contentType: string): CopyProblem | null {
  if (isHtml({ contentType })) return null;
  if (/^application\/(?:x-)?pdf/i.test(contentType)) return 'pdf';
  return /^(?:video|audio|image)\//i.test(contentType) ? 'media' : 'notAPage';
}

export async function fetchSnapshot(
  ports: PagePorts,
  url: string,
  signal: AbortSignal,
): Promise<PageSnapshot | CopyProblem> {
  const result = await fetchPage(ports, url, { maxBytes: MAX_PAGE_BYTES, signal });
  if (!result.ok) {
    if (result.problem === 'status') return result.status === 401 ? 'loginWall' : 'errorPage';
    if (result.problem === 'notAWebLink') return 'notAPage';
    return result.problem === 'tooManyRedirects' ? 'errorPage' : 'unreachable';
  }
  const { page } = result;
  const problem = problemOfType(page.contentType) ?? (page.truncated ? 'tooLarge' : null);
  return problem ?? { url: page.url, html: await decodePage(page) };
}

/** Fetches those that `stored` lacks. One that fails or is too large is left out: the text matters more. */
export async function fetchPictures(
  ports: PagePorts,
  urls: readonly string[],
  stored: Pictures,
  signal: AbortSignal,
): Promise<Pictures> {
  const fetched: Pictures = new Map();
  let room = [...stored.values()].reduce((left, data) => left - data.length, MAX_PICTURE_CHARACTERS);
  await pLimit(PICTURES_AT_ONCE).map(urls.slice(0, MAX_PICTURES), async (url) => {
    const found =
      room > 0 && !stored.has(url) && (await fetchPicture(ports, url, { maxBytes: MAX_PICTURE_BYTES, signal }));
    if (!found || found === 'unreachable') return;
    room -= found.dataUri.length;
    if (room >= 0) fetched.set(url, found.dataUri);
  });
  return fetched;
}
