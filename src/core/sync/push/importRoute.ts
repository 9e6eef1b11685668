import { refreshBookmarks } from '@/core/library/projection';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import { importFile, WriteRefused } from '@/core/nextcloud/writes';
import { chunks } from '@/core/support/chunks';
import { writeBrowserHtml } from '@/core/transfer/browserHtmlWriter';
import type { PushContext } from './attempt';
import type { QueuedLink } from './importPlan';
import { sendableTags, sendableText } from './merge';
import { placesFor } from './places';
import { claim, fail, remove, unchanged } from './queue';
import { recordAlive } from './record';
import { failureOf } from './sendOp';

const LINKS_PER_FILE = 250;
const ROWS_PER_TRANSACTION = 100;
/** The server replaces a later date with the time of the import. */
const LATEST_DATE = 2 ** 31 - 2;

/** Links that all go to the same folders. The file is flat, and is imported into each of them. */
export interface Upload {
  folders: number[];
  links: QueuedLink[];
}

/** The route takes only the user's own folders. Links bound for any other, or for one that is gone, are left over. */
export async function packUploads(
  context: PushContext,
  links: readonly QueuedLink[],
): Promise<{ uploads: Upload[]; leftOver: QueuedLink[] }> {
  const groups = new Map<string, QueuedLink[]>();
  for (const link of links) {
    const key = link.op.content.folderIds.join();
    (groups.get(key) ?? groups.set(key, []).get(key)!).push(link);
  }
  const uploads: Upload[] = [];
  const leftOver: QueuedLink[] = [];
  for (const group of groups.values()) {
    const places = await placesFor(context, group[0]!.op.content.folderIds);
    const folders = [...new Set(places.map(({ remoteId }) => remoteId))];
    if (places.some(({ owner, insteadOf }) => owner !== context.userId || insteadOf !== null)) leftOver.push(...group);
    else uploads.push(...chunks(group, LINKS_PER_FILE).map((part) => ({ folders, links: part })));
  }
  return { uploads, leftOver };
}

function asUploaded({ op, createdAt }: QueuedLink) {
  return {
    url: op.content.url,
    title: sendableText(op.content.title, false),
    description: sendableText(op.content.description, false),
    tags: sendableTags(op.content.tags),
    // With its id, this identifies the bookmark, and the reply doesn't give it: so it is never left to the server.
    addedAt: Math.min(Math.max(Math.floor(op.addedAt ?? createdAt / 1000), 1), LATEST_DATE),
  };
}

/** Resolves to how many links arrived. Rejects as `sendOp` does. */
export async function sendUpload({ db, server, clock, userId }: PushContext, upload: Upload): Promise<number> {
  const links = await db.write((tx) => claim(tx, upload.links));
  if (links.length === 0) return 0;
  const { folders } = upload;
  const entries = links.map(asUploaded);
  const html = writeBrowserHtml(entries);
  try {
    const replies = [];
    for (const folder of folders) replies.push(await importFile(server, folder, html));
    const { idsByUrl, serverTime } = replies[0]!;
    const modified = serverTime ?? Math.floor(clock.now() / 1000);
    const results = entries.map(({ addedAt: added, ...entry }, index) => {
      const id = idsByUrl.get(entry.url);
      if (id === undefined) throw new WriteRefused(200, '');
      const remote: RemoteBookmark = { ...entry, id, owner: userId, folders, added, modified, broken: false, html: '' };
      return { link: links[index]!, id: links[index]!.target, remote };
    });
    for (const part of chunks(results, ROWS_PER_TRANSACTION)) {
      await db.write(async (tx) => {
        await remove(
          tx,
          part.map(({ link }) => link),
        );
        await recordAlive(tx, part);
      });
    }
    return links.length;
  } catch (error) {
    const failure = failureOf(error, true);
    if (!failure) throw error;
    await db.write((tx) => fail(tx, links, { ...failure, hopeless: false }, clock.now()));
    return 0;
  }
}

/** For links that a pull has shown to be on the server already. Resolves to how many ops that ended. */
export async function acknowledge({ db }: PushContext, links: readonly QueuedLink[]): Promise<number> {
  let count = 0;
  for (const part of chunks(links, ROWS_PER_TRANSACTION)) {
    count += await db.write(async (tx) => {
      const done = await unchanged(tx, part);
      await remove(tx, done);
      await refreshBookmarks(
        tx,
        done.map(({ target }) => target),
      );
      return done.length;
    });
  }
  return count;
}
