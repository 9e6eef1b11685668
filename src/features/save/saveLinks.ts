import pLimit from 'p-limit';
import {
  draftLink,
  type BookmarkContent,
  type BookmarkId,
  type PageImages,
  type SharedLink,
  type Workspace,
} from '@/core';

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

/** Saves further links of a share with the form's tags and folders, and then fetches their pictures and missing titles one by one. */
export async function saveOtherLinks(
  workspace: Workspace,
  links: readonly SharedLink[],
  { tags, folderIds, keepTracking }: Pick<BookmarkContent, 'tags' | 'folderIds'> & { keepTracking: boolean },
): Promise<void> {
  const inTurn = pLimit(1);
  for (const { url, title } of links) {
    const link = draftLink({ url, keepTracking });
    if (!link.ok) continue;
    const content = { url: link.value, title, description: '', tags, folderIds };
    const id = await workspace.library.edit.add(content, { titleTyped: false });
    void inTurn(() => completeLater(workspace, id, lookUpPage(workspace, link.value), title ? undefined : ''));
  }
}
