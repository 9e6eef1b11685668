import { toBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';
import { decodePage } from '@/core/pages/decodePage';
import { fetchPage, isHtml, type PagePorts } from '@/core/pages/fetchPage';
import { pictureType } from '@/core/pages/pictureType';
import type { CopyProblem, PageSnapshot } from './api';
import type { Pictures } from './copies';

export const MAX_PAGE_BYTES = 5e6;
const MAX_PICTURE_BYTES = 2e6;
const MAX_PICTURES = 60;
/** An article goes to the web view as one string, pictures and all. */
const MAX_PICTURE_CHARACTERS = 10e6;
const PICTURES_AT_ONCE = 4;
const WITHIN_MS = 45_000;
/** Hermes has no native way from bytes to base64, so taps get a turn between parts. A multiple of three, so that the parts join. */
const ENCODED_AT_ONCE = 30_000;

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
  const fetched: Pictures = new Map();
  let room = [...stored.values()].reduce((left, data) => left - data.length, MAX_PICTURE_CHARACTERS);
  await pLimit(PICTURES_AT_ONCE).map(urls.slice(0, MAX_PICTURES), async (url) => {
    const data = room > 0 && !stored.has(url) && (await fetchPicture(ports, url, signal));
    if (!data) return;
    room -= data.length;
    if (room >= 0) fetched.set(url, data);
  });
  return fetched;
}

async function fetchPicture(ports: PagePorts, url: string, signal: AbortSignal): Promise<string | null> {
  const accept = 'image/webp,image/png,image/jpeg,image/*;q=0.8';
  const result = await fetchPage(ports, url, { maxBytes: MAX_PICTURE_BYTES, withinMs: WITHIN_MS, accept, signal });
  if (!result.ok || result.page.truncated) return null;
  const type = pictureType(result.page);
  if (!type) return null;

  const body = result.page.body as Uint8Array<ArrayBuffer>;
  let data = `data:${type};base64,`;
  for (let at = 0; at < body.length; at += ENCODED_AT_ONCE) {
    if (at > 0) await new Promise<void>((resume) => ports.clock.after(0, resume));
    data += toBase64(body.subarray(at, at + ENCODED_AT_ONCE));
  }
  return data;
}
