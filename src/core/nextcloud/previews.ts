import * as v from 'valibot';
import { jsonOf } from './exchange';
import { BOOKMARKS_API, Outage, type Server } from './server';

const SCRAPING = 'privacy.enableScraping';
const ScrapingOff = v.object({ [SCRAPING]: v.literal('false') });

export type PreviewReply =
  | { kind: 'image'; body: Uint8Array; contentType: string }
  | { kind: 'none' }
  /** The bookmark may no longer be shared with the user, which the server counts towards throttling. */
  | { kind: 'heldAgainstUs' };

/** By default the server may not visit pages, and then answers each request for a picture with 15 kB of "not found". */
export async function makesPreviews(server: Server): Promise<boolean> {
  const path = `/index.php/apps/bookmarks/settings/${SCRAPING}`;
  const reply = await server.download({ method: 'GET', path, maxBytes: 100_000 });
  // One that does not say is given the benefit of the doubt.
  return !v.is(ScrapingOff, jsonOf(reply));
}

/** Rejects only with an `Outage`. */
export async function fetchServerPreview(
  server: Server,
  remoteId: number,
  route: 'image' | 'favicon',
  { maxBytes, signal }: { maxBytes: number; signal: AbortSignal },
): Promise<PreviewReply> {
  const path = `${BOOKMARKS_API}/bookmark/${remoteId}/${route}`;
  try {
    const { status, headers, body } = await server.download({ method: 'GET', path, maxBytes, signal });
    // A missing picture and a forbidden bookmark are the same 404. This header comes once the route has counted a refusal.
    if (status === 404) return { kind: 'x-nextcloud-bruteforce-throttled' in headers ? 'heldAgainstUs' : 'none' };
    if (status === 500) return { kind: 'none' };
    if (status !== 200) throw new Outage('notNextcloud');
    return { kind: 'image', body, contentType: headers['content-type'] ?? '' };
  } catch (error) {
    if (error instanceof Outage && error.kind === 'tooLarge') return { kind: 'none' };
    throw error;
  }
}
