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
export function pictureType({ body, contentType }: { body: Uint8Array; contentType: string }): string | null {
  const start = String.fromCharCode(...body.subarray(0, 512));
  const known = SIGNATURES.find(([, signature]) => signature.test(start));
  return known?.[0] ?? /^image\/[\w.+-]+/i.exec(contentType)?.[0].toLowerCase() ?? null;
}
