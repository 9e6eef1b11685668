import type { Nextcloud } from '../nextcloud';

export const REST = '/index.php/apps/bookmarks/public/rest/v2/';

export const basic = (login = 'demo', password = login) => `Basic ${btoa(`${login}:${password}`)}`;

/** Sends `METHOD route`. A route without a leading slash is one of Bookmarks'. */
export function clientOf(nextcloud: Nextcloud, authorization = basic()) {
  return (line: string, body?: unknown, headers = {}) => {
    const [method, route] = line.split(' ');
    const reply = nextcloud.handle({
      method,
      url: `https://cloud.example.org${route.startsWith('/') ? route : REST + route}`,
      headers: { authorization, accept: 'application/json', 'content-type': 'application/json', ...headers },
      body: typeof body === 'object' && !Buffer.isBuffer(body) ? JSON.stringify(body) : (body as string),
    });
    const text = Buffer.from(reply.body).toString();
    return { ...reply, text, json: reply.headers['content-type'].includes('json') ? JSON.parse(text) : undefined };
  };
}
