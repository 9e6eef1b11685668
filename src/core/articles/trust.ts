import type { Bookmark } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { readServerFolder } from '@/core/mirror';
import { listShares } from '@/core/nextcloud/sharing';
import { areWithin } from '@/core/support/time';
import type { CopyProblem } from './api';
import type { Context } from './context';
import { isSamePage } from './links';

// Whoever may write to one of the user's folders can put any link in it, with any tag, and the server calls that
// bookmark the user's own. Fetching it unasked would let them have this phone call any address.

/** One answer serves a run of downloads, and is gone before the first retry. */
const FRESH_MS = 50_000;

const foldersAround = (db: Reader, id: number): Promise<number[]> =>
  readList(
    db,
    'id',
    `(WITH RECURSIVE around (id) AS (
       SELECT value FROM bookmarks b, json_each(b.folders) WHERE b.id = ?
       UNION SELECT parent_id FROM folders JOIN around USING (id)
     ) SELECT id FROM around)`,
    [id],
  );

type Doubt = Extract<CopyProblem, 'sharedFolder' | 'sharingUnknown'> | null;

/** Gives the reason not to fetch a link unasked, if there is one. */
export function createTrust({ db, server, clock }: Context): (link: Pick<Bookmark, 'id' | 'url'>) => Promise<Doubt> {
  const answers = new Map<number, { asked: number; doubt: Promise<Doubt> }>();

  function doubtAbout(remoteId: number): Promise<Doubt> | null {
    if (!server) return null;
    const known = answers.get(remoteId);
    if (known && areWithin(FRESH_MS, known.asked, clock.now())) return known.doubt;
    const doubt = listShares(server, remoteId).then(
      (shares): Doubt => {
        if (typeof shares === 'string') return 'sharingUnknown';
        return shares.some(({ canWrite }) => canWrite) ? 'sharedFolder' : null;
      },
      (): Doubt => 'sharingUnknown',
    );
    answers.set(remoteId, { asked: clock.now(), doubt });
    return doubt;
  }

  return async ({ id, url }) => {
    const [chosen] = await db.read((reader) =>
      readList<string>(reader, 'url', 'chosen_links WHERE bookmark_id = ?', [id]),
    );
    if (chosen !== undefined && isSamePage(chosen, url)) return null;
    const folders = await db.read(async (reader) => {
      const found = [];
      for (const folderId of await foldersAround(reader, id)) found.push(await readServerFolder(reader, folderId));
      return found;
    });
    if (folders.some((folder) => folder && folder.access !== 'own')) return 'sharedFolder';
    for (const folder of folders) {
      const doubt = typeof folder?.remoteId === 'number' ? await doubtAbout(folder.remoteId) : null;
      if (doubt) return doubt;
    }
    return null;
  };
}
