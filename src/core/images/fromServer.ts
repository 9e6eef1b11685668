import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import { fetchServerPreview, makesPreviews } from '@/core/nextcloud/previews';
import { Outage } from '@/core/nextcloud/server';
import { toDataUri } from '@/core/pages/fetchPicture';
import type { ImageKind, Wanted } from './api';
import { MAX_BYTES, SHAPES, type Context } from './context';
import { DAY, GOOD_FOR, HOUR, subjectOf, type StoredImage } from './store';

/** The server counts refusals over half an hour. */
const REST = { afterOutage: 60_000, afterRefusal: HOUR / 2 };
const LONGEST_MISS = 30 * DAY;

const resting = storedValue('icons.resting', { from: 0, ms: 0 });
const previews = storedValue('images.serverMakesThem', { asked: 0, makes: false });

/** Either way, since the clock may have been set back. */
export const isWithin = ({ clock }: Context, from: number, ms: number): boolean => Math.abs(clock.now() - from) < ms;

async function isResting(context: Context): Promise<boolean> {
  const { from, ms } = await context.db.read(resting.get);
  return isWithin(context, from, ms);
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
    if (isWithin(context, known.asked, DAY)) return known.makes;
    const answer = { asked: clock.now(), makes: await makesPreviews(server) };
    await db.write((tx) => previews.set(tx, answer));
    return answer.makes;
  });
  if (!makes) return [];
  return metered && (await db.read(storage.wifiOnly)) ? ['icon'] : ['icon', 'picture'];
}

interface Source {
  id: BookmarkId;
  remoteId: number;
  modified: number;
}

/** A bookmark that the server has with the same link. Of a site the newest, as the least likely to be gone. */
async function sourceOf(db: Reader, wanted: Wanted): Promise<Source | undefined> {
  const [which, params] =
    wanted.kind === 'icon'
      ? ["site = ? AND site <> ''", [wanted.site]]
      : ['id = ? AND b.url = ?', [wanted.id, wanted.url]];
  const [source] = await db.all<Source>(
    `SELECT id, remote_id AS remoteId, s.modified FROM bookmarks b CROSS JOIN server_bookmarks s USING (id)
     WHERE ${which} AND s.url = b.url AND state = 'alive' AND NOT missing AND remote_id IS NOT NULL
     ORDER BY age LIMIT 1`,
    params,
  );
  return source;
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
