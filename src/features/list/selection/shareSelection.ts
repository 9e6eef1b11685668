import { t } from '@lingui/core/macro';
import type { Library, Selection } from '@/core';
import { shareText } from '@/device/otherApps/shareOut';
import { showToast } from '@/ui';

// Android fails to hand over more than about a megabyte, counted in UTF-16.
const MAX_LINKS = 500;
const MAX_CHARACTERS = 100_000;

export async function shareSelection({ bookmarks }: Library, selection: Selection): Promise<void> {
  try {
    const ids = await bookmarks.ids(selection);
    const links = ids.length > MAX_LINKS ? null : await bookmarks.getMany(ids);
    const text = links?.map(({ title, url }) => (title && title !== url ? `${title}\n${url}` : url)).join('\n\n');
    if (text === undefined || text.length > MAX_CHARACTERS)
      showToast(t`That is too much to share as text. Use Export instead.`);
    else await shareText(text);
  } catch {
    showToast(t`Couldn't open the share sheet`);
  }
}
