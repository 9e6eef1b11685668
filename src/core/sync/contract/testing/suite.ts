// What Tassel needs from a server, tried through its own client and engine. See scripts/testServer.mjs.
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect } from 'vitest';
import { DEMO, RELEASES, startStandIn, type Release, type StandIn } from '../../../../../stand-in';
import { HttpFailure, type Http } from '@/core/ports';
import { nodeHttp } from '@/core/testing/nodePorts';
import { openPhone, type Phone } from '@/core/testing/phone';
import { openEmptyAccount, type Account, type Row } from './account';

/** The address, then a login and an app password for each account. */
const GIVEN: string[] | undefined = JSON.parse(process.env.TASSEL_TEST_ACCOUNT || 'null') ?? undefined;
const FRIEND = 'friend';
/** Shares with a group are tried only if the first account is in this one. */
export const GROUP = 'tassel-test';
const LONG_AGO = 1_600_000_000;

export const link = (name: string) => `https://example.org/${name}`;

const lines = (rows: Pick<Row, 'url' | 'title' | 'description' | 'tags'>[]) =>
  rows.map(({ url, title, description, tags }) => JSON.stringify([url, title, description, [...tags].sort()])).sort();

/** A new phone and empty accounts for each test. */
export class Scene {
  /** Absent on a real server. */
  standIn?: StandIn;
  phone!: Phone;
  /** Another client of the phone's account. */
  other!: Account;
  /** The second account. */
  friend!: Account;
  requests: string[] = [];
  loseNextReply = false;

  readonly http: Http = {
    send: async (request) => {
      const response = await nodeHttp().send(request);
      this.requests.push(`${request.method} ${request.url}`);
      if (request.method === 'GET' || !this.loseNextReply) return response;
      this.loseNextReply = false;
      throw new HttpFailure('unreachable');
    },
  };

  writes = () => this.requests.filter((line) => !/^(GET|PROPFIND) /.test(line));

  /** Syncs, then checks that a second sync writes nothing and that both sides hold the same. */
  sync = async () => {
    const { phone, other, writes } = this;
    await phone.sync.syncNow();
    const written = writes().length;
    await phone.sync.syncNow();
    expect([phone.sync.status().trouble, await phone.pending(), writes().slice(written)]).toEqual([null, [], []]);
    expect(lines(await phone.bookmarks())).toEqual(lines(await other.bookmarks()));
  };

  /** Keeps a bookmark off the newest page, where any change to it would be seen. Only the stand-in's dates can be set. */
  buryInThePast(id: number) {
    const web = this.standIn?.web;
    web?.patch(id, { lastmodified: LONG_AGO });
    for (let n = 1; n <= 60; n++)
      web?.patch(web.add({ url: link(`newer/${n}`) }).id, { lastmodified: LONG_AGO + n * 3600 });
  }

  /** A bookmark that the server and the phone both have. */
  known = async (fields: Partial<Row> = {}, owner = this.other) => {
    const row = await owner.add({ url: link('a'), ...fields });
    await this.sync();
    return { row, id: (await this.phone.at(row.url)).id };
  };
}

function setUp(scene: Scene, release: Release | undefined, accounts: number) {
  beforeAll(async () => {
    scene.standIn = release && (await startStandIn({ release }));
    scene.standIn?.addUser(FRIEND);
    scene.standIn?.addGroup(GROUP, [DEMO.loginName]);
    const [url, ...logins] = GIVEN ?? [scene.standIn!.url, DEMO.loginName, DEMO.appPassword, FRIEND, FRIEND];
    scene.other = await openEmptyAccount(url, logins[0], logins[1]);
    if (accounts === 2) scene.friend = await openEmptyAccount(url, logins[2], logins[3]);
  }, 60_000);
  beforeEach(async () => {
    Object.assign(scene, { requests: [], loseNextReply: false });
    scene.phone = await openPhone(scene.other, { ...scene.other.login, http: scene.http });
  });
  afterEach(async () => {
    await scene.phone?.close();
    await scene.friend?.wipe();
    await scene.other?.wipe();
    // An old release still shows the friend what was shared with them.
    await scene.friend?.dropCaches();
  }, 60_000);
  afterAll(() => scene.standIn?.close());
}

/** Defines the tests for the server that was given, or else for each release of the stand-in. */
export function onEachServer(define: (scene: Scene) => void, { accounts = 1 } = {}): void {
  const lacksAccount = GIVEN !== undefined && GIVEN.length < 1 + 2 * accounts;
  for (const release of GIVEN ? [undefined] : RELEASES) {
    const name = release ? `Bookmarks ${release}` : lacksAccount ? 'skipped without a second account' : GIVEN![0];
    describe.skipIf(lacksAccount)(name, () => {
      const scene = new Scene();
      setUp(scene, release, accounts);
      define(scene);
    });
  }
}
