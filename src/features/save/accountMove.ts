import type { Draft, SharedLink } from '@/core';
import type { Opening } from './opening';
import { carryOver } from './stored';
import type { Entered } from './unfinished';

/** What the user had entered for a new bookmark before choosing another account for it. */
export interface Brought {
  draft: Draft;
  titleTyped: boolean;
  urlTyped: boolean;
  alsoSave: readonly SharedLink[];
}

/** Folders stay behind, since their ids mean something else in each account. */
export function arrive(opening: Opening, { draft, titleTyped, urlTyped, alsoSave }: Brought): Entered {
  if (opening.stored) {
    return { entered: carryOver(opening.stored, draft, { title: titleTyped, folders: false }), alsoSave };
  }
  const title = titleTyped || urlTyped ? draft.title : opening.draft.title;
  return { entered: { ...draft, title, folderIds: opening.draft.folderIds }, alsoSave };
}
