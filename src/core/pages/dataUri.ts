import { toBase64 } from '@exodus/bytes/base64.js';
import type { Clock } from '@/core/ports';
import type { FetchedPage } from './fetchPage';

type FetchedFile = Pick<FetchedPage, 'body' | 'contentType'>;

/** How the formats that every web view draws begin, as Latin-1 text. */
const SIGNATURES: [type: string, start: RegExp][] = [
  ['image/png', /^\x89PNG/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/gif', /^GIF8/],
  ['image/webp', /^RIFF.{4}WEBP/s],
  ['image/avif', /^.{4}ftypavi[fs]/s],
  ['image/svg+xml', /^(?:\xef\xbb\xbf)?\s*(?:<\?xml[^>]*>\s*|<!(?:--|DOCTYPE svg)[^>]*>\s*)*<svg\b/i],
];

/** A picture's media type, or null if it is none. Its bytes come first, since many servers call every file a stream. */
function pictureType({ body, contentType }: FetchedFile): string | null {
  const start = String.fromCharCode(...body.subarray(0, 512));
  const known = SIGNATURES.find(([, signature]) => signature.test(start));
  return known?.[0] ?? /^image\/[\w.+-]+/i.exec(contentType)?.[0].toLowerCase() ?? null;
}

/** Hermes has no native way to base64, so taps get a turn between parts. A multiple of three, so that they join. */
const ENCODED_AT_ONCE = 30_000;

/** Null if the file is no picture. */
export async function toDataUri(clock: Clock, file: FetchedFile): Promise<string | null> {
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
