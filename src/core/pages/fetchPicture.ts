import { toBase64 } from '@exodus/bytes/base64.js';
import type { Clock } from '@/core/ports';
import { fetchPage, type FetchedPage, type PagePorts, type PageRequestOptions } from './fetchPage';
import { pictureType } from './pictureType';

const ACCEPT = 'image/webp,image/png,image/jpeg,image/*;q=0.8';
const WITHIN_MS = 45_000;
/** Hermes has no native way to base64, so taps get a turn between parts. A multiple of three, so that they join. */
const ENCODED_AT_ONCE = 30_000;

/** Null if the file is no picture. */
export async function toDataUri(clock: Clock, file: Pick<FetchedPage, 'body' | 'contentType'>): Promise<string | null> {
  const type = pictureType(file);
  if (!type) return null;
  const body = file.body as Uint8Array<ArrayBuffer>;
  let data = `data:${type};base64,`;
  for (let at = 0; at < body.length; at += ENCODED_AT_ONCE) {
    if (at > 0) await new Promise<void>((resume) => clock.after(0, resume));
    data += toBase64(body.subarray(at, at + ENCODED_AT_ONCE));
  }
  return data;
}

/** Null if the address has no picture, or one that is too large. */
export async function fetchPicture(
  ports: PagePorts,
  url: string,
  options: Pick<PageRequestOptions, 'maxBytes' | 'signal'>,
): Promise<{ dataUri: string } | 'unreachable' | null> {
  const result = await fetchPage(ports, url, { ...options, withinMs: WITHIN_MS, accept: ACCEPT });
  if (!result.ok) return result.problem === 'status' && result.status < 500 ? null : 'unreachable';
  const dataUri = !result.page.truncated && (await toDataUri(ports.clock, result.page));
  return dataUri ? { dataUri } : null;
}
