import { type BookmarkId, type PageImages, type Workspace } from '@/core';

export interface PageLookup {
  title: Promise<string | null>;
  images: Promise<PageImages>;
}

export function lookUpPage({ fetchPreview, images }: Workspace, url: string, signal?: AbortSignal): PageLookup {
  const preview = fetchPreview(url, signal).catch(() => null);
  return {
    title: preview.then((found) => found?.title || null),
    images: preview.then((found) => (found ? images.fromPage(url, found, signal) : [])),
  };
}

/**
 * Save never waits for a page. Its title replaces only the guess, and with none is left out. One that fails to come or
 * to be stored leaves the guess, or the URL, as the title.
 */
export async function completeLater(
  { library, images }: Workspace,
  id: BookmarkId,
  lookup: PageLookup | null,
  guess?: string,
): Promise<void> {
  if (!lookup) return;
  const title = guess !== undefined && (await lookup.title);
  if (title) await library.edit.supplyTitle(id, title, guess).catch(() => undefined);
  await images.keep(id, await lookup.images);
}
