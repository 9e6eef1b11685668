import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import { readServerBookmarks } from '@/core/mirror';
import { fetchServerPreview, makesPreviews } from '@/core/nextcloud/previews';
import { Outage } from '@/core/nextcloud/server';
import { toDataUri } from '@/core/pages/dataUri';
import { areWithin, DAY, HOUR, MINUTE } from '@/core/support/time';
import type { ImageKind, Wanted } from './api';
import { MAX_BYTES, SHAPES, type Context } from './context';
import { GOOD_FOR, subjectOf, type StoredImage } from './store';

/** The server counts refusals over half an hour. */
const REST = { afterOutage: MINUTE, afterRefusal: HOUR / 2 };
const LONGEST_MISS = 30 * DAY;

const resting = storedValue('icons.resting', { from: 0, ms: 0 });
const previews = storedValue('images.serverMakesThem', { asked: 0, makes: false });

async function isResting({ db, clock }: Context): Promise<boolean> {
  const { from, ms } = await db.read(resting.get);
  return areWithin(ms, from, clock.now());
}

const rest = ({ db, clock }: Context, ms: number): Promise<void> =>
  db.write((tx) => resting.set(tx, { from: clock.now(), ms }));

/** An outage says nothing about a picture, and ends the asking for a while. */
async function unlessOutage<T>(context: Context, ask: () => Promise<T>): Promise<T | null> {
  try {
    return (await isResting(context)) ? null : await ask();
  } catch (error) {
    if (!(error instanceof Outage)) throw error;
    if (!context.signal.aborted && !(await isResting(context))) await rest(context, REST.afterOutage);
    return null;
  }
}

/** What the server is worth asking for now. It sends pictures at the size that their pages have them. */
export async function kindsOnOffer(context: Context): Promise<ImageKind[]> {
  const { db, server, clock, network, storage } = context;
  const { online, metered } = await network.current();
  if (!online) return [];
  const makes = await unlessOutage(context, async () => {
    const known = await db.read(previews.get);
    if (areWithin(DAY, known.asked, clock.now())) return known.makes;
    const answer = { asked: clock.now(), makes: await makesPreviews(server) };
    await db.write((tx) => previews.set(tx, answer));
    return answer.makes;
  });
  if (!makes) return [];
  return metered && (await db.read(storage.wifiOnly)) ? ['icon'] : ['icon', 'picture'];
}

/** A bookmark that the server has with the same link. Of a site the newest, as the least likely to be gone. */
async function sourceOf(
  db: Reader,
  wanted: Wanted,
): Promise<{ id: BookmarkId; remoteId: number; modified: number } | null> {
  const shown =
    wanted.kind === 'picture'
      ? [wanted]
      : await db.all<{ id: BookmarkId; url: string }>(
          `SELECT id, url FROM bookmarks WHERE site = ? AND site <> '' ORDER BY age LIMIT 20`,
          [wanted.site],
        );
  const known = new Map((await readServerBookmarks(db, idsOf(shown))).map((row) => [row.id, row]));
  for (const { id, url } of shown) {
    const row = known.get(id);
    if (row?.url === url && row.state === 'alive' && !row.missing && row.remoteId !== null) {
      return { id, remoteId: row.remoteId, modified: row.modified };
    }
  }
  return null;
}

/** Null when the server could not be asked. */
export function fromServer(context: Context, wanted: Wanted): Promise<{ id: BookmarkId; image: StoredImage } | null> {
  const { db, server, clock, shrink, signal } = context;
  const { kind } = wanted;
  return unlessOutage(context, async () => {
    const source = await db.read((reader) => sourceOf(reader, wanted));
    if (!source) return null;
    const route = kind === 'icon' ? 'favicon' : 'image';
    const reply = await fetchServerPreview(server, source.remoteId, route, { maxBytes: MAX_BYTES[kind], signal });
    if (reply.kind === 'heldAgainstUs') return rest(context, REST.afterRefusal).then(() => null);

    const original = reply.kind === 'image' ? await toDataUri(clock, reply) : null;
    const dataUri = original && (await shrink({ ...SHAPES[kind], dataUri: original }));
    const tried = clock.now();
    // The server's crawler may not have come to a new link yet, so a miss counts for as long as the link is old.
    const miss = Math.min(Math.max(tried - source.modified * 1000, HOUR), LONGEST_MISS);
    const goodFor = dataUri ? GOOD_FOR[kind] : miss;
    return { id: source.id, image: { subject: subjectOf(wanted), address: '', tried, goodFor, dataUri } };
  });
}
