import { expect, test, vi } from 'vitest';
import { faults } from '../../../stand-in';
import { Dice } from '@/core/sync/simulation/testing/dice';
import { install, standIn } from './testing/installation';

const STEPS = 30;
const SEEDS = Array.from({ length: Number(process.env.ACCOUNT_SEEDS ?? 4) }, (_, index) => index + 1);

const urlsOf = (web): string[] =>
  web
    .bookmarks()
    .map(({ url }) => url)
    .sort();

/** The seed picks the steps. Their timing is real, so what is asserted holds for any interleaving. */
test.each(SEEDS)('three accounts on one phone lose nothing and share nothing, seed %i', async (seed) => {
  const dice = new Dice(seed);
  const [app, home, work] = [install(), await standIn({ throttling: false }), await standIn({ throttling: false })];
  const people = [
    { name: 'home', server: home, user: 'demo', web: home.web },
    { name: 'partner', server: home, user: 'partner', web: home.addUser('partner') },
    { name: 'work', server: work, user: 'demo', web: work.web },
  ].map((person) => ({ ...person, id: null, owed: [], isRevoked: false }));
  const onPhone = () => people.filter(({ id }) => id !== null);
  const outages = [];
  const heal = () => outages.splice(0).forEach((end) => end());

  async function signIn(person) {
    heal();
    const { server, user, name } = person;
    const result = await app.connect(server, { user, accountId: person.id, headers: { 'X-Account': name } });
    expect(result).toEqual({ kind: 'connected' });
    Object.assign(person, { id: app.workspace.accountId, isRevoked: false });
  }

  async function save(person, workspace) {
    const url = dice.unique(`https://${person.name}.example/`);
    await app.save(url, workspace);
    person.owed.push(url);
  }

  const steps = {
    save: () =>
      save(
        people.find(({ id }) => id === app.workspace.accountId),
        app.workspace,
      ),
    share: async (person) => save(person, await app.session.workspaceOf(person.id)),
    show: ({ id }) => app.session.show(id),
    restart: () => app.restart(),
    background: () => app.quit().then(() => app.session.sendPending()),
    outage: ({ server }) => outages.push(server.intercept(dice.pick([faults.dropRequest, faults.dropReply]))),
    heal,
    revoke(person) {
      person.server.revoke(person.user);
      person.isRevoked = true;
    },
    signIn: () => signIn(dice.pick(people)),
    async signOut(person) {
      await app.session.show(person.id);
      await app.session.signOut();
      Object.assign(person, { id: null, owed: [] });
    },
  };
  const weights = {
    save: 5,
    share: 4,
    show: 3,
    restart: 2,
    background: 1,
    outage: 2,
    heal: 1,
    revoke: 1,
    signIn: 4,
    signOut: 1,
  };
  for (let step = 0; step < STEPS; step++) {
    const person = dice.maybePick(onPhone());
    await steps[person ? dice.weighted(weights) : 'signIn'](person);
  }

  heal();
  for (const person of onPhone()) if (person.isRevoked) await signIn(person);
  await app.restart();
  for (const { web, owed } of onPhone()) {
    await vi.waitFor(async () => {
      await app.session.sendPending();
      expect(urlsOf(web)).toEqual(expect.arrayContaining(owed));
    }, 20_000);
  }
  for (const { id, name, web } of onPhone()) {
    await app.session.show(id);
    await app.workspace.sync.syncNow();
    expect([app.session.headers(), await app.urls()]).toEqual([{ 'X-Account': name }, urlsOf(web)]);
  }
  for (const { name, web } of people) expect(urlsOf(web).filter((url) => !url.includes(name))).toEqual([]);
  expect(new Set(work.log.map(({ headers }) => headers['x-account']))).not.toContain('home');
  expect(
    app.session
      .overview()
      .accounts.map(({ id }) => id)
      .sort(),
  ).toEqual(
    onPhone()
      .map(({ id }) => id)
      .sort(),
  );
});
