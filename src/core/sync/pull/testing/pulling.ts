import { expect, onTestFinished } from 'vitest';
import { DEMO, startStandIn, type NextcloudOptions } from '../../../../../stand-in';
import { createLibrary } from '@/core/library/library';
import { createServer } from '@/core/nextcloud/transport';
import { nodeClock, nodeHttp, switchableNetwork } from '@/core/testing/nodePorts';
import { openTestDatabase } from '@/core/testing/nodeStorage';
import type { SyncProgress } from '../../api';
import { createPuller, type Depth } from '../puller';

export const link = (name: string | number) => `https://example.org/${name}`;

/** Bookmarks from long ago, numbered from 0, the oldest. */
export const oldLibrary = (size: number, fields: (index: number) => object = () => ({})) => ({
  folders: [],
  bookmarks: Array.from({ length: size }, (_, index) => ({
    url: link(index),
    title: `Page ${index}`,
    description: '',
    tags: [],
    folders: [],
    added: 1_700_000_000 + index,
    lastmodified: 1_700_000_000 + index,
    available: true,
    ...fields(index),
  })),
});

/** A library and a puller on real SQLite, over real HTTP to the stand-in. Nothing pushes. */
export async function pulling(options: NextcloudOptions = {}) {
  let now = 1_800_000_000_000;
  const clock = { ...nodeClock, now: () => now };
  const nc = await startStandIn({ now: clock.now, ...options });
  onTestFinished(() => nc.close());
  const db = await openTestDatabase();
  const library = createLibrary(db, clock);
  const server = createServer(nodeHttp(), () => ({ serverUrl: nc.url, ...DEMO, headers: {} }));
  const network = switchableNetwork();
  const progress: SyncProgress[] = [];
  const restart = () =>
    createPuller({ db, server, clock, network, userId: 'demo', onProgress: (step) => progress.push(step) });
  const puller = restart();
  const wait = (minutes: number) => void (now += minutes * 60_000);

  const shown = async () => {
    await library.caughtUp();
    return (await library.bookmarks.page({}, { limit: 100_000 })).bookmarks;
  };
  const shownAt = async (name: string | number) => (await shown()).find(({ url }) => url === link(name));

  /** The log then holds this pull's requests alone. */
  function pull(depth: Depth = 'thorough') {
    wait(5);
    nc.log.length = 0;
    return puller.pull(depth);
  }

  async function expectSameAsServer() {
    const here = paths(await library.folders.tree(), (folder) => folder.parentId);
    const there = paths(nc.web.folders(), (folder) => folder.parent_folder);
    expect([...here.values()].sort()).toEqual([...there.values()].sort());
    const line = (url, { title, description, tags }, folders, broken) =>
      JSON.stringify([url, title, description, splitAsInLists(tags).sort(), folders.sort(), broken]);
    const pathsOf = (ids, known) => ids.flatMap((id) => (id <= 0 ? ['/'] : (known.get(id) ?? [])));
    expect((await shown()).map((b) => line(b.url, b, pathsOf(b.folderIds, here), b.broken)).sort()).toEqual(
      nc.web
        .bookmarks()
        .map((b) => line(b.target, b, pathsOf(b.folders, there), b.available === false))
        .sort(),
    );
    expect(nc.throttle.refusals).toBe(0);
  }

  return {
    ...{
      nc,
      db,
      server,
      clock,
      library,
      network,
      progress,
      puller,
      restart,
      wait,
      pull,
      shown,
      shownAt,
      expectSameAsServer,
    },
    web: nc.web,
    idOf: (name: string | number) => nc.web.find(link(name))!.id,
    sql: (sql: string) => db.read((reader) => reader.all<Record<string, unknown>>(sql)),
    downloadedAll: () => nc.log.some(({ route }) => route === 'folder/-1/count'),
    lists: () => nc.log.filter(({ route }) => route.startsWith('bookmark?')),
    downloaded: () => nc.log.reduce((sum, entry) => sum + entry.responseBytes, 0),
  };
}

const splitAsInLists = (tags: string[]) => tags.flatMap((tag) => tag.split(','));

function paths<T extends { id: number; title: string }>(folders: T[], parentOf: (folder: T) => number) {
  const byId = new Map(folders.map((folder) => [folder.id, folder]));
  const path = (folder?: T): string => (folder ? `${path(byId.get(parentOf(folder)))}/${folder.title}` : '');
  return new Map(folders.map((folder) => [folder.id, path(folder)]));
}

export type Pulling = Awaited<ReturnType<typeof pulling>>;
