import { HttpFailure, type HttpResponse, type Ports } from '@/core/ports';
import { toWebUrl } from '@/core/links/webAddress';

const WITHIN_MS = 45_000;
const MAX_REDIRECTS = 8;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);
/** How many pages in a row may send the browser on with a `<meta>` refresh. */
export const MAX_REFRESHES = 3;

export type PagePorts = Pick<Ports, 'http' | 'clock'>;

export interface PageRequestOptions {
  maxBytes: number;
  /** For everything, redirects included, so that a page that trickles in cannot hold on for ever. */
  withinMs?: number;
  /** The Accept header. HTML unless given. */
  accept?: string;
  signal?: AbortSignal;
}

export interface FetchedPage {
  /** Where the redirects ended. */
  url: string;
  /** The Content-Type header, or blank. */
  contentType: string;
  body: Uint8Array;
  truncated: boolean;
}

export type PageResult =
  | { ok: true; page: FetchedPage }
  | { ok: false; problem: 'status'; status: number }
  | { ok: false; problem: HttpFailure['kind'] | 'notAWebLink' | 'tooManyRedirects' };

function requestable(address: string, base?: string): string | null {
  const url = toWebUrl(address, base);
  return url && url.origin + url.pathname + url.search;
}

async function follow(link: string, get: (url: string) => Promise<HttpResponse>): Promise<PageResult> {
  let url = requestable(link);
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    if (url === null) return { ok: false, problem: 'notAWebLink' };
    const { status, headers, body, truncated } = await get(url);
    if (status === 200) return { ok: true, page: { url, contentType: headers['content-type'] ?? '', body, truncated } };
    if (!REDIRECTS.has(status) || !headers.location) return { ok: false, problem: 'status', status };
    url = requestable(headers.location, url);
  }
  return { ok: false, problem: 'tooManyRedirects' };
}

/** Gets one page or picture, with no cookies or credentials. What goes wrong is in the result. */
export async function fetchPage(
  { http, clock }: PagePorts,
  link: string,
  options: PageRequestOptions,
): Promise<PageResult> {
  const {
    maxBytes,
    withinMs = WITHIN_MS,
    accept = 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.1',
    signal,
  } = options;
  if (signal?.aborted) return { ok: false, problem: 'aborted' };

  const request = new AbortController();
  const abort = (): void => request.abort();
  const cancelDeadline = clock.after(withinMs, abort);
  signal?.addEventListener('abort', abort);
  try {
    return await follow(link, (url) =>
      http.send({
        method: 'GET',
        url,
        headers: { Accept: accept },
        timeoutMs: withinMs,
        maxBytes,
        signal: request.signal,
      }),
    );
  } catch (error) {
    if (!(error instanceof HttpFailure)) throw error;
    return { ok: false, problem: request.signal.aborted && !signal?.aborted ? 'timeout' : error.kind };
  } finally {
    cancelDeadline();
    signal?.removeEventListener('abort', abort);
  }
}

/** Whether the server calls it HTML, or calls it nothing. */
export const isHtml = ({ contentType }: Pick<FetchedPage, 'contentType'>): boolean =>
  /^\s*(?:text\/html|application\/xhtml\+xml|$)/i.test(contentType);
