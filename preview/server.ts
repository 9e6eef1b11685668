import type { IncomingMessage, ServerResponse } from 'node:http';
import {
  Cores,
  createNextcloud,
  listenOnLoopback,
  serveNextcloud,
  type Listening,
  type Nextcloud,
  type NextcloudOptions,
} from '../stand-in';
import { articlePage, isArticle } from './articles';
import { PAGES, sendBody, sendFile, sendText, WEB_BUILD } from './files';
import { forward } from './forward';
import { addPartner } from './partner';
import { Passwords } from './passwords';
import { sampleLibrary, samplePicture } from './sampleLibrary';

const NEXTCLOUD = '/nextcloud';
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;

export interface SiteOptions extends Omit<NextcloudOptions, 'basePath'> {
  /** A real Nextcloud, which then answers in the stand-in's place. */
  server?: string;
  /** Adds the second user, as `npm start` does. */
  partner?: boolean;
}

interface Site {
  nextcloud: Nextcloud;
  serve(request: IncomingMessage, response: ServerResponse): Promise<void>;
}

export interface Preview extends Listening {
  nextcloud: Nextcloud;
}

/** The web build, the sample articles and a Nextcloud at one origin. Without a `library`, it has the sample one. */
export function createSite(origin: string, { server, partner, ...options }: SiteOptions = {}): Site {
  const nextcloud = createNextcloud({
    pictures: options.library ? null : samplePicture,
    ...options,
    basePath: NEXTCLOUD,
  });
  if (!options.library) nextcloud.web.load(sampleLibrary(origin));
  if (partner) addPartner(nextcloud);
  const cores = new Cores();
  const passwords = new Passwords();
  const serve: Site['serve'] = async (request, response) => {
    // A site whose name is made to point at this machine would otherwise count as the preview's own page.
    if (!LOOPBACK_HOST.test(request.headers.host ?? ''))
      return sendText(response, 403, 'Open the preview at 127.0.0.1.');
    const { pathname, search } = new URL(`http://preview${request.url}`);
    if (pathname.startsWith(`${NEXTCLOUD}/`)) {
      // The server names the app password after this, and a page cannot set it.
      request.headers['user-agent'] = 'Tassel (preview)';
      if (server) return forward(server, passwords, pathname.slice(NEXTCLOUD.length) + search, request, response);
      return serveNextcloud(nextcloud, cores, request, response);
    }
    if (pathname.startsWith('/pages/')) {
      const name = pathname.slice('/pages/'.length);
      if (isArticle(name)) return sendBody(response, `${name}.html`, Buffer.from(articlePage(name)));
      const picture = name.endsWith('.png') && samplePicture(`http://preview/pages/${name.slice(0, -4)}`);
      if (picture) return sendBody(response, name, picture);
      return sendFile(response, PAGES, name);
    }
    return sendFile(response, WEB_BUILD, pathname === '/' || pathname === '/share' ? 'index.html' : pathname);
  };
  return { nextcloud, serve };
}

export async function startPreview({ port = 0, ...options }: SiteOptions & { port?: number } = {}): Promise<Preview> {
  const listening = await listenOnLoopback(port, (request, response) => site.serve(request, response));
  const site: Site = createSite(listening.origin, options);
  return { ...listening, nextcloud: site.nextcloud };
}
