import { DEMO, type Nextcloud } from '../../../stand-in';
import { createLibrary } from '@/core/library/library';
import { ROOT_FOLDER, type Bookmark, type BookmarkContent } from '@/core/bookmark/model';
import { createServer } from '@/core/nextcloud/transport';
import { HttpFailure, type Clock, type Http } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { createSharing } from '@/core/sharing/sharing';
import { createSync } from '@/core/sync/engine';
import { nodeClock, nodeHttp, switchableNetwork } from './nodePorts';
import { openTestDatabase } from './nodeStorage';

/** Hands requests straight to the stand-in. It takes no time: a silent server times out at once. */
export function directHttp(nextcloud: Nextcloud): Http {
  return {
    async send(request) {
      const { signal, maxBytes = Infinity } = request;
      if (signal?.aborted) throw new HttpFailure('aborted');
      const { status, headers, body, heldUntil, connection } = nextcloud.handle(request);
      if (heldUntil) await Promise.race([heldUntil, new Promise((end) => signal?.addEventListener('abort', end))]);
      if (signal?.aborted) throw new HttpFailure('aborted');
      if (connection) throw new HttpFailure(connection === 'silent' ? 'timeout' : 'unreachable');
      return { status, headers, body: body.subarray(0, maxBytes), truncated: body.length > maxBytes };
    },
  };
}

export interface PhoneOptions {
  loginName?: string;
  appPassword?: string;
  userId?: string;
  clock?: Clock;
  http?: Http;
  /** Give another phone's to play a restart of the app. */
  db?: Database;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** A library and its engine on real SQLite. The engine is not started: call `sync.syncNow()` or `sync.start()`. */
export async function openPhone(target: Nextcloud | { url: string }, options: PhoneOptions = {}) {
  const { loginName = DEMO.loginName, appPassword = DEMO.appPassword, userId = loginName, clock = nodeClock } = options;
  const serverUrl = 'url' in target ? target.url : `https://cloud.example${target.basePath}`;
  const http = options.http ?? ('url' in target ? nodeHttp() : directHttp(target));
  const credentials = { serverUrl, loginName, appPassword, headers: {} };
  const server = createServer(http, () => credentials);
  const db = options.db ?? (await openTestDatabase());
  const network = switchableNetwork();
  const library = createLibrary(db, clock);
  const sync = createSync({ db, server, clock, network, userId });

  async function bookmarks(): Promise<Bookmark[]> {
    await library.caughtUp();
    return (await library.bookmarks.page({}, { limit: 1_000_000 })).bookmarks;
  }

  return {
    db,
    library,
    edit: library.edit,
    sync,
    sharing: createSharing({ db, server, clock, network, account: () => ({ serverUrl, userId }) }),
    server,
    network,
    credentials,
    bookmarks,
    /** The bookmark with exactly this URL. */
    async at(url: string): Promise<Bookmark> {
      const found = (await bookmarks()).find((bookmark) => bookmark.url === url);
      if (!found) throw new Error(`The phone has no bookmark at ${url}`);
      return found;
    },
    async folderId(title: string): Promise<number> {
      const found = (await library.folders.tree()).find((folder) => folder.title === title);
      if (!found) throw new Error(`The phone has no folder called ${title}`);
      return found.id;
    },
    /** Saves a link as the form does. A title that is given counts as typed. */
    add: (url: string, fields: Partial<BookmarkContent> = {}) =>
      library.edit.add(
        { url, title: '', description: '', tags: [], folderIds: [ROOT_FOLDER], ...fields },
        { titleTyped: fields.title !== undefined },
      ),
    async change(id: number, fields: Partial<BookmarkContent>): Promise<void> {
      const opened = (await library.bookmarks.get(id))!;
      await library.edit.update(id, opened, { ...opened, ...fields });
    },
    pending: () => library.pending.list(1000),
    notices: () => library.notices.list(1000),
    async close(): Promise<void> {
      await sync.stop();
      await db.close();
    },
  };
}
