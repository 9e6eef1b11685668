import { applyCreate } from '@/core/library/applyOps';
import { addNotices } from '@/core/library/notices';
import { refreshBookmarks } from '@/core/library/projection';
import { isWebLink, toUrl } from '@/core/links/webAddress';
import { abilities, maybeUnreadable, serverBookmarksAt } from '@/core/mirror';
import { trashedUrls } from '@/core/nextcloud/lookups';
import { importFile, WriteRefused } from '@/core/nextcloud/writes';
import {
  claimOps,
  heldNotices,
  removeOps,
  targetsOf,
  unchangedOps,
  type CreateBookmark,
  type QueuedOp,
} from '@/core/outbox';
import { chunks } from '@/core/support/chunks';
import { byteLength, MAX_TEXT_BYTES } from '@/core/text/text';
import { writeBrowserHtml } from '@/core/transfer/browserHtmlWriter';
import { DAY_SECONDS } from '@/core/support/time';
import { endTask } from '../endTask';
import type { PushContext } from './attempt';
import { sameContent, sendableDate, sendableTags, sendableText } from './merge';
import { placesFor, type Place } from './places';
import { recordAlive } from './record';
import { fail, problemOf } from './sendOp';

type Link = QueuedOp<CreateBookmark> & { target: number };

/** Flat, since the route would duplicate folders. A link is in one file for each of its folders, and done after the last. */
export interface LinkFile {
  folder: number;
  links: (Link & { folders: number[]; filesLeft: number })[];
}

/** By the number of failed attempts: one bad link fails a whole file, and a proxy can find a file too large. */
const LINKS_PER_FILE = [250, 25];
/** Listing the trash can take many megabytes, so fewer links than this are each looked up instead. */
const MIN_LINKS_FOR_FILES = 20;
const LINKS_PER_TASK = 500;
const ROWS_PER_TRANSACTION = 100;

// eslint-disable-next-line no-control-regex -- the server's HTML parser drops these
const UNSAFE_IN_HTML = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]/u;
// URL parsers disagree on these, and the server's spelling is what shows whether a link is known.
const UNSETTLED_IN_URL = /[\^|`]/;

/** Whether the import route would store this op's link exactly as it is. */
function suitsFile(queued: QueuedOp): queued is Link {
  if (queued.op.kind !== 'createBookmark' || queued.attempts >= LINKS_PER_FILE.length) return false;
  const { url, title, description, tags } = queued.op.content;
  return (
    isWebLink(url) &&
    !UNSETTLED_IN_URL.test(url) &&
    toUrl(url)?.href === url &&
    !UNSAFE_IN_HTML.test([title, description, ...tags].join(' ')) &&
    tags.every((tag) => !tag.includes(',')) &&
    queued.op.typed.every((field) => byteLength({ title, description }[field]) <= MAX_TEXT_BYTES)
  );
}

/**
 * The import route overwrites the bookmarks that the server knows, and takes only the user's own folders. Until a pull
 * has shown which links are new, all that suit it wait. `arrived` were on the server in full, as after a lost reply.
 */
export async function planImport(
  context: PushContext,
  ops: QueuedOp[],
  catchUp: () => Promise<boolean>,
): Promise<{ files: LinkFile[]; oneByOne: QueuedOp[]; arrived: number }> {
  const { db, server, userId } = context;
  const links: Link[] = [];
  for (const part of chunks(ops, LINKS_PER_TASK)) await endTask(db).then(() => links.push(...part.filter(suitsFile)));
  if (links.length < MIN_LINKS_FOR_FILES) return { files: [], oneByOne: ops, arrived: 0 };
  const suited = new Set<QueuedOp>(links);
  const plan = { files: [] as LinkFile[], oneByOne: ops.filter((queued) => !suited.has(queued)), arrived: 0 };
  if (!(await catchUp())) return plan;

  const urls = links.map(({ op }) => op.content.url);
  const rows = await db.read((reader) => serverBookmarksAt(reader, urls));
  const inTrash = (await db.read(abilities.get)).trash ? (await trashedUrls(server)).values() : [];
  const unreadable = await db.read((reader) => maybeUnreadable(reader, urls));
  const known = new Set([...rows.map(({ url }) => url), ...inTrash, ...unreadable]);
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  const arrived: Link[] = [];
  const placed = new Map<string, Place[]>();
  const filling = new Map<string, LinkFile>();
  for (const [index, link] of links.entries()) {
    if (index % LINKS_PER_TASK === 0) await endTask(db);
    const { op, target, attempts } = link;
    const row = rowOf.get(target);
    if (row?.state === 'alive' && sameContent(row, applyCreate({ state: 'alive', content: row }, op))) {
      arrived.push(link);
      continue;
    }
    const places = placed.get(`${op.content.folderIds}`) ?? (await placesFor(context, op.content.folderIds));
    placed.set(`${op.content.folderIds}`, places);
    if (known.has(op.content.url) || places.some(({ owner, insteadOf }) => owner !== userId || insteadOf !== null)) {
      plan.oneByOne.push(link);
      continue;
    }
    const folders = [...new Set(places.map(({ remoteId }) => remoteId))];
    const planned = { ...link, folders, filesLeft: folders.length };
    for (const folder of folders) {
      let file = filling.get(`${attempts} ${folder}`);
      if (!file || file.links.length === LINKS_PER_FILE[attempts]) plan.files.push((file = { folder, links: [] }));
      filling.set(`${attempts} ${folder}`, file);
      file.links.push(planned);
    }
  }

  for (const part of chunks(arrived, ROWS_PER_TRANSACTION)) {
    await db.write(async (tx) => {
      const done = await unchangedOps(tx, part);
      for (const link of done) await addNotices(tx, link.target, await heldNotices(tx, [link]));
      await removeOps(tx, done);
      await refreshBookmarks(tx, targetsOf(done));
      plan.arrived += done.length;
    });
  }
  return plan;
}

/** Resolves to how many links arrived. Rejects as `sendOp` does. */
export async function sendFile(context: PushContext, { folder, links: planned }: LinkFile): Promise<number> {
  const { db, server, clock, userId } = context;
  const links = await db.write((tx) => claimOps(tx, planned));
  if (links.length === 0) return 0;
  const entries = links.map(({ op, createdAt }) => ({
    url: op.content.url,
    title: sendableText(op.content.title, false),
    description: sendableText(op.content.description, false),
    tags: sendableTags(op.content.tags),
    // With its id, this identifies the bookmark, and the reply doesn't give it: so it is never left to the server.
    addedAt: sendableDate(op.addedAt ?? createdAt / 1000),
  }));
  const html = writeBrowserHtml(entries);
  try {
    const { idsByUrl, serverTime } = await importFile(server, folder, html);
    const results = entries.flatMap(({ addedAt: added, ...entry }, index) => {
      const link = links[index]!;
      const { seq, target, folders } = link;
      const id = idsByUrl.get(entry.url);
      if (id === undefined) throw new WriteRefused(200, '');
      if (--link.filesLeft > 0) return [];
      // The reply doesn't give this either, and a later time than the real one would look like a restored server.
      const modified = Math.min(added, (serverTime ?? clock.now() / 1000) - DAY_SECONDS);
      const remote = { ...entry, id, owner: userId, folders, added, modified, broken: false, html: '' };
      return { seq, id: target, remote };
    });
    for (const part of chunks(results, ROWS_PER_TRANSACTION)) {
      await db.write((tx) => removeOps(tx, part).then(() => recordAlive(tx, part)));
    }
    return results.length;
  } catch (error) {
    await problemOf(context, error);
    // No one link is known to be at fault.
    await db.write((tx) => fail(tx, links, null, clock.now()));
    return 0;
  }
}
