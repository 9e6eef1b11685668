import { onTestFinished, vi } from 'vitest';
import { testLibrary } from '@/core/library/testing/testLibrary';
import { memoryLog } from '@/core/log/testing/memoryLog';
import { HttpFailure, type Http } from '@/core/ports';
import { html, serve, type Answer } from '@/core/testing/loopback';
import { nodeHttp, switchableNetwork } from '@/core/testing/nodePorts';
import { startNodeSandbox } from '@/core/testing/nodeSandbox';
import { storeArchivedPages } from '../archive';
import { createArticles } from '../articles';

/** Paragraphs that Readability takes for an article, and that share no pair of words with another topic's. */
export const prose = (topic: string, paragraphs = 6) =>
  Array.from(
    { length: paragraphs },
    (_, at) => `<p>${Array.from({ length: 25 }, (_, word) => `${topic}${at}x${word}`).join(', ')}.</p>`,
  ).join('');

export const page = (title: string, body: string) =>
  `<!doctype html><html lang="en"><head><title>${title}</title></head><body><nav><a href="/">Home</a></nav><article>${body}</article></body></html>`;

export const PICTURE = { status: 200, headers: { 'content-type': 'image/png' }, body: new Uint8Array([137, 80, 78]) };

export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

export const statesOf = async (articles, ids: number[]) =>
  Object.fromEntries(Object.entries(await articles.details(ids)).map(([id, { copy }]) => [id, copy]));

/** Short waits pass at once. Those of ten seconds or more pass when the test says so. */
function hastyClock() {
  const long = new Set<() => void>();
  let time = 0;
  return {
    now: () => ++time,
    after(ms: number, run: () => void) {
      if (ms >= 10_000) return (long.add(run), () => void long.delete(run));
      const timer = setTimeout(run);
      return () => clearTimeout(timer);
    },
    passLongWaits: () => [...long].forEach((run) => (long.delete(run), run())),
  };
}

/** Articles over a real library, and a site on loopback that answers from `routes`. */
export async function shelf({
  path = undefined as string | undefined,
  startSandbox = startNodeSandbox,
  clock = hastyClock(),
} = {}) {
  const routes: Record<string, Answer | (() => Promise<Answer | null> | null)> = {};
  const site = await serve(({ path }) => {
    const route = routes[path] ?? html(404);
    return typeof route === 'function' ? route() : route;
  });
  const library = await testLibrary(path);
  const { db } = library;
  const network = switchableNetwork();

  // Public pages name pictures on the internet, which no test may reach.
  const http: Http = {
    send: (request) =>
      request.url.startsWith(`${site.url}/`)
        ? nodeHttp().send(request)
        : Promise.reject(new HttpFailure('unknownHost')),
  };

  const log = memoryLog();
  const imagesNamed = [];
  const images = {
    async fromPage(_url, { picture, icon }) {
      imagesNamed.push({ picture, icon });
      return [];
    },
    async keep() {},
  };

  function started() {
    const articles = createArticles({ db, library, network, clock, http, startSandbox, log, images });
    articles.start();
    onTestFinished(articles.stop);
    return articles;
  }
  const count = async (from: string) => (await db.read((r) => r.all(`SELECT count(*) AS n FROM ${from}`)))[0].n;
  const none = (from: string) => eventually(async () => (await count(from)) === 0 || Promise.reject());
  async function archive(bookmarkId: number, html: string) {
    const { url } = await library.bookmarks.get(bookmarkId);
    await db.write((tx) => storeArchivedPages(tx, [{ bookmarkId, url, html }]));
    await none('rival_archives');
  }

  return {
    articles: started(),
    started,
    library,
    network,
    clock,
    site,
    routes,
    log,
    imagesNamed,
    count,
    archive,
    /** A bookmark of a page of the site. */
    async saved(path: string, body?: string, fields = {}) {
      if (body !== undefined) routes[path] = html(200, page(`The page at ${path}`, body));
      return (await library.pulled([{ url: site.url + path, ...fields }]))[0];
    },
    /** A bookmark whose page only the server has archived. */
    async archived(html: string, fields = {}) {
      const [id] = await library.pulled([{ url: `${site.url}/archived/${await count('bookmarks')}`, ...fields }]);
      await archive(id, html);
      return id;
    },
    indexed: () => none("articles WHERE state = 'raw'"),
  };
}
