import { t } from '@lingui/core/macro';
import type { BookmarkContent, Library } from '@/core';
import { confirm } from '@/ui';

/** For a title that was typed for a new link, which turns out to be saved. Asks if the bookmark is somebody else's. */
export async function mayReplaceTitle({ folders }: Library, known: BookmarkContent, typed: string): Promise<boolean> {
  const { title, url, folderIds } = known;
  if (['', url, typed].includes(title)) return true;
  const owner = (await folders.tree()).find((folder) => folder.owner && folderIds.includes(folder.id))?.owner;
  if (!owner) return true;
  return confirm({
    title: t`Replace the title?`,
    message: t`This link is already in a folder that ${owner} shares, as “${title}”. Your title would replace that for everyone.`,
    confirmLabel: t`Replace`,
    cancelLabel: t`Keep their title`,
  });
}
