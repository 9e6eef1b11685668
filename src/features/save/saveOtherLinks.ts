import pLimit from 'p-limit';
import { draftLink, type BookmarkContent, type SharedLink, type Workspace } from '@/core';
import { completeLater, lookUpPage } from './pageLookup';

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
