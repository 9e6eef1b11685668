import { toDataUri } from './dataUri';
import { fetchPage, type PagePorts, type PageRequestOptions } from './fetchPage';

const ACCEPT = 'image/webp,image/png,image/jpeg,image/*;q=0.8';

/** Null if the address has no picture, or one that is too large. */
export async function fetchPicture(
  ports: PagePorts,
  url: string,
  options: Pick<PageRequestOptions, 'maxBytes' | 'signal'>,
): Promise<{ dataUri: string } | 'unreachable' | null> {
  const result = await fetchPage(ports, url, { ...options, accept: ACCEPT });
  if (!result.ok) return result.problem === 'status' && result.status < 500 ? null : 'unreachable';
  const dataUri = !result.page.truncated && (await toDataUri(ports.clock, result.page));
  return dataUri ? { dataUri } : null;
}
