import { Parser } from 'htmlparser2';
import { Outage, type Server, type ServerReply, type ServerRequest } from './server';

/** `blocked`: something in front of Nextcloud does not let WebDAV through. */
export type FileRefusal = 'noAccess' | 'noSpace' | 'blocked';

export class FilesRefused extends Error {
  constructor(readonly reason: FileRefusal) {
    super(reason);
  }
}

export interface RemoteFile {
  name: string;
  etag: string;
  bytes: number;
}

/** One folder at the top of the user's own files. Calls reject with an `Outage` or `FilesRefused`. */
export interface FileFolder {
  /** Changes with any file in it. Blank where there is no folder, which is also how it looks without file access. */
  etag(): Promise<string>;
  list(): Promise<{ etag: string; files: RemoteFile[] }>;
  /** Null if it cannot be had just now, as when it is locked or has been deleted since the listing. */
  read(file: RemoteFile): Promise<Uint8Array | null>;
  /** Makes the folder if need be. */
  write(name: string, json: string): Promise<RemoteFile>;
  /** For good: the trash bin would count against the quota. */
  remove(name: string): Promise<void>;
}

const PROPERTIES =
  '<?xml version="1.0"?><d:propfind xmlns:d="DAV:"><d:prop><d:getetag/><d:getcontentlength/></d:prop></d:propfind>';
const MAX_LISTING_BYTES = 8_000_000;
const MAX_ERROR_BYTES = 100_000;

const textOf = ({ body }: ServerReply): string => new TextDecoder().decode(body);

/** A proxy can answer with the same statuses, but not with this body. */
const isDavError = (reply: ServerReply, ...statuses: number[]): boolean =>
  statuses.includes(reply.status) && textOf(reply).includes('sabredav.org/ns');

function failureOf(reply: ServerReply): Error {
  if (isDavError(reply, 403)) return new FilesRefused('noAccess');
  const isRefusal = reply.status >= 400 && reply.status < 500 && reply.status !== 423;
  return isRefusal || reply.status === 501 ? new FilesRefused('blocked') : new Outage('notNextcloud');
}

export function openFileFolder(server: Server, userId: string, folder: string, signal: AbortSignal): FileFolder {
  const send = (name: string, request: Omit<ServerRequest, 'path'>): Promise<ServerReply> =>
    server
      .download({
        ...request,
        path: `/remote.php/dav/files/${[userId, folder, name].map(encodeURIComponent).join('/')}`,
        signal,
      })
      .catch((error: unknown) => {
        throw error instanceof Outage && error.status === 507 ? new FilesRefused('noSpace') : error;
      });

  async function find(depth: '0' | '1'): ReturnType<FileFolder['list']> {
    const raw = { contentType: 'application/xml', body: PROPERTIES };
    const reply = await send('', { method: 'PROPFIND', headers: { Depth: depth }, raw, maxBytes: MAX_LISTING_BYTES });
    if (isDavError(reply, 404)) return { etag: '', files: [] };
    if (reply.status !== 207) throw failureOf(reply);
    // The folder itself comes first, and a folder inside it has no name after its last slash.
    const [itself, ...inside] = parseListing(textOf(reply));
    if (!itself?.etag) throw new Outage('notNextcloud');
    return { etag: itself.etag, files: inside.filter(({ name }) => name !== '') };
  }

  return {
    etag: async () => (await find('0')).etag,
    list: () => find('1'),
    async read({ name, bytes }) {
      const reply = await send(name, { method: 'GET', maxBytes: bytes + MAX_ERROR_BYTES }).catch((error: unknown) => {
        // A file that the server's storage has lost must not hold up the others.
        if (error instanceof Outage && (error.kind === 'gatewayDown' || error.kind === 'tooLarge')) return null;
        throw error;
      });
      // Half a file, or a proxy's page, must not pass for a damaged file.
      return reply?.status === 200 && reply.body.length === bytes ? reply.body : null;
    },
    async write(name, json) {
      const body = new TextEncoder().encode(json);
      const put = (): Promise<ServerReply> =>
        send(name, { method: 'PUT', raw: { contentType: 'application/json', body } });
      let reply = await put();
      if (isDavError(reply, 404, 409)) {
        const made = await send('', { method: 'MKCOL' });
        if (made.status !== 201 && !isDavError(made, 405)) throw failureOf(made);
        reply = await put();
      }
      if (reply.status !== 201 && reply.status !== 204) throw failureOf(reply);
      // Compression on the way rewrites `ETag`, but not this.
      return { name, etag: reply.headers['oc-etag'] ?? '', bytes: body.length };
    },
    async remove(name) {
      const reply = await send(name, { method: 'DELETE', headers: { 'X-NC-Skip-Trashbin': 'true' } });
      if (reply.status !== 204 && !isDavError(reply, 404)) throw failureOf(reply);
    },
  };
}

/** Empty unless the listing is whole. Names stay percent-encoded: those that Tassel writes need no encoding. */
function parseListing(xml: string): RemoteFile[] {
  const files: RemoteFile[] = [];
  const file: RemoteFile = { name: '', etag: '', bytes: 0 };
  let [text, isWhole] = ['', false];
  new Parser(
    {
      onopentag: () => void (text = ''),
      ontext: (more) => void (text += more),
      onclosetag(tag, isImplied) {
        const name = tag.slice(tag.indexOf(':') + 1);
        if (name === 'href') file.name = text.slice(text.lastIndexOf('/') + 1);
        if (name === 'getetag') file.etag = text;
        if (name === 'getcontentlength') file.bytes = Number(text);
        if (name === 'response') files.push({ ...file });
        if (name === 'multistatus') isWhole = !isImplied;
      },
    },
    { xmlMode: true },
  ).end(xml);
  return isWhole ? files : [];
}
