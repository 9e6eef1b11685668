import pLimit from 'p-limit';
import { draftLink, type BookmarkContent, type BookmarkId, type SharedLink, type Workspace } from '@/core';

/** Save never waits for a page. A title that fails to come or to be stored leaves the guess, or the URL, as the title. */
export async function supplyTitleLater(
  { library }: Workspace,
  id: BookmarkId,
  fetching: Promise<string | null>,
  guess?: string,
): Promise<void> {
  await fetching
    .then((title) => (title ? library.edit.supplyTitle(id, title, guess) : undefined))
    .catch(() => undefined);
}

/** Saves further links of a share with the form's tags and folders, and then fetches missing titles one by one. */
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
    if (!title) void inTurn(() => supplyTitleLater(workspace, id, workspace.fetchTitle(link.value)));
  }
}
