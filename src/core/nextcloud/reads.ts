import * as v from 'valibot';
import {
  checkRows,
  FolderNode,
  Integer,
  List,
  parseAs,
  parseReply,
  REMOTE_ROOT,
  type CheckedRows,
  type RemoteFolder,
} from './replies';
import { BOOKMARKS_API, type Server, type ServerReply, type ServerRequest } from './server';

/** The server goes through the whole library for each of these, which takes a small machine a while. */
const WHOLE_LIBRARY = { timeoutMs: 60_000 };

export const get = (
  server: Server,
  path: string,
  limits: Pick<ServerRequest, 'maxBytes' | 'timeoutMs'> = {},
): Promise<ServerReply> => server.request({ method: 'GET', path: `${BOOKMARKS_API}/${path}`, ...limits });

export interface ListFilter {
  /** Only a folder that is known to exist: a missing one counts towards throttling. */
  folder?: number;
  tag?: string;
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
  const { sortBy, page, limit, folder, tag, maxBytes } = request;
  let query = `page=${page}&limit=${limit}&sortby=${sortBy}`;
  if (folder !== undefined) query += `&folder=${folder}`;
  if (tag !== undefined) query += `&${new URLSearchParams({ 'tags[]': tag })}`;
  const reply = await get(server, `bookmark?${query}`, { ...WHOLE_LIBRARY, maxBytes });
  return { rows: parseReply(List, reply).data, bytes: reply.body.length, serverTime: reply.serverTime };
}

/** The live folders, each after its parent. */
export async function folderTree(server: Server): Promise<RemoteFolder[]> {
  return flatten(parseReply(List, await get(server, 'folder')).data);
}

/** Null on a server that has no trash. The server names no parent for the topmost, so they get the root. */
export async function trashedFolders(server: Server): Promise<RemoteFolder[] | null> {
  const reply = await get(server, 'folder/deleted');
  return reply.status >= 400 && reply.status < 500 ? null : flatten(parseReply(List, reply).data);
}

/** `folders` are those that a row was trashed from. It may be alive in another. */
export async function trashedBookmarks(server: Server): Promise<CheckedRows> {
  return checkRows(parseReply(List, await get(server, 'bookmark/deleted')).data);
}

function flatten(topLevel: unknown[]): RemoteFolder[] {
  const folders = new Map<number, RemoteFolder>();
  const queue = topLevel.map((node) => ({ node, parentId: REMOTE_ROOT }));
  for (const { node, parentId } of queue) {
    const { id, userId, title, children } = parseAs(FolderNode, node);
    // A folder shows twice when both it and its parent are shared.
    if (folders.has(id)) continue;
    folders.set(id, { id, owner: userId, title, parentId });
    for (const child of children) queue.push({ node: child, parentId: id });
  }
  return [...folders.values()];
}

/** Bookmark ids by folder id. It comes from a cache on the server, so it can be out of date. */
export type FolderContents = Map<number, Set<number>>;

const ENTRIES_PER_TASK = 20_000;

/** `endTask` lets the screen have a turn: after the reply has been parsed, and now and then in a long one. */
export async function folderContents(server: Server, endTask?: () => Promise<unknown>): Promise<FolderContents> {
  const contents: FolderContents = new Map();
  const reply = await get(server, `folder/${REMOTE_ROOT}/childorder?layers=-1`, WHOLE_LIBRARY);
  const queue = [{ id: REMOTE_ROOT, children: parseReply(v.object({ data: AnyArray }), reply).data }];
  let entries = 0;
  for (const folder of queue) {
    const ids = new Set<number>();
    contents.set(folder.id, ids);
    // One entry for every bookmark in the library: too many to run a schema on in one task.
    for (const entry of folder.children as ({ type?: unknown; id?: unknown; children?: unknown } | null)[]) {
      if (entries++ % ENTRIES_PER_TASK === 0) await endTask?.();
      if (!Number.isSafeInteger(entry?.id)) continue;
      const { type, id, children } = entry as { type: unknown; id: number; children: unknown };
      if (type === 'bookmark') ids.add(id);
      else if (Array.isArray(children)) queue.push({ id, children });
    }
  }
  return contents;
}

const AnyArray = v.custom<unknown[]>(Array.isArray);

export interface TagCount {
  name: string;
  count: number;
}

// The count comes straight from the server's database driver, and some drivers give numbers as text.
const Count = v.pipe(v.union([v.number(), v.pipe(v.string(), v.digits(), v.transform(Number))]), Integer);
const TagCounts = v.array(v.object({ name: v.string(), count: Count }));

export async function tagCounts(server: Server): Promise<TagCount[]> {
  return parseReply(TagCounts, await get(server, 'tag?count=true', WHOLE_LIBRARY));
}

const Shares = v.object({ data: v.array(v.object({ participant: v.string(), canWrite: v.boolean() })) });

/** Only for the topmost folder of a share: any other counts towards throttling. Null if the server won't say. */
export async function mayWriteToShare(server: Server, folderId: number, userId: string): Promise<boolean | null> {
  const shares = v.safeParse(Shares, (await get(server, `folder/${folderId}/shares`)).json);
  if (!shares.success) return null;
  // Someone who may share it on is told of everybody's shares, and a group's share doesn't name its members.
  const own = shares.output.data.filter((share) => share.participant === userId);
  return (own.length > 0 ? own : shares.output.data).some((share) => share.canWrite);
}

/** Only an estimate of the library's size: it counts a bookmark once for each folder, and leaves out shares. */
export async function placementCount(server: Server): Promise<number | null> {
  const count = v.safeParse(v.object({ item: Count }), (await get(server, `folder/${REMOTE_ROOT}/count`)).json);
  return count.success ? count.output.item : null;
}
