import { unescape } from 'node:querystring';
import { gzipSync } from 'node:zlib';
import { FILE_COST_MS } from '../costs';
import type { Person } from '../platform/people';
import { empty, page, reply, withHeaders, type Call, type Reply } from '../protocol';
import type { Switches } from '../switches';
import { parentOf, type FileEntry, type Files } from './files';
import { askedProperties, davError, multistatus } from './xml';

const ROUTE = /^remote\.php\/(?:webdav|dav\/files\/([^/]+))(?:\/(.*))?$/;
const FORBIDDEN_NAME = /\.(part|filepart)$|^\.htaccess$|\\/;
const MAX_NAME_LENGTH = 250;
/** What an app password without file access sees at the top. */
const HIDDEN_TOP: FileEntry = { content: null, etag: '', modified: 0, versions: 0 };

interface Target {
  call: Call;
  files: Files;
  switches: Switches;
  path: string;
  entry: FileEntry | undefined;
}

const quoted = ({ etag }: FileEntry) => `"${etag}"`;
const etags = (entry: FileEntry) => ({ etag: quoted(entry), 'oc-etag': quoted(entry) });

/** Only the exact, strong form of a file's ETag matches, and a folder's never does. */
function failedCondition({ call, entry }: Target): Reply | undefined {
  const { 'if-match': wanted, 'if-none-match': unwanted } = call.headers;
  const current: Record<string, string> = entry?.content ? { etag: quoted(entry) } : {};
  const matches = (header: string) => entry && header.split(/, */).some((tag) => tag === '*' || tag === current.etag);
  if (wanted && !matches(wanted)) return withHeaders(davError(412), current);
  if (!unwanted || !matches(unwanted)) return undefined;
  return withHeaders(call.method === 'GET' ? empty(304) : davError(412), unwanted === '*' ? {} : current);
}

function refusalToWrite({ files, switches, path }: Target, bytes: number, noParent: 404 | 409): Reply | undefined {
  const name = path.slice(path.lastIndexOf('/') + 1);
  if (!switches.fileAccess) return davError(parentOf(path) === '' ? 403 : noParent);
  if (files.find(parentOf(path))?.content !== null) return davError(noParent);
  if (FORBIDDEN_NAME.test(name) || [...name].length > MAX_NAME_LENGTH) return davError(400);
  // The file that is being replaced still counts as used.
  return files.usedBytes() + bytes > switches.quotaBytes ? davError(507) : undefined;
}

function get({ call, switches, entry }: Target): Reply {
  if (!entry) return davError(404);
  if (!entry.content) return page(200, 'This is the WebDAV interface');
  const whole = withHeaders(reply(200, 'text/plain;charset=UTF-8', entry.content), etags(entry));
  if (!switches.compressesFiles || !call.headers['accept-encoding']?.includes('gzip')) return whole;
  const compressed = { 'content-encoding': 'gzip', etag: `W/${quoted(entry)}` };
  return withHeaders({ ...whole, body: gzipSync(entry.content) }, compressed);
}

function put(target: Target): Reply {
  const { call, files, path, entry } = target;
  if (entry && !entry.content) return davError(409);
  const refusal = refusalToWrite(target, call.body.length, 404);
  if (refusal) return refusal;
  return { ...withHeaders(empty(entry ? 204 : 201), etags(files.write(path, call.body))), costMs: FILE_COST_MS.write };
}

function makeFolder(target: Target): Reply {
  const refusal = target.entry ? davError(405) : refusalToWrite(target, 1, 409);
  if (refusal) return refusal;
  target.files.makeFolder(target.path);
  return { ...empty(201), costMs: FILE_COST_MS.makeFolder };
}

function remove({ call, files, path, entry }: Target): Reply {
  if (!entry || path === '') return davError(entry ? 403 : 404);
  files.remove(path, { skipTrash: call.headers['x-nc-skip-trashbin'] === 'true' });
  return { ...empty(204), costMs: FILE_COST_MS.write };
}

function findProperties({ call, files, switches, path, entry }: Target): Reply {
  if (!entry) return davError(404);
  const href = call.url.pathname.replace(/\/+$/, '');
  const row = (at: string, found: FileEntry): [string, FileEntry] => [found.content ? at : `${at}/`, found];
  const inside = call.headers.depth === '0' || !switches.fileAccess ? [] : files.list(path);
  const rows = inside.map((child) => row(`${href}/${encodeURIComponent(child.split('/').pop()!)}`, files.find(child)!));
  const costMs = FILE_COST_MS.read + rows.length * FILE_COST_MS.listedFile;
  return { ...multistatus([row(href, entry), ...rows], askedProperties(call.body.toString())), costMs };
}

const METHODS: Record<string, (target: Target) => Reply> = {
  GET: get,
  PUT: put,
  MKCOL: makeFolder,
  DELETE: remove,
  PROPFIND: findProperties,
};

/** Answers a signed-in user's call to their own files. */
export function handleWebDav(call: Call, user: Person, files: Files, switches: Switches): Reply {
  const [isKnown, owner, encodedPath = ''] = ROUTE.exec(call.route) ?? [];
  if (!isKnown || (owner && ![user.id, user.email].includes(unescape(owner)))) return davError(404);
  const path = unescape(encodedPath).split('/').filter(Boolean).join('/');
  if (path.includes('\n')) return page(404, 'Not Found');
  const hidden = path === '' ? HIDDEN_TOP : undefined;
  const target = { call, files, switches, path, entry: switches.fileAccess ? files.find(path) : hidden };
  const answer = failedCondition(target) ?? METHODS[call.method]?.(target) ?? davError(501);
  return { costMs: FILE_COST_MS.read, ...answer };
}
