import { toBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';
import { decodePage } from '@/core/pages/decodePage';
import { fetchPage, isHtml, type PagePorts } from '@/core/pages/fetchPage';
import type { CopyProblem, PageSnapshot } from './api';
import type { Pictures } from './copies';

export const MAX_PAGE_BYTES = 5e6;
const MAX_PICTURE_BYTES = 2e6;
const MAX_PICTURES = 60;
/** An article goes to the web view as one string, pictures and all. */
const MAX_PICTURE_CHARACTERS = 10e6;
const PICTURES_AT_ONCE = 4;
const WITHIN_MS = 45_000;
const PICTURE_TYPE = /^image\/[\w.+-]+/i;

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
  const result = await fetchPage(ports, url, { maxBytes: MAX_PAGE_BYTES, withinMs: WITHIN_MS, signal });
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
  const pictures: Pictures = new Map();
  let room = MAX_PICTURE_CHARACTERS;
  await pLimit(PICTURES_AT_ONCE).map(urls.slice(0, MAX_PICTURES), async (url) => {
    if (room <= 0) return;
    const data = stored.get(url) ?? (await fetchPicture(ports, url, signal));
    if (data === null) return;
    room -= data.length;
    if (room >= 0) pictures.set(url, data);
  });
  return pictures;
}

async function fetchPicture(ports: PagePorts, url: string, signal: AbortSignal): Promise<string | null> {
  const accept = 'image/webp,image/png,image/jpeg,image/*;q=0.8';
  const result = await fetchPage(ports, url, { maxBytes: MAX_PICTURE_BYTES, withinMs: WITHIN_MS, accept, signal });
  if (!result.ok || result.page.truncated) return null;
  const type = PICTURE_TYPE.exec(result.page.contentType)?.[0].toLowerCase();
  return type ? `data:${type};base64,${toBase64(result.page.body as Uint8Array<ArrayBuffer>)}` : null;
}
