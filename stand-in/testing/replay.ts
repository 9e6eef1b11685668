import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { createNextcloud, type Nextcloud, type NextcloudOptions } from '../nextcloud';
import { basic, REST } from './client';

export const SHARED = fileURLToPath(new URL('../../../shared/nextcloud/', import.meta.url));
export const recordingFile = (name: string) => `${SHARED}recordings/${name}.json`;

/** What happened around a recording's requests, which it tells only in words. Steps count from 0. */
export interface Script {
  options?: NextcloudOptions;
  before?: Record<number, (nextcloud: Nextcloud) => unknown>;
  /** Steps that the stand-in does not play. */
  skip?: number[];
  /** Time stands still, but before the steps that this picks. */
  waits?: (step: number) => boolean;
  /** Off where the real server's count of failures was reset along the way. */
  penalties?: boolean;
}

const ID_FIELDS = new Set(['id', 'folders', 'parent_folder', 'folderId']);
/** Dates, the archive, credentials, and what a real server says of itself at length. */
const NOT_COMPARED = new Set(
  'added lastmodified createdAt lastPreview available archivedFile textContent htmlContent ticket version'.split(' '),
);
const PLACEHOLDER = /\b(?:[A-Z]+_TOKEN(?:_\d)?|APP_PASSWORD_FROM_FLOW)\b/g;
const ETAG = /(?<=^|"|&quot;)[0-9a-f]{12,32}(?=$|"|&quot;|-gzip)/g;
const ORIGIN = 'https://cloud.example.org';

const isObject = (value) => value !== null && typeof value === 'object';
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** Pairs the ids, tokens and ETags that the real server made with the stand-in's. */
class Names {
  private readonly ids = new Map<number, number>();
  private readonly texts = new Map<string, string>();

  /** An id that no reply has told follows the last one that was, if it is near. */
  id = (id) => {
    const gap = [0, 1, 2, 3].find((back) => this.ids.has(id - back));
    return gap === undefined ? id : this.ids.get(id - gap)! + gap;
  };

  text = (text: string) =>
    [PLACEHOLDER, ETAG].reduce((rest, kind) => rest.replace(kind, (name) => this.texts.get(name) ?? name), text);

  path = (path: string) => this.text(path).replace(/(?<=\/(?:bookmarks?|folder|share)\/|folder=)\d+/g, this.id);

  translate(value, field = '') {
    if (Array.isArray(value)) return value.map((item) => this.translate(item, field));
    if (isObject(value)) return mapValues(value, (item, key) => this.translate(item, key));
    if (typeof value === 'number') return ID_FIELDS.has(field) ? this.id(value) : value;
    return typeof value === 'string' ? this.text(value) : value;
  }

  learn(real, here, learnsIds: boolean) {
    if (typeof real === 'string' && typeof here === 'string') this.learnTexts(real, here);
    if (!isObject(real) || !isObject(here)) return;
    if (learnsIds && typeof real.id === 'number' && !this.ids.has(real.id)) this.ids.set(real.id, here.id);
    for (const key of Object.keys(real)) this.learn(real[key], here[key], learnsIds);
  }

  private learnTexts(real: string, here: string) {
    const pairs = [
      [real.match(ETAG), here.match(ETAG)],
      [real.match(PLACEHOLDER), here.split('/').slice(-1)],
    ];
    for (const [names, ours] of pairs) {
      names?.forEach((name, index) => {
        // Two of the real server's names never become one, so an ETag that fails to change is seen.
        const isFree = ours?.[index] && !this.texts.has(name) && ![...this.texts.values()].includes(ours[index]);
        if (isFree) this.texts.set(name, ours[index]);
      });
    }
  }
}

function essence(value, key = '') {
  if (Array.isArray(value)) return value.map((item) => JSON.stringify(essence(item))).sort();
  if (typeof value === 'string') return value.replace(/^[0-9a-f]{64}$/, 'hash');
  if (!isObject(value)) return value;
  if (key === 'capabilities') {
    const { api_enabled, public: links, resharing, group_sharing } = value.files_sharing ?? {};
    return { api_enabled, links: links?.enabled, resharing, group_sharing };
  }
  if ('id' in value && 'email' in value) return { id: value.id, email: value.email };
  const keys = Object.keys(value).filter((name) => !NOT_COMPARED.has(name));
  return Object.fromEntries(keys.sort().map((name) => [name, essence(value[name], name)]));
}

/** Of a page only its status counts, and of a WebDAV error its kind. */
function summary({ status, headers, body }, isFiles: boolean) {
  const etags = isFiles ? { etag: headers.etag, ocEtag: headers['oc-etag'] } : {};
  if (isObject(body)) return { status, body: essence(body) };
  if (!isFiles || !body || body.startsWith('<html') || body.startsWith('<!DOCTYPE')) return { status, ...etags };
  return { status, ...etags, body: /<s:exception>(.*?)</.exec(body)?.[1] ?? body.trim() };
}

function encode(body, type = ''): [body: string | undefined, type: string] {
  if (!isObject(body)) return [body, type];
  if (type.includes('urlencoded')) return [String(new URLSearchParams(body)), type];
  if (!type.includes('multipart')) return [JSON.stringify(body), type];
  const { filename, contentType, content } = body.bm_import;
  const head = `Content-Disposition: form-data; name="bm_import"; filename="${filename}"\r\nContent-Type: ${contentType}`;
  return [`--part\r\n${head}\r\n\r\n${content}\r\n--part--\r\n`, `${type}; boundary=part`];
}

/** Plays a recording, with the users alice, bob and carol, and gives both servers' answers to each step. */
export function replay(name: string, { options, before = {}, skip = [], waits, penalties = true }: Script = {}) {
  let time = 1_800_000_000_000;
  const nextcloud = createNextcloud({ now: () => time, ...options });
  for (const user of ['alice', 'bob', 'carol']) nextcloud.addUser(user, `APP_PASSWORD_${user.toUpperCase()}`);
  const names = new Names();
  const jar = { cookie: '' };

  function send({ method, path, headers: recorded, body: sent }) {
    const headers = names.translate(recorded);
    const [, login, password] = /<(.+):(.+)>/.exec(headers.authorization) ?? [];
    const [body, type] = encode(names.translate(sent), headers['content-type']);
    Object.assign(headers, { authorization: login ? basic(login, password) : '', 'content-type': type });
    if (headers.cookie) headers.cookie = jar.cookie;
    const reply = nextcloud.handle({ method, url: ORIGIN + names.path(path), headers, body });
    if (!headers.cookie) jar.cookie = reply.headers['set-cookie']?.split(';')[0] ?? jar.cookie;
    const text = (reply.headers['content-encoding'] ? gunzipSync(reply.body) : Buffer.from(reply.body)).toString();
    return { ...reply, body: reply.headers['content-type'].includes('json') ? JSON.parse(text) : text };
  }

  const { steps } = JSON.parse(readFileSync(recordingFile(name), 'utf8'));
  const answers = steps.flatMap(({ note, request, response }, step) => {
    before[step]?.(nextcloud);
    if (skip.includes(step)) return [];
    if (waits?.(step)) time += 2000;
    const reply = send(request);
    const isFiles = request.path.startsWith('/remote.php/');
    names.learn(response.body, reply.body, request.method === 'POST');
    if (isFiles) names.learn(response.headers.etag, reply.headers.etag, false);
    const [real, here] = [summary(names.translate(response), isFiles), summary(reply, isFiles)];
    if (penalties && (request.path.startsWith(REST) || !request.path.includes('/public/'))) {
      Object.assign(real, { penalty: /throttled: (\w+)/.exec(note)?.[1] });
      Object.assign(here, { penalty: reply.headers['x-nextcloud-bruteforce-throttled'] });
    }
    return { label: `step ${step}: ${note}`, real, here };
  });
  return { nextcloud, answers };
}
