import { DomUtils, parseDocument } from 'htmlparser2';
import { reply, type Reply } from '../protocol';
import type { FileEntry } from './files';

const XML = 'application/xml; charset=utf-8';
const NAMESPACES = 'xmlns:d="DAV:" xmlns:s="http://sabredav.org/ns"';
const CLOUD_NAMESPACES = 'xmlns:oc="http://owncloud.org/ns" xmlns:nc="http://nextcloud.org/ns"';

const EXCEPTIONS = {
  400: 'OCA\\DAV\\Connector\\Sabre\\Exception\\InvalidPath',
  401: 'Sabre\\DAV\\Exception\\NotAuthenticated',
  403: 'Sabre\\DAV\\Exception\\Forbidden',
  404: 'Sabre\\DAV\\Exception\\NotFound',
  405: 'Sabre\\DAV\\Exception\\MethodNotAllowed',
  409: 'Sabre\\DAV\\Exception\\Conflict',
  412: 'Sabre\\DAV\\Exception\\PreconditionFailed',
  423: 'OCA\\DAV\\Connector\\Sabre\\Exception\\FileLocked',
  501: 'Sabre\\DAV\\Exception\\NotImplemented',
  507: 'Sabre\\DAV\\Exception\\InsufficientStorage',
};

export function davError(status: keyof typeof EXCEPTIONS): Reply {
  const content = `<s:exception>${EXCEPTIONS[status]}</s:exception>\n<s:message/>`;
  return reply(
    status,
    XML,
    `<?xml version="1.0" encoding="utf-8"?>\n<d:error ${NAMESPACES}>\n${content}\n</d:error>\n`,
  );
}

const PROPERTIES: Record<string, (entry: FileEntry) => string | undefined> = {
  getlastmodified: ({ modified }) => new Date(modified * 1000).toUTCString(),
  getcontentlength: ({ content }) => content?.length.toString(),
  resourcetype: ({ content }) => (content ? '' : '<d:collection/>'),
  getetag: ({ etag }) => `&quot;${etag}&quot;`,
};

/** A PROPFIND that names none gets the usual ones. */
export function askedProperties(body: string): string[] {
  const localName = ({ name }: { name: string }) => name.slice(name.indexOf(':') + 1);
  const { children } = parseDocument(body, { xmlMode: true });
  const asked = DomUtils.findOne((element) => localName(element) === 'prop', children);
  return asked ? DomUtils.findAll(() => true, asked.children).map(localName) : Object.keys(PROPERTIES);
}

function propstat(properties: string[], status: string) {
  if (properties.length === 0) return '';
  return `<d:propstat><d:prop>${properties.join('')}</d:prop><d:status>HTTP/1.1 ${status}</d:status></d:propstat>`;
}

export function multistatus(entries: [href: string, entry: FileEntry][], names: string[]): Reply {
  const responses = entries.map(([href, entry]) => {
    const [found, missing]: [string[], string[]] = [[], []];
    for (const name of names) {
      const value = PROPERTIES[name]?.(entry);
      (value === undefined ? missing : found).push(value ? `<d:${name}>${value}</d:${name}>` : `<d:${name}/>`);
    }
    const stats = propstat(found, '200 OK') + propstat(missing, '404 Not Found');
    return `<d:response><d:href>${href}</d:href>${stats}</d:response>`;
  });
  const root = `<d:multistatus ${NAMESPACES} ${CLOUD_NAMESPACES}>${responses.join('')}</d:multistatus>`;
  return reply(207, XML, `<?xml version="1.0"?>\n${root}\n`);
}
