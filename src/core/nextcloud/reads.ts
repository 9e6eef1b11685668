import * as v from 'valibot';
import { windowAtEnd } from './pageWindow';
import {
  checkRows,
  FolderNode,
  Integer,
  List,
  Name,
  parseAs,
  parseReply,
  REMOTE_ROOT,
  UnexpectedReply,
  type RemoteFolder,
} from './replies';
import { BOOKMARKS_API, Outage, type OutageKind, type Server, type ServerReply, type ServerRequest } from './server';

/** The server goes through the whole library for each of these, which can take a small machine minutes. */
const WHOLE_LIBRARY = { timeoutMs: 180_000 };

export const get = (
  server: Server,
  path: string,
  limits: Pick<ServerRequest, 'maxBytes' | 'timeoutMs'> = {},
): Promise<ServerReply> => server.request({ method: 'GET', path: `${BOOKMARKS_API}/${path}`, ...limits });

const OVERLOADS: OutageKind[] = ['gatewayDown', 'timeout', 'notNextcloud', 'tooLarge'];

/** A failure that may be this one request's alone, as when it needs more time or memory than the server allows. */
export const isOverload = (error: unknown): boolean =>
  error instanceof Outage
    ? OVERLOADS.includes(error.kind)
    : error instanceof UnexpectedReply && (error.status === 200 || error.status >= 500);

/** Mostly the network's fault, but a firewall can also drop one request alone. */
export const isDropped = (error: unknown): boolean => error instanceof Outage && error.kind === 'unreachable';

/** For a request that sync can do without. Null when the server refuses it or fails on it. */
export const optional = <T>(request: Promise<T>, { evenIfDropped = false } = {}): Promise<T | null> =>
  request.catch((error: unknown) => {
    if (error instanceof UnexpectedReply || isOverload(error) || (evenIfDropped && isDropped(error))) return null;
    throw error;
  });

export interface ListFilter {
  /** Only a folder that is known to exist: a missing one counts towards throttling. */
  folder?: number;
  tag?: string;
  /** With what is in trashed folders. A row's `folders` are those that it was trashed from: it may be alive in another. */
  trashed?: true;
}

export interface ListRequest extends ListFilter {
  /** Both orders are descending. */
  sortBy: 'id' | 'lastmodified';
  page: number;
  limit: number;
  maxBytes?: number;
}

export interface ListPage {
  /** Unchecked, since checking a large page in one go would hold up the screen: see `checkRows`. */
  rows: unknown[];
  bytes: number;
  serverTime: number | null;
}

export async function listBookmarks(server: Server, request: ListRequest): Promise<ListPage> {
  const { sortBy, page, limit, folder, tag, trashed, maxBytes } = request;
  let query = `page=${page}&limit=${limit}&sortby=${sortBy}`;
  if (folder !== undefined) query += `&folder=${folder}`;
  if (tag !== undefined) query += `&${new URLSearchParams({ 'tags[]': tag })}`;
  if (trashed) query += '&deleted=true';
  const reply = await get(server, `bookmark?${query}`, { ...WHOLE_LIBRARY, maxBytes });
  return { rows: parseReply(List, reply).data, bytes: reply.body.length, serverTime: reply.serverTime };
}

/** No reply gives a total, but the length of the last page does. */
export async function listHasTotal(server: Server, total: number, filter: ListFilter = {}): Promise<boolean> {
  const { page, limit, rows } = windowAtEnd(Math.max(0, total));
  return (await listBookmarks(server, { ...filter, sortBy: 'id', page, limit })).rows.length === rows;
}

export interface TreeFolder extends RemoteFolder {
  /** A folder shows twice when both it and one above it are shared, or it is shared twice. These are its other parents. */
  alsoIn: number[];
}

/** The live folders, each after its parent. */
export async function folderTree(server: Server): Promise<TreeFolder[]> {
  return flatten(parseReply(List, await get(server, 'folder')).data);
}

/** Null before Bookmarks 16.1. The server names no parent for the topmost, so they get the root. */
export async function trashedFolders(server: Server): Promise<RemoteFolder[] | null> {
  const reply = await get(server, 'folder/deleted');
  return reply.status >= 400 && reply.status < 500 ? null : flatten(parseReply(List, reply).data);
}

function flatten(topLevel: unknown[]): TreeFolder[] {
  const folders = new Map<number, TreeFolder>();
  const queue = topLevel.map((node) => ({ node, parentId: REMOTE_ROOT }));
  for (const { node, parentId } of queue) {
    const { id, userId, title, children } = parseAs(FolderNode, node);
    if (folders.get(id)?.alsoIn.push(parentId)) continue;
    folders.set(id, { id, owner: userId, title, parentId, alsoIn: [] });
    for (const child of children) queue.push({ node: child, parentId: id });
  }
  return [...folders.values()];
}

/** What the server's release of Bookmarks can do. No reply names the release. */
export interface Abilities {
  /** Since 14.1. Before it, every delete is permanent. */
  trash: boolean;
  /** Since 16.1. Before it, a trashed folder can be restored but not looked up. */
  listsTrashedFolders: boolean;
}

/** Null while an old release has no bookmark by which to tell, or if its newest changed meanwhile. */
export async function findAbilities(server: Server): Promise<Abilities | null> {
  if (await trashedFolders(server)) return { trash: true, listsTrashedFolders: true };
  // Several, since one bookmark can be in both lists: trashed from one of its folders, or deleted and restored.
  async function topRows(filter: ListFilter): Promise<string> {
    const { rows } = await listBookmarks(server, { ...filter, sortBy: 'id', page: 0, limit: 5 });
    return checkRows(rows)
      .bookmarks.flatMap(({ id, folders }) => [id, ...folders])
      .join();
  }
  // A release with no trash ignores the filter. A save or a delete between two replies would mimic the other kind.
  const [alive, trashed, aliveAfter] = [await topRows({}), await topRows({ trashed: true }), await topRows({})];
  return alive + trashed === '' || alive !== aliveAfter
    ? null
    : { trash: alive !== trashed, listsTrashedFolders: false };
}

/** Bookmark ids by folder id. It comes from a cache on the server, so it can be out of date. */
export type FolderContents = Map<number, Set<number>>;

const ENTRIES_PER_TASK = 20_000;
const Children = v.object({ data: v.custom<unknown[]>(Array.isArray) });

/**
 * Of shares side by side it holds only the first: see `contentsWithShares`.
 * `endTask` lets the screen have a turn: after the reply has been parsed, and now and then in a long one.
 */
export async function folderContents(
  server: Server,
  endTask?: () => Promise<unknown>,
  top = REMOTE_ROOT,
): Promise<FolderContents> {
  const contents: FolderContents = new Map();
  const reply = await get(server, `folder/${top}/childorder?layers=-1`, WHOLE_LIBRARY);
  const queue = [{ id: top, children: parseReply(Children, reply).data }];
  let entries = 0;
  for (const folder of queue) {
    const ids = new Set<number>();
    contents.set(folder.id, ids);
    // One entry for every bookmark in the library: too many to run a schema on in one task.
    for (const entry of folder.children as ({ type?: unknown; id?: unknown; children?: unknown } | null)[]) {
      if (entries++ % ENTRIES_PER_TASK === 0) await endTask?.();
      const id = typeof entry?.id === 'string' ? Number(entry.id) : (entry?.id as number);
      if (!entry || !Number.isSafeInteger(id)) continue;
      if (entry.type === 'bookmark') ids.add(id);
      else if (Array.isArray(entry.children)) queue.push({ id, children: entry.children });
    }
  }
  return contents;
}

export interface TagCount {
  name: string;
  count: number;
}

const TagCounts = v.array(v.object({ name: Name, count: Integer }));

export async function tagCounts(server: Server): Promise<TagCount[]> {
  return parseReply(TagCounts, await get(server, 'tag?count=true', WHOLE_LIBRARY));
}

const HASHED = ['title', 'url', 'description', 'tags'].map((field) => `fields%5B%5D=${field}`).join('&');

/** Changes with each edit, move and deletion, but not with a renamed tag, and it can be as stale as `folderContents`. */
export async function libraryHash(server: Server, timeoutMs: number): Promise<string> {
  const reply = await get(server, `folder/${REMOTE_ROOT}/hash?${HASHED}`, { timeoutMs });
  return parseReply(v.object({ data: v.string() }), reply).data;
}

/** Only an estimate of the library's size: it counts a bookmark once for each folder, and leaves out shares. */
export async function placementCount(server: Server): Promise<number> {
  return parseReply(v.object({ item: Integer }), await get(server, `folder/${REMOTE_ROOT}/count`)).item;
}
