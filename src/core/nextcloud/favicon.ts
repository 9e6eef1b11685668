import { toBase64 } from '@exodus/bytes/base64.js';
import { BOOKMARKS_API, Outage, type Server } from './server';

const MAX_ICON_BYTES = 100_000;
/** The kinds that both phones can draw. */
const DRAWABLE = /^image\/(png|jpeg|gif|webp|bmp|x-icon|vnd\.microsoft\.icon)\b/;

export type FaviconReply =
  | { kind: 'icon'; dataUri: string }
  | { kind: 'none' }
  /** The bookmark may no longer be shared with the user, which the server counts towards throttling. */
  | { kind: 'heldAgainstUs' };

/** Rejects only with an `Outage`. */
export async function fetchFavicon(server: Server, remoteId: number): Promise<FaviconReply> {
  const path = `${BOOKMARKS_API}/bookmark/${remoteId}/favicon`;
  try {
    const { status, headers, body } = await server.download({ method: 'GET', path, maxBytes: MAX_ICON_BYTES });
    // A missing icon and a forbidden bookmark are the same 404. This header comes once the route has counted a refusal.
    if (status === 404) return { kind: 'x-nextcloud-bruteforce-throttled' in headers ? 'heldAgainstUs' : 'none' };
    if (status !== 200 && status !== 500) throw new Outage('notNextcloud');
    const type = DRAWABLE.exec(headers['content-type'] ?? '')?.[0];
    return type && body.length > 0
      ? { kind: 'icon', dataUri: `data:${type};base64,${toBase64(body)}` }
      : { kind: 'none' };
  } catch (error) {
    if (error instanceof Outage && error.kind === 'tooLarge') return { kind: 'none' };
    throw error;
  }
}
