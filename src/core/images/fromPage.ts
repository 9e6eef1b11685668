import { siteOf } from '@/core/links/duplicateKey';
import { fetchPicture } from '@/core/pages/fetchPicture';
import type { ImageKind, PageImages } from './api';
import { MAX_BYTES, SHAPES, type Context } from './context';
import { readImages, subjectOf } from './store';

/** What is stored is given back without a request, and an address that led nowhere is not tried again. */
export async function fromPage(
  context: Context,
  url: string,
  addresses: Record<ImageKind, string>,
  signal: AbortSignal,
): Promise<PageImages> {
  async function find(kind: ImageKind): Promise<PageImages> {
    const [subject, address] = [subjectOf({ kind, url, site: siteOf(url) }), addresses[kind]];
    if (!address) return [];
    const [stored] = await context.db.read((reader) => readImages(reader, [subject]));
    if (stored?.dataUri) return [{ kind, subject, address, dataUri: stored.dataUri }];
    if (stored?.address === address) return [];

    const original = await fetchPicture(context, address, { maxBytes: MAX_BYTES[kind], signal });
    if (original === 'unreachable') return [];
    const dataUri = original && (await context.shrink({ ...SHAPES[kind], dataUri: original.dataUri }));
    return [{ kind, subject, address, dataUri }];
  }
  return (await Promise.all((['picture', 'icon'] as const).map((kind) => find(kind).catch(() => [])))).flat();
}
