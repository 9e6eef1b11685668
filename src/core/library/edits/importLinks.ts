import { duplicateKey } from '@/core/links/duplicateKey';
import { tagKey, uniqueTags } from '@/core/bookmark/tags';
import { IN_LIST } from '@/core/db/lists';
import type { ImportedLink, ImportOutcome } from '../api';
import { applyCreate } from '../applyOps';
import { reserveIds } from '@/core/db/ids';
import { ROOT_FOLDER, type BookmarkContent, type BookmarkId, type FolderId } from '@/core/bookmark/model';
import { appendOps, type CreateBookmark, type NewOp } from '@/core/outbox';
import { refreshBookmarks, refreshFolders } from '../projection';
import { readOwnByUrls } from '../queries/bookmarkRows';
import { difference } from './difference';
import { spelledAsKnown, type Editing } from './editing';
import { completed } from './single';

interface Entry {
  id: BookmarkId;
  /** Null for a link that this call adds. */
  stored: BookmarkContent | null;
  content: BookmarkContent;
  addedAt?: number;
}

export async function importLinks(
  editing: Editing,
  links: readonly ImportedLink[],
  into?: FolderId,
): Promise<ImportOutcome[]> {
  const { tx, now } = editing;
  const idOfPath = await importFolders(editing, [...new Set(links.flatMap((link) => link.folderPaths))], into);
  const tags = uniqueTags(links.flatMap((link) => link.tags));
  const spellings = new Map((await spelledAsKnown(tx, tags)).map((tag) => [tagKey(tag), tag]));
  const known = await readOwnByUrls(
    tx,
    links.map((link) => link.url),
  );
  const entries = new Map<string, Entry>(
    known.map((stored) => [stored.url, { id: stored.id, stored, content: stored }]),
  );
  const urlOfKind = new Map(known.map(({ url }) => [duplicateKey(url), url]));
  const keys = links.map(({ url, exact }) => {
    if (exact || entries.has(url)) return url;
    const kind = duplicateKey(url);
    if (!urlOfKind.has(kind)) urlOfKind.set(kind, url);
    return urlOfKind.get(kind) ?? url;
  });
  let nextId = await reserveIds(tx, new Set(keys.filter((key) => !entries.has(key))).size);

  const outcomes = links.map((link, index): ImportOutcome => {
    const key = keys[index] ?? '';
    const content = completed({
      ...link,
      tags: link.tags.map((tag) => spellings.get(tagKey(tag)) ?? tag),
      folderIds: [...new Set(link.folderPaths.map((path) => idOfPath.get(path) ?? ROOT_FOLDER))],
    });
    const entry = entries.get(key);
    if (!entry) {
      entries.set(key, {
        id: nextId++,
        stored: null,
        content,
        addedAt: link.addedAt && Math.min(link.addedAt, Math.floor(now / 1000)),
      });
      return 'added';
    }
    const before = entry.content;
    entry.content = applyCreate({ content: before, state: 'alive' }, creation(content));
    return difference(before, entry.content) ? 'merged' : 'unchanged';
  });

  const ops = [...entries.values()].flatMap(({ id, stored, content, addedAt }): NewOp[] => {
    const op = stored ? difference(stored, content) : creation(content, addedAt);
    return op ? [{ target: id, op }] : [];
  });
  await appendOps(tx, ops, { now, bulk: true });
  await refreshBookmarks(
    tx,
    ops.flatMap((entry) => entry.target ?? []),
  );
  return outcomes;
}

const creation = (content: BookmarkContent, addedAt?: number): CreateBookmark => ({
  kind: 'createBookmark',
  content,
  typed: [],
  addedAt,
});

/** Finds or makes each path among the user's own folders. */
export async function importFolders(
  editing: Editing,
  paths: readonly string[][],
  into = ROOT_FOLDER,
): Promise<Map<string[], FolderId>> {
  const { tx } = editing;
  const known = await tx.all<{ id: FolderId; place: string }>(
    `SELECT id, parent_id || '/' || title AS place FROM folders
     WHERE state = 'alive' AND access = 'own' AND title ${IN_LIST} ORDER BY id DESC`,
    [JSON.stringify([...new Set(paths.flat())])],
  );
  const folders = new Map(known.map(({ id, place }) => [place, id]));
  const created: NewOp[] = [];
  const idOfPath = new Map<string[], FolderId>();
  for (const path of paths) {
    let parentId = into;
    for (const title of path) {
      const place = `${parentId}/${title}`;
      const id = folders.get(place) ?? (await reserveIds(tx, 1));
      if (!folders.has(place)) created.push({ target: id, op: { kind: 'createFolder', title, parentId } });
      folders.set(place, id);
      parentId = id;
    }
    idOfPath.set(path, parentId);
  }
  await appendOps(tx, created, { now: editing.now, bulk: true });
  if (created.length > 0) await refreshFolders(tx);
  return idOfPath;
}
