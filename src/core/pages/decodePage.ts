import type { FetchedPage } from './fetchPage';

/** HTML bytes as text, in the charset that the BOM, the header or a meta tag names, and otherwise in UTF-8. */
export async function decodePage({ body, contentType }: Pick<FetchedPage, 'body' | 'contentType'>): Promise<string> {
  // Loaded on first use, to keep the decoders out of start-up.
  const { default: sniffEncoding } = await import('html-encoding-sniffer');
  const { legacyHookDecode } = await import('@exodus/bytes/encoding.js');
  const transportLayerEncodingLabel = /charset\s*=\s*["']?([\w:.-]+)/i.exec(contentType)?.[1];
  return legacyHookDecode(body, sniffEncoding(body, { transportLayerEncodingLabel, defaultEncoding: 'UTF-8' }));
}
