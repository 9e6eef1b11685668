import { applyCreate } from '@/core/library/applyOps';
import type { CreateBookmark, QueuedOp } from '@/core/outbox/ops';
import { byteLength, MAX_TEXT_BYTES } from '@/core/text/text';
import { isWebLink, toUrl } from '@/core/links/webAddress';
import type { Reader } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { readServerBookmarks } from '@/core/mirror';
import { sameContent } from './merge';

export type QueuedLink = QueuedOp<CreateBookmark> & { target: number };

/** One bad link fails a whole file, so links that have failed this often go one by one. */
const IMPORT_ATTEMPTS = 2;

// eslint-disable-next-line no-control-regex -- the server's HTML parser drops these
const UNSAFE_IN_HTML = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]/u;
// URL parsers disagree on these, and the server's spelling is what shows whether a link is known.
const UNSETTLED_IN_URL = /[\^|`]/;

/** Whether the import route would store this op's link exactly as it is. */
export function suitsImport(queued: QueuedOp): queued is QueuedLink {
  if (queued.op.kind !== 'createBookmark' || queued.attempts >= IMPORT_ATTEMPTS) return false;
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

export interface ImportPlan {
  unknown: QueuedLink[];
  /** Already on the server in full, as after a lost reply. */
  arrived: QueuedLink[];
  /** The import route would overwrite these, so they are merged one by one. */
  known: QueuedLink[];
}

/** Needs a fresh pull, since it goes by the server's last known state. */
export async function planImport(db: Reader, links: QueuedLink[], inTrash: ReadonlySet<string>): Promise<ImportPlan> {
  const urls = JSON.stringify(links.map(({ op }) => op.content.url));
  const ids = idsOf(await db.all(`SELECT id FROM server_bookmarks WHERE url ${IN_LIST}`, [urls]));
  const rows = await readServerBookmarks(db, ids);
  const byId = new Map(rows.map((row) => [row.id, row]));
  const knownUrls = new Set(rows.map(({ url }) => url));

  const plan: ImportPlan = { unknown: [], arrived: [], known: [] };
  for (const link of links) {
    const { url } = link.op.content;
    const row = byId.get(link.target);
    const arrived = row?.state === 'alive' && sameContent(row, applyCreate({ state: 'alive', content: row }, link.op));
    plan[arrived ? 'arrived' : knownUrls.has(url) || inTrash.has(url) ? 'known' : 'unknown'].push(link);
  }
  return plan;
}
