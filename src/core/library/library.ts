import type { Clock } from '@/core/ports';
import type { Database } from '@/core/db/database';
import type { Library } from './api';
import { createEdits } from './edits';
import { createNotices } from './notices';
import { createPendingChanges } from './pending';
import { keepCompact } from './projection/reclaim';
import { keepCaughtUp } from './projection/stale';
import { bookmarkQueries } from './queries/bookmarks';
import { folderQueries } from './queries/folders';
import { siteQueries } from './queries/sites';
import { tagQueries } from './queries/tags';
import { trashQueries } from './queries/trash';
import { createShortcuts } from './shortcuts';

export function createLibrary(db: Database, clock: Clock): Library {
  const caughtUp = keepCaughtUp(db);
  keepCompact(db);
  return {
    bookmarks: bookmarkQueries(db),
    tags: tagQueries(db),
    sites: siteQueries(db),
    folders: folderQueries(db),
    trash: trashQueries(db),
    edit: createEdits(db, clock, caughtUp),
    pending: createPendingChanges(db),
    notices: createNotices(db),
    shortcuts: createShortcuts(db),
    subscribe: db.subscribe,
    caughtUp,
  };
}
