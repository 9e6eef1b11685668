import * as v from 'valibot';
import {
  BookmarkReply,
  BookmarkRow,
  FolderReply,
  Id,
  parseAs,
  parseReply,
  UnexpectedReply,
  type RemoteBookmark,
  type RemoteFolder,
} from './replies';
import { BOOKMARKS_API, type Server, type ServerReply, type ServerRequest } from './server';

/** Nextcloud answered a write with an error. `detail` is its own wording, in English. */
export class WriteRefused extends UnexpectedReply {
  constructor(
    status: number,
    readonly detail: string,
  ) {
    super(status);
  }
}

const IMPORT_TIMEOUT_MS = 120_000;

const Success = v.object({ status: v.literal('success') });
const Failure = v.object({ data: v.array(v.string()) });
const EditReply = v.object({ item: v.nullable(BookmarkRow) });
const ImportReply = v.object({ data: v.array(v.object({ id: Id, url: v.string() })) });

export async function write(server: Server, request: ServerRequest): Promise<ServerReply> {
  const reply = await server.request({ ...request, path: `${BOOKMARKS_API}/${request.path}` });
  if (reply.status === 200 && v.is(Success, reply.json)) return reply;
  throw new WriteRefused(reply.status, v.is(Failure, reply.json) ? (reply.json.data[0] ?? '') : '');
}

/** The server deletes a bookmark for good when it is given no folder. */
export type FolderList = [number, ...number[]];

export interface BookmarkFields {
  url: string;
  title: string;
  description: string;
  /** No name twice. */
  tags: string[];
  /** Just seen alive: a trashed folder hides the bookmark, and a missing one can destroy it. */
  folders: FolderList;
}

/**
 * On a URL that the server knows, even in its trash, this replaces both texts and adds the tags and folders.
 * Leaving a text out would make the server fetch the page.
 */
export async function postBookmark(server: Server, fields: BookmarkFields): Promise<RemoteBookmark> {
  return parseReply(BookmarkReply, await write(server, { method: 'POST', path: 'bookmark', json: fields })).item;
}

/**
 * Puts the link in the folders, and leaves the texts of a bookmark that has it, which another user's may have unseen.
 * The URL must be spelled as the server does it. Where the admin allows, the server fetches a new link's page.
 */
export async function postBareLink(server: Server, url: string, folders: FolderList): Promise<RemoteBookmark> {
  const json = { url, folders };
  return parseReply(BookmarkReply, await write(server, { method: 'POST', path: 'bookmark', json })).item;
}

/** Send only what changes: its own URL destroys a trashed bookmark. Null means that the server has deleted it. */
export async function putBookmark(
  server: Server,
  id: number,
  changes: Partial<BookmarkFields>,
): Promise<RemoteBookmark | null> {
  return parseReply(EditReply, await write(server, { method: 'PUT', path: `bookmark/${id}`, json: changes })).item;
}

/** Safe to repeat. A server with no trash removes it from the folder for good. */
export async function trashBookmark(server: Server, id: number, folderId: number): Promise<void> {
  await write(server, { method: 'DELETE', path: `folder/${folderId}/bookmarks/${id}` });
}

/** From every folder, including any in which it is alive. */
export async function destroyBookmark(server: Server, id: number): Promise<void> {
  await write(server, { method: 'DELETE', path: `bookmark/${id}` });
}

/** Makes another folder each time. */
export async function postFolder(server: Server, title: string, parentId: number): Promise<RemoteFolder> {
  const json = { title, parent_folder: parentId };
  return parseReply(FolderReply, await write(server, { method: 'POST', path: 'folder', json })).item;
}

export async function putFolder(
  server: Server,
  id: number,
  { title, parentId }: { title?: string; parentId?: number },
): Promise<void> {
  await write(server, { method: 'PUT', path: `folder/${id}`, json: { title, parent_folder: parentId } });
}

export async function trashFolder(server: Server, id: number): Promise<void> {
  await write(server, { method: 'DELETE', path: `folder/${id}` });
}

/** Whether it is in the trash or not, and with the bookmarks that are in no other folder. */
export async function destroyFolder(server: Server, id: number): Promise<void> {
  await write(server, { method: 'DELETE', path: `folder/${id}?hardDelete=true` });
}

export async function untrashFolder(server: Server, id: number): Promise<void> {
  await write(server, { method: 'POST', path: `folder/${id}/undelete` });
}

/**
 * Acts on the user's own bookmarks. Renaming a tag to itself would remove it from all of them. Resolves to false where
 * the server cannot do it: before Bookmarks 16.1.4 the name travels in the path, which cannot carry every name.
 */
export async function renameTag(server: Server, from: string, to: string): Promise<boolean> {
  if (from === to) return true;
  try {
    await write(server, { method: 'POST', path: 'tag', json: { old_name: from, new_name: to } });
  } catch (error) {
    if (!(error instanceof WriteRefused) || error.status !== 405) throw error;
    if (/[/\\%]|^\.+$/.test(from)) return false;
    await write(server, { method: 'PUT', path: `tag/${encodeURIComponent(from)}`, json: { name: to } });
  }
  return true;
}

/** The name travels in the path, where web servers refuse or rewrite slashes, dots and percent signs. */
export const isDeletableTag = (name: string): boolean => /^[\w-]+$/.test(name);

export async function deleteTag(server: Server, name: string): Promise<void> {
  await write(server, { method: 'DELETE', path: `tag/${name}` });
}

export interface Imported {
  idsByUrl: Map<string, number>;
  serverTime: number | null;
}

/** Only for a file with no folders, which it would duplicate, and no known URLs, whose texts it would replace. */
export async function importFile(server: Server, folderId: number, html: string): Promise<Imported> {
  let boundary = 'tassel-upload';
  for (let serial = 0; html.includes(boundary); serial++) boundary = `tassel-upload-${serial}-`;
  const body = [
    `--${boundary}`,
    'Content-Disposition: form-data; name="bm_import"; filename="bookmarks.html"',
    'Content-Type: text/html',
    '',
    html,
    `--${boundary}--`,
    '',
  ].join('\r\n');
  const { json, serverTime } = await write(server, {
    method: 'POST',
    path: `folder/${folderId}/import`,
    raw: { contentType: `multipart/form-data; boundary=${boundary}`, body },
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
  return { idsByUrl: new Map(parseAs(ImportReply, json).data.map(({ url, id }) => [url, id])), serverTime };
}

/** Importing no links changes nothing, but makes the server forget its caches for this folder, the user's own. */
export async function dropCaches(server: Server, folderId: number): Promise<void> {
  await importFile(server, folderId, '<DL></DL>');
}
