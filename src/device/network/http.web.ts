import { createHttp } from './createHttp';

/** A browser tells a page neither where a redirect leads nor why a request failed. */
export const http = createHttp(
  async (url, init) => {
    const reply = await fetch(url, { ...init, cache: 'no-store', referrerPolicy: 'no-referrer' });
    return reply.type === 'opaqueredirect' ? new Response(null, { status: 302 }) : reply;
  },
  () => 'unreachable',
);
