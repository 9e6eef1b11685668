import { toDataUri } from './dataUri';
import { fetchPage, type PagePorts, type PageRequestOptions } from './fetchPage';

const ACCEPT = 'image/webp,image/png,image/jpeg,image/*;q=0.8';
const TOO_MANY_REQUESTS = 429;

const isLasting = (status: number): boolean => status < 500 && status !== TOO_MANY_REQUESTS;

/** Null if the address has no picture, or one that is too large. */
export async function fetchPicture(
  ports: PagePorts,
  url: string,
  options: Pick<PageRequestOptions, 'maxBytes' | 'signal'>,
): Promise<{ dataUri: string } | 'unreachable' | null> {
  const result = await fetchPage(ports, url, { ...options, accept: ACCEPT });
  if (!result.ok) return result.problem === 'status' && isLasting(result.status) ? null : 'unreachable';
  const dataUri = !result.page.truncated && (await toDataUri(ports.clock, result.page));
  return dataUri ? { dataUri } : null;
}
