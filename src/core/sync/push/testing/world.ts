import { expect, onTestFinished } from 'vitest';
import { createNextcloud, type NextcloudOptions } from '../../../../../stand-in';
import { openPhone, type Phone, type PhoneOptions } from '@/core/testing/phone';
import { virtualClock } from '@/core/testing/virtualClock';

export const link = (name: string | number) => `https://example.org/${name}`;

/** Requests and SQL answer in microtasks here, so one turn of the event loop ends all that can be done now. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** A stand-in and a phone on one virtual clock. Every test also checks that the server never answered 429 by itself. */
export async function openWorld(options: NextcloudOptions = {}) {
  const clock = virtualClock();
  const serverClock = virtualClock();
  const nextcloud = createNextcloud({ now: serverClock.now, ...options });
  const phones: Phone[] = [];
  async function anotherPhone(phoneOptions: PhoneOptions = {}) {
    phones.push(await openPhone(nextcloud, { clock, ...phoneOptions }));
    return phones.at(-1)!;
  }
  onTestFinished(async () => {
    for (const phone of phones) await phone.close();
    expect(nextcloud.throttle.refusals).toBe(0);
  });
  const phone = await anotherPhone();
  const requests = () => nextcloud.log.map(({ method, route }) => `${method} ${route}`);

  return {
    nextcloud,
    web: nextcloud.web,
    clock,
    phone,
    anotherPhone,
    requests,
    writes: () => requests().filter((request) => !request.startsWith('GET')),
    /** Syncs, and forgets the requests so far. */
    async synced() {
      await phone.sync.syncNow();
      nextcloud.log.length = 0;
    },
    async wait(ms: number) {
      await serverClock.advance(ms);
      await clock.advance(ms, settled);
    },
    /** The same database under a new engine. */
    async restart() {
      await phones.at(-1)!.sync.stop();
      return anotherPhone({ db: phone.db });
    },
    /** Both sides hold the same, nothing waits, and one more sync writes nothing. */
    async expectAgreement(current = phone) {
      await current.sync.sendPending();
      await current.sync.syncNow();
      expect(await current.pending()).toEqual([]);
      const remoteTitle = new Map(nextcloud.web.folders().map(({ id, title }) => [id, title]));
      const localTitle = new Map((await current.library.folders.tree()).map(({ id, title }) => [id, title]));
      const lines = (rows: { url: string; title: string; description: string; tags: string[]; in: unknown[] }[]) =>
        rows.map((r) => JSON.stringify([r.url, r.title, r.description, [...r.tags].sort(), r.in.sort()])).sort();
      expect([...localTitle.values()].sort()).toEqual([...remoteTitle.values()].sort());
      expect(
        lines((await current.bookmarks()).map((b) => ({ ...b, in: b.folderIds.map((id) => localTitle.get(id)) }))),
      ).toEqual(
        lines(
          nextcloud.web.bookmarks().map((b) => ({ ...b, url: b.target, in: b.folders.map((f) => remoteTitle.get(f)) })),
        ),
      );
      const before = nextcloud.log.length;
      await current.sync.syncNow();
      expect(nextcloud.log.slice(before).filter(({ method }) => method !== 'GET')).toEqual([]);
    },
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;

/** A world in which both sides have one bookmark. */
export async function worldWithBookmark(fields: Parameters<World['web']['edit']>[1] = {}, options?: NextcloudOptions) {
  const world = await openWorld(options);
  const remoteId = world.web.add({ url: link('a'), title: 'Title', description: 'Note', ...fields }).id;
  await world.synced();
  return { ...world, remoteId, id: (await world.phone.bookmarks())[0]!.id };
}
